// Keeps Android's data-sync service running while transfers need it. The service cannot start in the
// background, so it also covers the waits that usually end there.

import { formatCount } from '#src/common/format.js'

// Covers the first three retry delays, without spending Android's six hours a day on a long outage.
const LINGER_MS = 15 * 60_000

const LINGER_BODY_BY_WAIT_REASON = { backoff: 'Trying again soon', offline: 'Waiting for a connection', wifi: 'Waiting for Wi-Fi' }

function describeTransfer (job, { jobs, progress }) {
  const hasProgress = progress?.jobId === job.id
  return {
    title: job.direction === 'upload' ? 'Uploading to Google Drive' : 'Restoring from Google Drive',
    body: jobs.length > 1 ? `${job.name} · ${formatCount(jobs.length, 'recording')} in the queue` : job.name,
    progressPercent: hasProgress ? Math.floor(100 * progress.bytesTransferred / progress.totalBytes) : 0
  }
}

export function startTransferNotification ({ transfers, recorder, foregroundService, clock }) {
  let shownContent = null
  let lingerTimerId = null

  function showContent (content) {
    if (JSON.stringify(content) === JSON.stringify(shownContent)) return
    shownContent = content
    if (content) foregroundService.show('transfer', content)
    else foregroundService.hide('transfer')
  }

  // During capture the service keeps the microphone type alone, because a data-sync timeout would stop it.
  function isAboutToStart ({ waitReason }) {
    return waitReason === 'playerOpen' || (waitReason === 'recording' && recorder.getState().status === 'saving')
  }

  function updateNotification () {
    const state = transfers.getState()
    const runningJob = state.jobs.find(job => job.state === 'active') ?? state.jobs.find(job => job.state === 'queued' && !job.waitReason)
    const pendingJob = runningJob ?? state.jobs.find(isAboutToStart)
    const waitingJob = !pendingJob && shownContent && state.jobs.find(job => LINGER_BODY_BY_WAIT_REASON[job.waitReason])

    if (waitingJob) {
      lingerTimerId ??= clock.setTimeout(() => showContent(null), LINGER_MS)
      return showContent({ title: 'Google Drive', body: LINGER_BODY_BY_WAIT_REASON[waitingJob.waitReason] })
    }

    clock.clearTimeout(lingerTimerId)
    lingerTimerId = null
    if (runningJob) showContent(describeTransfer(runningJob, state))
    else showContent(pendingJob ? { title: 'Ready to upload', body: pendingJob.name } : null)
  }

  transfers.subscribe(updateNotification)
  recorder.subscribe(({ status }) => status === 'saving' && updateNotification())
}
