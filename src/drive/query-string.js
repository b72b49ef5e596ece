/** Percent-encodes `parameters` for a URL or a form body, omitting undefined values. */
export function encodeQueryString (parameters) {
  return Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')
}

/** Returns `text` as a string literal of Drive's search query language. */
export function quoteSearchText (text) {
  return `'${text.replace(/[\\']/g, '\\$&')}'`
}
