// Shows one bottom sheet, and the toast, above the screens. The sheet is not a Modal: a Modal covers
// toasts, and on iOS one that is closing blocks the share sheet and the sign-in browser.

import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useLocation } from 'react-router-native'
import { useBackButton } from '#src/hooks/use-back-button.js'
import { CloseSheetContext, ShowSheetContext } from '#src/hooks/use-sheet.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { SLIDE_DURATION_MS } from '#src/styles/spacing.js'
import { ToastHost } from './toast-host.jsx'

const TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }

function SheetOverlay ({ isOpen, onClosed, children }) {
  const { colors } = useTheme()
  const { height } = useWindowDimensions()
  const visibility = useSharedValue(0)

  const animateVisibility = useEffectEvent(target => {
    if (target === 0) Keyboard.dismiss()
    visibility.value = withTiming(target, TIMING, isFinished => {
      if (isFinished && target === 0) scheduleOnRN(onClosed)
    })
  })
  useEffect(() => animateVisibility(isOpen ? 1 : 0), [isOpen])

  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.value }))
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - visibility.value) * height * 0.6 }] }))

  return (
    <View aria-hidden={!isOpen} style={[styles.overlay, !isOpen && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]} />
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <Animated.View style={[styles.fill, slideStyle]}>{children}</Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}

export function SheetHost ({ children }) {
  const [sheet, setSheet] = useState(null)
  const nextKey = useRef(0)
  const { key: locationKey } = useLocation()
  const isOpen = sheet?.isOpen ?? false
  const sheetKey = sheet?.key

  const showSheet = useCallback(element => setSheet({ element, key: nextKey.current++, isOpen: true }), [])
  const closeSheet = useCallback(() => setSheet(current => current?.key === sheetKey ? current && { ...current, isOpen: false } : current), [sheetKey])
  const removeClosedSheet = useCallback(() => setSheet(current => current?.isOpen ? current : null), [])

  useBackButton(isOpen, closeSheet)
  // A sheet belongs to the screen that opened it.
  useEffect(() => setSheet(current => current && { ...current, isOpen: false }), [locationKey])

  return (
    <ShowSheetContext value={showSheet}>
      <View aria-hidden={isOpen} style={styles.fill}>{children}</View>
      {sheet && (
        <SheetOverlay isOpen={isOpen} onClosed={removeClosedSheet}>
          <CloseSheetContext key={sheetKey} value={closeSheet}>{sheet.element}</CloseSheetContext>
        </SheetOverlay>
      )}
      <ToastHost isAtTop={isOpen} />
    </ShowSheetContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  inert: { pointerEvents: 'none' }
})
