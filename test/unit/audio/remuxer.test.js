import fc from 'fast-check'
import { readLevels, readM4aInfo } from '#src/audio/m4a-reader.js'
import { createRemuxer } from '#src/audio/remuxer.js'
import { createAdts, createTestDisk, demuxFrames, listPayloads, openAudioTrack } from '#test/support/audio-files.js'

const OUTPUT_PATH = '/output.m4a'
// 375 frames last exactly 8 s at 48 kHz.
const FIRST_ADTS = createAdts({ frameCount: 375 })
const SECOND_ADTS = createAdts({ frameCount: 75, firstFrameIndex: 375 })
const MULTI_BLOCK_ADTS = createAdts({ frameCount: 4000 })
const MP4_DATA = '\0\0\0\x1cftypM4A ' + SECOND_ADTS

function createTestRemuxer (segments, { platform } = {}) {
  const disk = createTestDisk({ platform })
  const segmentPaths = segments.map((_, index) => `/segment-${index}.aac`)
  segments.forEach((segment, index) => disk.writeFile(segmentPaths[index], segment))
  const remuxer = createRemuxer({ fileSystem: disk.fileSystem, outputPath: OUTPUT_PATH, segmentPaths })
  return { ...disk, remuxer, readOutputFrames: () => demuxFrames(disk.readFile(OUTPUT_PATH)) }
}

describe('output', () => {
  test.each([1, 39, 40, 41, 4000])('holds the %i input frames byte for byte', async frameCount => {
    const adts = createAdts({ frameCount })
    const { remuxer, readOutputFrames } = createTestRemuxer([adts])
    await remuxer.finish()
    expect(await readOutputFrames()).toEqual(listPayloads(adts))
  })

  test.each([[48000, 2], [44100, 1], [16000, 1], [96000, 6]])('declares AAC-LC at %i Hz with %i channels', async (sampleRate, channels) => {
    const { remuxer, readFile } = createTestRemuxer([createAdts({ frameCount: 5, sampleRate, channels })])
    await remuxer.finish()
    const { track } = await openAudioTrack(readFile(OUTPUT_PATH))
    expect(await track.getDecoderConfig()).toMatchObject({ codec: 'mp4a.40.2', sampleRate, numberOfChannels: channels })
  })

  test('is described by the result of finish', async () => {
    const { remuxer, storage } = createTestRemuxer([FIRST_ADTS])
    expect(await remuxer.finish()).toEqual({ durationMs: 8000, sizeBytes: storage.getSize(OUTPUT_PATH), sampleRate: 48000, channels: 2, bitrate: 256000 })
  })

  test('seeks to the frame at a given time', async () => {
    const { remuxer, readFile } = createTestRemuxer([FIRST_ADTS, SECOND_ADTS])
    await remuxer.finish()
    const { sink } = await openAudioTrack(readFile(OUTPUT_PATH))
    const packet = await sink.getPacket(8.001)
    expect(Buffer.from(packet.data).toString('latin1')).toBe(listPayloads(SECOND_ADTS)[0])
  })

  test('replaces an existing file', async () => {
    const { remuxer, writeFile, readFile } = createTestRemuxer([SECOND_ADTS])
    writeFile(OUTPUT_PATH, 'stale'.repeat(100000))
    await remuxer.finish()
    expect(readFile(OUTPUT_PATH)).not.toContain('stale')
  })

  test('is not created without frames', async () => {
    const { remuxer, storage } = createTestRemuxer([''])
    await expect(remuxer.finish()).rejects.toMatchObject({ code: 'noFrames' })
    expect(storage.exists(OUTPUT_PATH)).toBe(false)
  })
})

describe('segments', () => {
  test('an incomplete last frame is dropped, not joined to the next segment', async () => {
    const { remuxer, readOutputFrames } = createTestRemuxer([FIRST_ADTS.slice(0, -100), SECOND_ADTS])
    await remuxer.finish()
    expect(await readOutputFrames()).toEqual([...listPayloads(FIRST_ADTS).slice(0, -1), ...listPayloads(SECOND_ADTS)])
  })

  test('each reports its frame count and duration', async () => {
    const { remuxer } = createTestRemuxer([FIRST_ADTS, SECOND_ADTS])
    await remuxer.copyFrames()
    expect(remuxer.getSegments()).toMatchObject([
      { status: 'readable', frameCount: 375, durationMs: 8000 },
      { status: 'readable', frameCount: 75, durationMs: 1600 }
    ])
  })

  test('none is modified', async () => {
    const { remuxer, readFile } = createTestRemuxer([FIRST_ADTS])
    await remuxer.finish()
    expect(readFile('/segment-0.aac')).toBe(FIRST_ADTS)
  })

  test('a path that is added twice is copied once', async () => {
    const { remuxer } = createTestRemuxer([FIRST_ADTS])
    remuxer.addSegment('/segment-0.aac')
    expect(await remuxer.finish()).toMatchObject({ durationMs: 8000 })
  })

  test.each([
    ['no bytes', '', 'empty'],
    ['only part of its first frame', FIRST_ADTS.slice(0, 100), 'empty'],
    ['MP4 data', MP4_DATA, 'unreadable'],
    ['only zeros', '\0'.repeat(5000), 'unreadable'],
    ['an ID3 tag that exceeds the file', 'ID3\x04\0\0\x7f\x7f\x7f\x7f' + SECOND_ADTS, 'unreadable'],
    ['another sample rate', createAdts({ frameCount: 5, sampleRate: 44100 }), 'formatMismatch'],
    ['another channel count', createAdts({ frameCount: 5, channels: 1 }), 'formatMismatch']
  ])('one with %s is reported and left out', async (_, segment, status) => {
    const { remuxer, readOutputFrames } = createTestRemuxer([FIRST_ADTS, segment, SECOND_ADTS])
    await remuxer.finish()
    expect(remuxer.getSegments()[1]).toMatchObject({ status, frameCount: 0 })
    expect(await readOutputFrames()).toEqual(listPayloads(FIRST_ADTS + SECOND_ADTS))
  })

  test('the error for input that is not ADTS names the file and the offset', async () => {
    const { remuxer } = createTestRemuxer(['ID3\x04\0\0\0\0\0\x02..' + MP4_DATA])
    await remuxer.copyFrames()
    expect(remuxer.getSegments()[0].errorMessage).toContain('at offset 12 in /segment-0.aac')
  })
})

describe('during capture', () => {
  test('copying as the segment grows gives the same file as copying at the end', async () => {
    const expected = createTestRemuxer([FIRST_ADTS])
    await expected.remuxer.finish()
    const { remuxer, writeFile, readFile } = createTestRemuxer([''])
    for (const size of [3, 500, 500, 70001, FIRST_ADTS.length]) {
      writeFile('/segment-0.aac', FIRST_ADTS.slice(0, size))
      await remuxer.copyFrames()
    }
    await remuxer.finish()
    expect(readFile(OUTPUT_PATH)).toBe(expected.readFile(OUTPUT_PATH))
  })

  test('a segment is copied once its file appears', async () => {
    const { remuxer, writeFile } = createTestRemuxer([])
    remuxer.addSegment('/late.aac')
    await remuxer.copyFrames()
    writeFile('/late.aac', FIRST_ADTS)
    await remuxer.copyFrames()
    expect(remuxer.getDurationMs()).toBe(8000)
  })

  test('a segment that ends while a copy is running keeps its last frames', async () => {
    const { remuxer, writeFile, readOutputFrames } = createTestRemuxer([MULTI_BLOCK_ADTS.slice(0, -5000)])
    await remuxer.copyFrames({
      onProgress () {
        writeFile('/segment-0.aac', MULTI_BLOCK_ADTS)
        writeFile('/segment-1.aac', SECOND_ADTS)
        remuxer.addSegment('/segment-1.aac')
      }
    })
    await remuxer.finish()
    expect(await readOutputFrames()).toEqual(listPayloads(MULTI_BLOCK_ADTS + SECOND_ADTS))
  })

  test('overlapping calls copy each frame once', async () => {
    const { remuxer, readOutputFrames } = createTestRemuxer([FIRST_ADTS])
    await Promise.all([remuxer.copyFrames(), remuxer.copyFrames(), remuxer.finish()])
    expect(await readOutputFrames()).toEqual(listPayloads(FIRST_ADTS))
  })

  test('pending bytes are the bytes that the segment gained since the last copy', async () => {
    const { remuxer, writeFile } = createTestRemuxer([FIRST_ADTS])
    await remuxer.copyFrames()
    writeFile('/segment-0.aac', FIRST_ADTS + SECOND_ADTS)
    expect(await remuxer.getPendingBytes()).toBe(SECOND_ADTS.length)
  })

  test('finish reads none of the audio that is already copied', async () => {
    const { remuxer, storage } = createTestRemuxer([FIRST_ADTS])
    await remuxer.copyFrames()
    await remuxer.finish()
    expect(storage.getBytesRead()).toBe(FIRST_ADTS.length)
  })

  test('progress rises to 1', async () => {
    const { remuxer } = createTestRemuxer([MULTI_BLOCK_ADTS])
    const fractions = []
    await remuxer.copyFrames({ onProgress: fraction => fractions.push(fraction) })
    expect(fractions).toEqual([expect.closeTo(0.38), expect.closeTo(0.76), 1])
  })

  test('an aborted copy can be continued', async () => {
    const { remuxer, readOutputFrames } = createTestRemuxer([MULTI_BLOCK_ADTS])
    const controller = new AbortController()
    await expect(remuxer.copyFrames({ signal: controller.signal, onProgress: () => controller.abort() })).rejects.toMatchObject({ name: 'AbortError' })
    await remuxer.finish()
    expect(await readOutputFrames()).toEqual(listPayloads(MULTI_BLOCK_ADTS))
  })
})

describe.each(['ios', 'android'])('failed writes on %s', platform => {
  test('wherever the disk fills, retrying gives the same file as no failure', async () => {
    const segments = [createAdts({ frameCount: 3, bitrate: 32000 }), createAdts({ frameCount: 2, firstFrameIndex: 3, bitrate: 32000 })]
    const expected = createTestRemuxer(segments)
    const { sizeBytes } = await expected.remuxer.finish({ levels: 'levels' })

    await fc.assert(fc.asyncProperty(fc.nat(sizeBytes - 1), async availableBytes => {
      const { remuxer, storage, readFile } = createTestRemuxer(segments, { platform })
      storage.setAvailableBytes(availableBytes)
      await expect(remuxer.finish({ levels: 'levels' })).rejects.toThrow(/space/)
      storage.setAvailableBytes(1e9)
      await remuxer.finish({ levels: 'levels' })
      expect(readFile(OUTPUT_PATH)).toBe(expected.readFile(OUTPUT_PATH))
    }), { seed: 20260110, numRuns: 150, examples: [[0], [sizeBytes - 1]] })
  })

  test('a retry with a shorter tail leaves a valid file', async () => {
    const { remuxer, storage, fileSystem } = createTestRemuxer([FIRST_ADTS], { platform })
    await remuxer.copyFrames()
    storage.setAvailableBytes(9000)
    await expect(remuxer.finish({ levels: 'x'.repeat(10000) })).rejects.toThrow(/space/)
    const info = await remuxer.finish({ levels: 'short' })
    expect(await readM4aInfo({ fileSystem, path: OUTPUT_PATH })).toEqual(info)
    expect(await readLevels({ fileSystem, path: OUTPUT_PATH })).toBe('short')
  })

  test('a short write that reports success is detected', async () => {
    const { fileSystem } = createTestRemuxer([FIRST_ADTS], { platform })
    const writeBinary = (path, offset, data) => fileSystem.writeBinary(path, offset, data.slice(0, 1000))
    const remuxer = createRemuxer({ fileSystem: { ...fileSystem, writeBinary }, outputPath: OUTPUT_PATH, segmentPaths: ['/segment-0.aac'] })
    await expect(remuxer.copyFrames()).rejects.toThrow('Incomplete write to /output.m4a')
  })
})
