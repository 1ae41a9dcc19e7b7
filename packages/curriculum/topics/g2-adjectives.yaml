title: Gli aggettivi qualificativi
order: 4
picture: artist-palette
restsOn: [g1-nouns, g2-gender]
rule: "L'aggettivo qualificativo dice com'è una persona, un animale o una cosa. Va d'accordo con il nome: maschile o femminile, singolare o plurale."
instructions:
  choose-quality: Tocca la parola che dice com'è.
  tap-adjective: Tocca l'aggettivo.
  tap-two-adjectives: Tocca i due aggettivi.
hints:
  find-quality: Cerca una qualità, come il colore, la forma, la grandezza, il sapore o l'odore.
  ask-how: "Trova il nome. Poi chiediti: com'è? Oppure: come sono?"
  is-noun: 'Questa parola è un nome: dice chi o che cosa. Tu cerca una qualità.'
  is-action: Questa parola dice un'azione. Tu cerca una qualità.
  opposite: Questa qualità dice il contrario. Guarda la figura e pensa a com'è davvero.
  agree: Guarda il nome e il suo articolo. L'aggettivo deve andare d'accordo con loro.
  gender: 'Guarda il nome e il suo articolo: è maschile o femminile?'
  number: 'Guarda il nome e il suo articolo: è uno o sono tanti?'
  noun-or-quality: Il nome indica una persona, un animale o una cosa. L'aggettivo dice com'è.
  no-quality: "Questa parolina non dice com'è qualcuno o qualcosa. Tu cerca una qualità."
  like-grande: 'Questo aggettivo è come «grande»: finisce con E solo al singolare.'
  try-both: 'Guarda la figura e prova le due parole. Con quale la frase dice una cosa vera?'
  two-nouns: 'Qui ci sono due nomi. Quale parola dice una qualità di uno dei due?'
  two-qualities: "Trova il nome e chiediti: com'è? Le parole che lo dicono sono due."
  article-decides: "Guarda l'articolo: maschile o femminile? Uno o tanti? Vale anche per l'aggettivo."
  grande-number: "Questo aggettivo cambia come «grande». Davanti allo spazio c'è un nome plurale?"
  try-each: Prova ogni parola nella frase. Quale dice una qualità?
lessons:
  1:
    schema:
      - sign: aggettivo
        term: Aggettivo
        test: Dice com'è? Colore, forma, sapore o un'altra qualità.
        example: Il pomodoro è <rosso:aggettivo>.
      - sign: nome
        term: Nome
        test: Indica una persona, un animale o una cosa?
        example: Il <pomodoro:nome> è rosso.
      - sign: verbo
        term: Azione
        test: Dice che cosa si fa?
        example: Posso <tagliare:verbo> il pomodoro.
    steps:
      - lapis: Com'è il coniglio? Provo queste tre parole.
        show: "carota\nsaltare\nbianco"
        picture: rabbit
      - lapis: «Carota» è una cosa. «Saltare» è un'azione. Non dicono com'è.
        show: '<carota:nome>

          <saltare:verbo>

          bianco'
        picture: rabbit
        silent: yes
      - lapis: "«Bianco» dice com'è il coniglio: è un aggettivo!"
        show: Il coniglio è <bianco:aggettivo>.
        picture: rabbit
    practice:
      lapis: 'Ora prova tu. Il fuoco è caldo: tocca «caldo».'
      type: choice
      picture: fire
      prompt: Com'è il fuoco?
      say: Com'è il fuoco?
      options: [legna, caldo, bruciare]
      answer: caldo
      explanation: "«Caldo» dice com'è il fuoco: è un aggettivo."
      signs: { fuoco: nome, caldo: aggettivo }
  2:
    schema:
      - sign: nome
        term: Nome
        test: Indica una persona, un animale o una cosa?
        example: Vedo una <torre:nome> alta.
      - sign: aggettivo
        term: Aggettivo
        test: "Trova il nome e chiedi: com'è? Come sono?"
        example: Vedo una torre <alta:aggettivo>.
      - picture: left-right-arrow
        term: Prima o dopo
        test: L'aggettivo può stare prima del nome, o dopo.
        example: Una <vecchia:aggettivo> torre <grigia:aggettivo>.
    steps:
      - lapis: "Cerco l'aggettivo. Prima trovo il nome: «cane»."
        show: Il <cane:nome> stanco dorme.
        picture: dog
      - lapis: "Ora chiedo: com'è il cane? «Dorme» dice che cosa fa, non com'è."
        show: Il <cane:nome> stanco <dorme:verbo>.
        picture: dog
        silent: yes
      - lapis: "Il cane è stanco. «Stanco» dice com'è: è l'aggettivo!"
        show: Il <cane:nome> <stanco:aggettivo> dorme.
        picture: dog
        silent: yes
    practice:
      lapis: Ora prova tu. Com'è la nave? Tocca «grande».
      type: tapWord
      picture: ship
      prompt: Passa una grande nave.
      say: Passa una grande nave.
      options: [Passa, una, grande, nave]
      answer: grande
      explanation: "«Grande» dice com'è la nave: è un aggettivo."
      signs: { grande: aggettivo, nave: nome }
  3:
    schema:
      - picture: cat
        term: Maschile
        test: 'Singolare, con «il»: O. Plurale, con «i»: I.'
        example: <il> gatto ner<o>, <i> gatti ner<i>
        say: Maschile. Se è uno, l'aggettivo finisce con O. Se sono tanti, con I. Il gatto nero, i gatti neri.
      - picture: ant
        term: Femminile
        test: 'Singolare, con «la»: A. Plurale, con «le»: E.'
        example: <la> formica ner<a>, <le> formiche ner<e>
        say: Femminile. Se è una, l'aggettivo finisce con A. Se sono tante, con E. La formica nera, le formiche nere.
      - picture: house
        term: Aggettivi come «grande»
        test: Al singolare finiscono con E, al plurale con I.
        example: la casa grand<e>, le case grand<i>
    steps:
      - lapis: Voglio dire «alto», ma deve andare d'accordo con il nome.
        show: Le <torri:nome> sono ___.
        picture: castle
      - lapis: "Guardo l'articolo. «Le» mi dice: femminile, e sono tante."
        show: <Le:articolo> torri sono ___.
        picture: castle
        silent: yes
      - lapis: 'Femminile plurale: «alto» diventa «alte», con la E.'
        show: L<e> torri sono alt<e>.
        picture: castle
    practice:
      lapis: 'Ora prova tu. «Il» è maschile singolare: metti «giallo», con la O.'
      type: gapDrag
      picture: lemon
      prompt: Il limone è ___.
      say: Il limone è ___.
      options: [gialla, giallo, gialli]
      answer: giallo
      explanation: '«Il limone» è maschile singolare: il limone è giallo.'
      signs: { limone: nome, giallo: aggettivo }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-quality
      picture: lemon
      prompt: Com'è il limone?
      say: Com'è il limone?
      options: [succo, giallo, spremere]
      answer: giallo
      hint: find-quality
      wrongHints: { succo: is-noun, spremere: is-action }
      clue: «Succo» è una cosa. Quale parola dice il colore?
      clueMarks: [limone]
      explanation: "«Giallo» dice com'è il limone: è un aggettivo."
      signs: { limone: nome, giallo: aggettivo }
    - id: 102
      type: gapDrag
      instruction: gap-word
      picture: ice
      prompt: Il ghiaccio è ___.
      say: Il ghiaccio è ___.
      options: [caldo, freddo]
      answer: freddo
      hint: try-both
      wrongHints: { caldo: opposite }
      clue: Tocco il ghiaccio con la mano. Com'è?
      clueMarks: [ghiaccio]
      explanation: "Il ghiaccio gela le mani: è freddo. «Freddo» dice com'è: è un aggettivo."
      signs: { ghiaccio: nome, freddo: aggettivo }
    - id: 103
      type: choice
      instruction: choose-quality
      picture: shortcake
      prompt: Com'è la torta?
      say: Com'è la torta?
      options: [mangiare, dolce, panna]
      answer: dolce
      hint: find-quality
      wrongHints: { panna: is-noun, mangiare: is-action }
      clue: «Panna» è una cosa. Quale parola dice il sapore?
      clueMarks: [torta]
      explanation: "«Dolce» dice com'è la torta: è un aggettivo."
      signs: { torta: nome, dolce: aggettivo }
    - id: 104
      type: gapDrag
      instruction: gap-word
      picture: snail
      prompt: La lumaca è ___.
      say: La lumaca è ___.
      options: [lenta, veloce]
      answer: lenta
      hint: try-both
      wrongHints: { veloce: opposite }
      clue: La lumaca va piano piano. Allora com'è?
      clueMarks: [lumaca]
      explanation: "La lumaca va piano: è lenta. «Lenta» dice com'è: è un aggettivo."
      signs: { lumaca: nome, lenta: aggettivo }
    - id: 105
      type: choice
      instruction: choose-quality
      picture: basketball
      prompt: Com'è la palla?
      say: Com'è la palla?
      options: [rotolare, canestro, rotonda]
      answer: rotonda
      hint: find-quality
      wrongHints: { canestro: is-noun, rotolare: is-action }
      clue: «Rotolare» è un'azione. Quale parola dice la forma?
      clueMarks: [palla]
      explanation: '«Rotonda» dice che forma ha la palla: è un aggettivo.'
      signs: { palla: nome, rotonda: aggettivo }
    - id: 106
      type: choice
      instruction: choose-quality
      picture: baby-chick
      prompt: Com'è il pulcino?
      say: Com'è il pulcino?
      options: [piccolo, pigolare, becco]
      answer: piccolo
      hint: find-quality
      wrongHints: { becco: is-noun, pigolare: is-action }
      clue: "«Becco» è un nome. Il pulcino sta in una mano: com'è?"
      clueMarks: [pulcino]
      explanation: "«Piccolo» dice com'è il pulcino: è un aggettivo."
      signs: { pulcino: nome, piccolo: aggettivo }
    - id: 107
      type: gapDrag
      instruction: gap-word
      picture: feather
      prompt: La piuma è ___.
      say: La piuma è ___.
      options: [volare, leggera, cuscino]
      answer: leggera
      hint: try-each
      wrongHints: { volare: is-action, cuscino: is-noun }
      clue: "«Volare» è un'azione. La piuma pesa poco: com'è?"
      clueMarks: [piuma]
      explanation: "«Leggera» dice com'è la piuma: è un aggettivo."
      signs: { piuma: nome, leggera: aggettivo }
    - id: 108
      type: choice
      instruction: choose-quality
      picture: giraffe
      prompt: Com'è la giraffa?
      say: Com'è la giraffa?
      options: [correre, collo, alta]
      answer: alta
      hint: find-quality
      wrongHints: { collo: is-noun, correre: is-action }
      clue: La giraffa arriva fino ai rami degli alberi. Com'è?
      clueMarks: [giraffa]
      explanation: "«Alta» dice com'è la giraffa: è un aggettivo."
      signs: { giraffa: nome, alta: aggettivo }
    - id: 109
      type: gapDrag
      instruction: gap-word
      picture: rock
      prompt: Il sasso è ___.
      say: Il sasso è ___.
      options: [duro, morbido]
      answer: duro
      hint: try-both
      wrongHints: { morbido: opposite }
      clue: Stringo il sasso e non si schiaccia. Com'è?
      clueMarks: [sasso]
      explanation: "Il sasso non si schiaccia: è duro. «Duro» dice com'è: è un aggettivo."
      signs: { sasso: nome, duro: aggettivo }
    - id: 110
      type: choice
      instruction: choose-quality
      picture: rose
      prompt: Com'è la rosa?
      say: Com'è la rosa?
      options: [annusare, giardino, profumata]
      answer: profumata
      hint: find-quality
      wrongHints: { giardino: is-noun, annusare: is-action }
      clue: Avvicino il naso alla rosa e sento l'odore. Com'è?
      clueMarks: [rosa]
      explanation: "«Profumata» dice com'è la rosa: è un aggettivo."
      signs: { rosa: nome, profumata: aggettivo }
    - id: 111
      type: choice
      instruction: choose-quality
      picture: water-wave
      prompt: Com'è il mare?
      say: Com'è il mare?
      options: [nuotare, salato, spiaggia]
      answer: salato
      hint: find-quality
      wrongHints: { spiaggia: is-noun, nuotare: is-action }
      clue: «Spiaggia» è un nome. Quale parola dice il sapore?
      clueMarks: [mare]
      explanation: "«Salato» dice com'è il mare: è un aggettivo."
      signs: { mare: nome, salato: aggettivo }
    - id: 112
      type: gapDrag
      instruction: gap-word
      picture: whale
      prompt: La balena è ___.
      say: La balena è ___.
      options: [enorme, minuscola]
      answer: enorme
      hint: try-both
      wrongHints: { minuscola: opposite }
      clue: La balena è più lunga di un autobus. Com'è?
      clueMarks: [balena]
      explanation: "La balena è grandissima, cioè enorme. «Enorme» dice com'è: è un aggettivo."
      signs: { balena: nome, enorme: aggettivo }
  2:
    - id: 201
      type: tapWord
      instruction: tap-adjective
      picture: frog
      prompt: La rana verde salta.
      say: La rana verde salta.
      options: [La, rana, verde, salta]
      answer: verde
      hint: ask-how
      wrongHints: { rana: is-noun, salta: is-action, La: no-quality }
      clue: «Salta» dice che cosa fa la rana. Quale parola dice com'è?
      clueMarks: [rana]
      explanation: "«Verde» dice com'è la rana: è un aggettivo."
      signs: { rana: nome, verde: aggettivo }
    - id: 202
      type: tapWord
      instruction: tap-adjective
      picture: glass-of-milk
      prompt: Bevo il latte caldo.
      say: Bevo il latte caldo.
      options: [Bevo, il, latte, caldo]
      answer: caldo
      hint: ask-how
      wrongHints: { Bevo: is-action, latte: is-noun, il: no-quality }
      clue: Potrei dire «il latte freddo». Qui, invece, com'è?
      clueMarks: [latte]
      explanation: "«Caldo» dice com'è il latte: è un aggettivo."
      signs: { latte: nome, caldo: aggettivo }
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Nome o aggettivo?
      groups: [Nome, Aggettivo]
      options: [morbido, lenzuolo, soffice, cuscino]
      answer: [cuscino, lenzuolo]
      hint: noun-or-quality
      clue: "«Il cuscino è morbido»: quale parola dice com'è?"
      clueMarks: [cuscino, morbido]
      explanation: «Cuscino» e «lenzuolo» sono nomi di cose. «Morbido» e «soffice» dicono come sono.
      signs: { cuscino: nome, morbido: aggettivo, soffice: aggettivo }
    - id: 204
      type: tapWord
      instruction: tap-adjective
      picture: bicycle
      prompt: Sara ha una bicicletta nuova.
      say: Sara ha una bicicletta nuova.
      options: [Sara, ha, una, bicicletta, nuova]
      answer: nuova
      hint: two-nouns
      wrongHints: { Sara: is-noun, bicicletta: is-noun, ha: no-quality, una: no-quality }
      clue: Potrei dire «una bicicletta rossa». Qui, invece, com'è?
      clueMarks: [bicicletta]
      explanation: "«Nuova» dice com'è la bicicletta: è un aggettivo."
      signs: { bicicletta: nome, nuova: aggettivo }
    - id: 205
      type: tapWord
      instruction: tap-adjective
      picture: elephant
      prompt: Un grosso elefante beve.
      say: Un grosso elefante beve.
      options: [Un, grosso, elefante, beve]
      answer: grosso
      hint: ask-how
      wrongHints: { elefante: is-noun, beve: is-action, Un: no-quality }
      clue: Com'è l'elefante? Guarda anche prima del nome.
      clueMarks: [elefante]
      explanation: "«Grosso» dice com'è l'elefante. L'aggettivo può stare anche prima del nome."
      signs: { elefante: nome, grosso: aggettivo }
    - id: 206
      type: tapWord
      instruction: tap-adjective
      prompt: Il nonno racconta storie divertenti.
      options: [Il, nonno, racconta, storie, divertenti]
      answer: divertenti
      hint: two-nouns
      wrongHints: { nonno: is-noun, racconta: is-action, storie: is-noun, Il: no-quality }
      clue: Il nonno racconta storie. Come sono le storie?
      clueMarks: [storie]
      explanation: '«Divertenti» dice come sono le storie: è un aggettivo.'
      signs: { storie: nome, divertenti: aggettivo }
    - id: 207
      type: sort
      instruction: sort-words
      prompt: Nome o aggettivo?
      groups: [Nome, Aggettivo]
      options: [simpatico, gentile, maestro, allegro]
      answer: [maestro]
      hint: noun-or-quality
      clue: "«Il maestro è gentile»: quale parola dice com'è?"
      clueMarks: [maestro, gentile]
      explanation: «Maestro» è un nome di persona. «Gentile», «allegro» e «simpatico» dicono com'è.
      signs: { maestro: nome, gentile: aggettivo, allegro: aggettivo }
    - id: 208
      type: tapWord
      instruction: tap-adjective
      picture: strawberry x3
      prompt: Le fragole sono mature.
      say: Le fragole sono mature.
      options: [Le, fragole, sono, mature]
      answer: mature
      hint: ask-how
      wrongHints: { fragole: is-noun, Le: no-quality, sono: no-quality }
      clue: Potrei dire «sono dolci». Qui, invece, come sono?
      clueMarks: [fragole]
      explanation: '«Mature» dice come sono le fragole: è un aggettivo.'
      signs: { fragole: nome, mature: aggettivo }
    - id: 209
      type: tapWord
      instruction: tap-two-adjectives
      picture: scarf
      prompt: Indosso una sciarpa lunga e rossa.
      say: Indosso una sciarpa lunga e rossa.
      options: [Indosso, una, sciarpa, lunga, e, rossa]
      answer: [lunga, rossa]
      hint: two-qualities
      wrongHints: { Indosso: is-action, sciarpa: is-noun, una: no-quality, e: no-quality }
      clue: Com'è la sciarpa? Cerca la misura e il colore.
      clueMarks: [sciarpa]
      explanation: "«Lunga» e «rossa» dicono com'è la sciarpa: sono aggettivi."
      signs: { sciarpa: nome, lunga: aggettivo, rossa: aggettivo }
    - id: 210
      type: tapWord
      instruction: tap-adjective
      picture: open-book
      prompt: Amir legge un bel libro.
      say: Amir legge un bel libro.
      options: [Amir, legge, un, bel, libro]
      answer: bel
      hint: two-nouns
      wrongHints: { Amir: is-noun, legge: is-action, libro: is-noun, un: no-quality }
      clue: Com'è il libro? Guarda anche prima del nome.
      clueMarks: [libro]
      explanation: "«Bel» dice com'è il libro: è un aggettivo."
      signs: { libro: nome, bel: aggettivo }
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Nome o aggettivo?
      groups: [Nome, Aggettivo]
      options: [strada, casa, ripido, ponte]
      answer: [strada, ponte, casa]
      hint: noun-or-quality
      clue: "«Il ponte è ripido»: quale parola dice com'è?"
      clueMarks: [ponte, ripido]
      explanation: «Strada», «ponte» e «casa» sono nomi di cose. «Ripido» dice com'è una cosa.
      signs: { ponte: nome, ripido: aggettivo }
    - id: 212
      type: tapWord
      instruction: tap-two-adjectives
      picture: black-cat
      prompt: Il piccolo gatto nero miagola.
      say: Il piccolo gatto nero miagola.
      options: [Il, piccolo, gatto, nero, miagola]
      answer: [piccolo, nero]
      hint: two-qualities
      wrongHints: { gatto: is-noun, miagola: is-action, Il: no-quality }
      clue: Com'è il gatto? Guarda prima e dopo il nome.
      clueMarks: [gatto]
      explanation: "«Piccolo» e «nero» dicono com'è il gatto: sono aggettivi."
      signs: { gatto: nome, piccolo: aggettivo, nero: aggettivo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: red-apple x3
      prompt: Le mele sono ___.
      say: Le mele sono ___.
      options: [rossi, rosse, rossa]
      answer: rosse
      hint: agree
      wrongHints: { rossa: number, rossi: gender }
      clue: 'Con «le formiche» dico «nere». Che cosa dico con «le mele»?'
      clueMarks: [Le mele]
      explanation: '«Mele» è femminile plurale: le mele sono rosse.'
      signs: { mele: nome, rosse: aggettivo }
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: socks
      prompt: Ho i calzini ___.
      say: Ho i calzini ___.
      options: [pulite, pulito, puliti]
      answer: puliti
      hint: agree
      wrongHints: { pulite: gender, pulito: number }
      clue: 'Con «i gatti» dico «neri». Che cosa dico con «i calzini»?'
      clueMarks: [i calzini]
      explanation: '«Calzini» è maschile plurale: i calzini puliti.'
      signs: { calzini: nome, puliti: aggettivo }
    - id: 303
      type: choice
      instruction: choose-word
      picture: cloud
      prompt: Com'è la nuvola?
      say: Com'è la nuvola?
      options: [bianche, bianca, bianco]
      answer: bianca
      hint: agree
      wrongHints: { bianco: gender, bianche: number }
      clue: 'Con «la formica» dico «nera». Che cosa dico con «la nuvola»?'
      clueMarks: [la nuvola]
      explanation: '«Nuvola» è femminile singolare: la nuvola è bianca.'
      signs: { nuvola: nome, bianca: aggettivo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Il bicchiere è ___.
      options: [vuoto, vuoti, vuota]
      answer: vuoto
      hint: agree
      wrongHints: { vuota: gender, vuoti: number }
      clue: 'Con «il gatto» dico «nero». Che cosa dico con «il bicchiere»?'
      clueMarks: [Il bicchiere]
      explanation: '«Bicchiere» è maschile singolare: il bicchiere è vuoto.'
      signs: { bicchiere: nome, vuoto: aggettivo }
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: fox
      prompt: La volpe è ___.
      say: La volpe è ___.
      options: [curiose, curioso, curiosa]
      answer: curiosa
      hint: article-decides
      wrongHints: { curioso: gender, curiose: number }
      clue: 'Con «la formica» dico «nera». Che cosa dico con «la volpe»?'
      clueMarks: [La volpe]
      explanation: '«La volpe» è femminile singolare: la volpe è curiosa.'
      signs: { volpe: nome, curiosa: aggettivo }
    - id: 306
      type: choice
      instruction: choose-word
      picture: balloon x3
      prompt: Come sono i palloncini?
      say: Come sono i palloncini?
      options: [gonfio, gonfie, gonfi]
      answer: gonfi
      hint: agree
      wrongHints: { gonfie: gender, gonfio: number }
      clue: 'Con «i gatti» dico «neri». Che cosa dico con «i palloncini»?'
      clueMarks: [i palloncini]
      explanation: '«Palloncini» è maschile plurale: i palloncini sono gonfi.'
      signs: { palloncini: nome, gonfi: aggettivo }
    - id: 307
      type: gapDrag
      instruction: gap-word
      picture: running-shoe x2
      prompt: Metto le scarpe ___.
      say: Metto le scarpe ___.
      options: [comode, comodi, comoda]
      answer: comode
      hint: agree
      wrongHints: { comodi: gender, comoda: number }
      clue: 'Con «le formiche» dico «nere». Che cosa dico con «le scarpe»?'
      clueMarks: [le scarpe]
      explanation: '«Scarpe» è femminile plurale: le scarpe comode.'
      signs: { scarpe: nome, comode: aggettivo }
    - id: 308
      type: gapDrag
      instruction: gap-word
      picture: dog x2
      prompt: I cani sono ___.
      say: I cani sono ___.
      options: [stanchi, stanche, stanco]
      answer: stanchi
      hint: agree
      wrongHints: { stanche: gender, stanco: number }
      clue: 'Con «i gatti» dico «neri». Che cosa dico con «i cani»?'
      clueMarks: [I cani]
      explanation: '«Cani» è maschile plurale: i cani sono stanchi.'
      signs: { cani: nome, stanchi: aggettivo }
    - id: 309
      type: choice
      instruction: choose-word
      picture: tiger x2
      prompt: Come sono le tigri?
      say: Come sono le tigri?
      options: [affamate, affamati, affamata]
      answer: affamate
      hint: article-decides
      wrongHints: { affamati: gender, affamata: number }
      clue: 'Con «le formiche» dico «nere». Che cosa dico con «le tigri»?'
      clueMarks: [le tigri]
      explanation: '«Le tigri» è femminile plurale: le tigri sono affamate.'
      signs: { tigri: nome, affamate: aggettivo }
    - id: 310
      type: gapDrag
      instruction: gap-word
      picture: bread
      prompt: Compro il pane ___.
      say: Compro il pane ___.
      options: [fresca, freschi, fresco]
      answer: fresco
      hint: agree
      wrongHints: { fresca: gender, freschi: number }
      clue: 'Con «il gatto» dico «nero». Che cosa dico con «il pane»?'
      clueMarks: [il pane]
      explanation: '«Il pane» è maschile singolare: il pane fresco.'
      signs: { pane: nome, fresco: aggettivo }
    - id: 311
      type: gapDrag
      instruction: gap-word
      picture: leaf-fluttering-in-wind
      prompt: La foglia verde, le foglie ___.
      say: La foglia verde, le foglie ___.
      options: [verdi, verde]
      answer: verdi
      hint: grande-number
      wrongHints: { verde: like-grande }
      clue: La casa grande, le case grandi. E le foglie?
      clueMarks: [le foglie]
      explanation: '«Foglie» è plurale. «Verde» al plurale diventa «verdi», anche al femminile.'
      signs: { foglie: nome, verdi: aggettivo }
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: La notte è ___.
      options: [silenzioso, silenziose, silenziosa]
      answer: silenziosa
      hint: article-decides
      wrongHints: { silenziose: number, silenzioso: gender }
      clue: 'Con «la formica» dico «nera». Che cosa dico con «la notte»?'
      clueMarks: [La notte]
      explanation: '«La notte» è femminile singolare: la notte è silenziosa.'
      signs: { notte: nome, silenziosa: aggettivo }
