import { AppearanceContext, useAppearance } from '@/components/appearance'
import { LapisButton } from '@/features/guide/Lapis'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { useTranslation } from '@/i18n'
import { useSettings } from '@/stores/settings'
import { say } from '@/stores/voice'
import { spokenOptions } from '@lapis/curriculum'
import { useMemo, useState, type ReactNode } from 'react'
import { DragLayer } from './drag/DragLayer'
import { Bubble } from './frame/Bubble'
import { Frame } from './frame/Frame'
import { frameLayout } from './frame/layout'
import { MainButton } from './frame/MainButton'
import { Offers } from './frame/Offers'
import { TopBar, type BarAction } from './frame/TopBar'
import type { Board, BoardState } from './items/board'
import { StepPicture, Whiteboard } from './lesson/Whiteboard'
import type { Scene } from './scene'
import { AnswersZone, ContentZone } from './Zones'

/** Draws a scene in the one frame, and gives it its voice. */
export function Player({ scene, leave }: { scene: Scene; leave: BarAction }): ReactNode {
  const { t } = useTranslation()
  const outer = useAppearance()
  const layout = useMemo(() => frameLayout(outer), [outer])
  const look = useMemo(() => ({ ...outer, width: layout.width }), [outer, layout])
  const { script, stage, cue } = scene

  // With auto-read off, a child who presses the speaker hears the tiles and the help of that item too.
  const [listenedTo, setListenedTo] = useState<string>()
  const listening = listenedTo === scene.testID
  useAutoRead(cue, script.autoRead, {
    effect: script.effect,
    anyway: () => (scene.asked && listening ? script.autoRead : (script.mustHear ?? [])),
  })
  const boardOf = (state: BoardState): Board => ({
    ...state,
    layout,
    speak: (text, always = state.item.pictures?.[text] !== undefined) => {
      const hasClip = [...spokenOptions(state.item), ...(state.item.groups ?? [])].includes(text)
      if (hasClip && (always || listening || useSettings.getState().autoRead)) void say([text])
    },
  })

  const lapis = (
    <LapisButton
      mood={script.mood}
      size={layout.lapis}
      label={t(scene.onTapLapis ? 'session.askHint' : 'voice.listen')}
      onPress={scene.onTapLapis ?? (() => void say(script.autoRead))}
    />
  )
  const zones =
    'lesson' in stage
      ? {
          content: <StepPicture {...stage} layout={layout} />,
          answers: <Whiteboard {...stage} layout={layout} />,
        }
      : { content: <ContentZone board={boardOf(stage)} />, answers: <AnswersZone board={boardOf(stage)} /> }
  return (
    <AppearanceContext value={look}>
      <DragLayer>
        <Frame
          testID={scene.testID}
          layout={layout}
          bar={
            <TopBar
              leave={leave}
              lapis={layout.lapisInBar && lapis}
              dots={scene.dots}
              aside={scene.aside}
              speaker={<VoiceButton texts={script.onRequest} onListen={() => setListenedTo(scene.testID)} />}
            />
          }
          bubble={
            <Bubble script={script} layout={layout} lapis={!layout.lapisInBar && lapis}>
              {scene.offers && <Offers offers={scene.offers} />}
            </Bubble>
          }
          {...zones}
          button={<MainButton {...scene.main} room={layout.button} />}
        />
      </DragLayer>
    </AppearanceContext>
  )
}
