const STATEMENTS = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    sort_order INTEGER NOT NULL,
    is_default_target INTEGER NOT NULL DEFAULT 0,
    drive_folder_id TEXT
  )`,
  'CREATE UNIQUE INDEX categories_default_target ON categories (is_default_target) WHERE is_default_target',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    channels INTEGER NOT NULL DEFAULT 2 CHECK (channels IN (1, 2)),
    sample_rate INTEGER NOT NULL DEFAULT 48000 CHECK (sample_rate IN (44100, 48000)),
    prefer_bluetooth INTEGER NOT NULL DEFAULT 1,
    wifi_only INTEGER NOT NULL DEFAULT 1,
    auto_upload INTEGER NOT NULL DEFAULT 0,
    last_category_id TEXT NOT NULL REFERENCES categories (id),
    drive_connected INTEGER NOT NULL DEFAULT 0,
    drive_account_email TEXT,
    drive_folder_id TEXT,
    has_seen_backup_notice INTEGER NOT NULL DEFAULT 0,
    has_requested_notifications INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('capturing', 'ready', 'unreadable', 'deleting')),
    name TEXT NOT NULL,
    search_key TEXT NOT NULL,
    category_id TEXT NOT NULL REFERENCES categories (id),
    file_path TEXT NOT NULL,
    created_at TEXT NOT NULL,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    size_bytes INTEGER NOT NULL DEFAULT 0,
    sample_rate INTEGER NOT NULL,
    channels INTEGER NOT NULL,
    bitrate INTEGER NOT NULL,
    input_type TEXT NOT NULL CHECK (input_type IN ('builtin', 'bluetooth', 'wired')),
    overview TEXT NOT NULL DEFAULT '',
    is_favourite INTEGER NOT NULL DEFAULT 0,
    next_marker_number INTEGER NOT NULL DEFAULT 1,
    playback_position_ms INTEGER NOT NULL DEFAULT 0,
    playback_speed REAL NOT NULL DEFAULT 1,
    upload_state TEXT NOT NULL DEFAULT 'none' CHECK (upload_state IN ('none', 'queued', 'uploading', 'uploaded', 'failed')),
    drive_file_id TEXT,
    uploaded_at TEXT,
    uploaded_name TEXT,
    upload_error TEXT
  )`,
  'CREATE INDEX recordings_by_date ON recordings (status, created_at, id)',
  'CREATE INDEX recordings_by_category ON recordings (category_id, status, created_at, id)',
  'CREATE INDEX recordings_by_favourite ON recordings (status, is_favourite, created_at, id)',

  `CREATE TABLE markers (
    id TEXT PRIMARY KEY,
    recording_id TEXT NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    position_ms INTEGER NOT NULL,
    label TEXT NOT NULL,
    search_key TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX markers_by_recording ON markers (recording_id, position_ms)',

  // Each recording's marker search keys as one text, so that a search scans one row per recording.
  `CREATE TABLE label_index (
    recording_id TEXT PRIMARY KEY REFERENCES recordings (id) ON DELETE CASCADE,
    search_keys TEXT
  )`
]

const INITIAL_CATEGORIES = [
  { name: 'Work', isDefaultTarget: true },
  { name: 'Music', isDefaultTarget: false },
  { name: 'Memo', isDefaultTarget: false }
]

export function createLibraryTables (database, { createId }) {
  for (const statement of STATEMENTS) database.execute(statement)

  INITIAL_CATEGORIES.forEach(({ name, isDefaultTarget }, sortOrder) => {
    database.execute(
      'INSERT INTO categories (id, name, name_key, sort_order, is_default_target) VALUES (?, ?, ?, ?, ?)',
      [createId(), name, name.toLowerCase(), sortOrder, isDefaultTarget]
    )
  })
  database.execute('INSERT INTO settings (id, last_category_id) SELECT 1, id FROM categories WHERE is_default_target')
}
