// Serves a built web app on this computer only. Usage: node bin/serve.mjs <folder>
import { createServer } from 'node:http'
import sirv from 'sirv'
import { chosenPort, listen, LOOPBACK } from './port.mjs'
import { fail } from './project.mjs'

/**
 * Routes get index.html and missing files a 404.
 * @param {string} folder
 * @param {number} port 0 takes any free port
 * @returns {Promise<import('node:http').Server>}
 */
export async function serve(folder, port) {
  // `dev` looks at the disk on each request, so a rebuilt folder is served without a restart.
  const server = createServer(sirv(folder, { dev: true, etag: true, single: true, ignores: ['\\.\\w+$'] }))
  await listen(server, port)
  return server
}

/** @param {string} folder */
export async function serveAndTell(folder) {
  const server = await serve(folder, chosenPort()).catch((error) => fail(error.message))
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address())
  console.log(`Lapis is at http://${LOOPBACK}:${port}/ (Ctrl+C stops it)`)
}

if (process.argv[1]?.endsWith('serve.mjs')) void serveAndTell(process.argv[2] ?? 'dist')
