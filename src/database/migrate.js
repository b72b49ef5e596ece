import { UserError } from '#src/common/user-error.js'
import { createLibraryTables } from './migrations/001-library.js'
import { createTransferTables } from './migrations/002-transfers.js'
import { createQueuedIndex } from './migrations/003-queued-index.js'

// Append only. PRAGMA user_version counts the applied entries.
const MIGRATIONS = [createLibraryTables, createTransferTables, createQueuedIndex]

export function runMigrations (database, { createId }) {
  const appliedCount = database.selectOne('PRAGMA user_version').user_version
  if (appliedCount > MIGRATIONS.length) {
    throw new UserError('databaseTooNew', 'Your library was saved by a newer version of Cuemark. Update the app to open it.')
  }

  for (let index = appliedCount; index < MIGRATIONS.length; index++) {
    database.runTransaction(() => {
      MIGRATIONS[index](database, { createId })
      database.execute(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
