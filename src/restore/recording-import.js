// Adds a downloaded recording to the library. Its row commits, with its category and markers, only after its file is on disk.

import { AudioError } from '#src/audio/audio-error.js'
import { createOverview } from '#src/audio/levels.js'
import { readLevels, readM4aInfo } from '#src/audio/m4a-reader.js'
import { throwIfAborted } from '#src/common/abort.js'
import { formatCount } from '#src/common/format.js'
import { UserError } from '#src/common/user-error.js'
import { getDefaultCategory } from '#src/database/categories.js'
import { insertRecording, updateRecording } from '#src/database/recordings.js'
import { saveSidecar } from '#src/database/sidecars.js'
import { isLiveFile } from '#src/drive/files.js'
import { MAX_MARKER_COUNT } from '#src/library/marker-rules.js'
import { formatMarkerText } from '#src/library/marker-text.js'
import { isAudioFile, MAX_SIDECAR_BYTES } from '#src/upload/drive-layout.js'
import { parseSidecar } from './sidecar-parser.js'

const NO_SIDECAR = { file: null, markers: [], skippedLineCount: 0, isOversized: false }

function describeMarkerLoss ({ isOversized, skippedLineCount }, droppedMarkerCount) {
  return [
    isOversized && 'Its marker file is over 1 MB and was skipped.',
    skippedLineCount > 0 && `Skipped ${formatCount(skippedLineCount, 'line')} of its marker file: unreadable or past the end.`,
    droppedMarkerCount > 0 && `Skipped ${formatCount(droppedMarkerCount, 'marker')} over the limit of ${MAX_MARKER_COUNT}.`
  ].filter(Boolean).join(' ')
}

export function createRecordingImport ({ driveClient, database, categories, markers, fileSystem, audioSession, paths, events, clock }) {
  async function readAudio (path) {
    try {
      return { ...await readM4aInfo({ fileSystem, path }), overview: btoa(createOverview(await readLevels({ fileSystem, path }))) }
    } catch (error) {
      if (!(error instanceof AudioError)) throw error
      await fileSystem.remove(path)
      throw new UserError('invalidAudio', 'The file on Drive isn’t an M4A recording that Cuemark can read', { cause: error })
    }
  }

  /** The sidecar can be newer than the listing, if another phone was still uploading. */
  async function findSidecarFile ({ recordingId, sidecarFileId }, signal) {
    const listedFile = sidecarFileId && await driveClient.getFile(sidecarFileId, { signal })
    return isLiveFile(listedFile) ? listedFile : (await driveClient.listFiles({ recordingId, signal })).find(file => !isAudioFile(file))
  }

  async function readSidecar (source, durationMs, signal) {
    const file = await findSidecarFile(source, signal)
    if (!file) return NO_SIDECAR
    if (Number(file.size) > MAX_SIDECAR_BYTES) return { ...NO_SIDECAR, file, isOversized: true }
    return { ...NO_SIDECAR, file, ...parseSidecar(await driveClient.downloadBinary(file, { signal }), durationMs) }
  }

  function ensureCategory (name) {
    if (name === null) return getDefaultCategory(database).id
    return categories.findCategoryByName(name)?.id ?? categories.addCategory(name)
  }

  /** Returns the description of any markers that were not restored. */
  function insertRows ({ source, audio, sidecar, filePath }) {
    const { recordingId, name, createdAt, inputType } = source
    insertRecording(database, { id: recordingId, status: 'ready', name, categoryId: ensureCategory(source.categoryName), filePath, createdAt, inputType, ...audio })
    const markerLoss = describeMarkerLoss(sidecar, markers.importMarkers(recordingId, sidecar.markers))

    // The upload fields follow the markers, so that importing them does not queue a marker update.
    updateRecording(database, recordingId, {
      uploadState: 'uploaded', driveFileId: source.audioFileId, uploadedName: name, uploadedAt: new Date(clock.getEpochMs()).toISOString()
    })
    saveSidecar(database, recordingId, {
      driveFileId: sidecar.file?.id ?? null,
      // Without a checksum, a marker update asks before it replaces the lines that were skipped.
      md5Checksum: markerLoss ? null : sidecar.file?.md5Checksum ?? null,
      markerText: formatMarkerText(markers.listMarkers(recordingId))
    })
    return markerLoss
  }

  /** `source` is an entry of listDriveRecordings, and `downloadPath` holds its whole audio file. */
  async function importRecording ({ source, downloadPath, signal }) {
    const audio = await readAudio(downloadPath)
    const sidecar = await readSidecar(source, audio.durationMs, signal)

    const filePath = paths.getRelativeRecordingPath(source.recordingId)
    await fileSystem.moveFile(downloadPath, paths.resolvePath(filePath))
    await audioSession.syncFile(paths.resolvePath(filePath))
    throwIfAborted(signal)

    const markerLoss = database.runTransaction(() => insertRows({ source, audio, sidecar, filePath }))
    events.emit('recordingsChanged', { recordingIds: [source.recordingId] })
    if (markerLoss) events.emit('notice', { message: `Restored “${source.name}”. ${markerLoss}`, tone: 'info' })
  }

  return { importRecording }
}
