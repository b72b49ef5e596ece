import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames, silenceWarnings } from './assertions.js'

afterEach(() => jest.restoreAllMocks())

describe.each(PLATFORMS)('interruptions on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  async function recordUntilCall (durationMs) {
    await app.recordFor(durationMs)
    app.device.audio.startCall()
    await app.advance(0)
  }

  test('30 s, a call and 10 s more make one 40 s file that begins with the original audio', async () => {
    await recordUntilCall(30_000)
    await app.advance(60_000)
    app.device.audio.endCall()
    await app.recorder.resume()
    await app.advance(10_000)
    await app.stopRecording()
    expect(app.listRecordings()).toMatchObject([{ durationMs: closeToMs(40_000) }])
    await expectFrames(app, app.listRecordings()[0])
  })

  test.each([
    ['startCall', 'call'],
    ['interruptByOtherApp', 'otherApp'],
    ['resetMediaServices', 'mediaServicesReset']
  ])('%s pauses, and says why on screen and in a notification', async (controlName, code) => {
    await app.recordFor(2000)
    app.device.app.setState('background')
    app.device.audio[controlName]()
    await app.advance(0)
    const { status, problem } = app.recorder.getState()
    expect([status, problem.code]).toEqual(['paused', code])
    expect(app.listAlerts()).toMatchObject([{ title: 'Recording paused', body: problem.message }])
  })

  test('the end of a call does not resume', async () => {
    await recordUntilCall(2000)
    app.device.audio.endCall()
    await app.advance(10_000)
    expect(app.recorder.getState().status).toBe('paused')
  })

  test('Resume clears the reason and its notification', async () => {
    await recordUntilCall(2000)
    app.device.audio.endCall()
    await app.recorder.resume()
    await app.advance(0)
    expect([app.recorder.getState().problem, app.listAlerts()]).toEqual([null, []])
  })

  test('Discard removes the notification', async () => {
    await recordUntilCall(2000)
    await app.recorder.discard()
    await app.advance(0)
    expect(app.listAlerts()).toEqual([])
  })

  test('Resume during the call stays paused and says why', async () => {
    await recordUntilCall(2000)
    await app.recorder.resume()
    expect(app.recorder.getState()).toMatchObject({ status: 'paused', problem: { code: 'audioBusy' } })
  })

  test('a refused Resume tries no fallback, stays paused and keeps the audio', async () => {
    silenceWarnings()
    await app.recordFor(2000)
    await app.recorder.pause()
    app.device.microphone.refuseFormat(({ channels }) => channels === 2)
    await app.recorder.resume()
    expect(app.recorder.getState()).toMatchObject({ status: 'paused', problem: { code: 'resumeFailed' } })
    await expectFrames(app, await app.stopRecording())
  })

  test('Record during a call is refused', async () => {
    app.device.audio.startCall()
    await expect(app.recorder.start()).rejects.toMatchObject({ code: 'audioBusy' })
    expect(app.recorder.getState().status).toBe('idle')
  })

  test('unplugging headphones does not pause', async () => {
    await app.recordFor(2000)
    app.device.audio.unplugHeadphones()
    await app.advance(0)
    expect(app.recorder.getState().status).toBe('recording')
  })

  test('a stall pauses within 12 s, notifies, and returns the timer to the end of the audio', async () => {
    await app.recordFor(3000)
    app.device.microphone.stall()
    await app.advance(12_000)
    expect(app.recorder.getState()).toMatchObject({ status: 'paused', positionMs: closeToMs(3000), problem: { code: 'stall' } })
    expect(app.listAlerts()).toHaveLength(1)
  })

  test('a recorder that never writes counts as stalled', async () => {
    app.device.microphone.stall()
    await app.recordFor(10_000)
    expect(app.recorder.getState().problem.code).toBe('stall')
  })

  test('digital silence warns after 10 s, until sound returns', async () => {
    app.device.microphone.setLevelDb(timeMs => timeMs < 11_000 ? -160 : -40)
    await app.recordFor(10_000)
    const codes = [app.recorder.getState().problem?.code]
    for (const durationMs of [100, 900]) {
      await app.advance(durationMs)
      codes.push(app.recorder.getState().problem?.code)
    }
    expect(codes).toEqual([undefined, 'silence', undefined])
  })

  test('a full-scale level warns of clipping only on Android', async () => {
    app.device.microphone.setLevelDb(0)
    await app.recordFor(500)
    expect(app.recorder.getState().problem?.code).toBe(platform === 'android' ? 'clipping' : undefined)
  })
})

test('iOS: a recorder that stops with no event at all is caught by the timer', async () => {
  const app = await launchTestRecorder({ platform: 'ios' })
  await app.recordFor(3000)
  app.device.audio.startCall({ eventDelayMs: 3_600_000 })
  await app.advance(8000)
  expect(app.recorder.getState()).toMatchObject({ status: 'paused', problem: { code: 'stall' } })
})

test('iOS: a recorder that buffers a minute of audio keeps recording', async () => {
  const app = await launchTestRecorder({ platform: 'ios' })
  app.device.microphone.bufferWrites()
  await app.recordFor(60_000)
  expect(await app.stopRecording()).toMatchObject({ durationMs: closeToMs(60_000) })
})

test('iOS: a recorder that writes nothing for 5 minutes counts as stalled', async () => {
  const app = await launchTestRecorder({ platform: 'ios' })
  app.device.microphone.bufferWrites()
  await app.recordFor(5 * 60_000)
  expect(app.recorder.getState()).toMatchObject({ status: 'paused', problem: { code: 'stall' } })
})

test('Android: a gap of 7 s in the audio does not pause', async () => {
  const app = await launchTestRecorder({ platform: 'android' })
  await app.recordFor(2000)
  app.device.microphone.stall()
  await app.advance(7000)
  app.device.microphone.stall(false)
  await app.advance(5000)
  expect(app.recorder.getState().status).toBe('recording')
})

test('Android: a stopRecorder that rejects still saves the audio', async () => {
  const app = await launchTestRecorder({ platform: 'android' })
  await app.recordFor(3000)
  app.device.microphone.failNextStop()
  await expectFrames(app, await app.stopRecording())
})
