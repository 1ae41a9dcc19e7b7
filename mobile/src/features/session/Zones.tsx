import type { Measurable } from '@/components/primitiveProps'
import { View } from '@/components/primitives'
import { Scroll, type ScrollHandle } from '@/components/Scroll'
import { inLanguage, moveFocus } from '@/services/accessibility'
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react'
import type { Board } from './items/board'
import { ITEM_VIEWS } from './items/views'

const ITALIAN = inLanguage('it', 'ltr')

/** Scrolls what doesn't fit, from the top again for each new `page`. */
export function ZoneScroll({ page, children }: { page: string; children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollHandle>(null)
  // This goes before the effects in which a part of the new page asks to be seen.
  useLayoutEffect(() => scroll.current?.scrollTo(0), [page])
  return (
    <Scroll ref={scroll}>
      <View key={page} className="grow justify-center px-1.5" {...ITALIAN}>
        {children}
      </View>
    </Scroll>
  )
}

/** The white card on which a question is asked. An example's is tinted, so that it isn't taken for a question. */
export function ZoneCard({ example, children }: { example: boolean; children: ReactNode }): ReactNode {
  return (
    <View className={`mx-1.5 mb-0.5 flex-1 rounded-md ${example ? 'bg-sky-soft' : 'bg-white'}`}>
      {children}
    </View>
  )
}

export function ContentZone({ board }: { board: Board }): ReactNode {
  const { item, tries, mode } = board
  const { Content, Between } = ITEM_VIEWS[item.type]
  const start = useRef<Measurable>(null)
  // After Check or Next, the keyboard goes on from here: to the answers while they are open, else to Next.
  useEffect(() => moveFocus(start.current), [item.id, tries])
  return (
    <View ref={start} tabIndex={-1} className="flex-1">
      <ZoneCard example={mode === 'demo'}>
        <ZoneScroll page={item.id}>
          <Content board={board} />
        </ZoneScroll>
      </ZoneCard>
      {Between && <Between board={board} />}
    </View>
  )
}

export function AnswersZone({ board }: { board: Board }): ReactNode {
  const { Answers } = ITEM_VIEWS[board.item.type]
  return (
    <ZoneScroll page={board.item.id}>
      <Answers board={board} />
    </ZoneScroll>
  )
}
