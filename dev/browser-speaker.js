// play() rejects with AbortError when pause() follows before playback has begun.
function ignoreAbortError (error) {
  if (error.name !== 'AbortError') throw error
}

/** A playback engine for the fake player: the browser's own decoder and the computer's speaker. */
export const browserSpeaker = {
  async loadTrack ({ volume, path }) {
    const url = URL.createObjectURL(new Blob([volume.read(path, 0, volume.getSize(path))], { type: 'audio/mp4' }))
    const audio = new Audio(url)
    await new Promise((resolve, reject) => {
      audio.oncanplay = resolve
      audio.onerror = () => reject(new Error(`Cannot play ${path}: ${audio.error.message}`))
    })
    const durationMs = audio.duration * 1000

    return {
      durationMs,
      getPositionMs: () => audio.ended ? durationMs : audio.currentTime * 1000,
      pause: () => audio.pause(),
      seek (positionMs) { audio.currentTime = positionMs / 1000 },

      play (speed) {
        audio.playbackRate = speed
        audio.play().catch(ignoreAbortError)
      },

      release () {
        audio.pause()
        URL.revokeObjectURL(url)
      }
    }
  }
}
