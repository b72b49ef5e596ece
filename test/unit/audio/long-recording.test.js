import { createAudioMovieBox } from '#src/audio/audio-track.js'
import { encodeUint32, readUint32, readUint64 } from '#src/audio/binary.js'
import { MAXIMUM_FILE_BYTES } from '#src/audio/block-io.js'
import { createM4aWriter } from '#src/audio/m4a-writer.js'

const AUDIO_CONFIG_48_KHZ_STEREO = 0x1190
const FRAME_COUNT_18_HOURS = 18 * 3600 * 48000 / 1024
const LEVEL_COUNT_18_HOURS = 18 * 36000

describe('the moov box of 18 hours', () => {
  let movieBox

  beforeAll(() => {
    movieBox = createAudioMovieBox({
      audioConfig: AUDIO_CONFIG_48_KHZ_STEREO,
      bitrate: 256000,
      frameSizeTable: encodeUint32(683).repeat(FRAME_COUNT_18_HOURS),
      chunkOffsetTable: encodeUint32(0).repeat(Math.ceil(FRAME_COUNT_18_HOURS / 40))
    })
  })

  test('has a 64-bit media duration', () => {
    const index = movieBox.indexOf('mdhd') + 4
    expect({ version: movieBox.charCodeAt(index), timescale: readUint32(movieBox, index + 20), duration: readUint64(movieBox, index + 24) })
      .toEqual({ version: 1, timescale: 48000, duration: 18 * 3600 * 48000 })
  })

  test('fits with the levels in the 20 MB that are left at Stop', () => {
    expect(movieBox.length + LEVEL_COUNT_18_HOURS).toBeLessThan(20e6)
  })

  test('ends below the offset limit at 256 kbps', () => {
    expect(18 * 3600 * 256000 / 8 + movieBox.length + LEVEL_COUNT_18_HOURS).toBeLessThan(MAXIMUM_FILE_BYTES)
  })
})

test('frames that would pass the offset limit are refused, and the file can still be finished', async () => {
  let sizeBytes = 0
  const fileSystem = {
    createFile: async () => {},
    getSize: async () => sizeBytes,
    writeBinary: async (path, offset, data) => { sizeBytes = Math.max(sizeBytes, offset + data.length) }
  }
  const writer = createM4aWriter({ fileSystem, outputPath: '/output.m4a', audioConfig: AUDIO_CONFIG_48_KHZ_STEREO, requestedBitrate: 256000 })
  // One oversized frame per call reaches 2 GiB without allocating it.
  const frames = ['x'.repeat(2 ** 24)]
  for (let index = 0; index < 127; index++) await writer.writeFrames(frames)

  await expect(writer.writeFrames(frames)).rejects.toMatchObject({ code: 'fileTooLarge' })
  expect((await writer.finish({ levels: '' })).sizeBytes).toBe(sizeBytes)
})
