import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames } from './assertions.js'

describe.each(PLATFORMS)('inputs on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  const getInputType = () => app.recorder.getState().input.type

  test.each([
    { connectedType: 'bluetooth', preferBluetooth: true, expectedType: 'bluetooth' },
    { connectedType: 'bluetooth', preferBluetooth: false, expectedType: 'builtin' },
    { connectedType: 'wired', preferBluetooth: true, expectedType: 'wired' }
  ])('a $connectedType input with preferBluetooth $preferBluetooth is announced, shown and stored as $expectedType', async row => {
    app.device.audio.connectInput({ type: row.connectedType })
    app.context.settings.updateSettings({ preferBluetooth: row.preferBluetooth })
    await app.recordFor(2000)
    const types = [app.readiness.getState().nextInputType, getInputType(), (await app.stopRecording()).inputType]
    expect(types).toEqual(Array(3).fill(row.expectedType))
  })

  test('the next input follows a headset that connects', async () => {
    app.device.audio.connectInput()
    await app.advance(0)
    expect(app.readiness.getState().nextInputType).toBe('bluetooth')
  })

  test('failed routing shows and stores the built-in input, with no marker', async () => {
    app.device.audio.connectInput()
    app.device.audio.failRouting()
    await app.recordFor(2000)
    expect(getInputType()).toBe('builtin')
    const recording = await app.stopRecording()
    expect([recording.inputType, app.listMarkers(recording)]).toEqual(['builtin', []])
  })

  test('a headset that disconnects at 20 s leaves one 40 s file and one marker', async () => {
    app.device.audio.connectInput()
    await app.recordFor(20_000)
    app.device.app.setState('background')
    app.device.audio.disconnectInput()
    await app.advance(20_000)
    expect(getInputType()).toBe('builtin')

    await app.stopRecording()
    expect(app.listRecordings()).toMatchObject([{ durationMs: closeToMs(40_000) }])
    expect(app.listMarkers(app.listRecordings()[0])).toEqual([{ positionMs: 20_000, label: 'Input changed' }])
    await expectFrames(app, app.listRecordings()[0])
  })

  test('a headset that disconnects during a pause is marked at the resume', async () => {
    app.device.audio.connectInput()
    await app.recordFor(3000)
    await app.recorder.pause()
    app.device.audio.disconnectInput()
    await app.recorder.resume()
    await app.advance(2000)
    expect(app.listMarkers(await app.stopRecording())).toEqual([{ positionMs: closeToMs(3000), label: 'Input changed' }])
  })

  test('a disconnection at the moment of a pause is marked once', async () => {
    app.device.audio.connectInput()
    await app.recordFor(3000)
    app.device.audio.disconnectInput()
    await app.recorder.pause()
    await app.recorder.resume()
    await app.advance(2000)
    expect(app.listMarkers(await app.stopRecording())).toEqual([{ positionMs: closeToMs(3000), label: 'Input changed' }])
  })

  test('a headset that connects mid-recording does not take over', async () => {
    await app.recordFor(2000)
    app.device.audio.connectInput()
    await app.advance(2000)
    expect([app.device.audio.getCurrentInput().type, getInputType()]).toEqual(['builtin', 'builtin'])
    expect(app.listMarkers(await app.stopRecording())).toEqual([])
  })

  test('a headset that connects during a pause does not take over', async () => {
    await app.recordFor(2000)
    await app.recorder.pause()
    app.device.audio.connectInput()
    await app.recorder.resume()
    await app.advance(0)
    expect(app.device.audio.getCurrentInput().type).toBe('builtin')
  })

  test('the next recording uses a headset that connected during the last one', async () => {
    await app.recordFor(2000)
    app.device.audio.connectInput()
    await app.stopRecording()
    await app.recordFor(0)
    expect(getInputType()).toBe('bluetooth')
  })

  test.each([[16000, true], [48000, false]])('a Bluetooth input at %i Hz has isLowQualityInput %s', async (sampleRate, isLowQualityInput) => {
    app.device.audio.connectInput({ sampleRate })
    await app.recordFor(0)
    expect(app.recorder.getState()).toMatchObject({ input: { sampleRate, channelCount: 1 }, isLowQualityInput })
  })

  test('switching to the built-in input keeps the segment and turns the preference off', async () => {
    app.device.audio.connectInput()
    await app.recordFor(2000)
    await app.recorder.switchToBuiltInInput()
    expect(app.recorder.getState()).toMatchObject({ status: 'recording', input: { type: 'builtin' }, isLowQualityInput: false })
    expect(app.device.audio.getCurrentInput().type).toBe('builtin')
    expect(app.device.microphone.startCalls).toHaveLength(1)
    expect(app.context.settings.getSettings().preferBluetooth).toBe(false)
  })

  test('switching to the built-in input while paused applies at the resume', async () => {
    app.device.audio.connectInput()
    await app.recordFor(2000)
    await app.recorder.pause()
    await app.recorder.switchToBuiltInInput()
    await app.recorder.resume()
    expect(app.device.audio.getCurrentInput().type).toBe('builtin')
  })
})

test('a wired microphone that Android cannot route away from is shown and marked', async () => {
  const app = await launchTestRecorder({ platform: 'android' })
  await app.recordFor(2000)
  app.device.audio.connectInput({ type: 'wired' })
  await app.advance(2000)
  expect(app.recorder.getState().input.type).toBe('wired')
  expect(app.listMarkers(await app.stopRecording())).toEqual([{ positionMs: 2000, label: 'Input changed' }])
})
