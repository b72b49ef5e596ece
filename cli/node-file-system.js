import fs from 'node:fs/promises'

async function accessFile (path, flags, task) {
  const file = await fs.open(path, flags)
  try {
    return await task(file)
  } finally {
    await file.close()
  }
}

/** The part of the app's file system adapter that the remuxer uses, on Node's file system. */
export const nodeFileSystem = {
  createFile: path => fs.writeFile(path, ''),
  writeBinary: (path, offset, data) => accessFile(path, 'r+', file => file.write(data, offset, 'latin1')),

  async readBinary (path, offset, length) {
    const { buffer, bytesRead } = await accessFile(path, 'r', file => file.read(Buffer.alloc(length), 0, length, offset))
    return buffer.toString('latin1', 0, bytesRead)
  },

  async getSize (path) {
    try {
      return (await fs.stat(path)).size
    } catch (error) {
      if (error.code === 'ENOENT') return null
      throw error
    }
  }
}
