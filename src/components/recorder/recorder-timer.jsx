import { StyleSheet, useWindowDimensions, View } from 'react-native'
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

  const renderDigits = (digits, size) => <Text variant='timer' color={color} allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.2 }}>{digits}</Text>

  return (
    <View accessible role='timer' aria-label={`Elapsed time ${time}`} style={styles.timer}>
      {renderDigits(time, fontSize)}
      {renderDigits(`.${Math.floor(positionMs / 100) % 10}`, fontSize * TENTHS_SCALE)}
    </View>
  )
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' }
})
