import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Button } from '#src/components/common/button.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { PATHS } from '#src/routes.js'
import { OverwriteMarkersSheet } from './job-row.jsx'
import { getUploadBadge, useUploadBadge } from './upload-badge.jsx'
import { useUpload } from './use-upload.jsx'

/** The Player's Drive button: the next step for this recording, or its state as a link to the queue. */
export function UploadButton ({ recording, style }) {
  const { uploads } = useServices()
  const navigate = useNavigate()
  const runAction = useAction()
  const upload = useUpload()
  const badge = useUploadBadge(recording)
  const showSheet = useShowSheet()
  const job = useSelector(state => state.transfers.jobs.find(({ recordingId }) => recordingId === recording.id))
  useAnnouncement(getUploadBadge(recording)?.label, { skipInitial: true })

  const updateMarkers = () => runAction(() => uploads.updateMarkers(recording.id))
  const confirmOverwrite = () => showSheet(<OverwriteMarkersSheet recordingId={recording.id} />)

  function getButtonProps () {
    const isIdle = !job || job.state === 'failed' || job.waitReason === 'playerOpen'
    if (job?.errorCode === 'sidecarEdited') return { label: 'Markers edited on Drive', icon: 'cloud-alert-outline', color: 'warning', onPress: confirmOverwrite }
    if (isIdle && uploads.hasOutdatedMarkers(recording.id)) return { label: 'Update markers on Drive', icon: 'cloud-sync-outline', onPress: updateMarkers }
    if (!badge || job?.waitReason === 'playerOpen') return { label: 'Upload to Drive', icon: 'cloud-upload-outline', onPress: () => upload([recording.id]) }
    return { label: badge.label, icon: badge.icon, color: badge.color, onPress: () => navigate(PATHS.queue) }
  }

  return <Button isLarge style={style} {...getButtonProps()} />
}
