import { createOpenPlayer, createPlayingPlayer, getPlayedRanges } from '#test/support/test-player.js'

const recording = { markers: [4000, 7000, 30_000].map(positionMs => ({ positionMs })) }

describe.each(['ios', 'android'])('a loop on %s', platform => {
  test('starts as the span between the markers around the playhead', async () => {
    const { player } = await createPlayingPlayer({ platform, recording })
    player.toggleLoop()
    expect(player.getState().loop).toEqual({ startMs: 4000, endMs: 7000 })
  })

  test('seeks to its start on the first position event past its end', async () => {
    const { player, clock, speaker } = await createPlayingPlayer({ platform })
    player.setLoop({ startMs: 4000, endMs: 6050 })
    await clock.advance(4000)
    expect(getPlayedRanges(speaker)).toEqual([[0, 6100], [4000, 6100], [4000, 4800]])
  })

  test.each([40_000, 39_950, 39_900])('repeats if it ends at %i ms, at the end of the file', async endMs => {
    const { player, clock, speaker } = await createOpenPlayer({ platform })
    player.setLoop({ startMs: 38_000, endMs })
    await player.seek(38_000)
    await player.play()
    await clock.advance(7000)
    expect(getPlayedRanges(speaker).map(([startMs]) => startMs)).toEqual([38_000, 38_000, 38_000, 38_000])
    expect([player.getState().status, speaker.isPlaying()]).toEqual(['playing', true])
  })

  test('keeps the speed when it repeats at the end of the file', async () => {
    const { player, clock, speaker } = await createPlayingPlayer({ platform })
    player.toggleLoop()
    await player.setSpeed(2)
    await clock.advance(20_000)
    expect(speaker.getPlayedSpans().at(-1)).toMatchObject({ startMs: 0, speed: 2 })
  })

  test('no longer repeats after it is turned off', async () => {
    const { player, clock, speaker } = await createPlayingPlayer({ platform, recording })
    player.toggleLoop()
    player.toggleLoop()
    await clock.advance(5000)
    expect(getPlayedRanges(speaker)).toEqual([[0, 10_000]])
  })

  test('stays while the user scrubs past it during a pause, and Play returns to its start', async () => {
    const { player, speaker } = await createOpenPlayer({ platform })
    player.setLoop({ startMs: 4000, endMs: 7000 })
    await player.seek(20_000)
    expect(player.getPositionMs()).toBe(20_000)
    await player.play()
    expect(speaker.getPositionMs()).toBe(4000)
  })

  test('returns to its start after a skip past the end of the file', async () => {
    const { player, speaker } = await createPlayingPlayer({ platform, recording, playedMs: 31_000 })
    player.toggleLoop()
    await player.skip(15_000)
    expect([speaker.isPlaying(), speaker.getPositionMs()]).toEqual([true, 30_000])
  })

  test('moves to the next span with Next marker', async () => {
    const { player } = await createPlayingPlayer({ platform, recording })
    player.toggleLoop()
    await player.seekToNextMarker()
    expect(player.getState()).toMatchObject({ positionMs: 7000, loop: { startMs: 7000, endMs: 30_000 } })
  })

  test('keeps its dragged ends on a jump to a marker inside it', async () => {
    const { player } = await createPlayingPlayer({ platform, recording })
    player.setLoop({ startMs: 3000, endMs: 9000 })
    await player.seekToMarker(7000)
    expect(player.getState().loop).toEqual({ startMs: 3000, endMs: 9000 })
  })

  test('keeps its end when its start is dragged past it', async () => {
    const { player } = await createOpenPlayer({ platform })
    player.setLoop({ startMs: 3000, endMs: 9000 })
    player.setLoop({ startMs: 12_000, endMs: 9000 })
    expect(player.getState().loop).toEqual({ startMs: 8000, endMs: 9000 })
  })
})
