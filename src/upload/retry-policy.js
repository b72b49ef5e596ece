// Decides what a failed attempt does to its job. Pure.

import { getUserMessage, UserError } from '#src/common/user-error.js'

export const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000, 60 * 60_000]
const MAX_RETRY_DELAY_MS = RETRY_DELAYS_MS[RETRY_DELAYS_MS.length - 1]

/** A delay beyond the maximum means that the user set the clock back, so the job is due. */
export function isBackingOff ({ nextAttemptEpochMs }, nowEpochMs) {
  return nextAttemptEpochMs !== null && nextAttemptEpochMs > nowEpochMs && nextAttemptEpochMs - nowEpochMs <= MAX_RETRY_DELAY_MS
}

/** Returns the job's changes. `failureMessage` describes an error that has no message for the user. */
export function getFailureChanges ({ job, error, failureMessage, nowEpochMs }) {
  const failure = {
    attempts: job.attempts + 1,
    errorCode: error instanceof UserError ? error.code : 'unexpected',
    errorMessage: getUserMessage(error, failureMessage)
  }
  if (!error.isTransient || job.attempts >= RETRY_DELAYS_MS.length) return { ...failure, state: 'failed', nextAttemptEpochMs: null }

  const delayMs = Math.min(Math.max(RETRY_DELAYS_MS[job.attempts], error.retryAfterMs), MAX_RETRY_DELAY_MS)
  return { ...failure, state: 'queued', nextAttemptEpochMs: nowEpochMs + delayMs }
}

/** A request that the system cut off uses no attempt. In the background the job waits, so that it cannot spin. */
export function getSuspensionChanges ({ isAppActive, nowEpochMs }) {
  return isAppActive ? { state: 'queued' } : { state: 'queued', errorCode: 'suspended', nextAttemptEpochMs: nowEpochMs + RETRY_DELAYS_MS[0] }
}
