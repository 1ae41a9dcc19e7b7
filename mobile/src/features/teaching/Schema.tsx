import { isCramped, useAppearance } from '@/components/appearance'
import { Icon } from '@/components/Icon'
import { ItalianText } from '@/components/ItalianText'
import { Picture } from '@/components/Picture'
import { View } from '@/components/primitives'
import { SignShape } from '@/components/SignShape'
import { Tappable } from '@/components/Tappable'
import { useTranslation } from '@/i18n'
import { inLanguage } from '@/services/accessibility'
import { say, stopVoice, useVoice } from '@/stores/voice'
import { rowSpeech, type Lesson, type SchemaRow } from '@lapis/curriculum'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode } from 'react'

/** A row's borders and padding. */
const INSET = 28

function Row({ row, index }: { row: SchemaRow; index: number }): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const { sign, picture, termIt, testIt, example, sayIt } = row
  const speech = rowSpeech(row)
  const playing = useVoice(({ saying }) => saying === speech.join())
  const cramped = isCramped(look)
  const side = sizes.picture.normal * look.zoom
  const figureWidth = picture?.includes(' x') ? side * 1.5 : side
  const room = look.width - INSET - (cramped ? 0 : figureWidth + spacing[3])
  return (
    <Tappable
      testID={`schema-row-${index}`}
      label={`${termIt}. ${testIt} ${example.text}`}
      language="it"
      description={t('voice.listen')}
      tone={playing ? 'brandCard' : 'plain'}
      className={`gap-x-3 px-3 py-2 ${cramped ? '' : 'flex-row'}`}
      onPress={() => (playing ? stopVoice() : void say(speech))}
    >
      {sign && <SignShape sign={sign} side={side * 0.8} />}
      {picture && <Picture picture={picture} size={side} widest={figureWidth} />}
      <View className={cramped ? 'self-stretch' : 'flex-1'}>
        <View className="flex-row items-center justify-between gap-2">
          <ItalianText size="label" heavy room={room - sizes.icon.large} spoken={sayIt ?? termIt}>
            {termIt}
          </ItalianText>
          <Icon name={playing ? 'stop' : 'speaker'} color="sky-deep" />
        </View>
        <ItalianText size="body" color="muted" room={room} spoken={testIt}>
          {testIt}
        </ItalianText>
        <ItalianText size="answer" room={room} marks={example.marks} shapes spoken={example.text}>
          {example.text}
        </ItalianText>
      </View>
    </Tappable>
  )
}

/** A level's visual summary: for each term, its sign or picture, its test and an example. A row speaks when tapped. */
export function Schema({ lesson }: { lesson: Lesson }): ReactNode {
  return (
    <View testID="schema" className="gap-2" style={{ direction: 'ltr' }} {...inLanguage('it', 'ltr')}>
      {lesson.schema.map((row, index) => (
        <Row key={index} row={row} index={index} />
      ))}
    </View>
  )
}
