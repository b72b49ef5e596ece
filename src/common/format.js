const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

export function padTwoDigits (value) {
  return String(value).padStart(2, '0')
}

/** `mm:ss`, or `h:mm:ss` from one hour. */
export function formatDuration (durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}

/** An estimate in one unit, rounded down: `20 s`, `95 min`, `41 h`. */
export function formatTimeSpan (durationMs) {
  const seconds = Math.floor(durationMs / 1000)
  if (seconds < 60) return `${seconds} s`
  if (seconds < 2 * 3600) return `${Math.floor(seconds / 60)} min`
  return `${Math.floor(seconds / 3600)} h`
}

/** Decimal units, as both platforms' storage settings use: `92.5 MB`, `346 MB`. */
export function formatBytes (byteCount) {
  let value = byteCount
  let unitIndex = 0
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000
    unitIndex++
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`
}

export function formatAudioFormat ({ bitrate, sampleRate, channels }) {
  return `AAC ${Math.round(bitrate / 1000)} kbps · ${sampleRate / 1000} kHz · ${channels === 1 ? 'Mono' : 'Stereo'}`
}

/** `1 recording`, `2 recordings`. */
export function formatCount (count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}
