import { isRecorderBusy } from '#src/recorder/status.js'
import { isBackingOff } from './retry-policy.js'

const WAIT_REASON_BY_ACCOUNT_STATUS = {
  unconfigured: 'disconnected',
  disconnected: 'disconnected',
  connecting: 'disconnected',
  reconnectRequired: 'reconnect'
}

/** Returns why no job may run now, or null. */
export function getQueueWaitReason ({ accountStatus, connection, wifiOnly, recorderStatus }) {
  if (accountStatus !== 'connected') return WAIT_REASON_BY_ACCOUNT_STATUS[accountStatus]
  if (connection === 'offline') return 'offline'
  if (connection === 'cellular' && wifiOnly) return 'wifi'
  return isRecorderBusy(recorderStatus) ? 'recording' : null
}

/** Returns why a queued job may not run now, or null. */
export function getJobWaitReason (job, { queueWaitReason, isOpenInPlayer, nowEpochMs }) {
  if (job.state !== 'queued') return null
  if (job.needsConfirmation) return 'confirmation'
  if (queueWaitReason) return queueWaitReason
  if (job.isAutomatic && isOpenInPlayer(job.recordingId)) return 'playerOpen'
  return isBackingOff(job, nowEpochMs) ? 'backoff' : null
}
