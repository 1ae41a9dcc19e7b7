title: Le vocali
order: 2
picture: honeybee
restsOn: [g1-alphabet]
rule: 'LE VOCALI SONO CINQUE: A, E, I, O, U. LE PUOI CANTARE CON LA BOCCA APERTA.'
instructions:
  first-vowel: Tocca la vocale con cui comincia la parola.
  last-vowel: Tocca la vocale con cui finisce la parola.
  gap-vowel: Metti la vocale giusta nello spazio.
  missing-vowel: Tocca la vocale che manca.
hints:
  first-sound: Di' la parola lentamente. Allunga il primo suono e ascoltalo.
  last-sound: Di' la parola lentamente. Allunga l'ultimo suono e ascoltalo.
  inner-sound: "Di' la parola seguendo le lettere con un dito. Sullo spazio, allunga il suono."
  chose-a: 'Questa è la «A»: si dice con la bocca ben aperta. Ascolta di nuovo la parola.'
  chose-e: 'Questa è la «E»: si dice con la bocca aperta a metà. Ascolta di nuovo la parola.'
  chose-i: 'Questa è la «I»: si dice con la bocca che sorride. Ascolta di nuovo la parola.'
  chose-o: 'Questa è la «O»: si dice con la bocca rotonda. Ascolta di nuovo la parola.'
  chose-u: 'Questa è la «U»: si dice con le labbra in avanti. Ascolta di nuovo la parola.'
  not-first: Questa vocale è nella parola, ma non all'inizio. Ascolta solo il primo suono.
  not-last: Questa vocale è nella parola, ma non alla fine. Ascolta solo l'ultimo suono.
  elsewhere: Questa vocale è in un altro punto. Di' la parola piano, fermandoti sullo spazio.
lessons:
  1:
    schema:
      - picture: tangerine
        term: LA VOCALE A
        test: APRI BENE LA BOCCA.
        example: <A>RANCIA
        say: 'La vocale A. Apri bene la bocca: aaarancia.'
      - picture: herb
        term: LA VOCALE E
        test: APRI LA BOCCA A METÀ.
        example: <E>RBA
        say: 'La vocale E. Apri la bocca a metà: eeerba.'
      - picture: hippopotamus
        term: LA VOCALE I
        test: FAI UN SORRISO.
        example: <I>PPOPOTAMO
        say: 'La vocale I. Fai un sorriso: iiippopotamo.'
      - picture: goose
        term: LE VOCALI O, U
        test: 'O: BOCCA ROTONDA. U: LABBRA IN AVANTI.'
        example: <O>CA, <U>NO
        say: 'La vocale O. Bocca rotonda: oooca. La vocale U. Labbra in avanti: uuuno.'
    steps:
      - lapis: MANCA LA PRIMA LETTERA. DICO LA PAROLA PIANO.
        show: ___CA
        picture: goose
        aloud: Oooca.
      - lapis: 'ALLUNGO IL PRIMO SUONO: LA MIA BOCCA È ROTONDA.'
        show: <O>
        picture: face-with-open-mouth
        aloud: Ooo.
      - lapis: È LA VOCALE O! LA METTO ALL'INIZIO.
        show: <O>CA
        picture: goose
        aloud: Oca.
    practice:
      lapis: 'ORA TU. ARANCIA COMINCIA A BOCCA BEN APERTA: TOCCA LA A.'
      type: choice
      picture: tangerine
      prompt: ___RANCIA
      say: Arancia.
      options: [O, A, I]
      answer: A
      explanation: IL PRIMO SUONO DI ARANCIA È A.
  2:
    schema:
      - picture: house
        term: L'ULTIMO SUONO
        test: DI' LA PAROLA E ALLUNGA LA FINE.
        example: CAS<A>
        say: "L'ultimo suono. Di' la parola e allunga la fine: casaaa."
      - picture: dog
        term: E OPPURE I?
        test: CON LA I LA BOCCA SORRIDE.
        example: CAN<E>, CAN<I>
        say: 'La E oppure la I? Con la I la bocca sorride: caneee, caniii.'
      - picture: mouse
        term: O OPPURE U?
        test: CON LA U LE LABBRA VANNO AVANTI.
        example: TOP<O>, GR<U>
        say: 'La O oppure la U? Con la U le labbra vanno avanti: topooo, gruuu.'
    steps:
      - lapis: MANCA L'ULTIMA LETTERA. ALLUNGO LA FINE DELLA PAROLA.
        show: PAN___
        picture: bread
        aloud: Paneee.
      - lapis: "TENGO SOLO L'ULTIMO SUONO: LA BOCCA È APERTA A METÀ."
        show: <E>
        picture: ear
        aloud: Eee.
      - lapis: È LA VOCALE E! LA METTO ALLA FINE.
        show: PAN<E>
        picture: bread
        aloud: Pane.
    practice:
      lapis: 'ORA TU. DADO FINISCE CON LA BOCCA ROTONDA: TOCCA LA O.'
      type: choice
      picture: game-die
      prompt: DAD___
      say: Dado.
      options: [A, O, U]
      answer: O
      explanation: L'ULTIMO SUONO DI DADO È O.
  3:
    schema:
      - picture: seal
        term: DENTRO LA PAROLA
        test: DI' LA PAROLA A PEZZI.
        example: F<O>-CA
        say: "Dentro la parola. Di' la parola a pezzi: fo-ca."
      - picture: snail
        term: SULLO SPAZIO
        test: FERMATI E ALLUNGA IL SUONO.
        example: LU-M<A>-CA
        say: 'Sullo spazio, fermati e allunga il suono: lumaaaca.'
    steps:
      - lapis: MANCA UNA VOCALE DENTRO. DICO LA PAROLA A PEZZI.
        show: L___PO
        picture: wolf
        aloud: Lu-po.
      - lapis: LO SPAZIO È NEL PRIMO PEZZO. MI FERMO LÌ E ALLUNGO.
        show: <L___>-PO
        picture: wolf
        aloud: Luuupo.
      - lapis: 'HO LE LABBRA IN AVANTI: È LA VOCALE U!'
        show: L<U>PO
        picture: wolf
        aloud: Lupo.
    practice:
      lapis: 'ORA TU. IN DITO SENTI LA I: METTILA NELLO SPAZIO.'
      type: gapDrag
      picture: index-pointing-up
      prompt: D___TO
      say: Dito.
      options: [E, I, A]
      answer: I
      explanation: IN DITO, DOPO LA D, SI SENTE LA I.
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
      clue: "___PE: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: A-pe. Aaape. Che suono senti all'inizio?
      clueMarks: [<___>PE]
      explanation: 'APE COMINCIA CON A: LA BOCCA È BEN APERTA.'
    - id: 102
      type: choice
      instruction: first-vowel
      picture: grapes
      prompt: '___VA'
      say: Uva.
      options: [O, U, A]
      answer: U
      hint: first-sound
      wrongHints: { O: chose-o, A: not-first }
      clue: "___VA: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: U-va. Uuuva. Che suono senti all'inizio?
      clueMarks: [<___>VA]
      explanation: 'DICO U-VA: IL PRIMO SUONO È U, COME IN UNO.'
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
      clue: "___RSO: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: Or-so. Ooorso. Che suono senti all'inizio?
      clueMarks: [<___>RSO]
      explanation: 'DICO OR-SO: IL PRIMO SUONO È O, COME IN ORA.'
    - id: 104
      type: choice
      instruction: first-vowel
      picture: desert-island
      prompt: '___SOLA'
      say: Isola.
      options: [E, I, A]
      answer: I
      hint: first-sound
      wrongHints: { E: chose-e, A: not-first }
      clue: "___SOLA: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: I-so-la. Iiisola. Che suono senti all'inizio?
      clueMarks: [<___>SOLA]
      explanation: 'DICO I-SO-LA: IL PRIMO SUONO È I, COME IN IDEA.'
    - id: 105
      type: choice
      instruction: first-vowel
      picture: elephant
      prompt: '___LEFANTE'
      say: Elefante.
      options: [E, I, A]
      answer: E
      hint: first-sound
      wrongHints: { I: chose-i, A: not-first }
      clue: "___LEFANTE: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: E-le-fan-te. Eeelefante. Che suono senti all'inizio?
      clueMarks: [<___>LEFANTE]
      explanation: 'DICO E-LE-FAN-TE: IL PRIMO SUONO È E, COME IN ESTATE.'
    - id: 106
      type: choice
      instruction: first-vowel
      picture: ring
      prompt: '___NELLO'
      say: Anello.
      options: [E, O, A]
      answer: A
      hint: first-sound
      wrongHints: { E: not-first, O: not-first }
      clue: "___NELLO: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: A-nel-lo. Aaanello. Che suono senti all'inizio?
      clueMarks: [<___>NELLO]
      explanation: 'ANELLO COMINCIA CON A: LA BOCCA È BEN APERTA.'
    - id: 107
      type: choice
      instruction: first-vowel
      picture: water-wave
      prompt: '___NDA'
      say: Onda.
      options: [A, O, U]
      answer: O
      hint: first-sound
      wrongHints: { A: not-first, U: chose-u }
      clue: "___NDA: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: On-da. Ooonda. Che suono senti all'inizio?
      clueMarks: [<___>NDA]
      explanation: 'DICO ON-DA: IL PRIMO SUONO È O, COME IN OMBRA.'
    - id: 108
      type: gapDrag
      instruction: gap-vowel
      picture: deciduous-tree
      prompt: '___LBERO'
      say: Albero.
      options: [O, A, E]
      answer: A
      hint: first-sound
      wrongHints: { O: not-first, E: not-first }
      clue: "___LBERO: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: Al-be-ro. Aaalbero. Che suono senti all'inizio?
      clueMarks: [<___>LBERO]
      explanation: 'DICO AL-BE-RO: IL PRIMO SUONO È A, COME IN ALA.'
    - id: 109
      type: gapDrag
      instruction: gap-vowel
      picture: helicopter
      prompt: '___LICOTTERO'
      say: Elicottero.
      options: [I, O, E]
      answer: E
      hint: first-sound
      wrongHints: { I: not-first, O: not-first }
      clue: "___LICOTTERO: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: E-li-cot-te-ro. Eeelicottero. Che suono senti all'inizio?
      clueMarks: [<___>LICOTTERO]
      explanation: 'DICO E-LI-COT-TE-RO: IL PRIMO SUONO È E, COME IN ESTATE.'
    - id: 110
      type: gapDrag
      instruction: gap-vowel
      picture: green-salad
      prompt: '___NSALATA'
      say: Insalata.
      options: [I, A, E]
      answer: I
      hint: first-sound
      wrongHints: { A: not-first, E: chose-e }
      clue: "___NSALATA: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: In-sa-la-ta. Iiinsalata. Che suono senti all'inizio?
      clueMarks: [<___>NSALATA]
      explanation: 'DICO IN-SA-LA-TA: IL PRIMO SUONO È I, COME IN INVERNO.'
    - id: 111
      type: gapDrag
      instruction: gap-vowel
      picture: umbrella
      prompt: '___MBRELLO'
      say: Ombrello.
      options: [U, O, E]
      answer: O
      hint: first-sound
      wrongHints: { U: chose-u, E: not-first }
      clue: "___MBRELLO: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: Om-brel-lo. Ooombrello. Che suono senti all'inizio?
      clueMarks: [<___>MBRELLO]
      explanation: 'DICO OM-BREL-LO: IL PRIMO SUONO È O, COME IN ONDA.'
    - id: 112
      type: gapDrag
      instruction: gap-vowel
      picture: unicorn
      prompt: '___NICORNO'
      say: Unicorno.
      options: [O, I, U]
      answer: U
      hint: first-sound
      wrongHints: { O: not-first, I: not-first }
      clue: "___NICORNO: CHE SUONO SENTI ALL'INIZIO?"
      clueSay: U-ni-cor-no. Uuunicorno. Che suono senti all'inizio?
      clueMarks: [<___>NICORNO]
      explanation: 'DICO U-NI-COR-NO: IL PRIMO SUONO È U, COME IN UNO.'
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
      clue: 'RAN___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Ra-na. Ranaaa. Che suono senti alla fine?
      clueMarks: [RAN<___>]
      explanation: "DICO RA-NA: L'ULTIMO SUONO È A, COME IN LUNA."
    - id: 202
      type: choice
      instruction: last-vowel
      picture: sun
      prompt: SOL___
      say: Sole.
      options: [O, I, E]
      answer: E
      hint: last-sound
      wrongHints: { O: not-last, I: chose-i }
      clue: 'SOL___: CHE SUONO SENTI ALLA FINE?'
      clueSay: So-le. Soleee. Che suono senti alla fine?
      clueMarks: [SOL<___>]
      explanation: "DICO SO-LE: L'ULTIMO SUONO È E, COME IN MARE."
    - id: 203
      type: choice
      instruction: last-vowel
      picture: wolf
      prompt: LUP___
      say: Lupo.
      options: [O, U, A]
      answer: O
      hint: last-sound
      wrongHints: { U: not-last, A: chose-a }
      clue: 'LUP___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Lu-po. Lupooo. Che suono senti alla fine?
      clueMarks: [LUP<___>]
      explanation: 'LUPO FINISCE CON O: LA BOCCA È ROTONDA.'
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
      clue: 'BIC___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Bi-ci. Biciii. Che suono senti alla fine?
      clueMarks: [BIC<___>]
      explanation: "DICO BI-CI: L'ULTIMO SUONO È I, COME IN BACI."
    - id: 205
      type: choice
      instruction: last-vowel
      picture: pear
      prompt: PER___
      say: Pera.
      options: [E, O, A]
      answer: A
      hint: last-sound
      wrongHints: { E: not-last, O: chose-o }
      clue: 'PER___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Pe-ra. Peraaa. Che suono senti alla fine?
      clueMarks: [PER<___>]
      explanation: "DICO PE-RA: L'ULTIMO SUONO È A, COME IN SERA."
    - id: 206
      type: choice
      instruction: last-vowel
      picture: ship
      prompt: NAV___
      say: Nave.
      options: [E, A, I]
      answer: E
      hint: last-sound
      wrongHints: { A: not-last, I: chose-i }
      clue: 'NAV___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Na-ve. Naveee. Che suono senti alla fine?
      clueMarks: [NAV<___>]
      explanation: "DICO NA-VE: L'ULTIMO SUONO È E, COME IN NEVE."
    - id: 207
      type: choice
      instruction: last-vowel
      picture: nose
      prompt: NAS___
      say: Naso.
      options: [A, O, U]
      answer: O
      hint: last-sound
      wrongHints: { A: not-last, U: chose-u }
      clue: 'NAS___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Na-so. Nasooo. Che suono senti alla fine?
      clueMarks: [NAS<___>]
      explanation: "DICO NA-SO: L'ULTIMO SUONO È O, COME IN VASO."
    - id: 208
      type: gapDrag
      instruction: gap-vowel
      picture: lemon
      prompt: LIMON___
      say: Limone.
      options: [I, O, E, A]
      answer: E
      hint: last-sound
      wrongHints: { I: not-last, O: not-last, A: chose-a }
      clue: 'LIMON___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Li-mo-ne. Limoneee. Che suono senti alla fine?
      clueMarks: [LIMON<___>]
      explanation: "DICO LI-MO-NE: L'ULTIMO SUONO È E, COME IN PANE."
    - id: 209
      type: gapDrag
      instruction: gap-vowel
      picture: pencil
      prompt: MATIT___
      say: Matita.
      options: [A, I, E, O]
      answer: A
      hint: last-sound
      wrongHints: { I: not-last, E: chose-e, O: chose-o }
      clue: 'MATIT___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Ma-ti-ta. Matitaaa. Che suono senti alla fine?
      clueMarks: [MATIT<___>]
      explanation: "DICO MA-TI-TA: L'ULTIMO SUONO È A, COME IN FATA."
    - id: 210
      type: gapDrag
      instruction: gap-vowel
      picture: soft-ice-cream
      prompt: GELAT___
      say: Gelato.
      options: [A, O, U, E]
      answer: O
      hint: last-sound
      wrongHints: { A: not-last, U: chose-u, E: not-last }
      clue: 'GELAT___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Ge-la-to. Gelatooo. Che suono senti alla fine?
      clueMarks: [GELAT<___>]
      explanation: "DICO GE-LA-TO: L'ULTIMO SUONO È O, COME IN DITO."
    - id: 211
      type: gapDrag
      instruction: gap-vowel
      picture: glasses
      prompt: OCCHIAL___
      say: Occhiali.
      options: [O, A, U, I]
      answer: I
      hint: last-sound
      wrongHints: { O: not-last, A: not-last, U: chose-u }
      clue: 'OCCHIAL___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Oc-chia-li. Occhialiii. Che suono senti alla fine?
      clueMarks: [OCCHIAL<___>]
      explanation: "DICO OC-CHIA-LI: L'ULTIMO SUONO È I, COME IN ALI."
    - id: 212
      type: gapDrag
      instruction: gap-vowel
      picture: gloves
      prompt: GUANT___
      say: Guanti.
      options: [A, I, E, U]
      answer: I
      hint: last-sound
      wrongHints: { A: not-last, E: chose-e, U: not-last }
      clue: 'GUANT___: CHE SUONO SENTI ALLA FINE?'
      clueSay: Guan-ti. Guantiii. Che suono senti alla fine?
      clueMarks: [GUANT<___>]
      explanation: "DICO GUAN-TI: L'ULTIMO SUONO È I, COME IN DENTI."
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
      wrongHints: { A: elsewhere, O: chose-o }
      clue: 'L___NA: CHE SUONO HO ALLUNGATO?'
      clueSay: Lu-na. Luuuna. Che suono ho allungato?
      clueMarks: [L<___>NA]
      explanation: 'DICO LU-NA: DOPO LA L SENTO LA U, COME IN LUPO.'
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
      clue: 'M___LA: CHE SUONO HO ALLUNGATO?'
      clueSay: Me-la. Meeela. Che suono ho allungato?
      clueMarks: [M<___>LA]
      explanation: 'DICO ME-LA: DOPO LA M SENTO LA E, COME IN MESE.'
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
      clue: 'R___SA: CHE SUONO HO ALLUNGATO?'
      clueSay: Ro-sa. Rooosa. Che suono ho allungato?
      clueMarks: [R<___>SA]
      explanation: 'DICO RO-SA: DOPO LA R SENTO LA O, COME IN ROCCIA.'
    - id: 304
      type: gapDrag
      instruction: gap-vowel
      picture: raised-hand
      prompt: M___NO
      say: Mano.
      options: [E, A, O]
      answer: A
      hint: inner-sound
      wrongHints: { E: chose-e, O: elsewhere }
      clue: 'M___NO: CHE SUONO HO ALLUNGATO?'
      clueSay: Ma-no. Maaano. Che suono ho allungato?
      clueMarks: [M<___>NO]
      explanation: 'DICO MA-NO: DOPO LA M SENTO LA A, COME IN MARE.'
    - id: 305
      type: gapDrag
      instruction: gap-vowel
      picture: pizza
      prompt: P___ZZA
      say: Pizza.
      options: [E, O, I, A]
      answer: I
      hint: inner-sound
      wrongHints: { E: chose-e, O: chose-o, A: elsewhere }
      clue: 'P___ZZA: CHE SUONO HO ALLUNGATO?'
      clueSay: Piz-za. Piiizza. Che suono ho allungato?
      clueMarks: [P<___>ZZA]
      explanation: 'DICO PIZ-ZA: DOPO LA P SENTO LA I, COME IN PINO.'
    - id: 306
      type: gapDrag
      instruction: gap-vowel
      picture: bed
      prompt: L___TTO
      say: Letto.
      options: [E, O, A, I]
      answer: E
      hint: inner-sound
      wrongHints: { O: elsewhere, A: chose-a, I: chose-i }
      clue: 'L___TTO: CHE SUONO HO ALLUNGATO?'
      clueSay: Let-to. Leeetto. Che suono ho allungato?
      clueMarks: [L<___>TTO]
      explanation: 'DICO LET-TO: DOPO LA L SENTO LA E, COME IN LENTO.'
    - id: 307
      type: gapDrag
      instruction: gap-vowel
      picture: owl
      prompt: G___FO
      say: Gufo.
      options: [O, A, U]
      answer: U
      hint: inner-sound
      wrongHints: { O: elsewhere, A: chose-a }
      clue: 'G___FO: CHE SUONO HO ALLUNGATO?'
      clueSay: Gu-fo. Guuufo. Che suono ho allungato?
      clueMarks: [G<___>FO]
      explanation: 'DICO GU-FO: DOPO LA G SENTO LA U, COME IN GUSTO.'
    - id: 308
      type: choice
      instruction: missing-vowel
      picture: carrot
      prompt: CAR___TA
      say: Carota.
      options: [A, U, O, E]
      answer: O
      hint: inner-sound
      wrongHints: { A: elsewhere, U: chose-u, E: chose-e }
      clue: 'CAR___TA: CHE SUONO HO ALLUNGATO?'
      clueSay: Ca-ro-ta. Carooota. Che suono ho allungato?
      clueMarks: [CAR<___>TA]
      explanation: 'IN MEZZO A CAROTA SI SENTE LA O: LA BOCCA È ROTONDA.'
    - id: 309
      type: choice
      instruction: missing-vowel
      picture: whale
      prompt: BAL___NA
      say: Balena.
      options: [I, E, A, O]
      answer: E
      hint: inner-sound
      wrongHints: { I: chose-i, A: elsewhere, O: chose-o }
      clue: 'BAL___NA: CHE SUONO HO ALLUNGATO?'
      clueSay: Ba-le-na. Baleeena. Che suono ho allungato?
      clueMarks: [BAL<___>NA]
      explanation: 'DICO BA-LE-NA: IN MEZZO SENTO LA E, COME IN CENA.'
    - id: 310
      type: choice
      instruction: missing-vowel
      picture: ant
      prompt: FORM___CA
      say: Formica.
      options: [I, E, O, A]
      answer: I
      hint: inner-sound
      wrongHints: { E: chose-e, O: elsewhere, A: elsewhere }
      clue: 'FORM___CA: CHE SUONO HO ALLUNGATO?'
      clueSay: For-mi-ca. Formiiica. Che suono ho allungato?
      clueMarks: [FORM<___>CA]
      explanation: 'DICO FOR-MI-CA: IN MEZZO SENTO LA I, COME IN AMICA.'
    - id: 311
      type: choice
      instruction: missing-vowel
      picture: wrapped-gift
      prompt: REG___LO
      say: Regalo.
      options: [E, O, I, A]
      answer: A
      hint: inner-sound
      wrongHints: { E: elsewhere, O: elsewhere, I: chose-i }
      clue: 'REG___LO: CHE SUONO HO ALLUNGATO?'
      clueSay: Re-ga-lo. Regaaalo. Che suono ho allungato?
      clueMarks: [REG<___>LO]
      explanation: 'DICO RE-GA-LO: IN MEZZO SENTO LA A, COME IN PALO.'
    - id: 312
      type: choice
      instruction: missing-vowel
      picture: drum
      prompt: TAMB___RO
      say: Tamburo.
      options: [O, U, A, I]
      answer: U
      hint: inner-sound
      wrongHints: { O: elsewhere, A: elsewhere, I: chose-i }
      clue: 'TAMB___RO: CHE SUONO HO ALLUNGATO?'
      clueSay: Tam-bu-ro. Tambuuuro. Che suono ho allungato?
      clueMarks: [TAMB<___>RO]
      explanation: 'DICO TAM-BU-RO: IN MEZZO SENTO LA U, COME IN MURO.'
