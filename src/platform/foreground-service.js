import { runBestEffort } from '#src/common/best-effort.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { ANDROID_NOTIFICATION_DEFAULTS, escapeHtml } from './notifications.js'

// Owners in priority order, with their Android ServiceInfo.FOREGROUND_SERVICE_TYPE_* values.
const SERVICE_TYPES = { recording: 128, playback: 2, transfer: 1 }

// Values of react-native-notify-kit's AndroidDefaults, AndroidImportance and AndroidVisibility.
const DEFAULT_LIGHTS = 4
const IMPORTANCE_DEFAULT = 3
const VISIBILITY_PUBLIC = 1

const NOTIFICATION_ID = 'foreground-service'
const CHANNEL = { id: 'activity', name: 'Recording, playback and uploads', importance: IMPORTANCE_DEFAULT, vibration: false }

/**
 * Owns Android's one foreground service, and does nothing on iOS. The service starts or changes its
 * types only while the app is active, because Android crashes an app that does so in the background.
 */
export function createForegroundService ({ notifications: nativeNotifications, platformName, appState, onServiceTimeout }) {
  if (platformName !== 'android') return { show: async () => {}, hide: async () => {} }

  const contentByOwner = new Map()
  const enqueue = createSerialQueue()
  const taskResolvers = []
  let runningTypes = []

  function displayNotification ({ title, body, actions = [], chronometerEpochMs, progressPercent }, types) {
    return nativeNotifications.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        ...ANDROID_NOTIFICATION_DEFAULTS,
        channelId: CHANNEL.id,
        asForegroundService: true,
        foregroundServiceTypes: types,
        visibility: VISIBILITY_PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        // Android 7 has no channels, and would otherwise play a sound into the microphone.
        defaults: [DEFAULT_LIGHTS],
        actions: actions.map(action => ({ title: action.title, pressAction: { id: action.id } })),
        ...(chronometerEpochMs !== undefined && { timestamp: chronometerEpochMs, showChronometer: true }),
        ...(progressPercent !== undefined && { progress: { max: 100, current: progressPercent } })
      }
    })
  }

  /** notify-kit resets the service's state when a task ends, so this must precede the next start. */
  function handleServiceStop () {
    runningTypes = []
    for (const resolveTask of taskResolvers.splice(0)) resolveTask()
  }

  async function updateService () {
    if (contentByOwner.size > 0 && runningTypes.length === 0) await nativeNotifications.createChannel(CHANNEL)

    const owners = Object.keys(SERVICE_TYPES).filter(owner => contentByOwner.has(owner))
    if (owners.length === 0) {
      if (runningTypes.length > 0) await nativeNotifications.stopForegroundService()
      handleServiceStop()
      return
    }

    const types = appState.isActive() ? owners.map(owner => SERVICE_TYPES[owner]) : runningTypes
    if (types.length === 0) return
    await displayNotification(contentByOwner.get(owners[0]), types)
    // Only after success: otherwise the next update would repeat a failed start from the background.
    runningTypes = types
  }

  // A failed notification must not fail the recording, playback or transfer that it describes.
  const scheduleUpdate = () => runBestEffort('Updating the foreground service', () => enqueue(updateService))

  // A pending task keeps JavaScript timers, and React Native's per-frame callback, running in the background.
  nativeNotifications.registerForegroundService(() => new Promise(resolve => taskResolvers.push(resolve)))
  appState.onForeground(scheduleUpdate)
  onServiceTimeout(handleServiceStop)

  return {
    /**
     * Keeps the service running for `owner`: 'recording', 'playback' or 'transfer'. `content` is
     * `{ title, body, actions?: [{ id, title }], chronometerEpochMs?, progressPercent? }`.
     */
    show (owner, content) {
      contentByOwner.set(owner, content)
      return scheduleUpdate()
    },

    hide (owner) {
      contentByOwner.delete(owner)
      return scheduleUpdate()
    }
  }
}
