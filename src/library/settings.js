import { getSettings, updateSettings } from '#src/database/settings.js'

export function createSettings ({ database, events }) {
  // A lost connection keeps its e-mail address and still queues jobs, which continue after Reconnect. A deliberate disconnect does not.
  function isAutoUploadEnabled () {
    const { autoUpload, driveAccountEmail } = getSettings(database)
    return autoUpload && driveAccountEmail !== null
  }

  return {
    getSettings: () => getSettings(database),
    isAutoUploadEnabled,
    /** A save commits this state, so that the next launch can add the job if the process dies before recordingSaved. */
    getInitialUploadState: () => isAutoUploadEnabled() ? 'queued' : 'none',

    updateSettings (changes) {
      updateSettings(database, changes)
      events.emit('settingsChanged')
    }
  }
}
