// Keeps one sidecar per recording on Drive, and never overwrites an edit made there unless the job says so.

import utf8 from 'utf8'
import { UserError } from '#src/common/user-error.js'
import { getSidecar, saveSidecar } from '#src/database/sidecars.js'
import { createOnce } from '#src/drive/create-once.js'
import { isLiveFile } from '#src/drive/files.js'
import { formatMarkerText } from '#src/library/marker-text.js'
import { ensureCategoryFolder } from './category-folders.js'
import { describeSidecarFile, MAX_SIDECAR_BYTES } from './drive-layout.js'

export function createSidecarUpload ({ database, recordings, categories, markers, driveClient }) {
  const getMarkerText = recordingId => formatMarkerText(markers.listMarkers(recordingId))

  function saveStoredText (recordingId, sidecarFile, markerText) {
    saveSidecar(database, recordingId, { driveFileId: sidecarFile.id, md5Checksum: sidecarFile.md5Checksum, markerText, pendingText: null })
  }

  /** Resolves with whether the app wrote the file's content, including a write whose response was lost. */
  async function reconcileContent (recordingId, sidecarFile, signal) {
    const { md5Checksum, pendingText } = getSidecar(database, recordingId)
    if (sidecarFile.md5Checksum === md5Checksum) return true
    if (Number(sidecarFile.size) > MAX_SIDECAR_BYTES) return false

    const content = await driveClient.downloadBinary(sidecarFile, { signal })
    const storedText = [pendingText, getMarkerText(recordingId)].find(text => text !== null && utf8.encode(text) === content)
    if (storedText !== undefined) saveStoredText(recordingId, sidecarFile, storedText)
    return storedText !== undefined
  }

  async function sendText (recordingId, fields, signal) {
    const text = getMarkerText(recordingId)
    saveSidecar(database, recordingId, { pendingText: text })
    const sidecarFile = await driveClient.upload({ ...describeSidecarFile(recordings.getRecording(recordingId)), ...fields, text }, undefined, { signal })
    saveStoredText(recordingId, sidecarFile, text)
    return sidecarFile
  }

  /** The sidecar goes beside the audio, unless the user moved that to a folder that the app cannot access. */
  async function resolveFolderId (recordingId, audioFile, signal) {
    const { categoryId } = recordings.getRecording(recordingId)
    const parentId = audioFile.parents?.[0]
    const isAccessible = parentId && (parentId === categories.getCategory(categoryId).driveFolderId || await driveClient.getFile(parentId, { signal }))
    return isAccessible ? parentId : ensureCategoryFolder({ database, driveClient, categoryId, signal })
  }

  async function createSidecar (recordingId, audioFile, reservedId, signal) {
    const folderId = await resolveFolderId(recordingId, audioFile, signal)
    return createOnce({
      drive: driveClient,
      reservedId,
      saveId: driveFileId => saveSidecar(database, recordingId, { driveFileId, md5Checksum: null, markerText: null }),
      create: id => sendText(recordingId, { id, folderId }, signal),
      signal
    })
  }

  async function ensureSidecarFile (recordingId, audioFile, signal) {
    const { driveFileId, markerText } = getSidecar(database, recordingId)
    // Without a confirmed write the file rarely exists, and createOnce finds it if it does.
    if (!driveFileId || markerText === null) return createSidecar(recordingId, audioFile, driveFileId, signal)

    const sidecarFile = await driveClient.getFile(driveFileId, { signal })
    return isLiveFile(sidecarFile) ? sidecarFile : createSidecar(recordingId, audioFile, null, signal)
  }

  function isSidecarOutdated (recordingId) {
    const { markerText, pendingText } = getSidecar(database, recordingId)
    return pendingText !== null || markerText !== getMarkerText(recordingId)
  }

  async function uploadSidecar (recordingId, audioFile, { signal, getJob }) {
    let sidecarFile = await ensureSidecarFile(recordingId, audioFile, signal)

    // The loop repeats if the markers change during a request.
    while (isSidecarOutdated(recordingId)) {
      const isOwnContent = await reconcileContent(recordingId, sidecarFile, signal)
      if (!isOwnContent && !getJob().overwritesSidecar) throw new UserError('sidecarEdited', 'The marker file was edited on Drive')
      if (isSidecarOutdated(recordingId)) sidecarFile = await sendText(recordingId, { id: sidecarFile.id, isReplacement: true }, signal)
    }
  }

  return { uploadSidecar, isSidecarOutdated }
}
