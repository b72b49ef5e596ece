import { createPermissions } from '#src/platform/permissions.js'
import { createSoundRecorder } from '#src/platform/sound-recorder.js'
import { createCaptureSaver } from './capture-saver.js'
import { createCaptureStore } from './capture-store.js'
import { createReadiness } from './readiness.js'
import { connectNotificationPermission, connectRecorderNotifications } from './recorder-notifications.js'
import { createRecorder } from './recorder.js'
import { createRecovery } from './recovery.js'
import { connectShortcut } from './shortcut.js'

/**
 * Constructs everything that records. `context.beforeStart()` is awaited before the microphone starts.
 *
 * Events, besides the context's:
 *   microphoneDenied  A start from the shortcut was denied.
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
  const handleShortcut = connectShortcut({ ...dependencies, recorder })
  connectRecorderNotifications({ ...dependencies, recorder })
  connectNotificationPermission(dependencies)

  /** Recovery continues behind the Library after this resolves. */
  async function initialize () {
    handleShortcut()
    recovery.retry()
    await readiness.refresh()
  }

  return { recorder, readiness, recovery, initialize }
}
