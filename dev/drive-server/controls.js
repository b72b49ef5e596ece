// What a user could do on Drive's website, and what Google could do to tokens and sessions.
// A `folderPath` is an array of folder names from the root, because a name may contain a slash.

import { ACCOUNTS, CLIENT_IDS, DRIVE_SCOPE, getAccount } from './accounts.js'
import { createContent, sliceChunks } from './content.js'
import { FOLDER_MIME_TYPE } from './file-store.js'

export function createControls (getService) {
  const getStore = () => getService().store

  function getFile (id) {
    const file = getStore().files.get(id)
    if (!file) throw new Error(`No file has the id "${id}"`)
    return file
  }

  function describeFile (file) {
    const { id, name, mimeType, description, parentId, createdTime, content } = file
    return {
      id,
      name,
      mimeType,
      description,
      parentId,
      createdTime,
      email: file.account.email,
      folderPath: getStore().getAncestors(file).map(folder => folder.name),
      appProperties: { ...file.appProperties },
      sizeBytes: content?.sizeBytes,
      md5Checksum: content?.md5Checksum,
      isTrashed: getStore().isTrashed(file)
    }
  }

  function listEntries (isFolder, { email, includeTrashed = false } = {}) {
    return [...getStore().files.values()]
      .filter(file => (file.mimeType === FOLDER_MIME_TYPE) === isFolder)
      .map(describeFile)
      .filter(file => (!email || file.email === email) && (includeTrashed || !file.isTrashed))
  }

  function findFolder (parentId, name) {
    for (const file of getStore().files.values()) {
      if (file.parentId === parentId && file.name === name && file.mimeType === FOLDER_MIME_TYPE && !file.isExplicitlyTrashed) return file
    }
  }

  /** Returns the id of the innermost folder, creating those that are missing. */
  function ensureFolderPath (account, folderPath) {
    let parentId = account.rootId
    for (const name of folderPath) {
      const folder = findFolder(parentId, name) ?? getStore().insertFile({ account }, parentId, { name, mimeType: FOLDER_MIME_TYPE })
      parentId = folder.id
    }
    return parentId
  }

  function addFile ({ email, folderPath = [], content = '', isHiddenFromApp = false, ...metadata }) {
    const account = getAccount(email)
    const file = getStore().insertFile({ account }, ensureFolderPath(account, folderPath), metadata, createContent(content))
    file.isHiddenFromApp = isHiddenFromApp
    return describeFile(file)
  }

  return {
    /**
     * `listFiles({ email?, includeTrashed? })` covers all accounts by default and omits folders. It returns, oldest first,
     * `{ id, name, folderPath, parentId, email, mimeType, description, sizeBytes, md5Checksum, appProperties,
     * createdTime, isTrashed }`. `listFolders` does the same for folders.
     */
    listFiles: filter => listEntries(false, filter),
    listFolders: filter => listEntries(true, filter),

    /** Returns a Buffer. */
    readFile: id => Buffer.concat(sliceChunks(getFile(id).content.chunks)),

    /**
     * Takes `{ name, folderPath?, content?, mimeType?, appProperties?, createdTime?, email?, isHiddenFromApp? }`, creates
     * missing folders and returns the file as `listFiles` does. A file that the user made is hidden from the app.
     */
    addFile,
    addFiles: files => files.map(addFile),

    // These accept folders too.
    trashFile (id) { getFile(id).isExplicitlyTrashed = true },
    untrashFile (id) { getFile(id).isExplicitlyTrashed = false },
    deleteFile (id) { getStore().deleteFile(getFile(id)) },
    renameFile (id, name) { getFile(id).name = name },
    moveFile (id, folderPath) { getFile(id).parentId = ensureFolderPath(getFile(id).account, folderPath) },

    /** `content` is a string or a Uint8Array. */
    writeFile (id, content) { getStore().updateFile(getFile(id), id, {}, createContent(content)) },

    /** Returns an access token without the consent flow. */
    createAccessToken ({ email, clientId = CLIENT_IDS.ios } = {}) {
      return getService().oauth.issueAccessToken({ account: getAccount(email), clientId, scope: DRIVE_SCOPE }).access_token
    },

    /** Invalidates the access and refresh tokens of one account, or of all. */
    revokeAccess (email) {
      for (const account of email ? [getAccount(email)] : ACCOUNTS) getService().oauth.revokeAccount(account)
    },

    /** Invalidates access tokens only, so that a refresh succeeds. */
    expireTokens: () => getService().oauth.expireAccessTokens(),
    expireSessions: () => getService().uploadsApi.expireSessions(),
    expirePageTokens: () => getService().filesApi.expirePageTokens()
  }
}
