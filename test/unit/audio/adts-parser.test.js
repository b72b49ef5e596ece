import fc from 'fast-check'
import { INITIAL_CURSOR, parseAdts } from '#src/audio/adts-parser.js'
import { createAdts, listPayloads, toBinary } from '#test/support/audio-files.js'

const PROPERTY_OPTIONS = { seed: 20260110, numRuns: 300 }
const ADTS = createAdts({ frameCount: 4, bitrate: 32000 })
const LATER_ADTS = createAdts({ frameCount: 3, firstFrameIndex: 4, bitrate: 32000 })

/** An AAC-LC frame at 48 kHz, stereo. */
function createFrame (payload, hasCrc = false) {
  const length = payload.length + (hasCrc ? 9 : 7)
  const header = String.fromCharCode(0xff, hasCrc ? 0xf0 : 0xf1, 0x4c, 0x80 | (length >> 11), (length >> 3) & 0xff, ((length & 7) << 5) | 0x1f, 0xfc)
  return header + (hasCrc ? '\x12\x34' : '') + payload
}

function createId3Tag (body, { hasFooter = false } = {}) {
  const fields = '\x04\x00' + String.fromCharCode(hasFooter ? 0x10 : 0, 0, 0, body.length >> 7, body.length & 0x7f)
  return 'ID3' + fields + body + (hasFooter ? '3DI' + fields : '')
}

/** Parses `data` as a file that has each of `sizes` in turn, and then its full size. */
function parseGrowingFile (data, sizes = []) {
  const frames = []
  let cursor = INITIAL_CURSOR
  for (const size of [...sizes, data.length]) {
    const batch = parseAdts(data.slice(cursor.offset, size), cursor)
    frames.push(...batch.frames)
    cursor = batch.cursor
  }
  return { frames, cursor }
}

const parseFrames = data => parseGrowingFile(data).frames

const anyBinary = constraints => fc.uint8Array(constraints).map(toBinary)
const anyFrames = (minLength = 1) => fc.array(fc.record({ payload: anyBinary({ minLength: 1, maxLength: 40, size: 'max' }), hasCrc: fc.boolean() }), { minLength })
const anySizes = fc.array(fc.nat(600), { maxLength: 60, size: 'max' }).map(sizes => sizes.sort((first, second) => first - second))
const joinFrames = frames => frames.map(({ payload, hasCrc }) => createFrame(payload, hasCrc)).join('')
const getPayloads = frames => frames.map(({ payload }) => payload)

describe('properties', () => {
  test('any split of the input into reads yields exactly its frames', () => {
    fc.assert(fc.property(anyFrames(), anySizes, (frames, sizes) => {
      expect(parseGrowingFile(joinFrames(frames), sizes).frames).toEqual(getPayloads(frames))
    }), PROPERTY_OPTIONS)
  })

  test('any truncation yields exactly the complete frames', () => {
    fc.assert(fc.property(anyFrames(), fc.nat(), (frames, randomLength) => {
      const length = randomLength % joinFrames(frames).length
      const completeFrames = frames.filter((_, index) => joinFrames(frames.slice(0, index + 1)).length <= length)
      expect(parseFrames(joinFrames(frames).slice(0, length))).toEqual(getPayloads(completeFrames))
    }), PROPERTY_OPTIONS)
  })

  test('parsing resumes after any invalid bytes between frames', () => {
    fc.assert(fc.property(anyFrames(), anyBinary({ maxLength: 80, size: 'max' }), anyFrames(2), anySizes, (firstFrames, invalidBytes, lastFrames, sizes) => {
      const data = joinFrames(firstFrames) + '\0' + invalidBytes + joinFrames(lastFrames)
      expect(parseGrowingFile(data, sizes).frames).toEqual(getPayloads([...firstFrames, ...lastFrames]))
    }), PROPERTY_OPTIONS)
  })

  test('the result for any mix of frames, fragments, tags and noise does not depend on the reads', () => {
    const anyFragment = fc.tuple(anyFrames(), fc.nat(30)).map(([frames, length]) => joinFrames(frames).slice(0, length))
    const anyPart = fc.oneof(anyFrames().map(joinFrames), anyFragment, anyBinary(), anyBinary().map(body => createId3Tag(body)))
    fc.assert(fc.property(fc.array(anyPart), anySizes, (parts, sizes) => {
      expect(parseGrowingFile(parts.join(''), sizes)).toEqual(parseGrowingFile(parts.join('')))
    }), PROPERTY_OPTIONS)
  })
})

describe('headers', () => {
  test('a CRC is not part of the payload', () => {
    expect(parseFrames(createFrame('first', true) + createFrame('second', true))).toEqual(['first', 'second'])
  })

  test('an MPEG-2 header is valid', () => {
    expect(parseFrames(createFrame('payload').replace('\xff\xf1', '\xff\xf9'))).toEqual(['payload'])
  })

  test('a frame of the maximum length is read whole', () => {
    const payload = 'x'.repeat(8191 - 7)
    expect(parseFrames(createFrame(payload))).toEqual([payload])
  })

  test.each([
    ['no payload', createFrame('')],
    ['frameLength 0', '\xff\xf1\x4c\x80\x00\x1f\xfc'],
    ['a reserved sample rate index', createFrame('x').replace('\x4c', '\x7c')],
    ['an MP3 layer', createFrame('x').replace('\xf1', '\xfb')],
    ['several raw data blocks', createFrame('x').replace('\xfc', '\xfd')]
  ])('a leading header with %s is skipped', (_, invalidFrame) => {
    expect(parseFrames(invalidFrame + ADTS)).toEqual(listPayloads(ADTS))
  })
})

describe('ID3 tags', () => {
  test.each([
    ['two leading tags are', createId3Tag('one') + createId3Tag('two')],
    ['a tag with a footer is', createId3Tag('body', { hasFooter: true })],
    ['a tag that contains frames is', createId3Tag(LATER_ADTS)]
  ])('%s passed over', (_, tags) => {
    expect(parseGrowingFile(tags + ADTS)).toMatchObject({ frames: listPayloads(ADTS), cursor: { skippedBytes: 0 } })
  })

  test('a tag between frames is passed over', () => {
    expect(parseFrames(createFrame('first') + createId3Tag('body') + createFrame('second'))).toEqual(['first', 'second'])
  })
})

describe('invalid data', () => {
  test('a single valid header inside invalid bytes is not a frame', () => {
    const data = ADTS + 'invalid' + createFrame('accidental') + 'invalid' + LATER_ADTS
    expect(parseFrames(data)).toEqual(listPayloads(ADTS + LATER_ADTS))
  })

  test('the cursor reports where the invalid bytes start and how many there are', () => {
    expect(parseGrowingFile(ADTS + '\0'.repeat(100) + LATER_ADTS).cursor).toMatchObject({ firstInvalidOffset: ADTS.length, skippedBytes: 100 })
  })

  test('frames in another format are not mixed into the stream', () => {
    expect(parseFrames(ADTS + createAdts({ frameCount: 3, sampleRate: 44100 }))).toEqual(listPayloads(ADTS))
  })

  test.each([
    ['MP4', '\0\0\0\x1cftypM4A '],
    ['CAF', 'caff\0\x01\0\0desc']
  ])('data inside %s is not mistaken for frames', (_, signature) => {
    expect(parseFrames(signature + ADTS)).toEqual([])
  })
})
