import { AppText } from '@/components/AppText'
import { View } from '@/components/primitives'
import { useTranslation } from '@/i18n'
import type { Profile } from '@lapis/rules'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Avatar } from './Avatar'

interface Props {
  profile: Profile
  /** Follows the points. */
  note?: string
  testID?: string
}

/** Colour, name and points: enough to tell two children with the same name apart. */
export function ChildLabel({ profile, note, testID }: Props): ReactNode {
  const { t } = useTranslation()
  const points = t('common.points', { count: profile.points })
  return (
    <View testID={testID} className="flex-row items-center gap-2 self-stretch">
      <Avatar profile={profile} size={sizes.picture.small} />
      <View className="flex-1 items-start">
        <AppText heavy>{profile.name}</AppText>
        <AppText size="caption" color="muted">
          {note ? `${points} · ${note}` : points}
        </AppText>
      </View>
    </View>
  )
}
