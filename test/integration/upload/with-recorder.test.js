// Auto-upload through the app's own composition, with the real recorder.

import { createServices } from '#src/services.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { nodeTransport } from '#test/fakes/node-transport.js'
import { listAudioFiles, waitForIdleQueue } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app

beforeEach(async () => {
  const device = await createFakeDevice({ platform: 'android', transport: nodeTransport, clock: fixture.clock })
  app = { ...createServices({ ...device.launch(), config: { drive: fixture.server.driveConfig } }), device }
  await app.initialize()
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
