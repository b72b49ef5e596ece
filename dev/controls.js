import { decodeBase64, encodeBase64 } from '#test/fakes/base64.js'

const STORAGE_KEY = 'cuemark-conditions'

const DEFAULT_CONDITIONS = {
  isCallActive: false,
  isHeadsetConnected: false,
  isMicrophoneDenied: false,
  isInBackground: false,
  availableMegabytes: 32000,
  connection: 'wifi'
}

/** Returns `window.preview`, through which the control panel and the end-to-end tests operate the phone. */
export function createControls ({ device, persist, driveOrigin }) {
  const { app, audio, database, microphone, network, storage, systemUi } = device
  const conditions = {}

  const setters = {
    isCallActive: isActive => isActive ? audio.startCall() : audio.endCall(),
    isHeadsetConnected: isConnected => isConnected ? audio.connectInput() : audio.disconnectInput(),
    isMicrophoneDenied: isDenied => microphone.setPermission(isDenied ? 'blocked' : 'granted'),
    isInBackground: isInBackground => app.setState(isInBackground ? 'background' : 'active'),
    availableMegabytes: megabytes => storage.setAvailableBytes(megabytes * 1e6),
    connection: network.setConnection
  }

  function setConditions (changes) {
    for (const [name, value] of Object.entries(changes)) {
      if (!(name in setters)) throw new Error(`Unknown condition "${name}": expected ${Object.keys(setters).join(', ')}`)
      setters[name](value)
      conditions[name] = value
    }
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(conditions))
  }

  async function requestDriveControl (path, body) {
    const response = await fetch(`${driveOrigin}/control/${path}`, body && { method: 'POST', body: JSON.stringify(body) })
    return response.json()
  }

  const resolvePath = relativePath => `${storage.getDocumentsDirectory()}/${relativePath}`

  // The conditions belong to the phone, so they outlive a reload. A launch brings the app to the foreground.
  setConditions({ ...DEFAULT_CONDITIONS, ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)), isInBackground: false })

  return {
    /** Every control of test/fakes/device.js. */
    device,
    /** Takes any subset of DEFAULT_CONDITIONS. `connection` is 'wifi', 'cellular' or 'none'. */
    setConditions,
    getConditions: () => ({ ...conditions }),
    unplugHeadphones: () => audio.unplugHeadphones(),
    pressShortcut: audio.pressShortcut,
    pressBack: systemUi.pressBack,

    getDriveState: () => requestDriveControl('state'),
    setDriveFull: isFull => requestDriveControl('full', { isFull }),
    revokeDriveAccess: () => requestDriveControl('revoke', {}),
    getDriveFileUrl: fileId => `${driveOrigin}/control/files/${fileId}`,

    // Paths are relative to the documents directory, like recordings.filePath.
    listFiles: () => storage.listFiles(storage.getDocumentsDirectory()).map(path => path.slice(resolvePath('').length)),
    readBase64: path => encodeBase64(storage.readFile(resolvePath(path))),
    writeBase64: (path, base64) => storage.writeFile(resolvePath(path), decodeBase64(base64)),
    /** The running app is not notified of a change. It sees it after a reload. */
    executeSql: database.executeSql,
    /** Resolves when a reload would find every change made so far. */
    persist
  }
}
