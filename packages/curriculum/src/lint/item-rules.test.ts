import { item, strings } from '../testing/samples'
import * as answers from './answers'
import { articlesAgree } from './articles'
import * as clues from './clues'
import * as frame from './frame'
import { hintsKeepTheAnswer, keyIsNotGlaring } from './giveaways'
import * as labels from './labels'
import { loadLexicon } from './lexicon'
import { marksMatchWords } from './marks'
import * as references from './references'
import { misspellingsAreAllowed, spellingIsRight } from './spelling'
import { syllablesFollowRules } from './syllables'
import { verbsAgree } from './verbs'
import * as wording from './wording'

let lexicon
beforeAll(async () => {
  lexicon = await loadLexicon()
})

const texts = {
  ...strings,
  syllables: 'Metti in ordine le sillabe.',
  one: '«Ha» è il verbo avere.',
  both: '«Ha» è un verbo, «a» non lo è.',
  subject: 'Il soggetto fa qualcosa.',
  roles: 'Il soggetto fa qualcosa, i predicati dicono che cosa.',
}
const run = (rule, { grade = 3, ...changes }) =>
  rule(item(changes), { grade, strings: texts, pictures: new Set(['cat']), lexicon })

const long = (length) => 'a'.repeat(length)
const choice = (options, answer, more = {}) => ({
  type: 'choice',
  promptIt: 'Quale?',
  options,
  answer,
  ...more,
})
const tap = (promptIt, options, answer) => ({ type: 'tapWord', promptIt, options, answer })
const sort = (groups, options, answer) => ({ type: 'sort', promptIt: '', groups, options, answer })
const tiles = (split) => ({
  type: 'syllable',
  instructionKey: 'syllables',
  options: split.split('-'),
  answer: split.split('-'),
})
const says = (explanationIt, more = {}) => ({ explanationIt, ...more })
const aboutSyllables = (text) => says(text, { instructionKey: 'syllables' })
const genders = (answer) => sort(['Maschile', 'Femminile'], ['il libro', 'mela', 'voce', 'tavolo'], answer)
const roles = (hintKey) => choice(['Soggetto', 'Predicato verbale'], 'Soggetto', { hintKey })
const asked = (word, options, answer) => choice(options, answer, { promptIt: `Guarda «${word}».` })
const gradeOne = { grade: 1, promptIt: 'ADA ___ SETE.', options: ['HA', 'a'], explanationIt: 'ADA HA SETE.' }
const clue = (clueIt, more = {}) => ({ clueIt, ...more })
const marked = (clueMarks, more = {}) => ({ clueMarks, ...more })
const labelled = (more) => ({
  labels: true,
  promptIt: 'Ada ___ ride ___',
  sayIt: 'Ada ride.',
  options: ['soggetto', 'predicato'],
  ...more,
})
const inWord = { promptIt: 'Il ga___o', options: ['t', 'tt'], answer: ['tt'] }
const laughs = tap('Ada ride', ['Ada', 'ride'], ['ride'])

// prettier-ignore
const examples = [
  // The rule, an item that passes, an item that fails, and the reason that it gives.
  [answers.answerAmongOptions, {}, { answer: ['ho'] }, 'not among the options'],
  [answers.answerAmongOptions, tiles('co-co-me-ro'), { ...tiles('co-me-ro'), answer: ['co', 'co', 'me', 'ro'] }, '"co"'],
  [answers.answerAmongOptions, choice(['a', 'b'], 'a'), choice(['a', 'b'], ['a']), 'not a list'],
  [answers.wrongAnswerPossible, tiles('me-la'), tiles('pa-pa'), 'no wrong answer'],
  [answers.wrongAnswerPossible, tap('Ada ride', ['Ada', 'ride'], ['Ada']), tap('Ada ride', ['Ada', 'ride'], ['Ada', 'ride']), 'no wrong answer'],
  [answers.optionsDiffer, tiles('co-co-me-ro'), { options: ['ha', 'a', 'a'] }, 'twice'],
  [answers.fieldsSuitType, genders(['mela']), { type: 'sort' }, 'needs groups'],
  [answers.gapsMatchAnswers, {}, { promptIt: 'Ada ___ una ___.' }, '2 gaps and 1 answers'],
  [answers.gapsMatchAnswers, {}, { promptIt: 'Ada ____ sete.' }, 'a gap is written'],
  [answers.tilesReproduceSentence, tap("L'ape vola!", ["L'", 'ape', 'vola'], ['ape']), tap("L'ape vola!", ['ape', 'ronza'], ['ape']), 'do not reproduce'],
  [answers.tileNeverRightAndWrong, tap('', ['Il', 're', 'il'], ['Il', 'il']), tap('', ['Il', 're', 'il'], ['Il']), 'tile "il"'],
  [answers.wrongHintsNameMistakes, { wrongHints: { a: 'one' } }, { wrongHints: { ha: 'one' } }, 'not a wrong option'],
  [answers.wrongHintsNameMistakes, { wrongHints: { a: 'one' } }, { wrongHints: { a: 'g3-h.hint.try' } }, 'same as the strategy hint'],

  [answers.fieldsSuitType, labelled(), labelled({ options: ['soggetto', 'azione'] }), 'signs for tiles'],
  [answers.fieldsSuitType, labelled(), labelled({ promptIt: '___ Ada ___ ride' }), 'a gap after each part'],

  [clues.clueFits, clue('«Ada aveva una palla»: si può dire?'), {}, 'has no clue'],
  [clues.clueFits, clue(long(55).replaceAll('aa', 'a '), { options: ['ha', 'a', 'ho'] }), clue(long(55)), 'at most 54'],
  [clues.clueFits, clue('CHI HA SETE?', gradeOne), clue('Chi ha sete?', gradeOne), 'capitals'],
  [clues.clueFits, clue('Ada ___ una palla?'), clue('Ada → palla'), 'symbol'],
  [clues.clueFits, clue('Ada possiede la palla?'), clue('Ada posiede la palla?'), '"posiede"'],
  [clues.clueKeepsTheAnswer, clue('«Ha» oppure «a»?'), clue('Serve «ha».'), 'names the answer "ha"'],
  [clues.clueKeepsTheAnswer, clue('Il suono è lungo?', inWord), clue('Senti: gat-to.', inWord), '"gatto"'],
  [clues.clueKeepsTheAnswer, clue('Comincia con «ca».', { ...tiles('ro-sa'), options: ['ro', 'sa', 'ca'] }), clue('Dillo: ro-sa.', tiles('ro-sa')), '"rosa"'],
  [clues.clueKeepsTheAnswer, clue('È vero?', { type: 'trueFalse' }), clue('Quindi è falso.', { type: 'trueFalse' }), 'whether it is true'],
  [clues.marksKeepTheAnswer, marked(['Ada'], laughs), marked(['ride'], laughs), 'answer alone'],
  [clues.marksKeepTheAnswer, marked(['Ada', 'ride'], laughs), { ...laughs, look: ['rid<e>'] }, 'answer alone'],
  [clues.marksKeepTheAnswer, marked(['festa'], asked('festa', ['fe-sta', 'fes-ta'], 'fe-sta')), marked(['fe-sta'], asked('festa', ['fe-sta', 'fes-ta'], 'fe-sta')), 'answer alone'],
  [clues.marksKeepTheAnswer, marked(['Ada'], choice(['Ada ride.', 'Leo.'], 'Ada ride.')), marked(['Ada ride'], choice(['Ada ride.', 'Leo.'], 'Ada ride.')), 'answer alone'],
  [marksMatchWords, { look: ['palla'] }, { look: ['ha'] }, 'look names "ha"'],
  [marksMatchWords, marked(['pall<a>', 'ha']), marked(['pal']), 'clueMarks names "pal"'],
  [marksMatchWords, { signs: { 'Ada ha': 'verbo' } }, { signs: { aveva: 'verbo' } }, 'signs names "aveva"'],

  [references.keysExist, {}, { hintKey: 'g3-h.hint.lost' }, 'hint "lost"'],
  [references.keysExist, {}, { instructionKey: 'instruction.lost' }, 'instruction "lost"'],
  [references.picturesExist, { picture: 'cat x3' }, { pictures: { ha: 'kat' } }, '"kat" does not exist'],
  [references.picturesOnAllOrNone, { pictures: { ha: 'cat', a: 'cat' } }, { pictures: { ha: 'cat' } }, 'only some'],

  [frame.promptFits, { promptIt: `${long(52)}___` }, { promptIt: `${long(53)}___` }, '57 characters'],
  [frame.promptFits, { type: 'choice', promptIt: long(33), picture: 'cat' }, { type: 'choice', promptIt: long(33), picture: 'cat', grade: 1 }, 'at most 32'],
  [frame.promptFits, { type: 'choice', promptIt: `${long(29)}\n${long(28)}` }, { type: 'choice', promptIt: `${long(29)}\n${long(29)}` }, '4 lines'],
  [frame.optionsFit, choice([long(27), 'b', 'c'], 'b'), choice([long(27), 'b', 'c', 'd'], 'b'), 'at most 26'],
  [frame.optionsFit, genders(['mela']), sort(['A', 'B'], ['a', 'b', 'c'], ['a']), 'needs 4 cards'],
  [frame.optionsFit, tiles('e-le-fan-te'), tiles('ip-po-po-ta-mo'), 'slots'],
  [frame.optionsFit, tap('', [...long(10)], ['a']), tap('', [...long(11)], ['a']), 'tiles'],
  [frame.picturesFit, { picture: 'cat x5' }, { pictures: { ha: 'cat x4' } }, 'at most x3'],
  [frame.explanationFits, says(long(61)), says(long(61), { grade: 1 }), 'at most 60'],

  [wording.sentencesSuitGrade, { grade: 1, promptIt: 'IL GATTO NERO DORME. CHI DORME?' }, { grade: 1, promptIt: 'IL GATTO NERO DORME QUI.' }, '5 words'],
  [wording.sentencesSuitGrade, { grade: 1, promptIt: 'QUALE LETTERA VIENE DOPO LA B?' }, { grade: 1, promptIt: 'QUALE DI QUESTE LETTERE VIENE DOPO LA B?' }, '8 words'],
  [wording.capitalsInGradeOne, gradeOne, { ...gradeOne, promptIt: 'Ada ___ sete.' }, 'prompt must be in capitals'],
  [wording.sayWhereNeeded, { picture: 'cat', sayIt: 'Gatto.' }, { picture: 'cat' }, 'name its picture'],
  [wording.sayWhereNeeded, { promptIt: 'Chi è___', options: ['?', '.'] }, { promptIt: 'Il ga___o' }, 'inside a word'],
  [wording.sayWhereNeeded, {}, { promptIt: '' }, 'no prompt'],
  [wording.explanationIsPlain, {}, says('Hai sbagliato.'), 'sbagliato'],
  [wording.explanationIsPlain, says('Ada ha sete. Ada beve.'), says('Ada ha sete. Ada beve. Ada ride.'), 'more than 2 sentences'],
  [wording.explanationIsPlain, {}, says('ha → avere'), 'symbol'],
  [wording.explanationUsesItemWords, says('«Ha» è un verbo.'), says('Questa è una regola.'), 'none of'],

  [keyIsNotGlaring, choice(['Complemento oggetto', 'Soggetto'], 'Complemento oggetto'), choice(['Un nome che indica tante cose', 'Un verbo'], 'Un nome che indica tante cose'), 'far longer'],
  [hintsKeepTheAnswer, { hintKey: 'both' }, { wrongHints: { a: 'one' } }, 'names the answer "ha"'],
  [hintsKeepTheAnswer, roles('roles'), roles('subject'), 'names the answer "Soggetto"'],

  [spellingIsRight, { promptIt: 'La cit___.', options: ['tà', 'ta'], answer: ['tà'] }, { promptIt: 'La cit___.', options: ['tà', 'ta'], answer: ['ta'] }, '"citta"'],
  [spellingIsRight, says("CA-RO-TA, «gn», -are, dell'orso, Amir."), says("Qual'è?"), `"Qual'è"`],
  [spellingIsRight, says('PERCHÉ'), says('PERCHÈ'), '"PERCHÈ"'],
  [spellingIsRight, choice(['aperto', 'aprito'], 'aperto', { misspelt: ['aprito'] }), choice(['aperto', 'aprito'], 'aperto'), '"aprito"'],
  [spellingIsRight, says('Si dice «aperto».', { misspelt: ['aprito'] }), says('Non «aprito».', { misspelt: ['aprito'] }), '"aprito"'],
  [spellingIsRight, tiles('ca-ro-ta'), tiles('ro-ca-ta'), '"rocata"'],
  [misspellingsAreAllowed, { promptIt: 'citta', misspelt: ['citta'] }, { promptIt: 'citta', misspelt: ['citta'], grade: 1 }, 'never show'],
  [misspellingsAreAllowed, {}, { misspelt: ['citta'] }, 'does not show'],

  [articlesAgree, { promptIt: '___ zaino', answer: ['lo'] }, { promptIt: '___ zaino', answer: ['il'] }, 'takes "lo"'],
  [articlesAgree, says("Un'amica e un amico."), says("Un'amico."), 'takes "un"'],
  [articlesAgree, says('Negli alberi, nei prati.'), says('Nei alberi.'), 'takes "negli"'],
  [articlesAgree, says("La voce, un'azione, la cantante. Lo porta."), says('Il sedia.'), 'takes "la"'],
  [verbsAgree, { promptIt: 'Noi ___.', answer: ['dormiamo'] }, { promptIt: 'Noi ___.', answer: ['dormite'] }, '"noi dormite"'],
  [verbsAgree, says('Io e lui siamo qui. Tu hai sete.'), says('Tu ha sete.'), '"tu ha"'],
  [labels.labelsMatchLexicon, genders(['il libro', 'tavolo']), genders(['il libro', 'mela', 'tavolo']), '"mela" as "Maschile"'],
  [labels.labelsMatchLexicon, asked('dormiva', [], 'Imperfetto'), asked('dormì', [], 'Imperfetto'), '"dormì"'],
  [labels.infinitiveMatchesLexicon, asked('vado', ['andare', 'vedere'], 'andare'), asked('vado', ['andare', 'vedere'], 'vedere'), 'a form of "andare"'],
  ...[
    ['pa-sta', 'pas-ta'], ['ac-qua', 'a-cqua'], ['gat-to', 'ga-tto'], ['fo-glia', 'fo-gli-a'], ['ra-gno', 'rag-no'],
    ['ma-e-stra', 'mae-stra'], ['om-brel-lo', 'omb-rel-lo'], ['pie-de', 'pied-e'], ['qua-dro', 'qu-a-dro'], ['pe-sce', 'pes-ce'],
  ].map(([right, wrong]) => [syllablesFollowRules, tiles(right), tiles(wrong), wrong]),
  [syllablesFollowRules, aboutSyllables('CAROTA HA TRE SILLABE.'), aboutSyllables('CAROTA HA DUE SILLABE.'), '"carota"'],
  [syllablesFollowRules, says('dis-ordine'), aboutSyllables('dis-ordine'), 'dis-ordine'],
]

describe.each(examples.map(([rule, ...rest]) => [rule.name, rule, ...rest]))(
  '%s',
  (_, rule, good, bad, reason) => {
    test(`passes a sound item and reports ${reason}`, () => {
      expect(run(rule, good)).toEqual([])
      expect(run(rule, bad)).toContainEqual(expect.stringContaining(reason))
    })
  },
)
