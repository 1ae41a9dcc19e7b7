import { test } from './app'
import { CHECKS } from './checks'

for (const [name, check] of Object.entries(CHECKS)) test(name, ({ app }) => check(app))
