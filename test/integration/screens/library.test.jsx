import { fireEvent, screen } from '@testing-library/react-native'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import {
  getControl, getPlaybackText, launchScreens, performAction, pressBack, pressButtons, pressControl, queryControl, runAccessibilityAction, saveText, typeText
} from '#test/support/screens.jsx'
import { seedRecording } from '#test/support/test-context.js'

async function seedLibrary (context) {
  const categoryId = context.categories.findCategoryByName('Music').id
  await seedAudioRecording(context, { name: 'Budget', markers: [{ positionMs: 5000, label: 'Café plan' }] })
  await seedAudioRecording(context, { name: 'Chorus', categoryId, uploadState: 'uploaded', uploadedName: 'Chorus' })
}

async function searchFor (text) {
  await pressButtons('Search')
  await typeText('Search', text)
}

test('acceptance 1: a fresh install is empty', async () => {
  await launchScreens()
  expect(screen.getByText('No recordings yet. Tap the button to record.')).toBeOnTheScreen()
})

test('acceptance 1: a fresh install has three categories', async () => {
  await launchScreens()
  await pressButtons('Categories')
  expect(screen.getAllByRole('button', { name: /^Edit / }).map(button => button.props.accessibilityLabel)).toEqual(['Edit Work', 'Edit Music', 'Edit Memo'])
})

test('3,614,000 ms reads 1:00:14 in the row', async () => {
  await launchScreens({ seed: context => seedRecording(context, { durationMs: 3_614_000 }) })
  expect(screen.getByText('1:00:14')).toBeOnTheScreen()
})

test.each([
  [{ uploadState: 'queued' }, 'Queued'],
  [{ uploadState: 'uploading' }, 'Uploading'],
  [{ uploadState: 'failed' }, 'Failed'],
  [{ uploadState: 'uploaded', uploadedName: 'Lecture' }, 'Uploaded'],
  [{ uploadState: 'uploaded', uploadedName: 'Draft' }, 'Uploaded (older name)']
])('the badge for %j reads %s', async (fields, expectedBadge) => {
  await launchScreens({ seed: context => seedRecording(context, fields) })
  expect(screen.getByText(expectedBadge)).toBeOnTheScreen()
})

test('a recording whose file is missing says so', async () => {
  await launchScreens({ seed: seedRecording })
  expect(getControl(/^Lecture.*Audio file missing/)).toBeOnTheScreen()
})

test('a recording whose file is missing can be deleted', async () => {
  await launchScreens({ seed: seedRecording })
  await pressButtons(/^Lecture/, 'Delete', 'Delete recording')
  expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen()
})

test('Record starts at once in a library of 2,000 recordings', async () => {
  const { device } = await launchScreens({
    seed: context => context.database.runTransaction(() => Array.from({ length: 2000 }, () => seedRecording(context)))
  })
  await pressButtons('Record')
  expect(device.microphone.captures).toHaveLength(1)
})

describe('with two recordings', () => {
  let device

  beforeEach(async () => {
    ({ device } = await launchScreens({ seed: seedLibrary }))
  })

  test('a chip filters the list', async () => {
    await pressControl('Music, 1 recording', 'tab')
    expect(screen.getAllByText(/^(Budget|Chorus)$/).map(text => text.props.children)).toEqual(['Chorus'])
  })

  test('there is no Favourites chip without a favourite', () => {
    expect(queryControl(/^Favourites/, 'tab')).toBeNull()
  })

  test('the Favourites chip appears with the first favourite', async () => {
    await pressButtons(/^Budget/, 'Add to favourites', 'Back')
    expect(getControl('Favourites, 1 recording', 'tab')).toBeOnTheScreen()
  })

  test('a marker result opens the Player at its moment', async () => {
    await searchFor('CAFE')
    await pressButtons('Café plan, 00:05')
    expect(getPlaybackText()).toBe('00:05 of 00:08')
  })

  test('banners give way to a search', async () => {
    device.storage.setAvailableBytes(90e6)
    await pressButtons('Settings', 'Back')
    await screen.findByText(/is free/)
    await searchFor('cho')
    expect(screen.queryByText(/is free/)).toBeNull()
  })

  test('a search without results says so', async () => {
    await searchFor('trombone')
    expect(screen.getByText(/No name or marker contains “trombone”/)).toBeOnTheScreen()
  })

  test('the search is kept on return from the Player', async () => {
    await searchFor('cho')
    await pressButtons(/^Chorus/, 'Back')
    expect(screen.getByDisplayValue('cho')).toBeOnTheScreen()
  })

  test('the filter is kept on return from the Player', async () => {
    await pressControl(/^Music/, 'tab')
    await pressButtons(/^Chorus/, 'Back')
    expect(getControl(/^Music/, 'tab')).toBeSelected()
  })

  test('a row is renamed through its action', async () => {
    await runAccessibilityAction(getControl(/^Budget/), 'rename')
    await saveText('Name', ' Forecast ')
    expect(getControl(/^Forecast, Work/)).toBeOnTheScreen()
  })

  describe('a refused name', () => {
    const longName = 'a'.repeat(101)

    beforeEach(async () => {
      await runAccessibilityAction(getControl(/^Budget/), 'rename')
      await saveText('Name', longName)
    })

    test('it stays in the field', () => {
      expect(screen.getByLabelText('Name')).toHaveDisplayValue(longName)
    })

    test('the sheet says why', () => {
      expect(screen.getByText('Use 100 characters or fewer. This has 101.')).toBeOnTheScreen()
    })
  })

  test.each([[/^Budget/, /This is the only copy/], [/^Chorus/, /The copy on Google Drive is kept/]])('deleting %s says %s', async (rowName, expectedMessage) => {
    await runAccessibilityAction(getControl(rowName), 'delete')
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  describe('both selected', () => {
    beforeEach(async () => {
      await performAction(() => fireEvent(getControl(/^Budget/), 'longPress'))
      await pressControl(/^Chorus/, 'checkbox')
    })

    test('they move together', async () => {
      await pressButtons('Move to category')
      await pressControl('Memo', 'radio')
      expect(getControl('Memo, 2 recordings', 'tab')).toBeOnTheScreen()
    })

    test('Delete counts those with no other copy', async () => {
      await pressButtons('Delete')
      expect(screen.getByText(/1 of these has no other copy/)).toBeOnTheScreen()
    })

    test('they are deleted together', async () => {
      await pressButtons('Delete', 'Delete recordings')
      expect(device.storage.listFiles(device.storage.getDocumentsDirectory()).filter(path => path.endsWith('.m4a'))).toEqual([])
    })

    test('the back button ends the selection', async () => {
      await pressBack()
      expect(getControl('Record')).toBeOnTheScreen()
    })
  })
})
