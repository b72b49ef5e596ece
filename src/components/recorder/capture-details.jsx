import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { formatAudioFormat, formatTimeSpan } from '#src/common/format.js'
import { IconLabel } from '#src/components/common/icon-label.jsx'
import { Text } from '#src/components/common/text.jsx'
import { spacing } from '#src/styles/spacing.js'
import { INPUT_LABELS } from './input-labels.js'

// The length limit is shown only once it is near. Until then the figure matches the Library's.
const NEAR_LIMIT_MS = 3_600_000

function selectTimeLeft ({ recorder: { status, remainingMs, storageRemainingMs } }) {
  if (remainingMs === null || status === 'saveFailed') return ''
  return ` · ${formatTimeSpan(remainingMs < NEAR_LIMIT_MS ? remainingMs : storageRemainingMs ?? remainingMs)} left`
}

/** The format and the input that are really being recorded. */
export function CaptureDetails () {
  const format = useSelector(state => state.recorder.format)
  const inputType = useSelector(state => state.recorder.input?.type)
  const timeLeft = useSelector(selectTimeLeft)
  const inputLabel = INPUT_LABELS[inputType]

  return (
    <View style={styles.details}>
      {format && <Text variant='secondary' color='textSecondary' style={styles.format}>{formatAudioFormat(format)}</Text>}
      {inputLabel && <IconLabel icon={inputLabel.icon} label={inputLabel.long + timeLeft} />}
    </View>
  )
}

const styles = StyleSheet.create({
  details: { minHeight: 42, alignItems: 'center', gap: spacing.xs },
  format: { textAlign: 'center' }
})
