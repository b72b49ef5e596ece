import { createHash } from 'node:crypto'
import { demuxFrames, toBinary, toBytes } from '#test/support/audio-files.js'

function summarizeFrames (frames) {
  return { frameCount: frames.length, digest: frames.reduce((hash, frame) => hash.update(frame), createHash('md5')).digest('hex') }
}

/** Asserts that an independent demuxer finds exactly `expectedFrames` in the recording's file. */
export async function expectFrames (app, recording, expectedFrames = app.device.microphone.getCapturedFrames()) {
  const frames = await demuxFrames(toBinary(app.device.storage.readFile(app.getPath(recording))))
  expect(summarizeFrames(frames.map(toBytes))).toEqual(summarizeFrames(expectedFrames))
}

/** Matches a time within 50 ms. A segment ends on a frame boundary, up to 24 ms before the timer. */
export const closeToMs = expectedMs => expect.closeTo(expectedMs, -2)

/** For tests that provoke a logged failure. Returns the spy. */
export const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => {})

/** Makes the database reject the statements that match `pattern`, until the returned spy is restored. */
export function failStatements ({ database }, pattern) {
  const { execute } = database
  return jest.spyOn(database, 'execute').mockImplementation((sql, parameters) => {
    if (pattern.test(sql)) throw new Error('disk I/O error')
    return execute(sql, parameters)
  })
}
