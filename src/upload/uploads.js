// Turns the user's upload commands and the auto-upload rules into queue jobs.

import { isUploadJob, REQUEUED } from './job-store.js'

const MANUAL = { isAutomatic: false, needsConfirmation: false }

export function createUploads ({ jobStore, transfers, driveAccount, playerHold, sidecarUpload, recordings, settings, appState, events }) {
  function addJobs (recordingIds, fields) {
    jobStore.addJobs(
      recordingIds
        .map(recordingId => recordings.getRecording(recordingId))
        .filter(recording => recording?.status === 'ready')
        .map(({ id, name, sizeBytes }) => ({ recordingId: id, name, sizeBytes: fields.kind === 'markers' ? 0 : sizeBytes, ...fields }))
    )
  }

  const findUploadJobs = recordingIds => recordingIds.map(jobStore.getJob).filter(job => job && isUploadJob(job))

  function expediteJobs (jobs, changes) {
    jobStore.updateJobs(jobs, { ...MANUAL, ...changes })
    jobStore.updateJobs(jobs.filter(job => job.state !== 'active'), REQUEUED)
  }

  /** Uploads each recording unless Drive still has its copy. A job that waits or has failed starts at once. */
  function enqueueUploads (recordingIds) {
    const jobs = findUploadJobs(recordingIds)
    for (const job of jobs) {
      if (job.kind === 'markers') jobStore.updateJobs([job], { kind: 'recording', sizeBytes: recordings.getRecording(job.recordingId).sizeBytes })
    }
    expediteJobs(jobs)
    addJobs(recordingIds, { kind: 'recording' })
  }

  function hasOutdatedMarkers (recordingId) {
    return Boolean(recordings.getRecording(recordingId)?.uploadedAt) && sidecarUpload.isSidecarOutdated(recordingId)
  }

  function updateMarkers (recordingId, { overwrite = false } = {}) {
    expediteJobs(findUploadJobs([recordingId]), { overwritesSidecar: overwrite })
    if (hasOutdatedMarkers(recordingId)) addJobs([recordingId], { kind: 'markers', overwritesSidecar: overwrite })
  }

  // A lost connection still queues jobs, which continue after Reconnect. A deliberate disconnect does not.
  const isAutoUploadEnabled = () => driveAccount.getState().email !== null && settings.getSettings().autoUpload

  /** An exception would abort the save or marker change that emitted the event. */
  function addAutomaticJob (recordingId, kind) {
    try {
      addJobs([recordingId], { kind, isAutomatic: appState.isActive() })
    } catch (error) {
      console.warn(`Queueing recording ${recordingId} failed`, error)
      events.emit('notice', { message: 'Couldn’t queue the automatic upload.', tone: 'error' })
    }
  }

  events.on('recordingSaved', ({ recordingId, source }) => {
    if (!isAutoUploadEnabled()) return
    if (source !== 'recovery') playerHold.expectPlayer(recordingId)
    addAutomaticJob(recordingId, 'recording')
  })

  events.on('markersChanged', ({ recordingId }) => {
    if (isAutoUploadEnabled() && hasOutdatedMarkers(recordingId)) addAutomaticJob(recordingId, 'markers')
  })

  events.on('recordingsChanged', ({ recordingIds }) => {
    for (const job of findUploadJobs(recordingIds ?? [])) {
      const name = recordings.getRecording(job.recordingId)?.name ?? job.name
      if (name !== job.name) jobStore.updateJobs([job], { name })
    }
  })

  recordings.addDeletionHook(recordingIds => transfers.cancelJobs(recordingIds.map(jobStore.getJob).filter(Boolean)))

  /** Removes the jobs of recordings whose deletion was interrupted by a process kill. */
  function removeOrphanedJobs () {
    jobStore.removeJobs(jobStore.listJobs().filter(job => isUploadJob(job) && recordings.getRecording(job.recordingId)?.status !== 'ready'))
  }

  return { enqueueUploads, hasOutdatedMarkers, updateMarkers, removeOrphanedJobs, setOpenRecordingId: playerHold.setOpenRecordingId }
}
