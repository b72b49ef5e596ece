/**
 * Input levels: a binary string with one byte per LEVEL_INTERVAL_MS. The scale is linear in dBFS,
 * 0.5 dB per step with 255 at full scale, so bytes compare as their decibel values do. Byte 0 means
 * that no level was measured, and byte 1 that the input was digitally silent.
 */

export const LEVEL_INTERVAL_MS = 100
export const MISSING_LEVEL = 0
export const SILENT_LEVEL = 1

const FULL_SCALE_LEVEL = 255
const STEPS_PER_DECIBEL = 2
// Recorders report all-zero samples as -120 or -160 dBFS. The smallest 16-bit sample is -90 dBFS.
const DIGITAL_SILENCE_DB = -120

const OVERVIEW_LENGTH = 128
const EXCERPT_LENGTH = 2
const MAXIMUM_EXCERPT_DROP = 40 * STEPS_PER_DECIBEL

/** Returns the byte (a number) for a level in dBFS. A value that is not a number is missing. */
export function encodeLevel (decibels) {
  if (typeof decibels !== 'number' || Number.isNaN(decibels)) return MISSING_LEVEL
  if (decibels <= DIGITAL_SILENCE_DB) return SILENT_LEVEL
  return Math.round(FULL_SCALE_LEVEL + Math.min(decibels, 0) * STEPS_PER_DECIBEL)
}

/** Returns the dBFS value of a byte (-127 for SILENT_LEVEL), or null for MISSING_LEVEL. */
export function decodeLevel (byte) {
  return byte === MISSING_LEVEL ? null : (byte - FULL_SCALE_LEVEL) / STEPS_PER_DECIBEL
}

function findPeak (levels, startIndex, endIndex) {
  let peak = MISSING_LEVEL
  for (let index = startIndex; index < endIndex; index++) {
    const level = levels.charCodeAt(index)
    if (level > peak) peak = level
  }
  return peak
}

// The peak and the mean of a minute of speech are both almost constant, so either draws a flat
// block. The peak shows that the range has sound; a short excerpt from its middle adds the variation.
function summarizeRange (levels, startIndex, endIndex) {
  const peak = findPeak(levels, startIndex, endIndex)
  if (endIndex - startIndex <= EXCERPT_LENGTH) return peak

  const excerptIndex = Math.floor((startIndex + endIndex - EXCERPT_LENGTH) / 2)
  const excerptPeak = findPeak(levels, excerptIndex, excerptIndex + EXCERPT_LENGTH)
  if (excerptPeak === MISSING_LEVEL) return peak
  return Math.round((peak + Math.max(excerptPeak, peak - MAXIMUM_EXCERPT_DROP)) / 2)
}

/**
 * Returns exactly `barCount` levels that cover `levels` evenly, for drawing. A bar is at most 20 dB
 * below the peak of its range, and is missing only if its whole range is. Short input is repeated.
 */
export function resampleLevels (levels, barCount) {
  const bars = []
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const startIndex = Math.floor(barIndex * levels.length / barCount)
    const endIndex = Math.floor((barIndex + 1) * levels.length / barCount)
    bars.push(String.fromCharCode(summarizeRange(levels, startIndex, Math.max(endIndex, startIndex + 1))))
  }
  return bars.join('')
}

/** Returns at most 128 levels that cover the whole recording, for its Library row. */
export function createOverview (levels) {
  return resampleLevels(levels, Math.min(levels.length, OVERVIEW_LENGTH))
}
