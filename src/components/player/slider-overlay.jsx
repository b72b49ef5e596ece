import Slider from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'
import { useHasScreenEntered } from '#src/hooks/use-screen-focus.js'

// The native slider has a fixed height of 18 to 40 points.
const SCALE_Y = 7

/** An invisible slider from 0 to 1, stretched to take the touches of its whole parent. */
export function SliderOverlay (props) {
  // The slider measures its position on mount, so the screen must have stopped moving.
  if (!useHasScreenEntered()) return null

  return (
    <View style={styles.area}>
      <Slider style={styles.slider} tapToSeek minimumTrackTintColor='transparent' maximumTrackTintColor='transparent' thumbTintColor='transparent' {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, justifyContent: 'center', overflow: 'hidden' },
  // An opacity of 0.01 or less would disable touches on iOS.
  slider: { opacity: 0.02, transform: [{ scaleY: SCALE_Y }] }
})
