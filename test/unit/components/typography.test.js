import { getLineHeight } from '#src/styles/typography.js'

test.each([
  { fontScale: 1, expectedHeight: 17 },
  { fontScale: 1.5, expectedHeight: 25.5 },
  { fontScale: 3, expectedHeight: 34 }
])('a caption line is $expectedHeight points high at fontScale $fontScale', ({ fontScale, expectedHeight }) => {
  expect(getLineHeight('caption', fontScale)).toBe(expectedHeight)
})
