// react-native-app-auth 8's `authorize` with `skipCodeExchange`, and the system browser that it opens.

import { assertLoopbackUrl } from './loopback.js'

const POPUP_POLL_INTERVAL_MS = 200

// iOS has no distinct error code for a cancellation; only the AppAuth error number -3 identifies it.
const NATIVE_ERRORS = {
  ios: {
    code: 'authentication_failed',
    cancelMessage: 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'
  },
  android: { code: 'authentication_error', cancelMessage: 'User cancelled flow' }
}

function encodeBase64Url (bytes) {
  return btoa(String.fromCharCode(...bytes)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}

function createRandomString () {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)))
}

async function createCodeChallenge (codeVerifier) {
  return encodeBase64Url(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier))))
}

function validateConfiguration ({ serviceConfiguration, clientId, redirectUrl, skipCodeExchange }) {
  if (typeof serviceConfiguration?.authorizationEndpoint !== 'string' || typeof serviceConfiguration.tokenEndpoint !== 'string') {
    throw new Error('Config error: serviceConfiguration needs authorizationEndpoint and tokenEndpoint')
  }
  if (typeof clientId !== 'string') throw new Error('Config error: clientId must be a string')
  if (typeof redirectUrl !== 'string') throw new Error('Config error: redirectUrl must be a string')
  if (!skipCodeExchange) throw new Error('The fake implements only skipCodeExchange: true')
}

/** Loads the consent page and submits its form. An error page leaves the user only the option to cancel. */
async function submitConsentPage (url, { email, decision }) {
  const page = await fetch(url, { redirect: 'manual' })
  await page.text()
  if (!page.ok) return null
  const body = new URLSearchParams({ decision, ...(email && { email }) })
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' })
  await response.text()
  return response.headers.get('location')
}

/** A browser cannot follow the app's redirect scheme, so the local server posts the redirect URL to the opener. */
function openConsentPopup (url) {
  const { window } = globalThis
  const popup = window.open(`${url}&${new URLSearchParams({ opener_origin: window.location.origin })}`, 'consent', 'popup,width=440,height=640')
  if (!popup) throw new Error('The browser blocked the consent popup')

  return new Promise(resolve => {
    const timer = setInterval(() => popup.closed && finish(null), POPUP_POLL_INTERVAL_MS)
    const onMessage = event => event.source === popup && finish(event.data.redirectUrl)

    function finish (redirectUrl) {
      clearInterval(timer)
      window.removeEventListener('message', onMessage)
      popup.close()
      resolve(redirectUrl)
    }

    window.addEventListener('message', onMessage)
  })
}

/**
 * `openConsentPage(url, { email, decision })` resolves to the redirect URL, or to null if the user closed the page.
 * It defaults to a popup in the preview and to an HTTP form submission in Node.
 */
export function createFakeBrowser ({ platform = 'ios', openConsentPage = globalThis.document ? openConsentPopup : submitConsentPage } = {}) {
  const nativeErrors = NATIVE_ERRORS[platform]
  const openedUrls = []
  let selectedEmail = null
  let nextDecision = 'allow'

  const createError = (message, code = nativeErrors.code) => Object.assign(new Error(message), { code })

  async function authorize (configuration) {
    validateConfiguration(configuration)
    const { serviceConfiguration, clientId, redirectUrl, scopes = [], additionalParameters, usePKCE = true } = configuration
    assertLoopbackUrl(serviceConfiguration.authorizationEndpoint)

    const decision = nextDecision
    nextDecision = 'allow'
    const state = createRandomString()
    const codeVerifier = usePKCE ? createRandomString() : undefined
    const url = `${serviceConfiguration.authorizationEndpoint}?${new URLSearchParams({
      ...additionalParameters,
      client_id: clientId,
      redirect_uri: redirectUrl,
      response_type: 'code',
      scope: scopes.join(' '),
      state,
      ...(usePKCE && { code_challenge: await createCodeChallenge(codeVerifier), code_challenge_method: 'S256' })
    })}`
    openedUrls.push(url)

    const resultUrl = decision === 'cancel' ? null : await openConsentPage(url, { email: selectedEmail, decision })
    if (!resultUrl) throw createError(nativeErrors.cancelMessage)
    const result = new URL(resultUrl).searchParams
    if (result.has('error')) throw createError(result.get('error'), result.get('error'))
    if (result.get('state') !== state) throw createError('Response state param did not match request state')
    return { authorizationCode: result.get('code'), codeVerifier, scopes: result.get('scope')?.split(' ') ?? [], additionalParameters: {} }
  }

  return {
    authorize,

    /** Every authorization URL that was opened. */
    openedUrls,

    /** Selects the account for later sign-ins. The default is the server's first account. */
    selectAccount (email) { selectedEmail = email },

    /** The next sign-in is refused on the consent page: error code 'access_denied'. */
    denyNextConsent () { nextDecision = 'deny' },

    /** The next sign-in ends with the user closing the browser. */
    cancelNextConsent () { nextDecision = 'cancel' },

    /** The next sign-in succeeds without granting the Drive scope. */
    withholdNextScope () { nextDecision = 'allowWithoutDrive' }
  }
}
