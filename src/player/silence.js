// Finds the skippable spans in a recording's levels. A missing level is never silence.

import { decodeLevel, encodeLevel, LEVEL_INTERVAL_MS, MISSING_LEVEL, SILENT_LEVEL } from '#src/audio/levels.js'
import { findFloorIndex } from './binary-search.js'

const NOISE_FLOOR_QUANTILE = 0.02
const SIGNAL_QUANTILE = 0.99
const NOISE_MARGIN_DB = 8
const MIN_SIGNAL_TO_NOISE_DB = 14
// In a recording with no pause, such as continuous music, the quietest passage is not noise.
const MAX_SILENCE_DB = -30

// Meters report digital silence while a recorder starts. Below this share of the levels, it is not the noise floor.
const MIN_DIGITAL_SILENCE_SHARE = 0.05

// These margins of each pause are played, so that the decay and the onset of speech are never cut.
const DECAY_MARGIN_MS = 300
const ONSET_MARGIN_MS = 400

// A shorter jump saves less time than the seek takes.
const MIN_SKIP_MS = 300

const sumCounts = histogram => histogram.reduce((sum, count) => sum + count, 0)

function createHistogram (levels) {
  const histogram = new Array(256).fill(0)
  for (let index = 0; index < levels.length; index++) histogram[levels.charCodeAt(index)]++
  histogram[MISSING_LEVEL] = 0
  if (histogram[SILENT_LEVEL] < sumCounts(histogram) * MIN_DIGITAL_SILENCE_SHARE) histogram[SILENT_LEVEL] = 0
  return histogram
}

function getQuantileDb (histogram, quantile) {
  const rank = sumCounts(histogram) * quantile
  let cumulativeCount = 0
  return decodeLevel(histogram.findIndex(count => (cumulativeCount += count) > rank))
}

/** Returns the highest silent level, or null if no signal stands out from the noise floor. */
function findSilenceThreshold (levels) {
  const histogram = createHistogram(levels)
  if (sumCounts(histogram) === 0) return null
  const noiseFloorDb = getQuantileDb(histogram, NOISE_FLOOR_QUANTILE)
  if (getQuantileDb(histogram, SIGNAL_QUANTILE) - noiseFloorDb < MIN_SIGNAL_TO_NOISE_DB) return null
  return encodeLevel(Math.min(noiseFloorDb + NOISE_MARGIN_DB, MAX_SILENCE_DB))
}

/** Returns `[{ startMs, endMs }]` in order. */
export function findSilentSpans (levels) {
  const threshold = findSilenceThreshold(levels)
  if (threshold === null) return []

  const spans = []
  let runStartIndex = 0
  for (let index = 0; index <= levels.length; index++) {
    const level = index < levels.length ? levels.charCodeAt(index) : MISSING_LEVEL
    if (level !== MISSING_LEVEL && level <= threshold) continue

    const startMs = runStartIndex * LEVEL_INTERVAL_MS + DECAY_MARGIN_MS
    const endMs = index * LEVEL_INTERVAL_MS - ONSET_MARGIN_MS
    if (endMs - startMs >= MIN_SKIP_MS) spans.push({ startMs, endMs })
    runStartIndex = index + 1
  }
  return spans
}

/** Returns the end of the span that contains `positionMs`, or null if there is nothing worth skipping. */
export function findSkipTarget (silentSpans, positionMs) {
  const span = silentSpans[findFloorIndex(silentSpans, 'startMs', positionMs)]
  return span && span.endMs - positionMs >= MIN_SKIP_MS ? span.endMs : null
}
