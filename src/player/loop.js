// Pure loop rules. A loop lies inside the recording and is long enough to be saved as a clip.

import { clamp } from '#src/common/math.js'
import { findCurrentMarkerIndex, findNextMarkerPosition } from './marker-navigation.js'

export const MIN_SPAN_MS = 1000

/** Widens a span that is too short by moving its end, or its start if `isEndFixed`. */
export function constrainLoop ({ startMs, endMs, durationMs, isEndFixed = false }) {
  const latestStartMs = Math.max(0, (isEndFixed ? Math.min(endMs, durationMs) : durationMs) - MIN_SPAN_MS)
  const loopStartMs = Math.round(clamp(startMs, 0, latestStartMs))
  return { startMs: loopStartMs, endMs: Math.round(clamp(endMs, loopStartMs + MIN_SPAN_MS, durationMs)) }
}

/** The span between the markers around `positionMs`. The recording's start or end replaces an absent marker. */
export function createLoopAround ({ markers, positionMs, durationMs }) {
  return constrainLoop({
    startMs: markers[findCurrentMarkerIndex(markers, positionMs)]?.positionMs ?? 0,
    endMs: findNextMarkerPosition(markers, positionMs) ?? durationMs,
    durationMs
  })
}
