import { createLevels } from '#test/support/audio-recording.js'
import { createOpenPlayer, getPlayedRanges } from '#test/support/test-player.js'

const SPOKEN_RANGES = [[0, 4000], [14_000, 14_200], [24_000, 30_000]]

const levels = createLevels([
  { durationMs: 4000, levelDb: -20 },
  { durationMs: 10_000, levelDb: -60 },
  { durationMs: 200, levelDb: -40 },
  { durationMs: 9800, levelDb: -60 },
  { durationMs: 6000, levelDb: -20 },
  { durationMs: 10_000, levelDb: -60 }
])

describe.each(['ios', 'android'])('skip silence on %s', platform => {
  async function createSkippingPlayer (recording) {
    const setup = await createOpenPlayer({ platform, recording: { levels, ...recording } })
    setup.player.setSkipSilence(true)
    await setup.player.play()
    return setup
  }

  test('finishes 40 s of speech and pauses within 13 s', async () => {
    const { player, clock } = await createSkippingPlayer()
    await clock.advance(13_000)
    expect(player.getState()).toMatchObject({ status: 'paused', positionMs: 0 })
  })

  test.each([1, 2])('plays every spoken span with its onset at %s×', async speed => {
    const { player, clock, speaker } = await createSkippingPlayer()
    await player.setSpeed(speed)
    await clock.advance(13_000)
    const isPlayed = ([startMs, endMs]) => getPlayedRanges(speaker).some(range => range[0] <= Math.max(0, startMs - 300) && range[1] >= endMs)
    expect(SPOKEN_RANGES.filter(isPlayed)).toEqual(SPOKEN_RANGES)
  })

  test.each([1, 2])('reports the listening time saved at %s×', async speed => {
    const { player, clock, speaker } = await createSkippingPlayer()
    await player.setSpeed(speed)
    await clock.advance(13_000)
    const playedMs = getPlayedRanges(speaker).reduce((sum, [startMs, endMs]) => sum + endMs - startMs, 0)
    expect(player.getState().savedMs).toBe((40_000 - playedMs) / speed)
  })

  test('plays the pauses after it is turned off', async () => {
    const { player, clock, speaker } = await createSkippingPlayer()
    player.setSkipSilence(false)
    await clock.advance(20_000)
    expect(getPlayedRanges(speaker)).toEqual([[0, 20_000]])
  })

  test.each([
    ['no levels', ''],
    ['only missing levels', createLevels([{ durationMs: 40_000, levelDb: null }])]
  ])('plays all of a recording with %s', async (description, levels) => {
    const { clock, speaker } = await createSkippingPlayer({ levels })
    await clock.advance(41_000)
    expect(getPlayedRanges(speaker)).toEqual([[0, 40_000]])
  })

  test('never jumps out of a loop', async () => {
    const { player, clock, speaker } = await createSkippingPlayer()
    player.setLoop({ startMs: 2000, endMs: 6000 })
    await clock.advance(7000)
    expect(getPlayedRanges(speaker)).toEqual([[0, 6000], [2000, 3000]])
  })

  test('lets Previous marker step past a marker in a pause', async () => {
    const { player, clock } = await createSkippingPlayer({ markers: [{ positionMs: 2000 }, { positionMs: 16_000 }] })
    await player.seek(26_000)
    await player.seekToPreviousMarker()
    await clock.advance(700)
    await player.seekToPreviousMarker()
    expect(player.getPositionMs()).toBe(2000)
  })
})
