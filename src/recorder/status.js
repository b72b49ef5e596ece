/** After a failed save the microphone is off, and the recorder can stay in that status indefinitely. */
export const isRecorderBusy = status => status !== 'idle' && status !== 'saveFailed'
