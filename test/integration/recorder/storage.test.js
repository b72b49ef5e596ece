import { MAX_DURATION_MS } from '#src/recorder/storage-rules.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { expectFrames, silenceWarnings } from './assertions.js'

afterEach(() => jest.restoreAllMocks())

describe.each(PLATFORMS)('storage on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  const setAvailableBytes = byteCount => app.device.storage.setAvailableBytes(byteCount)

  test.each([[100e6, false], [100e6 - 1, true]])('with %i bytes free, isSpaceLow is %s', async (availableBytes, isSpaceLow) => {
    setAvailableBytes(availableBytes)
    await app.readiness.refresh()
    expect(app.readiness.getState()).toMatchObject({ availableBytes, isSpaceLow })
  })

  test('the time left counts the audio twice, above 20 MB', async () => {
    setAvailableBytes(84e6)
    await app.readiness.refresh()
    await app.recordFor(0)
    expect([app.readiness.getState().remainingMs, app.recorder.getState().remainingMs]).toEqual([1_000_000, 1_000_000])
  })

  test('under 100 MB, the recording starts with a warning', async () => {
    setAvailableBytes(99e6)
    await app.recordFor(0)
    expect(app.recorder.getState()).toMatchObject({ status: 'recording', problem: { code: 'lowSpace' } })
  })

  test('at 20 MB, Record is refused', async () => {
    setAvailableBytes(20e6)
    await expect(app.recorder.start()).rejects.toMatchObject({ code: 'storageFull' })
    expect(app.listAudioFiles()).toEqual([])
  })

  test('at 20 MB, Resume stays paused and says why', async () => {
    await app.recordFor(2000)
    await app.recorder.pause()
    setAvailableBytes(20e6)
    await app.recorder.resume()
    expect(app.recorder.getState()).toMatchObject({ status: 'paused', problem: { code: 'storageFull' } })
  })

  test('a notification warns once when 10 minutes are left', async () => {
    const displayNotification = jest.spyOn(app.context.nativeModules.notifications, 'displayNotification')
    const countWarnings = () => displayNotification.mock.calls.filter(([{ title }]) => title.includes('10 minutes')).length
    setAvailableBytes(20e6 + 605 * 64_000)
    await app.recordFor(3000)
    expect(countWarnings()).toBe(0)
    await app.advance(10_000)
    expect(countWarnings()).toBe(1)
  })

  describe('when free space reaches 20 MB with the screen off', () => {
    beforeEach(async () => {
      setAvailableBytes(22e6)
      await app.recordFor(0)
      app.device.app.setState('background')
      await app.advance(40_000)
    })

    test('the recording stops, and is saved whole', async () => {
      expect(app.recorder.getState().status).toBe('idle')
      expect(app.listRecordings()[0].durationMs).toBeGreaterThan(30_000)
      await expectFrames(app, app.listRecordings()[0])
    })

    test('a notice and a notification say so', () => {
      const message = 'Storage is almost full, so the recording was stopped and saved.'
      expect(app.notices).toEqual([{ message, tone: 'info' }])
      expect(app.listAlerts()).toMatchObject([{ title: 'Recording stopped', body: message }])
    })
  })

  test('bytes that the remuxer has yet to copy count against the free space', async () => {
    silenceWarnings()
    setAvailableBytes(22e6)
    await app.recordFor(0)
    const { fileSystem } = app.context
    const { writeBinary } = fileSystem
    jest.spyOn(fileSystem, 'writeBinary').mockImplementation((...parameters) => (
      app.device.microphone.isCapturing() ? Promise.reject(new Error('EIO')) : writeBinary(...parameters)
    ))
    await app.advance(34_000)
    await expectFrames(app, app.listRecordings()[0])
  })

  test('a recording is saved when another app suddenly takes nearly all the space', async () => {
    await app.recordFor(10_000)
    setAvailableBytes(200_000)
    await app.advance(2000)
    await expectFrames(app, app.listRecordings()[0])
  })

  test('at 18 hours, the recording stops and is saved', async () => {
    const { clock } = app.context
    const { getMonotonicMs } = clock
    await app.recordFor(2000)
    jest.spyOn(clock, 'getMonotonicMs').mockImplementation(() => getMonotonicMs() + MAX_DURATION_MS - 7000)
    await app.advance(4000)
    expect(app.recorder.getState().status).toBe('recording')
    await app.advance(3000)
    expect(app.notices).toEqual([{ message: expect.stringContaining('maximum length'), tone: 'info' }])
    await expectFrames(app, app.listRecordings()[0])
  })

  describe('when the disk is full during Stop', () => {
    let oldRecording
    let capturedFrames

    beforeEach(async () => {
      silenceWarnings()
      oldRecording = await seedAudioRecording(app.context, { durationMs: 40_000, createdAt: '2020-01-01T00:00:00.000Z' })
      await app.recordFor(4000)
      app.recorder.addMarker()
      await app.advance(1000)
      setAvailableBytes(0)
      await app.stopRecording()
      capturedFrames = app.device.microphone.getCapturedFrames()
    })

    test('the user is told how much to free', () => {
      const { status, problem } = app.recorder.getState()
      expect([status, problem.message]).toEqual(['saveFailed', expect.stringContaining('Free 1 MB')])
      expect(app.listAlerts()).toMatchObject([{ body: problem.message }])
    })

    test('the microphone and the foreground service are released', () => {
      expect([app.device.microphone.isCapturing(), app.device.notifications.getForegroundService()]).toEqual([false, null])
    })

    test('a retry with no more space fails again', async () => {
      await app.recorder.stop()
      expect(app.recorder.getState().status).toBe('saveFailed')
    })

    test('deleting another recording makes a retry save every frame and marker', async () => {
      await app.context.recordings.deleteRecordings([oldRecording.id])
      const recording = await app.stopRecording()
      await expectFrames(app, recording)
      expect(app.listMarkers(recording)).toEqual([{ positionMs: 4000, label: 'Marker 1' }])
    })

    test('the next launch with enough space saves it', async () => {
      setAvailableBytes(50e6)
      app = await launchTestRecorder({ device: app.device })
      await expectFrames(app, app.listRecordings()[0])
    })

    test('Record is refused while space is short, and the retry stays available', async () => {
      await expect(app.recorder.start()).rejects.toMatchObject({ code: 'storageFull' })
      expect(app.recorder.getState().status).toBe('saveFailed')
    })

    test('Record works once there is space, and both recordings end up saved', async () => {
      setAvailableBytes(1e9)
      await app.recordFor(2000)
      await app.stopRecording()
      expect(app.listRecordings()).toHaveLength(3)
      await expectFrames(app, app.listRecordings()[1], capturedFrames)
    })

    test('Discard removes the audio', async () => {
      await app.recorder.discard()
      expect(app.listAudioFiles()).toEqual([app.getPath(oldRecording)])
    })
  })
})
