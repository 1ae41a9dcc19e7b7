import type { Curriculum } from '../load'
import { LEVELS } from '../types'
import * as answers from './answers'
import * as frame from './frame'
import * as pools from './pools'
import * as references from './references'
import type { ItemRule } from './rule'
import * as topics from './topics'
import * as wording from './wording'

const ITEM_RULES: ItemRule[] = [
  ...Object.values(answers),
  frame.promptFits,
  frame.optionsFit,
  frame.picturesFit,
  frame.explanationFits,
  references.keysExist,
  references.picturesExist,
  references.picturesOnAllOrNone,
  wording.sentencesSuitGrade,
  wording.capitalsInGradeOne,
  wording.sayWhereNeeded,
  wording.explanationIsPlain,
]

export function lint({ topics: all, items, strings }: Curriculum, pictures: ReadonlySet<string>): string[] {
  return all.flatMap((topic) => {
    const own = items.filter((item) => item.topicId === topic.id)
    return [
      ...Object.values(topics)
        .flatMap((rule) => rule({ topic, items: own, strings, pictures }))
        .map((r) => `${topic.id}: ${r}`),
      ...LEVELS.flatMap((level) =>
        Object.values(pools)
          .flatMap((rule) => rule(own.filter((i) => i.level === level)))
          .map((r) => `${topic.id} level ${level}: ${r}`),
      ),
      ...own.flatMap((item) =>
        ITEM_RULES.flatMap((rule) => rule(item, { grade: topic.grade, strings, pictures })).map(
          (r) => `${topic.id} item ${item.id.slice(topic.id.length + 1)}: ${r}`,
        ),
      ),
    ]
  })
}
