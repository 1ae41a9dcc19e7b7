import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { View } from '@/components/primitives'
import { Tappable } from '@/components/Tappable'
import type { ReactNode } from 'react'
import type { BarAction } from './TopBar'

/** The kinds of help that Lapis offers, side by side in his bubble. */
export function Offers({ offers }: { offers: BarAction[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center gap-2 py-1">
      {offers.map(({ icon, ...offer }) => (
        <Tappable key={offer.testID} tone="brandCard" className="max-w-full px-3 pt-1.5" {...offer}>
          <Icon name={icon} />
          <AppText heavy centered>
            {offer.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  )
}
