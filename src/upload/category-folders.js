import { getCategory, updateCategory } from '#src/database/categories.js'
import { getSettings, updateSettings } from '#src/database/settings.js'
import { ROOT_FOLDER_NAME } from './drive-layout.js'

/** Resolves with the id of a category's Drive folder. The ids are cached in the settings and category rows. */
export function ensureCategoryFolder ({ database, driveClient, categoryId, signal }) {
  const { name } = getCategory(database, categoryId)

  // A category that was renamed or deleted during the request must not cache the old name's folder.
  function getUnchangedCategory () {
    const category = getCategory(database, categoryId)
    return category?.name === name ? category : null
  }

  const cache = {
    getFolderId: path => (path.length === 1 ? getSettings(database) : getUnchangedCategory())?.driveFolderId ?? null,

    setFolderId (path, driveFolderId) {
      if (path.length === 1) updateSettings(database, { driveFolderId })
      else if (getUnchangedCategory()) updateCategory(database, categoryId, { driveFolderId })
    }
  }

  return driveClient.ensureFolder([ROOT_FOLDER_NAME, name], { cache, signal })
}
