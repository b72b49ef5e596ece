/**
 * Reads the boxes of an untrusted MP4 file. No read leaves its box or the file, and no value in the
 * file can make a read or a list grow beyond a fixed limit.
 */

import { AudioError } from './audio-error.js'
import { readUint32, readUint64 } from './binary.js'
import { assertFileSizeSupported } from './block-io.js'
import { BOX_HEADER_LENGTH } from './mp4-boxes.js'

const LARGE_BOX_HEADER_LENGTH = 16
const MAXIMUM_CHILD_COUNT = 64
// The largest payloads that are read whole are the levels and the chunk offsets: 648 KB and 304 KB at 18 hours.
const MAXIMUM_PAYLOAD_BYTES = 2 * 1024 * 1024
const TABLE_HEADER_LENGTH = 8

/** A box is `{ type, offset, payloadOffset, endOffset }`. `root` is a box that spans the file. */
export async function createBoxReader ({ fileSystem, path }) {
  const sizeBytes = await fileSystem.getSize(path)
  if (sizeBytes === null) throw new Error(`File ${path} does not exist`)
  assertFileSizeSupported(path, sizeBytes)

  function assertValid (condition, reason) {
    if (!condition) throw new AudioError('invalidM4a', `Invalid M4A file ${path}: ${reason}`)
  }

  async function readBoxHeader (offset, parentEndOffset) {
    const header = await fileSystem.readBinary(path, offset, Math.min(LARGE_BOX_HEADER_LENGTH, parentEndOffset - offset))
    const isLarge = readUint32(header, 0) === 1
    const headerLength = isLarge ? LARGE_BOX_HEADER_LENGTH : BOX_HEADER_LENGTH
    assertValid(header.length >= headerLength, `box header at offset ${offset} is truncated`)

    const length = isLarge ? readUint64(header, BOX_HEADER_LENGTH) : readUint32(header, 0)
    assertValid(length >= headerLength && offset + length <= parentEndOffset, `box at offset ${offset} has length ${length}, but its parent ends at ${parentEndOffset}`)
    return { type: header.slice(4, BOX_HEADER_LENGTH), offset, payloadOffset: offset + headerLength, endOffset: offset + length }
  }

  /** `fieldBytes` is the length of the parent's own fields, which precede its children. */
  async function listChildren (parent, fieldBytes = 0) {
    const boxes = []
    for (let offset = parent.payloadOffset + fieldBytes; offset < parent.endOffset; offset = boxes.at(-1).endOffset) {
      assertValid(boxes.length < MAXIMUM_CHILD_COUNT, `${parent.type} holds more than ${MAXIMUM_CHILD_COUNT} boxes`)
      boxes.push(await readBoxHeader(offset, parent.endOffset))
    }
    return boxes
  }

  /** Returns the first of `boxes` that has one of `types`. */
  function getBox (boxes, ...types) {
    const box = boxes.find(({ type }) => types.includes(type))
    assertValid(box, `no ${types.join(' or ')} box`)
    return box
  }

  /** Reads `length` bytes of the payload from `index`; by default, the rest of it. */
  function readPayload (box, index = 0, length = box.endOffset - box.payloadOffset - index) {
    assertValid(length >= 0 && box.payloadOffset + index + length <= box.endOffset, `${box.type} at offset ${box.offset} is truncated`)
    assertValid(length <= MAXIMUM_PAYLOAD_BYTES, `${box.type} at offset ${box.offset} exceeds ${MAXIMUM_PAYLOAD_BYTES} bytes`)
    return fileSystem.readBinary(path, box.payloadOffset + index, length)
  }

  /** Reads the entries of a box that holds an entry count and entries of `entryLength` bytes. */
  async function readTable (box, entryLength) {
    const entryCount = readUint32(await readPayload(box, 0, TABLE_HEADER_LENGTH), 4)
    return { entryCount, entries: await readPayload(box, TABLE_HEADER_LENGTH, entryCount * entryLength) }
  }

  const root = { type: 'file', offset: 0, payloadOffset: 0, endOffset: sizeBytes }
  return { root, assertValid, listChildren, getBox, readPayload, readTable }
}
