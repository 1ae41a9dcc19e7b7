import { useAppearance } from '@/components/appearance'
import { useTranslation } from '@/i18n'
import { drawPages, type DrawnPage } from '@/services/pdf.web'
import { borders, colors, spacing } from '@lapis/theme'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import type { PagesProps } from './Pages'

/** A page has twice the screen's pixels, to stay sharp when pinched open, up to this width. */
const MOST_PIXELS = 1600

function Page({ page: { canvas, text }, name }: { page: DrawnPage; name: string }): ReactNode {
  return (
    // A page takes the focus so that the keyboard can scroll it.
    <section
      tabIndex={0}
      aria-label={name}
      style={{
        position: 'relative',
        border: `${borders.side}px solid ${colors.line}`,
        marginBottom: spacing[3],
      }}
    >
      <div aria-hidden ref={(holder) => holder?.replaceChildren(canvas)} />
      <p
        lang="it"
        dir="ltr"
        style={{ position: 'absolute', inset: 0, margin: 0, overflow: 'hidden', opacity: 0 }}
      >
        {text}
      </p>
    </section>
  )
}

export function Pages({ uri, onShown, onFailed }: PagesProps): ReactNode {
  const { t } = useTranslation()
  const { width } = useAppearance()
  const pixels = Math.round(Math.min(MOST_PIXELS, width * devicePixelRatio * 2))
  const [pages, setPages] = useState<DrawnPage[]>([])
  const settle = useEffectEvent((drawn?: DrawnPage[]) => {
    setPages(drawn ?? [])
    if (drawn) onShown()
    else onFailed()
  })
  useEffect(() => {
    let wanted = true
    drawPages(uri, pixels).then(
      (drawn) => wanted && settle(drawn),
      () => wanted && settle(),
    )
    return () => void (wanted = false)
  }, [uri, pixels])
  return pages.map((page, index) => (
    <Page
      key={index}
      page={page}
      name={`${t('worksheets.preview')}, ${t('common.outOf', { done: index + 1, total: pages.length })}`}
    />
  ))
}
