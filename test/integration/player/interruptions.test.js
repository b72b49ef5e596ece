import { createRecorderServices } from '#src/recorder/recorder-services.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { createOpenPlayer, createPlayingPlayer, createTestPlayer } from '#test/support/test-player.js'

describe.each(['ios', 'android'])('on %s', platform => {
  describe('an interruption', () => {
    test.each(['startCall', 'interruptByOtherApp', 'unplugHeadphones', 'resetMediaServices'])('by %s pauses and keeps the position', async eventName => {
      const { player, device, clock, speaker } = await createPlayingPlayer({ platform })
      device.audio[eventName]()
      await clock.advance(10_000)
      expect(player.getState()).toMatchObject({ status: 'paused', positionMs: 5000 })
      expect(speaker.isPlaying()).toBe(false)
    })

    test('by a call refuses Play with a message', async () => {
      const { player, device } = await createOpenPlayer({ platform })
      device.audio.startCall()
      await expect(player.play()).rejects.toMatchObject({ name: 'UserError', code: 'audioBusy' })
      expect(player.getState().status).toBe('paused')
    })

    test.each([['startCall'], ['resetMediaServices']])('by %s lets Play continue afterwards', async eventName => {
      const { player, device, clock } = await createPlayingPlayer({ platform })
      device.audio[eventName]()
      await clock.advance(10_000)
      device.audio.endCall()
      await player.play()
      await clock.advance(1000)
      expect(player.getState()).toMatchObject({ status: 'playing', positionMs: 6000 })
    })
  })

  describe('the recorder', () => {
    test('stops playback when it starts, and then records', async () => {
      let isBusy = () => false
      const { player, context, device, clock, speaker } = await createPlayingPlayer({ platform, isRecorderBusy: () => isBusy() })
      const { recorder } = createRecorderServices({ ...context, beforeStart: player.close })
      isBusy = () => recorder.getState().status !== 'idle'
      await Promise.all([recorder.start(), clock.advance(3000)])
      expect([speaker.isPlaying(), recorder.getState().status, device.audio.getFocusPurpose()]).toEqual([false, 'recording', 'recording'])
    })

    test('makes Play fail while it is busy, without touching its session', async () => {
      const { player, context, device, speaker } = await createOpenPlayer({ platform, isRecorderBusy: () => true })
      await context.audioSession.acquireAudioFocus('recording')
      await expect(player.play()).rejects.toMatchObject({ name: 'UserError', code: 'recorderBusy' })
      expect([speaker.getPath(), device.audio.getFocusPurpose()]).toEqual([null, 'recording'])
    })

    test('keeps its session when it closes the playing recording', async () => {
      let isBusy = false
      const { player, context, device, speaker } = await createPlayingPlayer({ platform, isRecorderBusy: () => isBusy })
      isBusy = true
      await context.audioSession.acquireAudioFocus('recording')
      await player.close()
      expect([speaker.getPath(), device.audio.getFocusPurpose()]).toEqual([null, 'recording'])
    })

    test('waits for no native call when nothing is open', async () => {
      const { player, device } = await createTestPlayer({ platform })
      // After a kill, no native call settles.
      device.kill()
      await expect(player.close()).resolves.toBeUndefined()
    })

    test('finds the player silent after close, even if Play was still starting', async () => {
      const { player, clock, speaker } = await createOpenPlayer({ platform })
      player.play()
      await player.close()
      await clock.advance(1000)
      expect([speaker.getPlayedSpans(), player.getState().status]).toEqual([[], 'idle'])
    })
  })

  describe('deleting', () => {
    test('the playing recording stops it before its file is removed', async () => {
      const { player, context, recording, device, speaker, path } = await createPlayingPlayer({ platform })
      const observe = jest.fn()
      context.recordings.addDeletionHook(() => observe({ loadedPath: speaker.getPath(), hasFile: device.storage.exists(path) }))
      await context.recordings.deleteRecordings([recording.id])
      expect(observe).toHaveBeenCalledWith({ loadedPath: null, hasFile: true })
      expect(player.getState()).toMatchObject({ recordingId: null, status: 'idle' })
    })

    test('another recording leaves playback running', async () => {
      const { context, speaker } = await createPlayingPlayer({ platform })
      await context.recordings.deleteRecordings([(await seedAudioRecording(context)).id])
      expect(speaker.isPlaying()).toBe(true)
    })
  })

  describe('a missing or damaged file', () => {
    test('is reported on open', async () => {
      const { player, recording, device, path } = await createOpenPlayer({ platform })
      await player.close()
      device.storage.remove(path)
      await player.open(recording.id)
      expect(player.getState()).toMatchObject({ recordingId: recording.id, status: 'missing' })
    })

    test('is reported for an id that has no row', async () => {
      const { player } = await createTestPlayer({ platform })
      await player.open('deleted-id')
      expect(player.getState().status).toBe('missing')
    })

    test('is reported by Play if it vanished after open', async () => {
      const { player, device, path } = await createOpenPlayer({ platform })
      device.storage.remove(path)
      await expect(player.play()).rejects.toMatchObject({ name: 'UserError', code: 'fileMissing' })
      expect(player.getState().status).toBe('missing')
    })

    test('makes Play fail with a message and return the audio focus', async () => {
      const { player, device, path } = await createOpenPlayer({ platform })
      device.storage.writeFile(path, new Uint8Array(100))
      await expect(player.play()).rejects.toMatchObject({ name: 'UserError', code: 'playbackFailed' })
      expect([player.getState().status, device.audio.getFocusPurpose()]).toEqual(['paused', null])
    })

    test('is reported when its levels cannot be read', async () => {
      const { player, recording, device, clock, path, notices } = await createOpenPlayer({ platform })
      await player.close()
      device.storage.writeFile(path, new Uint8Array(100))
      await player.open(recording.id)
      await clock.advance(0)
      expect(notices).toEqual([{ message: expect.stringContaining('may be damaged'), tone: 'error' }])
    })
  })
})

describe('on ios, an interruption reported as the end of the track', () => {
  test('keeps the position', async () => {
    const { player, device, clock } = await createPlayingPlayer({ platform: 'ios' })
    device.audio.startCall({ eventDelayMs: 5000 })
    await clock.advance(1000)
    expect(player.getState()).toMatchObject({ status: 'paused', positionMs: 5000 })
  })

  test('does not restart a loop', async () => {
    const { player, device, clock, speaker } = await createPlayingPlayer({ platform: 'ios' })
    player.toggleLoop()
    device.audio.unplugHeadphones({ eventDelayMs: 5000 })
    await clock.advance(1000)
    expect([speaker.isPlaying(), player.getPositionMs()]).toEqual([false, 5000])
  })
})

describe('on android, a player that is released without an event', () => {
  test('is noticed, and pauses at the last position', async () => {
    const { player, clock, speaker, notices } = await createPlayingPlayer({ platform: 'android' })
    speaker.failPlayback()
    await clock.advance(4000)
    expect(player.getState()).toMatchObject({ status: 'paused', positionMs: 5000 })
    expect(notices).toEqual([{ message: expect.stringContaining('could not be played'), tone: 'error' }])
  })

  test('is loaded again by Pause and Play', async () => {
    const { player, speaker } = await createPlayingPlayer({ platform: 'android' })
    speaker.failPlayback()
    await player.pause()
    await player.play()
    expect([speaker.isPlaying(), speaker.getPositionMs()]).toEqual([true, 5000])
  })
})
