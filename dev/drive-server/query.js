// The `q` parameter of files.list:
//
//   expression  = conjunction { "or" conjunction }
//   conjunction = term { "and" term }
//   term        = "not" term | "(" expression ")" | string "in" "parents"
//               | ("name" | "mimeType") ("=" | "!=") string | "trashed" ("=" | "!=") ("true" | "false")
//               | "appProperties" "has" "{" "key" "=" string "and" "value" "=" string "}"
//
// Strings are single-quoted, and their only escapes are \' and \\.

import { ApiError } from './responses.js'

// The last alternative captures any stray character, which the parser then rejects.
const TOKEN_PATTERN = /'(?:[^'\\]|\\['\\])*'|[A-Za-z]\w*|!=|\S/g

/** Returns `{ matches(resource), hasNameTerm }`, or throws a 400 ApiError. */
export function parseQuery (text, { rootId, isNonAsciiCaseIgnored }) {
  const tokens = text.match(TOKEN_PATTERN) ?? []
  let hasNameTerm = false

  const foldCase = name => isNonAsciiCaseIgnored ? name.toLowerCase() : name.replace(/[A-Z]/g, letter => letter.toLowerCase())
  const isStringNext = () => tokens[0]?.length >= 2 && tokens[0].startsWith("'")

  function throwSyntaxError (expected) {
    throw new ApiError(400, 'invalid', `Invalid q: expected ${expected}, found ${tokens[0] ?? 'the end'} in: ${text}`)
  }

  function acceptToken (token) {
    return tokens[0] === token && Boolean(tokens.shift())
  }

  function readToken (...expectedTokens) {
    if (!expectedTokens.includes(tokens[0])) throwSyntaxError(expectedTokens.join(' or '))
    return tokens.shift()
  }

  function readTokens (...expectedSequence) {
    for (const token of expectedSequence) readToken(token)
  }

  function readString () {
    if (!isStringNext()) throwSyntaxError('a string')
    return tokens.shift().slice(1, -1).replace(/\\(.)/g, '$1')
  }

  function parseParentTerm () {
    const id = readString()
    readTokens('in', 'parents')
    return file => file.parents.includes(id === 'root' ? rootId : id)
  }

  function parsePropertyTerm () {
    readTokens('has', '{', 'key', '=')
    const key = readString()
    readTokens('and', 'value', '=')
    const value = readString()
    readToken('}')
    return file => file.appProperties?.[key] === value
  }

  function parseComparison () {
    const field = readToken('name', 'mimeType', 'trashed')
    const isEquality = readToken('=', '!=') === '='
    const value = field === 'trashed' ? readToken('true', 'false') === 'true' : readString()
    if (field !== 'name') return file => (file[field] === value) === isEquality
    hasNameTerm = true
    return file => (foldCase(file.name) === foldCase(value)) === isEquality
  }

  function parseTerm () {
    if (acceptToken('not')) {
      const matches = parseTerm()
      return file => !matches(file)
    }
    if (acceptToken('(')) {
      const matches = parseExpression()
      readToken(')')
      return matches
    }
    if (acceptToken('appProperties')) return parsePropertyTerm()
    return isStringNext() ? parseParentTerm() : parseComparison()
  }

  function parseOperands (operator, parseOperand) {
    const operands = [parseOperand()]
    while (acceptToken(operator)) operands.push(parseOperand())
    return operands
  }

  function parseExpression () {
    const conjunctions = parseOperands('or', () => parseOperands('and', parseTerm))
    return file => conjunctions.some(terms => terms.every(matches => matches(file)))
  }

  const matches = tokens.length === 0 ? () => true : parseExpression()
  if (tokens.length > 0) throwSyntaxError('the end')
  return { matches, hasNameTerm }
}
