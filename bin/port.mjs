import { once } from 'node:events'
import { fail } from './project.mjs'

/** Browsers keep progress per address, so the default never changes by itself. */
const DEFAULT_PORT = 5274

export const LOOPBACK = '127.0.0.1'

export function chosenPort() {
  const port = process.env.PORT || String(DEFAULT_PORT)
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    fail(`PORT must be a whole number up to 65535, such as ${DEFAULT_PORT}. It is "${port}".`)
  return Number(port)
}

/**
 * Rejects with a message that says what to do.
 * @param {import('node:net').Server} server
 * @param {number} port
 */
export async function listen(server, port) {
  await once(server.listen(port, LOOPBACK), 'listening').catch((cause) => {
    const problem = cause.code === 'EADDRINUSE' ? 'is already in use' : `can't be opened (${cause.code})`
    throw new Error(`Port ${port} ${problem}. Set PORT to another one.`, { cause })
  })
}
