import { View } from '@/components/primitives'
import { Column, Scroll, type ScrollHandle } from '@/components/Scroll'
import { createContext, memo, useContext, useState, type ReactNode, type Ref } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { DraggingContext, newDragging } from './items/dragging'
import type { Zones } from './zones'

type Parts = Record<'bar' | 'speaker' | 'bubble' | 'stage' | 'button', ReactNode>

interface Props {
  zones: Zones
  scrollRef: Ref<ScrollHandle>
}

const PartsContext = createContext<Parts | null>(null)
const Part = ({ name }: { name: keyof Parts }): ReactNode => useContext(PartsContext)![name]

const Skeleton = memo(function Skeleton({ zones, scrollRef }: Props): ReactNode {
  const [dragging] = useState(newDragging)
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <View className="justify-center" style={{ height: zones.top }}>
        <Column className="flex-row items-center gap-2">
          <Part name="bar" />
          <Part name="speaker" />
        </Column>
      </View>
      <Scroll ref={scrollRef} cue>
        <View testID="zone-instruction" className="pb-1" style={{ minHeight: zones.instruction }}>
          <Part name="bubble" />
        </View>
        <DraggingContext value={dragging}>
          <Part name="stage" />
        </DraggingContext>
      </Scroll>
      <View className="justify-center" style={{ minHeight: zones.button }}>
        <Column>
          <Part name="button" />
        </Column>
      </View>
    </GestureHandlerRootView>
  )
})

/** Holds each part of an exercise in its zone. The parts reach it by context, so a move renders none of the frame. */
export function Frame({ zones, scrollRef, ...parts }: Props & Parts): ReactNode {
  return (
    <PartsContext value={parts}>
      <Skeleton zones={zones} scrollRef={scrollRef} />
    </PartsContext>
  )
}
