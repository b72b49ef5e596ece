/** Locates the frames of an AAC track. Frame sizes are read by range, never as a whole table. */

import { readUint32, readUint64 } from './binary.js'

// Bounds the time that validation can take. 18 hours at 48 kHz are 3,037,500 frames.
const MAXIMUM_FRAME_COUNT = 2 ** 23
// The largest frame that ADTS can carry.
const MAXIMUM_FRAME_BYTES = 8191
const STSZ_HEADER_LENGTH = 12
const STSC_ENTRY_LENGTH = 12
const STTS_ENTRY_LENGTH = 8
const VALIDATION_BATCH_FRAME_COUNT = 65536

/** `boxes` are the children of `stbl`. */
export async function createSampleTableReader (boxReader, boxes) {
  const { assertValid, getBox, readPayload, readTable } = boxReader
  const sizeBox = getBox(boxes, 'stsz')
  const sizeHeader = await readPayload(sizeBox, 0, STSZ_HEADER_LENGTH)
  const constantFrameSize = readUint32(sizeHeader, 4)
  const frameCount = readUint32(sizeHeader, 8)
  assertValid(frameCount >= 1 && frameCount <= MAXIMUM_FRAME_COUNT, `frameCount is ${frameCount}`)

  async function readFrameSizes (firstFrameIndex, count) {
    const entries = constantFrameSize > 0 ? '' : await readPayload(sizeBox, STSZ_HEADER_LENGTH + firstFrameIndex * 4, count * 4)
    const frameSizes = []
    for (let index = 0; index < count; index++) {
      const frameSize = constantFrameSize || readUint32(entries, index * 4)
      if (frameSize < 1 || frameSize > MAXIMUM_FRAME_BYTES) assertValid(false, `frame ${firstFrameIndex + index} has size ${frameSize}`)
      frameSizes.push(frameSize)
    }
    return frameSizes
  }

  /** Returns the chunks as runs of equal length: `{ firstChunkIndex, firstFrameIndex, framesPerChunk }`. */
  async function readChunkRuns (chunkCount) {
    const { entryCount, entries } = await readTable(getBox(boxes, 'stsc'), STSC_ENTRY_LENGTH)
    const getFirstChunkIndex = runIndex => runIndex < entryCount ? readUint32(entries, runIndex * STSC_ENTRY_LENGTH) - 1 : chunkCount
    assertValid(getFirstChunkIndex(0) === 0, 'stsc does not start at the first chunk')

    const runs = []
    let firstFrameIndex = 0
    for (let runIndex = 0; runIndex < entryCount; runIndex++) {
      const firstChunkIndex = getFirstChunkIndex(runIndex)
      const runChunkCount = getFirstChunkIndex(runIndex + 1) - firstChunkIndex
      const framesPerChunk = readUint32(entries, runIndex * STSC_ENTRY_LENGTH + 4)
      assertValid(runChunkCount > 0 && framesPerChunk > 0, `stsc entry ${runIndex} is empty or out of order`)
      runs.push({ firstChunkIndex, firstFrameIndex, framesPerChunk })
      firstFrameIndex += runChunkCount * framesPerChunk
    }
    assertValid(firstFrameIndex === frameCount, `stsc has ${firstFrameIndex} frames, but stsz has ${frameCount}`)
    return runs
  }

  async function readChunks () {
    const offsetBox = getBox(boxes, 'stco', 'co64')
    const [entryLength, readOffset] = offsetBox.type === 'co64' ? [8, readUint64] : [4, readUint32]
    const { entryCount, entries } = await readTable(offsetBox, entryLength)
    return { runs: await readChunkRuns(entryCount), getChunkOffset: chunkIndex => readOffset(entries, chunkIndex * entryLength) }
  }

  /** Returns the file offset of a frame. The frames that follow it are contiguous in a valid file. */
  async function readFrameOffset (frameIndex) {
    const { runs, getChunkOffset } = await readChunks()
    const run = runs.filter(({ firstFrameIndex }) => firstFrameIndex <= frameIndex).at(-1)
    const indexInRun = frameIndex - run.firstFrameIndex
    const indexInChunk = indexInRun % run.framesPerChunk
    const precedingSizes = await readFrameSizes(frameIndex - indexInChunk, indexInChunk)
    return precedingSizes.reduce((sum, size) => sum + size, getChunkOffset(run.firstChunkIndex + Math.floor(indexInRun / run.framesPerChunk)))
  }

  async function validateTimes () {
    const { entryCount, entries } = await readTable(getBox(boxes, 'stts'), STTS_ENTRY_LENGTH)
    let timedFrameCount = 0
    for (let index = 0; index < entryCount; index++) timedFrameCount += readUint32(entries, index * STTS_ENTRY_LENGTH)
    assertValid(timedFrameCount === frameCount, `stts has ${timedFrameCount} frames, but stsz has ${frameCount}`)
  }

  /** Checks that the tables agree and that the frames are contiguous. Returns the byte range of the frames. */
  async function validate () {
    await validateTimes()
    const { runs, getChunkOffset } = await readChunks()
    const startOffset = getChunkOffset(0)
    let endOffset = startOffset
    let runIndex = 0
    let chunkIndex = 0
    let framesLeftInChunk = 0

    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += VALIDATION_BATCH_FRAME_COUNT) {
      for (const frameSize of await readFrameSizes(frameIndex, Math.min(VALIDATION_BATCH_FRAME_COUNT, frameCount - frameIndex))) {
        if (framesLeftInChunk === 0) {
          assertValid(getChunkOffset(chunkIndex) === endOffset, `chunk ${chunkIndex} does not start at offset ${endOffset}`)
          if (runs[runIndex + 1]?.firstChunkIndex === chunkIndex) runIndex++
          framesLeftInChunk = runs[runIndex].framesPerChunk
          chunkIndex++
        }
        framesLeftInChunk--
        endOffset += frameSize
      }
    }
    return { startOffset, endOffset }
  }

  return { frameCount, readFrameSizes, readFrameOffset, validate }
}
