import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog } from '@/components/Dialog'
import { Problem } from '@/components/Field'
import { withSystemSheet } from '@/features/gate/useAutoLock'
import { useStoragePromise } from '@/features/profiles/useStoragePromise'
import { useTranslation } from '@/i18n'
import { localDate } from '@/services/clock'
import { pickFile, saveFile } from '@/services/copyFile'
import { dispatch, dispatchForLearner, useSaved } from '@/stores/saved'
import { MAX_COPY_BYTES, readCopy, writeCopy, type Child, type Copy, type CopyProblem } from '@lapis/rules'
import { useState, type ReactNode } from 'react'
import { RestoreChoice } from './RestoreChoice'

type Outcome = Copy | { problem: CopyProblem | 'failed' | 'incomplete' } | { restored: Child[] } | null

async function saveCopy(): Promise<Outcome> {
  const today = localDate(new Date())
  await withSystemSheet(() => saveFile(`lapis-${today}.json`, writeCopy(useSaved.getState().saved, today)))
  return null
}

async function openCopy(): Promise<Outcome> {
  const file = await withSystemSheet(pickFile)
  if (!file) return null
  return file.size > MAX_COPY_BYTES ? { problem: 'tooLarge' } : readCopy(await file.text())
}

export function CopyCard(): ReactNode {
  const { t } = useTranslation()
  const promised = useStoragePromise({ ask: true })
  const { saved, unread, newerData } = useSaved()
  const [outcome, setOutcome] = useState<Outcome>(null)
  const run = (task: () => Promise<Outcome>): void => {
    // A copy would lack what can't be read, and a restore might replace it without asking.
    if (unread || newerData) setOutcome({ problem: 'incomplete' })
    else task().then(setOutcome, () => setOutcome({ problem: 'failed' }))
  }
  const restore = (children: Child[]): void => {
    dispatch({ type: 'childrenRestored', children })
    dispatchForLearner({ type: 'dayOpened' })
    setOutcome({ restored: children })
  }
  return (
    <Card title={t('copy.title')}>
      <AppText>{t('copy.text')}</AppText>
      {saved.profiles.length > 0 && (
        <Button testID="copy-save" icon="share" label={t('copy.save')} onPress={() => run(saveCopy)} />
      )}
      <Button testID="copy-restore" icon="again" label={t('copy.restore')} onPress={() => run(openCopy)} />
      {outcome && 'restored' in outcome && (
        <AppText testID="copy-restored" role="alert" heavy>
          {t('copy.restored', { names: outcome.restored.map(({ profile }) => profile.name).join(', ') })}
        </AppText>
      )}
      {!promised && (
        <AppText testID="storage-unpromised" color="muted">
          {`${t('storage.unpromised')} ${t('storage.install')} ${t('storage.carryOver')}`}
        </AppText>
      )}
      {outcome && !('restored' in outcome) && (
        <Dialog
          title={t('problem' in outcome ? 'copy.title' : 'copy.restore')}
          onClose={() => setOutcome(null)}
        >
          {'problem' in outcome ? (
            <Problem testID="copy-problem">{`${t(`copy.${outcome.problem}`)} ${t('copy.unchanged')}`}</Problem>
          ) : (
            <RestoreChoice copy={outcome} onRestore={restore} />
          )}
        </Dialog>
      )}
    </Card>
  )
}
