import { useTranslation } from '@/i18n'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { AppearanceContext, useAppearance } from './appearance'
import { AppText, Heading } from './AppText'
import { Button } from './Button'
import { Overlay } from './Overlay'
import { KeyboardAvoidingView, View } from './primitives'
import { Scroll } from './Scroll'

interface Props {
  title: string
  onClose: () => void
  /** A safe way out, which stays in view below what scrolls. Without it, Cancel does. */
  footer?: ReactNode
  children: ReactNode
}

const CARD_INSET = 36

export function Dialog({ title, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const width = Math.min(look.width, sizes.dialog * look.zoom)
  const cancel = <Button testID="dialog-cancel" label={t('common.cancel')} onPress={onClose} />
  return (
    <Overlay label={title} className="bg-scrim" onClose={onClose}>
      <KeyboardAvoidingView>
        <View className="flex-1 items-center justify-center py-4">
          <View
            testID="dialog"
            className="shrink rounded-lg border-2 border-line bg-white py-3"
            style={{ width }}
          >
            <AppearanceContext value={{ ...look, width: width - CARD_INSET }}>
              <Scroll fitsContent>
                <View className="gap-3 px-4 py-1">
                  <Heading>{title}</Heading>
                  {children}
                  {footer && cancel}
                </View>
              </Scroll>
              <View className="px-4 pb-1 pt-2">{footer ?? cancel}</View>
            </AppearanceContext>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

interface EraseProps {
  warning: string
  action: string
  onConfirm: () => void
}

/** A dialog's last word before something is erased. */
export function Erase({ warning, action, onConfirm }: EraseProps): ReactNode {
  return (
    <>
      <AppText>{warning}</AppText>
      <Button testID="dialog-confirm" tone="tried" icon="delete" label={action} onPress={onConfirm} />
    </>
  )
}
