import { StyleSheet } from 'react-native'
import { formatDuration } from '#src/common/format.js'
import { Icon } from '#src/components/common/icon.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'

/** A marker whose label matches the search, under its recording's row. */
export function MarkerResultRow ({ marker, onOpen }) {
  const { colors } = useTheme()
  const time = formatDuration(marker.positionMs)

  return (
    <Touchable aria-label={`${marker.label}, ${time}`} style={[styles.row, { borderColor: colors.divider }]} onPress={() => onOpen(marker.recordingId, marker.positionMs)}>
      <Icon name='bookmark-outline' size={18} color='textAccent' />
      <Text color='textSecondary'>{time}</Text>
      <Text numberOfLines={1} style={styles.label}>{marker.label}</Text>
      <Icon name='chevron-right' size={20} color='textSecondary' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: spacing.base, borderBottomWidth: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 }
})
