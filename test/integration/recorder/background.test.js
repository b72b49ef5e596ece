import { SERVICE_TYPE_MICROPHONE } from '#test/fakes/notifications.js'
import { launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { closeToMs, expectFrames, silenceWarnings } from './assertions.js'

let app

afterEach(() => {
  jest.restoreAllMocks()
  expect(app.device.notifications.violations).toEqual([])
})

describe('the Android foreground service', () => {
  beforeEach(async () => { app = await launchTestRecorder({ platform: 'android' }) })

  const getService = () => app.device.notifications.getForegroundService()
  const listActionTitles = () => getService().notification.android.actions.map(action => action.title)

  async function recordWithScreenOff (durationMs) {
    await app.recordFor(0)
    app.device.app.setState('background')
    await app.advance(durationMs)
  }

  async function pressAction (title) {
    await app.device.notifications.pressAction(getService().notification.android.actions.find(action => action.title === title).pressAction.id)
    await app.advance(0)
  }

  test('it runs with the microphone type, and offers Marker, Pause and Stop', async () => {
    await app.recordFor(0)
    expect([getService().types, listActionTitles()]).toEqual([[SERVICE_TYPE_MICROPHONE], ['Marker', 'Pause', 'Stop']])
  })

  test('Marker drops a marker and shows it', async () => {
    await recordWithScreenOff(4000)
    await pressAction('Marker')
    expect(getService().notification.body).toBe('Marker 1 at 00:04')
    await app.advance(1000)
    expect(app.listMarkers(await app.stopRecording())).toEqual([{ positionMs: 4000, label: 'Marker 1' }])
  })

  test('a refused marker is reported in a notification', async () => {
    await recordWithScreenOff(1000)
    const markers = Array.from({ length: 500 }, (value, index) => ({ positionMs: 5000 + index * 500, label: '' }))
    app.context.markers.importMarkers(app.recorder.getState().recordingId, markers)
    await pressAction('Marker')
    expect(app.listAlerts()).toMatchObject([{ body: 'A recording holds at most 500 markers.' }])
  })

  test('Pause freezes the time and offers Resume', async () => {
    await recordWithScreenOff(4500)
    await pressAction('Pause')
    expect([getService().notification.title, listActionTitles()]).toEqual(['Paused at 00:04', ['Marker', 'Resume', 'Stop']])
  })

  test('after Resume, the elapsed time excludes the pause', async () => {
    await recordWithScreenOff(4000)
    await pressAction('Pause')
    await app.advance(60_000)
    await pressAction('Resume')
    const { timestamp, showChronometer } = getService().notification.android
    expect([app.device.clock.getEpochMs() - timestamp, showChronometer]).toEqual([closeToMs(4000), true])
  })

  test('Stop saves the recording and ends the service', async () => {
    await recordWithScreenOff(4000)
    await pressAction('Stop')
    await expectFrames(app, app.listRecordings()[0])
    expect(getService()).toBeNull()
  })

  test('level updates do not redraw the notification', async () => {
    await app.recordFor(0)
    const displayNotification = jest.spyOn(app.context.nativeModules.notifications, 'displayNotification')
    await app.advance(5000)
    expect(displayNotification).not.toHaveBeenCalled()
  })

  test('it does not start if the app is hidden right after the tap', async () => {
    const started = app.recorder.start().catch(() => {})
    app.device.app.setState('background')
    await started
    await app.advance(0)
    expect(getService()).toBeNull()
  })

  test('if it cannot start, progress events still drive the storage rule', async () => {
    silenceWarnings()
    jest.spyOn(app.context.nativeModules.notifications, 'displayNotification').mockRejectedValue(new Error('Not allowed'))
    await recordWithScreenOff(3000)
    app.device.storage.setAvailableBytes(19e6)
    await app.advance(2000)
    await expectFrames(app, app.listRecordings()[0])
  })
})

describe.each(PLATFORMS)('without a screen on %s', platform => {
  beforeEach(async () => { app = await launchTestRecorder({ platform }) })

  test('the remuxer keeps up in the background', async () => {
    await app.recordFor(0)
    app.device.app.setState('background')
    await app.advance(10_000)
    const outputPath = app.listAudioFiles().find(path => path.endsWith('.m4a'))
    expect(app.device.storage.getSize(outputPath)).toBeGreaterThan(7 * 32_000)
  })

  describe('the notification permission', () => {
    const getRequestCount = () => app.device.notifications.permission.getRequestCount()

    test('a denial does not block recording', async () => {
      app.device.notifications.setPermission('blocked')
      await app.recordFor(2000)
      await expectFrames(app, await app.stopRecording())
    })

    test('it is requested after the first save and never again', async () => {
      await app.recordFor(2000)
      const requestCounts = [getRequestCount()]
      await app.stopRecording()
      requestCounts.push(getRequestCount())
      app = await launchTestRecorder({ device: app.device })
      await app.recordFor(2000)
      await app.stopRecording()
      expect([...requestCounts, getRequestCount()]).toEqual([0, 1, 1])
    })

    test('a save in the background defers the request until the app is visible', async () => {
      await app.recordFor(2000)
      app.device.app.setState('background')
      await app.stopRecording()
      expect(getRequestCount()).toBe(0)
      app.device.app.setState('active')
      await app.advance(0)
      expect(getRequestCount()).toBe(1)
    })
  })

  describe('the shortcut', () => {
    async function pressShortcut () {
      app.device.audio.pressShortcut()
      await app.advance(0)
    }

    test('it starts a recording when it launches the app', async () => {
      app.device.kill()
      await pressShortcut()
      app = await launchTestRecorder({ device: app.device })
      expect(app.recorder.getState().status).toBe('recording')
    })

    test('it waits until the app is visible', async () => {
      app.device.app.setState('background')
      await pressShortcut()
      expect(app.recorder.getState().status).toBe('idle')
      app.device.app.setState('active')
      await app.advance(0)
      expect(app.recorder.getState().status).toBe('recording')
    })

    test('it leaves a running recording alone', async () => {
      await app.recordFor(2000)
      await pressShortcut()
      expect(app.device.microphone.startCalls).toHaveLength(1)
    })

    test('a denied microphone emits microphoneDenied', async () => {
      const listener = jest.fn()
      app.context.events.on('microphoneDenied', listener)
      app.device.microphone.setPermission('blocked')
      await pressShortcut()
      expect(listener).toHaveBeenCalledTimes(1)
    })

    test('any other refusal becomes a notice', async () => {
      app.device.storage.setAvailableBytes(10e6)
      await pressShortcut()
      expect(app.notices).toEqual([{ message: expect.stringContaining('free space'), tone: 'error' }])
    })
  })
})
