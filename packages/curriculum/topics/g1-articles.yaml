title: Gli articoli
order: 7
picture: puzzle-piece
restsOn: [g1-plural, g1-nouns]
rule: L'ARTICOLO STA DAVANTI AL NOME. SPESSO «IL» VA CON I NOMI IN O, «LA» CON I NOMI IN A. PER TANTI SI USANO «I» E «LE».
instructions:
  gap-article: Metti l'articolo giusto nello spazio.
  choose-article: Tocca l'articolo giusto.
  choose-noun: Tocca il nome che va con l'articolo.
  sort-article: Metti ogni nome con il suo articolo.
hints:
  ending-one: Ascolta l'ultima lettera del nome. Finisce come «il dado» o come «la luna»?
  ending-many: Ascolta l'ultima lettera del nome. Finisce come «i dadi» o come «le mele»?
  two-steps: 'Prima chiediti: è uno o sono tanti? Poi ascolta come finisce il nome.'
  il-for: '«Il» va con nomi come «dado», che finisce con «O». Ascolta la fine del nome.'
  la-for: '«La» va con nomi come «luna», che finisce con «A». Ascolta la fine del nome.'
  i-for: '«I» va con nomi come «dadi», che finisce con «I». Ascolta la fine del nome.'
  le-for: '«Le» va con nomi come «mele», che finisce con «E». Ascolta la fine del nome.'
  number: '«Il» e «la» sono per uno solo. «I» e «le» sono per tanti. Conta le figure.'
  try-nouns: "Ascolta l'articolo e provalo davanti a ogni nome. Fai attenzione all'ultima lettera."
lessons:
  1:
    schema:
      - picture: game-die
        term: L'ARTICOLO «IL»
        test: IL NOME FINISCE CON O?
        example: <IL:articolo> DAD<O>
      - picture: crescent-moon
        term: L'ARTICOLO «LA»
        test: IL NOME FINISCE CON A?
        example: <LA:articolo> LUN<A>
    steps:
      - lapis: "DAVANTI AL NOME MANCA L'ARTICOLO: «IL» OPPURE «LA»?"
        show: ___ CAVALLO
        picture: horse
        aloud: Cavallo.
      - lapis: ALLUNGO LA FINE DEL NOME. SENTO LA O, COME IN DADO.
        show: ___ CAVALL<O>
        picture: horse
        aloud: Cavallooo.
      - lapis: SI DICE «IL DADO». ALLORA METTO «IL» ANCHE QUI.
        show: <IL:articolo> CAVALL<O>
        picture: horse
    practice:
      lapis: 'ORA TU. SCOPA FINISCE CON A, COME LA LUNA: METTI «LA».'
      type: gapDrag
      picture: broom
      prompt: ___ SCOPA
      say: ___ scopa.
      options: [IL, LA]
      answer: LA
      explanation: SI DICE LA SCOPA. SCOPA FINISCE CON A.
      signs: { LA: articolo, SCOPA: nome }
  2:
    schema:
      - picture: game-die x3
        term: L'ARTICOLO «I»
        test: TANTI, E FINISCE CON I? SPESSO VA «I».
        example: <I:articolo> DAD<I>
      - picture: red-apple x3
        term: L'ARTICOLO «LE»
        test: SONO TANTE E IL NOME FINISCE CON E?
        example: <LE:articolo> MEL<E>
      - picture: blue-circle
        term: «IL» E «LA»
        test: SONO PER UNO SOLO.
        example: <IL:articolo> DADO, <LA:articolo> MELA
    steps:
      - lapis: 'CONTO I LIBRI: SONO TANTI. SERVE «I» OPPURE «LE».'
        show: ___ LIBRI
        picture: open-book x3
        silent: yes
      - lapis: ALLUNGO LA FINE DEL NOME. SENTO LA I, COME IN DADI.
        show: ___ LIBR<I>
        picture: open-book x3
        aloud: Libriii.
      - lapis: SI DICE «I DADI». ALLORA METTO «I» ANCHE QUI.
        show: <I:articolo> LIBR<I>
        picture: open-book x3
    practice:
      lapis: 'ORA TU. CASE FINISCE CON E, COME LE MELE: METTI «LE».'
      type: gapDrag
      picture: house x3
      prompt: ___ CASE
      say: ___ case.
      options: [I, LE, LA]
      answer: LE
      explanation: LE CASE SONO TANTE. CASE FINISCE CON E.
      signs: { LE: articolo, CASE: nome }
  3:
    schema:
      - picture: game-die
        term: «IL»
        test: UNO SOLO, E FINISCE CON O?
        example: TIRO <IL:articolo> DAD<O>.
      - picture: crescent-moon
        term: «LA»
        test: UNA SOLA, E FINISCE CON A?
        example: GUARDO <LA:articolo> LUN<A>.
      - picture: game-die x3
        term: «I»
        test: TANTI, E FINISCE CON I? SPESSO VA «I».
        example: TIRO <I:articolo> DAD<I>.
      - picture: red-apple x3
        term: «LE»
        test: TANTE, E FINISCE CON E?
        example: MANGIO <LE:articolo> MEL<E>.
    steps:
      - lapis: 'CERCO IL NOME SUBITO DOPO LO SPAZIO: È «CAROTE».'
        show: EVA LAVA ___ <CAROTE:nome>.
        picture: carrot x3
      - lapis: 'CONTO: SONO TANTE. ASCOLTO LA FINE: È LA E.'
        show: EVA LAVA ___ CAROT<E>.
        picture: carrot x3
        aloud: Caroteee.
      - lapis: 'TANTE, CON LA E: COME «LE MELE». METTO «LE».'
        show: EVA LAVA <LE:articolo> CAROT<E>.
        picture: carrot x3
    practice:
      lapis: 'ORA TU. GALLO È UNO SOLO E FINISCE CON O: METTI «IL».'
      type: gapDrag
      picture: rooster
      prompt: CANTA ___ GALLO.
      say: Canta ___ gallo.
      options: [IL, LA, I, LE]
      answer: IL
      explanation: IL GALLO È UNO SOLO. GALLO FINISCE CON O.
      signs: { IL: articolo, GALLO: nome }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-article
      picture: cat
      prompt: '___ GATTO'
      say: '___ gatto.'
      options: [IL, LA]
      answer: IL
      hint: ending-one
      wrongHints: { LA: la-for }
      clue: 'GATTO FINISCE COME DADO: «IL» O «LA»?'
      clueMarks: [GATT<O>]
      explanation: SI DICE IL GATTO. GATTO FINISCE CON O.
      signs: { IL: articolo, GATTO: nome }
    - id: 102
      type: gapDrag
      instruction: gap-article
      picture: house
      prompt: '___ CASA'
      say: '___ casa.'
      options: [IL, LA]
      answer: LA
      hint: ending-one
      wrongHints: { IL: il-for }
      clue: 'CASA FINISCE COME LUNA: «IL» O «LA»?'
      clueMarks: [CAS<A>]
      explanation: SI DICE LA CASA. CASA FINISCE CON A.
      signs: { LA: articolo, CASA: nome }
    - id: 103
      type: gapDrag
      instruction: gap-article
      picture: locomotive
      prompt: '___ TRENO'
      say: '___ treno.'
      options: [IL, LA]
      answer: IL
      hint: ending-one
      wrongHints: { LA: la-for }
      clue: 'TRENO FINISCE COME DADO: «IL» O «LA»?'
      clueMarks: [TREN<O>]
      explanation: SI DICE IL TRENO. TRENO FINISCE CON O.
      signs: { IL: articolo, TRENO: nome }
    - id: 104
      type: gapDrag
      instruction: gap-article
      picture: cow
      prompt: '___ MUCCA'
      say: '___ mucca.'
      options: [IL, LA]
      answer: LA
      hint: ending-one
      wrongHints: { IL: il-for }
      clue: 'MUCCA FINISCE COME LUNA: «IL» O «LA»?'
      clueMarks: [MUCC<A>]
      explanation: SI DICE LA MUCCA. MUCCA FINISCE CON A.
      signs: { LA: articolo, MUCCA: nome }
    - id: 105
      type: gapDrag
      instruction: gap-article
      picture: soft-ice-cream
      prompt: '___ GELATO'
      say: '___ gelato.'
      options: [IL, LA]
      answer: IL
      hint: ending-one
      wrongHints: { LA: la-for }
      clue: 'GELATO FINISCE COME DADO: «IL» O «LA»?'
      clueMarks: [GELAT<O>]
      explanation: SI DICE IL GELATO. GELATO FINISCE CON O.
      signs: { IL: articolo, GELATO: nome }
    - id: 106
      type: gapDrag
      instruction: gap-article
      picture: chair
      prompt: '___ SEDIA'
      say: '___ sedia.'
      options: [IL, LA]
      answer: LA
      hint: ending-one
      wrongHints: { IL: il-for }
      clue: 'SEDIA FINISCE COME LUNA: «IL» O «LA»?'
      clueMarks: [SEDI<A>]
      explanation: SI DICE LA SEDIA. SEDIA FINISCE CON A.
      signs: { LA: articolo, SEDIA: nome }
    - id: 107
      type: choice
      instruction: choose-noun
      prompt: ECCO IL ___.
      options: [RANA, TOPO]
      pictures: { RANA: frog, TOPO: mouse }
      answer: TOPO
      hint: try-nouns
      wrongHints: { RANA: il-for }
      clue: 'DICO «IL DADO». QUALE NOME FINISCE CON O?'
      clueMarks: [RAN<A>, TOP<O>]
      explanation: 'TOPO FINISCE CON O: IL TOPO. CON RANA SI USA «LA».'
      signs: { IL: articolo, TOPO: nome }
    - id: 108
      type: choice
      instruction: choose-noun
      prompt: GUARDA LA ___.
      options: [BALENA, DELFINO]
      pictures: { BALENA: whale, DELFINO: dolphin }
      answer: BALENA
      hint: try-nouns
      wrongHints: { DELFINO: la-for }
      clue: 'BALENA, DELFINO: QUALE FINISCE CON A?'
      clueMarks: [BALEN<A>, DELFIN<O>]
      explanation: 'BALENA FINISCE CON A: LA BALENA. CON DELFINO SI USA «IL».'
      signs: { LA: articolo, BALENA: nome }
    - id: 109
      type: choice
      instruction: choose-noun
      prompt: MI PIACE IL ___.
      options: [PIZZA, POMODORO, CAROTA]
      pictures: { PIZZA: pizza, POMODORO: tomato, CAROTA: carrot }
      answer: POMODORO
      hint: try-nouns
      wrongHints: { PIZZA: il-for, CAROTA: il-for }
      clue: 'PIZZA FINISCE CON A. QUALE NOME FINISCE CON O?'
      clueMarks: [PIZZ<A>, POMODOR<O>, CAROT<A>]
      explanation: 'POMODORO FINISCE CON O: SI DICE IL POMODORO.'
      signs: { IL: articolo, POMODORO: nome }
    - id: 110
      type: sort
      instruction: sort-article
      prompt: IL O LA?
      say: Il, come il dado? Oppure la, come la luna?
      groups: [IL DADO, LA LUNA]
      options: [LIBRO, MATITA, LETTO, PORTA]
      pictures:
        {
          LIBRO: open-book,
          MATITA: pencil,
          LETTO: bed,
          PORTA: door,
          IL DADO: game-die,
          LA LUNA: crescent-moon,
        }
      answer: [LIBRO, LETTO]
      hint: ending-one
      wrongHints: { LIBRO: la-for, MATITA: il-for, LETTO: la-for, PORTA: il-for }
      clue: LIBRO FINISCE CON O, COME DADO. E MATITA?
      clueMarks: [LIBR<O>, MATIT<A>]
      explanation: 'CON LA O: IL LIBRO, IL LETTO. CON LA A: LA MATITA, LA PORTA.'
      signs: { LIBRO: nome, MATITA: nome }
    - id: 111
      type: sort
      instruction: sort-article
      prompt: IL O LA?
      say: Il, come il dado? Oppure la, come la luna?
      groups: [IL DADO, LA LUNA]
      options: [CAPRA, LUPO, FOCA, PECORA]
      pictures:
        { CAPRA: goat, LUPO: wolf, FOCA: seal, PECORA: ewe, IL DADO: game-die, LA LUNA: crescent-moon }
      answer: [LUPO]
      hint: ending-one
      wrongHints: { CAPRA: il-for, LUPO: la-for, FOCA: il-for, PECORA: il-for }
      clue: CAPRA FINISCE CON A, COME LUNA. E LUPO?
      clueMarks: [CAPR<A>, LUP<O>]
      explanation: 'CON LA O: IL LUPO. CON LA A: LA CAPRA, LA FOCA, LA PECORA.'
      signs: { LUPO: nome, CAPRA: nome }
    - id: 112
      type: sort
      instruction: sort-article
      prompt: IL O LA?
      say: Il, come il dado? Oppure la, come la luna?
      groups: [IL DADO, LA LUNA]
      options: [REGALO, TAMBURO, TORTA, BISCOTTO]
      pictures:
        {
          REGALO: wrapped-gift,
          TAMBURO: drum,
          TORTA: birthday-cake,
          BISCOTTO: cookie,
          IL DADO: game-die,
          LA LUNA: crescent-moon,
        }
      answer: [REGALO, TAMBURO, BISCOTTO]
      hint: ending-one
      wrongHints: { REGALO: la-for, TAMBURO: la-for, TORTA: il-for, BISCOTTO: la-for }
      clue: REGALO FINISCE CON O, COME DADO. E TORTA?
      clueMarks: [REGAL<O>, TORT<A>]
      explanation: TORTA FINISCE CON A E VUOLE «LA». I NOMI IN O VOGLIONO «IL».
      signs: { REGALO: nome, TORTA: nome }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-article
      picture: mouse x3
      prompt: '___ TOPI'
      say: '___ topi.'
      options: [I, LE, IL]
      answer: I
      hint: ending-many
      wrongHints: { LE: le-for, IL: number }
      clue: UNO SOLO È «IL TOPO». E SE SONO TRE?
      clueMarks: [TOP<I>]
      explanation: I TOPI SONO TANTI. SI DICE IL TOPO, I TOPI.
      signs: { I: articolo, TOPI: nome }
    - id: 202
      type: gapDrag
      instruction: gap-article
      picture: rose x3
      prompt: '___ ROSE'
      say: '___ rose.'
      options: [I, LE, LA]
      answer: LE
      hint: ending-many
      wrongHints: { I: i-for, LA: number }
      clue: UNA SOLA È «LA ROSA». E SE SONO TRE?
      clueMarks: [ROS<E>]
      explanation: LE ROSE SONO TANTE. SI DICE LA ROSA, LE ROSE.
      signs: { LE: articolo, ROSE: nome }
    - id: 203
      type: gapDrag
      instruction: gap-article
      picture: owl x2
      prompt: '___ GUFI'
      say: '___ gufi.'
      options: [IL, LE, I]
      answer: I
      hint: ending-many
      wrongHints: { IL: number, LE: le-for }
      clue: UNO SOLO È «IL GUFO». E SE SONO DUE?
      clueMarks: [GUF<I>]
      explanation: I GUFI SONO DUE. SI DICE IL GUFO, I GUFI.
      signs: { I: articolo, GUFI: nome }
    - id: 204
      type: gapDrag
      instruction: gap-article
      picture: star x5
      prompt: '___ STELLE'
      say: '___ stelle.'
      options: [LE, LA, I]
      answer: LE
      hint: ending-many
      wrongHints: { LA: number, I: i-for }
      clue: UNA SOLA È «LA STELLA». E SE SONO TANTE?
      clueMarks: [STELL<E>]
      explanation: LE STELLE SONO TANTE. SI DICE LA STELLA, LE STELLE.
      signs: { LE: articolo, STELLE: nome }
    - id: 205
      type: gapDrag
      instruction: gap-article
      picture: mushroom x4
      prompt: '___ FUNGHI'
      say: '___ funghi.'
      options: [LE, I, IL]
      answer: I
      hint: ending-many
      wrongHints: { LE: le-for, IL: number }
      clue: UNO SOLO È «IL FUNGO». E SE SONO TANTI?
      clueMarks: [FUNGH<I>]
      explanation: I FUNGHI SONO TANTI. SI DICE IL FUNGO, I FUNGHI.
      signs: { I: articolo, FUNGHI: nome }
    - id: 206
      type: gapDrag
      instruction: gap-article
      picture: candle x3
      prompt: '___ CANDELE'
      say: '___ candele.'
      options: [LA, I, LE]
      answer: LE
      hint: ending-many
      wrongHints: { LA: number, I: i-for }
      clue: UNA SOLA È «LA CANDELA». E SE SONO TRE?
      clueMarks: [CANDEL<E>]
      explanation: LE CANDELE SONO TRE. SI DICE LA CANDELA, LE CANDELE.
      signs: { LE: articolo, CANDELE: nome }
    - id: 207
      type: choice
      instruction: choose-noun
      prompt: CONTO I ___.
      options: [PULCINI, GALLINE, GALLO]
      pictures: { PULCINI: front-facing-baby-chick x3, GALLINE: chicken x3, GALLO: rooster }
      answer: PULCINI
      hint: try-nouns
      wrongHints: { GALLINE: i-for, GALLO: number }
      clue: 'DICO «I DADI». QUALE NOME FINISCE COME «DADI»?'
      clueMarks: [PULCIN<I>, GALLIN<E>, GALL<O>]
      explanation: 'PULCINI FINISCE CON I, COME DADI: SI DICE I PULCINI.'
      signs: { I: articolo, PULCINI: nome }
    - id: 208
      type: choice
      instruction: choose-noun
      prompt: LAVO LE ___.
      options: [POMODORI, PERA, FRAGOLE]
      pictures: { POMODORI: tomato x3, PERA: pear, FRAGOLE: strawberry x3 }
      answer: FRAGOLE
      hint: try-nouns
      wrongHints: { POMODORI: le-for, PERA: number }
      clue: 'DICO «LE MELE». QUALE NOME FINISCE COME «MELE»?'
      clueMarks: [POMODOR<I>, PER<A>, FRAGOL<E>]
      explanation: 'FRAGOLE FINISCE CON E. SONO TANTE: SI DICE LE FRAGOLE.'
      signs: { LE: articolo, FRAGOLE: nome }
    - id: 209
      type: choice
      instruction: choose-noun
      prompt: CERCO LE ___.
      options: [CAPPELLI, SCARPE, SCIARPA]
      pictures: { CAPPELLI: billed-cap x2, SCARPE: running-shoe x2, SCIARPA: scarf }
      answer: SCARPE
      hint: try-nouns
      wrongHints: { CAPPELLI: le-for, SCIARPA: number }
      clue: 'DICO «LE CASE». QUALE NOME FINISCE COME «CASE»?'
      clueMarks: [CAPPELL<I>, SCARP<E>, SCIARP<A>]
      explanation: 'SCARPE FINISCE CON E. SONO DUE: SI DICE LE SCARPE.'
      signs: { LE: articolo, SCARPE: nome }
    - id: 210
      type: sort
      instruction: sort-article
      prompt: I OPPURE LE?
      say: I, come i dadi? Oppure le, come le mele?
      groups: [I DADI, LE MELE]
      options: [GATTI, RANE, CAVALLI, ZEBRE]
      pictures:
        {
          GATTI: cat x2,
          RANE: frog x2,
          CAVALLI: horse x2,
          ZEBRE: zebra x2,
          I DADI: game-die x2,
          LE MELE: red-apple x2,
        }
      answer: [GATTI, CAVALLI]
      hint: ending-many
      wrongHints: { GATTI: le-for, RANE: i-for, CAVALLI: le-for, ZEBRE: i-for }
      clue: GATTI FINISCE CON I, COME DADI. E RANE?
      clueMarks: [GATT<I>, RAN<E>]
      explanation: 'CON LA I: I GATTI, I CAVALLI. CON LA E: LE RANE, LE ZEBRE.'
      signs: { GATTI: nome, RANE: nome }
    - id: 211
      type: sort
      instruction: sort-article
      prompt: I OPPURE LE?
      say: I, come i dadi? Oppure le, come le mele?
      groups: [I DADI, LE MELE]
      options: [BANANE, CAROTE, GELATI, PERE]
      pictures:
        {
          BANANE: banana x2,
          CAROTE: carrot x2,
          GELATI: soft-ice-cream x2,
          PERE: pear x2,
          I DADI: game-die x2,
          LE MELE: red-apple x2,
        }
      answer: [GELATI]
      hint: ending-many
      wrongHints: { BANANE: i-for, CAROTE: i-for, GELATI: le-for, PERE: i-for }
      clue: BANANE FINISCE CON E, COME MELE. E GELATI?
      clueMarks: [BANAN<E>, GELAT<I>]
      explanation: 'CON LA I: I GELATI. CON LA E: LE BANANE, LE CAROTE, LE PERE.'
      signs: { GELATI: nome, BANANE: nome }
    - id: 212
      type: sort
      instruction: sort-article
      prompt: I OPPURE LE?
      say: I, come i dadi? Oppure le, come le mele?
      groups: [I DADI, LE MELE]
      options: [TRENI, BARCHE, RAZZI, TRATTORI]
      pictures:
        {
          TRENI: locomotive x2,
          BARCHE: sailboat x2,
          RAZZI: rocket x2,
          TRATTORI: tractor x2,
          I DADI: game-die x2,
          LE MELE: red-apple x2,
        }
      answer: [TRENI, RAZZI, TRATTORI]
      hint: ending-many
      wrongHints: { TRENI: le-for, BARCHE: i-for, RAZZI: le-for, TRATTORI: le-for }
      clue: TRENI FINISCE CON I, COME DADI. E BARCHE?
      clueMarks: [TREN<I>, BARCH<E>]
      explanation: 'CON LA I: I TRENI, I RAZZI, I TRATTORI. CON LA E: LE BARCHE.'
      signs: { TRENI: nome, BARCHE: nome }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-article
      picture: pear
      prompt: LEO MANGIA ___ PERA.
      say: Leo mangia ___ pera.
      options: [IL, LA, I, LE]
      answer: LA
      hint: two-steps
      wrongHints: { IL: il-for, I: number, LE: number }
      clue: SE SONO TANTE DICO «LE PERE». E UNA SOLA?
      clueMarks: [PER<A>]
      explanation: LA PERA È UNA SOLA. PERA FINISCE CON A.
      signs: { LA: articolo, PERA: nome }
    - id: 302
      type: gapDrag
      instruction: gap-article
      picture: rabbit
      prompt: '___ CONIGLIO SALTA.'
      say: '___ coniglio salta.'
      options: [IL, LA, I, LE]
      answer: IL
      hint: two-steps
      wrongHints: { LA: la-for, I: number, LE: number }
      clue: SE SONO TANTI DICO «I CONIGLI». E UNO SOLO?
      clueMarks: [CONIGLI<O>]
      explanation: IL CONIGLIO È UNO SOLO. CONIGLIO FINISCE CON O.
      signs: { IL: articolo, CONIGLIO: nome }
    - id: 303
      type: gapDrag
      instruction: gap-article
      picture: butterfly x3
      prompt: '___ FARFALLE VOLANO.'
      say: '___ farfalle volano.'
      options: [IL, LA, I, LE]
      answer: LE
      hint: two-steps
      wrongHints: { IL: number, LA: number, I: i-for }
      clue: UNA SOLA È «LA FARFALLA». E SE SONO TRE?
      clueMarks: [FARFALL<E>]
      explanation: LE FARFALLE SONO TANTE. FARFALLE FINISCE CON E.
      signs: { LE: articolo, FARFALLE: nome }
    - id: 304
      type: gapDrag
      instruction: gap-article
      picture: wrapped-gift x3
      prompt: AMIR APRE ___ REGALI.
      say: Amir apre ___ regali.
      options: [IL, LA, I, LE]
      answer: I
      hint: two-steps
      wrongHints: { IL: number, LA: number, LE: le-for }
      clue: UNO SOLO È «IL REGALO». E SE SONO TRE?
      clueMarks: [REGAL<I>]
      explanation: I REGALI SONO TANTI. REGALI FINISCE CON I.
      signs: { I: articolo, REGALI: nome }
    - id: 305
      type: gapDrag
      instruction: gap-article
      picture: telephone
      prompt: SUONA ___ TELEFONO.
      say: Suona ___ telefono.
      options: [IL, LA, I, LE]
      answer: IL
      hint: two-steps
      wrongHints: { LA: la-for, I: number, LE: number }
      clue: SE SONO TANTI DICO «I TELEFONI». E UNO SOLO?
      clueMarks: [TELEFON<O>]
      explanation: IL TELEFONO È UNO SOLO. TELEFONO FINISCE CON O.
      signs: { IL: articolo, TELEFONO: nome }
    - id: 306
      type: gapDrag
      instruction: gap-article
      picture: dolphin x2
      prompt: '___ DELFINI NUOTANO.'
      say: '___ delfini nuotano.'
      options: [IL, LA, I, LE]
      answer: I
      hint: two-steps
      wrongHints: { IL: number, LA: number, LE: le-for }
      clue: UNO SOLO È «IL DELFINO». E SE SONO DUE?
      clueMarks: [DELFIN<I>]
      explanation: I DELFINI SONO DUE. DELFINI FINISCE CON I.
      signs: { I: articolo, DELFINI: nome }
    - id: 307
      type: gapDrag
      instruction: gap-article
      picture: soccer-ball
      prompt: ADA TIRA ___ PALLA.
      say: Ada tira ___ palla.
      options: [IL, LA, I, LE]
      answer: LA
      hint: two-steps
      wrongHints: { IL: il-for, I: number, LE: number }
      clue: PALLA FINISCE COME LUNA, ED È UNA SOLA.
      clueMarks: [PALL<A>]
      explanation: LA PALLA È UNA SOLA. PALLA FINISCE CON A.
      signs: { LA: articolo, PALLA: nome }
    - id: 308
      type: choice
      instruction: choose-article
      picture: pencil x4
      prompt: SARA PRESTA ___ MATITE.
      say: Sara presta ___ matite.
      options: [IL, LA, I, LE]
      answer: LE
      hint: two-steps
      wrongHints: { IL: number, LA: number, I: i-for }
      clue: UNA SOLA È «LA MATITA». E SE SONO TANTE?
      clueMarks: [MATIT<E>]
      explanation: LE MATITE SONO TANTE. MATITE FINISCE CON E.
      signs: { LE: articolo, MATITE: nome }
    - id: 309
      type: choice
      instruction: choose-article
      picture: cookie x5
      prompt: PAPÀ PREPARA ___ BISCOTTI.
      say: Papà prepara ___ biscotti.
      options: [IL, LA, I, LE]
      answer: I
      hint: two-steps
      wrongHints: { IL: number, LA: number, LE: le-for }
      clue: UNO SOLO È «IL BISCOTTO». E SE SONO TANTI?
      clueMarks: [BISCOTT<I>]
      explanation: I BISCOTTI SONO TANTI. BISCOTTI FINISCE CON I.
      signs: { I: articolo, BISCOTTI: nome }
    - id: 310
      type: choice
      instruction: choose-article
      picture: guitar
      prompt: NONNA SUONA ___ CHITARRA.
      say: Nonna suona ___ chitarra.
      options: [IL, LA, I, LE]
      answer: LA
      hint: two-steps
      wrongHints: { IL: il-for, I: number, LE: number }
      clue: SE SONO TANTE DICO «LE CHITARRE». E UNA SOLA?
      clueMarks: [CHITARR<A>]
      explanation: LA CHITARRA È UNA SOLA. CHITARRA FINISCE CON A.
      signs: { LA: articolo, CHITARRA: nome }
    - id: 311
      type: choice
      instruction: choose-article
      picture: castle
      prompt: OMAR DISEGNA ___ CASTELLO.
      say: Omar disegna ___ castello.
      options: [IL, LA, I, LE]
      answer: IL
      hint: two-steps
      wrongHints: { LA: la-for, I: number, LE: number }
      clue: SE SONO TANTI DICO «I CASTELLI». E UNO SOLO?
      clueMarks: [CASTELL<O>]
      explanation: IL CASTELLO È UNO SOLO. CASTELLO FINISCE CON O.
      signs: { IL: articolo, CASTELLO: nome }
    - id: 312
      type: choice
      instruction: choose-article
      picture: cloud x3
      prompt: ARRIVANO ___ NUVOLE.
      say: Arrivano ___ nuvole.
      options: [IL, LA, I, LE]
      answer: LE
      hint: two-steps
      wrongHints: { IL: number, LA: number, I: i-for }
      clue: UNA SOLA È «LA NUVOLA». E SE SONO TRE?
      clueMarks: [NUVOL<E>]
      explanation: LE NUVOLE SONO TANTE. NUVOLE FINISCE CON E.
      signs: { LE: articolo, NUVOLE: nome }
