import { Button } from '@/components/Button'
import { Message } from '@/features/guide/Message'
import { useTranslation } from '@/i18n'
import { Component, type ReactNode } from 'react'

interface Props {
  goHome: () => void
  children: ReactNode
}

function Crashed({ onHome }: { onHome: () => void }): ReactNode {
  const { t } = useTranslation()
  const home = <Button testID="crash-home" tone="go" icon="home" label={t('common.home')} onPress={onHome} />
  return <Message testID="crashed" mood="encouraging" text={t('app.crashed')} action={home} />
}

/** Everything is saved as it happens, so a crashed screen costs only the way back Home. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  private readonly recover = (): void => {
    this.props.goHome()
    this.setState({ crashed: false })
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onHome={this.recover} /> : this.props.children
  }
}
