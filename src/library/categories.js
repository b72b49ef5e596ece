// Category operations. Each is atomic, and leaves at least one category and exactly one default target.

import { createCaseKey } from '#src/common/text.js'
import { UserError } from '#src/common/user-error.js'
import * as categoryTable from '#src/database/categories.js'
import { moveCategoryRecordings } from '#src/database/recordings.js'
import { getSettings, updateSettings } from '#src/database/settings.js'
import { CATEGORY_NAME, parseName } from './names.js'

export const LAST_CATEGORY_MESSAGE = 'Every recording needs a category, so the last one can’t be deleted.'

export function createCategories ({ database, events, createId }) {
  function commitChange (task) {
    const result = database.runTransaction(task)
    events.emit('categoriesChanged')
    return result
  }

  const findCategoryByName = name => categoryTable.findCategoryByNameKey(database, createCaseKey(name))

  function parseUniqueName (text, categoryId) {
    const name = parseName(text, CATEGORY_NAME)
    const duplicate = findCategoryByName(name)
    if (duplicate && duplicate.id !== categoryId) {
      throw new UserError('duplicateCategory', `A category named “${duplicate.name}” already exists.`)
    }
    return { name, nameKey: createCaseKey(name) }
  }

  /** Returns the new category's id. */
  function addCategory (text) {
    return commitChange(() => {
      const id = createId()
      categoryTable.insertCategory(database, { id, ...parseUniqueName(text), sortOrder: categoryTable.getNextSortOrder(database) })
      return id
    })
  }

  function renameCategory (categoryId, text) {
    commitChange(() => {
      const changes = parseUniqueName(text, categoryId)
      if (changes.name === categoryTable.getCategory(database, categoryId).name) return
      // The cached Drive folder has the previous name.
      categoryTable.updateCategory(database, categoryId, { ...changes, driveFolderId: null })
    })
  }

  function reorderCategories (categoryIds) {
    commitChange(() => {
      categoryIds.forEach((categoryId, sortOrder) => categoryTable.updateCategory(database, categoryId, { sortOrder }))
    })
  }

  /** Moves the category's recordings to `targetCategoryId`, which also inherits the default target role. */
  function deleteCategory (categoryId, targetCategoryId) {
    commitChange(() => {
      if (categoryTable.listCategories(database).length === 1) throw new UserError('lastCategory', LAST_CATEGORY_MESSAGE)
      if (targetCategoryId === categoryId) throw new Error(`targetCategoryId must differ from categoryId ${categoryId}`)

      moveCategoryRecordings(database, categoryId, targetCategoryId)
      if (categoryTable.getCategory(database, categoryId).isDefaultTarget) categoryTable.setDefaultCategory(database, targetCategoryId)
      if (getSettings(database).lastCategoryId === categoryId) {
        updateSettings(database, { lastCategoryId: categoryTable.getDefaultCategory(database).id })
      }
      categoryTable.deleteCategory(database, categoryId)
    })
    events.emit('settingsChanged')
    events.emit('recordingsChanged', { recordingIds: null })
  }

  return {
    listCategories: () => categoryTable.listCategories(database),
    getCategory: categoryId => categoryTable.getCategory(database, categoryId),
    setDefaultCategory: categoryId => commitChange(() => categoryTable.setDefaultCategory(database, categoryId)),
    findCategoryByName,
    addCategory,
    renameCategory,
    reorderCategories,
    deleteCategory
  }
}
