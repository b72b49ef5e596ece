import { decodeLevel } from '#src/audio/levels.js'
import { createFileSystem } from '#src/platform/file-system.js'
import { createLevelTrack, readSavedLevels } from '#src/recorder/level-track.js'
import { createFakeFileSystem } from '#test/fakes/file-system.js'

const decodeLevels = levels => Array.from(levels, level => decodeLevel(level.charCodeAt(0)))

let file
let track

beforeEach(() => {
  const fileSystem = createFileSystem({ fileSystem: createFakeFileSystem() })
  file = { fileSystem, path: `${fileSystem.documentsDirectory}/levels.bin` }
  track = createLevelTrack(file)
})

test('a late event fills the index that it skipped', () => {
  track.addLevel(99, -10)
  track.addLevel(201, -20)
  expect(decodeLevels(track.getLevels())).toEqual([-10, -20, -20])
})

test('a longer gap stays missing', () => {
  track.addLevel(0, -10)
  track.addLevel(400, -20)
  expect(decodeLevels(track.getLevels())).toEqual([-10, null, null, null, -20])
})

test('two levels at one index keep the louder', () => {
  track.addLevel(0, -10)
  track.addLevel(50, -20)
  expect(decodeLevels(track.getLevels())).toEqual([-10])
})

test('levels after a truncation replace the dropped ones in the file', async () => {
  track.addLevel(200, -10)
  await track.saveLevels()
  track.truncate(100)
  track.addLevel(200, -30)
  await track.saveLevels()
  expect(decodeLevels(await readSavedLevels(file))).toEqual([-10, -30, -30])
})

test('a failed write is repeated by the next one', async () => {
  track.addLevel(0, -10)
  jest.spyOn(file.fileSystem, 'writeBinary').mockRejectedValueOnce(new Error('ENOSPC'))
  await expect(track.saveLevels()).rejects.toThrow('ENOSPC')
  track.addLevel(100, -20)
  await track.saveLevels()
  expect(decodeLevels(await readSavedLevels(file))).toEqual([-10, -20])
})

test('a track that was never saved reads as empty', async () => {
  expect(await readSavedLevels(file)).toBe('')
})
