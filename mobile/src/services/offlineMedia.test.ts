import { saveMedia } from './offlineMedia'

const file = (url, bytes = 1) => ({ url, integrity: `hash of ${url}`, bytes })

async function save(files, { stored = [], served = files.map(({ url }) => url), onLine = true } = {}) {
  const kept = new Set(stored)
  const cache = {
    keys: async () => [...kept].map((url) => ({ url: `http://127.0.0.1:5274${url}` })),
    put: async (url) => kept.add(url),
    delete: async (url) => kept.delete(url),
  }
  const asked = []
  const shares = []
  globalThis.navigator = { onLine }
  globalThis.fetch = async (url) => {
    asked.push(url)
    if (!served.includes(url)) throw new TypeError('Failed to fetch')
  }
  const whole = await saveMedia(files, cache, (share) => shares.push(share))
  return { whole, kept: [...kept], asked, shares }
}

test('it goes on from what is stored, and counts by size', async () => {
  expect(
    await save([file('/a?v=1'), file('/b?v=1'), file('/c?v=1', 2)], { stored: ['/a?v=1'] }),
  ).toMatchObject({
    whole: true,
    asked: ['/b?v=1', '/c?v=1'],
    shares: [0.25, 0.5, 1],
  })
})

test('an old revision stays until the new one is in, and a file that is no longer listed goes', async () => {
  const stored = ['/a?v=1', '/b?v=1', '/gone?v=1']
  expect(await save([file('/a?v=2'), file('/b?v=2')], { stored, served: ['/b?v=2'] })).toMatchObject({
    whole: false,
    kept: ['/a?v=1', '/b?v=2'],
  })
})

test('it stops asking a server that is out of reach, and asks nothing in airplane mode', async () => {
  const files = ['/a', '/b', '/c', '/d', '/e'].map((url) => file(url))
  expect(await save(files, { served: [] })).toMatchObject({ whole: false, asked: ['/a', '/b', '/c'] })
  expect(await save(files, { onLine: false })).toMatchObject({ whole: false, asked: [] })
})
