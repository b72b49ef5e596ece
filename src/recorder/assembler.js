// Remuxes one capture's segments into parts, one per ADTS format. There is normally one part; a
// resumed segment with another header starts a further one, which is saved as its own recording.

import { createRemuxer } from '#src/audio/remuxer.js'

export function createAssembler ({ fileSystem, recordings, captureStore, createId, recordingId, requestedBitrate }) {
  const segmentPaths = []
  const parts = [createPart(recordingId)]

  function createPart (id) {
    const outputPath = captureStore.getOutputPath(id)
    return { id, outputPath, remuxer: createRemuxer({ fileSystem, outputPath, requestedBitrate }) }
  }

  function addExtraPart () {
    const id = createId()
    // The row stays `deleting` until the save commits, so the launch after a kill removes its partial file.
    captureStore.insertRow({ id, status: 'deleting' })
    parts.push(createPart(id))
  }

  async function copyFrames ({ onProgress } = {}) {
    for (let partIndex = 0; partIndex < parts.length; partIndex++) {
      const { remuxer } = parts[partIndex]
      await remuxer.copyFrames({ onProgress: partIndex === 0 ? onProgress : undefined })

      for (const { path } of remuxer.getSegments().filter(segment => segment.status === 'formatMismatch')) {
        if (partIndex === parts.length - 1) addExtraPart()
        parts[partIndex + 1].remuxer.addSegment(path)
      }
    }
  }

  /** Returns the remuxers' SegmentInfo in capture order, plus `partId`, and `startMs` and `endMs` within the capture. */
  function getSegments () {
    // A segment belongs to the last part that lists it.
    const segmentsByPath = new Map(parts.flatMap(({ id, remuxer }) => (
      remuxer.getSegments().map(segment => [segment.path, { ...segment, partId: id }])
    )))

    let endMs = 0
    return segmentPaths.map(path => {
      const segment = segmentsByPath.get(path)
      const startMs = endMs
      endMs += segment.durationMs
      return { ...segment, startMs, endMs }
    })
  }

  return {
    recordingId,
    copyFrames,
    getSegments,
    getParts: () => parts,
    getDurationMs: () => parts.reduce((sum, part) => sum + part.remuxer.getDurationMs(), 0),

    addSegment (path) {
      segmentPaths.push(path)
      parts[0].remuxer.addSegment(path)
    },

    /** The measured format of the latest segment's part, or null before its first frame. */
    getFormat () {
      return parts.findLast(part => part.remuxer.getSegments().some(segment => segment.path === segmentPaths.at(-1)))?.remuxer.getFormat() ?? null
    },

    async getPendingBytes () {
      const byteCounts = await Promise.all(parts.map(part => part.remuxer.getPendingBytes()))
      return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0)
    },

    /** Removes the partial files and keeps the segments. The assembler is unusable afterwards. */
    async removeOutputs () {
      for (const { outputPath } of parts) await fileSystem.remove(outputPath)
      if (parts.length > 1) await recordings.deleteRecordings(parts.slice(1).map(part => part.id))
    }
  }
}
