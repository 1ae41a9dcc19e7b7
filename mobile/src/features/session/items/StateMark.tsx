import { Icon } from '@/components/Icon'
import type { IconName } from '@/components/icons'
import { View } from '@/components/primitives'
import { colors, type ColorName } from '@lapis/theme'
import type { ReactNode } from 'react'

const MARKS = {
  chosen: { icon: 'paw', fill: 'sky-deep', ink: 'white' },
  tried: { icon: 'tried', fill: 'amber', ink: 'ink' },
  right: { icon: 'check', fill: 'green-deep', ink: 'white' },
} as const satisfies Record<string, { icon: IconName; fill: ColorName; ink: ColorName }>

export type TileState = keyof typeof MARKS

/** On a tile's corner, so that its state is never shown by its colour alone. */
export function StateMark({ state }: { state: TileState }): ReactNode {
  const { icon, fill, ink } = MARKS[state]
  return (
    <View
      testID={`mark-${state}`}
      className="own-colors absolute rounded-pill"
      style={{ top: -6, right: -8, padding: 3, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size="small" color={ink} />
    </View>
  )
}
