/** Adapter for the back button, screen readers and haptics. */
export function createSystemUi ({ BackHandler, AccessibilityInfo, haptics }) {
  return {
    /** Replaces the back button's default action until the returned function is called. */
    onBackPress (listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener()
        return true
      })
      return () => subscription.remove()
    },

    announce: message => AccessibilityInfo.announceForAccessibility(message),
    moveAccessibilityFocus: hostInstance => AccessibilityInfo.sendAccessibilityEvent(hostInstance, 'focus'),

    /** Not for use during a recording: the microphone picks up the vibration. */
    triggerHaptic: () => haptics.trigger('impactLight')
  }
}
