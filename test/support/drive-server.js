// Starts the local Drive server for tests and benchmarks. dev/drive-server/server.js documents its API.

import { startDriveServer } from '#dev/drive-server/server.js'

/** Listens on a free port. With `clock`, tokens and upload sessions expire on that clock. The caller awaits `close()`. */
export function startTestDriveServer ({ clock, ...options } = {}) {
  return startDriveServer({ ...(clock && { getEpochMs: clock.getEpochMs }), ...options })
}
