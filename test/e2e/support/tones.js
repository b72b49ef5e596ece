const WAV_SAMPLE_RATE = 48000
const WAV_HEADER_BYTES = 44
const TONE_AMPLITUDE = 0.5
const WINDOW_MS = 20

function createWavHeader (dataBytes) {
  const header = Buffer.alloc(WAV_HEADER_BYTES)
  header.write('RIFF', 0)
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataBytes, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16) // Size of the format chunk
  header.writeUInt16LE(1, 20) // PCM
  header.writeUInt16LE(1, 22) // Channels
  header.writeUInt32LE(WAV_SAMPLE_RATE, 24)
  header.writeUInt32LE(WAV_SAMPLE_RATE * 2, 28) // Bytes per second
  header.writeUInt16LE(2, 32) // Bytes per sample frame
  header.writeUInt16LE(16, 34) // Bits per sample
  header.write('data', 36)
  header.writeUInt32LE(dataBytes, 40)
  return header
}

/** Returns a mono WAV file of `tones` (`{ startMs, endMs, frequencyHz }`) over a quiet hum, which is a room's noise floor. */
export function createToneWav ({ durationMs, tones }) {
  const samples = Int16Array.from({ length: durationMs * WAV_SAMPLE_RATE / 1000 }, (_, index) => {
    const timeMs = index * 1000 / WAV_SAMPLE_RATE
    const tone = tones.find(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs)
    const [frequencyHz, amplitude] = tone ? [tone.frequencyHz, TONE_AMPLITUDE] : [100, 0.002]
    return 32767 * amplitude * Math.sin(2 * Math.PI * frequencyHz * timeMs / 1000)
  })
  return Buffer.concat([createWavHeader(samples.byteLength), Buffer.from(samples.buffer)])
}

function measureAmplitude (samples, radiansPerSample) {
  const real = samples.reduce((sum, sample, index) => sum + sample * Math.cos(radiansPerSample * index), 0)
  const imaginary = samples.reduce((sum, sample, index) => sum + sample * Math.sin(radiansPerSample * index), 0)
  return 2 * Math.hypot(real, imaginary) / samples.length
}

/**
 * Returns the `{ startMs, endMs }` spans, to the nearest 20 ms, in which decoded audio holds a tone from createToneWav.
 * Gaps of up to `maxGapMs` are bridged, because a busy computer drops capture buffers.
 */
export function findToneSpans ({ samples, sampleRate }, frequencyHz, { maxGapMs = 100 } = {}) {
  const windowLength = sampleRate * WINDOW_MS / 1000
  const spans = []
  for (let offset = 0; offset + windowLength <= samples.length; offset += windowLength) {
    const amplitude = measureAmplitude(samples.subarray(offset, offset + windowLength), 2 * Math.PI * frequencyHz / sampleRate)
    if (amplitude < TONE_AMPLITUDE / 2) continue
    const startMs = offset * 1000 / sampleRate
    if (spans.length === 0 || startMs - spans.at(-1).endMs > maxGapMs) spans.push({ startMs })
    spans.at(-1).endMs = startMs + WINDOW_MS
  }
  return spans
}
