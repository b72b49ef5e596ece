import { createHash, randomBytes } from 'node:crypto'
import { readError, setUpDriveServer } from './setup.js'

const UPLOAD_PATH = '/upload/drive/v3/files'
const CHUNK_BYTES = 256 * 1024
const CONTENT = randomBytes(600000)

const fixture = setUpDriveServer()

async function startSession ({ method = 'POST', path = UPLOAD_PATH, parents } = {}) {
  const headers = { 'X-Upload-Content-Length': CONTENT.length }
  const response = await fixture.sendRequest(`${path}?uploadType=resumable&fields=size,md5Checksum`, { method, headers, body: JSON.stringify({ parents }) })
  return response.headers.get('location')
}

function sendChunk (sessionUri, startOffset, endOffset = CONTENT.length) {
  const headers = { 'Content-Range': `bytes ${startOffset}-${endOffset - 1}/${CONTENT.length}` }
  return fetch(sessionUri, { method: 'PUT', headers, body: CONTENT.subarray(startOffset, endOffset) })
}

const queryStatus = sessionUri => fetch(sessionUri, { method: 'PUT', headers: { 'Content-Range': `bytes */${CONTENT.length}` } })
const readRange = response => [response.status, response.headers.get('range')]

function sendMultipart (text) {
  const body = `--B\r\nContent-Type: application/json\r\n\r\n{"name":"Markers"}\r\n--B\r\nContent-Type: text/plain\r\n\r\n${text}\r\n--B--`
  return fixture.sendRequest(`${UPLOAD_PATH}?uploadType=multipart`, { method: 'POST', headers: { 'Content-Type': 'multipart/related; boundary=B' }, body })
}

test('assembles overlapping chunks into one file', async () => {
  const sessionUri = await startSession()
  await sendChunk(sessionUri, 0, 2 * CHUNK_BYTES)
  const response = await sendChunk(sessionUri, CHUNK_BYTES)
  expect(await response.json()).toEqual({ size: '600000', md5Checksum: createHash('md5').update(CONTENT).digest('hex') })
})

test('replaces content in place with PATCH', async () => {
  const { id } = fixture.server.addFile({ name: 'Lecture', content: 'old' })
  await sendChunk(await startSession({ method: 'PATCH', path: `${UPLOAD_PATH}/${id}` }), 0)
  expect(fixture.server.readFile(id).equals(CONTENT)).toBe(true)
})

test('omits Range while nothing is stored', async () => {
  expect(readRange(await queryStatus(await startSession()))).toEqual([308, null])
})

test('rejects a non-final chunk that is not a multiple of 256 KiB', async () => {
  expect((await sendChunk(await startSession(), 0, 1000)).status).toBe(400)
})

test('answers 503 to an offset beyond the stored bytes', async () => {
  expect((await sendChunk(await startSession(), CHUNK_BYTES)).status).toBe(503)
})

test('answers 404 for an expired session', async () => {
  const sessionUri = await startSession()
  fixture.server.expireSessions()
  expect((await queryStatus(sessionUri)).status).toBe(404)
})

test('reports a partly accepted chunk in Range', async () => {
  fixture.server.failNextRequest('chunk', { type: 'acceptPartially', byteCount: 300000 })
  expect(readRange(await sendChunk(await startSession(), 0))).toEqual([308, 'bytes=0-262143'])
})

test('keeps the whole 256 KiB units of a dropped chunk', async () => {
  const sessionUri = await startSession()
  fixture.server.failNextRequest('chunk', { type: 'dropRequest', afterBytes: 300000 })
  await expect(sendChunk(sessionUri, 0)).rejects.toThrow()
  expect(readRange(await queryStatus(sessionUri))).toEqual([308, 'bytes=0-262143'])
})

test.each([[true, 200], [false, 404]])('answers after a lost final response with isCompletedSessionRetained %s', async (isCompletedSessionRetained, expectedStatus) => {
  fixture.server.setOptions({ isCompletedSessionRetained })
  const sessionUri = await startSession()
  fixture.server.failNextRequest('chunk', { type: 'loseResponse' })
  await expect(sendChunk(sessionUri, 0)).rejects.toThrow()
  expect((await queryStatus(sessionUri)).status).toBe(expectedStatus)
  expect(fixture.server.listFiles()).toHaveLength(1)
})

test.each([
  ['initiation', [403]],
  ['chunk', [200, 403, 403]],
  ['completion', [200, 308, 403]]
])('reports a full Drive at the %s stage', async (quotaErrorStage, expectedStatuses) => {
  fixture.server.setOptions({ quotaErrorStage, isFull: true })
  const sessionUri = await startSession()
  if (sessionUri) {
    await sendChunk(sessionUri, 0, CHUNK_BYTES)
    await sendChunk(sessionUri, 0)
  }
  expect(fixture.server.requests.map(request => request.status)).toEqual(expectedStatuses)
})

test('stores a multipart body as UTF-8', async () => {
  const { id } = await (await sendMultipart('00:04 Café\n')).json()
  expect(fixture.server.readFile(id).toString()).toBe('00:04 Café\n')
})

test('rejects multipart content that contains the boundary', async () => {
  expect(await readError(await sendMultipart('00:04 a\r\n--B\r\nb'))).toBe('400 badContent')
})

test('sends Retry-After with an injected error', async () => {
  fixture.server.setFaultInjector(() => ({ type: 'error', status: 429, retryAfter: 7 }))
  const response = await sendMultipart('')
  expect([await readError(response), response.headers.get('retry-after')]).toEqual(['429 rateLimitExceeded', '7'])
})

test('stores nothing when an HTML page replaces the response', async () => {
  fixture.server.failNextRequest('multipart', { type: 'html' })
  const response = await sendMultipart('')
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'text/html; charset=UTF-8'])
  expect(fixture.server.listFiles()).toEqual([])
})

test.each([['initiation', [404]], ['completion', [200, 404]]])('reports a deleted parent at the %s stage', async (missingParentStage, expectedStatuses) => {
  fixture.server.setOptions({ missingParentStage })
  const { parentId } = fixture.server.addFile({ name: 'Lecture', folderPath: ['Work'] })
  fixture.server.deleteFile(parentId)
  const sessionUri = await startSession({ parents: [parentId] })
  if (sessionUri) await sendChunk(sessionUri, 0)
  expect(fixture.server.requests.map(request => request.status)).toEqual(expectedStatuses)
})
