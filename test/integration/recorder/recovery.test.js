import { encodeLevel } from '#src/audio/levels.js'
import { readLevels } from '#src/audio/m4a-reader.js'
import { createTestContext } from '#test/support/test-context.js'
import { createTestRecorder, initializeTestRecorder, launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames, failStatements, silenceWarnings } from './assertions.js'

afterEach(() => jest.restoreAllMocks())

describe.each(PLATFORMS)('recovery on %s', platform => {
  let app
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  const relaunch = async () => { app = await launchTestRecorder({ device: app.device }) }
  const relaunchWithoutInitializing = async () => { app = createTestRecorder(await createTestContext({ device: app.device })) }

  test('the recovered recording is announced until it is dismissed', async () => {
    await app.recordFor(3000)
    await relaunch()
    expect(app.recovery.getState()).toMatchObject({ progress: null, recoveredIds: [app.listRecordings()[0].id] })
    app.recovery.dismissRecovered()
    expect(app.recovery.getState().recoveredIds).toEqual([])
  })

  test('recordingSaved names recovery as its source', async () => {
    await app.recordFor(3000)
    await relaunchWithoutInitializing()
    const listener = jest.fn()
    app.context.events.on('recordingSaved', listener)
    await initializeTestRecorder(app)
    expect(listener.mock.calls).toEqual([[{ recordingId: app.listRecordings()[0].id, source: 'recovery' }]])
  })

  test('the waveform survives, and the unsaved end of it is missing, not silent', async () => {
    await app.recordFor(5000)
    await relaunch()
    const levels = await readLevels({ ...app.context, path: app.getPath(app.listRecordings()[0]) })
    expect(levels).toMatch(new RegExp(`^${String.fromCharCode(encodeLevel(-20))}{40,41}\\0+$`))
    expect(levels).toHaveLength(50)
  })

  test('the input and the fallback bitrate survive', async () => {
    app.device.audio.connectInput()
    app.device.microphone.refuseFormat(({ bitrate }) => bitrate === 256000)
    await app.recordFor(1500)
    await relaunch()
    expect(app.listRecordings()).toMatchObject([{ inputType: 'bluetooth', bitrate: 128000 }])
  })

  test('more than ten segments are joined in capture order', async () => {
    await app.recordFor(200)
    for (let resumeCount = 0; resumeCount < 11; resumeCount++) {
      await app.recorder.pause()
      await app.recorder.resume()
      await app.advance(200)
    }
    await relaunch()
    await expectFrames(app, app.listRecordings()[0])
  })

  test('a long recording reports its progress', async () => {
    await app.recordFor(50_000)
    await relaunchWithoutInitializing()
    const fractions = new Set()
    app.recovery.subscribe(({ progress }) => fractions.add(progress))
    await initializeTestRecorder(app)
    expect([...fractions]).toEqual(expect.arrayContaining([0, expect.closeTo(0.65, 1), 1]))
  })

  test('it works after the documents directory moves', async () => {
    await app.recordFor(3000)
    app.device.kill()
    app.device.storage.moveDocumentsDirectory()
    await relaunch()
    await expectFrames(app, app.listRecordings()[0])
  })

  test('it never touches a recording that started after the launch', async () => {
    await app.recordFor(3000)
    await relaunchWithoutInitializing()
    const oldFrameCount = app.device.microphone.getCapturedFrameCount()
    await app.recordFor(3000)
    await initializeTestRecorder(app)
    expect(app.listRecordings()).toHaveLength(1)

    await app.advance(3000)
    await expectFrames(app, await app.stopRecording(), app.device.microphone.getCapturedFrames().slice(oldFrameCount))
  })

  test('it does not adopt a running recording whose row could not be written', async () => {
    silenceWarnings()
    const spy = failStatements(app.context, /^INSERT/)
    await app.recordFor(3000)
    spy.mockRestore()
    await app.recovery.retry()
    expect(app.listRecordings()).toEqual([])
    await expectFrames(app, await app.stopRecording())
  })

  test('segments without a row become a recording', async () => {
    await app.recordFor(3000)
    app.device.database.executeSql('DELETE FROM recordings')
    await relaunch()
    await expectFrames(app, app.listRecordings()[0])
  })

  test('an M4A file without a row is kept', async () => {
    await app.recordFor(3000)
    const path = app.getPath(await app.stopRecording())
    app.device.database.executeSql('DELETE FROM recordings')
    await relaunch()
    expect(app.listAudioFiles()).toEqual([path])
  })

  test('a finished file whose commit was lost after its segments were removed is kept', async () => {
    await app.recordFor(3000)
    const expectedRecording = await app.stopRecording()
    app.device.database.executeSql("UPDATE recordings SET status = 'capturing', duration_ms = 0, size_bytes = 0, overview = ''")
    await relaunch()
    expect(app.listRecordings()).toEqual([expectedRecording])
    await expectFrames(app, expectedRecording)
  })

  test('the space of the partial file counts as free', async () => {
    await app.recordFor(4000)
    app.device.kill()
    app.device.storage.setAvailableBytes(1.1e6)
    await relaunch()
    await expectFrames(app, app.listRecordings()[0])
  })

  test('a failure is counted, and a retry saves the recording', async () => {
    silenceWarnings()
    await app.recordFor(3000)
    await relaunchWithoutInitializing()
    jest.spyOn(app.context.nativeModules.audioSession, 'syncFile').mockRejectedValueOnce(new Error('EIO'))
    await initializeTestRecorder(app)
    expect(app.recovery.getState()).toMatchObject({ failedCount: 1, missingBytes: 0, progress: null })
    await app.recovery.retry()
    expect(app.recovery.getState().failedCount).toBe(0)
    await expectFrames(app, app.listRecordings()[0])
  })

  describe('when space is short', () => {
    beforeEach(async () => {
      silenceWarnings()
      await app.recordFor(3000)
      app.device.kill()
      app.device.storage.setAvailableBytes(0)
      await relaunch()
    })

    const freeBytes = byteCount => app.device.storage.setAvailableBytes(app.device.storage.getAvailableBytes() + byteCount)

    test('freeing missingBytes is enough, and one byte less is not', async () => {
      freeBytes(app.recovery.getState().missingBytes - 1)
      await app.recovery.retry()
      expect(app.recovery.getState()).toMatchObject({ missingBytes: 1, failedCount: 0 })
      freeBytes(1)
      await app.recovery.retry()
      await expectFrames(app, app.listRecordings()[0])
    })

    test('a retry clears missingBytes while it saves', async () => {
      const savingStates = []
      app.recovery.subscribe(state => state.progress !== null && savingStates.push(state))
      freeBytes(50e6)
      await app.recovery.retry()
      expect(savingStates[0]).toMatchObject({ missingBytes: 0 })
    })

    test('returning to the app retries', async () => {
      app.device.app.setState('background')
      freeBytes(50e6)
      app.device.app.setState('active')
      await app.advance(0)
      expect(app.listRecordings()).toHaveLength(1)
    })
  })

  describe('unreadable segments', () => {
    async function recordGarbage () {
      app.device.microphone.writeGarbage()
      await app.recordFor(2000)
    }

    test('one is kept at Stop, and is not reported as too short', async () => {
      await recordGarbage()
      await app.stopRecording()
      expect(app.notices).toEqual([{ message: expect.stringContaining('couldn’t be read'), tone: 'error' }])
      expect(app.recovery.getState().unreadable).toEqual([
        { recordingId: expect.any(String), name: expect.stringMatching(/^Recording /), segmentPaths: [app.listAudioFiles()[0]] }
      ])
    })

    test('one is kept whole across launches after a kill', async () => {
      await recordGarbage()
      const sizeBytes = app.device.storage.getSize(app.device.microphone.captures[0].path)
      await relaunch()
      await relaunch()
      const { unreadable } = app.recovery.getState()
      expect(unreadable.map(({ segmentPaths }) => segmentPaths.map(app.device.storage.getSize))).toEqual([[sizeBytes]])
    })

    test('the readable segments are saved, and deleting that recording keeps the unreadable one', async () => {
      await recordGarbage()
      await app.recorder.pause()
      app.device.microphone.writeGarbage(false)
      await app.recorder.resume()
      await app.advance(3000)
      const recording = await app.stopRecording()
      expect(recording.durationMs).toEqual(closeToMs(3000))

      await app.context.recordings.deleteRecordings([recording.id])
      await relaunch()
      expect(app.recovery.getState().unreadable).toHaveLength(1)
    })

    test('one that becomes unreadable partway is kept whole, and its frames are saved', async () => {
      await app.recordFor(3000)
      app.device.microphone.writeGarbage()
      await app.advance(3000)
      await app.recorder.pause()
      const sizeBytes = app.device.storage.getSize(app.device.microphone.captures[0].path)
      const recording = await app.stopRecording()
      const [keptPath] = app.recovery.getState().unreadable[0].segmentPaths
      expect([recording.durationMs, app.device.storage.getSize(keptPath)]).toEqual([closeToMs(3000), sizeBytes])
    })

    test('the user can delete one', async () => {
      await recordGarbage()
      await app.stopRecording()
      await app.recovery.deleteUnreadable(app.recovery.getState().unreadable[0].recordingId)
      expect([app.recovery.getState().unreadable, app.listAudioFiles()]).toEqual([[], []])
    })
  })
})
