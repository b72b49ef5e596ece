const POSITION_INTERVAL_SECONDS = 0.1

// After a seek, a position further than SEEK_TOLERANCE_MS from the expected one predates the seek.
const SEEK_TOLERANCE_MS = 250
const SEEK_TIMEOUT_MS = 2000

// An end event counts as the end of the file only if a position within this distance of it preceded the event.
const END_TOLERANCE_MS = 1000

const STALL_TIMEOUT_MS = 2000

const NO_SEEK = { positionMs: 0, monotonicMs: 0, isConfirmed: true }

/**
 * Adapter for react-native-nitro-sound's player. The caller serializes the commands.
 * `onPosition(positionMs)` never receives a position that predates the last seek.
 * `onEnd(reason)` means that playback stopped by itself:
 *   'finished'     It reached the end of the file.
 *   'overrun'      It reached the end of the file before a seek to an earlier position took effect.
 *   'interrupted'  The system stopped it, which iOS reports as the end of the file.
 *   'failed'       Android released the player after an error, for which it has no event.
 */
export function createSoundPlayer ({ createSound, platformName, clock, onPosition, onEnd }) {
  const sound = createSound()
  let loadedPath = null
  let isPlaying = false
  let speed = 1
  let reportedPositionMs = 0
  let lastSeek = NO_SEEK
  let stallTimerId = null
  let hasRecentEvent = false

  function setPlaying (value) {
    isPlaying = value
    clock.clearInterval(stallTimerId)
    hasRecentEvent = true
    // iOS also withholds events while the user drags a scroll view, so their absence proves nothing there.
    stallTimerId = isPlaying && platformName === 'android' ? clock.setInterval(detectStall, STALL_TIMEOUT_MS) : null
  }

  function reportEnd (reason) {
    setPlaying(false)
    onEnd(reason)
  }

  function detectStall () {
    if (hasRecentEvent) hasRecentEvent = false
    else reportEnd('failed')
  }

  function isStalePosition (positionMs) {
    const elapsedMs = clock.getMonotonicMs() - lastSeek.monotonicMs
    if (lastSeek.isConfirmed || elapsedMs > SEEK_TIMEOUT_MS) return false
    const offsetMs = positionMs - lastSeek.positionMs
    return offsetMs < -SEEK_TOLERANCE_MS || offsetMs > elapsedMs * speed + SEEK_TOLERANCE_MS
  }

  function handlePosition ({ currentPosition, duration }) {
    hasRecentEvent = true
    // Every end event is preceded by a position equal to the duration, even after an interruption.
    if (!isPlaying || currentPosition >= duration) return
    reportedPositionMs = currentPosition
    if (isStalePosition(currentPosition)) return
    lastSeek = { ...lastSeek, isConfirmed: true }
    // A seek can land on the frame boundary before its target.
    onPosition(Math.round(Math.max(currentPosition, lastSeek.positionMs)))
  }

  function handleEnd ({ duration }) {
    if (!isPlaying) return
    const isNearEnd = positionMs => duration - positionMs <= END_TOLERANCE_MS
    if (isNearEnd(lastSeek.isConfirmed ? reportedPositionMs : lastSeek.positionMs)) reportEnd('finished')
    else reportEnd(isNearEnd(reportedPositionMs) ? 'overrun' : 'interrupted')
  }

  async function seek (positionMs) {
    lastSeek = { positionMs, monotonicMs: clock.getMonotonicMs(), isConfirmed: false }
    await sound.seekToPlayer(positionMs)
  }

  /** Valid only during playback: on Android, setting the speed starts a paused player. */
  async function setSpeed (value) {
    speed = value
    await sound.setPlaybackSpeed(value)
  }

  async function play ({ path, positionMs, speed }) {
    if (loadedPath === path) {
      await seek(positionMs)
      await sound.resumePlayer()
    } else {
      // The package cannot load a file without playing it, and rejects a seek before the start.
      await sound.startPlayer(path)
      loadedPath = path
      lastSeek = NO_SEEK
      // Playback has already begun, so a seek to 0 would repeat the first milliseconds.
      if (positionMs > 0) await seek(positionMs)
    }
    reportedPositionMs = positionMs
    setPlaying(true)
    // Android resets the speed at each start, and iOS keeps that of the previous file.
    await setSpeed(speed)
  }

  async function pause () {
    setPlaying(false)
    await sound.pausePlayer()
  }

  async function stop () {
    setPlaying(false)
    if (loadedPath === null) return
    loadedPath = null
    await sound.stopPlayer()
  }

  sound.setSubscriptionDuration(POSITION_INTERVAL_SECONDS)
  sound.addPlayBackListener(handlePosition)
  sound.addPlaybackEndListener(handleEnd)

  return { play, pause, stop, seek, setSpeed }
}
