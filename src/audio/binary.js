/** Big-endian integers in binary strings. */

export function encodeUint16 (value) {
  return String.fromCharCode((value >>> 8) & 0xff, value & 0xff)
}

export function encodeUint32 (value) {
  return String.fromCharCode(value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff)
}

export function encodeUint64 (value) {
  return encodeUint32(Math.floor(value / 2 ** 32)) + encodeUint32(value)
}

export function encodeUint32List (values) {
  return values.map(encodeUint32).join('')
}

export function createZeroBytes (length) {
  return '\0'.repeat(length)
}

export function readUint16 (data, index) {
  return (data.charCodeAt(index) << 8) | data.charCodeAt(index + 1)
}

export function readUint32 (data, index) {
  return readUint16(data, index) * 2 ** 16 + readUint16(data, index + 2)
}

export function readUint64 (data, index) {
  return readUint32(data, index) * 2 ** 32 + readUint32(data, index + 4)
}
