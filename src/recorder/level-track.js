import { encodeLevel, LEVEL_INTERVAL_MS, MISSING_LEVEL } from '#src/audio/levels.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { MAX_DURATION_MS } from './storage-rules.js'

const RECENT_LEVEL_COUNT = 160
// The length limit is checked periodically, so a capture can exceed it slightly.
const CAPACITY = (MAX_DURATION_MS + 60_000) / LEVEL_INTERVAL_MS
// A late progress event skips an index. A longer gap is really unmeasured, and stays missing.
const MAX_FILLED_GAP = 2
const MAX_ARGUMENT_COUNT = 4096

export const countLevels = durationMs => Math.ceil(durationMs / LEVEL_INTERVAL_MS)

/** One recording's levels, indexed by position and mirrored to the file at `path`. Time per level is constant. */
export function createLevelTrack ({ fileSystem, path }) {
  const levels = new Uint8Array(CAPACITY)
  const enqueue = createSerialQueue()
  let levelCount = 0
  let savedCount = 0
  let hasFile = false

  function readRange (startIndex, endIndex) {
    let text = ''
    for (let index = startIndex; index < endIndex; index += MAX_ARGUMENT_COUNT) {
      text += String.fromCharCode.apply(null, levels.subarray(index, Math.min(index + MAX_ARGUMENT_COUNT, endIndex)))
    }
    return text
  }

  async function writeUnsavedLevels () {
    if (!hasFile) await fileSystem.createFile(path)
    hasFile = true

    const startIndex = savedCount
    if (startIndex >= levelCount) return
    // Advanced before the write, so that a level that changes meanwhile can lower it again.
    savedCount = levelCount
    try {
      await fileSystem.writeBinary(path, startIndex, readRange(startIndex, levelCount))
    } catch (error) {
      savedCount = Math.min(savedCount, startIndex)
      throw error
    }
  }

  return {
    addLevel (positionMs, levelDb) {
      const index = Math.floor(positionMs / LEVEL_INTERVAL_MS)
      const level = encodeLevel(levelDb)
      if (index - levelCount <= MAX_FILLED_GAP) levels.fill(level, levelCount, index)
      levels[index] = Math.max(levels[index], level)
      levelCount = Math.max(levelCount, index + 1)
      savedCount = Math.min(savedCount, index)
    },

    /** Drops the levels after `durationMs`, which the timer counted but the recorder did not write. */
    truncate (durationMs) {
      const keptCount = Math.min(levelCount, countLevels(durationMs))
      levels.fill(MISSING_LEVEL, keptCount, levelCount)
      levelCount = keptCount
      savedCount = Math.min(savedCount, keptCount)
    },

    /** The last level of the result is the one at `positionMs`. */
    getRecentLevels (positionMs) {
      const endIndex = Math.floor(positionMs / LEVEL_INTERVAL_MS) + 1
      return readRange(Math.max(0, endIndex - RECENT_LEVEL_COUNT), endIndex)
    },

    getLevels: () => readRange(0, levelCount),
    saveLevels: () => enqueue(writeUnsavedLevels)
  }
}

/** Reads what a level track had saved when its process ended. */
export async function readSavedLevels ({ fileSystem, path }) {
  return fileSystem.readBinary(path, 0, await fileSystem.getSize(path) ?? 0)
}
