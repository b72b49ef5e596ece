import { constrainLoop, createLoopAround } from '#src/player/loop.js'

const durationMs = 60_000

describe('createLoopAround', () => {
  test.each([
    ['the whole recording without markers', [], 5000, [0, 60_000]],
    ['the span between the surrounding markers', [1000, 4000, 9000, 20_000], 5000, [4000, 9000]],
    ['the span that starts at a marker under the playhead', [4000, 9000], 4000, [4000, 9000]],
    ['the span before the first marker', [4000], 1000, [0, 4000]],
    ['the span after the last marker', [4000], 5000, [4000, 60_000]],
    ['1 s between markers that are closer', [4000, 4500], 4200, [4000, 5000]],
    ['the last second after a marker at the end', [60_000], 60_000, [59_000, 60_000]]
  ])('returns %s', (description, markerPositions, positionMs, [startMs, endMs]) => {
    const markers = markerPositions.map(positionMs => ({ positionMs }))
    expect(createLoopAround({ markers, positionMs, durationMs })).toEqual({ startMs, endMs })
  })
})

describe('constrainLoop', () => {
  test('limits the span to the recording', () => {
    expect(constrainLoop({ startMs: -50, endMs: 70_000, durationMs })).toEqual({ startMs: 0, endMs: 60_000 })
  })

  test('stops the end 1 s after the start', () => {
    expect(constrainLoop({ startMs: 5000, endMs: 2000, durationMs })).toEqual({ startMs: 5000, endMs: 6000 })
  })

  test('stops the start 1 s before a fixed end', () => {
    expect(constrainLoop({ startMs: 9000, endMs: 6000, durationMs, isEndFixed: true })).toEqual({ startMs: 5000, endMs: 6000 })
  })

  test('covers the whole of a recording that is shorter than 1 s', () => {
    expect(constrainLoop({ startMs: 200, endMs: 300, durationMs: 990 })).toEqual({ startMs: 0, endMs: 990 })
  })
})
