import { createPlayer } from '#src/player/player.js'
import { seedAudioRecording } from './audio-recording.js'
import { createTestContext } from './test-context.js'

/**
 * Launches an app process with a player. Pass `device` to relaunch on the same phone.
 * `wrapSound(sound)` returns overrides for the sound library's methods.
 */
export async function createTestPlayer ({ isRecorderBusy = () => false, wrapSound, ...options }) {
  const { device, context } = await createTestContext(options)
  const notices = []
  context.events.on('notice', notice => notices.push(notice))

  function createSound () {
    const sound = context.nativeModules.createSound()
    return { ...sound, ...wrapSound?.(sound) }
  }

  const player = createPlayer({ ...context, nativeModules: { ...context.nativeModules, createSound }, isRecorderBusy })
  return { device, context, player, notices, clock: device.clock, speaker: device.speaker }
}

/** Like createTestPlayer, with an open recording of 40 s. `recording` holds options for seedAudioRecording. */
export async function createOpenPlayer ({ recording: recordingOptions, ...options }) {
  const testPlayer = await createTestPlayer(options)
  const recording = await seedAudioRecording(testPlayer.context, { durationMs: 40_000, format: { bitrate: 8000 }, ...recordingOptions })
  await testPlayer.player.open(recording.id)
  await testPlayer.clock.advance(0)
  return { ...testPlayer, recording, path: testPlayer.context.paths.resolvePath(recording.filePath) }
}

/** Like createOpenPlayer, after `playedMs` of playback. */
export async function createPlayingPlayer ({ playedMs = 5000, ...options }) {
  const testPlayer = await createOpenPlayer(options)
  await testPlayer.player.play()
  await testPlayer.clock.advance(playedMs)
  return testPlayer
}

/** Returns `[startMs, endMs]` for each continuous stretch that the speaker played. */
export function getPlayedRanges (speaker) {
  return speaker.getPlayedSpans().map(({ startMs, endMs }) => [startMs, endMs])
}
