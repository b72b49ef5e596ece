import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny'
import { createRemuxer } from '#src/audio/remuxer.js'
import { createFileSystem } from '#src/platform/file-system.js'
import { createAdtsFrames, splitAdtsPayloads } from '#test/fakes/adts.js'
import { createFakeFileSystem } from '#test/fakes/file-system.js'
import { createMemoryVolume } from '#test/fakes/memory-volume.js'
import { createFakeStorage } from '#test/fakes/storage.js'

export const toBinary = bytes => Buffer.from(bytes).toString('latin1')
export const toBytes = binary => new Uint8Array(Buffer.from(binary, 'latin1'))

/** createAdtsFrames, as a binary string. */
export const createAdts = options => toBinary(createAdtsFrames(options))
export const listPayloads = adts => splitAdtsPayloads(toBytes(adts)).map(toBinary)

/** The real file system adapter on an in-memory disk. `readFile` and `writeFile` use binary strings. */
export function createTestDisk ({ platform = 'android', volume = createMemoryVolume() } = {}) {
  const storage = createFakeStorage({ platform, volume })
  return {
    storage,
    fileSystem: createFileSystem({ fileSystem: createFakeFileSystem({ platform, storage }) }),
    readFile: path => toBinary(storage.readFile(path)),
    writeFile: (path, binary) => storage.writeFile(path, toBytes(binary))
  }
}

/** Remuxes `adts` to `path` and returns the result of `finish`. No segment file remains. */
export async function writeM4a (disk, { path, adts, levels }) {
  const segmentPath = `${path}.aac`
  disk.writeFile(segmentPath, adts)
  const info = await createRemuxer({ fileSystem: disk.fileSystem, outputPath: path, segmentPaths: [segmentPath] }).finish({ levels })
  disk.storage.remove(segmentPath)
  return info
}

/** Opens the audio track of an M4A file with mediabunny, which shares no code with the app. */
export async function openAudioTrack (binary) {
  const track = await new Input({ source: new BufferSource(toBytes(binary)), formats: [MP4] }).getPrimaryAudioTrack()
  return { track, sink: new EncodedPacketSink(track) }
}

/** Returns the frames that mediabunny reads from an M4A file. */
export async function demuxFrames (binary) {
  const { sink } = await openAudioTrack(binary)
  const frames = []
  for await (const packet of sink.packets()) frames.push(toBinary(packet.data))
  return frames
}
