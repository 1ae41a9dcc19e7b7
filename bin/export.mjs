import { install, run } from './project.mjs'

install()
run('tsx tools/content/export.ts')
