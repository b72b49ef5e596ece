import { countFrames, createAdtsFrames, splitAdtsPayloads } from './adts.js'

export const SILENCE_DB = -160
const WRITE_INTERVAL_MS = 100

/**
 * The test microphone and its encoder: a capture engine that writes synthetic ADTS frames in step
 * with `clock`. Frame indexes continue across captures, so every captured frame is distinct.
 */
export function createFakeMicrophone ({ clock }) {
  const captures = []
  let levelDb = -20
  let maximumBitrate = Infinity
  let headerOverrides = {}
  let captureRate = 1
  let isWritingGarbage = false
  let isBuffering = false
  let nextFrameIndex = 0

  function startCapture ({ path, format: requestedFormat, isAdts, writeBytes }) {
    const format = { ...requestedFormat, bitrate: Math.min(requestedFormat.bitrate, maximumBitrate), ...headerOverrides }
    const capture = { path, format, firstFrameIndex: nextFrameIndex, frameCount: 0 }
    const startMs = clock.getMonotonicMs()
    let lastWriteMs = startMs
    let capturedMs = 0
    let encodedFrameCount = 0
    let isDiskFull = false
    captures.push(capture)

    const encodeFrames = frameCount => createAdtsFrames({ ...format, frameCount, firstFrameIndex: nextFrameIndex })

    function updateCapturedMs () {
      capturedMs += (clock.getMonotonicMs() - lastWriteMs) * captureRate
      lastWriteMs = clock.getMonotonicMs()
    }

    function writeDueFrames () {
      updateCapturedMs()
      const frameCount = countFrames(capturedMs, format.sampleRate) - encodedFrameCount
      if (frameCount === 0 || isDiskFull) return
      encodedFrameCount += frameCount

      const bytes = encodeFrames(frameCount)
      const isGarbage = isWritingGarbage || !isAdts
      const byteCount = writeBytes(isGarbage ? bytes.fill(0x55) : bytes)
      isDiskFull = byteCount < bytes.length
      if (isGarbage) return
      const writtenFrameCount = isDiskFull ? splitAdtsPayloads(bytes.subarray(0, byteCount)).length : frameCount
      capture.frameCount += writtenFrameCount
      nextFrameIndex += writtenFrameCount
    }

    const timerId = clock.setInterval(() => isBuffering ? updateCapturedMs() : writeDueFrames(), WRITE_INTERVAL_MS)

    return {
      getCapturedMs: () => capturedMs,
      getLevelDb: () => typeof levelDb === 'function' ? levelDb(clock.getMonotonicMs() - startMs) : levelDb,

      stop () {
        clock.clearInterval(timerId)
        writeDueFrames()
      },

      // A killed encoder leaves an incomplete last frame.
      abort () {
        clock.clearInterval(timerId)
        if (capture.frameCount > 0 && !isDiskFull) writeBytes(encodeFrames(1).subarray(0, 40))
      }
    }
  }

  return {
    startCapture,

    /** `level` is dBFS, or a function of the milliseconds since the current segment started. */
    setLevelDb (level) { levelDb = level },
    /** Later captures use at most `bitrate`, without an error. */
    clampBitrate (bitrate) { maximumBitrate = bitrate },
    /** Later captures use these `{ sampleRate, channels }` values in place of the requested ones. */
    overrideFormat (overrides = {}) { headerOverrides = overrides },
    /** The audio written per unit of elapsed time. At 0.5, 60 s on the timer yields 30 s of frames. */
    setCaptureRate (rate) { captureRate = rate },
    /** While stalled, no audio is captured and the recorder's progress events continue. */
    stall (isStalled = true) { captureRate = isStalled ? 0 : 1 },
    /** While enabled, audio is captured and reaches the file only when the capture stops. */
    bufferWrites (isEnabled = true) { isBuffering = isEnabled },
    /** While enabled, the file grows with bytes that are not ADTS. */
    writeGarbage (isEnabled = true) { isWritingGarbage = isEnabled },

    /** `{ path, format, firstFrameIndex, frameCount }` for each capture. Only complete frames on disk count. */
    captures,
    getCapturedFrameCount: () => nextFrameIndex,
    /** The payloads (no ADTS header) of all complete frames that reached the disk, in order. */
    getCapturedFrames: () => captures.flatMap(({ format, ...range }) => splitAdtsPayloads(createAdtsFrames({ ...format, ...range })))
  }
}
