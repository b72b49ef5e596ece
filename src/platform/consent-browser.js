// react-native-app-auth has no error code for a dismissed browser. Android's message says "cancelled"
// or "Data intent is null", and iOS's names AppAuth's error -3.
const CANCELLATION_PATTERN = /cancel|data intent is null|appauth\.general\D*-3\b/i

/** Adapter for react-native-app-auth, which opens the system browser and generates the PKCE verifier and `state`. */
export function createConsentBrowser ({ authorize }) {
  /** Resolves with `{ authorizationCode, codeVerifier }`, or null if the user cancelled or denied access. */
  async function requestAuthorizationCode ({ clientId, redirectUri, scope, authorizationEndpoint, tokenEndpoint }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId,
        redirectUrl: redirectUri,
        scopes: [scope],
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        additionalParameters: { prompt: 'select_account' },
        usePKCE: true,
        useNonce: false,
        skipCodeExchange: true
      })
      return { authorizationCode, codeVerifier }
    } catch (error) {
      if (error.code === 'access_denied' || CANCELLATION_PATTERN.test(error.message)) return null
      throw error
    }
  }

  return { requestAuthorizationCode }
}
