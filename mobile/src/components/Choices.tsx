import type { ReactNode } from 'react'
import { AppText } from './AppText'
import { View } from './primitives'
import { Tappable } from './Tappable'

interface Choice<T> {
  value: T
  text: string
  /** Its name for screen readers, where the text alone would not do. */
  label?: string
  language?: string
  testID?: string
}

interface Props<T> {
  label: string
  choices: Choice<T>[]
  value: T
  onChoose: (value: T) => void
}

/** A wrapping row of chips, of which one is chosen. */
export function Choices<T>({ label, choices, value, onChoose }: Props<T>): ReactNode {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {choices.map((choice) => (
        <Tappable
          key={String(choice.value)}
          testID={choice.testID}
          label={choice.label ?? choice.text}
          language={choice.language}
          chosen={choice.value === value}
          tone={choice.value === value ? 'brand' : 'plain'}
          className="px-2"
          style={{ flexGrow: 1, maxWidth: '100%' }}
          onPress={() => onChoose(choice.value)}
        >
          <AppText size="label" heavy centered language={choice.language}>
            {choice.text}
          </AppText>
        </Tappable>
      ))}
    </View>
  )
}
