import { followPlayhead, getZoomSpans } from '#src/components/player/viewport.js'
import { layOutFlags } from '#src/components/waveform/flag-layout.js'

const THREE_HOURS_MS = 10_800_000

describe('zoom', () => {
  test('it goes from the whole recording down to 30 s', () => {
    const spans = getZoomSpans(THREE_HOURS_MS)
    expect([spans[0], spans.at(-1)]).toEqual([THREE_HOURS_MS, 30_000])
  })

  test('a recording of about 30 s has one level', () => {
    expect(getZoomSpans(33_000)).toEqual([33_000])
  })

  test.each([
    ['stays while the playhead is inside it', 89_000, 60_000],
    ['follows a playhead that leaves it', 90_000, 84_000],
    ['stops at the start', 1000, 0],
    ['stops at the end', 600_000, 570_000]
  ])('the viewport %s', (title, positionMs, expectedStartMs) => {
    expect(followPlayhead({ startMs: 60_000, spanMs: 30_000, durationMs: 600_000, positionMs })).toBe(expectedStartMs)
  })
})

describe('the flags of 500 markers', () => {
  const markers = Array.from({ length: 500 }, (_, index) => ({ positionMs: (index + 1) * 21_600 }))
  const { flags, tickPositions } = layOutFlags({ markers, startMs: 0, endMs: THREE_HOURS_MS, width: 334 })

  test('no flag overlaps another or leaves the waveform', () => {
    expect(flags.filter((flag, index) => flag.left + flag.flagWidth > (flags[index + 1]?.left ?? 334))).toEqual([])
  })

  test('every marker has a flag or a tick', () => {
    expect(flags.length + tickPositions.length).toBe(500)
  })

  test('at full zoom, each visible marker has a flag with its list number', () => {
    expect(layOutFlags({ markers, startMs: 210_000, endMs: 240_000, width: 334 }).flags.map(flag => flag.number)).toEqual([10, 11])
  })
})
