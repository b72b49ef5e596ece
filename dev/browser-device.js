import uuid from 'react-native-uuid'
import { systemClock } from '#src/platform/clock.js'
import { browserTransport } from '#test/fakes/browser-transport.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { browserMicrophone } from './browser-microphone.js'
import { browserSpeaker } from './browser-speaker.js'
import { createPersistentVolume } from './persistent-volume.js'

function downloadBlob (name, blob) {
  Object.assign(document.createElement('a'), { download: name, href: URL.createObjectURL(blob) }).click()
}

function downloadSharedItem ({ files, type, subject, message }) {
  for (const { name, bytes } of files) downloadBlob(name, new Blob([bytes], { type }))
  if (files.length === 0) downloadBlob(`${subject ?? 'Shared text'}.txt`, new Blob([message], { type: 'text/plain' }))
}

/** Two tabs would overwrite each other's snapshots, so a second one waits until the first closes. */
async function acquireStorageLock (name) {
  const { held } = await navigator.locks.query()
  if (held.some(lock => lock.name === name)) document.getElementById('root').textContent = 'The preview is open in another tab. Close that tab to continue here.'
  await new Promise(resolve => navigator.locks.request(name, () => {
    resolve()
    return new Promise(() => {})
  }))
}

async function persistKeychain (keychain, storageKey) {
  for (const { username, password, ...options } of JSON.parse(localStorage.getItem(storageKey)) ?? []) {
    await keychain.module.setGenericPassword(username, password, options)
  }
  window.addEventListener('pagehide', () => localStorage.setItem(storageKey, JSON.stringify(keychain.getEntries())))
}

/**
 * The tests' fake phone with the browser's clock, microphone, speaker, network and storage.
 * URL parameters: `platform=android` selects Android's behaviour, which has its own library.
 * `audio=synthetic` keeps the tests' silent microphone and speaker, which accept undecodable frames.
 */
export async function createBrowserDevice (urlParameters) {
  const platform = urlParameters.get('platform') === 'android' ? 'android' : 'ios'
  const audioEngines = { captureEngine: browserMicrophone, playbackEngine: browserSpeaker }
  const storageName = `cuemark-${platform}`
  let hasUnflushedCommit = false

  await acquireStorageLock(storageName)
  // The database is written in the same snapshot as the files that its rows refer to.
  const volume = await createPersistentVolume({
    name: storageName,
    beforeSnapshot () {
      if (hasUnflushedCommit) device.database.flush()
      hasUnflushedCommit = false
    }
  })

  const device = await createFakeDevice({
    platform,
    volume,
    uuid,
    clock: systemClock,
    transport: browserTransport,
    ...(urlParameters.get('audio') !== 'synthetic' && audioEngines),
    onShare: downloadSharedItem,
    onCommit () {
      hasUnflushedCommit = true
      volume.persist()
    }
  })

  await persistKeychain(device.keychain, `${storageName}-keychain`)
  return { device, persist: volume.persist }
}
