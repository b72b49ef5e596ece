import { isLiveFile } from './files.js'

// Drive answers 409 for an id in use. Its answer for an expired or deleted id is undocumented.
const ID_REJECTION_CODES = ['conflict', 'rejected', 'notFound']

/**
 * Creates one file or folder however often it is interrupted and repeated: the id is saved before
 * `create(id)` sends it, and Drive refuses a second file with the same id.
 * `reservedId` is the id that an earlier call saved, or null.
 */
export async function createOnce ({ drive, reservedId, saveId, create, signal }) {
  if (reservedId) {
    try {
      return await create(reservedId)
    } catch (error) {
      if (!ID_REJECTION_CODES.includes(error.code)) throw error
      const file = await drive.getFile(reservedId, { signal })
      if (isLiveFile(file)) return file
    }
  }

  const [id] = await drive.generateIds(1, { signal })
  saveId(id)
  return create(id)
}
