import { runBestEffort } from '#src/common/best-effort.js'
import { UserError } from '#src/common/user-error.js'
import { createSoundPlayer } from '#src/platform/sound-player.js'
import { requireRecordingFile } from './recording-file.js'

export function createPlaybackError (cause) {
  return new UserError('playbackFailed', 'This recording could not be played. Try again.', { cause })
}

/**
 * The sound player together with the audio focus, which it holds only during playback. It never starts
 * playback or releases the session while the recorder is busy: on iOS either would end the capture.
 */
export function createAudioOutput (context) {
  const { nativeModules, clock, audioSession, isRecorderBusy, onPosition, onEnd } = context
  const soundPlayer = createSoundPlayer({ ...nativeModules, clock, onPosition, onEnd })
  let hasAudioFocus = false

  function requireIdleRecorder () {
    if (isRecorderBusy()) throw new UserError('recorderBusy', 'Stop recording to play this.')
  }

  async function acquireAudioFocus () {
    if (!await audioSession.acquireAudioFocus('playback')) {
      throw new UserError('audioBusy', 'A call or another app is using the audio. Try again when it has finished.')
    }
    hasAudioFocus = true
  }

  async function releaseAudioFocus () {
    if (!hasAudioFocus) return
    hasAudioFocus = false
    if (!isRecorderBusy()) await runBestEffort('Releasing the audio session', audioSession.releaseSession)
  }

  /** Never rejects, because starting a recording and deleting one both wait for it. */
  async function stop () {
    await runBestEffort('Stopping the player', soundPlayer.stop)
    await releaseAudioFocus()
  }

  /** Rejects with a UserError, and is then stopped. */
  async function play ({ recordingId, positionMs, speed }) {
    try {
      const { path } = await requireRecordingFile(context, recordingId)
      requireIdleRecorder()
      await acquireAudioFocus()
      await soundPlayer.play({ path, positionMs, speed })
    } catch (error) {
      await stop()
      throw error instanceof UserError ? error : createPlaybackError(error)
    }
  }

  async function pause () {
    // A player that Android released after an error rejects the pause, and must be loaded again.
    await soundPlayer.pause().catch(stop)
    await releaseAudioFocus()
  }

  return { play, pause, stop, seek: soundPlayer.seek, setSpeed: soundPlayer.setSpeed }
}
