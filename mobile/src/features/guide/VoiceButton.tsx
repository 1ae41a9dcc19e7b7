import { Button, IconButton } from '@/components/Button'
import { plainText } from '@/i18n'
import { hush, isOutdated, say, useVoice } from '@/stores/voice'
import type { ReactNode } from 'react'

interface Props {
  /** Italian texts, in the order they are said. */
  texts: string[]
  /** A wide button with its name on it. It stops only its own texts, where the small one stops any. */
  wide?: boolean
  onListen?: () => void
}

const LOOKS = {
  ready: { icon: 'speaker', label: 'voice.listen' },
  playing: { icon: 'stop', label: 'voice.stop' },
  muted: { icon: 'muted', label: 'voice.muted' },
} as const

export function VoiceButton({ texts, wide, onListen }: Props): ReactNode {
  const state = useVoice(({ saying, failed }) => {
    if (wide ? saying === texts.join() : saying !== null) return 'playing'
    return failed ? 'muted' : 'ready'
  })
  const onPress = (): void => {
    onListen?.()
    if (state === 'playing' && !isOutdated()) hush()
    else void say(texts)
  }
  const { icon, label } = LOOKS[state]
  const Control = wide ? Button : IconButton
  const named =
    wide && state === 'muted'
      ? { label: plainText('voice.listen'), description: plainText(label) }
      : { label: plainText(label) }
  return (
    <Control testID={wide ? 'listen' : 'speaker'} tone="brand" icon={icon} onPress={onPress} {...named} />
  )
}
