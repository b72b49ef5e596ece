import {
  drainQueue, enqueueRecording, getRecordingRow, listAudioFiles, listSidecarFiles, readSidecarText, uploadRecording, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()
const UPDATED_TEXT = '00:01 Intro\n00:09 Outro\n'

let app, server, recording

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
  recording = await uploadRecording(app, { markers: [{ positionMs: 1000, label: 'Intro' }] })
})

function addMarker ({ recordingId = recording.id, positionMs = 9000, label = 'Outro' } = {}) {
  return app.context.markers.addMarker({ recordingId, positionMs, label }).marker
}

function updateMarkers (options) {
  app.uploads.updateMarkers(recording.id, options)
  return drainQueue(app)
}

test('markers are outdated only while they differ from the sidecar', () => {
  const marker = addMarker()
  expect(app.uploads.hasOutdatedMarkers(recording.id)).toBe(true)

  app.context.markers.deleteMarker(marker.id)

  expect(app.uploads.hasOutdatedMarkers(recording.id)).toBe(false)
})

test('an update replaces the sidecar in place', async () => {
  const [{ id }] = listSidecarFiles(server)
  addMarker()

  await updateMarkers()

  expect(listSidecarFiles(server)).toMatchObject([{ id }])
  expect(readSidecarText(server)).toBe(UPDATED_TEXT)
  expect(app.uploads.hasOutdatedMarkers(recording.id)).toBe(false)
})

test('with auto-upload on, closing the Player updates the sidecar', async () => {
  app.context.settings.updateSettings({ autoUpload: true })
  app.uploads.setOpenRecordingId(recording.id)
  addMarker()
  expect(await waitForIdleQueue(app)).toMatchObject([{ waitReason: 'playerOpen' }])

  app.uploads.setOpenRecordingId(null)
  await waitForIdleQueue(app)

  expect(readSidecarText(server)).toBe(UPDATED_TEXT)
})

test('a marker added while the sidecar is being sent reaches Drive', async () => {
  const { heldRequest, release } = server.holdNextRequest('multipart')
  const { id: recordingId } = enqueueRecording(app)
  await heldRequest

  addMarker({ recordingId })
  release()
  await drainQueue(app)

  expect(server.readFile(listSidecarFiles(server)[1].id).toString()).toBe('00:09 Outro\n')
})

test('a lost response is not mistaken for an edit on Drive', async () => {
  server.failNextRequest('multipart', { type: 'loseResponse' })
  addMarker({ label: 'Größe' })
  app.uploads.updateMarkers(recording.id)
  await waitForIdleQueue(app)
  addMarker({ positionMs: 20_000, label: 'End' })

  await drainQueue(app)

  expect(readSidecarText(server)).toBe('00:01 Intro\n00:09 Größe\n00:20 End\n')
})

test('a deleted sidecar is created again', async () => {
  server.deleteFile(listSidecarFiles(server)[0].id)
  addMarker()

  await updateMarkers()

  expect(readSidecarText(server)).toBe(UPDATED_TEXT)
})

test('an update does not bring back audio that was removed from Drive', async () => {
  server.trashFile(listAudioFiles(server)[0].id)
  addMarker()

  await updateMarkers()

  expect(listAudioFiles(server)).toEqual([])
  expect(getRecordingRow(app, recording).uploadState).toBe('none')
  expect(app.notices).toMatchObject([{ message: expect.stringContaining('no longer on Drive') }])
})

describe('a sidecar that was edited on Drive', () => {
  const EDITED_TEXT = '00:01 Edited on a laptop\n'

  beforeEach(() => server.writeFile(listSidecarFiles(server)[0].id, EDITED_TEXT))

  test('is kept, and fails the job with sidecarEdited', async () => {
    addMarker()

    expect(await updateMarkers()).toMatchObject([{ state: 'failed', errorCode: 'sidecarEdited' }])
    expect(readSidecarText(server)).toBe(EDITED_TEXT)
  })

  test('is replaced once the user agrees', async () => {
    addMarker()
    await updateMarkers()

    await updateMarkers({ overwrite: true })

    expect(readSidecarText(server)).toBe(UPDATED_TEXT)
  })

  test('leaves the recording uploaded if the user cancels', async () => {
    addMarker()
    const [job] = await updateMarkers()

    await app.transfers.cancel(job.id)

    expect(getRecordingRow(app, recording).uploadState).toBe('uploaded')
  })

  test('is kept by Upload again while the markers are unchanged', async () => {
    app.uploads.enqueueUploads([recording.id])

    expect(await drainQueue(app)).toEqual([])
    expect(readSidecarText(server)).toBe(EDITED_TEXT)
  })
})
