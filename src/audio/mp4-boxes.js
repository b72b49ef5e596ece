/** Builders for the MP4 boxes (ISO/IEC 14496-12) that every track needs. Each returns a binary string. */

import { createZeroBytes, encodeUint16, encodeUint32, encodeUint32List, encodeUint64 } from './binary.js'

export const BOX_HEADER_LENGTH = 8
export const MOVIE_TIMESCALE = 1000
/** The extended type of the private `uuid` box whose payload is the recording's levels. */
export const LEVELS_UUID = '\x6f\x1c\x8b\x52\xd4\x3a\x4e\x97\xa1\x65\x2b\xe0\x7c\x39\xf8\x4d'

export const IDENTITY_MATRIX = encodeUint32List([0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000])
const UNIT_RATE = 0x10000
const FULL_VOLUME = 0x100
const UNDETERMINED_LANGUAGE = 0x55c4
const TRACK_ENABLED = 0x1
const TRACK_IN_MOVIE = 0x2
const SELF_CONTAINED = 0x1

export function createBoxHeader (type, payloadLength) {
  return encodeUint32(BOX_HEADER_LENGTH + payloadLength) + type
}

export function createBox (type, ...fields) {
  const payload = fields.join('')
  return createBoxHeader(type, payload.length) + payload
}

export function createFullBox (type, { version = 0, flags = 0 }, ...fields) {
  return createBox(type, encodeUint32((version << 24) | flags), ...fields)
}

/** A box that holds an entry count and the entries, each of which is an array of 32-bit fields. */
export function createTableBox (type, entries) {
  return createFullBox(type, {}, encodeUint32(entries.length), encodeUint32List(entries.flat()))
}

/**
 * Returns the header of a `free` box of at least `minimumLength` bytes, and that box's length.
 * react-native-fs cannot truncate a file, so stale bytes are covered instead.
 */
export function createPadding (minimumLength) {
  if (minimumLength <= 0) return { header: '', length: 0 }
  const length = Math.max(minimumLength, BOX_HEADER_LENGTH)
  return { header: createBoxHeader('free', length - BOX_HEADER_LENGTH), length }
}

// Some players read a 32-bit duration as signed, which overflows after 12.4 hours at 48 kHz.
// The creation and modification times are zero, so a shared file does not reveal when it was recorded.
function encodeTimes (duration) {
  return duration < 2 ** 31
    ? { version: 0, dates: createZeroBytes(8), duration: encodeUint32(duration) }
    : { version: 1, dates: createZeroBytes(16), duration: encodeUint64(duration) }
}

export function createMovieHeader ({ durationMs, nextTrackId }) {
  const { version, dates, duration } = encodeTimes(durationMs)
  return createFullBox('mvhd', { version },
    dates, encodeUint32(MOVIE_TIMESCALE), duration,
    encodeUint32(UNIT_RATE), encodeUint16(FULL_VOLUME), createZeroBytes(10), IDENTITY_MATRIX, createZeroBytes(24),
    encodeUint32(nextTrackId)
  )
}

/** A track that is not audio is disabled, so that players do not render it. */
export function createTrackHeader ({ trackId, durationMs, isAudio }) {
  const { version, dates, duration } = encodeTimes(durationMs)
  return createFullBox('tkhd', { version, flags: isAudio ? TRACK_ENABLED | TRACK_IN_MOVIE : TRACK_IN_MOVIE },
    dates, encodeUint32(trackId), createZeroBytes(4), duration,
    createZeroBytes(12), encodeUint16(isAudio ? FULL_VOLUME : 0), createZeroBytes(2), IDENTITY_MATRIX, createZeroBytes(8)
  )
}

export function createHandlerBox (handlerType, manufacturer = createZeroBytes(4)) {
  return createFullBox('hdlr', {}, createZeroBytes(4), handlerType, manufacturer, createZeroBytes(9))
}

/** `duration` is in units of `timescale`. `tables` are the boxes of the sample table that follow `stsd`. */
export function createMediaBox ({ handlerType, timescale, duration, mediaHeader, sampleEntry, tables }) {
  const times = encodeTimes(duration)
  return createBox('mdia',
    createFullBox('mdhd', { version: times.version },
      times.dates, encodeUint32(timescale), times.duration, encodeUint16(UNDETERMINED_LANGUAGE), createZeroBytes(2)
    ),
    createHandlerBox(handlerType),
    createBox('minf',
      mediaHeader,
      createBox('dinf', createFullBox('dref', {}, encodeUint32(1), createFullBox('url ', { flags: SELF_CONTAINED }))),
      createBox('stbl', createFullBox('stsd', {}, encodeUint32(1), sampleEntry), ...tables)
    )
  )
}

export function createSampleEntry (type, ...fields) {
  const dataReferenceIndex = 1
  return createBox(type, createZeroBytes(6), encodeUint16(dataReferenceIndex), ...fields)
}
