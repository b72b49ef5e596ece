import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startDriveServer } from '#dev/drive-server/server.js'
import { encodeBase64 } from '#test/fakes/base64.js'
import { launchChromium } from './chromium.js'
import { servePreview } from './preview-server.js'

const DECODE_SAMPLE_RATE = 16000
const ACTION_TIMEOUT_MS = 15000

/** Runs in the page. Returns the first channel as base64-encoded 32-bit floats. */
async function decodeInPage ({ path, sampleRate }) {
  const { OfflineAudioContext, preview } = globalThis
  const bytes = Uint8Array.fromBase64(preview.readBase64(path))
  const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes.buffer)
  return { channels: audio.numberOfChannels, base64: new Uint8Array(audio.getChannelData(0).slice().buffer).toBase64() }
}

function createAppControls ({ page, url, consoleErrors }) {
  const callPreview = (methodName, ...parameters) => page.evaluate(call => globalThis.preview[call.methodName](...call.parameters), { methodName, parameters })
  const writeDeviceFile = (path, bytes) => callPreview('writeBase64', path, encodeBase64(bytes))

  async function launch () {
    await page.goto(url)
    await page.waitForFunction(() => globalThis.preview !== undefined).catch(error => {
      throw new Error(`The preview did not start: ${consoleErrors.join('\n') || error.message}`)
    })
  }

  const killApp = () => page.evaluate(() => globalThis.preview.device.kill())

  async function relaunch () {
    await killApp()
    await callPreview('persist')
    await launch()
  }

  return {
    launch,
    /** Kills the app and starts it again on the same data. */
    relaunch,
    /** Calls a method of `window.preview` (dev/controls.js). */
    callPreview,
    setConditions: changes => callPreview('setConditions', changes),
    executeSql: (sql, parameters = []) => callPreview('executeSql', sql, parameters),

    // Paths are relative to the documents directory, like recordings.filePath.
    listFiles: () => callPreview('listFiles'),
    readFile: async path => Buffer.from(await callPreview('readBase64', path), 'base64'),
    writeFile: writeDeviceFile,

    /** Decodes an audio file with the browser's decoder. `samples` is the first channel at `sampleRate`. */
    async decodeAudio (path) {
      const { channels, base64 } = await page.evaluate(decodeInPage, { path, sampleRate: DECODE_SAMPLE_RATE })
      const samples = new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer)
      return { samples, channels, sampleRate: DECODE_SAMPLE_RATE, durationMs: samples.length * 1000 / DECODE_SAMPLE_RATE }
    },

    /** Copies the database and files of a device from test/fakes/device.js, then relaunches on them. */
    async importDevice ({ database, storage }) {
      const directory = storage.getDocumentsDirectory()
      database.flush()
      await killApp()
      for (const path of storage.listFiles(directory)) await writeDeviceFile(path.slice(directory.length + 1), storage.readFile(path))
      await relaunch()
    }
  }
}

/**
 * Opens a fresh install of the built preview (see buildPreview) in its own browser, with its own Drive server.
 * `microphoneWav` is played from its start at each start and resume; without it the app records a generated signal.
 * `platform` and `audio` are the URL parameters of dev/browser-device.js. `safeAreaInsets` is `{ top, bottom }`.
 * Other options go to Playwright's newContext, such as `viewport`, `colorScheme` and `deviceScaleFactor`.
 */
export async function createTestApp ({ microphoneWav, platform = 'ios', audio = 'real', safeAreaInsets, ...contextOptions } = {}) {
  const cleanups = []
  const consoleErrors = []

  async function close () {
    for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp()
  }

  function trackResource (resource) {
    cleanups.push(() => resource.close())
    return resource
  }

  async function saveMicrophoneWav () {
    const directory = await mkdtemp(join(tmpdir(), 'cuemark-e2e-'))
    cleanups.push(() => rm(directory, { recursive: true }))
    await writeFile(join(directory, 'microphone.wav'), microphoneWav)
    return join(directory, 'microphone.wav')
  }

  try {
    const driveServer = trackResource(await startDriveServer())
    const { origin } = trackResource(await servePreview(driveServer))
    const browser = trackResource(await launchChromium({ microphoneWavPath: microphoneWav && await saveMicrophoneWav() }))
    const context = await browser.newContext({ viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, ...contextOptions })
    context.setDefaultTimeout(ACTION_TIMEOUT_MS)

    const page = await context.newPage()
    page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message))
    page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()))
    if (safeAreaInsets) await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets })

    const { launch, ...controls } = createAppControls({ page, consoleErrors, url: `${origin}/?${new URLSearchParams({ platform, audio })}` })
    await launch()
    return { page, driveServer, consoleErrors, close, ...controls }
  } catch (error) {
    await close()
    throw error
  }
}
