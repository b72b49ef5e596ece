import { ApiError, parseJsonBody } from './responses.js'

function throwMalformedBody (detail) {
  throw new ApiError(400, 'badContent', `Malformed multipart body: ${detail}`)
}

function parsePart (text) {
  const headerLength = text.indexOf('\r\n\r\n')
  if (!text.startsWith('\r\n') || headerLength < 0) throwMalformedBody('expected CRLF after the boundary and after the part headers')
  return {
    mimeType: text.slice(0, headerLength).match(/^content-type: *([^;\r]+)/im)?.[1],
    bytes: Buffer.from(text.slice(headerLength + 4), 'latin1')
  }
}

/** Returns `{ metadata, mimeType, bytes }` of a multipart/related body with CRLF framing and exactly two parts. */
export function parseMultipart ({ headers, body }) {
  const boundary = headers['content-type']?.match(/^multipart\/related;.*boundary="?([^";]+)/i)?.[1]
  if (!boundary) throwMalformedBody(`Content-Type "${headers['content-type']}" is not multipart/related with a boundary`)

  // latin1 maps each byte to one character, so binary content survives the split.
  const [, ...sections] = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`)
  if (!sections.pop()?.startsWith('--')) throwMalformedBody('the closing boundary is missing')
  if (sections.length !== 2) throwMalformedBody(`expected 2 parts, found ${sections.length}`)

  const [metadataPart, mediaPart] = sections.map(parsePart)
  if (metadataPart.mimeType !== 'application/json') throwMalformedBody(`the first part has type ${metadataPart.mimeType}; expected application/json`)
  return { metadata: parseJsonBody(metadataPart.bytes), ...mediaPart }
}
