import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '#src/components/common/button.jsx'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useCurrentEpochMs } from '#src/hooks/use-current-time.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { describeBackoff, describeJobStatus } from './job-status.js'

const COUNTDOWN_INTERVAL_MS = 1000

/** Asks before a marker file that was edited on Drive is replaced. */
export function OverwriteMarkersSheet ({ recordingId }) {
  const { uploads } = useServices()
  return (
    <ConfirmSheet
      title='Replace markers?'
      message='The marker file was edited on Drive. Replacing it with this phone’s markers loses those edits.'
      confirmLabel='Replace on Drive'
      isDestructive
      onConfirm={() => uploads.updateMarkers(recordingId, { overwrite: true })}
    />
  )
}

function BackoffCountdown ({ job }) {
  return <Text variant='secondary' color='textSecondary'>{describeBackoff(job, useCurrentEpochMs(COUNTDOWN_INTERVAL_MS))}</Text>
}

function JobStatus ({ job }) {
  if (job.waitReason === 'backoff') return <BackoffCountdown job={job} />
  return <Text variant='secondary' color={job.state === 'failed' ? 'error' : 'textSecondary'}>{describeJobStatus(job)}</Text>
}

export const JobRow = memo(function JobRow ({ job }) {
  const { colors } = useTheme()
  const { transfers } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const canRetry = job.state === 'failed' || job.waitReason === 'backoff'

  function retryJob () {
    if (job.errorCode === 'sidecarEdited') showSheet(<OverwriteMarkersSheet recordingId={job.recordingId} />)
    else runAction(() => transfers.retry(job.id))
  }

  return (
    <Row wrap style={[styles.row, { borderColor: colors.divider }]}>
      <View style={styles.summary}>
        <Text variant='bodyStrong' numberOfLines={1}>{job.name}</Text>
        <JobStatus job={job} />
      </View>
      <Row>
        {canRetry && <Button label='Retry' aria-label={`Retry ${job.name}`} onPress={retryJob} />}
        <Button label='Cancel' aria-label={`Cancel ${job.name}`} onPress={() => runAction(() => transfers.cancel(job.id))} />
      </Row>
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.base, paddingVertical: spacing.md, borderBottomWidth: 1, rowGap: spacing.sm },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 160 }
})
