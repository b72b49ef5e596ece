import initSqlJs from 'sql.js/dist/sql-wasm-inline.js'

const WRITE_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA user_version\s*=|WITH\b[^]*\b(INSERT|UPDATE|DELETE)\b)/i

let sqlJsPromise

export function loadSqlJs () {
  sqlJsPromise ??= initSqlJs()
  return sqlJsPromise
}

function convertParameter (value, index) {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value
  if (typeof value === 'boolean') return Number(value)
  if (value instanceof ArrayBuffer) return new Uint8Array(value)
  throw new Error(`SQL parameter ${index} has the unsupported type ${typeof value}`)
}

/** Like the package, runs only the first statement of `sql`. */
function runStatement (database, sql, parameters) {
  const statement = database.prepare(sql)
  try {
    statement.bind(parameters.map(convertParameter))
    const results = []
    while (statement.step()) results.push(statement.getAsObject())
    return { results, rows: { _array: results, length: results.length }, rowsAffected: database.getRowsModified() }
  } finally {
    statement.free()
  }
}

function createConnection ({ sqlJs, storage, path, beforeWrite, onCommit }) {
  let committedBytes = storage.exists(path) ? storage.readFile(path) : undefined
  let database = null
  let isDetached = false
  let hasUnflushedCommit = false
  // `flush` closes the sql.js connection, so these statements are replayed on the next one.
  let foreignKeysPragma = 'PRAGMA foreign_keys = OFF'
  let transactionStatements = []

  function getDatabase () {
    if (database === null) {
      database = new sqlJs.Database(committedBytes)
      database.run(foreignKeysPragma)
      for (const { sql, parameters } of transactionStatements) runStatement(database, sql, parameters)
    }
    return database
  }

  function flush () {
    if (!hasUnflushedCommit || isDetached) return
    hasUnflushedCommit = false
    if (transactionStatements.length > 0) database.run('ROLLBACK')
    committedBytes = database.export()
    database.close()
    database = null
    storage.writeFile(path, committedBytes)
  }

  function prepareCommit () {
    if (!isDetached) beforeWrite()
    if (isDetached || storage.getAvailableBytes() > 0) return
    if (transactionStatements.length > 0) execute('ROLLBACK')
    throw new Error('database or disk is full')
  }

  function execute (sql, parameters = []) {
    // sql.js has no shared memory for a write-ahead log.
    if (/^\s*PRAGMA journal_mode/i.test(sql)) sql = 'PRAGMA journal_mode'
    if (/^\s*PRAGMA foreign_keys\s*=/i.test(sql)) foreignKeysPragma = sql

    const isInTransaction = transactionStatements.length > 0
    const isWrite = WRITE_STATEMENT.test(sql)
    const isCommit = isInTransaction ? /^\s*COMMIT/i.test(sql) && transactionStatements.length > 1 : isWrite
    if (isCommit) prepareCommit()

    const result = runStatement(getDatabase(), sql, parameters)
    if (/^\s*(COMMIT|ROLLBACK)\s*;?\s*$/i.test(sql)) transactionStatements = []
    else if (isInTransaction ? isWrite : /^\s*BEGIN/i.test(sql)) transactionStatements.push({ sql, parameters })
    hasUnflushedCommit ||= isCommit
    if (isCommit && !isDetached) onCommit()
    return result
  }

  return {
    execute,
    flush,

    /** Writes the committed data to the file. Later statements run on a private copy. */
    detach () {
      flush()
      isDetached = true
    }
  }
}

/**
 * Stand-in for react-native-nitro-sqlite's synchronous API, for one app process. Committed data
 * survives a kill and an open transaction does not. The database file changes only on `flush`, on
 * close and on a kill. Each commit counts as one write, and fails when no space is free.
 */
export function createFakeSqlite ({ sqlJs, storage, appProcess, beforeWrite = () => {}, onCommit = () => {} }) {
  const connections = new Map()

  function openDatabase ({ name, location }) {
    if (connections.has(name)) throw new Error(`Database ${name} is already open`)
    const path = [storage.getDocumentsDirectory(), location, name].filter(Boolean).join('/')
    const connection = createConnection({ sqlJs, storage, path, beforeWrite, onCommit })
    connections.set(name, connection)
    appProcess.onKill(connection.detach)

    return {
      execute (sql, parameters) {
        if (connections.get(name) !== connection) throw new Error(`Database ${name} is not open`)
        return connection.execute(sql, parameters)
      },

      close () {
        connection.detach()
        connections.delete(name)
      }
    }
  }

  return {
    openDatabase,
    flush: () => connections.forEach(connection => connection.flush()),
    /** Runs a statement on the app's open database and returns the rows. */
    executeSql: (sql, parameters) => [...connections.values()][0].execute(sql, parameters).results
  }
}
