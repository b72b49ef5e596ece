import {
  computeMd5, drainQueue, listDownloadFiles, listRequests, readRecordingMd5, restoreAll, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'
import { addDriveRecording, createM4aBytes } from '#test/support/drive-recordings.js'

const fixture = setUpDriveFixture()
const RECORDING_ID = 'recording-1'

let app, server, smallM4a, largeM4a

beforeAll(async () => {
  smallM4a = await createM4aBytes({ durationMs: 8000, format: { bitrate: 32000 } })
  // Two ranges.
  largeM4a = await createM4aBytes({ durationMs: 136_000 })
})

const getRestoredRow = () => app.context.recordings.getRecording(RECORDING_ID)
const listRangeStarts = () => listRequests(server, 'download').map(request => request.headers.range.split('-')[0])
const isSecondRange = ({ kind, headers }) => kind === 'download' && headers.range.startsWith('bytes=4194304-')

async function enqueueRestore () {
  await app.restore.loadItems()
  app.restore.restoreItems([RECORDING_ID])
}

/** Starts restoring the large file, and resolves while the server holds its second range. */
async function startHeldDownload () {
  const { audioFile } = addDriveRecording(server, { content: largeM4a })
  const { heldRequest, release } = server.holdNextRequest(isSecondRange)
  await enqueueRestore()
  await heldRequest
  return { audioFile, release }
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(async () => {
    app = await fixture.launchConnectedApp({ platform })
    server = fixture.server
    server.clearRequests()
  })

  test('a dropped range is the only one that is repeated', async () => {
    const { release } = await startHeldDownload()

    release({ type: 'dropResponse', afterBytes: 1000 })
    await drainQueue(app)

    expect(listRangeStarts()).toEqual(['bytes=0', 'bytes=4194304', 'bytes=4194304'])
    expect(readRecordingMd5(app, getRestoredRow())).toBe(computeMd5(largeM4a))
  })

  test('Cancel leaves no job, row or temporary file', async () => {
    const { release } = await startHeldDownload()

    await app.transfers.cancel(app.getJobs()[0].id)
    release()
    while (app.device.network.getActiveRequestCount() > 0) await fixture.clock.advance(0)
    await fixture.clock.advance(0)

    expect([app.getJobs(), getRestoredRow(), listDownloadFiles(app)]).toEqual([[], null, []])
  })
})

describe('a download', () => {
  beforeEach(async () => {
    app = await fixture.launchConnectedApp()
    server = fixture.server
    server.clearRequests()
  })

  test('is in the queue, and not yet in the Library', async () => {
    await startHeldDownload()

    expect(app.getJobs()).toMatchObject([{ direction: 'download', state: 'active', name: 'Lecture', sizeBytes: largeM4a.length }])
    expect(getRestoredRow()).toBeNull()
  })

  test('resumes after a restart', async () => {
    await startHeldDownload()

    app = await fixture.relaunchApp(app)
    await drainQueue(app)

    expect(listRangeStarts()).toEqual(['bytes=0', 'bytes=4194304', 'bytes=4194304'])
    expect(readRecordingMd5(app, getRestoredRow())).toBe(computeMd5(largeM4a))
  })

  test('starts again if the file changed on Drive between attempts', async () => {
    const { audioFile, release } = await startHeldDownload()
    server.writeFile(audioFile.id, smallM4a)

    release({ type: 'dropRequest' })
    await drainQueue(app)

    expect(readRecordingMd5(app, getRestoredRow())).toBe(computeMd5(smallM4a))
  })

  test('accepts the whole file from a server that ignores Range', async () => {
    const { release } = await startHeldDownload()
    server.setOptions({ isDownloadRangeIgnored: true })

    release()
    await drainQueue(app)

    expect(readRecordingMd5(app, getRestoredRow())).toBe(computeMd5(largeM4a))
  })

  test('waits for Wi-Fi', async () => {
    addDriveRecording(server, { content: smallM4a })
    app.device.network.setConnection('cellular')

    expect(await restoreAll(app)).toMatchObject([{ waitReason: 'wifi' }])
    expect(listRangeStarts()).toEqual([])
  })

  test('checks the free space first', async () => {
    addDriveRecording(server, { content: largeM4a })
    app.device.storage.setAvailableBytes(102_000_000)

    expect(await restoreAll(app)).toMatchObject([{ state: 'failed', errorMessage: expect.stringMatching(/^Not enough space on this phone\. Free 6\.\d MB\.$/) }])
    expect(listRangeStarts()).toEqual([])
  })

  test('waits an hour after downloadQuotaExceeded', async () => {
    addDriveRecording(server, { content: smallM4a })
    server.failNextRequest('download', { type: 'error', status: 403, reason: 'downloadQuotaExceeded' }, { count: 2 })
    await enqueueRestore()

    expect(await waitForIdleQueue(app)).toMatchObject([{ nextAttemptEpochMs: fixture.clock.getEpochMs() + 3_600_000 }])
  })

  test('is synced to disk before its row commits', async () => {
    addDriveRecording(server, { content: smallM4a })
    let syncedPaths
    app.context.events.on('recordingsChanged', () => { syncedPaths = [...app.device.storage.syncedPaths] })

    await restoreAll(app)

    expect(syncedPaths).toContain(app.context.paths.resolvePath(getRestoredRow().filePath))
  })

  test('only reads from Drive, also with auto-upload on', async () => {
    app.context.settings.updateSettings({ autoUpload: true })
    addDriveRecording(server, { content: smallM4a, sidecarContent: '0:01   Intro\r\n' })

    await restoreAll(app)

    expect(getRestoredRow()).toMatchObject({ uploadState: 'uploaded', uploadedName: 'Lecture' })
    expect(server.requests.filter(request => request.method !== 'GET')).toEqual([])
  })

  test('of a file that is not an M4A fails with a message and does not block the others', async () => {
    addDriveRecording(server, { recordingId: 'invalid', content: '<html>', appProperties: { createdAt: '2026-02-01T00:00:00.000Z' } })
    addDriveRecording(server, { content: smallM4a })

    expect(await restoreAll(app)).toMatchObject([{ recordingId: 'invalid', state: 'failed', errorMessage: expect.stringContaining('isn’t an M4A') }])
    expect(getRestoredRow().status).toBe('ready')
    expect(listDownloadFiles(app)).toEqual([])
  })

  test('of a file that was removed after the listing fails with a message', async () => {
    const { audioFile } = addDriveRecording(server)
    await app.restore.loadItems()
    server.deleteFile(audioFile.id)

    app.restore.restoreItems([RECORDING_ID])

    expect(await drainQueue(app)).toMatchObject([{ state: 'failed', errorMessage: 'This recording is no longer on Drive' }])
  })

  test('is discarded when a different account connects', async () => {
    await startHeldDownload()
    app.device.browser.selectAccount(server.accountEmails[1])

    await app.driveAccount.connect()

    expect([app.getJobs(), listDownloadFiles(app)]).toEqual([[], []])
  })
})

describe('after a kill before any one write', () => {
  /** Calls `verify` once per write, on the relaunched app. */
  async function killAtEachWrite (verify) {
    addDriveRecording(fixture.server, { content: smallM4a, sidecarContent: '00:01 Intro\n', folderPath: ['Voice Recordings', 'New'] })
    for (let writeOffset = 0; ; writeOffset++) {
      app = await fixture.launchConnectedApp()
      await enqueueRestore()
      await Promise.race([app.device.killBeforeWrite(app.device.getWriteCount() + writeOffset), drainQueue(app)])
      if (app.device.isRunning()) return
      app.device.network.setConnection('none')
      app = await fixture.relaunchApp(app)
      await verify()
    }
  }

  test('the restore completes', () => killAtEachWrite(async () => {
    app.device.network.setConnection('wifi')
    await drainQueue(app)

    expect(readRecordingMd5(app, getRestoredRow())).toBe(computeMd5(smallM4a))
    expect(app.context.markers.listMarkers(RECORDING_ID)).toHaveLength(1)
    expect(listDownloadFiles(app)).toEqual([])
  }))

  test('Cancel leaves an audio file only if its row exists', () => killAtEachWrite(async () => {
    await app.transfers.cancel(app.getJobs()[0].id)

    expect(app.device.storage.listFiles(app.context.paths.recordingsDirectory)).toHaveLength(getRestoredRow() ? 1 : 0)
    expect(listDownloadFiles(app)).toEqual([])
  }))
})
