import { StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ThemeContext } from '#src/hooks/use-theme.js'
import { darkTheme, lightTheme } from '#src/styles/themes.js'

/** The providers that work without the services: gestures, safe areas and the system's theme. */
export function AppFrame ({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 }
})
