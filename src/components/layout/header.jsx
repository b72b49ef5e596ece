import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'
import { IconButton } from '#src/components/common/button.jsx'
import { Text } from '#src/components/common/text.jsx'
import { useAccessibilityFocus } from '#src/hooks/use-accessibility-focus.js'
import { useHasScreenEntered, useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'

/** Takes a screen reader's focus when its screen comes to the top, as in a native navigation bar. */
function BackButton () {
  const navigate = useNavigate()
  const isFocused = useIsScreenFocused()
  const hasEntered = useHasScreenEntered()
  const buttonRef = useAccessibilityFocus(isFocused && hasEntered)
  return <IconButton ref={buttonRef} label='Back' icon='chevron-left' size={28} onPress={() => navigate(-1)} />
}

/** `content` replaces the title, and `children` are the trailing actions. */
export function Header ({ leading = <BackButton />, title, content, children }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.header, { borderColor: colors.divider }, !leading && styles.withoutLeading]}>
      {leading}
      <View style={styles.content}>
        {title ? <Text role='heading' variant='title' numberOfLines={1}>{title}</Text> : content}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingRight: 6, flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  withoutLeading: { paddingLeft: spacing.base },
  content: { flex: 1 }
})
