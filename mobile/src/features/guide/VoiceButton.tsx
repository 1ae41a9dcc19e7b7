import { Button, IconButton } from '@/components/Button'
import type { ViewStyle } from '@/components/primitiveProps'
import { useTranslation } from '@/i18n'
import { stopVoice, isOutdated, say, useVoice } from '@/stores/voice'
import type { ReactNode } from 'react'

interface Props {
  /** Italian texts, in the order they are said. */
  texts: string[]
  /** A wide button with its name on it. It stops only its own texts, where the small one stops any. */
  wide?: boolean
  onListen?: () => void
  style?: ViewStyle
}

const LOOKS = {
  ready: { icon: 'speaker', label: 'voice.listen' },
  playing: { icon: 'stop', label: 'voice.stop' },
  muted: { icon: 'muted', label: 'voice.muted' },
} as const

export function VoiceButton({ texts, wide, onListen, style }: Props): ReactNode {
  const { t } = useTranslation()
  const state = useVoice(({ saying, failed }) => {
    if (wide ? saying === texts.join() : saying !== null) return 'playing'
    return failed ? 'muted' : 'ready'
  })
  const onPress = (): void => {
    onListen?.()
    if (state === 'playing' && !isOutdated()) stopVoice()
    else void say(texts)
  }
  const { icon, label } = LOOKS[state]
  const Speaker = wide ? Button : IconButton
  const named =
    wide && state === 'muted' ? { label: t('voice.listen'), description: t(label) } : { label: t(label) }
  return (
    <Speaker
      testID={wide ? 'listen' : 'speaker'}
      tone="brand"
      icon={icon}
      onPress={onPress}
      {...named}
      {...(style && { style })}
    />
  )
}
