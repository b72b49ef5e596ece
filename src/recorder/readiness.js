import { runBestEffort } from '#src/common/best-effort.js'
import { createObservableState } from '#src/common/observable-state.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { BITRATE } from './formats.js'
import { selectInput } from './input-router.js'
import { getStorageRemainingMs, LOW_SPACE_BYTES } from './storage-rules.js'

/** What the next recording would get: its time and its input. A value is null until it is known. */
export function createReadiness ({ diskSpace, audioSession, settings, appState, events }) {
  const { getState, setState, subscribe } = createObservableState({
    availableBytes: null,
    remainingMs: null,
    isSpaceLow: false,
    nextInputType: null
  })
  const enqueue = createSerialQueue()

  async function readSpace () {
    const availableBytes = await diskSpace.getAvailableBytes()
    const remainingMs = getStorageRemainingMs({ availableBytes, bitrate: BITRATE })
    setState({ availableBytes, remainingMs, isSpaceLow: availableBytes < LOW_SPACE_BYTES })
  }

  async function readNextInput () {
    const inputs = await audioSession.listInputs()
    setState({ nextInputType: selectInput(inputs, settings.getSettings())?.type ?? null })
  }

  const refreshSpace = () => runBestEffort('Reading the free space', () => enqueue(readSpace))
  const refreshNextInput = () => runBestEffort('Reading the next input', () => enqueue(readNextInput))

  async function refresh () {
    await Promise.all([refreshNextInput(), refreshSpace()])
  }

  appState.onForeground(refresh)
  audioSession.onRouteChange(refreshNextInput)
  events.on('settingsChanged', refreshNextInput)
  events.on('recordingSaved', refreshSpace)

  return { getState, subscribe, refresh }
}
