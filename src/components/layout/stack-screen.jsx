import { useEffect } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { ScreenEnteredContext, ScreenFocusContext } from '#src/hooks/use-screen-focus.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { useTransitionTiming } from '#src/hooks/use-transition-timing.js'
import { SLIDE_TIMING } from '#src/styles/motion.js'

const EDGE_WIDTH = 20
const SWIPE_PROJECTION_SECONDS = 0.2

/** One screen of the stack. It slides from the right, or from the bottom if it `isModal`. */
export function StackScreen ({ locationKey, isFocused, isEntering, isLeaving, isModal, canSwipeBack, onSwipeBack, onSlideEnd, children }) {
  const { colors } = useTheme()
  const { width, height } = useWindowDimensions()
  const timing = useTransitionTiming()
  // 0 is on screen and 1 is off screen.
  const offset = useSharedValue(isEntering ? 1 : 0)

  useEffect(() => {
    offset.value = withTiming(isLeaving ? 1 : 0, timing, () => scheduleOnRN(onSlideEnd, locationKey, isLeaving))
  }, [offset, timing, locationKey, isLeaving, onSlideEnd])

  const edgeSwipe = Gesture.Pan()
    .enabled(canSwipeBack)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => {
      offset.value = Math.max(0, translationX / width)
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && translationX + velocityX * SWIPE_PROJECTION_SECONDS > width / 2) scheduleOnRN(onSwipeBack)
      else offset.value = withTiming(0, SLIDE_TIMING)
    })

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [isModal ? { translateY: offset.value * height } : { translateX: offset.value * width }]
  }))

  return (
    <GestureDetector gesture={edgeSwipe} touchAction='pan-y'>
      <Animated.View aria-hidden={!isFocused} style={[styles.screen, { backgroundColor: colors.background, pointerEvents: isFocused ? 'auto' : 'none' }, animatedStyle]}>
        <ScreenFocusContext value={isFocused}>
          <ScreenEnteredContext value={!isEntering}>{children}</ScreenEnteredContext>
        </ScreenFocusContext>
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  screen: StyleSheet.absoluteFill
})
