import { useEffect, useEffectEvent, useRef } from 'react'
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocation } from 'react-router-native'
import { useAccessibilityFocus } from '#src/hooks/use-accessibility-focus.js'
import { useCloseSheet, useSheetPhase } from '#src/hooks/use-sheet.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { Button, ButtonRow, growStyle } from './button.jsx'
import { Text } from './text.jsx'

function useNavigationListener (listener) {
  const { key } = useLocation()
  const initialKey = useRef(key)
  const handleNavigation = useEffectEvent(listener)

  useEffect(() => {
    if (key !== initialKey.current) handleNavigation()
  }, [key])
}

/**
 * The frame of a bottom sheet, for an element passed to showSheet. `actions` holds the props of the
 * buttons after the closing one. Unless it `isDismissible`, a tap outside only hides the keyboard.
 */
export function Sheet ({ title, message, actions = [], closeLabel = 'Cancel', isDismissible = true, hasTextField = false, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const closeSheet = useCloseSheet()
  const phase = useSheetPhase()
  // A text field takes the focus by itself.
  const titleRef = useAccessibilityFocus(phase === 'open' && !hasTextField)

  useEffect(() => {
    if (!hasTextField) Keyboard.dismiss()
  }, [hasTextField])

  // The shortcut or an automatic stop can navigate under a sheet. Only one with unsaved text stays open.
  useNavigationListener(() => {
    if (isDismissible || !hasTextField) closeSheet()
  })

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} style={[styles.outside, { minHeight: insets.top + spacing.base }]} onPress={isDismissible ? closeSheet : Keyboard.dismiss} />
      <View
        role='dialog'
        aria-label={title}
        aria-modal
        // Keeps the children inside this native view, so that the escape gesture reaches it.
        collapsable={false}
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { backgroundColor: colors.overlay, borderColor: colors.border, paddingBottom: insets.bottom + spacing.md }]}
      >
        <ScrollView bounces={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
          <Text ref={titleRef} role='heading' variant='title' numberOfLines={2}>{title}</Text>
          {message ? <Text variant='secondary' color='textSecondary'>{message}</Text> : null}
          {children}
        </ScrollView>
        <ButtonRow style={styles.actions}>
          <Button label={closeLabel} isLarge style={growStyle} onPress={closeSheet} />
          {actions.map(action => <Button key={action.label} variant='primary' isLarge style={styles.mainAction} {...action} />)}
        </ButtonRow>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopWidth: 1 },
  content: { padding: spacing.base, paddingTop: spacing.lg, gap: spacing.sm },
  actions: { paddingHorizontal: spacing.base },
  mainAction: { flexGrow: 2, flexShrink: 1 }
})
