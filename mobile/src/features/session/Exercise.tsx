import { useAppearance } from '@/components/appearance'
import type { ScrollHandle } from '@/components/Scroll'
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
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { Bubble } from './Bubble'
import { Frame } from './Frame'
import type { Board } from './items/board'
import { Drags } from './items/Draggable'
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

/** Plays every item: sessions, reviews, the final and the games made of items. */
export function Exercise({ session, item, justResumed = false, onMove, onLeave }: Props): ReactNode {
  const look = useAppearance()
  const zones = useMemo(() => zonesFor(look), [look])
  const scroll = useRef<ScrollHandle>(null)
  const listenedTo = useRef<string>(null)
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
    <Frame
      zones={zones}
      scrollRef={scroll}
      bar={
        <TopBar
          inGame={session.kind === 'game'}
          index={index}
          done={session.outcomes.length}
          total={dealt.length}
          onLeave={onLeave}
          onWatch={watchAgain}
        />
      }
      speaker={<VoiceButton texts={script.all} onListen={() => (listenedTo.current = item.id)} />}
      bubble={<Bubble script={script} height={zones.instruction - spacing[1]} onAskHint={askHint} />}
      stage={
        <Drags board={board}>
          <Stage board={board} moment={moment} />
        </Drags>
      }
      button={
        <MainButton
          action={action}
          ready={action !== 'check' || isComplete(item, placed)}
          moment={moment}
          onPress={pressMain}
        />
      }
    />
  )
}
