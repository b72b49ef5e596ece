import { createResponseError } from '#src/drive/errors.js'

const NOW_EPOCH_MS = Date.UTC(2026, 0, 1)

function classifyResponse ({ status, body, text = JSON.stringify(body), retryAfter = null }) {
  return createResponseError({ status, text, getHeader: () => retryAfter }, NOW_EPOCH_MS)
}

test.each([
  [400, 'badRequest', 'rejected', false],
  [403, 'storageQuotaExceeded', 'quota', false],
  [403, 'quotaExceeded', 'quota', false],
  [403, 'userRateLimitExceeded', 'rateLimit', true],
  [403, 'insufficientPermissions', 'reconnect', false],
  [403, 'domainPolicy', 'domainPolicy', false],
  [403, 'accessNotConfigured', 'apiDisabled', false],
  [403, 'appNotAuthorizedToFile', 'notFound', true],
  [404, 'notFound', 'notFound', true],
  [408, 'timeout', 'server', true],
  [409, 'fileIdInUse', 'conflict', true],
  [429, 'rateLimitExceeded', 'rateLimit', true],
  [500, 'backendError', 'server', true]
])('status %i with reason %s is %s', (status, reason, code, isTransient) => {
  expect(classifyResponse({ status, body: { error: { errors: [{ reason }] } } })).toMatchObject({ code, isTransient })
})

test('a reason in details counts when errors is absent', () => {
  expect(classifyResponse({ status: 403, body: { error: { details: [{ reason: 'SERVICE_DISABLED' }] } } }).code).toBe('apiDisabled')
})

test.each([200, 400, 403, 404, 429, 502])('an HTML page with status %i is transient and proves no absence', status => {
  expect(['server', 'rateLimit']).toContain(classifyResponse({ status, text: '<html>' }).code)
})

test.each([['120', 120_000], ['Thu, 01 Jan 2026 00:05:00 GMT', 300_000], ['Wed, 31 Dec 2025 00:00:00 GMT', 0], ['soon', 0], [null, 0]])(
  'Retry-After %j is %i ms',
  (retryAfter, retryAfterMs) => {
    expect(classifyResponse({ status: 429, text: '', retryAfter }).retryAfterMs).toBe(retryAfterMs)
  }
)
