import { useAppearance } from '@/components/appearance'
import { View } from '@/components/primitives'
import { Column, Scroll, type ScrollHandle } from '@/components/Scroll'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { dispatchForLearner, useLearner } from '@/stores/saved'
import { useSettings } from '@/stores/settings'
import { say } from '@/stores/voice'
import { spokenOptions, type Item } from '@lapis/curriculum'
import {
  currentOutcome,
  guideInSession,
  isComplete,
  play,
  triedOptions,
  type Move,
  type Session,
} from '@lapis/rules'
import { spacing } from '@lapis/theme'
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Bubble } from './Bubble'
import type { Board } from './items/board'
import { DraggingContext, newDragging } from './items/dragging'
import { MainButton, type MainAction } from './MainButton'
import { demoScript, scriptFor } from './script'
import { Stage } from './Stage'
import { TopBar } from './TopBar'
import { useDemo } from './useDemo'
import { zonesFor } from './zones'

interface Props {
  session: Session
  item: Item
  justResumed?: boolean
  onMove: (move: Move) => void
  onLeave: () => void
}

/** The one frame in which every item is played: sessions, reviews, the final and the games made of items. */
export function Exercise({ session, item, justResumed = false, onMove, onLeave }: Props): ReactNode {
  const zones = zonesFor(useAppearance())
  const scroll = useRef<ScrollHandle>(null)
  const listenedTo = useRef<string>(null)
  const [dragging] = useState(newDragging)
  const [watchingAgain, setWatchingAgain] = useState(false)
  const watchAgain = useCallback(() => setWatchingAgain(true), [])
  const demoSeen = useLearner('demos').includes(item.type)
  const ended = currentOutcome(session) !== undefined
  const demo = useDemo(watchingAgain || !(demoSeen || ended) ? item.type : null)

  const guide = guideInSession(session, item, justResumed)
  const script = demo ? demoScript(item.type) : scriptFor(guide, item)
  const action: MainAction = demo ? 'skipDemo' : ended ? 'next' : 'check'
  const moment = `${item.id} ${session.triesOnCurrent} ${action}`
  useAutoRead(moment, script.news, !demo && guide.phase === 'right' ? 'right' : undefined)
  useEffect(() => scroll.current?.scrollTo(0), [moment])

  const voice = (texts: string[]): void => {
    if (listenedTo.current === item.id || useSettings.getState().autoRead) void say(texts)
  }
  const askHint = (): void => {
    if (action !== 'check') return voice(script.news)
    onMove({ type: 'hint' })
    voice(scriptFor(guideInSession(play(session, item, { type: 'hint' }), item, false), item).news)
  }
  const pressMain = (): void => {
    if (action !== 'skipDemo') return onMove({ type: action })
    setWatchingAgain(false)
    dispatchForLearner({ type: 'demoSeen', itemType: item.type })
  }
  const { placed, held, dealt, index } = session
  const board: Board = {
    ...(demo ?? {
      item,
      order: dealt[index]!.order,
      placed,
      held,
      tried: triedOptions(session, item),
      ended,
    }),
    room: zones,
    send: onMove,
    voice: (text) => [...spokenOptions(item), ...(item.groups ?? [])].includes(text) && voice([text]),
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <View className="justify-center" style={{ height: zones.top }}>
        <Column className="flex-row items-center gap-2">
          <TopBar
            inGame={session.kind === 'game'}
            index={index}
            done={session.outcomes.length}
            total={dealt.length}
            onLeave={onLeave}
            onWatch={watchAgain}
          />
          <VoiceButton texts={script.all} onListen={() => (listenedTo.current = item.id)} />
        </Column>
      </View>
      <Scroll ref={scroll} cue>
        <View testID="zone-instruction" className="pb-1" style={{ minHeight: zones.instruction }}>
          <Bubble script={script} height={zones.instruction - spacing[1]} onAskHint={askHint} />
        </View>
        <DraggingContext value={dragging}>
          <Stage board={board} moment={moment} />
        </DraggingContext>
      </Scroll>
      <View className="justify-center" style={{ minHeight: zones.button }}>
        <Column>
          <MainButton
            action={action}
            ready={action !== 'check' || isComplete(item, placed)}
            moment={moment}
            onPress={pressMain}
          />
        </Column>
      </View>
    </GestureHandlerRootView>
  )
}
