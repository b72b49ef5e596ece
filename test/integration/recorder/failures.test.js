import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames, failStatements, silenceWarnings } from './assertions.js'

const WRITE_STATEMENT = /^(INSERT|UPDATE|DELETE)/

afterEach(() => jest.restoreAllMocks())

describe.each(PLATFORMS)('failures around the capture on %s', platform => {
  let app
  beforeEach(async () => {
    silenceWarnings()
    app = await launchTestRecorder({ platform })
  })

  const failCall = (moduleName, methodName) => jest.spyOn(app.context.nativeModules[moduleName], methodName).mockRejectedValue(new Error('Native failure'))

  async function recordWithPause () {
    await app.recordFor(7000)
    await app.recorder.pause()
    await app.recorder.resume()
    await app.advance(7000)
    expect(app.recorder.getState()).toMatchObject({ status: 'recording', positionMs: closeToMs(14_000) })
  }

  test.each([
    ['audioSession', 'getAvailableBytes'],
    ['audioSession', 'listInputs'],
    ['audioSession', 'prepareInput'],
    ['audioSession', 'getCurrentInput'],
    ['audioSession', 'acquireAudioFocus'],
    ['audioSession', 'releaseSession'],
    ['audioSession', 'beginBackgroundTask'],
    ['audioSession', 'endBackgroundTask'],
    ['notifications', 'displayNotification'],
    ['notifications', 'cancelNotification'],
    ['permissions', 'requestNotifications']
  ])('a failing %s.%s affects neither the capture nor the save', async (moduleName, methodName) => {
    failCall(moduleName, methodName)
    await recordWithPause()
    await expectFrames(app, await app.stopRecording())
    expect(app.listRecordings()).toHaveLength(1)
  })

  test.each(['write', 'read', 'writeFile', 'stat'])('capture continues while fileSystem.%s fails, and Stop catches up', async methodName => {
    const spy = failCall('fileSystem', methodName)
    await recordWithPause()
    spy.mockRestore()
    await expectFrames(app, await app.stopRecording())
  })

  test('capture continues while the database rejects every write, and Stop inserts the row', async () => {
    const spy = failStatements(app.context, WRITE_STATEMENT)
    await recordWithPause()
    spy.mockRestore()
    await expectFrames(app, await app.stopRecording())
  })

  test('a marker that cannot be stored is reported, and capture continues', async () => {
    await app.recordFor(2000)
    failStatements(app.context, WRITE_STATEMENT)
    expect(app.recorder.addMarker).toThrow('The marker couldn’t be saved')
    await app.advance(1000)
    expect(app.recorder.getState().status).toBe('recording')
  })

  test('a deleted category given to start falls back to the last used one', async () => {
    await app.recordFor(2000, { categoryId: 'deleted' })
    expect((await app.stopRecording()).categoryId).toBe(app.context.categories.findCategoryByName('Work').id)
  })

  test.each([
    ['flush', () => failCall('audioSession', 'syncFile')],
    ['commit', () => failStatements(app.context, /^UPDATE recordings/)]
  ])('a failed %s keeps the segments, and a retry saves them', async (stepName, injectFailure) => {
    await app.recordFor(3000)
    const spy = injectFailure()
    await app.recorder.stop()
    expect(app.recorder.getState()).toMatchObject({ status: 'saveFailed', problem: { code: 'saveFailed' } })
    spy.mockRestore()
    await expectFrames(app, await app.stopRecording())
  })

  test('segments that cannot be removed do not fail the save', async () => {
    await app.recordFor(3000)
    failCall('fileSystem', 'unlink')
    await expectFrames(app, await app.stopRecording())
    expect(app.recorder.getState().status).toBe('idle')
  })

  test('a free space call that never answers does not hide a stall', async () => {
    await app.recordFor(2000)
    jest.spyOn(app.context.nativeModules.audioSession, 'getAvailableBytes').mockReturnValue(new Promise(() => {}))
    app.device.microphone.stall()
    await app.advance(12_000)
    expect(app.recorder.getState().problem.code).toBe('stall')
  })
})
