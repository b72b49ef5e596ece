// The periodic work while a segment is open. Its three jobs are independent: a slow or failing one
// delays neither the others nor the capture.

import { runBestEffort } from '#src/common/best-effort.js'
import { createSingleFlight } from '#src/common/single-flight.js'
import { getNextLimit } from './storage-rules.js'

const CHECK_INTERVAL_MS = 2000
// Bounds the trust in a recorder that reports progress and writes nothing. Silence can take minutes to fill a write buffer.
const WRITE_TIMEOUT_MS = 5 * 60_000

/** `onUsage` receives `{ availableBytes, pendingBytes, format, limit }`. No callback is called after `stop`. */
export function startSegmentMonitor ({ capture, soundRecorder, clock, diskSpace, onUsage, onStall }) {
  let isStopped = false
  let lastCheckMs = -Infinity
  let lastGrowth = { sizeBytes: 0, timeMs: clock.getMonotonicMs() }
  let lastAdvance = { capturedMs: 0, timeMs: lastGrowth.timeMs }

  // A false stall loses the rest of an unattended recording, so a file that does not grow is not proof by itself.
  function isStalled (timeMs) {
    const lastProgressMs = Math.max(lastGrowth.timeMs, lastAdvance.timeMs)
    return timeMs - lastProgressMs >= soundRecorder.stallTimeoutMs || timeMs - lastGrowth.timeMs >= WRITE_TIMEOUT_MS
  }

  const checkProgress = createSingleFlight(() => runBestEffort('Checking the segment size', async () => {
    const timeMs = clock.getMonotonicMs()
    const sizeBytes = await capture.measureSegment()
    const capturedMs = soundRecorder.getCapturedMs()
    if (sizeBytes > lastGrowth.sizeBytes) lastGrowth = { sizeBytes, timeMs }
    if (capturedMs > lastAdvance.capturedMs) lastAdvance = { capturedMs, timeMs }
    if (!isStopped && isStalled(timeMs)) onStall()
  }))

  const checkUsage = createSingleFlight(async () => {
    const pendingBytes = await runBestEffort('Reading the pending bytes', capture.getPendingBytes) ?? 0
    const availableBytes = await runBestEffort('Reading the free space', diskSpace.getAvailableBytes)
    if (isStopped) return

    const format = capture.getFormat()
    const limit = getNextLimit({
      availableBytes,
      pendingBytes,
      capturedBytes: capture.getCapturedBytes(),
      positionMs: capture.getPositionMs(),
      bitrate: format.bitrate
    })
    onUsage({ availableBytes, pendingBytes, format, limit })
  })

  function checkIfDue () {
    const timeMs = clock.getMonotonicMs()
    if (isStopped || timeMs - lastCheckMs < CHECK_INTERVAL_MS) return
    lastCheckMs = timeMs
    checkProgress()
    checkUsage()
    capture.writeProgress()
  }

  // Both the timer and the progress events drive the checks: a dead recorder can send no events,
  // and Android suspends timers in the background if the foreground service could not start.
  const timerId = clock.setInterval(checkIfDue, CHECK_INTERVAL_MS / 2)
  checkIfDue()

  return {
    checkIfDue,

    stop () {
      isStopped = true
      clock.clearInterval(timerId)
    }
  }
}
