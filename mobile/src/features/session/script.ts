import { italianOf } from '@/content/packs'
import { promptSpeech, type Item, type ItemType } from '@lapis/curriculum'
import { solutionText, type GuideState, type Mood } from '@lapis/rules'
import type { Tone } from '@lapis/theme'

/** A line of the bubble: a translated string, or Italian that is never translated. */
type Line = ({ key: string } | { italian: string }) & {
  testID?: string
  heavy?: boolean
  /** Left out where there is no room. */
  optional?: boolean
  /** For a screen reader alone. */
  unseen?: boolean
}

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
  const explanation: Line = { italian: item.explanationIt, testID: 'explanation' }
  const all = [...lead, explanation].map(spoken)
  if (phase === 'right') return { mood, tone: 'right', lines: [...lead, explanation], news: all, all }
  const answer: Line = { italian: `${solutionText(item)}.`, unseen: true }
  return { mood, tone: 'chosen', lines: [...lead, answer, explanation], news: all, all }
}

export function demoScript(type: ItemType): Script {
  const lines: Line[] = [{ key: 'lapis.demo', heavy: true }, { key: `lapis.demo.${type}` }]
  const all = [...lines.map(spoken), italianOf('lapis.demo.end')]
  return { mood: 'explaining', tone: 'chosen', lines, news: all, all }
}
