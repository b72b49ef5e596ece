import { runBestEffort } from '#src/common/best-effort.js'
import { createSerialQueue } from '#src/common/serial-queue.js'

// Values of react-native-notify-kit's EventType and AndroidImportance.
const EVENT_TYPE_ACTION_PRESS = 2
const EVENT_TYPE_SERVICE_TIMEOUT = 9
const IMPORTANCE_HIGH = 4

const ALERT_CHANNEL = { id: 'alerts', name: 'Recording alerts', importance: IMPORTANCE_HIGH, sound: 'default' }

export const ANDROID_NOTIFICATION_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

/** Android parses notification text as HTML. */
export function escapeHtml (text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}

/**
 * Adapter for react-native-notify-kit's local notifications and action events. Alerts are shown and
 * cancelled in call order, and never reject: an alert must not fail the work that it describes.
 */
export function createNotifications ({ notifications: nativeNotifications, platformName }) {
  const actionListeners = new Set()
  const timeoutListeners = new Set()
  const enqueue = createSerialQueue()
  const formatText = text => platformName === 'android' ? escapeHtml(text) : text

  async function handleEvent ({ type, detail }) {
    if (type === EVENT_TYPE_SERVICE_TIMEOUT) timeoutListeners.forEach(listener => listener())
    if (type === EVENT_TYPE_ACTION_PRESS) await Promise.all([...actionListeners].map(listener => listener(detail.pressAction.id)))
  }

  nativeNotifications.onForegroundEvent(handleEvent)
  nativeNotifications.onBackgroundEvent(handleEvent)

  async function displayAlert ({ id, title, body }) {
    await nativeNotifications.createChannel(ALERT_CHANNEL)
    await nativeNotifications.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: ALERT_CHANNEL.id },
      ios: { sound: 'default' }
    })
  }

  return {
    /** `alert` is `{ id, title, body }`. A later alert with the same `id` replaces the earlier one. */
    showAlert: alert => runBestEffort(`Showing alert ${alert.id}`, () => enqueue(() => displayAlert(alert))),

    cancelAlert: id => runBestEffort(`Cancelling alert ${id}`, () => enqueue(() => nativeNotifications.cancelNotification(id))),

    /** Android 15 stops a data-sync service after six hours in the background. */
    onServiceTimeout: listener => timeoutListeners.add(listener),

    /** The listener receives the id of the pressed notification action. */
    onAction (listener) {
      actionListeners.add(listener)
      return () => actionListeners.delete(listener)
    }
  }
}
