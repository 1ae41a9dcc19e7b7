import catalog from '@/generated/catalog.json'
import gradeChunks from '@/generated/grades'
import topicChunks from '@/generated/topics'
import type { Grade, Item, Lesson, Topic } from '@lapis/curriculum'
import { useEffect, useState } from 'react'

interface Extras {
  pictures: Record<string, string>
  /** Key → the Italian text, which is what the voice says in every interface language. */
  italian: Record<string, string>
  /** A clip's name → when each of its words starts, in hundredths of a second. */
  timings?: Record<string, number[]>
}

export interface Chunk extends Extras {
  topic: Topic
  items: Item[]
  lessons: Lesson[]
}

const loaders = { ...topicChunks, ...gradeChunks }
const loaded = new Map<string, Chunk>()
const extras: Required<Extras> = {
  pictures: { ...catalog.pictures },
  italian: { ...catalog.italian },
  timings: {},
}

export function addExtras({ pictures, italian, timings }: Extras): void {
  Object.assign(extras.pictures, pictures)
  Object.assign(extras.italian, italian)
  Object.assign(extras.timings, timings)
}

export function pictureSvg(name: string): string | undefined {
  return extras.pictures[name]
}

export function italianOf(key: string): string {
  return extras.italian[key] ?? key
}

/** When each word of a clip starts, in seconds. */
export function wordStartsOf(clip: string): number[] | undefined {
  return extras.timings[clip]?.map((start) => start / 100)
}

/** The lesson and schema of a level whose topic has been loaded. */
export function lessonOf({ topicId, level }: Pick<Item, 'topicId' | 'level'>): Lesson | undefined {
  return loaded.get(topicId)?.lessons.find((lesson) => lesson.level === level)
}

export function gradeChunk(grade: Grade): string {
  return `grade-${grade}`
}

/** A topic that an update has removed is left out. */
function existing(names: string[]): string[] {
  return [...new Set(names)].filter((name) => Object.hasOwn(loaders, name))
}

async function loadChunk(name: string): Promise<Chunk> {
  const chunk = loaded.get(name) ?? ((await loaders[name]!()).default as Chunk)
  addExtras(chunk)
  loaded.set(name, chunk)
  return chunk
}

export async function loadItems(topicIds: string[]): Promise<Item[]> {
  return (await Promise.all(existing(topicIds).map(loadChunk))).flatMap(({ items }) => items)
}

/** These chunks, or undefined while they load. A failure to load is thrown to the screen's error boundary. */
export function useChunks(names: string[]): Chunk[] | undefined {
  const wanted = existing(names)
  const missing = wanted.filter((name) => !loaded.has(name)).join()
  const [outcome, setOutcome] = useState<{ error?: unknown }>({})
  useEffect(() => {
    if (!missing) return
    Promise.all(missing.split(',').map(loadChunk)).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    )
  }, [missing])
  if (outcome.error) throw outcome.error
  return missing ? undefined : wanted.map((name) => loaded.get(name)!)
}
