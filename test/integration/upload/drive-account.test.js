import {
  drainQueue, enqueueRecording, getRecordingRow, isLaterChunk, listAudioFiles, listRequests, MIB, uploadRecording, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

const getStatus = app => app.driveAccount.getState().status

describe('connecting', () => {
  test('a build without a client id is unconfigured and opens no browser', async () => {
    const app = await fixture.launchApp({ driveConfig: { ...fixture.server.driveConfig, clientIds: { ios: '', android: '' } } })

    await expect(app.driveAccount.connect()).rejects.toMatchObject({ code: 'unconfigured' })
    expect(getStatus(app)).toBe('unconfigured')
    expect(app.device.browser.openedUrls).toEqual([])
  })

  test('the connection and its e-mail address survive a restart', async () => {
    const app = await fixture.relaunchApp(await fixture.launchConnectedApp())

    expect(app.driveAccount.getState()).toEqual({ status: 'connected', email: fixture.server.accountEmails[0], heldJobCount: 0 })
  })

  test.each([
    ['ios', 'cancelNextConsent'], ['android', 'cancelNextConsent'], ['ios', 'denyNextConsent']
  ])('on %s, %s leaves the account disconnected', async (platform, control) => {
    const app = await fixture.launchApp({ platform })
    app.device.browser[control]()

    expect(await app.driveAccount.connect()).toBe(false)
    expect(getStatus(app)).toBe('disconnected')
  })

  test('a consent without the Drive scope is refused and stores no token', async () => {
    const app = await fixture.launchApp()
    app.device.browser.withholdNextScope()

    await expect(app.driveAccount.connect()).rejects.toMatchObject({ code: 'scopeDenied' })
    expect(app.device.keychain.getStoredValues()).toEqual([])
  })

  test('a double tap opens one browser', async () => {
    const app = await fixture.launchApp()

    await Promise.all([app.driveAccount.connect(), app.driveAccount.connect()])

    expect(app.device.browser.openedUrls).toHaveLength(1)
  })

  test('a job queued without a connection is uploaded after Connect', async () => {
    const app = await fixture.launchApp()
    enqueueRecording(app)
    expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'disconnected' }])

    await app.driveAccount.connect()

    expect(await waitForIdleQueue(app)).toEqual([])
  })

  test('jobs that failed on authorization continue after Reconnect', async () => {
    const app = await fixture.launchConnectedApp()
    fixture.server.revokeAccess()
    enqueueRecording(app)
    enqueueRecording(app)
    expect(await waitForIdleQueue(app)).toMatchObject([{ state: 'failed' }, { waitReason: 'reconnect' }])

    await app.driveAccount.connect()

    expect(await waitForIdleQueue(app)).toEqual([])
  })
})

describe('tokens', () => {
  test('no token reaches the database or the published state', async () => {
    const app = await fixture.launchConnectedApp()
    const { heldRequest } = fixture.server.holdNextRequest('chunk')
    enqueueRecording(app)
    await heldRequest

    const { database } = app.context
    const tables = database.selectAll("SELECT name FROM sqlite_master WHERE type = 'table'").map(({ name }) => database.selectAll(`SELECT * FROM ${name}`))
    const storedText = JSON.stringify([tables, app.driveAccount.getState(), app.transfers.getState()])

    const { accessToken, refreshToken } = JSON.parse(app.device.keychain.getStoredValues()[0])
    expect([accessToken, refreshToken].filter(token => storedText.includes(token))).toEqual([])
  })

  test('Disconnect deletes the tokens and the e-mail address without a request', async () => {
    const app = await fixture.launchConnectedApp()
    fixture.server.clearRequests()

    await app.driveAccount.disconnect()

    expect(app.device.keychain.getStoredValues()).toEqual([])
    expect(app.driveAccount.getState()).toMatchObject({ status: 'disconnected', email: null })
    expect(fixture.server.requests).toEqual([])
  })

  test('tokens missing from the keychain mean Reconnect', async () => {
    const app = await fixture.launchConnectedApp()
    app.device.keychain.clear()

    expect(getStatus(await fixture.relaunchApp(app))).toBe('reconnectRequired')
  })

  test('a reinstall removes the previous install’s tokens', async () => {
    const app = await fixture.launchConnectedApp()
    app.device.kill()
    app.device.storage.remove(app.context.paths.dataDirectory)

    const reinstalledApp = await fixture.relaunchApp(app)

    expect(getStatus(reinstalledApp)).toBe('disconnected')
    expect(app.device.keychain.getStoredValues()).toEqual([])
  })

  test('a refresh that fails on the network is an ordinary retry', async () => {
    const app = await fixture.launchConnectedApp()
    fixture.server.expireTokens()
    fixture.server.failNextRequest('token', { type: 'dropRequest' })
    enqueueRecording(app)

    expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'backoff' }])
    expect(await drainQueue(app)).toEqual([])
  })
})

describe('connecting a different account', () => {
  let app, uploadedRecording, queuedRecording

  async function switchAccount (accountIndex) {
    await app.driveAccount.disconnect()
    app.device.browser.selectAccount(fixture.server.accountEmails[accountIndex])
    await app.driveAccount.connect()
    await waitForIdleQueue(app)
  }

  beforeEach(async () => {
    app = await fixture.launchConnectedApp()
    uploadedRecording = await uploadRecording(app)
    const { heldRequest } = fixture.server.holdNextRequest(isLaterChunk)
    queuedRecording = enqueueRecording(app, { sizeBytes: 4 * MIB + 1 })
    await heldRequest
    await switchAccount(1)
  })

  test('resets the upload states and the cached folder ids', () => {
    expect(getRecordingRow(app, uploadedRecording)).toMatchObject({ uploadState: 'none', driveFileId: null, uploadedAt: null })
    expect(app.context.settings.getSettings().driveFolderId).toBeNull()
    expect(app.context.categories.getCategory(uploadedRecording.categoryId).driveFolderId).toBeNull()
  })

  test('holds the queued jobs, also after a restart', async () => {
    const relaunchedApp = await fixture.relaunchApp(app)

    expect(await waitForIdleQueue(relaunchedApp)).toMatchObject([{ waitReason: 'confirmation' }])
    expect(relaunchedApp.driveAccount.getState().heldJobCount).toBe(1)
  })

  test('sends confirmed jobs to the new account in a new session', async () => {
    app.driveAccount.confirmHeldJobs()
    await waitForIdleQueue(app)

    expect(listAudioFiles(fixture.server, { email: fixture.server.accountEmails[1] })).toMatchObject([{ md5Checksum: queuedRecording.md5Checksum }])
    expect(listRequests(fixture.server, 'status')).toEqual([])
  })

  test('drops declined jobs', () => {
    app.driveAccount.cancelHeldJobs()

    expect(app.driveAccount.getState().heldJobCount).toBe(0)
    expect(getRecordingRow(app, queuedRecording).uploadState).toBe('none')
  })

  test('and switching back does not duplicate an earlier upload', async () => {
    await switchAccount(0)

    app.uploads.enqueueUploads([uploadedRecording.id])
    await waitForIdleQueue(app)

    expect(getRecordingRow(app, uploadedRecording).uploadState).toBe('uploaded')
    expect(fixture.server.listFiles()).toHaveLength(2)
  })
})
