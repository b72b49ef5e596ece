import { DRIVE_SCOPE } from '#dev/drive-server/accounts.js'
import { createFakeBrowser } from '#test/fakes/authorize.js'
import { readError, setUpDriveServer } from './setup.js'

const fixture = setUpDriveServer()

function authorize (browser = createFakeBrowser()) {
  const { clientIds, redirectUri, ...serviceConfiguration } = fixture.server.driveConfig
  return browser.authorize({ serviceConfiguration, clientId: clientIds.ios, redirectUrl: redirectUri, scopes: [DRIVE_SCOPE], skipCodeExchange: true })
}

async function requestToken (fields) {
  const { tokenEndpoint, clientIds } = fixture.server.driveConfig
  return (await fetch(tokenEndpoint, { method: 'POST', body: new URLSearchParams({ client_id: clientIds.ios, ...fields }) })).json()
}

function exchangeCode ({ authorizationCode, codeVerifier }) {
  const { redirectUri } = fixture.server.driveConfig
  return requestToken({ grant_type: 'authorization_code', code: authorizationCode, code_verifier: codeVerifier, redirect_uri: redirectUri })
}

const refreshToken = tokens => requestToken({ grant_type: 'refresh_token', refresh_token: tokens.refresh_token })

function requestAbout (tokens) {
  return fixture.sendRequest('/drive/v3/about?fields=user/emailAddress', { headers: { Authorization: `Bearer ${tokens.access_token}` } })
}

test('issues tokens for the account chosen on the consent page', async () => {
  const browser = createFakeBrowser()
  browser.selectAccount('work@example.com')
  const response = await requestAbout(await exchangeCode(await authorize(browser)))
  expect(await response.json()).toEqual({ user: { emailAddress: 'work@example.com' } })
})

test('rejects a verifier that does not match the challenge', async () => {
  expect(await exchangeCode({ ...await authorize(), codeVerifier: 'a'.repeat(43) })).toMatchObject({ error: 'invalid_grant' })
})

test('accepts a code only once', async () => {
  const authorization = await authorize()
  await exchangeCode(authorization)
  expect(await exchangeCode(authorization)).toMatchObject({ error: 'invalid_grant' })
})

test('reports a denied consent as access_denied', async () => {
  const browser = createFakeBrowser()
  browser.denyNextConsent()
  await expect(authorize(browser)).rejects.toMatchObject({ code: 'access_denied' })
})

test('refuses a token without the Drive scope', async () => {
  const browser = createFakeBrowser()
  browser.withholdNextScope()
  expect(await readError(await requestAbout(await exchangeCode(await authorize(browser))))).toBe('403 insufficientPermissions')
})

test('expires an access token after expires_in', async () => {
  const tokens = await exchangeCode(await authorize())
  fixture.server.setOptions({ getEpochMs: () => Date.now() + tokens.expires_in * 1000 })
  expect(await readError(await requestAbout(tokens))).toBe('401 authError')
})

test('refreshes without returning a refresh token', async () => {
  const tokens = await refreshToken(await exchangeCode(await authorize()))
  expect(tokens).toEqual({ access_token: expect.any(String), expires_in: 3599, scope: DRIVE_SCOPE, token_type: 'Bearer' })
})

test('refuses a refresh after the control endpoint revoked access', async () => {
  const tokens = await exchangeCode(await authorize())
  await fixture.requestJson('/control/revoke', { method: 'POST' })
  expect(await refreshToken(tokens)).toMatchObject({ error: 'invalid_grant' })
})

test('refuses a request from a page that is not on loopback', async () => {
  const response = await fixture.sendRequest('/control/state', { headers: { Origin: 'https://example.com' } })
  expect(response.status).toBe(403)
})
