import {
  drainQueue, enqueueRecording, isLaterChunk, listAudioFiles, LECTURE_PATHS, listDrivePaths, MIB, uploadRecording, waitForIdleQueue
} from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

let app, server

beforeEach(async () => {
  app = await fixture.launchConnectedApp()
  server = fixture.server
})

const listFolderNames = () => server.listFolders().map(folder => folder.name)

describe('folders', () => {
  test.each(['Bob\'s "band" \\ 2', 'AC/DC'])('two uploads from the category %s use one folder', async categoryName => {
    await uploadRecording(app, { categoryName })
    await uploadRecording(await fixture.launchConnectedApp(), { categoryName })

    expect(listFolderNames()).toEqual(['Voice Recordings', categoryName])
  })

  test.each(['trashFile', 'deleteFile'])('a cached folder is replaced after %s', async removal => {
    await uploadRecording(app, { name: 'Earlier' })
    server[removal](server.listFolders()[0].id)

    await uploadRecording(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  })

  test('a folder that is trashed during an upload is replaced', async () => {
    const { heldRequest, release } = server.holdNextRequest('chunk')
    enqueueRecording(app)
    await heldRequest

    server.trashFile(server.listFolders()[1].id)
    release()
    await drainQueue(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  })

  test('a renamed category gets a folder with its new name', async () => {
    const { categoryId } = await uploadRecording(app)
    app.context.categories.renameCategory(categoryId, 'Meetings')

    await uploadRecording(app)

    expect(listFolderNames()).toEqual(['Voice Recordings', 'Work', 'Meetings'])
  })

  test('a category renamed while its folder is being created does not cache the old folder', async () => {
    const { heldRequest, release } = server.holdNextRequest('create')
    const { categoryId } = enqueueRecording(app)
    await heldRequest
    app.context.categories.renameCategory(categoryId, 'Meetings')
    release()
    await drainQueue(app)

    await uploadRecording(app, { name: 'Later' })

    expect(listDrivePaths(server)).toContain('Voice Recordings > Meetings > Later.m4a')
  })
})

describe('exactly once', () => {
  test.each(['create', 'initiate', 'chunk', 'multipart'])('a lost %s response duplicates nothing', async kind => {
    server.failNextRequest(kind, { type: 'loseResponse' })

    await uploadRecording(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
    expect(listFolderNames()).toEqual(['Voice Recordings', 'Work'])
  })

  test('Cancel and Upload after a lost final response duplicates nothing', async () => {
    server.failNextRequest('chunk', { type: 'loseResponse' })
    const recording = enqueueRecording(app)
    const [job] = await waitForIdleQueue(app)

    await app.transfers.cancel(job.id)
    app.uploads.enqueueUploads([recording.id])
    await drainQueue(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
  })

  test('a restart resumes the session from the server’s Range', async () => {
    const { heldRequest } = server.holdNextRequest(isLaterChunk)
    const recording = enqueueRecording(app, { sizeBytes: 5 * MIB })
    await heldRequest

    await drainQueue(await fixture.relaunchApp(app))

    expect(server.getBytesReceived('chunk')).toBe(5 * MIB)
    expect(listAudioFiles(server)).toMatchObject([{ md5Checksum: recording.md5Checksum }])
  })

  test('Upload again sends nothing while Drive has both files', async () => {
    const recording = await uploadRecording(app)
    server.clearRequests()

    app.uploads.enqueueUploads([recording.id])
    await drainQueue(app)

    expect(server.requests.map(request => request.method)).toEqual(['GET', 'GET'])
  })

  test.each(['trashFile', 'deleteFile'])('Upload again restores both files under new ids after %s', async removal => {
    const recording = await uploadRecording(app)
    const removedIds = server.listFiles().map(file => file.id)
    removedIds.forEach(server[removal])

    app.uploads.enqueueUploads([recording.id])
    await drainQueue(app)

    expect(listDrivePaths(server)).toEqual(LECTURE_PATHS)
    expect(server.listFiles().filter(file => removedIds.includes(file.id))).toEqual([])
  })

  test('an unverified copy of the wrong size is replaced in place', async () => {
    server.failNextRequest('chunk', { type: 'loseResponse' })
    const recording = enqueueRecording(app)
    await waitForIdleQueue(app)
    const [{ id }] = listAudioFiles(server)
    server.writeFile(id, 'truncated')
    server.expireSessions()

    await drainQueue(app)

    expect(listAudioFiles(server)).toMatchObject([{ id, md5Checksum: recording.md5Checksum }])
  })

  test('a 12 MiB upload completes through 30 dropped connections', async () => {
    server.failNextRequest('chunk', { type: 'dropRequest', afterBytes: 300_000 }, { count: 30 })

    const recording = await uploadRecording(app, { sizeBytes: 12 * MIB })

    expect(server.requests.filter(request => request.fault)).toHaveLength(30)
    expect(listAudioFiles(server)).toMatchObject([{ md5Checksum: recording.md5Checksum }])
  })
})
