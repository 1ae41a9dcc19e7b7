title: Le azioni
order: 8
picture: person-running
rule: LE AZIONI SONO PAROLE CHE DICONO CHE COSA FA QUALCUNO. SI CHIAMANO ANCHE VERBI.
example: IL CANE CORRE. «CORRE» DICE CHE COSA FA IL CANE.
instructions:
  pictured-action: Tocca l'azione che vedi nella figura.
  gap-action: Metti l'azione giusta nello spazio.
  tap-action: Tocca la parola che dice un'azione.
hints:
  look: 'Guarda bene la figura. Fai gli stessi gesti: che cosa stai facendo?'
  mime: Fai finta di fare l'azione che hai scelto. È uguale a quella della figura?
  use: Pensa di usare la cosa che vedi nella figura. Che cosa fai?
  other-tool: "Per questa azione serve un'altra cosa. Guarda la figura: a che cosa serve?"
  can-do: Ascolta una parola alla volta. Un'azione dice che cosa si fa.
  noun: Un nome indica una persona, un animale o una cosa. Un'azione dice che cosa si fa.
  is-action: Prova a dire «io posso» prima di ogni parola. Se puoi farlo, è un'azione.
  small-word: Questa parolina sta davanti a un nome. Cerca la parola che dice che cosa si fa.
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
      explanation: "LEO NUOTA: MUOVE LE BRACCIA NELL'ACQUA."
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
      explanation: 'ADA CORRE: MUOVE LE GAMBE IN FRETTA.'
    - id: 103
      type: choice
      instruction: pictured-action
      picture: sleeping-face
      prompt: CHE COSA FA OMAR?
      say: È notte e Omar ha gli occhi chiusi. Che cosa fa?
      options: [SALTA, MANGIA, DORME]
      answer: DORME
      hint: look
      wrongHints: { SALTA: mime, MANGIA: mime }
      explanation: 'OMAR DORME: È NOTTE E HA GLI OCCHI CHIUSI.'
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
      explanation: 'SARA BALLA: SI MUOVE CON LA MUSICA.'
    - id: 105
      type: choice
      instruction: pictured-action
      picture: loudly-crying-face
      prompt: CHE COSA FA NICO?
      say: Nico è triste e ha le lacrime. Che cosa fa?
      options: [RIDE, PIANGE, MANGIA]
      answer: PIANGE
      hint: look
      wrongHints: { RIDE: mime, MANGIA: mime }
      explanation: 'NICO PIANGE: HA LE LACRIME AGLI OCCHI.'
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
      explanation: GAIA PEDALA SULLA SUA BICICLETTA.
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
      explanation: AMIR SCRIVE CON LA MATITA.
    - id: 108
      type: choice
      instruction: pictured-action
      picture: grinning-squinting-face
      prompt: CHE COSA FA EVA?
      say: Eva è molto allegra. Che cosa fa?
      options: [RIDE, PIANGE, SOFFIA]
      answer: RIDE
      hint: look
      wrongHints: { PIANGE: mime, SOFFIA: mime }
      explanation: EVA RIDE PERCHÉ È ALLEGRA.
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
      explanation: CON LE FORBICI TAGLIO. TAGLIARE È UN'AZIONE.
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
      explanation: LEGGO UN LIBRO. LEGGERE È UN'AZIONE.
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
      explanation: BEVO IL SUCCO. BERE È UN'AZIONE.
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
      explanation: SUONO IL TAMBURO. SUONARE È UN'AZIONE.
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
      explanation: NUOTARE E REMARE SONO AZIONI. PESCE E NAVE SONO NOMI.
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
      explanation: DORMIRE È UN'AZIONE. SEDIA, LUNA E NONNO SONO NOMI.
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
      explanation: RIDERE, BALLARE E SALUTARE SONO AZIONI. BIMBA È UN NOME.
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
      explanation: SCRIVERE E PENSARE SONO AZIONI. MAESTRA E ZAINO SONO NOMI.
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
      explanation: SCIARE E CAMMINARE SONO AZIONI. GUANTI E SCIARPA SONO NOMI.
    - id: 206
      type: choice
      instruction: tap-action
      prompt: UNA GITA IN BICI.
      options: [PEDALARE, ZAINO, BAMBINO]
      pictures: { PEDALARE: person-biking, ZAINO: backpack, BAMBINO: boy }
      answer: PEDALARE
      hint: can-do
      wrongHints: { ZAINO: noun, BAMBINO: noun }
      explanation: PEDALARE È UN'AZIONE. ZAINO E BAMBINO SONO NOMI.
    - id: 207
      type: choice
      instruction: tap-action
      prompt: UN GIORNO DI FESTA.
      options: [PALLONCINO, APPLAUDIRE, NONNA]
      pictures: { PALLONCINO: balloon, APPLAUDIRE: clapping-hands, NONNA: old-woman }
      answer: APPLAUDIRE
      hint: can-do
      wrongHints: { PALLONCINO: noun, NONNA: noun }
      explanation: APPLAUDIRE È UN'AZIONE. PALLONCINO E NONNA SONO NOMI.
    - id: 208
      type: choice
      instruction: tap-action
      prompt: SIAMO IN PALESTRA.
      options: [PALLONE, MAESTRO, CORRERE]
      pictures: { PALLONE: basketball, MAESTRO: man-teacher, CORRERE: woman-running }
      answer: CORRERE
      hint: can-do
      wrongHints: { PALLONE: noun, MAESTRO: noun }
      explanation: CORRERE È UN'AZIONE. PALLONE E MAESTRO SONO NOMI.
    - id: 209
      type: trueFalse
      instruction: true-false
      picture: loudly-crying-face
      prompt: "«PIANGERE» È UN'AZIONE."
      say: Piangere è un'azione.
      answer: Vero
      hint: can-do
      explanation: "PIANGERE È UN'AZIONE: DICE CHE COSA SI FA."
    - id: 210
      type: trueFalse
      instruction: true-false
      picture: man-cook
      prompt: "«CUOCO» È UN'AZIONE."
      say: Cuoco è un'azione.
      answer: Falso
      hint: can-do
      explanation: CUOCO È UN NOME DI PERSONA. L'AZIONE È CUCINARE.
    - id: 211
      type: trueFalse
      instruction: true-false
      picture: dove
      prompt: "«VOLARE» È UN'AZIONE."
      say: Volare è un'azione.
      answer: Vero
      hint: can-do
      explanation: "VOLARE È UN'AZIONE: DICE CHE COSA FA UN UCCELLO."
    - id: 212
      type: trueFalse
      instruction: true-false
      picture: paintbrush
      prompt: "«PENNELLO» È UN'AZIONE."
      say: Pennello è un'azione.
      answer: Falso
      hint: can-do
      explanation: PENNELLO È UN NOME DI COSA. L'AZIONE È DIPINGERE.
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
      explanation: "«CAMMINA» È L'AZIONE: DICE CHE COSA FA IL GATTO."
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
      explanation: "«SALTA» È L'AZIONE: DICE CHE COSA FA LA RANA."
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
      explanation: "«CANTA» È L'AZIONE: DICE CHE COSA FA IL GALLO."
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
      explanation: "«MANGIA» È L'AZIONE: DICE CHE COSA FA LUCA."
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
      explanation: "«GUIDA» È L'AZIONE: DICE CHE COSA FA SARA."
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
      explanation: "«ARRIVA» È L'AZIONE: DICE CHE COSA FA IL TRENO."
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
      explanation: "«LAVA» È L'AZIONE: DICE CHE COSA FA PAPÀ."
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
      explanation: "«BRILLANO» È L'AZIONE: DICE CHE COSA FANNO LE STELLE."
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
      explanation: IL CANE ABBAIA. «ABBAIA» È L'AZIONE.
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
      explanation: L'AEREO VOLA. «VOLA» È L'AZIONE.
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
      explanation: EVA APRE LA PORTA. «APRE» È L'AZIONE.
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
      explanation: GAIA DISEGNA IL SOLE. «DISEGNA» È L'AZIONE.
