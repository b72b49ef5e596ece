import { SKIP_MS } from './transport.js'

const BACK_ACTION = { id: 'playback-back', title: 'Back 15 s' }
const FORWARD_ACTION = { id: 'playback-forward', title: 'Forward 15 s' }
const PLAY_ACTION = { id: 'playback-play', title: 'Play' }
const PAUSE_ACTION = { id: 'playback-pause', title: 'Pause' }
const STOP_ACTION = { id: 'playback-stop', title: 'Stop' }

// Android shows at most three actions.
const CONTENT_BY_STATUS = {
  playing: { body: 'Playing', actions: [BACK_ACTION, PAUSE_ACTION, FORWARD_ACTION] },
  paused: { body: 'Paused', actions: [BACK_ACTION, PLAY_ACTION, STOP_ACTION] }
}

/**
 * Runs Android's media-playback service from the start of playback until it finishes or is stopped.
 * The service also runs during a pause, because Play could not restart it from the background.
 */
export function connectPlaybackNotification ({ player, foregroundService, notifications, recordings, events, reportError }) {
  const commandByActionId = {
    [BACK_ACTION.id]: () => player.skip(-SKIP_MS),
    [FORWARD_ACTION.id]: () => player.skip(SKIP_MS),
    [PLAY_ACTION.id]: player.play,
    [PAUSE_ACTION.id]: player.pause,
    [STOP_ACTION.id]: player.stop
  }
  let shownStatus = null

  function showNotification () {
    const { name } = recordings.getRecording(player.getState().recordingId)
    foregroundService.show('playback', { title: name, ...CONTENT_BY_STATUS[shownStatus] })
  }

  function getStatusToShow ({ status, hasStarted, positionMs }) {
    if (status === 'playing') return status
    const hasFinished = shownStatus === 'playing' && positionMs === 0
    return status === 'paused' && hasStarted && shownStatus && !hasFinished ? status : null
  }

  player.subscribe(state => {
    const status = getStatusToShow(state)
    if (status === shownStatus) return
    shownStatus = status
    if (shownStatus) showNotification()
    else foregroundService.hide('playback')
  })

  // The title follows a rename.
  events.on('recordingsChanged', ({ recordingIds }) => {
    if (shownStatus && recordingIds?.includes(player.getState().recordingId)) showNotification()
  })

  notifications.onAction(actionId => commandByActionId[actionId]?.().catch(reportError))
}
