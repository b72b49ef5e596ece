import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { resampleLevels } from '#src/audio/levels.js'
import { clamp } from '#src/common/math.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { createBarsPath, createTicksPath, getReferenceDb } from './waveform-path.js'

const HEIGHT = 16
const BAR_PITCH = 4
// Above this, full-height ticks would hide the waveform.
const MAX_FULL_TICK_COUNT = 30

/** The small waveform of a Library row. `overview` is base64. */
export const OverviewWaveform = memo(function OverviewWaveform ({ overview, markerPositions, durationMs }) {
  const { colors } = useTheme()
  const width = useWindowDimensions().width - 2 * spacing.base
  const levels = resampleLevels(atob(overview), Math.floor(width / BAR_PITCH))
  const tickHeight = markerPositions.length > MAX_FULL_TICK_COUNT ? 2 : HEIGHT
  const positions = markerPositions.map(positionMs => clamp(positionMs / durationMs * width, 1, width - 1))

  return (
    <View aria-hidden>
      <Svg width='100%' height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`} preserveAspectRatio='none'>
        <Path d={createBarsPath({ levels, referenceDb: getReferenceDb(levels), pitch: width / levels.length, height: HEIGHT })} stroke={colors.waveform} strokeWidth={2} />
        <Path d={createTicksPath({ positions, top: HEIGHT - tickHeight, height: tickHeight })} stroke={colors.text} strokeWidth={2} />
      </Svg>
    </View>
  )
})
