import { GradeChoices } from '@/components/GradeChoices'
import type { Measurable } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { useReveal } from '@/components/Scroll'
import { TOPICS } from '@/content/catalog'
import { gradeChunk, useChunks } from '@/content/chunks'
import { useTranslation } from '@/i18n'
import { AssessmentStone } from './AssessmentStone'
import { GoHome, goHome } from '@/components/GoHome'
import { UnreadNotice } from '@/features/profiles/UnreadNotice'
import { ContinueButton } from '@/features/launch/ContinueButton'
import { useJourney } from '@/features/launch/journey'
import { GRADES, LEVELS, type Grade } from '@lapis/curriculum'
import { isSamePlan, nextStep, topicsOfGrade, type AssessmentPlan } from '@lapis/rules'
import { router, useLocalSearchParams } from 'expo-router'
import { useRef, type ReactNode } from 'react'
import { TopicStone } from './TopicStone'

function InView({ wanted, children }: { wanted: boolean; children: ReactNode }): ReactNode {
  const view = useRef<Measurable>(null)
  useReveal(view, wanted)
  return <View ref={view}>{children}</View>
}

function GradeMap({ grade }: { grade: Grade }): ReactNode {
  const { t } = useTranslation()
  const journey = useJourney()
  const ready = useChunks([gradeChunk(grade)])
  const topics = topicsOfGrade(TOPICS, grade)
  const { plan } = nextStep(journey)
  const suggested = topics.find(({ id }) => plan.kind === 'topic' && plan.topicId === id)
  const latest = journey.progress.at(-1)
  // Next level leads here from the grade's last level, and then the Review is in view.
  const atEnd = latest?.topicId === topics.at(-1)?.id && latest?.level === LEVELS.at(-1)
  const assessments: AssessmentPlan[] = [
    { kind: 'review', grade },
    ...(grade === GRADES.at(-1) ? [{ kind: 'final' } as const] : []),
  ]
  return (
    <Screen
      title={t('common.grade', { grade })}
      onBack={goHome}
      footer={<ContinueButton testID="map-continue" journey={journey} />}
      toolbar={<GradeChoices idPrefix="map-grade" value={grade} onChoose={(n) => router.setParams({ n })} />}
    >
      <UnreadNotice />
      {ready && (
        <View key={grade}>
          {topics.map((topic, step) => (
            <InView key={topic.id} wanted={topic === suggested && !atEnd}>
              <TopicStone topic={topic} step={step} journey={journey} suggested={topic === suggested} />
            </InView>
          ))}
          {assessments.map((assessment, index) => {
            const isNext = isSamePlan(assessment, plan)
            return (
              <InView key={assessment.kind} wanted={isNext || (atEnd && index === 0)}>
                <AssessmentStone plan={assessment} step={topics.length + index} suggested={isNext} />
              </InView>
            )
          })}
        </View>
      )}
    </Screen>
  )
}

export function GradeMapScreen(): ReactNode {
  const { n } = useLocalSearchParams<{ n: string }>()
  const grade = GRADES.find((candidate) => String(candidate) === String(n))
  return grade ? <GradeMap grade={grade} /> : <GoHome />
}
