import type { Item, Lesson, LessonStep } from '@lapis/curriculum'
import { changeDraft, tapsFor, type AnswerMove, type Draft } from './answering'
import { emptyPlacement, solutionOf } from './grading'

/** An item on its way to being solved by a script of taps. */
export interface Walkthrough extends Draft {
  /** The tap to make now. Without one the item is solved. */
  nextTap?: AnswerMove
}

/** The item after so many of the taps that solve it. */
export function walkthrough(item: Item, tapsMade: number): Walkthrough {
  const taps = tapsFor(item, solutionOf(item))
  const untouched: Draft = { placed: emptyPlacement(item), selected: null }
  const draft = taps.slice(0, tapsMade).reduce((before, tap) => changeDraft(item, before, tap), untouched)
  return { ...draft, nextTap: taps[tapsMade] }
}

export type LessonPlace = { stepIndex: number } & ({ step: LessonStep } | { practice: Walkthrough })

/** A lesson's place is one number, which counts Lapis's steps and then the taps of the child's own. */
export function lessonPlace({ steps, practice }: Lesson, at: number): LessonPlace {
  const step = steps[at]
  return step
    ? { stepIndex: at, step }
    : { stepIndex: steps.length, practice: walkthrough(practice.item, at - steps.length) }
}

/** Where a move in the child's own step leads. Only the move that Lapis points at does anything. */
export function lessonAfter(lesson: Lesson, at: number, move: AnswerMove): number {
  const { item } = lesson.practice
  const place = lessonPlace(lesson, at)
  if (!('practice' in place) || !place.practice.nextTap) return at
  const read = ({ placed, selected }: Draft): string =>
    // Two tiles that read the same are interchangeable.
    JSON.stringify([selected, placed.map((spot, option) => `${item.options[option]} ${spot}`).sort()])
  const reached = read(changeDraft(item, place.practice, move))
  // Dragging a card to its group does the work of two taps.
  const ahead = [1, 2].find((taps) => read(walkthrough(item, at - lesson.steps.length + taps)) === reached)
  return at + (ahead ?? 0)
}
