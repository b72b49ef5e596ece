// Marker operations. Each is atomic, and leaves the recording's markers at least MERGE_DISTANCE_MS apart.

import { UserError } from '#src/common/user-error.js'
import * as markerTable from '#src/database/markers.js'
import { getRecording, updateRecording } from '#src/database/recordings.js'
import {
  findMergeTarget, formatDefaultLabel, getNudgedPosition, MAX_MARKER_COUNT, mergeLabels, mergeMarkers, parseDefaultLabel
} from './marker-rules.js'
import { MARKER_LABEL, parseName, truncateName } from './names.js'

export function createMarkers ({ database, events, clock, createId }) {
  const listMarkers = recordingId => markerTable.listMarkers(database, recordingId)

  function commitChange (recordingId, task) {
    const result = database.runTransaction(() => {
      const taskResult = task()
      markerTable.indexLabels(database, recordingId)
      return taskResult
    })
    events.emit('markersChanged', { recordingId })
    return result
  }

  function getExistingMarker (markerId) {
    const marker = markerTable.getMarker(database, markerId)
    if (!marker) throw new UserError('markerMissing', 'This marker was merged with another one or deleted.')
    return marker
  }

  function insertMarker (recordingId, { positionMs, label }) {
    const id = createId()
    markerTable.insertMarker(database, { id, recordingId, positionMs, label, createdAt: new Date(clock.getEpochMs()).toISOString() })
    return id
  }

  function mergeIntoMarker (target, { positionMs, label = target.label }) {
    markerTable.updateMarker(database, target.id, {
      positionMs: Math.min(target.positionMs, positionMs),
      label: mergeLabels(target.label, label)
    })
  }

  function allocateDefaultLabel (recordingId) {
    const { nextMarkerNumber } = getRecording(database, recordingId)
    updateRecording(database, recordingId, { nextMarkerNumber: nextMarkerNumber + 1 })
    return formatDefaultLabel(nextMarkerNumber)
  }

  /** `label` defaults to "Marker n". Returns `{ marker, isMerged }`. */
  function addMarker ({ recordingId, positionMs: exactPositionMs, label }) {
    const positionMs = Math.round(exactPositionMs)
    return commitChange(recordingId, () => {
      const markers = listMarkers(recordingId)
      const target = findMergeTarget(markers, positionMs)
      if (target) {
        mergeIntoMarker(target, { positionMs, label })
        return { marker: getExistingMarker(target.id), isMerged: true }
      }

      if (markers.length >= MAX_MARKER_COUNT) {
        throw new UserError('markerLimit', `A recording holds at most ${MAX_MARKER_COUNT} markers.`)
      }
      const markerId = insertMarker(recordingId, { positionMs, label: label ?? allocateDefaultLabel(recordingId) })
      return { marker: getExistingMarker(markerId), isMerged: false }
    })
  }

  function labelMarker (markerId, text) {
    const label = parseName(text, MARKER_LABEL)
    commitChange(getExistingMarker(markerId).recordingId, () => markerTable.updateMarker(database, markerId, { label }))
  }

  function deleteMarker (markerId) {
    commitChange(getExistingMarker(markerId).recordingId, () => markerTable.deleteMarker(database, markerId))
  }

  /** Returns `{ isMerged }`. */
  function moveMarker (markerId, exactPositionMs) {
    const positionMs = Math.round(exactPositionMs)
    const { recordingId, label } = getExistingMarker(markerId)
    return commitChange(recordingId, () => {
      const target = findMergeTarget(listMarkers(recordingId).filter(marker => marker.id !== markerId), positionMs)
      if (target) {
        mergeIntoMarker(target, { positionMs, label })
        markerTable.deleteMarker(database, markerId)
      } else {
        markerTable.updateMarker(database, markerId, { positionMs })
      }
      return { isMerged: Boolean(target) }
    })
  }

  function nudgeMarker (markerId, offsetMs) {
    const { recordingId } = getExistingMarker(markerId)
    const markers = listMarkers(recordingId)
    const index = markers.findIndex(marker => marker.id === markerId)
    moveMarker(markerId, getNudgedPosition({ markers, index, offsetMs, durationMs: getRecording(database, recordingId).durationMs }))
  }

  /** Moves every marker after `durationMs` to that position. */
  function clampMarkers (recordingId, durationMs) {
    database.runTransaction(() => {
      for (const marker of listMarkers(recordingId)) {
        if (marker.positionMs > durationMs) moveMarker(marker.id, Math.floor(durationMs))
      }
    })
  }

  /**
   * Inserts `[{ positionMs, label }]`, in any order, into a recording that has no markers. Labels are
   * shortened, and an empty one gets a default. Returns the number dropped by MAX_MARKER_COUNT.
   */
  function importMarkers (recordingId, importedMarkers) {
    return commitChange(recordingId, () => {
      let lastNumber = importedMarkers.reduce((maximum, marker) => Math.max(maximum, parseDefaultLabel(marker.label)), 0)
      const markers = mergeMarkers(
        [...importedMarkers]
          .sort((first, second) => first.positionMs - second.positionMs)
          .map(({ positionMs, label }) => ({
            positionMs: Math.round(positionMs),
            label: truncateName(label, MARKER_LABEL) || formatDefaultLabel(++lastNumber)
          }))
      )
      for (const marker of markers.slice(0, MAX_MARKER_COUNT)) insertMarker(recordingId, marker)
      updateRecording(database, recordingId, { nextMarkerNumber: lastNumber + 1 })
      return Math.max(0, markers.length - MAX_MARKER_COUNT)
    })
  }

  return { listMarkers, addMarker, labelMarker, deleteMarker, moveMarker, nudgeMarker, clampMarkers, importMarkers }
}
