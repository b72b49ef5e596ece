// Reads a marker sidecar that may have been edited on a computer. Pure; no input throws.

import utf8 from 'utf8'
import { MERGE_DISTANCE_MS } from '#src/library/marker-rules.js'

// `m:ss` with any number of minutes, or `h:mm:ss`, then the end of the line or whitespace.
const TIME_PATTERN = /^(?:(\d{1,6})|(\d{1,4}):([0-5]\d)):([0-5]\d)(?=\s|$)/

// Decoded in place of a line that is not UTF-8, so that the line counts as unreadable.
const REPLACEMENT_CHARACTER = '\ufffd'

function decodeLine (binaryLine) {
  try {
    return utf8.decode(binaryLine)
  } catch {
    return REPLACEMENT_CHARACTER
  }
}

function parseLine (line) {
  const match = TIME_PATTERN.exec(line)
  if (!match) return null
  const [time, totalMinutes, hours, minutes, seconds] = match
  const minuteCount = totalMinutes ? Number(totalMinutes) : Number(hours) * 60 + Number(minutes)
  return { positionMs: (minuteCount * 60 + Number(seconds)) * 1000, label: line.slice(time.length).trim() }
}

/**
 * `binary` is the file's content as a binary string. Returns `{ markers: [{ positionMs, label }], skippedLineCount }`,
 * with the markers in line order. A skipped line is unreadable or lies beyond `durationMs`.
 */
export function parseSidecar (binary, durationMs) {
  // trim also removes a byte-order mark.
  const lines = binary.split(/[\r\n]+/).map(line => decodeLine(line).trim()).filter(Boolean)
  const usedPositions = new Set()
  const markers = []

  for (const marker of lines.map(parseLine)) {
    if (!marker || marker.positionMs > durationMs) continue
    const offsetMs = usedPositions.has(marker.positionMs) ? MERGE_DISTANCE_MS : 0
    usedPositions.add(marker.positionMs)
    markers.push({ ...marker, positionMs: Math.min(marker.positionMs + offsetMs, Math.floor(durationMs)) })
  }
  return { markers, skippedLineCount: lines.length - markers.length }
}
