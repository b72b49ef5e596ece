import { useSelector } from 'react-redux'
import { Button } from '#src/components/common/button.jsx'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { IconLabel } from '#src/components/common/icon-label.jsx'
import { UNCONFIGURED_MESSAGE } from '#src/components/upload/use-upload.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { SettingRow } from './setting-rows.jsx'

const STATUS_LABELS = {
  unconfigured: { label: 'Not available', icon: 'cloud-off-outline', color: 'text' },
  disconnected: { label: 'Not connected', icon: 'cloud-off-outline', color: 'text' },
  connecting: { label: 'Connecting…', icon: 'cloud-outline', color: 'text' },
  connected: { label: 'Connected', icon: 'cloud-check-outline', color: 'success' },
  reconnectRequired: { label: 'Signed out', icon: 'cloud-alert-outline', color: 'warning' }
}

export function DriveAccountRow () {
  const { driveAccount } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const { status, email } = useSelector(state => state.driveAccount)

  const confirmDisconnect = () => showSheet(
    <ConfirmSheet
      title='Disconnect Drive?'
      message='This phone stops uploading. Files on Drive stay, and your other devices stay connected.'
      confirmLabel='Disconnect'
      onConfirm={() => driveAccount.disconnect()}
    />
  )

  const details = { unconfigured: UNCONFIGURED_MESSAGE, connected: email, reconnectRequired: email }
  const canDisconnect = status === 'connected' || status === 'reconnectRequired'

  return (
    <SettingRow label={<IconLabel variant='body' {...STATUS_LABELS[status]} />} detail={details[status]} canWrap>
      {canDisconnect && <Button label='Disconnect' onPress={confirmDisconnect} />}
      {!canDisconnect && status !== 'unconfigured' && (
        <Button label='Connect' variant='primary' disabled={status === 'connecting'} onPress={() => runAction(driveAccount.connect)} />
      )}
    </SettingRow>
  )
}
