import fc from 'fast-check'
import { formatMarkerText } from '#src/library/marker-text.js'
import { MARKER_LABEL, truncateName } from '#src/library/names.js'
import { parseSidecar } from '#src/restore/sidecar-parser.js'

const DURATION_MS = 2 * 3_600_000

const parseBytes = (bytes, durationMs = DURATION_MS) => parseSidecar(bytes.toString('latin1'), durationMs)
const parseText = (text, durationMs) => parseBytes(Buffer.from(text), durationMs)
const listPositions = (text, durationMs) => parseText(text, durationMs).markers.map(marker => marker.positionMs)

test.each([['0:04', 4000], ['00:04', 4000], ['75:03', 4_503_000], ['1:15:03', 4_503_000], ['120:00', DURATION_MS]])('reads %s', (time, positionMs) => {
  expect(parseText(`${time} Intro`).markers).toEqual([{ positionMs, label: 'Intro' }])
})

test.each([
  ['CRLF', '00:01 a\r\n00:02 b\r\n'],
  ['CR', '00:01 a\r00:02 b'],
  ['a byte-order mark', '\ufeff00:01 a\n00:02 b'],
  ['blank lines', '\n \n00:01 a\n\n\t\n00:02 b\n\n'],
  ['extra spaces and tabs', '  00:01\t\ta \n\t00:02   b\t']
])('ignores %s', (description, text) => {
  expect(parseText(text)).toEqual({ markers: [{ positionMs: 1000, label: 'a' }, { positionMs: 2000, label: 'b' }], skippedLineCount: 0 })
})

test('skips and counts a line that is not UTF-8', () => {
  expect(parseBytes(Buffer.from('00:01 Größe\n00:02 Kept', 'latin1'))).toEqual({ markers: [{ positionMs: 2000, label: 'Kept' }], skippedLineCount: 1 })
})

test.each(['Intro', '4 Intro', '0:4 a', '00:60 a', '1:75:03 a', '-0:01 a', '00:04a', '1:02:03:04 a', '120:01 a'])('skips and counts "%s"', line => {
  expect(parseText(`${line}\n00:01 Kept`)).toEqual({ markers: [{ positionMs: 1000, label: 'Kept' }], skippedLineCount: 1 })
})

test('a time alone has an empty label', () => {
  expect(parseText('00:04').markers).toEqual([{ positionMs: 4000, label: '' }])
})

test('the later of two lines in one second is placed 500 ms after the first', () => {
  expect(listPositions('00:04 a\n00:01 b\n0:04 c')).toEqual([4000, 1000, 4500])
})

test('the 500 ms offset stops at the end of the recording', () => {
  expect(listPositions('00:04 a\n00:04 b', 4200)).toEqual([4000, 4200])
})

test('any label that the app stores survives a round trip', () => {
  const label = fc.string({ unit: 'binary' }).map(text => truncateName(text, MARKER_LABEL))
  fc.assert(fc.property(label, fc.nat(DURATION_MS / 1000), (label, second) => {
    const markers = [{ positionMs: second * 1000, label }]
    expect(parseText(formatMarkerText(markers)).markers).toEqual(markers)
  }), { seed: 1 })
})

test('arbitrary bytes give no marker outside the recording', () => {
  fc.assert(fc.property(fc.constantFrom('', '\xff\xfe', '00:01 '), fc.uint8Array(), (prefix, bytes) => {
    const { markers } = parseSidecar(prefix + Buffer.from(bytes).toString('latin1'), 5000)
    expect(markers.filter(({ positionMs }) => !(positionMs >= 0 && positionMs <= 5000))).toEqual([])
  }), { seed: 1 })
})
