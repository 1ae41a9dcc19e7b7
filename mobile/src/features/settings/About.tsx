import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { useTranslation } from '@/i18n'
import type { ReactNode } from 'react'

const CREDITS = [
  'Nunito: The Nunito Project Authors, SIL OFL 1.1',
  'OpenDyslexic: Abelardo Gonzalez, CC BY 3.0',
  'Fluent Emoji: Microsoft, MIT',
  'Font Awesome Free 6: Fonticons, CC BY 4.0',
  'Kokoro-82M: hexgrad, Apache 2.0',
]

export function About(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Card title={t('settings.privacy')}>
        <AppText>{t('settings.privacyText')}</AppText>
      </Card>
      <Card title={t('settings.credits')}>
        <AppText>{t('settings.creditsText')}</AppText>
        <AppText size="caption" color="muted" language="en">
          {CREDITS.join('\n')}
        </AppText>
      </Card>
    </>
  )
}
