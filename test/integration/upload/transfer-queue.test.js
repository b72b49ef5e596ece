import {
  drainQueue, enqueueRecording, getRecordingRow, isLaterChunk, listRequests, MIB, seedUploadableRecording, startHeldUpload, uploadRecording, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()
const SERVER_ERROR = { type: 'error', status: 503 }

let app, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
})

const getRetryDelayMs = job => job.nextAttemptEpochMs - fixture.clock.getEpochMs()

describe('retries', () => {
  test('failures back off for 30 s, 2 min, 10 min and 1 h, then fail the job', async () => {
    server.setFaultInjector(() => SERVER_ERROR)
    const recording = enqueueRecording(app)

    const delaysMs = []
    for (let [job] = await waitForIdleQueue(app); job.state === 'queued'; [job] = await waitForIdleQueue(app)) {
      delaysMs.push(getRetryDelayMs(job))
      await fixture.clock.advance(getRetryDelayMs(job))
    }

    expect(delaysMs).toEqual([30_000, 120_000, 600_000, 3_600_000])
    expect(getRecordingRow(app, recording).uploadState).toBe('failed')
  })

  test('Retry completes a failed job', async () => {
    server.setFaultInjector(() => SERVER_ERROR)
    const recording = await uploadRecording(app)
    server.clearFaults()

    app.transfers.retry(app.getJobs()[0].id)
    await waitForIdleQueue(app)

    expect(getRecordingRow(app, recording)).toMatchObject({ uploadState: 'uploaded', uploadError: null })
  })

  test('a backoff survives a restart', async () => {
    server.failNextRequest('chunk', { type: 'dropRequest' })
    enqueueRecording(app)
    const jobs = await waitForIdleQueue(app)

    expect(await waitForIdleQueue(await fixture.relaunchApp(app))).toEqual(jobs)
  })

  test('a longer Retry-After replaces the backoff', async () => {
    server.failNextRequest('initiate', { type: 'error', status: 429, retryAfter: 90 })
    enqueueRecording(app)

    const [job] = await waitForIdleQueue(app)

    expect(getRetryDelayMs(job)).toBe(90_000)
  })

  test('a timeout is retried', async () => {
    await startHeldUpload(app, server)

    app.device.network.timeOutRequests()

    expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'backoff', errorCode: 'network' }])
  })

  test('an acknowledged chunk resets the attempt count', async () => {
    server.failNextRequest('initiate', SERVER_ERROR, { count: 4 })
    server.failNextRequest(isLaterChunk, SERVER_ERROR, { count: 4 })

    const recording = await uploadRecording(app, { sizeBytes: 5 * MIB })

    expect(getRecordingRow(app, recording).uploadState).toBe('uploaded')
  })

  test('a session that never stores a chunk fails the job', async () => {
    server.setFaultInjector(() => ({ type: 'acceptPartially', byteCount: 0 }))

    await uploadRecording(app)

    expect(app.getJobs()).toMatchObject([{ state: 'failed', errorCode: 'server' }])
  })

  test('a failing job does not block the next one', async () => {
    server.failNextRequest('chunk', SERVER_ERROR)
    const recordings = [enqueueRecording(app), enqueueRecording(app)]

    await waitForIdleQueue(app)

    expect(recordings.map(recording => getRecordingRow(app, recording).uploadState)).toEqual(['queued', 'uploaded'])
  })

  test.each(['initiation', 'chunk', 'completion'])('a quota error at %s fails the job with "Drive storage full"', async quotaErrorStage => {
    server.setOptions({ isFull: true, quotaErrorStage })

    const recording = await uploadRecording(app)

    expect(getRecordingRow(app, recording)).toMatchObject({ uploadState: 'failed', uploadError: 'Drive storage full' })
  })

  test('a large file that exceeds the quota sends no audio', async () => {
    server.setOptions({ quotaBytes: MIB, quotaErrorStage: 'completion' })

    await uploadRecording(app, { sizeBytes: 5 * MIB })

    expect(app.getJobs()).toMatchObject([{ errorCode: 'quota' }])
    expect(listRequests(server, 'chunk')).toEqual([])
  })

  test('a full phone pauses the queue with a notice, and the job continues later', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
    const { recording, release } = await startHeldUpload(app, server)
    const notice = new Promise(resolve => app.context.events.on('notice', resolve))
    app.device.storage.setAvailableBytes(0)
    release()
    expect(await notice).toMatchObject({ tone: 'error' })

    app.device.storage.setAvailableBytes(1e9)
    await fixture.clock.advance(120_000)
    await drainQueue(app)

    expect(getRecordingRow(app, recording).uploadState).toBe('uploaded')
    warn.mockRestore()
  })
})

describe('cancelling', () => {
  test('Cancel aborts the request and clears the badge', async () => {
    const { recording } = await startHeldUpload(app, server)

    await app.transfers.cancel(app.getJobs()[0].id)

    expect(app.device.network.getActiveRequestCount()).toBe(0)
    expect(app.transfers.getState()).toEqual({ jobs: [], progress: null })
    expect(getRecordingRow(app, recording).uploadState).toBe('none')
  })

  test('deleting a recording cancels its running job', async () => {
    const { recording } = await startHeldUpload(app, server)

    await app.context.recordings.deleteRecordings([recording.id])

    expect(app.device.network.getActiveRequestCount()).toBe(0)
    expect(app.getJobs()).toEqual([])
  })

  test('a job whose recording’s deletion was interrupted is gone after a restart', async () => {
    const { recording } = await startHeldUpload(app, server)
    app.context.recordings.updateRecording(recording.id, { status: 'deleting' })

    const relaunchedApp = await fixture.relaunchApp(app)

    expect(relaunchedApp.getJobs()).toEqual([])
  })
})

describe('published state', () => {
  test('progress reports each acknowledged chunk and the end', async () => {
    const byteCounts = new Set()
    app.transfers.subscribe(({ progress }) => progress && byteCounts.add(progress.bytesTransferred))

    await uploadRecording(app, { sizeBytes: 6 * MIB })

    expect([...byteCounts]).toEqual([0, 4 * MIB, 6 * MIB])
  })

  test('jobs keeps its identity while an upload advances', async () => {
    const { release } = await startHeldUpload(app, server, { sizeBytes: 5 * MIB })
    const jobs = app.getJobs()
    const { heldRequest } = server.holdNextRequest(isLaterChunk)

    release()
    await heldRequest

    expect(app.getJobs()).toBe(jobs)
  })

  test('the state omits the session URI', async () => {
    await startHeldUpload(app, server)

    expect(JSON.stringify(app.transfers.getState())).not.toContain('upload_id')
  })

  test('queueing many recordings publishes the list once', () => {
    app.recorder.setState({ status: 'recording' })
    const recordingIds = Array.from({ length: 50 }, () => seedUploadableRecording(app, { sizeBytes: 1 }).id)
    const jobCounts = []
    app.transfers.subscribe(({ jobs }) => jobCounts.push(jobs.length))

    app.uploads.enqueueUploads([...recordingIds, ...recordingIds])

    expect(jobCounts).toEqual([50])
  })
})
