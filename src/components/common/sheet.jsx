import { useEffect, useRef } from 'react'
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '#src/hooks/use-services.js'
import { useCloseSheet } from '#src/hooks/use-sheet.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { Button, ButtonRow, growStyle } from './button.jsx'
import { Text } from './text.jsx'

/**
 * The frame of a bottom sheet, for an element passed to showSheet. `actions` holds the props of the
 * buttons after the closing one. Unless it `isDismissible`, a tap outside only hides the keyboard.
 */
export function Sheet ({ title, message, actions = [], closeLabel = 'Cancel', isDismissible = true, hasTextField = false, children }) {
  const { colors } = useTheme()
  const { systemUi } = useServices()
  const insets = useSafeAreaInsets()
  const closeSheet = useCloseSheet()
  const titleRef = useRef(null)

  useEffect(() => {
    // A text field takes the focus by itself.
    if (!hasTextField) systemUi.moveAccessibilityFocus(titleRef.current)
  }, [systemUi, hasTextField])

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} style={[styles.outside, { minHeight: insets.top + spacing.base }]} onPress={isDismissible ? closeSheet : Keyboard.dismiss} />
      <View
        role='dialog'
        aria-label={title}
        aria-modal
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
