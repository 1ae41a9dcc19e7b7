import { readTopic } from '../topic'

export const TOPIC_FILE = `title: L'uso dell'H
order: 10
picture: pencil
rule: «Ha» è un verbo.
hints:
  try: Prova a dire «aveva».
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      prompt: Ada ___ una palla.
      options: [ha, a]
      answer: ha
      hint: try
      explanation: Ada ha una palla, cioè la possiede.
  2: []
  3: []
lessons:
  1:
    schema:
      - { sign: verbo, term: HA, test: "Puoi dire «aveva»?", example: Leo <ha:verbo> un libro. }
      - { picture: pencil, term: A, test: "Dice dove?", example: Leo va <a> casa. }
    steps:
      - { lapis: Qui manca una parola., show: Nina ___ un gatto. }
      - { lapis: Serve il verbo., show: Nina <ha:verbo> un gatto. }
    practice:
      lapis: Ora tocca «a».
      type: gapDrag
      prompt: Ugo va ___ Napoli.
      options: [ha, a]
      answer: a
      explanation: «A Napoli» dice dove.
`

const content = readTopic('g3-h', TOPIC_FILE)

export const topic = content.topic
export const lesson = content.lessons[0]!
export const strings = { ...content.strings, 'instruction.gap-word': 'Metti la parola giusta nello spazio.' }

/** A sound gap item, with some fields changed. */
export const item = (changes = {}) => ({ ...content.items[0], ...changes })
export const items = (count, changes = {}) => Array.from({ length: count }, () => item(changes))
