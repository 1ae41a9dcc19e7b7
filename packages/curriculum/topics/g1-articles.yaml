title: Gli articoli
order: 7
picture: puzzle-piece
rule: GLI ARTICOLI SONO PAROLINE DAVANTI AI NOMI. «IL» E «LA» SONO PER UNO SOLO. «I» E «LE» SONO PER TANTI.
example: IL DADO, I DADI. LA MELA, LE MELE.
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
      explanation: SI DICE IL GATTO. GATTO FINISCE CON O.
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
      explanation: SI DICE LA CASA. CASA FINISCE CON A.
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
      explanation: SI DICE IL TRENO. TRENO FINISCE CON O.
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
      explanation: SI DICE LA MUCCA. MUCCA FINISCE CON A.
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
      explanation: SI DICE IL GELATO. GELATO FINISCE CON O.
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
      explanation: SI DICE LA SEDIA. SEDIA FINISCE CON A.
    - id: 107
      type: choice
      instruction: choose-noun
      prompt: ECCO IL ___.
      options: [RANA, TOPO]
      pictures: { RANA: frog, TOPO: mouse }
      answer: TOPO
      hint: ending-one
      wrongHints: { RANA: il-for }
      explanation: SI DICE IL TOPO. CON RANA SI USA «LA».
    - id: 108
      type: choice
      instruction: choose-noun
      prompt: GUARDA LA ___.
      options: [BALENA, DELFINO]
      pictures: { BALENA: whale, DELFINO: dolphin }
      answer: BALENA
      hint: ending-one
      wrongHints: { DELFINO: la-for }
      explanation: SI DICE LA BALENA. CON DELFINO SI USA «IL».
    - id: 109
      type: choice
      instruction: choose-noun
      prompt: MI PIACE IL ___.
      options: [PIZZA, POMODORO, CAROTA]
      pictures: { PIZZA: pizza, POMODORO: tomato, CAROTA: carrot }
      answer: POMODORO
      hint: ending-one
      wrongHints: { PIZZA: il-for, CAROTA: il-for }
      explanation: SI DICE IL POMODORO. CON PIZZA E CAROTA SI USA «LA».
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
      explanation: IL LIBRO, IL LETTO. LA MATITA, LA PORTA.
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
      explanation: IL LUPO. LA CAPRA, LA FOCA, LA PECORA.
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
      explanation: IL REGALO, IL TAMBURO, IL BISCOTTO. LA TORTA.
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
      explanation: I TOPI SONO TANTI. SI DICE IL TOPO, I TOPI.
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
      explanation: LE ROSE SONO TANTE. SI DICE LA ROSA, LE ROSE.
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
      explanation: I GUFI SONO DUE. SI DICE IL GUFO, I GUFI.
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
      explanation: LE STELLE SONO TANTE. SI DICE LA STELLA, LE STELLE.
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
      explanation: I FUNGHI SONO TANTI. SI DICE IL FUNGO, I FUNGHI.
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
      explanation: LE CANDELE SONO TRE. SI DICE LA CANDELA, LE CANDELE.
    - id: 207
      type: choice
      instruction: choose-noun
      prompt: CONTO I ___.
      options: [PULCINI, GALLINE, GALLO]
      pictures: { PULCINI: front-facing-baby-chick x3, GALLINE: chicken x3, GALLO: rooster }
      answer: PULCINI
      hint: ending-many
      wrongHints: { GALLINE: i-for, GALLO: number }
      explanation: SI DICE I PULCINI. INVECE SI DICE LE GALLINE, IL GALLO.
    - id: 208
      type: choice
      instruction: choose-noun
      prompt: LAVO LE ___.
      options: [POMODORI, PERA, FRAGOLE]
      pictures: { POMODORI: tomato x3, PERA: pear, FRAGOLE: strawberry x3 }
      answer: FRAGOLE
      hint: ending-many
      wrongHints: { POMODORI: le-for, PERA: number }
      explanation: SI DICE LE FRAGOLE. INVECE SI DICE I POMODORI, LA PERA.
    - id: 209
      type: choice
      instruction: choose-noun
      prompt: CERCO LE ___.
      options: [CAPPELLI, SCARPE, SCIARPA]
      pictures: { CAPPELLI: billed-cap x2, SCARPE: running-shoe x2, SCIARPA: scarf }
      answer: SCARPE
      hint: ending-many
      wrongHints: { CAPPELLI: le-for, SCIARPA: number }
      explanation: SI DICE LE SCARPE. INVECE SI DICE I CAPPELLI, LA SCIARPA.
    - id: 210
      type: sort
      instruction: sort-article
      prompt: I O LE?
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
      explanation: I GATTI, I CAVALLI. LE RANE, LE ZEBRE.
    - id: 211
      type: sort
      instruction: sort-article
      prompt: I O LE?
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
      explanation: I GELATI. LE BANANE, LE CAROTE, LE PERE.
    - id: 212
      type: sort
      instruction: sort-article
      prompt: I O LE?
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
      explanation: I TRENI, I RAZZI, I TRATTORI. LE BARCHE.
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
      explanation: LA PERA È UNA SOLA. PERA FINISCE CON A.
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
      explanation: IL CONIGLIO È UNO SOLO. CONIGLIO FINISCE CON O.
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
      explanation: LE FARFALLE SONO TANTE. FARFALLE FINISCE CON E.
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
      explanation: I REGALI SONO TANTI. REGALI FINISCE CON I.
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
      explanation: IL TELEFONO È UNO SOLO. TELEFONO FINISCE CON O.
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
      explanation: I DELFINI SONO DUE. DELFINI FINISCE CON I.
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
      explanation: LA PALLA È UNA SOLA. PALLA FINISCE CON A.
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
      explanation: LE MATITE SONO TANTE. MATITE FINISCE CON E.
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
      explanation: I BISCOTTI SONO TANTI. BISCOTTI FINISCE CON I.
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
      explanation: LA CHITARRA È UNA SOLA. CHITARRA FINISCE CON A.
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
      explanation: IL CASTELLO È UNO SOLO. CASTELLO FINISCE CON O.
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
      explanation: LE NUVOLE SONO TANTE. NUVOLE FINISCE CON E.
