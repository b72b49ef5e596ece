const LOOP_SECONDS = 23

/** A voice-like hum: syllables of varying loudness in phrases, separated by pauses at a low noise floor. */
function computeSample (seconds) {
  const phraseGain = Math.sqrt(Math.max(Math.sin(seconds * 1.1) + 0.4 * Math.sin(seconds * 0.47) + 0.6, 0))
  const syllableGain = Math.abs(Math.sin(seconds * 11) * (0.65 + 0.35 * Math.sin(seconds * 3.7)))
  const phase = 2 * Math.PI * (160 * seconds + 3 * Math.sin(seconds * 2))
  const voice = Math.sin(phase) + 0.5 * Math.sin(2 * phase) + 0.25 * Math.sin(3 * phase)
  return 0.2 * phraseGain * syllableGain * voice + 0.003 * (Math.random() - 0.5)
}

let samples

/** Returns a started audio node for a computer without a microphone. */
export function startGeneratedSignal (audioContext) {
  const sampleRate = 16000
  samples ??= Float32Array.from({ length: LOOP_SECONDS * sampleRate }, (_, index) => computeSample(index / sampleRate))
  const buffer = new AudioBuffer({ length: samples.length, sampleRate })
  buffer.copyToChannel(samples, 0)
  const node = new AudioBufferSourceNode(audioContext, { buffer, loop: true })
  node.start()
  return node
}
