// A response is `{ status, headers, chunks }`, where `chunks` is an array of Buffers.

import { STATUS_CODES } from 'node:http'

const DEFAULT_REASONS = {
  400: 'badRequest',
  401: 'authError',
  403: 'rateLimitExceeded',
  404: 'notFound',
  429: 'rateLimitExceeded',
  500: 'internalError'
}
const USAGE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded', 'accessNotConfigured']
const DETAIL_REASONS = { insufficientPermissions: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT', accessNotConfigured: 'SERVICE_DISABLED' }

export function createEmptyResponse (status, headers = {}) {
  return { status, headers, chunks: [] }
}

export function createTextResponse (status, text, mimeType = 'text/plain') {
  return { status, headers: { 'Content-Type': `${mimeType}; charset=UTF-8` }, chunks: [Buffer.from(text)] }
}

export function createJsonResponse (value, status = 200) {
  return createTextResponse(status, JSON.stringify(value), 'application/json')
}

/** Returns Google's error body for `status` and `reason`. */
export function createErrorResponse ({ status, reason = DEFAULT_REASONS[status] ?? 'backendError', message = STATUS_CODES[status] }) {
  const domain = USAGE_LIMIT_REASONS.includes(reason) ? 'usageLimits' : 'global'
  const details = DETAIL_REASONS[reason] && [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason: DETAIL_REASONS[reason] }]
  return createJsonResponse({ error: { code: status, message, errors: [{ domain, reason, message }], details } }, status)
}

/** The router turns this into Google's error body. */
export class ApiError extends Error {
  constructor (status, reason, message) {
    super(message)
    this.status = status
    this.reason = reason
  }
}

export function parseJsonBody (bytes) {
  try {
    return bytes.length === 0 ? {} : JSON.parse(bytes)
  } catch (error) {
    throw new ApiError(400, 'parseError', `Invalid JSON body: ${error.message}`)
  }
}
