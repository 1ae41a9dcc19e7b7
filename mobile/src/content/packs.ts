import catalog from '@/generated/catalog.json'
import gradeChunks from '@/generated/grades'
import topicChunks from '@/generated/topics'
import type { Grade, Item, Topic } from '@lapis/curriculum'
import { useEffect, useState } from 'react'

interface Extras {
  pictures: Record<string, string>
  /** Key → the Italian text, which is what the voice says in every interface language. */
  italian: Record<string, string>
}

export interface Pack extends Extras {
  topic: Topic
  items: Item[]
}

const chunks = { ...topicChunks, ...gradeChunks }
const loaded = new Map<string, Pack>()
const extras: Extras = { pictures: { ...catalog.pictures }, italian: { ...catalog.italian } }

export function addExtras({ pictures, italian }: Extras): void {
  Object.assign(extras.pictures, pictures)
  Object.assign(extras.italian, italian)
}

export function pictureSvg(name: string): string | undefined {
  return extras.pictures[name]
}

export function italianOf(key: string): string {
  return extras.italian[key] ?? key
}

export function gradePack(grade: Grade): string {
  return `grade-${grade}`
}

/** A topic that an update has removed is left out. */
function existing(names: string[]): string[] {
  return [...new Set(names)].filter((name) => Object.hasOwn(chunks, name))
}

async function loadPack(name: string): Promise<Pack> {
  const pack = loaded.get(name) ?? ((await chunks[name]!()).default as Pack)
  addExtras(pack)
  loaded.set(name, pack)
  return pack
}

export async function loadItems(topicIds: string[]): Promise<Item[]> {
  return (await Promise.all(existing(topicIds).map(loadPack))).flatMap(({ items }) => items)
}

/** These packs, or undefined while they load. A failure to load is thrown to the screen's error boundary. */
export function usePacks(names: string[]): Pack[] | undefined {
  const wanted = existing(names)
  const missing = wanted.filter((name) => !loaded.has(name)).join()
  const [outcome, setOutcome] = useState<{ error?: unknown }>({})
  useEffect(() => {
    if (!missing) return
    Promise.all(missing.split(',').map(loadPack)).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    )
  }, [missing])
  if (outcome.error) throw outcome.error
  return missing ? undefined : wanted.map((name) => loaded.get(name)!)
}
