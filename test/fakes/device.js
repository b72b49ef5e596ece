import mitt from 'mitt'
import { createAppProcess } from './app-process.js'
import { createFakeApp } from './app-state.js'
import { createFakeBrowser } from './authorize.js'
import { createFakeClock } from './clock.js'
import { createFakeDeviceInfo } from './device-info.js'
import { createFakeFileSystem } from './file-system.js'
import { createFakeHaptics } from './haptics.js'
import { createFakeKeychain } from './keychain.js'
import { createMemoryVolume } from './memory-volume.js'
import { createFakeMicrophone } from './microphone.js'
import { createFakeNetwork } from './network.js'
import { createFakeNotifications } from './notifications.js'
import { createFakePermission, createFakePermissions } from './permissions.js'
import { createFakeShare } from './share.js'
import { createFakeSound } from './sound.js'
import { createFakeSpeaker } from './speaker.js'
import { createFakeSqlite, loadSqlJs } from './sqlite.js'
import { createFakeStorage } from './storage.js'
import { createFakeSystemUi } from './system-ui.js'
import { fakeUuid } from './uuid.js'

/**
 * A phone that outlives app processes. Each control group is documented in the file that creates it.
 * `transport` performs the network's I/O. The preview passes `captureEngine`, `playbackEngine`,
 * `onShare`, `onCommit` and `uuid` to add real audio, downloads and persistence.
 */
export async function createFakeDevice ({
  platform = 'ios',
  volume = createMemoryVolume(),
  clock = createFakeClock(),
  captureEngine = createFakeMicrophone({ clock }),
  playbackEngine = createFakeSpeaker({ clock }),
  uuid = fakeUuid,
  transport,
  onShare,
  onCommit
} = {}) {
  const sqlJs = await loadSqlJs()
  const events = mitt()
  const storage = createFakeStorage({ platform, volume })
  const app = createFakeApp({ events })
  const microphonePermission = createFakePermission({ platform })
  const notifications = createFakeNotifications({ platform, app, microphonePermission })
  const share = createFakeShare({ platform, storage, onShare })
  const haptics = createFakeHaptics()
  const systemUi = createFakeSystemUi()
  const network = createFakeNetwork({ transport, platform })
  const keychain = createFakeKeychain()
  const browser = createFakeBrowser({ platform })
  const sound = createFakeSound({
    platform, clock, events, storage, captureEngine, playbackEngine, app, notifications, microphonePermission, beforeWrite: beforeFileWrite
  })

  let appProcess = null
  let sqlite = null
  let writeCount = 0
  let scheduledKill = null
  let settingsOpenCount = 0

  const kill = () => appProcess?.kill()

  function countWrite () {
    if (scheduledKill?.writeIndex !== writeCount) {
      writeCount++
      return
    }
    kill()
    scheduledKill.resolve()
    scheduledKill = null
  }

  // The error aborts the native call. The dead process never receives it.
  function beforeFileWrite () {
    countWrite()
    if (!appProcess.isAlive()) throw new Error('The process was killed')
  }

  // Android stops JavaScript timers in the background unless the foreground service's task is running.
  const isSuspended = () => platform === 'android' && app.getState() === 'background' && notifications.getForegroundService() === null

  function writeDownloadedFile (path, bytes) {
    countWrite()
    if (!appProcess.isAlive()) return
    storage.createFile(path)
    if (storage.writeRange(path, 0, bytes) < bytes.length) throw new Error('write failed: ENOSPC (No space left on device)')
  }

  function launch () {
    kill()
    const newProcess = appProcess = createAppProcess({ clock, isSuspended })
    const { bindCall, bindModule } = newProcess
    const { netInfo, XMLHttpRequest, downloadFile, stopDownload, dispose } = network.createModules({ writeFile: writeDownloadedFile })
    newProcess.onKill(dispose)
    newProcess.subscribe(events, 'appStateChange', newProcess.fireOverdueTimers)
    sqlite = createFakeSqlite({ sqlJs, storage, appProcess: newProcess, beforeWrite: countWrite, onCommit })

    const nativeModules = {
      platformName: platform,
      AppState: app.createModule(newProcess),
      XMLHttpRequest,
      ...systemUi.createModules(newProcess),
      ...sound.audio.createModules(newProcess),
      authorize: bindCall(browser.authorize),
      createSound: () => sound.createSound(newProcess),
      deviceInfo: createFakeDeviceInfo({ platform, storage, appProcess: newProcess }),
      fileSystem: { ...bindModule(createFakeFileSystem({ platform, storage, beforeWrite: beforeFileWrite })), downloadFile, stopDownload },
      haptics: haptics.createModule(newProcess),
      keychain: bindModule(keychain.module),
      netInfo,
      notifications: notifications.createModule(newProcess),
      openDatabase: sqlite.openDatabase,
      permissions: bindModule(createFakePermissions({
        platform, microphonePermission, notificationPermission: notifications.permission, onOpenSettings: () => settingsOpenCount++
      })),
      share: share.createModule(newProcess),
      uuid
    }
    return { nativeModules, clock: newProcess.clock }
  }

  return {
    platform,
    clock,
    /** Kills any running process and returns `{ nativeModules, clock }` for a new one. */
    launch,
    /** The process's timers, listeners and audio stop, and its pending native calls never settle. */
    kill,
    isRunning: () => appProcess?.isAlive() ?? false,

    /** The app's file mutations and database commits since the device was created. The encoder's appends do not count. */
    getWriteCount: () => writeCount,

    /**
     * Kills the process in place of the write that it attempts when getWriteCount() equals `writeIndex`.
     * Resolves at the kill. Race it against the app's commands, which then never settle.
     */
    killBeforeWrite: writeIndex => new Promise(resolve => { scheduledKill = { writeIndex, resolve } }),

    storage,
    database: { executeSql: (sql, parameters) => sqlite.executeSql(sql, parameters), flush: () => sqlite.flush() },
    microphone: { ...captureEngine, ...sound.recorder, permission: microphonePermission, setPermission: microphonePermission.set },
    speaker: sound.player,
    audio: sound.audio,
    app: { ...app, getSettingsOpenCount: () => settingsOpenCount },
    notifications,
    share,
    haptics,
    systemUi,
    network,
    keychain,
    browser
  }
}
