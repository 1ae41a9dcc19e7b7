import { memo, type ReactNode } from 'react'
import type { DrawingProps } from './Drawing'

export const Drawing = memo(function Drawing({ svg, size }: DrawingProps): ReactNode {
  return (
    <span
      aria-hidden
      style={{ display: 'flex', flexShrink: 0, width: size, height: size, pointerEvents: 'none' }}
      dangerouslySetInnerHTML={{ __html: svg.replace('<svg', '<svg width="100%" height="100%"') }}
    />
  )
})
