// Reads a marker sidecar that may have been edited on a computer. Pure; no input throws.

import utf8 from 'utf8'
import { MERGE_DISTANCE_MS } from '#src/library/marker-rules.js'

// `m:ss` with any number of minutes, or `h:mm:ss`, then the end of the line or whitespace.
const TIME_PATTERN = /^(?:(\d{1,6})|(\d{1,4}):([0-5]\d)):([0-5]\d)(?=\s|$)/

// The index of each code unit's high byte, by UTF-16 byte-order mark.
const HIGH_BYTE_INDEX_BY_MARK = new Map([['\xfe\xff', 0], ['\xff\xfe', 1]])

function decodeUtf16 (binary, highByteIndex) {
  return binary.replace(/../gs, pair => String.fromCharCode(pair.charCodeAt(highByteIndex) << 8 | pair.charCodeAt(1 - highByteIndex)))
}

function decodeLine (binaryLine) {
  try {
    return utf8.decode(binaryLine)
  } catch {
    // Older editors save Latin-1, which is what a binary string already is.
    return binaryLine
  }
}

function decodeLines (binary) {
  const highByteIndex = HIGH_BYTE_INDEX_BY_MARK.get(binary.slice(0, 2))
  const lineBreak = /[\r\n]+/
  return highByteIndex === undefined ? binary.split(lineBreak).map(decodeLine) : decodeUtf16(binary, highByteIndex).split(lineBreak)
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
  const lines = decodeLines(binary).map(line => line.trim()).filter(Boolean)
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
