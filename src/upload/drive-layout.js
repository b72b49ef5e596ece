// What Cuemark stores on Drive: folder and file names, and appProperties. docs/google-drive.md describes it.

import { RECORDING_NAME, truncateName } from '#src/library/names.js'

export const ROOT_FOLDER_NAME = 'Voice Recordings'
export const MAX_SIDECAR_BYTES = 1_000_000

export function describeAudioFile ({ id, name, createdAt, durationMs, sampleRate, channels, bitrate, inputType }) {
  return {
    name: `${name}.m4a`,
    mimeType: 'audio/mp4',
    appProperties: {
      recordingId: id,
      createdAt,
      durationMs: String(durationMs),
      sampleRate: String(sampleRate),
      channels: String(channels),
      bitrate: String(bitrate),
      inputType
    }
  }
}

/** The sidecar takes the name that the audio file has on Drive. */
export function describeSidecarFile ({ id, uploadedName }) {
  return { name: `${uploadedName}.markers.txt`, mimeType: 'text/plain', appProperties: { recordingId: id } }
}

// Users can rename both files, so their properties tell them apart.
export const isAudioFile = file => file.appProperties?.durationMs !== undefined

/** Returns a valid recording name for a Drive file name. */
export function parseRecordingName (fileName) {
  return truncateName(fileName.replace(/\.m4a$/i, ''), RECORDING_NAME) || 'Recording'
}
