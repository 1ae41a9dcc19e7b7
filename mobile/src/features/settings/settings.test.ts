import languages from '@/generated/strings'
import { createProfile, install, restart, tap, wait } from '@/testing/app'
import { GATE_HOLD_MS } from '@lapis/rules'
import { getLocales } from 'expo-localization'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }))

async function installOn(...tags) {
  getLocales.mockReturnValue(tags.map((languageTag) => ({ languageTag })))
  await install()
}

const wording = async (language, key) => (await languages[language]()).default[key]

/** VoiceOver's double tap arrives as an accessibility tap and TalkBack's as a click. Neither holds. */
function activate(testID) {
  const target = screen.getByTestId(testID)
  if (Platform.OS === 'ios') fireEvent(target, 'accessibilityTap')
  else fireEvent(target, 'click', { target, currentTarget: target, nativeEvent: {} })
}

async function answerSum(offBy = 0) {
  const [a, b] = screen.getByTestId('gate-sum').props.children.match(/\d+/g).map(Number)
  expect(screen.getByTestId('gate-answer')).toHaveAccessibleName(new RegExp(`${a}.+${b}`))
  fireEvent.changeText(screen.getByTestId('gate-answer'), String(a + b + offBy))
  await tap('gate-submit')
}

async function openSettings() {
  await tap('open-settings')
  activate('gate-hold')
  await wait(GATE_HOLD_MS)
  await answerSum()
}

describe('the gate', () => {
  beforeEach(async () => {
    await installOn('en-US')
    await createProfile()
  })

  test('opens to a screen reader after the wait and the right sum, and closes on leaving', async () => {
    await tap('open-settings')
    activate('gate-hold')
    await wait(GATE_HOLD_MS - 1)
    expect(screen.queryByTestId('gate-sum')).toBeNull()
    await wait(1)
    await answerSum(1)
    expect(screen.queryByTestId('profile-add')).toBeNull()
    await answerSum()
    expect(screen.getByTestId('profile-add')).toBeOnTheScreen()
    await tap('back')
    await tap('open-settings')
    expect(screen.getByTestId('gate-hold')).toBeOnTheScreen()
  })

  // React Native delays the release of a very short touch until after its press.
  test.each([20, 1000])('stays shut after a touch of %i ms', async (ms) => {
    await tap('open-settings')
    const touch = { persist() {}, currentTarget: { measure() {} }, nativeEvent: {} }
    fireEvent(screen.getByTestId('gate-hold'), 'responderGrant', touch)
    await wait(ms)
    fireEvent(screen.getByTestId('gate-hold'), 'responderRelease', touch)
    await wait(500)
    await wait(GATE_HOLD_MS)
    expect(screen.getByTestId('gate-hold')).toBeOnTheScreen()
  })
})

test.each([
  [['es-MX'], 'es'],
  [['ja-JP', 'it-CH'], 'it'],
  [['ja-JP'], 'en'],
])('a device set to %j starts in %s', async (tags, language) => {
  await installOn(...tags)
  expect(screen.getByTestId('profile-create')).toHaveAccessibleName(await wording(language, 'profile.create'))
})

test("a chosen language wins over the device's, also after a restart", async () => {
  await installOn('es-MX')
  await createProfile()
  await openSettings()
  await tap('language-it')
  expect(screen.getByTestId('back')).toHaveAccessibleName(await wording('it', 'common.back'))
  await restart()
  expect(screen.getByTestId('open-settings')).toHaveAccessibleName(await wording('it', 'settings.title'))
})
