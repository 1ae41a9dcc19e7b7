import { TOPICS } from '@/content/catalog'
import { planTitle } from '@/features/launch/titles'
import { activeLearner } from '@/stores/saved'
import { box, finishSession, installWith, restart, tap, textOf } from '@/testing/app'
import { descendants } from '@/testing/layout/geometry'
import { settle } from '@/testing/layout/native'
import { seeded } from '@lapis/rules'
import { tones } from '@lapis/theme'
import { t } from 'i18next'

const DAYS = 4
const LEVELS_A_DAY = 2

/** Presses the one green button on the screen, and gives its test ID. */
async function tapGreen() {
  const buttons = descendants(settle().layers.at(-1)).filter(
    ({ testID, children }) =>
      testID && children[0]?.style.backgroundColor === tones.go.face && children[0].style.borderWidth,
  )
  expect(buttons.map(({ testID }) => testID)).toHaveLength(1)
  await tap(buttons[0].testID)
  return buttons[0].testID
}

/** Presses only green for some days, and gives what was played each day. */
async function followGreen(outcome) {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  await installWith()
  const days = []
  for (let day = 0; day < DAYS; day++) {
    const played = []
    let promised = textOf('home-next')
    while (played.filter((title) => title !== 'Warm-up').length < LEVELS_A_DAY) {
      // A card or the map may lie between.
      for (let presses = 0; presses < 2 && !box('pause'); presses++) await tapGreen()
      const { session } = activeLearner()
      expect(planTitle(t, session)).toBe(promised)
      played.push(promised + (box('lesson') ? ', lesson' : ''))
      if (box('lesson')) await tap('lesson-skip')
      await finishSession(outcome)
      promised = textOf('result-next-step')
    }
    await restart()
    expect(textOf('home-next')).toBe(promised)
    days.push(played)
    jest.setSystemTime(Date.now() + 86_400_000)
    await restart()
  }
  return days
}

const title = (index, level) => planTitle(t, { kind: 'topic', topicId: TOPICS[index].id, level })

test('a child who knows everything is led through each level in turn, with warm-ups', async () => {
  const played = (await followGreen('first')).flat()
  const levels = [0, 1, 2].flatMap((index) => [1, 2, 3].map((level) => `${title(index, level)}, lesson`))
  expect(played.filter((step) => step !== 'Warm-up')).toEqual(levels.slice(0, DAYS * LEVELS_A_DAY))
  expect(played).toContain('Warm-up')
})

test('a child who struggles is taught again, led elsewhere and brought back, and never led higher', async () => {
  const days = await followGreen('second')
  expect(days.slice(0, 2)).toEqual([
    [`${title(0, 1)}, lesson`, title(0, 1)],
    ['Warm-up', `${title(0, 1)}, lesson`, `${title(1, 1)}, lesson`],
  ])
  expect(days.slice(2).flat()).toContain(`${title(0, 1)}, lesson`)
  expect(days.flat().filter((step) => !/Level 1|Warm-up/.test(step))).toEqual([])
})
