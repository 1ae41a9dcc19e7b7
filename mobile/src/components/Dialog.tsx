import { inLanguage } from '@/services/access'
import { sizes } from '@lapis/theme'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { AppearanceContext, useAppearance } from './appearance'
import { AppText } from './AppText'
import { Button } from './Button'
import { Card } from './Card'
import { View } from './primitives'
import { useSettling } from './useSettling'

interface Props {
  title: string
  onClose: () => void
  children: ReactNode
}

const CARD_INSET = 36

export function Dialog({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const width = Math.min(look.width, sizes.dialog * look.zoom)
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-scrim"
        style={{ direction: look.direction }}
        {...inLanguage(look.language, look.direction)}
      >
        <SafeAreaView style={{ flex: 1 }}>
          <ScrollView contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
            <View className="py-4" style={{ width }}>
              <AppearanceContext value={{ ...look, width: width - CARD_INSET }}>
                <Card testID="dialog" title={title}>
                  {children}
                  <Button testID="dialog-cancel" label={t('common.cancel')} onPress={onClose} />
                </Card>
              </AppearanceContext>
            </View>
          </ScrollView>
        </SafeAreaView>
      </View>
    </Modal>
  )
}

interface EraseProps {
  warning: string
  action: string
  onConfirm: () => void
}

/** A dialog's last word before something is erased. The double tap that opened it can't also answer it. */
export function Erase({ warning, action, onConfirm }: EraseProps): ReactNode {
  const settling = useSettling(warning)
  return (
    <>
      <AppText>{warning}</AppText>
      <Button
        testID="dialog-confirm"
        tone="tried"
        icon="delete"
        label={action}
        disabled={settling}
        onPress={onConfirm}
      />
    </>
  )
}
