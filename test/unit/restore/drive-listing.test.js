import { listDriveRecordings } from '#src/restore/drive-listing.js'

const CREATED_TIME = '2026-03-01T00:00:00.000Z'

function createAudioFile ({ appProperties, ...fields } = {}) {
  return {
    id: 'audio',
    name: 'Lecture.m4a',
    size: '10',
    createdTime: CREATED_TIME,
    appProperties: { recordingId: 'a1', createdAt: '2026-01-01T00:00:00.000Z', durationMs: '1000', ...appProperties },
    ...fields
  }
}

const describeFile = fields => listDriveRecordings([createAudioFile(fields)])[0]

test.each(['../cuemark', '..', 'a/b', 'a\\b', 'a.b', 'A1', 'a\n', '', 'a'.repeat(65), undefined])('a file with recordingId %j is ignored', recordingId => {
  expect(describeFile({ appProperties: { recordingId } })).toBeUndefined()
})

test.each(['yesterday', '', '+275760-09-13T00:00:00.000Z', undefined])('createdAt %j falls back to the file’s own date', createdAt => {
  expect(describeFile({ appProperties: { createdAt } }).createdAt).toBe(CREATED_TIME)
})

test('invalid properties get defaults', () => {
  expect(describeFile({ appProperties: { durationMs: 'NaN', inputType: 'radio' } })).toMatchObject({ durationMs: 0, inputType: 'builtin' })
})

test('a name that is only an extension becomes "Recording"', () => {
  expect(describeFile({ name: ' .m4a' }).name).toBe('Recording')
})

test('a copy made on Drive does not replace the original', () => {
  expect(listDriveRecordings([createAudioFile(), createAudioFile({ id: 'copy' })])).toMatchObject([{ audioFileId: 'audio' }])
})

test('a sidecar without audio is not a recording', () => {
  expect(listDriveRecordings([{ id: 'sidecar', name: 'Lecture.markers.txt', appProperties: { recordingId: 'a1' } }])).toEqual([])
})
