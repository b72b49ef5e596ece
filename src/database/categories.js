import { defineTable } from './table.js'

const table = defineTable({ tableName: 'categories', booleanFields: ['isDefaultTarget'] })

export const { getRow: getCategory, insertRow: insertCategory, updateRow: updateCategory, deleteRow: deleteCategory } = table

export function listCategories (database) {
  return table.selectAll(database, `
    SELECT *, (SELECT count(*) FROM recordings WHERE category_id = categories.id AND status = 'ready') AS recording_count
    FROM categories ORDER BY sort_order`)
}

export function findCategoryByNameKey (database, nameKey) {
  return table.selectOne(database, 'SELECT * FROM categories WHERE name_key = ?', [nameKey])
}

export function getDefaultCategory (database) {
  return table.selectOne(database, 'SELECT * FROM categories WHERE is_default_target')
}

export function getNextSortOrder (database) {
  return database.selectOne('SELECT max(sort_order) + 1 AS sort_order FROM categories').sort_order
}

export function setDefaultCategory (database, categoryId) {
  // Two statements, because the unique index is checked row by row.
  database.execute('UPDATE categories SET is_default_target = 0')
  updateCategory(database, categoryId, { isDefaultTarget: true })
}
