import { lessonOf } from '@/content/chunks'
import { useTranslation } from '@/i18n'
import { dispatchForLearner, useLearner } from '@/stores/saved'
import type { Item, ItemType } from '@lapis/curriculum'
import {
  canCheck,
  currentOutcome,
  guideInSession,
  showsClueMarks,
  triedOptions,
  type Move,
  type Session,
} from '@lapis/rules'
import { useMemo, useState, type ReactNode } from 'react'
import type { BarAction } from './frame/TopBar'
import { lessonScene } from './lesson/lessonScene'
import { Player } from './Player'
import type { Scene } from './scene'
import { SchemaSheet } from './SchemaSheet'
import { demoScript, itemScript } from './script'
import { useDemo } from './useDemo'

interface Props {
  session: Session
  item: Item
  justResumed?: boolean
  onMove: (move: Move) => void
  onLeave: () => void
}

const markDemoSeen = (itemType: ItemType): void => dispatchForLearner({ type: 'demoSeen', itemType })

/** Plays every item, with its lesson and its demonstration: in sessions, reviews, the final and games. */
export function Exercise({ session, item, justResumed = false, onMove, onLeave }: Props): ReactNode {
  const { t } = useTranslation()
  const { index, dealt, lessonAt, triesOnCurrent: tries } = session
  const lesson = lessonOf(item)
  const [aside, setAside] = useState<'schema' | 'demo' | null>(null)
  const ended = currentOutcome(session) !== undefined
  const demoDue = !useLearner('demos').includes(item.type) && !ended
  const inLesson = lesson !== undefined && lessonAt !== null
  const demo = useDemo(!inLesson && (aside === 'demo' || demoDue) ? item.type : null)
  const cue = `${item.id} ${tries} ${session.help}`
  const [firstCue] = useState(cue)

  const openSchema = useMemo(
    () => ({ icon: 'schema', label: t('schema.title'), onPress: () => setAside('schema') }) as const,
    [t, setAside],
  )
  const openLesson = {
    icon: 'lesson',
    label: t('lesson.title'),
    onPress: () => {
      setAside(null)
      onMove({ type: 'lesson', at: 0 })
    },
  } as const
  const frame = {
    aside: { testID: 'schema-open', ...openSchema },
    dots: {
      label: t('home.place', { number: index + 1, total: dealt.length }),
      index,
      done: session.outcomes.length,
      total: dealt.length,
    },
  }

  const currentScene = (): Scene => {
    if (inLesson) {
      const close = (finished: boolean): void => {
        // The child's own step has shown how its type is played.
        if (finished) markDemoSeen(lesson.practice.item.type)
        onMove({ type: 'lesson', at: null })
      }
      return lessonScene(t, lesson, lessonAt, (at) => onMove({ type: 'lesson', at }), close)
    }
    if (demo) {
      const finish = (): void => {
        setAside(null)
        markDemoSeen(item.type)
      }
      const main = { name: 'skipDemo', ready: true, onPress: finish } as const
      return {
        ...frame,
        testID: 'demo',
        cue: `demo ${item.type}`,
        script: demoScript(item.type),
        stage: demo,
        main,
      }
    }
    const guide = guideInSession(session, item, justResumed)
    const script = itemScript(guide, item)
    const action = ended ? 'next' : 'check'
    return {
      ...frame,
      testID: `item-${item.id}`,
      cue,
      asked: session.help !== null,
      // A child who comes back to a hint needs the question again too.
      script: cue === firstCue ? { ...script, autoRead: script.onRequest } : script,
      ...(guide.phase === 'offering' && {
        offers: [
          { testID: 'offer-schema', ...openSchema },
          { testID: 'offer-lesson', ...openLesson },
        ],
      }),
      stage: {
        mode: 'item',
        item,
        order: dealt[index]!.order,
        placed: session.placed,
        selected: session.selected,
        tried: triedOptions(session, item),
        tries,
        ended,
        clueMarked: showsClueMarks(session),
        send: onMove,
      },
      main: {
        name: action,
        ready: ended || canCheck(session, item),
        onPress: () => onMove({ type: action }),
      },
      onTapLapis: ended ? undefined : () => onMove({ type: 'hint' }),
    }
  }

  const inGame = session.kind === 'game'
  const leave: BarAction = {
    testID: 'pause',
    icon: inGame ? 'back' : 'pause',
    label: t(inGame ? 'session.leave' : 'session.pause'),
    onPress: onLeave,
  }
  return (
    <>
      <Player scene={currentScene()} leave={leave} />
      {aside === 'schema' && lesson && (
        <SchemaSheet
          lesson={lesson}
          actions={[
            { testID: 'lesson-again', ...openLesson },
            {
              testID: 'demo-again',
              icon: 'watch',
              label: t('session.showDemo'),
              onPress: () => setAside('demo'),
            },
          ]}
          onClose={() => setAside(null)}
        />
      )}
    </>
  )
}
