import { createStore, delMany, entries, setMany } from 'idb-keyval'
import { createMemoryVolume } from '#test/fakes/memory-volume.js'

const BLOCK_BYTES = 64 * 1024
const MANIFEST_KEY = 'manifest'

const getBlockKey = (path, blockIndex) => `${blockIndex}:${path}`

function listBlockIndexes (offset, length) {
  const firstIndex = Math.floor(offset / BLOCK_BYTES)
  return Array.from({ length: Math.ceil((offset + length) / BLOCK_BYTES) - firstIndex }, (_, index) => firstIndex + index)
}

/** Returns `{ path, size }` for `path` and everything under it, parents first. A directory's size is null. */
function listEntries (volume, path) {
  const children = volume.isDirectory(path) ? volume.listDirectory(path).flatMap(name => listEntries(volume, `${path}/${name}`)) : []
  return [{ path, size: volume.getSize(path) }, ...children]
}

async function loadVolume (store) {
  const volume = createMemoryVolume()
  const unusedValues = new Map(await entries(store))
  const manifest = unusedValues.get(MANIFEST_KEY) ?? []
  unusedValues.delete(MANIFEST_KEY)

  for (const { path, size } of manifest) {
    if (size === null) volume.createDirectory(path)
    else volume.createFile(path)
    for (const blockIndex of listBlockIndexes(0, size ?? 0)) {
      volume.write(path, blockIndex * BLOCK_BYTES, unusedValues.get(getBlockKey(path, blockIndex)))
      unusedValues.delete(getBlockKey(path, blockIndex))
    }
  }
  await delMany([...unusedValues.keys()], store)
  return volume
}

/**
 * A memory volume that is mirrored to IndexedDB. Each snapshot is one transaction and holds only the
 * changed blocks, so a reload finds a consistent disk, and a growing file costs only its new bytes.
 */
export async function createPersistentVolume ({ name, beforeSnapshot }) {
  const store = createStore(name, 'volume')
  const volume = await loadVolume(store)
  const changedBlocks = new Map()
  let nextSnapshot = null

  function markChanged (path, offset, length) {
    for (const blockIndex of listBlockIndexes(offset, length)) changedBlocks.set(getBlockKey(path, blockIndex), { path, blockIndex })
  }

  function saveSnapshot () {
    beforeSnapshot()
    nextSnapshot = null
    const blocks = [...changedBlocks]
      .filter(([, { path }]) => volume.getSize(path) !== null)
      .map(([key, { path, blockIndex }]) => [key, volume.read(path, blockIndex * BLOCK_BYTES, BLOCK_BYTES)])
    changedBlocks.clear()
    return setMany([[MANIFEST_KEY, listEntries(volume, '')], ...blocks], store)
  }

  /** Resolves when every change made so far is stored. */
  function persist () {
    nextSnapshot ??= new Promise(resolve => setTimeout(resolve)).then(saveSnapshot)
    return nextSnapshot
  }

  function trackMutation (mutate) {
    return (...parameters) => {
      mutate(...parameters)
      persist()
    }
  }

  return {
    ...volume,
    persist,
    createDirectory: trackMutation(volume.createDirectory),
    createFile: trackMutation(volume.createFile),
    remove: trackMutation(volume.remove),

    write: trackMutation((path, offset, bytes) => {
      // A write past the end of the file also fills the gap.
      const startOffset = Math.min(offset, volume.getSize(path))
      volume.write(path, offset, bytes)
      markChanged(path, startOffset, offset + bytes.length - startOffset)
    }),

    move: trackMutation((sourcePath, destinationPath) => {
      volume.move(sourcePath, destinationPath)
      for (const { path, size } of listEntries(volume, destinationPath)) markChanged(path, 0, size ?? 0)
    })
  }
}
