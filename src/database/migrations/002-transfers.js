const STATEMENTS = [
  // Outlives a disconnect, so that connecting a different account is detected.
  'ALTER TABLE settings ADD COLUMN drive_account_id TEXT',

  // recording_id has no foreign key, because a restore job precedes its recording. rowid is the queue order.
  `CREATE TABLE transfer_jobs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('recording', 'markers', 'restore')),
    recording_id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'active', 'failed')),
    attempts INTEGER NOT NULL,
    next_attempt_epoch_ms INTEGER,
    bytes_transferred INTEGER NOT NULL,
    error_code TEXT,
    error_message TEXT,
    is_automatic INTEGER NOT NULL,
    needs_confirmation INTEGER NOT NULL,
    overwrites_sidecar INTEGER NOT NULL,
    session_uri TEXT,
    restore_source TEXT
  )`,

  // marker_text is the text that the Drive file is known to represent. pending_text was sent without a response.
  `CREATE TABLE sidecars (
    id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    drive_file_id TEXT,
    md5_checksum TEXT,
    marker_text TEXT,
    pending_text TEXT
  )`
]

export function createTransferTables (database) {
  for (const statement of STATEMENTS) database.execute(statement)
}
