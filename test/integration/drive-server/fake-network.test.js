import { createFakeNetwork } from '#test/fakes/network.js'
import { nodeTransport } from '#test/fakes/node-transport.js'
import { setUpDriveServer } from './setup.js'

const fixture = setUpDriveServer()

function createNetwork (platform) {
  const network = createFakeNetwork({ transport: nodeTransport, platform })
  const writeFile = jest.fn()
  return { network, writeFile, ...network.createModules({ writeFile }) }
}

/** Resolves to the type of the event that ended the request. */
function sendRequest (XMLHttpRequest, body) {
  const request = new XMLHttpRequest()
  request.open('POST', fixture.server.driveConfig.tokenEndpoint)
  request.timeout = 60000
  return new Promise(resolve => {
    request.onload = request.onerror = request.ontimeout = event => resolve(event.type)
    request.send(body)
  })
}

function createDownloadOptions () {
  const { id } = fixture.server.addFile({ name: 'Lecture', content: 'abcdef' })
  const headers = { Authorization: `Bearer ${fixture.server.createAccessToken()}` }
  return { fromUrl: `${fixture.server.origin}/drive/v3/files/${id}?alt=media`, toFile: '/part', headers }
}

test('the Node transport accepts only loopback http URLs', async () => {
  await expect(nodeTransport({ url: 'file:///part' })).rejects.toThrow('Refused url')
})

test.each([['ios', 'load'], ['android', 'error']])('a body without Content-Type on %s ends with %s', async (platform, expectedEvent) => {
  expect(await sendRequest(createNetwork(platform).XMLHttpRequest, { base64: 'YQ==' })).toBe(expectedEvent)
})

test.each([
  ['error', network => network.setConnection('none')],
  ['timeout', network => network.timeOutRequests()]
])('a request in flight can end with %s', async (expectedEvent, interruptRequest) => {
  const { network, XMLHttpRequest } = createNetwork('ios')
  const { heldRequest } = fixture.server.holdNextRequest('token')
  const endEvent = sendRequest(XMLHttpRequest)
  await heldRequest
  interruptRequest(network)
  expect(await endEvent).toBe(expectedEvent)
})

test.each([[true, 1], [false, 0]])('NetInfo on iOS with reachabilityShouldRun %s logs %i probes', async (shouldRun, expectedCount) => {
  const { network, netInfo } = createNetwork('ios')
  netInfo.configure({ reachabilityShouldRun: () => shouldRun })
  await netInfo.fetch()
  expect(network.requests).toHaveLength(expectedCount)
})

test('a download with an error status resolves without writing', async () => {
  const { downloadFile, writeFile } = createNetwork('android')
  fixture.server.failNextRequest('download', { type: 'error', status: 503 })
  expect(await downloadFile(createDownloadOptions()).promise).toMatchObject({ statusCode: 503, bytesWritten: 0 })
  expect(writeFile).not.toHaveBeenCalled()
})

test('a dropped download on Android rejects and leaves a partial file', async () => {
  const { downloadFile, writeFile } = createNetwork('android')
  fixture.server.failNextRequest('download', { type: 'dropResponse', afterBytes: 2 })
  await expect(downloadFile(createDownloadOptions()).promise).rejects.toThrow()
  expect(Buffer.from(writeFile.mock.calls[0][1]).toString()).toBe('ab')
})

test('a dropped download on iOS calls resumable instead of settling', async () => {
  const { downloadFile } = createNetwork('ios')
  fixture.server.failNextRequest('download', { type: 'dropResponse', afterBytes: 2 })
  const outcome = await new Promise(resolve => {
    downloadFile({ ...createDownloadOptions(), resumable: () => resolve('resumable') }).promise.then(resolve, resolve)
  })
  expect(outcome).toBe('resumable')
})

test.each(['ios', 'android'])('stopDownload before the first byte rejects on %s', async platform => {
  const { downloadFile, stopDownload } = createNetwork(platform)
  const { jobId, promise } = downloadFile(createDownloadOptions())
  stopDownload(jobId)
  await expect(promise).rejects.toThrow('Download has been aborted')
})

test('dispose cancels the requests of its process', () => {
  const { network, XMLHttpRequest, dispose } = createNetwork('ios')
  sendRequest(XMLHttpRequest)
  dispose()
  expect(network.getActiveRequestCount()).toBe(0)
})
