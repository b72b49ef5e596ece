import { DriveError } from '#src/drive/errors.js'
import { getFailureChanges, isBackingOff } from '#src/upload/retry-policy.js'

const HOUR_MS = 3_600_000

const getChanges = error => getFailureChanges({ job: { attempts: 0 }, error, failureMessage: 'Couldn’t upload', nowEpochMs: 0 })

test('a shorter Retry-After does not shorten the backoff', () => {
  expect(getChanges(new DriveError('rateLimit', '', { retryAfterMs: 1000 })).nextAttemptEpochMs).toBe(30_000)
})

test('Retry-After is limited to one hour', () => {
  expect(getChanges(new DriveError('rateLimit', '', { retryAfterMs: 99 * HOUR_MS })).nextAttemptEpochMs).toBe(HOUR_MS)
})

test('an unexpected error fails the job without showing its technical message', () => {
  expect(getChanges(new Error('EIO'))).toMatchObject({ state: 'failed', errorCode: 'unexpected', errorMessage: 'Couldn’t upload' })
})

test.each([[0, false], [1, true], [HOUR_MS, true], [HOUR_MS + 1, false]])('with %i ms to the next attempt, isBackingOff is %s', (delayMs, expected) => {
  expect(isBackingOff({ nextAttemptEpochMs: delayMs }, 0)).toBe(expected)
})
