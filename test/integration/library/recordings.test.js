import { seedAudioRecording } from '#test/support/audio-recording.js'
import { createTestContext, seedRecording } from '#test/support/test-context.js'

let context, device

beforeEach(async () => {
  ({ context, device } = await createTestContext())
})

const seedNames = names => names.map(name => seedRecording(context, { name }))
const searchNames = searchText => context.recordings.listRows({ searchText }).map(row => row.name)

test.each(['محاضرة 🎤', 'Bob\'s "band"; --'])('the name %s survives a relaunch', async name => {
  const { id } = seedRecording(context)
  context.recordings.renameRecording(id, name)
  const relaunched = await createTestContext({ device })
  expect(relaunched.context.recordings.getRecording(id).name).toBe(name)
})

test('pages list each recording once, newest first, also when dates are equal', () => {
  const dates = ['2026-01-02', '2026-01-02', '2026-01-03', '2026-01-02', '2026-01-01'].map(date => new Date(date).toISOString())
  for (const createdAt of dates) seedRecording(context, { createdAt })
  const firstPage = context.recordings.listRows({ limit: 2 })
  const rows = [...firstPage, ...context.recordings.listRows({ after: firstPage[1], limit: 10 })]
  expect([new Set(rows.map(row => row.id)).size, rows.map(row => row.createdAt)]).toEqual([5, dates.sort().reverse()])
})

test('moving recordings makes the target the last used category', () => {
  const { id: categoryId } = context.categories.findCategoryByName('Memo')
  context.recordings.moveRecordings([seedRecording(context).id], categoryId)
  expect(context.settings.getSettings().lastCategoryId).toBe(categoryId)
})

describe('search', () => {
  test.each([['RESUME', 'Résumé review'], ['strasse', 'Straße'], ['οδος', 'ΟΔΌΣΤΡΩΜΑ'], ['محاضرة', 'مُحَاضَرَة']])('%s finds %s', (searchText, name) => {
    seedNames([name, 'Other'])
    expect(searchNames(searchText)).toEqual([name])
  })

  test.each([['%', '100% done'], ['_', 'take_2'], ['\\', 'a\\b']])('%s matches only that character', (searchText, expectedName) => {
    seedNames(['100% done', 'take_2', 'a\\b', 'Other'])
    expect(searchNames(searchText)).toEqual([expectedName])
  })

  test('it finds a renamed recording by its new name only', () => {
    context.recordings.renameRecording(seedRecording(context, { name: 'Draft' }).id, 'Final')
    expect([searchNames('draft'), searchNames('final')]).toEqual([[], ['Final']])
  })

  test('it finds a relabelled marker by its new label only', () => {
    const { marker } = context.markers.addMarker({ recordingId: seedRecording(context).id, positionMs: 0, label: 'Draft' })
    context.markers.labelMarker(marker.id, 'Final')
    expect([searchNames('draft'), searchNames('final')]).toEqual([[], ['Lecture']])
  })

  test('it does not find a deleted marker', () => {
    const { marker } = context.markers.addMarker({ recordingId: seedRecording(context).id, positionMs: 0, label: 'Draft' })
    context.markers.deleteMarker(marker.id)
    expect(searchNames('draft')).toEqual([])
  })

  test('a match does not span two labels', () => {
    context.markers.importMarkers(seedRecording(context).id, [{ positionMs: 1000, label: 'Intro' }, { positionMs: 4000, label: 'Verse' }])
    expect(searchNames('intro\nverse')).toEqual([])
  })

  test('a label match lists the matching markers', () => {
    context.markers.importMarkers(seedRecording(context).id, [{ positionMs: 1000, label: 'Intro' }, { positionMs: 4000, label: 'Café order' }])
    expect(context.recordings.listRows({ searchText: 'cafe' })[0].matchingMarkers).toMatchObject([{ positionMs: 4000, label: 'Café order' }])
  })
})

describe('deleting', () => {
  let recording

  beforeEach(async () => {
    recording = await seedAudioRecording(context, { markers: [{ positionMs: 1000 }] })
  })

  const getRemains = ({ recordings, markers, paths }) => [
    recordings.getRecording(recording.id), markers.listMarkers(recording.id), device.storage.listFiles(paths.recordingsDirectory)
  ]

  test('it removes the row, the markers and the file', async () => {
    await context.recordings.deleteRecordings([recording.id])
    expect(getRemains(context)).toEqual([null, [], []])
  })

  test.each([1, 2])('the next launch completes it after a kill before write %i', async writeOffset => {
    await Promise.race([device.killBeforeWrite(device.getWriteCount() + writeOffset), context.recordings.deleteRecordings([recording.id])])
    const relaunched = await createTestContext({ device })
    await relaunched.context.recordings.completeDeletions()
    expect(getRemains(relaunched.context)).toEqual([null, [], []])
  })
})
