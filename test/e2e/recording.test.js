// The main job on real audio: a WAV file is the microphone, and Chromium decodes what the app saved.

import { setUpAppFixture } from './support/fixture.js'
import { createToneWav, findToneSpans } from './support/tones.js'

const TONE_HZ = 1000
// Playwright's taps and the audio pipeline both lag on a busy computer.
const TOLERANCE_MS = 1500

const launchApp = setUpAppFixture()
const createMicrophoneWav = tones => createToneWav({ durationMs: 30_000, tones: tones.map(([startMs, endMs]) => ({ startMs, endMs, frequencyHz: TONE_HZ })) })

test('acceptance 2: ten seconds are saved as stereo AAC at 256 kbps', async () => {
  const app = await launchApp()
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(10)
  const recording = await app.stopRecording()

  await app.waitForText('AAC 256 kbps · 48 kHz · Stereo')
  const audio = await app.decodeAudio(recording.file_path)
  expect(audio.channels).toBe(2)
  expect(Math.abs(audio.durationMs - 10_000)).toBeLessThan(TOLERANCE_MS)
})

test('acceptance 3: a pause is not in the file', async () => {
  const app = await launchApp()
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(5)
  await app.tapControl('Pause')
  // The pause's length is the test's input.
  await app.page.waitForTimeout(5000)
  await app.tapControl('Resume')
  await app.waitForElapsedSeconds(10)
  const audio = await app.decodeAudio((await app.stopRecording()).file_path)
  expect(Math.abs(audio.durationMs - 10_000)).toBeLessThan(TOLERANCE_MS)
})

test('acceptance 4: a marker dropped during a tone plays from that tone', async () => {
  const app = await launchApp({ microphoneWav: createMicrophoneWav([[3000, 6500]]) })
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(4)
  await app.tapControl('Marker')
  await app.waitForElapsedSeconds(8)
  const recording = await app.stopRecording()
  const [{ position_ms: markerMs }] = await app.executeSql('SELECT position_ms FROM markers')

  const toneSpans = findToneSpans(await app.decodeAudio(recording.file_path), TONE_HZ, { maxGapMs: 500 })
  expect(toneSpans.map(({ startMs, endMs }) => startMs <= markerMs && markerMs < endMs)).toEqual([true])

  await app.tapControl(/^Marker 1, /)
  await app.tapControl('Play')
  await app.waitForPlayback(speaker => speaker.getPlayedSpans().at(-1)?.endMs > 6000)
  expect((await app.getPlayedSpans()).at(-1).startMs).toBeCloseTo(markerMs, -2)
})

test('a reload during a recording recovers audio that decodes', async () => {
  const app = await launchApp({ microphoneWav: createMicrophoneWav([[1000, 2000]]) })
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(4)
  await app.relaunch()
  await app.waitForText('It recovered 1 recording')
  const [recording] = await app.executeSql('SELECT * FROM recordings')
  expect(findToneSpans(await app.decodeAudio(recording.file_path), TONE_HZ, { maxGapMs: 500 })).toHaveLength(1)
})

test('Loop repeats the span before a marker', async () => {
  const app = await launchApp()
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(1)
  await app.tapControl('Marker')
  await app.waitForElapsedSeconds(4)
  await app.stopRecording()
  const [{ position_ms: markerMs }] = await app.executeSql('SELECT position_ms FROM markers')

  await app.tapControl('Loop', 'switch')
  await app.tapControl('Play')
  await app.waitForPlayback(speaker => speaker.getPlayedSpans().length >= 3)
  const spans = (await app.getPlayedSpans()).slice(0, 2)
  expect(spans.map(({ startMs, endMs }) => startMs < 100 && endMs >= markerMs && endMs < markerMs + TOLERANCE_MS)).toEqual([true, true])
})

test('Skip silence omits the pause and plays both tones', async () => {
  const app = await launchApp({ microphoneWav: createMicrophoneWav([[500, 1500], [6500, 7500]]) })
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(8)
  const recording = await app.stopRecording()
  const toneSpans = findToneSpans(await app.decodeAudio(recording.file_path), TONE_HZ, { maxGapMs: 500 })

  await app.tapControl('Skip silence', 'switch')
  await app.tapControl('Play')
  await app.getControl('Pause').waitFor()
  await app.getControl('Play').waitFor()
  const spans = await app.getPlayedSpans()
  const isPlayed = tone => spans.some(({ startMs, endMs }) => startMs <= tone.startMs && tone.endMs <= endMs)
  expect(toneSpans.map(isPlayed)).toEqual([true, true])
  expect(spans.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0)).toBeLessThan(recording.duration_ms - 3000)
})
