/** Builds the `moov` box of a file with one AAC track. */

import { decodeAudioConfig, getFramesDurationMs, SAMPLES_PER_FRAME } from './aac.js'
import { createZeroBytes, encodeUint16, encodeUint32, encodeUint32List } from './binary.js'
import { createBox, createFullBox, createMediaBox, createMovieHeader, createSampleEntry, createTableBox, createTrackHeader } from './mp4-boxes.js'

export const AUDIO_TRACK_ID = 1
// Players seek to a chunk and then add up frame sizes, so a chunk lasts about one second.
export const FRAMES_PER_CHUNK = 40

export const DESCRIPTOR_TAGS = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5, syncLayerConfig: 6 }
export const MPEG4_AUDIO_OBJECT_TYPE = '\x40'

const AUDIO_STREAM_TYPE = '\x15'
const MP4_SYNC_LAYER_PRESET = '\x02'
const MAXIMUM_FRAME_BYTES_PER_CHANNEL = 768
const SAMPLE_SIZE_BITS = 16

function createDescriptor (tag, ...fields) {
  const payload = fields.join('')
  return String.fromCharCode(tag, payload.length) + payload
}

function createAacSampleEntry ({ audioConfig, sampleRate, channels, bitrate }) {
  const bufferSizeUint24 = encodeUint32(MAXIMUM_FRAME_BYTES_PER_CHANNEL * channels).slice(1)
  const descriptor = createDescriptor(DESCRIPTOR_TAGS.elementaryStream,
    createZeroBytes(3),
    createDescriptor(DESCRIPTOR_TAGS.decoderConfig,
      MPEG4_AUDIO_OBJECT_TYPE, AUDIO_STREAM_TYPE, bufferSizeUint24, encodeUint32(bitrate), encodeUint32(bitrate),
      createDescriptor(DESCRIPTOR_TAGS.decoderSpecificInfo, encodeUint16(audioConfig))
    ),
    createDescriptor(DESCRIPTOR_TAGS.syncLayerConfig, MP4_SYNC_LAYER_PRESET)
  )

  return createSampleEntry('mp4a',
    createZeroBytes(8), encodeUint16(channels), encodeUint16(SAMPLE_SIZE_BITS), createZeroBytes(4),
    // The field is 16.16 fixed point. For a rate that does not fit, decoders use the AudioSpecificConfig.
    encodeUint32(sampleRate < 2 ** 16 ? sampleRate * 2 ** 16 : 0),
    createFullBox('esds', {}, descriptor)
  )
}

/** Returns the `stsc` entries: first chunk number, frames per chunk, sample description number. */
function listChunkRuns (frameCount) {
  const fullChunkCount = Math.floor(frameCount / FRAMES_PER_CHUNK)
  const remainingFrameCount = frameCount % FRAMES_PER_CHUNK
  const runs = []
  if (fullChunkCount > 0) runs.push([1, FRAMES_PER_CHUNK, 1])
  if (remainingFrameCount > 0) runs.push([fullChunkCount + 1, remainingFrameCount, 1])
  return runs
}

/** `frameSizeTable` and `chunkOffsetTable` are binary strings of 32-bit entries. */
export function createAudioMovieBox ({ audioConfig, bitrate, frameSizeTable, chunkOffsetTable }) {
  const { sampleRate, channels } = decodeAudioConfig(audioConfig)
  const frameCount = frameSizeTable.length / 4
  const durationMs = getFramesDurationMs(frameCount, sampleRate)

  const mediaBox = createMediaBox({
    handlerType: 'soun',
    timescale: sampleRate,
    duration: frameCount * SAMPLES_PER_FRAME,
    mediaHeader: createFullBox('smhd', {}, createZeroBytes(4)),
    sampleEntry: createAacSampleEntry({ audioConfig, sampleRate, channels, bitrate }),
    tables: [
      createTableBox('stts', [[frameCount, SAMPLES_PER_FRAME]]),
      createTableBox('stsc', listChunkRuns(frameCount)),
      createFullBox('stsz', {}, encodeUint32List([0, frameCount]), frameSizeTable),
      createFullBox('stco', {}, encodeUint32(chunkOffsetTable.length / 4), chunkOffsetTable)
    ]
  })

  return createBox('moov',
    createMovieHeader({ durationMs, nextTrackId: AUDIO_TRACK_ID + 1 }),
    createBox('trak', createTrackHeader({ trackId: AUDIO_TRACK_ID, durationMs, isAudio: true }), mediaBox)
  )
}
