import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useTheme } from '#src/hooks/use-theme.js'
import { spacing } from '#src/styles/spacing.js'
import { Button } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/** Fills a page that has no content. It shows `illustration` or `icon`; `action` holds a Button's props. */
export function EmptyState ({ illustration, icon, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration ?? <Icon name={icon} size={48} color='textSecondary' />}
      <Text role='heading' variant='title' style={styles.text}>{title}</Text>
      <Text color='textSecondary' style={[styles.text, styles.message]}>{message}</Text>
      {action && <Button style={styles.action} isLarge {...action} />}
    </View>
  )
}

export function LoadingState ({ message }) {
  const { colors } = useTheme()
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} color={colors.textSecondary} />
      <Text color='textSecondary' style={styles.text}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg, gap: spacing.md },
  text: { textAlign: 'center' },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg }
})
