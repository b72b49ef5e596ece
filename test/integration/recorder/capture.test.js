import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames } from './assertions.js'

describe.each(PLATFORMS)('capture on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  test('10 s are saved as AAC at 256 kbps, 48 kHz, stereo', async () => {
    await app.recordFor(10_000)
    expect(await app.stopRecording()).toMatchObject({ durationMs: closeToMs(10_000), bitrate: 256000, sampleRate: 48000, channels: 2 })
  })

  test('the file holds every captured frame of every segment', async () => {
    await app.recordFor(3000)
    await app.recorder.pause()
    await app.recorder.resume()
    await app.advance(3000)
    await expectFrames(app, await app.stopRecording())
  })

  test('a pause is excluded from the duration', async () => {
    await app.recordFor(5000)
    await app.recorder.pause()
    await app.advance(5000)
    await app.recorder.resume()
    await app.advance(5000)
    expect((await app.stopRecording()).durationMs).toEqual(closeToMs(10_000))
  })

  test('only the flushed M4A file remains after Stop', async () => {
    await app.recordFor(2000)
    const path = app.getPath(await app.stopRecording())
    expect(app.listAudioFiles()).toEqual([path])
    expect(app.device.storage.syncedPaths).toEqual([path])
  })

  test('Stop reads only the audio since the last copy', async () => {
    await app.recordFor(31_000)
    const bytesReadBefore = app.device.storage.getBytesRead()
    await app.stopRecording()
    expect(app.device.storage.getBytesRead() - bytesReadBefore).toBeLessThan(3 * 32_000)
  })

  test('Stop releases the microphone, the audio focus and its background task', async () => {
    await app.recordFor(2000)
    await app.stopRecording()
    const { microphone, audio } = app.device
    expect([microphone.isCapturing(), audio.getFocusPurpose(), audio.getBackgroundTaskCount()]).toEqual([false, null, 0])
  })

  test('recordingSaved is emitted inside a background task, before the status returns to idle', async () => {
    const observations = []
    app.context.events.on('recordingSaved', event => {
      observations.push({ ...event, status: app.recorder.getState().status, taskCount: app.device.audio.getBackgroundTaskCount() })
    })
    await app.recordFor(2000)
    const recording = await app.stopRecording()
    expect(observations).toEqual([{ recordingId: recording.id, source: 'capture', status: 'saving', taskCount: 1 }])
  })

  test('the default name is the local start time', async () => {
    app.device.clock.setEpochMs(new Date(2027, 0, 9, 7, 5, 59).getTime())
    await app.recordFor(2000)
    expect((await app.stopRecording()).name).toBe('Recording 2027-01-09 07:05')
  })

  test('a category given to start is used for this recording and the next', async () => {
    const categoryId = app.context.categories.findCategoryByName('Music').id
    await app.recordFor(2000, { categoryId })
    await app.stopRecording()
    await app.recordFor(2000)
    await app.stopRecording()
    expect(app.listRecordings().map(recording => recording.categoryId)).toEqual([categoryId, categoryId])
  })

  test('the settings choose the sample rate and the channels', async () => {
    app.context.settings.updateSettings({ sampleRate: 44100, channels: 1 })
    await app.recordFor(2000)
    expect(await app.stopRecording()).toMatchObject({ sampleRate: 44100, channels: 1 })
  })

  test.each([0, 900])('a recording of %i ms is discarded with a message', async durationMs => {
    await app.recordFor(durationMs)
    expect(await app.stopRecording()).toBeUndefined()
    expect(app.listAudioFiles()).toEqual([])
    expect(app.notices).toEqual([{ message: expect.stringContaining('shorter than 1 second'), tone: 'info' }])
  })

  test('a recording just over 1 s is saved', async () => {
    await app.recordFor(1010)
    expect((await app.stopRecording()).durationMs).toBe(1003)
  })

  test('Discard leaves no file, row or marker', async () => {
    await app.recordFor(5000)
    app.recorder.addMarker()
    await app.recorder.discard()
    await app.advance(5000)
    expect(app.listAudioFiles()).toEqual([])
    expect(app.device.database.executeSql('SELECT id FROM recordings UNION SELECT id FROM markers')).toEqual([])
  })

  test('a double tap on Record starts one recording', async () => {
    await Promise.all([app.recorder.start(), app.recorder.start()])
    await app.recorder.start()
    expect(app.device.microphone.startCalls).toHaveLength(1)
  })

  test('a double tap on Stop saves one recording', async () => {
    await app.recordFor(2000)
    await Promise.all([app.recorder.stop(), app.recorder.stop()])
    expect(app.listRecordings()).toHaveLength(1)
    expect(app.notices).toEqual([])
  })

  test('a second recording after a paused and stopped one behaves like the first', async () => {
    async function recordAndStopWhilePaused () {
      await app.recordFor(3000)
      app.recorder.addMarker()
      await app.advance(1000)
      await app.recorder.pause()
      const recording = await app.stopRecording()
      return { durationMs: recording.durationMs, markers: app.listMarkers(recording), state: app.recorder.getState() }
    }
    expect(await recordAndStopWhilePaused()).toEqual(await recordAndStopWhilePaused())
  })

  test('playback is stopped before the microphone starts', async () => {
    let finishStopping
    app = await launchTestRecorder({ platform, beforeStart: () => new Promise(resolve => { finishStopping = resolve }) })
    const started = app.recorder.start()
    await app.advance(0)
    expect(app.device.microphone.startCalls).toHaveLength(0)
    finishStopping()
    await started
    expect(app.device.microphone.startCalls).toHaveLength(1)
  })

  test('a saved recording is whole after the documents directory moves', async () => {
    await app.recordFor(2000)
    await app.stopRecording()
    app.device.kill()
    app.device.storage.moveDocumentsDirectory()
    app = await launchTestRecorder({ device: app.device })
    await expectFrames(app, app.listRecordings()[0])
  })

  describe('permission', () => {
    test.each(['denied', 'blocked'])('%s access rejects with the message, and nothing starts', async permissionState => {
      const listener = jest.fn()
      app.recorder.subscribe(listener)
      app.device.microphone.setPermission(permissionState)
      await expect(app.recorder.start()).rejects.toMatchObject({
        code: 'microphoneDenied',
        message: 'Microphone access is off. Open Settings to allow it.'
      })
      expect(listener).not.toHaveBeenCalled()
      expect(app.listAudioFiles()).toEqual([])
    })

    test('the first tap prompts once and then records', async () => {
      app.device.microphone.setPermission('undetermined')
      await Promise.all([app.recorder.start(), app.recorder.start()])
      expect([app.device.microphone.permission.getRequestCount(), app.recorder.getState().status]).toEqual([1, 'recording'])
    })

    test('openSystemSettings opens the app’s settings', async () => {
      await app.recorder.openSystemSettings()
      expect(app.device.app.getSettingsOpenCount()).toBe(1)
    })
  })
})
