// Moves one request and its response over the socket, applying the bandwidth limit, the latency and any fault.

import { setTimeout as delay } from 'node:timers/promises'
import { sliceChunks } from './content.js'
import { createFaultResponse } from './faults.js'

const WRITE_SIZE_BYTES = 64 * 1024

/** Returns `throttle(byteCount)`, which resolves when the link would have carried all bytes counted so far. */
function createThrottle (bandwidthBitsPerSecond) {
  let deadlineMs = performance.now()
  return async function throttle (byteCount) {
    deadlineMs += byteCount * 8000 / bandwidthBitsPerSecond
    const delayMs = deadlineMs - performance.now()
    if (delayMs >= 1) await delay(delayMs, null, { ref: false })
  }
}

/** Returns `{ body, isComplete }`. The body is incomplete if the client disconnected or `maxBytes` was reached. */
export async function readBody (incoming, { bandwidthBitsPerSecond = Infinity, maxBytes = Infinity, onBytes } = {}) {
  const throttle = createThrottle(bandwidthBitsPerSecond)
  const chunks = []
  let byteCount = 0
  let isDisconnected = false
  try {
    for await (const receivedChunk of incoming.iterator({ destroyOnReturn: false })) {
      const chunk = receivedChunk.subarray(0, maxBytes - byteCount)
      chunks.push(chunk)
      byteCount += chunk.length
      onBytes?.(chunk.length)
      await throttle(chunk.length)
      if (byteCount >= maxBytes) break
    }
  } catch (error) {
    if (!incoming.destroyed) throw error
    isDisconnected = true
  }
  return { body: Buffer.concat(chunks), isComplete: !isDisconnected && maxBytes === Infinity }
}

/** With a finite `maxBytes`, the connection closes after that much of the body, and always before its last byte. */
export async function writeResponse (outgoing, { status, headers, chunks }, { bandwidthBitsPerSecond = Infinity, maxBytes = Infinity } = {}) {
  const throttle = createThrottle(bandwidthBitsPerSecond)
  const contentLength = chunks.reduce((sum, chunk) => sum + chunk.length, 0)
  const isDropped = maxBytes !== Infinity
  if (isDropped && contentLength === 0) return outgoing.destroy()

  outgoing.writeHead(status, { ...headers, 'Content-Length': contentLength })
  if (isDropped) outgoing.flushHeaders()
  for (const chunk of isDropped ? sliceChunks(chunks, 0, Math.min(maxBytes, contentLength - 1)) : chunks) {
    for (let offset = 0; offset < chunk.length && !outgoing.destroyed; offset += WRITE_SIZE_BYTES) {
      const slice = chunk.subarray(offset, offset + WRITE_SIZE_BYTES)
      await throttle(slice.length)
      await new Promise(resolve => outgoing.write(slice, resolve))
    }
  }
  if (isDropped) outgoing.socket?.end()
  else outgoing.end()
}

/** Serves `request`, and records `bytesReceived` and the handler's `status` on it. */
export async function serveRequest ({ incoming, outgoing, request, options, handleRequest }) {
  const { fault, kind } = request
  const { bandwidthBitsPerSecond, latencyMs } = options
  const getByteLimit = faultType => fault?.type === faultType ? fault.afterBytes ?? 0 : Infinity

  const { body, isComplete } = await readBody(incoming, {
    bandwidthBitsPerSecond,
    maxBytes: getByteLimit('dropRequest'),
    onBytes: byteCount => { request.bytesReceived += byteCount }
  })
  if (!isComplete) {
    if (kind === 'chunk' && body.length > 0) handleRequest({ ...request, body })
    return outgoing.destroy()
  }

  const isPartial = kind === 'chunk' && fault?.type === 'acceptPartially'
  const response = createFaultResponse(fault) ?? handleRequest({ ...request, body: isPartial ? body.subarray(0, fault.byteCount) : body })
  request.status = response.status
  if (latencyMs > 0) await delay(latencyMs, null, { ref: false })
  if (fault?.type === 'loseResponse') return outgoing.destroy()
  await writeResponse(outgoing, response, { bandwidthBitsPerSecond, maxBytes: getByteLimit('dropResponse') })
}
