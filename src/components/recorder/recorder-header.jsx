import { Button } from '#src/components/common/button.jsx'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'

export const STATUS_STYLES = {
  idle: { label: 'Stopped', icon: 'stop', color: 'text' },
  starting: { label: 'Starting', icon: 'circle-outline', color: 'text' },
  recording: { label: 'Recording', icon: 'circle', color: 'text' },
  paused: { label: 'Paused', icon: 'pause', color: 'warning' },
  saving: { label: 'Saving', icon: 'content-save-outline', color: 'text' },
  saveFailed: { label: 'Not saved yet', icon: 'alert-outline', color: 'warning' }
}

export function RecorderHeader ({ status }) {
  const { recorder } = useServices()
  const showSheet = useShowSheet()
  const { label, icon, color } = STATUS_STYLES[status]
  useAnnouncement(label)

  const confirmDiscard = () => showSheet(
    <ConfirmSheet
      title='Discard recording?'
      message='The audio and its markers will be deleted. This can’t be undone.'
      closeLabel='Keep'
      confirmLabel='Discard recording'
      isDestructive
      onConfirm={() => recorder.discard()}
    />
  )

  return (
    <Header
      leading={null}
      content={<Row><Icon name={icon} size={14} color={color} /><Text role='heading' variant='panelLabel' color={color}>{label}</Text></Row>}
    >
      <Button label='Discard' variant='plain' disabled={status === 'starting' || status === 'saving'} onPress={confirmDiscard} />
    </Header>
  )
}
