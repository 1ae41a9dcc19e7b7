import { answersOf } from '@lapis/curriculum'
import { dealSession, play, seeded } from '..'

export { seeded }

export const SEEDS = Array.from({ length: 50 }, (_, seed) => seed)

export const tap = (option) => ({ type: 'tap', option })
export const tapGroup = (group) => ({ type: 'tapGroup', group })
export const drop = (option, place) => ({ type: 'drop', option, place })
export const CHECK = { type: 'check' }
export const NEXT = { type: 'next' }
export const HINT = { type: 'hint' }

/** The right answer as [option, place] pairs, worked out from the key alone and not by the rules under test. */
export function rightAnswer(item) {
  const answers = answersOf(item)
  const options = [...item.options.keys()]
  if (item.type === 'sort') return options.map((at) => [at, answers.includes(item.options[at]) ? 0 : 1])
  if (item.type !== 'gapDrag' && item.type !== 'syllable')
    return options.filter((at) => answers.includes(item.options[at])).map((at) => [at, 0])
  const left = [...item.options]
  return answers.map((text, slot) => {
    const at = left.indexOf(text)
    left[at] = null
    return [at, slot]
  })
}

/** A complete answer that is wrong. */
export function wrongAnswer(item) {
  const [[first, place], ...rest] = rightAnswer(item)
  if (item.type === 'sort') return [[first, 1 - place], ...rest]
  const spare = item.options.findIndex((text) => !answersOf(item).includes(text))
  if (spare >= 0) return [[spare, place], ...rest]
  const [other, otherPlace] = rest.find(([at]) => item.options[at] !== item.options[first])
  return [[other, place], ...rest.map(([at, slot]) => [slot === otherPlace ? first : at, slot])]
}

/** A sort can't be checked twice in the same state, so its second try has every card wrong. */
export const secondWrongAnswer = (item) =>
  item.type === 'sort' ? rightAnswer(item).map(([at, place]) => [at, 1 - place]) : wrongAnswer(item)

export const byTaps = (item, answer) =>
  answer.flatMap(([at, place]) => (item.type === 'sort' ? [tap(at), tapGroup(place)] : [tap(at)]))

export const byDrops = (_item, answer) => answer.map(([at, place]) => drop(at, place))

/** Takes back whatever is placed, gives the answer and presses Check. */
export const attempt = (item, answer, gesture = byTaps) => [
  ...item.options.map((_, at) => drop(at, null)),
  ...gesture(item, answer(item)),
  CHECK,
]

const TRIES = {
  first: [rightAnswer],
  second: [wrongAnswer, rightAnswer],
  shown: [wrongAnswer, secondWrongAnswer],
}

export const movesFor = (item, outcome) => TRIES[outcome].flatMap((answer) => attempt(item, answer))

export const PLAN = { id: 's', profileId: 'gio', kind: 'topic', topicId: 'g1-t1', level: 1 }

export const playAll = (session, item, moves) => moves.reduce((now, move) => play(now, item, move), session)

/** A session of this one item, after these moves. */
export const after = (item, ...moves) => playAll(dealSession(PLAN, [item], seeded()), item, moves)

/** A session of copies of one item, played to these outcomes. It stops on the last one's feedback. */
export function withOutcomes(item, outcomes, { length = outcomes.length, seed = 1, ...plan } = {}) {
  const session = dealSession({ ...PLAN, ...plan }, Array(length).fill(item), seeded(seed))
  return playAll(
    session,
    item,
    outcomes.flatMap((outcome) => [NEXT, ...movesFor(item, outcome)]),
  )
}
