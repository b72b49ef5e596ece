// The real Drive client in Chromium, against the local Drive server.

import { listAudioFiles, listDrivePaths } from '#test/support/drive-app.js'
import { setUpAppFixture } from './support/fixture.js'

const launchApp = setUpAppFixture()

/** Leaves a connected app on the Player of a new recording. */
async function recordWhileConnected () {
  const app = await launchApp()
  await app.tapControl('Settings')
  await app.signIn('Connect')
  await app.waitForText('personal@example.com')
  await app.tapControl('Back')
  await app.tapControl('Record')
  await app.waitForElapsedSeconds(2)
  await app.tapControl('Marker')
  return { app, recording: await app.stopRecording() }
}

test('acceptance 9: the audio and its sidecar arrive in the category’s folder', async () => {
  const { app, recording } = await recordWhileConnected()
  const { release } = app.driveServer.holdNextRequest('chunk')
  await app.tapControl('Upload to Drive')
  await app.getControl(/^Uploading/).waitFor()
  release()
  await app.getControl('Uploaded').waitFor()
  expect(listDrivePaths(app.driveServer)).toEqual(['m4a', 'markers.txt'].map(extension => `Voice Recordings > Work > ${recording.name}.${extension}`))
})

test('acceptance 10: a job stays queued in flight mode, and then completes', async () => {
  const { app, recording } = await recordWhileConnected()
  await app.setConditions({ connection: 'none' })
  await app.tapControl('Upload to Drive')
  await app.getControl('Queued').waitFor()
  expect(listDrivePaths(app.driveServer)).toEqual([])

  await app.setConditions({ connection: 'wifi' })
  await app.getControl('Uploaded').waitFor()
  expect(app.driveServer.readFile(listAudioFiles(app.driveServer)[0].id).equals(await app.readFile(recording.file_path))).toBe(true)
})

test('a recording that is uploaded and deleted can be restored and played', async () => {
  const { app, recording } = await recordWhileConnected()
  const originalBytes = await app.readFile(recording.file_path)
  await app.tapControl('Upload to Drive')
  await app.getControl('Uploaded').waitFor()
  for (const name of ['More actions', 'Delete', 'Delete recording', 'Restore from Drive', /^Restore all/]) await app.tapControl(name)
  await app.waitForText('Nothing to restore')

  for (const name of ['Back', /^Recording .*1 marker, Uploaded$/, 'Play']) await app.tapControl(name)
  await app.waitForPlayback(speaker => speaker.getPlayedSpans().at(-1)?.endMs > 1000)
  expect((await app.readFile(recording.file_path)).equals(originalBytes)).toBe(true)
})
