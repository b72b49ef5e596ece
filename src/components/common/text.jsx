import { Text as NativeText } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'
import { getMaxFontScale, textVariants } from '#src/styles/typography.js'

const SHADOW_ALPHA = '59'

/** `variant` names a text variant and `color` a theme token. */
export function Text ({ variant = 'body', color = 'text', style, ...props }) {
  const { colors, hasTextShadow } = useTheme()
  const shadowStyle = hasTextShadow && color !== 'textOnAccent' && {
    textShadowColor: colors[color] + SHADOW_ALPHA,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: variant === 'timer' ? 12 : 6
  }

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // The layout is left to right, also for a name in a right-to-left script.
      style={[textVariants[variant], { color: colors[color], textAlign: 'left' }, shadowStyle, style]}
      {...props}
    />
  )
}
