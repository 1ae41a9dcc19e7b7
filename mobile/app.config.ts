// Adds to app.json what keeps a child's data on the phone.
import type { ConfigContext, ExpoConfig } from 'expo/config'
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins'

/** What Expo's template and the libraries ask for. The app needs none of it. */
const UNWANTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
]

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

/** From Android 12, `allowBackup` no longer stops the transfer to a new phone. These rules do. */
function withoutDeviceTransfer(config: ExpoConfig): ExpoConfig {
  const nothing = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }
  const withRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/no_extraction.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      })
      return mod
    },
  ])
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = '@xml/no_extraction'
    return mod
  })
}

export default function configure({ config }: ConfigContext): ExpoConfig {
  // A development build loads its JavaScript from the developer's computer.
  const development = process.env.APP_VARIANT === 'development'
  return withoutDeviceTransfer({
    ...(config as ExpoConfig),
    updates: { enabled: false },
    android: {
      ...config.android,
      allowBackup: false,
      blockedPermissions: [...UNWANTED_PERMISSIONS, ...(development ? [] : ['INTERNET'])].map(
        (name) => `android.permission.${name}`,
      ),
    },
    ios: {
      ...config.ios,
      infoPlist: {
        RCTAsyncStorageExcludeFromBackup: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: development },
      },
    },
  })
}
