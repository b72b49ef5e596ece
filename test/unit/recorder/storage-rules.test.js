import { getNextLimit, hasSpaceToRecord, MAX_CAPTURED_BYTES, MAX_DURATION_MS } from '#src/recorder/storage-rules.js'

const USAGE = { availableBytes: 500e9, pendingBytes: 0, capturedBytes: 0, positionMs: 0, bitrate: 256000 }

test.each([
  ['ample space', {}, { reason: 'length', remainingMs: MAX_DURATION_MS }],
  ['unknown space', { availableBytes: undefined }, { reason: 'length', remainingMs: MAX_DURATION_MS }],
  ['one byte over 20 MB', { availableBytes: 20e6 + 1 }, { reason: 'storage', remainingMs: 1 }],
  ['exactly 20 MB', { availableBytes: 20e6 }, { reason: 'storage', remainingMs: 0 }],
  ['pending bytes that use the rest', { availableBytes: 320e6, pendingBytes: 300e6 }, { reason: 'storage', remainingMs: 0 }],
  ['a clamped bitrate', { availableBytes: 44e6, bitrate: 96000 }, { reason: 'storage', remainingMs: 1_000_000 }],
  ['18 hours', { positionMs: MAX_DURATION_MS }, { reason: 'length', remainingMs: 0 }],
  ['the offset limit before 18 hours', { capturedBytes: MAX_CAPTURED_BYTES }, { reason: 'length', remainingMs: 0 }]
])('getNextLimit with %s', (description, usage, expectedLimit) => {
  expect(getNextLimit({ ...USAGE, ...usage })).toEqual(expectedLimit)
})

test.each([[20.1e6, false], [20.32e6, true]])('hasSpaceToRecord with %i bytes is %s', (availableBytes, hasSpace) => {
  expect(hasSpaceToRecord({ availableBytes, bitrate: 256000 })).toBe(hasSpace)
})
