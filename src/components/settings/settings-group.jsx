import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '#src/components/common/text.jsx'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'

/** A frame with its title set into the top border, and a divider between its rows. */
export function SettingsGroup ({ title, children }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.group, { borderColor: colors.border }]}>
      <Text role='heading' variant='label' color='textSecondary' style={[styles.title, { backgroundColor: colors.background }]}>{title}</Text>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && { borderTopWidth: 1, borderColor: colors.divider }}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, paddingHorizontal: spacing.md },
  title: { alignSelf: 'flex-start', marginTop: -9, marginBottom: -6, marginLeft: -6, paddingHorizontal: 6 }
})
