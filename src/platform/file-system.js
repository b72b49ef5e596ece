/**
 * Adapter for react-native-fs. Paths are absolute. Data is a binary string (one character per
 * byte), because `atob` and `btoa` are native in Hermes and a JavaScript byte loop is not.
 */
export function createFileSystem ({ fileSystem: nativeFileSystem }) {
  const exists = path => nativeFileSystem.exists(path)

  /** The range must lie inside the file: Android rejects a read that starts at the end of the file. */
  async function readBase64 (path, offset, length) {
    // iOS interprets length 0 as "to the end of the file".
    return length === 0 ? '' : nativeFileSystem.read(path, length, offset, 'base64')
  }

  /** The file must exist: iOS ignores `offset` when it creates the file. */
  function writeBase64 (path, offset, base64) {
    return nativeFileSystem.write(path, base64, offset, 'base64')
  }

  async function remove (path) {
    if (await exists(path)) await nativeFileSystem.unlink(path)
  }

  return {
    documentsDirectory: nativeFileSystem.DocumentDirectoryPath,
    cacheDirectory: nativeFileSystem.CachesDirectoryPath,
    exists,
    readBase64,
    writeBase64,
    /** Removes a file or a directory tree. A missing path is not an error. */
    remove,

    readBinary: async (path, offset, length) => atob(await readBase64(path, offset, length)),
    writeBinary: (path, offset, data) => writeBase64(path, offset, btoa(data)),

    /** Creates an empty file, replacing any existing one. */
    createFile: path => nativeFileSystem.writeFile(path, '', 'base64'),

    /** Creates the directory and its parents, excluded from iCloud backup. */
    createDirectory: path => nativeFileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

    /** Returns the size in bytes, or null if the file does not exist. */
    async getSize (path) {
      return await exists(path) ? Number((await nativeFileSystem.stat(path)).size) : null
    },

    /** Returns the entry names, or an empty array if the directory does not exist. */
    async listDirectory (path) {
      return await exists(path) ? nativeFileSystem.readdir(path) : []
    },

    // An existing destination fails on iOS and is replaced on Android, so both operations remove it first.
    async copyFile (sourcePath, destinationPath) {
      await remove(destinationPath)
      await nativeFileSystem.copyFile(sourcePath, destinationPath)
    },

    async moveFile (sourcePath, destinationPath) {
      await remove(destinationPath)
      await nativeFileSystem.moveFile(sourcePath, destinationPath)
    }
  }
}
