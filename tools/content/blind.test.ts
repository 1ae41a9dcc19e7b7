import { item, strings } from '../../packages/curriculum/src/testing/samples'
import { compare, readSolutions } from './blind-compare'
import { blindSheet, shownOptions } from './blind-sheet'

const options = ['il', 'lo', 'la', 'le']
const gaps = item({ id: 'gaps', options, answer: ['il', 'la'] })
const cards = item({ id: 'cards', type: 'sort', groups: ['A', 'B'], options, answer: ['il', 'la'] })
const judge = (source, items = [gaps, cards]) => compare(items, readSolutions(source))

test('the sheet is the same whatever the key, hints, explanation and written order', () => {
  const other = {
    ...cards,
    options: [...options].reverse(),
    answer: ['le'],
    hintKey: 'x',
    clueIt: 'x',
    clueMarks: ['Ada'],
    signs: { Ada: 'nome' },
    explanationIt: 'x',
  }
  const sheet = blindSheet([cards], strings)
  expect(blindSheet([other], strings)).toBe(sheet)
  expect(sheet).toContain('cards sort: Metti la parola giusta nello spazio.\n  prompt: Ada ___ una palla.')
})

test("options are shuffled by item, and a sentence's words stay in order", () => {
  const firsts = Array.from({ length: 40 }, (_, id) => shownOptions({ ...gaps, id: String(id) })[0])
  expect(new Set(firsts)).toEqual(new Set(options))
  expect(shownOptions({ ...gaps, type: 'tapWord' })).toEqual(options)
})

test('the sheet shows marked words, the parts to label and the slots to fill', () => {
  const shown = (changes) => blindSheet([item(changes)], strings)
  expect(shown({ look: ['Ada', 'pall<a>'] })).toContain('prompt: [Ada] ___ una pall[a].')
  expect(shown({ labels: true, promptIt: 'Il cane ___ dorme ___' })).toContain(
    'label each: Il cane | dorme\n',
  )
  expect(shown({ type: 'syllable', answer: ['pal', 'la'] })).toContain('slots: 2')
})

test('order counts in gaps and not in a sort', () => {
  expect(judge('gaps = la | il\r\ncards = LA|il\r\n')).toMatchObject({
    agreed: 1,
    mismatches: ['gaps: solver "la | il", key "il | la"'],
  })
})

test('an option can be named by its printed place', () => {
  const place = (option) => `#${shownOptions(gaps).indexOf(option) + 1}`
  expect(judge(`gaps = ${place('il')} | ${place('la')}`).agreed).toBe(1)
})

test('case counts where it is all that parts two options', () => {
  const capital = item({ id: 'name', type: 'choice', options: ['Rosa', 'rosa'], answer: 'Rosa' })
  expect(judge('name = rosa', [capital]).mismatches).toHaveLength(1)
})

test('doubts, unanswered items and stray lines are listed', () => {
  expect(judge('gaps = il | la // lo fits too\ncards il')).toEqual({
    agreed: 1,
    mismatches: [],
    doubts: ['gaps: lo fits too (key "il | la")'],
    unanswered: ['cards'],
    unknown: ['cards il'],
  })
})
