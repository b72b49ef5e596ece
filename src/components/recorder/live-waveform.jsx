import { useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'
import { LEVEL_INTERVAL_MS } from '#src/audio/levels.js'
import { FLAG_HEIGHT, MarkerFlags } from '#src/components/waveform/marker-flags.jsx'
import { Playhead, PLAYHEAD_HANDLE_SIZE } from '#src/components/waveform/playhead.jsx'
import { createBarsPath } from '#src/components/waveform/waveform-path.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'

const BAR_PITCH = 5
const PLAYHEAD_FRACTION = 0.8
const REFERENCE_DB = -6

/** The last few seconds of input, scrolling left from a fixed playhead. */
export function LiveWaveform ({ markers, height }) {
  const { colors } = useTheme()
  const recentLevels = useSelector(state => state.recorder.recentLevels)
  const positionMs = useSelector(state => state.recorder.positionMs)
  const width = useWindowDimensions().width - 2 * spacing.base

  const barCount = Math.floor(width * PLAYHEAD_FRACTION / BAR_PITCH)
  const playheadX = barCount * BAR_PITCH
  const levels = recentLevels.slice(-barCount)
  const startMs = (Math.floor(positionMs / LEVEL_INTERVAL_MS) + 1 - barCount) * LEVEL_INTERVAL_MS
  const top = FLAG_HEIGHT + spacing.xs
  const barsHeight = height - top - PLAYHEAD_HANDLE_SIZE
  const barsPath = createBarsPath({ levels, referenceDb: REFERENCE_DB, pitch: BAR_PITCH, height: barsHeight, top, left: playheadX - levels.length * BAR_PITCH })

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path d={`M0 ${top + barsHeight / 2}H${width}`} stroke={colors.border} strokeDasharray='3 3' />
        <Path d={barsPath} stroke={colors.accent} strokeWidth={3} />
        <MarkerFlags markers={markers} startMs={startMs} endMs={startMs + width / BAR_PITCH * LEVEL_INTERVAL_MS} width={width} height={top + barsHeight} />
        <Playhead x={playheadX + 1} top={top} bottom={height} />
      </Svg>
    </View>
  )
}
