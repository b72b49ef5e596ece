// The row and the files of a recording that is not saved yet. Its segment directory is the only list
// of its segments, so the audio can be recovered even if the database has no row for it.

import dayjs from 'dayjs'
import { runBestEffort } from '#src/common/best-effort.js'
import { insertRecording } from '#src/database/recordings.js'
import { BITRATE } from './formats.js'

const SEGMENT_EXTENSION = '.aac'

export function createCaptureStore ({ database, fileSystem, paths, settings, recordings, clock }) {
  const getOutputPath = recordingId => paths.resolvePath(paths.getRelativeRecordingPath(recordingId))

  /** Inserts a `capturing` row with the default name, in the last used category. `fields` override the defaults. */
  function insertRow ({ id, createdEpochMs = clock.getEpochMs(), ...fields }) {
    const { lastCategoryId, sampleRate, channels } = settings.getSettings()
    insertRecording(database, {
      id,
      status: 'capturing',
      name: `Recording ${dayjs(createdEpochMs).format('YYYY-MM-DD HH:mm')}`,
      categoryId: lastCategoryId,
      filePath: paths.getRelativeRecordingPath(id),
      createdAt: new Date(createdEpochMs).toISOString(),
      sampleRate,
      channels,
      bitrate: BITRATE,
      inputType: 'builtin',
      ...fields
    })
  }

  /** Returns the paths in capture order. */
  async function listSegmentPaths (recordingId) {
    const directory = paths.getSegmentDirectory(recordingId)
    const names = (await fileSystem.listDirectory(directory)).filter(name => name.endsWith(SEGMENT_EXTENSION))
    return names.sort((first, second) => parseInt(first, 10) - parseInt(second, 10)).map(name => `${directory}/${name}`)
  }

  /** Also removes the files if the row is missing or cannot be written. Recovery then deletes the remaining row. */
  async function deleteCapture (recordingId) {
    await runBestEffort(`Deleting recording ${recordingId}`, () => recordings.deleteRecordings([recordingId]))
    await fileSystem.remove(getOutputPath(recordingId))
    await fileSystem.remove(paths.getSegmentDirectory(recordingId))
  }

  return {
    getOutputPath,
    getSegmentPath: (recordingId, segmentIndex) => `${paths.getSegmentDirectory(recordingId)}/${segmentIndex}${SEGMENT_EXTENSION}`,
    getLevelsPath: recordingId => `${paths.getSegmentDirectory(recordingId)}/levels.bin`,
    insertRow,
    listSegmentPaths,
    deleteCapture
  }
}
