import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Choices } from '@/components/Choices'
import { Dialog } from '@/components/Dialog'
import { GradeChoices } from '@/components/GradeChoices'
import { View } from '@/components/primitives'
import { findTopic, TOPICS } from '@/content/catalog'
import { useTranslation } from '@/i18n'
import { LEVELS } from '@lapis/curriculum'
import { useState, type ReactNode } from 'react'
import { useFilters } from './filters'

function Filter({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1">
      <AppText heavy>{name}</AppText>
      {children}
    </View>
  )
}

export function FilterCard(): ReactNode {
  const { t } = useTranslation()
  const [{ grade, topicId, difficulty }, change] = useFilters()
  const [choosingTopic, setChoosingTopic] = useState(false)
  const all = (filter: string): { value: null; text: string; testID: string } => ({
    value: null,
    text: t('worksheets.all'),
    testID: `filter-${filter}-all`,
  })
  const topics = TOPICS.filter((topic) => topic.grade === grade).map(({ id, titleKey }) => ({
    value: id,
    text: t(titleKey),
    testID: `filter-topic-${id}`,
  }))
  const levels = LEVELS.map((level) => ({
    value: level,
    text: String(level),
    label: t('common.level', { level }),
    testID: `filter-difficulty-${level}`,
  }))
  return (
    <Card>
      <Filter name={t('worksheets.grade')}>
        <GradeChoices
          idPrefix="filter-grade"
          value={grade}
          onChoose={(chosen) => chosen !== grade && change({ grade: chosen, topicId: null })}
        />
      </Filter>
      <Filter name={t('worksheets.topic')}>
        <Button
          testID="filter-topic"
          icon="down"
          radius="md"
          label={t(findTopic(topicId)?.titleKey ?? 'worksheets.all')}
          description={t('worksheets.topic')}
          onPress={() => setChoosingTopic(true)}
        />
      </Filter>
      <Filter name={t('worksheets.difficulty')}>
        <Choices
          label={t('worksheets.difficulty')}
          choices={[all('difficulty'), ...levels]}
          value={difficulty}
          onChoose={(chosen) => change({ difficulty: chosen })}
        />
      </Filter>
      {choosingTopic && (
        <Dialog title={t('worksheets.topic')} onClose={() => setChoosingTopic(false)}>
          <Choices
            label={t('worksheets.topic')}
            choices={[all('topic'), ...topics]}
            value={topicId}
            onChoose={(chosen) => {
              change({ topicId: chosen })
              setChoosingTopic(false)
            }}
          />
        </Dialog>
      )}
    </Card>
  )
}
