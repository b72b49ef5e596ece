import { DATA_DIRECTORY } from '#src/platform/storage-paths.js'
import { runMigrations } from './migrate.js'

export const DATABASE_NAME = 'cuemark.sqlite'

function createDatabase (connection) {
  let isInTransaction = false

  const execute = (sql, parameters = []) => connection.execute(sql, parameters)
  const selectAll = (sql, parameters) => execute(sql, parameters).rows._array

  function rollBack () {
    try {
      execute('ROLLBACK')
    } catch {
      // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    }
  }

  /** Runs the synchronous `task` atomically. A nested call joins the outer transaction. */
  function runTransaction (task) {
    if (isInTransaction) return task()

    execute('BEGIN IMMEDIATE')
    isInTransaction = true
    try {
      const result = task()
      execute('COMMIT')
      return result
    } catch (error) {
      rollBack()
      throw error
    } finally {
      isInTransaction = false
    }
  }

  return {
    execute,
    selectAll,
    selectOne: (sql, parameters) => selectAll(sql, parameters)[0] ?? null,
    runTransaction
  }
}

/**
 * Opens and migrates the database. A failure throws and leaves the file as it is.
 * Every query is synchronous: react-native-nitro-sqlite cannot mix both styles on one connection,
 * and a synchronous transaction cannot interleave with another.
 */
export function connectDatabase ({ openDatabase, createId }) {
  const connection = openDatabase({ name: DATABASE_NAME, location: DATA_DIRECTORY })
  try {
    const database = createDatabase(connection)
    database.execute('PRAGMA foreign_keys = ON')
    database.execute('PRAGMA journal_mode = WAL')
    // Segments are deleted after a commit, so a commit must survive a power loss.
    database.execute('PRAGMA synchronous = FULL')
    runMigrations(database, { createId })
    return database
  } catch (error) {
    connection.close()
    throw error
  }
}
