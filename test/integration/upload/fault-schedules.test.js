import { drainQueue, enqueueRecording, getRecordingRow, KIB, listAudioFiles, listDrivePaths, readSidecarText, seedUploadableRecording } from '#test/support/drive-app.js'
import { setUpDriveFixture } from '#test/support/drive-fixture.js'
import { createFaultSchedules, runFaultSchedule } from '#test/support/fault-schedule.js'

const fixture = setUpDriveFixture()
const MARKERS = [{ positionMs: 4000, label: 'Größe' }]

function expectSingleUpload (app, recording) {
  const { server } = fixture
  const allEntries = { includeTrashed: true }
  expect(server.listFolders(allEntries).map(folder => folder.name)).toEqual(['Voice Recordings', 'Work'])
  expect(listDrivePaths(server, allEntries)).toEqual(['Voice Recordings > Work > Lecture.m4a', 'Voice Recordings > Work > Lecture.markers.txt'])
  expect(listAudioFiles(server)).toMatchObject([{ id: getRecordingRow(app, recording).driveFileId, md5Checksum: recording.md5Checksum }])
  expect(readSidecarText(server)).toBe('00:04 Größe\n')
  expect(getRecordingRow(app, recording).uploadState).toBe('uploaded')
}

test.each(createFaultSchedules({ seed: 5, count: 200, stepCount: 4 }))(
  'schedule %# ends with one folder, one audio file and one sidecar',
  async ({ platform, serverOptions, steps }) => {
    fixture.server.setOptions(serverOptions)
    const app = await fixture.launchConnectedApp({ platform })
    const recording = enqueueRecording(app, { sizeBytes: 600 * KIB, markers: MARKERS })

    expectSingleUpload(await runFaultSchedule({ fixture, app, steps }), recording)
  }
)

test('a kill before any one write ends with one folder, one audio file and one sidecar', async () => {
  for (let writeOffset = 0, wasKilled = true; wasKilled; writeOffset++) {
    fixture.server.reset()
    let app = await fixture.launchConnectedApp()
    const recording = seedUploadableRecording(app, { markers: MARKERS })
    app.uploads.enqueueUploads([recording.id])

    await Promise.race([app.device.killBeforeWrite(app.device.getWriteCount() + writeOffset), drainQueue(app)])
    wasKilled = !app.device.isRunning()
    if (wasKilled) app = await fixture.relaunchApp(app)
    await drainQueue(app)

    expectSingleUpload(app, recording)
  }
})
