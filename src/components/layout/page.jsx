import { ScrollView, StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsScreenFocused } from '#src/hooks/use-screen-focus.js'
import { useTheme } from '#src/hooks/use-theme.js'

/** Keeps a screen inside the safe area. `bottomBar` extends under the home indicator and pads itself. */
export function Page ({ bottomBar, children }) {
  const { statusBarStyle } = useTheme()
  const insets = useSafeAreaInsets()
  const isFocused = useIsScreenFocused()

  return (
    <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: bottomBar ? 0 : insets.bottom }]}>
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {children}
      {bottomBar}
    </View>
  )
}

/** Content that fills the page, and scrolls when it does not fit. */
export function PageScrollView ({ contentStyle, children }) {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps='handled' style={styles.fill} contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 }
})
