import { padTwoDigits } from '#src/common/format.js'
import { normalizeLine } from '#src/common/text.js'

/** One `mm:ss label` line per marker. Minutes run past 59, as in `75:03`. */
export function formatMarkerText (markers) {
  return markers.map(({ positionMs, label }) => {
    const totalSeconds = Math.floor(positionMs / 1000)
    return `${padTwoDigits(Math.floor(totalSeconds / 60))}:${padTwoDigits(totalSeconds % 60)} ${normalizeLine(label)}\n`
  }).join('')
}
