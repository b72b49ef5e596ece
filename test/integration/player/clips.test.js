import { createOverview } from '#src/audio/levels.js'
import { readLevels } from '#src/audio/m4a-reader.js'
import { countCodePoints } from '#src/common/text.js'
import { createClips } from '#src/player/clips.js'
import { RESERVED_BYTES } from '#src/recorder/storage-rules.js'
import { demuxFrames, toBinary } from '#test/support/audio-files.js'
import { createLevels, seedAudioRecording } from '#test/support/audio-recording.js'
import { createTestContext } from '#test/support/test-context.js'

// At 48 kHz, 8 s are exactly 375 frames.
const FRAMES_PER_8_SECONDS = 375

describe.each(['ios', 'android'])('saving a clip on %s', platform => {
  async function createFixture (recordingOptions) {
    const { device, context } = await createTestContext({ platform })
    const source = await seedAudioRecording(context, { durationMs: 64_000, format: { bitrate: 32000 }, ...recordingOptions })
    const clips = createClips(context)
    const getPath = recording => context.paths.resolvePath(recording.filePath)

    return {
      device,
      context,
      source,
      getPath,
      readFile: recording => toBinary(device.storage.readFile(getPath(recording))),
      async saveClip (options) {
        return context.recordings.getRecording(await clips.saveClip({ recordingId: source.id, startMs: 8000, endMs: 16_000, ...options }))
      }
    }
  }

  function countStoredItems ({ device, context }) {
    return {
      rowCount: context.database.selectAll('SELECT id FROM recordings').length,
      fileCount: device.storage.listFiles(context.paths.recordingsDirectory).length
    }
  }

  test('copies the frames of the span byte for byte', async () => {
    const { source, saveClip, readFile } = await createFixture()
    const sourceFrames = await demuxFrames(readFile(source))
    expect(await demuxFrames(readFile(await saveClip()))).toEqual(sourceFrames.slice(FRAMES_PER_8_SECONDS, 2 * FRAMES_PER_8_SECONDS))
  })

  test('leaves the original untouched', async () => {
    const { context, source, saveClip, readFile } = await createFixture({ markers: [{ positionMs: 9000 }] })
    const readSource = () => [readFile(source), context.recordings.getRecording(source.id), context.markers.listMarkers(source.id)]
    const expectedSource = readSource()
    await saveClip()
    expect(readSource()).toEqual(expectedSource)
  })

  test('stores its duration and size, and the format of the source', async () => {
    const { saveClip, readFile } = await createFixture({ format: { channels: 1, bitrate: 96000 }, inputType: 'wired' })
    const clip = await saveClip()
    expect(clip).toMatchObject({ status: 'ready', durationMs: 8000, sizeBytes: readFile(clip).length, channels: 1, bitrate: 96000, inputType: 'wired' })
  })

  test('uses the category of the source, not the last used one', async () => {
    const { context, source, saveClip } = await createFixture()
    const other = context.database.selectOne('SELECT id FROM categories WHERE id <> ?', [source.categoryId])
    context.settings.updateSettings({ lastCategoryId: other.id })
    expect((await saveClip()).categoryId).toBe(source.categoryId)
  })

  test('does not inherit the upload, the favourite or the position of the source', async () => {
    const { saveClip } = await createFixture({ uploadState: 'uploaded', driveFileId: 'file', isFavourite: true, playbackPositionMs: 9000 })
    expect(await saveClip()).toMatchObject({ uploadState: 'none', driveFileId: null, isFavourite: false, playbackPositionMs: 0 })
  })

  test('names it after the source and its start', async () => {
    const { saveClip } = await createFixture()
    expect((await saveClip()).name).toBe('Lecture (clip 00:08)')
  })

  test('shortens a long source name to stay within 100 characters', async () => {
    const { saveClip } = await createFixture({ name: '🎤'.repeat(100) })
    const { name } = await saveClip()
    expect([name, countCodePoints(name)]).toEqual([`${'🎤'.repeat(87)} (clip 00:08)`, 100])
  })

  test('keeps the markers inside the span, relative to its start', async () => {
    const markers = [[7000, 'Before'], [8000, 'Verse'], [12_500, 'Refrão'], [16_000, 'Bridge']].map(([positionMs, label]) => ({ positionMs, label }))
    const { context, saveClip } = await createFixture({ markers })
    expect(context.markers.listMarkers((await saveClip()).id)).toMatchObject([{ positionMs: 0, label: 'Verse' }, { positionMs: 4500, label: 'Refrão' }])
  })

  test('keeps a marker on the same audio if the span starts inside a frame', async () => {
    const { context, saveClip } = await createFixture({ markers: [{ positionMs: 9000 }] })
    expect(context.markers.listMarkers((await saveClip({ startMs: 8015 })).id)).toMatchObject([{ positionMs: 1000 }])
  })

  test('keeps a marker at the end of the recording', async () => {
    const { context, saveClip } = await createFixture({ markers: [{ positionMs: 64_000 }] })
    expect(context.markers.listMarkers((await saveClip({ startMs: 56_000, endMs: 64_000 })).id)).toMatchObject([{ positionMs: 8000 }])
  })

  test('keeps the levels inside the span', async () => {
    const spanLevels = createLevels([{ durationMs: 3000, levelDb: -10 }, { durationMs: 5000, levelDb: -30 }])
    const outerLevels = createLevels([{ durationMs: 8000, levelDb: -60 }])
    const { context, saveClip, getPath } = await createFixture({ levels: outerLevels + spanLevels + outerLevels.repeat(6) })
    const clip = await saveClip()
    expect(await readLevels({ fileSystem: context.fileSystem, path: getPath(clip) })).toBe(spanLevels)
    expect(clip.overview).toBe(btoa(createOverview(spanLevels)))
  })

  test('reads little more than the span', async () => {
    const { device, saveClip } = await createFixture({ durationMs: 240_000, format: { bitrate: 256000 } })
    const bytesReadBefore = device.storage.getBytesRead()
    const clip = await saveClip()
    expect(device.storage.getBytesRead() - bytesReadBefore).toBeLessThan(clip.sizeBytes * 1.25)
  })

  test('flushes the file before the Library learns of it', async () => {
    const { device, context, saveClip, getPath } = await createFixture()
    const listener = jest.fn()
    context.events.on('recordingsChanged', () => listener([...device.storage.syncedPaths]))
    const clip = await saveClip()
    expect(listener.mock.calls).toEqual([[[getPath(clip)]]])
  })

  test('announces the new recording', async () => {
    const { context, saveClip } = await createFixture()
    const listener = jest.fn()
    context.events.on('recordingSaved', listener)
    const clip = await saveClip()
    expect(listener.mock.calls).toEqual([[{ recordingId: clip.id, source: 'clip' }]])
  })

  test('accepts a span of exactly 1 s', async () => {
    const { saveClip } = await createFixture()
    expect((await saveClip({ endMs: 9000 })).durationMs).toBeGreaterThanOrEqual(1000)
  })

  test.each([[8000, 8999], [63_500, 70_000]])('refuses the span from %i to %i ms, which holds less than 1 s', async (startMs, endMs) => {
    const { saveClip } = await createFixture()
    await expect(saveClip({ startMs, endMs })).rejects.toMatchObject({ name: 'UserError', code: 'clipTooShort' })
  })

  test('reports a missing source file', async () => {
    const { device, source, saveClip, getPath } = await createFixture()
    device.storage.remove(getPath(source))
    await expect(saveClip()).rejects.toMatchObject({ name: 'UserError', code: 'fileMissing' })
  })

  test('says how much space to free', async () => {
    const { device, saveClip } = await createFixture()
    device.storage.setAvailableBytes(RESERVED_BYTES - 5_000_000)
    await expect(saveClip()).rejects.toThrow('There is not enough space to save this clip. Free up 5 MB and try again.')
  })

  test('leaves nothing behind if the disk fills meanwhile', async () => {
    const fixture = await createFixture()
    const onProgress = fraction => fraction > 0 && fixture.device.storage.setAvailableBytes(100)
    await expect(fixture.saveClip({ endMs: 60_000, onProgress })).rejects.toMatchObject({ name: 'UserError', code: 'storageFull' })
    expect(countStoredItems(fixture)).toEqual({ rowCount: 1, fileCount: 1 })
  })

  test('leaves nothing behind if the source is damaged', async () => {
    const fixture = await createFixture()
    fixture.device.storage.writeFile(fixture.getPath(fixture.source), new Uint8Array(100))
    await expect(fixture.saveClip()).rejects.toMatchObject({ name: 'UserError', code: 'copyFailed' })
    expect(countStoredItems(fixture)).toEqual({ rowCount: 1, fileCount: 1 })
  })

  test.each([0.1, 1])('leaves nothing behind if it is cancelled at progress %s', async abortFraction => {
    const fixture = await createFixture()
    const controller = new AbortController()
    const onProgress = fraction => fraction >= abortFraction && controller.abort()
    await expect(fixture.saveClip({ endMs: 60_000, onProgress, signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' })
    expect(countStoredItems(fixture)).toEqual({ rowCount: 1, fileCount: 1 })
  })

  test('leaves nothing behind after a kill before any of its writes', async () => {
    const recordingOptions = { durationMs: 16_000, markers: [{ positionMs: 9000 }] }
    const reference = await createFixture(recordingOptions)
    const firstWriteIndex = reference.device.getWriteCount()
    await reference.saveClip()
    const endWriteIndex = reference.device.getWriteCount()
    expect(endWriteIndex - firstWriteIndex).toBeGreaterThan(3)

    for (let writeIndex = firstWriteIndex; writeIndex < endWriteIndex; writeIndex++) {
      const { device, saveClip } = await createFixture(recordingOptions)
      await Promise.race([device.killBeforeWrite(writeIndex), saveClip()])
      const relaunched = await createTestContext({ device })
      await relaunched.context.recordings.completeDeletions()
      expect({ writeIndex, ...countStoredItems(relaunched) }).toEqual({ writeIndex, rowCount: 1, fileCount: 1 })
    }
  })
})
