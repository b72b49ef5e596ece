import utf8 from 'utf8'
import { normalizeLine } from '#src/common/text.js'

const MAX_FILE_NAME_BYTES = 255
const FALLBACK_BASE_NAME = 'Recording'

// The receiver can store the file on any file system, so the strictest rules apply: those of Windows.
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g
const RESERVED_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g

// A flag, or a code point with its combining marks, skin tones and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu

const countBytes = text => utf8.encode(text).length

function truncateBytes (text, maximumBytes) {
  let truncatedText = ''
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    if (countBytes(truncatedText + grapheme) > maximumBytes) break
    truncatedText += grapheme
  }
  return truncatedText
}

/** Returns `name` followed by `suffix` as one valid, visible path component of at most 255 UTF-8 bytes. */
export function createFileName (name, suffix) {
  const baseName = normalizeLine(name)
    .replace(RESERVED_CHARACTERS, '-')
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(RESERVED_DEVICE_NAME, '$1_')
  return (truncateBytes(baseName, MAX_FILE_NAME_BYTES - countBytes(suffix)).trimEnd() || FALLBACK_BASE_NAME) + suffix
}
