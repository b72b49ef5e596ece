import { StyleSheet, TextInput } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'
import { MIN_TOUCH_SIZE, spacing } from '#src/styles/spacing.js'
import { getMaxFontScale, textVariants } from '#src/styles/typography.js'

export function TextField ({ label, isInvalid = false, style, ...props }) {
  const { colors } = useTheme()
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text, backgroundColor: colors.background, borderColor: isInvalid ? colors.error : colors.textSecondary }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize
  }
})
