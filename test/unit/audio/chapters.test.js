import { execFileSync } from 'node:child_process'
import { writeChapterCopy } from '#src/audio/chapters.js'
import { readLevels, readM4aInfo } from '#src/audio/m4a-reader.js'
import { createAdts, createTestDisk, demuxFrames, listPayloads, writeM4a } from '#test/support/audio-files.js'

const SOURCE_PATH = '/source.m4a'
const COPY_PATH = '/copy.m4a'
const DURATION_MS = 64000
const ADTS = createAdts({ frameCount: 3000, bitrate: 32000 })
const MANY_CHAPTERS = Array.from({ length: 500 }, (_, index) => ({ positionMs: index * 127, label: `Étape ${index} 第三章 🎵` }))

// music-metadata is an ES module that Jest cannot load, so it runs in a child process.
const METADATA_SCRIPT = `
  import { buffer } from 'node:stream/consumers'
  import { parseBuffer } from 'music-metadata'
  const { common, format, quality } = await parseBuffer(await buffer(process.stdin), 'audio/mp4', { includeChapters: true })
  const chapters = (format.chapters ?? []).map(({ start, timeScale, title }) => ({ positionMs: start * 1000 / timeScale, label: title }))
  console.log(JSON.stringify({ title: common.title, chapters, warnings: quality.warnings }))
`

let disk
let sourceInfo

beforeEach(async () => {
  disk = createTestDisk()
  sourceInfo = await writeM4a(disk, { path: SOURCE_PATH, adts: ADTS, levels: 'levels' })
})

function writeCopy (options) {
  return writeChapterCopy({ fileSystem: disk.fileSystem, sourcePath: SOURCE_PATH, outputPath: COPY_PATH, title: 'Lecture', chapters: MANY_CHAPTERS, ...options })
}

function readMetadata () {
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', METADATA_SCRIPT], { input: disk.storage.readFile(COPY_PATH) }))
}

describe('an independent reader', () => {
  test('lists 500 non-ASCII chapters at their positions', async () => {
    await writeCopy()
    expect(readMetadata()).toMatchObject({ chapters: MANY_CHAPTERS, warnings: [] })
  })

  test('shows the title, also without chapters', async () => {
    await writeCopy({ title: 'Vorlesung über 音楽 🎙', chapters: [] })
    expect(readMetadata()).toEqual({ title: 'Vorlesung über 音楽 🎙', chapters: [], warnings: [] })
  })

  test('lists a leading chapter if the first marker is not at 0', async () => {
    await writeCopy({ chapters: [{ positionMs: 5000, label: 'Question' }] })
    expect(readMetadata().chapters).toEqual([{ positionMs: 0, label: 'Start' }, { positionMs: 5000, label: 'Question' }])
  })

  test('lists a marker at the very end', async () => {
    await writeCopy({ chapters: [{ positionMs: DURATION_MS, label: 'End' }] })
    expect(readMetadata().chapters.at(-1)).toEqual({ positionMs: DURATION_MS - 1, label: 'End' })
  })

  test('lists unordered and coinciding markers in time order', async () => {
    await writeCopy({ chapters: [{ positionMs: 900, label: 'B' }, { positionMs: 900, label: 'C' }, { positionMs: 0, label: 'A' }] })
    expect(readMetadata().chapters).toEqual([{ positionMs: 0, label: 'A' }, { positionMs: 900, label: 'B' }, { positionMs: 901, label: 'C' }])
  })

  test('lists only the new chapters if the source had others', async () => {
    const chapters = [{ positionMs: 0, label: 'New' }]
    await writeCopy({ outputPath: '/first-copy.m4a' })
    await writeCopy({ sourcePath: '/first-copy.m4a', chapters })
    expect(readMetadata().chapters).toEqual(chapters)
  })

  test('finds the frames of the source', async () => {
    await writeCopy()
    expect(await demuxFrames(disk.readFile(COPY_PATH))).toEqual(listPayloads(ADTS))
  })
})

test('the app reads the format and the levels of a copy', async () => {
  await writeCopy()
  const file = { fileSystem: disk.fileSystem, path: COPY_PATH }
  expect(await readM4aInfo(file)).toEqual({ ...sourceInfo, sizeBytes: disk.storage.getSize(COPY_PATH) })
  expect(await readLevels(file)).toBe('levels')
})

test('a new tail that is shorter than the old one leaves a valid file', async () => {
  await writeCopy({ outputPath: '/first-copy.m4a', title: 'A long title'.repeat(10), chapters: [] })
  await writeCopy({ sourcePath: '/first-copy.m4a', title: 'Short', chapters: [] })
  expect(await readM4aInfo({ fileSystem: disk.fileSystem, path: COPY_PATH })).toMatchObject({ durationMs: DURATION_MS })
})

test('the source is not modified', async () => {
  const source = disk.readFile(SOURCE_PATH)
  await writeCopy()
  expect(disk.readFile(SOURCE_PATH)).toBe(source)
})

test('the audio does not pass through JavaScript', async () => {
  const initialBytesRead = disk.storage.getBytesRead()
  await writeCopy()
  expect(disk.storage.getBytesRead() - initialBytesRead).toBeLessThan(ADTS.length / 10)
})

test('progress rises from 0 to 1', async () => {
  const fractions = []
  await writeCopy({ onProgress: fraction => fractions.push(fraction) })
  expect(fractions).toEqual([0, 0.8, 1])
})

test('cancelling leaves no file', async () => {
  const controller = new AbortController()
  const onProgress = fraction => fraction > 0 && controller.abort()
  await expect(writeCopy({ onProgress, signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' })
  expect(disk.storage.listFiles('')).toEqual([SOURCE_PATH])
})

test.each([['the copy', -1000], ['the new tail', 1000]])('a disk that fills during %s leaves no file', async (_, spareBytes) => {
  disk.storage.setAvailableBytes(sourceInfo.sizeBytes + spareBytes)
  await expect(writeCopy()).rejects.toThrow('ENOSPC')
  expect(disk.storage.listFiles('')).toEqual([SOURCE_PATH])
})
