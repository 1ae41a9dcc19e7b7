// Builds the app and runs it on a phone or simulator. Usage: node bin/phone.mjs android|ios [release]
import { fail, fromRoot, install, run } from './project.mjs'

const RELEASE_FLAGS = { android: '--variant release', ios: '--configuration Release' }

const [platform, release] = process.argv.slice(2)
if ((platform !== 'android' && platform !== 'ios') || (release && release !== 'release'))
  fail('Usage: npm run android [release], or npm run ios [release]')

install()
run('npm run --silent generate')
process.env.APP_VARIANT = release ?? 'development'
const cwd = fromRoot('mobile')
// A clean native project, so that a release never inherits a development build's internet access.
run(`expo prebuild --clean --platform ${platform}`, { cwd })
run(`expo run:${platform} --device ${release ? RELEASE_FLAGS[platform] : ''}`, { cwd })
