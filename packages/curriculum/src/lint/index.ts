import { icons } from '@iconify-json/fluent-emoji-flat'
import type { Curriculum } from '../load'
import { LEVELS, type Grade, type Item, type Topic } from '../types'
import * as answers from './answers'
import { articlesAgree } from './articles'
import { explanationFits, optionsFit, picturesFit, promptFits } from './frame'
import { halfAreTrue, hintsKeepTheAnswer, keyIsNotGlaring, keyIsNotUsuallyLongest } from './giveaways'
import * as clues from './clues'
import { lessonIsSound, schemaIsSound } from './lessons'
import * as labels from './labels'
import type { Lexicon } from './lexicon'
import { marksMatchWords } from './marks'
import * as pools from './pools'
import { keysExist, picturesExist, picturesOnAllOrNone } from './references'
import { when, type ItemRule } from './rule'
import { misspellingsAreAllowed, spellingIsRight } from './spelling'
import { syllablesFollowRules } from './syllables'
import { termsAreTaught } from './terms'
import * as topicRules from './topics'
import { verbsAgree } from './verbs'
import { cluesDiffer, findRepeats, mistakesHaveHints, stonesDiffer, topicsRestOnEarlierOnes } from './whole'
import {
  capitalsInGradeOne,
  explanationIsPlain,
  explanationUsesItemWords,
  sayWhereNeeded,
  sentencesSuitGrade,
} from './wording'

/** These also hold for a demonstration, and for the child's own step in a lesson. */
const QUESTION_RULES: ItemRule[] = [
  ...Object.values(answers),
  marksMatchWords,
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
  spellingIsRight,
  misspellingsAreAllowed,
  articlesAgree,
  verbsAgree,
  syllablesFollowRules,
  ...Object.values(labels),
]

const ITEM_RULES = [...QUESTION_RULES, keysExist, hintsKeepTheAnswer, ...Object.values(clues)]

const at = (place: string, reasons: string[]): string[] =>
  reasons.map((reason) => `${place}: ${reason}`.replaceAll('\n', '\\n'))

/** Returns one line for each problem: its topic, its item or level, and the reason. `only` picks topics by prefix. */
export function lint(curriculum: Curriculum, lexicon: Lexicon, only = ''): string[] {
  const shared = { strings: curriculum.strings, pictures: new Set(Object.keys(icons.icons)), lexicon }
  const repeats = findRepeats(curriculum)

  const lintItem = (item: Item, grade: Grade, rules: ItemRule[]): string[] =>
    at(`${item.topicId} item ${item.id.slice(item.topicId.length + 1)}`, [
      ...rules.flatMap((rule) => rule(item, { ...shared, grade })),
      ...when(repeats.has(item.id), `repeats ${repeats.get(item.id)}`),
    ])

  const lintTopic = (topic: Topic): string[] => {
    const items = curriculum.items.filter((item) => item.topicId === topic.id)
    return [
      ...at(topic.id, [
        ...Object.values(topicRules).flatMap((rule) => rule({ ...shared, topic, items })),
        ...keyIsNotUsuallyLongest(items),
        ...halfAreTrue(items),
        ...cluesDiffer(items),
      ]),
      ...LEVELS.flatMap((level) => {
        const pool = items.filter((item) => item.level === level)
        const lesson = curriculum.lessons.find((each) => each.topicId === topic.id && each.level === level)
        const taught = lesson && { ...shared, topic, lesson, items, pool }
        return [
          ...at(`${topic.id} level ${level}`, [
            ...Object.values(pools).flatMap((rule) => rule(pool)),
            ...(taught
              ? [
                  ...schemaIsSound(taught),
                  ...lessonIsSound(taught),
                  ...termsAreTaught(
                    pool,
                    curriculum.lessons.slice(0, curriculum.lessons.indexOf(lesson) + 1),
                  ),
                ]
              : ['has no lesson and schema']),
          ]),
          ...(lesson ? lintItem(lesson.practice.item, topic.grade, QUESTION_RULES) : []),
        ]
      }),
      ...items.flatMap((item) => lintItem(item, topic.grade, ITEM_RULES)),
    ]
  }

  return [
    ...curriculum.topics.filter(({ id }) => id.startsWith(only)).flatMap(lintTopic),
    ...curriculum.demos.flatMap((demo) => lintItem(demo, 1, QUESTION_RULES)),
    ...at('overall', [
      ...mistakesHaveHints(curriculum),
      ...stonesDiffer(curriculum),
      ...topicsRestOnEarlierOnes(curriculum),
      ...halfAreTrue(curriculum.items),
    ]),
  ]
}
