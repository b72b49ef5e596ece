export const BITRATE = 256_000
const FALLBACK_BITRATE = 128_000
const FALLBACK_SAMPLE_RATE = 44100

export function isSameFormat (first, second) {
  return first.sampleRate === second.sampleRate && first.channels === second.channels && first.bitrate === second.bitrate
}

/** Returns the formats to request, in order. The first one is what the settings ask for. */
export function listFormatCandidates ({ sampleRate, channels }) {
  const formats = [
    { sampleRate, channels, bitrate: BITRATE },
    { sampleRate: FALLBACK_SAMPLE_RATE, channels, bitrate: BITRATE },
    { sampleRate, channels: 1, bitrate: BITRATE },
    { sampleRate: FALLBACK_SAMPLE_RATE, channels: 1, bitrate: BITRATE },
    { sampleRate: FALLBACK_SAMPLE_RATE, channels: 1, bitrate: FALLBACK_BITRATE }
  ]
  return formats.filter((format, index) => formats.findIndex(other => isSameFormat(format, other)) === index)
}
