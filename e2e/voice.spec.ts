import { asksToListen, clipName, clueSpeech, promptSpeech } from '@lapis/curriculum'
import { solutionOf } from '@lapis/rules'
import { expect, test } from './app'
import { items, lessons, strings, topics, wrongPlacement } from './content'

const VOWELS_CARD = topics.find(({ id }) => id === 'g1-vowels').explanationIt
const [pictured] = items.filter(({ topicId, type }) => topicId === 'g1-vowels' && type === 'choice')

/** Notes each sound that really starts, and the most that ever play together. */
function listenIn(speed) {
  const { play } = HTMLMediaElement.prototype
  const players = new Set()
  Object.assign(window, {
    heard: [],
    mostAtOnce: 0,
    sounding: () => [...players].filter(({ paused }) => !paused).length,
  })
  HTMLMediaElement.prototype.play = function () {
    const name = this.src.match(/(\w+)\.mp3$/)[1]
    players.add(this)
    this.playbackRate = speed
    const started = play.call(this)
    window.mostAtOnce = Math.max(window.mostAtOnce, window.sounding())
    started.then(
      () => window.heard.push(name),
      () => {},
    )
    return started
  }
}

async function expectHeard(page, sounds) {
  await expect.poll(() => page.evaluate(() => window.heard.slice())).toEqual(sounds)
  await expect(page.getByRole('button', { name: 'Stop the voice' })).toHaveCount(0)
  await page.evaluate(() => (window.heard.length = 0))
}

const checkThenSpeaker = (page) =>
  page.evaluate(async () => {
    for (const id of ['check', 'speaker']) await document.querySelector(`[data-testid="${id}"]`).click()
  })

const clips = (...texts) => texts.map(clipName)
const italianFor = async (app, testId) => {
  const shown = await app.id(testId).allInnerTexts()
  return shown.map(
    (text) =>
      strings.it[Object.keys(strings.en).find((key) => key.startsWith('lapis.') && strings.en[key] === text)],
  )
}

test('with auto-read, Lapis reads a whole grade 1 session by himself', async ({ app, page }) => {
  await page.addInitScript(listenIn, 8)
  await app.openWith({ settings: { autoRead: true } }, '/grade/1')
  await app.tap('stone-g1-vowels')
  await expectHeard(page, clips(VOWELS_CARD, strings.it['lapis.topic']))
  await app.tap('level-1')
  const [first] = lessons.find(({ topicId }) => topicId === 'g1-vowels').steps
  await expectHeard(
    page,
    clips(strings.it['lapis.lesson.start'], first.sayIt, ...[first.aloudIt ?? []].flat()),
  )
  for (let index = 0; index < 5; index++) {
    const item = await app.item()
    const choose = async (placed) => {
      await app.tap(`option-${placed.indexOf(0)}`)
      await expectHeard(page, clips(item.options[placed.indexOf(0)]))
      await app.tap('check')
    }
    await expectHeard(
      page,
      clips(...(await italianFor(app, 'lead')), strings.it[item.instructionKey], promptSpeech(item)),
    )
    const wrong = wrongPlacement(item)
    await choose(wrong)
    const hintKey = item.wrongHints?.[item.options[wrong.indexOf(0)]] ?? item.hintKey
    await expectHeard(
      page,
      clips(
        ...(await italianFor(app, 'lead')),
        strings.it[hintKey],
        ...(asksToListen(strings.it[hintKey]) ? [promptSpeech(item)] : []),
      ),
    )
    await choose(solutionOf(item))
    await expectHeard(page, ['right', ...clips(...(await italianFor(app, 'praise')), item.explanationIt)])
    await app.tap('next')
  }
  await expectHeard(page, [
    'finished',
    ...clips(
      strings.it['lapis.result.corrected'],
      VOWELS_CARD,
      strings.it['lapis.step.again'],
      strings.it['lapis.home.start'],
    ),
  ])
})

test('without auto-read, options and hints are spoken only once the speaker has been pressed', async ({
  app,
  page,
}) => {
  await page.addInitScript(listenIn, 8)
  await app.openWith(
    { profiles: [{ session: [pictured, items[0]] }], settings: { sounds: false } },
    '/session',
  )
  await app.tap('option-0', 'speaker')
  await expectHeard(page, clips(strings.it[pictured.instructionKey], promptSpeech(pictured)))
  await app.tap('option-1')
  await expectHeard(page, clips(pictured.options[1]))
  await app.tap('guide')
  await expectHeard(page, clips(strings.it[pictured.hintKey], promptSpeech(pictured)))
  await app.tap(`option-${solutionOf(pictured).indexOf(0)}`)
  await expectHeard(page, clips(pictured.answer))
  // Pressed at once after Check, the speaker is not cut off by the verdict's own sound.
  await expect(app.id('check')).toBeEnabled()
  await checkThenSpeaker(page)
  await expectHeard(page, clips(...(await italianFor(app, 'praise')), pictured.explanationIt))
  await app.expectPoints(10)
})

test('with auto-read off, a word that he says to listen to, a sounded clue and a tapped picture are still heard', async ({
  app,
  page,
}) => {
  await page.addInitScript(listenIn, 8)
  await app.openWith({ profiles: [{ session: [pictured] }] }, '/session')
  expect(strings.it[pictured.hintKey]).toMatch(/ascolta/i)
  await app.tap('guide')
  await expectHeard(page, clips(promptSpeech(pictured)))
  await app.tap('guide')
  await expectHeard(page, clips(clueSpeech(pictured)))
  await app.tap('prompt')
  await expectHeard(page, clips(promptSpeech(pictured)))
})

test('Continue after a hint says the question too', async ({ app, page }) => {
  await page.addInitScript(listenIn, 8)
  await app.openWith({ profiles: [{ session: [pictured] }], settings: { autoRead: true } }, '/session')
  await app.tap('guide', 'pause')
  await app.open('/session')
  await expectHeard(
    page,
    clips(strings.it[pictured.instructionKey], promptSpeech(pictured), strings.it[pictured.hintKey]),
  )
})

test('the word being said is marked, in order; with animations off the whole text is', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.marked = []
    new MutationObserver(() => {
      const word = document.querySelector('[data-testid="reading"]')?.textContent
      if (word && window.marked.at(-1) !== word) window.marked.push(word)
    }).observe(document, { subtree: true, childList: true, characterData: true })
  })
  for (const animations of [true, false]) {
    await app.openWith({ settings: { animations } }, '/topic/g1-vowels')
    await app.tap('listen')
    await expect(app.id('reading')).toBeVisible()
    await expect(app.id('listen')).toHaveText('Listen')
    const marked = await page.evaluate(() => window.marked)
    if (!animations) expect(marked).toEqual([VOWELS_CARD])
    // A busy machine may draw two short words in one frame.
    else
      expect(VOWELS_CARD).toMatch(
        new RegExp(`^${marked.map((word) => word.replace('.', '\\.')).join('.*')}$`),
      )
    expect(marked.length > 8).toBe(animations)
    await expect(app.id('reading')).toHaveCount(0)
  }
})

test('the slower voice keeps its pitch', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => (window.played = [this.playbackRate, this.preservesPitch]))
    }
  })
  await app.openWith({ settings: { voiceSpeed: 'slow' } }, '/topic/g1-vowels')
  await app.tap('listen')
  await expect.poll(() => page.evaluate(() => window.played)).toEqual([0.8, true])
})

test('quick taps never overlap two clips, any can be stopped, and leaving stops it', async ({
  app,
  page,
}) => {
  await page.addInitScript(listenIn, 0.5)
  await app.openWith({ profiles: [{ session: [pictured] }], settings: { autoRead: true } }, '/session')
  await app.tap('option-0', 'option-1', 'guide', 'option-0', 'speaker', 'option-1', 'guide')
  // The hint takes over from the tile's clip a moment after the tap.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 100)))
  await expect(app.id('speaker')).toHaveAccessibleName('Stop the voice')
  await app.tap('speaker')
  expect(await page.evaluate(() => [window.mostAtOnce, window.sounding()])).toEqual([1, 0])
  await app.openWith({}, '/topic/g1-vowels')
  await app.tap('listen')
  await expect.poll(() => page.evaluate(() => window.heard)).toEqual(clips(VOWELS_CARD))
  // Once his move is over, only his mouth goes on.
  await expect.poll(() => app.moving()).toBe(1)
  await app.tap('back')
  await expect(app.id('stone-review')).toBeAttached()
  expect(await page.evaluate(() => window.sounding())).toBe(0)
})

test('a clip that fails leaves the text and shows the muted icon, until one plays', async ({ app, page }) => {
  await page.route('**/voice/*', (route) => route.fulfill({ body: 'not audio' }), { times: 1 })
  await app.openWith({}, '/topic/g1-vowels')
  await app.tap('listen')
  await expect(app.id('listen')).toHaveAccessibleDescription('The audio did not play. Try again')
  await expect(app.id('rule')).toBeVisible()
  await app.tap('listen')
  await expect(app.id('listen')).toHaveText('Stop the voice')
})

test('blocked autoplay shows the muted icon, and a tap on it plays', async ({ app, page }) => {
  // Automation counts as a user's gesture, so the browser's refusal is played here.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException('No gesture yet', 'NotAllowedError'))
    addEventListener('pointerdown', () => (HTMLMediaElement.prototype.play = play), { capture: true })
  })
  await app.openWith({ profiles: [{ session: [pictured] }], settings: { autoRead: true } }, '/session')
  await expect(app.id('speaker')).toHaveAccessibleName('The audio did not play. Try again')
  await expect(app.id('instruction')).toBeVisible()
  await app.tap('speaker')
  await expect(app.id('speaker')).toHaveAccessibleName('Stop the voice')
})

test('Check stops what was being said, and a press of the speaker just after it reads the new words', async ({
  app,
  page,
}) => {
  await page.addInitScript(listenIn, 0.25)
  await app.openWith({ profiles: [{ session: [pictured] }], settings: { sounds: false } }, '/session')
  const lastHeard = () => page.evaluate(() => window.heard.at(-1))
  const listen = async (placed) => {
    await app.give(pictured, placed)
    await expect(app.id('check')).toBeEnabled()
    await page.evaluate(() => (window.heard.length = 0))
    if (await page.evaluate(() => window.sounding())) await app.tap('speaker')
    await app.tap('speaker')
    await expect.poll(lastHeard).toBeDefined()
  }
  await listen(wrongPlacement(pictured))
  await app.tap('check')
  // Left alone, the slowed clips would go on for much longer than this.
  await expect(app.id('speaker')).toHaveAccessibleName('Listen', { timeout: 5000 })
  expect(await page.evaluate(() => window.sounding())).toBe(0)
  await listen(solutionOf(pictured))
  await checkThenSpeaker(page)
  await expect.poll(lastHeard).toBe(clips(...(await italianFor(app, 'praise')))[0])
})
