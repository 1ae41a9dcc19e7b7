import { borders, colors, fonts } from '@lapis/theme'
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

export const FONT_FILES = {
  [fonts.standard.regular]: 'node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  [fonts.standard.heavy]: 'node_modules/@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf',
  [fonts.dyslexic.regular]: 'mobile/assets/fonts/OpenDyslexic-Regular.otf',
  [fonts.dyslexic.heavy]: 'mobile/assets/fonts/OpenDyslexic-Bold.otf',
}

/** The web page's fonts and the few styles that lie outside React. */
export function writePageStyles(root: string): void {
  const folder = path.join(root, 'mobile/public/fonts')
  mkdirSync(folder, { recursive: true })
  const faces = Object.entries(FONT_FILES).map(([family, source]) => {
    const file = family + path.extname(source)
    copyFileSync(path.join(root, source), path.join(folder, file))
    return `@font-face{font-family:"${family}";src:url(/fonts/${file});font-display:block}`
  })
  writeFileSync(
    path.join(folder, 'page.css'),
    `${faces.join('')}
html,body,#root{height:100%;margin:0}
body{overflow:hidden;overscroll-behavior:none;background:${colors.ground}}
#root{display:flex}
:where(.view){display:flex;flex-direction:column;flex-shrink:0;align-items:stretch;align-content:flex-start;position:relative;z-index:0;box-sizing:border-box;min-width:0;min-height:0;border:0 solid}
:where(.words){position:relative;white-space:pre-wrap;overflow-wrap:break-word}
:where(.press){margin:0;padding:0;background:none;color:inherit;text-align:start;touch-action:manipulation;-webkit-tap-highlight-color:transparent}
.press:enabled:hover{cursor:pointer}
.press:enabled:active>.face{margin-top:${borders.edge - borders.side}px!important;border-bottom-width:${borders.side}px!important}
:focus-visible{outline:3px solid ${colors.ink};outline-offset:1px}
[tabindex="-1"]:focus-visible{outline:none}`,
  )
}
