/** File writes in blocks of bounded size, at explicit offsets, each confirmed by the file's size. */

import { AudioError } from './audio-error.js'

export const BLOCK_BYTES = 1024 * 1024
// react-native-fs passes offsets as signed 32-bit integers.
export const MAXIMUM_FILE_BYTES = 2 ** 31 - 1

export function assertFileSizeSupported (path, sizeBytes) {
  if (sizeBytes > MAXIMUM_FILE_BYTES) {
    throw new AudioError('fileTooLarge', `Size ${sizeBytes} of ${path} exceeds the limit of ${MAXIMUM_FILE_BYTES} bytes`)
  }
}

/** Writes `data` at `offset` of an existing file, and rejects unless the file then reaches the end of `data`. */
export async function writeBlocks ({ fileSystem, path, offset, data }) {
  const endOffset = offset + data.length
  assertFileSizeSupported(path, endOffset)
  for (let index = 0; index < data.length; index += BLOCK_BYTES) {
    await fileSystem.writeBinary(path, offset + index, data.slice(index, index + BLOCK_BYTES))
  }

  const sizeBytes = await fileSystem.getSize(path)
  if (sizeBytes < endOffset) throw new Error(`Incomplete write to ${path}: size is ${sizeBytes}, expected at least ${endOffset}`)
}
