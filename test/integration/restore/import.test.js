import { drainQueue, readSidecarText, restoreAll } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'
import { addDriveRecording, createM4aBytes } from '#test/support/drive-recordings.js'

const fixture = setUpDriveFixture()
const RECORDING_ID = 'recording-1'

let app, content

beforeAll(async () => {
  content = await createM4aBytes({ durationMs: 600_000, format: { bitrate: 8000 } })
})

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
})

async function restoreRecording (fields) {
  addDriveRecording(fixture.server, { content, ...fields })
  await restoreAll(app)
  return app.context.recordings.getRecording(RECORDING_ID)
}

const listLabels = (recordingId = RECORDING_ID) => app.context.markers.listMarkers(recordingId).map(marker => marker.label)
const listNotices = () => app.notices.map(notice => notice.message)

async function addAndUploadMarker () {
  app.context.markers.addMarker({ recordingId: RECORDING_ID, positionMs: 9000, label: 'Outro' })
  app.uploads.updateMarkers(RECORDING_ID)
  return drainQueue(app)
}

describe('names and categories', () => {
  test('names over the limits are shortened', async () => {
    const recording = await restoreRecording({ name: '🎸'.repeat(120), folderPath: ['Voice Recordings', 'c'.repeat(50)] })

    expect(recording).toMatchObject({ name: '🎸'.repeat(100), uploadedName: '🎸'.repeat(100) })
    expect(app.context.categories.getCategory(recording.categoryId).name).toBe('c'.repeat(40))
  })

  test('a folder name that differs only in case uses the existing category', async () => {
    const recording = await restoreRecording({ folderPath: ['Voice Recordings', 'MUSIC'] })

    expect(app.context.categories.getCategory(recording.categoryId).name).toBe('Music')
  })

  test('the last-used category is unchanged', async () => {
    const { lastCategoryId } = app.context.settings.getSettings()

    await restoreRecording({ folderPath: ['Voice Recordings', 'Physics'] })

    expect(app.context.settings.getSettings().lastCategoryId).toBe(lastCategoryId)
  })

  test('the duration and the format come from the file, whatever its properties claim', async () => {
    const recording = await restoreRecording({ appProperties: { durationMs: '-1', sampleRate: 'x', channels: '9' } })

    expect(recording).toMatchObject({ durationMs: 600_000, sampleRate: 48000, channels: 2 })
  })
})

describe('markers', () => {
  test('audio and sidecar are paired by recordingId, not by name', async () => {
    const { sidecarFile } = addDriveRecording(fixture.server, { recordingId: 'other', content, sidecarContent: '00:01 Other\n' })
    fixture.server.moveFile(sidecarFile.id, ['Elsewhere'])

    await restoreRecording({ sidecarContent: '00:01 Own\n' })

    expect([listLabels(), listLabels('other')]).toEqual([['Own'], ['Other']])
  })

  test('a missing sidecar means no markers and no message', async () => {
    await restoreRecording({ sidecarContent: null })

    expect([listLabels(), listNotices()]).toEqual([[], []])
    expect(app.uploads.hasOutdatedMarkers(RECORDING_ID)).toBe(false)
  })

  test('a sidecar that arrives after the listing is restored', async () => {
    const { sidecarFile } = addDriveRecording(fixture.server, { content, sidecarContent: '00:01 Late\n' })
    fixture.server.trashFile(sidecarFile.id)
    await app.restore.loadItems()
    fixture.server.untrashFile(sidecarFile.id)

    app.restore.restoreItems([RECORDING_ID])
    await drainQueue(app)

    expect(listLabels()).toEqual(['Late'])
  })

  test('skipped lines are counted in a message, and the rest is restored', async () => {
    await restoreRecording({ sidecarContent: '\ufeff0:09 Second\r\nNotes\r\n10:01 Too late\r\n\r\n0:02\tFirst' })

    expect(listLabels()).toEqual(['First', 'Second'])
    expect(listNotices()).toEqual(['Restored “Lecture”. Skipped 2 lines of its marker file: unreadable or past the end.'])
  })

  test('a sidecar over 1 MB is skipped with a message', async () => {
    await restoreRecording({ sidecarContent: '00:01 Intro\n'.padEnd(1_000_001, '\n') })

    expect(listLabels()).toEqual([])
    expect(listNotices()).toEqual(['Restored “Lecture”. Its marker file is over 1 MB and was skipped.'])
  })

  test('markers over the limit are counted in a message', async () => {
    const lines = Array.from({ length: 502 }, (_, second) => `${Math.floor(second / 60)}:${String(second % 60).padStart(2, '0')} x`)

    await restoreRecording({ sidecarContent: lines.join('\n') })

    expect(listNotices()).toEqual(['Restored “Lecture”. Skipped 2 markers over the limit of 500.'])
  })

  test('a later update replaces the restored sidecar', async () => {
    await restoreRecording({ sidecarContent: '0:01 Intro\r\n' })

    await addAndUploadMarker()

    expect(readSidecarText(fixture.server)).toBe('00:01 Intro\n00:09 Outro\n')
  })

  test('a later update asks before it replaces lines that were skipped', async () => {
    await restoreRecording({ sidecarContent: 'My notes\n' })

    expect(await addAndUploadMarker()).toMatchObject([{ errorCode: 'sidecarEdited' }])
  })
})
