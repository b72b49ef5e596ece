// The only entry point to playback. One recording is open at a time, and it outlives every screen.

import { readLevels } from '#src/audio/m4a-reader.js'
import { clamp } from '#src/common/math.js'
import { createObservableState } from '#src/common/observable-state.js'
import { getUserMessage } from '#src/common/user-error.js'
import { constrainLoop, createLoopAround } from './loop.js'
import { findNextMarkerPosition, findPreviousMarkerPosition, PREVIOUS_MARKER_THRESHOLD_MS } from './marker-navigation.js'
import { connectPlaybackNotification } from './playback-notification.js'
import { persistPlaybackState } from './playback-persistence.js'
import { findSilentSpans, findSkipTarget } from './silence.js'
import { createTransport } from './transport.js'

export const PLAYBACK_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2]

const IDLE_STATE = {
  recordingId: null,
  /** 'idle', 'paused', 'playing' or 'missing'. */
  status: 'idle',
  /** Whether the recording has played since it was opened. */
  hasStarted: false,
  positionMs: 0,
  durationMs: 0,
  speed: 1,
  /** null or `{ startMs, endMs }`. */
  loop: null,
  isSkippingSilence: false,
  /** Listening time that skipping silence has saved since the recording was opened. */
  savedMs: 0,
  /** Empty until loaded, which happens after `open` resolves. */
  levels: ''
}

export function createPlayer (context) {
  const { events, fileSystem, markers, paths, recordings } = context
  const state = createObservableState(IDLE_STATE)
  const { getState, setState } = state
  const transport = createTransport({ ...context, state, reportError, onProgress: handleProgress })
  let silentSpans = null
  // Silence before this position is played. Otherwise "previous" could never step past a marker in a pause.
  let earliestSkipMs = 0

  const listMarkers = () => markers.listMarkers(getState().recordingId)
  const getPositionMs = () => getState().positionMs

  function reportError (error) {
    events.emit('notice', { message: getUserMessage(error, 'Playback stopped unexpectedly.'), tone: 'error' })
  }

  function skipSilence (positionMs) {
    const { levels, loop, savedMs, speed } = getState()
    if (levels === '' || positionMs < earliestSkipMs) return
    silentSpans ??= findSilentSpans(levels)
    const targetMs = findSkipTarget(silentSpans, positionMs)
    if (targetMs === null || (loop && targetMs >= loop.endMs)) return
    setState({ savedMs: savedMs + Math.round((targetMs - positionMs) / speed) })
    transport.seek(targetMs).catch(reportError)
  }

  function handleProgress (positionMs) {
    const { loop, isSkippingSilence } = getState()
    if (loop && positionMs >= loop.endMs) transport.seek(loop.startMs).catch(reportError)
    else if (isSkippingSilence) skipSilence(positionMs)
  }

  async function loadLevels ({ id, filePath }) {
    const isOpen = () => getState().recordingId === id
    try {
      const levels = await readLevels({ fileSystem, path: paths.resolvePath(filePath) })
      if (isOpen()) setState({ levels })
    } catch {
      if (isOpen()) events.emit('notice', { message: 'The waveform could not be read. The file may be damaged.', tone: 'error' })
    }
  }

  async function closeRecording () {
    if (getState().recordingId === null) return
    silentSpans = null
    earliestSkipMs = 0
    await transport.stopOutput(IDLE_STATE)
  }

  async function openRecording (recordingId, positionMs) {
    await closeRecording()
    const recording = recordings.getRecording(recordingId)
    if (recording?.status !== 'ready') return setState({ recordingId, status: 'missing' })

    const hasFile = await recordings.hasFile(recording)
    setState({
      recordingId,
      status: hasFile ? 'paused' : 'missing',
      positionMs: clamp(positionMs ?? recording.playbackPositionMs, 0, recording.durationMs),
      durationMs: recording.durationMs,
      speed: recording.playbackSpeed
    })
    if (hasFile) loadLevels(recording)
  }

  /** Opens paused, at `positionMs` or the remembered position. If the recording is already open, it only seeks. */
  async function open (recordingId, { positionMs } = {}) {
    const wasOpen = await transport.enqueue(async () => {
      if (getState().recordingId === recordingId && getState().status !== 'missing') return true
      await openRecording(recordingId, positionMs)
      return false
    })
    if (wasOpen && positionMs !== undefined) await seekToMarker(positionMs)
  }

  function seek (positionMs) {
    earliestSkipMs = 0
    return transport.seek(positionMs)
  }

  function setLoopAround (positionMs) {
    setState({ loop: createLoopAround({ markers: listMarkers(), positionMs, durationMs: getState().durationMs }) })
  }

  /** Unlike `seek`, it moves a loop that excludes `positionMs` to the span that starts there. */
  function seekToMarker (positionMs) {
    const { loop } = getState()
    if (loop && (positionMs < loop.startMs || positionMs >= loop.endMs)) setLoopAround(positionMs)
    earliestSkipMs = positionMs + PREVIOUS_MARKER_THRESHOLD_MS
    return transport.seek(positionMs)
  }

  async function seekToNextMarker () {
    const positionMs = findNextMarkerPosition(listMarkers(), getPositionMs())
    if (positionMs !== null) await seekToMarker(positionMs)
  }

  async function setSpeed (speed) {
    if (!PLAYBACK_SPEEDS.includes(speed)) throw new RangeError(`speed ${speed} is not one of ${PLAYBACK_SPEEDS.join(', ')}`)
    await transport.setSpeed(speed)
  }

  function toggleLoop () {
    if (getState().loop) setState({ loop: null })
    else setLoopAround(getPositionMs())
  }

  /** An end that is dragged too close to the other one stops MIN_SPAN_MS short of it. */
  function setLoop ({ startMs, endMs }) {
    const { loop, durationMs } = getState()
    setState({ loop: constrainLoop({ startMs, endMs, durationMs, isEndFixed: endMs === loop?.endMs }) })
  }

  const player = {
    getState,
    subscribe: state.subscribe,
    getPositionMs,
    open,
    close: () => transport.enqueue(closeRecording),
    play: transport.play,
    pause: transport.pause,
    stop: transport.stop,
    seek,
    skip: offsetMs => seek(getPositionMs() + offsetMs),
    seekToMarker,
    seekToPreviousMarker: () => seekToMarker(findPreviousMarkerPosition(listMarkers(), getPositionMs())),
    seekToNextMarker,
    setSpeed,
    toggleLoop,
    setLoop,
    setSkipSilence: isSkippingSilence => setState({ isSkippingSilence }),
    addMarker: () => markers.addMarker({ recordingId: getState().recordingId, positionMs: getPositionMs() })
  }

  persistPlaybackState({ ...context, player })
  connectPlaybackNotification({ ...context, player, reportError })
  recordings.addDeletionHook(recordingIds => transport.enqueue(async () => {
    if (recordingIds.includes(getState().recordingId)) await closeRecording()
  }))

  return player
}
