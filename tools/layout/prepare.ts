// Compiles NativeWind's styles for each platform as Metro would, for the phone tests.
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common'
import { tailwindCli } from 'nativewind/dist/metro/tailwind'
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn'

const ROOT = path.join(__dirname, '../..')
const OUT = path.join(ROOT, '.cache/layout')

/** What `withNativeWind` passes when Metro's settings name none. */
const METRO_DEFAULTS = { browserslist: 'last 1 version', browserslistEnv: 'native', inlineRem: 14 }

async function compileStyles(platform: string): Promise<void> {
  const { inlineRem, ...browsers } = METRO_DEFAULTS
  const css = await tailwindCli((() => {}) as never).getCSSForPlatform({
    platform,
    input: path.resolve('global.css'),
    ...browsers,
  })
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem })
  writeFileSync(path.join(OUT, `${platform}.json`), JSON.stringify(styles))
}

mkdirSync(OUT, { recursive: true })
// Tailwind finds its settings from the working directory.
process.chdir(path.join(ROOT, 'mobile'))
void Promise.all(['ios', 'android'].map(compileStyles))
