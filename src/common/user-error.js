/**
 * A failure whose message is written for the user. `code` identifies the failure for callers that
 * offer a specific action. Every other Error has a technical message that no screen shows.
 */
export class UserError extends Error {
  constructor (code, message, options) {
    super(message, options)
    this.name = 'UserError'
    this.code = code
  }
}

export function getUserMessage (error, fallbackMessage) {
  return error instanceof UserError ? error.message : fallbackMessage
}

/** A UserError is an expected outcome, so it is not logged. */
export function logUnexpectedError (description, error) {
  if (!(error instanceof UserError)) console.warn(`${description} failed`, error)
}
