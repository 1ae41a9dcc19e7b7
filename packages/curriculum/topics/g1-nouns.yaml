title: I nomi
order: 5
picture: label
rule: I NOMI SONO PAROLE CHE INDICANO PERSONE, ANIMALI O COSE.
example: NONNA È UNA PERSONA. GATTO È UN ANIMALE. PALLA È UNA COSA.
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
  animal: Un animale è vivo, ma non è una persona. Può avere zampe, ali o pinne.
  thing: 'Una cosa non è viva: non mangia e non cresce.'
  person: Una persona è un essere umano, come te. Può essere grande o piccola.
  find-noun: Ascolta una parola alla volta. Indica una persona, un animale o una cosa?
  action: Questa parola dice che cosa si fa. Un nome indica persone, animali o cose.
  small-word: Questa parolina da sola non indica persone, animali o cose. Ascolta le altre.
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
      wrongHints: { GATTO: animal, SEDIA: thing, RANA: animal, LIBRO: thing }
      explanation: GATTO E RANA SONO ANIMALI. SEDIA E LIBRO SONO COSE.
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
      wrongHints: { LETTO: thing, MUCCA: animal, MATITA: thing, SCOPA: thing }
      explanation: LA MUCCA È UN ANIMALE. LETTO, MATITA E SCOPA SONO COSE.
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
      wrongHints: { PESCE: animal, FOCA: animal, BARCA: thing, BALENA: animal }
      explanation: PESCE, FOCA E BALENA SONO ANIMALI. LA BARCA È UNA COSA.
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
      wrongHints: { AEREO: thing, APE: animal, RAZZO: thing, GUFO: animal }
      explanation: APE E GUFO SONO ANIMALI. AEREO E RAZZO SONO COSE.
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
      explanation: 'CAVALLO È UN NOME DI ANIMALE: IL CAVALLO È VIVO.'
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
      wrongHints: { ANIMALE: animal }
      explanation: 'CHIAVE È UN NOME DI COSA: LA CHIAVE NON È VIVA.'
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
      explanation: 'LUMACA È UN NOME DI ANIMALE: LA LUMACA MANGIA E CRESCE.'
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
      wrongHints: { ANIMALE: animal }
      explanation: TRENO È UN NOME DI COSA. IL TRENO SI MUOVE, MA NON È VIVO.
    - id: 109
      type: choice
      instruction: tap-animal
      prompt: SIAMO IN FATTORIA.
      options: [TRATTORE, MAIALE, SCALA]
      pictures: { TRATTORE: tractor, MAIALE: pig, SCALA: ladder }
      answer: MAIALE
      hint: alive
      wrongHints: { TRATTORE: thing, SCALA: thing }
      explanation: IL MAIALE È UN ANIMALE. TRATTORE E SCALA SONO COSE.
    - id: 110
      type: choice
      instruction: tap-animal
      prompt: SIAMO IN SPIAGGIA.
      options: [GRANCHIO, SECCHIELLO, PALLA]
      pictures: { GRANCHIO: crab, SECCHIELLO: bucket, PALLA: soccer-ball }
      answer: GRANCHIO
      hint: alive
      wrongHints: { SECCHIELLO: thing, PALLA: thing }
      explanation: IL GRANCHIO È UN ANIMALE. SECCHIELLO E PALLA SONO COSE.
    - id: 111
      type: choice
      instruction: tap-thing
      prompt: SIAMO NEL BOSCO.
      options: [LUPO, ORSO, TENDA]
      pictures: { LUPO: wolf, ORSO: bear, TENDA: tent }
      answer: TENDA
      hint: alive
      wrongHints: { LUPO: animal, ORSO: animal }
      explanation: LA TENDA È UNA COSA. LUPO E ORSO SONO ANIMALI.
    - id: 112
      type: choice
      instruction: tap-thing
      prompt: SIAMO SUL PRATO.
      options: [FARFALLA, AQUILONE, FORMICA]
      pictures: { FARFALLA: butterfly, AQUILONE: kite, FORMICA: ant }
      answer: AQUILONE
      hint: alive
      wrongHints: { FARFALLA: animal, FORMICA: animal }
      explanation: L'AQUILONE È UNA COSA. FARFALLA E FORMICA SONO ANIMALI.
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
      explanation: NONNA E BIMBO SONO PERSONE. CANE E TOPO SONO ANIMALI.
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
      explanation: IL CUOCO È UNA PERSONA. PIZZA, SALE E CUCCHIAIO SONO COSE.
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
      explanation: DOTTORE, NONNO E BIMBA SONO PERSONE. SCIMMIA È UN ANIMALE.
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
      explanation: REGINA E PRINCIPE SONO PERSONE. CORONA E ANELLO SONO COSE.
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
      explanation: DOTTORESSA È UN NOME DI PERSONA.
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
      explanation: PINGUINO È UN NOME DI ANIMALE.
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
      wrongHints: { PERSONA: person, ANIMALE: animal }
      explanation: SVEGLIA È UN NOME DI COSA. LA SVEGLIA SUONA, MA NON È VIVA.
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
      explanation: POMPIERE È UN NOME DI PERSONA.
    - id: 209
      type: choice
      instruction: tap-person
      prompt: SIAMO A SCUOLA.
      options: [ZAINO, MAESTRO, FORBICI]
      pictures: { ZAINO: backpack, MAESTRO: man-teacher, FORBICI: scissors }
      answer: MAESTRO
      hint: three-kinds
      wrongHints: { ZAINO: thing, FORBICI: thing }
      explanation: IL MAESTRO È UNA PERSONA. ZAINO E FORBICI SONO COSE.
    - id: 210
      type: choice
      instruction: tap-person
      prompt: SIAMO IN CAMPAGNA.
      options: [PECORA, CESTO, CONTADINA]
      pictures: { PECORA: ewe, CESTO: basket, CONTADINA: woman-farmer }
      answer: CONTADINA
      hint: three-kinds
      wrongHints: { PECORA: animal, CESTO: thing }
      explanation: CONTADINA È UN NOME DI PERSONA.
    - id: 211
      type: choice
      instruction: tap-animal
      prompt: SIAMO AL PARCO.
      options: [TARTARUGA, MAMMA, SCIVOLO]
      pictures: { TARTARUGA: turtle, MAMMA: woman, SCIVOLO: playground-slide }
      answer: TARTARUGA
      hint: three-kinds
      wrongHints: { MAMMA: person, SCIVOLO: thing }
      explanation: TARTARUGA È UN NOME DI ANIMALE.
    - id: 212
      type: choice
      instruction: tap-thing
      prompt: SIAMO IN GIARDINO.
      options: [PITTORE, PENNELLO, CONIGLIO]
      pictures: { PITTORE: man-artist, PENNELLO: paintbrush, CONIGLIO: rabbit }
      answer: PENNELLO
      hint: three-kinds
      wrongHints: { PITTORE: person, CONIGLIO: animal }
      explanation: PENNELLO È UN NOME DI COSA. IL PITTORE LO USA.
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
      explanation: 'BAMBINA È UN NOME: INDICA UNA PERSONA.'
    - id: 302
      type: tapWord
      instruction: tap-noun
      prompt: IL LEONE RUGGISCE.
      options: [IL, LEONE, RUGGISCE]
      answer: LEONE
      hint: find-noun
      wrongHints: { IL: small-word, RUGGISCE: action }
      explanation: 'LEONE È UN NOME: INDICA UN ANIMALE.'
    - id: 303
      type: tapWord
      instruction: tap-noun
      prompt: SUONA LA CAMPANA.
      options: [SUONA, LA, CAMPANA]
      answer: CAMPANA
      hint: find-noun
      wrongHints: { SUONA: action, LA: small-word }
      explanation: 'CAMPANA È UN NOME: INDICA UNA COSA.'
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
      explanation: 'PAPÀ È UN NOME: INDICA UNA PERSONA.'
    - id: 305
      type: tapWord
      instruction: tap-noun
      prompt: APRO LA FINESTRA.
      options: [APRO, LA, FINESTRA]
      answer: FINESTRA
      hint: find-noun
      wrongHints: { APRO: action, LA: small-word }
      explanation: 'FINESTRA È UN NOME: INDICA UNA COSA.'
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
      explanation: 'COLOMBA È UN NOME: INDICA UN ANIMALE.'
    - id: 307
      type: tapWord
      instruction: tap-nouns
      prompt: MAMMA LEGGE UN LIBRO.
      options: [MAMMA, LEGGE, UN, LIBRO]
      answer: [MAMMA, LIBRO]
      hint: find-noun
      wrongHints: { LEGGE: action, UN: small-word }
      explanation: MAMMA INDICA UNA PERSONA. LIBRO INDICA UNA COSA.
    - id: 308
      type: tapWord
      instruction: tap-nouns
      prompt: NONNO CHIAMA IL CANE.
      options: [NONNO, CHIAMA, IL, CANE]
      answer: [NONNO, CANE]
      hint: find-noun
      wrongHints: { CHIAMA: action, IL: small-word }
      explanation: NONNO INDICA UNA PERSONA. CANE INDICA UN ANIMALE.
    - id: 309
      type: gapDrag
      instruction: gap-noun
      prompt: IL ___ MIAGOLA.
      options: [DORME, GATTO, CON]
      answer: GATTO
      hint: find-noun
      wrongHints: { DORME: action, CON: small-word }
      explanation: IL GATTO MIAGOLA. GATTO È UN NOME DI ANIMALE.
    - id: 310
      type: gapDrag
      instruction: gap-noun
      prompt: LA ___ ROTOLA.
      options: [PALLA, CADE, PER]
      answer: PALLA
      hint: find-noun
      wrongHints: { CADE: action, PER: small-word }
      explanation: LA PALLA ROTOLA. PALLA È UN NOME DI COSA.
    - id: 311
      type: gapDrag
      instruction: gap-noun
      prompt: ABBRACCIO LA ___.
      options: [RIDE, DI, ZIA]
      answer: ZIA
      hint: find-noun
      wrongHints: { RIDE: action, DI: small-word }
      explanation: ABBRACCIO LA ZIA. ZIA È UN NOME DI PERSONA.
    - id: 312
      type: gapDrag
      instruction: gap-noun
      prompt: PRENDO UNA ___.
      options: [SCRIVE, PENNA, CON]
      answer: PENNA
      hint: find-noun
      wrongHints: { SCRIVE: action, CON: small-word }
      explanation: PRENDO UNA PENNA. PENNA È UN NOME DI COSA.
