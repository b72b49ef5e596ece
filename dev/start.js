// `npm run dev`: serves the browser preview and the local Drive server on loopback.

import { createServer, mergeConfig } from 'vite'
import { startDriveServer } from './drive-server/server.js'
import { viteConfig } from './vite-config.js'

const DEFAULT_PORT = 5173

const port = Number(process.env.PORT || DEFAULT_PORT)
if (!Number.isInteger(port) || port < 1 || port > 65535) {
  console.error(`PORT must be an integer from 1 to 65535, received "${process.env.PORT}".`)
  process.exit(1)
}

const driveServer = await startDriveServer()

const driveConfigPlugin = {
  name: 'drive-config',
  configureServer ({ middlewares }) {
    middlewares.use('/drive-config.json', (request, response) => response.end(JSON.stringify(driveServer.driveConfig)))
  }
}

const server = await createServer(mergeConfig(viteConfig, {
  plugins: [driveConfigPlugin],
  // A stale dependency cache makes Vite reload the page, which kills the app. Each server rebuilds its own.
  cacheDir: `../node_modules/.vite/${port}`,
  optimizeDeps: { force: true },
  server: { host: '127.0.0.1', port, strictPort: true }
}))

try {
  await server.listen()
} catch (error) {
  console.error(`${error.message}. Set PORT to use another port.`)
  process.exit(1)
}

console.log(`Cuemark preview:    ${server.resolvedUrls.local[0]}`)
console.log(`Local Drive server: ${driveServer.origin}`)
