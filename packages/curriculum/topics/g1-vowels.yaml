title: Le vocali
order: 2
picture: honeybee
rule: 'LE VOCALI SONO CINQUE: A, E, I, O, U. LE PUOI CANTARE CON LA BOCCA APERTA.'
example: APE, ELEFANTE, ISOLA, ORSO E UVA COMINCIANO CON UNA VOCALE.
instructions:
  first-vowel: Tocca la vocale con cui comincia la parola.
  last-vowel: Tocca la vocale con cui finisce la parola.
  gap-vowel: Metti la vocale giusta nello spazio.
  missing-vowel: Tocca la vocale che manca.
hints:
  first-sound: Di' la parola lentamente. Allunga il primo suono e ascoltalo.
  last-sound: Di' la parola lentamente. Allunga l'ultimo suono e ascoltalo.
  inner-sound: Di' la parola lentamente e segui le lettere con un dito. Fermati sullo spazio.
  chose-a: 'Questa è la «A»: si dice con la bocca ben aperta. Ascolta di nuovo la parola.'
  chose-e: 'Questa è la «E»: si dice con la bocca aperta a metà. Ascolta di nuovo la parola.'
  chose-i: 'Questa è la «I»: si dice con la bocca che sorride. Ascolta di nuovo la parola.'
  chose-o: 'Questa è la «O»: si dice con la bocca rotonda. Ascolta di nuovo la parola.'
  chose-u: 'Questa è la «U»: si dice con le labbra in avanti. Ascolta di nuovo la parola.'
levels:
  1:
    - id: 101
      type: choice
      instruction: first-vowel
      picture: honeybee
      prompt: '___PE'
      say: Ape.
      options: [A, O, U]
      answer: A
      hint: first-sound
      wrongHints: { O: chose-o, U: chose-u }
      explanation: APE COMINCIA CON A.
    - id: 102
      type: choice
      instruction: first-vowel
      picture: grapes
      prompt: '___VA'
      say: Uva.
      options: [O, U, A]
      answer: U
      hint: first-sound
      wrongHints: { O: chose-o, A: chose-a }
      explanation: UVA COMINCIA CON U.
    - id: 103
      type: choice
      instruction: first-vowel
      picture: bear
      prompt: '___RSO'
      say: Orso.
      options: [U, A, O]
      answer: O
      hint: first-sound
      wrongHints: { U: chose-u, A: chose-a }
      explanation: ORSO COMINCIA CON O.
    - id: 104
      type: choice
      instruction: first-vowel
      picture: desert-island
      prompt: '___SOLA'
      say: Isola.
      options: [E, I, A]
      answer: I
      hint: first-sound
      wrongHints: { E: chose-e, A: chose-a }
      explanation: ISOLA COMINCIA CON I.
    - id: 105
      type: choice
      instruction: first-vowel
      picture: elephant
      prompt: '___LEFANTE'
      say: Elefante.
      options: [E, I, A]
      answer: E
      hint: first-sound
      wrongHints: { I: chose-i, A: chose-a }
      explanation: ELEFANTE COMINCIA CON E.
    - id: 106
      type: choice
      instruction: first-vowel
      picture: ring
      prompt: '___NELLO'
      say: Anello.
      options: [E, O, A]
      answer: A
      hint: first-sound
      wrongHints: { E: chose-e, O: chose-o }
      explanation: ANELLO COMINCIA CON A.
    - id: 107
      type: choice
      instruction: first-vowel
      picture: water-wave
      prompt: '___NDA'
      say: Onda.
      options: [A, O, U]
      answer: O
      hint: first-sound
      wrongHints: { A: chose-a, U: chose-u }
      explanation: ONDA COMINCIA CON O.
    - id: 108
      type: gapDrag
      instruction: gap-vowel
      picture: deciduous-tree
      prompt: '___LBERO'
      say: Albero.
      options: [O, A, E]
      answer: A
      hint: first-sound
      wrongHints: { O: chose-o, E: chose-e }
      explanation: IL PRIMO SUONO DI ALBERO È A.
    - id: 109
      type: gapDrag
      instruction: gap-vowel
      picture: helicopter
      prompt: '___LICOTTERO'
      say: Elicottero.
      options: [I, O, E]
      answer: E
      hint: first-sound
      wrongHints: { I: chose-i, O: chose-o }
      explanation: IL PRIMO SUONO DI ELICOTTERO È E.
    - id: 110
      type: gapDrag
      instruction: gap-vowel
      picture: green-salad
      prompt: '___NSALATA'
      say: Insalata.
      options: [I, A, E]
      answer: I
      hint: first-sound
      wrongHints: { A: chose-a, E: chose-e }
      explanation: IL PRIMO SUONO DI INSALATA È I.
    - id: 111
      type: gapDrag
      instruction: gap-vowel
      picture: umbrella
      prompt: '___MBRELLO'
      say: Ombrello.
      options: [U, O, E]
      answer: O
      hint: first-sound
      wrongHints: { U: chose-u, E: chose-e }
      explanation: IL PRIMO SUONO DI OMBRELLO È O.
    - id: 112
      type: gapDrag
      instruction: gap-vowel
      picture: unicorn
      prompt: '___NICORNO'
      say: Unicorno.
      options: [O, I, U]
      answer: U
      hint: first-sound
      wrongHints: { O: chose-o, I: chose-i }
      explanation: IL PRIMO SUONO DI UNICORNO È U.
  2:
    - id: 201
      type: choice
      instruction: last-vowel
      picture: frog
      prompt: RAN___
      say: Rana.
      options: [E, A, O]
      answer: A
      hint: last-sound
      wrongHints: { E: chose-e, O: chose-o }
      explanation: RANA FINISCE CON A.
    - id: 202
      type: choice
      instruction: last-vowel
      picture: sun
      prompt: SOL___
      say: Sole.
      options: [O, I, E]
      answer: E
      hint: last-sound
      wrongHints: { O: chose-o, I: chose-i }
      explanation: SOLE FINISCE CON E.
    - id: 203
      type: choice
      instruction: last-vowel
      picture: wolf
      prompt: LUP___
      say: Lupo.
      options: [O, U, A]
      answer: O
      hint: last-sound
      wrongHints: { U: chose-u, A: chose-a }
      explanation: LUPO FINISCE CON O.
    - id: 204
      type: choice
      instruction: last-vowel
      picture: bicycle
      prompt: BIC___
      say: Bici.
      options: [E, I, A]
      answer: I
      hint: last-sound
      wrongHints: { E: chose-e, A: chose-a }
      explanation: BICI FINISCE CON I.
    - id: 205
      type: choice
      instruction: last-vowel
      picture: pear
      prompt: PER___
      say: Pera.
      options: [E, O, A]
      answer: A
      hint: last-sound
      wrongHints: { E: chose-e, O: chose-o }
      explanation: PERA FINISCE CON A.
    - id: 206
      type: choice
      instruction: last-vowel
      picture: ship
      prompt: NAV___
      say: Nave.
      options: [E, A, I]
      answer: E
      hint: last-sound
      wrongHints: { A: chose-a, I: chose-i }
      explanation: NAVE FINISCE CON E.
    - id: 207
      type: choice
      instruction: last-vowel
      picture: nose
      prompt: NAS___
      say: Naso.
      options: [A, O, U]
      answer: O
      hint: last-sound
      wrongHints: { A: chose-a, U: chose-u }
      explanation: NASO FINISCE CON O.
    - id: 208
      type: gapDrag
      instruction: gap-vowel
      picture: lemon
      prompt: LIMON___
      say: Limone.
      options: [I, O, E, A]
      answer: E
      hint: last-sound
      wrongHints: { I: chose-i, O: chose-o, A: chose-a }
      explanation: L'ULTIMO SUONO DI LIMONE È E.
    - id: 209
      type: gapDrag
      instruction: gap-vowel
      picture: pencil
      prompt: MATIT___
      say: Matita.
      options: [A, I, E, O]
      answer: A
      hint: last-sound
      wrongHints: { I: chose-i, E: chose-e, O: chose-o }
      explanation: L'ULTIMO SUONO DI MATITA È A.
    - id: 210
      type: gapDrag
      instruction: gap-vowel
      picture: soft-ice-cream
      prompt: GELAT___
      say: Gelato.
      options: [A, O, U, E]
      answer: O
      hint: last-sound
      wrongHints: { A: chose-a, U: chose-u, E: chose-e }
      explanation: L'ULTIMO SUONO DI GELATO È O.
    - id: 211
      type: gapDrag
      instruction: gap-vowel
      picture: glasses
      prompt: OCCHIAL___
      say: Occhiali.
      options: [O, A, U, I]
      answer: I
      hint: last-sound
      wrongHints: { O: chose-o, A: chose-a, U: chose-u }
      explanation: L'ULTIMO SUONO DI OCCHIALI È I.
    - id: 212
      type: gapDrag
      instruction: gap-vowel
      picture: gloves
      prompt: GUANT___
      say: Guanti.
      options: [A, I, E, U]
      answer: I
      hint: last-sound
      wrongHints: { A: chose-a, E: chose-e, U: chose-u }
      explanation: L'ULTIMO SUONO DI GUANTI È I.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-vowel
      picture: crescent-moon
      prompt: L___NA
      say: Luna.
      options: [A, U, O]
      answer: U
      hint: inner-sound
      wrongHints: { A: chose-a, O: chose-o }
      explanation: IN LUNA, DOPO LA L, SI SENTE LA U.
    - id: 302
      type: gapDrag
      instruction: gap-vowel
      picture: red-apple
      prompt: M___LA
      say: Mela.
      options: [E, U, O]
      answer: E
      hint: inner-sound
      wrongHints: { U: chose-u, O: chose-o }
      explanation: IN MELA, DOPO LA M, SI SENTE LA E.
    - id: 303
      type: gapDrag
      instruction: gap-vowel
      picture: rose
      prompt: R___SA
      say: Rosa.
      options: [E, I, O]
      answer: O
      hint: inner-sound
      wrongHints: { E: chose-e, I: chose-i }
      explanation: IN ROSA, DOPO LA R, SI SENTE LA O.
    - id: 304
      type: gapDrag
      instruction: gap-vowel
      picture: raised-hand
      prompt: M___NO
      say: Mano.
      options: [E, A, O]
      answer: A
      hint: inner-sound
      wrongHints: { E: chose-e, O: chose-o }
      explanation: IN MANO, DOPO LA M, SI SENTE LA A.
    - id: 305
      type: gapDrag
      instruction: gap-vowel
      picture: pizza
      prompt: P___ZZA
      say: Pizza.
      options: [E, O, I, A]
      answer: I
      hint: inner-sound
      wrongHints: { E: chose-e, O: chose-o, A: chose-a }
      explanation: IN PIZZA, DOPO LA P, SI SENTE LA I.
    - id: 306
      type: gapDrag
      instruction: gap-vowel
      picture: bed
      prompt: L___TTO
      say: Letto.
      options: [E, O, A, I]
      answer: E
      hint: inner-sound
      wrongHints: { O: chose-o, A: chose-a, I: chose-i }
      explanation: IN LETTO, DOPO LA L, SI SENTE LA E.
    - id: 307
      type: gapDrag
      instruction: gap-vowel
      picture: owl
      prompt: G___FO
      say: Gufo.
      options: [O, A, U]
      answer: U
      hint: inner-sound
      wrongHints: { O: chose-o, A: chose-a }
      explanation: IN GUFO, DOPO LA G, SI SENTE LA U.
    - id: 308
      type: choice
      instruction: missing-vowel
      picture: carrot
      prompt: CAR___TA
      say: Carota.
      options: [A, U, O, E]
      answer: O
      hint: inner-sound
      wrongHints: { A: chose-a, U: chose-u, E: chose-e }
      explanation: IN MEZZO A CAROTA SI SENTE LA O.
    - id: 309
      type: choice
      instruction: missing-vowel
      picture: whale
      prompt: BAL___NA
      say: Balena.
      options: [I, E, A, O]
      answer: E
      hint: inner-sound
      wrongHints: { I: chose-i, A: chose-a, O: chose-o }
      explanation: IN MEZZO A BALENA SI SENTE LA E.
    - id: 310
      type: choice
      instruction: missing-vowel
      picture: ant
      prompt: FORM___CA
      say: Formica.
      options: [I, E, O, A]
      answer: I
      hint: inner-sound
      wrongHints: { E: chose-e, O: chose-o, A: chose-a }
      explanation: IN MEZZO A FORMICA SI SENTE LA I.
    - id: 311
      type: choice
      instruction: missing-vowel
      picture: wrapped-gift
      prompt: REG___LO
      say: Regalo.
      options: [E, O, I, A]
      answer: A
      hint: inner-sound
      wrongHints: { E: chose-e, O: chose-o, I: chose-i }
      explanation: IN MEZZO A REGALO SI SENTE LA A.
    - id: 312
      type: choice
      instruction: missing-vowel
      picture: drum
      prompt: TAMB___RO
      say: Tamburo.
      options: [O, U, A, I]
      answer: U
      hint: inner-sound
      wrongHints: { O: chose-o, A: chose-a, I: chose-i }
      explanation: IN MEZZO A TAMBURO SI SENTE LA U.
