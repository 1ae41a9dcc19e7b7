// Adds to app.json what keeps a child's data on the phone, and the voice out of the loudspeaker when headphones come out.
import type { ConfigContext, ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  XML,
} from 'expo/config-plugins'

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

const HEADPHONE_RECEIVER = `
  private val headphonesUnplugged = object : android.content.BroadcastReceiver() {
    @Suppress("DEPRECATION")
    override fun onReceive(context: android.content.Context, intent: android.content.Intent) {
      val audio = context.getSystemService(android.content.Context.AUDIO_SERVICE) as android.media.AudioManager
      audio.requestAudioFocus(null, android.media.AudioManager.STREAM_MUSIC, android.media.AudioManager.AUDIOFOCUS_GAIN)
      audio.abandonAudioFocus(null)
    }
  }

  override fun onStart() {
    super.onStart()
    registerReceiver(headphonesUnplugged, android.content.IntentFilter(android.media.AudioManager.ACTION_AUDIO_BECOMING_NOISY))
  }

  override fun onStop() {
    unregisterReceiver(headphonesUnplugged)
    super.onStop()
  }
`

/**
 * On Android expo-audio doesn't notice unplugged headphones, but it pauses when it loses the audio focus. So the
 * activity takes the focus away for good: after a transient loss the player would start again.
 */
function withHeadphonePause(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(HEADPHONE_RECEIVER))
      mod.modResults.contents = contents.replace(/\}\s*$/, `${HEADPHONE_RECEIVER}}\n`)
    return mod
  })
}

export default function configure({ config }: ConfigContext): ExpoConfig {
  // A development build loads its JavaScript from the developer's computer.
  const development = process.env.APP_VARIANT === 'development'
  return withoutDeviceTransfer({
    ...withHeadphonePause(config as ExpoConfig),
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
