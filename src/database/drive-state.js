// Queries over the Drive columns of several tables.

import { defineTable, IN_JSON_ARRAY } from './table.js'

const recordingTable = defineTable({ tableName: 'recordings' })

/** Forgets every id and upload state that belongs to one Drive account. */
export function clearDriveState (database) {
  database.execute('UPDATE settings SET drive_folder_id = NULL')
  database.execute('UPDATE categories SET drive_folder_id = NULL')
  database.execute('DELETE FROM sidecars')
  database.execute(`
    UPDATE recordings SET upload_state = 'none', drive_file_id = NULL, uploaded_at = NULL, uploaded_name = NULL, upload_error = NULL`)
}

/** Sets the upload state of recordings that no longer have a job. */
export function settleUploadStates (database, recordingIds) {
  database.execute(`
    UPDATE recordings SET upload_state = iif(uploaded_at IS NULL, 'none', 'uploaded'), upload_error = NULL
    WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(recordingIds)])
}

/** Returns `{ recordingId, name, sizeBytes }` for the ready recordings among `recordingIds`, in that order. */
export function listUploadableRecordings (database, recordingIds) {
  // CROSS JOIN fixes the join order, so each id is one primary key lookup.
  return recordingTable.selectAll(database, `
    SELECT recordings.id AS recording_id, name, size_bytes FROM json_each(?) AS ids CROSS JOIN recordings ON recordings.id = ids.value
    WHERE status = 'ready' ORDER BY ids.key`, [JSON.stringify(recordingIds)])
}

export function listQueuedIdsWithoutJob (database) {
  const rows = database.selectAll("SELECT id FROM recordings WHERE upload_state = 'queued' AND id NOT IN (SELECT recording_id FROM transfer_jobs)")
  return rows.map(row => row.id)
}

/** Returns the subset of `recordingIds` that has a row of any status. */
export function selectExistingRecordingIds (database, recordingIds) {
  const rows = database.selectAll(`SELECT id FROM recordings WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(recordingIds)])
  return new Set(rows.map(row => row.id))
}
