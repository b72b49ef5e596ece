/**
 * Detects an encoder that silently clamps the bitrate. The result is the requested bitrate unless
 * the frames hold a steady, lower, standard one. A variable rate that drops in silence is not a clamp.
 */

export const DEFAULT_BITRATE = 256000

const STANDARD_BITRATES = [32000, 48000, 64000, 96000, 128000, 160000, 192000]
const RELATIVE_TOLERANCE = 0.05
// Some encoders count the ADTS headers, 2.6 kbps at 48 kHz, toward their bitrate.
const MINIMUM_TOLERANCE = 3000
// The bit reservoir lets a constant-rate encoder exceed its rate briefly.
const MAXIMUM_PEAK_RATIO = 1.3
const MINIMUM_STEADY_FRACTION = 0.6

/** Each window is the mean bitrate of about one second. Time and memory per call are constant. */
export function createBitrateMeter (requestedBitrate) {
  const candidates = STANDARD_BITRATES
    .filter(bitrate => bitrate < requestedBitrate)
    .map(bitrate => ({ bitrate, tolerance: Math.max(bitrate * RELATIVE_TOLERANCE, MINIMUM_TOLERANCE), matchCount: 0 }))
  let windowCount = 0
  let peakBitrate = 0

  function addWindow (windowBitrate) {
    windowCount++
    peakBitrate = Math.max(peakBitrate, windowBitrate)
    const candidate = candidates.find(({ bitrate, tolerance }) => Math.abs(windowBitrate - bitrate) <= tolerance)
    if (candidate) candidate.matchCount++
  }

  function getBitrate ({ minimumWindowCount }) {
    if (windowCount < minimumWindowCount) return requestedBitrate
    const clamp = candidates.find(({ bitrate, matchCount }) => (
      matchCount >= windowCount * MINIMUM_STEADY_FRACTION && peakBitrate <= bitrate * MAXIMUM_PEAK_RATIO
    ))
    return clamp?.bitrate ?? requestedBitrate
  }

  return { addWindow, getBitrate }
}
