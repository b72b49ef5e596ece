export const SILENCE_DB = -160

// Below the smallest 16-bit sample (-90 dBFS), so a quiet room never counts as digital silence.
const DIGITAL_SILENCE_DB = -100
const SILENCE_TIMEOUT_MS = 10_000
const CLIPPING_DB = -0.1
const CLIPPING_HOLD_MS = 3000
const PEAK_HOLD_MS = 1500

/** Derives the held peak and the 'silence' and 'clipping' warnings from one segment's levels. */
export function createSignalMonitor ({ hasPeakMetering }) {
  let peak = { levelDb: SILENCE_DB, timeMs: -Infinity }
  let silenceStartMs = null
  let lastClippingMs = -Infinity

  function getWarning (timeMs) {
    if (silenceStartMs !== null && timeMs - silenceStartMs >= SILENCE_TIMEOUT_MS) return 'silence'
    return timeMs - lastClippingMs < CLIPPING_HOLD_MS ? 'clipping' : null
  }

  return {
    /** Returns `{ peakDb, warning }`. */
    addLevel (levelDb, timeMs) {
      if (levelDb >= peak.levelDb || timeMs - peak.timeMs >= PEAK_HOLD_MS) peak = { levelDb, timeMs }
      if (hasPeakMetering && levelDb >= CLIPPING_DB) lastClippingMs = timeMs
      silenceStartMs = levelDb <= DIGITAL_SILENCE_DB ? silenceStartMs ?? timeMs : null
      return { peakDb: peak.levelDb, warning: getWarning(timeMs) }
    }
  }
}
