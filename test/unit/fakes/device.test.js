import { createFileSystem } from '#src/platform/file-system.js'
import { splitAdtsPayloads } from '#test/fakes/adts.js'
import { createFakeDevice } from '#test/fakes/device.js'

function launchProcess (device) {
  const { nativeModules, clock } = device.launch()
  const connection = nativeModules.openDatabase({ name: 'test.sqlite' })
  connection.execute('CREATE TABLE IF NOT EXISTS notes (text TEXT)')

  return {
    clock,
    connection,
    sound: nativeModules.createSound(),
    fileSystem: createFileSystem(nativeModules),
    path: `${nativeModules.fileSystem.DocumentDirectoryPath}/test.aac`,
    insertNote: text => connection.execute('INSERT INTO notes VALUES (?)', [text]),
    listNotes: () => connection.execute('SELECT text FROM notes').results.map(row => row.text)
  }
}

async function setUp (platform = 'ios') {
  const device = await createFakeDevice({ platform })
  return { device, ...launchProcess(device) }
}

describe('a kill', () => {
  test('keeps committed rows and drops an open transaction', async () => {
    const { device, connection, insertNote } = await setUp()
    insertNote('committed')
    connection.execute('BEGIN')
    insertNote('uncommitted')

    expect(launchProcess(device).listNotes()).toEqual(['committed'])
  })

  test('before a commit lets the synchronous code finish without any effect', async () => {
    const { device, connection, insertNote, listNotes } = await setUp()
    device.killBeforeWrite(device.getWriteCount())

    connection.execute('BEGIN')
    insertNote('first')
    connection.execute('COMMIT')
    insertNote('second')

    expect(listNotes()).toEqual(['first', 'second'])
    expect(launchProcess(device).listNotes()).toEqual([])
  })

  test('before a file write leaves the file unchanged and the call pending', async () => {
    const { device, fileSystem, path } = await setUp()
    const onSettled = jest.fn()
    await fileSystem.createFile(path)
    device.killBeforeWrite(device.getWriteCount())

    fileSystem.writeBinary(path, 0, 'data').then(onSettled, onSettled)
    await device.clock.advance(1000)

    expect(device.storage.getSize(path)).toBe(0)
    expect(onSettled).not.toHaveBeenCalled()
  })

  test('cancels the timers of the process', async () => {
    const { device, clock } = await setUp()
    const onTimer = jest.fn()
    clock.setInterval(onTimer, 100)

    device.kill()
    await device.clock.advance(1000)

    expect(onTimer).not.toHaveBeenCalled()
  })

  test('ends a capture with an incomplete frame after the captured ones', async () => {
    const { device, sound, path } = await setUp()
    await sound.startRecorder(path)
    await device.clock.advance(1000)
    const sizeBeforeKill = device.storage.getSize(path)

    device.kill()
    await device.clock.advance(1000)

    expect(device.storage.getSize(path)).toBeGreaterThan(sizeBeforeKill)
    expect(device.microphone.getCapturedFrameCount()).toBe(46)
    expect(splitAdtsPayloads(device.storage.readFile(path))).toEqual(device.microphone.getCapturedFrames())
  })
})

describe('a full disk', () => {
  test('stores the part of a write that fits and rejects', async () => {
    const { device, fileSystem, path } = await setUp('android')
    await fileSystem.createFile(path)
    device.storage.setAvailableBytes(3)

    await expect(fileSystem.writeBinary(path, 0, 'abcdef')).rejects.toThrow('ENOSPC')

    expect(await fileSystem.readBinary(path, 0, 6)).toBe('abc')
  })

  test('accepts an overwrite inside a file', async () => {
    const { device, fileSystem, path } = await setUp()
    await fileSystem.writeBinary(path, 0, 'abcdef')
    device.storage.setAvailableBytes(0)

    await fileSystem.writeBinary(path, 2, 'XY')

    expect(await fileSystem.readBinary(path, 0, 6)).toBe('abXYef')
  })

  test('fails a commit and rolls it back', async () => {
    const { device, connection, insertNote, listNotes } = await setUp()
    device.storage.setAvailableBytes(0)
    connection.execute('BEGIN')
    insertNote('uncommitted')

    expect(() => connection.execute('COMMIT')).toThrow('database or disk is full')
    expect(listNotes()).toEqual([])
  })
})

test('foreign keys stay on after the database is flushed to its file', async () => {
  const { device, connection } = await setUp()
  connection.execute('PRAGMA foreign_keys = ON')

  device.database.flush()

  expect(connection.execute('PRAGMA foreign_keys').results).toEqual([{ foreign_keys: 1 }])
})

test('Android holds timers in the background until the app returns', async () => {
  const { device, clock } = await setUp('android')
  const onTimer = jest.fn()
  clock.setTimeout(onTimer, 100)

  device.app.setState('background')
  await device.clock.advance(1000)
  expect(onTimer).not.toHaveBeenCalled()

  device.app.setState('active')
  expect(onTimer).toHaveBeenCalledTimes(1)
})

test('iOS overwrites the file when a recording resumes after a call', async () => {
  const { device, sound, path } = await setUp('ios')
  await sound.startRecorder(path)
  await device.clock.advance(1000)
  device.audio.startCall()
  device.audio.endCall()

  await sound.resumeRecorder()

  expect(device.storage.getSize(path)).toBe(0)
})
