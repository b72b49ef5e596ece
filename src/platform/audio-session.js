import { runBestEffort } from '#src/common/best-effort.js'

/**
 * Adapter for the app's own native module, modules/audio-session.
 * An input is `{ id, type, name }`, where type is 'builtin', 'bluetooth' or 'wired'.
 */
export function createAudioSession ({ audioSession: nativeModule, audioSessionEvents }) {
  function subscribe (eventName, listener) {
    const subscription = audioSessionEvents.addListener(eventName, listener)
    return () => subscription.remove()
  }

  return {
    /** Resolves with the connected inputs. It never activates the session or stops other apps' audio. */
    listInputs: () => nativeModule.listInputs(),

    /** Requests routing to an input. The system can ignore the request; confirm with getCurrentInput. */
    prepareInput: ({ inputId, channelCount }) => nativeModule.prepareInput(inputId, channelCount),

    /** Resolves with the capturing input plus its hardware `sampleRate` and `channelCount`, or null. */
    getCurrentInput: () => nativeModule.getCurrentInput(),

    /** `purpose` is 'recording' or 'playback'. Resolves with false if a call or another app holds the audio. */
    acquireAudioFocus: purpose => nativeModule.acquireAudioFocus(purpose),

    /** Releases the audio focus and any routing that prepareInput requested. */
    releaseSession: () => nativeModule.releaseSession(),

    getAvailableBytes: () => nativeModule.getAvailableBytes(),
    syncFile: path => nativeModule.syncFile(path),

    /**
     * Delays suspension until `task` settles: a background task on iOS, a partial wake lock on Android.
     * `task` runs even if that request fails.
     */
    async runBackgroundTask (task) {
      const taskId = await runBestEffort('Beginning a background task', () => nativeModule.beginBackgroundTask())
      try {
        return await task()
      } finally {
        if (taskId !== undefined) await runBestEffort(`Ending background task ${taskId}`, () => nativeModule.endBackgroundTask(taskId))
      }
    },

    /** Resolves with 'record' once per use of the home-screen shortcut, and otherwise with null. */
    consumeShortcut: () => nativeModule.consumeShortcut(),

    /** The set of inputs or the current input changed. */
    onRouteChange: listener => subscribe('routeChange', listener),

    /** The listener receives `{ reason }`: 'call', 'otherApp', 'mediaServicesReset' or 'outputDisconnected'. */
    onInterruption: listener => subscribe('interruption', listener),

    /** A shortcut is ready for consumeShortcut. */
    onShortcut: listener => subscribe('shortcut', listener)
  }
}
