import { createLevels, seedAudioRecording } from '#test/support/audio-recording.js'
import { createOpenPlayer, createPlayingPlayer, createTestPlayer, getPlayedRanges } from '#test/support/test-player.js'

describe.each(['ios', 'android'])('on %s', platform => {
  describe('open', () => {
    test('shows the recording paused, without taking the audio from other apps', async () => {
      const { player, device, recording } = await createOpenPlayer({ platform })
      expect(player.getState()).toMatchObject({ recordingId: recording.id, status: 'paused', hasStarted: false, positionMs: 0, durationMs: 40_000 })
      expect(device.audio.getFocusPurpose()).toBeNull()
    })

    test('loads the levels after it has resolved', async () => {
      const { player, context, clock } = await createTestPlayer({ platform })
      const levels = createLevels([{ durationMs: 3000, levelDb: -50 }, { durationMs: 5000, levelDb: -10 }])
      await player.open((await seedAudioRecording(context, { levels })).id)
      expect(player.getState().levels).toBe('')
      await clock.advance(0)
      expect(player.getState().levels).toBe(levels)
    })

    test('ignores the levels of a recording that was closed while they loaded', async () => {
      const { player, context, clock } = await createTestPlayer({ platform })
      await player.open((await seedAudioRecording(context)).id)
      await player.close()
      await clock.advance(0)
      expect(player.getState().levels).toBe('')
    })

    test('does not disturb the recording that is already playing', async () => {
      const { player, recording, clock, speaker } = await createPlayingPlayer({ platform })
      await player.open(recording.id)
      await clock.advance(1000)
      expect(getPlayedRanges(speaker)).toEqual([[0, 6000]])
    })

    test('seeks the playing recording to a given position', async () => {
      const { player, recording, speaker } = await createPlayingPlayer({ platform })
      await player.open(recording.id, { positionMs: 20_000 })
      expect([speaker.isPlaying(), speaker.getPositionMs()]).toEqual([true, 20_000])
    })

    test('stops another recording and drops its loop', async () => {
      const { player, context, speaker } = await createPlayingPlayer({ platform })
      player.toggleLoop()
      const other = await seedAudioRecording(context)
      await player.open(other.id, { positionMs: 2000 })
      expect(speaker.isPlaying()).toBe(false)
      expect(player.getState()).toMatchObject({ recordingId: other.id, status: 'paused', hasStarted: false, positionMs: 2000, loop: null })
    })
  })

  describe('play and pause', () => {
    test('the position follows playback', async () => {
      const { player } = await createPlayingPlayer({ platform })
      expect(player.getState()).toMatchObject({ status: 'playing', hasStarted: true, positionMs: 5000 })
    })

    test('the first milliseconds play once, although the start resolves after playback has begun', async () => {
      const wrapSound = sound => ({ startPlayer: path => sound.startPlayer(path).then(() => clock.advance(20)) })
      const { player, clock, speaker } = await createOpenPlayer({ platform, wrapSound })
      await player.play()
      await clock.advance(1000)
      expect(getPlayedRanges(speaker)).toEqual([[0, 1020]])
    })

    test('the position of another recording ignores the previous one’s seek', async () => {
      const { player, context, clock } = await createPlayingPlayer({ platform })
      await player.seek(20_000)
      await player.open((await seedAudioRecording(context)).id)
      await player.play()
      await clock.advance(1000)
      expect(player.getPositionMs()).toBe(1000)
    })

    test('playback resumes where it paused', async () => {
      const { player, clock, speaker } = await createPlayingPlayer({ platform })
      await player.pause()
      await clock.advance(10_000)
      await player.play()
      await clock.advance(1000)
      expect(getPlayedRanges(speaker)).toEqual([[0, 5000], [5000, 6000]])
    })

    test('a pause returns the audio to other apps', async () => {
      const { player, device } = await createPlayingPlayer({ platform })
      expect(device.audio.getFocusPurpose()).toBe('playback')
      await player.pause()
      expect(device.audio.getFocusPurpose()).toBeNull()
    })

    test('a double tap on Play produces one stream of position updates', async () => {
      const { player, clock } = await createOpenPlayer({ platform })
      await Promise.all([player.play(), player.play()])
      const listener = jest.fn()
      player.subscribe(listener)
      await clock.advance(1000)
      expect(listener).toHaveBeenCalledTimes(10)
    })

    test('a finished recording restarts at zero', async () => {
      const { player, clock, speaker } = await createPlayingPlayer({ platform, playedMs: 41_000 })
      expect(player.getState()).toMatchObject({ status: 'paused', positionMs: 0 })
      await player.play()
      await clock.advance(1000)
      expect(getPlayedRanges(speaker)).toEqual([[0, 40_000], [0, 1000]])
    })

    test('playback emits no library event', async () => {
      const { player, context, clock } = await createOpenPlayer({ platform })
      const listener = jest.fn()
      context.events.on('*', listener)
      await player.play()
      await clock.advance(10_000)
      await player.pause()
      expect(listener).not.toHaveBeenCalled()
    })
  })

  describe('speed', () => {
    test.each([0.5, 2])('%s× changes the rate of playback', async speed => {
      const { player, clock } = await createPlayingPlayer({ platform })
      await player.setSpeed(speed)
      await clock.advance(2000)
      expect(player.getPositionMs()).toBe(5000 + 2000 * speed)
    })

    test('a change during a pause does not start playback', async () => {
      const { player, speaker } = await createPlayingPlayer({ platform })
      await player.pause()
      await player.setSpeed(1.5)
      expect(speaker.isPlaying()).toBe(false)
    })

    test('it survives a restart of the native player', async () => {
      const { player, clock, speaker } = await createPlayingPlayer({ platform })
      await player.setSpeed(2)
      await clock.advance(20_000)
      expect(speaker.getPath()).toBeNull()
      await player.play()
      expect(speaker.getSpeed()).toBe(2)
    })

    test('it does not carry over to another recording', async () => {
      const { player, context, speaker } = await createPlayingPlayer({ platform })
      await player.setSpeed(2)
      await player.open((await seedAudioRecording(context)).id)
      await player.play()
      expect(speaker.getSpeed()).toBe(1)
    })

    test('a value that is not offered is rejected', async () => {
      const { player } = await createOpenPlayer({ platform })
      await expect(player.setSpeed(3)).rejects.toThrow('speed 3 is not one of')
    })
  })

  describe('remembered position and speed', () => {
    async function reopenAfterKill ({ device, recording }) {
      const { player } = await createTestPlayer({ device })
      await player.open(recording.id)
      return player
    }

    test('they return after another recording was opened', async () => {
      const { player, context, recording, clock } = await createPlayingPlayer({ platform })
      await player.setSpeed(1.5)
      await clock.advance(1000)
      await player.open((await seedAudioRecording(context)).id)
      await player.open(recording.id)
      expect(player.getState()).toMatchObject({ positionMs: 6500, speed: 1.5 })
    })

    test('they return after a kill during a pause', async () => {
      const { player, ...setup } = await createPlayingPlayer({ platform })
      await player.pause()
      await player.setSpeed(0.75)
      expect((await reopenAfterKill(setup)).getState()).toMatchObject({ positionMs: 5000, speed: 0.75 })
    })

    test('a kill during playback loses at most 3 s', async () => {
      const player = await reopenAfterKill(await createPlayingPlayer({ platform, playedMs: 20_000 }))
      expect(player.getPositionMs()).toBeGreaterThanOrEqual(17_000)
    })

    test('a seek during a pause is stored when the app enters the background', async () => {
      const { player, ...setup } = await createOpenPlayer({ platform })
      await player.seek(12_000)
      setup.device.app.setState('background')
      expect((await reopenAfterKill(setup)).getPositionMs()).toBe(12_000)
    })

    test('a finished recording reopens at zero', async () => {
      const player = await reopenAfterKill(await createPlayingPlayer({ platform, playedMs: 41_000 }))
      expect(player.getPositionMs()).toBe(0)
    })

    test('playback continues from them after the documents directory has moved', async () => {
      const { player, ...setup } = await createPlayingPlayer({ platform })
      await player.pause()
      setup.device.kill()
      setup.device.storage.moveDocumentsDirectory()
      await (await reopenAfterKill(setup)).play()
      expect([setup.speaker.isPlaying(), setup.speaker.getPositionMs()]).toEqual([true, 5000])
    })

    test('a full disk is reported once and does not stop playback', async () => {
      const { player, device, clock, notices } = await createPlayingPlayer({ platform })
      device.storage.setAvailableBytes(0)
      await clock.advance(10_000)
      expect(player.getState()).toMatchObject({ status: 'playing', positionMs: 15_000 })
      expect(notices).toEqual([{ message: expect.stringContaining('could not be saved'), tone: 'error' }])
    })
  })
})
