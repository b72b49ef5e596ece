import { nodeTransport } from '#test/fakes/node-transport.js'
import { listRequests, MIB, seedUploadableRecording, uploadRecording } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app, client, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  client = app.driveClient
  server = fixture.server
  server.clearRequests()
})

const listRequestKinds = () => server.requests.map(request => request.kind)

describe('authorization', () => {
  test('consent asks for drive.file only, with PKCE', () => {
    const { searchParams } = new URL(app.device.browser.openedUrls[0])

    expect(Object.fromEntries(searchParams)).toMatchObject({ scope: 'https://www.googleapis.com/auth/drive.file', code_challenge_method: 'S256' })
  })

  test('the keychain entry stays on this device', () => {
    expect(app.device.keychain.getEntries()).toMatchObject([{ accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' }])
  })

  test('a token is refreshed once before it expires, however many requests need it', async () => {
    await fixture.clock.advance(56 * 60_000)

    await Promise.all([client.listFiles(), client.listFiles(), client.listFiles()])

    expect(listRequestKinds()).toEqual(['token', 'list', 'list', 'list'])
  })

  test('the refresh token outlives a refresh and a restart', async () => {
    server.expireTokens()
    await client.listFiles()
    server.expireTokens()

    const { driveClient } = await fixture.relaunchApp(app)

    expect(await driveClient.listFiles()).toEqual([])
  })

  test('status 401 causes one refresh and one repeat', async () => {
    server.failNextRequest('list', { type: 'error', status: 401 }, { count: 5 })

    await expect(client.listFiles()).rejects.toMatchObject({ status: 401 })

    expect(listRequestKinds()).toEqual(['list', 'token', 'list'])
  })

  test.each([
    { type: 'error', status: 503 }, { type: 'error', status: 429 }, { type: 'html', status: 400 }, { type: 'html', status: 200 }
  ])('a refresh answered with %j is transient', async fault => {
    server.expireTokens()
    server.failNextRequest('token', fault)

    await expect(client.listFiles()).rejects.toMatchObject({ isTransient: true })
  })

  test('a refresh that ends after a disconnect stores nothing', async () => {
    server.expireTokens()
    const { heldRequest, release } = server.holdNextRequest('token')
    const listing = client.listFiles()
    await heldRequest

    await client.disconnect()
    release()
    await listing

    expect(app.device.keychain.getStoredValues()).toEqual([])
  })
})

describe('origins', () => {
  test('a session URI outside the API origin receives no request', async () => {
    // The API origin is a prefix of this URI's text, but not its origin.
    const location = `${server.origin}@other.invalid/upload`
    const transport = request => nodeTransport({
      ...request,
      onResponse: ({ status, headers }) => request.onResponse({ status, headers: { ...headers, location } })
    })
    const redirectedApp = await fixture.launchConnectedApp({ transport })

    await uploadRecording(redirectedApp)

    expect(redirectedApp.getJobs()).toMatchObject([{ state: 'failed', errorCode: 'foreignOrigin' }])
    expect(redirectedApp.device.network.requests.filter(({ url }) => url === location)).toEqual([])
  })
})

describe('resumable upload', () => {
  function createAudioFile (sizeBytes) {
    const { filePath } = seedUploadableRecording(app, { sizeBytes })
    return { name: 'Lecture.m4a', mimeType: 'audio/mp4', folderId: 'root', path: app.context.paths.resolvePath(filePath), sizeBytes }
  }

  const listChunkRanges = () => listRequests(server, 'chunk').map(request => request.headers['content-range'])

  test('a file of exactly one chunk is one request', async () => {
    await client.upload(createAudioFile(4 * MIB))

    expect(listChunkRanges()).toEqual(['bytes 0-4194303/4194304'])
  })

  test('a partly accepted chunk continues from the server’s Range', async () => {
    server.failNextRequest('chunk', { type: 'acceptPartially', byteCount: 2 * MIB })

    await client.upload(createAudioFile(5 * MIB))

    expect(listChunkRanges()).toEqual(['bytes 0-4194303/5242880', 'bytes 2097152-5242879/5242880'])
  })

  test('no more than two chunks are read ahead of the server', async () => {
    const { heldRequest, release } = server.holdNextRequest('chunk')
    const upload = client.upload(createAudioFile(9 * MIB))
    await heldRequest

    expect(app.device.storage.getBytesRead()).toBe(8 * MIB)
    release()
    await upload
  })

  test('a link that drops every large request still completes', async () => {
    server.setFaultInjector(({ kind, headers }) => kind === 'chunk' && headers['content-length'] > MIB && { type: 'dropRequest' })

    await uploadRecording(app, { sizeBytes: 5 * MIB })

    expect(app.getJobs()).toEqual([])
  })
})
