const splitPath = path => path.split('/').filter(Boolean)

/**
 * A volume is the synchronous disk under the fake file system. Paths are absolute and data is a
 * Uint8Array. Callers check that a path, or the parent of a new path, exists.
 */
export function createMemoryVolume () {
  // A directory is a Map of its entries. A file is `{ buffer, size }`.
  const root = new Map()

  const findEntry = names => names.reduce((entry, name) => entry instanceof Map ? entry.get(name) : undefined, root)
  const getEntry = path => findEntry(splitPath(path))

  function setEntry (path, entry) {
    const names = splitPath(path)
    findEntry(names.slice(0, -1)).set(names.at(-1), entry)
  }

  function remove (path) {
    const names = splitPath(path)
    findEntry(names.slice(0, -1)).delete(names.at(-1))
  }

  return {
    /** Returns null unless `path` is a file. */
    getSize (path) {
      const entry = getEntry(path)
      return entry === undefined || entry instanceof Map ? null : entry.size
    },

    isDirectory: path => getEntry(path) instanceof Map,
    listDirectory: path => [...getEntry(path).keys()],

    /** Creates the directory and its parents. */
    createDirectory (path) {
      let directory = root
      for (const name of splitPath(path)) {
        if (!directory.has(name)) directory.set(name, new Map())
        directory = directory.get(name)
      }
    },

    /** Creates an empty file, replacing any existing one. */
    createFile: path => setEntry(path, { buffer: new Uint8Array(0), size: 0 }),

    /** Returns a copy of the range, which is shorter at the end of the file. */
    read (path, offset, length) {
      const file = getEntry(path)
      return file.buffer.slice(offset, Math.min(offset + length, file.size))
    },

    write (path, offset, bytes) {
      const file = getEntry(path)
      const endOffset = offset + bytes.length
      if (endOffset > file.buffer.length) {
        const buffer = new Uint8Array(Math.max(endOffset, file.buffer.length * 2))
        buffer.set(file.buffer)
        file.buffer = buffer
      }
      file.buffer.set(bytes, offset)
      file.size = Math.max(file.size, endOffset)
    },

    /** Removes a file or a directory tree. */
    remove,

    move (sourcePath, destinationPath) {
      const entry = getEntry(sourcePath)
      remove(sourcePath)
      setEntry(destinationPath, entry)
    }
  }
}
