import fc from 'fast-check'
import { BufferTarget, EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output } from 'mediabunny'
import { encodeUint32 } from '#src/audio/binary.js'
import { writeChapterCopy } from '#src/audio/chapters.js'
import { writeClip } from '#src/audio/clip.js'
import { readLevels, readM4aInfo } from '#src/audio/m4a-reader.js'
import { createAdts, createTestDisk, demuxFrames, listPayloads, toBinary, toBytes, writeM4a } from '#test/support/audio-files.js'

const PATH = '/recording.m4a'
const PROPERTY_OPTIONS = { seed: 20260110, numRuns: 300 }
const ADTS = createAdts({ frameCount: 100, bitrate: 32000 })
const LEVELS = toBinary(Array.from({ length: 256 }, (_, index) => index))

let validFile
let validInfo

beforeAll(async () => {
  const disk = createTestDisk()
  validInfo = await writeM4a(disk, { path: PATH, adts: ADTS, levels: LEVELS })
  validFile = disk.readFile(PATH)
})

function storeFile (data) {
  const disk = createTestDisk()
  disk.writeFile(PATH, data)
  return { ...disk, path: PATH }
}

const replaceBytes = (data, index, bytes) => data.slice(0, index) + bytes + data.slice(index + bytes.length)

/** `index` is relative to the start of the box's payload. */
const patchBox = (type, index, bytes) => replaceBytes(validFile, validFile.indexOf(type) + 4 + index, bytes)

describe('a file that the app wrote', () => {
  test('has the info that finish returned', async () => {
    expect(await readM4aInfo(storeFile(validFile))).toEqual(validInfo)
  })

  test('has its levels, with every byte value intact', async () => {
    expect(await readLevels(storeFile(validFile))).toBe(LEVELS)
  })

  test('is validated without reading its audio', async () => {
    const file = storeFile(validFile)
    await readM4aInfo(file)
    expect(file.storage.getBytesRead()).toBeLessThan(ADTS.length / 4)
  })
})

describe('a file from another muxer, with moov first', () => {
  let otherFile

  beforeAll(async () => {
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
    const source = new EncodedAudioPacketSource('aac')
    const decoderConfig = { codec: 'mp4a.40.2', sampleRate: 48000, numberOfChannels: 2, description: Uint8Array.of(0x11, 0x90) }
    output.addAudioTrack(source)
    await output.start()
    for (const [index, payload] of listPayloads(ADTS).entries()) {
      await source.add(new EncodedPacket(toBytes(payload), 'key', index * 1024 / 48000, 1024 / 48000), { decoderConfig })
    }
    await output.finalize()
    otherFile = toBinary(output.target.buffer)
  })

  test('has its format and duration', async () => {
    expect(await readM4aInfo(storeFile(otherFile))).toMatchObject({ durationMs: 2133, sampleRate: 48000, channels: 2, bitrate: expect.closeTo(32000, -2) })
  })

  test('has no levels', async () => {
    expect(await readLevels(storeFile(otherFile))).toBe('')
  })

  test('can be clipped', async () => {
    const { fileSystem, readFile } = storeFile(otherFile)
    await writeClip({ fileSystem, sourcePath: PATH, outputPath: '/clip.m4a', startMs: 640, endMs: 1280 })
    expect(await demuxFrames(readFile('/clip.m4a'))).toEqual(listPayloads(ADTS).slice(30, 60))
  })

  test('can be given chapters', async () => {
    const { fileSystem, readFile } = storeFile(otherFile)
    await writeChapterCopy({ fileSystem, sourcePath: PATH, outputPath: '/copy.m4a', title: 'Title', chapters: [{ positionMs: 0, label: 'Intro' }] })
    expect(await demuxFrames(readFile('/copy.m4a'))).toEqual(listPayloads(ADTS))
  })
})

describe('an invalid file', () => {
  test.each([
    ['no bytes', () => '', 'no ftyp box'],
    ['an HTML page', () => '<!doctype html><title>Error</title>', 'no ftyp box'],
    ['ADTS data', () => ADTS, 'no ftyp box'],
    ['an unfinished mdat box', () => patchBox('mdat', -8, encodeUint32(0)), 'has length 0'],
    ['a 64-bit length beyond the file', () => patchBox('mdat', -8, '\0\0\0\x01mdat' + '\xff'.repeat(8)), 'its parent ends at'],
    ['thousands of boxes', () => validFile + '\0\0\0\x08free'.repeat(5000), 'more than 64 boxes'],
    ['only a video track', () => patchBox('hdlr', 8, 'vide'), 'no audio track'],
    ['another codec', () => patchBox('mp4a', -4, 'alac'), 'no mp4a box'],
    ['no frames', () => patchBox('stsz', 8, encodeUint32(0)), 'frameCount is 0'],
    ['four billion frames', () => patchBox('stsz', 8, '\xff\xff\xff\xff'), 'frameCount is 4294967295'],
    ['four billion chunks', () => patchBox('stco', 4, '\xff\xff\xff\xff'), 'is truncated'],
    ['a frame of 1 GB', () => patchBox('stsz', 12, encodeUint32(1e9)), 'frame 0 has size 1000000000'],
    ['a chunk at the wrong offset', () => patchBox('stco', 12, encodeUint32(100)), 'chunk 1 does not start'],
    ['chunks of no frames', () => patchBox('stsc', 12, encodeUint32(0)), 'stsc entry 0'],
    ['times for other frames', () => patchBox('stts', 8, encodeUint32(7)), 'stts has 7 frames'],
    ['a last frame that exceeds mdat', () => patchBox('stsz', 12 + 99 * 4, encodeUint32(500)), 'outside mdat']
  ])('with %s is rejected', async (_, createFile, reason) => {
    await expect(readM4aInfo(storeFile(createFile()))).rejects.toMatchObject({ code: 'invalidM4a', message: expect.stringContaining(reason) })
  })

  test('with oversized levels is rejected before they are read', async () => {
    const disk = createTestDisk()
    await writeM4a(disk, { path: PATH, adts: ADTS, levels: 'x'.repeat(3e6) })
    await expect(readLevels({ fileSystem: disk.fileSystem, path: PATH })).rejects.toMatchObject({ code: 'invalidM4a' })
    expect(disk.storage.getBytesRead()).toBeLessThan(1e5)
  })

  test('is rejected at any truncation', async () => {
    await fc.assert(fc.asyncProperty(fc.nat(validFile.length - 1), async length => {
      await expect(readM4aInfo(storeFile(validFile.slice(0, length)))).rejects.toMatchObject({ code: 'invalidM4a' })
    }), PROPERTY_OPTIONS)
  })

  test('with any corruption of moov fails only with invalidM4a', async () => {
    const anyIndex = fc.noBias(fc.integer({ min: validFile.indexOf('moov') - 4, max: validFile.length - 4 }))
    await fc.assert(fc.asyncProperty(anyIndex, fc.uint8Array({ minLength: 1, maxLength: 4 }), async (index, bytes) => {
      const outcome = await readM4aInfo(storeFile(replaceBytes(validFile, index, toBinary(bytes)))).then(() => 'valid', error => error.code)
      expect(['valid', 'invalidM4a']).toContain(outcome)
    }), PROPERTY_OPTIONS)
  })
})
