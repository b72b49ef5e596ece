/** Time and timers for services. Tests pass a fake clock of the same shape. */
export const systemClock = {
  /** Wall-clock epoch milliseconds. The user can change it, so it never measures a position. */
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId),
  setInterval: (callback, intervalMs) => setInterval(callback, intervalMs),
  clearInterval: timerId => clearInterval(timerId)
}
