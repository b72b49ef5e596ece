import { createOverview, encodeLevel, LEVEL_INTERVAL_MS } from '#src/audio/levels.js'
import { createRemuxer } from '#src/audio/remuxer.js'
import { countFrames, createAdtsFrames, DEFAULT_FORMAT } from '#test/fakes/adts.js'
import { encodeBase64 } from '#test/fakes/base64.js'
import { seedRecording } from './test-context.js'

const BLOCK_FRAME_COUNT = 4096

/** Returns the levels of consecutive `{ durationMs, levelDb }` spans. A null `levelDb` is a missing level. */
export function createLevels (spans) {
  return spans.map(({ durationMs, levelDb }) => String.fromCharCode(encodeLevel(levelDb)).repeat(Math.ceil(durationMs / LEVEL_INTERVAL_MS))).join('')
}

async function writeSegment ({ fileSystem, path, durationMs, format }) {
  const totalFrameCount = countFrames(durationMs, format.sampleRate)
  await fileSystem.createFile(path)
  let offset = 0
  for (let firstFrameIndex = 0; firstFrameIndex < totalFrameCount; firstFrameIndex += BLOCK_FRAME_COUNT) {
    const bytes = createAdtsFrames({ ...format, firstFrameIndex, frameCount: Math.min(BLOCK_FRAME_COUNT, totalFrameCount - firstFrameIndex) })
    await fileSystem.writeBase64(path, offset, encodeBase64(bytes))
    offset += bytes.length
  }
}

/**
 * Inserts a ready recording with a valid M4A file of synthetic frames, and returns its row.
 * `durationMs` is rounded down to whole frames: at 48 kHz, a multiple of 8000 is exact.
 * `markers` is `[{ positionMs, label? }]`. `format` overrides DEFAULT_FORMAT; a low bitrate keeps a
 * long file small. The remaining fields go to the row.
 */
export async function seedAudioRecording (context, {
  durationMs = 8000,
  levels = createLevels([{ durationMs, levelDb: -20 }]),
  markers = [],
  format,
  id = context.createId(),
  ...fields
} = {}) {
  const { fileSystem, paths } = context
  const segmentPath = `${fileSystem.cacheDirectory}/${id}.aac`
  await writeSegment({ fileSystem, path: segmentPath, durationMs, format: { ...DEFAULT_FORMAT, ...format } })

  const remuxer = createRemuxer({ fileSystem, outputPath: paths.resolvePath(paths.getRelativeRecordingPath(id)) })
  remuxer.addSegment(segmentPath)
  const audioFields = await remuxer.finish({ levels })
  await fileSystem.remove(segmentPath)

  seedRecording(context, { id, ...audioFields, overview: btoa(createOverview(levels)), ...fields })
  context.markers.importMarkers(id, markers.map(marker => ({ label: '', ...marker })))
  return context.recordings.getRecording(id)
}
