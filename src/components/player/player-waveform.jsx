import { memo, useMemo } from 'react'
import { Path } from 'react-native-svg'
import { LEVEL_INTERVAL_MS, resampleLevels } from '#src/audio/levels.js'
import { createBarsPath, getReferenceDb } from '#src/components/waveform/waveform-path.js'
import { useTheme } from '#src/hooks/use-theme.js'

export const BAR_PITCH = 4

/** Draws, inside an Svg, the bars between `startMs` and `endMs`. It uses the overview until `levels` has loaded. */
export const PlayerWaveform = memo(function PlayerWaveform ({ overview, levels, durationMs, startMs, endMs, playedBarCount, width, top, height }) {
  const { colors } = useTheme()
  const overviewLevels = useMemo(() => atob(overview), [overview])
  const referenceDb = useMemo(() => getReferenceDb(overviewLevels), [overviewLevels])

  const bars = useMemo(() => {
    const isZoomed = endMs - startMs < durationMs
    const source = isZoomed && levels ? levels : overviewLevels
    const intervalMs = source === levels ? LEVEL_INTERVAL_MS : durationMs / source.length
    return resampleLevels(source.slice(Math.floor(startMs / intervalMs), Math.ceil(endMs / intervalMs)), Math.floor(width / BAR_PITCH))
  }, [levels, overviewLevels, durationMs, startMs, endMs, width])

  const layout = { referenceDb, pitch: width / bars.length, top, height }
  return (
    <>
      <Path d={createBarsPath({ ...layout, levels: bars.slice(0, playedBarCount) })} stroke={colors.accent} strokeWidth={2} />
      <Path d={createBarsPath({ ...layout, levels: bars.slice(playedBarCount), left: playedBarCount * layout.pitch })} stroke={colors.waveform} strokeWidth={2} />
    </>
  )
})
