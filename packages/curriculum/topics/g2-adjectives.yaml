title: Gli aggettivi qualificativi
order: 4
picture: artist-palette
rule: "L'aggettivo qualificativo dice com'è una persona, un animale o una cosa. Va d'accordo con il nome: maschile o femminile, singolare o plurale."
example: Il fiore rosso, la mela rossa, i fiori rossi, le mele rosse.
instructions:
  choose-quality: Tocca la parola che dice com'è.
  tap-adjective: Tocca l'aggettivo.
  tap-two-adjectives: Tocca i due aggettivi.
hints:
  find-quality: 'Cerca una qualità: un colore, una forma, un sapore, un modo di essere.'
  ask-how: "Trova il nome. Poi chiediti: com'è? Oppure: come sono?"
  is-noun: 'Questa parola è un nome: dice chi o che cosa. Tu cerca una qualità.'
  is-action: Questa parola dice un'azione. Tu cerca una qualità.
  opposite: Questa qualità dice il contrario. Guarda la figura e pensa a com'è davvero.
  agree: Guarda il nome e il suo articolo. L'aggettivo deve andare d'accordo con loro.
  gender: 'Guarda il nome e il suo articolo: è maschile o femminile?'
  number: 'Guarda il nome e il suo articolo: è uno o sono tanti?'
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
      explanation: "«Giallo» dice com'è il limone: è un aggettivo."
    - id: 102
      type: gapDrag
      instruction: gap-word
      picture: ice
      prompt: Il ghiaccio è ___.
      say: Il ghiaccio è ___.
      options: [caldo, freddo]
      answer: freddo
      hint: ask-how
      wrongHints: { caldo: opposite }
      explanation: "«Freddo» dice com'è il ghiaccio: è un aggettivo."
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
      explanation: "«Dolce» dice com'è la torta: è un aggettivo."
    - id: 104
      type: gapDrag
      instruction: gap-word
      picture: snail
      prompt: La lumaca è ___.
      say: La lumaca è ___.
      options: [lenta, veloce]
      answer: lenta
      hint: ask-how
      wrongHints: { veloce: opposite }
      explanation: "«Lenta» dice com'è la lumaca: è un aggettivo."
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
      explanation: '«Rotonda» dice che forma ha la palla: è un aggettivo.'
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
      explanation: "«Piccolo» dice com'è il pulcino: è un aggettivo."
    - id: 107
      type: gapDrag
      instruction: gap-word
      picture: feather
      prompt: La piuma è ___.
      say: La piuma è ___.
      options: [pesante, leggera]
      answer: leggera
      hint: ask-how
      wrongHints: { pesante: opposite }
      explanation: "«Leggera» dice com'è la piuma: è un aggettivo."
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
      explanation: "«Alta» dice com'è la giraffa: è un aggettivo."
    - id: 109
      type: gapDrag
      instruction: gap-word
      picture: rock
      prompt: Il sasso è ___.
      say: Il sasso è ___.
      options: [duro, morbido]
      answer: duro
      hint: ask-how
      wrongHints: { morbido: opposite }
      explanation: "«Duro» dice com'è il sasso: è un aggettivo."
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
      explanation: "«Profumata» dice com'è la rosa: è un aggettivo."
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
      explanation: "«Salato» dice com'è il mare: è un aggettivo."
    - id: 112
      type: gapDrag
      instruction: gap-word
      picture: whale
      prompt: La balena è ___.
      say: La balena è ___.
      options: [enorme, minuscola]
      answer: enorme
      hint: ask-how
      wrongHints: { minuscola: opposite }
      explanation: "«Enorme» dice com'è la balena: è un aggettivo."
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
      wrongHints: { rana: is-noun, salta: is-action }
      explanation: "«Verde» dice com'è la rana: è un aggettivo."
    - id: 202
      type: tapWord
      instruction: tap-adjective
      picture: glass-of-milk
      prompt: Bevo il latte caldo.
      say: Bevo il latte caldo.
      options: [Bevo, il, latte, caldo]
      answer: caldo
      hint: ask-how
      wrongHints: { Bevo: is-action, latte: is-noun }
      explanation: "«Caldo» dice com'è il latte: è un aggettivo."
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Nome o aggettivo?
      groups: [Nome, Aggettivo]
      options: [morbido, lenzuolo, soffice, cuscino]
      answer: [cuscino, lenzuolo]
      hint: find-quality
      explanation: '«Cuscino» e «lenzuolo» sono nomi. «Morbido» e «soffice» sono aggettivi.'
    - id: 204
      type: tapWord
      instruction: tap-adjective
      picture: bicycle
      prompt: Sara ha una bicicletta nuova.
      say: Sara ha una bicicletta nuova.
      options: [Sara, ha, una, bicicletta, nuova]
      answer: nuova
      hint: ask-how
      wrongHints: { Sara: is-noun, bicicletta: is-noun }
      explanation: "«Nuova» dice com'è la bicicletta: è un aggettivo."
    - id: 205
      type: tapWord
      instruction: tap-adjective
      picture: elephant
      prompt: Un grosso elefante beve.
      say: Un grosso elefante beve.
      options: [Un, grosso, elefante, beve]
      answer: grosso
      hint: ask-how
      wrongHints: { elefante: is-noun, beve: is-action }
      explanation: "«Grosso» dice com'è l'elefante. L'aggettivo può stare anche prima del nome."
    - id: 206
      type: tapWord
      instruction: tap-adjective
      prompt: Il nonno racconta storie divertenti.
      options: [Il, nonno, racconta, storie, divertenti]
      answer: divertenti
      hint: ask-how
      wrongHints: { nonno: is-noun, racconta: is-action, storie: is-noun }
      explanation: '«Divertenti» dice come sono le storie: è un aggettivo.'
    - id: 207
      type: sort
      instruction: sort-words
      prompt: Nome o aggettivo?
      groups: [Nome, Aggettivo]
      options: [simpatico, gentile, maestro, allegro]
      answer: [maestro]
      hint: find-quality
      explanation: '«Maestro» è un nome. «Gentile», «allegro» e «simpatico» sono aggettivi.'
    - id: 208
      type: tapWord
      instruction: tap-adjective
      picture: strawberry x3
      prompt: Le fragole sono mature.
      say: Le fragole sono mature.
      options: [Le, fragole, sono, mature]
      answer: mature
      hint: ask-how
      wrongHints: { fragole: is-noun }
      explanation: '«Mature» dice come sono le fragole: è un aggettivo.'
    - id: 209
      type: tapWord
      instruction: tap-two-adjectives
      picture: scarf
      prompt: Indosso una sciarpa lunga e rossa.
      say: Indosso una sciarpa lunga e rossa.
      options: [Indosso, una, sciarpa, lunga, e, rossa]
      answer: [lunga, rossa]
      hint: ask-how
      wrongHints: { Indosso: is-action, sciarpa: is-noun }
      explanation: "«Lunga» e «rossa» dicono com'è la sciarpa: sono aggettivi."
    - id: 210
      type: tapWord
      instruction: tap-adjective
      picture: open-book
      prompt: Amir legge un bel libro.
      say: Amir legge un bel libro.
      options: [Amir, legge, un, bel, libro]
      answer: bel
      hint: ask-how
      wrongHints: { Amir: is-noun, legge: is-action, libro: is-noun }
      explanation: "«Bel» dice com'è il libro: è un aggettivo."
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Nome o aggettivo?
      groups: [Nome, Aggettivo]
      options: [strada, casa, ripido, ponte]
      answer: [strada, ponte, casa]
      hint: find-quality
      explanation: '«Strada», «ponte» e «casa» sono nomi. «Ripido» è un aggettivo.'
    - id: 212
      type: tapWord
      instruction: tap-two-adjectives
      picture: black-cat
      prompt: Il piccolo gatto nero miagola.
      say: Il piccolo gatto nero miagola.
      options: [Il, piccolo, gatto, nero, miagola]
      answer: [piccolo, nero]
      hint: ask-how
      wrongHints: { gatto: is-noun, miagola: is-action }
      explanation: "«Piccolo» e «nero» dicono com'è il gatto: sono aggettivi."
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
      explanation: '«Mele» è femminile plurale: le mele sono rosse.'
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
      explanation: '«Calzini» è maschile plurale: i calzini puliti.'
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
      explanation: '«Nuvola» è femminile singolare: la nuvola è bianca.'
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Il bicchiere è ___.
      options: [vuoto, vuoti, vuota]
      answer: vuoto
      hint: agree
      wrongHints: { vuota: gender, vuoti: number }
      explanation: '«Bicchiere» è maschile singolare: il bicchiere è vuoto.'
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: fox
      prompt: La volpe è ___.
      say: La volpe è ___.
      options: [curiose, curioso, curiosa]
      answer: curiosa
      hint: agree
      wrongHints: { curioso: gender, curiose: number }
      explanation: '«La volpe» è femminile singolare: la volpe è curiosa.'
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
      explanation: '«Palloncini» è maschile plurale: i palloncini sono gonfi.'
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
      explanation: '«Scarpe» è femminile plurale: le scarpe comode.'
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
      explanation: '«Cani» è maschile plurale: i cani sono stanchi.'
    - id: 309
      type: choice
      instruction: choose-word
      picture: tiger x2
      prompt: Come sono le tigri?
      say: Come sono le tigri?
      options: [affamate, affamati, affamata]
      answer: affamate
      hint: agree
      wrongHints: { affamati: gender, affamata: number }
      explanation: '«Le tigri» è femminile plurale: le tigri sono affamate.'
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
      explanation: '«Il pane» è maschile singolare: il pane fresco.'
    - id: 311
      type: gapDrag
      instruction: gap-word
      picture: leaf-fluttering-in-wind
      prompt: Le foglie sono ___.
      say: Le foglie sono ___.
      options: [verdi, verde]
      answer: verdi
      hint: agree
      wrongHints: { verde: number }
      explanation: '«Foglie» è plurale. «Verde» al plurale diventa «verdi», anche al femminile.'
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: La notte è ___.
      options: [silenzioso, silenziose, silenziosa]
      answer: silenziosa
      hint: agree
      wrongHints: { silenziose: number, silenzioso: gender }
      explanation: '«La notte» è femminile singolare: la notte è silenziosa.'
