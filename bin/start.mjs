#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import { buildDistIfStale } from './dist.mjs'
import { chosenPort, listen } from './port.mjs'
import { fail, fromRoot, install, requireNode } from './project.mjs'

async function start() {
  requireNode()
  // A port that is taken is better told now than after minutes of building.
  const trial = createServer()
  await listen(trial, chosenPort()).catch((error) => fail(error.message))
  trial.close()
  // A packed copy has no sources, and comes built.
  if (existsSync(fromRoot('mobile'))) {
    install()
    buildDistIfStale()
  }
  const { serveAndTell } = await import('./serve.mjs')
  await serveAndTell(fromRoot('dist'))
}

void start()
