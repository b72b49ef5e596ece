import { isUploadJob } from './job-store.js'

// The session URI works without a token, so the published job omits it.
function describeJob (job, waitReason) {
  const { id, recordingId, name, sizeBytes, state, nextAttemptEpochMs, errorCode, errorMessage } = job
  return { id, direction: isUploadJob(job) ? 'upload' : 'download', recordingId, name, sizeBytes, state, waitReason, nextAttemptEpochMs, errorCode, errorMessage }
}

const isShallowEqual = (first, second) => Object.keys(first).every(key => first[key] === second[key])

/** Returns `describeJobs(jobs, getWaitReason)`. The published list and its entries keep their identity while unchanged. */
export function createJobListView () {
  const viewByJob = new WeakMap()
  let previousViews = []

  function getView (job, waitReason, previousView) {
    const cachedView = viewByJob.get(job)
    if (cachedView?.waitReason === waitReason) return cachedView

    const nextView = describeJob(job, waitReason)
    const view = previousView && isShallowEqual(nextView, previousView) ? previousView : nextView
    viewByJob.set(job, view)
    return view
  }

  return function describeJobs (jobs, getWaitReason) {
    const views = jobs.map((job, index) => getView(job, getWaitReason(job), previousViews[index]))
    if (views.length !== previousViews.length || views.some((view, index) => view !== previousViews[index])) previousViews = views
    return previousViews
  }
}
