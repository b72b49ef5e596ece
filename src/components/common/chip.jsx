import { StyleSheet } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const HIT_SLOP = { top: 5, bottom: 5 }

export function Chip ({ label, count = 0, leadingIcon, trailingIcon, isSelected = false, ...props }) {
  const { colors } = useTheme()
  const color = isSelected ? 'textAccent' : 'text'
  const selectedStyle = { borderColor: colors.textAccent, backgroundColor: colors.backgroundSelected }

  return (
    <Touchable hitSlop={HIT_SLOP} style={[styles.chip, { borderColor: colors.border }, isSelected && selectedStyle]} {...props}>
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text variant='secondary' color={color} numberOfLines={1} style={styles.label}>{label}</Text>
      {count > 0 && <Text variant='secondary' color={isSelected ? color : 'textSecondary'}>{count}</Text>}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: { minHeight: 34, maxWidth: 240, paddingHorizontal: spacing.md, borderWidth: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 }
})
