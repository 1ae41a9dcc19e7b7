title: Le sillabe
order: 4
picture: clapping-hands
rule: "LE PAROLE SI DIVIDONO IN PEZZI: LE SILLABE. DI' UNA PAROLA E BATTI LE MANI A OGNI PEZZO."
example: 'CASA HA DUE SILLABE: CA-SA.'
instructions:
  gap-syllable: Metti la sillaba giusta nello spazio.
  count: Quante sillabe ha questa parola?
hints:
  clap: Di' la parola lentamente. Batti le mani a ogni pezzo.
  in-order: Di' la parola a pezzi. Quale pezzo senti per primo? Quale viene dopo?
  other-vowel: Una sillaba che hai scelto ha la vocale diversa. Toccala e ascolta la vocale.
  other-consonant: Una sillaba che hai scelto comincia con un altro suono. Toccala e ascolta l'inizio.
  too-few: Le sillabe sono di più. Alza un dito per ogni pezzo, fino alla fine della parola.
  too-many: Le sillabe sono di meno. Batti le mani una volta sola per ogni pezzo.
  missing-sound: A una sillaba che hai scelto manca un suono. Di' la parola molto lentamente.
  swapped: In una sillaba che hai scelto i suoni sono scambiati. Toccala e ascolta bene.
levels:
  1:
    - id: 101
      type: syllable
      instruction: order-syllables
      picture: red-apple
      say: Mela.
      options: [LA, ME]
      answer: [ME, LA]
      hint: in-order
      explanation: 'MELA HA DUE SILLABE: ME-LA.'
    - id: 102
      type: syllable
      instruction: order-syllables
      picture: crescent-moon
      say: Luna.
      options: [NA, LU]
      answer: [LU, NA]
      hint: in-order
      explanation: 'LUNA HA DUE SILLABE: LU-NA.'
    - id: 103
      type: syllable
      instruction: order-syllables
      picture: mouse
      say: Topo.
      options: [PO, TO]
      answer: [TO, PO]
      hint: in-order
      explanation: 'TOPO HA DUE SILLABE: TO-PO.'
    - id: 104
      type: syllable
      instruction: order-syllables
      picture: ship
      say: Nave.
      options: [VE, NA]
      answer: [NA, VE]
      hint: in-order
      explanation: 'NAVE HA DUE SILLABE: NA-VE.'
    - id: 105
      type: syllable
      instruction: order-syllables
      picture: bread
      say: Pane.
      options: [NE, PO, PA]
      answer: [PA, NE]
      hint: in-order
      wrongHints: { PO: other-vowel }
      explanation: 'PANE HA DUE SILLABE: PA-NE.'
    - id: 106
      type: syllable
      instruction: order-syllables
      picture: rose
      say: Rosa.
      options: [SA, RO, RI]
      answer: [RO, SA]
      hint: in-order
      wrongHints: { RI: other-vowel }
      explanation: 'ROSA HA DUE SILLABE: RO-SA.'
    - id: 107
      type: syllable
      instruction: order-syllables
      picture: raised-hand
      say: Mano.
      options: [NO, SA, MA]
      answer: [MA, NO]
      hint: in-order
      wrongHints: { SA: other-consonant }
      explanation: 'MANO HA DUE SILLABE: MA-NO.'
    - id: 108
      type: syllable
      instruction: order-syllables
      picture: seal
      say: Foca.
      options: [CA, MO, FO]
      answer: [FO, CA]
      hint: in-order
      wrongHints: { MO: other-consonant }
      explanation: 'FOCA HA DUE SILLABE: FO-CA.'
    - id: 109
      type: gapDrag
      instruction: gap-syllable
      picture: pear
      prompt: '___RA'
      say: Pera.
      options: [PE, PI, SE]
      answer: PE
      hint: clap
      wrongHints: { PI: other-vowel, SE: other-consonant }
      explanation: 'PERA COMINCIA CON PE: PE-RA.'
    - id: 110
      type: gapDrag
      instruction: gap-syllable
      picture: wolf
      prompt: '___PO'
      say: Lupo.
      options: [LA, LU, CU]
      answer: LU
      hint: clap
      wrongHints: { LA: other-vowel, CU: other-consonant }
      explanation: 'LUPO COMINCIA CON LU: LU-PO.'
    - id: 111
      type: gapDrag
      instruction: gap-syllable
      picture: motorcycle
      prompt: MO___
      say: Moto.
      options: [DO, TI, TO]
      answer: TO
      hint: clap
      wrongHints: { DO: other-consonant, TI: other-vowel }
      explanation: 'MOTO FINISCE CON TO: MO-TO.'
    - id: 112
      type: gapDrag
      instruction: gap-syllable
      picture: dog
      prompt: CA___
      say: Cane.
      options: [NI, NE, SE]
      answer: NE
      hint: clap
      wrongHints: { NI: other-vowel, SE: other-consonant }
      explanation: 'CANE FINISCE CON NE: CA-NE.'
  2:
    - id: 201
      type: syllable
      instruction: order-syllables
      picture: carrot
      say: Carota.
      options: [TA, CA, RO]
      answer: [CA, RO, TA]
      hint: in-order
      explanation: 'CAROTA HA TRE SILLABE: CA-RO-TA.'
    - id: 202
      type: syllable
      instruction: order-syllables
      picture: lemon
      say: Limone.
      options: [MO, NE, LI]
      answer: [LI, MO, NE]
      hint: in-order
      explanation: 'LIMONE HA TRE SILLABE: LI-MO-NE.'
    - id: 203
      type: syllable
      instruction: order-syllables
      picture: whale
      say: Balena.
      options: [NA, LE, BA, LI]
      answer: [BA, LE, NA]
      hint: in-order
      wrongHints: { LI: other-vowel }
      explanation: 'BALENA HA TRE SILLABE: BA-LE-NA.'
    - id: 204
      type: syllable
      instruction: order-syllables
      picture: pencil
      say: Matita.
      options: [TI, NA, TA, MA]
      answer: [MA, TI, TA]
      hint: in-order
      wrongHints: { NA: other-consonant }
      explanation: 'MATITA HA TRE SILLABE: MA-TI-TA.'
    - id: 205
      type: syllable
      instruction: order-syllables
      picture: crown
      say: Corona.
      options: [RO, NA, CU, CO]
      answer: [CO, RO, NA]
      hint: in-order
      wrongHints: { CU: other-vowel }
      explanation: 'CORONA HA TRE SILLABE: CO-RO-NA.'
    - id: 206
      type: syllable
      instruction: order-syllables
      picture: snail
      say: Lumaca.
      options: [CA, LU, RU, MA]
      answer: [LU, MA, CA]
      hint: in-order
      wrongHints: { RU: other-consonant }
      explanation: 'LUMACA HA TRE SILLABE: LU-MA-CA.'
    - id: 207
      type: syllable
      instruction: order-syllables
      picture: tomato
      say: Pomodoro.
      options: [DO, PO, RO, MO]
      answer: [PO, MO, DO, RO]
      hint: in-order
      explanation: 'POMODORO HA QUATTRO SILLABE: PO-MO-DO-RO.'
    - id: 208
      type: choice
      instruction: count
      picture: banana
      prompt: BANANA
      say: Banana.
      options: [DUE, TRE, QUATTRO]
      pictures: { DUE: keycap-2, TRE: keycap-3, QUATTRO: keycap-4 }
      answer: TRE
      hint: clap
      wrongHints: { DUE: too-few, QUATTRO: too-many }
      explanation: 'BA-NA-NA: BATTI LE MANI TRE VOLTE.'
    - id: 209
      type: choice
      instruction: count
      picture: game-die
      prompt: DADO
      say: Dado.
      options: [DUE, TRE, QUATTRO]
      pictures: { DUE: keycap-2, TRE: keycap-3, QUATTRO: keycap-4 }
      answer: DUE
      hint: clap
      wrongHints: { TRE: too-many, QUATTRO: too-many }
      explanation: 'DA-DO: BATTI LE MANI DUE VOLTE.'
    - id: 210
      type: choice
      instruction: count
      picture: telephone
      prompt: TELEFONO
      say: Telefono.
      options: [DUE, TRE, QUATTRO]
      pictures: { DUE: keycap-2, TRE: keycap-3, QUATTRO: keycap-4 }
      answer: QUATTRO
      hint: clap
      wrongHints: { DUE: too-few, TRE: too-few }
      explanation: 'TE-LE-FO-NO: BATTI LE MANI QUATTRO VOLTE.'
    - id: 211
      type: choice
      instruction: count
      picture: soft-ice-cream
      prompt: GELATO
      say: Gelato.
      options: [DUE, TRE, QUATTRO]
      pictures: { DUE: keycap-2, TRE: keycap-3, QUATTRO: keycap-4 }
      answer: TRE
      hint: clap
      wrongHints: { DUE: too-few, QUATTRO: too-many }
      explanation: 'GE-LA-TO: BATTI LE MANI TRE VOLTE.'
    - id: 212
      type: choice
      instruction: count
      picture: owl
      prompt: GUFO
      say: Gufo.
      options: [DUE, TRE, QUATTRO]
      pictures: { DUE: keycap-2, TRE: keycap-3, QUATTRO: keycap-4 }
      answer: DUE
      hint: clap
      wrongHints: { TRE: too-many, QUATTRO: too-many }
      explanation: 'GU-FO: BATTI LE MANI DUE VOLTE.'
  3:
    - id: 301
      type: syllable
      instruction: order-syllables
      picture: locomotive
      say: Treno.
      options: [NO, TE, TRE, TER]
      answer: [TRE, NO]
      hint: in-order
      wrongHints: { TE: missing-sound, TER: swapped }
      explanation: 'TRENO HA DUE SILLABE: TRE-NO.'
    - id: 302
      type: syllable
      instruction: order-syllables
      picture: tooth
      say: Dente.
      options: [TE, DEN, DE]
      answer: [DEN, TE]
      hint: in-order
      wrongHints: { DE: missing-sound }
      explanation: 'DENTE HA DUE SILLABE: DEN-TE.'
    - id: 303
      type: syllable
      instruction: order-syllables
      picture: door
      say: Porta.
      options: [PRO, TA, PO, POR]
      answer: [POR, TA]
      hint: in-order
      wrongHints: { PRO: swapped, PO: missing-sound }
      explanation: 'PORTA HA DUE SILLABE: POR-TA.'
    - id: 304
      type: syllable
      instruction: order-syllables
      picture: open-book
      say: Libro.
      options: [BRO, BO, LI, BOR]
      answer: [LI, BRO]
      hint: in-order
      wrongHints: { BO: missing-sound, BOR: swapped }
      explanation: 'LIBRO HA DUE SILLABE: LI-BRO.'
    - id: 305
      type: syllable
      instruction: order-syllables
      picture: broom
      say: Scopa.
      options: [PA, CO, SCO]
      answer: [SCO, PA]
      hint: in-order
      wrongHints: { CO: missing-sound }
      explanation: 'SCOPA HA DUE SILLABE: SCO-PA.'
    - id: 306
      type: syllable
      instruction: order-syllables
      picture: strawberry
      say: Fragola.
      options: [GO, FAR, LA, FRA, FA]
      answer: [FRA, GO, LA]
      hint: in-order
      wrongHints: { FAR: swapped, FA: missing-sound }
      explanation: 'FRAGOLA HA TRE SILLABE: FRA-GO-LA.'
    - id: 307
      type: syllable
      instruction: order-syllables
      picture: candle
      say: Candela.
      options: [DE, CA, LA, CAN]
      answer: [CAN, DE, LA]
      hint: in-order
      wrongHints: { CA: missing-sound }
      explanation: 'CANDELA HA TRE SILLABE: CAN-DE-LA.'
    - id: 308
      type: syllable
      instruction: order-syllables
      picture: dolphin
      say: Delfino.
      options: [NO, DEL, VI, FI, DE]
      answer: [DEL, FI, NO]
      hint: in-order
      wrongHints: { VI: other-consonant, DE: missing-sound }
      explanation: 'DELFINO HA TRE SILLABE: DEL-FI-NO.'
    - id: 309
      type: gapDrag
      instruction: gap-syllable
      picture: tent
      prompt: '___DA'
      say: Tenda.
      options: [TE, TEN, TAN]
      answer: TEN
      hint: clap
      wrongHints: { TE: missing-sound, TAN: other-vowel }
      explanation: 'TENDA COMINCIA CON TEN: TEN-DA.'
    - id: 310
      type: gapDrag
      instruction: gap-syllable
      picture: goat
      prompt: CA___
      say: Capra.
      options: [PAR, PA, PRA]
      answer: PRA
      hint: clap
      wrongHints: { PAR: swapped, PA: missing-sound }
      explanation: 'CAPRA FINISCE CON PRA: CA-PRA.'
    - id: 311
      type: gapDrag
      instruction: gap-syllable
      picture: ant
      prompt: '___MICA'
      say: Formica.
      options: [FOR, FRO, FO]
      answer: FOR
      hint: clap
      wrongHints: { FRO: swapped, FO: missing-sound }
      explanation: 'FORMICA COMINCIA CON FOR: FOR-MI-CA.'
    - id: 312
      type: gapDrag
      instruction: gap-syllable
      picture: trumpet
      prompt: '___BA'
      say: Tromba.
      options: [TOM, TROM, TRO]
      answer: TROM
      hint: clap
      wrongHints: { TOM: missing-sound, TRO: missing-sound }
      explanation: 'TROMBA COMINCIA CON TROM: TROM-BA.'
