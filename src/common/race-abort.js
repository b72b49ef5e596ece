import { createAbortError } from './abort.js'

/** Settles like `promise`, or rejects as soon as `signal` aborts. The work behind `promise` continues. */
export function raceAbort (promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAborted = () => reject(createAbortError())
    if (signal?.aborted) rejectAborted()
    signal?.addEventListener('abort', rejectAborted)
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', rejectAborted))
  })
}
