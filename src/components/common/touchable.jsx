import { Pressable } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'

const PRESSED_OPACITY = 0.7
const DISABLED_OPACITY = 0.4

/** The base of every control. A pressed control gets a background, or fades if it `isFilled`. */
export function Touchable ({ isFilled = false, disabled = false, style, ...props }) {
  const { colors } = useTheme()
  const pressedStyle = isFilled ? { opacity: PRESSED_OPACITY } : { backgroundColor: colors.backgroundPressed }

  return (
    <Pressable
      role='button'
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && { opacity: DISABLED_OPACITY }]}
      {...props}
    />
  )
}
