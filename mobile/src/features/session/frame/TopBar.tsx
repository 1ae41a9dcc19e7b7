import { IconButton } from '@/components/Button'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import { memo, type ReactNode } from 'react'
import { Dots, type DotsProps } from './Dots'

export interface BarAction {
  testID: string
  icon: IconName
  label: string
  onPress: () => void
}

interface Props {
  leave: BarAction
  /** Lapis, where large text has taken his place beside the bubble. */
  lapis?: ReactNode
  dots: DotsProps
  aside: BarAction
  speaker: ReactNode
}

const BarButton = memo(IconButton)

export function TopBar({ leave, lapis, dots, aside, speaker }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <BarButton {...leave} />
      {lapis}
      <Dots {...dots} narrow={!!lapis} />
      <BarButton {...aside} />
      {speaker}
    </View>
  )
}
