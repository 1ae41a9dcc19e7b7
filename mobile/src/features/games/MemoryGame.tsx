import { useAppearance } from '@/components/appearance'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { Tappable } from '@/components/Tappable'
import { italianOf } from '@/content/packs'
import { Guide } from '@/features/guide/Guide'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { columnWidth } from '@/features/session/items/layout'
import { Mark } from '@/features/session/items/Tile'
import { MainButton } from '@/features/session/MainButton'
import { dealMemory, POINTS, turnCard } from '@lapis/rules'
import { sizes } from '@lapis/theme'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { createStore, useStore } from 'zustand'
import { leaveGame, type GameProps } from './game'

const CARD_HEIGHT = 76

export function MemoryGame({ items, onScore, onEnd }: GameProps): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const [game] = useState(() => createStore(() => dealMemory(items, Math.random)))
  const { cards, turned, matched } = useStore(game)
  const found = turned.length === 0 && matched.length > 0
  const line = `lapis.memory${found ? '.pair' : turned.length === 2 ? '.different' : ''}`
  const speech = [italianOf(line)]
  useAutoRead(line, turned.length === 1 ? [] : speech, found ? 'right' : undefined)
  const turn = (card: number): void => {
    const before = game.getState()
    const after = turnCard(before, card)
    game.setState(after)
    if (after.matched.length > before.matched.length)
      onScore(POINTS.first, after.matched.length === cards.length)
  }
  const finished = matched.length === cards.length
  return (
    <Screen
      cue
      title={t('games.memory')}
      onBack={leaveGame}
      header={<VoiceButton texts={speech} />}
      footer={<MainButton action="next" ready={finished} moment={String(finished)} onPress={onEnd} />}
    >
      <Guide mood={found ? 'happy' : 'calm'}>
        <AppText>{t(line)}</AppText>
      </Guide>
      <View className="grow flex-row flex-wrap content-center gap-2">
        {cards.map(({ word, picture }, card) => {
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
              style={{ width: columnWidth(look, 2), minHeight: CARD_HEIGHT * look.textScale }}
              onPress={() => turn(card)}
            >
              {faceUp && picture && <Picture picture={picture} size={sizes.picture.small * look.zoom} />}
              {faceUp ? (
                <ItalianText centered>{word}</ItalianText>
              ) : (
                <Icon name="paw" size="large" color="white" />
              )}
              {paired && <Mark state="right" />}
            </Tappable>
          )
        })}
      </View>
    </Screen>
  )
}
