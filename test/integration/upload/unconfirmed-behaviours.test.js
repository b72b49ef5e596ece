// Each variant of the Drive behaviours that Google does not document. The fault schedules mix the remaining ones.

import { drainQueue, enqueueRecording, getRecordingRow, LECTURE_PATHS, listDrivePaths, uploadRecording, waitForIdleQueue } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()
const STAGES = ['initiation', 'chunk', 'completion']

let app, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
})

/** Resolves with a recording whose audio is on Drive, although the app never received the response. */
async function uploadWithLostResponse () {
  server.failNextRequest('chunk', { type: 'loseResponse' })
  const recording = enqueueRecording(app)
  await waitForIdleQueue(app)
  return recording
}

test.each(STAGES)('a folder that is deleted after its check, reported at %s, is replaced', async missingParentStage => {
  server.setOptions({ missingParentStage })
  const { heldRequest, release } = server.holdNextRequest('initiate')
  enqueueRecording(app)
  await heldRequest

  server.deleteFile(server.listFolders()[0].id)
  release()
  await drainQueue(app)

  expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
})

test.each(STAGES)('an id conflict reported at %s resolves to the existing file', async idConflictStage => {
  server.setOptions({ idConflictStage, isCompletedSessionRetained: false })
  const recording = await uploadWithLostResponse()
  // The lookup misses, as if the earlier request were still being processed.
  server.failNextRequest('get', { type: 'error', status: 404 })

  await drainQueue(app)

  expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  expect(getRecordingRow(app, recording).driveFileId).toBe(server.listFiles()[0].id)
})

test.each([true, false])('with isDeletedIdReusable %s, a copy deleted before its confirmation is uploaded again', async isDeletedIdReusable => {
  server.setOptions({ isDeletedIdReusable, isCompletedSessionRetained: false })
  await uploadWithLostResponse()
  server.deleteFile(server.listFiles()[0].id)

  await drainQueue(app)

  expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
})

test.each([true, false])('with isCompletedSessionRetained %s, a lost final response sends no audio again', async isCompletedSessionRetained => {
  server.setOptions({ isCompletedSessionRetained })
  const { sizeBytes } = await uploadWithLostResponse()

  await drainQueue(app)

  expect(server.getBytesReceived('chunk')).toBe(sizeBytes)
})

test.each([true, false])('with isNonAsciiCaseIgnored %s, Été and ÉTÉ share a folder', async isNonAsciiCaseIgnored => {
  server.setOptions({ isNonAsciiCaseIgnored })
  await uploadRecording(app, { categoryName: 'Été' })

  await uploadRecording(await fixture.launchConnectedApp(), { categoryName: 'ÉTÉ' })

  expect(server.listFolders().map(folder => folder.name)).toEqual(['Voice Recordings', 'Été'])
})

test.each([true, false])('with isFileAccessLostOnRevoke %s, uploads work after Reconnect', async isFileAccessLostOnRevoke => {
  server.setOptions({ isFileAccessLostOnRevoke })
  await uploadRecording(app, { name: 'Earlier' })
  server.revokeAccess()
  await uploadRecording(app)

  await app.driveAccount.connect()
  await drainQueue(app)

  expect(listDrivePaths(server).slice(2)).toEqual(LECTURE_PATHS)
})
