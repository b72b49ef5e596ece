import {
  drainQueue, enqueueRecording, getRecordingRow, listAudioFiles, LECTURE_PATHS, listDrivePaths, listRequests, listSidecarFiles, readSidecarText, seedUploadableRecording, uploadRecording, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
})

describe('acceptance checks', () => {
  test('9: the badge moves from queued to uploading to uploaded', async () => {
    const recording = seedUploadableRecording(app)
    const uploadStates = new Set()
    app.context.events.on('recordingsChanged', () => uploadStates.add(getRecordingRow(app, recording).uploadState))

    app.uploads.enqueueUploads([recording.id])
    await drainQueue(app)

    expect([...uploadStates]).toEqual(['queued', 'uploading', 'uploaded'])
  })

  test('9: the file and its sidecar appear in the category subfolder', async () => {
    const recording = await uploadRecording(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
    expect(listAudioFiles(server)[0].md5Checksum).toBe(recording.md5Checksum)
  })

  test('10: a job stays queued in flight mode and completes when the network returns', async () => {
    app.device.network.setConnection('none')
    const recording = enqueueRecording(app)
    await fixture.clock.advance(24 * 3_600_000)
    expect(app.getJobs()).toMatchObject([{ state: 'queued', waitReason: 'offline' }])

    app.device.network.setConnection('wifi')
    await waitForIdleQueue(app)

    expect(getRecordingRow(app, recording).uploadState).toBe('uploaded')
  })

  test('11: revoked access fails the job with "Reconnect Google Drive"', async () => {
    server.revokeAccess()

    const recording = await uploadRecording(app)

    expect(getRecordingRow(app, recording)).toMatchObject({ uploadState: 'failed', uploadError: 'Reconnect Google Drive' })
    expect(app.driveAccount.getState().status).toBe('reconnectRequired')
    expect(app.context.settings.getSettings().driveConnected).toBe(false)
  })

  test('12: deleting an uploaded recording keeps the Drive copy', async () => {
    const recording = await uploadRecording(app)

    await app.context.recordings.deleteRecordings([recording.id])

    expect(getRecordingRow(app, recording)).toBeNull()
    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  })
})

describe('stored files', () => {
  test('both files carry recordingId, and the audio also its date, duration and format', async () => {
    const { id: recordingId, createdAt } = await uploadRecording(app)

    expect(server.listFiles().map(file => file.appProperties)).toEqual([
      { recordingId, createdAt, durationMs: '60000', sampleRate: '48000', channels: '2', bitrate: '256000', inputType: 'builtin' },
      { recordingId }
    ])
  })

  test('the sidecar is UTF-8, with minutes that run past 59', async () => {
    await uploadRecording(app, { markers: [{ positionMs: 4200, label: 'Größe 🎸' }, { positionMs: 4_503_000, label: '結論' }] })

    expect(readSidecarText(server)).toBe('00:04 Größe 🎸\n75:03 結論\n')
  })

  test('a label with a line break and an earlier request’s multipart boundary stays one line', async () => {
    await uploadRecording(app)
    const boundary = listRequests(server, 'multipart')[0].headers['content-type'].split('boundary=')[1]
    const recording = seedUploadableRecording(app)
    app.context.markers.addMarker({ recordingId: recording.id, positionMs: 1000, label: `a\r\n--${boundary}--\r\nb` })

    app.uploads.enqueueUploads([recording.id])
    await drainQueue(app)

    expect(server.readFile(listSidecarFiles(server)[1].id).toString()).toBe(`00:01 a --${boundary}-- b\n`)
  })

  test('two recordings with the same name become two files', async () => {
    await uploadRecording(app)
    await uploadRecording(app)

    expect(listDrivePaths(server)).toEqual([...LECTURE_PATHS, ...LECTURE_PATHS])
  })

  test('renaming during an upload keeps the new name and records the older one', async () => {
    const { heldRequest, release } = server.holdNextRequest('chunk')
    const recording = enqueueRecording(app)
    await heldRequest

    app.context.recordings.renameRecording(recording.id, 'Seminar')
    expect(app.getJobs()[0].name).toBe('Seminar')
    release()
    await drainQueue(app)

    expect(getRecordingRow(app, recording)).toMatchObject({ name: 'Seminar', uploadedName: 'Lecture', uploadState: 'uploaded' })
    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  })

  test('a recording that is moved between two attempts keeps its sidecar beside its audio', async () => {
    server.failNextRequest('chunk', { type: 'dropRequest' })
    const recording = enqueueRecording(app)
    await waitForIdleQueue(app)

    app.context.recordings.moveRecordings([recording.id], app.context.categories.findCategoryByName('Music').id)
    await drainQueue(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  })

  test('recordings are uploaded in the order given', async () => {
    const recordingIds = ['B', 'C', 'A'].map(name => seedUploadableRecording(app, { name }).id)

    app.uploads.enqueueUploads(recordingIds.reverse())
    await drainQueue(app)

    expect(listAudioFiles(server).map(file => file.name)).toEqual(['A.m4a', 'C.m4a', 'B.m4a'])
  })

  test('a missing local file fails with a message', async () => {
    const recording = seedUploadableRecording(app)
    app.device.storage.remove(app.context.paths.resolvePath(recording.filePath))

    app.uploads.enqueueUploads([recording.id])

    expect(await drainQueue(app)).toMatchObject([{ state: 'failed', errorMessage: 'The audio file is missing from this phone' }])
  })
})
