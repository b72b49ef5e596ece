/**
 * Copies the AAC frames of ADTS segments into one M4A file, byte for byte and in order, while the
 * last segment is still growing. It never modifies a segment. After any rejection (a full disk, a
 * partial write, an abort), repeating the call continues from the last confirmed frame.
 *
 *   const remuxer = createRemuxer({ fileSystem, outputPath })
 *   remuxer.addSegment(path)                          // when a segment starts
 *   await remuxer.copyFrames()                        // every few seconds, and when a segment ends
 *   const info = await remuxer.finish({ levels })     // then flush the file, then delete the segments
 */

import { throwIfAborted } from '#src/common/abort.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { decodeAudioConfig } from './aac.js'
import { AudioError } from './audio-error.js'
import { DEFAULT_BITRATE } from './bitrate-meter.js'
import { createM4aWriter } from './m4a-writer.js'
import { createSegmentReader } from './segment-reader.js'

function describeConfig (audioConfig) {
  const { sampleRate, channels } = decodeAudioConfig(audioConfig)
  return `sampleRate ${sampleRate}, channels ${channels}, audioConfig 0x${audioConfig.toString(16)}`
}

/**
 * `outputPath` is created, replacing any existing file, when the first frame is copied; the caller
 * removes it if it gives up. `segmentPaths` are the segments that are known from the start.
 * `requestedBitrate` is reported unless the frames show a clamp.
 */
export function createRemuxer ({ fileSystem, outputPath, segmentPaths = [], requestedBitrate = DEFAULT_BITRATE }) {
  const enqueue = createSerialQueue()
  const readers = segmentPaths.map(path => createSegmentReader({ fileSystem, path }))
  // The segments before this index have ended and have been read to their end.
  let currentIndex = 0
  let writer = null

  /** Appends a segment, whose file need not exist yet. Earlier segments must have stopped growing. A known path is ignored. */
  function addSegment (path) {
    if (!readers.some(reader => reader.path === path)) readers.push(createSegmentReader({ fileSystem, path }))
  }

  /** Resolves with the segment bytes on disk that have yet to be copied. The output grows by slightly less. */
  async function getPendingBytes () {
    const byteCounts = await Promise.all(readers.slice(currentIndex).map(reader => reader.getPendingBytes()))
    return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0)
  }

  async function writeFrames (reader, frames, audioConfig) {
    writer ??= createM4aWriter({ fileSystem, outputPath, audioConfig, requestedBitrate })
    if (audioConfig === writer.audioConfig) {
      await writer.writeFrames(frames)
    } else {
      reader.rejectFormat(`Format of ${reader.path} (${describeConfig(audioConfig)}) differs from the first segment's (${describeConfig(writer.audioConfig)})`)
    }
  }

  async function copyPendingFrames ({ onProgress, signal }) {
    // A segment that is added during this pass waits for the next: its predecessor may have grown since it was read.
    const segmentCount = readers.length
    const totalBytes = onProgress ? await getPendingBytes() : 0
    let copiedBytes = 0

    function onBlock (byteCount) {
      copiedBytes += byteCount
      if (copiedBytes < totalBytes) onProgress(copiedBytes / totalBytes)
      throwIfAborted(signal)
    }

    throwIfAborted(signal)
    for (let index = currentIndex; index < segmentCount; index++) {
      currentIndex = index
      const reader = readers[index]
      await reader.readFrames({ onFrames: (frames, audioConfig) => writeFrames(reader, frames, audioConfig), onBlock })
    }
    onProgress?.(1)
  }

  /**
   * Copies every complete frame that is on disk and not yet copied. Overlapping calls run in turn.
   * An unreadable or mismatched segment does not reject: it is left out, and `getSegments` says so.
   * Rejects with the file system's error, an AbortError, or AudioError 'fileTooLarge' at 2 GiB.
   * `onProgress` receives a fraction from 0 to 1.
   */
  function copyFrames ({ onProgress, signal } = {}) {
    return enqueue(() => copyPendingFrames({ onProgress, signal }))
  }

  /**
   * Copies the remaining frames and makes the file playable. `levels` is a binary string.
   * Resolves with `{ durationMs, sizeBytes, sampleRate, channels, bitrate }`.
   * Rejects as `copyFrames` does, or with AudioError 'noFrames', in which case no file was created.
   */
  function finish ({ levels = '' } = {}) {
    return enqueue(async () => {
      await copyPendingFrames({})
      if (!writer) throw new AudioError('noFrames', `No complete ADTS frame at offset 0 or later in ${readers.map(reader => reader.path).join(', ')}`)
      return writer.finish({ levels })
    })
  }

  return {
    addSegment,
    copyFrames,
    finish,
    getPendingBytes,
    /** Returns a SegmentInfo (see segment-reader.js) for each added segment, as of the last copy. */
    getSegments: () => readers.map(reader => reader.getInfo()),
    /** Returns the duration of all the frames copied so far. */
    getDurationMs: () => writer?.getDurationMs() ?? 0,
    /** Returns `{ sampleRate, channels, bitrate }` measured so far, or null before the first frame. A clamp shows after 3 s. */
    getFormat: () => writer?.getFormat() ?? null
  }
}
