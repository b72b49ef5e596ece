import { seedAudioRecording } from './audio-recording.js'
import { createTestContext } from './test-context.js'

/** Puts a recording's files on the local Drive server, as an upload from another phone would. Returns `{ audioFile, sidecarFile }`. */
export function addDriveRecording (server, {
  recordingId = 'recording-1',
  name = 'Lecture',
  folderPath = ['Voice Recordings', 'Work'],
  content = 'audio',
  sidecarContent = '',
  appProperties
} = {}) {
  const audioFile = server.addFile({
    name: `${name}.m4a`,
    mimeType: 'audio/mp4',
    folderPath,
    content,
    appProperties: { recordingId, createdAt: '2026-01-02T03:04:05.000Z', durationMs: '8000', ...appProperties }
  })
  const sidecarFile = sidecarContent === null
    ? null
    : server.addFile({ name: `${name}.markers.txt`, mimeType: 'text/plain', folderPath, content: sidecarContent, appProperties: { recordingId } })
  return { audioFile, sidecarFile }
}

/** Resolves with the bytes of a valid M4A file. Takes seedAudioRecording's options. */
export async function createM4aBytes (options) {
  const { device, context } = await createTestContext()
  const { filePath } = await seedAudioRecording(context, options)
  return device.storage.readFile(context.paths.resolvePath(filePath))
}
