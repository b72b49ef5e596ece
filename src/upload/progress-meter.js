const REPORT_INTERVAL_MS = 250
// A shorter measurement mostly shows how fast the socket buffer fills.
const MIN_MEASUREMENT_MS = 1000

/** Returns `reportProgress(bytesTransferred)`, which calls `onProgress` at a limited rate with the time left at this run's mean speed. */
export function createProgressMeter ({ job, clock, onProgress }) {
  let firstSample = null
  let lastReportMs = -Infinity

  return function reportProgress (bytesTransferred, { isCheckpoint = false } = {}) {
    const nowMs = clock.getMonotonicMs()
    if (!firstSample || bytesTransferred < firstSample.bytesTransferred) firstSample = { timeMs: nowMs, bytesTransferred }

    const totalBytes = Math.max(job.sizeBytes, bytesTransferred)
    // An empty file has no fraction to show.
    if (totalBytes === 0) return
    if (!isCheckpoint && bytesTransferred < totalBytes && nowMs - lastReportMs < REPORT_INTERVAL_MS) return
    lastReportMs = nowMs

    const elapsedMs = nowMs - firstSample.timeMs
    const bytesPerMs = elapsedMs >= MIN_MEASUREMENT_MS ? (bytesTransferred - firstSample.bytesTransferred) / elapsedMs : 0
    const remainingMs = bytesPerMs > 0 ? Math.round((totalBytes - bytesTransferred) / bytesPerMs) : null
    onProgress({ jobId: job.id, recordingId: job.recordingId, bytesTransferred, totalBytes, remainingMs })
  }
}
