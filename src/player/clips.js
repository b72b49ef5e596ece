// Saves a span of a recording as a new recording. The clip's row has the status `deleting` until its
// file is flushed to disk, so after a process kill the next launch removes whatever was written.

import { writeClip } from '#src/audio/clip.js'
import { createOverview } from '#src/audio/levels.js'
import { throwIfAborted } from '#src/common/abort.js'
import { runBestEffort } from '#src/common/best-effort.js'
import { formatDuration } from '#src/common/format.js'
import { truncateCodePoints } from '#src/common/text.js'
import { UserError } from '#src/common/user-error.js'
import { insertRecording } from '#src/database/recordings.js'
import { RECORDING_NAME } from '#src/library/names.js'
import { runCopyTask } from '#src/share/copy-task.js'
import { MIN_SPAN_MS } from './loop.js'
import { requireRecordingFile } from './recording-file.js'

function createClipName (sourceName, startMs) {
  const suffix = ` (clip ${formatDuration(startMs)})`
  return truncateCodePoints(sourceName, RECORDING_NAME.maximumLength - suffix.length) + suffix
}

export function createClips (context) {
  const { audioSession, clock, createId, database, events, fileSystem, markers, paths, recordings, settings } = context

  /** A marker at `endMs` starts the next span, so it is left out unless the recording ends there. */
  function listSpanMarkers (source, { startMs, endMs }) {
    const isBeforeEnd = positionMs => positionMs < endMs || endMs === source.durationMs
    return markers.listMarkers(source.id).filter(({ positionMs }) => positionMs >= startMs && isBeforeEnd(positionMs))
  }

  async function writeRecording ({ clipId, source, sourcePath, span, onProgress, signal }) {
    const { categoryId, sampleRate, channels, bitrate, inputType } = source
    const filePath = paths.getRelativeRecordingPath(clipId)
    const outputPath = paths.resolvePath(filePath)
    const spanMarkers = listSpanMarkers(source, span)
    insertRecording(database, {
      id: clipId,
      status: 'deleting',
      name: createClipName(source.name, span.startMs),
      createdAt: new Date(clock.getEpochMs()).toISOString(),
      filePath,
      categoryId,
      sampleRate,
      channels,
      bitrate,
      inputType
    })

    const { startMs, durationMs, sizeBytes, levels } = await writeClip({ fileSystem, sourcePath, outputPath, ...span, onProgress, signal })
    await audioSession.syncFile(outputPath)
    throwIfAborted(signal)

    markers.importMarkers(clipId, spanMarkers.map(({ positionMs, label }) => ({ positionMs: Math.min(positionMs - startMs, durationMs), label })))
    recordings.updateRecording(clipId, {
      status: 'ready',
      durationMs,
      sizeBytes,
      overview: btoa(createOverview(levels)),
      uploadState: settings.getInitialUploadState()
    })
  }

  /** Resolves with the new recording's id. Rejects with a UserError or an AbortError. */
  async function saveClip ({ recordingId, startMs, endMs, onProgress, signal }) {
    const { recording: source, path: sourcePath } = await requireRecordingFile(context, recordingId)
    const span = { startMs: Math.max(startMs, 0), endMs: Math.min(endMs, source.durationMs) }
    const spanMs = span.endMs - span.startMs
    if (spanMs < MIN_SPAN_MS) throw new UserError('clipTooShort', 'A clip must be at least 1 second long.')

    const clipId = createId()
    await runCopyTask(context, {
      action: 'save this clip',
      sizeBytes: Math.ceil(source.sizeBytes * spanMs / source.durationMs),
      signal,
      write: () => writeRecording({ clipId, source, sourcePath, span, onProgress, signal }),
      cleanUp: () => runBestEffort(`Removing incomplete clip ${clipId}`, () => recordings.deleteRecordings([clipId]))
    })
    events.emit('recordingSaved', { recordingId: clipId, source: 'clip' })
    return clipId
  }

  return { saveClip }
}
