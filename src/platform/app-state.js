/** Adapter for React Native's AppState. */
export function createAppState ({ AppState }) {
  function subscribe (expectedState, listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === expectedState) listener()
    })
    return () => subscription.remove()
  }

  return {
    isActive: () => AppState.currentState === 'active',
    onForeground: listener => subscribe('active', listener),
    onBackground: listener => subscribe('background', listener)
  }
}
