// Where boxes are on the screen, and which of them a finger would touch.
import { isScroll } from './boxes'

export function ancestors(box) {
  const found = []
  for (let above = box.parent; above; above = above.parent) found.push(above)
  return found
}

export function descendants(box, found = []) {
  for (const child of box.children) {
    if (child.hidden) continue
    found.push(child)
    descendants(child, found)
  }
  return found
}

export const isWithin = (box, outer) => box === outer || (!!box?.parent && isWithin(box.parent, outer))

const UNMOVED = { x: 0, y: 0 }

export function translationOf({ style: { transform } }) {
  if (!Array.isArray(transform)) return UNMOVED
  const moved = { ...UNMOVED }
  for (const { translateX, translateY } of transform) {
    moved.x += Number(translateX) || 0
    moved.y += Number(translateY) || 0
  }
  return moved
}

/** A box in the window, after scrolling and translation. */
export function rectOf(box) {
  const rect = { x: box.x, y: box.y, width: box.width, height: box.height }
  for (let at = box; at; at = at.parent) {
    const moved = translationOf(at)
    rect.x += moved.x - (at.parent?.scrolled.x ?? 0)
    rect.y += moved.y - (at.parent?.scrolled.y ?? 0)
  }
  return rect
}

export const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 })

export const contains = (rect, { x, y }) =>
  x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height

/** How far a scroll view can scroll. */
export function scrollRange({ width, height, props, children: [content] }) {
  return props.horizontal
    ? { x: Math.max(0, content.width - width), y: 0 }
    : { x: 0, y: Math.max(0, content.height - height) }
}

export function setScroll(box, offset) {
  const range = scrollRange(box)
  const within = (axis) => Math.max(0, Math.min(range[axis], offset[axis] ?? box.scrolled[axis]))
  box.scrolled = { x: within('x'), y: within('y') }
}

/** Scrolls whatever holds a box until the box is as near the middle as it gets. Returns a way back. */
export function scrollIntoView(box) {
  const scrolls = ancestors(box).filter((above) => isScroll(above) && above.props.scrollEnabled !== false)
  const before = scrolls.map(({ scrolled }) => scrolled)
  for (const scroll of scrolls) {
    const [target, middle] = [box, scroll].map((each) => centreOf(rectOf(each)))
    const { x, y } = scroll.scrolled
    setScroll(scroll, { x: x + target.x - middle.x, y: y + target.y - middle.y })
  }
  return () => scrolls.forEach((scroll, at) => (scroll.scrolled = before[at]))
}

export const clips = ({ style }) => style.overflow === 'hidden' || style.overflow === 'scroll'

/** From the back to the front. */
export const paintOrder = ({ children }) =>
  children.filter(({ hidden }) => !hidden).sort((a, b) => (a.style.zIndex ?? 0) - (b.style.zIndex ?? 0))

/** The frontmost box at a point, by the rules of `pointerEvents`. */
export function hitTest(box, point) {
  const events = box.props.pointerEvents ?? box.style.pointerEvents
  const moved = translationOf(box)
  const at = { x: point.x - moved.x, y: point.y - moved.y }
  const inside = contains(box, at)
  if (events === 'none' || (!inside && clips(box))) return undefined
  if (events !== 'box-only') {
    const inContent = { x: at.x + box.scrolled.x, y: at.y + box.scrolled.y }
    for (const child of paintOrder(box).reverse()) {
      const hit = hitTest(child, inContent)
      if (hit) return hit
    }
  }
  return inside && events !== 'box-none' ? box : undefined
}
