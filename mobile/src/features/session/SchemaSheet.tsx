import { Button } from '@/components/Button'
import { Overlay } from '@/components/Overlay'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import { useAutoRead } from '@/features/guide/useAutoRead'
import { VoiceButton } from '@/features/guide/VoiceButton'
import { Schema } from '@/features/teaching/Schema'
import { useTranslation } from '@/i18n'
import { stopVoice } from '@/stores/voice'
import { rowSpeech, type Lesson } from '@lapis/curriculum'
import { useEffect, type ReactNode } from 'react'
import type { BarAction } from './frame/TopBar'

interface Props {
  lesson: Lesson
  /** Other kinds of help, offered under the schema. */
  actions: BarAction[]
  onClose: () => void
}

/** The schema over a question, which waits below with its answer as it was. */
export function SchemaSheet({ lesson, actions, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const speech = lesson.schema.flatMap(rowSpeech)
  useAutoRead('schema', speech)
  useEffect(() => stopVoice, [])
  return (
    <Overlay label={t('schema.title')} className="bg-ground" onClose={onClose}>
      <Screen
        title={t('schema.title')}
        header={<VoiceButton texts={speech} />}
        footer={
          <Button testID="schema-close" tone="go" icon="play" label={t('schema.close')} onPress={onClose} />
        }
      >
        <Schema lesson={lesson} />
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.testID} style={{ flexGrow: 1, maxWidth: '100%' }} {...action} />
          ))}
        </View>
      </Screen>
    </Overlay>
  )
}
