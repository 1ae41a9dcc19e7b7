// Serves a built web app on this computer only. Usage: node bin/serve.mjs <folder>
import { once } from 'node:events'
import { createServer } from 'node:http'
import sirv from 'sirv'

/**
 * Routes get index.html and missing files a 404.
 * @param {string} folder
 * @param {number} port 0 takes any free port
 * @returns {Promise<import('node:http').Server>}
 */
export async function serve(folder, port) {
  // `dev` looks at the disk on each request, so a rebuilt folder is served without a restart.
  const server = createServer(sirv(folder, { dev: true, etag: true, single: true }))
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return server
}

if (process.argv[1]?.endsWith('serve.mjs')) {
  const port = Number(process.env.PORT ?? 8080)
  await serve(process.argv[2] ?? 'dist', port)
  console.log(`http://localhost:${port}`)
}
