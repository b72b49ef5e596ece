// The real Drive client in Chromium, against the local Drive server.

import { listAudioFiles, listDrivePaths } from '#test/support/drive-app.js'
import { setUpPhoneFixture } from './support/fixture.js'

const launchPhone = setUpPhoneFixture()

/** Leaves a connected app on the Player of a new recording. */
async function recordWhileConnected () {
  const phone = await launchPhone()
  await phone.tapControl('Settings')
  await phone.signIn('Connect')
  await phone.waitForText('personal@example.com')
  await phone.tapControl('Back')
  await phone.tapControl('Record')
  await phone.waitForElapsedSeconds(2)
  await phone.tapControl('Marker')
  return { phone, recording: await phone.stopRecording() }
}

test('acceptance 9: the audio and its sidecar arrive in the category’s folder', async () => {
  const { phone, recording } = await recordWhileConnected()
  const { release } = phone.driveServer.holdNextRequest('chunk')
  await phone.tapControl('Upload to Drive')
  await phone.getControl(/^Uploading/).waitFor()
  release()
  await phone.getControl('Uploaded').waitFor()
  expect(listDrivePaths(phone.driveServer)).toEqual(['m4a', 'markers.txt'].map(extension => `Voice Recordings > Work > ${recording.name}.${extension}`))
})

test('acceptance 10: a job stays queued in flight mode, and then completes', async () => {
  const { phone, recording } = await recordWhileConnected()
  await phone.setConditions({ connection: 'none' })
  await phone.tapControl('Upload to Drive')
  await phone.getControl('Queued').waitFor()
  expect(listDrivePaths(phone.driveServer)).toEqual([])

  await phone.setConditions({ connection: 'wifi' })
  await phone.getControl('Uploaded').waitFor()
  expect(phone.driveServer.readFile(listAudioFiles(phone.driveServer)[0].id).equals(await phone.readFile(recording.file_path))).toBe(true)
})

test('a recording that is uploaded and deleted can be restored and played', async () => {
  const { phone, recording } = await recordWhileConnected()
  const originalBytes = await phone.readFile(recording.file_path)
  await phone.tapControl('Upload to Drive')
  await phone.getControl('Uploaded').waitFor()
  for (const name of ['More actions', 'Delete', 'Delete recording', 'Restore from Drive', /^Restore all/]) await phone.tapControl(name)
  await phone.waitForText('Nothing to restore')

  for (const name of ['Back', /^Recording .*1 marker, Uploaded$/, 'Play']) await phone.tapControl(name)
  await phone.waitForPlayback(speaker => speaker.getPlayedSpans().at(-1)?.endMs > 1000)
  expect((await phone.readFile(recording.file_path)).equals(originalBytes)).toBe(true)
})
