// Serves a built web app on this computer only. Usage: node bin/serve.mjs <folder>
import { createServer } from 'node:http'
import serveStatic from 'serve-static'
import { chosenPort, listen, LOOPBACK } from './port.mjs'
import { fail } from './project.mjs'

const FILE_ADDRESS = /^[^?]*\.\w+(\?|$)/

/**
 * Routes get index.html and missing files a 404.
 * @param {string} folder
 * @param {number} port 0 takes any free port
 * @returns {Promise<import('node:http').Server>}
 */
export async function serve(folder, port) {
  const files = serveStatic(folder, { fallthrough: false })
  const server = createServer((request, response) => {
    if (!FILE_ADDRESS.test(request.url ?? '')) request.url = '/index.html'
    files(request, response, (error) => {
      // A refused range has the file's headers already set, but none of its bytes.
      response.writeHead(error?.statusCode ?? 404, { 'Content-Length': 0 }).end()
    })
  })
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
