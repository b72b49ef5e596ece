import { createSearchKey } from '#src/common/text.js'
import { defineTable, IN_JSON_ARRAY } from './table.js'

const table = defineTable({ tableName: 'recordings', booleanFields: ['isFavourite'] })

const addSearchKey = fields => 'name' in fields ? { ...fields, searchKey: createSearchKey(fields.name) } : fields

export const { getRow: getRecording, deleteRow: deleteRecording, updateRows: updateRecordings } = table
export const insertRecording = (database, recording) => table.insertRow(database, addSearchKey(recording))
export const updateRecording = (database, recordingId, changes) => table.updateRow(database, recordingId, addSearchKey(changes))

export function listRecordingsByStatus (database, status) {
  return table.selectAll(database, 'SELECT * FROM recordings WHERE status = ? ORDER BY created_at', [status])
}

export function moveCategoryRecordings (database, sourceCategoryId, targetCategoryId) {
  database.execute('UPDATE recordings SET category_id = ? WHERE category_id = ?', [targetCategoryId, sourceCategoryId])
}

export function getTotalSizeBytes (database) {
  return database.selectOne("SELECT total(size_bytes) AS size_bytes FROM recordings WHERE status = 'ready'").size_bytes
}

export function countFavourites (database) {
  return database.selectOne("SELECT count(*) AS row_count FROM recordings WHERE status = 'ready' AND is_favourite = 1").row_count
}

/**
 * Returns ready recordings, newest first, with their marker positions. Every filter is optional.
 * `after` is the keyset cursor: the `createdAt` and `id` of the previous page's last row.
 */
export function listRecordingRows (database, { categoryId, isFavourite, searchKey, recordingIds, after, limit = -1 }) {
  const conditions = []
  const parameters = []
  function addCondition (condition, ...values) {
    conditions.push(condition)
    parameters.push(...values)
  }

  // The unary plus stops SQLite from preferring a status index to the primary key.
  addCondition(recordingIds ? "+status = 'ready'" : "status = 'ready'")
  if (recordingIds) addCondition(`id ${IN_JSON_ARRAY}`, JSON.stringify(recordingIds))
  if (categoryId) addCondition('category_id = ?', categoryId)
  if (isFavourite) addCondition('is_favourite = 1')
  if (after) addCondition('(created_at, id) < (?, ?)', after.createdAt, after.id)
  // instr, unlike LIKE, has no wildcard characters.
  if (searchKey) addCondition('(instr(search_key, ?) OR id IN (SELECT recording_id FROM label_index WHERE instr(search_keys, ?)))', searchKey, searchKey)

  const rows = table.selectAll(database, `
    SELECT id, name, category_id, file_path, created_at, duration_ms, overview, is_favourite, upload_state, uploaded_name,
      (SELECT json_group_array(position_ms) FROM markers WHERE recording_id = recordings.id) AS marker_positions
    FROM recordings WHERE ${conditions.join(' AND ')}
    ORDER BY created_at DESC, id DESC LIMIT ?`, [...parameters, limit])

  return rows.map(row => ({ ...row, markerPositions: JSON.parse(row.markerPositions) }))
}
