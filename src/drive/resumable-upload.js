// Drive's resumable upload. At most two chunks are in memory: the one being sent and the next one.

import { FILE_FIELDS, getUploadTarget, JSON_CONTENT_TYPE } from './api.js'
import { DriveError } from './errors.js'

// Every chunk but the last must be a multiple of MIN_CHUNK_BYTES.
const MIN_CHUNK_BYTES = 256 * 1024
export const MAX_CHUNK_BYTES = 16 * MIN_CHUNK_BYTES

// Android's timeout covers the whole request, so it allows for a link of 128 kbit/s.
const BASE_TIMEOUT_MS = 30_000
const MIN_BYTES_PER_MS = 16

const STATUS_INCOMPLETE = 308
const SESSION_ENDED_STATUSES = [404, 410]

export function createResumableUpload ({ api, files, fileSystem }) {
  // Halves after a network failure and doubles after a success, so a weak link still completes chunks.
  let chunkBytes = MAX_CHUNK_BYTES

  async function startSession (file, signal) {
    // Drive can withhold a quota error until the last chunk.
    if (file.sizeBytes > MAX_CHUNK_BYTES && !file.isReplacement) {
      const { availableBytes } = await files.getAbout({ signal })
      if (availableBytes < file.sizeBytes) throw new DriveError('quota', `sizeBytes ${file.sizeBytes} exceeds availableBytes ${availableBytes}`)
    }

    const { method, path, metadata } = getUploadTarget(file)
    const response = await api.sendRequest({
      method,
      url: api.buildUrl(path, { uploadType: 'resumable', fields: FILE_FIELDS }),
      headers: { 'Content-Type': JSON_CONTENT_TYPE, 'X-Upload-Content-Type': file.mimeType, 'X-Upload-Content-Length': String(file.sizeBytes) },
      body: JSON.stringify(metadata),
      signal
    })
    const sessionUri = response.status === 200 && response.getHeader('Location')
    if (!sessionUri) throw api.createError(response)
    api.assertApiUrl(sessionUri)
    return sessionUri
  }

  /** Returns `{ offset }`, the number of stored bytes, or `{ driveFile }` once the upload is complete. */
  function parseSessionResponse (response, sizeBytes) {
    if (response.status === STATUS_INCOMPLETE) {
      // Range is inclusive, and absent while nothing is stored.
      const offset = Number(/^bytes=0-(\d+)$/.exec(response.getHeader('Range'))?.[1] ?? -1) + 1
      if (offset >= sizeBytes) throw new DriveError('sessionExpired', `Incomplete session reports offset ${offset} for sizeBytes ${sizeBytes}`)
      return { offset }
    }
    if (SESSION_ENDED_STATUSES.includes(response.status)) throw new DriveError('sessionExpired', `Session returned status ${response.status}`)
    return { driveFile: api.readJson(response, 'id') }
  }

  async function querySession ({ sessionUri, sizeBytes }, signal) {
    const response = await api.sendRequest({ method: 'PUT', url: sessionUri, headers: { 'Content-Range': `bytes */${sizeBytes}` }, signal })
    return parseSessionResponse(response, sizeBytes)
  }

  function readChunk ({ path, sizeBytes }, offset) {
    const length = Math.min(chunkBytes, sizeBytes - offset)
    const base64Promise = fileSystem.readBase64(path, offset, length)
    // A prefetched chunk can be discarded. sendChunk receives the rejection of one that is used.
    base64Promise.catch(() => {})
    return { offset, length, base64Promise }
  }

  async function sendChunk ({ sessionUri, sizeBytes, mimeType }, { offset, length, base64Promise }, onProgress, signal) {
    try {
      const response = await api.sendRequest({
        method: 'PUT',
        url: sessionUri,
        headers: { 'Content-Type': mimeType, 'Content-Range': `bytes ${offset}-${offset + length - 1}/${sizeBytes}` },
        body: { base64: await base64Promise },
        timeoutMs: BASE_TIMEOUT_MS + Math.ceil(length / MIN_BYTES_PER_MS),
        onUploadProgress: sentBytes => onProgress(offset + sentBytes),
        signal
      })
      chunkBytes = Math.min(chunkBytes * 2, MAX_CHUNK_BYTES)
      return parseSessionResponse(response, sizeBytes)
    } catch (error) {
      if (error.code === 'network') chunkBytes = Math.max(chunkBytes / 2, MIN_CHUNK_BYTES)
      throw error
    }
  }

  async function uploadFile (file, onProgress, { signal, onCheckpoint }) {
    const session = { ...file, sessionUri: file.sessionUri ?? await startSession(file, signal) }
    let result = file.sessionUri ? await querySession(session, signal) : { offset: 0 }
    let nextChunk = null

    while (!result.driveFile) {
      const { offset } = result
      onCheckpoint?.({ sessionUri: session.sessionUri, offset })
      onProgress(offset)

      const chunk = nextChunk?.offset === offset ? nextChunk : readChunk(session, offset)
      const endOffset = offset + chunk.length
      nextChunk = endOffset < session.sizeBytes ? readChunk(session, endOffset) : null

      result = await sendChunk(session, chunk, onProgress, signal)
      if (!result.driveFile && result.offset <= offset) throw new DriveError('server', `Session stored nothing of the chunk at offset ${offset}`)
    }

    if (Number(result.driveFile.size) !== file.sizeBytes) {
      throw new DriveError('sizeMismatch', `Stored size ${result.driveFile.size} differs from sizeBytes ${file.sizeBytes}`)
    }
    onProgress(file.sizeBytes)
    return result.driveFile
  }

  return { uploadFile }
}
