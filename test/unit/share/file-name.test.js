import fc from 'fast-check'
import { createFileName } from '#src/share/file-name.js'

describe('createFileName', () => {
  test.each([
    ['Recording 2027-01-10 09:30', 'Recording 2027-01-10 09-30.m4a'],
    ['AC/DC: take 1/2', 'AC-DC- take 1-2.m4a'],
    ['Interview v1.2', 'Interview v1.2.m4a'],
    ['محاضرة 🎤', 'محاضرة 🎤.m4a'],
    ['Why? "Because" <*|\\>', 'Why- -Because- -----.m4a'],
    ['../notes', '-notes.m4a'],
    ['.hidden.', 'hidden.m4a'],
    ['...', 'Recording.m4a'],
    ['Con', 'Con_.m4a'],
    ['Concert', 'Concert.m4a']
  ])('converts %s to %s', (name, expectedFileName) => {
    expect(createFileName(name, '.m4a')).toBe(expectedFileName)
  })

  test.each([
    ['CJK characters', '録', 100, 83],
    ['emoji', '🎤', 100, 62],
    ['flags', '🇯🇵', 50, 31],
    ['joined emoji', '👩🏽‍🎤', 25, 16],
    ['letters with combining marks', 'कि', 50, 41]
  ])('shortens a long name of %s without splitting one', (description, character, count, expectedCount) => {
    expect(createFileName(character.repeat(count), '.m4a')).toBe(`${character.repeat(expectedCount)}.m4a`)
  })

  test('keeps a name that takes exactly 255 bytes', () => {
    const name = `${'録'.repeat(83)}ab`
    expect(createFileName(name, '.m4a')).toBe(`${name}.m4a`)
  })

  test('returns one visible path component of at most 255 bytes for any name', () => {
    fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 100, size: 'max' })), name => {
      const fileName = createFileName(name, '.m4a')
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
      expect(fileName).toMatch(/^(?!\.)[^/\\:*?"<>|\p{Cc}]+\.m4a$/u)
    }), { seed: 1 })
  })
})
