import { ContentError } from './read'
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

describe('a bad file fails with its topic, its place and the reason', () => {
  test.each([
    ['      answer: ha\n', '', 'g3-h: levels > 1 > item 101 > answer: is missing'],
    ['hint: try', 'hint: try\n      hnit: try', 'g3-h: levels > 1 > item 101 > hnit: is not a known field'],
    ['gapDrag', 'gap', 'g3-h: levels > 1 > item 101 > type: must be one of choice,'],
    ['[ha, a]', 'ha, a', 'g3-h: levels > 1 > item 101 > options: must be a list'],
    ['Ada ___ una palla.', '" "', 'g3-h: levels > 1 > item 101 > prompt: is empty'],
    ['Ada ___ una palla.', 'Ada dice: ciao', /^g3-h: .* at line 13/],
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
