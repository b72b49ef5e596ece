// react-native-fs 2.20's downloadFile and stopDownload (Downloader.java, Downloader.m), with the project's patch.
//
// | Case                   | Android                               | iOS                                         |
// | Status outside 2xx     | Resolves, writes no file, no `begin`  | Resolves, writes no file                    |
// | Failure before a byte  | Rejects                               | Rejects                                     |
// | Failure after a byte   | Rejects and leaves a partial file     | Calls `resumable`; the promise stays pending |
// | stopDownload           | Fails the download at its next read   | Fails the download at once                  |
//
// iOS produces resume data only for some responses. The fake assumes it for every 2xx, the harder case for the app.

const DEFAULT_READ_TIMEOUT_MS = 15000

function concatenateChunks (chunks, byteCount) {
  const bytes = new Uint8Array(byteCount)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

export function createFakeDownloader ({ platform, startRequest, writeFile }) {
  const isAndroid = platform === 'android'
  const stopFunctions = new Map()
  let lastJobId = 0

  function runDownload (jobId, { fromUrl, toFile, headers = {}, readTimeout, begin, progress, resumable }, resolve, reject) {
    const abortError = new Error('Download has been aborted')
    const chunks = []
    let bytesWritten = 0
    let statusCode = 0
    let contentLength = -1
    let isStopRequested = false

    const isSuccessStatus = () => statusCode >= 200 && statusCode < 300

    function onResponse (response) {
      statusCode = response.status
      contentLength = Number(response.headers['content-length'] ?? -1)
      if (!isAndroid || isSuccessStatus()) begin?.({ jobId, statusCode, contentLength, headers: response.headers })
    }

    function onData (chunk) {
      if (!isSuccessStatus()) return
      if (isStopRequested) return abortRequest()
      chunks.push(chunk)
      bytesWritten += chunk.length
      progress?.({ jobId, contentLength, bytesWritten })
    }

    async function settleDownload (error) {
      if (isSuccessStatus() && (isAndroid || !error)) {
        await writeFile(toFile.replace(/^file:\/\//, ''), concatenateChunks(chunks, bytesWritten))
      }
      if (!error) resolve({ jobId, statusCode, bytesWritten })
      else if (!isAndroid && bytesWritten > 0) resumable?.({ jobId })
      else reject(error)
    }

    function onEnd (error) {
      stopFunctions.delete(jobId)
      settleDownload(error).catch(reject)
    }

    function abortRequest () {
      request.end(abortError)
    }

    const request = startRequest({
      method: 'GET',
      url: fromUrl,
      headers,
      timeoutMs: readTimeout || DEFAULT_READ_TIMEOUT_MS,
      isIdleTimeout: true,
      onResponse,
      onData,
      onEnd
    })
    stopFunctions.set(jobId, isAndroid ? () => { isStopRequested = true } : () => queueMicrotask(abortRequest))
  }

  return {
    downloadFile (options) {
      for (const name of ['fromUrl', 'toFile']) {
        if (typeof options[name] !== 'string') throw new Error(`downloadFile: Invalid value for property \`${name}\``)
      }
      const jobId = ++lastJobId
      return { jobId, promise: new Promise((resolve, reject) => runDownload(jobId, options, resolve, reject)) }
    },

    stopDownload (jobId) {
      stopFunctions.get(jobId)?.()
    }
  }
}
