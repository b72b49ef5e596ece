import { StyleSheet, View } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

// Values are theme tokens.
const VARIANTS = {
  outline: { text: 'text', border: 'border' },
  primary: { text: 'textOnAccent', border: 'accent', fill: 'accent' },
  destructive: { text: 'textInverse', border: 'error', fill: 'error' },
  plain: { text: 'text' }
}

export function Button ({ label, icon, variant = 'outline', color, isLarge = false, style, ...props }) {
  const { colors } = useTheme()
  const { border, fill } = VARIANTS[variant]
  const textColor = color ?? VARIANTS[variant].text

  return (
    <Touchable
      aria-label={label}
      isFilled={Boolean(fill)}
      style={[styles.button, isLarge && styles.large, border && { borderWidth: 1, borderColor: colors[border] }, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={textColor} />}
      <Text variant={fill ? 'buttonStrong' : 'button'} color={textColor} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

/** Buttons that share one line, and stack when their labels do not fit. Give each the `growStyle`. */
export function ButtonRow ({ style, ...props }) {
  return <View style={[styles.buttonRow, style]} {...props} />
}

export function IconButton ({ label, icon, size = 24, color, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.iconButton} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

export const growStyle = { flexGrow: 1, flexShrink: 1 }

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm
  },
  large: { minHeight: 48, paddingHorizontal: 10 },
  label: { flexShrink: 1, textAlign: 'center' },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }
})
