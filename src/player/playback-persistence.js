import { updateRecording } from '#src/database/recordings.js'

const SAVE_DELAY_MS = 3000

/**
 * Stores the open recording's position and speed. A process kill loses at most SAVE_DELAY_MS of progress.
 * It emits no recordingsChanged event, so playback never reloads the library.
 */
export function persistPlaybackState ({ player, database, clock, appState, events }) {
  let lastState = player.getState()
  let unsavedState = null
  let timerId = null
  let hasReportedFailure = false

  function saveState () {
    clock.clearTimeout(timerId)
    timerId = null
    if (!unsavedState) return

    const { recordingId, positionMs, speed } = unsavedState
    unsavedState = null
    try {
      updateRecording(database, recordingId, { playbackPositionMs: positionMs, playbackSpeed: speed })
    } catch {
      // A full disk fails every save, and must not stop playback.
      if (hasReportedFailure) return
      hasReportedFailure = true
      events.emit('notice', { message: 'Your place in this recording could not be saved. Storage may be full.', tone: 'error' })
    }
  }

  player.subscribe(state => {
    const previousState = lastState
    const hasChanged = key => state[key] !== previousState[key]
    lastState = state
    if (hasChanged('recordingId')) return saveState()

    if (hasChanged('positionMs') || hasChanged('speed')) unsavedState = state
    if (hasChanged('status') || hasChanged('speed')) saveState()
    else if (unsavedState) timerId ??= clock.setTimeout(saveState, SAVE_DELAY_MS)
  })

  appState.onBackground(saveState)
}
