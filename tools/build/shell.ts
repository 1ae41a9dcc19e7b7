// Finishes the exported page: its policy, its first picture and what a home screen needs.
import { colors, sizes } from '@lapis/theme'
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import app from '../../mobile/app.json'
import stills from '../../mobile/assets/guide/stills.json'
import english from '../../mobile/src/i18n/locales/en.json'
import italian from '../../mobile/src/i18n/locales/it.json'
import { ROOT } from './expo'

/** React Native's styles are inline, and `blob:` and `data:` hold only what the page itself made. */
const POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "frame-src 'self' blob:",
  "object-src 'self' blob:",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ')

const ICONS = [
  { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
  { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
  { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
] as const

/** If the app has not taken the picture away by then, a script is missing or has failed. */
const PATIENCE_S = 10

const HEAD = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />
<meta name="theme-color" content="${colors.white}" />
<link rel="manifest" href="/manifest.json" />
<link rel="apple-touch-icon" href="${ICONS[2].src}" />
<style>#splash{position:fixed;inset:0;display:grid;place-items:center;place-content:center;gap:16px;background:${colors.ground}}
#splash svg{width:${sizes.guide.large}px}
#splash a{visibility:hidden;animation:late 0s ${PATIENCE_S}s forwards;padding:16px;font:bold 20px sans-serif;color:${colors.ink}}
@keyframes late{to{visibility:visible}}</style>`

/** The link needs no script. With no language loaded, it is in Italian and English. */
const SPLASH = `<div id="splash" data-testid="splash"><div aria-hidden="true">${stills.greeting}</div>
<a href="/" data-testid="splash-retry">${italian['worksheets.retry']} · <span lang="en">${english['worksheets.retry']}</span></a></div>`

export function writeManifest(site: string): void {
  for (const { src } of ICONS) copyFileSync(path.join(ROOT, 'mobile/assets/icons', src), path.join(site, src))
  const manifest = {
    id: '/',
    name: app.expo.name,
    short_name: app.expo.name,
    description: italian['app.tagline'],
    lang: 'it',
    start_url: '/',
    display: 'standalone',
    background_color: colors.ground,
    theme_color: colors.white,
    icons: ICONS,
  }
  writeFileSync(path.join(site, 'manifest.json'), JSON.stringify(manifest))
}

/** With its styles inline, the page paints Lapis without waiting for any other file. */
export function finishPage(site: string): void {
  const inline = (_link: string, file: string): string => {
    const css = readFileSync(path.join(site, file), 'utf8')
    rmSync(path.join(site, file))
    return `<style>${css}</style>`
  }
  const page = readFileSync(path.join(site, 'index.html'), 'utf8')
    .replace(/<link rel="preload"[^>]* as="style">/g, '')
    .replace(/<link rel="stylesheet" href="([^"]+)"[^>]*>/g, inline)
    .replace('</title>', (end) => end + HEAD)
    .replace('<div id="root"></div>', (root) => root + SPLASH)
  writeFileSync(path.join(site, 'index.html'), page)
}
