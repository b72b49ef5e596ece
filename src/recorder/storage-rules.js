// Pure rules for free space and recording length.

export const LOW_SPACE_BYTES = 100_000_000
export const RESERVED_BYTES = 20_000_000
export const MAX_DURATION_MS = 18 * 3_600_000
export const WARNING_REMAINING_MS = 10 * 60_000

// react-native-fs takes 32-bit offsets. The margin covers the sample table and a late check.
export const MAX_CAPTURED_BYTES = 2 ** 31 - 32 * 2 ** 20

// With less time left, a segment would be stopped by its first storage check.
const MIN_START_REMAINING_MS = 5000

const getBytesPerMs = bitrate => bitrate / 8000

/**
 * The recording time until only RESERVED_BYTES are free. Audio is stored twice until Stop, and
 * `pendingBytes` are the captured bytes that the remuxer has yet to copy.
 */
export function getStorageRemainingMs ({ availableBytes, pendingBytes = 0, bitrate }) {
  return Math.max(0, Math.ceil((availableBytes - pendingBytes - RESERVED_BYTES) / (2 * getBytesPerMs(bitrate))))
}

export function hasSpaceToRecord (usage) {
  return getStorageRemainingMs(usage) >= MIN_START_REMAINING_MS
}

/**
 * Returns `{ reason, remainingMs }` for the limit that the capture reaches first: 'storage' or 'length'.
 * An undefined `availableBytes` means that the free space is unknown.
 */
export function getNextLimit ({ availableBytes, pendingBytes, capturedBytes, positionMs, bitrate }) {
  const offsetRemainingMs = (MAX_CAPTURED_BYTES - capturedBytes) / getBytesPerMs(bitrate)
  const lengthRemainingMs = Math.max(0, Math.ceil(Math.min(MAX_DURATION_MS - positionMs, offsetRemainingMs)))
  const storageRemainingMs = availableBytes === undefined ? Infinity : getStorageRemainingMs({ availableBytes, pendingBytes, bitrate })

  return storageRemainingMs < lengthRemainingMs
    ? { reason: 'storage', remainingMs: storageRemainingMs }
    : { reason: 'length', remainingMs: lengthRemainingMs }
}
