import { runBestEffort } from '#src/common/best-effort.js'

/**
 * iOS suspends an app in the background once its microphone stops. This asks the system to wait for
 * the asynchronous `task`, which runs exactly once even if that request fails.
 */
export async function runWithoutSuspension (audioSession, task) {
  let result
  await runBestEffort('Running a background task', () => audioSession.runBackgroundTask(() => (result = task())))
  return result ?? task()
}
