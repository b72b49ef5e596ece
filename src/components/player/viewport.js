// The part of a recording that the waveform shows.

import { clamp } from '#src/common/math.js'

const MIN_SPAN_MS = 30_000
const MAX_ZOOM_STEP = 3
// After the playhead leaves the viewport, it reappears this far from the left edge.
const PLAYHEAD_FRACTION = 0.2

/** The visible duration at each zoom level, from the whole recording down to MIN_SPAN_MS in equal ratios. */
export function getZoomSpans (durationMs) {
  const ratio = durationMs / MIN_SPAN_MS
  if (ratio < 1.2) return [durationMs]
  const stepCount = Math.ceil(Math.log(ratio) / Math.log(MAX_ZOOM_STEP))
  return Array.from({ length: stepCount + 1 }, (_, index) => Math.round(durationMs / ratio ** (index / stepCount)))
}

/** Returns `startMs` while the playhead is inside the viewport, and otherwise a start that shows it. */
export function followPlayhead ({ startMs, spanMs, durationMs, positionMs }) {
  const isVisible = positionMs >= startMs && positionMs < startMs + spanMs
  return clamp(isVisible ? startMs : Math.round(positionMs - spanMs * PLAYHEAD_FRACTION), 0, durationMs - spanMs)
}
