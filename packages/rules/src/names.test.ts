import { checkName } from '.'
import { App } from './testing/app'

const FAMILY = '👨‍👩‍👧‍👦'

test.each(["D'Angelo", '{{x}}', '$t(x)', '<b>', 'محمد', '李', 'a'.repeat(20), FAMILY.repeat(20)])(
  'the name %s is accepted, and is as typed after a restart',
  async (name) => {
    expect(checkName(name)).toEqual({ name })
    const app = await (await App.with(name)).restart()
    expect([app.profile.name, app.saved.damage]).toEqual([name, []])
  },
)

test('a name is trimmed and its inner spaces collapsed before it is counted', () => {
  expect(checkName(`  Anna${' '.repeat(20)}\tMaria\n`)).toEqual({ name: 'Anna Maria' })
})

test('a letter and its separate accent count as one', () => {
  expect(checkName('e\u0300'.repeat(20))).toEqual({ name: 'è'.repeat(20) })
})

test.each([
  ['nothing', '', 'blank'],
  ['spaces', ' \t\u00a0', 'blank'],
  ['invisible characters', '\u200b\u200d', 'blank'],
  ['21 letters', 'a'.repeat(21), 'tooLong'],
  ['21 emoji', FAMILY.repeat(21), 'tooLong'],
  ['a heap of accents', `a${'\u0301'.repeat(1000)}`, 'tooLong'],
])('a name of %s is refused with the reason', (_name, typed, problem) => {
  expect(checkName(typed)).toEqual({ problem })
})
