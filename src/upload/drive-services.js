import { createDriveClient } from '#src/drive/drive-client.js'
import { createNetwork } from '#src/platform/network.js'
import { createDownloadHandler } from '#src/restore/download-handler.js'
import { createDriveAccount } from './drive-account.js'
import { createJobStore } from './job-store.js'
import { createPlayerHold } from './player-hold.js'
import { createSidecarUpload } from './sidecar-upload.js'
import { startTransferNotification } from './transfer-notification.js'
import { createTransferQueue } from './transfer-queue.js'
import { createUploadHandler } from './upload-handler.js'
import { createUploads } from './uploads.js'

/** Connects the Drive client, the account and the transfer queue. Jobs can be queued at once, and run after `initialize`. */
export function createDriveServices ({ recorder, ...context }, driveClient = createDriveClient(context)) {
  const base = {
    ...context,
    recorder,
    driveClient,
    network: createNetwork(context.nativeModules),
    jobStore: createJobStore(context),
    playerHold: createPlayerHold(context)
  }
  const sidecarUpload = createSidecarUpload(base)
  const uploadHandler = createUploadHandler({ ...base, sidecarUpload })
  const downloadHandler = createDownloadHandler(base)
  const handlers = { recording: uploadHandler, markers: uploadHandler, restore: downloadHandler }

  const driveAccount = createDriveAccount({ ...base, handlers })
  const transfers = createTransferQueue({ ...base, handlers, driveAccount })
  const uploads = createUploads({ ...base, transfers, driveAccount, sidecarUpload })
  startTransferNotification({ ...base, transfers })

  async function initialize () {
    try {
      await driveAccount.initialize()
      uploads.removeOrphanedJobs()
      await downloadHandler.removeOrphanedFiles(base.jobStore.listJobs())
    } finally {
      await transfers.startQueue()
    }
  }

  return { driveAccount, transfers, uploads, initialize, driveClient, jobStore: base.jobStore }
}
