import { inLanguage } from '@/services/accessibility'
import type { ReactNode } from 'react'
import { Modal } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppearance } from './appearance'
import { TouchRoot, View } from './primitives'

interface Props {
  label: string
  /** The colour that covers the screen below. */
  className: string
  onClose: () => void
  children: ReactNode
}

/** A window over the whole screen, which keeps the focus until it is closed. */
export function Overlay({ label, className, onClose, children }: Props): ReactNode {
  const look = useAppearance()
  const { top, bottom, left, right } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <TouchRoot>
        <View
          className={`flex-1 ${className}`}
          style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          <View
            className="flex-1"
            style={{ direction: look.direction }}
            {...inLanguage(look.language, look.direction)}
          >
            {children}
          </View>
        </View>
      </TouchRoot>
    </Modal>
  )
}
