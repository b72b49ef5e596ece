import { createProgressMeter } from '#src/upload/progress-meter.js'

/** Reports each `[timeMs, bytesTransferred]` of a 1000-byte job, and returns what was published. */
function reportSamples (samples) {
  const published = []
  let nowMs
  const reportProgress = createProgressMeter({
    job: { id: 'job', recordingId: 'recording', sizeBytes: 1000 },
    clock: { getMonotonicMs: () => nowMs },
    onProgress: progress => published.push(progress)
  })
  for (const [timeMs, bytesTransferred] of samples) {
    nowMs = timeMs
    reportProgress(bytesTransferred)
  }
  return published
}

test('the time left excludes the bytes of an earlier attempt', () => {
  expect(reportSamples([[0, 500], [2000, 600]]).at(-1).remainingMs).toBe(8000)
})

test('the time left is unknown during the first second', () => {
  expect(reportSamples([[0, 0], [999, 500]]).at(-1).remainingMs).toBeNull()
})

test('progress is published at most every 250 ms, and at the end', () => {
  expect(reportSamples([[0, 0], [249, 10], [250, 20], [251, 1000]]).map(progress => progress.bytesTransferred)).toEqual([0, 20, 1000])
})
