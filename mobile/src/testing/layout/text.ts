// Breaks a <Text> into lines with the bundled fonts' own glyph widths and Unicode's line-breaking rules.
import { fonts } from '@lapis/theme'
import { StyleSheet } from 'react-native'
import { current } from './devices'
import { fontkit, LineBreaker } from './engines'

const FILES = {
  [fonts.standard.regular]: '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  [fonts.standard.heavy]: '@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf',
  [fonts.dyslexic.regular]: '../../../assets/fonts/OpenDyslexic-Regular.otf',
  [fonts.dyslexic.heavy]: '../../../assets/fonts/OpenDyslexic-Bold.otf',
}
const INLINE_VIEW = '\ufffc'
const SOFT_HYPHEN = '\u00ad'
const INVISIBLE = /[\n\u00ad\u200b-\u200f\u2060-\u2069]/g

const opened = new Map()

export function fontOf(family) {
  const file = FILES[family] ?? FILES[fonts.standard.regular]
  if (!opened.has(file)) opened.set(file, fontkit.openSync(require.resolve(file)))
  return opened.get(file)
}

/** The glyphs of a text, each with its advance in ems. A letter that the font lacks gets a system font's usual width. */
export function shape(text, family) {
  const font = fontOf(family)
  const visible = text.replace(INVISIBLE, '')
  const { glyphs, positions } = font.layout(visible)
  const lacking = /[\u2e80-\u9fff\uff00-\uffef]/.test(visible) ? 1 : 0.5
  return glyphs.map((glyph, at) => ({
    glyph,
    advance: glyph.id === 0 ? lacking : positions[at].xAdvance / font.unitsPerEm,
  }))
}

const shaped = new Map()

function widthOf(text, { fontFamily, fontSize, letterSpacing = 0 }) {
  const key = `${fontFamily} ${text}`
  if (!shaped.has(key)) {
    const glyphs = shape(text, fontFamily)
    shaped.set(key, { ems: glyphs.reduce((sum, { advance }) => sum + advance, 0), count: glyphs.length })
  }
  const { ems, count } = shaped.get(key)
  return ems * fontSize + count * letterSpacing
}

/** The strings and views inside a <Text>, each with the style that it inherits from the <Text>s around it. */
export function runsOf(host, layOutInline, inherited = { fontSize: 14 }) {
  const { allowFontScaling = inherited.allowFontScaling, maxFontSizeMultiplier, testID } = host.props
  const style = { ...inherited, ...StyleSheet.flatten(host.props.style), allowFontScaling }
  const scale =
    allowFontScaling === false ? 1 : Math.min(current.fontScale, maxFontSizeMultiplier || Infinity)
  const { ascent, descent, unitsPerEm } = fontOf(style.fontFamily)
  const lineHeight = style.lineHeight ?? (style.fontSize * (ascent - descent)) / unitsPerEm
  const run = (text) => ({
    text: style.textTransform === 'uppercase' ? text.toUpperCase() : text,
    style: { ...style, fontSize: style.fontSize * scale, lineHeight: lineHeight * scale },
    testID,
  })
  if (host.type === 'TextInput') return [run(host.props.value || host.props.placeholder || ' ')]
  return host.children.flatMap((child) => {
    if (child.tag === 'TEXT') return run(child.text)
    if (child.type === 'Text') return runsOf(child, layOutInline, style)
    return { ...run(INLINE_VIEW), inline: layOutInline(child) }
  })
}

const breaksFound = new Map()

function breaksOf(text) {
  if (!breaksFound.has(text)) {
    const breaker = new LineBreaker(text)
    const breaks = []
    for (let found; (found = breaker.nextBreak());) breaks.push(found.position)
    breaksFound.set(text, breaks)
  }
  return breaksFound.get(text)
}

/** The parts of the runs between two places in their joined text, with their widths. */
function slice(runs, from, to) {
  const pieces = []
  let start = 0
  for (const run of runs) {
    const text = run.text.slice(Math.max(0, from - start), Math.max(0, to - start))
    if (text) pieces.push({ ...run, text, width: run.inline?.width ?? widthOf(text, run.style) })
    start += run.text.length
  }
  return pieces
}

const total = (pieces) => pieces.reduce((sum, { width }) => sum + width, 0)

/**
 * Fills lines from the start, as both platforms do for text that is not justified.
 * A word wider than the line is cut between letters, and that line is marked `cut`.
 */
export function wrap(runs, limit) {
  const text = runs.map((run) => run.text).join('')
  const lines = []
  let line = { pieces: [], ending: [] }
  const close = (cut = false) => {
    const pieces = [...line.pieces, ...line.ending]
    const height = Math.max(...(pieces.length ? pieces : runs).map(({ style }) => style.lineHeight))
    lines.push({ pieces, width: total(pieces), height, cut })
    line = { pieces: [], ending: [] }
  }
  let from = 0
  // What follows the line's last word: spaces if the line goes on, or a hyphen if it ends there.
  let spaces = []
  for (const to of breaksOf(text)) {
    const end = from + text.slice(from, to).replace(/[ \n]+$/, '').length
    let word = slice(runs, from, end)
    const hyphenated = text[end - 1] === SOFT_HYPHEN
    const hyphen = hyphenated ? slice([{ ...word.at(-1), text: '-' }], 0, 1) : []
    const fits = (pieces) => total(pieces) <= limit + 0.01
    if (line.pieces.length && !fits([...line.pieces, ...spaces, ...word, ...hyphen])) close()
    else line.pieces.push(...spaces)
    while (!fits(word) && end - from > 1) {
      let upTo = from + 1
      while (fits(slice(runs, from, upTo + 1))) upTo++
      line.pieces = slice(runs, from, upTo)
      close(true)
      word = slice(runs, (from = upTo), end)
    }
    line.pieces.push(...word)
    line.ending = hyphen
    spaces = slice(runs, end, to)
    if (text[to - 1] === '\n') {
      close()
      spaces = []
    } else if (to === text.length) line.pieces.push(...spaces)
    from = to
  }
  if (line.pieces.length) close()
  return lines
}
