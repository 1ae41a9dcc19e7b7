import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Heading } from './AppText'
import { IconButton } from './Button'
import { KeyboardAvoidingView, View } from './primitives'
import { Column, Scroll, type ScrollHandle } from './Scroll'

interface Props {
  title?: string
  onBack?: () => void
  /** Joins the header, after the title. */
  header?: ReactNode
  /** Stays pinned below what scrolls. */
  footer?: ReactNode
  scrollRef?: Ref<ScrollHandle>
  cue?: boolean
  children: ReactNode
}

export function Screen({ title, onBack, header, footer, scrollRef, cue, children }: Props): ReactNode {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
      {(title || header) && (
        <View className="border-b-2 border-line bg-white py-2">
          <Column className="min-h-12 flex-row items-center gap-3">
            {onBack && <IconButton testID="back" icon="back" label={t('common.back')} onPress={onBack} />}
            {title && (
              <View className="flex-1">
                <Heading aria-level={1}>{title}</Heading>
              </View>
            )}
            {header}
          </Column>
        </View>
      )}
      <Scroll ref={scrollRef} cue={cue} className="gap-3 py-3">
        {children}
      </Scroll>
      {footer && <Column className="gap-2 py-2">{footer}</Column>}
    </KeyboardAvoidingView>
  )
}
