import fc from 'fast-check'
import { findSilentSpans, findSkipTarget } from '#src/player/silence.js'
import { createLevels } from '#test/support/audio-recording.js'

/** Each parameter is `[durationMs, levelDb]`. */
const findSpans = (...spans) => findSilentSpans(createLevels(spans.map(([durationMs, levelDb]) => ({ durationMs, levelDb }))))

describe('findSilentSpans', () => {
  test.each([
    ['a quiet room', -70, -45],
    ['a noisy room', -38, -15],
    ['a gated microphone', -160, -20]
  ])('finds a pause in %s, less a margin at each end', (description, noiseDb, speechDb) => {
    expect(findSpans([2000, speechDb], [5000, noiseDb], [2000, speechDb])).toEqual([{ startMs: 2300, endMs: 6600 }])
  })

  test('finds the silence at the start and at the end', () => {
    expect(findSpans([3000, -60], [2000, -20], [3000, -60])).toEqual([{ startMs: 300, endMs: 2600 }, { startMs: 5300, endMs: 7600 }])
  })

  test('keeps a pause that is shorter than 1 s', () => {
    expect(findSpans([2000, -20], [900, -60], [2000, -20])).toEqual([])
  })

  test('keeps a distant speaker', () => {
    expect(findSpans([20_000, -15], [20_000, -48], [2000, -65])).toEqual([{ startMs: 40_300, endMs: 41_600 }])
  })

  test('keeps the quiet passage of continuous music', () => {
    expect(findSpans([20_000, -6], [20_000, -28])).toEqual([])
  })

  test('keeps a recording whose level hardly varies', () => {
    expect(findSpans([20_000, -50], [20_000, -58])).toEqual([])
  })

  test('keeps a span of missing levels inside a pause', () => {
    const spans = findSpans([2000, -20], [2000, -60], [10_000, null], [2000, -60])
    expect(spans).toEqual([{ startMs: 2300, endMs: 3600 }, { startMs: 14_300, endMs: 15_600 }])
  })

  test('finds nothing if every level is missing', () => {
    expect(findSpans([10_000, null])).toEqual([])
  })

  test('does not take the digital silence of a starting recorder for the noise floor', () => {
    expect(findSpans([300, -160], [1700, -20], [5000, -55], [2000, -20])).toEqual([{ startMs: 2300, endMs: 6600 }])
  })

  test('never overlaps speech or a missing level', () => {
    const levelDb = fc.oneof(fc.integer({ min: -66, max: -60 }), fc.integer({ min: -29, max: 0 }), fc.constant(null))
    fc.assert(fc.property(fc.array(fc.tuple(fc.integer({ min: 1, max: 40 }), levelDb)), runs => {
      const decibels = runs.flatMap(([levelCount, levelDb]) => new Array(levelCount).fill(levelDb))
      const spans = findSpans(...decibels.map(levelDb => [100, levelDb]))
      const skippedDecibels = spans.flatMap(({ startMs, endMs }) => decibels.slice(startMs / 100, endMs / 100))
      expect(skippedDecibels.filter(levelDb => levelDb === null || levelDb > -60)).toEqual([])
    }), { seed: 1 })
  })
})

describe('findSkipTarget', () => {
  const spans = [{ startMs: 2000, endMs: 5000 }, { startMs: 8000, endMs: 9000 }]

  test.each([[1999, null], [2000, 5000], [4700, 5000], [4701, null], [6000, null], [8100, 9000]])('at %i ms returns %s', (positionMs, expectedMs) => {
    expect(findSkipTarget(spans, positionMs)).toBe(expectedMs)
  })
})
