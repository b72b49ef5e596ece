const IOS_END_THRESHOLD_MS = 100

/**
 * The player half of react-native-nitro-sound.
 *
 * `engine.loadTrack({ volume, path })` returns, or resolves with,
 * `{ durationMs, getPositionMs, play(speed), pause, seek(positionMs), release }`.
 */
export function createFakeSoundPlayer ({ platform, clock, events, storage, engine, isCallActive }) {
  const isIos = platform === 'ios'
  const closedSpans = []
  let lastPlayback = null
  let seekDelayMs = 0

  const getOpenSpan = ({ path, spanStartMs, track, speed }) => ({ path, startMs: spanStartMs, endMs: track.getPositionMs(), speed })
  const isPlaying = () => lastPlayback?.isPlaying ?? false

  function pausePlayback (playback) {
    if (!playback?.isPlaying) return
    playback.track.pause()
    playback.isPlaying = false
    closedSpans.push(getOpenSpan(playback))
  }

  function resumePlayback (playback) {
    if (playback.isPlaying) return
    if (playback.track.getPositionMs() >= playback.track.durationMs) playback.track.seek(0)
    Object.assign(playback, { isPlaying: true, spanStartMs: playback.track.getPositionMs() })
    playback.track.play(playback.speed)
  }

  /** Ends the current span, applies `change`, and starts a new span if the track was playing. */
  function splitSpan (playback, change) {
    if (playback.isPlaying) closedSpans.push(getOpenSpan(playback))
    change()
    playback.spanStartMs = playback.track.getPositionMs()
  }

  function createMethods ({ appProcess, getIntervalMs }) {
    const listeners = { progress: null, end: null }
    let playback = null
    let storedSpeed = 1
    let timerId = null

    function stopTimer () {
      clock.clearInterval(timerId)
      timerId = null
    }

    function startTimer () {
      // iOS leaks a running timer, which then duplicates every event.
      if (!isIos) stopTimer()
      timerId = clock.setInterval(emitProgress, getIntervalMs())
      const ownTimerId = timerId
      appProcess.onKill(() => clock.clearInterval(ownTimerId))
    }

    function emitEnd ({ track }) {
      stopTimer()
      const event = { duration: track.durationMs, currentPosition: track.durationMs }
      listeners.progress?.({ isMuted: false, ...event })
      listeners.end?.(event)
    }

    function emitProgress () {
      const current = playback
      if (current === null || current.isPausedByUser || current.hasEnded || (isIos && listeners.progress === null)) return stopTimer()
      const { track } = current
      const positionMs = track.getPositionMs()
      const isAtEnd = positionMs >= track.durationMs - (isIos ? IOS_END_THRESHOLD_MS : 0)
      if (current.isPlaying && positionMs < track.durationMs) {
        listeners.progress?.({ isMuted: false, duration: track.durationMs, currentPosition: positionMs })
        if (!isAtEnd) return
      }
      // iOS also gets here when the system paused the player, and reports that as the end of the track.
      if (isAtEnd) {
        if (current.isPlaying) closedSpans.push({ ...getOpenSpan(current), endMs: track.durationMs })
        track.pause()
        track.seek(track.durationMs)
      }
      Object.assign(current, { isPlaying: false, hasEnded: true })
      emitEnd(current)
    }

    function releasePlayback () {
      stopTimer()
      pausePlayback(playback)
      playback?.track.release()
      if (lastPlayback === playback) lastPlayback = null
      playback = null
    }

    function getPlayback () {
      if (playback === null) throw new Error('No player instance')
      return playback
    }

    appProcess.onKill(releasePlayback)
    appProcess.subscribe(events, 'playbackFailed', releasePlayback)
    // Android's player requests no audio focus, so it plays on.
    if (isIos) {
      for (const eventName of ['audioInterrupted', 'outputDisconnected']) appProcess.subscribe(events, eventName, () => pausePlayback(playback))
    }

    const asyncMethods = {
      async startPlayer (uri) {
        const path = uri.replace(/^file:\/\//, '')
        releasePlayback()
        if (storage.getSize(path) === null) throw new Error(`Audio file does not exist at path: ${uri}`)
        if (isIos && isCallActive()) throw new Error('Playback error: Session activation failed')
        // iOS switches the shared session to playback, which ends a recording.
        if (isIos) events.emit('audioInterrupted')
        const track = await engine.loadTrack({ volume: storage.volume, path })
        if (!appProcess.isAlive()) return track.release()
        lastPlayback = playback = { path, track, speed: isIos ? storedSpeed : 1, isPlaying: false }
        resumePlayback(playback)
        startTimer()
        return uri
      },

      stopPlayer () {
        releasePlayback()
        return 'Player stopped'
      },

      pausePlayer () {
        pausePlayback(getPlayback())
        playback.isPausedByUser = true
        stopTimer()
        return 'Player paused'
      },

      resumePlayer () {
        Object.assign(getPlayback(), { isPausedByUser: false, hasEnded: false })
        // iOS ignores the result of play().
        if (!(isIos && isCallActive())) resumePlayback(playback)
        startTimer()
        return 'Player resumed'
      },

      seekToPlayer (positionMs) {
        const target = getPlayback()
        const applySeek = () => splitSpan(target, () => target.track.seek(isIos ? positionMs : Math.trunc(positionMs)))
        if (isIos || seekDelayMs === 0) applySeek()
        else clock.setTimeout(applySeek, seekDelayMs)
        return `Seeked to ${positionMs}ms`
      },

      setPlaybackSpeed (speed) {
        storedSpeed = speed
        if (isIos && playback === null) return `Playback speed set to ${speed}`
        if (speed !== getPlayback().speed) splitSpan(playback, () => { playback.speed = speed })
        if (playback.isPlaying) playback.track.play(speed)
        // On Android this starts a paused player, without progress events.
        else if (!isIos) resumePlayback(playback)
        return `Playback speed set to ${speed}`
      }
    }

    return {
      ...appProcess.bindModule(asyncMethods),
      addPlayBackListener (listener) { listeners.progress = listener },
      removePlayBackListener () { listeners.progress = null },
      addPlaybackEndListener (listener) { listeners.end = listener },
      removePlaybackEndListener () { listeners.end = null }
    }
  }

  return {
    createMethods,
    isPlaying,
    // These three return null while no file is loaded.
    getPath: () => lastPlayback?.path ?? null,
    getPositionMs: () => lastPlayback?.track.getPositionMs() ?? null,
    getSpeed: () => lastPlayback?.speed ?? null,

    /** `{ path, startMs, endMs, speed }` for each non-empty stretch of continuous playback, including the current one. */
    getPlayedSpans () {
      return [...closedSpans, ...(isPlaying() ? [getOpenSpan(lastPlayback)] : [])].filter(span => span.endMs > span.startMs)
    },

    /** On Android, a seek takes effect this long after it resolves. The default is 0. */
    setSeekDelayMs (delayMs) { seekDelayMs = delayMs },

    /** A decoder error: the player is released and no event reports it. */
    failPlayback: () => events.emit('playbackFailed')
  }
}
