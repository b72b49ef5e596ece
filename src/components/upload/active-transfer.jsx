import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { formatBytes, formatTimeSpan } from '#src/common/format.js'
import { Button } from '#src/components/common/button.jsx'
import { DisplayPanel } from '#src/components/common/display-panel.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { ProgressBar } from '#src/components/common/segment-bar.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { selectTransferPercent } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'

function describeProgress (progress) {
  if (!progress?.totalBytes) return 'Contacting Drive'
  if (progress.bytesTransferred >= progress.totalBytes) return 'Finishing'
  const bytes = `${formatBytes(progress.bytesTransferred)} of ${formatBytes(progress.totalBytes)}`
  return progress.remainingMs === null ? bytes : `${bytes} · ${formatTimeSpan(Math.max(progress.remainingMs, 1000))} left`
}

export function ActiveTransfer ({ job }) {
  const { transfers } = useServices()
  const runAction = useAction()
  const progress = useSelector(state => state.transfers.progress)
  const percent = useSelector(state => selectTransferPercent(state, job.recordingId)) ?? 0
  const label = job.direction === 'upload' ? 'Uploading' : 'Restoring'

  return (
    <DisplayPanel style={styles.panel}>
      <Row>
        <Icon name='circle' size={12} />
        <Text variant='panelLabel' style={styles.fill}>{label}</Text>
        <Text variant='panelLabel'>{percent}%</Text>
      </Row>
      <Text variant='bodyStrong' numberOfLines={1}>{job.name}</Text>
      <ProgressBar label={label} fraction={percent / 100} />
      <Row>
        <Text variant='secondary' color='textSecondary' style={styles.fill}>{describeProgress(progress)}</Text>
        <Button label='Cancel' aria-label={`Cancel ${job.name}`} onPress={() => runAction(() => transfers.cancel(job.id))} />
      </Row>
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.base, marginTop: spacing.base, padding: spacing.md, gap: spacing.sm },
  fill: { flex: 1 }
})
