import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { clamp } from '#src/common/math.js'
import { useTheme } from '#src/hooks/use-theme.js'

const SEGMENT_COUNT = 40
const HEIGHT = 10

const countSegments = fraction => Math.round(clamp(fraction, 0, 1) * SEGMENT_COUNT)

function createSegmentsPath (startIndex, endIndex) {
  let path = ''
  for (let index = startIndex; index < endIndex; index++) path += `M${index} 0h0.8v1h-0.8z`
  return path
}

const TRACK_PATH = createSegmentsPath(0, SEGMENT_COUNT)

/** A bar that is lit up to `fraction`, and at one more segment for `peakFraction`. */
export function SegmentBar ({ fraction, peakFraction = 0, ...props }) {
  const { colors } = useTheme()
  const peakCount = countSegments(peakFraction)
  const litPath = createSegmentsPath(0, countSegments(fraction)) + createSegmentsPath(Math.max(0, peakCount - 1), peakCount)

  return (
    <View {...props}>
      <Svg width='100%' height={HEIGHT} viewBox={`0 0 ${SEGMENT_COUNT - 0.2} 1`} preserveAspectRatio='none'>
        <Path d={TRACK_PATH} fill={colors.track} />
        <Path d={litPath} fill={colors.accent} />
      </Svg>
    </View>
  )
}

export function ProgressBar ({ fraction, label }) {
  return (
    <SegmentBar
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      fraction={fraction}
    />
  )
}
