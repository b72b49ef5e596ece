import { Path } from 'react-native-svg'
import { useTheme } from '#src/hooks/use-theme.js'

export const PLAYHEAD_HANDLE_SIZE = 10

/** Draws, inside an Svg, a line from `top` down to a square handle that ends at `bottom`. */
export function Playhead ({ x, top, bottom }) {
  const { colors } = useTheme()
  const size = PLAYHEAD_HANDLE_SIZE
  return <Path d={`M${x - 1} ${top}h2V${bottom}h-2zM${x - size / 2} ${bottom - size}h${size}v${size}h-${size}z`} fill={colors.accent} />
}
