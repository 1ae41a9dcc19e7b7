import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Problem } from '@/components/Field'
import { View } from '@/components/primitives'
import { useTask } from '@/components/useTask'
import { useTranslation } from '@/i18n'
import { printDocument, shareDocument, type Handout } from '@/services/documents'
import { useEffect, useRef, useState, type ReactNode } from 'react'

/** Print and Share/Save. They wait for the file, but not for its preview. */
export function Actions({ handout, title }: { handout: Handout | undefined; title: string }): ReactNode {
  const { t } = useTranslation()
  const [problem, setProblem] = useState<string>()
  // One each, so that a print dialog that never answers can't block Share/Save.
  const printing = useTask()
  const sharing = useTask()
  const [preparing, setPreparing] = useState(false)
  const printJob = useRef<AbortController>(undefined)
  useEffect(() => () => printJob.current?.abort(), [])
  const attempt = (action: Promise<void>, failure: string): Promise<void> => {
    setProblem(undefined)
    return action.catch(() => setProblem(failure))
  }
  const print = async (): Promise<void> => {
    const { signal } = (printJob.current = new AbortController())
    setPreparing(true)
    const failure = t('worksheets.printFailed')
    const explain = (refusal: string | void): void =>
      setProblem(refusal ? `${failure}\n${refusal}` : undefined)
    await attempt(printDocument(handout!, signal).then(explain), failure)
    setPreparing(false)
  }
  const share = (): Promise<void> => attempt(shareDocument(handout!, title), t('worksheets.shareFailed'))
  const style = { flexGrow: 1, maxWidth: '100%' } as const
  return (
    <>
      {problem && <Problem testID="sheet-problem">{problem}</Problem>}
      {preparing && (
        <AppText testID="sheet-printing" role="alert" color="muted" centered>
          {t('worksheets.preparing')}
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="worksheet-print"
          tone={handout ? 'go' : 'idle'}
          icon="print"
          label={t('worksheets.print')}
          disabled={!handout}
          style={style}
          onPress={() => printing(print)}
        />
        <Button
          testID="worksheet-share"
          tone={handout ? 'plain' : 'idle'}
          icon="share"
          label={t('worksheets.share')}
          disabled={!handout}
          style={style}
          onPress={() => sharing(share)}
        />
      </View>
    </>
  )
}
