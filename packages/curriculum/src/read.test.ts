import { ContentError, decodeUtf8 } from './read'
import { TOPIC_FILE } from './testing/samples'
import { readTopic } from './topic'

const read = (source) => readTopic('g3-h', source)

describe('a topic file reads the same when saved with', () => {
  test.each([
    ['Windows line ends', TOPIC_FILE.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${TOPIC_FILE}`],
    ['curly apostrophes', TOPIC_FILE.replaceAll("'", '’')],
    ['decomposed accents', TOPIC_FILE.normalize('NFD')],
    ['no-break and doubled spaces', TOPIC_FILE.replaceAll(' una ', '\u00A0una  ')],
  ])('%s', (_, source) => {
    expect(source).not.toBe(TOPIC_FILE)
    expect(read(source)).toEqual(read(TOPIC_FILE))
  })
})

test('words that YAML could take for numbers or booleans stay text', () => {
  expect(read(TOPIC_FILE.replace('[ha, a]', '[no, 1, null]')).items[0].options).toEqual(['no', '1', 'null'])
})

test('a text may quote in curly quotes', () => {
  expect(read(TOPIC_FILE.replace('Ada ___ una palla.', '“Ciao” ___ detto Ada.')).items[0].promptIt).toContain(
    'Ciao',
  )
})

test.each([
  ['Windows-1252', Buffer.from('perché no', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFperché', 'utf16le')],
])('a file in %s is refused, with the remedy', (_, bytes) => {
  expect(() => decodeUtf8('topics/g3-h.yaml', bytes)).toThrow(
    'topics/g3-h.yaml: the file is not UTF-8. Save it',
  )
})

describe('a bad file fails with its topic, its place and the reason', () => {
  test.each([
    ['      answer: ha\n', '', 'g3-h: levels > 1 > item 101 > answer: is missing'],
    ['hint: try', 'hint: try\n      hnit: try', 'g3-h: levels > 1 > item 101 > hnit: is not a known field'],
    ['gapDrag', 'gap', 'g3-h: levels > 1 > item 101 > type: must be one of choice,'],
    ['[ha, a]', 'ha, a', 'g3-h: levels > 1 > item 101 > options: must be a list'],
    ['Ada ___ una palla.', '" "', 'g3-h: levels > 1 > item 101 > prompt: is empty'],
    ['Ada ___ una palla.', 'Ada dice: ciao', /^g3-h: .* at line 12/],
    ['Ada ___ una palla.', '“Ada ___ una palla.”', /^g3-h: line \d+: a value is in curly quotes/],
    ['Ada ___ una palla.', '“Ada dice: ciao”', /^g3-h: line \d+: a value is in curly quotes/],
    ['[ha, a]', '[‘ha’, a]', /^g3-h: line \d+: a value is in curly quotes/],
    ['order: 10', 'order: ten', 'g3-h: order: must be a number'],
  ])('%j changed to %j', (from, to, message) => {
    const attempt = () => read(TOPIC_FILE.replace(from, to))
    expect(attempt).toThrow(ContentError)
    expect(attempt).toThrow(message)
  })

  test('a file name without a grade', () => {
    expect(() => readTopic('verbs', TOPIC_FILE)).toThrow('verbs: a topic file')
  })
})
