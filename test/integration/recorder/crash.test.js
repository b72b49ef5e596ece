// Kills the app in place of each file and database write in turn, and checks the next complete launch.

import { countFrames } from '#test/fakes/adts.js'
import { createTestContext } from '#test/support/test-context.js'
import { createTestRecorder, initializeTestRecorder, launchTestRecorder, PLATFORMS } from '#test/support/test-recorder.js'
import { expectFrames } from './assertions.js'

/** Runs `task`, and kills the app at its write number `writeOffset`. Resolves with false if it has fewer writes. */
async function runUntilKilled (app, writeOffset, task) {
  const killed = app.device.killBeforeWrite(app.device.getWriteCount() + writeOffset)
  // A dead process's commands never settle, but the clock still has to finish an `advance`.
  const waitUntilSettled = command => Promise.race([command, killed])
  await task(waitUntilSettled)
  await app.advance(0)
  app.device.killBeforeWrite(-1)
  return !app.device.isRunning()
}

/** Resolves with the labels of the markers that were committed. */
async function performRecording (app, waitUntilSettled, { resumedFormat, shouldStop = true } = {}) {
  const labels = []
  function addMarker () {
    const { label } = app.recorder.addMarker().marker
    if (app.device.isRunning()) labels.push(label)
  }

  const steps = [
    () => waitUntilSettled(app.recorder.start()),
    () => app.advance(600),
    addMarker,
    () => app.advance(1900),
    () => waitUntilSettled(app.recorder.pause()),
    () => app.device.microphone.overrideFormat(resumedFormat),
    () => waitUntilSettled(app.recorder.resume()),
    () => app.advance(1000),
    addMarker,
    () => app.advance(1500),
    () => shouldStop && waitUntilSettled(app.recorder.stop())
  ]
  for (const step of steps) {
    if (app.device.isRunning()) await step()
  }
  return labels
}

/** Relaunches, and asserts that the library holds each format's frames once, every marker, and nothing else. */
async function expectCompleteLibrary (device, expectedLabels) {
  const app = await launchTestRecorder({ device })
  const recordings = app.listRecordings().reverse()
  expect(app.listAudioFiles()).toEqual(recordings.map(app.getPath).sort())
  expect(device.storage.volume.listDirectory(app.context.paths.segmentsDirectory)).toEqual([])
  expect(device.database.executeSql('SELECT id FROM recordings')).toHaveLength(recordings.length)

  const frames = device.microphone.getCapturedFrames()
  if (frames.length <= countFrames(1000)) {
    expect(recordings).toEqual([])
    return
  }

  const [firstCapture, secondCapture] = device.microphone.captures.filter(capture => capture.frameCount > 0)
  const isSplit = secondCapture !== undefined && secondCapture.format.channels !== firstCapture.format.channels
  const expectedFrameLists = isSplit ? [frames.slice(0, firstCapture.frameCount), frames.slice(firstCapture.frameCount)] : [frames]
  expect(recordings).toHaveLength(expectedFrameLists.length)
  for (const [index, recording] of recordings.entries()) await expectFrames(app, recording, expectedFrameLists[index])
  expect(recordings.flatMap(app.listMarkers).map(marker => marker.label)).toEqual(expectedLabels)
}

/** Calls `runCase(writeOffset)` from 0 until it resolves with false, and resolves with the number of kills. */
async function countKills (runCase) {
  let writeOffset = 0
  while (await runCase(writeOffset)) writeOffset++
  return writeOffset
}

describe.each(PLATFORMS)('a kill on %s', platform => {
  describe.each([['one format', undefined], ['a format change', { channels: 1 }]])('with %s', (description, resumedFormat) => {
    test('before any write of a recording loses no frame and no committed marker', async () => {
      const killCount = await countKills(async writeOffset => {
        const app = await launchTestRecorder({ platform })
        let labels
        const wasKilled = await runUntilKilled(app, writeOffset, async waitUntilSettled => {
          labels = await performRecording(app, waitUntilSettled, { resumedFormat })
        })
        await expectCompleteLibrary(app.device, labels)
        return wasKilled
      })
      expect(killCount).toBeGreaterThan(15)
    })

    test('before any write of the recovery loses no frame and no marker', async () => {
      const killCount = await countKills(async writeOffset => {
        const firstApp = await launchTestRecorder({ platform })
        const labels = await performRecording(firstApp, command => command, { resumedFormat, shouldStop: false })
        const app = createTestRecorder(await createTestContext({ device: firstApp.device }))
        const wasKilled = await runUntilKilled(app, writeOffset, waitUntilSettled => waitUntilSettled(initializeTestRecorder(app)))
        await expectCompleteLibrary(app.device, labels)
        return wasKilled
      })
      expect(killCount).toBeGreaterThan(6)
    })
  })

  test('after the first write of Discard leaves the recording discarded', async () => {
    const killCount = await countKills(async writeOffset => {
      const app = await launchTestRecorder({ platform })
      await app.recordFor(3000)
      const wasKilled = await runUntilKilled(app, writeOffset + 1, waitUntilSettled => waitUntilSettled(app.recorder.discard()))
      const nextApp = await launchTestRecorder({ device: app.device })
      expect([nextApp.listAudioFiles(), app.device.database.executeSql('SELECT id FROM recordings')]).toEqual([[], []])
      return wasKilled
    })
    expect(killCount).toBeGreaterThan(2)
  })

  test('before any write of a Stop keeps an unreadable segment', async () => {
    const killCount = await countKills(async writeOffset => {
      const app = await launchTestRecorder({ platform })
      app.device.microphone.writeGarbage()
      await app.recordFor(1500)
      const wasKilled = await runUntilKilled(app, writeOffset, waitUntilSettled => waitUntilSettled(app.recorder.stop()))
      const nextApp = await launchTestRecorder({ device: app.device })
      expect(nextApp.recovery.getState().unreadable).toMatchObject([{ segmentPaths: [nextApp.listAudioFiles()[0]] }])
      return wasKilled
    })
    expect(killCount).toBeGreaterThan(3)
  })
})
