import type { Mark } from '@lapis/curriculum'

export interface Range {
  start: number
  end: number
}

/** A stretch of a text that is drawn in one way from end to end. */
export interface Run extends Range {
  mark?: Mark
}

/** Cuts a range wherever a mark begins or ends. Where marks overlap, the shortest is the one that shows. */
export function runsOf({ start, end }: Range, marks: Mark[]): Run[] {
  const edges = marks.flatMap((mark) => [mark.start, mark.end]).filter((at) => at > start && at < end)
  const cuts = [...new Set([start, ...edges, end])].sort((a, b) => a - b)
  const shortestFirst = [...marks].sort((a, b) => a.end - a.start - (b.end - b.start))
  return cuts.slice(1).map((to, index) => {
    const from = cuts[index]!
    return { start: from, end: to, mark: shortestFirst.find((mark) => mark.start <= from && mark.end >= to) }
  })
}

/** The words of a text as the voice's timings count them: whatever stands between spaces. */
export function wordRanges(text: string): Range[] {
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({ start: index, end: index + word.length }))
}
