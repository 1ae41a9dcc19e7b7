import { colors } from '@lapis/theme'
import { AndroidConfig, XML } from 'expo/config-plugins'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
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

  // The Android project is generated for real, in a copy, since Expo's template asks for permissions too.
  beforeAll(async () => {
    mkdirSync(path.join(ROOT, '.cache'), { recursive: true })
    project = mkdtempSync(path.join(ROOT, '.cache/android-'))
    for (const file of ['package.json', 'app.json', 'app.config.ts', 'assets/icons'])
      cpSync(path.join(ROOT, 'mobile', file), path.join(project, file), { recursive: true })
    expo(['prebuild', '--platform', 'android', '--no-install'], { APP_VARIANT: '', CI: '1' }, project)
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
