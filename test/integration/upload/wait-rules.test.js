import {
  drainQueue, enqueueRecording, listAudioFiles, seedUploadableRecording, startHeldUpload, uploadRecording, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
})

const getAttemptCount = recording => app.jobStore.getJob(recording.id).attempts

describe('network rules', () => {
  test('going offline during an upload uses no attempt', async () => {
    const { recording } = await startHeldUpload(app, server)

    app.device.network.setConnection('none')

    expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'offline', nextAttemptEpochMs: null }])
    expect(getAttemptCount(recording)).toBe(0)
  })

  test('a returning network ends the backoff of a network failure', async () => {
    server.failNextRequest('chunk', { type: 'dropRequest' })
    enqueueRecording(app)
    await waitForIdleQueue(app)

    app.device.network.setConnection('none')
    await waitForIdleQueue(app)
    app.device.network.setConnection('wifi')

    expect(await waitForIdleQueue(app)).toEqual([])
  })

  test('a switch to cellular stops the upload at once', async () => {
    await startHeldUpload(app, server)

    app.device.network.setConnection('cellular')
    await fixture.clock.advance(0)

    expect(app.device.network.getActiveRequestCount()).toBe(0)
    expect(app.getJobs()).toMatchObject([{ state: 'queued', waitReason: 'wifi' }])
  })

  test('turning Wi-Fi only off starts a job that waits on cellular', async () => {
    app.device.network.setConnection('cellular')
    enqueueRecording(app)
    await waitForIdleQueue(app)

    app.context.settings.updateSettings({ wifiOnly: false })

    expect(await waitForIdleQueue(app)).toEqual([])
  })

  test.each([[true, 0], [false, 1]])('on a VPN with isConnectionExpensive %s, %i files are uploaded', async (isConnectionExpensive, fileCount) => {
    app.device.network.setConnection('vpn', { isConnectionExpensive })
    await fixture.clock.advance(0)

    await uploadRecording(app)

    expect(listAudioFiles(server)).toHaveLength(fileCount)
  })

  test('using the app without uploading makes no request', async () => {
    app.device.network.requests.length = 0

    const relaunchedApp = await fixture.relaunchApp(app)
    const { id: recordingId } = seedUploadableRecording(relaunchedApp)
    relaunchedApp.context.events.emit('recordingSaved', { recordingId, source: 'capture' })
    relaunchedApp.context.markers.addMarker({ recordingId, positionMs: 1000 })
    app.device.network.setConnection('cellular')
    await fixture.clock.advance(24 * 3_600_000)

    expect(app.device.network.requests).toEqual([])
  })
})

describe('recording', () => {
  test('starting a recording stops the upload, which continues afterwards', async () => {
    await startHeldUpload(app, server)

    app.recorder.setState({ status: 'starting' })
    expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'recording' }])
    app.recorder.setState({ status: 'idle' })

    expect(await waitForIdleQueue(app)).toEqual([])
  })
})

describe('on iOS', () => {
  async function suspendDuringUpload () {
    const { recording } = await startHeldUpload(app, server)
    app.device.app.setState('background')
    app.device.network.timeOutRequests()
    await waitForIdleQueue(app)
    return recording
  }

  test('a suspension uses no attempt', async () => {
    expect(getAttemptCount(await suspendDuringUpload())).toBe(0)
  })

  test('a suspended upload resumes at the next foreground', async () => {
    await suspendDuringUpload()

    app.device.app.setState('active')

    expect(await waitForIdleQueue(app)).toEqual([])
  })
})

describe('on Android', () => {
  const DATA_SYNC_TYPE = 1
  const getService = () => app.device.notifications.getForegroundService()

  beforeEach(async () => {
    app = await fixture.launchConnectedApp({ platform: 'android' })
  })

  test('the data-sync service runs during an upload and stops afterwards', async () => {
    const { release } = await startHeldUpload(app, server)
    expect(getService()).toMatchObject({ types: [DATA_SYNC_TYPE], notification: { title: 'Uploading to Google Drive' } })

    release()
    await waitForIdleQueue(app)

    expect(getService()).toBeNull()
  })

  test('an upload retries and completes in the background', async () => {
    const { release } = await startHeldUpload(app, server)
    app.device.app.setState('background')

    release({ type: 'dropRequest' })

    expect(await drainQueue(app)).toEqual([])
    expect(app.device.notifications.violations).toEqual([])
  })

  test('the service stops after 15 minutes offline', async () => {
    await startHeldUpload(app, server)
    app.device.network.setConnection('none')
    await waitForIdleQueue(app)
    expect(getService().notification.body).toBe('Waiting for a connection')

    await fixture.clock.advance(15 * 60_000)

    expect(getService()).toBeNull()
  })

  test('the service is already running when an automatic job starts in the background', async () => {
    app.context.settings.updateSettings({ autoUpload: true })
    const { heldRequest } = server.holdNextRequest('chunk')
    app.context.events.emit('recordingSaved', { recordingId: seedUploadableRecording(app).id, source: 'capture' })
    await waitForIdleQueue(app)

    app.device.app.setState('background')
    await heldRequest

    expect(getService().types).toEqual([DATA_SYNC_TYPE])
  })
})
