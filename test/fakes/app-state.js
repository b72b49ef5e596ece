/** The app's visibility, and the stand-in for React Native's AppState. `events` is the device's emitter. */
export function createFakeApp ({ events }) {
  let currentState = 'active'

  return {
    getState: () => currentState,

    /** `state` is 'active', 'background' or, on iOS, 'inactive'. It persists across launches. */
    setState (state) {
      if (state === currentState) return
      currentState = state
      events.emit('appStateChange', state)
    },

    createModule: appProcess => ({
      get currentState () { return currentState },
      addEventListener: (eventName, listener) => appProcess.subscribe(events, eventName === 'change' ? 'appStateChange' : eventName, listener)
    })
  }
}
