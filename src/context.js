import mitt from 'mitt'
import { connectDatabase } from '#src/database/connection.js'
import { createCategories } from '#src/library/categories.js'
import { createMarkers } from '#src/library/markers.js'
import { createRecordings } from '#src/library/recordings.js'
import { createSettings } from '#src/library/settings.js'
import { createAppState } from '#src/platform/app-state.js'
import { createAudioSession } from '#src/platform/audio-session.js'
import { createDiskSpace } from '#src/platform/disk-space.js'
import { createFileSystem } from '#src/platform/file-system.js'
import { createForegroundService } from '#src/platform/foreground-service.js'
import { createNotifications } from '#src/platform/notifications.js'
import { createStoragePaths } from '#src/platform/storage-paths.js'

/**
 * Constructs what the feature services share: the adapters, the database, the library and the event bus.
 * Throws if the database cannot be opened.
 *
 * Events:
 *   recordingsChanged { recordingIds }  Rows were inserted, updated or deleted. null means any row.
 *   markersChanged { recordingId }
 *   categoriesChanged, settingsChanged
 *   recordingSaved { recordingId, source }  A new recording is ready. source: 'capture', 'recovery' or 'clip'.
 *   notice { message, tone }  An outcome for the user that no caller awaits. tone: 'info' or 'error'.
 */
export function createContext ({ nativeModules, config, clock }) {
  const createId = () => nativeModules.uuid.v4()
  const database = connectDatabase({ openDatabase: nativeModules.openDatabase, createId })
  const appState = createAppState(nativeModules)
  const audioSession = createAudioSession(nativeModules)
  const notifications = createNotifications(nativeModules)
  const fileSystem = createFileSystem(nativeModules)

  const base = {
    nativeModules,
    config,
    clock,
    createId,
    database,
    appState,
    audioSession,
    fileSystem,
    platformName: nativeModules.platformName,
    events: mitt(),
    paths: createStoragePaths(fileSystem),
    diskSpace: createDiskSpace({ deviceInfo: nativeModules.deviceInfo, audioSession }),
    notifications,
    foregroundService: createForegroundService({ ...nativeModules, appState, onServiceTimeout: notifications.onServiceTimeout })
  }

  return {
    ...base,
    settings: createSettings(base),
    categories: createCategories(base),
    markers: createMarkers(base),
    recordings: createRecordings(base)
  }
}

/** Creates the storage directories, which also excludes them from iCloud backup. */
export async function createStorageDirectories ({ fileSystem, paths }) {
  for (const directory of [paths.dataDirectory, paths.recordingsDirectory, paths.segmentsDirectory, paths.downloadsDirectory]) {
    await fileSystem.createDirectory(directory)
  }
}
