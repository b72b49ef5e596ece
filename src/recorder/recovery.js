// Saves the captures that no recorder owns: those of a killed process, and those whose save failed before a new start.
// A pass is idempotent, never touches the recorder's current capture, and deletes no audio that is not saved.

import { runBestEffort } from '#src/common/best-effort.js'
import { createObservableState } from '#src/common/observable-state.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { listRecordingsByStatus } from '#src/database/recordings.js'

export function createRecovery ({ database, fileSystem, paths, audioSession, appState, recordings, captureStore, captureSaver, recorder }) {
  const { getState, setState, subscribe } = createObservableState({
    progress: null,
    recoveredIds: [],
    missingBytes: 0,
    failedCount: 0,
    unreadable: []
  })
  const enqueue = createSerialQueue()

  const isOwnedByRecorder = recordingId => recordingId === recorder.getState().recordingId

  /** Removes the segments of saved recordings, and returns the ids of the directories that have no row. */
  async function scanSegmentDirectories () {
    const orphanIds = []
    for (const recordingId of await fileSystem.listDirectory(paths.segmentsDirectory)) {
      if (isOwnedByRecorder(recordingId)) continue
      const recording = recordings.getRecording(recordingId)
      if (!recording) orphanIds.push(recordingId)
      else if (recording.status === 'ready') await fileSystem.remove(paths.getSegmentDirectory(recordingId))
    }
    return orphanIds
  }

  async function recoverCapture (recordingId, onProgress) {
    if (!recordings.getRecording(recordingId)) captureStore.insertRow({ id: recordingId })
    const { recordingIds } = await captureSaver.saveFromSegments({ recordingId, source: 'recovery', onProgress })
    if (recordingIds.length > 0) setState({ recoveredIds: [...getState().recoveredIds, ...recordingIds] })
    return true
  }

  async function recoverCaptures (recordingIds) {
    setState({ missingBytes: 0, failedCount: 0 })
    const unsavedIds = []
    for (const [index, recordingId] of recordingIds.entries()) {
      const onProgress = fraction => setState({ progress: (index + fraction) / recordingIds.length })
      onProgress(0)
      if (!await runBestEffort(`Recovering recording ${recordingId}`, () => recoverCapture(recordingId, onProgress))) unsavedIds.push(recordingId)
    }
    return unsavedIds
  }

  async function listUnreadable () {
    const entries = await Promise.all(listRecordingsByStatus(database, 'unreadable').map(async ({ id, name }) => (
      { recordingId: id, name, segmentPaths: await captureStore.listSegmentPaths(id) }
    )))
    // A row is inserted before its segments are moved.
    return entries.filter(entry => entry.segmentPaths.length > 0)
  }

  async function runPass () {
    const orphanIds = await runBestEffort('Scanning the segment directories', scanSegmentDirectories) ?? []
    const capturingIds = listRecordingsByStatus(database, 'capturing').map(recording => recording.id).filter(id => !isOwnedByRecorder(id))
    const recordingIds = [...capturingIds, ...orphanIds]

    const unsavedIds = recordingIds.length > 0 ? await audioSession.runBackgroundTask(() => recoverCaptures(recordingIds)) : []
    const missingByteCounts = await Promise.all(unsavedIds.map(captureSaver.getMissingBytes))
    setState({
      progress: null,
      // Each save frees its own segments, so the largest shortfall is enough for all of them.
      missingBytes: Math.max(0, ...missingByteCounts),
      failedCount: missingByteCounts.filter(byteCount => byteCount === 0).length
    })
    setState({ unreadable: await listUnreadable() })
  }

  const retry = () => runBestEffort('Recovery', () => enqueue(runPass))

  // A save can leave unreadable segments, and a start from saveFailed leaves an unsaved capture.
  let previousStatus = recorder.getState().status
  recorder.subscribe(({ status }) => {
    if (status === 'idle' && previousStatus !== 'idle') retry()
    previousStatus = status
  })

  // The user may have freed space in another app.
  appState.onForeground(() => {
    if (getState().missingBytes > 0 && recorder.getState().status === 'idle') retry()
  })

  return {
    getState,
    subscribe,
    /** Runs a pass, and resolves when it has ended. The outcome is in the state. */
    retry,
    dismissRecovered: () => setState({ recoveredIds: [] }),

    async deleteUnreadable (recordingId) {
      await recordings.deleteRecordings([recordingId])
      setState({ unreadable: await listUnreadable() })
    }
  }
}
