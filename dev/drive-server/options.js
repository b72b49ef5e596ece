export const CHUNK_GRANULARITY_BYTES = 256 * 1024

export const DEFAULT_OPTIONS = {
  // The time source for tokens, upload sessions, createdTime and nameSearchLagMs.
  getEpochMs: Date.now,
  accessTokenLifetimeMs: 3599 * 1000,
  sessionLifetimeMs: 7 * 24 * 3600 * 1000,
  // The limit of each account; null means unlimited. With isFull, other files occupy all remaining space.
  quotaBytes: 15 * 1024 ** 3,
  isFull: false,

  // Both apply to each request, in real time. The latency delays the response, so it is a round-trip time.
  bandwidthBitsPerSecond: Infinity,
  latencyMs: 0,
  // With false, uploads keep only their size and MD5, so that a memory benchmark measures the client alone.
  isContentStored: true,

  // Listings: the cap on pageSize, and whether an empty page precedes each page.
  maxPageSize: 1000,
  hasEmptyPages: false,

  // Google does not document the behaviours below, so a client must work with every value.

  // The request of a resumable upload that reports each error: 'initiation', 'chunk' or 'completion'.
  quotaErrorStage: 'initiation',
  idConflictStage: 'initiation',
  missingParentStage: 'initiation',
  // 200 or 201.
  completionStatus: 200,
  // 404 or 410.
  expiredSessionStatus: 404,
  isCompletedSessionRetained: true,
  // Whether a request to a session URI fails with 401 when it carries an invalid token.
  isSessionTokenChecked: false,
  // With false, the excess over a multiple of 256 KiB is discarded instead.
  isUnalignedChunkRejected: true,
  // The stored part of an interrupted chunk is a multiple of this.
  commitGranularityBytes: CHUNK_GRANULARITY_BYTES,
  // How long a new file is missing from queries that have a name term.
  nameSearchLagMs: 0,
  isNonAsciiCaseIgnored: true,
  isDeletedIdReusable: false,
  isDownloadRangeIgnored: false,
  isRootReadable: false,
  // Whether a file is visible only to the OAuth client that created it.
  isVisibilityPerClient: false,
  isFileAccessLostOnRevoke: false
}

export function assignOptions (options, overrides) {
  const unknownName = Object.keys(overrides).find(name => !(name in DEFAULT_OPTIONS))
  if (unknownName) throw new Error(`Unknown Drive server option "${unknownName}"`)
  return Object.assign(options, overrides)
}
