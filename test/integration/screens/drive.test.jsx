import { screen, waitFor } from '@testing-library/react-native'
import { createFakeDevice } from '#test/fakes/device.js'
import { nodeTransport } from '#test/fakes/node-transport.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { LECTURE_PATHS, listDrivePaths, listSidecarFiles, readSidecarText } from '#test/support/drive-app.js'
import { startTestDriveServer } from '#test/support/drive-server.js'
import { advanceTime, getControl, launchScreens, performAction, pressButtons, pressControl, saveText } from '#test/support/screens.jsx'

const WAIT_OPTIONS = { timeout: 15_000 }

let device, server

beforeEach(async () => {
  device = await createFakeDevice({ transport: nodeTransport })
  server = await startTestDriveServer({ clock: device.clock })
  await launchScreens({ device, config: { drive: server.driveConfig }, seed: seedAudioRecording })
})

afterEach(async () => {
  device.kill()
  await server.close()
})

const waitForControl = (name, role) => waitFor(() => getControl(name, role), WAIT_OPTIONS)
const waitForText = text => screen.findByText(text, {}, WAIT_OPTIONS)

async function connectInSettings () {
  await pressButtons('Settings', 'Connect')
  await waitForText('Connected')
}

test('Upload without a connection leads to Connect, and then uploads', async () => {
  await pressButtons(/^Lecture/, 'Upload to Drive', 'Connect and upload')
  await waitForControl('Uploaded')
  expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
})

test('an automatic upload waits for the Player, and uses the name given there', async () => {
  await connectInSettings()
  await pressControl('Auto-upload new recordings', 'switch')
  await pressButtons('Back', 'Record')
  await advanceTime(2000)
  await pressButtons('Stop', 'Rename')
  await advanceTime(60_000)
  await saveText('Name', 'Standup')
  await pressButtons('Back')
  await waitForControl(/^Standup.*Uploaded$/)
  expect(listDrivePaths(server)[0]).toBe('Voice Recordings > Work > Standup.m4a')
})

describe('connected', () => {
  beforeEach(async () => {
    await connectInSettings()
    await pressButtons('Back', /^Lecture/)
  })

  test('acceptance 11: revoked access fails the job and offers Reconnect', async () => {
    server.revokeAccess()
    await pressButtons('Upload to Drive', 'Back')
    await waitForControl('Reconnect Google Drive')
    expect(await waitForControl(/^Lecture.*Failed$/)).toBeOnTheScreen()
  })

  test('the queue counts down to the next attempt', async () => {
    server.failNextRequest('initiate', { type: 'error', status: 503 })
    await pressButtons('Upload to Drive', /^(Queued|Uploading)/)
    await waitForText('Trying again in 30 s')
    await advanceTime(10_000)
    expect(screen.getByText('Trying again in 20 s')).toBeOnTheScreen()
  })

  describe('with a full Drive', () => {
    beforeEach(async () => {
      server.setFull(true)
      await pressButtons('Upload to Drive')
      await waitForControl('Failed')
      await pressButtons('Failed')
    })

    test('the queue says why the job failed', () => {
      expect(screen.getByText('Drive storage full')).toBeOnTheScreen()
    })

    test('Retry completes the upload once there is room', async () => {
      server.setFull(false)
      await pressButtons('Retry Lecture')
      expect(await waitForText('Nothing waiting')).toBeOnTheScreen()
    })
  })

  describe('on cellular', () => {
    beforeEach(async () => {
      await performAction(() => device.network.setConnection('cellular'))
      await pressButtons('Upload to Drive', 'Queued')
    })

    test('the queue says why the job waits', () => {
      expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen()
    })

    test('Cancel removes the job', async () => {
      await pressButtons('Cancel Lecture', 'Back')
      expect(getControl('Upload to Drive')).toBeOnTheScreen()
    })

    test('another account is asked for before the job is sent', async () => {
      device.browser.selectAccount('work@example.com')
      await pressButtons('Back', 'Back', 'Settings', 'Disconnect', 'Disconnect', 'Connect')
      expect(await waitForText('You queued 1 upload for another account. Send to work@example.com instead?')).toBeOnTheScreen()
    })
  })

  describe('after an upload', () => {
    beforeEach(async () => {
      await pressButtons('Upload to Drive')
      await waitForControl('Uploaded')
    })

    test('a new marker can be sent to Drive', async () => {
      await pressButtons('Add marker', 'Update markers on Drive')
      await waitForControl('Uploaded')
      expect(readSidecarText(server)).toBe('00:00 Marker 1\n')
    })

    describe('markers that were edited on Drive', () => {
      beforeEach(async () => {
        server.writeFile(listSidecarFiles(server)[0].id, '00:03 Edited')
        await pressButtons('Add marker', 'Update markers on Drive')
        await waitForControl('Markers edited on Drive')
      })

      test('an update keeps them', () => {
        expect(readSidecarText(server)).toBe('00:03 Edited')
      })

      test('a confirmation replaces them', async () => {
        await pressButtons('Markers edited on Drive', 'Replace on Drive')
        await waitForControl('Uploaded')
        expect(readSidecarText(server)).toBe('00:00 Marker 1\n')
      })
    })

    test('acceptance 12: a local deletion keeps the Drive copy', async () => {
      await pressButtons('More actions', 'Delete', 'Delete recording')
      await waitForText(/No recordings yet/)
      expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
    })

    test('the empty Library offers to restore it', async () => {
      await pressButtons('More actions', 'Delete', 'Delete recording', 'Restore from Drive')
      await waitForControl(/^Lecture/, 'checkbox')
      await pressButtons(/^Restore all/)
      await waitForText('Nothing to restore')
      await pressButtons('Back')
      expect(getControl(/^Lecture.*Uploaded$/)).toBeOnTheScreen()
    })
  })
})
