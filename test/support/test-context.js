import { createContext, createStorageDirectories } from '#src/context.js'
import { insertRecording } from '#src/database/recordings.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { config as releaseConfig } from '../../config.js'

/** Launches an app process as far as its context. Pass `device` to relaunch on the same phone. */
export async function createTestContext ({ platform = 'ios', device, config = releaseConfig } = {}) {
  device ??= await createFakeDevice({ platform })
  const context = createContext({ ...device.launch(), config })
  await createStorageDirectories(context)
  return { device, context }
}

/** Inserts a ready recording row, without a file, and returns it. */
export function seedRecording ({ database, createId, clock, paths, settings, recordings, events }, fields = {}) {
  const id = fields.id ?? createId()
  insertRecording(database, {
    id,
    status: 'ready',
    name: 'Lecture',
    categoryId: settings.getSettings().lastCategoryId,
    filePath: paths.getRelativeRecordingPath(id),
    createdAt: new Date(clock.getEpochMs()).toISOString(),
    durationMs: 60_000,
    sampleRate: 48000,
    channels: 2,
    bitrate: 256000,
    inputType: 'builtin',
    ...fields
  })
  events.emit('recordingsChanged', { recordingIds: [id] })
  return recordings.getRecording(id)
}
