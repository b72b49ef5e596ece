// Puts exactly one copy of a recording's audio on Drive, however often it is interrupted, cancelled or repeated.

import { UserError } from '#src/common/user-error.js'
import { updateRecording } from '#src/database/recordings.js'
import { getSidecar, saveSidecar } from '#src/database/sidecars.js'
import { createOnce } from '#src/drive/create-once.js'
import { DriveError } from '#src/drive/errors.js'
import { isLiveFile } from '#src/drive/files.js'
import { ensureCategoryFolder } from './category-folders.js'
import { describeAudioFile, isAudioFile, parseRecordingName } from './drive-layout.js'

// After these failures the session is useless, and the file id decides what to do next.
const SESSION_FAILURE_CODES = ['sessionExpired', 'conflict', 'rejected', 'notFound', 'sizeMismatch']

/** The changes to a recording whose Drive copy was trashed or deleted. */
export const NO_DRIVE_COPY = { driveFileId: null, uploadedAt: null, uploadedName: null }

export function createAudioUpload ({ database, recordings, driveClient, fileSystem, paths, clock }) {
  async function describeSource (recording) {
    const path = paths.resolvePath(recording.filePath)
    const sizeBytes = await fileSystem.getSize(path)
    if (!sizeBytes) throw new UserError('fileMissing', 'The audio file is missing from this phone')
    return { path, sizeBytes }
  }

  function sendAudio (recordingId, fields, { signal, updateJob, saveProgress, reportProgress }) {
    const file = { ...describeAudioFile(recordings.getRecording(recordingId)), ...fields }
    if (!file.sessionUri) updateJob({ sessionUri: null, bytesTransferred: 0 })
    return driveClient.upload(file, reportProgress, { signal, onCheckpoint: ({ sessionUri, offset }) => saveProgress(offset, { sessionUri }) })
  }

  async function resumeSession (recordingId, source, run) {
    const { sessionUri } = run.getJob()
    if (!sessionUri) return null
    try {
      const audioFile = await sendAudio(recordingId, { ...source, sessionUri }, run)
      return isLiveFile(audioFile) ? audioFile : null
    } catch (error) {
      if (SESSION_FAILURE_CODES.includes(error.code)) return null
      throw error
    }
  }

  /** Resolves with the live copy that the saved id names, or null. Forgets an id whose file was removed. */
  async function findSavedCopy (recordingId, signal) {
    const { driveFileId, uploadedAt } = recordings.getRecording(recordingId)
    const audioFile = driveFileId && await driveClient.getFile(driveFileId, { signal })
    if (isLiveFile(audioFile)) return audioFile
    if (audioFile || uploadedAt) recordings.updateRecording(recordingId, NO_DRIVE_COPY)
    return null
  }

  /** Saves both file ids. Resolves with the copy that this account already has, as after switching accounts and back, or null. */
  async function reserveIds (recordingId, { sizeBytes }, signal) {
    const [files, [audioId, sidecarId]] = await Promise.all([
      driveClient.listFiles({ recordingId, signal }),
      driveClient.generateIds(2, { signal })
    ])
    const audioFile = files.find(file => isAudioFile(file) && Number(file.size) === sizeBytes) ?? null

    database.runTransaction(() => {
      updateRecording(database, recordingId, { driveFileId: audioFile?.id ?? audioId })
      if (getSidecar(database, recordingId).driveFileId) return
      saveSidecar(database, recordingId, { driveFileId: files.find(file => !isAudioFile(file))?.id ?? sidecarId })
    })
    return audioFile
  }

  async function createCopy (recordingId, source, run) {
    const { signal } = run
    const { categoryId, driveFileId } = recordings.getRecording(recordingId)
    const folderId = await ensureCategoryFolder({ database, driveClient, categoryId, signal })
    return createOnce({
      drive: driveClient,
      reservedId: driveFileId,
      saveId: id => updateRecording(database, recordingId, { driveFileId: id }),
      create: id => sendAudio(recordingId, { ...source, id, folderId }, run),
      signal
    })
  }

  async function ensureCopy (recordingId, run) {
    const source = await describeSource(recordings.getRecording(recordingId))
    const audioFile = await resumeSession(recordingId, source, run) ?? await findSavedCopy(recordingId, run.signal)
    const { driveFileId, uploadedAt } = recordings.getRecording(recordingId)

    if (!audioFile) return (!driveFileId && await reserveIds(recordingId, source, run.signal)) || createCopy(recordingId, source, run)
    // A size that changed after a verified upload is the user's own edit.
    if (uploadedAt || Number(audioFile.size) === source.sizeBytes) return audioFile
    return sendAudio(recordingId, { ...source, id: audioFile.id, isReplacement: true }, run)
  }

  /** Resolves with the audio's Drive file, and records it on the recording. */
  async function uploadAudio (recordingId, run) {
    const audioFile = await ensureCopy(recordingId, run)
    if (audioFile.trashed) throw new DriveError('notFound', `The folder of file ${audioFile.id} was trashed during the upload`)

    recordings.updateRecording(recordingId, {
      uploadedAt: recordings.getRecording(recordingId).uploadedAt ?? new Date(clock.getEpochMs()).toISOString(),
      uploadedName: parseRecordingName(audioFile.name)
    })
    run.updateJob({ sessionUri: null })
    return audioFile
  }

  return { uploadAudio }
}
