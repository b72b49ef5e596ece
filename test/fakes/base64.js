// Node 20 has Buffer and no Uint8Array base64 methods. Browsers have the opposite.
const { Buffer } = globalThis

export function encodeBase64 (bytes) {
  return Buffer ? Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64') : bytes.toBase64()
}

export function decodeBase64 (base64) {
  return Buffer ? Buffer.from(base64, 'base64') : Uint8Array.fromBase64(base64)
}
