import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { formatDuration } from '#src/common/format.js'
import { Text } from '#src/components/common/text.jsx'
import { spacing } from '#src/styles/spacing.js'

const MAX_FONT_SIZE = 77
// The display font's advance width, in ems.
const CHARACTER_WIDTH = 7 / 11
const TENTHS_SCALE = 3 / 7

export function RecorderTimer ({ color }) {
  const positionMs = useSelector(state => state.recorder.positionMs)
  const { width, height } = useWindowDimensions()
  const time = formatDuration(positionMs)
  const emCount = (time.length + 2 * TENTHS_SCALE) * CHARACTER_WIDTH
  const fontSize = Math.floor(Math.min(MAX_FONT_SIZE, height / 10, (width - 2 * spacing.lg) / emCount))

  return (
    <Text role='timer' aria-label={`Elapsed time ${time}`} variant='timer' color={color} allowFontScaling={false} style={[styles.timer, { fontSize, lineHeight: fontSize * 1.2 }]}>
      {time}
      <Text variant='timer' color={color} allowFontScaling={false} style={{ fontSize: fontSize * TENTHS_SCALE, lineHeight: fontSize * 1.2 }}>
        .{Math.floor(positionMs / 100) % 10}
      </Text>
    </Text>
  )
}

const styles = StyleSheet.create({
  timer: { textAlign: 'center' }
})
