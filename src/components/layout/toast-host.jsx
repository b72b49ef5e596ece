import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { Icon } from '#src/components/common/icon.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useServices } from '#src/hooks/use-services.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { toastDismissed } from '#src/store/toast.js'
import { FADE_TIMING } from '#src/styles/motion.js'
import { spacing } from '#src/styles/spacing.js'

const BASE_DURATION_MS = 2500
const DURATION_PER_CHARACTER_MS = 50
// Clears the tallest bottom bar, the Recorder's controls.
const BOTTOM_OFFSET = 144

function Toast ({ message, tone, isAtTop }) {
  const { colors } = useTheme()
  const { clock, appState } = useServices()
  const insets = useSafeAreaInsets()
  const dispatch = useDispatch()
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }))
  const isError = tone === 'error'
  const position = isAtTop ? { top: insets.top + spacing.sm } : { bottom: insets.bottom + BOTTOM_OFFSET }
  useAnnouncement(message)

  useEffect(() => {
    opacity.value = withTiming(1, FADE_TIMING)
    // A toast that is raised in the background stays until the app is active.
    const timerId = clock.setInterval(() => {
      if (appState.isActive()) dispatch(toastDismissed())
    }, BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS)
    return () => clock.clearInterval(timerId)
  }, [clock, appState, dispatch, opacity, message])

  return (
    <Animated.View role='alert' style={[styles.toast, position, { backgroundColor: isError ? colors.error : colors.toggleActive }, fadeStyle]}>
      <Icon name={isError ? 'alert-circle-outline' : 'information-outline'} size={18} color='textInverse' />
      <Text variant='secondary' color='textInverse' style={styles.message}>{message}</Text>
    </Animated.View>
  )
}

export function ToastHost ({ isAtTop }) {
  const toast = useSelector(state => state.toast)
  return toast && <Toast key={toast.id} message={toast.message} tone={toast.tone} isAtTop={isAtTop} />
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.base,
    right: spacing.base,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none'
  },
  message: { flex: 1 }
})
