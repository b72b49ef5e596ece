// The fake network's transport for Node. It opens sockets only to loopback addresses and follows no redirect.

import http from 'node:http'
import { Readable } from 'node:stream'
import { assertLoopbackUrl } from './loopback.js'

const WRITE_SIZE_BYTES = 64 * 1024

function encodeBody (body) {
  if (body === null) return Buffer.alloc(0)
  return body.base64 === undefined ? Buffer.from(body) : Buffer.from(body.base64, 'base64')
}

function * sliceBody (bytes, onUploadProgress) {
  for (let offset = 0; offset < bytes.length; offset += WRITE_SIZE_BYTES) {
    const slice = bytes.subarray(offset, offset + WRITE_SIZE_BYTES)
    yield slice
    onUploadProgress(offset + slice.length, bytes.length)
  }
}

/** Implements the transport interface that network.js describes. */
export async function nodeTransport ({ method, url, headers, body, signal, onUploadProgress, onResponse, onData }) {
  assertLoopbackUrl(url)
  const bytes = encodeBody(body)
  const response = await new Promise((resolve, reject) => {
    // Without connection pooling, a connection that the server drops affects only its own request.
    const request = http.request(url, { method, headers, signal, agent: false }, resolve)
    request.on('error', reject)
    if (method !== 'GET') request.setHeader('content-length', bytes.length)
    Readable.from(sliceBody(bytes, onUploadProgress), { highWaterMark: 1 }).pipe(request)
  })
  onResponse({ status: response.statusCode, headers: response.headers })
  for await (const chunk of response) onData(chunk)
}
