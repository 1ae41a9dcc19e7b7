import { buildDist } from './dist.mjs'
import { install } from './project.mjs'

install()
buildDist()
