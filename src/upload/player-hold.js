import { createObservableState } from '#src/common/observable-state.js'

// A recording's job is queued just before its Player mounts. If no Player follows, the hold ends by itself.
const PLAYER_MOUNT_TIMEOUT_MS = 5000

/** Tracks which recording the user may still be naming or filing, so that its automatic job waits. */
export function createPlayerHold ({ clock }) {
  const { getState, setState, subscribe } = createObservableState({ openRecordingId: null, expectedRecordingId: null })
  let timerId

  function expectPlayer (recordingId) {
    clock.clearTimeout(timerId)
    timerId = clock.setTimeout(() => setState({ expectedRecordingId: null }), PLAYER_MOUNT_TIMEOUT_MS)
    setState({ expectedRecordingId: recordingId })
  }

  function setOpenRecordingId (openRecordingId) {
    const { expectedRecordingId } = getState()
    setState({ openRecordingId, expectedRecordingId: expectedRecordingId === openRecordingId ? null : expectedRecordingId })
  }

  function isOpenInPlayer (recordingId) {
    const { openRecordingId, expectedRecordingId } = getState()
    return recordingId === openRecordingId || recordingId === expectedRecordingId
  }

  return { subscribe, expectPlayer, setOpenRecordingId, isOpenInPlayer }
}
