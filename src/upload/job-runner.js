// Runs one attempt of one job, and records its outcome. Going offline, an abort and a suspension use no attempt.

import { createAbortError } from '#src/common/abort.js'
import { logUnexpectedError } from '#src/common/user-error.js'
import { createProgressMeter } from './progress-meter.js'
import { getFailureChanges, getSuspensionChanges } from './retry-policy.js'

/**
 * `handlers` maps a job kind to `{ runJob(run), failureMessage, discardJob?(job) }`. `run` has:
 *   signal, getJob(), updateJob(changes), reportProgress(bytesTransferred),
 *   saveProgress(bytesTransferred, changes) for bytes that are safely stored.
 */
export function createJobRunner ({ jobStore, handlers, driveAccount, network, appState, platformName, clock, getWaitReason, onProgress }) {
  let backgroundCount = 0
  appState.onBackground(() => backgroundCount++)

  function findCurrentJob ({ id, recordingId }) {
    const job = jobStore.getJob(recordingId)
    return job?.id === id ? job : null
  }

  function createRun (job, signal) {
    const reportProgress = createProgressMeter({ job, clock, onProgress: progress => signal.aborted || onProgress(progress) })

    function getJob () {
      const currentJob = findCurrentJob(job)
      if (!currentJob) throw createAbortError()
      return currentJob
    }

    const updateJob = changes => jobStore.updateJobs([getJob()], changes)

    function saveProgress (bytesTransferred, changes) {
      const hasAdvanced = bytesTransferred > getJob().bytesTransferred
      updateJob({ ...changes, bytesTransferred, ...(hasAdvanced && { attempts: 0 }) })
      reportProgress(bytesTransferred, { isCheckpoint: true })
    }

    return { signal, getJob, updateJob, saveProgress, reportProgress }
  }

  function getInterruptionChanges ({ error, signal, wasInBackground }) {
    if (signal.aborted) return { state: 'queued' }
    if (error.code !== 'network') return null
    if (getWaitReason()) return { state: 'queued' }

    // Android keeps running in the background under the foreground service, so a failure that arrives there is real.
    const isAppActive = appState.isActive()
    const wasSuspended = wasInBackground && (isAppActive || platformName === 'ios')
    return wasSuspended ? getSuspensionChanges({ isAppActive, nowEpochMs: clock.getEpochMs() }) : null
  }

  async function recordFailure (startedJob, failure) {
    const { error, signal } = failure
    if (!signal.aborted) logUnexpectedError(`Transfer job ${startedJob.id}`, error)
    // A request can fail before NetInfo reports the lost connection.
    if (error.code === 'network') await network.refreshConnection()

    const job = findCurrentJob(startedJob)
    if (!job) return
    const { failureMessage } = handlers[job.kind]
    jobStore.updateJobs([job], getInterruptionChanges(failure) ?? getFailureChanges({ job, error, failureMessage, nowEpochMs: clock.getEpochMs() }))
    await driveAccount.handleRequestError(error)
  }

  /** Rejects only if the database refuses the job's state. */
  async function runAttempt (job, signal) {
    if (signal.aborted) return
    const initialBackgroundCount = appState.isActive() ? backgroundCount : -1
    const run = createRun(job, signal)
    run.updateJob({ state: 'active', isAutomatic: false, nextAttemptEpochMs: null, errorCode: null, errorMessage: null })

    try {
      await handlers[job.kind].runJob(run)
      jobStore.removeJobs([run.getJob()])
    } catch (error) {
      await recordFailure(job, { error, signal, wasInBackground: backgroundCount !== initialBackgroundCount })
    }
  }

  return { runAttempt }
}
