/**
 * Splits an ADTS file into raw AAC frames. The parser is a pure function of a cursor, so the frames
 * do not depend on how the file is split into reads, and a caller can retry from an earlier cursor.
 */

import { decodeAudioConfig } from './aac.js'

const HEADER_LENGTH = 7
const CRC_LENGTH = 2
const ID3_HEADER_LENGTH = 10
const ID3_FOOTER_FLAG = 0x10

// eslint-disable-next-line no-control-regex
const ID3_HEADER = /^ID3[\x02-\x04][^\xff].[\x00-\x7f]{4}/s
// These containers are never searched for frames: their payload can resemble ADTS headers.
const CONTAINER_SIGNATURE = /^(?:caff|RIFF|OggS|fLaC|.{4}(?:ftyp|moov|mdat|free|wide))/s

export const INITIAL_CURSOR = {
  /** The file offset of the next byte to parse. It exceeds the file size inside an incomplete ID3 tag. */
  offset: 0,
  /** The AudioSpecificConfig of the first frame. A later header with another one is invalid. */
  audioConfig: null,
  isSynchronized: true,
  isOtherContainer: false,
  firstInvalidOffset: null,
  skippedBytes: 0
}

function readAudioConfig (data, index) {
  const fields = (data.charCodeAt(index + 2) << 8) | data.charCodeAt(index + 3)
  // The ADTS profile is the object type minus one.
  return (((fields >> 14) + 1) << 11) | ((fields >> 3) & 0x780) | ((fields >> 3) & 0x38)
}

function readHeaderLength (data, index) {
  return data.charCodeAt(index + 1) & 1 ? HEADER_LENGTH : HEADER_LENGTH + CRC_LENGTH
}

/** Returns the frame length, header included, or 0 unless a valid header with `audioConfig` is at `index`. */
function readFrameLength (data, index, audioConfig) {
  const hasSyncWord = data.charCodeAt(index) === 0xff && (data.charCodeAt(index + 1) & 0xf6) === 0xf0
  // Several raw data blocks in one frame cannot be separated without decoding them.
  const hasOneBlock = (data.charCodeAt(index + 6) & 0x3) === 0
  if (!hasSyncWord || !hasOneBlock || readAudioConfig(data, index) !== audioConfig) return 0

  const frameLength = ((data.charCodeAt(index + 3) & 0x3) << 11) | (data.charCodeAt(index + 4) << 3) | (data.charCodeAt(index + 5) >> 5)
  return frameLength > readHeaderLength(data, index) ? frameLength : 0
}

/** Returns the configuration that a header at `index` must have, or null if none can be valid. */
function getExpectedConfig (data, index, cursor) {
  if (cursor.audioConfig !== null) return cursor.audioConfig
  const audioConfig = readAudioConfig(data, index)
  return decodeAudioConfig(audioConfig) ? audioConfig : null
}

function readId3Length (header) {
  let bodyLength = 0
  for (let index = 6; index < ID3_HEADER_LENGTH; index++) bodyLength = (bodyLength << 7) | header.charCodeAt(index)
  const footerLength = header.charCodeAt(5) & ID3_FOOTER_FLAG ? ID3_HEADER_LENGTH : 0
  return ID3_HEADER_LENGTH + bodyLength + footerLength
}

/** Searches for two consecutive valid headers. If there are none, `index` is where more data could change that. */
function findSyncPoint (data, startIndex, cursor) {
  for (let index = data.indexOf('\xff', startIndex); index !== -1; index = data.indexOf('\xff', index + 1)) {
    if (index + HEADER_LENGTH > data.length) return { index, isFound: false }
    const audioConfig = getExpectedConfig(data, index, cursor)
    const frameLength = readFrameLength(data, index, audioConfig)
    if (frameLength === 0) continue
    if (index + frameLength + HEADER_LENGTH > data.length) return { index, isFound: false }
    if (readFrameLength(data, index + frameLength, audioConfig) > 0) return { index, isFound: true }
  }
  return { index: data.length, isFound: false }
}

/**
 * Parses `data`, a binary string of the file's bytes from `startCursor.offset` on. Returns the
 * payloads of its complete frames and the cursor for the next call. The cursor stops before an
 * incomplete frame, so the next read includes it again.
 */
export function parseAdts (data, startCursor) {
  const cursor = { ...startCursor }
  const frames = []
  let index = 0

  while (index < data.length && !cursor.isOtherContainer) {
    if (!cursor.isSynchronized) {
      const syncPoint = findSyncPoint(data, index, cursor)
      cursor.skippedBytes += syncPoint.index - index
      cursor.isSynchronized = syncPoint.isFound
      index = syncPoint.index
      if (!syncPoint.isFound) break
    }
    if (index + HEADER_LENGTH > data.length) break

    const audioConfig = getExpectedConfig(data, index, cursor)
    const frameLength = readFrameLength(data, index, audioConfig)
    if (frameLength > 0) {
      if (index + frameLength > data.length) break
      frames.push(data.slice(index + readHeaderLength(data, index), index + frameLength))
      cursor.audioConfig = audioConfig
      index += frameLength
      continue
    }

    const header = data.slice(index, index + ID3_HEADER_LENGTH)
    if (header.length < ID3_HEADER_LENGTH) break
    if (ID3_HEADER.test(header)) {
      index += readId3Length(header)
    } else {
      cursor.isSynchronized = false
      cursor.isOtherContainer = cursor.audioConfig === null && CONTAINER_SIGNATURE.test(header)
      cursor.firstInvalidOffset ??= startCursor.offset + index
    }
  }

  cursor.offset += index
  return { frames, cursor }
}
