import { IconButton } from '@/components/Button'
import { View } from '@/components/primitives'
import { plainText } from '@/i18n'
import { memo, type ComponentProps, type ReactNode } from 'react'
import { Dots } from './Dots'

interface Props extends ComponentProps<typeof Dots> {
  inGame: boolean
  onLeave: () => void
  onWatch: () => void
}

const Control = memo(IconButton)

/** The way out, the place in the session and the demonstration. */
export const TopBar = memo(function TopBar({ inGame, onLeave, onWatch, ...dots }: Props): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Control
        testID="pause"
        icon={inGame ? 'back' : 'pause'}
        label={plainText(inGame ? 'session.leave' : 'session.pause')}
        onPress={onLeave}
      />
      <Dots {...dots} />
      <Control testID="demo-again" icon="watch" label={plainText('session.showDemo')} onPress={onWatch} />
    </View>
  )
})
