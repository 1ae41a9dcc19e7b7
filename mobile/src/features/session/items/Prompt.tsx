import { lineHeightOf, textWidth, useAppearance, widest, type Appearance } from '@/components/appearance'
import { Picture, pictureBox } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Sentence } from '@/components/Sentence'
import {
  answersOf,
  countGaps,
  GAP,
  lookMarks,
  promptSigns,
  promptSpeech,
  traitsOf,
  writtenOut,
  type Mark,
} from '@lapis/curriculum'
import { sizes, spacing, type TextSize } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Blank } from './Blank'
import type { Board } from './board'
import { ListenArea } from './ListenArea'
import { Slot, slotWidth } from './Slot'

/** The card's padding, on both sides together. */
const INSET = spacing[3]

/** A gap has room for any option, so that it neither moves the words around it nor gives the answer away. */
function gapWidth(look: Appearance, board: Board, size: TextSize, holdsTiles: boolean): number {
  const { item } = board
  if (holdsTiles) return slotWidth(look, item, size)
  const fillers = traitsOf(item).gaps === 'word' ? [answersOf(item).join('')] : item.options
  return Math.min(look.width - INSET, widest(look, ['n', ...fillers], size) + spacing[1])
}

function pictureSize(look: Appearance, { item, layout }: Board): number {
  const tallest = Math.min(layout.content - spacing[4], sizes.picture.large * 1.4 * look.zoom)
  const letters = item.promptIt.length
  const share = letters === 0 ? 0.9 : letters > 24 ? 0.17 : letters > 12 ? 0.22 : 0.34
  const spread = pictureBox(item.picture ?? '', 1).width
  return Math.floor(Math.min(tallest, (look.width * share * (spread > 1 && letters > 0 ? 1.4 : 1)) / spread))
}

function marksOf({ item, ended, clueMarked }: Board): Mark[] {
  const signs = ended ? promptSigns(item) : []
  const clue = clueMarked ? (item.clueMarks ?? []) : []
  return signs.length > 0 ? signs : lookMarks(item.promptIt, [...(item.look ?? []), ...clue])
}

/** The item's picture beside its words. With `holdsTiles`, its gaps are the slots that the tiles go to. */
export function Prompt({ board, holdsTiles = false }: { board: Board; holdsTiles?: boolean }): ReactNode {
  const look = useAppearance()
  const { item, ended, layout } = board
  const { picture, promptIt } = item
  const side = pictureSize(look, board)
  const besidePicture = look.width - INSET - (picture ? pictureBox(picture, side).width + spacing[2] + 1 : 0)
  const widthOf = (text: string, size: TextSize): number =>
    textWidth(look, text.replaceAll(GAP, ''), size) +
    (text.includes(GAP) ? countGaps(text) * gapWidth(look, board, size, holdsTiles) : 0)
  const stacked =
    !!picture && promptIt.split(/\s/).some((word) => widthOf(`${word} `, 'answer') > besidePicture)
  const room = stacked ? look.width - INSET : besidePicture
  const fitsOneLine = (size: TextSize): boolean =>
    !promptIt.includes('\n') &&
    widthOf(promptIt, size) + spacing[2] <= room &&
    lineHeightOf(look, size) <= layout.content - (item.groups ? sizes.button : spacing[4])
  const size = (['display', 'title'] as const).find(fitsOneLine) ?? 'answer'
  const marks = marksOf(board)
  const fillers =
    traitsOf(item).gaps === 'word' && countGaps(promptIt) === 1 ? [answersOf(item).join('')] : answersOf(item)
  const speech = promptSpeech(item)
  return (
    <>
      <ListenArea
        label={ended && promptIt.includes(GAP) ? writtenOut(item) : speech}
        marked={{ text: promptIt, marks }}
        speech={speech}
      />
      <View
        pointerEvents="box-none"
        className={`items-center justify-center gap-x-2 ${stacked ? '' : 'flex-row'}`}
      >
        {picture && <Picture picture={picture} size={side} />}
        {promptIt !== '' && (
          <Sentence
            text={promptIt}
            marks={marks}
            size={size}
            room={room}
            spoken={speech}
            renderGap={(gap, mark) =>
              holdsTiles ? (
                <Slot board={board} slot={gap} size={size} room={room} mark={mark} />
              ) : (
                <Blank
                  size={size}
                  width={Math.min(room, gapWidth(look, board, size, false))}
                  mark={mark}
                  text={ended && traitsOf(item).gaps !== 'none' ? fillers[gap] : undefined}
                />
              )
            }
          />
        )}
      </View>
    </>
  )
}
