/**
 * Writes a copy of an M4A file with a title and a chapter track. The file is copied natively, and
 * only the copy's `moov` box is rewritten, so no audio passes through JavaScript. The source is never modified.
 */

import utf8 from 'utf8'
import { throwIfAborted } from '#src/common/abort.js'
import { AUDIO_TRACK_ID } from './audio-track.js'
import { createZeroBytes, encodeUint32 } from './binary.js'
import { BLOCK_BYTES, writeBlocks } from './block-io.js'
import { createChapterSamples, createChapterTrackBox } from './chapter-track.js'
import { writeDerivedFile } from './derived-file.js'
import { openM4a } from './m4a-reader.js'
import {
  BOX_HEADER_LENGTH, createBox, createBoxHeader, createFullBox, createHandlerBox, createMovieHeader, createPadding, createTrackHeader
} from './mp4-boxes.js'

const CHAPTER_TRACK_ID = AUDIO_TRACK_ID + 1
const UTF8_DATA_TYPE = 1
// The native copy reports no progress of its own.
const PROGRESS_AFTER_COPY = 0.8

function createTitleBox (title) {
  const titleItem = createBox('\xa9nam', createBox('data', encodeUint32(UTF8_DATA_TYPE), createZeroBytes(4), utf8.encode(title)))
  return createBox('udta', createFullBox('meta', {}, createHandlerBox('mdir', 'appl'), createBox('ilst', titleItem)))
}

/**
 * Returns the bytes that precede and follow the audio track's `mdia` box, which is reused unchanged,
 * in a new `moov` box at `movieOffset`. The labels follow `moov`, where a streaming reader can find them.
 */
function createTail ({ movieOffset, mediaLength, durationMs, title, chapters }) {
  const samples = createChapterSamples(chapters, durationMs)
  const hasChapters = samples.length > 0
  const createChapterTrack = dataOffset => hasChapters ? createChapterTrackBox({ trackId: CHAPTER_TRACK_ID, samples, dataOffset }) : ''

  const trackFields = createTrackHeader({ trackId: AUDIO_TRACK_ID, durationMs, isAudio: true }) +
    (hasChapters ? createBox('tref', createBox('chap', encodeUint32(CHAPTER_TRACK_ID))) : '')
  const movieFields = createMovieHeader({ durationMs, nextTrackId: CHAPTER_TRACK_ID + 1 }) +
    createBoxHeader('trak', trackFields.length + mediaLength) + trackFields
  const titleBox = createTitleBox(title)

  const moviePayloadLength = movieFields.length + mediaLength + createChapterTrack(0).length + titleBox.length
  const labelsOffset = movieOffset + BOX_HEADER_LENGTH + moviePayloadLength + BOX_HEADER_LENGTH
  const labelsBox = hasChapters ? createBox('mdat', ...samples.map(({ data }) => data)) : ''
  return {
    prefix: createBoxHeader('moov', moviePayloadLength) + movieFields,
    suffix: createChapterTrack(labelsOffset) + titleBox + labelsBox
  }
}

async function copyWithChapters ({ fileSystem, sourcePath, outputPath, title, chapters, onProgress, signal }) {
  const { movieBox, mediaBox, durationMs, sizeBytes } = await openM4a({ fileSystem, path: sourcePath })
  const write = (offset, data) => writeBlocks({ fileSystem, path: outputPath, offset, data })

  onProgress?.(0)
  throwIfAborted(signal)
  await fileSystem.copyFile(sourcePath, outputPath)

  // A `moov` box that is not the last one cannot grow, so it becomes padding and the new one is appended.
  const isMovieLast = movieBox.endOffset === sizeBytes
  if (!isMovieLast) await write(movieBox.offset, createPadding(movieBox.endOffset - movieBox.offset).header)
  const movieOffset = isMovieLast ? movieBox.offset : sizeBytes

  const mediaLength = mediaBox.endOffset - mediaBox.offset
  const { prefix, suffix } = createTail({ movieOffset, mediaLength, durationMs, title, chapters })
  const mediaOffset = movieOffset + prefix.length
  await write(movieOffset, prefix)

  for (let index = 0; index < mediaLength; index += BLOCK_BYTES) {
    onProgress?.(PROGRESS_AFTER_COPY + (1 - PROGRESS_AFTER_COPY) * index / mediaLength)
    throwIfAborted(signal)
    await write(mediaOffset + index, await fileSystem.readBinary(sourcePath, mediaBox.offset + index, Math.min(BLOCK_BYTES, mediaLength - index)))
  }

  const suffixOffset = mediaOffset + mediaLength
  await write(suffixOffset, suffix + createPadding(sizeBytes - suffixOffset - suffix.length).header)
  throwIfAborted(signal)
  onProgress?.(1)
}

/**
 * Options: `{ fileSystem, sourcePath, outputPath, title, chapters: [{ positionMs, label }], onProgress?, signal? }`.
 * A chapter named "Start" is added at 0 unless one is there. The native copy cannot be interrupted,
 * so an abort during it takes effect when it ends. A rejection leaves no file.
 */
export function writeChapterCopy (options) {
  return writeDerivedFile(options, () => copyWithChapters(options))
}
