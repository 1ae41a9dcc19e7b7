import { View } from '@/components/primitives'
import { SESSION_LENGTH } from '@lapis/rules'
import { memo, type ReactNode } from 'react'

export interface DotsProps {
  label: string
  index: number
  done: number
  total: number
}

const LOOKS = {
  large: { dot: 'h-4 w-4 border-2', five: 'gap-1.5' },
  small: { dot: 'h-3 w-3 border-2', five: 'gap-0.5' },
  tiny: { dot: 'h-1.5 w-1.5 border', five: 'gap-0.5' },
  many: { dot: 'h-2 w-2 border', five: 'gap-0.5' },
}

/** One dot an item or a step, in fives. A finished dot looks the same however its item went. */
export const Dots = memo(function Dots({
  label,
  index,
  done,
  total,
  narrow,
}: DotsProps & { narrow: boolean }): ReactNode {
  const { dot, five } =
    LOOKS[total > SESSION_LENGTH ? (narrow ? 'tiny' : 'many') : narrow ? 'small' : 'large']
  const fill = (at: number): string => {
    if (at < done) return 'border-green-deep bg-green'
    return at === index ? 'border-sky-deep bg-sky-deep' : 'border-outline bg-white'
  }
  const dots = Array.from({ length: total }, (_, at) => (
    <View key={at} className={`rounded-pill ${dot} ${fill(at)}`} />
  ))
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="dots"
      className="own-colors flex-1 flex-row flex-wrap justify-center gap-x-1.5 gap-y-0.5"
    >
      {Array.from({ length: Math.ceil(total / SESSION_LENGTH) }, (_, row) => (
        <View key={row} className={`flex-row ${five}`}>
          {dots.slice(row * SESSION_LENGTH, (row + 1) * SESSION_LENGTH)}
        </View>
      ))}
    </View>
  )
})
