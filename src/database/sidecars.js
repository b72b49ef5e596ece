import { defineTable } from './table.js'

const table = defineTable({ tableName: 'sidecars' })

const EMPTY_SIDECAR = { driveFileId: null, md5Checksum: null, markerText: null, pendingText: null }

export function getSidecar (database, recordingId) {
  return table.getRow(database, recordingId) ?? EMPTY_SIDECAR
}

export function saveSidecar (database, recordingId, changes) {
  if (table.getRow(database, recordingId)) table.updateRow(database, recordingId, changes)
  else table.insertRow(database, { id: recordingId, ...changes })
}
