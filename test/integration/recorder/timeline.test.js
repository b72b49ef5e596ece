import { encodeLevel } from '#src/audio/levels.js'
import { readLevels } from '#src/audio/m4a-reader.js'
import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs } from './assertions.js'

describe.each(PLATFORMS)('the timeline on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  describe('markers', () => {
    test('the position excludes a pause and ignores a wall clock change', async () => {
      await app.recordFor(30_000)
      await app.recorder.pause()
      await app.advance(10_000)
      await app.recorder.resume()
      app.device.clock.setEpochMs(app.device.clock.getEpochMs() + 3_600_000)
      await app.advance(1000)
      expect(app.recorder.addMarker().marker.positionMs).toEqual(closeToMs(31_000))
    })

    test('a marker dropped while paused is at the end of the audio', async () => {
      await app.recordFor(4000)
      await app.recorder.pause()
      await app.advance(9000)
      app.recorder.addMarker()
      const recording = await app.stopRecording()
      expect(app.listMarkers(recording)).toEqual([{ positionMs: recording.durationMs, label: 'Marker 1' }])
    })

    test('a marker does not wait for a queued command', async () => {
      await app.recordFor(4000)
      await app.recorder.pause()
      app.device.microphone.setStartDelayMs(2000)
      app.recorder.resume()
      await app.advance(1000)
      expect(app.recorder.addMarker().marker.positionMs).toEqual(closeToMs(4000))
    })

    test('no marker lies beyond 30 s of audio when the timer says 60 s', async () => {
      app.device.microphone.setCaptureRate(0.5)
      await app.recordFor(10_000)
      app.recorder.addMarker()
      await app.advance(50_000)
      app.recorder.addMarker()
      const recording = await app.stopRecording()
      expect(recording.durationMs).toEqual(closeToMs(30_000))
      expect(app.listMarkers(recording).map(marker => marker.positionMs)).toEqual([10_000, recording.durationMs])
    })

    test('positions after a resume continue from the audio, not from the timer', async () => {
      app.device.microphone.setCaptureRate(0.5)
      await app.recordFor(8000)
      await app.recorder.pause()
      await app.recorder.resume()
      await app.advance(1000)
      expect(app.recorder.addMarker().marker.positionMs).toEqual(closeToMs(5000))
    })

    test('a marker is refused after Stop', async () => {
      await app.recordFor(2000)
      await app.stopRecording()
      expect(app.recorder.addMarker).toThrow('already stopped')
    })
  })

  describe('levels', () => {
    const createLevelText = (levelDb, count) => String.fromCharCode(encodeLevel(levelDb)).repeat(count)

    test('recentLevels holds the last 160 levels', async () => {
      app.device.microphone.setLevelDb(timeMs => timeMs < 20_000 ? -30 : -6)
      await app.recordFor(20_000)
      expect(app.recorder.getState()).toMatchObject({ positionMs: 20_000, levelDb: -6, recentLevels: createLevelText(-30, 159) + createLevelText(-6, 1) })
    })

    test('the file’s levels are fitted to each segment’s audio', async () => {
      app.device.microphone.setCaptureRate(0.5)
      app.device.microphone.setLevelDb(-30)
      await app.recordFor(4000)
      await app.recorder.pause()
      app.device.microphone.setCaptureRate(1)
      app.device.microphone.setLevelDb(-6)
      await app.recorder.resume()
      await app.advance(1000)
      const path = app.getPath(await app.stopRecording())
      expect(await readLevels({ ...app.context, path })).toBe(createLevelText(-30, 20) + createLevelText(-6, 10))
    })

    test('format, input and problem keep their identity across level updates', async () => {
      app.device.storage.setAvailableBytes(90e6)
      await app.recordFor(1000)
      const { format, input, problem } = app.recorder.getState()
      await app.advance(6000)
      const state = app.recorder.getState()
      expect([state.format === format, state.input === input, state.problem === problem]).toEqual([true, true, true])
    })
  })
})
