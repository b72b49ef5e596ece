// Maps a table's snake_case rows to camelCase objects. Table and field names come from code; values are always parameters.

/** Matches any element of one JSON array parameter, so a list of any length binds as one value. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))'

const convertToColumnName = fieldName => fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
const convertToFieldName = columnName => columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase())

export function defineTable ({ tableName, booleanFields = [] }) {
  function selectAll (database, sql, parameters) {
    const rows = database.selectAll(sql, parameters)
    const columns = Object.keys(rows[0] ?? {}).map(columnName => {
      const fieldName = convertToFieldName(columnName)
      return { columnName, fieldName, isBoolean: booleanFields.includes(fieldName) }
    })

    return rows.map(row => {
      const record = {}
      for (const { columnName, fieldName, isBoolean } of columns) {
        record[fieldName] = isBoolean ? Boolean(row[columnName]) : row[columnName]
      }
      return record
    })
  }

  const selectOne = (database, sql, parameters) => selectAll(database, sql, parameters)[0] ?? null

  function updateRows (database, ids, changes) {
    const assignments = Object.keys(changes).map(fieldName => `${convertToColumnName(fieldName)} = ?`)
    database.execute(
      `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id ${IN_JSON_ARRAY}`,
      [...Object.values(changes), JSON.stringify(ids)]
    )
  }

  return {
    selectAll,
    selectOne,
    updateRows,
    updateRow: (database, id, changes) => updateRows(database, [id], changes),
    getRow: (database, id) => selectOne(database, `SELECT * FROM ${tableName} WHERE id = ?`, [id]),

    insertRow (database, record) {
      const columnNames = Object.keys(record).map(convertToColumnName)
      database.execute(
        `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${columnNames.map(() => '?').join(', ')})`,
        Object.values(record)
      )
    },

    deleteRow (database, id) {
      database.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id])
    }
  }
}
