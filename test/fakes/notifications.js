import { createFakePermission } from './permissions.js'

export const SERVICE_TYPE_MICROPHONE = 128
const EVENT_TYPE_ACTION_PRESS = 2
const EVENT_TYPE_SERVICE_TIMEOUT = 9

/** The notification tray and Android's foreground service, and the stand-in for react-native-notify-kit. */
export function createFakeNotifications ({ platform, app, microphonePermission }) {
  const permission = createFakePermission({ platform })
  const channelIds = new Set()
  const notificationById = new Map()
  const violations = []
  let service = null
  let handlers = {}
  const pendingTasks = new Set()

  // When a task ends, notify-kit forgets the service, even one that a later start created.
  async function runServiceTask (notification) {
    const task = handlers.runService?.(notification)
    pendingTasks.add(task)
    await task
    pendingTasks.delete(task)
    service = null
  }

  function startService (notification) {
    const types = notification.android.foregroundServiceTypes ?? []
    const isTypeChange = service !== null && String(types) !== String(service.types)
    if (app.getState() !== 'active' && (service === null || isTypeChange)) {
      violations.push(`The foreground service ${isTypeChange ? 'changed its types' : 'started'} in the background`)
    }
    if (types.length === 0) violations.push('The foreground service has no type')
    if (types.includes(SERVICE_TYPE_MICROPHONE) && !microphonePermission.isGranted()) {
      violations.push('The microphone service started without the microphone permission')
    }
    if (service === null) runServiceTask(notification)
    service = { types, notification }
  }

  function displayNotification (notification) {
    if (platform === 'android') {
      if (!channelIds.has(notification.android?.channelId)) throw new Error(`Notification ${notification.id} has no existing channel`)
      if (notification.android.asForegroundService) {
        startService(notification)
        return notification.id
      }
    }
    if (permission.isGranted()) notificationById.set(notification.id, notification)
    return notification.id
  }

  /** The visible notifications, as passed to displayNotification. A denied permission hides the service's too. */
  function getDisplayed () {
    return [...(service !== null && permission.isGranted() ? [service.notification] : []), ...notificationById.values()]
  }

  return {
    permission,
    /** Accepts the states of createFakePermission. */
    setPermission: permission.set,
    getDisplayed,
    /** Returns `{ types, notification }`, or null if the service is not running. */
    getForegroundService: () => service,
    /** The service's headless tasks that have not ended. */
    getPendingTaskCount: () => pendingTasks.size,
    /** Descriptions of the calls that would have crashed the app on Android. */
    violations,

    /** Presses an action of a visible notification. Resolves when the app's handler does. */
    async pressAction (actionId) {
      const notification = getDisplayed().find(({ android }) => android?.actions?.some(action => action.pressAction.id === actionId))
      if (!notification) throw new Error(`No visible notification has the action "${actionId}"`)
      const handleEvent = app.getState() === 'active' ? handlers.foreground : handlers.background
      await handleEvent?.({ type: EVENT_TYPE_ACTION_PRESS, detail: { notification, pressAction: { id: actionId } } })
    },

    /** Stops the service, as Android 15 does after six hours of data sync in the background. */
    async timeOutService () {
      const { notification } = service
      service = null
      await handlers.background?.({ type: EVENT_TYPE_SERVICE_TIMEOUT, detail: { notification } })
    },

    createModule (appProcess) {
      const processHandlers = handlers = {}
      appProcess.onKill(() => {
        handlers = {}
        service = null
        pendingTasks.clear()
      })

      return {
        registerForegroundService (runner) { processHandlers.runService = runner },
        onBackgroundEvent (listener) { processHandlers.background = listener },
        onForegroundEvent (listener) {
          processHandlers.foreground = listener
          return () => { processHandlers.foreground = undefined }
        },

        ...appProcess.bindModule({
          displayNotification,
          cancelNotification (id) { notificationById.delete(id) },
          stopForegroundService () { service = null },
          createChannel ({ id }) {
            channelIds.add(id)
            return id
          }
        })
      }
    }
  }
}
