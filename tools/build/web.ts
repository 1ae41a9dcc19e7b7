// Exports the web app. Usage: tsx tools/build/web.ts [folder]
import { VOICE_FOLDER, WORKSHEET_FOLDER } from '@lapis/curriculum'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync } from 'node:fs'
import path from 'node:path'

const ROOT = path.join(__dirname, '../..')
const out = path.resolve(process.argv[2] ?? path.join(ROOT, 'dist'))

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', out],
  {
    cwd: path.join(ROOT, 'mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
)

// These are fetched by plain address, which keeps their thousands of names out of the bundle.
for (const folder of [VOICE_FOLDER, WORKSHEET_FOLDER, 'mobile/assets/sounds']) {
  if (existsSync(path.join(ROOT, folder)))
    cpSync(path.join(ROOT, folder), path.join(out, path.basename(folder)), { recursive: true })
}
