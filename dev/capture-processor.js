// An AudioWorklet that posts its input as planar blocks. Messages queue, so a busy page loses no audio.

const RENDER_QUANTUM_FRAMES = 128
const BLOCK_FRAMES = 2048

class CaptureProcessor extends globalThis.AudioWorkletProcessor {
  frameCount = 0

  constructor ({ processorOptions: { channelCount } }) {
    super()
    this.samples = new Float32Array(BLOCK_FRAMES * channelCount)
  }

  process ([channels]) {
    channels.forEach((channel, channelIndex) => this.samples.set(channel, channelIndex * BLOCK_FRAMES + this.frameCount))
    this.frameCount = (this.frameCount + RENDER_QUANTUM_FRAMES) % BLOCK_FRAMES
    if (this.frameCount === 0) this.port.postMessage(this.samples)
    return true
  }
}

globalThis.registerProcessor('capture', CaptureProcessor)
