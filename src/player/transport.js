import { clamp } from '#src/common/math.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { createAudioOutput, createPlaybackError } from './audio-output.js'

export const SKIP_MS = 15_000

// iOS ends playback this far before the end of the file, so a later position is not playable.
const END_MARGIN_MS = 100

/**
 * Moves the open recording between 'paused' and 'playing', and owns `positionMs`. Native commands run
 * one at a time. A seek changes the state at once, and seeks that wait for the queue merge into one.
 * `onProgress(positionMs)` follows each position event.
 */
export function createTransport (context) {
  const { state: { getState, setState }, audioSession, reportError, onProgress } = context
  const output = createAudioOutput({ ...context, onPosition: handlePosition, onEnd: handleEnd })
  const enqueue = createSerialQueue()
  let queuedSeek = null

  const isPlaying = () => getState().status === 'playing'
  const isAtEnd = () => getState().positionMs >= getState().durationMs - END_MARGIN_MS

  async function startOutput () {
    const { loop, positionMs } = getState()
    if (isAtEnd() || (loop && positionMs >= loop.endMs)) setState({ positionMs: loop?.startMs ?? 0 })
    try {
      await output.play(getState())
      setState({ status: 'playing', hasStarted: true })
    } catch (error) {
      setState(error.code === 'fileMissing' ? { status: 'missing', hasStarted: false } : { status: 'paused' })
      throw error
    }
  }

  function stopOutput (changes) {
    setState(changes)
    return output.stop()
  }

  async function pauseOutput () {
    if (!isPlaying()) return
    setState({ status: 'paused' })
    await output.pause()
  }

  async function failPlayback (cause) {
    await stopOutput({ status: 'paused' })
    throw createPlaybackError(cause)
  }

  const finishPlayback = () => stopOutput({ status: 'paused', positionMs: 0 })

  async function seekOutput () {
    queuedSeek = null
    if (!isPlaying()) return
    if (isAtEnd()) {
      const { loop } = getState()
      if (!loop) return finishPlayback()
      setState({ positionMs: loop.startMs })
    }
    await output.seek(getState().positionMs).catch(failPlayback)
  }

  function handlePosition (positionMs) {
    if (queuedSeek || !isPlaying()) return
    setState({ positionMs: Math.min(positionMs, getState().durationMs) })
    onProgress(positionMs)
  }

  function handleEnd (reason) {
    const { recordingId } = getState()
    const isSeekPending = reason === 'overrun' || queuedSeek !== null

    enqueue(async () => {
      if (!isPlaying() || getState().recordingId !== recordingId) return
      if (reason === 'failed') return failPlayback()
      if (reason === 'interrupted') return pauseOutput()
      if (isSeekPending || queuedSeek) return startOutput()

      const { loop } = getState()
      if (!loop) return finishPlayback()
      setState({ positionMs: loop.startMs })
      await startOutput()
    }).catch(reportError)
  }

  audioSession.onInterruption(({ reason }) => {
    enqueue(async () => {
      await pauseOutput()
      // A media services reset invalidates the native player, even a paused one.
      if (reason === 'mediaServicesReset') await output.stop()
    }).catch(reportError)
  })

  return {
    /** Runs `task` between commands. Only such a task may call `stopOutput`. */
    enqueue,
    stopOutput,

    play: () => enqueue(async () => {
      const { status } = getState()
      if (status === 'paused' || status === 'missing') await startOutput()
    }),

    pause: () => enqueue(pauseOutput),

    /** Like pause, and also dismisses the mini player and the notification. The recording stays open. */
    stop: () => enqueue(() => stopOutput({ hasStarted: false, ...(isPlaying() && { status: 'paused' }) })),

    seek (positionMs) {
      setState({ positionMs: Math.round(clamp(positionMs, 0, getState().durationMs)) })
      queuedSeek ??= enqueue(seekOutput)
      return queuedSeek
    },

    setSpeed (speed) {
      setState({ speed })
      return enqueue(async () => {
        if (isPlaying()) await output.setSpeed(getState().speed).catch(failPlayback)
      })
    }
  }
}
