import { formatBytes, formatTimeSpan } from '#src/common/format.js'

export const WAIT_MESSAGES = {
  offline: 'Waiting for a connection',
  wifi: 'Waiting for Wi-Fi',
  recording: 'Waiting for the recording to end',
  disconnected: 'Waiting for Drive to be connected',
  reconnect: 'Waiting for you to reconnect Drive',
  playerOpen: 'Starts when you leave the Player',
  confirmation: 'Waiting for you to confirm the account'
}

export function describeBackoff ({ nextAttemptEpochMs }, nowEpochMs) {
  return `Trying again in ${formatTimeSpan(Math.max(0, nextAttemptEpochMs - nowEpochMs))}`
}

/** Why a job that is neither active nor in backoff waits or failed. */
export function describeJobStatus ({ state, waitReason, errorMessage, direction, sizeBytes }) {
  if (state === 'failed') return errorMessage
  if (waitReason) return WAIT_MESSAGES[waitReason]
  return `${direction === 'upload' ? 'Upload' : 'Restore'} · ${sizeBytes > 0 ? formatBytes(sizeBytes) : 'markers'}`
}
