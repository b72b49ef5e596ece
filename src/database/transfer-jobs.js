import { defineTable } from './table.js'

const table = defineTable({ tableName: 'transfer_jobs', booleanFields: ['isAutomatic', 'needsConfirmation', 'overwritesSidecar'] })

export const { insertRow: insertJob, updateRows: updateJobs, deleteRow: deleteJob } = table

export function listJobs (database) {
  return table.selectAll(database, 'SELECT * FROM transfer_jobs ORDER BY rowid')
}

/** Keeps only the recording uploads, and makes them start afresh once the user confirms them. */
export function holdJobsForConfirmation (database) {
  database.execute("DELETE FROM transfer_jobs WHERE kind != 'recording'")
  database.execute(`
    UPDATE transfer_jobs SET state = 'queued', needs_confirmation = 1, attempts = 0, next_attempt_epoch_ms = NULL,
      bytes_transferred = 0, session_uri = NULL, overwrites_sidecar = 0, error_code = NULL, error_message = NULL`)
  database.execute("UPDATE recordings SET upload_state = 'queued' WHERE id IN (SELECT recording_id FROM transfer_jobs)")
}
