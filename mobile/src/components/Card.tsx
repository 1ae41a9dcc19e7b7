import type { ReactNode } from 'react'
import { Heading } from './AppText'
import type { ViewProps } from './primitiveProps'
import { View } from './primitives'

export function Card({ title, children, ...props }: ViewProps & { title?: string }): ReactNode {
  return (
    <View className="gap-3 rounded-lg border-2 border-line bg-white p-4" {...props}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  )
}
