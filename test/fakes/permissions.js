const RESULTS = { UNAVAILABLE: 'unavailable', BLOCKED: 'blocked', DENIED: 'denied', GRANTED: 'granted', LIMITED: 'limited' }
const PERMISSIONS = { IOS: { MICROPHONE: 'ios.permission.MICROPHONE' }, ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' } }
const STATES = ['granted', 'undetermined', 'denied', 'blocked']

/** One system permission. It starts as 'granted'. */
export function createFakePermission ({ platform }) {
  let state = 'granted'
  let requestCount = 0

  return {
    /** 'undetermined': the user accepts the next prompt. 'denied': the user refuses it. 'blocked': no prompt appears. */
    set (newState) {
      if (!STATES.includes(newState)) throw new Error(`Invalid permission state "${newState}": expected ${STATES.join(', ')}`)
      state = newState
    },
    get: () => state,
    isGranted: () => state === 'granted',
    getRequestCount: () => requestCount,

    check () {
      if (state === 'granted') return RESULTS.GRANTED
      // Android reveals 'blocked' only in response to a request.
      return state === 'blocked' && platform === 'ios' ? RESULTS.BLOCKED : RESULTS.DENIED
    },

    request () {
      requestCount++
      if (state === 'undetermined') state = 'granted'
      // iOS prompts only once.
      if (state === 'denied' && platform === 'ios') state = 'blocked'
      return state
    }
  }
}

/** Stand-in for react-native-permissions. */
export function createFakePermissions ({ platform, microphonePermission, notificationPermission, onOpenSettings }) {
  const microphoneName = platform === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO

  return {
    PERMISSIONS,
    RESULTS,
    check: name => name === microphoneName ? microphonePermission.check() : RESULTS.UNAVAILABLE,
    request: name => name === microphoneName ? microphonePermission.request() : RESULTS.UNAVAILABLE,
    checkNotifications: () => ({ status: notificationPermission.check(), settings: {} }),
    requestNotifications: () => ({ status: notificationPermission.request(), settings: {} }),
    openSettings: () => { onOpenSettings() }
  }
}
