// SVG path data for waveforms: one path per colour, however many bars it has.

import { decodeLevel } from '#src/audio/levels.js'
import { clamp } from '#src/common/math.js'

const DYNAMIC_RANGE_DB = 50
// A quieter recording is not scaled up further, so that a silent room stays flat.
const MIN_REFERENCE_DB = -30
const HEIGHT_EXPONENT = 2
const MIN_BAR_HEIGHT = 2

/** The level, in dBFS, that fills the height when `levels` is drawn whole. */
export function getReferenceDb (levels) {
  let peakLevel = 0
  for (let index = 0; index < levels.length; index++) peakLevel = Math.max(peakLevel, levels.charCodeAt(index))
  return Math.max(decodeLevel(peakLevel) ?? 0, MIN_REFERENCE_DB)
}

/** Vertical lines, to be stroked, one per level, `pitch` apart and centred in `height`. */
export function createBarsPath ({ levels, referenceDb, pitch, height, left = 0, top = 0 }) {
  let path = ''
  for (let index = 0; index < levels.length; index++) {
    const decibels = decodeLevel(levels.charCodeAt(index)) ?? -Infinity
    const fraction = clamp(1 + (decibels - referenceDb) / DYNAMIC_RANGE_DB, 0, 1) ** HEIGHT_EXPONENT
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.round(fraction * height))
    path += `M${(left + (index + 0.5) * pitch).toFixed(1)} ${top + (height - barHeight) / 2}v${barHeight}`
  }
  return path
}

/** Vertical lines at `positions`. Positions that round to the same point share one line. */
export function createTicksPath ({ positions, top, height }) {
  return [...new Set(positions.map(Math.round))].map(x => `M${x} ${top}v${height}`).join('')
}
