import { AppText, Heading } from '@/components/AppText'
import { View } from '@/components/primitives'
import { italianOf } from '@/content/chunks'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { linesFor } from '@/features/launch/journey'
import { useUnfinishedSession } from '@/features/launch/launch'
import { usePausedHere } from '@/features/launch/pause'
import { StepTitle } from '@/features/launch/StepTitle'
import { useTranslation } from '@/i18n'
import type { LapisKey } from '@/i18n/keys'
import { say } from '@/stores/voice'
import type { Profile, Step } from '@lapis/rules'
import type { ReactNode } from 'react'

/** Home's banner: Lapis greets the child, and says what the green button leads to and why. */
export function Welcome({ profile, step }: { profile: Profile; step: Step }): ReactNode {
  const { t } = useTranslation()
  const saved = useUnfinishedSession()
  const resting = usePausedHere(({ sessionId }) => sessionId === saved?.id)
  const lines: LapisKey[] = resting ? ['lapis.home.paused'] : linesFor(step)
  const speech = (resting ? lines : ['lapis.hello' as const, ...lines]).map(italianOf)
  useAutoRead(lines.join(), speech)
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
        <AppText testID="home-reason">{lines.map((line) => t(line)).join(' ')}</AppText>
      </Guide>
      <StepTitle testID="home-next" plan={step.plan}>
        {saved && (
          <AppText centered>
            {t('home.place', { number: saved.index + 1, total: saved.itemIds.length })}
          </AppText>
        )}
      </StepTitle>
    </View>
  )
}
