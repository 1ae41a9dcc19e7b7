import { playerLevelFor, pointsFor, starsFor } from '..'

test('five first tries earn 3 stars, three or four 2, one or two 1, and none 0', () => {
  expect([0, 1, 2, 3, 4, 5].map(starsFor)).toEqual([0, 1, 1, 2, 2, 3])
})

test('a first try pays 10, a second 5 and a shown answer nothing', () => {
  expect([['first'], ['second'], ['shown'], ['first', 'second', 'first']].map(pointsFor)).toEqual([
    10, 5, 0, 25,
  ])
})

test('the player level rises every 200 points', () => {
  expect([0, 195, 200, 395, 400].map(playerLevelFor)).toEqual([1, 1, 2, 2, 3])
})
