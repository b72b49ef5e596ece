import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { ScreenEnteredContext, ScreenFocusContext } from '#src/hooks/use-screen-focus.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SLIDE_DURATION_MS } from '#src/styles/spacing.js'

const EDGE_WIDTH = 20
const SWIPE_PROJECTION_SECONDS = 0.2
const TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }

/** One screen of the stack. It slides from the right, or from the bottom if it `isModal`. */
export function StackScreen ({ isFocused, isPushed, isLeaving, isModal, canSwipeBack, onSwipeBack, onLeft, children }) {
  const { colors } = useTheme()
  const { width, height } = useWindowDimensions()
  const [hasEntered, setHasEntered] = useState(!isPushed)
  // 0 is on screen and 1 is off screen.
  const offset = useSharedValue(isPushed ? 1 : 0)

  const animateOffset = useEffectEvent(target => {
    offset.value = withTiming(target, TIMING, isFinished => {
      if (target === 0) scheduleOnRN(setHasEntered, true)
      else if (isFinished) scheduleOnRN(onLeft)
    })
  })
  useEffect(() => animateOffset(isLeaving ? 1 : 0), [isLeaving])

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
      else offset.value = withTiming(0, { duration: SLIDE_DURATION_MS })
    })

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [isModal ? { translateY: offset.value * height } : { translateX: offset.value * width }]
  }))

  return (
    <GestureDetector gesture={edgeSwipe} touchAction='pan-y'>
      <Animated.View aria-hidden={!isFocused} style={[styles.screen, { backgroundColor: colors.background, pointerEvents: isFocused ? 'auto' : 'none' }, animatedStyle]}>
        <ScreenFocusContext value={isFocused}>
          <ScreenEnteredContext value={hasEntered}>{children}</ScreenEnteredContext>
        </ScreenFocusContext>
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  screen: StyleSheet.absoluteFill
})
