import { existsSync, readFileSync } from 'node:fs'
import { basename, dirname, join, relative } from 'node:path'
import { XcodeProject } from '@bacons/xcode'
import { parse as parsePlist } from 'plist'
import { APPLICATION_ID, findFiles, findMatches, FONT_DIRECTORY, readJson, readText, readXml, REDIRECT_SCHEME } from '#test/support/native-project.js'

const APP_DIRECTORY = 'ios/Cuemark'
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`

const info = parsePlist(readText(`${APP_DIRECTORY}/Info.plist`))
const [target] = XcodeProject.open('ios/Cuemark.xcodeproj/project.pbxproj').rootObject.props.targets

function listBuildPhasePaths (phaseType) {
  const phase = target.props.buildPhases.find(candidate => candidate.props.isa === phaseType)
  return phase.props.files.map(buildFile => relative('.', buildFile.props.fileRef.getRealPath())).sort()
}

describe('Info.plist', () => {
  test('it explains the microphone permission', () => {
    expect(info.NSMicrophoneUsageDescription).toMatch(/microphone/)
  })

  test('audio is the only background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['audio'])
  })

  test('portrait is the only orientation', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait'])
  })

  test('the scene configuration names SceneDelegate', () => {
    const [configuration] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication

    expect(configuration.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate')
  })

  test('the shortcut type is the value that consumeShortcut returns', () => {
    expect(info.UIApplicationShortcutItems).toMatchObject([{ UIApplicationShortcutItemType: 'record', UIApplicationShortcutItemTitle: 'Record' }])
  })

  test('the OAuth redirect is the only URL scheme', () => {
    expect(info.CFBundleURLTypes.flatMap(urlType => urlType.CFBundleURLSchemes)).toEqual([REDIRECT_SCHEME])
  })

  test('it registers the text fonts and the icon font', () => {
    const fontPaths = [...findFiles(FONT_DIRECTORY, '.otf'), ...findFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', '.ttf')]

    expect(info.UIAppFonts.toSorted()).toEqual(fontPaths.map(path => basename(path)).sort())
  })
})

describe('Xcode project', () => {
  test.each(['Debug', 'Release'])('%s has the bundle id, the version in package.json and the bridging header', name => {
    const { buildSettings } = target.props.buildConfigurationList.props.buildConfigurations.find(candidate => candidate.props.name === name).props

    expect(buildSettings).toMatchObject({ PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID, MARKETING_VERSION: readJson('package.json').version })
    expect(existsSync(join('ios', buildSettings.SWIFT_OBJC_BRIDGING_HEADER))).toBe(true)
  })

  test('it compiles every Swift file', () => {
    expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(findFiles(APP_DIRECTORY, '.swift').sort())
  })

  test('it bundles the asset catalog, the privacy manifest, and the fonts with their licences', () => {
    const expectedPaths = [ASSET_DIRECTORY, `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`, ...findFiles(FONT_DIRECTORY, '.otf'), ...findFiles(FONT_DIRECTORY, '.txt')]

    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(expectedPaths.sort())
  })

  test('the scheme refers only to the app target', () => {
    const references = readXml('ios/Cuemark.xcodeproj/xcshareddata/xcschemes/Cuemark.xcscheme').getElementsByTagName('BuildableReference')

    expect(new Set([...references].map(reference => reference.getAttribute('BlueprintIdentifier')))).toEqual(new Set([target.uuid]))
  })
})

describe('asset catalog', () => {
  test('it lists exactly the image files that exist', () => {
    const listedPaths = findFiles(ASSET_DIRECTORY, 'Contents.json')
      .flatMap(path => (readJson(path).images ?? []).map(image => join(dirname(path), image.filename)))

    expect(listedPaths.sort()).toEqual(findFiles(ASSET_DIRECTORY, '.png').sort())
  })

  test('the app icon is 1024 pixels square without an alpha channel, as the App Store requires', () => {
    const png = readFileSync(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`)
    const colorTypeRgb = 2

    expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] }).toEqual({ width: 1024, height: 1024, colorType: colorTypeRgb })
  })

  test.each([`${info.UILaunchScreen.UIColorName}.colorset`, `${info.UILaunchScreen.UIImageName}.imageset`])('the launch screen asset %s has a dark variant', name => {
    const { colors, images } = readJson(`${ASSET_DIRECTORY}/${name}/Contents.json`)

    expect(colors ?? images).toContainEqual(expect.objectContaining({ appearances: [{ appearance: 'luminosity', value: 'dark' }] }))
  })
})

describe('privacy manifest', () => {
  const privacy = parsePlist(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`))

  test('it declares no tracking and no collected data', () => {
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] })
  })

  test('it gives a reason for reading the free disk space', () => {
    const diskSpace = privacy.NSPrivacyAccessedAPITypes.find(type => type.NSPrivacyAccessedAPIType === 'NSPrivacyAccessedAPICategoryDiskSpace')

    expect(diskSpace.NSPrivacyAccessedAPITypeReasons).toContain('E174.1')
  })
})

describe('Podfile', () => {
  const podfile = readText('ios/Podfile')

  test('it compiles the permission handlers that the app calls', () => {
    expect(podfile).toContain("setup_permissions(['Microphone', 'Notifications'])")
  })

  test('post_install calls every workaround that the Podfile defines', () => {
    const [definitions, postInstall] = podfile.split('post_install do |installer|')

    expect(findMatches(postInstall, /(\w+)\(installer\)/g)).toEqual(findMatches(definitions, /def (\w+)\(installer\)/g))
  })

  test('the optimization workaround names the pod of nitro-sound', () => {
    const [podName] = findMatches(readText('node_modules/react-native-nitro-sound/NitroSound.podspec'), /s\.name\s*= "(\w+)"/g)

    expect(podfile).toContain(`name == '${podName}'`)
  })
})
