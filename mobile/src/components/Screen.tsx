import { useTranslation } from '@/i18n'
import { sizes, spacing } from '@lapis/theme'
import type { ReactNode, Ref } from 'react'
import { lineCount, lineHeightOf, useAppearance } from './appearance'
import { Heading } from './AppText'
import { IconButton } from './Button'
import { KeyboardAvoidingView, View } from './primitives'
import { Column, Scroll, type ScrollHandle } from './Scroll'

interface Props {
  title?: string
  onBack?: () => void
  /** Joins the header, after the title. */
  header?: ReactNode
  /** Stays pinned between the header and what scrolls. */
  toolbar?: ReactNode
  /** Stays pinned below what scrolls. */
  footer?: ReactNode
  scrollRef?: Ref<ScrollHandle>
  onScroll?: (offset: number) => void
  children: ReactNode
}

/** The most of the screen's height that the pinned parts may take. */
const MOST = { title: 0.17, footer: 0.4 }

export function Screen({
  title,
  onBack,
  header,
  toolbar,
  footer,
  scrollRef,
  onScroll,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const look = useAppearance()
  const titleWidth =
    look.width - [onBack, header].filter(Boolean).length * (sizes.target * look.zoom + spacing[3])
  const titleHeight = lineCount(look, title ?? '', 'answer', true, titleWidth) * lineHeightOf(look, 'answer')
  // A title in very large text would leave no room for the rest, so it scrolls with it.
  const pinned = titleHeight <= look.height * MOST.title
  const heading = title && <Heading aria-level={1}>{title}</Heading>
  return (
    <KeyboardAvoidingView>
      {((pinned && title) || onBack || header) && (
        <View className="border-b-2 border-line bg-white py-2">
          <Column className="min-h-12 flex-row items-center gap-3">
            {onBack && <IconButton testID="back" icon="back" label={t('common.back')} onPress={onBack} />}
            {title && <View className="flex-1">{pinned && heading}</View>}
            {header}
          </Column>
        </View>
      )}
      {toolbar && <Column className="py-2">{toolbar}</Column>}
      <Scroll ref={scrollRef} onScroll={onScroll}>
        <Column className="grow gap-3 py-3">
          {!pinned && heading}
          {children}
        </Column>
      </Scroll>
      {footer && (
        <View style={{ maxHeight: look.height * MOST.footer }}>
          <Scroll fitsContent>
            <Column className="gap-2 py-2">{footer}</Column>
          </Scroll>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}
