// Composes the Drive services on a fake phone that talks to the local Drive server. Tests and benchmarks share it.

import { createHash } from 'node:crypto'
import { createObservableState } from '#src/common/observable-state.js'
import { createRestore } from '#src/restore/restore.js'
import { createDriveServices } from '#src/upload/drive-services.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { nodeTransport } from '#test/fakes/node-transport.js'
import { createTestContext, seedRecording } from './test-context.js'

export const KIB = 1024
export const MIB = 1024 * KIB

const contextByDevice = new WeakMap()

export const computeMd5 = bytes => createHash('md5').update(bytes).digest('hex')

/** Launches an app process. Pass `device` to relaunch on the same phone. */
export async function launchDriveApp ({ server, device, driveConfig = server.driveConfig, ...deviceOptions }) {
  device ??= await createFakeDevice({ transport: nodeTransport, ...deviceOptions })
  const { context } = await createTestContext({ device, config: { drive: driveConfig } })
  contextByDevice.set(device, context)
  const recorder = createObservableState({ status: 'idle' })
  const notices = []
  context.events.on('notice', notice => notices.push(notice))

  const services = createDriveServices({ ...context, recorder })
  const restore = createRestore({ ...context, ...services })
  await services.initialize()
  return { ...services, restore, device, context, recorder, notices, getJobs: () => services.transfers.getState().jobs }
}

export async function launchConnectedApp (options) {
  const app = await launchDriveApp(options)
  await app.driveAccount.connect()
  return app
}

/** Resolves with the first state of `observable`, now or later, that satisfies `predicate`. */
export function waitForState (observable, predicate) {
  return new Promise(resolve => {
    function checkState (state) {
      if (!predicate(state)) return
      unsubscribe()
      resolve(state)
    }
    const unsubscribe = observable.subscribe(checkState)
    checkState(observable.getState())
  })
}

/** Resolves with the jobs once none is running or about to run. */
export async function waitForIdleQueue ({ transfers, device }) {
  const isIdle = ({ jobs }) => jobs.every(job => job.state === 'failed' || job.waitReason)
  do {
    await waitForState(transfers, isIdle)
    await device.clock.advance(0)
  } while (!isIdle(transfers.getState()))
  return transfers.getState().jobs
}

/** Advances the clock through every backoff, and resolves with the jobs that remain. A killed app stops advancing it. */
export async function drainQueue (app) {
  const { device, device: { clock } } = app
  for (;;) {
    const jobs = await waitForIdleQueue(app)
    const dueTimes = jobs.filter(job => job.waitReason === 'backoff').map(job => job.nextAttemptEpochMs)
    const isKilled = !device.isRunning() || contextByDevice.get(device) !== app.context
    if (dueTimes.length === 0 || isKilled) return jobs
    await clock.advance(Math.min(...dueTimes) - clock.getEpochMs())
  }
}

/** Returns reproducible pseudo-random bytes, so a misplaced chunk changes the MD5. */
export function createTestBytes (sizeBytes, seed = '') {
  return createHash('shake256', { outputLength: sizeBytes }).update(seed).digest()
}

/** Inserts a ready recording whose file holds arbitrary bytes. Returns its row, plus `md5Checksum`. */
export function seedUploadableRecording ({ context, device }, { sizeBytes = 10 * KIB, markers = [], categoryName, ...fields } = {}) {
  const { categories } = context
  if (categoryName) fields.categoryId = categories.findCategoryByName(categoryName)?.id ?? categories.addCategory(categoryName)
  const recording = seedRecording(context, { sizeBytes, ...fields })
  const bytes = createTestBytes(sizeBytes, recording.id)
  device.storage.writeFile(context.paths.resolvePath(recording.filePath), bytes)
  context.markers.importMarkers(recording.id, markers)
  return { ...recording, md5Checksum: computeMd5(bytes) }
}

/** Seeds a recording and queues its upload. */
export function enqueueRecording (app, fields) {
  const recording = seedUploadableRecording(app, fields)
  app.uploads.enqueueUploads([recording.id])
  return recording
}

/** Seeds a recording and resolves with it once the queue has drained. */
export async function uploadRecording (app, fields) {
  const recording = enqueueRecording(app, fields)
  await drainQueue(app)
  return recording
}

/** Queues a recording, and resolves with `{ recording, release }` while the server holds its first chunk. */
export async function startHeldUpload (app, server, fields) {
  const { heldRequest, release } = server.holdNextRequest('chunk')
  const recording = enqueueRecording(app, fields)
  await heldRequest
  return { recording, release }
}

export const getRecordingRow = ({ context }, { id }) => context.recordings.getRecording(id)

/** What listDrivePaths returns after one upload of a recording with the default name and category. */
export const LECTURE_PATHS = ['Voice Recordings > Work > Lecture.m4a', 'Voice Recordings > Work > Lecture.markers.txt']

/** Returns the path of each file outside the trash, such as 'Voice Recordings > Work > Lecture.m4a'. */
export const listDrivePaths = (server, filter) => server.listFiles(filter).map(file => [...file.folderPath, file.name].join(' > '))

export const listAudioFiles = (server, filter) => server.listFiles(filter).filter(file => file.mimeType === 'audio/mp4')
export const listSidecarFiles = (server, filter) => server.listFiles(filter).filter(file => file.mimeType === 'text/plain')
export const readSidecarText = server => server.readFile(listSidecarFiles(server)[0].id).toString()
export const listRequests = (server, kind) => server.requests.filter(request => request.kind === kind)

/** Matches a chunk request that does not start at offset 0. */
export const isLaterChunk = ({ kind, headers }) => kind === 'chunk' && !headers['content-range'].startsWith('bytes 0-')

/** Lists the restorable recordings, queues all of them, and resolves with the jobs that remain. */
export async function restoreAll (app) {
  await app.restore.loadItems()
  app.restore.restoreItems(app.restore.getState().items.map(item => item.recordingId))
  return drainQueue(app)
}

export const listDownloadFiles = ({ device, context }) => device.storage.listFiles(context.paths.downloadsDirectory)
export const readRecordingMd5 = ({ device, context }, { filePath }) => computeMd5(device.storage.readFile(context.paths.resolvePath(filePath)))
