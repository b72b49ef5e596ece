import { createSignalMonitor } from '#src/recorder/signal-monitor.js'

/** Returns the results for `[timeMs, levelDb]` samples. */
function addLevels (samples) {
  const monitor = createSignalMonitor({ hasPeakMetering: true })
  return samples.map(([timeMs, levelDb]) => monitor.addLevel(levelDb, timeMs))
}

test('a peak is held for 1.5 s', () => {
  expect(addLevels([[0, -6], [1499, -30], [1500, -30]]).map(result => result.peakDb)).toEqual([-6, -6, -30])
})

test('a higher level replaces the peak at once', () => {
  expect(addLevels([[0, -20], [100, -6]]).map(result => result.peakDb)).toEqual([-20, -6])
})

test('the smallest 16-bit sample is not digital silence', () => {
  expect(addLevels([[0, -90.3], [60_000, -90.3]])[1].warning).toBeNull()
})

test('any sound restarts the silence timeout', () => {
  expect(addLevels([[0, -160], [9000, -50], [9100, -160], [19_000, -160]])[3].warning).toBeNull()
})

test('the clipping warning stays for 3 s', () => {
  expect(addLevels([[0, 0], [2999, -20], [3000, -20]]).map(result => result.warning)).toEqual(['clipping', 'clipping', null])
})
