import { SILENCE_DB } from './microphone.js'

const OUTPUT_FORMAT_AAC_ADTS = 6

/**
 * The recorder half of react-native-nitro-sound.
 *
 * `engine.startCapture({ path, format, isAdts, writeBytes })` returns, or resolves with,
 * `{ getLevelDb, getCapturedMs?, stop, abort }`. `writeBytes(bytes)` appends and returns the count that fit.
 */
export function createFakeSoundRecorder ({ platform, clock, events, storage, engine, beforeWrite, getStartError, isSilenced }) {
  const isIos = platform === 'ios'
  const startCalls = []
  const activeRecordings = new Set()
  let isFormatRefused = () => false
  let startDelayMs = 0
  let isNextStopFailing = false

  function parseFormat (audioSet) {
    const iosValues = isIos ? audioSet : {}
    return {
      sampleRate: iosValues.AVSampleRateKeyIOS ?? audioSet.AudioSamplingRate ?? 48000,
      channels: iosValues.AVNumberOfChannelsKeyIOS ?? audioSet.AudioChannels ?? 2,
      bitrate: audioSet.AudioEncodingBitRate ?? 192000
    }
  }

  function createMethods ({ appProcess, getIntervalMs }) {
    let recording = null
    let lastUrl = 'recorder already stopped'
    let listener = null
    let timerId = null

    // Android measures the position on the wall clock.
    const getTimeMs = () => isIos ? clock.getMonotonicMs() : clock.getEpochMs()
    const stopTimer = () => clock.clearInterval(timerId)

    function startTimer () {
      stopTimer()
      timerId = clock.setInterval(emitProgress, getIntervalMs())
    }

    function emitProgress () {
      if (recording === null) return listener?.({ isRecording: true, currentPosition: 0, currentMetering: 0, recordSecs: 0 })
      // iOS reports the audio that it has captured.
      const capturedMs = isIos ? recording.capture?.getCapturedMs?.() : undefined
      const positionMs = recording.elapsedMs + (capturedMs ?? getTimeMs() - recording.startMs)
      const levelDb = isSilenced() ? SILENCE_DB : recording.capture?.getLevelDb()
      listener?.({ isRecording: true, currentPosition: positionMs, currentMetering: recording.isMetering ? levelDb : 0, recordSecs: positionMs })
    }

    async function beginCapture (target) {
      const { path, format, isAdts } = target
      // A deleted file keeps accepting writes, as an open descriptor does.
      const writeBytes = bytes => storage.exists(path) ? storage.writeRange(path, storage.getSize(path), bytes) : bytes.length
      const capture = await engine.startCapture({ path, format, isAdts, writeBytes })
      appProcess.onKill(() => {
        if (target.capture === capture || target.capture === undefined) capture.abort()
        activeRecordings.delete(target)
      })
      if (!appProcess.isAlive()) return
      Object.assign(target, { capture, startMs: getTimeMs() })
      activeRecordings.add(target)
      startTimer()
    }

    async function endCapture () {
      stopTimer()
      if (!activeRecordings.delete(recording)) return
      const { capture } = recording
      Object.assign(recording, { capture: null, elapsedMs: recording.elapsedMs + getTimeMs() - recording.startMs })
      await capture.stop()
    }

    appProcess.onKill(stopTimer)
    // iOS stops the recorder and its timer without an event. Android keeps recording silence.
    appProcess.subscribe(events, 'audioInterrupted', () => {
      if (!isIos || !activeRecordings.has(recording)) return
      recording.wasInterrupted = true
      endCapture()
    })

    const asyncMethods = {
      async startRecorder (path, audioSet = {}, isMetering = false) {
        const format = parseFormat(audioSet)
        startCalls.push({ path, audioSet, format })
        if (startDelayMs > 0) await new Promise(resolve => appProcess.clock.setTimeout(resolve, startDelayMs))
        // Android replaces a running recorder without stopping it.
        if (isIos) await endCapture()
        beforeWrite()
        // A failed start leaves this empty file behind.
        storage.createFile(path)
        const errorMessage = getStartError() ?? (isFormatRefused(format) ? 'Failed to prepare recorder' : null)
        if (errorMessage !== null) throw new Error(errorMessage)

        const isAdts = isIos ? path.endsWith('.aac') : audioSet.OutputFormatAndroid === OUTPUT_FORMAT_AAC_ADTS
        recording = { path, format, isAdts, isMetering, elapsedMs: 0 }
        await beginCapture(recording)
        return `file://${path}`
      },

      async pauseRecorder () {
        if (isIos && !activeRecordings.has(recording)) throw new Error('Recorder is not recording')
        await endCapture()
        return 'Recorder paused'
      },

      async resumeRecorder () {
        if (isIos && (recording === null || activeRecordings.has(recording))) throw new Error('Recorder is already recording')
        if (recording === null) startTimer()
        // iOS ignores the result of record(), and restarts an interrupted file from its beginning.
        else if (!activeRecordings.has(recording) && !(isIos && getStartError() !== null)) {
          if (recording.wasInterrupted) {
            storage.createFile(recording.path)
            Object.assign(recording, { wasInterrupted: false, elapsedMs: 0 })
          }
          await beginCapture(recording)
        }
        return 'Recorder resumed'
      },

      async stopRecorder () {
        stopTimer()
        if (recording === null) return lastUrl
        const { path } = recording
        await endCapture()
        recording = null
        if (!isIos && (isNextStopFailing || storage.getSize(path) === 0)) {
          isNextStopFailing = false
          startTimer()
          throw new Error('stop failed.')
        }
        lastUrl = `file://${path}`
        return lastUrl
      }
    }

    return {
      ...appProcess.bindModule(asyncMethods),
      addRecordBackListener (newListener) { listener = newListener },
      removeRecordBackListener () { listener = null }
    }
  }

  return {
    createMethods,
    isCapturing: () => activeRecordings.size > 0,
    /** `{ path, audioSet, format }` for each startRecorder call, including failed ones. */
    startCalls,
    /** startRecorder rejects each `{ sampleRate, channels, bitrate }` for which `predicate` returns true. */
    refuseFormat (predicate) { isFormatRefused = predicate },
    /** startRecorder takes this long on the clock. The default is 0, so that tests can await it. */
    setStartDelayMs (delayMs) { startDelayMs = delayMs },
    /** On Android, the next stopRecorder rejects and leaves the progress timer running. So does a stop before any audio. */
    failNextStop () { isNextStopFailing = true }
  }
}
