title: L'apostrofo
order: 10
picture: droplet
rule: L'apostrofo prende il posto delle lettere che cadono. Davanti a una vocale «lo» e «la» perdono la loro vocale, e anche «una». «Un» è maschile e non vuole mai l'apostrofo.
example: L'orso, l'ape, un'amica, un amico, c'è, dov'è, un po'.
instructions:
  gap-article: Metti l'articolo giusto nello spazio.
  choose-apostrophe-noun: Tocca il nome che vuole l'apostrofo davanti.
hints:
  first-letter: Guarda la prima lettera del nome. Davanti a una vocale l'articolo perde una lettera.
  consonant: "Questo nome comincia con una consonante: l'articolo non perde lettere."
  vowel: Questo nome comincia con una vocale. Che cosa succede all'articolo?
  check-gender: Il nome è maschile o femminile? Guarda se finisce come «gatto» o come «gatta».
  masculine: '«Un» senza apostrofo va con i nomi maschili. Guarda come finisce il nome.'
  feminine: "«Un'» con l'apostrofo va solo con i nomi femminili che cominciano per vocale."
  undo: L'apostrofo sta al posto di lettere cadute. Prova a dire le parole per intero.
  other-meaning: 'Questa scelta ha un altro significato. Rileggi tutta la frase: che cosa vuole dire?'
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-article
      picture: bear
      prompt: '___ orso ama il miele.'
      say: '___ orso ama il miele.'
      options: [L', Il]
      answer: L'
      silentOptions: yes
      hint: first-letter
      wrongHints: { Il: vowel }
      explanation: "«Orso» comincia con una vocale: «lo» perde la O e si scrive «l'orso»."
    - id: 102
      type: gapDrag
      instruction: gap-article
      picture: crescent-moon
      prompt: Guardo ___ luna.
      say: Guardo ___ luna.
      options: [l', la]
      answer: la
      silentOptions: yes
      hint: first-letter
      wrongHints: { l': consonant }
      explanation: '«Luna» comincia con una consonante: «la» resta intero.'
    - id: 103
      type: choice
      instruction: choose-apostrophe-noun
      prompt: Ecco tre frutti.
      options: [arancia, banana, pera]
      pictures: { arancia: tangerine, pera: pear, banana: banana }
      answer: arancia
      hint: first-letter
      wrongHints: { pera: consonant, banana: consonant }
      explanation: "«Arancia» comincia con una vocale: si scrive «l'arancia»."
    - id: 104
      type: gapDrag
      instruction: gap-article
      picture: grapes
      prompt: Mangio ___ uva.
      say: Mangio ___ uva.
      options: [il, l']
      answer: l'
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      explanation: "«Uva» comincia con una vocale: «la» perde la A e si scrive «l'uva»."
    - id: 105
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [mucca, oca, capra, asino]
      pictures: { oca: goose, asino: donkey, capra: goat, mucca: cow }
      answer: [oca, asino]
      hint: first-letter
      wrongHints: { oca: vowel, asino: vowel, capra: consonant, mucca: consonant }
      explanation: Si scrive «l'oca» e «l'asino». Davanti a «capra» e «mucca» resta «la».
    - id: 106
      type: choice
      instruction: choose-answer
      picture: desert-island
      prompt: Quale lettera cade in «l'isola»?
      say: Quale lettera cade in «l'isola»?
      options: [A, O]
      answer: A
      hint: undo
      wrongHints: { O: check-gender }
      explanation: "«Isola» è femminile. «La» perde la A e si scrive «l'isola»."
    - id: 107
      type: gapDrag
      instruction: gap-article
      picture: shark
      prompt: '___ squalo nuota.'
      say: '___ squalo nuota.'
      options: [Lo, L']
      answer: Lo
      silentOptions: yes
      hint: first-letter
      wrongHints: { L': consonant }
      explanation: '«Squalo» comincia con una consonante: «lo» resta intero.'
    - id: 108
      type: choice
      instruction: choose-apostrophe-noun
      prompt: Ecco tre mezzi di trasporto.
      options: [moto, barca, elicottero]
      pictures: { elicottero: helicopter, moto: motorcycle, barca: sailboat }
      answer: elicottero
      hint: first-letter
      wrongHints: { moto: consonant, barca: consonant }
      explanation: "«Elicottero» comincia con una vocale: si scrive «l'elicottero»."
    - id: 109
      type: gapDrag
      instruction: gap-article
      picture: rainbow
      prompt: Ecco ___ arcobaleno!
      say: Ecco ___ arcobaleno!
      options: [il, l']
      answer: l'
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      explanation: "«Arcobaleno» comincia con una vocale: si scrive «l'arcobaleno»."
    - id: 110
      type: choice
      instruction: choose-answer
      picture: ring
      prompt: Quale lettera cade in «l'anello»?
      say: Quale lettera cade in «l'anello»?
      options: [O, A]
      answer: O
      hint: undo
      wrongHints: { A: check-gender }
      explanation: "«Anello» è maschile. «Lo» perde la O e si scrive «l'anello»."
    - id: 111
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [erba, onda, uovo, foglia]
      answer: [erba, onda, uovo]
      hint: first-letter
      wrongHints: { erba: vowel, onda: vowel, uovo: vowel, foglia: consonant }
      explanation: Si scrive «l'erba», «l'onda» e «l'uovo». Davanti a «foglia» resta «la».
    - id: 112
      type: gapDrag
      instruction: gap-article
      picture: candle
      prompt: Accendo ___ candela.
      say: Accendo ___ candela.
      options: [l', la]
      answer: la
      silentOptions: yes
      hint: first-letter
      wrongHints: { l': consonant }
      explanation: '«Candela» comincia con una consonante: «la» resta intero.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-article
      prompt: Ho ___ amica nuova.
      options: [un, un']
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      explanation: "«Amica» è femminile: «una» perde la A e si scrive «un'amica»."
    - id: 202
      type: gapDrag
      instruction: gap-article
      picture: deciduous-tree
      prompt: Pianto ___ albero.
      say: Pianto ___ albero.
      options: [un, un']
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine }
      explanation: '«Albero» è maschile: si scrive «un albero», senza apostrofo.'
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «un'»?
      options: [uccello, anatra, agnello]
      answer: anatra
      hint: check-gender
      wrongHints: { agnello: feminine, uccello: feminine }
      explanation: "«Anatra» è femminile: si scrive «un'anatra», con l'apostrofo."
    - id: 204
      type: gapDrag
      instruction: gap-article
      picture: eagle
      prompt: In cielo vola ___ aquila.
      say: In cielo vola ___ aquila.
      options: [un, un']
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      explanation: "«Aquila» è femminile: si scrive «un'aquila», con l'apostrofo."
    - id: 205
      type: sort
      instruction: sort-words
      prompt: Dopo «un» serve l'apostrofo?
      groups: [Sì, No]
      options: [orto, altalena, armadio, ombra]
      answer: [altalena, ombra]
      hint: check-gender
      explanation: Sono femminili «un'altalena» e «un'ombra». Sono maschili «un orto» e «un armadio».
    - id: 206
      type: gapDrag
      instruction: gap-article
      picture: umbrella
      prompt: Mi presti ___ ombrello?
      say: Mi presti ___ ombrello?
      options: [un, un']
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine }
      explanation: '«Ombrello» è maschile: si scrive «un ombrello», senza apostrofo.'
    - id: 207
      type: gapDrag
      instruction: gap-article
      picture: olive
      prompt: Assaggio ___ oliva.
      say: Assaggio ___ oliva.
      options: [un, un']
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      explanation: "«Oliva» è femminile: si scrive «un'oliva», con l'apostrofo."
    - id: 208
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «un»?
      options: [astuccio, agenda, aula]
      answer: astuccio
      hint: check-gender
      wrongHints: { aula: masculine, agenda: masculine }
      explanation: '«Astuccio» è maschile: si scrive «un astuccio», senza apostrofo.'
    - id: 209
      type: gapDrag
      instruction: gap-article
      picture: lady-beetle
      prompt: Vedo ___ coccinella.
      say: Vedo ___ coccinella.
      options: [un, un', una]
      answer: una
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine, un: masculine }
      explanation: '«Coccinella» comincia con una consonante: «una» resta intero.'
    - id: 210
      type: gapDrag
      instruction: gap-article
      picture: egg
      prompt: Cuocio ___ uovo.
      say: Cuocio ___ uovo.
      options: [un', un]
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine }
      explanation: '«Uovo» è maschile: si scrive «un uovo», senza apostrofo.'
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Dopo «un» serve l'apostrofo?
      groups: [Sì, No]
      options: [aereo, idea, occhio, insetto]
      answer: [idea]
      hint: check-gender
      explanation: "«Un'idea» è femminile e ha l'apostrofo. «Occhio», «aereo» e «insetto» sono maschili."
    - id: 212
      type: gapDrag
      instruction: gap-article
      prompt: Inizia ___ avventura!
      options: [un', un]
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      explanation: "«Avventura» è femminile: si scrive «un'avventura», con l'apostrofo."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Nel nido ___ un uovo.
      options: [c'è, ce]
      answer: c'è
      hint: undo
      wrongHints: { ce: other-meaning }
      explanation: "Nel nido c'è un uovo. «C'è» vuol dire «ci è»: al posto della I va l'apostrofo."
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: backpack
      prompt: '___ il mio zaino?'
      say: '___ il mio zaino?'
      options: [Dove, Dov'è]
      answer: Dov'è
      hint: undo
      wrongHints: { Dove: other-meaning }
      explanation: "«Dov'è» vuol dire «dove è»: nella domanda serve anche il verbo."
    - id: 303
      type: gapDrag
      instruction: gap-word
      picture: glass-of-milk
      prompt: Vorrei un ___ di latte.
      say: Vorrei un ___ di latte.
      options: [po', poi]
      answer: po'
      hint: undo
      wrongHints: { poi: other-meaning }
      explanation: "«Po'» vuol dire «poco»: l'apostrofo sta al posto delle lettere cadute."
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: Che cosa vuol dire «com'è»?
      options: [come me, come è, con te]
      answer: come è
      hint: undo
      wrongHints: { come me: other-meaning, con te: other-meaning }
      explanation: "«Com'è» vuol dire «come è»: cade la E di «come»."
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: '___ abita tua nonna?'
      options: [Dove, Dov'è]
      answer: Dove
      hint: undo
      wrongHints: { Dov'è: other-meaning }
      explanation: Il verbo c'è già, è «abita». Basta «dove», senza apostrofo.
    - id: 306
      type: gapDrag
      instruction: gap-word
      prompt: Che ___ questo rumore?
      options: [cos'è, cose]
      answer: cos'è
      hint: undo
      wrongHints: { cose: other-meaning }
      explanation: "«Cos'è» vuol dire «cosa è»: cade la A di «cosa»."
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Da quale parola viene «po'»?
      options: [poco, poi, posto]
      answer: poco
      hint: undo
      wrongHints: { posto: other-meaning, poi: other-meaning }
      explanation: "«Po'» viene da «poco»: cadono le ultime due lettere."
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: '___ una volta un re.'
      options: [C'era, Cera]
      answer: C'era
      hint: undo
      wrongHints: { Cera: other-meaning }
      explanation: "«C'era» vuol dire «ci era» e ha l'apostrofo. La cera è quella delle candele."
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Per cucire serve ___.
      options: [l'ago, lago]
      answer: l'ago
      hint: undo
      wrongHints: { lago: other-meaning }
      explanation: "«L'ago» sono due parole, l'articolo e il nome. Il lago è pieno d'acqua."
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: '___ ti chiami?'
      options: [Com'è, Come]
      answer: Come
      hint: undo
      wrongHints: { Com'è: other-meaning }
      explanation: Il verbo c'è già, è «chiami». Basta «come», senza apostrofo.
    - id: 311
      type: choice
      instruction: choose-answer
      picture: 1st-place-medal
      prompt: Quale lettera cade in «d'oro»?
      say: Una medaglia d'oro. Quale lettera cade in «d'oro»?
      options: [E, I, O]
      answer: I
      hint: undo
      explanation: "«D'oro» vuol dire «di oro»: cade la I di «di»."
    - id: 312
      type: gapDrag
      instruction: gap-words
      prompt: '___ il riso? Ne voglio un ___.'
      options: [po', Dove, poi, Dov'è]
      answer: [Dov'è, po']
      hint: undo
      wrongHints: { Dove: other-meaning, poi: other-meaning }
      explanation: "«Dov'è» vuol dire «dove è». «Po'» vuol dire «poco»."
