import { runBestEffort } from '#src/common/best-effort.js'
import { createSystemUi } from '#src/platform/system-ui.js'
import { createClips } from '#src/player/clips.js'
import { createPlayer } from '#src/player/player.js'
import { createRecorderServices } from '#src/recorder/recorder-services.js'
import { isRecorderBusy } from '#src/recorder/status.js'
import { createRestore } from '#src/restore/restore.js'
import { createSharing } from '#src/share/sharing.js'
import { createDriveServices } from '#src/upload/drive-services.js'
import { createContext, createStorageDirectories } from './context.js'

/**
 * Constructs and connects the services, which live outside React and outlive every screen.
 * Throws if the database cannot be opened. Recording does not wait for `initialize`.
 */
export function createServices ({ nativeModules, config, clock }) {
  const context = createContext({ nativeModules, config, clock })

  const recorderServices = createRecorderServices({ ...context, beforeStart: () => player.close() })
  const { recorder, startRecording, readiness, recovery } = recorderServices
  const player = createPlayer({ ...context, isRecorderBusy: () => isRecorderBusy(recorder.getState().status) })
  const sharing = createSharing(context)
  const driveServices = createDriveServices({ ...context, recorder })
  const { driveAccount, transfers, uploads } = driveServices

  /** A step that fails must not prevent the later ones, recovery above all. */
  async function initialize () {
    await runBestEffort('Creating the storage directories', () => createStorageDirectories(context))
    await runBestEffort('Completing deletions', context.recordings.completeDeletions)
    await runBestEffort('Initializing the recorder', recorderServices.initialize)
    await runBestEffort('Removing shared copies', sharing.initialize)
    await runBestEffort('Initializing Drive', driveServices.initialize)
  }

  return {
    ...context,
    appVersion: nativeModules.deviceInfo.getVersion(),
    systemUi: createSystemUi(nativeModules),
    recorder,
    startRecording,
    readiness,
    recovery,
    player,
    clips: createClips(context),
    sharing,
    driveAccount,
    transfers,
    uploads,
    restore: createRestore({ ...context, ...driveServices }),
    initialize
  }
}
