// Lays out what the test renderer holds, as React Native's renderer would: one Yoga node for each native view.
import { StyleSheet } from 'react-native'
import { current } from './devices'
import { runsOf, wrap } from './text'
import { applyStyle, createNode, isRightToLeft, layoutKey, MeasureMode } from './yoga'

/** The test renderer's host views → their boxes. A box lasts as long as its view, so Yoga redoes only what changed. */
const boxes = new Map()

const SCROLL = 'RCTScrollView'
const LEAVES = new Set(['Text', 'TextInput', 'RNSVGSvgView'])
const SIDES = ['top', 'right', 'bottom', 'left']

export const isScroll = (box) => box.type === SCROLL

/** What the real component or its native side adds to the style, and the mock leaves out. */
function nativeStyle({ type, props }, parent) {
  const style = StyleSheet.flatten(props.style) ?? {}
  if (type === SCROLL) {
    const flexDirection = props.horizontal ? 'row' : 'column'
    return { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll', ...style }
  }
  if (parent?.type === SCROLL) {
    const { horizontal, contentContainerStyle } = parent.props
    return { ...(horizontal && { flexDirection: 'row' }), ...StyleSheet.flatten(contentContainerStyle) }
  }
  if (type === 'Modal' || type === 'Window') return { width: current.width, height: current.height }
  if (type !== 'RNCSafeAreaView') return style
  const padded = SIDES.filter((side) => props.edges?.[side] !== 'off')
  const padding = padded.map((side) => [
    `padding${side[0].toUpperCase()}${side.slice(1)}`,
    current.insets[side],
  ])
  return { ...style, ...Object.fromEntries(padding) }
}

/** A native stack shows only its top screen, and tabs only the active one. */
function shownChildren({ type, children }) {
  if (LEAVES.has(type)) return []
  const views = children.filter(
    ({ type, isHidden, props }) =>
      !isHidden && type !== 'RNSScreenStackHeaderConfig' && props?.activityState !== 0,
  )
  const stray = views.find(({ tag }) => tag === 'TEXT')
  if (stray) throw new Error(`"${stray.text}" is outside a <Text>, which a phone does not draw`)
  return type === 'RNSScreenStack' ? views.slice(-1) : views
}

function measureText(box, width, widthMode) {
  const oneLine = widthMode === MeasureMode.Undefined || box.type === 'TextInput'
  const all = wrap(box.runs, oneLine ? Infinity : width)
  const lines = all.slice(0, box.props.numberOfLines || undefined)
  // Text that has to wrap takes all the width that it was offered.
  const wrapped = all.length > 1 && all.length > wrap(box.runs, Infinity).length
  return {
    width: wrapped ? width : Math.ceil(Math.max(0, ...lines.map((line) => line.width)) * 3) / 3,
    height: lines.reduce((sum, line) => sum + line.height, 0),
  }
}

/** A view inside a text is laid out on its own, and then takes its place in a line like a letter. */
function layOutInline(host, pass) {
  const box = update(host, undefined, pass)
  box.node.calculateLayout(undefined, undefined)
  place(box, [])
  return box
}

function updateText(box, pass) {
  box.runs = runsOf(box.host, (host) => layOutInline(host, pass))
  const key = box.runs
    .map(({ text, style }) => [text, style.fontFamily, style.fontSize, style.lineHeight, style.letterSpacing])
    .join()
  if (key !== box.textKey) box.node.markDirty()
  box.textKey = key
}

/** Brings the boxes and Yoga's nodes in line with the views. Modals are taken out, into `pass.modals`. */
function update(host, parent, pass) {
  let box = boxes.get(host)
  if (!box) {
    box = { host, type: host.type, node: createNode(), children: [], scrolled: { x: 0, y: 0 } }
    if (host.type.startsWith('Text')) box.node.setMeasureFunc((width, mode) => measureText(box, width, mode))
    boxes.set(host, box)
  }
  if (box.props !== host.props || host.type !== 'View' || parent?.type === SCROLL) {
    box.props = host.props
    box.testID = host.props.testID
    box.style = nativeStyle(host, parent)
    const key = layoutKey(box.style)
    if (key !== box.styleKey) applyStyle(box.node, box.style)
    box.styleKey = key
  }
  box.parent = parent
  box.pass = pass
  if (host.type.startsWith('Text')) updateText(box, pass)
  const children = []
  for (const child of shownChildren(host)) {
    if (child.type === 'Modal') pass.modals.push(child)
    else children.push(update(child, box, pass))
  }
  if (children.length !== box.children.length || children.some((child, at) => child !== box.children[at])) {
    box.children.forEach(({ node }) => box.node.removeChild(node))
    children.forEach(({ node }, at) => box.node.insertChild(node, at))
    box.children = children
  }
  return box
}

function place(box, all) {
  if (box.style.display === 'none') return (box.hidden = true)
  if (box.node.hasNewLayout()) {
    const { left, top, width, height } = box.node.getComputedLayout()
    box.frame = { x: left, y: top, width, height }
    box.node.markLayoutSeen()
  }
  const { frame, parent } = box
  box.hidden = false
  box.x = (parent?.x ?? 0) + frame.x
  box.y = (parent?.y ?? 0) + frame.y
  box.width = frame.width
  box.height = frame.height
  box.rightToLeft = isRightToLeft(box.style, parent?.rightToLeft)
  all.push(box)
  for (const child of box.children) place(child, all)
}

const window = { type: 'Window', props: {}, children: [] }

/**
 * Lays out the renderer's container. `layers` holds the window and then each modal, and `all` every box in them.
 * A box's `x` and `y` are in the window, before any scrolling or transform.
 */
export function layOut(container) {
  window.children = container.children
  const pass = { modals: [] }
  const layers = [update(window, undefined, pass)]
  for (const modal of pass.modals) layers.push(update(modal, undefined, pass))
  for (const [host, box] of boxes) {
    if (box.pass === pass) continue
    box.node.free()
    boxes.delete(host)
  }
  const all = []
  for (const layer of layers) {
    layer.node.calculateLayout(undefined, undefined)
    place(layer, all)
  }
  return { layers, all }
}

export const boxOf = (host) => boxes.get(host)

/** The lines of a text's box, and where the first one starts inside it. */
export function linesOf(box) {
  const inset = (edge) => box.node.getComputedPadding(edge) + box.node.getComputedBorder(edge)
  const [left, top, right] = [0, 1, 2].map(inset)
  const width = box.width - left - right
  // Yoga rounds a box to the screen's pixels after measuring it.
  return { lines: wrap(box.runs, box.type === 'Text' ? width + 0.34 : Infinity), left, top, width }
}
