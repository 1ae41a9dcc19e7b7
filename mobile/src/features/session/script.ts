import { italianOf } from '@/content/packs'
import { promptSpeech, type Item, type ItemType } from '@lapis/curriculum'
import type { GuideState, Mood } from '@lapis/rules'
import type { Tone } from '@lapis/theme'

/** A line of the bubble: a translated string, or Italian that is never translated. */
export type Line = { testID?: string; heavy?: boolean; optional?: boolean } & (
  { key: string } | { italian: string }
)

/** What Lapis shows and says at one moment of a session. */
export interface Script {
  mood: Mood
  tone: Tone
  lines: Line[]
  /** What he says by himself, with auto-read on. */
  news: string[]
  /** What the speaker button says. */
  all: string[]
}

const spoken = (line: Line): string => ('key' in line ? italianOf(line.key) : line.italian)

export function scriptFor(guide: GuideState, item: Item): Script {
  const { mood, phase } = guide
  const lead: Line[] = guide.lead
    ? [{ key: guide.lead, heavy: true, testID: phase === 'right' ? 'praise' : 'lead' }]
    : []
  const instruction: Line = { key: item.instructionKey, testID: 'instruction' }
  const question = [spoken(instruction), promptSpeech(item)]
  if (phase === 'asking') {
    const all = [...lead.map(spoken), ...question]
    return { mood, tone: 'plain', lines: [...lead, instruction], news: all, all }
  }
  if (phase === 'hinting') {
    const lines = [...lead, { key: guide.hintKey, testID: 'hint' }]
    const news = lines.map(spoken)
    const tone = mood === 'thinking' ? 'chosen' : 'tried'
    return {
      mood,
      tone,
      lines: [{ ...instruction, optional: true }, ...lines],
      news,
      all: [...news, ...question],
    }
  }
  const lines = [...lead, { italian: item.explanationIt, testID: 'explanation' }]
  const all = lines.map(spoken)
  return { mood, tone: phase === 'right' ? 'right' : 'chosen', lines, news: all, all }
}

export function demoScript(type: ItemType): Script {
  const lines: Line[] = [{ key: 'lapis.demo', heavy: true }, { key: `lapis.demo.${type}` }]
  const all = [...lines.map(spoken), italianOf('lapis.demo.end')]
  return { mood: 'explaining', tone: 'chosen', lines, news: all, all }
}
