import { GRADES } from '@lapis/curriculum'
import { loadLexicon } from '@lapis/curriculum/src/lint/lexicon'
import { loadCurriculum } from '@lapis/curriculum/src/load'
import {
  dealMemory,
  dealSession,
  drawAssessment,
  finalTopics,
  guideAtResult,
  guideInSession,
  reviewTopics,
  suitsGame,
} from '.'
import italian from '../../../mobile/src/i18n/locales/it.json'
import released from '../fixtures/released-ids.json'
import { times } from './testing/app'
import { choice, trueFalse } from './testing/content'
import {
  after,
  attempt,
  byDrops,
  byTaps,
  CHECK,
  drop,
  movesFor,
  PLAN,
  rightAnswer,
  seeded,
  SEEDS,
  withOutcomes,
} from './testing/playing'

const { topics, items, demos, strings } = loadCurriculum()
const everyItem = [...items, ...demos]
const failing = (passes, among = everyItem) => among.filter((item) => !passes(item)).map(({ id }) => id)
const outcomeOf = (item, moves) => after(item, ...moves).outcomes[0]

describe('every item and demonstration', () => {
  test('is solved by taps', () => {
    expect(everyItem.length).toBeGreaterThan(1944)
    expect(failing((item) => outcomeOf(item, attempt(item, rightAnswer, byTaps)) === 'first')).toEqual([])
  })

  test('that has a drag is solved by drops', () => {
    const dragged = everyItem.filter(({ type }) => ['gapDrag', 'syllable', 'sort'].includes(type))
    expect(
      failing((item) => outcomeOf(item, attempt(item, rightAnswer, byDrops)) === 'first', dragged),
    ).toEqual([])
  })

  test.each(['second', 'shown'])('can end as "%s" after a wrong try', (outcome) => {
    expect(failing((item) => outcomeOf(item, movesFor(item, outcome)) === outcome)).toEqual([])
  })

  test('that builds a word never starts with its tiles in order', () => {
    const startsMixed = (item) =>
      SEEDS.every((seed) => {
        const { order } = dealSession(PLAN, [item], seeded(seed)).dealt[0]
        return item.answer.some((text, slot) => item.options[order[slot]] !== text)
      })
    expect(
      failing(
        startsMixed,
        everyItem.filter(({ type }) => type === 'syllable'),
      ),
    ).toEqual([])
  })
})

test('every line and hint that Lapis can give has an Italian text', () => {
  /** Each option alone, each option in place of the first right one, and 1 to all cards of a sort misplaced. */
  const mistakes = (item) => {
    const right = rightAnswer(item)
    return item.options.flatMap((_, option) => {
      if (item.type === 'sort')
        return [right.map(([card, group]) => [card, card <= option ? 1 - group : group])]
      return [[[option, 0]], [...right, [option, 0]]]
    })
  }
  const answered = everyItem.flatMap((item) =>
    mistakes(item).map((answer) => {
      const moves =
        item.type === 'sort' ? answer.map(([card, group]) => drop(card, group)) : byTaps(item, answer)
      return guideInSession(after(item, ...moves, CHECK), item, false)
    }),
  )
  const sessions = ['topic', 'review', 'final'].flatMap((kind) =>
    SEEDS.flatMap((seed) =>
      ['second', 'shown'].map((rest) => {
        const length = kind === 'topic' ? 5 : 15
        const firsts = seed % (length + 1)
        return withOutcomes(choice, [...times(firsts, 'first'), ...times(length - firsts, rest)], {
          kind,
          seed,
        })
      }),
    ),
  )
  const states = [
    ...answered,
    ...sessions.map((session) => guideInSession(session, choice, false)),
    ...SEEDS.map((seed) => guideInSession(withOutcomes(trueFalse, ['second'], { seed }), trueFalse, false)),
    ...[true, false].map((resumed) => guideInSession(after(choice), choice, resumed)),
  ]
  const lines = new Set([
    ...states.flatMap(({ lead }) => lead ?? []),
    ...sessions.map(guideAtResult).map(({ praise }) => praise),
  ])
  expect([...lines].filter((key) => !italian[key])).toEqual([])
  const guideLines = Object.keys(italian).filter((key) =>
    /^lapis\.(praise|shown|result\.(?!game)|move\.[1-4])/.test(key),
  )
  expect([...lines]).toEqual(expect.arrayContaining(guideLines))
  expect(answered.filter(({ hintKey }) => hintKey && !strings[hintKey])).toEqual([])
})

test('every review has 15 different items and the final 25', () => {
  const size = (topicIds) => new Set(drawAssessment(topicIds, items, [], seeded())).size
  expect(GRADES.map((grade) => size(reviewTopics(topics, grade, seeded())))).toEqual(times(5, 15))
  expect(size(finalTopics(topics, seeded()))).toBe(25)
})

describe('memory, from any single topic,', () => {
  const pools = topics.map(({ id }) => [id, items.filter(({ topicId }) => topicId === id)])
  const deal = (pool, seed) =>
    dealMemory(
      pool.filter((item) => suitsGame(item, 'memory')),
      seeded(seed),
    ).cards

  test('deals four different pairs', () => {
    const isWhole = (cards) => cards.length === 8 && new Set(cards.map(({ word }) => word)).size === 4
    const short = pools.filter(([, pool]) => SEEDS.slice(0, 5).some((seed) => !isWhole(deal(pool, seed))))
    expect(short.map(([name]) => name)).toEqual([])
  })

  test('deals only pictured words in grade 1', () => {
    const gradeOne = pools.filter(([id]) => id.startsWith('g1-'))
    expect(
      gradeOne
        .flatMap(([, pool]) => SEEDS.flatMap((seed) => deal(pool, seed)))
        .filter(({ picture }) => !picture),
    ).toEqual([])
  })

  test('deals only words of the dictionary', async () => {
    const { isWord } = await loadLexicon()
    const dealt = pools.flatMap(([name, pool]) =>
      SEEDS.flatMap((seed) => deal(pool, seed))
        .filter(({ pictureOnly }) => !pictureOnly)
        .map(({ word }) => `${name}: ${word}`),
    )
    expect([...new Set(dealt)].filter((line) => !line.split(': ')[1].split(' ').every(isWord))).toEqual([])
  })
})

describe('saved data refers to content by id, so', () => {
  const homes = new Map(
    Object.entries(released).flatMap(([topicId, byLevel]) =>
      Object.entries(byLevel).flatMap(([level, numbers]) =>
        numbers.split(' ').map((number) => [`${topicId}-${number}`, `${topicId} ${level}`]),
      ),
    ),
  )

  test('every released topic still exists', () => {
    expect(topics.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(released)))
  })

  test('no released item moves to another topic or level', () => {
    const listed = items.filter(({ id }) => homes.has(id))
    expect(failing(({ id, topicId, level }) => homes.get(id) === `${topicId} ${level}`, listed)).toEqual([])
  })

  test('every item is listed in packages/rules/fixtures/released-ids.json', () => {
    expect(failing(({ id }) => homes.has(id), items)).toEqual([])
  })
})
