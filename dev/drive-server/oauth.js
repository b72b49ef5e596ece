// The authorization-code flow with PKCE for public clients. A grant is `{ account, clientId, scope }`.

import { createHash, randomUUID } from 'node:crypto'
import { isLoopbackUrl } from '#test/fakes/loopback.js'
import { CLIENT_IDS, DRIVE_SCOPE, getAccount } from './accounts.js'
import { renderConsentPage, renderErrorPage, renderRedirectPage } from './consent-page.js'
import { ApiError, createEmptyResponse, createJsonResponse, createTextResponse } from './responses.js'

const CODE_VERIFIER_PATTERN = /^[A-Za-z0-9\-._~]{43,128}$/

const createOAuthError = (error, description, status = 400) => createJsonResponse({ error, error_description: description }, status)

function parseForm ({ headers, body }) {
  return new URLSearchParams(headers['content-type']?.startsWith('application/x-www-form-urlencoded') ? body.toString() : '')
}

export function createOAuth ({ options, redirectUri, onRevoke }) {
  const codes = new Map()
  const refreshTokens = new Map()
  const accessTokens = new Map()

  function findRequestProblem (query) {
    if (!Object.values(CLIENT_IDS).includes(query.get('client_id'))) return `invalid_client: unknown client_id ${query.get('client_id')}`
    if (query.get('redirect_uri') !== redirectUri) return `redirect_uri_mismatch: expected ${redirectUri}`
    if (query.get('response_type') !== 'code') return 'invalid_request: response_type must be code'
    if (query.get('scope') !== DRIVE_SCOPE) return `invalid_scope: expected ${DRIVE_SCOPE}`
    if (!query.get('code_challenge') || query.get('code_challenge_method') !== 'S256') return 'invalid_request: an S256 code_challenge is required'
    if (query.has('opener_origin') && !isLoopbackUrl(query.get('opener_origin'))) return 'invalid_request: opener_origin must be a loopback origin'
    return null
  }

  function decideConsent (query, form) {
    const decision = form.get('decision')
    if (!['allow', 'allowWithoutDrive'].includes(decision)) return { error: 'access_denied' }
    // Google's codes contain a slash, so a client has to decode and encode them.
    const code = `4/${randomUUID()}`
    const scope = decision === 'allow' ? DRIVE_SCOPE : 'openid'
    const grant = { account: getAccount(form.get('email') ?? undefined), clientId: query.get('client_id'), scope }
    codes.set(code, { grant, codeChallenge: query.get('code_challenge') })
    return { code, scope }
  }

  function handleConsent (request) {
    const { query } = request
    const problem = findRequestProblem(query)
    if (problem) return createTextResponse(400, renderErrorPage(problem), 'text/html')
    if (request.method === 'GET') return createTextResponse(200, renderConsentPage(), 'text/html')

    const redirectUrl = `${redirectUri}?${new URLSearchParams({ ...decideConsent(query, parseForm(request)), state: query.get('state') ?? '' })}`
    const openerOrigin = query.get('opener_origin')
    return openerOrigin
      ? createTextResponse(200, renderRedirectPage({ redirectUrl, openerOrigin }), 'text/html')
      : createEmptyResponse(302, { Location: redirectUrl })
  }

  function issueAccessToken (grant) {
    const token = `local-access-${randomUUID()}`
    accessTokens.set(token, { grant, expiryEpochMs: options.getEpochMs() + options.accessTokenLifetimeMs })
    return { access_token: token, expires_in: Math.floor(options.accessTokenLifetimeMs / 1000), scope: grant.scope, token_type: 'Bearer' }
  }

  function exchangeCode (form) {
    const entry = codes.get(form.get('code'))
    codes.delete(form.get('code'))
    if (entry?.grant.clientId !== form.get('client_id')) return createOAuthError('invalid_grant', 'Unknown or already used code.')
    if (form.get('redirect_uri') !== redirectUri) return createOAuthError('redirect_uri_mismatch', `Expected redirect_uri ${redirectUri}.`)
    const codeVerifier = form.get('code_verifier') ?? ''
    if (!CODE_VERIFIER_PATTERN.test(codeVerifier) || createHash('sha256').update(codeVerifier).digest('base64url') !== entry.codeChallenge) {
      return createOAuthError('invalid_grant', 'code_verifier does not match code_challenge.')
    }
    const refreshToken = `1//local-refresh-${randomUUID()}`
    refreshTokens.set(refreshToken, { grant: entry.grant })
    return createJsonResponse({ ...issueAccessToken(entry.grant), refresh_token: refreshToken })
  }

  function refreshAccessToken (form) {
    const grant = refreshTokens.get(form.get('refresh_token'))?.grant
    if (grant?.clientId !== form.get('client_id')) return createOAuthError('invalid_grant', 'Token has been expired or revoked.')
    return createJsonResponse(issueAccessToken(grant))
  }

  function handleToken (request) {
    const form = parseForm(request)
    const handleGrant = { authorization_code: exchangeCode, refresh_token: refreshAccessToken }[form.get('grant_type')]
    if (!handleGrant) return createOAuthError('unsupported_grant_type', `Invalid grant_type: ${form.get('grant_type')}`)
    if (!Object.values(CLIENT_IDS).includes(form.get('client_id'))) return createOAuthError('invalid_client', 'Unknown client_id.', 401)
    return handleGrant(form)
  }

  /** Revocation covers every device and client of the account. */
  function revokeAccount (account) {
    for (const entries of [codes, refreshTokens, accessTokens]) {
      for (const [key, { grant }] of entries) {
        if (grant.account === account) entries.delete(key)
      }
    }
    onRevoke(account)
  }

  function handleRevoke (request) {
    const token = request.query.get('token') ?? parseForm(request).get('token')
    const entry = refreshTokens.get(token) ?? accessTokens.get(token)
    if (!entry) return createOAuthError('invalid_token', 'Token expired or revoked')
    revokeAccount(entry.grant.account)
    return createJsonResponse({})
  }

  /** Returns the grant of the request's bearer token, or throws. */
  function authenticate ({ headers }) {
    const entry = accessTokens.get(headers.authorization?.match(/^Bearer (.+)$/)?.[1])
    if (!entry || entry.expiryEpochMs <= options.getEpochMs()) throw new ApiError(401, 'authError', 'Invalid Credentials')
    if (entry.grant.scope !== DRIVE_SCOPE) throw new ApiError(403, 'insufficientPermissions', `The token lacks the scope ${DRIVE_SCOPE}`)
    return entry.grant
  }

  return { handleConsent, handleToken, handleRevoke, authenticate, issueAccessToken, revokeAccount, expireAccessTokens: () => accessTokens.clear() }
}
