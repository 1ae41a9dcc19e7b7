import { italianOf } from '@/content/chunks'
import type { LapisKey, MessageKey } from '@/i18n/keys'
import type { Effect } from '@/stores/voice'
import {
  asksToListen,
  clueSpeech,
  promptSpeech,
  explanationSigns,
  type ContentKey,
  type Item,
  type ItemType,
  type Mark,
} from '@lapis/curriculum'
import { solutionText, type GuideState, type Mood } from '@lapis/rules'
import type { Tone } from '@lapis/theme'

/** A line of the bubble: a translated string, or Italian that is never translated. */
type Line = ({ key: MessageKey } | { italian: string }) & {
  testID?: string
  heavy?: boolean
  marks?: Mark[]
  /** The text of the clip that the line is read along with. */
  spoken?: string
  /** Left out where there is no room. */
  optional?: boolean
}

/** What Lapis shows and says at one point of a session. */
export interface Script {
  mood: Mood
  tone: Tone
  lines: Line[]
  /** Italian that only a screen reader is told. */
  unseen?: string
  effect?: Effect
  /** What he says by himself, with auto-read on. */
  autoRead: string[]
  /** What he says by himself even with it off: a word that he has told the child to listen to. */
  mustHear?: string[]
  /** What the speaker button says. */
  onRequest: string[]
}

export const leadLine = (key: LapisKey, testID = 'lead'): Line => ({ key, heavy: true, testID })

const keyedLine = (key: ContentKey, testID: string): Line => ({ key, testID, spoken: italianOf(key) })

export function explanationLine(item: Item): Line {
  const { explanationIt } = item
  return {
    italian: explanationIt,
    spoken: explanationIt,
    marks: explanationSigns(item),
    testID: 'explanation',
  }
}

export function speechOf(lines: Line[]): string[] {
  return lines.map((line) => line.spoken ?? ('key' in line ? italianOf(line.key) : line.italian))
}

function helpScript(guide: Extract<GuideState, { phase: 'helping' }>, item: Item): Script {
  const lines: Line[] = [
    ...(guide.lead ? [leadLine(guide.lead)] : []),
    ...(guide.hintKey ? [keyedLine(guide.hintKey, 'hint')] : []),
    ...(guide.clue ? [{ italian: item.clueIt, spoken: clueSpeech(item), testID: 'clue' }] : []),
  ]
  const told = speechOf(lines)
  const soundedClue = guide.clue && item.clueSayIt ? [item.clueSayIt] : []
  const word = soundedClue.length === 0 && told.some(asksToListen) ? [promptSpeech(item)] : []
  const instruction = keyedLine(item.instructionKey, 'instruction')
  return {
    mood: guide.mood,
    tone: guide.mood === 'encouraging' ? 'tried' : 'chosen',
    lines: [{ ...instruction, optional: true }, ...lines],
    autoRead: [...told, ...word],
    mustHear: [...soundedClue, ...word],
    onRequest: [...speechOf([instruction]), promptSpeech(item), ...told],
  }
}

export function itemScript(guide: GuideState, item: Item): Script {
  const { mood } = guide
  const lead = guide.lead ? [leadLine(guide.lead, guide.phase === 'right' ? 'praise' : 'lead')] : []
  const saying = (tone: Tone, lines: Line[], after: string[] = []): Script => {
    const speech = [...speechOf(lines), ...after]
    return { mood, tone, lines, autoRead: speech, onRequest: speech }
  }
  switch (guide.phase) {
    case 'asking': {
      const question = [promptSpeech(item)]
      const script = saying('plain', [...lead, keyedLine(item.instructionKey, 'instruction')], question)
      return script.autoRead.some(asksToListen) ? { ...script, mustHear: question } : script
    }
    case 'helping':
      return helpScript(guide, item)
    case 'offering':
      return saying('chosen', [{ key: 'lapis.offer', testID: 'offer' }])
    case 'right':
      return { ...saying('right', [...lead, explanationLine(item)]), effect: 'right' }
    case 'shown':
      return { ...saying('chosen', [...lead, explanationLine(item)]), unseen: `${solutionText(item)}.` }
  }
}

export function demoScript(type: ItemType): Script {
  const lines: Line[] = [leadLine('lapis.demo'), { key: `lapis.demo.${type}` }]
  const speech = [...speechOf(lines), italianOf('lapis.demo.end')]
  return { mood: 'explaining', tone: 'chosen', lines, autoRead: speech, onRequest: speech }
}
