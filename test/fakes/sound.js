import { SERVICE_TYPE_MICROPHONE } from './notifications.js'
import { createFakeAudio } from './audio-session.js'
import { createFakeSoundPlayer } from './sound-player.js'
import { createFakeSoundRecorder } from './sound-recorder.js'

const DEFAULT_SUBSCRIPTION_MS = 60

/** Connects the recorder, the player and the audio session, and provides react-native-nitro-sound's createSound. */
export function createFakeSound ({ captureEngine, playbackEngine, app, notifications, microphonePermission, beforeWrite, ...system }) {
  const isIos = system.platform === 'ios'
  const isInBackground = () => app.getState() === 'background'

  function getStartError () {
    if (!microphonePermission.isGranted()) return 'Recording permission denied'
    if (isIos && audio.isCallActive()) return 'Recording setup failed: Session activation failed'
    if (isIos && isInBackground()) return 'Failed to start recording'
    return null
  }

  // Android feeds silence to a recorder that lost the microphone, or that runs in the background without the service.
  function isSilenced () {
    const hasService = notifications.getForegroundService()?.types.includes(SERVICE_TYPE_MICROPHONE)
    return !isIos && (audio.isInterrupted() || (isInBackground() && !hasService))
  }

  const recorder = createFakeSoundRecorder({ ...system, engine: captureEngine, beforeWrite, getStartError, isSilenced })
  const player = createFakeSoundPlayer({ ...system, engine: playbackEngine, isCallActive: () => audio.isCallActive() })
  const audio = createFakeAudio({ ...system, isCapturing: recorder.isCapturing, isPlaying: player.isPlaying })

  function createSound (appProcess) {
    let intervalMs = DEFAULT_SUBSCRIPTION_MS
    const instance = { appProcess, getIntervalMs: () => intervalMs }

    return {
      ...recorder.createMethods(instance),
      ...player.createMethods(instance),
      /** Applies at the next start or resume. */
      setSubscriptionDuration (seconds) { intervalMs = Math.round(seconds * 1000) }
    }
  }

  return { audio, recorder, player, createSound }
}
