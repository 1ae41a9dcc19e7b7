import { icons } from '@iconify-json/fluent-emoji-flat'
import type { Curriculum } from '../load'
import { LEVELS, type Grade, type Item, type Topic } from '../types'
import * as answers from './answers'
import { articlesAgree } from './articles'
import { explanationFits, optionsFit, picturesFit, promptFits } from './frame'
import { halfAreTrue, hintsKeepTheAnswer, keyIsNotGlaring, keyIsNotUsuallyLongest } from './giveaways'
import * as labels from './labels'
import type { Lexicon } from './lexicon'
import * as pools from './pools'
import { keysExist, picturesExist, picturesOnAllOrNone } from './references'
import { when, type ItemRule } from './rule'
import { misspellingsAreAllowed, spellingIsRight } from './spelling'
import { syllablesFollowRules } from './syllables'
import * as topicRules from './topics'
import { verbsAgree } from './verbs'
import { findRepeats, mistakesHaveHints, stonesDiffer } from './whole'
import {
  capitalsInGradeOne,
  explanationIsPlain,
  explanationUsesItemWords,
  sayWhereNeeded,
  sentencesSuitGrade,
} from './wording'

const ITEM_RULES: ItemRule[] = [
  ...Object.values(answers),
  keysExist,
  picturesExist,
  picturesOnAllOrNone,
  promptFits,
  optionsFit,
  picturesFit,
  explanationFits,
  sentencesSuitGrade,
  capitalsInGradeOne,
  sayWhereNeeded,
  explanationIsPlain,
  explanationUsesItemWords,
  keyIsNotGlaring,
  hintsKeepTheAnswer,
  spellingIsRight,
  misspellingsAreAllowed,
  articlesAgree,
  verbsAgree,
  syllablesFollowRules,
  ...Object.values(labels),
]

const at = (place: string, reasons: string[]): string[] =>
  reasons.map((reason) => `${place}: ${reason}`.replaceAll('\n', '\\n'))

/** Returns one line for each problem: its topic, its item or level, and the reason. */
export function lint(curriculum: Curriculum, lexicon: Lexicon): string[] {
  const shared = { strings: curriculum.strings, pictures: new Set(Object.keys(icons.icons)), lexicon }
  const repeats = findRepeats(curriculum)

  const lintItem = (item: Item, grade: Grade): string[] =>
    at(`${item.topicId} item ${item.id.slice(item.topicId.length + 1)}`, [
      ...ITEM_RULES.flatMap((rule) => rule(item, { ...shared, grade })),
      ...when(repeats.has(item.id), `repeats ${repeats.get(item.id)}`),
    ])

  const lintTopic = (topic: Topic): string[] => {
    const items = curriculum.items.filter((item) => item.topicId === topic.id)
    return [
      ...at(topic.id, [
        ...Object.values(topicRules).flatMap((rule) => rule({ ...shared, topic, items })),
        ...keyIsNotUsuallyLongest(items),
        ...halfAreTrue(items),
      ]),
      ...LEVELS.flatMap((level) => {
        const pool = items.filter((item) => item.level === level)
        return at(
          `${topic.id} level ${level}`,
          Object.values(pools).flatMap((rule) => rule(pool)),
        )
      }),
      ...items.flatMap((item) => lintItem(item, topic.grade)),
    ]
  }

  return [
    ...curriculum.topics.flatMap(lintTopic),
    ...curriculum.demos.flatMap((demo) => lintItem(demo, 1)),
    ...at('overall', [
      ...mistakesHaveHints(curriculum),
      ...stonesDiffer(curriculum),
      ...halfAreTrue(curriculum.items),
    ]),
  ]
}
