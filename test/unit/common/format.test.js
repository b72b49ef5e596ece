import { formatDateGroup, formatDateTime, formatShortDate } from '#src/common/dates.js'
import { formatAudioFormat, formatBytes, formatDuration, formatTimeSpan } from '#src/common/format.js'

test.each([[0, '00:00'], [999, '00:00'], [3_599_999, '59:59'], [3_600_000, '1:00:00'], [3_614_000, '1:00:14']])('a duration of %i ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})

test.each([[20_900, '20 s'], [60_000, '1 min'], [7_199_000, '119 min'], [147_600_000, '41 h']])('an estimate of %i ms reads %s', (durationMs, expected) => {
  expect(formatTimeSpan(durationMs)).toBe(expected)
})

test.each([[0, '0 B'], [999_499, '999 KB'], [999_500, '1 MB'], [92_500_000, '92.5 MB'], [1_400_000_000, '1.4 GB']])('%i bytes read %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected)
})

test('the format line names the bit rate, the sample rate and the channels', () => {
  expect(formatAudioFormat({ bitrate: 96000, sampleRate: 44100, channels: 1 })).toBe('AAC 96 kbps · 44.1 kHz · Mono')
})

describe('dates, seen on Sunday 10 January 2027', () => {
  const todayEpochMs = new Date(2027, 0, 10).getTime()

  test.each([
    [new Date(2027, 0, 10, 0, 0), 'Today', '00:00'],
    [new Date(2027, 0, 9, 23, 59), 'This week', 'Sat'],
    [new Date(2027, 0, 4, 0, 0), 'This week', 'Mon'],
    [new Date(2027, 0, 3, 23, 59), 'January 2027', '3 Jan'],
    [new Date(2026, 11, 31), 'December 2026', '31 Dec 2026'],
    [new Date(2027, 1, 1), 'February 2027', '1 Feb']
  ])('%s is in the group %s and reads %s', (date, expectedGroup, expectedText) => {
    expect([formatDateGroup(date.toISOString(), todayEpochMs), formatShortDate(date.toISOString(), todayEpochMs)]).toEqual([expectedGroup, expectedText])
  })

  test('the long form has the day and the time', () => {
    expect(formatDateTime(new Date(2027, 0, 10, 9, 30).toISOString(), todayEpochMs)).toBe('Today 09:30')
  })
})
