import { colors } from '@lapis/theme'
import { AndroidConfig, XML } from 'expo/config-plugins'
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import { globSync } from 'tinyglobby'
import { expo, ROOT } from './expo'

const resolved = (variant) =>
  JSON.parse(expo(['config', '--type', 'introspect', '--json'], { APP_VARIANT: variant }))

const permissions = (manifest, removed) =>
  (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'])

describe('a release', () => {
  let project, config, manifest
  const main = (file) => path.join(project, 'android/app/src/main', file)
  const ios = (file) => readFileSync(path.join(project, 'ios/Lapis', file), 'utf8')

  // The native projects are generated for real, in a copy, since Expo's template asks for permissions too.
  beforeAll(async () => {
    mkdirSync(path.join(ROOT, '.cache'), { recursive: true })
    project = mkdtempSync(path.join(ROOT, '.cache/native-'))
    for (const file of ['package.json', 'app.json', 'app.config.ts', 'assets/icons'])
      cpSync(path.join(ROOT, 'mobile', file), path.join(project, file), { recursive: true })
    expo(['prebuild', '--no-install'], { APP_VARIANT: '', CI: '1' }, project)
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(main('AndroidManifest.xml'))
    config = resolved('')
  })

  afterAll(() => rmSync(project, { recursive: true }))

  test('asks Android for no permission', () => {
    expect(permissions(manifest, false)).toEqual([])
  })

  test('removes every permission that a library’s own manifest would add', () => {
    const asked = globSync('{,mobile/}node_modules/**/src/main/AndroidManifest*.xml', { cwd: ROOT }).flatMap(
      (file) =>
        [
          ...readFileSync(path.join(ROOT, file), 'utf8').matchAll(
            /<uses-permission[^>]*android:name="([^"]+)"/g,
          ),
        ].map(([, name]) => name),
    )
    expect(asked).toContain('android.permission.INTERNET')
    expect(asked.filter((name) => !permissions(manifest, true).includes(name))).toEqual([])
  })

  test('is left out of Android’s cloud backup and device transfer', async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    expect($['android:allowBackup']).toBe('false')
    const file = main(`res/${$['android:dataExtractionRules'].slice(1)}.xml`)
    const rules = (await XML.readXMLAsync({ path: file }))['data-extraction-rules']
    const everything = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }))
    expect(rules).toEqual({
      'cloud-backup': [{ exclude: everything }],
      'device-transfer': [{ exclude: everything }],
    })
  })

  test('has no update service and nothing that runs in the background', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED'),
    ).toBe('false')
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).service ?? []).toEqual([])
    expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false)
    expect(config.ios.infoPlist.UIBackgroundModes).toBeUndefined()
    expect(config._internal.autolinkedModules).toContain('expo-audio')
    expect(config._internal.autolinkedModules).not.toContain('expo-updates')
  })

  test('asks iOS for no permission or entitlement, and keeps its data out of iCloud', () => {
    const { infoPlist, entitlements = {} } = config.ios
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([])
    expect(entitlements).toEqual({})
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    })
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true)
  })

  // Built with the iOS 27 SDK, an app without scenes is ended at launch; with the manifest alone it stays black.
  test('starts on iOS through a scene delegate that Expo ships', () => {
    const [scene] =
      config.ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication
    const shipped = globSync('node_modules/expo/ios/**/*.swift', { cwd: ROOT, absolute: true })
    expect(shipped.map((file) => readFileSync(file, 'utf8')).join()).toContain(
      `@objc(${scene.UISceneDelegateClassName})`,
    )
    expect(ios('Info.plist')).toContain(scene.UISceneDelegateClassName)
    expect(ios('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider')
    expect(ios('AppDelegate.swift')).not.toContain('UIWindow(frame:')
  })

  test('names every interface language to iOS, whose print and share sheets use no other', () => {
    const translated = readdirSync(path.join(ROOT, 'mobile/src/i18n/locales')).map(
      (file) => path.parse(file).name,
    )
    const declared = config.ios.infoPlist.CFBundleLocalizations.map((tag) => new Intl.Locale(tag).language)
    expect(declared.sort()).toEqual(translated.sort())
  })

  test('is not mirrored by a device set to Arabic, as each child’s language gives the direction', () => {
    expect(config.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false)
    expect(readFileSync(main('res/values/strings.xml'), 'utf8')).toMatch(/_supportsRTL"[^>]*>false</)
    // Without this Android would ignore the `direction` style as well.
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['android:supportsRtl']).toBe('true')
  })

  test('listens for unplugged headphones on Android, which expo-audio does not', () => {
    const activity = readFileSync(main('java/org/italiangrammarpractice/lapis/MainActivity.kt'), 'utf8')
    expect(activity).toMatch(
      /^class MainActivity.*^ {2}override fun onStart.*ACTION_AUDIO_BECOMING_NOISY.*^}\n$/ms,
    )
    expect(activity.match(/^}|fun onStart|fun onStop/gm)).toEqual(['fun onStart', 'fun onStop', '}'])
    const player = path.join(
      ROOT,
      'node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioModule.kt',
    )
    expect(readFileSync(player, 'utf8')).toMatch(/AUDIOFOCUS_LOSS -> \{[^}]*\.pause\(\)/)
  })

  test('starts on the theme’s ground, which app.json has to repeat', () => {
    expect(readFileSync(main('res/values/colors.xml'), 'utf8')).toContain(
      `"splashscreen_background">${colors.ground}<`,
    )
  })
})

test('a development build may reach the developer’s computer, and nothing more', () => {
  const { ios, _internal } = resolved('development')
  expect(permissions(_internal.modResults.android.manifest, false)).toEqual(['android.permission.INTERNET'])
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true)
})
