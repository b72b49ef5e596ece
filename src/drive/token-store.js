// Holds the credentials `{ accessToken, refreshToken, expiresAt, account }` in the keychain and in memory only.
// At most one refresh runs at a time, and a refresh that ends after a disconnect stores nothing.

import { createSerialQueue } from '#src/common/serial-queue.js'
import { DriveError } from './errors.js'

// Longer than a chunk's timeout, so that a token does not expire during a request.
const REFRESH_MARGIN_MS = 5 * 60_000

export function createTokenStore ({ credentialStore, oauth, clock }) {
  const enqueueKeychainTask = createSerialQueue()
  // undefined until the keychain has been read.
  let credentials
  let pendingRefresh = null

  function getCredentials () {
    return enqueueKeychainTask(async () => {
      if (credentials === undefined) credentials = await credentialStore.readCredentials()
      return credentials
    })
  }

  async function writeCredentials (nextCredentials) {
    await credentialStore.writeCredentials(nextCredentials)
    credentials = nextCredentials
  }

  function clearCredentials () {
    return enqueueKeychainTask(() => {
      credentials = null
      return credentialStore.clearCredentials()
    })
  }

  async function refreshAccessToken (staleCredentials) {
    const tokens = await oauth.refreshTokens(staleCredentials.refreshToken)
    await enqueueKeychainTask(() => credentials === staleCredentials && writeCredentials({ ...staleCredentials, ...tokens }))
    return tokens.accessToken
  }

  /** `rejectedToken` is a token that just received status 401. It is refreshed whatever its expiry. */
  async function getAccessToken ({ rejectedToken } = {}) {
    const current = await getCredentials()
    if (!current) throw new DriveError('reconnect', 'The keychain holds no credentials')
    if (current.accessToken !== rejectedToken && current.expiresAt - clock.getEpochMs() > REFRESH_MARGIN_MS) return current.accessToken

    if (pendingRefresh?.credentials !== current) {
      const refresh = { credentials: current }
      refresh.promise = refreshAccessToken(current).finally(() => { if (pendingRefresh === refresh) pendingRefresh = null })
      pendingRefresh = refresh
    }
    return pendingRefresh.promise
  }

  return {
    getCredentials,
    getAccessToken,
    clearCredentials,
    setCredentials: nextCredentials => enqueueKeychainTask(() => writeCredentials(nextCredentials))
  }
}
