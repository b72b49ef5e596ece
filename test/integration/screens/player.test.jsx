import Slider from '@react-native-community/slider'
import { screen } from '@testing-library/react-native'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import {
  advanceTime, getControl, getPlaybackText, launchScreens, performAction, pressButtons, pressControl, queryControl, runAccessibilityAction, saveText
} from '#test/support/screens.jsx'

const LOW_BITRATE = { bitrate: 8000 }

async function openPlayer (fields) {
  const { device } = await launchScreens({ seed: context => seedAudioRecording(context, { format: LOW_BITRATE, ...fields }) })
  await pressButtons(/^Lecture/)
  return device
}

test('3,614,000 ms reads 1:00:14 in the Player and its marker list', async () => {
  await openPlayer({ durationMs: 3_616_000, markers: [{ positionMs: 3_614_000 }] })
  await pressButtons('Marker 1, 1:00:14')
  expect(getControl('1:00:14', 'timer')).toBeOnTheScreen()
})

test('marker 501 is refused with a message', async () => {
  await openPlayer({ durationMs: 600_000, markers: Array.from({ length: 500 }, (_, index) => ({ positionMs: (index + 1) * 1000 })) })
  await pressButtons('Add marker')
  expect(screen.getByText('A recording holds at most 500 markers.')).toBeOnTheScreen()
})

describe('a recording with two markers', () => {
  let device

  beforeEach(async () => {
    device = await openPlayer({ durationMs: 64_000, markers: [{ positionMs: 10_000, label: 'Verse' }, { positionMs: 20_000, label: 'Chorus' }] })
  })

  test('the skip buttons move by 15 s', async () => {
    await pressButtons('Forward 15 seconds', 'Forward 15 seconds', 'Back 15 seconds')
    expect(getPlaybackText()).toBe('00:15 of 01:04')
  })

  test('a screen reader can adjust the position', async () => {
    await runAccessibilityAction(getControl('Playback position', 'adjustable'), 'increment')
    expect(getPlaybackText()).toBe('00:15 of 01:04')
  })

  // The order is that of an iPhone, where a pan that starts on the thumb cancels the slider's own tracking.
  test('the playhead follows a drag whose first touch was cancelled', async () => {
    const slider = screen.UNSAFE_getByType(Slider)
    await performAction(() => slider.props.onSlidingStart(0))
    await performAction(() => slider.props.onSlidingComplete(0))
    await performAction(() => slider.props.onValueChange(0.5))
    expect(getPlaybackText()).toBe('00:32 of 01:04')
  })

  test('a covered Player keeps its own position while another one plays', async () => {
    await pressButtons('Forward 15 seconds')
    await performAction(device.audio.pressShortcut)
    await advanceTime(3000)
    await pressButtons('Stop')
    const scrubbers = screen.getAllByLabelText('Playback position', { includeHiddenElements: true })
    expect(scrubbers[0]).toHaveAccessibilityValue({ now: 15 })
  })

  test('playing past a marker highlights it', async () => {
    await pressButtons('Next marker', 'Play')
    await advanceTime(10_500)
    expect(getControl('Chorus, 00:20')).toBeSelected()
  })

  test('Add marker flags the playing position', async () => {
    await pressButtons('Play')
    await advanceTime(3500)
    await pressButtons('Add marker')
    expect(getControl('Marker 1, 00:03')).toBeOnTheScreen()
  })

  test('a marker is labelled', async () => {
    await pressButtons('Edit Verse', 'Edit label')
    await saveText('Label', 'Bridge')
    expect(getControl('Bridge, 00:10')).toBeOnTheScreen()
  })

  test('a marker is nudged repeatedly from one sheet', async () => {
    await pressButtons('Edit Verse', '1 s earlier', '1 s earlier', 'Done')
    expect(getControl('Verse, 00:08')).toBeOnTheScreen()
  })

  test('a marker is moved to the playhead', async () => {
    await pressButtons('Forward 15 seconds', 'Edit Verse', 'Move to playhead')
    expect(getControl('Verse, 00:15')).toBeOnTheScreen()
  })

  test('a marker is deleted', async () => {
    await pressButtons('Edit Verse', 'Delete marker')
    expect(queryControl(/^Verse/)).toBeNull()
  })

  test('a new name shows in the Library', async () => {
    await pressButtons('Rename')
    await saveText('Name', 'Rehearsal')
    await pressButtons('Back')
    expect(getControl(/^Rehearsal/)).toBeOnTheScreen()
  })

  test('the category picker can create a category', async () => {
    await pressButtons('Category, Work', 'New category')
    await saveText('Name', 'Band')
    expect(getControl('Category, Band')).toBeOnTheScreen()
  })

  test('the chosen speed reaches the speaker', async () => {
    await pressButtons('Play', 'Speed 1×')
    await pressControl('1.5×', 'radio')
    expect(device.speaker.getSpeed()).toBe(1.5)
  })

  test('a screen reader can adjust the loop', async () => {
    await pressButtons('Next marker')
    await pressControl('Loop', 'switch')
    await runAccessibilityAction(getControl('Loop end', 'adjustable'), 'decrement')
    expect(screen.getByText('00:10 to 00:19')).toBeOnTheScreen()
  })

  test('Save clip adds the loop to the Library', async () => {
    await pressButtons('Next marker')
    await pressControl('Loop', 'switch')
    await pressButtons('Save clip', 'Back')
    expect(getControl(/^Lecture \(clip 00:10\).*00:10/)).toBeOnTheScreen()
  })

  test('Share file hands over the named audio', async () => {
    await pressButtons('Share file')
    expect(device.share.items).toMatchObject([{ type: 'audio/mp4', files: [{ name: 'Lecture.m4a' }] }])
  })

  test('Share markers as text hands over one line per marker', async () => {
    await pressButtons('More actions', 'Share markers as text')
    expect(device.share.items[0].message).toContain('00:10 Verse\n00:20 Chorus')
  })

  test('playback continues in the Library', async () => {
    await pressButtons('Play', 'Back')
    expect(device.speaker.isPlaying()).toBe(true)
  })

  test('the mini player opens the Player at the playing position', async () => {
    await pressButtons('Play', 'Back')
    await advanceTime(2500)
    await pressButtons('Open player, Lecture')
    expect(getPlaybackText()).toBe('00:02 of 01:04')
  })

  test('Record stops playback', async () => {
    await pressButtons('Play', 'Back', 'Record')
    expect(device.speaker.isPlaying()).toBe(false)
  })

  test('Delete stops playback', async () => {
    await pressButtons('Play', 'More actions', 'Delete', 'Delete recording')
    expect(device.speaker.isPlaying()).toBe(false)
  })

  test('Delete returns to the Library', async () => {
    await pressButtons('More actions', 'Delete', 'Delete recording')
    expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen()
  })

  test('it still plays after the documents directory moves', async () => {
    screen.unmount()
    device.kill()
    device.storage.moveDocumentsDirectory()
    await launchScreens({ device })
    await pressButtons(/^Lecture/, 'Play')
    expect(device.speaker.isPlaying()).toBe(true)
  })
})
