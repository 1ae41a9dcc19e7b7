import { answersOf, buildsWord, GAP, labelledParts, traitsOf, writtenOut, type Item } from '@lapis/curriculum'
import { lettersOf } from '@lapis/curriculum/src/lint/text'

export function keyOf(item: Item): string {
  const answers = answersOf(item)
  if (item.groups)
    return item.groups
      .map((label, group) => {
        const cards = item.options.filter((card) => answers.includes(card) === (group === 0))
        return `${label}: ${cards.join(' · ')}`
      })
      .join('\n')
  if (item.labels)
    return labelledParts(item)
      .map((part, index) => `${part}: ${answers[index]}`)
      .join(' · ')
  if (buildsWord(item)) return answers.join('-')
  if (traitsOf(item).tilesFromPrompt) return item.options.filter((tile) => answers.includes(tile)).join(' · ')
  const shown = answers.map((text) => (lettersOf(text) ? text : `« ${text} »`)).join(' · ')
  return item.promptIt.includes(GAP) ? `${shown}  —  ${writtenOut(item).replaceAll('\n', ' / ')}` : shown
}

/** What the app's voice says beyond the printed words, such as the name of a picture, for an adult to read out. */
export function readAloud({ groups, sayIt, promptIt }: Item): string | undefined {
  // A sort's voice only describes the screen, and a voice that skips the gap adds nothing.
  if (!sayIt || groups || sayIt.includes(GAP)) return undefined
  return lettersOf(sayIt) === lettersOf(promptIt) ? undefined : sayIt
}
