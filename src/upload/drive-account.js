// The Drive connection. Nothing that was queued or cached for one account is used for another without the user's consent.

import { createObservableState } from '#src/common/observable-state.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { createSingleFlight } from '#src/common/single-flight.js'
import { UserError } from '#src/common/user-error.js'
import { clearDriveState } from '#src/database/drive-state.js'
import { updateSettings } from '#src/database/settings.js'
import { holdJobsForConfirmation } from '#src/database/transfer-jobs.js'
import { REQUEUED } from './job-store.js'

export function createDriveAccount ({ driveClient, jobStore, handlers, settings, database, events }) {
  const enqueue = createSerialQueue()
  const listHeldJobs = () => jobStore.listJobs().filter(job => job.needsConfirmation)
  const { getState, setState, subscribe } = createObservableState({ ...readConnection(), heldJobCount: listHeldJobs().length })

  // An e-mail address without a connection means that the connection was lost, not ended by the user.
  function readConnection () {
    if (!driveClient.isConfigured) return { status: 'unconfigured', email: null }
    const { driveConnected, driveAccountEmail: email } = settings.getSettings()
    if (driveConnected) return { status: 'connected', email }
    return { status: email ? 'reconnectRequired' : 'disconnected', email }
  }

  /** The settings change first, so `initialize` removes the tokens if the process dies in between. */
  async function endConnection (changes) {
    settings.updateSettings({ driveConnected: false, ...changes })
    setState(readConnection())
    await driveClient.disconnect()
  }

  async function saveAccount ({ id, email }) {
    const changes = { driveConnected: true, driveAccountId: id, driveAccountEmail: email }
    const { driveAccountId: previousId } = settings.getSettings()
    if (previousId === null || previousId === id) {
      jobStore.updateJobs(jobStore.listJobs().filter(job => job.errorCode === 'reconnect'), REQUEUED)
      return settings.updateSettings(changes)
    }

    const previousJobs = jobStore.listJobs()
    jobStore.rewriteJobs(() => {
      clearDriveState(database)
      holdJobsForConfirmation(database)
      updateSettings(database, changes)
    })
    events.emit('settingsChanged')
    for (const job of previousJobs) await handlers[job.kind].discardJob?.(job)
  }

  async function connectAccount () {
    if (!driveClient.isConfigured) throw new UserError('unconfigured', 'This build of Cuemark isn’t set up for Google Drive.')
    // This status stops the queue, so no job of the previous account runs with the new tokens.
    setState({ status: 'connecting' })
    try {
      const isConnected = await driveClient.connect()
      if (isConnected) await saveAccount(await driveClient.getAccount())
      return isConnected
    } catch (error) {
      await verifyCredentials()
      throw error instanceof UserError ? error : new UserError('connectFailed', 'Couldn’t connect to Google Drive. Try again.', { cause: error })
    } finally {
      setState(readConnection())
    }
  }

  /** Resolves with false if the user cancelled. A second call during a sign-in joins the first. */
  const connect = createSingleFlight(() => enqueue(connectAccount))

  /** Ends the connection unless the keychain holds the tokens of the account that the database names. */
  async function verifyCredentials () {
    const { driveConnected, driveAccountId } = settings.getSettings()
    try {
      // iOS keeps keychain entries after the app is deleted.
      if (!driveConnected) await driveClient.disconnect()
      else if ((await driveClient.getAccount())?.id !== driveAccountId) await endConnection()
    } catch (error) {
      console.warn('Keychain access failed', error)
      settings.updateSettings({ driveConnected: false })
      setState(readConnection())
    }
  }

  /** Marks the connection as lost if `error` says that Google no longer accepts the tokens. */
  async function handleRequestError (error) {
    if (error.code === 'reconnect' && getState().status === 'connected') await endConnection()
  }

  jobStore.onChange(() => {
    const heldJobCount = listHeldJobs().length
    if (heldJobCount !== getState().heldJobCount) setState({ heldJobCount })
  })

  return {
    getState,
    subscribe,
    connect,
    handleRequestError,
    initialize: () => enqueue(verifyCredentials),
    disconnect: () => enqueue(() => endConnection({ driveAccountEmail: null })),
    confirmHeldJobs: () => jobStore.updateJobs(listHeldJobs(), { needsConfirmation: false }),
    cancelHeldJobs: () => jobStore.removeJobs(listHeldJobs())
  }
}
