export const selectCategories = state => state.categories.items

export const selectCategoryName = (state, categoryId) => selectCategories(state).find(category => category.id === categoryId)?.name ?? ''

export const selectRecordingCount = state => selectCategories(state).reduce((sum, category) => sum + category.recordingCount, 0)

/** The whole percent transferred of the active job, or null if no job for `recordingId` is active. */
export function selectTransferPercent ({ transfers: { progress } }, recordingId) {
  return progress?.recordingId === recordingId && progress.totalBytes > 0 ? Math.floor(100 * progress.bytesTransferred / progress.totalBytes) : null
}

/** The player's state, or null while it holds another recording: before `open` resolves, and under another Player. */
export const selectPlayerState = ({ player }, recordingId) => player.recordingId === recordingId ? player : null

export function selectPositionMs (state, { id, playbackPositionMs, durationMs }) {
  return Math.min(selectPlayerState(state, id)?.positionMs ?? playbackPositionMs, durationMs)
}
