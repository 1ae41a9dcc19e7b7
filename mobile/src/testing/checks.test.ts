// The product's twelve acceptance checks, played with a finger on the real routes.
import { TOPICS } from '@/content/catalog'
import languages from '@/generated/strings'
import { activeLearner, activeProfileId } from '@/stores/saved'
import { rightAnswer, seeded, secondWrongAnswer, wrongAnswer } from '@lapis/rules/src/testing/playing'
import { fonts } from '@lapis/theme'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from 'expo-router/testing-library'
import {
  attempt,
  box,
  createProfile,
  currentItem,
  go,
  install,
  installWith,
  passGate,
  playItems,
  playLevels,
  restart,
  tap,
  textOf,
} from './app'
import { shareAsync } from './documents'
import { faultsOf } from './layout/faults'
import { descendants } from './layout/geometry'
import { settle } from './layout/native'

const times = (count, outcome = 'first') => Array(count).fill(outcome)
const wording = async (language, key) => (await languages[language]()).default[key]
const expectStars = (testID, stars) =>
  expect(screen.getByTestId(testID)).toHaveAccessibleName(new RegExp(`^${stars} `))

/** Text as it is written in the content, without the marks that the screen adds for breaking lines. */
const plain = (testID) =>
  textOf(testID)
    .replace(/[\u00ad\u200b\u2060]/g, '')
    .replaceAll('\u00a0', ' ')

async function tapAll(...testIDs) {
  for (const testID of testIDs) await tap(testID)
}

async function openLevel(topicId, level = 1) {
  await go(`/topic/${topicId}`)
  await tap(`level-${level}`)
}

async function openSettings() {
  await go('/settings')
  await passGate()
}

async function expectPoints(points) {
  await go('/')
  expect(textOf('home-points')).toBe(String(points))
}

// Check 11, airplane mode, holds throughout: every way to the network fails, and none may be tried.
const network = jest.fn(function () {
  throw new TypeError('Network request failed')
})
let errors

beforeEach(() => {
  jest.spyOn(Math, 'random').mockImplementation(seeded())
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket'])
    Object.defineProperty(globalThis, name, { value: network, configurable: true })
  errors = jest.spyOn(console, 'error').mockClear()
})

afterEach(() => {
  expect(network).not.toHaveBeenCalled()
  expect(errors).not.toHaveBeenCalled()
})

test('a fresh install shows First launch, and a new profile opens Home with 0 points', async () => {
  await install()
  expect(screen.getByTestId('profile-name')).toHaveDisplayValue('')
  await tap('profile-grade-2')
  await createProfile('Gio')
  expect(textOf('home-greeting')).toBe('Hello, Gio!')
  await expectPoints(0)
})

describe('with a profile', () => {
  beforeEach(() => installWith())

  test('five first tries on Vowels level 1 give 3 stars and 50 points', async () => {
    await tapAll('grade-1', 'stone-g1-vowels', 'level-1')
    await playItems(times(5))
    expectStars('result-stars', 3)
    expect(textOf('result-points')).toBe('+50')
    await restart()
    await expectPoints(50)
  })

  test('two wrong tries show the answer with its explanation, and points never drop', async () => {
    await openLevel('g2-articles')
    await playItems(['first'])
    await attempt(wrongAnswer)
    expect(box('hint')).toBeDefined()
    const item = await attempt(secondWrongAnswer)
    expect(plain('explanation')).toBe(item.explanationIt)
    expect(box('hint')).toBeUndefined()
    for (const [option, place] of rightAnswer(item))
      expect(activeLearner().session.placed[option]).toBe(place)
    expect(box('mark-right')).toBeDefined()
    await expectPoints(10)
  })

  test('best stars rise from 1 to 3 and stay there', async () => {
    const oneStar = ['first', ...times(4, 'second')]
    for (const [outcomes, earned, best] of [
      [oneStar, 1, 1],
      [times(5), 3, 3],
      [oneStar, 1, 3],
    ]) {
      await openLevel('g1-vowels')
      await playItems(outcomes)
      expectStars('result-stars', earned)
      await go('/topic/g1-vowels')
      expectStars('level-stars-1', best)
    }
  })

  test('Continue resumes a paused session at the same item after the app is reopened', async () => {
    await openLevel('g1-nouns')
    await playItems(times(2))
    const third = await currentItem()
    await tap('pause')
    await restart()
    await tap('home-continue')
    expect(box(`item-${third.id}`)).toBeDefined()
    expect(screen.getByTestId('dots')).toHaveAccessibleName('Question 3 of 5')
  })

  test('a Review asks for all topics first, and then opens 15 items', async () => {
    const [unplayed, ...played] = TOPICS.filter(({ grade }) => grade === 3).map(({ id }) => id)
    await playLevels(played)
    await go('/grade/3')
    expect(textOf('stone-review')).toContain('Play all topics first')
    await tapAll(`stone-${unplayed}`, 'level-1')
    await playItems(times(5))
    await tap('result-map')
    expect(textOf('stone-review')).not.toContain('Play all topics first')
    await tap('stone-review')
    expect(screen.getByTestId('dots')).toHaveAccessibleName('Question 1 of 15')
  })

  test('the final assessment shows a breakdown and names the weakest topic', async () => {
    await go('/grade/5')
    await tap('stone-final')
    const played = await playItems([...times(9), 'second', ...times(15)])
    const weakest = TOPICS.find(({ id }) => id === played[9].topicId)
    expect(screen.getAllByTestId(/^breakdown-/)).toHaveLength(25)
    expect(textOf(`breakdown-${weakest.id}`)).toContain('0 of 1')
    expect(textOf('result-points')).toBe('+245')
    expect(plain('weakest-topic')).toContain(await wording('en', weakest.titleKey))
    await tap('weakest-topic')
    expect(box('level-1')).toBeDefined()
  })

  test('Spanish changes menus and instructions, and exercises stay Italian', async () => {
    await openSettings()
    await tapAll('language-es', 'back')
    expect(plain('home-continue')).toBe(await wording('es', 'home.continue'))
    await openLevel('g2-adjectives', 2)
    const item = await currentItem()
    expect(plain('instruction')).toBe(await wording('es', item.instructionKey))
    expect(plain('option-0')).toBe(item.options[0])
    expect(plain('zone-content')).toContain(item.promptIt.match(/\p{L}+/u)[0])
  })

  test('the dyslexic font at the largest size clips no answer', async () => {
    const type = () => descendants(box('option-0')).find(({ runs }) => runs).runs[0].style
    await openLevel('g2-gender')
    await currentItem()
    const usual = type().fontSize
    await openSettings()
    await tapAll('font-dyslexic', 'text-scale-1.5', 'back', 'home-continue')
    expect(Object.values(fonts.dyslexic)).toContain(type().fontFamily)
    expect(type().fontSize).toBe(usual * 1.5)
    expect(faultsOf(settle())).toEqual([])
  })

  test('a grade 4 worksheet opens its preview and can be saved', async () => {
    await tapAll('tab-worksheets', 'filter-grade-4', 'worksheet-g4-adverbs-2')
    const { props, height } = descendants(box('worksheet-preview')).find(({ type }) => type === 'Pdf')
    expect(props.source.uri).toMatch(/g4-adverbs-2\.pdf$/)
    expect(height).toBeGreaterThan(400)
    await tap('worksheet-share')
    expect(shareAsync).toHaveBeenCalledWith(props.source.uri, expect.anything())
  })

  test('deleting the active profile switches to the other, with its data intact', async () => {
    await playLevels(['g1-vowels'])
    await openSettings()
    await tap('profile-add')
    await createProfile('Leo')
    const leo = activeProfileId()
    await go('/')
    expect(textOf('home-greeting')).toBe('Hello, Leo!')
    await openSettings()
    await tap('profile-delete-1')
    expect(textOf('dialog')).toContain('Delete Leo?')
    await tap('dialog-confirm')
    await restart()
    expect(textOf('home-greeting')).toBe('Hello, Giò!')
    await expectPoints(50)
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(leo))).toEqual([])
    await go('/topic/g1-vowels')
    expectStars('level-stars-1', 3)
  })
})
