import { useOfflineShare } from './offlineShare'

/** Sees to it that everything is on this device. A phone app comes whole. */
export function keepOffline(): void {
  useOfflineShare.setState({ share: 1 })
}
