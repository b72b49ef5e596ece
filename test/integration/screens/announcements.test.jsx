import { createFakeDevice } from '#test/fakes/device.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { launchScreens, pressButtons, pressControl } from '#test/support/screens.jsx'

describe('a standing banner', () => {
  let device

  beforeEach(async () => {
    device = await createFakeDevice()
    device.storage.setAvailableBytes(90e6)
    await launchScreens({ device, seed: seedAudioRecording })
  })

  const listBannerAnnouncements = () => device.systemUi.announcements.filter(message => message.includes('is free'))

  test('it is not announced again on return to its screen', async () => {
    await pressButtons('Settings', 'Back')
    expect(listBannerAnnouncements()).toHaveLength(1)
  })

  test('it is not announced again for another filter', async () => {
    await pressControl(/^Work/, 'tab')
    expect(listBannerAnnouncements()).toHaveLength(1)
  })
})

test('opening the Player does not announce an upload that finished earlier', async () => {
  const { device } = await launchScreens({ seed: context => seedAudioRecording(context, { uploadState: 'uploaded', uploadedName: 'Lecture' }) })
  await pressButtons(/^Lecture/)
  expect(device.systemUi.announcements).not.toContain('Uploaded')
})
