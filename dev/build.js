// Builds the preview as static files in the directory given as the first argument.

import { resolve } from 'node:path'
import { build, mergeConfig } from 'vite'
import { viteConfig } from './vite-config.js'

// React reports misuse on the console only in its development build.
process.env.NODE_ENV = 'development'

await build(mergeConfig(viteConfig, {
  mode: 'development',
  logLevel: 'error',
  build: {
    outDir: resolve(process.argv[2]),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    assetsInlineLimit: 0,
    rollupOptions: { treeshake: false }
  }
}))
