title: I nomi
order: 5
picture: label
rule: I NOMI SONO PAROLE CHE INDICANO PERSONE, ANIMALI O COSE.
instructions:
  animal-or-thing: È un nome di animale o di cosa?
  which-kind: È un nome di persona, animale o cosa?
  tap-person: Tocca il nome di persona.
  tap-thing: Tocca il nome di cosa.
  tap-noun: Tocca la parola che è un nome.
  tap-nouns: Tocca i due nomi.
  gap-noun: Metti un nome nello spazio.
hints:
  alive: 'Guarda e chiediti: è vivo? Mangia e cresce?'
  three-kinds: 'Guarda e chiediti: è vivo? Se è vivo, è un essere umano come te?'
  animal: 'Un animale è vivo: mangia e cresce. Ma non è una persona.'
  thing: 'Una cosa non è viva: non mangia e non cresce.'
  person: Una persona è un essere umano, come te. Può essere grande o piccola.
  find-noun: Ascolta una parola alla volta. Indica una persona, un animale o una cosa?
  action: Questa parola dice che cosa si fa. Un nome indica persone, animali o cose.
  small-word: Questa parolina da sola non indica persone, animali o cose. Ascolta le altre.
  animal-not-thing: 'Un animale è vivo: mangia e cresce. Una cosa, invece, non è viva.'
lessons:
  1:
    schema:
      - picture: paw-prints
        term: NOME DI ANIMALE
        test: È VIVO? MANGIA E CRESCE?
        example: IL <CANE:nome> MANGIA.
      - picture: package
        term: NOME DI COSA
        test: 'NON È VIVA: NON MANGIA E NON CRESCE.'
        example: ECCO IL <TAMBURO:nome>.
    steps:
      - lapis: QUESTA PAROLA È UN NOME. DI ANIMALE O DI COSA?
        show: <ZEBRA:nome>
        picture: zebra
      - lapis: LA ZEBRA MANGIA E CRESCE? SÌ! ALLORA È UN ANIMALE.
        show: "<ZEBRA:nome>\nANIMALE"
        picture: paw-prints
        silent: yes
      - lapis: LA MOTO SI MUOVE, MA NON MANGIA E NON CRESCE. È UNA COSA.
        show: "<MOTO:nome>\nCOSA"
        picture: motorcycle
        silent: yes
    practice:
      lapis: 'ORA TU. IL DADO NON MANGIA E NON CRESCE: TOCCA «COSA».'
      type: choice
      picture: game-die
      prompt: DADO
      say: Dado.
      options: [ANIMALE, COSA]
      pictures: { ANIMALE: paw-prints, COSA: package }
      answer: COSA
      explanation: 'DADO È UN NOME DI COSA: IL DADO NON È VIVO.'
      signs: { DADO: nome }
  2:
    schema:
      - picture: busts-in-silhouette
        term: NOME DI PERSONA
        test: È UN ESSERE UMANO, COME TE?
        example: LA <ZIA:nome> PARLA.
      - picture: paw-prints
        term: NOME DI ANIMALE
        test: È VIVO, MA NON È UN ESSERE UMANO?
        example: LA <CAPRA:nome> MANGIA.
      - picture: package
        term: NOME DI COSA
        test: 'NON È VIVA: NON MANGIA E NON CRESCE.'
        example: ECCO IL <DADO:nome>.
    steps:
      - lapis: PERSONA, ANIMALE O COSA? MI FACCIO DUE DOMANDE.
        show: <PILOTA:nome>
        picture: pilot
      - lapis: IL PILOTA È VIVO? SÌ. ALLORA NON È UNA COSA.
        show: "PILOTA\n<PERSONA> O <ANIMALE>?"
        picture: pilot
        silent: yes
      - lapis: È UN ESSERE UMANO, COME TE? SÌ. È UNA PERSONA!
        show: "<PILOTA:nome>\nPERSONA"
        picture: busts-in-silhouette
        silent: yes
    practice:
      lapis: 'ORA TU. LA VOLPE È VIVA, MA NON È UMANA: TOCCA «ANIMALE».'
      type: choice
      picture: fox
      prompt: VOLPE
      say: Volpe.
      options: [PERSONA, ANIMALE, COSA]
      pictures: { PERSONA: busts-in-silhouette, ANIMALE: paw-prints, COSA: package }
      answer: ANIMALE
      explanation: VOLPE È UN NOME DI ANIMALE.
      signs: { VOLPE: nome }
  3:
    schema:
      - picture: label
        term: È UN NOME
        test: INDICA PERSONE, ANIMALI O COSE?
        example: IL <LUPO:nome> SALTA.
      - picture: person-running
        term: NON È UN NOME
        test: DICE CHE COSA SI FA.
        example: IL LUPO <SALTA>.
      - picture: pinching-hand
        term: NON È UN NOME
        test: DA SOLA NON INDICA NIENTE.
        example: <IL> LUPO SALTA.
    steps:
      - lapis: CERCO IL NOME. «LA» DA SOLA NON INDICA NIENTE.
        show: <LA> MUCCA BEVE.
        picture: cow
      - lapis: «BEVE» DICE CHE COSA FA. NON È UN NOME.
        show: LA MUCCA <BEVE>.
        picture: cow
        silent: yes
      - lapis: CHI BEVE? LA MUCCA, UN ANIMALE. «MUCCA» È IL NOME!
        show: LA <MUCCA:nome> BEVE.
        picture: cow
        silent: yes
    practice:
      lapis: 'ORA TU. CHE COSA PARTE? UNA COSA: TOCCA «TRENO».'
      type: tapWord
      picture: locomotive
      prompt: PARTE IL TRENO.
      say: Parte il treno.
      options: [PARTE, IL, TRENO]
      answer: TRENO
      explanation: 'TRENO È UN NOME: INDICA UNA COSA.'
      signs: { TRENO: nome }
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: ANIMALI O COSE?
      say: Gli animali vanno con le impronte. Le cose vanno con la scatola.
      groups: [ANIMALI, COSE]
      options: [GATTO, SEDIA, RANA, LIBRO]
      pictures: { GATTO: cat, SEDIA: chair, RANA: frog, LIBRO: open-book, ANIMALI: paw-prints, COSE: package }
      answer: [GATTO, RANA]
      hint: alive
      wrongHints: { GATTO: animal-not-thing, SEDIA: thing, RANA: animal-not-thing, LIBRO: thing }
      clue: IL GATTO MANGIA E CRESCE. E LA SEDIA?
      clueMarks: [GATTO, SEDIA]
      explanation: 'GATTO E RANA MANGIANO: SONO ANIMALI. SEDIA E LIBRO NO.'
      signs: { GATTO: nome, SEDIA: nome }
    - id: 102
      type: sort
      instruction: sort-words
      prompt: ANIMALI O COSE?
      say: Gli animali vanno con le impronte. Le cose vanno con la scatola.
      groups: [ANIMALI, COSE]
      options: [LETTO, MUCCA, MATITA, SCOPA]
      pictures: { LETTO: bed, MUCCA: cow, MATITA: pencil, SCOPA: broom, ANIMALI: paw-prints, COSE: package }
      answer: [MUCCA]
      hint: alive
      wrongHints: { LETTO: thing, MUCCA: animal-not-thing, MATITA: thing, SCOPA: thing }
      clue: LA MUCCA MANGIA L'ERBA. E IL LETTO, MANGIA?
      clueMarks: [MUCCA, LETTO]
      explanation: 'LA MUCCA MANGIA: È UN ANIMALE. LETTO, MATITA E SCOPA NO.'
      signs: { MUCCA: nome, LETTO: nome }
    - id: 103
      type: sort
      instruction: sort-words
      prompt: ANIMALI O COSE?
      say: Gli animali vanno con le impronte. Le cose vanno con la scatola.
      groups: [ANIMALI, COSE]
      options: [PESCE, FOCA, BARCA, BALENA]
      pictures:
        { PESCE: fish, FOCA: seal, BARCA: sailboat, BALENA: whale, ANIMALI: paw-prints, COSE: package }
      answer: [PESCE, FOCA, BALENA]
      hint: alive
      wrongHints: { PESCE: animal-not-thing, FOCA: animal-not-thing, BARCA: thing, BALENA: animal-not-thing }
      clue: PESCE E BARCA STANNO IN ACQUA. QUALE MANGIA?
      clueMarks: [PESCE, BARCA]
      explanation: 'PESCE, FOCA E BALENA MANGIANO: SONO ANIMALI. LA BARCA NO.'
      signs: { PESCE: nome, BARCA: nome }
    - id: 104
      type: sort
      instruction: sort-words
      prompt: ANIMALI O COSE?
      say: Gli animali vanno con le impronte. Le cose vanno con la scatola.
      groups: [ANIMALI, COSE]
      options: [AEREO, APE, RAZZO, GUFO]
      pictures:
        { AEREO: airplane, APE: honeybee, RAZZO: rocket, GUFO: owl, ANIMALI: paw-prints, COSE: package }
      answer: [APE, GUFO]
      hint: alive
      wrongHints: { AEREO: thing, APE: animal-not-thing, RAZZO: thing, GUFO: animal-not-thing }
      clue: APE E AEREO VOLANO. QUALE MANGIA E CRESCE?
      clueMarks: [APE, AEREO]
      explanation: 'APE E GUFO MANGIANO: SONO ANIMALI. AEREO E RAZZO NO.'
      signs: { APE: nome, AEREO: nome }
    - id: 105
      type: choice
      instruction: animal-or-thing
      picture: horse
      prompt: CAVALLO
      say: Cavallo.
      options: [ANIMALE, COSA]
      pictures: { ANIMALE: paw-prints, COSA: package }
      answer: ANIMALE
      hint: alive
      wrongHints: { COSA: thing }
      clue: DO UNA CAROTA AL CAVALLO. LA MANGIA?
      clueMarks: [CAVALLO]
      explanation: 'CAVALLO È UN NOME DI ANIMALE: IL CAVALLO È VIVO.'
      signs: { CAVALLO: nome }
    - id: 106
      type: choice
      instruction: animal-or-thing
      picture: key
      prompt: CHIAVE
      say: Chiave.
      options: [ANIMALE, COSA]
      pictures: { ANIMALE: paw-prints, COSA: package }
      answer: COSA
      hint: alive
      wrongHints: { ANIMALE: animal-not-thing }
      clue: UNA CHIAVE PUÒ MANGIARE? PUÒ CRESCERE?
      clueMarks: [CHIAVE]
      explanation: 'CHIAVE È UN NOME DI COSA: LA CHIAVE NON È VIVA.'
      signs: { CHIAVE: nome }
    - id: 107
      type: choice
      instruction: animal-or-thing
      picture: snail
      prompt: LUMACA
      say: Lumaca.
      options: [ANIMALE, COSA]
      pictures: { ANIMALE: paw-prints, COSA: package }
      answer: ANIMALE
      hint: alive
      wrongHints: { COSA: thing }
      clue: DO UNA FOGLIA ALLA LUMACA. LA MANGIA?
      clueMarks: [LUMACA]
      explanation: 'LUMACA È UN NOME DI ANIMALE: LA LUMACA MANGIA E CRESCE.'
      signs: { LUMACA: nome }
    - id: 108
      type: choice
      instruction: animal-or-thing
      picture: locomotive
      prompt: TRENO
      say: Treno.
      options: [ANIMALE, COSA]
      pictures: { ANIMALE: paw-prints, COSA: package }
      answer: COSA
      hint: alive
      wrongHints: { ANIMALE: animal-not-thing }
      clue: IL TRENO SI MUOVE. MA MANGIA? CRESCE?
      clueMarks: [TRENO]
      explanation: TRENO È UN NOME DI COSA. IL TRENO SI MUOVE, MA NON È VIVO.
      signs: { TRENO: nome }
    - id: 109
      type: choice
      instruction: tap-animal
      prompt: SIAMO IN FATTORIA.
      options: [TRATTORE, MAIALE, SCALA]
      pictures: { TRATTORE: tractor, MAIALE: pig, SCALA: ladder }
      answer: MAIALE
      hint: alive
      wrongHints: { TRATTORE: thing, SCALA: thing }
      clue: IL TRATTORE NON MANGIA. CHI MANGIA, QUI?
      clueMarks: [TRATTORE]
      explanation: 'IL MAIALE MANGIA E CRESCE: È UN ANIMALE.'
      signs: { MAIALE: nome }
    - id: 110
      type: choice
      instruction: tap-animal
      prompt: SIAMO IN SPIAGGIA.
      options: [GRANCHIO, SECCHIELLO, PALLA]
      pictures: { GRANCHIO: crab, SECCHIELLO: bucket, PALLA: soccer-ball }
      answer: GRANCHIO
      hint: alive
      wrongHints: { SECCHIELLO: thing, PALLA: thing }
      clue: IL SECCHIELLO NON CRESCE. CHI CRESCE, QUI?
      clueMarks: [SECCHIELLO]
      explanation: 'IL GRANCHIO MANGIA E CRESCE: È UN ANIMALE.'
      signs: { GRANCHIO: nome }
    - id: 111
      type: choice
      instruction: tap-thing
      prompt: SIAMO NEL BOSCO.
      options: [LUPO, ORSO, TENDA]
      pictures: { LUPO: wolf, ORSO: bear, TENDA: tent }
      answer: TENDA
      hint: thing
      wrongHints: { LUPO: animal-not-thing, ORSO: animal-not-thing }
      clue: 'IL LUPO MANGIA: È VIVO. PROVA CON GLI ALTRI DUE.'
      clueMarks: [LUPO]
      explanation: 'LA TENDA NON MANGIA E NON CRESCE: È UNA COSA.'
      signs: { TENDA: nome }
    - id: 112
      type: choice
      instruction: tap-thing
      prompt: SIAMO SUL PRATO.
      options: [FARFALLA, AQUILONE, FORMICA]
      pictures: { FARFALLA: butterfly, AQUILONE: kite, FORMICA: ant }
      answer: AQUILONE
      hint: thing
      wrongHints: { FARFALLA: animal-not-thing, FORMICA: animal-not-thing }
      clue: LA FARFALLA È VIVA. PROVA CON GLI ALTRI DUE.
      clueMarks: [FARFALLA]
      explanation: "L'AQUILONE VOLA, MA NON MANGIA E NON CRESCE: È UNA COSA."
      signs: { AQUILONE: nome }
  2:
    - id: 201
      type: sort
      instruction: sort-words
      prompt: PERSONE O ANIMALI?
      say: Nel primo gruppo vanno le persone. Nel secondo gruppo vanno gli animali.
      groups: [PERSONE, ANIMALI]
      options: [NONNA, CANE, BIMBO, TOPO]
      pictures:
        {
          NONNA: old-woman,
          CANE: dog,
          BIMBO: boy,
          TOPO: mouse,
          PERSONE: busts-in-silhouette,
          ANIMALI: paw-prints,
        }
      answer: [NONNA, BIMBO]
      hint: three-kinds
      wrongHints: { NONNA: person, CANE: animal, BIMBO: person, TOPO: animal }
      clue: LA NONNA È UN ESSERE UMANO. E IL CANE?
      clueMarks: [NONNA, CANE]
      explanation: 'NONNA E BIMBO SONO ESSERI UMANI, COME TE. CANE E TOPO NO.'
      signs: { NONNA: nome, CANE: nome }
    - id: 202
      type: sort
      instruction: sort-words
      prompt: PERSONE O COSE?
      say: Nel primo gruppo vanno le persone. Nel secondo gruppo vanno le cose.
      groups: [PERSONE, COSE]
      options: [CUOCO, PIZZA, SALE, CUCCHIAIO]
      pictures:
        {
          CUOCO: man-cook,
          PIZZA: pizza,
          SALE: salt,
          CUCCHIAIO: spoon,
          PERSONE: busts-in-silhouette,
          COSE: package,
        }
      answer: [CUOCO]
      hint: three-kinds
      wrongHints: { CUOCO: person, PIZZA: thing, SALE: thing, CUCCHIAIO: thing }
      clue: IL CUOCO È VIVO, COME TE. E IL CUCCHIAIO?
      clueMarks: [CUOCO, CUCCHIAIO]
      explanation: IL CUOCO È UNA PERSONA, COME TE. LE COSE NON SONO VIVE.
      signs: { CUOCO: nome, CUCCHIAIO: nome }
    - id: 203
      type: sort
      instruction: sort-words
      prompt: PERSONE O ANIMALI?
      say: Nel primo gruppo vanno le persone. Nel secondo gruppo vanno gli animali.
      groups: [PERSONE, ANIMALI]
      options: [DOTTORE, NONNO, SCIMMIA, BIMBA]
      pictures:
        {
          DOTTORE: man-health-worker,
          NONNO: old-man,
          SCIMMIA: monkey,
          BIMBA: girl,
          PERSONE: busts-in-silhouette,
          ANIMALI: paw-prints,
        }
      answer: [DOTTORE, NONNO, BIMBA]
      hint: three-kinds
      wrongHints: { DOTTORE: person, NONNO: person, SCIMMIA: animal, BIMBA: person }
      clue: IL NONNO È UN ESSERE UMANO. E LA SCIMMIA?
      clueMarks: [NONNO, SCIMMIA]
      explanation: 'DOTTORE, NONNO E BIMBA SONO ESSERI UMANI. LA SCIMMIA NO.'
      signs: { NONNO: nome, SCIMMIA: nome }
    - id: 204
      type: sort
      instruction: sort-words
      prompt: PERSONE O COSE?
      say: Nel primo gruppo vanno le persone. Nel secondo gruppo vanno le cose.
      groups: [PERSONE, COSE]
      options: [CORONA, REGINA, ANELLO, PRINCIPE]
      pictures:
        {
          CORONA: crown,
          REGINA: princess,
          ANELLO: ring,
          PRINCIPE: prince,
          PERSONE: busts-in-silhouette,
          COSE: package,
        }
      answer: [REGINA, PRINCIPE]
      hint: three-kinds
      wrongHints: { CORONA: thing, REGINA: person, ANELLO: thing, PRINCIPE: person }
      clue: LA REGINA È VIVA, COME TE. E LA CORONA?
      clueMarks: [REGINA, CORONA]
      explanation: REGINA E PRINCIPE SONO VIVI, COME TE. CORONA E ANELLO NO.
      signs: { REGINA: nome, CORONA: nome }
    - id: 205
      type: choice
      instruction: which-kind
      picture: woman-health-worker
      prompt: DOTTORESSA
      say: Dottoressa.
      options: [PERSONA, ANIMALE, COSA]
      pictures: { PERSONA: busts-in-silhouette, ANIMALE: paw-prints, COSA: package }
      answer: PERSONA
      hint: three-kinds
      wrongHints: { ANIMALE: animal, COSA: thing }
      clue: 'LA DOTTORESSA CI PARLA. È UN ESSERE UMANO?'
      clueMarks: [DOTTORESSA]
      explanation: 'DOTTORESSA È UN NOME DI PERSONA: INDICA UN ESSERE UMANO.'
      signs: { DOTTORESSA: nome }
    - id: 206
      type: choice
      instruction: which-kind
      picture: penguin
      prompt: PINGUINO
      say: Pinguino.
      options: [PERSONA, ANIMALE, COSA]
      pictures: { PERSONA: busts-in-silhouette, ANIMALE: paw-prints, COSA: package }
      answer: ANIMALE
      hint: three-kinds
      wrongHints: { PERSONA: person, COSA: thing }
      clue: IL PINGUINO È VIVO. È UN ESSERE UMANO?
      clueMarks: [PINGUINO]
      explanation: 'IL PINGUINO È VIVO, MA NON È UNA PERSONA: È UN ANIMALE.'
      signs: { PINGUINO: nome }
    - id: 207
      type: choice
      instruction: which-kind
      picture: alarm-clock
      prompt: SVEGLIA
      say: Sveglia.
      options: [PERSONA, ANIMALE, COSA]
      pictures: { PERSONA: busts-in-silhouette, ANIMALE: paw-prints, COSA: package }
      answer: COSA
      hint: three-kinds
      wrongHints: { PERSONA: person, ANIMALE: animal-not-thing }
      clue: LA SVEGLIA SUONA. MA MANGIA? CRESCE?
      clueMarks: [SVEGLIA]
      explanation: SVEGLIA È UN NOME DI COSA. LA SVEGLIA SUONA, MA NON È VIVA.
      signs: { SVEGLIA: nome }
    - id: 208
      type: choice
      instruction: which-kind
      picture: firefighter
      prompt: POMPIERE
      say: Pompiere.
      options: [PERSONA, ANIMALE, COSA]
      pictures: { PERSONA: busts-in-silhouette, ANIMALE: paw-prints, COSA: package }
      answer: PERSONA
      hint: three-kinds
      wrongHints: { ANIMALE: animal, COSA: thing }
      clue: 'IL POMPIERE PARLA E LAVORA. È UN ESSERE UMANO?'
      clueMarks: [POMPIERE]
      explanation: 'POMPIERE È UN NOME DI PERSONA: INDICA UN ESSERE UMANO.'
      signs: { POMPIERE: nome }
    - id: 209
      type: choice
      instruction: tap-person
      prompt: SIAMO A SCUOLA.
      options: [ZAINO, MAESTRO, FORBICI]
      pictures: { ZAINO: backpack, MAESTRO: man-teacher, FORBICI: scissors }
      answer: MAESTRO
      hint: three-kinds
      wrongHints: { ZAINO: thing, FORBICI: thing }
      clue: LO ZAINO NON È VIVO. CHI È UN ESSERE UMANO?
      clueMarks: [ZAINO]
      explanation: 'MAESTRO È UN NOME DI PERSONA: INDICA UN ESSERE UMANO.'
      signs: { MAESTRO: nome }
    - id: 210
      type: choice
      instruction: tap-person
      prompt: SIAMO IN CAMPAGNA.
      options: [PECORA, CESTO, CONTADINA]
      pictures: { PECORA: ewe, CESTO: basket, CONTADINA: woman-farmer }
      answer: CONTADINA
      hint: three-kinds
      wrongHints: { PECORA: animal, CESTO: thing }
      clue: LA PECORA È UN ANIMALE. CHI È UN ESSERE UMANO?
      clueMarks: [PECORA]
      explanation: 'CONTADINA È UN NOME DI PERSONA: INDICA UN ESSERE UMANO.'
      signs: { CONTADINA: nome }
    - id: 211
      type: choice
      instruction: tap-animal
      prompt: SIAMO AL PARCO.
      options: [TARTARUGA, MAMMA, SCIVOLO]
      pictures: { TARTARUGA: turtle, MAMMA: woman, SCIVOLO: playground-slide }
      answer: TARTARUGA
      hint: animal
      wrongHints: { MAMMA: person, SCIVOLO: thing }
      clue: LA MAMMA È UNA PERSONA. CHI ALTRO È VIVO?
      clueMarks: [MAMMA]
      explanation: 'LA TARTARUGA È VIVA, MA NON È UNA PERSONA: È UN ANIMALE.'
      signs: { TARTARUGA: nome }
    - id: 212
      type: choice
      instruction: tap-thing
      prompt: SIAMO IN GIARDINO.
      options: [PITTORE, PENNELLO, CONIGLIO]
      pictures: { PITTORE: man-artist, PENNELLO: paintbrush, CONIGLIO: rabbit }
      answer: PENNELLO
      hint: thing
      wrongHints: { PITTORE: person, CONIGLIO: animal-not-thing }
      clue: IL PITTORE È VIVO. PROVA CON GLI ALTRI DUE.
      clueMarks: [PITTORE]
      explanation: 'PENNELLO È UN NOME DI COSA: IL PENNELLO NON È VIVO.'
      signs: { PENNELLO: nome }
  3:
    - id: 301
      type: tapWord
      instruction: tap-noun
      picture: woman-swimming
      prompt: LA BAMBINA NUOTA.
      say: La bambina nuota.
      options: [LA, BAMBINA, NUOTA]
      answer: BAMBINA
      hint: find-noun
      wrongHints: { LA: small-word, NUOTA: action }
      clue: «NUOTA» DICE CHE COSA FA. MA CHI NUOTA?
      clueMarks: [NUOTA]
      explanation: 'BAMBINA È UN NOME: INDICA UNA PERSONA.'
      signs: { BAMBINA: nome }
    - id: 302
      type: tapWord
      instruction: tap-noun
      prompt: IL LEONE RUGGISCE.
      options: [IL, LEONE, RUGGISCE]
      answer: LEONE
      hint: find-noun
      wrongHints: { IL: small-word, RUGGISCE: action }
      clue: «RUGGISCE» DICE CHE COSA FA. CHI RUGGISCE?
      clueMarks: [RUGGISCE]
      explanation: 'LEONE È UN NOME: INDICA UN ANIMALE.'
      signs: { LEONE: nome }
    - id: 303
      type: tapWord
      instruction: tap-noun
      prompt: SUONA LA CAMPANA.
      options: [SUONA, LA, CAMPANA]
      answer: CAMPANA
      hint: find-noun
      wrongHints: { SUONA: action, LA: small-word }
      clue: QUALCOSA SUONA. QUALE PAROLA DICE CHE COS'È?
      clueMarks: [SUONA]
      explanation: 'CAMPANA È UN NOME: INDICA UNA COSA.'
      signs: { CAMPANA: nome }
    - id: 304
      type: tapWord
      instruction: tap-noun
      picture: man-running
      prompt: PAPÀ CORRE.
      say: Papà corre.
      options: [PAPÀ, CORRE]
      answer: PAPÀ
      hint: find-noun
      wrongHints: { CORRE: action }
      clue: QUALCUNO CORRE. QUALE PAROLA DICE CHI È?
      clueMarks: [CORRE]
      explanation: 'PAPÀ È UN NOME: INDICA UNA PERSONA.'
      signs: { PAPÀ: nome }
    - id: 305
      type: tapWord
      instruction: tap-noun
      prompt: APRO LA FINESTRA.
      options: [APRO, LA, FINESTRA]
      answer: FINESTRA
      hint: find-noun
      wrongHints: { APRO: action, LA: small-word }
      clue: APRO QUALCOSA. QUALE PAROLA DICE CHE COS'È?
      clueMarks: [APRO]
      explanation: 'FINESTRA È UN NOME: INDICA UNA COSA.'
      signs: { FINESTRA: nome }
    - id: 306
      type: tapWord
      instruction: tap-noun
      picture: dove
      prompt: UNA COLOMBA VOLA.
      say: Una colomba vola.
      options: [UNA, COLOMBA, VOLA]
      answer: COLOMBA
      hint: find-noun
      wrongHints: { UNA: small-word, VOLA: action }
      clue: «VOLA» DICE CHE COSA FA. MA CHI VOLA?
      clueMarks: [VOLA]
      explanation: 'COLOMBA È UN NOME: INDICA UN ANIMALE.'
      signs: { COLOMBA: nome }
    - id: 307
      type: tapWord
      instruction: tap-nouns
      prompt: MAMMA LEGGE UN LIBRO.
      options: [MAMMA, LEGGE, UN, LIBRO]
      answer: [MAMMA, LIBRO]
      hint: find-noun
      wrongHints: { LEGGE: action, UN: small-word }
      clue: CHI LEGGE? E CHE COSA LEGGE?
      clueMarks: [LEGGE]
      explanation: MAMMA INDICA UNA PERSONA. LIBRO INDICA UNA COSA.
      signs: { MAMMA: nome, LIBRO: nome }
    - id: 308
      type: tapWord
      instruction: tap-nouns
      prompt: NONNO CHIAMA IL CANE.
      options: [NONNO, CHIAMA, IL, CANE]
      answer: [NONNO, CANE]
      hint: find-noun
      wrongHints: { CHIAMA: action, IL: small-word }
      clue: CHI È CHE CHIAMA? E QUALE ANIMALE CHIAMA?
      clueMarks: [CHIAMA]
      explanation: NONNO INDICA UNA PERSONA. CANE INDICA UN ANIMALE.
      signs: { NONNO: nome, CANE: nome }
    - id: 309
      type: gapDrag
      instruction: gap-noun
      prompt: CERCO IL ___.
      options: [DORME, GATTO, CON]
      answer: GATTO
      hint: find-noun
      wrongHints: { DORME: action, CON: small-word }
      clue: '«IL DORME» NON SI DICE. CHI POSSO CERCARE?'
      clueMarks: [CERCO]
      explanation: 'CERCO IL GATTO. GATTO È UN NOME: INDICA UN ANIMALE.'
      signs: { GATTO: nome }
    - id: 310
      type: gapDrag
      instruction: gap-noun
      prompt: LA ___ ROTOLA.
      options: [PALLA, CADE, PER]
      answer: PALLA
      hint: find-noun
      wrongHints: { CADE: action, PER: small-word }
      clue: «LA CADE» NON SI DICE. CHE COSA ROTOLA?
      clueMarks: [ROTOLA]
      explanation: LA PALLA ROTOLA. PALLA È UN NOME DI COSA.
      signs: { PALLA: nome }
    - id: 311
      type: gapDrag
      instruction: gap-noun
      prompt: ABBRACCIO LA ___.
      options: [RIDE, DI, ZIA]
      answer: ZIA
      hint: find-noun
      wrongHints: { RIDE: action, DI: small-word }
      clue: «LA RIDE» NON SI DICE. CHI ABBRACCIO?
      clueMarks: [ABBRACCIO]
      explanation: ABBRACCIO LA ZIA. ZIA È UN NOME DI PERSONA.
      signs: { ZIA: nome }
    - id: 312
      type: gapDrag
      instruction: gap-noun
      prompt: PRENDO UNA ___.
      options: [SCRIVE, PENNA, CON]
      answer: PENNA
      hint: find-noun
      wrongHints: { SCRIVE: action, CON: small-word }
      clue: CHE COSA POSSO PRENDERE IN MANO?
      clueMarks: [PRENDO]
      explanation: PRENDO UNA PENNA. PENNA È UN NOME DI COSA.
      signs: { PENNA: nome }
