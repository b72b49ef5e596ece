// Usage: node cli/remux.js OUTPUT.m4a SEGMENT...
// Runs the app's remuxer on ADTS files. OUTPUT is replaced only on success, and no SEGMENT is ever modified.

import fs from 'node:fs/promises'
import { createRemuxer } from '#src/audio/remuxer.js'
import { nodeFileSystem } from './node-file-system.js'

const USAGE = 'Usage: node cli/remux.js OUTPUT.m4a SEGMENT...'

async function validatePaths (outputPath, segmentPaths) {
  const outputStats = await nodeFileSystem.getSize(outputPath) === null ? null : await fs.stat(outputPath)
  for (const path of segmentPaths) {
    const stats = await fs.stat(path)
    if (!stats.isFile()) throw new Error(`SEGMENT ${path} is not a file`)
    // Inodes also catch links and different spellings of one path.
    if (stats.dev === outputStats?.dev && stats.ino === outputStats.ino) throw new Error(`OUTPUT ${outputPath} is the same file as SEGMENT ${path}`)
  }
}

function reportSegment ({ path, status, frameCount, durationMs, skippedBytes, errorMessage }) {
  if (errorMessage) throw new Error(errorMessage)
  console.log(`${path}: ${frameCount} frames, ${durationMs} ms`)
  if (status === 'empty') console.warn(`Warning: ${path} holds no complete frame`)
  if (skippedBytes > 0) console.warn(`Warning: skipped ${skippedBytes} invalid bytes in ${path}`)
}

async function remuxFiles ({ outputPath, segmentPaths, signal }) {
  await validatePaths(outputPath, segmentPaths)
  const temporaryPath = `${outputPath}.${process.pid}.partial`
  try {
    const remuxer = createRemuxer({ fileSystem: nodeFileSystem, outputPath: temporaryPath, segmentPaths })
    await remuxer.copyFrames({ signal })
    for (const segment of remuxer.getSegments()) reportSegment(segment)

    const { durationMs, sizeBytes, sampleRate, channels, bitrate } = await remuxer.finish()
    await fs.rename(temporaryPath, outputPath)
    console.log(`${outputPath}: ${durationMs} ms, ${sampleRate} Hz, ${channels} ch, ${bitrate} bps nominal, ${sizeBytes} bytes`)
  } finally {
    await fs.rm(temporaryPath, { force: true })
  }
}

const [outputPath, ...segmentPaths] = process.argv.slice(2)
// The extension check keeps a forgotten OUTPUT from replacing the first segment.
if (segmentPaths.length === 0 || !outputPath.toLowerCase().endsWith('.m4a')) {
  console.error(USAGE)
  process.exit(2)
}

const abortController = new AbortController()
for (const signalName of ['SIGINT', 'SIGTERM']) process.once(signalName, () => abortController.abort())

try {
  await remuxFiles({ outputPath, segmentPaths, signal: abortController.signal })
} catch (error) {
  console.error(`Error: ${error.message}`)
  process.exitCode = 1
}
