// The metadata and download endpoints. Each handler takes `(request, grant)` and returns a response.

import { randomUUID } from 'node:crypto'
import { sliceChunks } from './content.js'
import { RESOURCE_TYPES, createFieldFilter } from './fields.js'
import { FOLDER_MIME_TYPE } from './file-store.js'
import { parseQuery } from './query.js'
import { ApiError, createJsonResponse, parseJsonBody } from './responses.js'

const MAX_COUNT = 1000

function readCount (query, name, defaultCount) {
  const count = Number(query.get(name) ?? defaultCount)
  if (!Number.isInteger(count) || count < 1 || count > MAX_COUNT) {
    throw new ApiError(400, 'invalid', `Invalid ${name} "${query.get(name)}": expected 1 to ${MAX_COUNT}`)
  }
  return count
}

/** Google promises no default order. Newest first exposes a client that takes the first match to be the oldest. */
function sortResources (resources, orderBy = 'createdTime desc') {
  const [, field, descending] = orderBy.match(/^(createdTime|modifiedTime|name)( desc)?$/) ?? []
  if (!field) throw new ApiError(400, 'invalid', `Unsupported orderBy "${orderBy}"`)
  return resources.sort((first, second) => (descending ? -1 : 1) * first[field].localeCompare(second[field]))
}

function createDownloadResponse ({ mimeType, content: { chunks, sizeBytes } }, rangeHeader) {
  const range = rangeHeader?.match(/^bytes=(\d+)-(\d*)$/)
  if (!range) return { status: 200, headers: { 'Content-Type': mimeType }, chunks: sliceChunks(chunks) }

  const firstByte = Number(range[1])
  const lastByte = Math.min(range[2] ? Number(range[2]) : Infinity, sizeBytes - 1)
  if (firstByte > lastByte) throw new ApiError(416, 'requestedRangeNotSatisfiable', `Range "${rangeHeader}" is outside the size ${sizeBytes}`)
  return {
    status: 206,
    headers: { 'Content-Type': mimeType, 'Content-Range': `bytes ${firstByte}-${lastByte}/${sizeBytes}` },
    chunks: sliceChunks(chunks, firstByte, lastByte + 1)
  }
}

export function createFilesApi ({ options, store }) {
  const pageCursors = new Map()

  function respondWith (resourceType, query, getResource) {
    const filterFields = createFieldFilter(query, resourceType)
    return createJsonResponse(filterFields(getResource()))
  }

  function searchFiles (query, grant) {
    const { matches, hasNameTerm } = parseQuery(query.get('q') ?? '', { rootId: grant.account.rootId, isNonAsciiCaseIgnored: options.isNonAsciiCaseIgnored })
    const isLagging = file => hasNameTerm && options.nameSearchLagMs > 0 && options.getEpochMs() < file.insertedEpochMs + options.nameSearchLagMs
    const resources = [...store.files.values()].filter(file => store.isVisible(file, grant) && !isLagging(file)).map(store.toResource)
    return sortResources(resources.filter(matches), query.get('orderBy') ?? undefined)
  }

  /** A listing is a snapshot of its first request; each page token refers to the rest of that snapshot. */
  function readCursor (query, grant) {
    const pageToken = query.get('pageToken')
    if (!pageToken) return { q: query.get('q'), account: grant.account, resources: searchFiles(query, grant), offset: 0, wasEmpty: false }
    const cursor = pageCursors.get(pageToken)
    if (cursor?.account !== grant.account || cursor.q !== query.get('q')) throw new ApiError(400, 'invalid', `Invalid pageToken "${pageToken}"`)
    return cursor
  }

  function readPage (query, grant) {
    const pageSize = Math.min(readCount(query, 'pageSize', 100), options.maxPageSize)
    const cursor = readCursor(query, grant)
    const isEmpty = options.hasEmptyPages && !cursor.wasEmpty
    const endOffset = cursor.offset + (isEmpty ? 0 : pageSize)
    const nextPageToken = isEmpty || endOffset < cursor.resources.length ? `~!!~${randomUUID()}+/=` : undefined
    if (nextPageToken) pageCursors.set(nextPageToken, { ...cursor, offset: endOffset, wasEmpty: isEmpty })
    return { kind: 'drive#fileList', incompleteSearch: false, nextPageToken, files: cursor.resources.slice(cursor.offset, endOffset) }
  }

  function getResource (grant, id) {
    const { rootId } = grant.account
    if (options.isRootReadable && ['root', rootId].includes(id)) {
      return { kind: 'drive#file', id: rootId, name: 'My Drive', mimeType: FOLDER_MIME_TYPE, trashed: false }
    }
    return store.toResource(store.getVisibleFile(grant, id))
  }

  return {
    handleAbout: ({ query }, { account }) => respondWith(RESOURCE_TYPES.about, query, () => ({
      kind: 'drive#about',
      user: { displayName: account.displayName, emailAddress: account.email, permissionId: account.permissionId },
      storageQuota: { limit: options.quotaBytes?.toString(), usage: store.getUsageBytes(account).toString() }
    })),

    handleGenerateIds: ({ query }) => respondWith(RESOURCE_TYPES.generatedIds, query, () => ({
      kind: 'drive#generatedIds',
      space: 'drive',
      ids: Array.from({ length: readCount(query, 'count', 10) }, store.generateId)
    })),

    handleList: ({ query }, grant) => respondWith(RESOURCE_TYPES.fileList, query, () => readPage(query, grant)),

    handleGet: ({ query, fileId }, grant) => respondWith(RESOURCE_TYPES.file, query, () => getResource(grant, fileId)),

    handleCreate: ({ query, body }, grant) =>
      respondWith(RESOURCE_TYPES.file, query, () => store.toResource(store.createFile(grant, parseJsonBody(body)))),

    handleUpdate: ({ query, fileId, body }, grant) =>
      respondWith(RESOURCE_TYPES.file, query, () => store.toResource(store.updateFile(grant, fileId, parseJsonBody(body)))),

    handleDownload ({ fileId, headers }, grant) {
      const file = store.getVisibleFile(grant, fileId)
      if (!file.content) throw new ApiError(403, 'fileNotDownloadable', `File ${fileId} is a folder.`)
      return createDownloadResponse(file, options.isDownloadRangeIgnored ? undefined : headers.range)
    },

    expirePageTokens: () => pageCursors.clear()
  }
}
