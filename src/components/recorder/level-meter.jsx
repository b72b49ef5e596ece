import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Row } from '#src/components/common/row.jsx'
import { SegmentBar } from '#src/components/common/segment-bar.jsx'
import { Text } from '#src/components/common/text.jsx'
import { spacing } from '#src/styles/spacing.js'

const RANGE_DB = 60
const SCALE_LABELS = ['-60', '-40', '-20', '0 dB']

const convertToFraction = decibels => Math.max(0, 1 + decibels / RANGE_DB)

function LevelBar () {
  const fraction = useSelector(state => convertToFraction(state.recorder.levelDb))
  const peakFraction = useSelector(state => convertToFraction(state.recorder.peakDb))
  return <SegmentBar accessible role='img' aria-label='Input level meter' fraction={fraction} peakFraction={peakFraction} />
}

export function LevelMeter () {
  return (
    <View style={styles.meter}>
      <LevelBar />
      <Row aria-hidden spread>
        {SCALE_LABELS.map(label => <Text key={label} variant='caption' color='textSecondary'>{label}</Text>)}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs }
})
