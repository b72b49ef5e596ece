import { createAbortError } from '#src/common/abort.js'

const DEFAULT_TIMEOUT_MS = 30_000

/** A request ended without a complete response. The message omits the URL, which can hold a session secret. */
export class NetworkError extends Error {
  constructor (message, options) {
    super(message, options)
    this.name = 'NetworkError'
  }
}

/** Adapter for XMLHttpRequest. `fetch` settles through a timer, which Android stops in the background. */
export function createHttp ({ XMLHttpRequest }) {
  /** `body` is a string or `{ base64 }`. Resolves with `{ status, text, getHeader }` for any HTTP status. */
  function sendRequest ({ method, url, headers = {}, body = null, timeoutMs = DEFAULT_TIMEOUT_MS, signal, onUploadProgress }) {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) return reject(createAbortError())

      const request = new XMLHttpRequest()

      function settleRequest (callback, value) {
        signal?.removeEventListener('abort', abortRequest)
        callback(value)
      }

      function abortRequest () {
        settleRequest(reject, createAbortError())
        request.abort()
      }

      request.open(method, url)
      request.timeout = timeoutMs
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
      request.onload = () => settleRequest(resolve, { status: request.status, text: request.responseText, getHeader: name => request.getResponseHeader(name) })
      request.onerror = () => settleRequest(reject, new NetworkError(`${method} request failed without a response`))
      request.ontimeout = () => settleRequest(reject, new NetworkError(`${method} request exceeded timeoutMs ${timeoutMs}`))
      if (onUploadProgress) request.upload.onprogress = event => onUploadProgress(event.loaded)
      signal?.addEventListener('abort', abortRequest)
      request.send(body)
    })
  }

  return { sendRequest }
}
