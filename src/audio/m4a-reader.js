/**
 * Reads M4A files whose AAC frames are contiguous, which includes every file that the app writes.
 * The file is untrusted, because restored files come from Drive: memory use is bounded, and anything
 * else rejects with AudioError 'invalidM4a' or 'fileTooLarge'. File system errors pass through.
 */

import { decodeAudioConfig, getFramesDurationMs, SAMPLES_PER_FRAME } from './aac.js'
import { DESCRIPTOR_TAGS, MPEG4_AUDIO_OBJECT_TYPE } from './audio-track.js'
import { readUint16, readUint32 } from './binary.js'
import { createBoxReader } from './mp4-box-reader.js'
import { LEVELS_UUID } from './mp4-boxes.js'
import { createSampleTableReader } from './sample-table-reader.js'

// The lengths of the fields that precede the children of a box or of a descriptor.
const STSD_FIELD_BYTES = 8
const MP4A_FIELD_BYTES = 28
const ESDS_FIELD_BYTES = 4
const ELEMENTARY_STREAM_FIELD_BYTES = 3
const DECODER_CONFIG_FIELD_BYTES = 13
const AVERAGE_BITRATE_INDEX = 9
const HANDLER_TYPE_INDEX = 8

async function listTopLevelBoxes (boxReader) {
  const { root, assertValid, listChildren, readPayload } = boxReader
  assertValid(root.endOffset >= 8 && await readPayload(root, 4, 4) === 'ftyp', 'no ftyp box at offset 0')
  return listChildren(root)
}

async function findAudioMedia ({ assertValid, getBox, listChildren, readPayload }, movieBox) {
  for (const trackBox of (await listChildren(movieBox)).filter(({ type }) => type === 'trak')) {
    const mediaBox = getBox(await listChildren(trackBox), 'mdia')
    const mediaChildren = await listChildren(mediaBox)
    if (await readPayload(getBox(mediaChildren, 'hdlr'), HANDLER_TYPE_INDEX, 4) !== 'soun') continue

    const sampleTableBox = getBox(await listChildren(getBox(mediaChildren, 'minf')), 'stbl')
    return { mediaBox, tableBoxes: await listChildren(sampleTableBox) }
  }
  assertValid(false, 'no audio track')
}

async function readDecoderConfig ({ assertValid, getBox, listChildren, readPayload }, tableBoxes) {
  const sampleEntryBox = getBox(await listChildren(getBox(tableBoxes, 'stsd'), STSD_FIELD_BYTES), 'mp4a')
  const esds = await readPayload(getBox(await listChildren(sampleEntryBox, MP4A_FIELD_BYTES), 'esds'))

  /** Returns the index of the payload. The length before it has a continuation bit in each byte. */
  function enterDescriptor (index, tag) {
    assertValid(esds.charCodeAt(index) === tag, `esds has no descriptor with tag ${tag} at index ${index}`)
    let lengthIndex = index + 1
    while (esds.charCodeAt(lengthIndex) & 0x80) lengthIndex++
    return lengthIndex + 1
  }

  const streamIndex = enterDescriptor(ESDS_FIELD_BYTES, DESCRIPTOR_TAGS.elementaryStream)
  const configIndex = enterDescriptor(streamIndex + ELEMENTARY_STREAM_FIELD_BYTES, DESCRIPTOR_TAGS.decoderConfig)
  assertValid(esds[configIndex] === MPEG4_AUDIO_OBJECT_TYPE, 'the audio is not AAC')
  const audioConfig = readUint16(esds, enterDescriptor(configIndex + DECODER_CONFIG_FIELD_BYTES, DESCRIPTOR_TAGS.decoderSpecificInfo))
  assertValid(decodeAudioConfig(audioConfig), `audioConfig 0x${audioConfig.toString(16)} is not supported`)
  return { audioConfig, bitrate: readUint32(esds, configIndex + AVERAGE_BITRATE_INDEX) }
}

async function readLevelsBox ({ readPayload }, boxes, startIndex, endIndex) {
  for (const box of boxes.filter(({ type }) => type === 'uuid')) {
    if (await readPayload(box, 0, LEVELS_UUID.length) !== LEVELS_UUID) continue
    const levelCount = box.endOffset - box.payloadOffset - LEVELS_UUID.length
    const length = Math.min(endIndex, levelCount) - startIndex
    return length > 0 ? readPayload(box, LEVELS_UUID.length + startIndex, length) : ''
  }
  return ''
}

/** Reads the box structure and the format, and leaves the sample table to be read on demand. */
export async function openM4a ({ fileSystem, path }) {
  const boxReader = await createBoxReader({ fileSystem, path })
  const boxes = await listTopLevelBoxes(boxReader)
  const movieBox = boxReader.getBox(boxes, 'moov')
  const { mediaBox, tableBoxes } = await findAudioMedia(boxReader, movieBox)
  const { audioConfig, bitrate } = await readDecoderConfig(boxReader, tableBoxes)
  const { sampleRate, channels } = decodeAudioConfig(audioConfig)
  const sampleTable = await createSampleTableReader(boxReader, tableBoxes)

  function assertInMediaData ({ startOffset, endOffset }) {
    const isInside = boxes.some(box => box.type === 'mdat' && box.payloadOffset <= startOffset && endOffset <= box.endOffset)
    boxReader.assertValid(isInside, `frames at offsets ${startOffset} to ${endOffset} are outside mdat`)
  }

  return {
    audioConfig,
    sampleRate,
    channels,
    bitrate,
    durationMs: getFramesDurationMs(sampleTable.frameCount, sampleRate),
    sizeBytes: boxReader.root.endOffset,
    movieBox,
    mediaBox,
    sampleTable,
    assertInMediaData,
    readLevelRange: (startIndex, endIndex) => readLevelsBox(boxReader, boxes, startIndex, endIndex)
  }
}

/**
 * Validates the box structure and the whole sample table, without reading the audio.
 * Resolves with `{ durationMs, sizeBytes, sampleRate, channels, bitrate }`, as the remuxer's `finish` did.
 */
export async function readM4aInfo ({ fileSystem, path }) {
  const { durationMs, sizeBytes, sampleRate, channels, bitrate, sampleTable, assertInMediaData } = await openM4a({ fileSystem, path })
  const frameRange = await sampleTable.validate()
  assertInMediaData(frameRange)

  // Other muxers declare bitrate 0 for a variable rate.
  const meanBitrate = (frameRange.endOffset - frameRange.startOffset) * 8 * sampleRate / (sampleTable.frameCount * SAMPLES_PER_FRAME)
  return { durationMs, sizeBytes, sampleRate, channels, bitrate: bitrate || Math.round(meanBitrate) }
}

/** Resolves with the levels as a binary string, which is empty if the file has none. */
export async function readLevels ({ fileSystem, path }) {
  const boxReader = await createBoxReader({ fileSystem, path })
  return readLevelsBox(boxReader, await listTopLevelBoxes(boxReader), 0, Infinity)
}
