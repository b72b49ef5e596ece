/**
 * Writes AAC frames to an M4A file laid out as ftyp, mdat, uuid (levels), moov. Every write goes to
 * the last confirmed offset, and state changes only after a write is confirmed, so any call that
 * rejects can be repeated. The sample table is encoded as frames arrive, which keeps `finish` short.
 */

import { decodeAudioConfig, getFramesDurationMs, SAMPLES_PER_FRAME } from './aac.js'
import { createAudioMovieBox, FRAMES_PER_CHUNK } from './audio-track.js'
import { encodeUint32, encodeUint32List } from './binary.js'
import { createBitrateMeter } from './bitrate-meter.js'
import { assertFileSizeSupported, writeBlocks } from './block-io.js'
import { BOX_HEADER_LENGTH, createBox, createBoxHeader, createPadding, LEVELS_UUID } from './mp4-boxes.js'

const FILE_TYPE_BOX = createBox('ftyp', 'M4A ', encodeUint32(0), 'M4A ', 'mp42', 'isom')
const MDAT_OFFSET = FILE_TYPE_BOX.length
const FIRST_FRAME_OFFSET = MDAT_OFFSET + BOX_HEADER_LENGTH

// Upper bounds for the tail: 4 bytes of size per frame, plus its share of chunk offsets and levels.
const TAIL_BYTES_PER_FRAME = 6
const TAIL_FIXED_BYTES = 4096
// A single window can match a standard rate by chance, which would make the displayed format flicker.
const LIVE_MINIMUM_WINDOW_COUNT = 3

/** The first `writeFrames` call creates `outputPath`, replacing any existing file. Calls must not overlap. */
export function createM4aWriter ({ fileSystem, outputPath, audioConfig, requestedBitrate }) {
  const { sampleRate, channels } = decodeAudioConfig(audioConfig)
  const bitrateMeter = createBitrateMeter(requestedBitrate)
  const frameSizeTableParts = []
  const chunkOffsets = [FIRST_FRAME_OFFSET]
  let frameCount = 0
  let dataEndOffset = FIRST_FRAME_OFFSET

  const write = (offset, data) => writeBlocks({ fileSystem, path: outputPath, offset, data })

  function endChunk () {
    const chunkBytes = dataEndOffset - chunkOffsets.at(-1)
    bitrateMeter.addWindow(chunkBytes * 8 * sampleRate / (FRAMES_PER_CHUNK * SAMPLES_PER_FRAME))
    chunkOffsets.push(dataEndOffset)
  }

  function confirmFrames (frames) {
    const frameSizes = frames.map(frame => frame.length)
    frameSizeTableParts.push(encodeUint32List(frameSizes))
    for (const frameSize of frameSizes) {
      dataEndOffset += frameSize
      frameCount++
      if (frameCount % FRAMES_PER_CHUNK === 0) endChunk()
    }
  }

  /** `frames` is a non-empty array of binary strings. Frames that would leave no room for the tail are refused. */
  async function writeFrames (frames) {
    const data = frames.join('')
    const tailBytes = (frameCount + frames.length) * TAIL_BYTES_PER_FRAME + TAIL_FIXED_BYTES
    assertFileSizeSupported(outputPath, dataEndOffset + data.length + tailBytes)

    if (frameCount === 0) {
      await fileSystem.createFile(outputPath)
      await write(0, FILE_TYPE_BOX + createBoxHeader('mdat', 0))
    }
    await write(dataEndOffset, data)
    confirmFrames(frames)
  }

  /** `bitrate` overrides the measured value. Requires at least one frame. */
  async function finish ({ levels, bitrate = bitrateMeter.getBitrate({ minimumWindowCount: 1 }) }) {
    const tail = createBox('uuid', LEVELS_UUID, levels) + createAudioMovieBox({
      audioConfig,
      bitrate,
      frameSizeTable: frameSizeTableParts.join(''),
      chunkOffsetTable: encodeUint32List(chunkOffsets.slice(0, Math.ceil(frameCount / FRAMES_PER_CHUNK)))
    })

    // A failed write can have left bytes beyond the end of this tail.
    const padding = createPadding(await fileSystem.getSize(outputPath) - dataEndOffset - tail.length)
    if (padding.length > 0) await write(dataEndOffset, padding.header)
    await write(dataEndOffset + padding.length, tail)
    await write(MDAT_OFFSET, createBoxHeader('mdat', dataEndOffset - FIRST_FRAME_OFFSET))

    const sizeBytes = dataEndOffset + padding.length + tail.length
    return { durationMs: getDurationMs(), sizeBytes, sampleRate, channels, bitrate }
  }

  function getDurationMs () {
    return getFramesDurationMs(frameCount, sampleRate)
  }

  function getFormat () {
    return { sampleRate, channels, bitrate: bitrateMeter.getBitrate({ minimumWindowCount: LIVE_MINIMUM_WINDOW_COUNT }) }
  }

  return { audioConfig, writeFrames, finish, getDurationMs, getFormat }
}
