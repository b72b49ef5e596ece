import { execFileSync } from 'node:child_process'
import { createAudioSession } from '#src/platform/audio-session.js'
import { findFiles, findMatches, readText } from '#test/support/native-project.js'

const MODULE_DIRECTORY = 'modules/audio-session'

const kotlinSource = findFiles(`${MODULE_DIRECTORY}/android/src`, '.kt').map(readText).join('\n')
const objectiveCSource = findFiles(`${MODULE_DIRECTORY}/ios`, '.m').map(readText).join('\n')

/** Calls every adapter method. Returns the argument count of each native method that it calls, and the events that it subscribes to. */
async function traceAdapter () {
  const argumentCounts = {}
  const eventNames = []
  function traceCall (methodName, args) {
    argumentCounts[methodName] = args.length
    if (methodName === 'beginBackgroundTask') return 1
  }

  const adapter = createAudioSession({
    audioSession: new Proxy({}, { get: (_target, methodName) => async (...args) => traceCall(methodName, args) }),
    audioSessionEvents: { addListener: eventName => eventNames.push(eventName) }
  })
  for (const method of Object.values(adapter)) await method(() => {})
  return { argumentCounts, eventNames: eventNames.sort() }
}

/** Returns the argument count of each promise method, excluding its `promiseParameterCount` trailing parameters. */
function parseMethods (source, pattern, promiseParameterCount) {
  return Object.fromEntries([...source.matchAll(pattern)].map(([, name, parameters]) => [name, parameters.split(':').length - 1 - promiseParameterCount]))
}

const listUniqueMatches = (source, pattern) => [...new Set(findMatches(source, pattern))].sort()

describe('Android', () => {
  test('it exports the methods that the adapter calls, with matching argument counts', async () => {
    const methods = parseMethods(kotlinSource, /@ReactMethod\s+fun (\w+)\(([^)]*promise: Promise,?\s*)\) \{/g, 1)

    expect(methods).toEqual((await traceAdapter()).argumentCounts)
  })

  test('it exports the methods that NativeEventEmitter requires', () => {
    expect(findMatches(kotlinSource, /@ReactMethod\s+fun (\w+)/g)).toEqual(expect.arrayContaining(['addListener', 'removeListeners']))
  })

  test('it emits the events that the adapter subscribes to', async () => {
    expect(listUniqueMatches(kotlinSource, /emitEvent\("(\w+)"/g)).toEqual((await traceAdapter()).eventNames)
  })
})

describe('iOS', () => {
  test('it exports the methods that the adapter calls, with matching argument counts', async () => {
    const methods = parseMethods(objectiveCSource, /RCT_EXPORT_METHOD\((\w+)([^{]*)\{/g, 2)

    expect(methods).toEqual((await traceAdapter()).argumentCounts)
  })

  test('it emits the events that the adapter subscribes to', async () => {
    expect(listUniqueMatches(objectiveCSource, /sendEventWithName:@"(\w+)"/g)).toEqual((await traceAdapter()).eventNames)
  })

  test('supportedEvents lists the events that the adapter subscribes to', async () => {
    const [methodBody] = findMatches(objectiveCSource, /supportedEvents\s*\{([^}]*)\}/g)

    expect(listUniqueMatches(methodBody, /@"(\w+)"/g)).toEqual((await traceAdapter()).eventNames)
  })
})

test('both platforms register the module name that JavaScript reads', () => {
  const [moduleName] = findMatches(readText('src/platform/native-modules.js'), /audioSession: NativeModules\.(\w+)/g)

  expect(kotlinSource).toContain(`const val NAME = "${moduleName}"`)
  expect(objectiveCSource).toContain(`RCT_EXPORT_MODULE(${moduleName})`)
})

test('the React Native CLI autolinks the module on both platforms', () => {
  const output = execFileSync(process.execPath, ['node_modules/@react-native-community/cli/build/bin.js', 'config'], { encoding: 'utf8' })

  expect(JSON.parse(output).dependencies['cuemark-audio-session'].platforms).toMatchObject({
    android: { packageImportPath: 'import app.cuemark.audiosession.AudioSessionPackage;' },
    ios: { podspecPath: expect.stringMatching(/CuemarkAudioSession\.podspec$/) }
  })
})

test('the installed react-native-fs has no pointer parameter, which the iOS interop layer rejects', () => {
  expect(readText('node_modules/react-native-fs/RNFSManager.m')).not.toMatch(/\(NSInteger \*\)/)
})
