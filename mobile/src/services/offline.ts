import type { SavingPlan } from './offlineMessages'
import { useOfflineStatus } from './offlineStatus'

/** Sees to it that everything is on this device. A phone app comes whole. */
export function keepOffline(): void {
  useOfflineStatus.setState({ stage: 'complete' }, true)
}

/** Names what the child will need first. */
export const saveFirst: (need: Omit<SavingPlan, 'everything'>) => void = () => {}

/** A grown-up asks for the other grades too. */
export function saveTheRest(): void {}
