import { createLevels, seedAudioRecording } from '#test/support/audio-recording.js'
import { drainQueue, listDownloadFiles, readRecordingMd5, restoreAll } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'
import { createFaultSchedules, runFaultSchedule } from '#test/support/fault-schedule.js'

const fixture = setUpDriveFixture()
const CATEGORY_NAMES = ['Work', 'Music', 'Bob\'s "band" \\ 2', 'AC/DC', 'Voice Recordings']

/** Resolves with an app that has queued `recordingCount` different recordings for upload. */
async function launchSourceApp (recordingCount, options) {
  const app = await fixture.launchConnectedApp(options)
  const { categories } = app.context
  const recordingIds = []
  for (let index = 0; index < recordingCount; index++) {
    const categoryName = CATEGORY_NAMES[index % CATEGORY_NAMES.length]
    const durationMs = 4000 + index * 100
    const { id } = await seedAudioRecording(app.context, {
      name: `Take ${index % 7} · é/🎸.m4a`,
      categoryId: categories.findCategoryByName(categoryName)?.id ?? categories.addCategory(categoryName),
      createdAt: new Date(Date.UTC(2026, 0, 1 + index, 9, 30, 0, index)).toISOString(),
      inputType: index % 2 ? 'bluetooth' : 'builtin',
      format: { bitrate: 32000, channels: 1 + index % 2, sampleRate: index % 3 ? 48000 : 44100 },
      durationMs,
      levels: createLevels([{ durationMs, levelDb: -index }]),
      markers: [{ positionMs: 1100, label: `12:00  lunch ${index}` }, { positionMs: 1900 }, { positionMs: 3000 + index, label: '結論' }].slice(index % 4)
    })
    recordingIds.push(id)
  }
  app.uploads.enqueueUploads(recordingIds)
  return app
}

function describeLibrary (app) {
  const { recordings, categories, markers } = app.context
  return recordings.listRows({}).map(row => {
    const recording = recordings.getRecording(row.id)
    const { categoryId, uploadedAt, nextMarkerNumber, ...fields } = recording
    return {
      ...fields,
      categoryName: categories.getCategory(categoryId).name,
      md5Checksum: readRecordingMd5(app, recording),
      markers: markers.listMarkers(row.id).map(({ label, positionMs }) => ({ label, second: Math.floor(positionMs / 1000) }))
    }
  })
}

test('30 recordings restore into an empty app with identical audio, details and markers', async () => {
  const sourceApp = await launchSourceApp(30)
  await drainQueue(sourceApp)
  const app = await fixture.launchConnectedApp({ platform: 'android' })

  await restoreAll(app)

  expect(describeLibrary(app)).toHaveLength(30)
  expect(describeLibrary(app)).toEqual(describeLibrary(sourceApp))
})

test('restoring again adds nothing', async () => {
  await drainQueue(await launchSourceApp(2))
  const app = await fixture.launchConnectedApp()
  await app.restore.loadItems()
  const recordingIds = app.restore.getState().items.map(item => item.recordingId)
  await restoreAll(app)

  app.restore.restoreItems(recordingIds)
  await restoreAll(app)

  expect(app.restore.getState()).toMatchObject({ status: 'loaded', items: [] })
  expect(describeLibrary(app)).toHaveLength(2)
})

test('a recording that was deleted locally can be restored', async () => {
  const app = await launchSourceApp(1)
  await drainQueue(app)
  const expectedLibrary = describeLibrary(app)
  await app.context.recordings.deleteRecordings([expectedLibrary[0].id])

  await restoreAll(app)

  expect(describeLibrary(app)).toEqual(expectedLibrary)
})

async function expectRoundTripUnderFaults (recordingCount, { platform, serverOptions, steps }) {
  fixture.server.setOptions({ ...serverOptions, maxPageSize: 7, hasEmptyPages: true })
  const sourceApp = await runFaultSchedule({ fixture, app: await launchSourceApp(recordingCount, { platform }), steps })
  const emptyApp = await fixture.launchConnectedApp({ platform })
  await emptyApp.restore.loadItems()
  emptyApp.restore.restoreItems(emptyApp.restore.getState().items.map(item => item.recordingId))

  const app = await runFaultSchedule({ fixture, app: emptyApp, steps })

  expect(describeLibrary(app)).toHaveLength(recordingCount)
  expect(describeLibrary(app)).toEqual(describeLibrary(sourceApp))
  expect(listDownloadFiles(app)).toEqual([])
}

test.each(createFaultSchedules({ seed: 7, count: 1, stepCount: 60 }))(
  '30 recordings survive a long fault schedule and listings with empty pages',
  schedule => expectRoundTripUnderFaults(30, schedule)
)

test.each(createFaultSchedules({ seed: 8, count: 10, stepCount: 6 }))(
  '2 recordings survive fault schedule %#',
  schedule => expectRoundTripUnderFaults(2, schedule)
)
