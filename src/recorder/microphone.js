// Runs the microphone for a capture: the audio focus, the input, the open segment and what watches it.

import { runBestEffort } from '#src/common/best-effort.js'
import { createInputRouter } from './input-router.js'
import { createRecorderError } from './messages.js'
import { startSegmentMonitor } from './segment-monitor.js'
import { createSignalMonitor } from './signal-monitor.js'

/** `onStall()` and `onLimit(reason)` are called at most once per segment, and leave the segment open. */
export function createMicrophone ({ audioSession, soundRecorder, diskSpace, settings, clock, state, onStall, onLimit }) {
  const inputRouter = createInputRouter({ audioSession, onInput: state.setInput })
  let activeCapture = null
  let segmentMonitor = null

  /** Stops the monitoring, so that nothing writes to the capture's files any more. */
  function detach () {
    segmentMonitor?.stop()
    activeCapture = segmentMonitor = null
  }

  async function confirmInput () {
    const capture = activeCapture
    if (capture === null) return
    const positionMs = capture.getPositionMs()
    const inputType = await inputRouter.confirmInput()
    // If the segment closed meanwhile, the next one reports the change.
    if (inputType && capture === activeCapture) await runBestEffort('Storing the input', () => capture.setInputType(inputType, positionMs))
  }

  async function prepareSession (capture) {
    const hasFocus = await runBestEffort('Acquiring the audio focus', () => audioSession.acquireAudioFocus('recording'))
    if (hasFocus === false) throw createRecorderError('audioBusy')
    await inputRouter.prepareInput({ preferBluetooth: settings.getSettings().preferBluetooth, channels: capture.getFormat().channels })
  }

  function handleUsage (usage) {
    state.setUsage(usage)
    if (usage.limit.remainingMs > 0) return
    detach()
    onLimit(usage.limit.reason)
  }

  function handleStall () {
    detach()
    onStall()
  }

  /** Opens a segment. Rejects with the UserError 'audioBusy', or with the recorder's error. */
  async function start (capture) {
    await prepareSession(capture)
    const signalMonitor = createSignalMonitor(soundRecorder)
    await capture.openSegment(level => {
      if (segmentMonitor === null) return
      state.setLevel(capture, { ...level, ...signalMonitor.addLevel(level.levelDb, level.positionMs) })
      segmentMonitor?.checkIfDue()
    })

    activeCapture = capture
    segmentMonitor = startSegmentMonitor({ capture, soundRecorder, clock, diskSpace, onUsage: handleUsage, onStall: handleStall })
    confirmInput()
  }

  audioSession.onRouteChange(confirmInput)

  return {
    start,
    detach,
    releaseSession: inputRouter.releaseSession,

    async stop (capture) {
      detach()
      await capture.closeSegment()
    },

    async switchToBuiltInInput () {
      await inputRouter.selectBuiltInInput()
      await confirmInput()
    }
  }
}
