import { existsSync } from 'node:fs'
import { homedir } from 'node:os'
import { delimiter, join } from 'node:path'
import playwright from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const MACOS_EXECUTABLES = ['Google Chrome.app/Contents/MacOS/Google Chrome', 'Chromium.app/Contents/MacOS/Chromium']
const INSTALLED_PATHS = [
  '/opt/google/chrome/chrome',
  ...['/Applications', join(homedir(), 'Applications')].flatMap(directory => MACOS_EXECUTABLES.map(path => join(directory, path)))
]

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--autoplay-policy=no-user-gesture-required'
]

export function findChromiumPath ({ CHROMIUM_PATH, PATH = '' } = process.env) {
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`)
    return CHROMIUM_PATH
  }

  const searchPaths = PATH.split(delimiter).flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
  const executablePath = [...searchPaths, ...INSTALLED_PATHS].find(path => existsSync(path))
  if (!executablePath) throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.')
  return executablePath
}

/** The browser never opens a real microphone: it plays `microphoneWavPath` once per capture, or denies access. */
export function launchChromium ({ microphoneWavPath } = {}) {
  const microphoneFlags = microphoneWavPath
    ? ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${microphoneWavPath}%noloop`]
    : ['--deny-permission-prompts']
  return playwright.chromium.launch({ executablePath: findChromiumPath(), args: [...CHROMIUM_FLAGS, ...microphoneFlags] })
}
