// Captured at load, so that Jest's fake timers cannot replace it.
const { setImmediate } = globalThis

/** Resolves after every pending promise chain that needs no timer and no real I/O has settled. */
export function flushPromises () {
  return new Promise(resolve => setImmediate(resolve))
}

/** A clock with the shape of systemClock. Time passes only during `advance`. */
export function createFakeClock ({ epochMs = Date.UTC(2026, 2, 14, 9, 30) } = {}) {
  const timers = new Map()
  let monotonicMs = 0
  let epochOffsetMs = epochMs
  let lastTimerId = 0

  function addTimer (callback, delayMs, intervalMs) {
    timers.set(++lastTimerId, { id: lastTimerId, callback, intervalMs, dueMs: monotonicMs + Math.max(delayMs, 0) })
    return lastTimerId
  }

  function removeTimer (timerId) {
    timers.delete(timerId)
  }

  function findNextTimer (endMs) {
    let nextTimer = null
    for (const timer of timers.values()) {
      if (timer.dueMs <= endMs && (nextTimer === null || timer.dueMs < nextTimer.dueMs)) nextTimer = timer
    }
    return nextTimer
  }

  return {
    getEpochMs: () => epochOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    setTimeout: (callback, delayMs = 0) => addTimer(callback, delayMs, null),
    clearTimeout: removeTimer,
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, Math.max(intervalMs, 1)),
    clearInterval: removeTimer,

    /** Fires the due timers in order. Promise chains settle before the first timer and after each one. */
    async advance (durationMs) {
      const endMs = monotonicMs + durationMs
      await flushPromises()
      for (let timer = findNextTimer(endMs); timer !== null; timer = findNextTimer(endMs)) {
        monotonicMs = timer.dueMs
        if (timer.intervalMs === null) removeTimer(timer.id)
        else timer.dueMs += timer.intervalMs
        timer.callback()
        await flushPromises()
      }
      monotonicMs = Math.max(monotonicMs, endMs)
    },

    /** Changes the wall clock. Timers and the monotonic clock are unaffected. */
    setEpochMs (newEpochMs) {
      epochOffsetMs = newEpochMs - monotonicMs
    }
  }
}
