import { readTopic } from '../topic'

export const TOPIC_FILE = `title: L'uso dell'H
order: 10
picture: pencil
rule: «Ha» è un verbo.
example: Ada ha una città di carta.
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
`

const content = readTopic('g3-h', TOPIC_FILE)

export const topic = content.topic
export const strings = { ...content.strings, 'instruction.gap-word': 'Metti la parola giusta nello spazio.' }

/** A sound gap item, with some fields changed. */
export const item = (changes = {}) => ({ ...content.items[0], ...changes })
export const items = (count, changes = {}) => Array.from({ length: count }, () => item(changes))
