import { AppText } from '@/components/AppText'
import { View } from '@/components/primitives'
import { Screen } from '@/components/Screen'
import type { Mood } from '@lapis/rules'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { Lapis } from './Lapis'

interface Props {
  mood: Mood
  text: string
  testID: string
  action?: ReactNode
}

/** A whole screen on which Lapis says one thing. */
export function Message({ mood, text, testID, action }: Props): ReactNode {
  return (
    <Screen footer={action}>
      <View testID={testID} className="grow items-center justify-center gap-4">
        <Lapis mood={mood} size={sizes.guide.large} />
        <AppText role="alert" size="answer" centered>
          {text}
        </AppText>
      </View>
    </Screen>
  )
}
