// An in-memory Drive client with the interface of src/drive/drive-client.js. One contract suite runs against both.

import utf8 from 'utf8'
import { throwIfAborted } from '#src/common/abort.js'
import { raceAbort } from '#src/common/race-abort.js'
import { DriveError } from '#src/drive/errors.js'
import { FOLDER_MIME_TYPE } from '#src/drive/files.js'
import { createFolders } from '#src/drive/folders.js'

const CHUNK_BYTES = 256 * 1024
const DEFAULT_ACCOUNT = { id: 'fake-account', email: 'user@example.com' }

/** `fileSystem` is the adapter of the app process that uses the client. Delays run on `clock`. */
export function createFakeDriveClient ({ fileSystem, clock, account = DEFAULT_ACCOUNT }) {
  const entryById = new Map()
  const sessionByUri = new Map()
  const faults = { delayMs: 0, isOffline: false, isUnauthorized: false, isQuotaExceeded: false }
  let isConnected = false
  let idCount = 0

  const createId = () => `fake-${++idCount}`

  async function simulateRequest (signal) {
    throwIfAborted(signal)
    if (faults.delayMs > 0) await raceAbort(new Promise(resolve => clock.setTimeout(resolve, faults.delayMs)), signal)
    if (faults.isOffline) throw new DriveError('network', 'The fake is offline')
    if (!isConnected || faults.isUnauthorized) throw new DriveError('reconnect', 'Status 401, and the refresh was refused', { status: 401 })
  }

  function storeFile ({ id = createId(), name, mimeType, folderId, appProperties, isReplacement }, content) {
    if (faults.isQuotaExceeded && content) throw new DriveError('quota', 'storageQuotaExceeded', { status: 403 })
    if (entryById.has(id) && !isReplacement) throw new DriveError('conflict', `File id ${id} is in use`, { status: 409 })
    const requiredId = isReplacement ? id : folderId
    if (requiredId !== 'root' && !entryById.has(requiredId)) throw new DriveError('notFound', `No file has id ${requiredId}`, { status: 404 })

    const metadata = entryById.get(id)?.file ??
      { id, name, mimeType, parents: [folderId], appProperties, trashed: false, createdTime: new Date(clock.getEpochMs()).toISOString() }
    // The app only compares checksums for equality, so a value that is new for each write is enough.
    const file = { ...metadata, size: String(content.length), md5Checksum: createId() }
    entryById.set(id, { file, content })
    return file
  }

  async function connect () {
    if (faults.isOffline) throw new DriveError('network', 'The fake is offline')
    isConnected = true
    faults.isUnauthorized = false
    return true
  }

  async function getFile (fileId, { signal } = {}) {
    await simulateRequest(signal)
    return entryById.get(fileId)?.file ?? null
  }

  async function listFiles ({ parentId, mimeType, recordingId, signal } = {}) {
    await simulateRequest(signal)
    return [...entryById.values()].map(entry => entry.file).filter(file =>
      (!parentId || file.parents[0] === parentId) &&
      (!mimeType || file.mimeType === mimeType) &&
      (!recordingId || file.appProperties?.recordingId === recordingId)
    )
  }

  async function generateIds (count, { signal } = {}) {
    await simulateRequest(signal)
    return Array.from({ length: count }, createId)
  }

  async function createFolder ({ id, name, parentId }, { signal }) {
    await simulateRequest(signal)
    return storeFile({ id, name, mimeType: FOLDER_MIME_TYPE, folderId: parentId }, '')
  }

  async function upload (file, onProgress = () => {}, { signal, onCheckpoint } = {}) {
    await simulateRequest(signal)
    if ('text' in file) return storeFile(file, utf8.encode(file.text))

    const sessionUri = file.sessionUri ?? `fake-session:${createId()}`
    if (!file.sessionUri) sessionByUri.set(sessionUri, { file, content: '', storedFile: null })
    const session = sessionByUri.get(sessionUri)
    if (!session) throw new DriveError('sessionExpired', 'The session is unknown')

    while (session.content.length < file.sizeBytes) {
      const offset = session.content.length
      onCheckpoint?.({ sessionUri, offset })
      onProgress(offset)
      await simulateRequest(signal)
      session.content += await fileSystem.readBinary(file.path, offset, Math.min(CHUNK_BYTES, file.sizeBytes - offset))
    }
    session.storedFile ??= storeFile(session.file, session.content)
    onProgress(file.sizeBytes)
    return session.storedFile
  }

  async function downloadBinary ({ id }, { signal } = {}) {
    if (!await getFile(id, { signal })) throw new DriveError('notFound', `No file has id ${id}`, { status: 404 })
    return entryById.get(id).content
  }

  async function download (file, { outputPath, startOffset = 0, onProgress, onCheckpoint, signal }) {
    const content = await downloadBinary(file, { signal })
    if (startOffset === 0) await fileSystem.createFile(outputPath)
    await fileSystem.writeBinary(outputPath, startOffset, content.slice(startOffset))
    onProgress?.(content.length)
    await onCheckpoint?.({ offset: content.length })
  }

  return {
    isConfigured: true,
    connect,
    disconnect: async () => { isConnected = false },
    getAccount: async () => isConnected ? account : null,
    accountEmail: async () => isConnected ? account.email : null,
    ...createFolders({ files: { getFile, listFiles, generateIds, createFolder } }),
    upload,
    getFile,
    listFiles,
    generateIds,
    download,
    downloadBinary,

    /** Delays every request, including each chunk. */
    setDelayMs (delayMs) { faults.delayMs = delayMs },
    setOffline (isOffline) { faults.isOffline = isOffline },
    /** Requests fail as after a 401 whose refresh is refused, until the next `connect`. */
    setUnauthorized (isUnauthorized) { faults.isUnauthorized = isUnauthorized },
    setQuotaExceeded (isQuotaExceeded) { faults.isQuotaExceeded = isQuotaExceeded }
  }
}
