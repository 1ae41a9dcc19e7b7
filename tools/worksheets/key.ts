import { answersOf, GAP, writtenOut, type Item } from '@lapis/curriculum'
import { lettersOf } from '@lapis/curriculum/src/lint/text'

export function keyOf(item: Item): string {
  const answers = answersOf(item)
  switch (item.type) {
    case 'sort':
      return (item.groups ?? [])
        .map((label, group) => {
          const cards = item.options.filter((card) => answers.includes(card) === (group === 0))
          return `${label}: ${cards.join(' · ')}`
        })
        .join('\n')
    case 'syllable':
      return answers.join('-')
    case 'tapWord':
      return item.options.filter((tile) => answers.includes(tile)).join(' · ')
    default: {
      const shown = answers.map((text) => (lettersOf(text) ? text : `« ${text} »`)).join(' · ')
      return item.promptIt.includes(GAP) ? `${shown}  —  ${writtenOut(item).replaceAll('\n', ' / ')}` : shown
    }
  }
}

/** What the app's voice says beyond the printed words, such as the name of a picture, for an adult to read out. */
export function readAloud({ type, sayIt, promptIt }: Item): string | undefined {
  // A sort's voice only describes the screen, and a voice that skips the gap adds nothing.
  if (!sayIt || type === 'sort' || sayIt.includes(GAP)) return undefined
  return lettersOf(sayIt) === lettersOf(promptIt) ? undefined : sayIt
}
