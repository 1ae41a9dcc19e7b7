import { defineConfig } from '@playwright/test'
import { execSync } from 'node:child_process'

const port = process.env.PORT ?? '4300'

export default defineConfig({
  testDir: 'e2e',
  testMatch: process.env.SLOW ? ['*.slow.ts', 'every-item.spec.ts'] : '*.spec.ts',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  // A few tests watch a one-second animation, which a stalled machine can miss. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: `node bin/serve.mjs ${process.env.DIST ?? 'dist'}`,
    env: { PORT: port },
    url: `http://127.0.0.1:${port}`,
  },
})
