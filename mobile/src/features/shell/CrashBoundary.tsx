import { Button } from '@/components/Button'
import { Message } from '@/features/guide/Message'
import { t } from 'i18next'
import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { goHome } from './GoHome'

/** Everything is saved as it happens, so a crashed screen costs only the way back Home. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  private readonly recover = (): void => {
    goHome()
    this.setState({ crashed: false })
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    const home = (
      <Button testID="crash-home" tone="go" icon="home" label={t('common.home')} onPress={this.recover} />
    )
    return <Message testID="crashed" mood="encouraging" text={t('app.crashed')} action={home} />
  }
}
