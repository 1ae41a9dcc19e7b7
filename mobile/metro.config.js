const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const fs = require('node:fs/promises')
const { limitFunction } = require('p-limit')

// Metro reads all assets at once and Expo writes them so, but a program may not have as many files open as there are clips.
for (const call of ['readFile', 'writeFile']) fs[call] = limitFunction(fs[call], { concurrency: 64 })

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, not at the start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

config.resolver.resolveRequest = (context, name, platform) => {
  // date-fns-tz's format imports all of date-fns for this one function.
  const narrowed = name === 'date-fns' && context.originModulePath.includes('tzIntlTimeZoneName')
  return context.resolveRequest(context, narrowed ? 'date-fns/getDefaultOptions' : name, platform)
}

module.exports = withNativeWind(config, { input: './global.css' })
