// Resolves folder paths, one at a time, without ever creating the same folder twice.

import { createSerialQueue } from '#src/common/serial-queue.js'
import { createCaseKey } from '#src/common/text.js'
import { createOnce } from './create-once.js'
import { FOLDER_MIME_TYPE, isLiveFile } from './files.js'

const EMPTY_CACHE = { getFolderId: () => null, setFolderId: () => {} }

export function createFolders ({ files }) {
  const enqueue = createSerialQueue()

  // A search by name lags creation by minutes. A listing by parent does not.
  async function findFolder (parentId, name, signal) {
    const folders = await files.listFiles({ parentId, mimeType: FOLDER_MIME_TYPE, signal })
    return folders.find(folder => createCaseKey(folder.name) === createCaseKey(name))
  }

  async function resolveFolder (path, { cache, signal }) {
    if (path.length === 0) return 'root'

    // `trashed` is inherited, so a live folder proves that its ancestors are live.
    const cachedId = cache.getFolderId(path)
    const cachedFolder = cachedId && await files.getFile(cachedId, { signal })
    if (isLiveFile(cachedFolder)) return cachedId

    const name = path[path.length - 1]
    const parentId = await resolveFolder(path.slice(0, -1), { cache, signal })
    const folder = await findFolder(parentId, name, signal) ?? await createOnce({
      drive: files,
      reservedId: cachedFolder ? null : cachedId,
      saveId: id => cache.setFolderId(path, id),
      create: id => files.createFolder({ id, name, parentId }, { signal }),
      signal
    })
    cache.setFolderId(path, folder.id)
    return folder.id
  }

  /**
   * Resolves with the id of the folder at `path`, an array of names below My Drive, and creates missing folders.
   * `cache` is `{ getFolderId(path), setFolderId(path, id) }`.
   */
  function ensureFolder (path, { cache = EMPTY_CACHE, signal } = {}) {
    return enqueue(() => resolveFolder(path, { cache, signal }))
  }

  return { ensureFolder }
}
