import { answersOf, isChoice, traitsOf, type Item, type ItemType } from '@lapis/curriculum'

/** Options longer than this in all don't fit on a line with room for rings, so they are listed and ticked. */
const LONGEST_RINGED = 38
const NEEDS_A_SCREEN = /\b(tocc|trascin|ascolt)/i

export const isTicked = (item: Item): boolean =>
  isChoice(item) && item.options.join('').length > LONGEST_RINGED

export const isSpelledOut = (item: Item): boolean =>
  traitsOf(item).tilesFromPrompt &&
  !/\s/.test(item.promptIt) &&
  item.options.every((text) => text.length === 1)

/** Swaps the instruction's own verb, or adds a sentence where it has none to swap. */
function reworded(text: string, verb: RegExp, replacement: string, otherwise: string): string {
  return verb.test(text) ? text.replace(verb, replacement) : `${text} ${otherwise}`
}

const REWORDINGS: Record<ItemType, (text: string, items: Item[]) => string> = {
  choice: (text, items) =>
    items.some(isTicked)
      ? reworded(text, /^Tocca /, 'Segna con una crocetta ', 'Segna la risposta con una crocetta.')
      : reworded(text, /^Tocca /, 'Cerchia ', 'Cerchia la risposta.'),
  trueFalse: (text) => `${text} Segna con una crocetta.`,
  tapWord: (text, items) => {
    const verb = items.every(isSpelledOut) ? 'Cerchia' : 'Sottolinea'
    return text.replace(/^Tocca /, `${verb} `).replace(/\btocca(?=l[aeio]\b)/, verb.toLowerCase())
  },
  // Many keys are the only right answer among the options alone, so the pupil must keep to them.
  gapDrag: (text) =>
    `${text.replace(/^Metti su /, 'Scrivi sotto ').replace(/^Metti /, 'Scrivi ')} Scegli nel riquadro.`,
  syllable: (text, items) => {
    // The tiles may also be the halves of a compound, or an article and its noun.
    const [one, some] = /sillab/.test(text) ? ['una sillaba', 'Qualcuna'] : ['un pezzo', 'Qualcuno']
    const spare = items.some((item) => item.options.length > answersOf(item).length)
    return `${text} Scrivi ${one} in ogni spazio.${spare ? ` ${some} può avanzare.` : ''}`
  },
  sort: (text) =>
    reworded(
      text.replace('ogni carta', 'ogni riquadro'),
      /^Metti (.+) (?:nel(la)?|con il) (su[oa] )/,
      'Collega $1 al$2 $3',
      'Collega ogni riquadro al suo gruppo.',
    ),
}

/** The instruction that these items of one type share, as it reads to a pupil with a pencil. */
export function pencilInstruction(items: [Item, ...Item[]], onScreen: string): string {
  const text = REWORDINGS[items[0].type](onScreen, items)
  if (NEEDS_A_SCREEN.test(text)) {
    throw new Error(`${items[0].id}: "${onScreen}" has no wording for paper. See tools/worksheets/wording.ts`)
  }
  return text
}

/** An item whose prompt tells the child to listen has no place on paper. */
export const suitsPaper = (item: Item): boolean => !/^(\p{L}+ e )?ascolta\b/iu.test(item.promptIt)
