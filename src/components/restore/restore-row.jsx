import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { formatShortDate } from '#src/common/dates.js'
import { formatBytes, formatDuration } from '#src/common/format.js'
import { CheckboxIcon } from '#src/components/common/checkbox-icon.jsx'
import { Icon } from '#src/components/common/icon.jsx'
import { Row } from '#src/components/common/row.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { WAIT_MESSAGES } from '#src/components/upload/job-status.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { selectTransferPercent } from '#src/store/selectors.js'
import { spacing } from '#src/styles/spacing.js'

export const isJobPending = job => job !== undefined && job.state !== 'failed'

function describeJob (job, percent) {
  if (job.state === 'failed') return job.errorMessage
  return job.state === 'active' ? `Restoring ${percent ?? 0}%` : WAIT_MESSAGES[job.waitReason] ?? 'Queued'
}

/** A recording on Drive. `job` is its transfer, if it has one; a pending row cannot be selected. */
export const RestoreRow = memo(function RestoreRow ({ item, job, isSelected, todayEpochMs, onToggle }) {
  const { colors } = useTheme()
  const percent = useSelector(state => selectTransferPercent(state, item.recordingId))
  const isPending = isJobPending(job)
  const details = [formatShortDate(item.createdAt, todayEpochMs), formatDuration(item.durationMs), formatBytes(item.sizeBytes)].join(' · ')
  const status = job && describeJob(job, percent)

  const content = (
    <Row gap={spacing.md} style={[styles.row, { borderColor: colors.divider }]}>
      {isPending ? <Icon name={job.state === 'active' ? 'cloud-download-outline' : 'clock-outline'} color='textSecondary' /> : <CheckboxIcon isChecked={isSelected} />}
      <View style={styles.summary}>
        <Text variant='bodyStrong' numberOfLines={1}>{item.name}</Text>
        <Text variant='secondary' color='textSecondary'>{details}</Text>
        {status && <Text variant='secondary' color={isPending ? 'text' : 'error'}>{status}</Text>}
      </View>
    </Row>
  )

  if (isPending) return <View accessible>{content}</View>
  return (
    <Touchable role='checkbox' aria-checked={isSelected} aria-label={[item.name, details, status].filter(Boolean).join(', ')} onPress={() => onToggle(item.recordingId)}>
      {content}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.base, paddingVertical: spacing.md, borderBottomWidth: 1 },
  summary: { flex: 1 }
})
