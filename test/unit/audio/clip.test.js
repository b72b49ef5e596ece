import fc from 'fast-check'
import { writeClip } from '#src/audio/clip.js'
import { readLevels, readM4aInfo } from '#src/audio/m4a-reader.js'
import { createAdts, createTestDisk, demuxFrames, listPayloads, toBinary, writeM4a } from '#test/support/audio-files.js'

const SOURCE_PATH = '/source.m4a'
const CLIP_PATH = '/clip.m4a'
const DURATION_MS = 64000
const FRAME_MS = 1024 / 48
const ADTS = createAdts({ frameCount: 3000, bitrate: 96000 })
const FRAMES = listPayloads(ADTS)
const LEVELS = toBinary(Array.from({ length: 640 }, (_, index) => index % 251))

let disk

beforeEach(async () => {
  disk = createTestDisk()
  await writeM4a(disk, { path: SOURCE_PATH, adts: ADTS, levels: LEVELS })
})

const saveClip = options => writeClip({ fileSystem: disk.fileSystem, sourcePath: SOURCE_PATH, outputPath: CLIP_PATH, startMs: 0, endMs: DURATION_MS, ...options })
const readClipFrames = () => demuxFrames(disk.readFile(CLIP_PATH))

test('any span holds the source frames that cover it, byte for byte', async () => {
  await fc.assert(fc.asyncProperty(fc.nat(DURATION_MS - 1), fc.integer({ min: 1, max: 3000 }), async (startMs, lengthMs) => {
    await saveClip({ startMs, endMs: startMs + lengthMs })
    const expectedFrames = FRAMES.filter((_, index) => (index + 1) * 1024 > startMs * 48 && index * 1024 < (startMs + lengthMs) * 48)
    expect(await readClipFrames()).toEqual(expectedFrames)
  }), { seed: 20260110, numRuns: 40 })
})

test('a span that exceeds the recording is limited to it', async () => {
  await saveClip({ startMs: -5000, endMs: DURATION_MS + 5000 })
  expect(await readClipFrames()).toEqual(FRAMES)
})

test('startMs is aligned to the first frame', async () => {
  expect(await saveClip({ startMs: 8000 + FRAME_MS / 2, endMs: 16000 })).toMatchObject({ startMs: 8000, durationMs: 8000 })
})

test('the levels of the span are returned and stored', async () => {
  const { levels } = await saveClip({ startMs: 8000, endMs: 16000 })
  expect(levels).toBe(LEVELS.slice(80, 160))
  expect(await readLevels({ fileSystem: disk.fileSystem, path: CLIP_PATH })).toBe(levels)
})

test('a clip too short to measure keeps the format of its source', async () => {
  await saveClip({ startMs: 0, endMs: 200 })
  expect(await readM4aInfo({ fileSystem: disk.fileSystem, path: CLIP_PATH })).toMatchObject({ sampleRate: 48000, channels: 2, bitrate: 96000 })
})

test('the source is not modified', async () => {
  const source = disk.readFile(SOURCE_PATH)
  await saveClip()
  expect(disk.readFile(SOURCE_PATH)).toBe(source)
})

test('little more than the span is read', async () => {
  const initialBytesRead = disk.storage.getBytesRead()
  const { sizeBytes } = await saveClip({ startMs: 60000, endMs: 62000 })
  expect(disk.storage.getBytesRead() - initialBytesRead).toBeLessThan(sizeBytes + 2000)
})

test('progress rises from 0 to 1', async () => {
  const fractions = []
  await saveClip({ onProgress: fraction => fractions.push(fraction) })
  expect(fractions).toEqual([0, expect.closeTo(0.34), expect.closeTo(0.68), 1])
})

test('cancelling leaves no file', async () => {
  const controller = new AbortController()
  const onProgress = fraction => fraction > 0 && controller.abort()
  await expect(saveClip({ onProgress, signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' })
  expect(disk.storage.listFiles('')).toEqual([SOURCE_PATH])
})

test('a full disk leaves no file', async () => {
  disk.storage.setAvailableBytes(400000)
  await expect(saveClip()).rejects.toThrow('ENOSPC')
  expect(disk.storage.listFiles('')).toEqual([SOURCE_PATH])
})

test.each([[5000, 5000], [6000, 5000], [DURATION_MS, DURATION_MS + 1000], [NaN, 5000]])('the span from %d to %d ms is refused', async (startMs, endMs) => {
  await expect(saveClip({ startMs, endMs })).rejects.toMatchObject({ code: 'noFrames' })
})

test('the source cannot be the output', async () => {
  await expect(saveClip({ outputPath: SOURCE_PATH })).rejects.toThrow('outputPath equals sourcePath')
  expect(disk.storage.exists(SOURCE_PATH)).toBe(true)
})
