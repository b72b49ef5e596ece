import { runBestEffort } from '#src/common/best-effort.js'

// Values of react-native-nitro-sound's AudioSourceAndroidType, OutputFormatAndroidType and AudioEncoderAndroidType.
const AUDIO_SOURCE_MIC = 1
const OUTPUT_FORMAT_AAC_ADTS = 6
const AUDIO_ENCODER_AAC = 3

function createAudioSet ({ sampleRate, channels, bitrate }) {
  return {
    AudioEncodingBitRate: bitrate,
    AudioSamplingRate: sampleRate,
    AudioChannels: channels,
    AVSampleRateKeyIOS: sampleRate,
    AVNumberOfChannelsKeyIOS: channels,
    AudioSourceAndroid: AUDIO_SOURCE_MIC,
    OutputFormatAndroid: OUTPUT_FORMAT_AAC_ADTS,
    AudioEncoderAndroid: AUDIO_ENCODER_AAC
  }
}

/**
 * Adapter for react-native-nitro-sound's recorder, which writes AAC as ADTS. It has no pause, because
 * a resume after an interruption overwrites the file on iOS. The caller serializes `start` and `stop`.
 */
export function createSoundRecorder ({ createSound, platformName }) {
  const sound = createSound()
  const isIos = platformName === 'ios'
  let levelListener = null
  let capturedMs = 0

  // Registered once, because iOS reads the listener on another thread without a lock.
  sound.addRecordBackListener(({ currentMetering, currentPosition }) => {
    if (isIos) capturedMs = currentPosition
    levelListener?.(currentMetering)
  })

  /** Never rejects: the native recorder is released even when stopping it fails. */
  async function stop () {
    levelListener = null
    // Android rejects if nothing was captured yet, and only a second call then cancels its progress timer.
    await runBestEffort('stopRecorder', () => sound.stopRecorder().catch(() => sound.stopRecorder()))
  }

  return {
    /** Android meters the peak. iOS meters the average power, which cannot reveal clipping. */
    hasPeakMetering: !isIos,

    /** Time without progress that means a dead capture. iOS soon suspends a background app whose audio has stopped. */
    stallTimeoutMs: isIos ? 5000 : 10_000,

    /**
     * The recorder's own position on iOS, which advances while audio is buffered and not yet in the file.
     * It is always 0 on Android, which writes each frame at once and derives its position from the wall clock.
     */
    getCapturedMs: () => capturedMs,

    /** `path` ends in `.aac`, which selects ADTS on iOS. `onLevel` receives dBFS. A failed start can leave a file. */
    async start ({ path, format, levelIntervalMs, onLevel }) {
      sound.setSubscriptionDuration(levelIntervalMs / 1000)
      levelListener = onLevel
      capturedMs = 0
      try {
        await sound.startRecorder(path, createAudioSet(format), true)
      } catch (error) {
        await stop()
        throw error
      }
    },

    stop
  }
}
