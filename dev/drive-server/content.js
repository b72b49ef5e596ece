// File content is `{ chunks, sizeBytes, md5Checksum }`. It stays a list of Buffers, so appending copies nothing.

import { createHash } from 'node:crypto'

export function createContentWriter ({ isContentStored }) {
  const hash = createHash('md5')
  const chunks = []
  let sizeBytes = 0

  return {
    getSizeBytes: () => sizeBytes,

    append (bytes) {
      hash.update(bytes)
      sizeBytes += bytes.length
      if (isContentStored) chunks.push(bytes)
    },

    finish: () => ({ chunks: isContentStored ? chunks : null, sizeBytes, md5Checksum: hash.copy().digest('hex') })
  }
}

/** `data` is a string (stored as UTF-8) or a Uint8Array. */
export function createContent (data) {
  const writer = createContentWriter({ isContentStored: true })
  writer.append(Buffer.from(data))
  return writer.finish()
}

/** Returns views of the bytes from `startOffset` up to, but excluding, `endOffset`. */
export function sliceChunks (chunks, startOffset = 0, endOffset = Infinity) {
  if (!chunks) throw new Error('The file was uploaded with isContentStored: false')
  const slices = []
  let offset = 0
  for (const chunk of chunks) {
    const slice = chunk.subarray(Math.max(0, startOffset - offset), Math.max(0, endOffset - offset))
    if (slice.length > 0) slices.push(slice)
    offset += chunk.length
  }
  return slices
}
