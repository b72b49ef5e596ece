import { clamp } from '#src/common/math.js'

const DEFAULT_AVAILABLE_BYTES = 32e9

const DIRECTORIES = {
  ios: { documents: '/containers/app-0/Documents', cache: '/containers/app-0/Library/Caches' },
  android: { documents: '/data/user/0/app.cuemark.recorder/files', cache: '/data/user/0/app.cuemark.recorder/cache' }
}

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'))

/** The phone's disk: a volume, plus the app's directories, free space and I/O statistics. Data is a Uint8Array. */
export function createFakeStorage ({ platform, volume }) {
  const cacheDirectory = DIRECTORIES[platform].cache
  const syncedPaths = []
  let documentsDirectory = DIRECTORIES[platform].documents
  let availableBytes = DEFAULT_AVAILABLE_BYTES
  let bytesRead = 0
  let moveCount = 0

  volume.createDirectory(documentsDirectory)
  volume.createDirectory(cacheDirectory)

  const exists = path => volume.getSize(path) !== null || volume.isDirectory(path)

  function listFiles (path) {
    if (!volume.isDirectory(path)) return exists(path) ? [path] : []
    return volume.listDirectory(path).sort().flatMap(name => listFiles(`${path}/${name}`))
  }

  function remove (path) {
    for (const filePath of listFiles(path)) availableBytes += volume.getSize(filePath)
    if (exists(path)) volume.remove(path)
  }

  function readFile (path) {
    if (volume.getSize(path) === null) throw new Error(`No file exists at ${path}`)
    return volume.read(path, 0, volume.getSize(path))
  }

  return {
    volume,
    getDocumentsDirectory: () => documentsDirectory,
    getCacheDirectory: () => cacheDirectory,
    exists,
    /** Returns null unless `path` is a file. */
    getSize: path => volume.getSize(path),
    readFile,
    /** Returns the sorted absolute paths of all files under `path`. */
    listFiles,
    /** Removes a file or a directory tree and frees its space. A missing path is not an error. */
    remove,

    /** Replaces a file and creates its parents. It needs no free space and uses none. */
    writeFile (path, bytes) {
      volume.createDirectory(getParentPath(path))
      volume.createFile(path)
      volume.write(path, 0, bytes)
    },

    /** The value falls as the app's files grow. At 0, file writes and database commits fail. */
    setAvailableBytes (byteCount) {
      availableBytes = byteCount
    },
    getAvailableBytes: () => availableBytes,

    /** Changes the absolute path, as an iOS update does. Call it while no process runs. */
    moveDocumentsDirectory () {
      const newDirectory = `/containers/app-${++moveCount}/Documents`
      volume.createDirectory(getParentPath(newDirectory))
      volume.move(documentsDirectory, newDirectory)
      documentsDirectory = newDirectory
    },

    /** The total that the app has read through react-native-fs. */
    getBytesRead: () => bytesRead,
    /** The paths that the app has passed to syncFile, in order. */
    syncedPaths,

    // The remaining methods serve the other fakes.

    readRange (path, offset, length) {
      const bytes = volume.read(path, offset, length)
      bytesRead += bytes.length
      return bytes
    },

    /** Writes as much of `bytes` as fits, and returns that byte count. */
    writeRange (path, offset, bytes) {
      const size = volume.getSize(path)
      const byteCount = clamp(size + availableBytes - offset, 0, bytes.length)
      if (byteCount === 0) return 0
      volume.write(path, offset, bytes.subarray(0, byteCount))
      availableBytes -= Math.max(offset + byteCount - size, 0)
      return byteCount
    },

    /** Creates an empty file, replacing any existing one. Throws if the parent directory is missing. */
    createFile (path) {
      if (!volume.isDirectory(getParentPath(path))) throw new Error(`ENOENT: no such file or directory, open '${path}'`)
      if (volume.isDirectory(path)) throw new Error(`EISDIR: illegal operation on a directory, open '${path}'`)
      remove(path)
      volume.createFile(path)
    }
  }
}
