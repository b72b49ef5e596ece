import { darkTheme, displayTheme, lightTheme } from '#src/styles/themes.js'

const MIN_CONTRAST_RATIO = 4.5
const TEXT_TOKENS = ['text', 'textSecondary', 'textAccent', 'success', 'warning', 'error']
const SURFACE_TOKENS = ['background', 'backgroundSecondary', 'backgroundSelected', 'overlay']
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text => SURFACE_TOKENS.map(surface => [text, surface])),
  ['textOnAccent', 'accent'],
  ['textInverse', 'error'],
  ['textInverse', 'toggleActive']
]

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance (color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio (firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(color => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

test.each(Object.entries({ lightTheme, darkTheme, displayTheme }))('the text of %s meets WCAG AA on every surface', (name, { colors }) => {
  expect(TOKEN_PAIRS.filter(([text, surface]) => getContrastRatio(colors[text], colors[surface]) < MIN_CONTRAST_RATIO)).toEqual([])
})
