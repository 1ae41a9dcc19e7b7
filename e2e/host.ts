import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import serveStatic from 'serve-static'

export const DIST = process.env.DIST ?? 'dist'

interface Host {
  origin: string
  /** The address of each request so far. */
  asked: string[]
  stop(): void
}

/** Serves a folder as the plainest host does, with index.html for whatever is missing, files too. */
export async function hostFolder(folder: string): Promise<Host> {
  const asked: string[] = []
  const files = serveStatic(folder)
  const server = createServer((request, response) => {
    asked.push(request.url!)
    files(request, response, () =>
      files(Object.assign(request, { url: '/' }), response, () => response.end()),
    )
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return { origin, asked, stop: () => server.close().closeAllConnections() }
}
