import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const ROOT = path.join(__dirname, '../..')

/** Runs Expo's command line without a network or telemetry, and returns what it prints. */
export function expo(args: string[], env: object = {}, project = path.join(ROOT, 'mobile')): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
}
