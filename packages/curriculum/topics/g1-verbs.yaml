title: Le azioni
order: 8
picture: person-running
restsOn: [g1-nouns]
rule: LE AZIONI SONO PAROLE CHE DICONO CHE COSA FA QUALCUNO. SI CHIAMANO ANCHE VERBI.
instructions:
  pictured-action: Tocca l'azione che vedi nella figura.
  gap-action: Metti l'azione giusta nello spazio.
  tap-action: Tocca la parola che dice un'azione.
hints:
  look: 'Guarda bene la figura. Fai gli stessi gesti: che cosa stai facendo?'
  mime: Fai finta di fare l'azione che hai scelto. È uguale a quella della figura?
  use: 'Immagina di avere in mano quello che vedi nella figura. Che cosa ci fai?'
  other-tool: "Per questa azione serve un'altra cosa. Guarda la figura: a che cosa serve?"
  can-do: Ascolta una parola alla volta. Un'azione dice che cosa si fa.
  noun: Un nome indica una persona, un animale o una cosa. Un'azione dice che cosa si fa.
  is-action: "Prova a dire «io posso» prima di ogni parola. Se la frase ha senso, è un'azione."
  small-word: Questa parolina sta davanti a un nome. Cerca la parola che dice che cosa si fa.
  face: 'Guarda bene la figura. Fai la stessa faccia: che cosa stai facendo?'
lessons:
  1:
    schema:
      - picture: person-walking
        term: AZIONE
        test: CHE COSA FA? PROVA A FARLO ANCHE TU.
        example: UGO <CAMMINA:verbo>.
      - picture: paintbrush
        term: AZIONE
        test: CHE COSA FAI CON QUESTA COSA?
        example: CON IL PENNELLO <DIPINGO:verbo>.
    steps:
      - lapis: CHE COSA FA MIA? GUARDO LA FIGURA.
        show: MIA ___
        picture: woman-rowing-boat
        silent: yes
      - lapis: 'FACCIO COME LEI: MUOVO I REMI AVANTI E INDIETRO.'
        show: MIA MUOVE <I REMI>.
        picture: woman-rowing-boat
        silent: yes
      - lapis: "MIA REMA! «REMA» DICE CHE COSA FA: È UN'AZIONE."
        show: MIA <REMA:verbo>.
        picture: woman-rowing-boat
        silent: yes
    practice:
      lapis: 'ORA TU. UGO MUOVE LA MANO E DICE CIAO: TOCCA «SALUTA».'
      type: choice
      picture: waving-hand
      prompt: CHE COSA FA UGO?
      say: Che cosa fa Ugo?
      options: [DORME, SALUTA, BEVE]
      answer: SALUTA
      explanation: "«SALUTA» DICE CHE COSA FA UGO: È UN'AZIONE."
      signs: { SALUTA: verbo }
  2:
    schema:
      - picture: person-running
        term: AZIONE
        test: SI PUÒ FARE? PROVA CON «IO POSSO».
        example: IO POSSO <SALTARE:verbo>.
      - picture: label
        term: NOME
        test: INDICA PERSONE, ANIMALI O COSE?
        example: ECCO IL <GATTO:nome>.
    steps:
      - lapis: DUE PAROLE. QUALE È UN'AZIONE?
        show: "MELA\nMANGIARE"
        picture: red-apple
      - lapis: "MANGIARE SI PUÒ FARE: È UN'AZIONE."
        show: IO POSSO <MANGIARE:verbo>.
        picture: fork-and-knife
      - lapis: LA MELA È UNA COSA DA TOCCARE. «MELA» È UN NOME.
        show: "<MELA:nome>\n<MANGIARE:verbo>"
        picture: red-apple
        silent: yes
    practice:
      lapis: 'ORA TU. CANTARE E LAVARE SI POSSONO FARE: SONO AZIONI.'
      type: sort
      prompt: AZIONI O NOMI?
      say: Le azioni vanno con chi corre. I nomi vanno con il cartellino.
      groups: [AZIONI, NOMI]
      options: [CANTARE, RANA, LAVARE, LIBRO]
      pictures:
        {
          CANTARE: singer,
          RANA: frog,
          LAVARE: bubbles,
          LIBRO: open-book,
          AZIONI: person-running,
          NOMI: label,
        }
      answer: [CANTARE, LAVARE]
      explanation: CANTARE E LAVARE SONO AZIONI. RANA E LIBRO SONO NOMI.
      signs: { CANTARE: verbo, LAVARE: verbo }
  3:
    schema:
      - picture: label
        term: NOME
        test: DI CHI O DI CHE COSA SI PARLA?
        example: IL <PESCE:nome> NUOTA.
      - picture: person-running
        term: AZIONE, O VERBO
        test: CHE COSA FA?
        example: IL PESCE <NUOTA:verbo>.
      - picture: magnifying-glass-tilted-left
        term: CERCA BENE
        test: L'AZIONE PUÒ STARE ANCHE ALL'INIZIO.
        example: <CADE:verbo> LA NEVE.
    steps:
      - lapis: CERCO L'AZIONE. PRIMA ASCOLTO TUTTA LA FRASE.
        show: L'ORSO BEVE L'ACQUA.
        picture: bear
      - lapis: 'ORSO E ACQUA SONO NOMI: UN ANIMALE E UNA COSA.'
        show: L'<ORSO:nome> BEVE L'<ACQUA:nome>.
        picture: bear
        silent: yes
      - lapis: CHE COSA FA L'ORSO? BEVE. ECCO L'AZIONE!
        show: L'<ORSO:nome> <BEVE:verbo> L'<ACQUA:nome>.
        picture: bear
        silent: yes
    practice:
      lapis: ORA TU. CHE COSA FA LA NAVE? TOCCA «PARTE».
      type: tapWord
      picture: ship
      prompt: PARTE LA NAVE.
      say: Parte la nave.
      options: [PARTE, LA, NAVE]
      answer: PARTE
      explanation: "«PARTE» È L'AZIONE: DICE CHE COSA FA LA NAVE."
      signs: { PARTE: verbo, NAVE: nome }
levels:
  1:
    - id: 101
      type: choice
      instruction: pictured-action
      picture: man-swimming
      prompt: CHE COSA FA LEO?
      say: Leo è nell'acqua. Che cosa fa?
      options: [NUOTA, DORME, BEVE]
      answer: NUOTA
      hint: look
      wrongHints: { DORME: mime, BEVE: mime }
      clue: MUOVO LE BRACCIA IN ACQUA, COME LEO. CHE FACCIO?
      explanation: "LEO NUOTA: MUOVE LE BRACCIA NELL'ACQUA."
      signs: { NUOTA: verbo }
    - id: 102
      type: choice
      instruction: pictured-action
      picture: woman-running
      prompt: CHE COSA FA ADA?
      say: Ada va veloce a piedi. Che cosa fa?
      options: [LEGGE, CORRE, NUOTA]
      answer: CORRE
      hint: look
      wrongHints: { LEGGE: mime, NUOTA: mime }
      clue: MUOVO LE GAMBE IN FRETTA, COME ADA. CHE FACCIO?
      explanation: 'ADA CORRE: MUOVE LE GAMBE IN FRETTA.'
      signs: { CORRE: verbo }
    - id: 103
      type: choice
      instruction: pictured-action
      picture: sleeping-face
      prompt: CHE COSA FA OMAR?
      say: È notte e Omar ha gli occhi chiusi. Che cosa fa?
      options: [SALTA, MANGIA, DORME]
      answer: DORME
      hint: face
      wrongHints: { SALTA: mime, MANGIA: mime }
      clue: CHIUDO GLI OCCHI NEL LETTO. CHE COSA FACCIO?
      explanation: 'OMAR DORME: È NOTTE E HA GLI OCCHI CHIUSI.'
      signs: { DORME: verbo }
    - id: 104
      type: choice
      instruction: pictured-action
      picture: woman-dancing
      prompt: CHE COSA FA SARA?
      say: C'è la musica e Sara si muove. Che cosa fa?
      options: [BALLA, SCRIVE, DORME]
      answer: BALLA
      hint: look
      wrongHints: { SCRIVE: mime, DORME: mime }
      clue: GIRO A TEMPO DI MUSICA, COME SARA. CHE FACCIO?
      explanation: 'SARA BALLA: SI MUOVE CON LA MUSICA.'
      signs: { BALLA: verbo }
    - id: 105
      type: choice
      instruction: pictured-action
      picture: loudly-crying-face
      prompt: CHE COSA FA NICO?
      say: 'Nico ha le lacrime agli occhi. Che cosa fa?'
      options: [RIDE, PIANGE, MANGIA]
      answer: PIANGE
      hint: face
      wrongHints: { RIDE: mime, MANGIA: mime }
      clue: MI SCENDONO LE LACRIME, COME A NICO. CHE FACCIO?
      explanation: 'NICO PIANGE: HA LE LACRIME AGLI OCCHI.'
      signs: { PIANGE: verbo }
    - id: 106
      type: choice
      instruction: pictured-action
      picture: woman-biking
      prompt: CHE COSA FA GAIA?
      say: Gaia è in bicicletta. Che cosa fa?
      options: [CAMMINA, NUOTA, PEDALA]
      answer: PEDALA
      hint: look
      wrongHints: { CAMMINA: mime, NUOTA: mime }
      clue: 'SONO IN BICI E MUOVO LE GAMBE. CHE COSA FACCIO?'
      explanation: 'GAIA PEDALA: SPINGE I PEDALI CON I PIEDI.'
      signs: { PEDALA: verbo }
    - id: 107
      type: choice
      instruction: pictured-action
      picture: writing-hand
      prompt: CHE COSA FA AMIR?
      say: Amir ha una matita in mano. Che cosa fa?
      options: [TAGLIA, SCRIVE, SALUTA]
      answer: SCRIVE
      hint: look
      wrongHints: { TAGLIA: mime, SALUTA: mime }
      clue: FACCIO LE LETTERE SUL FOGLIO. CHE AZIONE È?
      explanation: 'AMIR SCRIVE: FA LE LETTERE CON LA MATITA.'
      signs: { SCRIVE: verbo }
    - id: 108
      type: choice
      instruction: pictured-action
      picture: grinning-squinting-face
      prompt: CHE COSA FA EVA?
      say: Eva è molto allegra. Che cosa fa?
      options: [RIDE, PIANGE, SOFFIA]
      answer: RIDE
      hint: face
      wrongHints: { PIANGE: mime, SOFFIA: mime }
      clue: FACCIO «AH, AH, AH», COME EVA. CHE AZIONE È?
      explanation: 'EVA RIDE: È ALLEGRA E FA «AH, AH, AH».'
      signs: { RIDE: verbo }
    - id: 109
      type: gapDrag
      instruction: gap-action
      picture: scissors
      prompt: CON LE FORBICI ___.
      say: Con le forbici ___.
      options: [BEVO, TAGLIO, SCRIVO]
      answer: TAGLIO
      hint: use
      wrongHints: { BEVO: other-tool, SCRIVO: other-tool }
      clue: APRO E CHIUDO LE FORBICI SUL FOGLIO. CHE FACCIO?
      clueMarks: [FORBICI]
      explanation: "«TAGLIO» DICE CHE COSA FACCIO CON LE FORBICI: È L'AZIONE."
      signs: { TAGLIO: verbo }
    - id: 110
      type: gapDrag
      instruction: gap-action
      picture: open-book
      prompt: '___ UN LIBRO.'
      say: '___ un libro.'
      options: [LEGGO, BEVO, SUONO]
      answer: LEGGO
      hint: use
      wrongHints: { BEVO: other-tool, SUONO: other-tool }
      clue: APRO IL LIBRO E SEGUO LE PAROLE. CHE FACCIO?
      clueMarks: [LIBRO]
      explanation: "«LEGGO» DICE CHE COSA FACCIO CON IL LIBRO: È L'AZIONE."
      signs: { LEGGO: verbo }
    - id: 111
      type: gapDrag
      instruction: gap-action
      picture: beverage-box
      prompt: '___ IL SUCCO.'
      say: '___ il succo.'
      options: [TAGLIO, GUIDO, BEVO]
      answer: BEVO
      hint: use
      wrongHints: { TAGLIO: other-tool, GUIDO: other-tool }
      clue: HO SETE E PRENDO IL SUCCO. CHE COSA FACCIO?
      clueMarks: [SUCCO]
      explanation: "«BEVO» DICE CHE COSA FACCIO CON IL SUCCO: È L'AZIONE."
      signs: { BEVO: verbo }
    - id: 112
      type: gapDrag
      instruction: gap-action
      picture: drum
      prompt: '___ IL TAMBURO.'
      say: '___ il tamburo.'
      options: [LEGGO, SUONO, MANGIO]
      answer: SUONO
      hint: use
      wrongHints: { LEGGO: other-tool, MANGIO: other-tool }
      clue: BATTO SUL TAMBURO CON LE BACCHETTE. CHE FACCIO?
      clueMarks: [TAMBURO]
      explanation: "«SUONO» DICE CHE COSA FACCIO CON IL TAMBURO: È L'AZIONE."
      signs: { SUONO: verbo }
  2:
    - id: 201
      type: sort
      instruction: sort-words
      prompt: AZIONI O NOMI?
      say: Le azioni vanno con chi corre. I nomi vanno con il cartellino.
      groups: [AZIONI, NOMI]
      options: [NUOTARE, PESCE, REMARE, NAVE]
      pictures:
        {
          NUOTARE: person-swimming,
          PESCE: fish,
          REMARE: person-rowing-boat,
          NAVE: ship,
          AZIONI: person-running,
          NOMI: label,
        }
      answer: [NUOTARE, REMARE]
      hint: can-do
      wrongHints: { NUOTARE: is-action, PESCE: noun, REMARE: is-action, NAVE: noun }
      clue: SI DICE «IO POSSO NUOTARE». E «IO POSSO PESCE»?
      clueMarks: [NUOTARE, PESCE]
      explanation: NUOTARE E REMARE SI POSSONO FARE. PESCE E NAVE SONO NOMI.
      signs: { NUOTARE: verbo, REMARE: verbo, PESCE: nome }
    - id: 202
      type: sort
      instruction: sort-words
      prompt: AZIONI O NOMI?
      say: Le azioni vanno con chi corre. I nomi vanno con il cartellino.
      groups: [AZIONI, NOMI]
      options: [SEDIA, DORMIRE, LUNA, NONNO]
      pictures:
        {
          SEDIA: chair,
          DORMIRE: sleeping-face,
          LUNA: crescent-moon,
          NONNO: old-man,
          AZIONI: person-running,
          NOMI: label,
        }
      answer: [DORMIRE]
      hint: can-do
      wrongHints: { SEDIA: noun, DORMIRE: is-action, LUNA: noun, NONNO: noun }
      clue: LA SEDIA È UNA COSA. E «DORMIRE», SI PUÒ FARE?
      clueMarks: [SEDIA, DORMIRE]
      explanation: DORMIRE SI PUÒ FARE. SEDIA, LUNA E NONNO SONO NOMI.
      signs: { DORMIRE: verbo, SEDIA: nome }
    - id: 203
      type: sort
      instruction: sort-words
      prompt: AZIONI O NOMI?
      say: Le azioni vanno con chi corre. I nomi vanno con il cartellino.
      groups: [AZIONI, NOMI]
      options: [RIDERE, BALLARE, BIMBA, SALUTARE]
      pictures:
        {
          RIDERE: grinning-squinting-face,
          BALLARE: man-dancing,
          BIMBA: girl,
          SALUTARE: waving-hand,
          AZIONI: person-running,
          NOMI: label,
        }
      answer: [RIDERE, BALLARE, SALUTARE]
      hint: can-do
      wrongHints: { RIDERE: is-action, BALLARE: is-action, BIMBA: noun, SALUTARE: is-action }
      clue: SI DICE «IO POSSO RIDERE». E «IO POSSO BIMBA»?
      clueMarks: [RIDERE, BIMBA]
      explanation: RIDERE, BALLARE, SALUTARE SI POSSONO FARE. BIMBA È UN NOME.
      signs: { RIDERE: verbo, BALLARE: verbo, BIMBA: nome }
    - id: 204
      type: sort
      instruction: sort-words
      prompt: AZIONI O NOMI?
      say: Le azioni vanno con chi corre. I nomi vanno con il cartellino.
      groups: [AZIONI, NOMI]
      options: [MAESTRA, SCRIVERE, ZAINO, PENSARE]
      pictures:
        {
          MAESTRA: woman-teacher,
          SCRIVERE: writing-hand,
          ZAINO: backpack,
          PENSARE: thinking-face,
          AZIONI: person-running,
          NOMI: label,
        }
      answer: [SCRIVERE, PENSARE]
      hint: can-do
      wrongHints: { MAESTRA: noun, SCRIVERE: is-action, ZAINO: noun, PENSARE: is-action }
      clue: LO ZAINO È UNA COSA. E «PENSARE», SI PUÒ FARE?
      clueMarks: [ZAINO, PENSARE]
      explanation: SCRIVERE E PENSARE SI POSSONO FARE. GLI ALTRI SONO NOMI.
      signs: { SCRIVERE: verbo, PENSARE: verbo, ZAINO: nome }
    - id: 205
      type: sort
      instruction: sort-words
      prompt: AZIONI O NOMI?
      say: Le azioni vanno con chi corre. I nomi vanno con il cartellino.
      groups: [AZIONI, NOMI]
      options: [SCIARE, GUANTI, SCIARPA, CAMMINARE]
      pictures:
        {
          SCIARE: skier,
          GUANTI: gloves,
          SCIARPA: scarf,
          CAMMINARE: person-walking,
          AZIONI: person-running,
          NOMI: label,
        }
      answer: [SCIARE, CAMMINARE]
      hint: can-do
      wrongHints: { SCIARE: is-action, GUANTI: noun, SCIARPA: noun, CAMMINARE: is-action }
      clue: SI DICE «IO POSSO SCIARE» O «IO POSSO SCIARPA»?
      clueMarks: [SCIARE, SCIARPA]
      explanation: SCIARE E CAMMINARE SI POSSONO FARE. GLI ALTRI SONO NOMI.
      signs: { SCIARE: verbo, CAMMINARE: verbo, SCIARPA: nome }
    - id: 206
      type: choice
      instruction: tap-action
      prompt: UN GIORNO IN GITA.
      options: [PEDALARE, ZAINO, BAMBINO]
      pictures: { PEDALARE: person-biking, ZAINO: backpack, BAMBINO: boy }
      answer: PEDALARE
      hint: can-do
      wrongHints: { ZAINO: noun, BAMBINO: noun }
      clue: LO ZAINO È UNA COSA. IN GITA IO POSSO…?
      clueMarks: [ZAINO]
      explanation: "PEDALARE SI PUÒ FARE: È UN'AZIONE. GLI ALTRI SONO NOMI."
      signs: { PEDALARE: verbo }
    - id: 207
      type: choice
      instruction: tap-action
      prompt: UN GIORNO DI FESTA.
      options: [PALLONCINO, APPLAUDIRE, NONNA]
      pictures: { PALLONCINO: balloon, APPLAUDIRE: clapping-hands, NONNA: old-woman }
      answer: APPLAUDIRE
      hint: can-do
      wrongHints: { PALLONCINO: noun, NONNA: noun }
      clue: LA NONNA È UNA PERSONA. ALLA FESTA IO POSSO…?
      clueMarks: [NONNA]
      explanation: "APPLAUDIRE SI PUÒ FARE: È UN'AZIONE. GLI ALTRI SONO NOMI."
      signs: { APPLAUDIRE: verbo }
    - id: 208
      type: choice
      instruction: tap-action
      prompt: UN GIORNO IN PALESTRA.
      options: [PALLONE, MAESTRO, CORRERE]
      pictures: { PALLONE: basketball, MAESTRO: man-teacher, CORRERE: woman-running }
      answer: CORRERE
      hint: can-do
      wrongHints: { PALLONE: noun, MAESTRO: noun }
      clue: IL PALLONE È UNA COSA. IN PALESTRA IO POSSO…?
      clueMarks: [PALLONE]
      explanation: "CORRERE SI PUÒ FARE: È UN'AZIONE. GLI ALTRI SONO NOMI."
      signs: { CORRERE: verbo }
    - id: 209
      type: trueFalse
      instruction: true-false
      picture: loudly-crying-face
      prompt: "«PIANGERE» È UN'AZIONE."
      say: Piangere è un'azione.
      look: [PIANGERE]
      answer: Vero
      hint: noun
      clue: '«IO POSSO PIANGERE»: SI PUÒ DIRE?'
      explanation: "PIANGERE È UN'AZIONE: DICE CHE COSA SI FA."
      signs: { PIANGERE: verbo }
    - id: 210
      type: trueFalse
      instruction: true-false
      picture: man-cook
      prompt: "«CUOCO» È UN'AZIONE."
      say: Cuoco è un'azione.
      look: [CUOCO]
      answer: Falso
      hint: noun
      clue: '«IO POSSO CUOCO»: SI PUÒ DIRE?'
      explanation: CUOCO È UN NOME DI PERSONA. L'AZIONE È CUCINARE.
      signs: { CUOCO: nome }
    - id: 211
      type: trueFalse
      instruction: true-false
      picture: dove
      prompt: "«VOLARE» È UN'AZIONE."
      say: Volare è un'azione.
      look: [VOLARE]
      answer: Vero
      hint: 'noun'
      clue: '«UN UCCELLO PUÒ VOLARE»: SI PUÒ DIRE?'
      explanation: "VOLARE È UN'AZIONE: DICE CHE COSA FA UN UCCELLO."
      signs: { VOLARE: verbo }
    - id: 212
      type: trueFalse
      instruction: true-false
      picture: paintbrush
      prompt: "«PENNELLO» È UN'AZIONE."
      say: Pennello è un'azione.
      look: [PENNELLO]
      answer: Falso
      hint: noun
      clue: '«IO POSSO PENNELLO»: SI PUÒ DIRE?'
      explanation: PENNELLO È UN NOME DI COSA. L'AZIONE È DIPINGERE.
      signs: { PENNELLO: nome }
  3:
    - id: 301
      type: tapWord
      instruction: tap-action
      picture: cat
      prompt: IL GATTO CAMMINA.
      say: Il gatto cammina.
      options: [IL, GATTO, CAMMINA]
      answer: CAMMINA
      hint: can-do
      wrongHints: { IL: small-word, GATTO: noun }
      clue: GATTO È UN NOME. CHE COSA FA IL GATTO?
      clueMarks: [GATTO]
      explanation: "«CAMMINA» È L'AZIONE: DICE CHE COSA FA IL GATTO."
      signs: { GATTO: nome, CAMMINA: verbo }
    - id: 302
      type: tapWord
      instruction: tap-action
      picture: frog
      prompt: LA RANA SALTA.
      say: La rana salta.
      options: [LA, RANA, SALTA]
      answer: SALTA
      hint: can-do
      wrongHints: { LA: small-word, RANA: noun }
      clue: RANA È UN NOME. CHE COSA FA LA RANA?
      clueMarks: [RANA]
      explanation: "«SALTA» È L'AZIONE: DICE CHE COSA FA LA RANA."
      signs: { RANA: nome, SALTA: verbo }
    - id: 303
      type: tapWord
      instruction: tap-action
      picture: rooster
      prompt: CANTA IL GALLO.
      say: Canta il gallo.
      options: [CANTA, IL, GALLO]
      answer: CANTA
      hint: can-do
      wrongHints: { IL: small-word, GALLO: noun }
      clue: GALLO È UN NOME. CHE COSA FA IL GALLO?
      clueMarks: [GALLO]
      explanation: "«CANTA» È L'AZIONE: DICE CHE COSA FA IL GALLO."
      signs: { GALLO: nome, CANTA: verbo }
    - id: 304
      type: tapWord
      instruction: tap-action
      picture: red-apple
      prompt: LUCA MANGIA UNA MELA.
      say: Luca mangia una mela.
      options: [LUCA, MANGIA, UNA, MELA]
      answer: MANGIA
      hint: can-do
      wrongHints: { LUCA: noun, UNA: small-word, MELA: noun }
      clue: CHE COSA FA LUCA CON LA MELA?
      clueMarks: [LUCA, MELA]
      explanation: "«MANGIA» È L'AZIONE: DICE CHE COSA FA LUCA."
      signs: { LUCA: nome, MANGIA: verbo, MELA: nome }
    - id: 305
      type: tapWord
      instruction: tap-action
      picture: tractor
      prompt: SARA GUIDA IL TRATTORE.
      say: Sara guida il trattore.
      options: [SARA, GUIDA, IL, TRATTORE]
      answer: GUIDA
      hint: can-do
      wrongHints: { SARA: noun, IL: small-word, TRATTORE: noun }
      clue: CHE COSA FA SARA SUL TRATTORE?
      clueMarks: [SARA, TRATTORE]
      explanation: "«GUIDA» È L'AZIONE: DICE CHE COSA FA SARA."
      signs: { SARA: nome, GUIDA: verbo, TRATTORE: nome }
    - id: 306
      type: tapWord
      instruction: tap-action
      picture: locomotive
      prompt: ARRIVA IL TRENO.
      say: Arriva il treno.
      options: [ARRIVA, IL, TRENO]
      answer: ARRIVA
      hint: can-do
      wrongHints: { IL: small-word, TRENO: noun }
      clue: TRENO È UN NOME. CHE COSA FA IL TRENO?
      clueMarks: [TRENO]
      explanation: "«ARRIVA» È L'AZIONE: DICE CHE COSA FA IL TRENO."
      signs: { TRENO: nome, ARRIVA: verbo }
    - id: 307
      type: tapWord
      instruction: tap-action
      picture: t-shirt
      prompt: PAPÀ LAVA LA MAGLIETTA.
      say: Papà lava la maglietta.
      options: [PAPÀ, LAVA, LA, MAGLIETTA]
      answer: LAVA
      hint: can-do
      wrongHints: { PAPÀ: noun, LA: small-word, MAGLIETTA: noun }
      clue: CHE COSA FA PAPÀ CON LA MAGLIETTA?
      clueMarks: [PAPÀ, MAGLIETTA]
      explanation: "«LAVA» È L'AZIONE: DICE CHE COSA FA PAPÀ."
      signs: { PAPÀ: nome, LAVA: verbo, MAGLIETTA: nome }
    - id: 308
      type: tapWord
      instruction: tap-action
      picture: star x3
      prompt: LE STELLE BRILLANO.
      say: Le stelle brillano.
      options: [LE, STELLE, BRILLANO]
      answer: BRILLANO
      hint: can-do
      wrongHints: { LE: small-word, STELLE: noun }
      clue: STELLE È UN NOME. CHE COSA FANNO LE STELLE?
      clueMarks: [STELLE]
      explanation: "«BRILLANO» È L'AZIONE: DICE CHE COSA FANNO LE STELLE."
      signs: { STELLE: nome, BRILLANO: verbo }
    - id: 309
      type: gapDrag
      instruction: gap-action
      picture: dog
      prompt: IL CANE ___.
      say: Il cane ___.
      options: [OSSO, ABBAIA, COLLARE]
      answer: ABBAIA
      hint: can-do
      wrongHints: { OSSO: noun, COLLARE: noun }
      clue: L'OSSO È UNA COSA. CHE COSA FA IL CANE?
      clueMarks: [CANE]
      explanation: "«ABBAIA» È L'AZIONE: DICE CHE COSA FA IL CANE."
      signs: { CANE: nome, ABBAIA: verbo }
    - id: 310
      type: gapDrag
      instruction: gap-action
      picture: airplane
      prompt: L'AEREO ___.
      say: L'aereo ___.
      options: [VOLA, CIELO, ALA]
      answer: VOLA
      hint: can-do
      wrongHints: { CIELO: noun, ALA: noun }
      clue: L'ALA È UNA COSA. CHE COSA FA L'AEREO?
      clueMarks: [AEREO]
      explanation: "«VOLA» È L'AZIONE: DICE CHE COSA FA L'AEREO."
      signs: { AEREO: nome, VOLA: verbo }
    - id: 311
      type: gapDrag
      instruction: gap-action
      picture: door
      prompt: EVA ___ LA PORTA.
      say: Eva ___ la porta.
      options: [CHIAVE, MANO, APRE]
      answer: APRE
      hint: can-do
      wrongHints: { CHIAVE: noun, MANO: noun }
      clue: LA CHIAVE È UNA COSA. CHE COSA FA EVA?
      clueMarks: [EVA]
      explanation: "«APRE» È L'AZIONE: DICE CHE COSA FA EVA."
      signs: { EVA: nome, APRE: verbo }
    - id: 312
      type: gapDrag
      instruction: gap-action
      picture: sun
      prompt: GAIA ___ IL SOLE.
      say: Gaia ___ il sole.
      options: [MATITA, DISEGNA, QUADERNO]
      answer: DISEGNA
      hint: can-do
      wrongHints: { MATITA: noun, QUADERNO: noun }
      clue: LA MATITA È UNA COSA. CHE COSA FA GAIA?
      clueMarks: [GAIA]
      explanation: "«DISEGNA» È L'AZIONE: DICE CHE COSA FA GAIA."
      signs: { GAIA: nome, DISEGNA: verbo }
