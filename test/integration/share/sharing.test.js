import { writeChapterCopy } from '#src/audio/chapters.js'
import { RESERVED_BYTES } from '#src/recorder/storage-rules.js'
import { createSharing } from '#src/share/sharing.js'
import { seedAudioRecording } from '#test/support/audio-recording.js'
import { createTestContext } from '#test/support/test-context.js'

const MARKERS = [{ positionMs: 1000, label: 'Einführung' }, { positionMs: 5500, label: '質問 🎤' }]

describe.each(['ios', 'android'])('on %s', platform => {
  async function createFixture (recordingOptions) {
    const { device, context } = await createTestContext({ platform })
    const recording = await seedAudioRecording(context, { format: { bitrate: 8000 }, markers: MARKERS, ...recordingOptions })

    return {
      device,
      context,
      recording,
      path: context.paths.resolvePath(recording.filePath),
      sharing: createSharing(context),
      getSharedFile: () => device.share.items.at(-1).files[0],
      listCopies: () => device.storage.listFiles(context.paths.shareDirectory)
    }
  }

  /** Makes the native copy write half of the file, then wait for the returned function. */
  function suspendCopy ({ device, context }) {
    const nativeFileSystem = context.nativeModules.fileSystem
    const { copyFile } = nativeFileSystem
    let resumeCopy
    const resumed = new Promise(resolve => { resumeCopy = resolve })

    nativeFileSystem.copyFile = async (sourcePath, destinationPath) => {
      device.storage.writeFile(destinationPath, new Uint8Array(Math.floor(device.storage.getSize(sourcePath) / 2)))
      await resumed
      device.storage.remove(destinationPath)
      await copyFile(sourcePath, destinationPath)
    }
    return resumeCopy
  }

  describe('Share file', () => {
    test('shares an exact copy as audio/mp4, without the markers', async () => {
      const { device, sharing, recording, path } = await createFixture()
      await sharing.shareFile(recording.id)
      expect(device.share.items).toMatchObject([{ type: 'audio/mp4', files: [{ name: 'Lecture.m4a', bytes: device.storage.readFile(path) }] }])
    })

    test.each([
      ['Recording 2027-01-10 09:30', 'Recording 2027-01-10 09-30.m4a'],
      ['AC/DC: take 1/2', 'AC-DC- take 1-2.m4a'],
      ['Interview v1.2', 'Interview v1.2.m4a'],
      ['100% #1 %2F محاضرة', '100% #1 %2F محاضرة.m4a'],
      ['録'.repeat(100), `${'録'.repeat(83)}.m4a`]
    ])('shares "%s" under a valid name, in no extra directory', async (name, expectedFileName) => {
      const { context, sharing, recording, getSharedFile } = await createFixture({ name })
      await sharing.shareFile(recording.id)
      const relativePath = getSharedFile().path.slice(context.paths.shareDirectory.length + 1)
      expect(relativePath.split('/')).toEqual([expect.any(String), expectedFileName])
    })

    test('leaves the displayed name unchanged', async () => {
      const { context, sharing, recording } = await createFixture({ name: 'AC/DC: take 1/2' })
      await sharing.shareFile(recording.id)
      expect(context.recordings.getRecording(recording.id).name).toBe('AC/DC: take 1/2')
    })

    test('is not a failure if the user dismisses the sheet', async () => {
      const { device, sharing, recording } = await createFixture()
      device.share.cancelNext()
      await expect(sharing.shareFile(recording.id)).resolves.toBeUndefined()
    })

    test('reports a missing file', async () => {
      const { device, sharing, recording, path } = await createFixture()
      device.storage.remove(path)
      await expect(sharing.shareFile(recording.id)).rejects.toMatchObject({ name: 'UserError', code: 'fileMissing' })
    })

    test('says how much space to free', async () => {
      const { device, sharing, recording } = await createFixture()
      device.storage.setAvailableBytes(RESERVED_BYTES + recording.sizeBytes - 3_000_000)
      await expect(sharing.shareFile(recording.id)).rejects.toThrow('There is not enough space to share this recording. Free up 3 MB and try again.')
    })
  })

  describe.each(['shareFile', 'shareWithChapters'])('during the copy of %s', methodName => {
    test('progress follows the bytes copied', async () => {
      const fixture = await createFixture()
      const resumeCopy = suspendCopy(fixture)
      const onProgress = jest.fn()
      const shared = fixture.sharing[methodName](fixture.recording.id, { onProgress })
      await fixture.device.clock.advance(300)
      resumeCopy()
      await shared
      await fixture.device.clock.advance(1000)
      expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.5)], [1]])
    })

    test('cancelling rejects at once, opens no sheet and leaves no copy', async () => {
      const { device, sharing, recording, listCopies, context } = await createFixture()
      const resumeCopy = suspendCopy({ device, context })
      const controller = new AbortController()
      const shared = sharing[methodName](recording.id, { signal: controller.signal })
      await device.clock.advance(0)
      controller.abort()
      await expect(shared).rejects.toMatchObject({ name: 'AbortError' })
      resumeCopy()
      await device.clock.advance(0)
      expect([device.share.items, listCopies()]).toEqual([[], []])
    })

    test('a disk that fills is reported and leaves no copy', async () => {
      const { device, sharing, recording, listCopies, context } = await createFixture()
      const resumeCopy = suspendCopy({ device, context })
      const shared = sharing[methodName](recording.id)
      await device.clock.advance(0)
      device.storage.setAvailableBytes(0)
      resumeCopy()
      await expect(shared).rejects.toMatchObject({ name: 'UserError', code: 'storageFull' })
      expect(listCopies()).toEqual([])
    })
  })

  describe('a temporary copy', () => {
    test('outlives the sheet, a second share of the same name and the recording, for the receiving app', async () => {
      const { context, sharing, recording, listCopies } = await createFixture()
      await sharing.shareFile(recording.id)
      await sharing.shareFile((await seedAudioRecording(context)).id)
      await context.recordings.deleteRecordings([recording.id])
      expect(listCopies()).toHaveLength(2)
    })

    test('is removed at the next launch', async () => {
      const { device, sharing, recording, listCopies } = await createFixture()
      await sharing.shareFile(recording.id)
      await createSharing((await createTestContext({ device })).context).initialize()
      expect(listCopies()).toEqual([])
    })

    test('is removed by a share an hour later', async () => {
      const { device, sharing, recording, listCopies, getSharedFile } = await createFixture()
      await sharing.shareFile(recording.id)
      await device.clock.advance(3_600_000)
      await sharing.shareFile(recording.id)
      expect(listCopies()).toEqual([getSharedFile().path])
    })

    test('is removed if the next share needs its space', async () => {
      const { device, sharing, recording } = await createFixture()
      device.storage.setAvailableBytes(RESERVED_BYTES + recording.sizeBytes)
      await sharing.shareFile(recording.id)
      await sharing.shareFile(recording.id)
      expect(device.share.items).toHaveLength(2)
    })
  })

  describe('Share with chapters', () => {
    test('embeds the unsanitized name as the title and the markers as chapters', async () => {
      const { device, context, sharing, recording, path, getSharedFile } = await createFixture({ name: 'AC/DC' })
      const expectedPath = `${context.fileSystem.cacheDirectory}/expected.m4a`
      await writeChapterCopy({ fileSystem: context.fileSystem, sourcePath: path, outputPath: expectedPath, title: 'AC/DC', chapters: MARKERS })
      await sharing.shareWithChapters(recording.id)
      expect(getSharedFile()).toMatchObject({ name: 'AC-DC.m4a', bytes: device.storage.readFile(expectedPath) })
    })

    test('leaves the stored file unchanged', async () => {
      const { device, sharing, recording, path } = await createFixture()
      const expectedBytes = device.storage.readFile(path).slice()
      await sharing.shareWithChapters(recording.id)
      expect(device.storage.readFile(path)).toEqual(expectedBytes)
    })
  })

  test('Share markers as text shares one line per marker', async () => {
    const { device, sharing, recording } = await createFixture()
    await sharing.shareMarkersAsText(recording.id)
    expect(device.share.items).toMatchObject([{ subject: 'Lecture', message: '00:01 Einführung\n00:05 質問 🎤\n', files: [] }])
  })

  test.each(['shareWithChapters', 'shareMarkersAsText'])('%s refuses a recording without markers', async methodName => {
    const { sharing, recording } = await createFixture({ markers: [] })
    await expect(sharing[methodName](recording.id)).rejects.toMatchObject({ name: 'UserError', code: 'noMarkers' })
  })

  test.each([
    [['09-30.aac']],
    [['09-30 (part 1).aac', '09-30 (part 2).aac']]
  ])('unreadable segments are shared unchanged as %j', async fileNames => {
    const { device, context, sharing } = await createFixture()
    const files = fileNames.map((name, index) => ({ name, bytes: Uint8Array.of(index, 7) }))
    const segmentPaths = files.map((file, index) => `${context.paths.getSegmentDirectory('unreadable')}/segment-${index}.aac`)
    segmentPaths.forEach((path, index) => device.storage.writeFile(path, files[index].bytes))
    await sharing.shareSegments({ name: '09:30', segmentPaths })
    expect(device.share.items).toMatchObject([{ type: 'audio/aac', files }])
  })
})
