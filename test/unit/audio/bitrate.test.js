import { createRemuxer } from '#src/audio/remuxer.js'
import { countFrames } from '#test/fakes/adts.js'
import { createAdts, createTestDisk } from '#test/support/audio-files.js'

// The rate of the few bytes that encode a frame of digital silence.
const SILENCE_BITRATE = 2250

/** Each of `bitrates` lasts one second. */
function createRemuxerForBitrates (bitrates, { requestedBitrate, sampleRate = 48000 } = {}) {
  const { fileSystem, writeFile } = createTestDisk()
  writeFile('/segment.aac', bitrates.map(bitrate => createAdts({ frameCount: countFrames(1000, sampleRate), bitrate, sampleRate })).join(''))
  return createRemuxer({ fileSystem, outputPath: '/output.m4a', segmentPaths: ['/segment.aac'], requestedBitrate })
}

async function measureBitrate (bitrates, options) {
  const { bitrate } = await createRemuxerForBitrates(bitrates, options).finish()
  return bitrate
}

const repeatBitrate = (bitrate, secondCount) => Array(secondCount).fill(bitrate)

test.each([32000, 64000, 96000, 128000, 192000, 256000])('a steady %i bps is stored', async bitrate => {
  expect(await measureBitrate(repeatBitrate(bitrate, 5))).toBe(bitrate)
})

test.each([
  ['at 44.1 kHz', repeatBitrate(96000, 5), 44100],
  ['in a one-second take', [96000], 48000],
  ['that counts the ADTS headers', repeatBitrate(93375, 5), 48000],
  ['with the jitter of a bit reservoir', [108000, 93000, 97000, 95000, 99000, 94000, 96000, 98000], 48000],
  ['that starts with silence', [SILENCE_BITRATE, ...repeatBitrate(96000, 9)], 48000]
])('a clamp to 96 kbps is detected %s', async (_, bitrates, sampleRate) => {
  expect(await measureBitrate(bitrates, { sampleRate })).toBe(96000)
})

test.each([
  ['digital silence for the whole take', repeatBitrate(SILENCE_BITRATE, 10)],
  ['a quiet room for the whole take', [70000, 96000, 83000, 110000, 64000, 90000, 102000, 77000, 96000, 58000]],
  ['a steady rate that is not standard', repeatBitrate(110000, 10)],
  ['a standard rate in silence, and the full rate in speech', [...repeatBitrate(96000, 20), 256000]]
])('%s is not a clamp', async (_, bitrates) => {
  expect(await measureBitrate(bitrates)).toBe(256000)
})

test('silence keeps a lower requested bitrate', async () => {
  expect(await measureBitrate(repeatBitrate(SILENCE_BITRATE, 5), { requestedBitrate: 128000 })).toBe(128000)
})

test.each([[1, 256000], [3, 96000]])('after %i s at 96 kbps, the format during capture has bitrate %i', async (secondCount, bitrate) => {
  const remuxer = createRemuxerForBitrates(repeatBitrate(96000, secondCount))
  await remuxer.copyFrames()
  expect(remuxer.getFormat()).toEqual({ sampleRate: 48000, channels: 2, bitrate })
})
