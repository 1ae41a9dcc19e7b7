import { isCramped, useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { Tappable, type TappableProps } from '@/components/Tappable'
import { colors, sizes, type ColorName } from '@lapis/theme'
import type { ReactNode } from 'react'

interface Props extends Omit<TappableProps, 'label'> {
  /** Its place along the path, from 0. */
  step: number
  title: string
  face: ReactNode
  fill: ColorName
}

/** How far across the spare width each stone lies, so that the path winds. */
const WINDING = [0, 0.5, 1, 0.5]
const STONE_SHARE = 0.8

export function Stone({ step, title, face, fill, children, ...props }: Props): ReactNode {
  const look = useAppearance()
  const cramped = isCramped(look)
  const width = cramped ? look.width : look.width * STONE_SHARE
  const startAt = (at: number): number => (look.width - width) * WINDING[at % WINDING.length]!
  const side = sizes.stone * look.zoom
  return (
    <View>
      {step > 0 && (
        <View className="flex-row py-1">
          <View style={{ width: (startAt(step - 1) + startAt(step) + side) / 2 }} />
          <Icon name="paw" color="sky" />
        </View>
      )}
      <View className="flex-row">
        <View style={{ width: startAt(step) }} />
        <Tappable
          label={title}
          radius="xl"
          className={`gap-x-3 p-2 ${cramped ? '' : 'flex-row'}`}
          style={{ width }}
          {...props}
        >
          <View
            className="items-center justify-center rounded-pill"
            style={{ width: side, height: side, backgroundColor: colors[fill] }}
          >
            {face}
          </View>
          <View className={cramped ? 'max-w-full items-center' : 'flex-1 items-start'}>
            <AppText size="label" heavy centered={cramped}>
              {title}
            </AppText>
            {children}
          </View>
        </Tappable>
      </View>
    </View>
  )
}
