import { G, Path, Rect, Text as SvgText } from 'react-native-svg'
import { useTheme } from '#src/hooks/use-theme.js'
import { fonts } from '#src/styles/typography.js'
import { layOutFlags } from './flag-layout.js'
import { createTicksPath } from './waveform-path.js'

export const FLAG_HEIGHT = 16
const SHORT_TICK_HEIGHT = 5

/** Draws, inside an Svg, the markers between `startMs` and `endMs`. Those with no room for a flag get a short tick. */
export function MarkerFlags ({ markers, startMs, endMs, width, height }) {
  const { colors } = useTheme()
  const { flags, tickPositions } = layOutFlags({ markers, startMs, endMs, width })
  const path = createTicksPath({ positions: flags.map(flag => flag.x), top: 0, height }) +
    createTicksPath({ positions: tickPositions, top: height - SHORT_TICK_HEIGHT, height: SHORT_TICK_HEIGHT })

  return (
    <G>
      <Path d={path} stroke={colors.textAccent} strokeWidth={1} />
      {flags.map(({ number, left, flagWidth }) => (
        <G key={number}>
          <Rect x={left} y={0} width={flagWidth} height={FLAG_HEIGHT} fill={colors.textAccent} />
          <SvgText x={left + flagWidth / 2} y={12} textAnchor='middle' fontFamily={fonts.semibold} fontSize={11} fill={colors.textOnAccent}>
            {String(number)}
          </SvgText>
        </G>
      ))}
    </G>
  )
}
