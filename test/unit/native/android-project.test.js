import { existsSync } from 'node:fs'
import { basename, dirname, parse } from 'node:path'
import { ANDROID_NOTIFICATION_DEFAULTS } from '#src/platform/notifications.js'
import { DATA_DIRECTORY } from '#src/platform/storage-paths.js'
import { APPLICATION_ID, findFiles, findMatches, readJson, readText, readXml, REDIRECT_SCHEME } from '#test/support/native-project.js'

const MAIN_DIRECTORY = 'android/app/src/main'
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/cuemark/recorder`

const packageJson = readJson('package.json')
const buildScript = readText('android/app/build.gradle')
const manifest = readXml(MANIFEST_PATH)

const getElements = (parent, tagName) => [...parent.getElementsByTagName(tagName)]
const getName = element => element.getAttribute('android:name')
const getComponent = (tagName, name) => getElements(manifest, tagName).find(element => getName(element) === name)
const getPermissionName = element => getName(element).replace('android.permission.', '')
const isRemoved = element => element.getAttribute('tools:node') === 'remove'

function readLibraryManifests () {
  return Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readXml)
}

/** Returns each resource as `type/name`. */
function listResources () {
  return findFiles(RESOURCE_DIRECTORY, '.xml').flatMap(path => {
    const type = basename(dirname(path)).split('-')[0]
    if (type !== 'values') return [`${type}/${parse(path).name}`]
    return [...readXml(path).documentElement.children].map(element => `${element.tagName}/${element.getAttribute('name')}`)
  })
}

describe('manifest', () => {
  test('merging the libraries adds no permission beyond those that the app uses', () => {
    const removedNames = getElements(manifest, 'uses-permission').filter(isRemoved).map(getPermissionName)
    const manifests = [manifest, readXml('modules/audio-session/android/src/main/AndroidManifest.xml'), ...readLibraryManifests()]

    const mergedNames = manifests.flatMap(document => getElements(document, 'uses-permission')).map(getPermissionName)

    expect(new Set(mergedNames.filter(name => !removedNames.includes(name)))).toEqual(new Set([
      'ACCESS_NETWORK_STATE', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'POST_NOTIFICATIONS', 'RECORD_AUDIO', 'VIBRATE', 'WAKE_LOCK'
    ]))
  })

  test('the foreground service has the recording, playback and transfer types', () => {
    const service = getComponent('service', 'app.notifee.core.ForegroundService')

    expect(service.getAttribute('android:foregroundServiceType').split('|').sort()).toEqual(['dataSync', 'mediaPlayback', 'microphone'])
  })

  test('MainActivity is the only exported activity of the app and its npm libraries', () => {
    const activities = [manifest, ...readLibraryManifests()].flatMap(document => getElements(document, 'activity'))

    const exportedNames = activities.map(getName).filter(name => getComponent('activity', name)?.getAttribute('android:exported') !== 'false')

    expect(exportedNames).toEqual(['.MainActivity'])
  })

  test('it declares no browsable intent filter', () => {
    expect(getElements(manifest, 'category').map(getName)).toEqual(['android.intent.category.LAUNCHER'])
  })

  test('MainActivity is locked to portrait', () => {
    expect(getComponent('activity', '.MainActivity').getAttribute('android:screenOrientation')).toBe('portrait')
  })

  test('every class of the app that it names has a source file', () => {
    const classNames = findMatches(readText(MANIFEST_PATH), /android:name="\.(\w+)"/g)

    expect(findFiles(SOURCE_DIRECTORY, '.kt').map(path => parse(path).name).sort()).toEqual(classNames.sort())
  })
})

describe('Record shortcut', () => {
  test('it targets RecordShortcutActivity', () => {
    const [intent] = getElements(readXml(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`), 'intent')

    expect(intent.getAttribute('android:targetPackage')).toBe(APPLICATION_ID)
    expect(intent.getAttribute('android:targetClass')).toBe(`${APPLICATION_ID}.RecordShortcutActivity`)
  })

  test('its activity has a separate task that Recents does not list', () => {
    const activity = getComponent('activity', '.RecordShortcutActivity')

    expect(activity.getAttribute('android:taskAffinity')).toBe('')
    expect(activity.getAttribute('android:excludeFromRecents')).toBe('true')
  })
})

describe('backup', () => {
  const rules = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`)
  const listRules = sectionName => [...getElements(rules, sectionName)[0].children]
    .map(rule => `${rule.tagName} ${rule.getAttribute('domain')} ${rule.getAttribute('path')}`)

  test('cloud backup is disabled and excludes the files directory', () => {
    expect(getElements(manifest, 'application')[0].getAttribute('android:allowBackup')).toBe('false')
    expect(listRules('cloud-backup')).toContain('exclude file .')
  })

  test('device-to-device transfer includes only the data directory', () => {
    expect(listRules('device-transfer')).toEqual([`include file ${DATA_DIRECTORY}`])
  })
})

describe('resources', () => {
  test('every resource reference resolves', () => {
    const documents = [MANIFEST_PATH, ...findFiles(RESOURCE_DIRECTORY, '.xml')].map(readXml)

    const references = documents.flatMap(document => findMatches(document.toString(), /[">]@(\w+\/\w+)/g))

    expect(references).toContain('mipmap/ic_launcher')
    expect(listResources()).toEqual(expect.arrayContaining(references))
  })

  test('the icon that notifications name exists', () => {
    expect(listResources()).toContain(`drawable/${ANDROID_NOTIFICATION_DEFAULTS.smallIcon}`)
  })

  test('the launcher icon is adaptive and has a monochrome layer', () => {
    const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`).documentElement

    expect([...icon.children].map(layer => layer.tagName)).toEqual(['background', 'foreground', 'monochrome'])
  })
})

describe('build script', () => {
  test.each([
    ['the application id', `applicationId "${APPLICATION_ID}"`],
    ['the version in package.json', `versionName "${packageJson.version}"`],
    ['the OAuth redirect scheme in config.js', `appAuthRedirectScheme: "${REDIRECT_SCHEME}"`],
    ['the shared font directory', 'assets.srcDir "../../src/assets"'],
    ['the exclusion of the install referrer', 'exclude group: "com.android.installreferrer"']
  ])('it declares %s', (_description, expectedDeclaration) => {
    expect(buildScript).toContain(expectedDeclaration)
  })

  test('SQLite is compiled to keep its temporary files in memory', () => {
    expect(readText('android/gradle.properties')).toMatch(/^nitroSqliteFlags=.*-DSQLITE_TEMP_STORE=2/m)
  })

  test('each build type is signed with its own key', () => {
    const signingPairs = [...buildScript.split('buildTypes')[1].matchAll(/(debug|release) \{[^}]*signingConfigs\.(\w+)/g)]

    expect(signingPairs.map(match => match.slice(1))).toEqual([['debug', 'debug'], ['release', 'release']])
  })
})
