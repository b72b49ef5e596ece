// Shows one bottom sheet, and the toast, above the screens. The sheet is not a Modal: a Modal covers
// toasts, and on iOS one that is closing blocks the share sheet and the sign-in browser.

import { useCallback, useEffect, useRef, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useBackButton } from '#src/hooks/use-back-button.js'
import { CloseSheetContext, SheetPhaseContext, ShowSheetContext, UnderSheetContext } from '#src/hooks/use-sheet.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { useTransitionTiming } from '#src/hooks/use-transition-timing.js'
import { SLIDE_TIMING } from '#src/styles/motion.js'
import { ToastHost } from './toast-host.jsx'
import { TouchBlocker } from './touch-blocker.jsx'

function Scrim ({ isVisible }) {
  const { colors } = useTheme()
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }))

  useEffect(() => { opacity.value = withTiming(isVisible ? 1 : 0, SLIDE_TIMING) }, [opacity, isVisible])

  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]} />
}

function SheetSlide ({ sheetKey, isVisible, onSlideEnd, children }) {
  const { height } = useWindowDimensions()
  const timing = useTransitionTiming()
  // 0 is on screen and 1 is hidden. The slide is too short to move a tall sheet off screen.
  const offset = useSharedValue(1)
  const slideStyle = useAnimatedStyle(() => ({ opacity: offset.value === 1 ? 0 : 1, transform: [{ translateY: offset.value * height * 0.6 }] }))

  useEffect(() => {
    if (!isVisible) Keyboard.dismiss()
    offset.value = withTiming(isVisible ? 0 : 1, timing, () => scheduleOnRN(onSlideEnd, sheetKey, isVisible))
  }, [offset, timing, sheetKey, isVisible, onSlideEnd])

  return <Animated.View aria-hidden={!isVisible} style={[styles.fill, slideStyle]}>{children}</Animated.View>
}

export function SheetHost ({ children }) {
  const [sheet, setSheet] = useState(null)
  const nextKey = useRef(0)
  const isVisible = sheet !== null && sheet.phase !== 'closing'
  const sheetKey = sheet?.key

  const showSheet = useCallback(element => setSheet({ element, key: nextKey.current++, phase: 'opening' }), [])
  const closeSheet = useCallback(() => setSheet(current => current && current.key === sheetKey ? { ...current, phase: 'closing' } : current), [sheetKey])
  const endSlide = useCallback((key, hasOpened) => setSheet(current => {
    if (current?.key !== key) return current
    if (!hasOpened) return null
    return current.phase === 'opening' ? { ...current, phase: 'open' } : current
  }), [])

  useBackButton(isVisible, closeSheet)

  return (
    <ShowSheetContext value={showSheet}>
      {/* Without collapsable, each change of aria-hidden would detach and reattach every screen. */}
      <View aria-hidden={isVisible} collapsable={false} style={styles.fill}>
        <UnderSheetContext value={isVisible}>{children}</UnderSheetContext>
      </View>
      {/* Always mounted, because it does not detect a keyboard that was shown before its mount. */}
      <KeyboardAvoidingView behavior='padding' style={[styles.overlay, !sheet && styles.inert]}>
        {sheet && (
          <>
            <Scrim isVisible={isVisible} />
            <SheetSlide key={sheetKey} sheetKey={sheetKey} isVisible={isVisible} onSlideEnd={endSlide}>
              <SheetPhaseContext value={sheet.phase}>
                <CloseSheetContext value={closeSheet}>{sheet.element}</CloseSheetContext>
              </SheetPhaseContext>
            </SheetSlide>
            {sheet.phase !== 'open' && <TouchBlocker />}
          </>
        )}
      </KeyboardAvoidingView>
      <ToastHost isAtTop={isVisible} />
    </ShowSheetContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  inert: { pointerEvents: 'none' }
})
