// Runs the jobs of kind 'restore'. A download resumes from its last synced range, and a job that is removed leaves no file.

import { formatBytes } from '#src/common/format.js'
import { UserError } from '#src/common/user-error.js'
import { RANGE_BYTES } from '#src/drive/download.js'
import { isLiveFile } from '#src/drive/files.js'
import { LOW_SPACE_BYTES } from '#src/recorder/storage-rules.js'
import { createRecordingImport } from './recording-import.js'

export function createDownloadHandler (dependencies) {
  const { driveClient, recordings, fileSystem, diskSpace, audioSession, paths } = dependencies
  const { importRecording } = createRecordingImport(dependencies)

  const getDownloadName = job => `${job.id}.m4a`
  const getDownloadPath = job => `${paths.downloadsDirectory}/${getDownloadName(job)}`

  /** Takes back a file whose import was interrupted between the move and the row's commit. */
  async function reclaimMovedFile (job) {
    const recordingPath = paths.resolvePath(paths.getRelativeRecordingPath(job.recordingId))
    const wasMoved = job.bytesTransferred === job.sizeBytes && await fileSystem.exists(recordingPath) && !recordings.getRecording(job.recordingId)
    if (wasMoved) await fileSystem.moveFile(recordingPath, getDownloadPath(job))
  }

  /** Resolves with the number of downloaded bytes that still belong to `audioFile`, whose content can change on Drive. */
  async function getResumeOffset (run, source, audioFile) {
    const job = run.getJob()
    await reclaimMovedFile(job)
    const storedBytes = await fileSystem.getSize(getDownloadPath(job)) ?? 0
    if (audioFile.md5Checksum === source.md5Checksum && storedBytes >= job.bytesTransferred) return job.bytesTransferred

    run.updateJob({ bytesTransferred: 0, sizeBytes: Number(audioFile.size), restoreSource: JSON.stringify({ ...source, md5Checksum: audioFile.md5Checksum }) })
    return 0
  }

  /** A restore must leave room to record. */
  async function assertFreeSpace (remainingBytes) {
    const missingBytes = remainingBytes + Math.min(remainingBytes, RANGE_BYTES) + LOW_SPACE_BYTES - await diskSpace.getAvailableBytes()
    if (remainingBytes > 0 && missingBytes > 0) throw new UserError('storageFull', `Not enough space on this phone. Free ${formatBytes(missingBytes)}.`)
  }

  async function runJob (run) {
    const { signal } = run
    const job = run.getJob()
    // The process died between the recording's commit and the job's removal.
    if (recordings.getRecording(job.recordingId)) return

    const source = JSON.parse(job.restoreSource)
    const audioFile = await driveClient.getFile(source.audioFileId, { signal })
    if (!isLiveFile(audioFile)) throw new UserError('removedFromDrive', 'This recording is no longer on Drive')

    const downloadPath = getDownloadPath(job)
    const startOffset = await getResumeOffset(run, source, audioFile)
    await assertFreeSpace(Number(audioFile.size) - startOffset)

    async function saveCheckpoint ({ offset }) {
      // After a power loss, the saved offset must not exceed the bytes on disk.
      await audioSession.syncFile(downloadPath)
      run.saveProgress(offset)
    }

    run.reportProgress(startOffset)
    await driveClient.download(audioFile, { outputPath: downloadPath, startOffset, onProgress: run.reportProgress, onCheckpoint: saveCheckpoint, signal })
    await importRecording({ source, downloadPath, signal })
  }

  async function discardJob (job) {
    await reclaimMovedFile(job)
    await fileSystem.remove(getDownloadPath(job))
  }

  /** Removes the temporary files that a process kill left, except the partial downloads of `jobs`. */
  async function removeOrphanedFiles (jobs) {
    const names = new Set(jobs.map(getDownloadName))
    for (const name of await fileSystem.listDirectory(paths.downloadsDirectory)) {
      if (!names.has(name)) await fileSystem.remove(`${paths.downloadsDirectory}/${name}`)
    }
  }

  return { runJob, discardJob, removeOrphanedFiles, failureMessage: 'Couldn’t save this recording on the phone' }
}
