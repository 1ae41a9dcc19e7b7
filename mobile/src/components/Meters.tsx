import { type sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from './Icon'
import { View } from './primitives'

interface StarsProps {
  count: number
  size?: keyof typeof sizes.icon
  testID?: string
}

export function Stars({ count, size = 'normal', testID }: StarsProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count })}
      testID={testID}
      className="flex-row gap-0.5"
    >
      {[1, 2, 3].map((star) => (
        <Icon
          key={star}
          name={star <= count ? 'star' : 'noStar'}
          size={size}
          color={star <= count ? 'amber' : 'outline'}
        />
      ))}
    </View>
  )
}

/** The same figure always stands beside it in words, so it is hidden from screen readers. */
export function ProgressBar({ share }: { share: number }): ReactNode {
  return (
    <View aria-hidden className="h-3 flex-row self-stretch overflow-hidden rounded-pill bg-line">
      <View className="rounded-pill bg-green" style={{ width: `${share * 100}%` }} />
    </View>
  )
}
