import fc from 'fast-check'
import { createOverview, decodeLevel, encodeLevel, MISSING_LEVEL, resampleLevels, SILENT_LEVEL } from '#src/audio/levels.js'
import { toBinary, toBytes } from '#test/support/audio-files.js'

const PROPERTY_OPTIONS = { seed: 20260110 }
const HOUR_LEVEL_COUNT = 36000

const encodeLevels = decibels => toBinary(decibels.map(encodeLevel))
const decodeLevels = levels => Array.from(toBytes(levels), decodeLevel)

/** Syllables from -45 to -15 dBFS, and pauses at -60 dBFS for a fifth of the time. */
function createSpeechLevels (levelCount) {
  const randomValues = fc.sample(fc.noBias(fc.nat(999)), { ...PROPERTY_OPTIONS, numRuns: 4999 })
  const phrase = encodeLevels(randomValues.map(value => value < 200 ? -60 : -45 + (value - 200) * 30 / 800))
  return ''.padEnd(levelCount, phrase)
}

describe('scale', () => {
  test('a level survives encoding within 0.25 dB', () => {
    fc.assert(fc.property(fc.double({ min: -119, max: 0, noNaN: true }), decibels => {
      expect(Math.abs(decodeLevel(encodeLevel(decibels)) - decibels)).toBeLessThanOrEqual(0.2501)
    }), PROPERTY_OPTIONS)
  })

  test('a louder level never has a smaller byte', () => {
    const bytes = Array.from({ length: 1800 }, (_, index) => encodeLevel(index / 10 - 170))
    expect(bytes).toEqual([...bytes].sort((first, second) => first - second))
  })

  test('a level above full scale is limited to it', () => {
    expect(encodeLevel(6)).toBe(255)
  })

  test.each([-120, -160, -Infinity])('%d dBFS is digital silence', decibels => {
    expect(encodeLevel(decibels)).toBe(SILENT_LEVEL)
  })

  test('the quietest 16-bit signal is not digital silence', () => {
    expect(encodeLevel(-90.3)).toBeGreaterThan(SILENT_LEVEL)
  })

  test.each([undefined, null, NaN])('%s is a missing level', decibels => {
    expect(decodeLevel(encodeLevel(decibels))).toBeNull()
  })
})

describe('resampling', () => {
  test('any input gives exactly barCount bars', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), fc.nat(200), (bytes, barCount) => {
      expect(resampleLevels(toBinary(bytes), barCount)).toHaveLength(barCount)
    }), PROPERTY_OPTIONS)
  })

  test('short input is repeated', () => {
    expect(resampleLevels('ab', 4)).toBe('aabb')
  })

  test('a bar is missing only if its whole range is', () => {
    const levels = encodeLevels([...Array(19).fill(null), -30])
    expect(Array.from(toBytes(resampleLevels(levels, 2)))).toEqual([MISSING_LEVEL, encodeLevel(-30)])
  })

  test('a short sound in a long silence stays visible', () => {
    const levels = encodeLevels([-10, ...Array(999).fill(-160)])
    expect(decodeLevels(resampleLevels(levels, 2))).toEqual([-30, decodeLevel(SILENT_LEVEL)])
  })
})

describe('overview', () => {
  test('a short recording is its own overview', () => {
    const levels = createSpeechLevels(128)
    expect(createOverview(levels)).toBe(levels)
  })

  test('three hours of speech vary in height', () => {
    const bars = decodeLevels(createOverview(createSpeechLevels(3 * HOUR_LEVEL_COUNT))).sort((first, second) => first - second)
    expect(bars).toHaveLength(128)
    expect(bars[115] - bars[12]).toBeGreaterThan(8)
  })

  test('a break in a lecture is lower than all of the speech', () => {
    const levels = createSpeechLevels(3 * HOUR_LEVEL_COUNT) + encodeLevels([-60]).repeat(HOUR_LEVEL_COUNT)
    const bars = decodeLevels(createOverview(levels))
    expect(Math.min(...bars.slice(0, 96)) - Math.max(...bars.slice(96))).toBeGreaterThan(20)
  })
})
