import { borders, colors, fonts, LINE_HEIGHT } from '@lapis/theme'
import { create, type Font } from 'fontkit'
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

export const FONT_FILES = {
  [fonts.standard.regular]: 'node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  [fonts.standard.heavy]: 'node_modules/@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf',
  [fonts.dyslexic.regular]: 'mobile/assets/fonts/OpenDyslexic-Regular.otf',
  [fonts.dyslexic.heavy]: 'mobile/assets/fonts/OpenDyslexic-Bold.otf',
}

/** A browser tints a marked word to its font's full height, which must not reach into the next line. */
function withinLine(file: string): string {
  const { ascent, descent, unitsPerEm } = create(readFileSync(file)) as Font
  const excess = (ascent - descent) / unitsPerEm - LINE_HEIGHT
  const trimmed = (units: number): string => `${(units / unitsPerEm - excess / 2) * 100}%`
  return excess > 0 ? `ascent-override:${trimmed(ascent)};descent-override:${trimmed(-descent)};` : ''
}

/**
 * The web page's fonts and the few styles that lie outside React. A view is positioned only where an absolute one
 * needs that, as each positioned element is a layer that the browser must walk through for every frame.
 */
export function writePageStyles(root: string): void {
  const folder = path.join(root, 'mobile/public/fonts')
  mkdirSync(folder, { recursive: true })
  const faces = Object.entries(FONT_FILES).map(([family, source]) => {
    const file = family + path.extname(source)
    copyFileSync(path.join(root, source), path.join(folder, file))
    return `@font-face{font-family:"${family}";src:url(/fonts/${file});${withinLine(path.join(root, source))}font-display:block}`
  })
  writeFileSync(
    path.join(folder, 'page.css'),
    `${faces.join('')}
html,body,#root{height:100%;margin:0}
html,body{overscroll-behavior:none}
body{overflow:hidden;background:${colors.ground}}
#root{display:flex}
:where(.view){display:flex;flex-direction:column;flex-shrink:0;align-items:stretch;align-content:flex-start;box-sizing:border-box;min-width:0;min-height:0;border:0 solid}
:where(.press,.view:has(>.absolute)){position:relative;z-index:0}
:where(.absolute:not(.face)~*){position:relative}
:where(.words){white-space:pre-wrap;overflow-wrap:break-word}
:where(.press){margin:0;padding:0;background:none;color:inherit;text-align:start;touch-action:manipulation;-webkit-tap-highlight-color:transparent}
.press:enabled:hover{cursor:pointer}
.press:enabled{user-select:none;-webkit-user-select:none}
.face{z-index:-1}
.press:enabled:active>.face{top:${borders.edge - borders.side * 2}px!important;border-bottom-width:${borders.side}px!important}
.hit-none,.hit-none *{pointer-events:none}
.hit-box-none{pointer-events:none}
:where(.hit-box-none)>*{pointer-events:auto}
.span{border-radius:.25em;color:${colors.ink};forced-color-adjust:none;-webkit-box-decoration-break:clone;box-decoration-break:clone}
.underlined{text-decoration:underline;text-decoration-thickness:.08em;text-underline-offset:.2em;text-decoration-skip-ink:none}
.inline-shape{position:relative}.inline-shape>svg{position:absolute;left:50%;top:50%;transform:translate(-50%,-50%)}
.viewport{overflow:hidden auto;overscroll-behavior:contain;scrollbar-width:none}
@media (forced-colors:active){.shape:not(.own-colors *) path{fill:CanvasText}.own-colors{forced-color-adjust:none}.face{border-color:ButtonText!important}[aria-pressed=true]>.face{border-color:Highlight!important}}
:focus-visible{outline:3px solid ${colors.ink};outline-offset:1px}
[tabindex="-1"]:focus-visible{outline:none}`,
  )
}
