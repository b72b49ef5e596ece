// Turns the user's upload commands and the auto-upload rules into queue jobs.

import { listQueuedIdsWithoutJob, listUploadableRecordings } from '#src/database/drive-state.js'
import { isUploadJob, REQUEUED } from './job-store.js'

const MANUAL = { isAutomatic: false, needsConfirmation: false }
const RECORDING_JOB = { kind: 'recording' }
const MARKERS_JOB = { kind: 'markers', sizeBytes: 0 }

export function createUploads ({ jobStore, transfers, playerHold, sidecarUpload, recordings, settings, database, appState, events }) {
  function addJobs (recordingIds, fields) {
    jobStore.addJobs(listUploadableRecordings(database, recordingIds).map(recording => ({ ...recording, ...fields })))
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
    addJobs(recordingIds, RECORDING_JOB)
  }

  function hasOutdatedMarkers (recordingId) {
    return Boolean(recordings.getRecording(recordingId)?.uploadedAt) && sidecarUpload.isSidecarOutdated(recordingId)
  }

  function updateMarkers (recordingId, { overwrite = false } = {}) {
    expediteJobs(findUploadJobs([recordingId]), { overwritesSidecar: overwrite })
    if (hasOutdatedMarkers(recordingId)) addJobs([recordingId], { ...MARKERS_JOB, overwritesSidecar: overwrite })
  }

  /** An exception would abort the save or marker change that emitted the event. */
  function addAutomaticJob (recordingId, fields) {
    try {
      addJobs([recordingId], { ...fields, isAutomatic: appState.isActive() })
    } catch (error) {
      console.warn(`Queueing recording ${recordingId} failed`, error)
      events.emit('notice', { message: 'Couldn’t queue the automatic upload.', tone: 'error' })
    }
  }

  events.on('recordingSaved', ({ recordingId, source }) => {
    if (!settings.isAutoUploadEnabled()) return
    if (source !== 'recovery') playerHold.expectPlayer(recordingId)
    addAutomaticJob(recordingId, RECORDING_JOB)
  })

  events.on('markersChanged', ({ recordingId }) => {
    if (settings.isAutoUploadEnabled() && hasOutdatedMarkers(recordingId)) addAutomaticJob(recordingId, MARKERS_JOB)
  })

  events.on('recordingsChanged', ({ recordingIds }) => {
    const queuedIds = recordingIds?.filter(jobStore.getJob) ?? []
    if (queuedIds.length === 0) return
    for (const { recordingId, name } of listUploadableRecordings(database, queuedIds)) {
      const job = jobStore.getJob(recordingId)
      if (name !== job.name) jobStore.updateJobs([job], { name })
    }
  })

  recordings.addDeletionHook(recordingIds => transfers.cancelJobs(recordingIds.map(jobStore.getJob).filter(Boolean)))

  /** After a process kill, removes the jobs of partly deleted recordings and adds the missing jobs of saved ones. */
  function repairJobs () {
    jobStore.removeJobs(jobStore.listJobs().filter(job => isUploadJob(job) && recordings.getRecording(job.recordingId)?.status !== 'ready'))
    addJobs(listQueuedIdsWithoutJob(database), RECORDING_JOB)
  }

  return { enqueueUploads, hasOutdatedMarkers, updateMarkers, repairJobs, setOpenRecordingId: playerHold.setOpenRecordingId }
}
