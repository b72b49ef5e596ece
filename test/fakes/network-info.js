// @react-native-community/netinfo 12. On iOS the package probes a Google URL unless `configure` turned that off
// before its first use. The fake logs that probe and never sends it.

const DEFAULT_CONFIGURATION = {
  reachabilityUrl: 'https://clients3.google.com/generate_204',
  reachabilityMethod: 'HEAD',
  reachabilityShouldRun: () => true,
  useNativeReachability: true
}

export function createFakeNetInfo ({ platform, getConnection, logRequest, isDisposed }) {
  const listeners = new Set()
  let configuration = DEFAULT_CONFIGURATION
  let isStarted = false

  const hasNativeReachability = () => platform === 'android' && configuration.useNativeReachability

  function getState () {
    const { type, isConnectionExpensive } = getConnection()
    const isConnected = type !== 'none'
    return {
      type,
      isConnected,
      isInternetReachable: isConnected && (hasNativeReachability() || configuration.reachabilityShouldRun()),
      details: isConnected ? { isConnectionExpensive } : null
    }
  }

  function probeReachability () {
    if (hasNativeReachability() || !getState().isInternetReachable) return
    logRequest({ method: configuration.reachabilityMethod, url: configuration.reachabilityUrl })
  }

  function start () {
    if (!isStarted) probeReachability()
    isStarted = true
  }

  function notifyListener (listener) {
    queueMicrotask(() => {
      if (!isDisposed() && listeners.has(listener)) listener(getState())
    })
  }

  async function fetchState () {
    start()
    return getState()
  }

  return {
    netInfo: {
      fetch: fetchState,
      refresh: fetchState,

      /** Removes all listeners, as the package does. */
      configure (overrides) {
        configuration = { ...DEFAULT_CONFIGURATION, ...overrides }
        listeners.clear()
        if (isStarted) probeReachability()
      },

      /** Reports the current state asynchronously, then every change. */
      addEventListener (listener) {
        start()
        listeners.add(listener)
        notifyListener(listener)
        return () => { listeners.delete(listener) }
      }
    },

    notifyListeners () {
      if (isStarted) probeReachability()
      listeners.forEach(notifyListener)
    }
  }
}
