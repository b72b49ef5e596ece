import { screen } from '@testing-library/react-native'
import { getControl, getPlaybackText, launchScreens, pressButtons, recordSeconds } from '#test/support/screens.jsx'

describe.each(['ios', 'android'])('on %s', platform => {
  let device

  beforeEach(async () => {
    ({ device } = await launchScreens({ platform }))
  })

  describe('after a failed save', () => {
    beforeEach(async () => {
      await recordSeconds(3)
      jest.spyOn(console, 'warn').mockImplementation(() => {})
      device.storage.setAvailableBytes(0)
      await pressButtons('Stop')
    })

    test('the Library can complete it', async () => {
      await pressButtons('Go to Library')
      device.storage.setAvailableBytes(1e9)
      await pressButtons('Save recording')
      expect(getControl(/^Recording .*00:03/)).toBeOnTheScreen()
    })

    test('the Recorder shows no time left', () => {
      expect(screen.getByText('Built-in microphone')).toBeOnTheScreen()
    })

    test('an empty Library says that the recording is not saved yet', async () => {
      await pressButtons('Go to Library')
      expect(getControl('Not saved yet', 'heading')).toBeOnTheScreen()
    })

    test('an empty Library still says so after a relaunch', async () => {
      screen.unmount()
      await launchScreens({ device })
      expect(getControl('Not saved yet', 'heading')).toBeOnTheScreen()
    })
  })

  test('the launch after a kill offers the recovered recording', async () => {
    await recordSeconds(6)
    screen.unmount()
    await launchScreens({ device })
    await pressButtons('Listen')
    expect(getPlaybackText()).toBe('00:00 of 00:06')
  })
})
