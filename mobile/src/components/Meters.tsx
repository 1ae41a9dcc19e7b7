import { useTranslation } from '@/i18n'
import { type sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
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

interface BarProps {
  share: number
  /** A larger share that is drawn behind it, in a lighter tone. */
  lighter?: number
}

/** The same figure always stands beside it in words, so it is hidden from screen readers. */
export function ProgressBar({ share, lighter = 0 }: BarProps): ReactNode {
  return (
    <View aria-hidden className="h-3 flex-row self-stretch overflow-hidden rounded-pill bg-line">
      {lighter > share && (
        <View
          className="absolute h-3 rounded-pill bg-green"
          style={{ width: `${lighter * 100}%`, opacity: 0.35 }}
        />
      )}
      <View className="rounded-pill bg-green" style={{ width: `${share * 100}%` }} />
    </View>
  )
}
