// A layout as an SVG picture: grounds, borders, the fonts' own glyphs and the app's drawings.
import { linesOf } from './boxes'
import { current } from './devices'
import { clips, paintOrder, translationOf } from './geometry'
import { fontOf, shape } from './text'

const tag = (name, attributes, inside = '') => {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined)
  return `<${name}${given.map(([key, value]) => ` ${key}="${value}"`).join('')}>${inside}</${name}>`
}

function roundedPath(x, y, width, height, radius) {
  const r = Math.max(0, Math.min(radius, width / 2, height / 2))
  const arc = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`
  const [across, down] = [width - 2 * r, height - 2 * r]
  return `M${x + r} ${y}h${across}${arc(r, r)}v${down}${arc(-r, r)}h${-across}${arc(-r, -r)}v${-down}${arc(r, -r)}z`
}

function surface({ width, height, style, node }) {
  const radius = style.borderRadius ?? style.borderTopLeftRadius ?? 0
  const outer = roundedPath(0, 0, width, height, radius)
  const ground = style.backgroundColor ? tag('path', { d: outer, fill: style.backgroundColor }) : ''
  const [left, top, right, bottom] = [0, 1, 2, 3].map((edge) => node.getComputedBorder(edge))
  if (left + top + right + bottom === 0) return ground
  const color = style.borderColor ?? style.borderBottomColor ?? style.borderTopColor ?? 'black'
  const inner = roundedPath(left, top, width - left - right, height - top - bottom, radius - left)
  if (style.borderStyle !== 'dashed')
    return ground + tag('path', { d: outer + inner, fill: color, 'fill-rule': 'evenodd' })
  const dashes = { fill: 'none', stroke: color, 'stroke-width': left, 'stroke-dasharray': 3 * left }
  return ground + tag('path', { d: inner, ...dashes })
}

function drawPiece({ text, width, style, inline }, x, top, height) {
  const { fontFamily, fontSize, letterSpacing = 0, color = 'black', backgroundColor } = style
  const { ascent, descent, unitsPerEm } = fontOf(fontFamily)
  const scale = fontSize / unitsPerEm
  const baseline = top + (height + (ascent + descent) * scale) / 2
  if (inline) return tag('g', { transform: `translate(${x} ${baseline - inline.height})` }, drawBox(inline))
  let svg = backgroundColor ? tag('rect', { x, y: top, width, height, fill: backgroundColor }) : ''
  if (style.textDecorationLine === 'underline')
    svg += tag('rect', { x, y: baseline + 2, width, height: fontSize / 14, fill: color })
  for (const { glyph, advance } of shape(text, fontFamily)) {
    const transform = `translate(${x} ${baseline}) scale(${scale} ${-scale})`
    svg += tag('path', { d: glyph.path.toSVG(), fill: color, transform })
    x += advance * fontSize + letterSpacing
  }
  return svg
}

function drawText(box) {
  const { lines, left, top, width } = linesOf(box)
  const share = { center: 0.5, right: 1 }[box.style.textAlign] ?? Number(box.style.writingDirection === 'rtl')
  let y = box.type === 'Text' ? top : (box.height - lines[0].height) / 2
  let svg = ''
  for (const line of lines.slice(0, box.props.numberOfLines || undefined)) {
    let x = left + (width - line.width) * share
    for (const piece of line.pieces) {
      svg += drawPiece(piece, x, y, line.height)
      x += piece.width
    }
    y += line.height
  }
  return svg
}

/** The props that the app gave, from before react-native-svg turned them into native ones. */
function givenProps(fiber, name, depth = 8) {
  if (!fiber || depth === 0) return undefined
  return typeof fiber.memoizedProps?.[name] === 'string'
    ? fiber.memoizedProps
    : givenProps(fiber.return, name, depth - 1)
}

function shapesOf({ type, props, children, internalInstanceHandle: fiber }) {
  const name = type.replace('RNSVG', '').toLowerCase()
  if (name === 'group' || name === 'svgview') return children.map(shapesOf).join('')
  while (fiber.type.displayName !== type.replace('RNSVG', '')) fiber = fiber.return
  // The fiber may be one render behind, and the native props never are.
  const plain = Object.entries({ ...fiber.memoizedProps, ...(props.d && { d: props.d }) }).filter(
    ([, value]) => Object(value) !== value,
  )
  const kebab = (key) => key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
  return tag(name, Object.fromEntries(plain.map(([key, value]) => [kebab(key), value])))
}

function drawSvg({ host, width, height }) {
  const { xml } = givenProps(host.internalInstanceHandle, 'xml') ?? {}
  const viewBox =
    xml?.match(/viewBox="([^"]+)"/)?.[1] ?? givenProps(host.internalInstanceHandle, 'viewBox')?.viewBox
  return tag(
    'svg',
    { width, height, viewBox },
    xml?.replace(/^.*?<svg[^>]*>|<\/svg>\s*$/gs, '') ?? shapesOf(host),
  )
}

function content(box) {
  if (box.runs) return drawText(box)
  if (box.type === 'RNSVGSvgView') return drawSvg(box)
  // Views that only a phone can draw are shown as a grey box.
  const grey = tag('rect', { width: box.width, height: box.height, fill: '#0002' })
  return /Pdf|Lottie/.test(box.type) ? grey : ''
}

let clipCount = 0

function drawBox(box) {
  const { frame, style, scrolled, width, height } = box
  const moved = translationOf(box)
  const children = paintOrder(box).map(drawBox).join('')
  let inside = content(box) + tag('g', { transform: `translate(${-scrolled.x} ${-scrolled.y})` }, children)
  if (clips(box)) {
    const id = `clip${clipCount++}`
    const outline = tag('path', { d: roundedPath(0, 0, width, height, style.borderRadius ?? 0) })
    inside = tag('clipPath', { id }, outline) + tag('g', { 'clip-path': `url(#${id})` }, inside)
  }
  const degrees = parseFloat(style.transform?.find?.(({ rotate }) => rotate)?.rotate ?? 0)
  const transform = `translate(${frame.x + moved.x} ${frame.y + moved.y}) rotate(${degrees} ${width / 2} ${height / 2})`
  return tag('g', { transform, opacity: style.opacity }, surface(box) + inside)
}

/** The system's bars are shaded. */
export function draw({ layers }) {
  const { width, height, insets } = current
  const safe = [
    insets.left,
    insets.top,
    width - insets.left - insets.right,
    height - insets.top - insets.bottom,
  ]
  const d = roundedPath(0, 0, width, height, 0) + roundedPath(...safe, 0)
  const bars = tag('path', { d, fill: '#0002', 'fill-rule': 'evenodd' })
  const picture = tag('rect', { width, height, fill: 'white' }) + layers.map(drawBox).join('') + bars
  return tag('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, picture)
}
