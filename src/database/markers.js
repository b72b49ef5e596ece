import { createSearchKey } from '#src/common/text.js'
import { defineTable } from './table.js'

const table = defineTable({ tableName: 'markers' })

const COLUMNS = 'id, recording_id, position_ms, label, created_at'

const addSearchKey = fields => 'label' in fields ? { ...fields, searchKey: createSearchKey(fields.label) } : fields

export const { getRow: getMarker, deleteRow: deleteMarker } = table
export const insertMarker = (database, marker) => table.insertRow(database, addSearchKey(marker))
export const updateMarker = (database, markerId, changes) => table.updateRow(database, markerId, addSearchKey(changes))

export function listMarkers (database, recordingId) {
  return table.selectAll(database, `SELECT ${COLUMNS} FROM markers WHERE recording_id = ? ORDER BY position_ms`, [recordingId])
}

/** Rebuilds the recording's row of label_index. No search text contains the separator, a line break. */
export function indexLabels (database, recordingId) {
  database.execute(
    'REPLACE INTO label_index (recording_id, search_keys) SELECT ?, group_concat(search_key, char(10)) FROM markers WHERE recording_id = ?',
    [recordingId, recordingId]
  )
}

export function searchMarkers (database, recordingId, searchKey) {
  return table.selectAll(
    database,
    `SELECT ${COLUMNS} FROM markers WHERE recording_id = ? AND instr(search_key, ?) ORDER BY position_ms`,
    [recordingId, searchKey]
  )
}
