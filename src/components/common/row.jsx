import { StyleSheet, View } from 'react-native'
import { spacing } from '#src/styles/spacing.js'

/** Lays its children out horizontally. With `wrap`, they flow onto more lines at large text sizes. */
export function Row ({ gap = spacing.sm, wrap = false, spread = false, style, ...props }) {
  return <View style={[styles.row, { columnGap: gap }, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' }
})
