import { fireEvent, render, screen } from '@testing-library/react-native'
import {
  advanceTime, getControl, getPlaybackText, launchScreens, performAction, pressBack, pressButtons, pressControl, recordSeconds, saveText, selectRows
} from '#test/support/screens.jsx'

describe.each(['ios', 'android'])('on %s', platform => {
  let device, App

  beforeEach(async () => {
    ({ device, App } = await launchScreens({ platform }))
  })

  const listAudioFiles = () => device.storage.listFiles(device.storage.getDocumentsDirectory()).filter(path => !path.endsWith('.sqlite'))

  test('acceptance 2: Stop opens the Player with the recording', async () => {
    await recordSeconds(10)
    await pressButtons('Stop')
    expect(getPlaybackText()).toBe('00:00 of 00:10')
  })

  test('acceptance 2: the Player shows the format', async () => {
    await recordSeconds(3)
    await pressButtons('Stop')
    expect(screen.getByText('AAC 256 kbps · 48 kHz · Stereo')).toBeOnTheScreen()
  })

  test('acceptance 3: a pause is not part of the duration', async () => {
    await recordSeconds(5)
    await recordSeconds(5, 'Pause')
    await recordSeconds(5, 'Resume')
    await pressButtons('Stop')
    expect(getPlaybackText()).toBe('00:00 of 00:10')
  })

  test('acceptance 4: tapping a marker plays from its position', async () => {
    await recordSeconds(4)
    await recordSeconds(4, 'Marker')
    await pressButtons('Stop', 'Marker 1, 00:04', 'Play')
    expect(device.speaker.getPositionMs()).toBe(4100)
  })

  describe('acceptance 5: Record without permission', () => {
    beforeEach(async () => {
      device.microphone.setPermission('blocked')
      await pressButtons('Record')
    })

    test('it explains', () => {
      expect(screen.getByText('Microphone access is off. Open Settings to allow it.')).toBeOnTheScreen()
    })

    test('it offers the system settings', async () => {
      await pressButtons('Open Settings')
      expect(device.app.getSettingsOpenCount()).toBe(1)
    })

    test('it creates no file', () => {
      expect(listAudioFiles()).toEqual([])
    })
  })

  test('Record without free space says why it cannot start', async () => {
    device.storage.setAvailableBytes(10e6)
    await pressButtons('Record')
    expect(screen.getByText(/^There isn’t enough free space to record/)).toBeOnTheScreen()
  })

  test('a double tap on Record and on Stop makes one recording', async () => {
    const pressTwice = control => performAction(() => [control, control].forEach(element => fireEvent.press(element)))
    await pressTwice(getControl('Record'))
    await advanceTime(2000)
    await pressTwice(getControl('Stop'))
    await pressButtons('Back')
    expect(screen.getAllByRole('button', { name: /^Recording \d{4}-\d\d-\d\d \d\d:\d\d,/ })).toHaveLength(1)
  })

  describe('Discard', () => {
    beforeEach(async () => {
      await recordSeconds(2)
      await pressButtons('Discard')
    })

    test('it deletes nothing before the confirmation', () => {
      expect(listAudioFiles()).not.toEqual([])
    })

    test('it leaves no file', async () => {
      await pressButtons('Discard recording')
      expect(listAudioFiles()).toEqual([])
    })

    test('it returns to the Library', async () => {
      await pressButtons('Discard recording')
      expect(getControl('Record')).toBeOnTheScreen()
    })
  })

  test('a recording under 1 s is discarded with a message', async () => {
    await recordSeconds(0.5)
    await pressButtons('Stop')
    expect(screen.getByText(/shorter than 1 second/)).toBeOnTheScreen()
  })

  test('a marker is labelled during capture', async () => {
    await recordSeconds(2)
    await pressButtons('Marker', 'Label Marker 1')
    await saveText('Label', 'Budget')
    expect(getControl('Budget, 00:02')).toBeOnTheScreen()
  })

  test('capture continues while a marker is labelled', async () => {
    await recordSeconds(2)
    await pressButtons('Marker', 'Label Marker 1')
    await advanceTime(3000)
    await saveText('Label', 'Budget')
    expect(getControl('Elapsed time 00:05', 'timer')).toBeOnTheScreen()
  })

  test('a call pauses the Recorder, which says why', async () => {
    await recordSeconds(2)
    await performAction(device.audio.startCall)
    expect(screen.getByText(/Paused by a phone call/)).toBeOnTheScreen()
  })

  test('markers and pauses are announced', async () => {
    await recordSeconds(2)
    await pressButtons('Marker', 'Pause')
    expect(device.systemUi.announcements.slice(-3)).toEqual(['Recording', 'Marker 1 added at 00:02', 'Paused'])
  })

  test('the Library names the next input', async () => {
    await performAction(device.audio.connectInput)
    expect(screen.getByText('Bluetooth')).toBeOnTheScreen()
  })

  test('one tap switches from a hands-free headset to the built-in microphone', async () => {
    await performAction(device.audio.connectInput)
    await recordSeconds(2)
    await pressButtons('Use built-in mic')
    expect(screen.getByText(/^Built-in microphone/)).toBeOnTheScreen()
  })

  test('the Recorder and the Library show the same time left', async () => {
    const libraryTimeLeft = screen.getByText(/ h left$/).props.children.join('')
    await recordSeconds(1)
    expect(screen.getByText(`Built-in microphone · ${libraryTimeLeft}`)).toBeOnTheScreen()
  })

  test('the input settings apply to the next recording', async () => {
    await pressButtons('Settings')
    await pressControl('Mono', 'radio')
    await pressControl('44.1 kHz', 'radio')
    await pressButtons('Back')
    await recordSeconds(3)
    expect(screen.getByText('AAC 256 kbps · 44.1 kHz · Mono')).toBeOnTheScreen()
  })

  test('Record files the recording under the selected chip', async () => {
    await pressControl(/^Music/, 'tab')
    await recordSeconds(2)
    await pressButtons('Stop')
    expect(getControl('Category, Music')).toBeOnTheScreen()
  })

  test('the shortcut opens the Recorder from another screen', async () => {
    await pressButtons('Settings')
    await performAction(device.audio.pressShortcut)
    expect(getControl('Recording', 'heading')).toBeOnTheScreen()
  })

  test('a remounted app returns to the running Recorder', async () => {
    await recordSeconds(2)
    screen.unmount()
    await advanceTime(3000)
    render(<App />)
    await advanceTime(0)
    expect(getControl('Elapsed time 00:05', 'timer')).toBeOnTheScreen()
  })

  test('the backup notice follows the first save', async () => {
    await recordSeconds(2)
    await pressButtons('Stop')
    expect(screen.getByText(/not in this phone’s cloud backup/)).toBeOnTheScreen()
  })

  test('the backup notice does not follow the second save', async () => {
    await recordSeconds(2)
    await pressButtons('Stop', 'Back')
    await recordSeconds(2)
    await pressButtons('Stop')
    expect(screen.queryByText(/cloud backup/)).toBeNull()
  })
})

describe('Android’s back button', () => {
  beforeEach(async () => {
    await launchScreens({ platform: 'android' })
    await pressButtons('Record')
    await advanceTime(2100)
    await pressBack()
  })

  test('it offers to stop and save', async () => {
    await pressButtons('Stop and save')
    expect(selectRows('SELECT status FROM recordings')).toEqual([{ status: 'ready' }])
  })

  test('a second press closes the question and keeps recording', async () => {
    await pressBack()
    expect(getControl('Recording', 'heading')).toBeOnTheScreen()
  })
})

test('3,614,000 ms reads 1:00:14 in the timer', async () => {
  const { device } = await launchScreens()
  await pressButtons('Record')
  await performAction(() => device.app.setState('background'))
  await advanceTime(3_614_000)
  await performAction(() => device.app.setState('active'))
  expect(screen.getByText('1:00:14')).toBeOnTheScreen()
})
