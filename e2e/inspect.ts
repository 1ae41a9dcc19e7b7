// These run in the page.

/**
 * The texts that stick out of the screen's sides, or out of a box that is drawn around them or hides them.
 * A scroll area starts to scroll only once a frame has measured it, so `beforeFrame` takes it that each one will.
 */
export function clippedTexts({ beforeFrame = false } = {}) {
  const clipped = []
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    // Word by word, since the space at the end of a line may hang outside.
    const boxes = [...walker.currentNode.textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange()
      range.setStart(walker.currentNode, index)
      range.setEnd(walker.currentNode, index + word.length)
      return range.getBoundingClientRect()
    })
    const words = {
      left: Math.min(...boxes.map(({ left }) => left)),
      right: Math.max(...boxes.map(({ right }) => right)),
    }
    // A worksheet's text is there for screen readers only, under its picture.
    if (words.right <= words.left || getComputedStyle(walker.currentNode.parentElement).opacity === '0')
      continue
    // A glyph's box can be taller than its line, so up and down it is the lines that are measured.
    const { top, bottom } = walker.currentNode.parentElement.getBoundingClientRect()
    let scrolls = false
    let fits = words.left >= 0 && words.right <= innerWidth
    for (let box = walker.currentNode.parentElement; box && fits; box = box.parentElement) {
      const style = getComputedStyle(box)
      scrolls ||= style.overflowY === 'auto' || (beforeFrame && box.matches('.viewport'))
      if (style.borderTopWidth === '0px' && style.overflowX === 'visible') continue
      const edges = box.getBoundingClientRect()
      fits =
        words.left >= edges.left - 1 &&
        words.right <= edges.right + 1 &&
        (scrolls || (top >= edges.top - 1 && bottom <= edges.bottom + 1))
    }
    if (!fits) clipped.push(walker.currentNode.textContent)
  }
  return clipped
}

/** Where the parts of the session's frame are. */
export function frameBoxes() {
  return [
    'pause',
    'guide',
    'zone-instruction',
    'zone-content',
    'zone-answers',
    'check',
    'next',
    'demo-skip',
    'lesson-next',
  ].flatMap((id) => {
    const box = document.querySelector(`[data-testid="${id}"]`)?.getBoundingClientRect()
    return box ? [[box.x, box.y, box.width, box.height].map(Math.round).join(' ')] : []
  })
}

/** The zones of the session's frame that hold more than they show. */
export function scrollingZones() {
  return [...document.querySelectorAll('[data-testid^="zone-"]')]
    .filter((zone) =>
      [...zone.querySelectorAll('.viewport')].some(
        (area) => area.firstChild.offsetHeight > area.parentElement.offsetHeight + 1.5,
      ),
    )
    .map((zone) => zone.dataset.testid)
}

/** The names of the controls that are smaller than 48×48. */
export function smallTargets() {
  return [...document.querySelectorAll('button, input, a, [role="button"]')]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect()
      return width > 0 && Math.min(width, height) < 47.9
    })
    .map((control) => control.getAttribute('aria-label'))
}
