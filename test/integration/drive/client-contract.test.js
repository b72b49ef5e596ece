// One suite for the real client, on the local Drive server, and for FakeDriveClient.

import { createFakeDriveClient } from '#test/fakes/FakeDriveClient.js'
import { computeMd5, createTestBytes, KIB, MIB } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'

const fixture = setUpDriveFixture()

const DRIVERS = {
  real: ({ driveClient, device }) => ({
    client: driveClient,
    setOffline: isOffline => device.network.setConnection(isOffline ? 'none' : 'wifi'),
    revokeAccess: () => fixture.server.revokeAccess(),
    fillQuota: () => fixture.server.setFull(true),
    delayRequests: () => fixture.server.setFaultInjector(() => new Promise(() => {}))
  }),

  fake ({ context }) {
    const client = createFakeDriveClient(context)
    return {
      client,
      setOffline: client.setOffline,
      revokeAccess: () => client.setUnauthorized(true),
      fillQuota: () => client.setQuotaExceeded(true),
      delayRequests: () => client.setDelayMs(60_000)
    }
  }
}

describe.each(Object.keys(DRIVERS))('the %s client', driverName => {
  let app, driver, client, folderId

  beforeEach(async () => {
    app = await fixture.launchApp()
    driver = DRIVERS[driverName](app)
    client = driver.client
    await client.connect()
    folderId = await client.ensureFolder(['Voice Recordings', 'Work'])
  })

  function createAudioFile (sizeBytes = 600 * KIB) {
    const path = `${app.context.paths.recordingsDirectory}/source.m4a`
    app.device.storage.writeFile(path, createTestBytes(sizeBytes))
    return { name: 'Lecture.m4a', mimeType: 'audio/mp4', folderId, path, sizeBytes }
  }

  const createTextFile = fields => ({ name: 'Lecture.markers.txt', mimeType: 'text/plain', folderId, text: 'é\n', ...fields })

  async function downloadMd5 (driveFile) {
    const outputPath = `${app.context.paths.downloadsDirectory}/output.m4a`
    await client.download(driveFile, { outputPath })
    return computeMd5(app.device.storage.readFile(outputPath))
  }

  test('accountEmail names the account until disconnect', async () => {
    expect(await client.accountEmail()).toContain('@')

    await client.disconnect()

    expect(await client.accountEmail()).toBeNull()
  })

  test('requests need a connection', async () => {
    await client.disconnect()

    await expect(client.listFiles()).rejects.toMatchObject({ code: 'reconnect' })
  })

  test('concurrent ensureFolder calls create each folder once', async () => {
    const path = ['Voice Recordings', 'AC/DC']

    const folderIds = await Promise.all([client.ensureFolder(path), client.ensureFolder(path)])

    expect(folderIds[0]).toBe(folderIds[1])
    expect((await client.listFiles()).map(file => file.name)).toEqual(['Voice Recordings', 'Work', 'AC/DC'])
  })

  test('ensureFolder ignores case', async () => {
    expect(await client.ensureFolder(['voice recordings', 'WORK'])).toBe(folderId)
  })

  test('upload stores the bytes in the folder', async () => {
    const file = createAudioFile()

    const driveFile = await client.upload(file)

    expect(driveFile).toMatchObject({ name: 'Lecture.m4a', parents: [folderId], size: String(file.sizeBytes) })
    expect(await downloadMd5(driveFile)).toBe(computeMd5(createTestBytes(file.sizeBytes)))
  })

  test('upload reports progress that rises from 0 to the size', async () => {
    const file = createAudioFile()
    const byteCounts = []

    await client.upload(file, byteCount => byteCounts.push(byteCount))

    expect([byteCounts[0], byteCounts.at(-1)]).toEqual([0, file.sizeBytes])
    expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second))
  })

  test('an interrupted upload resumes from its checkpoint', async () => {
    const file = createAudioFile(4 * MIB + 1)
    let checkpoint
    function onCheckpoint (nextCheckpoint) {
      checkpoint = nextCheckpoint
      driver.setOffline(checkpoint.offset > 0)
    }
    await expect(client.upload(file, undefined, { onCheckpoint })).rejects.toMatchObject({ code: 'network' })
    driver.setOffline(false)
    const byteCounts = []

    const driveFile = await client.upload({ ...file, sessionUri: checkpoint.sessionUri }, byteCount => byteCounts.push(byteCount))

    expect(byteCounts[0]).toBe(checkpoint.offset)
    expect(await downloadMd5(driveFile)).toBe(computeMd5(createTestBytes(file.sizeBytes)))
  })

  test('text is stored as UTF-8', async () => {
    expect(await client.downloadBinary(await client.upload(createTextFile()))).toBe('\xc3\xa9\n')
  })

  test('a replacement keeps the id and the name, and changes the checksum', async () => {
    const original = await client.upload(createTextFile())

    const replaced = await client.upload({ id: original.id, mimeType: 'text/plain', text: 'new\n', isReplacement: true })

    expect(replaced).toMatchObject({ id: original.id, name: original.name, size: '4' })
    expect(replaced.md5Checksum).not.toBe(original.md5Checksum)
  })

  test('a generated id creates one file', async () => {
    const [id] = await client.generateIds(1)
    expect(await client.getFile(id)).toBeNull()
    await client.upload(createTextFile({ id }))

    await expect(client.upload(createTextFile({ id }))).rejects.toMatchObject({ code: 'conflict' })
  })

  test('listFiles matches a recordingId literally', async () => {
    const recordingId = "a' or \\"
    const { id } = await client.upload(createTextFile({ appProperties: { recordingId } }))
    await client.upload(createTextFile({ appProperties: { recordingId: 'a' } }))

    expect(await client.listFiles({ recordingId })).toMatchObject([{ id }])
  })

  test('a slow upload can be aborted', async () => {
    driver.delayRequests()
    const controller = new AbortController()
    const upload = client.upload(createAudioFile(), undefined, { signal: controller.signal })
    await fixture.clock.advance(1000)

    controller.abort()

    await expect(upload).rejects.toMatchObject({ name: 'AbortError' })
  })

  test('being offline is a transient failure', async () => {
    driver.setOffline(true)

    await expect(client.upload(createAudioFile())).rejects.toMatchObject({ code: 'network', isTransient: true })
  })

  test('a 401 that cannot be refreshed means Reconnect', async () => {
    driver.revokeAccess()

    await expect(client.upload(createAudioFile())).rejects.toMatchObject({ message: 'Reconnect Google Drive', isTransient: false })
  })

  test('a quota refusal means that Drive is full', async () => {
    driver.fillQuota()

    await expect(client.upload(createAudioFile())).rejects.toMatchObject({ message: 'Drive storage full', isTransient: false })
  })
})
