// Pure marker rules. A `markers` parameter is ordered by positionMs.

import { clamp } from '#src/common/math.js'
import { MARKER_LABEL, truncateName } from './names.js'

export const MERGE_DISTANCE_MS = 500
export const MAX_MARKER_COUNT = 500

const DEFAULT_LABEL_PATTERN = /^Marker (\d{1,9})$/
const LABEL_SEPARATOR = ' / '

export const formatDefaultLabel = markerNumber => `Marker ${markerNumber}`
const isDefaultLabel = label => DEFAULT_LABEL_PATTERN.test(label)

/** Returns n for "Marker n", and 0 for a custom label. */
export function parseDefaultLabel (label) {
  return Number(DEFAULT_LABEL_PATTERN.exec(label)?.[1] ?? 0)
}

/** A custom label wins over a default one. Two different custom labels are joined, so that neither is lost. */
export function mergeLabels (label, otherLabel) {
  if (isDefaultLabel(otherLabel) || label.split(LABEL_SEPARATOR).includes(otherLabel)) return label
  if (isDefaultLabel(label)) return otherLabel
  return truncateName(label + LABEL_SEPARATOR + otherLabel, MARKER_LABEL)
}

export function findMergeTarget (markers, positionMs) {
  return markers.find(marker => Math.abs(marker.positionMs - positionMs) < MERGE_DISTANCE_MS)
}

/** Merges each marker that is less than MERGE_DISTANCE_MS after a kept one into it. */
export function mergeMarkers (markers) {
  const mergedMarkers = []
  for (const marker of markers) {
    const previous = mergedMarkers[mergedMarkers.length - 1]
    if (previous && marker.positionMs - previous.positionMs < MERGE_DISTANCE_MS) {
      previous.label = mergeLabels(previous.label, marker.label)
    } else {
      mergedMarkers.push({ ...marker })
    }
  }
  return mergedMarkers
}

/** Limits a nudge to the recording, and stops it MERGE_DISTANCE_MS short of either neighbour. */
export function getNudgedPosition ({ markers, index, offsetMs, durationMs }) {
  const minimumMs = index > 0 ? markers[index - 1].positionMs + MERGE_DISTANCE_MS : 0
  const maximumMs = index < markers.length - 1 ? markers[index + 1].positionMs - MERGE_DISTANCE_MS : durationMs
  return clamp(markers[index].positionMs + offsetMs, minimumMs, maximumMs)
}
