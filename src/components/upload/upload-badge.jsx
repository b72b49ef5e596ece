import { useSelector } from 'react-redux'
import { IconLabel } from '#src/components/common/icon-label.jsx'
import { selectTransferPercent } from '#src/store/selectors.js'

const BADGES = {
  queued: { label: 'Queued', icon: 'clock-outline', color: 'textSecondary' },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', color: 'textSecondary' },
  uploaded: { label: 'Uploaded', icon: 'cloud-check-outline', color: 'success' },
  failed: { label: 'Failed', icon: 'cloud-alert-outline', color: 'error' }
}

/** Returns `{ label, icon, color }`, or undefined for a recording that has no badge. */
export function getUploadBadge ({ uploadState, uploadedName, name }) {
  const badge = BADGES[uploadState]
  return uploadState === 'uploaded' && uploadedName !== name ? { ...badge, label: 'Uploaded (older name)' } : badge
}

export function useUploadBadge (recording) {
  const percent = useSelector(state => selectTransferPercent(state, recording.id))
  const badge = getUploadBadge(recording)
  return recording.uploadState === 'uploading' && percent !== null ? { ...badge, label: `${badge.label} ${percent}%` } : badge
}

export function UploadBadge ({ recording }) {
  const badge = useUploadBadge(recording)
  return badge ? <IconLabel {...badge} /> : null
}
