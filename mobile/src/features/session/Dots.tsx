import { View } from '@/components/primitives'
import { SESSION_LENGTH } from '@lapis/rules'
import { t } from 'i18next'
import { useMemo, type ReactNode } from 'react'

interface Props {
  index: number
  done: number
  total: number
}

/** One dot an item, in fives. A finished dot looks the same however its item went. */
export function Dots({ index, done, total }: Props): ReactNode {
  const label = useMemo(() => t('home.place', { number: index + 1, total }), [index, total])
  const size = total > SESSION_LENGTH ? 'h-2 w-2 border' : 'h-4 w-4 border-2'
  const fill = (dot: number): string => {
    if (dot < done) return 'border-green-deep bg-green'
    return dot === index ? 'border-sky-deep bg-sky-deep' : 'border-outline bg-white'
  }
  const dots = Array.from({ length: total }, (_, dot) => (
    <View key={dot} className={`rounded-pill ${size} ${fill(dot)}`} />
  ))
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="dots"
      className="flex-1 flex-row flex-wrap justify-center gap-x-2 gap-y-1"
    >
      {dots
        .filter((_, dot) => dot % SESSION_LENGTH === 0)
        .map((_, five) => (
          <View key={five} className={`flex-row ${total > SESSION_LENGTH ? 'gap-0.5' : 'gap-1.5'}`}>
            {dots.slice(five * SESSION_LENGTH, (five + 1) * SESSION_LENGTH)}
          </View>
        ))}
    </View>
  )
}
