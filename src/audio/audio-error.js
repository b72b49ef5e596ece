/**
 * A failure caused by the audio data, as opposed to the file system. Retrying does not help.
 * `code` is 'noFrames', 'fileTooLarge' or 'invalidM4a'. The message is technical.
 */
export class AudioError extends Error {
  constructor (code, message) {
    super(message)
    this.name = 'AudioError'
    this.code = code
  }
}
