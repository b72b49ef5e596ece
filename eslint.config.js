import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const NATIVE_PACKAGES = [
  '@react-native-community/netinfo',
  'react-native-app-auth',
  'react-native-device-info',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-nitro-sqlite',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share'
]

// Layers from top to bottom. A layer may import itself and the layers after it.
const LAYERS = [
  { directories: ['pages'], usesReact: true },
  { directories: ['components'], usesReact: true },
  { directories: ['hooks', 'store', 'styles'], usesReact: true },
  { directories: ['recorder', 'player', 'library', 'upload', 'restore', 'share'] },
  { directories: ['database', 'audio', 'drive'] },
  { directories: ['platform'] },
  { directories: ['common'] }
]

const toolingImports = { regex: '^#(dev|test)/', message: 'src/ must not import dev/ or test/.' }
const parentImports = { regex: '^\\.\\./', message: 'Use a #src/ import outside the current directory.' }
const reactImports = { regex: '^(react|react-native|react-redux|@reduxjs/toolkit)$', message: 'This directory must run without React.' }
const nativeImports = {
  group: [...NATIVE_PACKAGES, '**/native-modules.js'],
  message: 'Only index.js and src/platform/native-modules.js import native packages.'
}

function restrictImports (files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports, parentImports, ...patterns] }] } }
}

function restrictLayer ({ directories, usesReact }, layerIndex) {
  const upperDirectories = LAYERS.slice(0, layerIndex).flatMap(layer => layer.directories)
  const upperImports = { regex: `^#src/(${upperDirectories.join('|')})/`, message: 'A layer must not import a layer above it.' }
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [nativeImports, upperImports, ...(usesReact ? [] : [reactImports])]
  )
}

export default [
  ...neostandard({ ignores: ['build/', 'android/', 'ios/', 'vendor/'] }),
  {
    files: ['**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**'],
    rules: {
      // Node and browsers have these globals; React Native lacks them or implements them incompletely.
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'Buffer', 'process', 'crypto', 'fetch', 'structuredClone', 'TextDecoder', 'URL', 'URLSearchParams']
    }
  },
  restrictImports(['src/*.{js,jsx}'], [nativeImports]),
  ...LAYERS.map(restrictLayer),
  restrictImports(['src/platform/native-modules.js'], [])
]
