import { createAbortError } from '#src/common/abort.js'
import { runBestEffort } from '#src/common/best-effort.js'
import { NetworkError } from './http.js'

const IDLE_TIMEOUT_MS = 30_000
const PROGRESS_INTERVAL_MS = 250
// Ends a download whose native promise never settles.
const WATCHDOG_TIMEOUT_MS = 15 * 60_000

/** Adapter for react-native-fs's downloadFile. Every download settles, and a failed one leaves no file. */
export function createDownloader ({ nativeModules: { fileSystem: nativeFileSystem }, fileSystem, clock }) {
  /** Resolves with the HTTP status. Only a 2xx body is written to `path`, which must be unique to this call. */
  async function downloadFile ({ url, headers, path, signal, onProgress }) {
    if (signal?.aborted) throw createAbortError()

    let interruptDownload
    const interruption = new Promise((resolve, reject) => { interruptDownload = reject })
    const abortDownload = () => interruptDownload(createAbortError())
    const watchdogId = clock.setTimeout(() => interruptDownload(new NetworkError(`Download exceeded ${WATCHDOG_TIMEOUT_MS} ms`)), WATCHDOG_TIMEOUT_MS)
    signal?.addEventListener('abort', abortDownload)

    const { jobId, promise } = nativeFileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // After a resumable failure, iOS calls this instead of rejecting the promise.
      resumable: () => interruptDownload(new NetworkError('Download interrupted'))
    })
    const completion = promise.catch(cause => { throw new NetworkError('Download failed', { cause }) })

    try {
      return (await Promise.race([completion, interruption])).statusCode
    } catch (error) {
      nativeFileSystem.stopDownload(jobId)
      await fileSystem.remove(path)
      // Android's download thread can create the file after stopDownload.
      const removeFile = () => runBestEffort('Removing an interrupted download', () => fileSystem.remove(path))
      completion.then(removeFile, removeFile)
      throw error
    } finally {
      clock.clearTimeout(watchdogId)
      signal?.removeEventListener('abort', abortDownload)
    }
  }

  return { downloadFile }
}
