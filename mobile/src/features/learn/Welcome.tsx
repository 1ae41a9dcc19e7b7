import { AppText, Heading } from '@/components/AppText'
import { Button } from '@/components/Button'
import { View } from '@/components/primitives'
import { useTask } from '@/components/useTask'
import { TOPICS } from '@/content/catalog'
import { italianOf } from '@/content/packs'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { isUnfinished, resumeSession, savedSession } from '@/features/session/launch'
import { usePausedHere } from '@/features/session/pause'
import { planTitle } from '@/features/session/titles'
import { useLearner } from '@/stores/saved'
import { say } from '@/stores/voice'
import { topicToContinue, type Profile } from '@lapis/rules'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** Home's banner: Lapis greets the child and points to the one next thing. */
export function Welcome({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation()
  const run = useTask()
  const session = useLearner('session')
  const topic = topicToContinue(useLearner('progress'), TOPICS, profile.startGrade)
  const saved = isUnfinished(session) ? session : null
  const resting = usePausedHere(({ sessionId }) => sessionId === saved?.id)
  const line = `lapis.home.${resting ? 'paused' : saved ? 'resume' : 'start'}`
  const speech = (resting ? [line] : ['lapis.hello', line]).map(italianOf)
  useAutoRead(line, speech)
  const carryOn = (): void =>
    run(async () => {
      const resumable = await savedSession()
      if (resumable) resumeSession(resumable)
      else router.navigate(`/topic/${topic.id}`)
    })
  return (
    <View className="gap-2 rounded-xl bg-sky-soft p-3">
      <Guide
        mood={resting ? 'resting' : 'greeting'}
        size="normal"
        tap={{ label: t('voice.listen'), onPress: () => void say(speech) }}
      >
        <Heading testID="home-greeting" aria-level={1}>
          {t('home.greeting', { name: profile.name })}
        </Heading>
        <AppText>{t(line)}</AppText>
      </Guide>
      <View testID="home-next">
        <AppText size="label" heavy centered>
          {saved ? planTitle(t, saved) : t(topic.titleKey)}
        </AppText>
        {saved && (
          <AppText centered>
            {t('home.place', { number: saved.index + 1, total: saved.itemIds.length })}
          </AppText>
        )}
      </View>
      <Button testID="home-continue" tone="go" icon="play" label={t('home.continue')} onPress={carryOn} />
    </View>
  )
}
