import { existsSync } from 'node:fs'
import { globSync } from 'tinyglobby'
import { ROOT } from './expo'

// Metro tries one extension at a time, so it would take x.ts before x.web.tsx, in a browser too.
test('no web twin is hidden by a phone file with another extension', () => {
  const twins = globSync('mobile/src/**/*.web.tsx', { cwd: ROOT, absolute: true })
  expect(twins).not.toEqual([])
  expect(twins.filter((twin) => existsSync(twin.replace('.web.tsx', '.ts')))).toEqual([])
})
