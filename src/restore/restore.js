// Lists the recordings that are on Drive and not on this phone, and queues the chosen ones. It only reads from Drive.

import { createObservableState } from '#src/common/observable-state.js'
import { getUserMessage, logUnexpectedError, UserError } from '#src/common/user-error.js'
import { getDefaultCategory } from '#src/database/categories.js'
import { selectExistingRecordingIds } from '#src/database/drive-state.js'
import { REQUEUED } from '#src/upload/job-store.js'
import { listDriveRecordings } from './drive-listing.js'

const INITIAL_STATE = { status: 'idle', errorMessage: null, items: [] }

export function createRestore ({ driveClient, driveAccount, jobStore, database, events }) {
  const { getState, setState, subscribe } = createObservableState(INITIAL_STATE)
  let sourceByRecordingId = new Map()
  let loadController = null

  function omitLocalRecordings (recordingIds) {
    for (const recordingId of selectExistingRecordingIds(database, recordingIds)) sourceByRecordingId.delete(recordingId)
  }

  function describeItems () {
    const defaultName = getDefaultCategory(database).name
    return [...sourceByRecordingId.values()].map(({ recordingId, name, categoryName, createdAt, durationMs, sizeBytes }) => (
      { recordingId, name, categoryName: categoryName ?? defaultName, createdAt, durationMs, sizeBytes }
    ))
  }

  function clearItems (changes) {
    loadController?.abort()
    sourceByRecordingId = new Map()
    setState({ ...INITIAL_STATE, ...changes })
  }

  /** A failure becomes the state 'failed'. A later call supersedes an earlier one. */
  async function loadItems () {
    clearItems({ status: 'loading' })
    const { signal } = loadController = new AbortController()
    try {
      if (driveAccount.getState().status !== 'connected') throw new UserError('disconnected', 'Connect Google Drive to restore recordings.')
      const sources = listDriveRecordings(await driveClient.listFiles({ signal }))
      sourceByRecordingId = new Map(sources.map(source => [source.recordingId, source]))
      omitLocalRecordings([...sourceByRecordingId.keys()])
      setState({ status: 'loaded', items: describeItems() })
    } catch (error) {
      if (signal.aborted) return
      logUnexpectedError('Listing Drive recordings', error)
      setState({ status: 'failed', errorMessage: getUserMessage(error, 'Couldn’t list the recordings on Drive') })
      await driveAccount.handleRequestError(error)
    }
  }

  /** Queues the listed items among `recordingIds`. An item whose job has failed is retried. */
  function restoreItems (recordingIds) {
    const sources = recordingIds.map(recordingId => sourceByRecordingId.get(recordingId)).filter(Boolean)
    jobStore.updateJobs(sources.map(source => jobStore.getJob(source.recordingId)).filter(job => job?.state === 'failed'), REQUEUED)
    jobStore.addJobs(sources.map(source => (
      { kind: 'restore', recordingId: source.recordingId, name: source.name, sizeBytes: source.sizeBytes, restoreSource: JSON.stringify(source) }
    )))
  }

  events.on('recordingsChanged', ({ recordingIds }) => {
    const listedIds = recordingIds?.filter(recordingId => sourceByRecordingId.has(recordingId)) ?? []
    if (listedIds.length === 0) return
    omitLocalRecordings(listedIds)
    setState({ items: getState().items.filter(item => sourceByRecordingId.has(item.recordingId)) })
  })

  // The items belong to one account.
  driveAccount.subscribe(({ status }) => {
    if ((status === 'disconnected' || status === 'connecting') && getState().status !== 'idle') clearItems()
  })

  return { getState, subscribe, loadItems, restoreItems }
}
