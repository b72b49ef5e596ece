// The device's connectivity, and the three native modules that depend on it.

import { createFakeDownloader } from './network-download.js'
import { createFakeNetInfo } from './network-info.js'
import { createXmlHttpRequestClass } from './network-xhr.js'

const CONNECTION_TYPES = ['wifi', 'cellular', 'vpn', 'none']

async function rejectRequest ({ url }) {
  throw new Error(`Cannot request ${url}: the fake network has no transport`)
}

/**
 * `transport({ method, url, headers, body, signal, onUploadProgress, onResponse, onData })` performs the I/O and
 * resolves after the last byte of the response. `body` is null, a string, a Uint8Array or `{ base64 }`. The callbacks
 * receive `(sentBytes, totalBytes)`, `{ status, headers }` and each Uint8Array of the response body.
 *
 * Request timeouts run on real time, because the I/O does; advancing a fake clock never fails a request.
 */
export function createFakeNetwork ({ transport = rejectRequest, platform = 'ios' } = {}) {
  const requests = []
  const activeRequests = new Set()
  const connectionListeners = new Set()
  let connection = { type: 'wifi', isConnectionExpensive: false }

  /** Calls `onEnd(error | null)` asynchronously and at most once. No callback runs after `cancel()`. */
  function startRequest ({ processId, method, url, headers, body = null, timeoutMs, isIdleTimeout, onUploadProgress, onResponse, onData, onEnd }) {
    const controller = new AbortController()
    const request = { processId, timeoutMs, cancel, end, timeOut }
    let timer

    function cancel () {
      clearTimeout(timer)
      activeRequests.delete(request)
      controller.abort()
    }

    function end (error) {
      if (!activeRequests.has(request)) return
      cancel()
      onEnd(error)
    }

    function timeOut () {
      end(Object.assign(new Error('The request timed out.'), { isTimeout: true }))
    }

    function restartTimer () {
      clearTimeout(timer)
      if (timeoutMs > 0) timer = setTimeout(timeOut, timeoutMs)
    }

    function guardCallback (callback) {
      return (...values) => {
        if (!activeRequests.has(request)) return
        if (isIdleTimeout) restartTimer()
        callback?.(...values)
      }
    }

    async function send () {
      if (connection.type === 'none') throw new Error('The Internet connection appears to be offline.')
      await transport({
        method,
        url,
        headers,
        body,
        signal: controller.signal,
        onUploadProgress: guardCallback(onUploadProgress),
        onResponse: guardCallback(onResponse),
        onData: guardCallback(onData)
      })
    }

    requests.push({ method, url })
    activeRequests.add(request)
    restartTimer()
    send().then(() => end(null), end)
    return request
  }

  return {
    /** Every attempted request as `{ method, url }`, including those made offline. */
    requests,

    getConnection: () => connection.type,

    getActiveRequestCount: () => activeRequests.size,

    /**
     * Sets the type to 'wifi', 'cellular', 'vpn' or 'none'. 'none' fails the requests in flight before NetInfo reports
     * the change. Other changes let them continue, so the app itself has to stop a transfer on cellular.
     */
    setConnection (type, { isConnectionExpensive = type === 'cellular' } = {}) {
      if (!CONNECTION_TYPES.includes(type)) throw new Error(`Invalid connection type "${type}": expected ${CONNECTION_TYPES.join(', ')}`)
      connection = { type, isConnectionExpensive }
      if (type === 'none') {
        for (const request of [...activeRequests]) request.end(new Error('The network connection was lost.'))
      }
      for (const listener of [...connectionListeners]) listener()
    },

    /** Expires the timeout of every request in flight that has one. */
    timeOutRequests () {
      for (const request of [...activeRequests]) {
        if (request.timeoutMs > 0) request.timeOut()
      }
    },

    /** Creates the modules of one app process. After `dispose()` they send nothing and call nothing back. */
    createModules ({ writeFile }) {
      const processId = Symbol('process')
      let isDisposed = false

      function startProcessRequest (options) {
        if (isDisposed) return { cancel () {}, end () {} }
        return startRequest({ ...options, processId })
      }

      const { netInfo, notifyListeners } = createFakeNetInfo({
        platform,
        getConnection: () => connection,
        logRequest: request => requests.push(request),
        isDisposed: () => isDisposed
      })
      connectionListeners.add(notifyListeners)

      return {
        netInfo,
        XMLHttpRequest: createXmlHttpRequestClass({ platform, startRequest: startProcessRequest }),
        ...createFakeDownloader({ platform, startRequest: startProcessRequest, writeFile }),
        dispose () {
          isDisposed = true
          connectionListeners.delete(notifyListeners)
          for (const request of [...activeRequests]) {
            if (request.processId === processId) request.cancel()
          }
        }
      }
    }
  }
}
