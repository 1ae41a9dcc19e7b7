import { useSettings } from '@/stores/settings'
import { useVoice } from '@/stores/voice'
import { wordRanges, type Range } from './textRuns'

/**
 * The part of `text` that the voice is saying, while it says `spoken`. That is one word, or all of the text when
 * animations are off or the voice says other words than those shown.
 */
export function useReading(text: string, spoken: string | undefined): Range | undefined {
  const word = useVoice(({ reading }) => {
    if (!reading || reading.text !== spoken) return undefined
    return useSettings.getState().animations ? reading.word : null
  })
  if (word === undefined) return undefined
  const words = wordRanges(text)
  const wordForWord = word !== null && words.length === wordRanges(spoken!).length
  return wordForWord ? words[word] : { start: 0, end: text.length }
}
