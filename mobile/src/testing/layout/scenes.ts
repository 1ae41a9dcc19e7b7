// Every screen of the app, and how to get there from Home. A scene awaits `look(name)` at each screen that it reaches.
import { TOPICS } from '@/content/catalog'
import { dispatch } from '@/stores/saved'
import { changeSettings, useSettings } from '@/stores/settings'
import { ITEM_TYPES } from '@lapis/curriculum'
import { GATE_HOLD_MS, GAMES } from '@lapis/rules'
import { rightAnswer, secondWrongAnswer, wrongAnswer } from '@lapis/rules/src/testing/playing'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import {
  allItems,
  attempt,
  box,
  finishSession,
  go,
  install,
  openItems,
  passGate,
  playLevels,
  saveSession,
  sessionOf,
  switchTo,
  tap,
  touch,
  wait,
} from '../app'
import { downloadAsync, refusePrinting } from '../documents'

export const STATES = ['asking', 'hint', 'clue', 'miss', 'shown', 'right']

/** Takes one item through each of its feedback states, by taps. */
export async function itemStates(item, look) {
  await openItems(Array(5).fill(item))
  await look('asking')
  await tap('guide')
  await look('hint')
  await tap('guide')
  await look('clue')
  await attempt(wrongAnswer)
  await look('miss')
  await attempt(secondWrongAnswer)
  await look('shown')
  await tap('next')
  await attempt(rightAnswer)
  await look('right')
}

const length = ({ promptIt, options }) => promptIt.length + options.join('').length

async function longestItemOf(type) {
  const items = (await allItems()).filter((item) => item.type === type)
  return items.reduce((longest, item) => (length(item) > length(longest) ? item : longest))
}

const LONG_TOPIC = 'g5-reported-speech'
const LONG_NAME = 'Massimiliano Giacomo'

const topicsOf = (grade) => TOPICS.filter((topic) => topic.grade === grade).map(({ id }) => id)

const route = (path) => async (look) => {
  await go(path)
  await look()
}

async function openLevel(topicId, level) {
  await go(`/topic/${topicId}`)
  await tap(`level-${level}`)
}

const lesson = (topicId, level) => async (look) => {
  await openLevel(topicId, level)
  for (let step = 1; box('lesson'); step++) {
    if (step > 20) throw new Error('The lesson does not end')
    await look(`step-${step}`)
    await tap(box('lesson-target') ? 'lesson-target' : 'lesson-next')
  }
}

const schema = (topicId, level) => async (look) => {
  await openItems(
    (await allItems()).filter((item) => item.topicId === topicId && item.level === level).slice(0, 5),
  )
  await tap('schema-open')
  await look()
}

/** Each of these opens something from Settings, which the next closes. */
const SETTINGS_PAGES = [
  ['open-progress', 'back'],
  ['profile-edit-0', 'back'],
  ['profile-delete-1', 'dialog-cancel'],
  ['reset-progress', 'dialog-cancel'],
]

export const SCENES = {
  async 'first-launch'(look, setup) {
    await install()
    await switchTo(setup)
    await look()
    await tap('profile-create')
    await look('refused')
  },
  async home(look) {
    await look('new')
    await playLevels(['g1-alphabet'])
    await openLevel(LONG_TOPIC, 3)
    await tap('pause')
    await look('paused')
  },
  async grade(look) {
    await playLevels([LONG_TOPIC])
    await route('/grade/5')(look)
    await tap('stone-review')
    await look('review-closed')
    await touch('gate-hold', GATE_HOLD_MS)
    await look('review-sum')
  },
  async topic(look) {
    await route('/topic/g1-vowels')(() => look('first'))
    await tap('level-1')
    await route(`/topic/${LONG_TOPIC}`)(look)
    await tap('level-3')
    await look('replace')
  },
  async result(look) {
    await openLevel(LONG_TOPIC, 3)
    await tap('lesson-skip')
    await finishSession('shown')
    await look('no-stars')
    await tap('result-again')
    await finishSession()
    await look('three-stars')
  },
  async final(look) {
    await go('/grade/5')
    await tap('stone-final')
    await look('item')
    await finishSession('second')
    await look('result')
  },
  async learning(look) {
    await go('/grade/5')
    await tap('stone-final')
    await finishSession('second')
    await tap('result-map')
    await look('map')
    await tap('last-final')
    await look('last-result')
    await tap('dialog-cancel')
    await openLevel(LONG_TOPIC, 1)
    for (let session = 1; session <= 3; session++) {
      if (box('lesson')) await tap('lesson-skip')
      await finishSession('second')
      if (session < 3) await tap('result-again')
    }
    await look('set-aside')
    await route(`/topic/${LONG_TOPIC}`)(() => look('card'))
    jest.setSystemTime(Date.now() + 86_400_000)
    await route('/')(() => look('warm-up'))
    await tap('home-warmup')
    await finishSession()
    await look('warmed-up')
    await go('/settings')
    await passGate()
    await tap('open-progress')
    await look('progress')
  },
  async games(look) {
    await route('/games')(() => look('closed'))
    await playLevels(topicsOf(1))
    await playLevels(topicsOf(1), 2)
    await look('open')
    for (const game of GAMES) {
      await go('/games')
      await tap(`game-${game}`)
      if (box('card-0')) for (const card of ['card-0', 'card-1']) await tap(card)
      await look(game)
    }
  },
  async rewards(look) {
    await playLevels(['g1-vowels'])
    await route('/rewards')(look)
  },
  async worksheets(look) {
    await go('/worksheets')
    await tap('filter-grade-5')
    await look()
    await tap('filter-topic')
    await look('topics')
  },
  async preview(look) {
    downloadAsync.mockRejectedValueOnce(new Error('No space left on device'))
    await route(`/worksheet/${LONG_TOPIC}-3`)(() => look('failed'))
    await tap('sheet-retry')
    fireEvent(screen.UNSAFE_getByType('Pdf'), 'loadComplete', 3)
    await look()
    refusePrinting()
    await tap('worksheet-print')
    await look('no-printer')
  },
  async settings(look, setup) {
    const { autoRead, animations } = useSettings.getState()
    act(() => {
      dispatch({
        type: 'profileCreated',
        id: 'second',
        fields: { name: LONG_NAME, avatarColor: 3, startGrade: 5 },
      })
      changeSettings({ autoRead, animations })
    })
    await switchTo(setup)
    await playLevels([LONG_TOPIC])
    await go('/settings')
    await look('gate')
    await passGate()
    await look()
    for (const [open, close] of SETTINGS_PAGES) {
      await tap(open)
      await look(open)
      await tap(close)
    }
    await touch('profile-row-1', 1000)
    await look('menu')
  },
  'lesson-first': lesson('g1-vowels', 1),
  'lesson-long': lesson(LONG_TOPIC, 3),
  'schema-first': schema('g1-vowels', 1),
  'schema-long': schema('g5-logical-analysis', 3),
  async demo(look) {
    for (const type of ITEM_TYPES) {
      saveSession(sessionOf([await longestItemOf(type)]))
      await go('/session')
      await wait(2500)
      await look(type)
    }
  },
  ...Object.fromEntries(
    ITEM_TYPES.map((type) => [`item-${type}`, async (look) => itemStates(await longestItemOf(type), look)]),
  ),
}
