import { runBestEffort } from '#src/common/best-effort.js'
import { getUserMessage } from '#src/common/user-error.js'
import { PROBLEMS } from './messages.js'

/** Starts a recording for the home-screen shortcut. Returns a function that handles a shortcut that launched the app. */
export function connectShortcut ({ recorder, audioSession, appState, events }) {
  async function handleShortcut () {
    // Neither platform can start the microphone in the background, so the shortcut stays pending.
    if (!appState.isActive()) return
    if (await runBestEffort('Reading the shortcut', audioSession.consumeShortcut) !== 'record') return

    try {
      await recorder.start()
    } catch (error) {
      if (error.code === 'microphoneDenied') events.emit('microphoneDenied')
      else events.emit('notice', { message: getUserMessage(error, PROBLEMS.startFailed.message), tone: 'error' })
    }
  }

  audioSession.onShortcut(handleShortcut)
  appState.onForeground(handleShortcut)
  return handleShortcut
}
