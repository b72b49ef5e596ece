// Renders the whole app on a fake phone, and acts on it as a user does.

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createApp } from '#src/app.jsx'
import { createFakeDevice } from '#test/fakes/device.js'
import { config as releaseConfig } from '../../config.js'
import { createTestContext } from './test-context.js'

let currentDevice

/** Runs `action`, then lets the services and React settle. */
export async function performAction (action) {
  await act(async () => {
    action()
    await currentDevice.clock.advance(0)
  })
}

export const advanceTime = durationMs => act(() => currentDevice.clock.advance(durationMs))

/**
 * Launches the app, on a new phone unless `device` is given. `seed(context)` runs in an earlier
 * launch. Returns the device, and the root component for a test that mounts it again.
 */
export async function launchScreens ({ platform = 'ios', device, config = releaseConfig, seed } = {}) {
  currentDevice = device ?? await createFakeDevice({ platform })
  if (seed) await seed((await createTestContext({ device: currentDevice })).context)
  const App = createApp({ ...currentDevice.launch(), config })
  render(<App />)
  await advanceTime(0)
  return { device: currentDevice, App }
}

export const getControl = (name, role = 'button') => screen.getByRole(role, { name })
export const queryControl = (name, role = 'button') => screen.queryByRole(role, { name })

/** Presses each named button in turn. */
export async function pressButtons (...names) {
  for (const name of names) await performAction(() => fireEvent.press(getControl(name)))
}

export const pressControl = (name, role) => performAction(() => fireEvent.press(getControl(name, role)))
export const pressBack = () => performAction(currentDevice.systemUi.pressBack)

export const runAccessibilityAction = (element, actionName) => performAction(() => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }))

export const typeText = (fieldLabel, text) => performAction(() => fireEvent.changeText(screen.getByLabelText(fieldLabel), text))

export async function saveText (fieldLabel, text) {
  await typeText(fieldLabel, text)
  await pressButtons('Save')
}

/** The Player's position and duration, such as `00:04 of 00:10`. */
export const getPlaybackText = () => getControl('Playback position', 'adjustable').props['aria-valuetext']

export const selectRows = sql => currentDevice.database.executeSql(sql)

/** Presses `buttonName`, then advances the clock by `seconds`. The extra 100 ms covers the last partial AAC frame. */
export async function recordSeconds (seconds, buttonName = 'Record') {
  await pressButtons(buttonName)
  await advanceTime(seconds * 1000 + 100)
}
