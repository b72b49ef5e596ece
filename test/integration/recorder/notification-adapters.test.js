import { createTestContext } from '#test/support/test-context.js'
import { silenceWarnings } from './assertions.js'

const MICROPHONE = 128
const MEDIA_PLAYBACK = 2
const DATA_SYNC = 1
const CONTENT = { title: 'Title', body: 'Body' }

let device
let context

async function launch (platform) {
  ({ device, context } = await createTestContext({ platform }))
}

afterEach(() => {
  jest.restoreAllMocks()
  expect(device.notifications.violations).toEqual([])
})

describe('foregroundService', () => {
  beforeEach(() => launch('android'))

  const getService = () => device.notifications.getForegroundService()

  test('two owners share one service, which shows the more important one', async () => {
    await context.foregroundService.show('playback', { ...CONTENT, title: 'Playing' })
    await context.foregroundService.show('transfer', { ...CONTENT, title: 'Uploading' })
    expect(getService()).toMatchObject({ types: [MEDIA_PLAYBACK, DATA_SYNC], notification: { title: 'Playing' } })
  })

  test('it stops when the last owner hides', async () => {
    await context.foregroundService.show('playback', CONTENT)
    await context.foregroundService.show('transfer', CONTENT)
    await context.foregroundService.hide('playback')
    expect(getService().types).toEqual([DATA_SYNC])
    await context.foregroundService.hide('transfer')
    expect(getService()).toBeNull()
  })

  test('its headless task ends when it stops', async () => {
    await context.foregroundService.show('recording', CONTENT)
    await context.foregroundService.hide('recording')
    await device.clock.advance(0)
    expect(device.notifications.getPendingTaskCount()).toBe(0)
  })

  test('the end of its task does not affect a start right after a stop', async () => {
    await context.foregroundService.show('recording', CONTENT)
    await context.foregroundService.hide('recording')
    await context.foregroundService.show('transfer', CONTENT)
    await device.clock.advance(0)
    expect(getService().types).toEqual([DATA_SYNC])
  })

  test('after Android stops it, an update in the background does not start it again', async () => {
    await context.foregroundService.show('transfer', CONTENT)
    device.app.setState('background')
    await device.notifications.timeOutService()
    await context.foregroundService.show('transfer', CONTENT)
    expect(getService()).toBeNull()
  })

  test('a start in the background waits for the foreground', async () => {
    device.app.setState('background')
    await context.foregroundService.show('transfer', CONTENT)
    expect(getService()).toBeNull()
    device.app.setState('active')
    await device.clock.advance(0)
    expect(getService().types).toEqual([DATA_SYNC])
  })

  test('in the background, a new owner changes the content and not the types', async () => {
    await context.foregroundService.show('recording', CONTENT)
    device.app.setState('background')
    await context.foregroundService.show('transfer', { ...CONTENT, title: 'Uploading' })
    await context.foregroundService.hide('recording')
    expect(getService()).toMatchObject({ types: [MICROPHONE], notification: { title: 'Uploading' } })
  })

  test('a failed start is not repeated from the background', async () => {
    silenceWarnings()
    jest.spyOn(context.nativeModules.notifications, 'displayNotification').mockRejectedValueOnce(new Error('Not allowed'))
    await context.foregroundService.show('recording', CONTENT)
    device.app.setState('background')
    await context.foregroundService.show('recording', CONTENT)
    expect(getService()).toBeNull()
  })

  test('a name is shown as text, not as HTML', async () => {
    await context.foregroundService.show('playback', { ...CONTENT, title: 'R&B <b>' })
    expect(getService().notification.title).toBe('R&amp;B &lt;b>')
  })

  test('it does nothing on iOS', async () => {
    await launch('ios')
    await context.foregroundService.show('recording', CONTENT)
    expect(device.notifications.getDisplayed()).toEqual([])
  })
})

describe('notifications', () => {
  test.each([['ios', 'R&B'], ['android', 'R&amp;B']])('on %s, the text R&B is passed as %s', async (platform, expectedBody) => {
    await launch(platform)
    await context.notifications.showAlert({ id: 'alert', title: 'Title', body: 'R&B' })
    expect(device.notifications.getDisplayed()).toMatchObject([{ body: expectedBody }])
  })

  test('a cancellation right after an alert removes it', async () => {
    await launch('android')
    await Promise.all([context.notifications.showAlert({ id: 'alert', ...CONTENT }), context.notifications.cancelAlert('alert')])
    expect(device.notifications.getDisplayed()).toEqual([])
  })

  test.each(['active', 'background'])('an action reaches its listener while the app is %s', async appState => {
    await launch('android')
    const listener = jest.fn()
    context.notifications.onAction(listener)
    await context.foregroundService.show('playback', { ...CONTENT, actions: [{ id: 'skip', title: 'Skip' }] })
    device.app.setState(appState)
    await device.notifications.pressAction('skip')
    expect(listener.mock.calls).toEqual([['skip']])
  })
})
