import { UserError } from '#src/common/user-error.js'

/** Returns `{ recording, path }`, or throws UserError 'fileMissing' if the recording or its file is gone. */
export async function requireRecordingFile ({ recordings, paths }, recordingId) {
  const recording = recordings.getRecording(recordingId)
  if (recording?.status !== 'ready' || !await recordings.hasFile(recording)) {
    throw new UserError('fileMissing', 'The audio file of this recording is missing.')
  }
  return { recording, path: paths.resolvePath(recording.filePath) }
}
