import { fontSizeOf, lineCount, lineHeightOf, useAppearance, type Appearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Sentence } from '@/components/Sentence'
import { SignShape } from '@/components/SignShape'
import { findTopic } from '@/content/catalog'
import { useTranslation } from '@/i18n'
import type { Lesson, LessonStep, Mark, Sign } from '@lapis/curriculum'
import { sizes, spacing, type TextSize } from '@lapis/theme'
import type { ReactNode } from 'react'
import type { Layout } from '../frame/layout'
import { Blank } from '../items/Blank'
import { Hand } from '../items/Hand'
import { ListenArea } from '../items/ListenArea'
import { ZoneCard, ZoneScroll } from '../Zones'

interface Props {
  lesson: Lesson
  stepIndex: number
  layout: Layout
}

/** The room under a line for the hand that points at one of its words. */
const HAND = 26
const INSET = spacing[8]

const signsOf = ({ show }: LessonStep): Sign[] => [...new Set(show.marks.flatMap(({ sign }) => sign ?? []))]

/** The mark that this step adds or moves, which is what Lapis points at. */
function newMark({ steps }: Lesson, stepIndex: number): Mark | undefined {
  const named = ({ show }: LessonStep): string[] =>
    show.marks.map(({ start, end, sign }) => `${show.text.slice(start, end)} ${sign}`)
  const [step, before] = [steps[stepIndex]!, steps[stepIndex - 1]]
  return step.show.marks[
    Math.max(
      0,
      named(step).findIndex((name) => !before || !named(before).includes(name)),
    )
  ]
}

/** The largest size at which every step fits. It is the same for all, so that only what Lapis changes is seen to change. */
function textSize(look: Appearance, { steps }: Lesson, height: number): TextSize {
  const fits = (size: TextSize): boolean =>
    steps.every(({ show }) => {
      const lines = lineCount(look, show.text, size, false, (look.width - INSET) * 0.92)
      return (
        lines <= Math.max(2, show.text.split('\n').length) &&
        lines * (lineHeightOf(look, size) + HAND) <= height
      )
    })
  return (['display', 'title'] as const).find(fits) ?? 'answer'
}

/** The example that Lapis works on, with his hand under what has changed and the names of its signs. */
export function Whiteboard({ lesson, stepIndex, layout }: Props): ReactNode {
  const look = useAppearance()
  const step = lesson.steps[stepIndex]!
  const legend = lesson.steps.some((each) => signsOf(each).length > 0) ? lineHeightOf(look, 'body') : 0
  const size = textSize(look, lesson, layout.answers - legend - spacing[2])
  const mark = newMark(lesson, stepIndex)
  return (
    <ZoneCard example={false}>
      <ZoneScroll page={String(stepIndex)}>
        <ListenArea label={step.show.text} marked={step.show} speech={step.aloudIt ?? step.sayIt} />
        <View pointerEvents="none" className="items-center pt-1" style={{ paddingBottom: HAND }}>
          <Sentence
            {...step.show}
            size={size}
            room={look.width - INSET}
            spoken={step.aloudIt}
            // A line break of the lesson's own is an empty row, with a gap on both its sides.
            rowGap={step.show.text.includes('\n') ? HAND / 2 : HAND - spacing[1]}
            renderGap={(_, gapMark) => (
              <Blank size={size} width={fontSizeOf(look, size) * 1.5} mark={gapMark} />
            )}
            pointer={mark && { at: mark.start, node: <Hand under size={HAND + spacing[1]} /> }}
          />
        </View>
        <View
          pointerEvents="none"
          className="flex-row flex-wrap justify-center gap-x-3"
          style={{ minHeight: legend }}
        >
          {signsOf(step).map((sign) => (
            <View key={sign} className="max-w-full flex-row items-center gap-1">
              <SignShape sign={sign} side={fontSizeOf(look, 'body')} />
              <ItalianText size="body" color="muted">
                {findTopic(lesson.topicId)?.grade === 1 ? sign.toUpperCase() : sign}
              </ItalianText>
            </View>
          ))}
        </View>
      </ZoneScroll>
    </ZoneCard>
  )
}

/** The step's picture, or without one the name of what is being taught. */
export function StepPicture({ lesson, stepIndex, layout }: Props): ReactNode {
  const { t } = useTranslation()
  const { width, zoom } = useAppearance()
  const { picture, aloudIt, sayIt } = lesson.steps[stepIndex]!
  const topic = findTopic(lesson.topicId)!
  return (
    <ZoneCard example>
      <ZoneScroll page={picture ?? ''}>
        {picture && <ListenArea label={aloudIt ?? sayIt} speech={aloudIt ?? sayIt} />}
        <View pointerEvents="none" className="flex-row items-center justify-center gap-2">
          {picture ? (
            <Picture picture={picture} size={layout.content - spacing[4]} widest={width - INSET} />
          ) : (
            <>
              <Picture picture={topic.picture} size={sizes.picture.normal * zoom} />
              <AppText size="label" heavy color="sky-deep">
                {t(topic.titleKey)}
              </AppText>
            </>
          )}
        </View>
      </ZoneScroll>
    </ZoneCard>
  )
}
