// The fake network's transport for the browser preview. It requests only loopback URLs.

import { assertLoopbackUrl } from './loopback.js'

function encodeBody (body) {
  return body?.base64 === undefined ? body : Uint8Array.from(atob(body.base64), character => character.charCodeAt(0))
}

function parseHeaders (text) {
  return Object.fromEntries([...text.matchAll(/^([^:\r\n]+): (.*)$/gm)].map(([, name, value]) => [name, value]))
}

/** Implements the transport interface that network.js describes. The response body arrives as one chunk. */
export async function browserTransport ({ method, url, headers, body, signal, onUploadProgress, onResponse, onData }) {
  assertLoopbackUrl(url)
  // fetch does not report upload progress.
  const request = new globalThis.XMLHttpRequest()
  await new Promise((resolve, reject) => {
    request.open(method, url)
    request.responseType = 'arraybuffer'
    for (const [name, value] of Object.entries(headers)) {
      if (name.toLowerCase() !== 'content-length') request.setRequestHeader(name, value)
    }
    request.upload.onprogress = event => onUploadProgress(event.loaded, event.total)
    request.onload = resolve
    request.onerror = request.onabort = event => reject(new Error(`${method} request ended with event "${event.type}"`))
    signal.addEventListener('abort', () => request.abort())
    request.send(encodeBody(body))
  })
  onResponse({ status: request.status, headers: parseHeaders(request.getAllResponseHeaders()) })
  if (request.response.byteLength > 0) onData(new Uint8Array(request.response))
}
