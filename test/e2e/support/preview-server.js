// Paths are relative to the project's root, the working directory of every npm script.

import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import http from 'node:http'
import { extname, join } from 'node:path'

const BUILD_DIRECTORY = 'build/preview'
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' }

/** Builds in a child process, because Jest cannot load Vite. */
export function buildPreview () {
  execFileSync(process.execPath, ['dev/build.js', BUILD_DIRECTORY], { stdio: 'inherit' })
}

/** Serves the built preview on a free loopback port. */
export async function servePreview ({ driveConfig }) {
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1')
    if (pathname === '/drive-config.json') return response.end(JSON.stringify(driveConfig))

    const path = join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname)
    readFile(path).then(
      content => response.writeHead(200, { 'Content-Type': CONTENT_TYPES[extname(path)] ?? 'application/octet-stream' }).end(content),
      error => response.writeHead(404).end(error.message)
    )
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => once(server.close(), 'close')
  }
}
