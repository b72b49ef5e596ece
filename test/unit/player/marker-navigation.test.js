import { findCurrentMarkerIndex, findNextMarkerPosition, findPreviousMarkerPosition } from '#src/player/marker-navigation.js'

const markers = [4000, 10_000, 10_500].map(positionMs => ({ positionMs }))

describe('findCurrentMarkerIndex', () => {
  test.each([[3999, -1], [4000, 0], [9999, 0], [10_000, 1], [60_000, 2]])('at %i ms returns %i', (positionMs, expectedIndex) => {
    expect(findCurrentMarkerIndex(markers, positionMs)).toBe(expectedIndex)
  })

  test('returns -1 without markers', () => {
    expect(findCurrentMarkerIndex([], 1000)).toBe(-1)
  })
})

describe('findPreviousMarkerPosition', () => {
  test('returns the current marker from 1.5 s after it', () => {
    expect(findPreviousMarkerPosition(markers, 12_000)).toBe(10_500)
  })

  test('steps back one marker from just after the current one', () => {
    expect(findPreviousMarkerPosition(markers, 10_600)).toBe(10_000)
  })

  test.each([1000, 4000])('returns the start at %i ms, which no marker precedes', positionMs => {
    expect(findPreviousMarkerPosition(markers, positionMs)).toBe(0)
  })
})

describe('findNextMarkerPosition', () => {
  test.each([[0, 4000], [4000, 10_000], [10_500, null]])('at %i ms returns %s', (positionMs, expectedPositionMs) => {
    expect(findNextMarkerPosition(markers, positionMs)).toBe(expectedPositionMs)
  })
})
