import { countCodePoints, normalizeLine, truncateCodePoints } from '#src/common/text.js'
import { UserError } from '#src/common/user-error.js'

// Lengths count Unicode code points.
export const RECORDING_NAME = { maximumLength: 100, emptyMessage: 'Enter a name.' }
export const CATEGORY_NAME = { maximumLength: 40, emptyMessage: 'Enter a name.' }
export const MARKER_LABEL = { maximumLength: 100, emptyMessage: 'Enter a label.' }

/** Returns typed `text` as one trimmed line, or throws a UserError if it breaks `rule`. */
export function parseName (text, rule) {
  const name = normalizeLine(text)
  const length = countCodePoints(name)
  if (length === 0) throw new UserError('emptyName', rule.emptyMessage)
  if (length > rule.maximumLength) {
    throw new UserError('nameTooLong', `Use ${rule.maximumLength} characters or fewer. This has ${length}.`)
  }
  return name
}

/** Shortens imported or generated `text` to satisfy `rule`. The result can be empty. */
export function truncateName (text, rule) {
  return truncateCodePoints(normalizeLine(text), rule.maximumLength)
}
