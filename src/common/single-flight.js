/** Wraps an asynchronous `task`. A call made while an earlier one is running shares its result. */
export function createSingleFlight (task) {
  let pendingResult = null

  return function runOnce (...parameters) {
    pendingResult ??= task(...parameters).finally(() => { pendingResult = null })
    return pendingResult
  }
}
