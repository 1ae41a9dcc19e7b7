const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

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
