import { createRecorderServices } from '#src/recorder/recorder-services.js'
import { createTestContext } from './test-context.js'

export const PLATFORMS = ['ios', 'android']

/** Constructs the recorder services on a launched context, without initializing them. */
export function createTestRecorder ({ device, context, beforeStart = async () => {} }) {
  const services = createRecorderServices({ ...context, beforeStart })
  const { recorder } = services
  const notices = []
  context.events.on('notice', notice => notices.push(notice))

  const listRecordings = () => context.recordings.listRows({}).map(row => context.recordings.getRecording(row.id))

  return {
    ...services,
    device,
    context,
    notices,
    advance: device.clock.advance,
    /** The ready recordings, newest first. */
    listRecordings,
    listMarkers: recording => context.markers.listMarkers(recording.id).map(({ positionMs, label }) => ({ positionMs, label })),
    getPath: recording => context.paths.resolvePath(recording.filePath),
    /** Every file in the data directory except the database. */
    listAudioFiles: () => device.storage.listFiles(context.paths.dataDirectory).filter(path => !path.endsWith('.sqlite')),
    listAlerts: () => device.notifications.getDisplayed().filter(notification => !notification.android.asForegroundService),

    async recordFor (durationMs, options) {
      await recorder.start(options)
      await device.clock.advance(durationMs)
    },

    /** Resolves with the newest ready recording. */
    async stopRecording () {
      await recorder.stop()
      await device.clock.advance(0)
      return listRecordings()[0]
    }
  }
}

/** Completes a launch in the app's order, and waits for recovery. */
export async function initializeTestRecorder (app) {
  await app.context.recordings.completeDeletions()
  await app.initialize()
  await app.advance(0)
}

/** Launches an app process with the recorder and no screens. Pass `device` to relaunch on the same phone. */
export async function launchTestRecorder ({ beforeStart, ...options }) {
  const app = createTestRecorder({ ...await createTestContext(options), beforeStart })
  await initializeTestRecorder(app)
  return app
}
