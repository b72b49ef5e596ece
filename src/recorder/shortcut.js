import { runBestEffort } from '#src/common/best-effort.js'

/** Starts a recording for the home-screen shortcut. Returns a function that handles a shortcut that launched the app. */
export function connectShortcut ({ startRecording, audioSession, appState }) {
  async function handleShortcut () {
    // Neither platform can start the microphone in the background, so the shortcut stays pending.
    if (!appState.isActive()) return
    if (await runBestEffort('Reading the shortcut', audioSession.consumeShortcut) === 'record') await startRecording()
  }

  audioSession.onShortcut(handleShortcut)
  appState.onForeground(handleShortcut)
  return handleShortcut
}
