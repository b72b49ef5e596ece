// Shares copies in the cache directory, so no other app ever receives a stored file.

import { writeChapterCopy } from '#src/audio/chapters.js'
import { throwIfAborted } from '#src/common/abort.js'
import { runBestEffort } from '#src/common/best-effort.js'
import { raceAbort } from '#src/common/race-abort.js'
import { createSerialQueue } from '#src/common/serial-queue.js'
import { UserError } from '#src/common/user-error.js'
import { formatMarkerText } from '#src/library/marker-text.js'
import { createShareSheet } from '#src/platform/share-sheet.js'
import { requireRecordingFile } from '#src/player/recording-file.js'
import { getMissingBytes, runCopyTask } from './copy-task.js'
import { createFileName } from './file-name.js'

// The receiving app can read a copy long after the share sheet has closed.
const COPY_LIFETIME_MS = 3_600_000
const PROGRESS_INTERVAL_MS = 250

export function createSharing (context) {
  const { clock, createId, diskSpace, fileSystem, markers, nativeModules, paths, recordings } = context
  const shareSheet = createShareSheet(nativeModules)
  const enqueue = createSerialQueue()
  const createdMsByCopyId = new Map()

  const getCopyDirectory = copyId => `${paths.shareDirectory}/${copyId}`

  async function removeCopy (copyId) {
    createdMsByCopyId.delete(copyId)
    await runBestEffort(`Removing shared copy ${copyId}`, () => fileSystem.remove(getCopyDirectory(copyId)))
  }

  /** Removes the copies of earlier launches, and those that are at least `minimumAgeMs` old. */
  async function removeCopies (minimumAgeMs) {
    for (const copyId of await fileSystem.listDirectory(paths.shareDirectory)) {
      const ageMs = clock.getEpochMs() - (createdMsByCopyId.get(copyId) ?? -Infinity)
      if (ageMs >= minimumAgeMs) await removeCopy(copyId)
    }
  }

  async function getTotalSize (filePaths) {
    const sizes = await Promise.all(filePaths.map(fileSystem.getSize))
    return sizes.reduce((sum, size) => sum + (size ?? 0), 0)
  }

  /** A native copy reports no progress, so the size of its output is polled. Returns a function that stops polling. */
  function pollProgress ({ outputPaths, sizeBytes, onProgress, signal }) {
    let isPolling = true
    const timerId = clock.setInterval(() => runBestEffort('Measuring a shared copy', async () => {
      const copiedBytes = await getTotalSize(outputPaths)
      if (isPolling && !signal?.aborted && copiedBytes < sizeBytes) onProgress?.(copiedBytes / sizeBytes)
    }), PROGRESS_INTERVAL_MS)

    return () => {
      isPolling = false
      clock.clearInterval(timerId)
    }
  }

  /** `files` is `[{ sourcePath, fileName }]`. Resolves with the paths of the copies. */
  async function createCopies ({ files, writeCopy, onProgress, signal }) {
    const sizeBytes = await getTotalSize(files.map(file => file.sourcePath))
    await removeCopies(await getMissingBytes(diskSpace, sizeBytes) > 0 ? 0 : COPY_LIFETIME_MS)

    // Each share has its own directory, because recordings can have the same name.
    const copyId = createId()
    const outputPaths = files.map(file => `${getCopyDirectory(copyId)}/${file.fileName}`)

    async function write () {
      createdMsByCopyId.set(copyId, clock.getEpochMs())
      await fileSystem.createDirectory(getCopyDirectory(copyId))
      for (const [index, { sourcePath }] of files.entries()) {
        await writeCopy(sourcePath, outputPaths[index])
        throwIfAborted(signal)
      }
    }

    const stopPolling = pollProgress({ outputPaths, sizeBytes, onProgress, signal })
    await runCopyTask(context, { action: 'share this recording', sizeBytes, signal, write, cleanUp: () => removeCopy(copyId) }).finally(stopPolling)
    return outputPaths
  }

  async function shareCopies ({ files, mimeType, writeCopy = fileSystem.copyFile, onProgress, signal }) {
    // A native copy cannot be interrupted. An abort rejects at once, and the copy is removed when it ends.
    const outputPaths = await raceAbort(enqueue(() => createCopies({ files, writeCopy, onProgress, signal })), signal)
    onProgress?.(1)
    await shareSheet.shareFiles({ paths: outputPaths, mimeType })
  }

  function shareRecordingCopy ({ recording, path }, options) {
    return shareCopies({ ...options, files: [{ sourcePath: path, fileName: createFileName(recording.name, '.m4a') }], mimeType: 'audio/mp4' })
  }

  function requireMarkers (recordingId) {
    const recordingMarkers = markers.listMarkers(recordingId)
    if (recordingMarkers.length === 0) throw new UserError('noMarkers', 'This recording has no markers to share.')
    return recordingMarkers
  }

  /** A plain copy: it holds no marker labels, which can be private. */
  async function shareFile (recordingId, { onProgress, signal } = {}) {
    await shareRecordingCopy(await requireRecordingFile(context, recordingId), { onProgress, signal })
  }

  async function shareWithChapters (recordingId, { onProgress, signal } = {}) {
    const source = await requireRecordingFile(context, recordingId)
    const chapters = requireMarkers(recordingId)
    const writeCopy = (sourcePath, outputPath) =>
      writeChapterCopy({ fileSystem, sourcePath, outputPath, title: source.recording.name, chapters, signal })
    await shareRecordingCopy(source, { writeCopy, onProgress, signal })
  }

  async function shareMarkersAsText (recordingId) {
    const text = formatMarkerText(requireMarkers(recordingId))
    await shareSheet.shareText({ subject: recordings.getRecording(recordingId).name, text })
  }

  /** Shares the captured files of a recording that could not be read. */
  function shareSegments ({ name, segmentPaths }) {
    const getSuffix = index => segmentPaths.length > 1 ? ` (part ${index + 1}).aac` : '.aac'
    const files = segmentPaths.map((sourcePath, index) => ({ sourcePath, fileName: createFileName(name, getSuffix(index)) }))
    return shareCopies({ files, mimeType: 'audio/aac' })
  }

  return {
    initialize: () => enqueue(() => removeCopies(COPY_LIFETIME_MS)),
    shareFile,
    shareWithChapters,
    shareMarkersAsText,
    shareSegments
  }
}
