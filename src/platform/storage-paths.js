// The directory that holds the database and all audio. It is excluded from cloud backups.
export const DATA_DIRECTORY = 'cuemark'

/** The absolute documents directory changes between launches on iOS, so only relative paths are stored. */
export function createStoragePaths ({ documentsDirectory, cacheDirectory }) {
  const resolvePath = relativePath => `${documentsDirectory}/${relativePath}`

  return {
    resolvePath,
    dataDirectory: resolvePath(DATA_DIRECTORY),
    recordingsDirectory: resolvePath(`${DATA_DIRECTORY}/recordings`),
    segmentsDirectory: resolvePath(`${DATA_DIRECTORY}/segments`),
    downloadsDirectory: resolvePath(`${DATA_DIRECTORY}/downloads`),
    shareDirectory: `${cacheDirectory}/share`,
    getSegmentDirectory: recordingId => resolvePath(`${DATA_DIRECTORY}/segments/${recordingId}`),
    getRelativeRecordingPath: recordingId => `${DATA_DIRECTORY}/recordings/${recordingId}.m4a`
  }
}
