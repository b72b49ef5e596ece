const FLAG_PADDING = 11
const DIGIT_WIDTH = 7
const FLAG_GAP = 6

/** Gives each visible marker a numbered flag, or only a tick if the flag would overlap the previous one. */
export function layOutFlags ({ markers, startMs, endMs, width }) {
  const flags = []
  const tickPositions = []
  let minimumLeft = 0

  markers.forEach(({ positionMs }, index) => {
    if (positionMs < startMs || positionMs > endMs) return
    const x = Math.round((positionMs - startMs) / (endMs - startMs) * width)
    const number = index + 1
    const flagWidth = FLAG_PADDING + String(number).length * DIGIT_WIDTH
    const left = Math.min(x, width - flagWidth)

    if (left < minimumLeft) {
      tickPositions.push(x)
    } else {
      flags.push({ number, x, left, flagWidth })
      minimumLeft = left + flagWidth + FLAG_GAP
    }
  })
  return { flags, tickPositions }
}
