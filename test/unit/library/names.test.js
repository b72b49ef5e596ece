import { CATEGORY_NAME, parseName, RECORDING_NAME, truncateName } from '#src/library/names.js'

test('a name is trimmed', () => {
  expect(parseName('  Lecture \t', RECORDING_NAME)).toBe('Lecture')
})

test.each(['\n', '\r\n', '\u2028', '\u0000'])('the pasted character sequence %j becomes one space', separator => {
  expect(parseName(`Line 1${separator}Line 2`, RECORDING_NAME)).toBe('Line 1 Line 2')
})

test('a name of only white space is refused', () => {
  expect(() => parseName(' \n ', RECORDING_NAME)).toThrow('Enter a name.')
})

test('length is counted in code points, so 100 emoji fit', () => {
  expect(parseName('🎤'.repeat(100), RECORDING_NAME)).toBe('🎤'.repeat(100))
})

test.each([[RECORDING_NAME, 101, 'Use 100 characters or fewer. This has 101.'], [CATEGORY_NAME, 41, 'Use 40 characters or fewer. This has 41.']])(
  'a name over the limit %j is refused',
  (rule, length, expectedMessage) => {
    expect(() => parseName('a'.repeat(length), rule)).toThrow(expectedMessage)
  }
)

test('half of a surrogate pair, which UTF-8 cannot encode, is replaced', () => {
  expect(parseName('a\ud83cb', RECORDING_NAME)).toBe('a\ufffdb')
})

test('shortening never splits a character', () => {
  expect(truncateName(`a${'🎤'.repeat(40)}`, CATEGORY_NAME)).toBe(`a${'🎤'.repeat(39)}`)
})
