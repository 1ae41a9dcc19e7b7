import type { Sign } from '@lapis/curriculum'
import { signs } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Shape, View } from './primitives'

const BOX: [number, number] = [24, 24]

export function SignShape({ sign, side }: { sign: Sign; side: number }): ReactNode {
  return <Shape box={BOX} path={signs[sign].path} color={signs[sign].color} side={side} />
}

/** A sign on the top corner of the word or tile that holds it. It takes no room, so nothing moves when it appears. */
export function SignBadge({ sign, side }: { sign: Sign; side: number }): ReactNode {
  return (
    <View
      testID={`sign-${sign}`}
      pointerEvents="none"
      className="absolute"
      style={{ top: -side / 2.2, left: -side / 4 }}
    >
      <SignShape sign={sign} side={side} />
    </View>
  )
}
