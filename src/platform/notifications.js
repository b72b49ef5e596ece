// Values of react-native-notify-kit's EventType and AndroidImportance.
const EVENT_TYPE_ACTION_PRESS = 2
const IMPORTANCE_HIGH = 4

const ALERT_CHANNEL = { id: 'alerts', name: 'Recording alerts', importance: IMPORTANCE_HIGH }

export const ANDROID_NOTIFICATION_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

/** Adapter for react-native-notify-kit's local notifications and action events. */
export function createNotifications ({ notifications: nativeNotifications }) {
  const actionListeners = new Set()

  async function handleEvent ({ type, detail }) {
    if (type !== EVENT_TYPE_ACTION_PRESS) return
    await Promise.all([...actionListeners].map(listener => listener(detail.pressAction.id)))
  }

  nativeNotifications.onForegroundEvent(handleEvent)
  nativeNotifications.onBackgroundEvent(handleEvent)

  return {
    /** A later alert with the same `id` replaces the earlier one. */
    async showAlert ({ id, title, body }) {
      await nativeNotifications.createChannel(ALERT_CHANNEL)
      await nativeNotifications.displayNotification({
        id,
        title,
        body,
        android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: ALERT_CHANNEL.id }
      })
    },

    cancelAlert: id => nativeNotifications.cancelNotification(id),

    /** The listener receives the id of the pressed notification action. */
    onAction (listener) {
      actionListeners.add(listener)
      return () => actionListeners.delete(listener)
    }
  }
}
