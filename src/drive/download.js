// Downloads Drive files through temporary files, so memory holds one range at most. No temporary file outlives its call.

import { DriveError } from './errors.js'
import { getFilePath } from './files.js'

export const RANGE_BYTES = 4 * 1024 * 1024

const STATUS_PARTIAL = 206

export function createDownload ({ api, downloader, fileSystem, paths, createId }) {
  // downloadFile discards an error's body, so a one-byte request fetches the reason.
  async function diagnoseFailure (url, status, signal) {
    const response = await api.sendRequest({ method: 'GET', url, headers: { Range: 'bytes=0-0' }, signal })
    return response.status >= 400 ? api.createError(response) : new DriveError('server', `Download returned status ${status}`, { status })
  }

  /** Downloads a range, and resolves with `consume({ path, offset, length })`. A server that ignores Range sends the whole file. */
  async function downloadRange ({ file, offset, length, onProgress, signal }, consume) {
    const url = api.buildUrl(getFilePath(file.id), { alt: 'media' })
    const path = `${paths.downloadsDirectory}/${createId()}.part`
    try {
      const { status } = await api.sendAuthorized(async headers => ({
        status: await downloader.downloadFile({ url, headers: { ...headers, Range: `bytes=${offset}-${offset + length - 1}` }, path, signal, onProgress })
      }), signal)
      if (status !== STATUS_PARTIAL && status !== 200) throw await diagnoseFailure(url, status, signal)

      const range = status === STATUS_PARTIAL ? { offset, length } : { offset: 0, length: Number(file.size) }
      const receivedBytes = await fileSystem.getSize(path)
      if (receivedBytes !== range.length) throw new DriveError('server', `Download returned ${receivedBytes} bytes instead of ${range.length}`)
      return await consume({ path, ...range })
    } finally {
      await fileSystem.remove(path)
    }
  }

  /**
   * Writes `file`'s bytes from `startOffset` to `outputPath`, which already holds the bytes before it.
   * Awaits `onCheckpoint({ offset })` after each range.
   */
  async function download (file, { outputPath, startOffset = 0, onProgress, onCheckpoint, signal }) {
    const sizeBytes = Number(file.size)

    async function storeRange ({ path, offset, length }) {
      if (offset === 0) await fileSystem.moveFile(path, outputPath)
      else await fileSystem.writeBase64(outputPath, offset, await fileSystem.readBase64(path, 0, length))
      return offset + length
    }

    if (sizeBytes === 0) await fileSystem.createFile(outputPath)
    for (let offset = startOffset; offset < sizeBytes;) {
      const rangeOffset = offset
      const length = Math.min(RANGE_BYTES, sizeBytes - offset)
      const reportProgress = receivedBytes => onProgress?.(rangeOffset + Math.min(receivedBytes, length))
      offset = await downloadRange({ file, offset, length, onProgress: reportProgress, signal }, storeRange)
      await onCheckpoint?.({ offset })
    }
  }

  /** Resolves with a small file's whole content as a binary string. */
  async function downloadBinary (file, { signal } = {}) {
    const length = Number(file.size)
    return length > 0 ? downloadRange({ file, offset: 0, length, signal }, ({ path }) => fileSystem.readBinary(path, 0, length)) : ''
  }

  return { download, downloadBinary }
}
