import { createOpenPlayer, createPlayingPlayer, getPlayedRanges } from '#test/support/test-player.js'

const SERVICE_TYPE_MEDIA_PLAYBACK = 2

async function createLockedPlayer (options) {
  const setup = await createPlayingPlayer({ platform: 'android', ...options })
  const { device, clock } = setup
  device.notifications.setPermission('granted')
  device.app.setState('background')

  const getActions = () => device.notifications.getDisplayed()[0].android.actions
  async function pressAction (title) {
    await device.notifications.pressAction(getActions().find(action => action.title === title).pressAction.id)
    await clock.advance(0)
  }
  return { ...setup, pressAction, getActionTitles: () => getActions().map(action => action.title) }
}

describe('the Android playback service', () => {
  test('does not run before the first Play', async () => {
    const { device } = await createOpenPlayer({ platform: 'android' })
    expect(device.notifications.getForegroundService()).toBeNull()
  })

  test('runs with the media playback type and the name of the recording', async () => {
    const { device } = await createLockedPlayer()
    expect(device.notifications.getForegroundService()).toMatchObject({ types: [SERVICE_TYPE_MEDIA_PLAYBACK], notification: { title: 'Lecture' } })
  })

  test('shows a new name', async () => {
    const { device, context, recording, clock } = await createLockedPlayer()
    context.recordings.renameRecording(recording.id, 'Seminar')
    await clock.advance(0)
    expect(device.notifications.getForegroundService().notification.title).toBe('Seminar')
  })

  test('offers Play and Stop after Pause', async () => {
    const { pressAction, getActionTitles } = await createLockedPlayer()
    await pressAction('Pause')
    expect(getActionTitles()).toEqual(['Back 15 s', 'Play', 'Stop'])
  })

  test('pauses and resumes with the screen locked, without restarting the service', async () => {
    const { device, clock, speaker, pressAction } = await createLockedPlayer()
    await pressAction('Pause')
    await clock.advance(60_000)
    await pressAction('Play')
    await clock.advance(1000)
    expect(getPlayedRanges(speaker)).toEqual([[0, 5000], [5000, 6000]])
    expect(device.notifications.violations).toEqual([])
  })

  test.each([['Back 15 s', 5000], ['Forward 15 s', 35_000]])('seeks on %s', async (title, expectedPositionMs) => {
    const { speaker, pressAction } = await createLockedPlayer({ playedMs: 20_000 })
    await pressAction(title)
    expect(speaker.getPositionMs()).toBe(expectedPositionMs)
  })

  test('keeps running after a skip back to the start during a pause', async () => {
    const { device, pressAction } = await createLockedPlayer()
    await pressAction('Pause')
    await pressAction('Back 15 s')
    expect(device.notifications.getForegroundService()).not.toBeNull()
  })

  test('ends on Stop, which leaves the recording open at its position', async () => {
    const { player, device, recording, pressAction } = await createLockedPlayer()
    await pressAction('Pause')
    await pressAction('Stop')
    expect(device.notifications.getForegroundService()).toBeNull()
    expect(player.getState()).toMatchObject({ recordingId: recording.id, status: 'paused', hasStarted: false, positionMs: 5000 })
  })

  test('ends when the recording finishes', async () => {
    const { device, clock } = await createLockedPlayer()
    await clock.advance(36_000)
    expect(device.notifications.getForegroundService()).toBeNull()
  })

  test('ends when the player closes', async () => {
    const { player, device, clock } = await createLockedPlayer()
    await player.close()
    await clock.advance(0)
    expect(device.notifications.getForegroundService()).toBeNull()
  })

  test('reports a Play action that a call refuses', async () => {
    const { device, clock, notices, pressAction } = await createLockedPlayer()
    device.audio.startCall()
    await clock.advance(0)
    await pressAction('Play')
    expect(notices).toEqual([{ message: expect.stringContaining('A call or another app'), tone: 'error' }])
  })
})

test.each(['ios', 'android'])('on %s, a loop repeats with the screen locked', async platform => {
  const { player, clock, speaker } = await createLockedPlayer({ platform })
  player.setLoop({ startMs: 4000, endMs: 6000 })
  await clock.advance(4000)
  expect(getPlayedRanges(speaker)).toEqual([[0, 6000], [4000, 6000], [4000, 5000]])
})
