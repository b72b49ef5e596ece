// Multipart and resumable uploads. A request with a `fileId` replaces that file's content; any other creates a file.

import { randomUUID } from 'node:crypto'
import { createContent, createContentWriter } from './content.js'
import { RESOURCE_TYPES, createFieldFilter } from './fields.js'
import { parseMultipart } from './multipart.js'
import { CHUNK_GRANULARITY_BYTES } from './options.js'
import { ApiError, createEmptyResponse, createJsonResponse, createTextResponse, parseJsonBody } from './responses.js'

const roundDown = (value, granularity) => value - value % granularity

/** Returns `{ startOffset, endOffset, totalBytes }`. A status query has no offsets, and an unknown total is undefined. */
function parseContentRange (headers) {
  if (headers['content-length'] === undefined) throw new ApiError(411, 'lengthRequired', 'Content-Length is required')
  const contentLength = Number(headers['content-length'])
  const header = headers['content-range']
  if (header === undefined) return { startOffset: 0, endOffset: contentLength, totalBytes: contentLength }

  const match = header.match(/^bytes (?:\*|(\d+)-(\d+))\/(?:\*|(\d+))$/)
  if (!match) throw new ApiError(400, 'badContent', `Invalid Content-Range "${header}"`)
  const [startOffset, lastByte, totalBytes] = match.slice(1).map(digits => digits && Number(digits))
  const isStatusQuery = startOffset === undefined
  if (contentLength !== (isStatusQuery ? 0 : lastByte + 1 - startOffset) || lastByte >= totalBytes) {
    throw new ApiError(400, 'badContent', `Content-Range "${header}" does not fit Content-Length ${contentLength} or its own total`)
  }
  return isStatusQuery ? { totalBytes } : { startOffset, endOffset: lastByte + 1, totalBytes }
}

export function createUploadsApi ({ options, store, authenticate }) {
  const sessions = new Map()

  function saveFile ({ grant, fileId, metadata }, content) {
    return fileId ? store.updateFile(grant, fileId, metadata, content) : store.createFile(grant, metadata, content)
  }

  /** Runs the checks that the options assign to `stage`. Completion runs all of them through saveFile. */
  function checkStage (stage, { grant, fileId, metadata, totalBytes = 0 }) {
    const replacedBytes = fileId ? store.getVisibleFile(grant, fileId).content?.sizeBytes ?? 0 : 0
    if (options.idConflictStage === stage) store.assertIdUnused(metadata.id)
    if (options.missingParentStage === stage) store.resolveParentId(grant, metadata.parents)
    if (options.quotaErrorStage === stage) store.assertQuota(grant, totalBytes - replacedBytes)
  }

  function handleMultipart (request, grant) {
    const filterFields = createFieldFilter(request.query, RESOURCE_TYPES.file)
    const { metadata, mimeType, bytes } = parseMultipart(request)
    const file = saveFile({ grant, fileId: request.fileId, metadata: { mimeType, ...metadata } }, createContent(bytes))
    return createJsonResponse(filterFields(store.toResource(file)))
  }

  function handleInitiate ({ url, query, headers, body, fileId }, grant) {
    const declaredLength = headers['x-upload-content-length']
    const session = {
      grant,
      fileId,
      metadata: { mimeType: headers['x-upload-content-type'], ...parseJsonBody(body) },
      totalBytes: declaredLength === undefined ? undefined : Number(declaredLength),
      filterFields: createFieldFilter(query, RESOURCE_TYPES.file),
      expiryEpochMs: options.getEpochMs() + options.sessionLifetimeMs,
      writer: createContentWriter(options),
      finalResponse: null
    }
    store.validateMetadata(session.metadata, fileId && store.getVisibleFile(grant, fileId))
    checkStage('initiation', session)

    const uploadId = randomUUID()
    sessions.set(uploadId, session)
    return createEmptyResponse(200, { Location: `${url}&upload_id=${uploadId}` })
  }

  function getSession (uploadId) {
    const session = sessions.get(uploadId)
    if (!session || session.expiryEpochMs <= options.getEpochMs() || (session.finalResponse && !options.isCompletedSessionRetained)) {
      throw new ApiError(options.expiredSessionStatus, 'notFound', `Upload session ${uploadId} does not exist.`)
    }
    return session
  }

  /** `body` is shorter than the range if the connection dropped. Bytes that are already stored are skipped. */
  function storeChunk (session, { startOffset, endOffset }, body) {
    const declaredBytes = endOffset - startOffset
    const isFinal = endOffset === session.totalBytes
    if (!isFinal && declaredBytes % CHUNK_GRANULARITY_BYTES !== 0 && options.isUnalignedChunkRejected) {
      throw new ApiError(400, 'badContent', `A non-final chunk of ${declaredBytes} bytes is not a multiple of ${CHUNK_GRANULARITY_BYTES}`)
    }
    checkStage('chunk', session)

    let acceptedBytes = isFinal ? declaredBytes : roundDown(declaredBytes, CHUNK_GRANULARITY_BYTES)
    if (body.length < acceptedBytes) acceptedBytes = roundDown(body.length, options.commitGranularityBytes)
    session.writer.append(body.subarray(session.writer.getSizeBytes() - startOffset, acceptedBytes))
  }

  function reportStatus (session) {
    const storedBytes = session.writer.getSizeBytes()
    if (storedBytes !== session.totalBytes) return createEmptyResponse(308, storedBytes > 0 ? { Range: `bytes=0-${storedBytes - 1}` } : {})
    const file = saveFile(session, session.writer.finish())
    session.finalResponse = createJsonResponse(session.filterFields(store.toResource(file)), options.completionStatus)
    return session.finalResponse
  }

  function handleSessionRequest (request) {
    if (options.isSessionTokenChecked && request.headers.authorization) authenticate(request)
    const session = getSession(request.query.get('upload_id'))
    if (session.finalResponse) return session.finalResponse

    const range = parseContentRange(request.headers)
    session.totalBytes ??= range.totalBytes
    if ((range.totalBytes !== undefined && range.totalBytes !== session.totalBytes) || range.endOffset > session.totalBytes) {
      throw new ApiError(400, 'badContent', `Content-Range "${request.headers['content-range']}" contradicts the declared size ${session.totalBytes}`)
    }
    const storedBytes = session.writer.getSizeBytes()
    if (range.startOffset > storedBytes) return createTextResponse(503, `Offset ${range.startOffset} exceeds the ${storedBytes} stored bytes.`)
    if (range.startOffset !== undefined) storeChunk(session, range, request.body)
    return reportStatus(session)
  }

  return { handleMultipart, handleInitiate, handleSessionRequest, expireSessions: () => sessions.clear() }
}
