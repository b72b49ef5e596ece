// Auto-upload through the app's own composition, with the real recorder.

import { createServices } from '#src/services.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { nodeTransport } from '#test/fakes/node-transport.js'
import { listAudioFiles, waitForIdleQueue } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app

async function launchApp (device) {
  app = { ...createServices({ ...device.launch(), config: { drive: fixture.server.driveConfig } }), device }
  await app.initialize()
}

/** Kills the app after a save has committed and before any listener of recordingSaved has run, then relaunches it. */
async function relaunchAfterCommit (startSave) {
  await new Promise(resolve => {
    app.events.all.set('recordingSaved', [() => resolve(app.device.kill())])
    startSave()
  })
  await launchApp(app.device)
}

beforeEach(async () => {
  await launchApp(await createFakeDevice({ platform: 'android', transport: nodeTransport, clock: fixture.clock }))
  await app.driveAccount.connect()
  app.settings.updateSettings({ autoUpload: true })
  await app.recorder.start()
  await fixture.clock.advance(2000)
})

afterEach(() => app.device.kill())

test('Stop queues a job that waits for the Player', async () => {
  await app.recorder.stop()

  expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'playerOpen' }])
})

test('Stop in the background uploads under the service that the recording started', async () => {
  const { heldRequest, release } = fixture.server.holdNextRequest('chunk')
  app.device.app.setState('background')

  await app.recorder.stop()
  await heldRequest
  expect(app.device.notifications.getForegroundService().notification.title).toBe('Uploading to Google Drive')
  release()
  await waitForIdleQueue(app)

  expect(listAudioFiles(fixture.server)).toHaveLength(1)
  expect(app.device.notifications.violations).toEqual([])
})

test('a recording whose job was lost to a kill is uploaded at the next launch', async () => {
  await relaunchAfterCommit(() => app.recorder.stop())

  await waitForIdleQueue(app)

  expect(listAudioFiles(fixture.server)).toHaveLength(1)
})

test('a clip whose job was lost to a kill is uploaded at the next launch', async () => {
  await app.recorder.stop()
  const [{ id: recordingId }] = app.recordings.listRows({})
  await relaunchAfterCommit(() => app.clips.saveClip({ recordingId, startMs: 0, endMs: 1500 }))

  await waitForIdleQueue(app)

  expect(listAudioFiles(fixture.server)).toHaveLength(2)
})

test('a cancelled job does not return at the next launch', async () => {
  await app.recorder.stop()
  const [job] = await waitForIdleQueue(app)
  await app.transfers.cancel(job.id)
  app.device.kill()

  await launchApp(app.device)

  expect(app.transfers.getState().jobs).toEqual([])
})

test('without auto-upload, a kill after the save queues nothing', async () => {
  app.settings.updateSettings({ autoUpload: false })

  await relaunchAfterCommit(() => app.recorder.stop())

  expect(app.recordings.listRows({})).toMatchObject([{ uploadState: 'none' }])
})
