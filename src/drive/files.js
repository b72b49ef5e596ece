// Drive metadata requests. A file is Drive's own resource with FILE_FIELDS, so its `size` is a string.

import { FILE_FIELDS, JSON_CONTENT_TYPE } from './api.js'
import { DriveError } from './errors.js'
import { quoteSearchText } from './query-string.js'

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder'

const FILES_PATH = '/drive/v3/files'
const PAGE_SIZE = 1000

export const getFilePath = fileId => `${FILES_PATH}/${encodeURIComponent(fileId)}`

/** Whether getFile's result exists outside the trash. */
export const isLiveFile = file => Boolean(file) && !file.trashed

function buildSearchQuery ({ parentId, mimeType, recordingId }) {
  return [
    parentId && `${quoteSearchText(parentId)} in parents`,
    mimeType && `mimeType = ${quoteSearchText(mimeType)}`,
    recordingId && `appProperties has { key='recordingId' and value=${quoteSearchText(recordingId)} }`,
    'trashed = false'
  ].filter(Boolean).join(' and ')
}

export function createFiles ({ api }) {
  /** Resolves with null if the file is deleted, inaccessible or not yet created. */
  async function getFile (fileId, { signal } = {}) {
    try {
      return await api.getJson({ path: getFilePath(fileId), query: { fields: FILE_FIELDS }, requiredField: 'id', signal })
    } catch (error) {
      if (error.code === 'notFound') return null
      throw error
    }
  }

  function getPage (filters, pageToken, signal) {
    const query = { q: buildSearchQuery(filters), pageSize: PAGE_SIZE, pageToken, fields: `nextPageToken,incompleteSearch,files(${FILE_FIELDS})` }
    return api.getJson({ path: FILES_PATH, query, requiredField: 'files', signal }).catch(error => {
      // A listing whose page token was rejected succeeds when it is repeated from the start.
      throw pageToken && error.code === 'rejected' ? new DriveError('server', 'pageToken was rejected', { cause: error }) : error
    })
  }

  /** Lists the app's files outside the trash, oldest first. Optional filters: `parentId`, `mimeType`, `recordingId`. */
  async function listFiles ({ signal, ...filters } = {}) {
    const files = []
    let pageToken
    do {
      const page = await getPage(filters, pageToken, signal)
      if (page.incompleteSearch) throw new DriveError('server', 'Listing returned incompleteSearch')
      files.push(...page.files)
      pageToken = page.nextPageToken
    } while (pageToken)
    return files.sort((first, second) => Date.parse(first.createdTime) - Date.parse(second.createdTime))
  }

  async function generateIds (count, { signal } = {}) {
    return (await api.getJson({ path: `${FILES_PATH}/generateIds`, query: { count }, requiredField: 'ids', signal })).ids
  }

  async function createFolder ({ id, name, parentId }, { signal }) {
    const response = await api.sendRequest({
      method: 'POST',
      url: api.buildUrl(FILES_PATH, { fields: FILE_FIELDS }),
      headers: { 'Content-Type': JSON_CONTENT_TYPE },
      body: JSON.stringify({ id, name, mimeType: FOLDER_MIME_TYPE, parents: [parentId] }),
      signal
    })
    return api.readJson(response, 'id')
  }

  /** Resolves with `{ account: { id, email }, availableBytes }`. */
  async function getAbout ({ signal } = {}) {
    const query = { fields: 'user(emailAddress,permissionId),storageQuota' }
    const { user, storageQuota } = await api.getJson({ path: '/drive/v3/about', query, requiredField: 'user', signal })
    return {
      account: { id: user.permissionId, email: user.emailAddress },
      availableBytes: storageQuota?.limit ? Number(storageQuota.limit) - Number(storageQuota.usage) : Infinity
    }
  }

  return { getFile, listFiles, generateIds, createFolder, getAbout }
}
