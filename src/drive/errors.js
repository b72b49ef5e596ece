// Classifies Drive failures by status and reason, never by Google's message text.

import { UserError } from '#src/common/user-error.js'
import { NetworkError } from '#src/platform/http.js'

const DAILY_LIMIT_DELAY_MS = 3_600_000

// A transient failure can succeed later without the user's help.
const FAILURES = {
  network: { isTransient: true, message: 'Couldn’t reach Google Drive' },
  server: { isTransient: true, message: 'Google Drive isn’t responding properly' },
  rateLimit: { isTransient: true, message: 'Google Drive is busy' },
  sessionExpired: { isTransient: true, message: 'Google Drive ended the upload early' },
  conflict: { isTransient: true, message: 'Google Drive is still storing this file' },
  notFound: { isTransient: true, message: 'A file or folder on Google Drive went missing' },
  reconnect: { isTransient: false, message: 'Reconnect Google Drive' },
  scopeDenied: { isTransient: false, message: 'Cuemark needs access to its own files on Google Drive. Connect again and allow it.' },
  quota: { isTransient: false, message: 'Drive storage full' },
  domainPolicy: { isTransient: false, message: 'Your administrator doesn’t allow Drive apps' },
  apiDisabled: { isTransient: false, message: 'The Google Drive API is turned off for this build of Cuemark' },
  foreignOrigin: { isTransient: false, message: 'Google Drive named an unknown server, so nothing was sent' },
  sizeMismatch: { isTransient: false, message: 'The copy on Drive is incomplete. Retry to replace it.' },
  rejected: { isTransient: false, message: 'Google Drive refused the request' }
}

const CODE_BY_REASON = new Map([
  ['storageQuotaExceeded', 'quota'],
  ['quotaExceeded', 'quota'],
  ['rateLimitExceeded', 'rateLimit'],
  ['userRateLimitExceeded', 'rateLimit'],
  ['dailyLimitExceeded', 'rateLimit'],
  ['downloadQuotaExceeded', 'rateLimit'],
  ['insufficientPermissions', 'reconnect'],
  ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'reconnect'],
  ['domainPolicy', 'domainPolicy'],
  ['accessNotConfigured', 'apiDisabled'],
  ['SERVICE_DISABLED', 'apiDisabled'],
  ['appNotAuthorizedToFile', 'notFound'],
  ['insufficientFilePermissions', 'notFound']
])
const DAILY_LIMIT_REASONS = ['dailyLimitExceeded', 'downloadQuotaExceeded']

const CODE_BY_STATUS = { 401: 'server', 404: 'notFound', 408: 'server', 409: 'conflict', 429: 'rateLimit' }

/** `code` is a key of FAILURES. `detail` is the technical description, and holds no token or session URI. */
export class DriveError extends UserError {
  constructor (code, detail, { status = null, retryAfterMs = 0, cause } = {}) {
    super(code, FAILURES[code].message, { cause })
    this.name = 'DriveError'
    this.detail = detail
    this.status = status
    this.isTransient = FAILURES[code].isTransient
    this.retryAfterMs = retryAfterMs
  }
}

/** For `promise.catch`: rethrows a NetworkError as a DriveError, and any other error unchanged. */
export function rethrowNetworkError (error) {
  throw error instanceof NetworkError ? new DriveError('network', error.message, { cause: error }) : error
}

/** Returns the response's JSON object, or null for any other body, such as an HTML error page. */
export function parseJsonBody ({ text }) {
  try {
    const value = JSON.parse(text)
    return typeof value === 'object' ? value : null
  } catch {
    return null
  }
}

function parseRetryAfterMs (header, nowEpochMs) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowEpochMs
  return delayMs > 0 ? delayMs : 0
}

function classifyResponse (status, googleError, reasons) {
  if (!googleError || status < 400 || status >= 500) return status === 429 ? 'rateLimit' : 'server'
  return reasons.map(reason => CODE_BY_REASON.get(reason)).find(Boolean) ?? CODE_BY_STATUS[status] ?? 'rejected'
}

/** Returns the DriveError for a response that is not the expected one. */
export function createResponseError (response, nowEpochMs) {
  const { status } = response
  const googleError = parseJsonBody(response)?.error
  const reasons = [googleError?.errors, googleError?.details].flat().map(entry => entry?.reason).filter(Boolean)
  const retryAfterMs = reasons.some(reason => DAILY_LIMIT_REASONS.includes(reason))
    ? DAILY_LIMIT_DELAY_MS
    : parseRetryAfterMs(response.getHeader('Retry-After'), nowEpochMs)

  return new DriveError(classifyResponse(status, googleError, reasons), `Unexpected status ${status} with reasons [${reasons}]`, { status, retryAfterMs })
}
