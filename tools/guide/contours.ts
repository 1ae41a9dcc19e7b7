import svgpath from 'svgpath'

type Pair = [number, number]

/** Lottie's path: vertices, each with in and out tangents relative to it, and whether it is closed. */
export interface Contour {
  v: Pair[]
  i: Pair[]
  o: Pair[]
  c: boolean
}

const tenth = (value: number): number => Math.round(value * 10) / 10
const towards = (from: Pair, to: Pair, share: number = 1): Pair => [
  tenth((to[0] - from[0]) * share),
  tenth((to[1] - from[1]) * share),
]

/** Turns an SVG path made of M, L, Q, C and Z into one contour for each subpath. */
export function toContours(path: string): Contour[] {
  const contours: Contour[] = []
  svgpath(path)
    .abs()
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'M') contours.push({ v: [], i: [], o: [], c: false })
      const contour = contours.at(-1)!
      const from: Pair = [x, y]
      const add = (to: Pair, leaving: Pair = [0, 0], arriving: Pair = [0, 0]): void => {
        if (contour.o.length > 0) contour.o[contour.o.length - 1] = leaving
        contour.v.push([tenth(to[0]), tenth(to[1])])
        contour.i.push(arriving)
        contour.o.push([0, 0])
      }
      switch (segment[0]) {
        case 'M':
        case 'L':
          return add([segment[1], segment[2]])
        case 'Q': {
          const control: Pair = [segment[1], segment[2]]
          const to: Pair = [segment[3], segment[4]]
          return add(to, towards(from, control, 2 / 3), towards(to, control, 2 / 3))
        }
        case 'C': {
          const to: Pair = [segment[5], segment[6]]
          return add(to, towards(from, [segment[1], segment[2]]), towards(to, [segment[3], segment[4]]))
        }
        case 'Z':
          contour.c = true
          return
        default:
          throw new Error(`Draw with M, L, Q, C and Z only: found ${segment[0]} in "${path}"`)
      }
    })
  return contours
}
