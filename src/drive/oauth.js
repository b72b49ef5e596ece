// Google's OAuth flow for a public client: consent with PKCE, the code exchange and the refresh.

import { DriveError, parseJsonBody, rethrowNetworkError } from './errors.js'
import { encodeQueryString } from './query-string.js'

const SCOPE = 'https://www.googleapis.com/auth/drive.file'
const TRANSIENT_ERRORS = ['internal_failure', 'server_error', 'temporarily_unavailable']

function isRefusal (status, body) {
  return (status === 400 || status === 401) && typeof body?.error === 'string' && !TRANSIENT_ERRORS.includes(body.error)
}

export function createOAuth ({ http, consentBrowser, driveConfig, clientId, clock }) {
  const { authorizationEndpoint, tokenEndpoint, redirectUri } = driveConfig

  async function requestTokens (parameters, refusalCode) {
    const response = await http.sendRequest({
      method: 'POST',
      url: tokenEndpoint,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: encodeQueryString({ ...parameters, client_id: clientId })
    }).catch(rethrowNetworkError)

    const body = parseJsonBody(response)
    if (isRefusal(response.status, body)) throw new DriveError(refusalCode, `Token endpoint refused ${parameters.grant_type}: ${body.error}`)
    if (response.status !== 200 || !body?.access_token || !(body.expires_in > 0)) {
      throw new DriveError('server', `Token endpoint returned status ${response.status} without a token`)
    }

    return {
      scopes: body.scope?.split(' ') ?? [SCOPE],
      tokens: {
        accessToken: body.access_token,
        // A refresh response has no refresh_token.
        refreshToken: body.refresh_token ?? parameters.refresh_token,
        expiresAt: clock.getEpochMs() + body.expires_in * 1000
      }
    }
  }

  /** Resolves with `{ accessToken, refreshToken, expiresAt }`, or null if the user cancelled. */
  async function requestConsent () {
    const grant = await consentBrowser.requestAuthorizationCode({ clientId, redirectUri, scope: SCOPE, authorizationEndpoint, tokenEndpoint })
    if (!grant) return null

    const { scopes, tokens } = await requestTokens({
      grant_type: 'authorization_code',
      code: grant.authorizationCode,
      code_verifier: grant.codeVerifier,
      redirect_uri: redirectUri
    }, 'rejected')
    if (!scopes.includes(SCOPE)) throw new DriveError('scopeDenied', `Granted scopes [${scopes}] lack ${SCOPE}`)
    return tokens
  }

  async function refreshTokens (refreshToken) {
    return (await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }, 'reconnect')).tokens
  }

  return { requestConsent, refreshTokens }
}
