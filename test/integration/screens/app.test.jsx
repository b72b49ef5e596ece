import { screen } from '@testing-library/react-native'
import { DATABASE_NAME } from '#src/database/connection.js'
import { createFakeDevice } from '#test/fakes/device.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { advanceTime, getControl, launchScreens, pressBack, pressButtons, selectRows } from '#test/support/screens.jsx'

test('Android’s back button returns to the Library, and then leaves the app', async () => {
  const { device } = await launchScreens({ platform: 'android' })
  await pressButtons('Settings')
  await pressBack()
  expect([getControl('Record'), device.systemUi.pressBack()]).toEqual([expect.anything(), false])
})

test('a build without client ids says so in Settings', async () => {
  await launchScreens({ config: { drive: { clientIds: { ios: '', android: '' } } } })
  await pressButtons('Settings')
  expect(screen.getByText(/has no Google client ID/)).toBeOnTheScreen()
})

test('Settings shows the storage that the recordings use', async () => {
  await launchScreens({ seed: context => seedAudioRecording(context, { durationMs: 40_000 }) })
  await pressButtons('Settings')
  expect([screen.getByText('1 recording'), screen.getByText('1.3 MB')]).toHaveLength(2)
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

  test('a database that cannot be opened is reported and not replaced', async () => {
    const device = await createFakeDevice()
    const path = `${device.storage.getDocumentsDirectory()}/cuemark/${DATABASE_NAME}`
    const damagedBytes = new Uint8Array(4096).fill(7)
    device.storage.writeFile(path, damagedBytes)
    await launchScreens({ device })
    await pressButtons('Try again')
    device.kill()
    expect([screen.getByText('Can’t open the library'), device.storage.readFile(path)]).toEqual([expect.anything(), damagedBytes])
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
