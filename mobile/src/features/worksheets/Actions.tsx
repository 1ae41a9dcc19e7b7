import { Button } from '@/components/Button'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { useTask } from '@/components/useTask'
import { printDocument, shareDocument } from '@/services/documents'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** Print and Share/Save. They wait for the file, but not for its preview. */
export function Actions({ uri, title }: { uri: string | undefined; title: string }): ReactNode {
  const { t } = useTranslation()
  const [problem, setProblem] = useState<string>()
  // One each, so that a print dialog that never answers can't block Share/Save.
  const printing = useTask()
  const sharing = useTask()
  const attempt = (action: Promise<void>, explain: (error: Error) => string): Promise<void> => {
    setProblem(undefined)
    return action.catch((error: Error) => setProblem(explain(error)))
  }
  const print = (): Promise<void> =>
    attempt(printDocument(uri!), ({ message }) => `${t('worksheets.printFailed')}\n${message}`)
  const share = (): Promise<void> => attempt(shareDocument(uri!, title), () => t('worksheets.shareFailed'))
  const style = { flexGrow: 1, maxWidth: '100%' } as const
  return (
    <>
      {problem && <Problem testID="sheet-problem">{problem}</Problem>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="worksheet-print"
          tone={uri ? 'go' : 'idle'}
          icon="print"
          label={t('worksheets.print')}
          disabled={!uri}
          style={style}
          onPress={() => printing(print)}
        />
        <Button
          testID="worksheet-share"
          tone={uri ? 'plain' : 'idle'}
          icon="share"
          label={t('worksheets.share')}
          disabled={!uri}
          style={style}
          onPress={() => sharing(share)}
        />
      </View>
    </>
  )
}
