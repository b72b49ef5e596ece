import { StyleSheet } from 'react-native'
import { spacing } from '#src/styles/spacing.js'
import { Text } from './text.jsx'

export function SectionLabel ({ children, variant = 'label' }) {
  return <Text role='heading' variant={variant} color='textSecondary' style={styles.label}>{children}</Text>
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.base, paddingTop: spacing.base, paddingBottom: spacing.xs }
})
