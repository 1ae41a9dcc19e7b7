import { isDefaultText, useAppearance } from '@/components/appearance'
import { Button } from '@/components/Button'
import { View } from '@/components/primitives'
import { ContinueButton } from '@/features/launch/ContinueButton'
import { useJourney } from '@/features/launch/journey'
import { useLauncher } from '@/features/launch/useLauncher'
import { useTranslation } from '@/i18n'
import { stepAtHome, warmupLevels, type Step } from '@lapis/rules'
import type { ReactNode } from 'react'

const SHARED_ROW = { flexGrow: 1, maxWidth: '100%' } as const

interface HomeButtons {
  /** Where the green one leads. */
  step: Step
  /** What stays in view at the foot of the screen. The green button always does. */
  pinned: ReactNode
  /** What scrolls, under Lapis. */
  loose: ReactNode
}

/** Continue, and the warm-up while one is due. With large text there is room to pin only the green one. */
export function useHomeButtons(): HomeButtons {
  const { t } = useTranslation()
  const roomy = isDefaultText(useAppearance())
  const [launch, dialog] = useLauncher()
  const journey = useJourney()
  const step = stepAtHome(journey)
  const warmupFirst = step.reason === 'warmup'
  // A paused warm-up is what Continue resumes.
  const offered =
    warmupFirst ||
    (step.plan.kind !== 'warmup' && warmupLevels(journey, journey.topics, journey.today).length > 0)
  const tone = warmupFirst ? 'plain' : 'go'
  const carryOn = (
    <ContinueButton
      testID="home-continue"
      journey={journey}
      tone={tone}
      style={roomy ? SHARED_ROW : undefined}
    />
  )
  const warmup = offered && (
    <Button
      testID="home-warmup"
      tone={warmupFirst ? 'go' : 'plain'}
      icon="again"
      label={t('home.warmup')}
      style={roomy ? SHARED_ROW : undefined}
      onPress={() => launch({ kind: 'warmup' })}
    />
  )
  const [green, plain] = warmupFirst ? [warmup, carryOn] : [carryOn, warmup]
  return {
    step,
    pinned: roomy ? (
      <View className="flex-row flex-wrap gap-2">
        {carryOn}
        {warmup}
      </View>
    ) : (
      green
    ),
    loose: (
      <>
        {!roomy && plain}
        {dialog}
      </>
    ),
  }
}
