import fs from 'node:fs'
import { join } from 'node:path'

/** The interface of createMemoryVolume on the real disk. The volume's `/` is `rootDirectory`. */
export function createNodeVolume ({ rootDirectory }) {
  const resolvePath = path => join(rootDirectory, path)
  const getStats = path => fs.statSync(resolvePath(path), { throwIfNoEntry: false })

  function accessFile (path, flags, task) {
    const descriptor = fs.openSync(resolvePath(path), flags)
    try {
      return task(descriptor)
    } finally {
      fs.closeSync(descriptor)
    }
  }

  return {
    /** Returns the path on the real disk. */
    resolvePath,

    getSize (path) {
      const stats = getStats(path)
      return stats?.isFile() ? stats.size : null
    },

    isDirectory: path => getStats(path)?.isDirectory() ?? false,
    listDirectory: path => fs.readdirSync(resolvePath(path)),
    createDirectory: path => fs.mkdirSync(resolvePath(path), { recursive: true }),
    createFile: path => fs.writeFileSync(resolvePath(path), ''),

    read (path, offset, length) {
      const bytes = new Uint8Array(length)
      return bytes.subarray(0, accessFile(path, 'r', descriptor => fs.readSync(descriptor, bytes, 0, length, offset)))
    },

    write: (path, offset, bytes) => accessFile(path, 'r+', descriptor => fs.writeSync(descriptor, bytes, 0, bytes.length, offset)),
    remove: path => fs.rmSync(resolvePath(path), { recursive: true }),
    move: (sourcePath, destinationPath) => fs.renameSync(resolvePath(sourcePath), resolvePath(destinationPath))
  }
}
