import { wrongArticlesIn } from './articles'
import { limitOf } from './frame'
import { unknownPicture } from './references'
import { repeated, tooLong, when, type Rule, type TopicUnderTest } from './rule'
import { misspeltIn } from './spelling'
import { wrongSplitsIn } from './syllables'
import { countWords, hintKeysOf, nameOf, sentencesOf } from './text'
import { wrongPersonsIn } from './verbs'
import { notInCapitals } from './wording'

type TopicRule = Rule<TopicUnderTest>

function textsOf({ topic, strings }: TopicUnderTest, kind: 'hint' | 'instruction'): [string, string][] {
  return Object.entries(strings).filter(([key]) => key.startsWith(`${topic.id}.${kind}.`))
}

export const cardFits: TopicRule = ({ topic, pictures }) => [
  ...when(sentencesOf(topic.explanationIt).length > 3, 'rule has more than 3 sentences'),
  ...tooLong('rule', topic.explanationIt, limitOf('rule', topic.grade)),
  ...unknownPicture(topic.picture, pictures),
  ...(topic.grade === 1 ? notInCapitals('rule', topic.explanationIt) : []),
]

export const instructionsAreShort: TopicRule = ({ items, strings }) =>
  [...new Set(items.map((item) => item.instructionKey))].flatMap((key) => {
    const text = strings[key] ?? ''
    const name = `instruction "${nameOf(key)}"`
    return [...when(countWords(text) > 8, `${name} has more than 8 words`), ...tooLong(name, text, 50)]
  })

export const hintsAreShort: TopicRule = (subject) =>
  textsOf(subject, 'hint').flatMap(([key, text]) => tooLong(`hint "${nameOf(key)}"`, text, 85))

export const everyTextIsUsed: TopicRule = (subject) => {
  const used = new Set(subject.items.flatMap((item) => [item.instructionKey, ...hintKeysOf(item)]))
  return (['hint', 'instruction'] as const).flatMap((kind) =>
    textsOf(subject, kind).flatMap(([key]) => when(!used.has(key), `${kind} "${nameOf(key)}" is never used`)),
  )
}

export const idsDiffer: TopicRule = ({ items }) =>
  repeated(items.map((item) => item.id)).map((id) => `id ${id} is used twice`)

export const topicTextsAreItalian: TopicRule = ({ topic, items, strings, lexicon }) => {
  const keys = new Set([
    topic.titleKey,
    ...items.flatMap((item) => [item.instructionKey, ...hintKeysOf(item)]),
  ])
  const texts = [topic.explanationIt, ...[...keys].map((key) => strings[key] ?? '')]
  return [
    ...misspeltIn(texts, lexicon),
    ...texts.flatMap((text) => [...wrongArticlesIn(text, lexicon), ...wrongPersonsIn(text, lexicon)]),
    ...(/sillab/i.test(strings[topic.titleKey] ?? '') ? texts.flatMap(wrongSplitsIn) : []),
  ]
}
