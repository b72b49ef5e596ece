// The recorder's state machine. Commands run one at a time, and one that does not apply to the status does nothing.
//
//   idle -> starting -> recording <-> paused -> saving -> idle
//                       recording ----------->  saving <-> saveFailed -> starting
//
// Discard and a failed start return to idle. A start from saveFailed leaves the unsaved capture to recovery.

import { runBestEffort } from '#src/common/best-effort.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { createSingleFlight } from '#src/common/single-flight.js'
import { logUnexpectedError, UserError } from '#src/common/user-error.js'
import { createCapture } from './capture.js'
import { BITRATE } from './formats.js'
import { createRecorderError, createSaveProblem, describeSaveResult, LIMIT_NOTICES, PROBLEMS } from './messages.js'
import { createMicrophone } from './microphone.js'
import { createRecorderState } from './recorder-state.js'
import { isCapturing } from './status.js'
import { hasSpaceToRecord } from './storage-rules.js'

const INTERRUPTION_REASONS = ['call', 'otherApp', 'mediaServicesReset']

const convertToUserError = (error, code) => error instanceof UserError ? error : createRecorderError(code, error)

export function createRecorder (context) {
  const { audioSession, diskSpace, permissions, settings, captureSaver, events, beforeStart } = context
  const state = createRecorderState()
  const enqueue = createSerialQueue()
  let capture = null

  const hasStatus = (...statuses) => statuses.includes(state.getState().status)
  const createCommand = (statuses, task) => (...parameters) => enqueue(() => hasStatus(...statuses) ? task(...parameters) : undefined)
  const showAlert = (title, body) => events.emit('recorderAlert', { title, body })

  async function checkSpace () {
    const availableBytes = await runBestEffort('Reading the free space', diskSpace.getAvailableBytes)
    return availableBytes === undefined || hasSpaceToRecord({ availableBytes, bitrate: BITRATE })
  }

  function setIdle () {
    capture = null
    state.setIdle()
  }

  async function discardCapture () {
    microphone.detach()
    try {
      await capture.discard()
    } finally {
      await microphone.releaseSession()
      setIdle()
    }
  }

  async function startCapture ({ categoryId } = {}) {
    const [isGranted, hasSpace] = await Promise.all([permissions.requestMicrophone(), checkSpace()])
    if (!isGranted) throw createRecorderError('microphoneDenied')
    if (!hasSpace) throw createRecorderError('storageFull')

    if (categoryId && categoryId !== settings.getSettings().lastCategoryId) {
      runBestEffort(`Using category ${categoryId}`, () => settings.updateSettings({ lastCategoryId: categoryId }))
    }
    capture = createCapture(context)
    capture.tryWriteRow()
    state.setStarting(capture)

    try {
      await Promise.all([runBestEffort('Stopping playback', beforeStart), capture.createDirectory()])
      await microphone.start(capture)
    } catch (error) {
      await runBestEffort('Discarding a failed start', discardCapture)
      throw convertToUserError(error, 'startFailed')
    }
    state.setStatus('recording', capture)
  }

  /** `problem` is the reason for a pause that the user did not ask for. */
  const pauseCapture = createCommand(['recording'], problem => audioSession.runBackgroundTask(async () => {
    await microphone.stop(capture)
    state.setStatus('paused', capture, problem)
    if (problem) showAlert('Recording paused', problem.message)
    await capture.alignToFrames()
    state.setStatus('paused', capture, problem)
  }))

  async function resumeCapture () {
    try {
      if (!await checkSpace()) throw createRecorderError('storageFull')
      await microphone.start(capture)
    } catch (error) {
      logUnexpectedError('Resuming the recording', error)
      state.setStatus('paused', capture, PROBLEMS[convertToUserError(error, 'resumeFailed').code])
      return
    }
    state.setStatus('recording', capture)
  }

  /** `limitReason` is set for a stop that the user did not ask for. */
  const stopCapture = createCommand(['recording', 'paused', 'saveFailed'], limitReason => audioSession.runBackgroundTask(async () => {
    const wasCapturing = !hasStatus('saveFailed')
    const segmentClosed = microphone.stop(capture)
    state.setStatus('saving', capture)
    await segmentClosed
    if (wasCapturing) await microphone.releaseSession()

    const result = await runBestEffort(`Saving recording ${capture.recordingId}`, capture.save)
    if (result) {
      const limitNotice = result.recordingIds.length > 0 && LIMIT_NOTICES[limitReason]
      if (limitNotice) showAlert('Recording stopped', limitNotice)
      const message = [limitNotice, describeSaveResult(result)].filter(Boolean).join(' ')
      if (message) events.emit('notice', { message, tone: result.hasUnreadableAudio ? 'error' : 'info' })
      setIdle()
    } else {
      const problem = createSaveProblem(await captureSaver.getMissingBytes(capture.recordingId))
      state.setStatus('saveFailed', capture, problem)
      showAlert('Recording stopped but not saved', problem.message)
    }
  }))

  /** Bypasses the queue, so that the position is the one at the tap. */
  function addMarker () {
    if (!isCapturing(state.getState().status)) throw createRecorderError('notRecording')
    try {
      return capture.addMarker({ positionMs: capture.getPositionMs() })
    } catch (error) {
      throw convertToUserError(error, 'markerFailed')
    }
  }

  async function switchToBuiltInInput () {
    await runBestEffort('Turning off the Bluetooth preference', () => settings.updateSettings({ preferBluetooth: false }))
    // Outside the queue: routing can take seconds, and must not delay Pause or Stop.
    if (isCapturing(state.getState().status)) await microphone.switchToBuiltInInput()
  }

  const microphone = createMicrophone({ ...context, state, onStall: () => pauseCapture(PROBLEMS.stall), onLimit: stopCapture })

  audioSession.onInterruption(({ reason }) => {
    if (INTERRUPTION_REASONS.includes(reason)) pauseCapture(PROBLEMS[reason])
  })

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    getPositionMs: () => capture?.getPositionMs() ?? 0,
    /** Rejects with a UserError: 'microphoneDenied', 'storageFull', 'audioBusy' or 'startFailed'. */
    start: createSingleFlight(createCommand(['idle', 'saveFailed'], startCapture)),
    // Pause, resume and stop never reject: a failure becomes the state's `problem`.
    pause: () => pauseCapture(null),
    resume: createCommand(['paused'], resumeCapture),
    stop: () => stopCapture(null),
    discard: createCommand(['recording', 'paused', 'saveFailed'], discardCapture),
    addMarker,
    switchToBuiltInInput,
    openSystemSettings: permissions.openSettings
  }
}
