import { StyleSheet } from 'react-native'
import { Icon } from './icon.jsx'
import { Row } from './row.jsx'
import { Text } from './text.jsx'

export function IconLabel ({ icon, label, color = 'textSecondary', variant = 'secondary', style }) {
  return (
    <Row gap={6} style={[styles.shrink, style]}>
      <Icon name={icon} size={15} color={color} />
      <Text variant={variant} color={color} style={styles.shrink}>{label}</Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 }
})
