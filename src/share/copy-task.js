// Shared by the operations that write a copy of stored audio: Share and Save clip.

import { isAbortError, throwIfAborted } from '#src/common/abort.js'
import { formatBytes } from '#src/common/format.js'
import { UserError } from '#src/common/user-error.js'
import { RESERVED_BYTES } from '#src/recorder/storage-rules.js'

/** Returns the bytes to free before `sizeBytes` can be written without using the reserve. */
export async function getMissingBytes (diskSpace, sizeBytes) {
  return Math.max(0, sizeBytes + RESERVED_BYTES - await diskSpace.getAvailableBytes())
}

/**
 * Checks the free space, then runs `write` as a background task. After a failure or an abort, it runs
 * `cleanUp` and rejects with an AbortError, UserError 'storageFull' or UserError 'copyFailed'.
 * `action` completes the messages, as in "share this recording".
 */
export async function runCopyTask ({ audioSession, diskSpace }, { action, sizeBytes, signal, write, cleanUp }) {
  async function requireSpace () {
    const missingBytes = await getMissingBytes(diskSpace, sizeBytes)
    if (missingBytes > 0) {
      throw new UserError('storageFull', `There is not enough space to ${action}. Free up ${formatBytes(missingBytes)} and try again.`)
    }
  }

  await requireSpace()
  try {
    throwIfAborted(signal)
    return await audioSession.runBackgroundTask(write)
  } catch (error) {
    await cleanUp()
    if (isAbortError(error)) throw error
    // react-native-fs has no reliable error codes, so a second check identifies a disk that filled meanwhile.
    await requireSpace()
    throw new UserError('copyFailed', `Could not ${action}. Try again.`, { cause: error })
  }
}
