// Synthetic AAC-LC ADTS streams. The headers are valid. The payloads are not decodable audio.
// A format is `{ sampleRate, channels, bitrate }`, where `bitrate` counts the payloads only.

export const SAMPLES_PER_FRAME = 1024
export const ADTS_HEADER_BYTES = 7
export const DEFAULT_FORMAT = { sampleRate: 48000, channels: 2, bitrate: 256000 }

const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000]
const FRAME_INDEX_BYTES = 4
const NOISE_OFFSET_COUNT = 8191

// Payload filler from a linear congruential generator. It contains accidental sync words, as real AAC does.
let noiseState = 1
const NOISE = Uint8Array.from({ length: NOISE_OFFSET_COUNT * 2 }, () => {
  noiseState = (Math.imul(noiseState, 1664525) + 1013904223) >>> 0
  return noiseState >>> 24
})

/** The payload bytes that precede a frame. Sizes differ by one byte, so that the mean rate is exact. */
function getPayloadOffset (frameIndex, { sampleRate, bitrate }) {
  return Math.floor(frameIndex * bitrate * (SAMPLES_PER_FRAME / 8) / sampleRate)
}

function getPayloadSize (frameIndex, format) {
  return getPayloadOffset(frameIndex + 1, format) - getPayloadOffset(frameIndex, format)
}

function writeHeader (bytes, offset, frameSize, { sampleRate, channels }) {
  const sampleRateIndex = SAMPLE_RATES.indexOf(sampleRate)
  if (sampleRateIndex === -1) throw new Error(`ADTS has no index for sampleRate ${sampleRate}`)
  bytes[offset] = 0xff
  bytes[offset + 1] = 0xf1
  bytes[offset + 2] = 0x40 | (sampleRateIndex << 2) | (channels >> 2)
  bytes[offset + 3] = ((channels & 3) << 6) | (frameSize >> 11)
  bytes[offset + 4] = frameSize >> 3
  bytes[offset + 5] = ((frameSize & 7) << 5) | 0x1f
  bytes[offset + 6] = 0xfc
}

/** Returns consecutive frames as one Uint8Array. Each payload starts with its 32-bit frame index. */
export function createAdtsFrames ({ frameCount, firstFrameIndex = 0, ...formatOverrides }) {
  const format = { ...DEFAULT_FORMAT, ...formatOverrides }
  const endFrameIndex = firstFrameIndex + frameCount
  const payloadBytes = getPayloadOffset(endFrameIndex, format) - getPayloadOffset(firstFrameIndex, format)
  const bytes = new Uint8Array(payloadBytes + frameCount * ADTS_HEADER_BYTES)

  for (let frameIndex = firstFrameIndex, offset = 0; frameIndex < endFrameIndex; frameIndex++) {
    const payloadSize = getPayloadSize(frameIndex, format)
    const noiseOffset = frameIndex % NOISE_OFFSET_COUNT
    writeHeader(bytes, offset, ADTS_HEADER_BYTES + payloadSize, format)
    offset += ADTS_HEADER_BYTES
    bytes.set(NOISE.subarray(noiseOffset, noiseOffset + payloadSize), offset)
    for (let byteIndex = 0; byteIndex < FRAME_INDEX_BYTES; byteIndex++) bytes[offset + byteIndex] = frameIndex >>> (24 - 8 * byteIndex)
    offset += payloadSize
  }
  return bytes
}

/** Returns the payloads of the complete frames in a stream that has no invalid header. */
export function splitAdtsPayloads (bytes) {
  const payloads = []
  let offset = 0
  while (offset + ADTS_HEADER_BYTES <= bytes.length) {
    const frameSize = ((bytes[offset + 3] & 3) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5)
    if (bytes[offset] !== 0xff || frameSize < ADTS_HEADER_BYTES) throw new Error(`Invalid ADTS header at offset ${offset}`)
    if (offset + frameSize > bytes.length) break
    payloads.push(bytes.subarray(offset + ADTS_HEADER_BYTES, offset + frameSize))
    offset += frameSize
  }
  return payloads
}

/** Returns the frame index that createAdtsFrames wrote into `payload`. */
export function readFrameIndex (payload) {
  return new DataView(payload.buffer, payload.byteOffset).getUint32(0)
}

/** Returns the number of complete frames in `durationMs`. */
export function countFrames (durationMs, sampleRate = DEFAULT_FORMAT.sampleRate) {
  return Math.floor(durationMs * sampleRate / (SAMPLES_PER_FRAME * 1000))
}
