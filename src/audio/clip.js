/**
 * Writes a span of an M4A file as a new file, without re-encoding. It reads only the box headers,
 * the chunk tables, and the span's frame sizes, frames and levels. The source is never modified.
 */

import { throwIfAborted } from '#src/common/abort.js'
import { getFramesDurationMs, SAMPLES_PER_FRAME } from './aac.js'
import { AudioError } from './audio-error.js'
import { writeDerivedFile } from './derived-file.js'
import { LEVEL_INTERVAL_MS } from './levels.js'
import { openM4a } from './m4a-reader.js'
import { createM4aWriter } from './m4a-writer.js'

// About 700 KB at 256 kbps.
const BATCH_FRAME_COUNT = 1024

/** Returns the smallest range of frames that covers the part of the span inside the recording. */
function getFrameRange ({ sampleRate, sampleTable }, startMs, endMs) {
  const toFrames = positionMs => positionMs * sampleRate / (SAMPLES_PER_FRAME * 1000)
  return {
    firstFrameIndex: Math.max(0, Math.floor(toFrames(startMs))),
    endFrameIndex: Math.min(sampleTable.frameCount, Math.ceil(toFrames(endMs)))
  }
}

function splitFrames (data, frameSizes) {
  let index = 0
  return frameSizes.map(frameSize => {
    index += frameSize
    return data.slice(index - frameSize, index)
  })
}

async function copySpan ({ fileSystem, sourcePath, outputPath, startMs, endMs, onProgress, signal }) {
  const source = await openM4a({ fileSystem, path: sourcePath })
  const { firstFrameIndex, endFrameIndex } = getFrameRange(source, startMs, endMs)
  if (!(startMs < endMs && firstFrameIndex < endFrameIndex)) {
    throw new AudioError('noFrames', `No frames between startMs ${startMs} and endMs ${endMs} in ${sourcePath}`)
  }

  const writer = createM4aWriter({ fileSystem, outputPath, audioConfig: source.audioConfig, requestedBitrate: source.bitrate })
  let offset = await source.sampleTable.readFrameOffset(firstFrameIndex)
  for (let frameIndex = firstFrameIndex; frameIndex < endFrameIndex; frameIndex += BATCH_FRAME_COUNT) {
    onProgress?.((frameIndex - firstFrameIndex) / (endFrameIndex - firstFrameIndex))
    throwIfAborted(signal)
    const frameSizes = await source.sampleTable.readFrameSizes(frameIndex, Math.min(BATCH_FRAME_COUNT, endFrameIndex - frameIndex))
    const byteCount = frameSizes.reduce((sum, size) => sum + size, 0)
    source.assertInMediaData({ startOffset: offset, endOffset: offset + byteCount })
    await writer.writeFrames(splitFrames(await fileSystem.readBinary(sourcePath, offset, byteCount), frameSizes))
    offset += byteCount
  }

  const alignedStartMs = getFramesDurationMs(firstFrameIndex, source.sampleRate)
  const firstLevelIndex = Math.round(alignedStartMs / LEVEL_INTERVAL_MS)
  const levels = await source.readLevelRange(firstLevelIndex, firstLevelIndex + Math.ceil(writer.getDurationMs() / LEVEL_INTERVAL_MS))
  // A short span is too little evidence to measure, so a clip has the bitrate of its source.
  const info = await writer.finish({ levels, bitrate: source.bitrate })
  throwIfAborted(signal)
  onProgress?.(1)
  return { ...info, startMs: alignedStartMs, levels }
}

/**
 * Options: `{ fileSystem, sourcePath, outputPath, startMs, endMs, onProgress?, signal? }`. The span
 * is widened to whole frames and limited to the recording. Resolves with `{ durationMs, sizeBytes,
 * sampleRate, channels, bitrate, startMs, levels }`, where `startMs` is the source position of the
 * clip's first frame. Rejects with AudioError 'noFrames' for an empty span. A rejection leaves no file.
 */
export function writeClip (options) {
  return writeDerivedFile(options, () => copySpan(options))
}
