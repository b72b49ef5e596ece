import { getSettings, updateSettings } from '#src/database/settings.js'

export function createSettings ({ database, events }) {
  return {
    getSettings: () => getSettings(database),

    updateSettings (changes) {
      updateSettings(database, changes)
      events.emit('settingsChanged')
    }
  }
}
