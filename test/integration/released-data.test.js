// test/fixtures/1.0.0 is a documents directory that version 1.0.0 wrote. Every later version must open it whole.

import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { encodeLevel } from '#src/audio/levels.js'
import { createServices } from '#src/services.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { demuxFrames } from '#test/support/audio-files.js'
import { config } from '../../config.js'

const FIXTURE_DIRECTORY = 'test/fixtures/1.0.0'
const RECORDING_ID = '17156075-0000-4000-8000-000000000005'

let device, services

beforeEach(async () => {
  device = await createFakeDevice()
  for (const relativePath of readdirSync(FIXTURE_DIRECTORY, { recursive: true })) {
    const path = join(FIXTURE_DIRECTORY, relativePath)
    if (statSync(path).isFile()) device.storage.writeFile(`${device.storage.getDocumentsDirectory()}/${relativePath}`, readFileSync(path))
  }
  services = createServices({ ...device.launch(), config })
  await services.initialize()
})

test('the recording keeps its fields', () => {
  expect(services.recordings.getRecording(RECORDING_ID)).toMatchObject({
    status: 'ready',
    name: 'Bob\'s "band"',
    createdAt: '2027-01-10T09:30:00.000Z',
    durationMs: 2027,
    sizeBytes: 61744,
    sampleRate: 48000,
    channels: 2,
    bitrate: 256000,
    inputType: 'builtin',
    isFavourite: true,
    driveFileId: 'YxOWVG5jK7KlHRzs_2DrFjOxIT_HMqDp',
    uploadedName: 'Bob\'s "band"'
  })
})

test('the markers keep their positions and labels', () => {
  expect(services.markers.listMarkers(RECORDING_ID)).toMatchObject([{ positionMs: 600, label: 'Café 🎤' }, { positionMs: 1500, label: 'Outro' }])
})

test('search finds the recording by a label', () => {
  expect(services.recordings.listRows({ searchText: 'cafe' })).toMatchObject([{ id: RECORDING_ID }])
})

test('the categories keep their order and their recordings', () => {
  expect(services.categories.listCategories().map(({ name, recordingCount }) => [name, recordingCount])).toEqual([['Work', 0], ['Music', 0], ['Memo', 0], ['Música', 1]])
})

test('the settings are kept', () => {
  expect(services.settings.getSettings()).toMatchObject({ channels: 1, sampleRate: 44100, driveAccountEmail: 'personal@example.com' })
})

test('the queued marker update is kept', () => {
  expect(services.transfers.getState().jobs).toMatchObject([{ recordingId: RECORDING_ID, state: 'queued' }])
})

test('the Player opens it at its position and speed, with its waveform', async () => {
  await services.player.open(RECORDING_ID)
  await device.clock.advance(0)
  expect(services.player.getState()).toMatchObject({ status: 'paused', positionMs: 700, speed: 1.5, levels: String.fromCharCode(encodeLevel(-21)).repeat(21) })
})

test('the audio has all its frames', async () => {
  const { filePath, sizeBytes } = services.recordings.getRecording(RECORDING_ID)
  expect(await demuxFrames(await services.fileSystem.readBinary(services.paths.resolvePath(filePath), 0, sizeBytes))).toHaveLength(95)
})
