/** The AAC stream parameters that ADTS and MP4 share (ISO/IEC 14496-3). */

export const SAMPLES_PER_FRAME = 1024

const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350]
// Channel configuration 0 defers to an element inside the frames, which is not parsed.
const CHANNEL_COUNTS = [undefined, 1, 2, 3, 4, 5, 6, 8]
// ADTS can signal only object types 1 to 4: Main, LC, SSR and LTP.
const MAXIMUM_OBJECT_TYPE = 4

/**
 * `audioConfig` is the 16-bit AudioSpecificConfig: object type (5 bits), sample rate index (4),
 * channel configuration (4) and three flags. Returns null if it is invalid or unsupported.
 */
export function decodeAudioConfig (audioConfig) {
  const objectType = audioConfig >> 11
  const sampleRate = SAMPLE_RATES[(audioConfig >> 7) & 0xf]
  const channels = CHANNEL_COUNTS[(audioConfig >> 3) & 0xf]
  const hasFlags = (audioConfig & 0x7) !== 0
  const isSupported = objectType >= 1 && objectType <= MAXIMUM_OBJECT_TYPE && sampleRate && channels && !hasFlags
  return isSupported ? { sampleRate, channels } : null
}

/** Returns the duration of `frameCount` frames in whole milliseconds. */
export function getFramesDurationMs (frameCount, sampleRate) {
  return Math.round(frameCount * SAMPLES_PER_FRAME * 1000 / sampleRate)
}
