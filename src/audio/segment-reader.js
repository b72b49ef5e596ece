/** Reads the frames of one ADTS segment, which may still be growing. It never modifies the file. */

import { decodeAudioConfig, getFramesDurationMs } from './aac.js'
import { INITIAL_CURSOR, parseAdts } from './adts-parser.js'
import { assertFileSizeSupported, BLOCK_BYTES } from './block-io.js'

/**
 * @typedef {object} SegmentInfo
 * @property {string} path
 * @property {'empty'|'readable'|'unreadable'|'formatMismatch'} status
 *   'empty': missing, or too short to hold one frame; it has no audio.
 *   'readable': its frames are copied.
 *   'unreadable': it has data but no ADTS frames; keep the file.
 *   'formatMismatch': its format differs from the first readable segment's, so none of its frames
 *   are copied; keep the file and give it to another remuxer.
 * @property {number} frameCount Frames copied so far.
 * @property {number} durationMs Their duration.
 * @property {number} sizeBytes The file size at the last read.
 * @property {number} skippedBytes Invalid bytes that were passed over.
 * @property {?string} errorMessage For 'unreadable' and 'formatMismatch': names the file and the cause.
 */

export function createSegmentReader ({ fileSystem, path }) {
  let cursor = INITIAL_CURSOR
  let frameCount = 0
  let sizeBytes = 0
  let mismatchMessage = null

  const isRejected = () => cursor.isOtherContainer || mismatchMessage !== null

  /** Returns the number of bytes that are in the file now and have yet to be read. */
  async function getPendingBytes () {
    return isRejected() ? 0 : Math.max(0, await fileSystem.getSize(path) - cursor.offset)
  }

  /**
   * Passes the new complete frames to `onFrames(frames, audioConfig)` in batches. A batch whose
   * callback rejects is passed again by the next call. `onBlock(byteCount)` follows each read.
   */
  async function readFrames ({ onFrames, onBlock }) {
    sizeBytes = await fileSystem.getSize(path) ?? 0

    while (cursor.offset < sizeBytes && !isRejected()) {
      const startOffset = cursor.offset
      const endOffset = Math.min(startOffset + BLOCK_BYTES, sizeBytes)
      assertFileSizeSupported(path, endOffset)
      const batch = parseAdts(await fileSystem.readBinary(path, startOffset, endOffset - startOffset), cursor)

      if (batch.frames.length > 0) await onFrames(batch.frames, batch.cursor.audioConfig)
      if (mismatchMessage !== null) return
      cursor = batch.cursor
      frameCount += batch.frames.length
      onBlock?.(cursor.offset - startOffset)
      if (endOffset === sizeBytes || cursor.offset === startOffset) return
    }
  }

  /** Called from `onFrames`: leaves that batch and the rest of the file unread. */
  function rejectFormat (message) {
    mismatchMessage = message
  }

  function getStatus () {
    if (mismatchMessage !== null) return { status: 'formatMismatch', errorMessage: mismatchMessage }
    if (frameCount > 0) return { status: 'readable', errorMessage: null }
    if (cursor.firstInvalidOffset !== null) {
      return { status: 'unreadable', errorMessage: `Invalid ADTS header at offset ${cursor.firstInvalidOffset} in ${path}, and no frames follow` }
    }
    if (cursor.offset > sizeBytes) {
      return { status: 'unreadable', errorMessage: `ID3 tag ends at offset ${cursor.offset} in ${path}, beyond its size of ${sizeBytes}` }
    }
    return { status: 'empty', errorMessage: null }
  }

  /** @returns {SegmentInfo} */
  function getInfo () {
    const durationMs = frameCount > 0 ? getFramesDurationMs(frameCount, decodeAudioConfig(cursor.audioConfig).sampleRate) : 0
    return { path, ...getStatus(), frameCount, durationMs, sizeBytes, skippedBytes: cursor.skippedBytes }
  }

  return { path, getPendingBytes, readFrames, rejectFormat, getInfo }
}
