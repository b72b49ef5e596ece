// One recording in progress: its row, segments, position and levels. Only the microphone can fail
// a segment. A failed write of anything else is logged, and is repeated later or at the save.

import { LEVEL_INTERVAL_MS } from '#src/audio/levels.js'
import { runBestEffort } from '#src/common/best-effort.js'
import { updateRecording } from '#src/database/recordings.js'
import { createAssembler } from './assembler.js'
import { listFormatCandidates } from './formats.js'
import { createLevelTrack } from './level-track.js'

const INPUT_CHANGED_LABEL = 'Input changed'

export function createCapture (context) {
  const { database, fileSystem, paths, clock, settings, recordings, markers, soundRecorder, captureStore, captureSaver, createId } = context
  const recordingId = createId()
  const createdEpochMs = clock.getEpochMs()
  const levelTrack = createLevelTrack({ fileSystem, path: captureStore.getLevelsPath(recordingId) })
  const segmentSizes = []

  // After the first segment, this holds only the format that the device accepted.
  let formatCandidates = listFormatCandidates(settings.getSettings())
  let firstInputType = null
  let currentInputType = null
  let storedFields = null
  let assembler = null
  let closedDurationMs = 0
  let segmentStartMs = null
  let progressWrite = null
  let hasSaveStarted = false

  const getPositionMs = () => Math.round(closedDurationMs + (segmentStartMs === null ? 0 : clock.getMonotonicMs() - segmentStartMs))

  /** Inserts or updates the row if it is out of date. */
  function writeRow () {
    const fields = { ...formatCandidates[0], inputType: firstInputType ?? 'builtin' }
    if (storedFields === null) captureStore.insertRow({ id: recordingId, createdEpochMs, ...fields })
    else if (Object.keys(fields).some(name => fields[name] !== storedFields[name])) updateRecording(database, recordingId, fields)
    storedFields = fields
  }

  const tryWriteRow = () => runBestEffort(`Writing the row of recording ${recordingId}`, writeRow)

  function addMarker ({ positionMs, label }) {
    writeRow()
    return markers.addMarker({ recordingId, positionMs, label })
  }

  /** The row keeps the first input. Each later change gets a marker at `positionMs`. */
  function setInputType (inputType, positionMs) {
    const hasChanged = currentInputType !== null && currentInputType !== inputType
    firstInputType ??= inputType
    currentInputType = inputType
    if (hasChanged) addMarker({ positionMs, label: INPUT_CHANGED_LABEL })
    else writeRow()
  }

  /** Resolves with the first format that the device accepts. */
  async function startRecorder (path, onLevel) {
    let lastError
    for (const format of formatCandidates) {
      try {
        await soundRecorder.start({ path, format, levelIntervalMs: LEVEL_INTERVAL_MS, onLevel })
        return format
      } catch (error) {
        lastError = error
        await fileSystem.remove(path)
      }
    }
    throw lastError
  }

  /** `onLevel({ levelDb, positionMs })` is called for each progress event of this segment. */
  async function openSegment (onLevel) {
    const path = captureStore.getSegmentPath(recordingId, segmentSizes.length)
    const format = await startRecorder(path, levelDb => {
      if (segmentStartMs === null) return
      const positionMs = getPositionMs()
      levelTrack.addLevel(positionMs, levelDb)
      onLevel({ levelDb, positionMs })
    })

    segmentStartMs = clock.getMonotonicMs()
    formatCandidates = [format]
    segmentSizes.push(0)
    assembler ??= createAssembler({ ...context, recordingId, requestedBitrate: format.bitrate })
    assembler.addSegment(path)
    tryWriteRow()
  }

  async function closeSegment () {
    if (segmentStartMs === null) return
    closedDurationMs = getPositionMs()
    segmentStartMs = null
    await soundRecorder.stop()
  }

  const saveLevels = () => runBestEffort('Saving levels', levelTrack.saveLevels)

  /** Replaces the timer's estimate with the closed segments' frame duration. The estimate stays if the remuxer fails. */
  async function alignToFrames () {
    await runBestEffort('Aligning the position to the frames', async () => {
      await assembler.copyFrames()
      closedDurationMs = assembler.getDurationMs()
      levelTrack.truncate(closedDurationMs)
      markers.clampMarkers(recordingId, closedDurationMs)
    })
    await saveLevels()
  }

  /** Resolves with the size of the latest segment. */
  async function measureSegment () {
    const segmentIndex = segmentSizes.length - 1
    segmentSizes[segmentIndex] = await fileSystem.getSize(captureStore.getSegmentPath(recordingId, segmentIndex)) ?? 0
    return segmentSizes[segmentIndex]
  }

  /** Resolves as captureSaver.saveAssembly does, and can be called again after a rejection. */
  async function save () {
    await progressWrite
    writeRow()
    const options = { levels: levelTrack.getLevels(), source: 'capture' }
    if (hasSaveStarted) return captureSaver.saveFromSegments({ recordingId, ...options })
    hasSaveStarted = true
    return captureSaver.saveAssembly({ assembler, ...options })
  }

  async function discard () {
    // Committed first, so that a kill from here on leaves the recording discarded.
    await runBestEffort(`Marking recording ${recordingId} as deleting`, () => recordings.updateRecording(recordingId, { status: 'deleting' }))
    await closeSegment()
    await progressWrite
    await runBestEffort('Removing partial outputs', () => assembler?.removeOutputs())
    await captureStore.deleteCapture(recordingId)
  }

  return {
    recordingId,
    getPositionMs,
    getRecentLevels: levelTrack.getRecentLevels,
    /** The measured format, or the requested one until frames have been read. */
    getFormat: () => assembler?.getFormat() ?? formatCandidates[0],
    getCapturedBytes: () => segmentSizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0),
    getPendingBytes: () => assembler.getPendingBytes(),
    createDirectory: () => fileSystem.createDirectory(paths.getSegmentDirectory(recordingId)),
    tryWriteRow,
    openSegment,
    closeSegment,
    alignToFrames,
    measureSegment,
    save,
    discard,
    addMarker,
    setInputType,

    /** Writes the new frames and levels, unless the previous call is still running. */
    writeProgress () {
      progressWrite ??= Promise.all([runBestEffort('Copying frames', assembler.copyFrames), saveLevels(), tryWriteRow()])
        .finally(() => { progressWrite = null })
    }
  }
}
