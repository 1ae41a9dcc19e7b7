title: Le sillabe
order: 4
picture: clapping-hands
restsOn: [g1-consonants, g1-vowels]
rule: "LE PAROLE SI DIVIDONO IN PEZZI: LE SILLABE. DI' UNA PAROLA E BATTI LE MANI A OGNI PEZZO."
instructions:
  gap-syllable: Metti la sillaba giusta nello spazio.
  count: Quante sillabe ha questa parola?
hints:
  clap: Di' la parola lentamente. Batti le mani a ogni pezzo.
  in-order: Di' la parola a pezzi. Quale pezzo senti per primo? Quale viene dopo?
  other-vowel: 'Hai scelto una sillaba con una vocale diversa. Toccala e ascolta la vocale.'
  other-consonant: "Hai scelto una sillaba che comincia con un altro suono. Toccala e ascolta l'inizio."
  too-few: Le sillabe sono di più. Alza un dito per ogni pezzo, fino alla fine della parola.
  too-many: Le sillabe sono di meno. Batti le mani una volta sola per ogni pezzo.
  missing-sound: "Hai scelto una sillaba con un suono in meno. Di' la parola molto lentamente."
  swapped: 'Hai scelto una sillaba con i suoni scambiati. Toccala e ascolta bene.'
  first-part: "Di' la parola a pezzi. Poi ascolta le sillabe: quale suona come il primo pezzo?"
  last-part: "Di' la parola a pezzi. Poi ascolta le sillabe: quale suona come l'ultimo pezzo?"
  every-sound: "Di' la parola a pezzi. Cerca le sillabe con gli stessi suoni, nello stesso ordine."
lessons:
  1:
    schema:
      - picture: clapping-hands
        term: SILLABA
        test: 'È UN PEZZO DI PAROLA: BATTI LE MANI.'
        example: <SO>-<LE>
      - picture: keycap-1
        term: LA PRIMA SILLABA
        test: È IL PEZZO CHE SENTI ALL'INIZIO.
        example: <RA>-NA
      - picture: keycap-2
        term: L'ULTIMA SILLABA
        test: È IL PEZZO CHE SENTI ALLA FINE.
        example: RA-<NA>
    steps:
      - lapis: 'DICO CASA A PEZZI E BATTO LE MANI: DUE COLPI, DUE SILLABE.'
        show: ___ ___
        picture: house
        aloud: Ca-sa.
      - lapis: AL PRIMO COLPO DICO «CA». LO METTO PER PRIMO.
        show: <CA> ___
        picture: house
        silent: yes
      - lapis: AL SECONDO COLPO DICO «SA». ECCO LA PAROLA!
        show: CA-<SA>
        picture: house
        aloud: Ca-sa. Casa.
    practice:
      lapis: 'ORA TU: DI-TO. METTI PRIMA «DI», POI «TO».'
      type: syllable
      picture: index-pointing-up
      say: Dito.
      options: [TO, DI]
      answer: [DI, TO]
      explanation: 'DITO HA DUE SILLABE: DI-TO.'
  2:
    schema:
      - picture: keycap-2
        term: DUE SILLABE
        test: BATTI LE MANI DUE VOLTE.
        example: <SO>-<LE>
      - picture: keycap-3
        term: TRE SILLABE
        test: BATTI LE MANI TRE VOLTE.
        example: <PA>-<TA>-<TA>
      - picture: keycap-4
        term: QUATTRO SILLABE
        test: BATTI LE MANI QUATTRO VOLTE.
        example: <PE>-<PE>-<RO>-<NE>
    steps:
      - lapis: DICO PECORA A PEZZI. AL PRIMO COLPO DI MANI SENTO «PE».
        show: <PE> ___ ___
        picture: ewe
        aloud: Pe-co-ra.
      - lapis: RIPARTO DALL'INIZIO. AL SECONDO COLPO SENTO «CO».
        show: PE <CO> ___
        picture: ewe
        silent: yes
      - lapis: "ALL'ULTIMO SENTO «RA». TRE COLPI: TRE SILLABE!"
        show: PE-CO-<RA>
        picture: ewe
        aloud: Pe-co-ra. Pecora.
    practice:
      lapis: 'ORA TU: NU-VO-LA. METTI «NU», POI «VO», POI «LA».'
      type: syllable
      picture: cloud
      say: Nuvola.
      options: [LA, NU, VO]
      answer: [NU, VO, LA]
      explanation: 'NUVOLA HA TRE SILLABE: NU-VO-LA.'
  3:
    schema:
      - picture: bridge-at-night
        term: UN SUONO IN FONDO
        test: ASCOLTA COME FINISCE IL PEZZO.
        example: PO<N>-TE
        say: 'Un suono in fondo. Ascolta come finisce il pezzo: ponnnte. Pon-te.'
      - picture: dragon
        term: PRIMA DELLA VOCALE
        test: 'DUE SUONI INSIEME: DILLI PIANO.'
        example: <DR>A-GO
        say: 'Due suoni insieme, prima della vocale. Dilli piano: drrrago. Dra-go.'
      - picture: sailboat
        term: DOVE STA LA R?
        test: LA SENTI PRIMA O DOPO LA VOCALE?
        example: ZE-B<R>A, BA<R>-CA
        say: 'Dove sta la erre? Prima della vocale: ze-bra. Dopo la vocale: bar-ca.'
    steps:
      - lapis: DICO TORTA MOLTO PIANO. QUAL È IL PRIMO PEZZO?
        show: ___-TA
        picture: birthday-cake
        aloud: Torrrta.
      - lapis: '«TO» NON BASTA: DOPO LA O, SENTO UN ALTRO SUONO.'
        show: <TO>___-TA
        picture: birthday-cake
        aloud: Torrrta.
      - lapis: È LA R! LA METTO DOPO LA O. IL PEZZO È «TOR».
        show: TO<R>-TA
        picture: birthday-cake
        aloud: Tor-ta.
    practice:
      lapis: 'ORA TU: TI-GRE. LA R VIENE PRIMA DELLA E. METTI «TI», «GRE».'
      type: syllable
      picture: tiger
      say: Tigre.
      options: [GRE, TI, GER]
      answer: [TI, GRE]
      explanation: 'TIGRE HA DUE SILLABE: TI-GRE.'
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
      clue: COMINCIA COME MELONE. QUALE PEZZO VA PRIMA?
      clueSay: Me-la. Comincia come melone. Quale pezzo va prima?
      explanation: 'ME-LA: BATTI LE MANI DUE VOLTE. PRIMA ME, POI LA.'
    - id: 102
      type: syllable
      instruction: order-syllables
      picture: crescent-moon
      say: Luna.
      options: [NA, LU]
      answer: [LU, NA]
      hint: in-order
      clue: COMINCIA COME LUMACA. QUALE PEZZO VA PRIMA?
      clueSay: Lu-na. Comincia come lumaca. Quale pezzo va prima?
      explanation: 'LU-NA: BATTI LE MANI DUE VOLTE. PRIMA LU, POI NA.'
    - id: 103
      type: syllable
      instruction: order-syllables
      picture: mouse
      say: Topo.
      options: [PO, TO]
      answer: [TO, PO]
      hint: in-order
      clue: COMINCIA COME TORO. QUALE PEZZO VA PRIMA?
      clueSay: To-po. Comincia come toro. Quale pezzo va prima?
      explanation: 'TO-PO: BATTI LE MANI DUE VOLTE. PRIMA TO, POI PO.'
    - id: 104
      type: syllable
      instruction: order-syllables
      picture: ship
      say: Nave.
      options: [VE, NA]
      answer: [NA, VE]
      hint: in-order
      clue: COMINCIA COME NASO. QUALE PEZZO VA PRIMA?
      clueSay: Na-ve. Comincia come naso. Quale pezzo va prima?
      explanation: 'NA-VE: BATTI LE MANI DUE VOLTE. PRIMA NA, POI VE.'
    - id: 105
      type: syllable
      instruction: order-syllables
      picture: bread
      say: Pane.
      options: [NE, PO, PA]
      answer: [PA, NE]
      hint: in-order
      wrongHints: { PO: other-vowel }
      clue: COMINCIA COME PATATA. QUALE PEZZO VA PRIMA?
      clueSay: Pa-ne. Comincia come patata. Quale pezzo va prima?
      explanation: 'PA-NE: BATTI LE MANI DUE VOLTE. PRIMA PA, POI NE.'
    - id: 106
      type: syllable
      instruction: order-syllables
      picture: rose
      say: Rosa.
      options: [SA, RO, RI]
      answer: [RO, SA]
      hint: in-order
      wrongHints: { RI: other-vowel }
      clue: COMINCIA COME ROBOT. QUALE PEZZO VA PRIMA?
      clueSay: Ro-sa. Comincia come robot. Quale pezzo va prima?
      explanation: 'RO-SA: BATTI LE MANI DUE VOLTE. PRIMA RO, POI SA.'
    - id: 107
      type: syllable
      instruction: order-syllables
      picture: raised-hand
      say: Mano.
      options: [NO, SA, MA]
      answer: [MA, NO]
      hint: in-order
      wrongHints: { SA: other-consonant }
      clue: COMINCIA COME MATITA. QUALE PEZZO VA PRIMA?
      clueSay: Ma-no. Comincia come matita. Quale pezzo va prima?
      explanation: 'MA-NO: BATTI LE MANI DUE VOLTE. PRIMA MA, POI NO.'
    - id: 108
      type: syllable
      instruction: order-syllables
      picture: seal
      say: Foca.
      options: [CA, MO, FO]
      answer: [FO, CA]
      hint: in-order
      wrongHints: { MO: other-consonant }
      clue: COMINCIA COME FOTO. QUALE PEZZO VA PRIMA?
      clueSay: Fo-ca. Comincia come foto. Quale pezzo va prima?
      explanation: 'FO-CA: BATTI LE MANI DUE VOLTE. PRIMA FO, POI CA.'
    - id: 109
      type: gapDrag
      instruction: gap-syllable
      picture: pear
      prompt: '___RA'
      say: Pera.
      options: [PE, PI, SE]
      answer: PE
      hint: first-part
      wrongHints: { PI: other-vowel, SE: other-consonant }
      clue: CHE PEZZO SENTI PRIMA DI «RA»?
      clueSay: Pe-ra. Che pezzo senti prima di «ra»?
      clueMarks: [___<RA>]
      explanation: 'DICO PE-RA: IL PRIMO PEZZO È PE, COME IN PELO.'
    - id: 110
      type: gapDrag
      instruction: gap-syllable
      picture: wolf
      prompt: '___PO'
      say: Lupo.
      options: [LA, LU, CU]
      answer: LU
      hint: first-part
      wrongHints: { LA: other-vowel, CU: other-consonant }
      clue: CHE PEZZO SENTI PRIMA DI «PO»?
      clueSay: Lu-po. Che pezzo senti prima di «po»?
      clueMarks: [___<PO>]
      explanation: 'DICO LU-PO: IL PRIMO PEZZO È LU, COME IN LUNA.'
    - id: 111
      type: gapDrag
      instruction: gap-syllable
      picture: motorcycle
      prompt: MO___
      say: Moto.
      options: [DO, TI, TO]
      answer: TO
      hint: last-part
      wrongHints: { DO: other-consonant, TI: other-vowel }
      clue: CHE PEZZO SENTI DOPO «MO»?
      clueSay: Mo-to. Che pezzo senti dopo «mo»?
      clueMarks: [<MO>___]
      explanation: "DICO MO-TO: L'ULTIMO PEZZO È TO, COME IN DITO."
    - id: 112
      type: gapDrag
      instruction: gap-syllable
      picture: dog
      prompt: CA___
      say: Cane.
      options: [NI, NE, SE]
      answer: NE
      hint: last-part
      wrongHints: { NI: other-vowel, SE: other-consonant }
      clue: CHE PEZZO SENTI DOPO «CA»?
      clueSay: Ca-ne. Che pezzo senti dopo «ca»?
      clueMarks: [<CA>___]
      explanation: "DICO CA-NE: L'ULTIMO PEZZO È NE, COME IN PANE."
  2:
    - id: 201
      type: syllable
      instruction: order-syllables
      picture: carrot
      say: Carota.
      options: [TA, CA, RO]
      answer: [CA, RO, TA]
      hint: in-order
      clue: COMINCIA COME CASA E FINISCE COME VITA.
      clueSay: Ca-ro-ta. Comincia come casa e finisce come vita.
      explanation: 'CA-RO-TA: BATTI LE MANI TRE VOLTE. IN MEZZO SENTI RO.'
    - id: 202
      type: syllable
      instruction: order-syllables
      picture: lemon
      say: Limone.
      options: [MO, NE, LI]
      answer: [LI, MO, NE]
      hint: in-order
      clue: COMINCIA COME LIBRO E FINISCE COME PANE.
      clueSay: Li-mo-ne. Comincia come libro e finisce come pane.
      explanation: 'LI-MO-NE: BATTI LE MANI TRE VOLTE. IN MEZZO SENTI MO.'
    - id: 203
      type: syllable
      instruction: order-syllables
      picture: whale
      say: Balena.
      options: [NA, LE, BA, LI]
      answer: [BA, LE, NA]
      hint: in-order
      wrongHints: { LI: other-vowel }
      clue: COMINCIA COME BACIO E FINISCE COME LUNA.
      clueSay: Ba-le-na. Comincia come bacio e finisce come luna.
      explanation: 'BA-LE-NA: BATTI LE MANI TRE VOLTE. IN MEZZO SENTI LE.'
    - id: 204
      type: syllable
      instruction: order-syllables
      picture: pencil
      say: Matita.
      options: [TI, NA, TA, MA]
      answer: [MA, TI, TA]
      hint: in-order
      wrongHints: { NA: other-consonant }
      clue: COMINCIA COME MANO E FINISCE COME FATA.
      clueSay: Ma-ti-ta. Comincia come mano e finisce come fata.
      explanation: 'MA-TI-TA: BATTI LE MANI TRE VOLTE. IN MEZZO SENTI TI.'
    - id: 205
      type: syllable
      instruction: order-syllables
      picture: crown
      say: Corona.
      options: [RO, NA, CU, CO]
      answer: [CO, RO, NA]
      hint: in-order
      wrongHints: { CU: other-vowel }
      clue: COMINCIA COME CODA E FINISCE COME RANA.
      clueSay: Co-ro-na. Comincia come coda e finisce come rana.
      explanation: 'CO-RO-NA: BATTI LE MANI TRE VOLTE. IN MEZZO SENTI RO.'
    - id: 206
      type: syllable
      instruction: order-syllables
      picture: snail
      say: Lumaca.
      options: [CA, LU, RU, MA]
      answer: [LU, MA, CA]
      hint: in-order
      wrongHints: { RU: other-consonant }
      clue: COMINCIA COME LUPO E FINISCE COME FOCA.
      clueSay: Lu-ma-ca. Comincia come lupo e finisce come foca.
      explanation: 'LU-MA-CA: BATTI LE MANI TRE VOLTE. IN MEZZO SENTI MA.'
    - id: 207
      type: syllable
      instruction: order-syllables
      picture: tomato
      say: Pomodoro.
      options: [DO, PO, RO, MO]
      answer: [PO, MO, DO, RO]
      hint: in-order
      clue: COMINCIA COME POLO E FINISCE COME FARO.
      clueSay: Po-mo-do-ro. Comincia come polo e finisce come faro.
      explanation: 'PO-MO-DO-RO: BATTI LE MANI QUATTRO VOLTE, UNA PER SILLABA.'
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
      clue: 'BA-NA-NA: QUANTE VOLTE BATTI LE MANI?'
      clueMarks: [<BA><NA><NA>]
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
      wrongHints: { QUATTRO: too-many }
      clue: 'DA-DO: QUANTE VOLTE BATTI LE MANI?'
      clueMarks: [<DA><DO>]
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
      wrongHints: { DUE: too-few }
      clue: 'TE-LE-FO-NO: QUANTE VOLTE BATTI LE MANI?'
      clueMarks: [<TE><LE><FO><NO>]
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
      clue: 'GE-LA-TO: QUANTE VOLTE BATTI LE MANI?'
      clueMarks: [<GE><LA><TO>]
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
      wrongHints: { QUATTRO: too-many }
      clue: 'GU-FO: QUANTE VOLTE BATTI LE MANI?'
      clueMarks: [<GU><FO>]
      explanation: 'GU-FO: BATTI LE MANI DUE VOLTE.'
  3:
    - id: 301
      type: syllable
      instruction: order-syllables
      picture: locomotive
      say: Treno.
      options: [NO, TE, TRE, TER]
      answer: [TRE, NO]
      hint: every-sound
      wrongHints: { TE: missing-sound, TER: swapped }
      clue: SENTI LA R PRIMA O DOPO LA E?
      clueSay: Trrreno. Tre-no. Senti la R prima o dopo la E?
      explanation: 'TRE-NO: NELLA PRIMA SILLABA LA R SI SENTE PRIMA DELLA E.'
    - id: 302
      type: syllable
      instruction: order-syllables
      picture: tooth
      say: Dente.
      options: [TE, DEN, DE]
      answer: [DEN, TE]
      hint: every-sound
      wrongHints: { DE: missing-sound }
      clue: 'TRA «DE» E «TE» SENTI UN ALTRO SUONO?'
      clueSay: 'Dennnte. Den-te. Tra «de» e «te» senti un altro suono?'
      explanation: 'DEN-TE: NELLA PRIMA SILLABA SI SENTE ANCHE LA N.'
    - id: 303
      type: syllable
      instruction: order-syllables
      picture: door
      say: Porta.
      options: [PRO, TA, PO, POR]
      answer: [POR, TA]
      hint: every-sound
      wrongHints: { PRO: swapped, PO: missing-sound }
      clue: SENTI LA R PRIMA O DOPO LA O?
      clueSay: Porrrta. Por-ta. Senti la R prima o dopo la O?
      explanation: 'POR-TA: NELLA PRIMA SILLABA LA R SI SENTE DOPO LA O.'
    - id: 304
      type: syllable
      instruction: order-syllables
      picture: open-book
      say: Libro.
      options: [BRO, BO, LI, BOR]
      answer: [LI, BRO]
      hint: every-sound
      wrongHints: { BO: missing-sound, BOR: swapped }
      clue: NELL'ULTIMO PEZZO, LA R È PRIMA O DOPO LA O?
      clueSay: Librrro. Li-bro. Nell'ultimo pezzo, la R è prima o dopo la O?
      explanation: "LI-BRO: NELL'ULTIMA SILLABA LA R SI SENTE PRIMA DELLA O."
    - id: 305
      type: syllable
      instruction: order-syllables
      picture: broom
      say: Scopa.
      options: [PA, CO, SCO]
      answer: [SCO, PA]
      hint: every-sound
      wrongHints: { CO: missing-sound }
      clue: 'PRIMA DI «CO» SENTI UN ALTRO SUONO?'
      clueSay: 'Ssscopa. Sco-pa. Prima di «co» senti un altro suono?'
      explanation: "SCO-PA: ALL'INIZIO SI SENTE IL SOFFIO DELLA S."
    - id: 306
      type: syllable
      instruction: order-syllables
      picture: strawberry
      say: Fragola.
      options: [GO, FAR, LA, FRA, FA]
      answer: [FRA, GO, LA]
      hint: every-sound
      wrongHints: { FAR: swapped, FA: missing-sound }
      clue: NEL PRIMO PEZZO, LA R È PRIMA O DOPO LA A?
      clueSay: Frrragola. Fra-go-la. Nel primo pezzo, la R è prima o dopo la A?
      explanation: 'FRA-GO-LA: NELLA PRIMA SILLABA LA R VIENE PRIMA DELLA A.'
    - id: 307
      type: syllable
      instruction: order-syllables
      picture: candle
      say: Candela.
      options: [DE, CA, LA, CAN]
      answer: [CAN, DE, LA]
      hint: every-sound
      wrongHints: { CA: missing-sound }
      clue: 'TRA «CA» E «DE» SENTI UN ALTRO SUONO?'
      clueSay: 'Cannndela. Can-de-la. Tra «ca» e «de» senti un altro suono?'
      explanation: 'CAN-DE-LA: NELLA PRIMA SILLABA SI SENTE ANCHE LA N.'
    - id: 308
      type: syllable
      instruction: order-syllables
      picture: dolphin
      say: Delfino.
      options: [NO, DEL, VI, FI, DE]
      answer: [DEL, FI, NO]
      hint: every-sound
      wrongHints: { VI: other-consonant, DE: missing-sound }
      clue: IL PRIMO PEZZO FINISCE CON LA E, O CONTINUA?
      clueSay: Delllfino. Del-fi-no. Il primo pezzo finisce con la E, o continua?
      explanation: 'DEL-FI-NO: NELLA PRIMA SILLABA SI SENTE ANCHE LA L.'
    - id: 309
      type: gapDrag
      instruction: gap-syllable
      picture: tent
      prompt: '___DA'
      say: Tenda.
      options: [TE, TEN, TAN]
      answer: TEN
      hint: first-part
      wrongHints: { TE: missing-sound, TAN: other-vowel }
      clue: TRA «TE» E «DA» SENTI UN ALTRO SUONO?
      clueSay: Tennnda. Ten-da. Tra «te» e «da» senti un altro suono?
      clueMarks: [___<DA>]
      explanation: 'TEN-DA: DOPO LA E SI SENTE ANCHE LA N.'
    - id: 310
      type: gapDrag
      instruction: gap-syllable
      picture: goat
      prompt: CA___
      say: Capra.
      options: [PAR, PA, PRA]
      answer: PRA
      hint: last-part
      wrongHints: { PAR: swapped, PA: missing-sound }
      clue: DOPO LA P, SENTI SUBITO LA R O LA A?
      clueSay: Caprrra. Ca-pra. Dopo la P, senti subito la R o la A?
      clueMarks: [<CA>___]
      explanation: 'CA-PRA: DOPO LA P SI SENTE SUBITO LA R, POI LA A.'
    - id: 311
      type: gapDrag
      instruction: gap-syllable
      picture: ant
      prompt: '___MICA'
      say: Formica.
      options: [FOR, FRO, FO]
      answer: FOR
      hint: first-part
      wrongHints: { FRO: swapped, FO: missing-sound }
      clue: DOPO LA F, SENTI SUBITO LA R O LA O?
      clueSay: Forrrmica. For-mi-ca. Dopo la F, senti subito la R o la O?
      clueMarks: [___<MICA>]
      explanation: 'FOR-MI-CA: DOPO LA F SI SENTE PRIMA LA O, POI LA R.'
    - id: 312
      type: gapDrag
      instruction: gap-syllable
      picture: trumpet
      prompt: '___BA'
      say: Tromba.
      options: [TOM, TROM, TRO]
      answer: TROM
      hint: first-part
      wrongHints: { TOM: missing-sound, TRO: missing-sound }
      clue: 'CHE SUONO SENTI DOPO LA T? E PRIMA DI «BA»?'
      clueSay: 'Trrrommmba. Trom-ba. Che suono senti dopo la T? E prima di «ba»?'
      clueMarks: [___<BA>]
      explanation: 'TROM-BA: NELLA PRIMA SILLABA SI SENTONO LA R E LA M.'
