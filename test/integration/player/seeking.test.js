import { createOpenPlayer, createPlayingPlayer, getPlayedRanges } from '#test/support/test-player.js'

const recording = { markers: [4000, 12_000, 30_000].map(positionMs => ({ positionMs })) }

/** Records the seeks, and lets a test emit the events that a phone would deliver late. */
function createSoundProbe () {
  const seekPositions = []
  const listeners = {}

  return {
    seekPositions,
    emitPosition: currentPosition => listeners.position({ currentPosition, duration: 40_000 }),
    emitEnd: () => listeners.end({ currentPosition: 40_000, duration: 40_000 }),

    wrapSound: sound => ({
      addPlayBackListener: listener => sound.addPlayBackListener(listeners.position = listener),
      addPlaybackEndListener: listener => sound.addPlaybackEndListener(listeners.end = listener),
      seekToPlayer (positionMs) {
        seekPositions.push(positionMs)
        return sound.seekToPlayer(positionMs)
      }
    })
  }
}

describe.each(['ios', 'android'])('on %s', platform => {
  describe('seek', () => {
    test('before the first Play sets where playback starts', async () => {
      const { player, clock, speaker } = await createOpenPlayer({ platform })
      await player.seek(4000)
      await player.play()
      await clock.advance(1000)
      expect(getPlayedRanges(speaker)).toEqual([[4000, 5000]])
    })

    test('during a pause stays paused', async () => {
      const { player, speaker } = await createPlayingPlayer({ platform })
      await player.pause()
      await player.seek(20_000)
      expect([speaker.isPlaying(), player.getPositionMs()]).toEqual([false, 20_000])
    })

    test('while playback is starting takes effect', async () => {
      const { player, speaker } = await createOpenPlayer({ platform })
      const started = player.play()
      await Promise.resolve()
      await Promise.all([started, player.seek(20_000)])
      expect(speaker.getPositionMs()).toBe(20_000)
    })

    test('in rapid succession reaches the native player once', async () => {
      const { wrapSound, seekPositions } = createSoundProbe()
      const { player } = await createPlayingPlayer({ platform, wrapSound })
      seekPositions.length = 0
      await Promise.all([10_000, 11_000, 12_000, 13_000].map(positionMs => player.seek(positionMs)))
      expect(seekPositions).toEqual([13_000])
    })

    test.each([1000, 20_000])('to %i ms ignores a position event from before it', async positionMs => {
      const { wrapSound, emitPosition } = createSoundProbe()
      const { player } = await createPlayingPlayer({ platform, wrapSound })
      await player.seek(positionMs)
      emitPosition(5050)
      expect(player.getPositionMs()).toBe(positionMs)
    })

    test('that lands on an earlier frame boundary does not move the position back', async () => {
      const { wrapSound, emitPosition } = createSoundProbe()
      const { player } = await createPlayingPlayer({ platform, wrapSound })
      await player.seek(12_000)
      emitPosition(11_989)
      expect(player.getPositionMs()).toBe(12_000)
    })

    test('continues playback if the end of the file is reported just after it', async () => {
      const { wrapSound, emitEnd } = createSoundProbe()
      const { player, clock } = await createPlayingPlayer({ platform, wrapSound, playedMs: 39_800 })
      await player.seek(10_000)
      emitEnd()
      await clock.advance(1000)
      expect(player.getState()).toMatchObject({ status: 'playing', positionMs: 11_000 })
    })
  })

  describe('skip', () => {
    test('two quick taps add up', async () => {
      const { player, speaker } = await createPlayingPlayer({ platform })
      await Promise.all([player.skip(15_000), player.skip(15_000)])
      expect(speaker.getPositionMs()).toBe(35_000)
    })

    test('back stops at the start', async () => {
      const { player, speaker } = await createPlayingPlayer({ platform })
      await player.skip(-15_000)
      expect([player.getPositionMs(), speaker.getPositionMs()]).toEqual([0, 0])
    })

    test('past the end finishes playback', async () => {
      const { player } = await createPlayingPlayer({ platform, playedMs: 30_000 })
      await player.skip(15_000)
      expect(player.getState()).toMatchObject({ status: 'paused', positionMs: 0 })
    })

    test('to the end during a pause makes Play restart', async () => {
      const { player, speaker } = await createOpenPlayer({ platform })
      await player.skip(45_000)
      await player.play()
      expect([speaker.isPlaying(), speaker.getPositionMs()]).toEqual([true, 0])
    })
  })

  describe('markers', () => {
    test('Next marker jumps to the first marker after the playhead', async () => {
      const { player, speaker } = await createPlayingPlayer({ platform, recording })
      await player.seekToNextMarker()
      expect(speaker.getPositionMs()).toBe(12_000)
    })

    test('Next marker does nothing after the last one', async () => {
      const { player, speaker } = await createPlayingPlayer({ platform, recording, playedMs: 31_000 })
      await player.seekToNextMarker()
      expect(speaker.getPositionMs()).toBe(31_000)
    })

    test('repeated taps on Previous marker step back to the start', async () => {
      const { player, clock, speaker } = await createPlayingPlayer({ platform, recording, playedMs: 20_000 })
      for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
        await player.seekToPreviousMarker()
        await clock.advance(500)
      }
      expect(getPlayedRanges(speaker).slice(1)).toEqual([[12_000, 12_500], [4000, 4500], [0, 500]])
    })

    test('a marker is added at the playhead', async () => {
      const { player, context, recording } = await createPlayingPlayer({ platform })
      player.addMarker()
      expect(context.markers.listMarkers(recording.id)).toMatchObject([{ positionMs: 5000, label: 'Marker 1' }])
    })
  })
})
