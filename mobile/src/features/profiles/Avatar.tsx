import { useAppearance } from '@/components/appearance'
import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import type { Profile } from '@lapis/rules'
import { avatarColors, sizes } from '@lapis/theme'
import type { ReactNode } from 'react'

interface Props {
  profile: Pick<Profile, 'avatarColor'>
  icon?: IconName | null
  size?: number
}

export function Avatar({ profile, icon = 'paw', size = sizes.target }: Props): ReactNode {
  const side = size * useAppearance().zoom
  return (
    <View
      className="items-center justify-center rounded-pill"
      style={{ width: side, height: side, backgroundColor: avatarColors[profile.avatarColor] }}
    >
      {icon && <Icon name={icon} />}
    </View>
  )
}
