// Authorized Drive requests. A token or a request body goes to the configured API origin and nowhere else.

import { raceAbort } from '#src/common/race-abort.js'
import { createResponseError, DriveError, parseJsonBody, rethrowNetworkError } from './errors.js'
import { encodeQueryString } from './query-string.js'

export const JSON_CONTENT_TYPE = 'application/json; charset=UTF-8'
export const FILE_FIELDS = 'id,name,mimeType,size,md5Checksum,trashed,parents,appProperties,createdTime'

export function createDriveApi ({ http, getAccessToken, apiOrigin, clock }) {
  const buildUrl = (path, query) => `${apiOrigin}${path}?${encodeQueryString(query)}`
  const createError = response => createResponseError(response, clock.getEpochMs())

  function assertApiUrl (url) {
    if (!url.startsWith(`${apiOrigin}/`)) throw new DriveError('foreignOrigin', `URL is outside apiOrigin ${apiOrigin}`)
  }

  /** Calls `send(headers)`, which resolves with `{ status }`. After status 401, refreshes the token and calls it once more. */
  async function sendAuthorized (send, signal) {
    const sendWithToken = accessToken => send({ Authorization: `Bearer ${accessToken}` }).catch(rethrowNetworkError)
    const accessToken = await raceAbort(getAccessToken(), signal)
    const response = await sendWithToken(accessToken)
    if (response.status !== 401) return response
    return sendWithToken(await raceAbort(getAccessToken({ rejectedToken: accessToken }), signal))
  }

  /** Takes http.sendRequest's options, and resolves with the response for any status. */
  async function sendRequest (request) {
    assertApiUrl(request.url)
    return sendAuthorized(headers => http.sendRequest({ ...request, headers: { ...request.headers, ...headers } }), request.signal)
  }

  /** Returns the JSON body of a 200 or 201 response that has `requiredField`, and throws for any other response. */
  function readJson (response, requiredField) {
    const body = response.status === 200 || response.status === 201 ? parseJsonBody(response) : null
    if (!body?.[requiredField]) throw createError(response)
    return body
  }

  async function getJson ({ path, query, requiredField, signal }) {
    return readJson(await sendRequest({ method: 'GET', url: buildUrl(path, query), signal }), requiredField)
  }

  return { buildUrl, assertApiUrl, createError, sendAuthorized, sendRequest, readJson, getJson }
}

/** The request that creates `file`, or that replaces its content if `file.isReplacement`. */
export function getUploadTarget ({ id, name, mimeType, folderId, appProperties, isReplacement }) {
  return isReplacement
    ? { method: 'PATCH', path: `/upload/drive/v3/files/${encodeURIComponent(id)}`, metadata: {} }
    : { method: 'POST', path: '/upload/drive/v3/files', metadata: { id, name, mimeType, parents: [folderId], appProperties } }
}
