// Pure marker lookups. A `markers` parameter is ordered by positionMs.

import { findFloorIndex } from './binary-search.js'

// Within this distance after a marker, "previous" selects the marker before it, so that repeated taps step back.
export const PREVIOUS_MARKER_THRESHOLD_MS = 1500

/** Returns the index of the last marker at or before `positionMs`, or -1. */
export function findCurrentMarkerIndex (markers, positionMs) {
  return findFloorIndex(markers, 'positionMs', positionMs)
}

/** Returns 0, the start of the recording, if there is no previous marker. */
export function findPreviousMarkerPosition (markers, positionMs) {
  const index = findCurrentMarkerIndex(markers, positionMs)
  const isAtMarker = index >= 0 && positionMs - markers[index].positionMs < PREVIOUS_MARKER_THRESHOLD_MS
  return markers[isAtMarker ? index - 1 : index]?.positionMs ?? 0
}

/** Returns null if there is no next marker. */
export function findNextMarkerPosition (markers, positionMs) {
  return markers[findCurrentMarkerIndex(markers, positionMs) + 1]?.positionMs ?? null
}
