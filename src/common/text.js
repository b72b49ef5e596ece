// Combining accents (Latin, Greek, Cyrillic), Hebrew points and Arabic vowel marks.
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]/g

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g

// With the u flag, the class matches only surrogates that are not part of a pair.
const LONE_SURROGATES = /[\ud800-\udfff]/gu

/** Trims `text`, and replaces each run of line breaks or other control characters with one space. */
export function normalizeLine (text) {
  return text.replace(CONTROL_CHARACTERS, ' ').replace(LONE_SURROGATES, '\ufffd').trim()
}

export function countCodePoints (text) {
  return Array.from(text).length
}

export function truncateCodePoints (text, maximumLength) {
  return Array.from(text).slice(0, maximumLength).join('').trimEnd()
}

/** A key that is equal for texts that differ only in case or Unicode composition. */
export function createCaseKey (text) {
  // The round trip through upper case expands "ß" to "ss". Lower-casing sigma depends on its position.
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC')
}

/** A key that also ignores accents and compatibility forms, such as ligatures and full-width letters. */
export function createSearchKey (text) {
  return createCaseKey(text.normalize('NFKD').replace(DIACRITICS, ''))
}
