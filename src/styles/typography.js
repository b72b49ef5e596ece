// Font families are the files' PostScript names, which both platforms resolve.
export const fonts = {
  regular: 'CommitMono-400Regular',
  semibold: 'CommitMono-600Regular',
  display: 'DepartureMono-Regular'
}

const MAX_FONT_SCALE = 2
// The display font is already large, and a bar's labels stop growing as those of the system's tab bar do.
const MAX_FONT_SCALES = { title: 1.2, timer: 1.2, panelLabel: 1.5, heading: 1.5, barLabel: 1.2 }

/** The limit of the system text size for a text variant. */
export const getMaxFontScale = variant => MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE

// Line heights leave room for the system font that draws other scripts and emoji.
export const textVariants = {
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 30, textTransform: 'uppercase' },
  timer: { fontFamily: fonts.display, fontSize: 33, lineHeight: 40 },
  panelLabel: { fontFamily: fonts.display, fontSize: 13, lineHeight: 20, letterSpacing: 1, textTransform: 'uppercase' },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  barLabel: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, letterSpacing: 0.6, textTransform: 'uppercase' },
  buttonStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0.3, textTransform: 'uppercase' },
  button: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18, letterSpacing: 0.3, textTransform: 'uppercase' }
}

/** The height of one line of a text variant at the system's `fontScale`. */
export const getLineHeight = (variant, fontScale) => textVariants[variant].lineHeight * Math.min(fontScale, getMaxFontScale(variant))
