import { screen } from '@testing-library/react-native'
import { DATABASE_NAME } from '#src/database/connection.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { advanceTime, getControl, launchScreens, pressBack, pressButtons, selectRows } from '#test/support/screens.jsx'

test('Android’s back button returns to the Library', async () => {
  await launchScreens({ platform: 'android' })
  await pressButtons('Settings')
  await pressBack()
  expect(getControl('Record')).toBeOnTheScreen()
})

test('Android’s back button leaves the app after a return to the Library', async () => {
  const { device } = await launchScreens({ platform: 'android' })
  await pressButtons('Settings', 'Back')
  expect(device.systemUi.pressBack()).toBe(false)
})

test('a build without client ids says so in Settings', async () => {
  await launchScreens({ config: { drive: { clientIds: { ios: '', android: '' } } } })
  await pressButtons('Settings')
  expect(screen.getByText(/has no Google client ID/)).toBeOnTheScreen()
})

test('Settings shows the storage that the recordings use', async () => {
  await launchScreens({ seed: context => seedAudioRecording(context, { durationMs: 40_000 }) })
  await pressButtons('Settings')
  expect(screen.getByText('1.3 MB')).toBeOnTheScreen()
})

test.each(['ios', 'android'])('on %s, recording and playing make no network request', async platform => {
  const { device } = await launchScreens({ platform })
  await pressButtons('Record')
  await advanceTime(2000)
  await pressButtons('Stop', 'Play', 'Back', 'Settings')
  await advanceTime(120_000)
  expect(device.network.requests).toEqual([])
})

describe('failures', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(console, 'error').mockImplementation(() => {})
  })

  describe('a database that cannot be opened', () => {
    const damagedBytes = new Uint8Array(4096).fill(7)
    let device, path

    beforeEach(async () => {
      device = await createFakeDevice()
      path = `${device.storage.getDocumentsDirectory()}/cuemark/${DATABASE_NAME}`
      device.storage.writeFile(path, damagedBytes)
      await launchScreens({ device })
    })

    test('it is reported', () => {
      expect(screen.getByText('Can’t open the library')).toBeOnTheScreen()
    })

    test('it is not replaced', async () => {
      await pressButtons('Try again')
      device.kill()
      expect(device.storage.readFile(path)).toEqual(damagedBytes)
    })
  })

  test('a database from a newer version asks for an update', async () => {
    await launchScreens({ seed: ({ database }) => database.execute('PRAGMA user_version = 999') })
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen()
  })

  test('a screen that throws offers a way back to the Library', async () => {
    await launchScreens({ seed: seedAudioRecording })
    selectRows('ALTER TABLE markers RENAME COLUMN label TO unavailable_label')
    await pressButtons(/^Lecture/, 'Back to Library')
    expect(getControl(/^Lecture/)).toBeOnTheScreen()
  })
})
