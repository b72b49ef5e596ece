// Turns a listing of the app's Drive files into restorable recordings. Pure. Everything in a listing is untrusted.

import { FOLDER_MIME_TYPE } from '#src/drive/files.js'
import { CATEGORY_NAME, truncateName } from '#src/library/names.js'
import { isAudioFile, parseRecordingName, ROOT_FOLDER_NAME } from '#src/upload/drive-layout.js'

// A recordingId becomes a file name, also on a file system that ignores case.
const RECORDING_ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,63}$/
const INPUT_TYPES = ['builtin', 'bluetooth', 'wired']
// Later dates have a six-digit year, which breaks the text order of ISO dates.
const MAX_EPOCH_MS = Date.UTC(10000, 0, 1)

function parseCreatedAt ({ appProperties, createdTime }) {
  const epochMs = [appProperties.createdAt, createdTime].map(text => Date.parse(text)).find(value => value >= 0 && value < MAX_EPOCH_MS)
  return new Date(epochMs ?? 0).toISOString()
}

const parseCount = text => /^\d{1,15}$/.test(text) ? Number(text) : 0

/** Returns null unless the file is in a folder that stands for a category. */
function getCategoryName (file, folderById) {
  const folder = folderById.get(file.parents?.[0])
  if (!folder) return null
  const isRootFolder = folder.name === ROOT_FOLDER_NAME && !folderById.has(folder.parents?.[0])
  return isRootFolder ? null : truncateName(folder.name, CATEGORY_NAME) || null
}

/**
 * `files` is ordered oldest first, so an original wins over a copy made on Drive. Returns, newest first,
 * `{ recordingId, name, categoryName, createdAt, durationMs, sizeBytes, inputType, audioFileId, md5Checksum, sidecarFileId }`.
 */
export function listDriveRecordings (files) {
  const folderById = new Map()
  const audioByRecordingId = new Map()
  const sidecarByRecordingId = new Map()

  for (const file of files) {
    const recordingId = file.appProperties?.recordingId ?? ''
    const fileByRecordingId = isAudioFile(file) ? audioByRecordingId : sidecarByRecordingId
    if (file.mimeType === FOLDER_MIME_TYPE) folderById.set(file.id, file)
    else if (RECORDING_ID_PATTERN.test(recordingId) && !fileByRecordingId.has(recordingId)) fileByRecordingId.set(recordingId, file)
  }

  return [...audioByRecordingId].map(([recordingId, file]) => ({
    recordingId,
    name: parseRecordingName(file.name),
    categoryName: getCategoryName(file, folderById),
    createdAt: parseCreatedAt(file),
    durationMs: parseCount(file.appProperties.durationMs),
    sizeBytes: parseCount(file.size),
    inputType: INPUT_TYPES.includes(file.appProperties.inputType) ? file.appProperties.inputType : 'builtin',
    audioFileId: file.id,
    md5Checksum: file.md5Checksum,
    sidecarFileId: sidecarByRecordingId.get(recordingId)?.id ?? null
  })).sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
}
