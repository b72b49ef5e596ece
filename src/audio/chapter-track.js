/** Builds a QuickTime chapter track: a disabled text track with one sample per chapter. */

import utf8 from 'utf8'
import { clamp } from '#src/common/math.js'
import { createZeroBytes, encodeUint16, encodeUint32, encodeUint32List } from './binary.js'
import {
  createBox, createFullBox, createMediaBox, createSampleEntry, createTableBox, createTrackHeader, IDENTITY_MATRIX, MOVIE_TIMESCALE
} from './mp4-boxes.js'

const LEADING_CHAPTER_LABEL = 'Start'

// Without this box, Apple's players decode a label as Mac Roman.
const UTF8_ENCODING_BOX = createBox('encd', encodeUint32(0x100))
// Display flags, justification, colours, text box, font and an empty font name. Chapters use none.
const TEXT_SAMPLE_ENTRY = createSampleEntry('text', createZeroBytes(44))
const DITHER_COPY_MODE = 0x40
const TEXT_MEDIA_HEADER = createBox('gmhd',
  createFullBox('gmin', {}, encodeUint16(DITHER_COPY_MODE), encodeUint16(0x8000).repeat(3), createZeroBytes(4)),
  createBox('text', IDENTITY_MATRIX)
)

/**
 * Returns `{ data, durationMs }` for each chapter, in time order. Samples cover a track without
 * gaps, so a leading chapter is added unless one starts at 0. Players drop a sample of duration 0,
 * so a chapter at the very end, or at the position of another, moves by 1 ms.
 */
export function createChapterSamples (chapters, durationMs) {
  const sortedChapters = [...chapters].sort((first, second) => first.positionMs - second.positionMs)
  if (sortedChapters[0]?.positionMs > 0) sortedChapters.unshift({ positionMs: 0, label: LEADING_CHAPTER_LABEL })

  const startTimes = []
  for (const [index, { positionMs }] of sortedChapters.entries()) {
    const earliestMs = index === 0 ? 0 : startTimes[index - 1] + 1
    const latestMs = Math.max(earliestMs, durationMs - (sortedChapters.length - index))
    startTimes.push(clamp(Math.round(positionMs), earliestMs, latestMs))
  }

  return sortedChapters.map(({ label }, index) => {
    const text = utf8.encode(label)
    const endMs = startTimes[index + 1] ?? Math.max(durationMs, startTimes[index] + 1)
    return { data: encodeUint16(text.length) + text + UTF8_ENCODING_BOX, durationMs: endMs - startTimes[index] }
  })
}

/** The samples are stored consecutively from `dataOffset`. The length of the box does not depend on it. */
export function createChapterTrackBox ({ trackId, samples, dataOffset }) {
  const durationMs = samples.reduce((sum, sample) => sum + sample.durationMs, 0)
  // Each sample is its own chunk, because some readers take a chapter's offset from the chunk table alone.
  let nextOffset = dataOffset
  const chunkOffsets = samples.map(({ data }) => {
    nextOffset += data.length
    return [nextOffset - data.length]
  })

  return createBox('trak',
    createTrackHeader({ trackId, durationMs, isAudio: false }),
    createMediaBox({
      handlerType: 'text',
      timescale: MOVIE_TIMESCALE,
      duration: durationMs,
      mediaHeader: TEXT_MEDIA_HEADER,
      sampleEntry: TEXT_SAMPLE_ENTRY,
      tables: [
        createTableBox('stts', samples.map(sample => [1, sample.durationMs])),
        createTableBox('stsc', [[1, 1, 1]]),
        createFullBox('stsz', {}, encodeUint32List([0, samples.length, ...samples.map(({ data }) => data.length)])),
        createTableBox('stco', chunkOffsets)
      ]
    })
  )
}
