import { View } from '@/components/primitives'
import { inLanguage, moveFocus } from '@/services/access'
import { useEffect, useRef, type ReactNode } from 'react'
import type { Board } from './items/board'
import { useDragging } from './items/dragging'
import { ITEM_VIEWS } from './items/views'

/** The content and answers zones, with an item or a demonstration in them. */
export function Stage({ board, moment }: { board: Board; moment: string }): ReactNode {
  const { item, room, demo } = board
  const { Content, Answers } = ITEM_VIEWS[item.type]
  const lifted = useDragging(({ liftedSlot }) => liftedSlot !== null && item.type === 'gapDrag')
  const start = useRef<View>(null)
  // After Check or Next, the keyboard goes on from here: to the answers while they are open, else to Next.
  useEffect(() => moveFocus(start.current), [moment])
  return (
    <View
      testID={demo ? 'demo' : `item-${item.id}`}
      style={{ direction: 'ltr' }}
      {...inLanguage('it', 'ltr')}
    >
      {demo && (
        <View className="absolute -inset-x-2 inset-y-0 rounded-lg border-2 border-dashed border-sky bg-sky-soft" />
      )}
      <View
        ref={start}
        tabIndex={-1}
        testID="zone-content"
        className="pb-1"
        style={{ minHeight: room.content, zIndex: lifted ? 2 : 0 }}
      >
        <View
          className={`grow justify-center rounded-lg px-1.5 ${demo ? '' : 'border-2 border-line bg-white'}`}
        >
          <Content key={item.id} board={board} />
        </View>
      </View>
      <View testID="zone-answers" className="justify-center" style={{ minHeight: room.answers }}>
        <Answers key={item.id} board={board} />
      </View>
    </View>
  )
}
