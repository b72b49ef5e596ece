// The recorder's observable state. `format`, `input` and `problem` keep their identity while unchanged.

import { createObservableState } from '#src/common/observable-state.js'
import { isSameFormat } from './formats.js'
import { isLowQualityInput } from './input-router.js'
import { PROBLEMS } from './messages.js'
import { SILENCE_DB } from './signal-monitor.js'
import { getStorageRemainingMs, LOW_SPACE_BYTES } from './storage-rules.js'

const IDLE_STATE = {
  status: 'idle',
  recordingId: null,
  positionMs: 0,
  recentLevels: '',
  levelDb: SILENCE_DB,
  peakDb: SILENCE_DB,
  format: null,
  input: null,
  isLowQualityInput: false,
  // The time until the first limit, storage or length, and the time that the storage alone allows.
  remainingMs: null,
  storageRemainingMs: null,
  problem: null
}

export function createRecorderState () {
  const { getState, setState, subscribe } = createObservableState(IDLE_STATE)
  // The sources of `problem`, in priority order.
  let statusProblem = null
  let signalWarning = null
  let isSpaceLow = false

  function updateState (changes) {
    const status = changes.status ?? getState().status
    const isCapturing = status === 'recording' || status === 'paused'
    const problem = statusProblem ?? PROBLEMS[signalWarning] ?? (isCapturing && isSpaceLow ? PROBLEMS.lowSpace : null)
    setState({ ...changes, problem })
  }

  function resetState (changes) {
    statusProblem = signalWarning = null
    isSpaceLow = false
    setState({ ...IDLE_STATE, ...changes })
  }

  const getFormatChange = format => isSameFormat(format, getState().format) ? {} : { format }

  function getPositionChanges (capture, positionMs = capture.getPositionMs()) {
    return { positionMs, recentLevels: capture.getRecentLevels(positionMs) }
  }

  return {
    getState,
    subscribe,
    setIdle: () => resetState({}),
    setStarting: capture => resetState({ status: 'starting', recordingId: capture.recordingId, format: capture.getFormat() }),

    /** `problem` explains the status, and is shown until the next call. */
    setStatus (status, capture, problem = null) {
      statusProblem = problem
      signalWarning = null
      updateState({ status, levelDb: SILENCE_DB, peakDb: SILENCE_DB, ...getPositionChanges(capture), ...getFormatChange(capture.getFormat()) })
    },

    setLevel (capture, { positionMs, levelDb, peakDb, warning }) {
      signalWarning = warning
      updateState({ levelDb, peakDb, ...getPositionChanges(capture, positionMs) })
    },

    setUsage ({ availableBytes, pendingBytes, format, limit }) {
      const isSpaceKnown = availableBytes !== undefined
      if (isSpaceKnown) isSpaceLow = availableBytes < LOW_SPACE_BYTES
      const storageRemainingMs = isSpaceKnown ? getStorageRemainingMs({ availableBytes, pendingBytes, bitrate: format.bitrate }) : null
      updateState({ remainingMs: limit.remainingMs, storageRemainingMs, ...getFormatChange(format) })
    },

    setInput (input) {
      const previousInput = getState().input
      if (Object.keys(input).some(name => input[name] !== previousInput?.[name])) updateState({ input, isLowQualityInput: isLowQualityInput(input) })
    }
  }
}
