// Operations on stored recordings. Only deletion touches a file.

import { createSearchKey, normalizeLine } from '#src/common/text.js'
import { searchMarkers } from '#src/database/markers.js'
import * as recordingTable from '#src/database/recordings.js'
import { updateSettings } from '#src/database/settings.js'
import { parseName, RECORDING_NAME } from './names.js'

export function createRecordings ({ database, events, fileSystem, paths }) {
  const deletionHooks = new Set()

  const getRecording = recordingId => recordingTable.getRecording(database, recordingId)

  function updateRecording (recordingId, changes) {
    recordingTable.updateRecording(database, recordingId, changes)
    events.emit('recordingsChanged', { recordingIds: [recordingId] })
  }

  /** `searchText` matches names and marker labels. Each row's `matchingMarkers` holds the label matches. */
  function listRows ({ searchText = '', ...filters }) {
    const searchKey = createSearchKey(normalizeLine(searchText))
    return recordingTable.listRecordingRows(database, { ...filters, searchKey }).map(row => ({
      ...row,
      matchingMarkers: searchKey ? searchMarkers(database, row.id, searchKey) : []
    }))
  }

  function moveRecordings (recordingIds, categoryId) {
    database.runTransaction(() => {
      recordingTable.updateRecordings(database, recordingIds, { categoryId })
      updateSettings(database, { lastCategoryId: categoryId })
    })
    events.emit('recordingsChanged', { recordingIds })
    events.emit('settingsChanged')
  }

  async function purgeRecording ({ id, filePath }) {
    await fileSystem.remove(paths.resolvePath(filePath))
    await fileSystem.remove(paths.getSegmentDirectory(id))
    recordingTable.deleteRecording(database, id)
  }

  /** The `deleting` status commits first, so `completeDeletions` finishes the work after a process kill. */
  async function deleteRecordings (recordingIds) {
    recordingTable.updateRecordings(database, recordingIds, { status: 'deleting' })
    events.emit('recordingsChanged', { recordingIds })
    for (const hook of deletionHooks) await hook(recordingIds)
    for (const recordingId of recordingIds) {
      const recording = getRecording(recordingId)
      if (recording) await purgeRecording(recording)
    }
  }

  async function completeDeletions () {
    for (const recording of recordingTable.listRecordingsByStatus(database, 'deleting')) await purgeRecording(recording)
  }

  return {
    getRecording,
    updateRecording,
    listRows,
    moveRecordings,
    deleteRecordings,
    completeDeletions,
    /** `hook(recordingIds)` is awaited after the status becomes `deleting` and before the files are removed. */
    addDeletionHook: hook => deletionHooks.add(hook),
    renameRecording: (recordingId, text) => updateRecording(recordingId, { name: parseName(text, RECORDING_NAME) }),
    setFavourite: (recordingId, isFavourite) => updateRecording(recordingId, { isFavourite }),
    hasFile: ({ filePath }) => fileSystem.exists(paths.resolvePath(filePath)),
    countFavourites: () => recordingTable.countFavourites(database),
    getTotalSizeBytes: () => recordingTable.getTotalSizeBytes(database)
  }
}
