import { listRequests, uploadRecording } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'
import { addDriveRecording } from '#test/support/drive-recordings.js'

const fixture = setUpDriveFixture()

let app, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
  server.clearRequests()
})

async function loadState () {
  await app.restore.loadItems()
  return app.restore.getState()
}

test('an item has its category, date, duration and size', async () => {
  addDriveRecording(server)

  expect(await loadState()).toEqual({
    status: 'loaded',
    errorMessage: null,
    items: [{ recordingId: 'recording-1', name: 'Lecture', categoryName: 'Work', createdAt: '2026-01-02T03:04:05.000Z', durationMs: 8000, sizeBytes: 5 }]
  })
})

test('listing 2,000 recordings takes one request per page and downloads nothing', async () => {
  for (let index = 0; index < 2000; index++) addDriveRecording(server, { recordingId: `recording-${index}` })

  expect((await loadState()).items).toHaveLength(2000)
  expect(server.requests.map(request => request.kind)).toEqual(Array(5).fill('list'))
})

test('empty pages do not end the listing', async () => {
  server.setOptions({ maxPageSize: 1, hasEmptyPages: true })
  addDriveRecording(server)

  expect((await loadState()).items).toHaveLength(1)
  expect(listRequests(server, 'list')).toHaveLength(8)
})

test('a rename and a move made on Drive are honoured', async () => {
  const { audioFile } = addDriveRecording(server)
  server.renameFile(audioFile.id, 'Seminar.M4A')
  server.moveFile(audioFile.id, ['Voice Recordings', 'Physics'])

  expect((await loadState()).items).toMatchObject([{ name: 'Seminar', categoryName: 'Physics' }])
})

test.each([[[]], [['Voice Recordings']]])('a file in %j gets the default category', async folderPath => {
  addDriveRecording(server, { folderPath })

  expect((await loadState()).items).toMatchObject([{ categoryName: 'Work' }])
})

test('a trashed recording is not listed', async () => {
  server.trashFile(addDriveRecording(server).audioFile.id)

  expect((await loadState()).items).toEqual([])
})

test.each([[false, 1], [true, 0]])('with isVisibilityPerClient %s, Android lists %i iOS uploads', async (isVisibilityPerClient, itemCount) => {
  server.setOptions({ isVisibilityPerClient })
  await uploadRecording(app)
  app = await fixture.launchConnectedApp({ platform: 'android' })

  expect((await loadState()).items).toHaveLength(itemCount)
})

test('being offline fails with a message', async () => {
  app.device.network.setConnection('none')

  expect(await loadState()).toMatchObject({ status: 'failed', errorMessage: 'Couldn’t reach Google Drive' })
})

test('revoked access asks to reconnect', async () => {
  server.revokeAccess()

  expect(await loadState()).toMatchObject({ status: 'failed', errorMessage: 'Reconnect Google Drive' })
  expect(app.driveAccount.getState().status).toBe('reconnectRequired')
})

test('a disconnect clears the items', async () => {
  addDriveRecording(server)
  await loadState()

  await app.driveAccount.disconnect()

  expect(app.restore.getState()).toMatchObject({ status: 'idle', items: [] })
})
