// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.

export function createAbortError () {
  return Object.assign(new Error('Operation aborted by its signal'), { name: 'AbortError' })
}

export function isAbortError (error) {
  return error?.name === 'AbortError'
}

export function throwIfAborted (signal) {
  if (signal?.aborted) throw createAbortError()
}
