import { toContours } from './contours'

test('tangents are relative to their vertex', () => {
  expect(toContours('M10 10C12 20 30 25 40 10Q55 10 55 40Z')).toEqual([
    {
      v: [
        [10, 10],
        [40, 10],
        [55, 40],
      ],
      i: [
        [0, 0],
        [-10, 15],
        [0, -20],
      ],
      o: [
        [2, 10],
        [10, 0],
        [0, 0],
      ],
      c: true,
    },
  ])
})

test('each subpath is its own contour', () => {
  expect(toContours('M0 0L1 1ZM5 5L6 6').map(({ v, c }) => [v[0], c])).toEqual([
    [[0, 0], true],
    [[5, 5], false],
  ])
})

test('a command that it cannot convert is refused', () => {
  expect(() => toContours('M0 0A5 5 0 0 1 9 9')).toThrow('found A')
})
