import { useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Field } from '@/components/Field'
import { GradeChoices } from '@/components/GradeChoices'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import type { ScrollHandle } from '@/components/Scroll'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { newId } from '@/services/identity'
import { dispatch, dispatchForLearner, useSaved } from '@/stores/saved'
import { checkName, MAX_PROFILES, type Profile, type ProfileFields } from '@lapis/rules'
import { avatarColors, sizes, spacing } from '@lapis/theme'
import { useRef, useState, type ComponentProps, type ReactNode } from 'react'
import { Avatar } from './Avatar'

interface Props extends Partial<ComponentProps<typeof Screen>> {
  /** The profile to edit. Without one the form creates a profile. */
  profile?: Profile
  onSaved?: () => void
  /** Follows the fields. */
  note?: ReactNode
}

export function ProfileForm({ profile, onSaved, note, children, ...screen }: Props): ReactNode {
  const { t } = useTranslation()
  const { width } = useAppearance()
  const scroll = useRef<ScrollHandle>(null)
  const count = useSaved(({ saved }) => saved.profiles.length)
  const [id] = useState(() => profile?.id ?? newId())
  const [refused, setRefused] = useState(false)
  const [fields, setFields] = useState<ProfileFields>({
    name: profile?.name ?? '',
    avatarColor: profile?.avatarColor ?? count % avatarColors.length,
    startGrade: profile?.startGrade ?? 1,
  })
  const change = (changes: Partial<ProfileFields>): void => setFields({ ...fields, ...changes })
  const checked = !profile && count >= MAX_PROFILES ? { problem: 'full' as const } : checkName(fields.name)
  const save = (): void => {
    if ('problem' in checked) {
      scroll.current?.scrollTo(0)
      return setRefused(true)
    }
    dispatch({
      type: profile ? 'profileEdited' : 'profileCreated',
      id,
      fields: { ...fields, name: checked.name },
    })
    dispatchForLearner({ type: 'dayOpened' })
    onSaved?.()
  }
  const across = width >= 6 * (sizes.target + spacing[1]) ? 6 : 4
  const submit = (
    <Button
      testID={profile ? 'profile-save' : 'profile-create'}
      tone="go"
      icon="check"
      label={t(profile ? 'profile.save' : 'profile.create')}
      onPress={save}
    />
  )
  return (
    <Screen scrollRef={scroll} footer={submit} {...screen}>
      {children}
      <Field
        testID="profile-name"
        label={t('profile.name')}
        problem={refused && 'problem' in checked ? t(`profile.${checked.problem}`) : undefined}
        value={fields.name}
        autoCapitalize="words"
        onChangeText={(name) => change({ name })}
      />
      <View className="gap-1">
        <AppText heavy>{t('profile.grade')}</AppText>
        <GradeChoices
          idPrefix="profile-grade"
          value={fields.startGrade}
          onChoose={(startGrade) => change({ startGrade })}
        />
      </View>
      <View className="gap-1">
        <AppText heavy>{t('profile.color')}</AppText>
        <View
          role="group"
          aria-label={t('profile.color')}
          className="flex-row flex-wrap justify-between gap-y-1"
        >
          {avatarColors.map((_, avatarColor) => {
            const chosen = avatarColor === fields.avatarColor
            return (
              <Tappable
                key={avatarColor}
                testID={`profile-color-${avatarColor}`}
                label={t('profile.colorNumber', { number: avatarColor + 1 })}
                chosen={chosen}
                tone={chosen ? 'chosen' : 'plain'}
                style={{ width: width / across - spacing[1] }}
                onPress={() => change({ avatarColor })}
              >
                <Avatar profile={{ avatarColor }} icon={chosen ? 'paw' : null} size={sizes.picture.small} />
              </Tappable>
            )
          })}
        </View>
      </View>
      {note}
    </Screen>
  )
}
