// `npm run bundle`: builds the release JavaScript for iOS and Android and compiles it to Hermes bytecode.
// It fails if a bundle contains a module from dev/ or test/.

import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join, relative, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }
const HERMESC_PATH = join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc')
const REACT_NATIVE_CLI_PATH = join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js')

function runCommand (executablePath, parameters) {
  execFileSync(executablePath, parameters, { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
}

function assertNoToolingModules (sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  const modulePaths = sources.map(source => relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source)))
  if (!modulePaths.includes('index.js')) throw new Error(`${sourceMapPath} does not list index.js, so its module paths cannot be checked`)

  const toolingPaths = modulePaths.filter(path => /^(dev|test)[/\\]/.test(path))
  if (toolingPaths.length > 0) throw new Error(`The bundle contains modules from dev/ or test/:\n${toolingPaths.join('\n')}`)
}

function buildBundle (platform) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build', platform)
  const bundlePath = join(outputDirectory, 'index.jsbundle')
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = join(outputDirectory, 'index.hbc')
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })

  // Release builds that use Hermes skip minification too.
  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH, 'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
    '--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath, '--assets-dest', outputDirectory
  ])
  assertNoToolingModules(sourceMapPath)
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath])

  console.log(`${relative(PROJECT_DIRECTORY, bytecodePath)}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`)
}

try {
  buildBundle('ios')
  buildBundle('android')
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
