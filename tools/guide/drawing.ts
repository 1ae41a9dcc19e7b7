import svgpath from 'svgpath'

/** The side of the square canvas. */
export const SIZE = 240

export type Point = readonly [x: number, y: number]

/** An outline with a flat fill, a round-ended stroke, or both. */
export interface Shape {
  outline: { path: string } | { centre: Point; radii: Point }
  fill?: string
  stroke?: { colour: string; width: number }
}

/** How a part is held: degrees clockwise, a shift, and its height in per cent. */
export interface Pose {
  turn?: number
  shift?: Point
  height?: number
}

/** Evenly spaced steps away from the pose. Every track starts from the pose and returns to it. */
export interface Move {
  turn?: number[]
  rise?: number[]
  height?: number[]
}

/** Pieces that move together about a pivot, listed from back to front. */
export interface Part extends Pose {
  pivot: Point
  pieces: Piece[]
  move?: Move
  /** The heights that the part passes through while he speaks. */
  speech?: number[]
}

export type Piece = Shape | Part

export const isPart = (piece: Piece): piece is Part => 'pieces' in piece

export const fill = (colour: string, path: string): Shape => ({ outline: { path }, fill: colour })

export const line = (colour: string, width: number, path: string): Shape => ({
  outline: { path },
  stroke: { colour, width },
})

export const oval = (colour: string, x: number, y: number, rx: number, ry: number = rx): Shape => ({
  outline: { centre: [x, y], radii: [rx, ry] },
  fill: colour,
})

/** A path that was drawn about the origin, scaled, turned and set down at a point, in whole units. */
export const placed = (path: string, [x, y]: Point, scale: number = 1, turn: number = 0): string =>
  svgpath(path).scale(scale).rotate(turn).translate(x, y).round(0).toString()

const mirrorPath = (path: string): string => svgpath(path).matrix([-1, 0, 0, 1, SIZE, 0]).toString()
const mirrorPoint = ([x, y]: Point): Point => [SIZE - x, y]

/** The path together with its reflection in his centre line. */
export const paired = (path: string): string => path + mirrorPath(path)

/** The piece as it looks on his other side, with its pose and move reflected too. */
export function mirror(piece: Piece): Piece {
  if (isPart(piece)) {
    const { pivot, pieces, turn = 0, shift: [x, y] = [0, 0], move } = piece
    return {
      ...piece,
      pivot: mirrorPoint(pivot),
      pieces: pieces.map(mirror),
      turn: -turn,
      shift: [-x, y],
      move: { ...move, turn: move?.turn?.map((degrees) => -degrees) },
    }
  }
  const { outline } = piece
  return {
    ...piece,
    outline:
      'path' in outline
        ? { path: mirrorPath(outline.path) }
        : { ...outline, centre: mirrorPoint(outline.centre) },
  }
}
