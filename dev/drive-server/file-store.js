// The files and folders of all accounts. A grant sees only files of its own account.

import { randomBytes } from 'node:crypto'
import { createContent } from './content.js'
import { ApiError } from './responses.js'

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder'

const MAX_PROPERTY_COUNT = 30
const MAX_PROPERTY_BYTES = 124

const createId = () => randomBytes(24).toString('base64url')

/** A null value removes its key. */
function mergeAppProperties (currentProperties, changedProperties) {
  const entries = Object.entries({ ...currentProperties, ...changedProperties })
    .filter(([, value]) => value !== null)
    .map(([key, value]) => [key, String(value)])
  if (entries.length > MAX_PROPERTY_COUNT) {
    throw new ApiError(403, 'propertyCountLimitExceeded', `appProperties has ${entries.length} entries; the limit is ${MAX_PROPERTY_COUNT}`)
  }
  for (const [key, value] of entries) {
    if (Buffer.byteLength(key + value) > MAX_PROPERTY_BYTES) {
      throw new ApiError(403, 'propertyLengthLimitExceeded', `appProperties key "${key}" and its value exceed ${MAX_PROPERTY_BYTES} UTF-8 bytes`)
    }
  }
  return entries.length > 0 ? Object.fromEntries(entries) : undefined
}

export function createFileStore ({ options }) {
  const files = new Map()
  const generatedIds = new Set()
  const deletedIds = new Set()
  let lastTimestampEpochMs = 0

  // Timestamps are distinct even under a stopped clock, so ordering by them is deterministic.
  function createTimestamp () {
    lastTimestampEpochMs = Math.max(options.getEpochMs(), lastTimestampEpochMs + 1)
    return new Date(lastTimestampEpochMs).toISOString()
  }

  function isVisible (file, { account, clientId }) {
    const isOtherClient = options.isVisibilityPerClient && file.clientId !== undefined && file.clientId !== clientId
    return file.account === account && !file.isHiddenFromApp && !isOtherClient
  }

  function getVisibleFile (grant, id) {
    const file = files.get(id)
    if (!file || !isVisible(file, grant)) throw new ApiError(404, 'notFound', `File not found: ${id}.`)
    return file
  }

  /** Returns the folders above `file`, outermost first, without the root. */
  function getAncestors (file) {
    const parent = files.get(file.parentId)
    return parent ? [...getAncestors(parent), parent] : []
  }

  function isTrashed (file) {
    return [file, ...getAncestors(file)].some(candidate => candidate.isExplicitlyTrashed)
  }

  function getUsageBytes (account) {
    let usageBytes = 0
    for (const file of files.values()) {
      if (file.account === account) usageBytes += file.content?.sizeBytes ?? 0
    }
    return options.isFull ? Math.max(usageBytes, options.quotaBytes) : usageBytes
  }

  function assertQuota ({ account }, addedBytes) {
    if (addedBytes > 0 && options.quotaBytes !== null && getUsageBytes(account) + addedBytes > options.quotaBytes) {
      throw new ApiError(403, 'storageQuotaExceeded', "The user's Drive storage quota has been exceeded.")
    }
  }

  function assertIdUnused (id) {
    if (files.has(id) || (deletedIds.has(id) && !options.isDeletedIdReusable)) {
      throw new ApiError(409, 'fileIdInUse', `A file already exists with the id ${id}.`)
    }
  }

  function resolveParentId (grant, [parentId = 'root'] = []) {
    if (parentId === 'root' || parentId === grant.account.rootId) return grant.account.rootId
    if (getVisibleFile(grant, parentId).mimeType !== FOLDER_MIME_TYPE) throw new ApiError(403, 'parentNotAFolder', `Parent ${parentId} is not a folder.`)
    return parentId
  }

  /** `existingFile` is the file that `metadata` updates, or undefined for a new file. */
  function validateMetadata ({ id, parents, appProperties }, existingFile) {
    if (existingFile && (id || parents)) throw new ApiError(403, 'fieldNotWritable', 'id and parents are not writable in an update.')
    if (id !== undefined && !generatedIds.has(id)) throw new ApiError(400, 'fileIdNotUsable', `The id ${id} did not come from generateIds.`)
    if (parents !== undefined && !(Array.isArray(parents) && parents.length <= 1 && parents.every(parentId => typeof parentId === 'string'))) {
      throw new ApiError(400, 'badRequest', `parents must be an array of at most one id; received ${JSON.stringify(parents)}`)
    }
    mergeAppProperties(existingFile?.appProperties, appProperties)
  }

  /** Stores a file without the API's checks on its id, its parent and the quota. */
  function insertFile ({ account, clientId }, parentId, metadata, content = createContent('')) {
    const { id = createId(), name = 'Untitled', mimeType = 'application/octet-stream', description, createdTime } = metadata
    const modifiedTime = createTimestamp()
    const file = {
      id,
      account,
      clientId,
      parentId,
      name,
      mimeType,
      description,
      appProperties: mergeAppProperties({}, metadata.appProperties),
      content: mimeType === FOLDER_MIME_TYPE ? null : content,
      createdTime: createdTime ? new Date(createdTime).toISOString() : modifiedTime,
      modifiedTime,
      insertedEpochMs: options.getEpochMs(),
      isExplicitlyTrashed: false,
      isHiddenFromApp: false
    }
    files.set(id, file)
    return file
  }

  function createFile (grant, metadata, content) {
    validateMetadata(metadata)
    assertIdUnused(metadata.id)
    const parentId = resolveParentId(grant, metadata.parents)
    assertQuota(grant, content?.sizeBytes ?? 0)
    return insertFile(grant, parentId, metadata, content)
  }

  function updateFile (grant, id, metadata, content) {
    const file = getVisibleFile(grant, id)
    validateMetadata(metadata, file)
    if (content) assertQuota(grant, content.sizeBytes - (file.content?.sizeBytes ?? 0))
    return Object.assign(file, {
      name: metadata.name ?? file.name,
      description: metadata.description ?? file.description,
      isExplicitlyTrashed: metadata.trashed ?? file.isExplicitlyTrashed,
      appProperties: mergeAppProperties(file.appProperties, metadata.appProperties),
      content: content ?? file.content,
      modifiedTime: createTimestamp()
    })
  }

  function deleteFile (deletedFile) {
    for (const file of [...files.values()].filter(file => file === deletedFile || getAncestors(file).includes(deletedFile))) {
      files.delete(file.id)
      deletedIds.add(file.id)
    }
  }

  function generateId () {
    const id = createId()
    generatedIds.add(id)
    return id
  }

  /** Returns the API's File resource with every field. */
  function toResource (file) {
    const { id, name, mimeType, description, appProperties, createdTime, modifiedTime, content } = file
    return {
      kind: 'drive#file',
      id,
      name,
      mimeType,
      description,
      appProperties,
      createdTime,
      modifiedTime,
      parents: [file.parentId],
      trashed: isTrashed(file),
      explicitlyTrashed: file.isExplicitlyTrashed,
      size: content?.sizeBytes.toString(),
      md5Checksum: content?.md5Checksum
    }
  }

  return {
    files,
    assertIdUnused,
    assertQuota,
    createFile,
    deleteFile,
    generateId,
    getAncestors,
    getUsageBytes,
    getVisibleFile,
    insertFile,
    isTrashed,
    isVisible,
    resolveParentId,
    toResource,
    updateFile,
    validateMetadata
  }
}
