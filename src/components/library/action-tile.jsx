import { StyleSheet } from 'react-native'
import { Icon } from '#src/components/common/icon.jsx'
import { Text } from '#src/components/common/text.jsx'
import { Touchable } from '#src/components/common/touchable.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'

/** One of useRecordingActions' actions, as an icon over a label. */
export function ActionTile ({ action, ...props }) {
  const { colors } = useTheme()
  const color = action.isDestructive ? 'textInverse' : 'text'

  return (
    <Touchable aria-label={action.label} isFilled style={[styles.tile, { backgroundColor: action.isDestructive ? colors.error : colors.backgroundSecondary }]} {...props}>
      <Icon name={action.icon} size={22} color={color} />
      <Text variant='barLabel' color={color}>{action.shortLabel ?? action.label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: spacing.xs }
})
