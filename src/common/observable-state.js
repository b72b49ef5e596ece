/** Holds a service's immutable, serializable state. The store mirrors it through `subscribe`. */
export function createObservableState (initialState) {
  const listeners = new Set()
  let state = initialState

  return {
    getState: () => state,

    setState (changes) {
      state = { ...state, ...changes }
      for (const listener of [...listeners]) listener(state)
    },

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
