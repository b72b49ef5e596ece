// Mirrors the recorder's state to Android's foreground service and to local alerts, with no screen involved.

import { runBestEffort } from '#src/common/best-effort.js'
import { formatDuration } from '#src/common/format.js'
import { WARNING_REMAINING_MS } from './storage-rules.js'

const PROBLEM_ALERT_ID = 'recording-problem'
const TIME_ALERT_ID = 'recording-time-left'

const MARKER_ACTION = { id: 'recording-marker', title: 'Marker' }
const PAUSE_ACTION = { id: 'recording-pause', title: 'Pause' }
const RESUME_ACTION = { id: 'recording-resume', title: 'Resume' }
const STOP_ACTION = { id: 'recording-stop', title: 'Stop' }

export function connectRecorderNotifications ({ recorder, foregroundService, notifications, markers, events, clock }) {
  let previousState = recorder.getState()
  let hasWarnedOfTimeLeft = false

  function describeLastMarker (recordingId) {
    const marker = markers.listMarkers(recordingId).pop()
    return marker ? `${marker.label} at ${formatDuration(marker.positionMs)}` : 'No markers yet'
  }

  function createServiceContent ({ status, recordingId, problem }) {
    const positionMs = recorder.getPositionMs()
    switch (status) {
      case 'starting':
        return { title: 'Recording', body: 'Starting the microphone' }
      case 'recording':
        return {
          title: 'Recording',
          body: describeLastMarker(recordingId),
          chronometerEpochMs: Math.round(clock.getEpochMs() - positionMs),
          actions: [MARKER_ACTION, PAUSE_ACTION, STOP_ACTION]
        }
      case 'paused':
        return {
          title: `Paused at ${formatDuration(positionMs)}`,
          body: problem?.message ?? describeLastMarker(recordingId),
          actions: [MARKER_ACTION, RESUME_ACTION, STOP_ACTION]
        }
      case 'saving':
        return { title: 'Saving the recording', body: formatDuration(positionMs) }
    }
  }

  function updateService () {
    runBestEffort('Describing the recording', () => {
      const content = createServiceContent(recorder.getState())
      return content ? foregroundService.show('recording', content) : foregroundService.hide('recording')
    })
  }

  function cancelOutdatedAlerts (status, previousStatus) {
    // A paused or failed recorder keeps its alert, and so does an automatic stop, which alerts while saving.
    if (status !== 'paused' && previousStatus !== 'saving') notifications.cancelAlert(PROBLEM_ALERT_ID)

    if (hasWarnedOfTimeLeft && status !== 'recording' && status !== 'paused') {
      hasWarnedOfTimeLeft = false
      notifications.cancelAlert(TIME_ALERT_ID)
    }
  }

  function warnOfTimeLeft ({ status, remainingMs }) {
    if (hasWarnedOfTimeLeft || status !== 'recording' || remainingMs === null || remainingMs > WARNING_REMAINING_MS) return
    hasWarnedOfTimeLeft = true
    notifications.showAlert({ id: TIME_ALERT_ID, title: 'Less than 10 minutes of recording left', body: 'The recording will then stop and be saved.' })
  }

  recorder.subscribe(state => {
    const hasStatusChanged = state.status !== previousState.status
    const hasPausedTextChanged = state.status === 'paused' && (state.problem !== previousState.problem || state.positionMs !== previousState.positionMs)
    if (hasStatusChanged || hasPausedTextChanged) updateService()
    if (hasStatusChanged) cancelOutdatedAlerts(state.status, previousState.status)
    warnOfTimeLeft(state)
    previousState = state
  })

  events.on('markersChanged', ({ recordingId }) => {
    if (recordingId === recorder.getState().recordingId) updateService()
  })

  events.on('recorderAlert', alert => notifications.showAlert({ id: PROBLEM_ALERT_ID, ...alert }))

  function addMarker () {
    try {
      recorder.addMarker()
    } catch (error) {
      notifications.showAlert({ id: PROBLEM_ALERT_ID, title: 'No marker added', body: error.message })
    }
  }

  const handlersByActionId = {
    [MARKER_ACTION.id]: addMarker,
    [PAUSE_ACTION.id]: recorder.pause,
    [RESUME_ACTION.id]: recorder.resume,
    [STOP_ACTION.id]: recorder.stop
  }
  notifications.onAction(actionId => handlersByActionId[actionId]?.())
}

/** Asks once, after the first save, when the prompt cannot delay a recording. It waits for the foreground. */
export function connectNotificationPermission ({ permissions, settings, appState, events }) {
  let hasSavedRecording = false

  function requestPermissionOnce () {
    if (!hasSavedRecording || !appState.isActive()) return
    runBestEffort('Requesting the notification permission', () => {
      if (settings.getSettings().hasRequestedNotifications) return
      settings.updateSettings({ hasRequestedNotifications: true })
      return permissions.requestNotifications()
    })
  }

  events.on('recordingSaved', ({ source }) => {
    if (source !== 'capture') return
    hasSavedRecording = true
    requestPermissionOnce()
  })
  appState.onForeground(requestPermissionOnce)
}
