// React Native's layout styles on Yoga's nodes.
import { yoga } from './engines'

const { Align, BoxSizing, Direction, Display, Edge, Errata, FlexDirection, Gutter, Justify } = yoga
const { Overflow, PositionType, Wrap } = yoga

let Yoga, config, blank

export async function loadYoga() {
  Yoga = await yoga.loadYoga()
  config = Yoga.Config.create()
  // React Native keeps all of Yoga's old departures from CSS. With them a growing child can inflate its parent.
  config.setErrata(Errata.All)
  config.setPointScaleFactor(3)
  blank = createNode()
}

export function createNode() {
  return Yoga.Node.create(config)
}

const pascal = (name) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase())
const named = (setter, names) => (node, value) => node[setter](names[pascal(value)])

const SETTERS = {
  alignContent: named('setAlignContent', Align),
  alignItems: named('setAlignItems', Align),
  alignSelf: named('setAlignSelf', Align),
  boxSizing: named('setBoxSizing', BoxSizing),
  direction: named('setDirection', { ...Direction, Ltr: Direction.LTR, Rtl: Direction.RTL }),
  display: named('setDisplay', Display),
  flexDirection: named('setFlexDirection', FlexDirection),
  flexWrap: named('setFlexWrap', { ...Wrap, Nowrap: Wrap.NoWrap }),
  justifyContent: named('setJustifyContent', Justify),
  overflow: named('setOverflow', Overflow),
  position: named('setPositionType', PositionType),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
}
const SIZES =
  'width height minWidth minHeight maxWidth maxHeight aspectRatio flex flexGrow flexShrink flexBasis'
for (const name of SIZES.split(' ')) SETTERS[name] = (node, value) => node[`set${pascal(name)}`](value)

const EDGES = { Inline: 'Horizontal', Block: 'Vertical', InlineStart: 'Start', InlineEnd: 'End', '': 'All' }
for (const side of 'Top Right Bottom Left Start End Horizontal Vertical'.split(' ')) EDGES[side] = side
for (const [suffix, side] of Object.entries(EDGES)) {
  const edge = Edge[side]
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value)
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value)
  SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value)
  SETTERS[`inset${suffix}`] = (node, value) => node.setPosition(edge, value)
  if (suffix) SETTERS[suffix.toLowerCase()] = SETTERS[`inset${suffix}`]
}

/** The part of a style that layout reads, as a string that is equal when the layout is. */
export function layoutKey(style) {
  let key = ''
  for (const name in style) if (SETTERS[name]) key += `${name}:${style[name]};`
  return key
}

export function applyStyle(node, style) {
  node.copyStyle(blank)
  for (const name in style) if (style[name] != null) SETTERS[name]?.(node, style[name])
}

export const isRightToLeft = (style, inherited) =>
  style.direction === 'rtl' || (inherited && style.direction !== 'ltr')

export const { MeasureMode } = yoga
