// The one queue for uploads and downloads. It runs one job at a time, in order, skipping jobs that must wait,
// and aborts the running job as soon as the account, the network or the recorder no longer allows it.

import { createObservableState } from '#src/common/observable-state.js'
import { createJobListView } from './job-list-view.js'
import { createJobRunner } from './job-runner.js'
import { REQUEUED } from './job-store.js'
import { RETRY_DELAYS_MS } from './retry-policy.js'
import { getJobWaitReason, getQueueWaitReason } from './wait-reasons.js'

export function createTransferQueue (dependencies) {
  const { jobStore, handlers, driveAccount, network, recorder, playerHold, settings, appState, audioSession, events, clock } = dependencies
  const { getState, setState, subscribe } = createObservableState({ jobs: [], progress: null })
  const describeJobs = createJobListView()
  const jobRunner = createJobRunner({ ...dependencies, getWaitReason, onProgress: progress => setState({ progress }) })

  let isRunning = false
  let activeRun = null
  let backoffTimerId
  let { wifiOnly } = settings.getSettings()
  let recorderStatus = recorder.getState().status

  function getWaitReason () {
    return getQueueWaitReason({ accountStatus: driveAccount.getState().status, connection: network.getState().connection, wifiOnly, recorderStatus })
  }

  function scheduleBackoffTimer (jobs, nowEpochMs) {
    clock.clearTimeout(backoffTimerId)
    const dueEpochMs = jobs.reduce((minimum, job) => job.waitReason === 'backoff' ? Math.min(minimum, job.nextAttemptEpochMs) : minimum, Infinity)
    if (dueEpochMs < Infinity) backoffTimerId = clock.setTimeout(updateQueue, dueEpochMs - nowEpochMs)
  }

  function updateQueue () {
    const conditions = { queueWaitReason: getWaitReason(), isOpenInPlayer: playerHold.isOpenInPlayer, nowEpochMs: clock.getEpochMs() }
    const jobs = describeJobs(jobStore.listJobs(), job => getJobWaitReason(job, conditions))
    scheduleBackoffTimer(jobs, conditions.nowEpochMs)

    if (activeRun) {
      if (conditions.queueWaitReason || jobStore.getJob(activeRun.job.recordingId)?.id !== activeRun.job.id) activeRun.controller.abort()
    } else if (isRunning) {
      const nextJob = jobs.find(job => job.state === 'queued' && !job.waitReason)
      if (nextJob) startRun(jobStore.getJob(nextJob.recordingId))
    }
    if (jobs !== getState().jobs) setState({ jobs })
  }

  function finishRun (run) {
    if (activeRun !== run) return
    activeRun = null
    if (getState().progress) setState({ progress: null })
    updateQueue()
  }

  // The database refused a write, as on a full phone. Without the pause the same job would fail in a loop.
  function pauseAfterFailure (error) {
    console.warn('Transfer queue failed', error)
    if (isRunning) events.emit('notice', { message: 'Drive transfers are paused. Check that this phone has free space.', tone: 'error' })
    isRunning = false
    clock.setTimeout(startQueue, RETRY_DELAYS_MS[1])
  }

  function startRun (job) {
    const run = { job, controller: new AbortController() }
    activeRun = run
    run.completion = audioSession.runBackgroundTask(async () => {
      await jobRunner.runAttempt(job, run.controller.signal)
      // The next job's background task begins before this one ends, so iOS does not suspend the app in between.
      finishRun(run)
    }).catch(error => {
      pauseAfterFailure(error)
      finishRun(run)
    })
  }

  function requeueJobs (predicate, changes = REQUEUED) {
    jobStore.updateJobs(jobStore.listJobs().filter(predicate), changes)
  }

  /** For native event listeners, where an exception would crash the app. */
  function updateMatchingJobs (predicate, changes) {
    try {
      requeueJobs(predicate, changes)
    } catch (error) {
      pauseAfterFailure(error)
    }
    updateQueue()
  }

  /** A job that is 'active' at this point was interrupted by a process kill or a database failure. */
  async function startQueue () {
    try {
      requeueJobs(job => job.state === 'active' && job.id !== activeRun?.job.id, { state: 'queued' })
      await network.refreshConnection()
      isRunning = true
      updateQueue()
    } catch (error) {
      pauseAfterFailure(error)
    }
  }

  /** Resolves once the jobs have stopped and their temporary files are removed. */
  async function cancelJobs (jobs) {
    const interruptedRun = jobs.some(job => job.id === activeRun?.job.id) ? activeRun : null
    jobStore.removeJobs(jobs)
    await interruptedRun?.completion
    for (const job of jobs) await handlers[job.kind].discardJob?.(job)
  }

  jobStore.onChange(updateQueue)
  driveAccount.subscribe(updateQueue)
  playerHold.subscribe(updateQueue)

  // The connection at launch is not a change, so a restart does not shorten a backoff.
  network.subscribe(({ connection }) => {
    updateMatchingJobs(job => isRunning && connection !== 'offline' && job.state === 'queued' && job.errorCode === 'network', REQUEUED)
  })

  appState.onForeground(() => updateMatchingJobs(job => job.errorCode === 'suspended', { nextAttemptEpochMs: null, errorCode: null }))
  // An automatic job stops waiting for the Player to close.
  appState.onBackground(() => updateMatchingJobs(job => job.isAutomatic, { isAutomatic: false }))

  events.on('settingsChanged', () => {
    wifiOnly = settings.getSettings().wifiOnly
    updateQueue()
  })

  // The recorder's state changes ten times a second.
  recorder.subscribe(({ status }) => {
    if (status === recorderStatus) return
    recorderStatus = status
    updateQueue()
  })

  return {
    getState,
    subscribe,
    startQueue,
    cancelJobs,
    retry: jobId => requeueJobs(job => job.id === jobId && job.state !== 'active'),
    cancel: jobId => cancelJobs(jobStore.listJobs().filter(job => job.id === jobId))
  }
}
