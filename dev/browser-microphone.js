import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output, Quality } from 'mediabunny'
import { SILENCE_DB } from '#test/fakes/microphone.js'
import captureProcessorUrl from './capture-processor.js?url'
import { startGeneratedSignal } from './generated-signal.js'

const RAW_AUDIO = { echoCancellation: false, noiseSuppression: false, autoGainControl: false }

// Chromium decodes AAC but cannot encode it.
registerAacEncoder()

async function openInput (audioContext) {
  try {
    const mediaStream = await navigator.mediaDevices.getUserMedia({ audio: RAW_AUDIO })
    const close = () => mediaStream.getTracks().forEach(track => track.stop())
    return { node: new MediaStreamAudioSourceNode(audioContext, { mediaStream }), close }
  } catch (error) {
    console.info(`Recording a generated signal, because no microphone is available (${error.name}).`)
    return { node: startGeneratedSignal(audioContext), close () {} }
  }
}

async function startEncoder ({ format, writeBytes }) {
  const output = new Output({ format: new AdtsOutputFormat({ onFrame: writeBytes }), target: new NullTarget() })
  const source = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate: format.bitrate }) })
  output.addAudioTrack(source)
  await output.start()

  let queue = Promise.resolve()
  let nextTimestamp = 0

  return {
    encodeSamples (data) {
      const sample = new AudioSample({ data, format: 'f32-planar', numberOfChannels: format.channels, sampleRate: format.sampleRate, timestamp: nextTimestamp })
      nextTimestamp += sample.duration
      queue = queue.then(() => source.add(sample)).finally(() => sample.close())
    },
    finish: () => queue.then(() => output.finalize())
  }
}

function measurePeakDb (samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
  return Math.max(20 * Math.log10(Math.min(peak, 1)), SILENCE_DB)
}

/** A capture engine for the fake recorder: the computer's microphone, encoded as AAC in ADTS frames. */
export const browserMicrophone = {
  async startCapture ({ format, writeBytes }) {
    const audioContext = new AudioContext({ sampleRate: format.sampleRate })
    const [encoder] = await Promise.all([startEncoder({ format, writeBytes }), audioContext.audioWorklet.addModule(captureProcessorUrl)])
    const input = await openInput(audioContext)
    const processor = new AudioWorkletNode(audioContext, 'capture', {
      numberOfOutputs: 0,
      channelCount: format.channels,
      channelCountMode: 'explicit',
      processorOptions: { channelCount: format.channels }
    })
    let levelDb = SILENCE_DB

    input.node.connect(processor)
    // The app's position starts when this resolves, so it waits for the first samples.
    await new Promise(resolve => {
      processor.port.onmessage = ({ data }) => {
        levelDb = measurePeakDb(data)
        encoder.encodeSamples(data)
        resolve()
      }
    })

    async function closeInput () {
      input.close()
      await audioContext.close()
      processor.port.onmessage = null
    }

    return { getLevelDb: () => levelDb, stop: () => closeInput().then(encoder.finish), abort: closeInput }
  }
}
