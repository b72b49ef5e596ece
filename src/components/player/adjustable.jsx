import { View } from 'react-native'

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Presents a time to screen readers as a slider. `onStep` receives 1 or -1. */
export function Adjustable ({ label, valueMs, durationMs, text, onStep, ...props }) {
  return (
    <View
      accessible
      // React Native does not map role='slider' to the iOS adjustable trait.
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={Math.floor(valueMs / 1000)}
      aria-valuetext={text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...props}
    />
  )
}
