import { screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { getControl, launchScreens, performAction, pressBack, pressButtons, runAccessibilityAction, typeText } from '#test/support/screens.jsx'

let device

beforeEach(async () => {
  ({ device } = await launchScreens({ platform: 'android', seed: seedAudioRecording }))
})

const runRowAction = actionName => runAccessibilityAction(getControl(/^Lecture/), actionName)

test('a sheet without a text field hides the search keyboard', async () => {
  await pressButtons('Search')
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear()
  await runRowAction('move')
  expect(dismissKeyboard).toHaveBeenCalled()
})

test('the shortcut closes an open sheet', async () => {
  await runRowAction('rename')
  await performAction(device.audio.pressShortcut)
  expect(getControl('Recording', 'heading')).toBeOnTheScreen()
})

describe('the shortcut over a sheet with unsaved text', () => {
  beforeEach(async () => {
    await runRowAction('rename')
    await typeText('Name', 'Seminar')
    await performAction(device.audio.pressShortcut)
  })

  test('it keeps the text', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Seminar')
  })

  test('the back button then closes the sheet, and does not ask to stop', async () => {
    await pressBack()
    expect(getControl('Recording', 'heading')).toBeOnTheScreen()
  })
})
