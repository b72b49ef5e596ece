import { getRecordingRow, listDrivePaths, seedUploadableRecording, waitForIdleQueue } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  app.context.settings.updateSettings({ autoUpload: true })
})

function saveRecording (source = 'capture') {
  const recording = seedUploadableRecording(app)
  app.context.events.emit('recordingSaved', { recordingId: recording.id, source })
  return recording
}

async function saveAndOpenRecording () {
  const recording = saveRecording()
  await fixture.clock.advance(100)
  app.uploads.setOpenRecordingId(recording.id)
  await fixture.clock.advance(60_000)
  return recording
}

test('a job is queued at Stop and waits while the Player is open', async () => {
  const recording = await saveAndOpenRecording()

  expect(app.getJobs()).toMatchObject([{ waitReason: 'playerOpen' }])
  expect(getRecordingRow(app, recording).uploadState).toBe('queued')
})

test('closing the Player uploads with the name and category chosen there', async () => {
  const { id } = await saveAndOpenRecording()
  app.context.recordings.renameRecording(id, 'Chorus')
  app.context.recordings.moveRecordings([id], app.context.categories.findCategoryByName('Music').id)

  app.uploads.setOpenRecordingId(null)
  await waitForIdleQueue(app)

  expect(listDrivePaths(fixture.server)).toEqual(['Voice Recordings > Music > Chorus.m4a', 'Voice Recordings > Music > Chorus.markers.txt'])
})

test('going to the background starts the job', async () => {
  await saveAndOpenRecording()

  app.device.app.setState('background')

  expect(await waitForIdleQueue(app)).toEqual([])
})

test('Upload to Drive in the Player starts the job at once', async () => {
  const { id } = await saveAndOpenRecording()

  app.uploads.enqueueUploads([id])

  expect(await waitForIdleQueue(app)).toEqual([])
})

test('the unmount of the previous Player does not start a new clip’s job', async () => {
  saveRecording('clip')

  app.uploads.setOpenRecordingId(null)

  expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'playerOpen' }])
})

test('a job starts by itself if no Player opens', async () => {
  saveRecording()

  await fixture.clock.advance(5000)

  expect(await waitForIdleQueue(app)).toEqual([])
})

test('a recovered recording is uploaded at once', async () => {
  const recording = saveRecording('recovery')

  await waitForIdleQueue(app)

  expect(getRecordingRow(app, recording).uploadState).toBe('uploaded')
})

test('nothing is queued after a deliberate disconnect', async () => {
  await app.driveAccount.disconnect()

  saveRecording()

  expect(app.getJobs()).toEqual([])
})
