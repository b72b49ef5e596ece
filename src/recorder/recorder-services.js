import { getUserMessage, logUnexpectedError } from '#src/common/user-error.js'
import { createPermissions } from '#src/platform/permissions.js'
import { createSoundRecorder } from '#src/platform/sound-recorder.js'
import { createCaptureSaver } from './capture-saver.js'
import { createCaptureStore } from './capture-store.js'
import { PROBLEMS } from './messages.js'
import { createReadiness } from './readiness.js'
import { connectNotificationPermission, connectRecorderNotifications } from './recorder-notifications.js'
import { createRecorder } from './recorder.js'
import { createRecovery } from './recovery.js'
import { connectShortcut } from './shortcut.js'

/**
 * Constructs everything that records. `context.beforeStart()` is awaited before the microphone starts.
 *
 * Events, besides the context's:
 *   microphoneDenied  startRecording lacks the microphone permission.
 *   recorderAlert { title, body }  Capture paused or stopped without a command. It becomes a local notification.
 */
export function createRecorderServices (context) {
  const captureStore = createCaptureStore(context)
  const dependencies = {
    ...context,
    captureStore,
    captureSaver: createCaptureSaver({ ...context, captureStore }),
    permissions: createPermissions(context.nativeModules),
    soundRecorder: createSoundRecorder(context.nativeModules)
  }

  const recorder = createRecorder(dependencies)
  const readiness = createReadiness(dependencies)
  const recovery = createRecovery({ ...dependencies, recorder })
  const handleShortcut = connectShortcut({ ...dependencies, startRecording })
  connectRecorderNotifications({ ...dependencies, recorder })
  connectNotificationPermission(dependencies)

  /** `recorder.start` for the Record button and the shortcut. A failure becomes an event instead of a rejection. */
  async function startRecording (options) {
    try {
      await recorder.start(options)
    } catch (error) {
      logUnexpectedError('Starting a recording', error)
      if (error.code === 'microphoneDenied') context.events.emit('microphoneDenied')
      else context.events.emit('notice', { message: getUserMessage(error, PROBLEMS.startFailed.message), tone: 'error' })
    }
  }

  /** Recovery continues behind the Library after this resolves. */
  async function initialize () {
    handleShortcut()
    recovery.retry()
    await readiness.refresh()
  }

  return { recorder, startRecording, readiness, recovery, initialize }
}
