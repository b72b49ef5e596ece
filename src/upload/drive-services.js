import { runBestEffort } from '#src/common/best-effort.js'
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
export function createDriveServices (context) {
  const base = {
    ...context,
    driveClient: createDriveClient(context),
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
  const uploads = createUploads({ ...base, transfers, sidecarUpload })
  startTransferNotification({ ...base, transfers })

  async function initialize () {
    await driveAccount.initialize()
    await runBestEffort('Repairing the transfer jobs', uploads.repairJobs)
    await runBestEffort('Removing orphaned downloads', () => downloadHandler.removeOrphanedFiles(base.jobStore.listJobs()))
    await transfers.startQueue()
  }

  return { driveAccount, transfers, uploads, initialize, driveClient: base.driveClient, jobStore: base.jobStore }
}
