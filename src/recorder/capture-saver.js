// Turns a capture into ready recordings, for Stop and for recovery alike. Segments are deleted only
// after the files are flushed and their rows are committed, so a kill or a failure at any step can be retried.

import { createOverview, MISSING_LEVEL } from '#src/audio/levels.js'
import { AudioError } from '#src/audio/audio-error.js'
import { readLevels, readM4aInfo } from '#src/audio/m4a-reader.js'
import { runBestEffort } from '#src/common/best-effort.js'
import { updateRecording } from '#src/database/recordings.js'
import { createAssembler } from './assembler.js'
import { countLevels, readSavedLevels } from './level-track.js'

const MIN_DURATION_MS = 1000
// About one second of audio. A segment with more unparseable bytes than this is kept.
const MAX_DISCARDED_BYTES = 32_000
// For the database commit. The M4A file itself is no larger than its segments.
const COMMIT_RESERVE_BYTES = 1_000_000

function getPartLevels (levels, partSegments) {
  return partSegments.map(({ startMs, endMs }) => {
    const startIndex = countLevels(startMs)
    const endIndex = countLevels(endMs)
    return levels.slice(startIndex, endIndex).padEnd(endIndex - startIndex, String.fromCharCode(MISSING_LEVEL))
  }).join('')
}

const createReadyFields = (info, levels) => ({ ...info, status: 'ready', overview: btoa(createOverview(levels)) })

/** Maps a position in the capture to `{ partId, positionMs }`. A position after the last frame maps to the end. */
function mapPosition (segments, capturePositionMs) {
  const segment = segments.find(({ endMs }) => capturePositionMs <= endMs) ?? segments.at(-1)
  const otherPartsMs = segments
    .filter(({ partId, startMs }) => partId !== segment.partId && startMs < segment.startMs)
    .reduce((sum, { durationMs }) => sum + durationMs, 0)
  return { partId: segment.partId, positionMs: Math.min(capturePositionMs, segment.endMs) - otherPartsMs }
}

export function createCaptureSaver (context) {
  const { database, fileSystem, paths, audioSession, diskSpace, recordings, markers, settings, captureStore, events, createId } = context

  /** Gives the segments their own row, which the user can share or delete, whatever happens to the rest. */
  async function keepUnreadableSegments (recordingId, segments) {
    const { name, createdAt } = recordings.getRecording(recordingId)
    const id = createId()
    captureStore.insertRow({ id, status: 'unreadable', name, createdAt })
    await fileSystem.createDirectory(paths.getSegmentDirectory(id))
    for (const [index, { path, status }] of segments.entries()) {
      // A partly readable segment is copied, because a retry of the save needs its frames.
      const transferFile = status === 'readable' ? fileSystem.copyFile : fileSystem.moveFile
      await transferFile(path, captureStore.getSegmentPath(id, index))
    }
  }

  async function finishPart ({ id, outputPath, remuxer }, segments, captureLevels) {
    const partSegments = segments.filter(segment => segment.partId === id)
    const levels = getPartLevels(captureLevels, partSegments)
    const info = await remuxer.finish({ levels })
    await audioSession.syncFile(outputPath)
    return { id, startMs: partSegments[0].startMs, fields: createReadyFields(info, levels) }
  }

  function distributeMarkers (recordingId, finishedParts, segments) {
    const captureMarkers = markers.listMarkers(recordingId)
    for (const marker of captureMarkers) markers.deleteMarker(marker.id)
    const mappedMarkers = captureMarkers.map(({ positionMs, label }) => ({ ...mapPosition(segments, positionMs), label }))
    for (const { id } of finishedParts) markers.importMarkers(id, mappedMarkers.filter(marker => marker.partId === id))
  }

  function commitParts (recordingId, finishedParts, segments) {
    const { name, categoryId, createdAt, inputType } = recordings.getRecording(recordingId)
    database.runTransaction(() => {
      if (finishedParts.length > 1) distributeMarkers(recordingId, finishedParts, segments)

      finishedParts.forEach(({ id, startMs, fields }, partIndex) => {
        markers.clampMarkers(id, fields.durationMs)
        updateRecording(database, id, {
          ...fields,
          name: partIndex === 0 ? name : `${name} (${partIndex + 1})`,
          createdAt: new Date(Date.parse(createdAt) + startMs).toISOString(),
          uploadState: settings.getInitialUploadState(),
          categoryId,
          inputType
        })
      })
    })
  }

  async function writeRecordings ({ assembler, levels, onProgress }) {
    const { recordingId } = assembler
    await assembler.copyFrames({ onProgress })

    const allSegments = assembler.getSegments()
    const unreadableSegments = allSegments.filter(segment => segment.status === 'unreadable' || segment.skippedBytes > MAX_DISCARDED_BYTES)
    const hasUnreadableAudio = unreadableSegments.length > 0
    if (hasUnreadableAudio) await keepUnreadableSegments(recordingId, unreadableSegments)

    if (assembler.getDurationMs() < MIN_DURATION_MS) {
      await assembler.removeOutputs()
      await captureStore.deleteCapture(recordingId)
      return { recordingIds: [], hasUnreadableAudio }
    }

    const segments = allSegments.filter(segment => segment.status === 'readable')
    const finishedParts = []
    for (const part of assembler.getParts()) finishedParts.push(await finishPart(part, segments, levels))
    commitParts(recordingId, finishedParts, segments)
    return { recordingIds: finishedParts.map(part => part.id), hasUnreadableAudio }
  }

  function announceRecordings (recordingIds, source) {
    events.emit('recordingsChanged', { recordingIds })
    for (const recordingId of recordingIds) events.emit('recordingSaved', { recordingId, source })
  }

  /**
   * Resolves with `{ recordingIds, hasUnreadableAudio }`; `recordingIds` is empty if under 1 s was readable.
   * The row must exist. After a rejection, only saveFromSegments can retry. `source` goes to recordingSaved.
   */
  async function saveAssembly ({ assembler, levels, source, onProgress }) {
    let result
    try {
      result = await writeRecordings({ assembler, levels, onProgress })
    } catch (error) {
      // On a full disk, this frees the space that the database needs to delete other recordings.
      await runBestEffort('Removing partial outputs', assembler.removeOutputs)
      throw error
    }

    const { recordingIds } = result
    if (recordingIds.length === 0) return result
    await runBestEffort('Removing saved segments', () => fileSystem.remove(paths.getSegmentDirectory(assembler.recordingId)))
    announceRecordings(recordingIds, source)
    return result
  }

  /** Resolves with the bytes that must be freed before saveFromSegments can succeed, or 0 if that is unknown. */
  async function getMissingBytes (recordingId) {
    return await runBestEffort('Measuring the missing space', async () => {
      let requiredBytes = COMMIT_RESERVE_BYTES
      for (const path of await captureStore.listSegmentPaths(recordingId)) requiredBytes += await fileSystem.getSize(path)
      return Math.max(0, requiredBytes - await diskSpace.getAvailableBytes())
    }) ?? 0
  }

  /** Resolves with null unless the recording's file is a complete M4A file. */
  async function readFinishedPart (id) {
    const file = { fileSystem, path: captureStore.getOutputPath(id) }
    if (!await fileSystem.exists(file.path)) return null
    try {
      return { id, startMs: 0, fields: createReadyFields(await readM4aInfo(file), await readLevels(file)) }
    } catch (error) {
      if (error instanceof AudioError) return null
      throw error
    }
  }

  /** Like saveAssembly, but starts again from the files. It rejects rather than fill the disk. `levels` defaults to the saved ones. */
  async function saveFromSegments ({ recordingId, levels, source, onProgress }) {
    const segmentPaths = await captureStore.listSegmentPaths(recordingId)

    // If a power loss undid the commit but not the removal of the segments, the file is the only copy.
    const finishedPart = segmentPaths.length === 0 && await readFinishedPart(recordingId)
    if (finishedPart) {
      commitParts(recordingId, [finishedPart], [])
      announceRecordings([recordingId], source)
      return { recordingIds: [recordingId], hasUnreadableAudio: false }
    }

    await fileSystem.remove(captureStore.getOutputPath(recordingId))
    const missingBytes = segmentPaths.length > 0 ? await getMissingBytes(recordingId) : 0
    if (missingBytes > 0) throw new Error(`Saving recording ${recordingId} needs ${missingBytes} more free bytes`)

    await fileSystem.createDirectory(paths.recordingsDirectory)
    const assembler = createAssembler({ ...context, recordingId, requestedBitrate: recordings.getRecording(recordingId).bitrate })
    segmentPaths.forEach(assembler.addSegment)
    levels ??= await runBestEffort('Reading saved levels', () => readSavedLevels({ fileSystem, path: captureStore.getLevelsPath(recordingId) }))
    return saveAssembly({ assembler, levels: levels ?? '', source, onProgress })
  }

  return { saveAssembly, saveFromSegments, getMissingBytes }
}
