import { lineCount, lineHeightOf, useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { Tappable } from '@/components/Tappable'
import { italianOf } from '@/content/chunks'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { MainButton } from '@/features/session/frame/MainButton'
import { columnWidth, TILE_INSET } from '@/features/session/items/layout'
import { StateMark } from '@/features/session/items/StateMark'
import { useTranslation } from '@/i18n'
import { dealMemory, POINTS, turnCard } from '@lapis/rules'
import { sizes, spacing } from '@lapis/theme'
import { useState, type ReactNode } from 'react'
import { createStore, useStore } from 'zustand'
import { leaveGame, type GameProps } from './game'

const LINES = ['lapis.memory', 'lapis.memory.different', 'lapis.memory.pair'] as const

export function MemoryGame({ items, onScore, onEnd }: GameProps): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const [game] = useState(() => createStore(() => dealMemory(items, Math.random)))
  const { cards, turned, matched } = useStore(game)
  const found = turned.length === 0 && matched.length > 0
  const line = LINES[found ? 2 : turned.length === 2 ? 1 : 0]
  const speech = [italianOf(line)]
  const word = cards[turned.at(-1) ?? matched.at(-1) ?? -1]?.speech
  const named = word ? [word] : []
  useAutoRead(`${turned} ${matched}`, turned.length === 1 ? named : [...named, ...speech], {
    effect: found ? 'right' : undefined,
    anyway: () => named,
  })
  const turn = (card: number): void => {
    const before = game.getState()
    const after = turnCard(before, card)
    game.setState(after)
    if (after.matched.length > before.matched.length)
      onScore(POINTS.first, after.matched.length === cards.length)
  }
  // Every card has room for the longest face, so that turning one moves nothing.
  const width = columnWidth(look, 2)
  const room = width - TILE_INSET
  const side = sizes.picture.small * look.zoom
  const lines = Math.max(
    ...cards.map(({ word, pictureOnly }) => (pictureOnly ? 1 : lineCount(look, word, 'answer', false, room))),
  )
  // Syllables don't fill their lines, so a word of three lines may need a fourth.
  const spareLine = lines > 2 ? 1 : 0
  const height = (lines + spareLine) * lineHeightOf(look, 'answer') + side + spacing[3]
  return (
    <Screen
      title={t('games.memory')}
      onBack={leaveGame}
      header={<VoiceButton texts={speech} />}
      footer={<MainButton name="next" ready={matched.length === cards.length} onPress={onEnd} />}
    >
      <Guide mood={found ? 'happy' : 'calm'}>
        {/* His lines lie over one another, so that the bubble is always as high as the longest. */}
        <View className="flex-row items-center" style={{ direction: 'ltr' }}>
          {LINES.map((each) => (
            <View
              key={each}
              aria-hidden={each !== line}
              style={{ width: '100%', marginRight: '-100%', opacity: Number(each === line) }}
            >
              <AppText>{t(each)}</AppText>
            </View>
          ))}
        </View>
      </Guide>
      <View className="flex-row flex-wrap gap-2">
        {cards.map(({ word, picture, pictureOnly }, card) => {
          const paired = matched.includes(card)
          const faceUp = paired || turned.includes(card)
          return (
            <Tappable
              key={card}
              testID={`card-${card}`}
              label={faceUp ? word : t('games.hiddenCard', { number: card + 1 })}
              language={faceUp ? 'it' : undefined}
              description={paired ? t('games.pairFound') : undefined}
              tone={paired ? 'right' : faceUp ? 'plain' : 'violet'}
              style={{ width, height }}
              onPress={() => turn(card)}
            >
              {faceUp && picture && (
                <Picture picture={picture} size={pictureOnly ? height - spacing[4] : side} widest={room} />
              )}
              {faceUp && !pictureOnly && (
                <ItalianText centered room={room}>
                  {word}
                </ItalianText>
              )}
              {!faceUp && <Icon name="paw" size="large" color="white" />}
              {paired && <StateMark state="right" />}
            </Tappable>
          )
        })}
      </View>
    </Screen>
  )
}
