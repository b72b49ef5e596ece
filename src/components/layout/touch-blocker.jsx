import { StyleSheet, View } from 'react-native'

/** Covers its parent during a transition, so that the second half of a double tap presses nothing. */
export function TouchBlocker () {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />
}
