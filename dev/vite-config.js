import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'

const WORKLETS_PLUGIN = 'react-native-worklets/plugin'

// These packages ship worklets that the app's bundler has to compile.
const WORKLET_DEPENDENCIES = /node_modules\/(react-native-draggable-flatlist\/.*|react-native-gesture-handler\/.*\/Reanimated.*)\.js$/

// Fast Refresh would run launch-app.jsx again in the same page, on top of the running app. Excluded, it reloads the page.
const REFRESH_EXCLUSIONS = [/\/node_modules\//, /\/launch-app\.jsx$/]

// `.web.js` selects the libraries' own web builds.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json']
const GLOBALS = { global: 'globalThis', __DEV__: 'true' }

async function compileWorklets (source, filename) {
  const { code } = await transformAsync(source, { filename, configFile: false, parserOpts: { plugins: ['jsx'] }, plugins: [WORKLETS_PLUGIN] })
  return code
}

// The dev server pre-bundles dependencies with esbuild, and a build passes them through Rollup.
const esbuildWorklets = {
  name: 'worklets',
  setup: build => build.onLoad({ filter: WORKLET_DEPENDENCIES }, async ({ path }) => ({
    contents: await compileWorklets(await readFile(path, 'utf8'), path)
  }))
}

const rollupWorklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: (source, id) => WORKLET_DEPENDENCIES.test(id) ? compileWorklets(source, id) : null
}

export const viteConfig = {
  configFile: false,
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rollupWorklets, react({ exclude: REFRESH_EXCLUSIONS, babel: { plugins: [WORKLETS_PLUGIN] } })],
  define: GLOBALS,
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: { esbuildOptions: { resolveExtensions: EXTENSIONS, define: GLOBALS, plugins: [esbuildWorklets] } }
}
