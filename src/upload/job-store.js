// The transfer jobs, in queue order. Reads come from memory. Each write commits the job rows together with
// their recordings' uploadState, so a badge agrees with the queue. A recording has at most one job.
// Only a save with auto-upload commits 'queued' ahead of its job; see repairJobs in uploads.js.
//
// A job's kind is 'recording' (audio and sidecar), 'markers' (sidecar only) or 'restore'.

import mitt from 'mitt'
import { settleUploadStates } from '#src/database/drive-state.js'
import { updateRecordings } from '#src/database/recordings.js'
import * as jobTable from '#src/database/transfer-jobs.js'

const UPLOAD_STATE_BY_JOB_STATE = { queued: 'queued', active: 'uploading', failed: 'failed' }

/** The changes that make a job eligible to run at once, with every attempt available. */
export const REQUEUED = { state: 'queued', attempts: 0, nextAttemptEpochMs: null, errorCode: null, errorMessage: null }

const NEW_JOB = {
  ...REQUEUED,
  bytesTransferred: 0,
  isAutomatic: false,
  needsConfirmation: false,
  overwritesSidecar: false,
  sessionUri: null,
  restoreSource: null
}

export const isUploadJob = job => job.kind !== 'restore'

export function createJobStore ({ database, events, createId }) {
  const emitter = mitt()
  const jobsByRecordingId = new Map()

  function loadJobs () {
    jobsByRecordingId.clear()
    for (const job of jobTable.listJobs(database)) jobsByRecordingId.set(job.recordingId, job)
  }

  function saveUploadStates (recordingIds, { state, errorMessage }) {
    if (state === 'removed') return settleUploadStates(database, recordingIds)
    updateRecordings(database, recordingIds, { uploadState: UPLOAD_STATE_BY_JOB_STATE[state], uploadError: state === 'failed' ? errorMessage : null })
  }

  /** Memory changes only after the transaction has committed. */
  function commitJobs (jobs, changes, writeRows) {
    if (jobs.length === 0) return
    const recordingIds = changes.state ? jobs.filter(isUploadJob).map(job => job.recordingId) : []
    database.runTransaction(() => {
      writeRows()
      if (recordingIds.length > 0) saveUploadStates(recordingIds, changes)
    })

    for (const job of jobs) {
      if (changes.state === 'removed') jobsByRecordingId.delete(job.recordingId)
      else jobsByRecordingId.set(job.recordingId, { ...job, ...jobsByRecordingId.get(job.recordingId), ...changes })
    }
    if (recordingIds.length > 0) events.emit('recordingsChanged', { recordingIds })
    emitter.emit('change')
  }

  /** Each entry has `kind`, `recordingId`, `name` and `sizeBytes`. An entry whose recording has a job is ignored. */
  function addJobs (entries) {
    const uniqueEntries = [...new Map(entries.map(entry => [entry.recordingId, entry])).values()]
    const jobs = uniqueEntries.filter(entry => !jobsByRecordingId.has(entry.recordingId)).map(entry => ({ id: createId(), ...NEW_JOB, ...entry }))
    commitJobs(jobs, { state: 'queued' }, () => jobs.forEach(job => jobTable.insertJob(database, job)))
  }

  function updateJobs (jobs, changes) {
    commitJobs(jobs, changes, () => jobTable.updateJobs(database, jobs.map(job => job.id), changes))
  }

  function removeJobs (jobs) {
    commitJobs(jobs, { state: 'removed' }, () => jobs.forEach(job => jobTable.deleteJob(database, job.id)))
  }

  /** Runs `task`, which changes job rows directly, in a transaction, and then reloads every job. */
  function rewriteJobs (task) {
    database.runTransaction(task)
    loadJobs()
    events.emit('recordingsChanged', { recordingIds: null })
    emitter.emit('change')
  }

  loadJobs()

  return {
    listJobs: () => [...jobsByRecordingId.values()],
    getJob: recordingId => jobsByRecordingId.get(recordingId),
    onChange: listener => emitter.on('change', listener),
    addJobs,
    updateJobs,
    removeJobs,
    rewriteJobs
  }
}
