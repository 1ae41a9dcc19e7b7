import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Problem } from '@/components/Field'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import { ChildLabel } from '@/features/profiles/ChildLabel'
import { useTranslation } from '@/i18n'
import { useSaved } from '@/stores/saved'
import { MAX_PROFILES, type Child, type Copy, type Profile } from '@lapis/rules'
import { useState, type ReactNode } from 'react'

/** The children of a copy, to tick. One who is already on the device starts unticked, and says what would be replaced. */
export function RestoreChoice({
  copy,
  onRestore,
}: {
  copy: Copy
  onRestore: (children: Child[]) => void
}): ReactNode {
  const { t } = useTranslation()
  const profiles = useSaved(({ saved }) => saved.profiles)
  const onDevice = ({ profile }: Child): Profile | undefined => profiles.find(({ id }) => id === profile.id)
  const [chosen, setChosen] = useState(() => copy.children.filter((child) => !onDevice(child)))
  const added = chosen.filter((child) => !onDevice(child)).length
  const tooMany = added > 0 && profiles.length + added > MAX_PROFILES
  const blocked = tooMany || chosen.length === 0
  const pointsOf = ({ points }: Profile): string => t('common.points', { count: points })
  return (
    <>
      <AppText>{t('copy.choose', { date: copy.savedOn })}</AppText>
      {copy.children.map((child, index) => {
        const { profile } = child
        const here = onDevice(child)
        const effect = here ? t('copy.replaces', { name: here.name, points: pointsOf(here) }) : t('copy.adds')
        const ticked = chosen.includes(child)
        return (
          <Tappable
            key={profile.id}
            testID={`restore-child-${index}`}
            label={`${profile.name}, ${pointsOf(profile)}. ${effect}`}
            chosen={ticked}
            tone={ticked ? 'chosen' : 'plain'}
            className="gap-1 p-2"
            onPress={() =>
              setChosen(copy.children.filter((other) => chosen.includes(other) !== (other === child)))
            }
          >
            <ChildLabel profile={profile} />
            <View className="flex-row items-center gap-2 self-stretch">
              <View className="h-8 w-8 items-center justify-center rounded-sm border-2 border-outline bg-white">
                {ticked && <Icon name="check" size="small" />}
              </View>
              <View className="flex-1 items-start">
                <AppText size="caption">{effect}</AppText>
              </View>
            </View>
          </Tappable>
        )
      })}
      {tooMany && <Problem>{t('copy.tooMany')}</Problem>}
      <Button
        testID="dialog-confirm"
        tone={blocked ? 'idle' : added < chosen.length ? 'tried' : 'go'}
        label={t(added < chosen.length ? 'copy.replace' : 'copy.restore')}
        disabled={blocked}
        onPress={() => onRestore(chosen)}
      />
    </>
  )
}
