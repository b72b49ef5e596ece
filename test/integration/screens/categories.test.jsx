import { screen } from '@testing-library/react-native'
import { getControl, launchScreens, pressButtons, pressControl, queryControl, runAccessibilityAction, saveText } from '#test/support/screens.jsx'
import { seedRecording } from '#test/support/test-context.js'

// The draggable list's FlatList sets state from a timer, which would fire outside act.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] })

beforeEach(async () => {
  await launchScreens({
    seed (context) {
      const categoryId = context.categories.findCategoryByName('Memo').id
      seedRecording(context, { name: 'Budget' })
      seedRecording(context, { categoryId })
      seedRecording(context, { categoryId })
    }
  })
  await pressButtons('Categories')
})

const listChipNames = () => screen.getAllByRole('tab').map(chip => chip.props.accessibilityLabel)

test('acceptance 6: a recording shows its category’s new name', async () => {
  await pressButtons('Edit Work', 'Rename')
  await saveText('Name', 'Meetings')
  await pressButtons('Back')
  expect(getControl(/^Budget, Meetings/)).toBeOnTheScreen()
})

test('acceptance 7: a duplicate name is refused with a message', async () => {
  await pressButtons('Add')
  await saveText('Name', 'music')
  expect(screen.getByText('A category named “Music” already exists.')).toBeOnTheScreen()
})

test('acceptance 8: a deleted category’s recordings move to the chosen target', async () => {
  await pressButtons('Edit Memo', 'Delete')
  await pressControl('Work', 'radio')
  await pressButtons('Delete category', 'Back')
  expect(listChipNames()).toEqual(['All, 3 recordings', 'Work, 3 recordings', 'Music, 0 recordings'])
})

test('the default target is preselected', async () => {
  await pressButtons('Edit Music', 'Make default', 'Edit Memo', 'Delete')
  expect(getControl('Music', 'radio')).toBeChecked()
})

describe('the last category', () => {
  beforeEach(() => pressButtons('Edit Memo', 'Delete', 'Delete category', 'Edit Music', 'Delete', 'Delete category'))

  test('its menu offers no Delete', async () => {
    await pressButtons('Edit Work')
    expect(queryControl('Delete')).toBeNull()
  })

  test('the screen says why it stays', () => {
    expect(screen.getByText(/the last one can’t be deleted/)).toBeOnTheScreen()
  })
})

test.each([
  ['the menu', () => pressButtons('Edit Memo', 'Move up')],
  ['an accessibility action', () => runAccessibilityAction(getControl('Reorder Memo'), 'Move up')]
])('%s reorders without dragging', async (title, moveUp) => {
  await moveUp()
  await pressButtons('Back')
  expect(listChipNames().slice(2)).toEqual(['Memo, 2 recordings', 'Music, 0 recordings'])
})
