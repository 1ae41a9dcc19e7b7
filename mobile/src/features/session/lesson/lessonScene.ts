import { italianOf } from '@/content/chunks'
import { asksToListen, promptSpeech, type Lesson } from '@lapis/curriculum'
import { lessonAfter, lessonPlace, type LessonPlace } from '@lapis/rules'
import type { TFunction } from 'i18next'
import { exampleBoard } from '../items/board'
import type { Scene } from '../scene'
import { explanationLine, leadLine, speechOf, type Script } from '../script'

function lessonScript({ practice }: Lesson, place: LessonPlace): Script {
  const teaching = (sentence: string, shown: string[], before: string[] = []): Script => ({
    mood: 'explaining',
    tone: 'plain',
    lines: [{ italian: sentence, spoken: sentence, testID: 'lesson-say' }],
    autoRead: [...before, sentence, ...shown],
    mustHear: asksToListen(sentence) ? (shown.length > 0 ? shown : [sentence]) : [],
    onRequest: [sentence, ...shown],
  })
  if ('step' in place) {
    const { sayIt, aloudIt } = place.step
    return teaching(
      sayIt,
      aloudIt ? [aloudIt] : [],
      place.stepIndex === 0 ? [italianOf('lapis.lesson.start')] : [],
    )
  }
  if (place.practice.nextTap)
    return { ...teaching(practice.sayIt, [promptSpeech(practice.item)]), mood: 'encouraging' }
  const lines = [leadLine('lapis.lesson.done'), { ...explanationLine(practice.item), testID: 'lesson-say' }]
  const speech = [...speechOf(lines), italianOf('lapis.lesson.end')]
  return { mood: 'happy', tone: 'right', effect: 'right', lines, autoRead: speech, onRequest: speech }
}

/** A lesson at one of its places. `onClose` is told whether the child has done their own step. */
export function lessonScene(
  t: TFunction,
  lesson: Lesson,
  at: number,
  onGoTo: (at: number) => void,
  onClose: (finished: boolean) => void,
): Scene {
  const place = lessonPlace(lesson, at)
  const { stepIndex } = place
  const total = lesson.steps.length + 1
  const finished = 'practice' in place && !place.practice.nextTap
  return {
    testID: 'lesson',
    cue: `lesson ${stepIndex} ${finished}`,
    asked: true,
    script: lessonScript(lesson, place),
    stage:
      'step' in place
        ? { lesson, stepIndex }
        : {
            ...exampleBoard('lesson', lesson.practice.item, place.practice),
            send: (move) => onGoTo(lessonAfter(lesson, at, move)),
          },
    dots: {
      label: t('lesson.step', { number: stepIndex + 1, total }),
      index: stepIndex,
      done: finished ? total : stepIndex,
      total,
    },
    aside: { testID: 'lesson-skip', icon: 'skip', label: t('lesson.skip'), onPress: () => onClose(finished) },
    main: {
      name: 'nextStep',
      ready: 'step' in place || finished,
      onPress: () => (finished ? onClose(true) : onGoTo(at + 1)),
    },
  }
}
