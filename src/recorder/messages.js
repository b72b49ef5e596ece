// What the recorder tells the user. Each problem is a constant, so that the state keeps its identity.

import { formatBytes } from '#src/common/format.js'
import { UserError } from '#src/common/user-error.js'

const MESSAGES = {
  // Why the recorder paused.
  call: 'Paused by a phone call. Tap Resume to continue.',
  otherApp: 'Paused because another app took the audio. Tap Resume to continue.',
  mediaServicesReset: 'Paused because the phone’s audio restarted. Tap Resume to continue.',
  stall: 'Paused because the microphone stopped delivering audio. Tap Resume to continue.',

  // Warnings while it records.
  silence: 'No sound is reaching the microphone. Check that it isn’t muted.',
  clipping: 'Too loud: the sound is distorting. Move further from the microphone.',
  lowSpace: 'Storage is low. The recording stops and saves before it runs out.',

  // Why a command was refused.
  microphoneDenied: 'Microphone access is off. Open Settings to allow it.',
  storageFull: 'There isn’t enough free space to record. Free some space and try again.',
  audioBusy: 'A call or another app is using the microphone. Try again when it has finished.',
  startFailed: 'The microphone couldn’t be started. Close other apps that use it and try again.',
  resumeFailed: 'The microphone couldn’t be restarted. Try again, or tap Stop to save what you have.',
  notRecording: 'The recording has already stopped.',
  markerFailed: 'The marker couldn’t be saved. The recording isn’t affected.',
  saveFailed: 'The recording couldn’t be saved yet. Its audio is safe on this phone. Try again.'
}

export const PROBLEMS = Object.fromEntries(Object.entries(MESSAGES).map(([code, message]) => [code, { code, message }]))

export const LIMIT_NOTICES = {
  storage: 'Storage is almost full, so the recording was stopped and saved.',
  length: 'The recording reached the maximum length, so it was stopped and saved.'
}

/** Returns null for the usual outcome: one recording that holds all the audio. */
export function describeSaveResult ({ recordingIds, hasUnreadableAudio }) {
  if (hasUnreadableAudio) return 'Some audio couldn’t be read. It is kept in the Library, where you can share it.'
  if (recordingIds.length === 0) return 'The recording was shorter than 1 second, so it was discarded.'
  if (recordingIds.length > 1) return `The microphone’s format changed, so this was saved as ${recordingIds.length} recordings.`
  return null
}

export const createRecorderError = (code, cause) => new UserError(code, MESSAGES[code], { cause })

export function createSaveProblem (missingBytes) {
  if (!missingBytes) return PROBLEMS.saveFailed
  return { code: 'saveFailed', message: `Free ${formatBytes(missingBytes)} to save this recording, then try again. Its audio is safe on this phone.` }
}
