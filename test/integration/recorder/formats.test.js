import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames } from './assertions.js'

describe.each(PLATFORMS)('formats on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  test.each([
    ['48 kHz', ({ sampleRate }) => sampleRate === 48000, { sampleRate: 44100, channels: 2, bitrate: 256000 }],
    ['stereo', ({ channels }) => channels === 2, { sampleRate: 48000, channels: 1, bitrate: 256000 }],
    ['256 kbps', ({ bitrate }) => bitrate === 256000, { sampleRate: 44100, channels: 1, bitrate: 128000 }]
  ])('a phone that refuses %s shows and stores the fallback', async (description, isRefused, expectedFormat) => {
    app.device.microphone.refuseFormat(isRefused)
    await app.recordFor(2000)
    expect(app.recorder.getState().format).toEqual(expectedFormat)
    expect(await app.stopRecording()).toMatchObject(expectedFormat)
  })

  test('a phone that refuses every format rejects, and leaves nothing behind', async () => {
    app.device.microphone.refuseFormat(() => true)
    await expect(app.recorder.start()).rejects.toMatchObject({ name: 'UserError', code: 'startFailed' })
    await app.advance(0)
    expect(app.recorder.getState().status).toBe('idle')
    expect(app.listAudioFiles()).toEqual([])
    expect(app.device.database.executeSql('SELECT id FROM recordings')).toEqual([])
    expect(app.device.notifications.getForegroundService()).toBeNull()
  })

  test('a phone that clamps to 96 kbps shows and stores 96 kbps', async () => {
    app.device.microphone.clampBitrate(96000)
    await app.recordFor(7000)
    expect(app.recorder.getState().format.bitrate).toBe(96000)
    expect((await app.stopRecording()).bitrate).toBe(96000)
  })

  test('a silent room, whose frames are tiny, does not change the format', async () => {
    app.device.microphone.setLevelDb(-80)
    app.device.microphone.clampBitrate(4000)
    await app.recordFor(10_000)
    expect(app.recorder.getState().format.bitrate).toBe(256000)
    expect((await app.stopRecording()).bitrate).toBe(256000)
  })

  test('the header’s format wins over the requested one', async () => {
    app.device.microphone.overrideFormat({ sampleRate: 44100, channels: 1 })
    await app.recordFor(5000)
    expect(app.recorder.getState().format).toMatchObject({ sampleRate: 44100, channels: 1 })
    expect(await app.stopRecording()).toMatchObject({ sampleRate: 44100, channels: 1 })
  })

  test('Resume requests the first segment’s format, whatever the settings say', async () => {
    await app.recordFor(2000)
    await app.recorder.pause()
    app.context.settings.updateSettings({ channels: 1 })
    await app.recorder.resume()
    expect(app.device.microphone.startCalls.map(call => call.format.channels)).toEqual([2, 2])
  })

  describe('when a resumed segment has another header', () => {
    async function resumeWithFormat (format, durationMs) {
      await app.recorder.pause()
      app.device.microphone.overrideFormat(format)
      await app.recorder.resume()
      await app.advance(durationMs)
    }

    beforeEach(async () => {
      await app.recordFor(2000)
      app.recorder.addMarker()
      await app.advance(2000)
      await resumeWithFormat({ channels: 1 }, 3000)
      app.recorder.addMarker()
      await app.advance(2000)
    })

    test('its frames become a second recording', async () => {
      await app.stopRecording()
      const [second, first] = app.listRecordings()
      const frames = app.device.microphone.getCapturedFrames()
      const { frameCount } = app.device.microphone.captures[0]
      await expectFrames(app, first, frames.slice(0, frameCount))
      await expectFrames(app, second, frames.slice(frameCount))
      expect(second).toMatchObject({ name: `${first.name} (2)`, channels: 1, durationMs: closeToMs(5000) })
    })

    test('the user is told', async () => {
      await app.stopRecording()
      expect(app.notices).toEqual([{ message: expect.stringContaining('saved as 2 recordings'), tone: 'info' }])
    })

    test('each marker goes with its audio, also after the first format returns', async () => {
      await resumeWithFormat({}, 1000)
      app.recorder.addMarker()
      await app.advance(1000)
      await app.stopRecording()
      expect(app.listRecordings().map(app.listMarkers)).toEqual([
        [{ positionMs: 3000, label: 'Marker 2' }],
        [{ positionMs: 2000, label: 'Marker 1' }, { positionMs: closeToMs(5000), label: 'Marker 3' }]
      ])
    })

    test('recovery saves both recordings and leaves no other file', async () => {
      app = await launchTestRecorder({ device: app.device })
      expect(app.listRecordings().map(recording => recording.channels)).toEqual([1, 2])
      expect(app.listAudioFiles()).toEqual(app.listRecordings().map(app.getPath).sort())
    })

    test('Discard removes both', async () => {
      await app.recorder.discard()
      expect(app.listAudioFiles()).toEqual([])
      expect(app.device.database.executeSql('SELECT id FROM recordings')).toEqual([])
    })
  })
})
