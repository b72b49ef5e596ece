import Slider from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'
import { useHasScreenEntered } from '#src/hooks/use-screen-focus.js'
import { useServices } from '#src/hooks/use-services.js'

// The native slider has a fixed height of 18 to 40 points.
const SCALE_Y = 7
// Android's SeekBar insets its track by this much at each end.
const ANDROID_TRACK_INSET = 16

/** An invisible slider from 0 to 1, stretched to take the touches of its whole parent. */
export function SliderOverlay (props) {
  const { platformName } = useServices()
  const style = [styles.slider, platformName === 'android' && styles.androidSlider]

  // The slider measures its position on mount, so the screen must have stopped moving.
  if (!useHasScreenEntered()) return null

  return (
    <View style={styles.area}>
      <Slider style={style} tapToSeek minimumTrackTintColor='transparent' maximumTrackTintColor='transparent' thumbTintColor='transparent' {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, justifyContent: 'center', overflow: 'hidden' },
  // An opacity of 0.01 or less would disable touches on iOS.
  slider: { opacity: 0.02, transform: [{ scaleY: SCALE_Y }] },
  androidSlider: { marginHorizontal: -ANDROID_TRACK_INSET }
})
