import { GradeChoices } from '@/components/GradeChoices'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import type { ScrollHandle } from '@/components/Scroll'
import { TOPICS } from '@/content/catalog'
import { gradePack, usePacks } from '@/content/packs'
import { AssessmentStone } from '@/features/assessment/AssessmentStone'
import { GoHome, goHome } from '@/features/shell/GoHome'
import { useLearner } from '@/stores/saved'
import { GRADES, type Grade } from '@lapis/curriculum'
import { topicsOfGrade, topicToContinue } from '@lapis/rules'
import { router, useLocalSearchParams } from 'expo-router'
import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { LayoutChangeEvent } from 'react-native'
import { TopicStone } from './TopicStone'

/** The first stones are in view without scrolling. */
const STONES_IN_VIEW = 3

function GradeMap({ grade }: { grade: Grade }): ReactNode {
  const { t } = useTranslation()
  const scroll = useRef<ScrollHandle>(null)
  const progress = useLearner('progress')
  const ready = usePacks([gradePack(grade)])
  const topics = topicsOfGrade(TOPICS, grade)
  const suggested = topicToContinue(progress, topics, grade)
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scroll.current?.scrollTo(layout.y - layout.height)
  return (
    <Screen cue title={t('common.grade', { grade })} onBack={goHome} scrollRef={scroll}>
      <GradeChoices idPrefix="map-grade" value={grade} onChoose={(n) => router.setParams({ n })} />
      {ready && (
        <View key={grade}>
          {topics.map((topic, step) => (
            <View
              key={topic.id}
              onLayout={topic === suggested && step >= STONES_IN_VIEW ? reveal : undefined}
            >
              <TopicStone topic={topic} step={step} progress={progress} suggested={topic === suggested} />
            </View>
          ))}
          <AssessmentStone grade={grade} step={topics.length} />
          {grade === GRADES.at(-1) && <AssessmentStone grade={null} step={topics.length + 1} />}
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
