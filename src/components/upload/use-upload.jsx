import { useCallback } from 'react'
import { formatCount } from '#src/common/format.js'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { Sheet } from '#src/components/common/sheet.jsx'
import { useAction, useToast } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'

export const UNCONFIGURED_MESSAGE = 'This build of Cuemark has no Google client ID, so it can’t connect to Drive.'

/** Returns `upload(recordingIds, onQueued)`, which first connects Google Drive if necessary. */
export function useUpload () {
  const { driveAccount, uploads } = useServices()
  const showSheet = useShowSheet()
  const showToast = useToast()
  const runAction = useAction()

  return useCallback((recordingIds, onQueued) => {
    async function enqueueUploads () {
      await uploads.enqueueUploads(recordingIds)
      if (recordingIds.length > 1) showToast(`${formatCount(recordingIds.length, 'recording')} added to the upload queue.`)
      onQueued?.()
    }

    async function connectAndUpload () {
      if (await driveAccount.connect()) await enqueueUploads()
    }

    const { status } = driveAccount.getState()
    if (status === 'connected') {
      runAction(enqueueUploads)
    } else if (status === 'unconfigured') {
      showSheet(<Sheet title='Drive unavailable' message={UNCONFIGURED_MESSAGE} closeLabel='Close' />)
    } else {
      showSheet(
        <ConfirmSheet
          title={status === 'reconnectRequired' ? 'Reconnect Drive' : 'Connect Drive'}
          message='Sign in to upload to the “Voice Recordings” folder of your own Google Drive. Cuemark sees only the files it puts there.'
          confirmLabel='Connect and upload'
          onConfirm={connectAndUpload}
        />
      )
    }
  }, [driveAccount, uploads, showSheet, showToast, runAction])
}
