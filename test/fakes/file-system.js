import { decodeBase64, encodeBase64 } from './base64.js'
import { createMemoryVolume } from './memory-volume.js'
import { createFakeStorage, getParentPath } from './storage.js'

const MAX_OFFSET = 2 ** 31 - 1
const COPY_CHUNK_BYTES = 1024 * 1024

function assertBase64 (encoding) {
  if (encoding !== 'base64') throw new Error(`The fake file system supports only base64, received encoding ${encoding}`)
}

function assertOffset (offset) {
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_OFFSET) throw new Error(`Offset ${offset} is not a 32-bit file position`)
}

/**
 * Stand-in for react-native-fs. Errors have no `code`, which the package does not set reliably.
 * A write to a full disk stores what fits and then rejects. `beforeWrite` runs before each mutation.
 */
export function createFakeFileSystem ({
  platform = 'ios',
  volume = createMemoryVolume(),
  storage = createFakeStorage({ platform, volume }),
  beforeWrite = () => {}
} = {}) {
  const isIos = platform === 'ios'

  function assertExists (path) {
    if (!storage.exists(path)) throw new Error(`ENOENT: no such file or directory, open '${path}'`)
  }

  function getFileSize (path) {
    assertExists(path)
    if (storage.volume.isDirectory(path)) throw new Error(`EISDIR: illegal operation on a directory, read '${path}'`)
    return storage.getSize(path)
  }

  function writeBytes (path, offset, bytes) {
    if (storage.writeRange(path, offset, bytes) === bytes.length) return
    throw new Error(isIos ? 'The file couldn’t be saved because there isn’t enough space.' : 'write failed: ENOSPC (No space left on device)')
  }

  function assertTransferable (sourcePath, destinationPath) {
    assertExists(sourcePath)
    assertExists(getParentPath(destinationPath))
    if (isIos && storage.exists(destinationPath)) throw new Error(`An item with the same name already exists: ${destinationPath}`)
  }

  async function write (path, base64, position, encoding) {
    assertBase64(encoding)
    beforeWrite()
    const isNewFile = !storage.exists(path)
    if (isNewFile) storage.createFile(path)
    // iOS ignores the position when it creates the file.
    const isAppend = position === undefined || position < 0 || (isIos && isNewFile)
    const offset = isAppend ? getFileSize(path) : position
    assertOffset(offset)
    writeBytes(path, offset, decodeBase64(base64))
  }

  return {
    DocumentDirectoryPath: storage.getDocumentsDirectory(),
    CachesDirectoryPath: storage.getCacheDirectory(),
    write,
    appendFile: (path, base64, encoding) => write(path, base64, undefined, encoding),
    exists: async path => storage.exists(path),

    async stat (path) {
      assertExists(path)
      const size = storage.getSize(path)
      return { path, size: size ?? 0, isFile: () => size !== null, isDirectory: () => size === null }
    },

    async readdir (path) {
      assertExists(path)
      return storage.volume.listDirectory(path)
    },

    async read (path, length, position, encoding) {
      assertBase64(encoding)
      assertOffset(position)
      const remainingBytes = Math.max(getFileSize(path) - position, 0)
      if (!isIos && length > 0 && remainingBytes === 0) throw new Error(`Cannot read at position ${position}, the end of '${path}'`)
      const byteCount = isIos && length === 0 ? remainingBytes : Math.min(length, remainingBytes)
      return encodeBase64(storage.readRange(path, position, byteCount))
    },

    async readFile (path, encoding) {
      assertBase64(encoding)
      return encodeBase64(storage.readRange(path, 0, getFileSize(path)))
    },

    async writeFile (path, base64, encoding) {
      assertBase64(encoding)
      beforeWrite()
      storage.createFile(path)
      writeBytes(path, 0, decodeBase64(base64))
    },

    async mkdir (path) {
      if (storage.volume.isDirectory(path)) return
      beforeWrite()
      storage.volume.createDirectory(path)
    },

    async unlink (path) {
      assertExists(path)
      beforeWrite()
      storage.remove(path)
    },

    async copyFile (sourcePath, destinationPath) {
      assertTransferable(sourcePath, destinationPath)
      const size = getFileSize(sourcePath)
      beforeWrite()
      storage.createFile(destinationPath)
      for (let offset = 0; offset < size; offset += COPY_CHUNK_BYTES) {
        writeBytes(destinationPath, offset, storage.volume.read(sourcePath, offset, COPY_CHUNK_BYTES))
      }
    },

    async moveFile (sourcePath, destinationPath) {
      assertTransferable(sourcePath, destinationPath)
      beforeWrite()
      storage.remove(destinationPath)
      storage.volume.move(sourcePath, destinationPath)
    }
  }
}
