// The stand-ins that the visual libraries publish for Jest.

import '@shopify/flash-list/jestSetup'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))

// react-router-native ships the classic JSX transform, and react-native-draggable-flatlist uses InteractionManager.
const LIBRARY_WARNINGS = /outdated JSX transform|InteractionManager has been deprecated/

// Any other warning or error fails the test, unless the test replaces the console method itself.
let messages

beforeEach(() => {
  messages = []
  for (const methodName of ['warn', 'error']) {
    jest.spyOn(console, methodName).mockImplementation((...parameters) => { messages.push(parameters.join(' ')) })
  }
})

afterEach(() => {
  expect(messages.filter(message => !LIBRARY_WARNINGS.test(message))).toEqual([])
})
