/**
 * Runs a step whose failure must not fail its caller. Resolves with the result of `task`, or logs
 * the failure and resolves with undefined. `task` starts synchronously.
 */
export async function runBestEffort (description, task) {
  try {
    return await task()
  } catch (error) {
    console.warn(`${description} failed`, error)
  }
}
