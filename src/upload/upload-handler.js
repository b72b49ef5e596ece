// Runs the jobs of kind 'recording' (audio, then sidecar) and 'markers' (sidecar only).

import { isLiveFile } from '#src/drive/files.js'
import { createAudioUpload, NO_DRIVE_COPY } from './audio-upload.js'

export function createUploadHandler (dependencies) {
  const { events, recordings, driveClient, sidecarUpload } = dependencies
  const audioUpload = createAudioUpload(dependencies)

  async function updateMarkers (recordingId, run) {
    const audioFile = await driveClient.getFile(recordings.getRecording(recordingId).driveFileId, { signal: run.signal })
    if (isLiveFile(audioFile)) return sidecarUpload.uploadSidecar(recordingId, audioFile, run)

    // A marker change must not bring back audio that the user removed.
    recordings.updateRecording(recordingId, NO_DRIVE_COPY)
    events.emit('notice', { message: `“${run.getJob().name}” is no longer on Drive, so its markers weren’t updated.`, tone: 'info' })
  }

  async function runJob (run) {
    const { recordingId, kind } = run.getJob()
    if (kind === 'markers') await updateMarkers(recordingId, run)
    // The kind is read again, because Upload can change it while a marker update runs.
    if (run.getJob().kind === 'recording') await sidecarUpload.uploadSidecar(recordingId, await audioUpload.uploadAudio(recordingId, run), run)
  }

  return { runJob, failureMessage: 'Couldn’t upload this recording' }
}
