const BOX_HEADER_BYTES = 8

function readView (volume, path, offset, length) {
  const bytes = volume.read(path, offset, length)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

/** Returns the content range of the first `type` box in the range. */
function findBox ({ volume, path }, type, { startOffset, endOffset }) {
  for (let offset = startOffset; offset + BOX_HEADER_BYTES <= endOffset;) {
    const header = readView(volume, path, offset, BOX_HEADER_BYTES * 2)
    const isLarge = header.getUint32(0) === 1
    const size = isLarge ? Number(header.getBigUint64(BOX_HEADER_BYTES)) : header.getUint32(0)
    if (size < BOX_HEADER_BYTES || offset + size > endOffset) break
    if (String.fromCharCode(...[4, 5, 6, 7].map(index => header.getUint8(index))) === type) {
      return { startOffset: offset + BOX_HEADER_BYTES * (isLarge ? 2 : 1), endOffset: offset + size }
    }
    offset += size
  }
  throw new Error(`Cannot play ${path}: it has no complete ${type} box`)
}

function readDurationMs (file) {
  const moov = findBox(file, 'moov', { startOffset: 0, endOffset: file.volume.getSize(file.path) })
  const mvhd = readView(file.volume, file.path, findBox(file, 'mvhd', moov).startOffset, 32)
  const isVersion1 = mvhd.getUint8(0) === 1
  const timescale = mvhd.getUint32(isVersion1 ? 20 : 12)
  return (isVersion1 ? Number(mvhd.getBigUint64(24)) : mvhd.getUint32(16)) * 1000 / timescale
}

/** The test speaker: a playback engine that follows `clock` and takes the duration from the MP4 file. */
export function createFakeSpeaker ({ clock }) {
  function loadTrack (file) {
    const durationMs = readDurationMs(file)
    let anchor = { positionMs: 0, timeMs: 0, rate: 0 }

    const getPositionMs = () => Math.min(anchor.positionMs + (clock.getMonotonicMs() - anchor.timeMs) * anchor.rate, durationMs)

    function setAnchor (positionMs, rate) {
      anchor = { positionMs: Math.max(positionMs, 0), timeMs: clock.getMonotonicMs(), rate }
    }

    return {
      durationMs,
      getPositionMs,
      play: speed => setAnchor(getPositionMs(), speed),
      pause: () => setAnchor(getPositionMs(), 0),
      seek: positionMs => setAnchor(positionMs, anchor.rate),
      release () {}
    }
  }

  return { loadTrack }
}
