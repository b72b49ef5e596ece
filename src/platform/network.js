import { createObservableState } from '#src/common/observable-state.js'

const UNMETERED_TYPES = ['wifi', 'ethernet']

function classifyConnection ({ type, isConnected, details }) {
  if (isConnected === false || type === 'none') return 'offline'
  if (type === 'vpn') return details?.isConnectionExpensive ? 'cellular' : 'wifi'
  // An unknown type counts as cellular, so that "Wi-Fi only" never spends mobile data.
  return UNMETERED_TYPES.includes(type) ? 'wifi' : 'cellular'
}

/** Adapter for NetInfo. State: `{ connection: 'wifi' | 'cellular' | 'offline' }`. It sends no request of its own. */
export function createNetwork ({ netInfo }) {
  // This must precede every other NetInfo call: by default it polls a Google URL on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false })

  const { getState, setState, subscribe } = createObservableState({ connection: 'offline' })

  function updateConnection (netInfoState) {
    const connection = classifyConnection(netInfoState)
    if (connection !== getState().connection) setState({ connection })
  }

  netInfo.addEventListener(updateConnection)

  return { getState, subscribe, refreshConnection: async () => updateConnection(await netInfo.refresh()) }
}
