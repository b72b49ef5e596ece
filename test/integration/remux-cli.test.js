import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import { join, resolve } from 'node:path'
import { createAdts, demuxFrames, listPayloads } from '#test/support/audio-files.js'

const FIRST_ADTS = createAdts({ frameCount: 50 })
const SECOND_ADTS = createAdts({ frameCount: 30, firstFrameIndex: 50 })

let directory

const writeFile = (name, data) => fs.writeFileSync(join(directory, name), data, 'latin1')
const readFile = name => fs.readFileSync(join(directory, name), 'latin1')
const runRemux = (...args) => spawnSync(process.execPath, [resolve('cli/remux.js'), ...args], { cwd: directory, encoding: 'utf8' })

beforeEach(() => {
  directory = fs.mkdtempSync(join(os.tmpdir(), 'cuemark-remux-'))
  writeFile('first.aac', FIRST_ADTS)
  writeFile('second.aac', SECOND_ADTS)
  writeFile('text.aac', 'This is not audio.')
  writeFile('mono.aac', createAdts({ frameCount: 5, channels: 1 }))
  writeFile('empty.aac', '')
})

afterEach(() => fs.rmSync(directory, { recursive: true }))

test('joins the segments in argument order', async () => {
  expect(runRemux('output.m4a', 'second.aac', 'first.aac', 'second.aac').status).toBe(0)
  expect(await demuxFrames(readFile('output.m4a'))).toEqual(listPayloads(SECOND_ADTS + FIRST_ADTS + SECOND_ADTS))
})

test('warns about skipped bytes', () => {
  writeFile('damaged.aac', FIRST_ADTS + '\0'.repeat(100) + SECOND_ADTS)
  expect(runRemux('output.m4a', 'damaged.aac')).toMatchObject({ status: 0, stderr: 'Warning: skipped 100 invalid bytes in damaged.aac\n' })
})

test.each([
  [['output.m4a'], 2, 'Usage:'],
  [['first.aac', 'second.aac'], 2, 'Usage:'],
  [['output.m4a', 'first.aac', 'missing.aac'], 1, 'missing.aac'],
  [['output.m4a', 'first.aac', 'text.aac'], 1, 'offset 0 in text.aac'],
  [['output.m4a', 'first.aac', 'mono.aac'], 1, 'Format of mono.aac'],
  [['output.m4a', 'empty.aac'], 1, 'No complete ADTS frame']
])('%j fails with a message and leaves no output', (args, status, message) => {
  const names = fs.readdirSync(directory)
  expect(runRemux(...args)).toMatchObject({ status, stderr: expect.stringContaining(message) })
  expect(fs.readdirSync(directory)).toEqual(names)
})

test('a failure keeps an existing output', () => {
  writeFile('output.m4a', 'earlier output')
  runRemux('output.m4a', 'first.aac', 'text.aac')
  expect(readFile('output.m4a')).toBe('earlier output')
})

test('refuses an output that is also an input', () => {
  writeFile('segment.m4a', FIRST_ADTS)
  expect(runRemux('./segment.m4a', 'segment.m4a')).toMatchObject({ status: 1, stderr: expect.stringContaining('same file') })
  expect(readFile('segment.m4a')).toBe(FIRST_ADTS)
})
