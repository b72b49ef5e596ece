// Predicates on the recorder's status.

export const isCapturing = status => status === 'starting' || status === 'recording' || status === 'paused'

/** Excludes saveFailed: the microphone is off then, and the recorder can stay in that status indefinitely. */
export const isRecorderBusy = status => isCapturing(status) || status === 'saving'
