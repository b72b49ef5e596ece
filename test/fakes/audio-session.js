const BUILT_IN_INPUT = { id: 'builtin', type: 'builtin', name: 'Built-in microphone', sampleRate: 48000, channelCount: 2 }
const INPUT_DEFAULTS = {
  bluetooth: { name: 'Bluetooth headset', sampleRate: 16000, channelCount: 1 },
  wired: { name: 'Headset microphone', sampleRate: 48000, channelCount: 1 }
}

/**
 * The system's audio routing and interruptions, and the stand-in for modules/audio-session.
 * The sound fakes listen to 'audioInterrupted' and 'outputDisconnected' on `events`.
 */
export function createFakeAudio ({ platform, clock, events, storage, isCapturing, isPlaying }) {
  const isIos = platform === 'ios'
  const backgroundTaskIds = new Set()
  let inputs = [BUILT_IN_INPUT]
  let preferredInputId = null
  let isRoutingFailing = false
  let focusPurpose = null
  let interruptionReason = null
  let pendingShortcut = null
  let lastTaskId = 0

  function selectInput () {
    const preferredInput = isRoutingFailing ? undefined : inputs.find(input => input.id === preferredInputId)
    const wiredInput = inputs.findLast(input => input.type === 'wired')
    // iOS defaults to the input that connected last. Android cannot select the built-in input over a wired one.
    if (isIos) return preferredInput ?? (isRoutingFailing ? BUILT_IN_INPUT : inputs.at(-1))
    return preferredInput?.type === 'bluetooth' ? preferredInput : wiredInput ?? BUILT_IN_INPUT
  }

  function interruptAudio ({ reason, systemEventName, eventDelayMs = 0 }) {
    const isAppAffected = focusPurpose !== null || isCapturing() || (isIos && isPlaying())
    events.emit(systemEventName)
    if (!isAppAffected) return
    const notifyApp = () => events.emit('interruption', { reason })
    if (eventDelayMs === 0) notifyApp()
    else clock.setTimeout(notifyApp, eventDelayMs)
  }

  function beginInterruption (reason, options) {
    interruptionReason = reason
    interruptAudio({ reason, systemEventName: 'audioInterrupted', ...options })
    focusPurpose = null
  }

  function releaseSession () {
    focusPurpose = null
    preferredInputId = null
  }

  const nativeMethods = {
    listInputs: () => inputs.map(({ id, type, name }) => ({ id, type, name })),
    getCurrentInput: () => isCapturing() || (isIos && preferredInputId !== null) ? { ...selectInput() } : null,
    getAvailableBytes: storage.getAvailableBytes,
    releaseSession,
    prepareInput (inputId) { preferredInputId = inputId },
    endBackgroundTask (taskId) { backgroundTaskIds.delete(taskId) },

    acquireAudioFocus (purpose) {
      if (interruptionReason === 'call') return false
      interruptionReason = null
      focusPurpose = purpose
      return true
    },

    syncFile (path) {
      if (storage.getSize(path) === null) throw new Error(`Cannot open ${path}`)
      storage.syncedPaths.push(path)
    },

    beginBackgroundTask () {
      backgroundTaskIds.add(++lastTaskId)
      return lastTaskId
    },

    consumeShortcut () {
      const shortcut = pendingShortcut
      pendingShortcut = null
      return shortcut
    }
  }

  return {
    /** Connects a 'bluetooth' or 'wired' input and returns its id. On iOS this resets the app's preferred input. */
    connectInput ({ type = 'bluetooth', id = type, ...fields } = {}) {
      inputs = [...inputs.filter(input => input.id !== id), { id, type, ...INPUT_DEFAULTS[type], ...fields }]
      if (isIos) preferredInputId = null
      events.emit('routeChange')
      return id
    },

    /** Disconnects the input with that id, by default the last one connected. Capture continues on another input. */
    disconnectInput (inputId = inputs.at(-1).id) {
      inputs = inputs.filter(input => input === BUILT_IN_INPUT || input.id !== inputId)
      events.emit('routeChange')
    },

    /** While routing fails, prepareInput resolves and has no effect. */
    failRouting (isFailing = true) { isRoutingFailing = isFailing },

    /** `options.eventDelayMs` delays the module's event, so that the sound library can report first. */
    startCall: options => beginInterruption('call', options),
    endCall () { interruptionReason = null },
    /** The other app holds the audio until this one acquires the focus again. */
    interruptByOtherApp: options => beginInterruption('otherApp', options),
    resetMediaServices: options => beginInterruption('mediaServicesReset', options),
    unplugHeadphones: options => interruptAudio({ reason: 'outputDisconnected', systemEventName: 'outputDisconnected', ...options }),

    /** Works with or without a running process. */
    pressShortcut () {
      pendingShortcut = 'record'
      events.emit('shortcut')
    },

    /** The input that a capture uses or would use. */
    getCurrentInput: selectInput,
    /** 'recording', 'playback' or null. */
    getFocusPurpose: () => focusPurpose,
    getBackgroundTaskCount: () => backgroundTaskIds.size,
    isCallActive: () => interruptionReason === 'call',
    isInterrupted: () => interruptionReason !== null,

    createModules (appProcess) {
      appProcess.onKill(() => {
        releaseSession()
        backgroundTaskIds.clear()
      })

      return {
        audioSession: appProcess.bindModule(nativeMethods),
        audioSessionEvents: { addListener: (eventName, listener) => appProcess.subscribe(events, eventName, listener) }
      }
    }
  }
}
