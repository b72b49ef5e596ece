import { StyleSheet, View } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** One line of a menu, or a radio button if `isChecked` is defined. */
export function OptionRow ({ label, detail, icon, isChecked, isDestructive = false, ...props }) {
  const { colors } = useTheme()
  const color = isDestructive ? 'error' : 'text'
  const isRadio = isChecked !== undefined

  return (
    <Touchable role={isRadio ? 'radio' : 'button'} aria-label={label} aria-checked={isChecked} accessibilityHint={detail} style={[styles.row, { borderColor: colors.border }]} {...props}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.text}>
        <Text color={color}>{label}</Text>
        {detail ? <Text variant='caption' color='textSecondary'>{detail}</Text> : null}
      </View>
      {isRadio && <Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} size={22} color={isChecked ? 'textAccent' : 'textSecondary'} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderBottomWidth: StyleSheet.hairlineWidth },
  text: { flex: 1 }
})
