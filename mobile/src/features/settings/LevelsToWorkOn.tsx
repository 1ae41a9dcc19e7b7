import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { View } from '@/components/primitives'
import { TOPICS } from '@/content/catalog'
import { planTitle } from '@/features/launch/titles'
import { useLauncher } from '@/features/launch/useLauncher'
import { useTranslation } from '@/i18n'
import { useLearner } from '@/stores/saved'
import { worksheetId } from '@lapis/curriculum'
import { levelsToWorkOn } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

/** The levels that most need work, each with its commonest confusion and a way to work on it. */
export function LevelsToWorkOn(): ReactNode {
  const { t } = useTranslation()
  const [launch, dialog] = useLauncher()
  const levels = levelsToWorkOn(useLearner('mastery'), TOPICS)
  return (
    <>
      <Card testID="progress-work" title={t('progress.needsWork')}>
        {levels.length === 0 && <AppText color="muted">{t('progress.nothingNeedsWork')}</AppText>}
        {levels.map(({ topicId, level, confusions }, index) => {
          const plan = { kind: 'topic', topicId, level } as const
          const title = planTitle(t, plan)
          return (
            <View key={title} testID={`work-${index}`} className="gap-2 border-t border-line pt-2">
              <AppText heavy>{title}</AppText>
              {confusions?.[0] && <AppText>{t('progress.confusion', confusions[0])}</AppText>}
              <View className="flex-row flex-wrap gap-2">
                <Button
                  testID={`work-play-${index}`}
                  icon="play"
                  label={t('games.play')}
                  description={title}
                  style={{ flexGrow: 1, maxWidth: '100%' }}
                  onPress={() => launch(plan)}
                />
                <Button
                  testID={`work-sheet-${index}`}
                  icon="worksheet"
                  label={t('progress.worksheet')}
                  description={title}
                  style={{ flexGrow: 1, maxWidth: '100%' }}
                  onPress={() => router.navigate(`/worksheet/${worksheetId(topicId, level)}`)}
                />
              </View>
            </View>
          )
        })}
      </Card>
      {dialog}
    </>
  )
}
