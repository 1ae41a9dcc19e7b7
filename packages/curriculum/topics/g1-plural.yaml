title: Uno e tanti
order: 6
picture: cherries
rule: UN NOME PUÒ INDICARE UNO O TANTI. QUANDO SONO TANTI, DI SOLITO CAMBIA L'ULTIMA LETTERA.
example: UN DADO, TANTI DADI. UNA RANA, TANTE RANE.
instructions:
  how-many: Quanti sono?
  tap-many: Tocca il nome che indica tanti.
  tap-one: Tocca il nome che indica uno solo.
  last-letter: Tocca la lettera che completa la parola.
hints:
  count: Conta le figure con un dito. Ce n'è una sola o più di una?
  means-one: '«Uno» vuol dire uno solo. Se puoi contare ancora, sono tanti.'
  means-many: '«Tanti» vuol dire più di uno. Se conti solo fino a uno, è uno solo.'
  ending: Ascolta come finisce il nome. Tra uno e tanti cambia l'ultima lettera.
  unchanged: Così il nome è rimasto uguale. Tra uno e tanti l'ultima lettera deve cambiare.
  like-o: Questo nome cambia come «dado» e «dadi». Ascolta l'ultima lettera.
  like-a: Questo nome cambia come «rana» e «rane». Ascolta l'ultima lettera.
  like-e: Questo nome cambia come «dente» e «denti». Ascolta l'ultima lettera.
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: UNO O TANTI?
      say: Uno va con un pallino solo. Tanti va con i tre pallini.
      groups: [UNO, TANTI]
      options: [GATTO, MELE, LUNA, TOPI]
      pictures:
        {
          GATTO: cat,
          MELE: red-apple x3,
          LUNA: crescent-moon,
          TOPI: mouse x3,
          UNO: blue-circle,
          TANTI: blue-circle x3,
        }
      answer: [GATTO, LUNA]
      hint: count
      wrongHints: { GATTO: means-many, MELE: means-one, LUNA: means-many, TOPI: means-one }
      explanation: UN GATTO, UNA LUNA. TANTE MELE, TANTI TOPI.
    - id: 102
      type: sort
      instruction: sort-words
      prompt: UNO O TANTI?
      say: Uno va con un pallino solo. Tanti va con i tre pallini.
      groups: [UNO, TANTI]
      options: [PERE, LIBRO, DADI, ROSE]
      pictures:
        {
          PERE: pear x3,
          LIBRO: open-book,
          DADI: game-die x3,
          ROSE: rose x3,
          UNO: blue-circle,
          TANTI: blue-circle x3,
        }
      answer: [LIBRO]
      hint: count
      wrongHints: { PERE: means-one, LIBRO: means-many, DADI: means-one, ROSE: means-one }
      explanation: UN LIBRO SOLO. TANTE PERE, TANTI DADI, TANTE ROSE.
    - id: 103
      type: sort
      instruction: sort-words
      prompt: UNO O TANTI?
      say: Uno va con un pallino solo. Tanti va con i tre pallini.
      groups: [UNO, TANTI]
      options: [CASA, TRENO, STELLE, RANA]
      pictures:
        {
          CASA: house,
          TRENO: locomotive,
          STELLE: star x3,
          RANA: frog,
          UNO: blue-circle,
          TANTI: blue-circle x3,
        }
      answer: [CASA, TRENO, RANA]
      hint: count
      wrongHints: { CASA: means-many, TRENO: means-many, STELLE: means-one, RANA: means-many }
      explanation: UNA CASA, UN TRENO, UNA RANA. LE STELLE SONO TANTE.
    - id: 104
      type: sort
      instruction: sort-words
      prompt: UNO O TANTI?
      say: Uno va con un pallino solo. Tanti va con i tre pallini.
      groups: [UNO, TANTI]
      options: [GUFI, GUFO, TORTA, TORTE]
      pictures:
        {
          GUFI: owl x3,
          GUFO: owl,
          TORTA: birthday-cake,
          TORTE: birthday-cake x3,
          UNO: blue-circle,
          TANTI: blue-circle x3,
        }
      answer: [GUFO, TORTA]
      hint: count
      wrongHints: { GUFI: means-one, GUFO: means-many, TORTA: means-many, TORTE: means-one }
      explanation: UN GUFO, TANTI GUFI. UNA TORTA, TANTE TORTE.
    - id: 105
      type: choice
      instruction: how-many
      picture: balloon x5
      prompt: PALLONCINI
      say: Palloncini.
      options: [UNO, TANTI]
      pictures: { UNO: blue-circle, TANTI: blue-circle x3 }
      answer: TANTI
      hint: count
      wrongHints: { UNO: means-one }
      explanation: 'I PALLONCINI SONO CINQUE: SONO TANTI.'
    - id: 106
      type: choice
      instruction: how-many
      picture: umbrella
      prompt: OMBRELLO
      say: Ombrello.
      options: [UNO, TANTI]
      pictures: { UNO: blue-circle, TANTI: blue-circle x3 }
      answer: UNO
      hint: count
      wrongHints: { TANTI: means-many }
      explanation: L'OMBRELLO È UNO SOLO.
    - id: 107
      type: choice
      instruction: how-many
      picture: cookie x4
      prompt: BISCOTTI
      say: Biscotti.
      options: [UNO, TANTI]
      pictures: { UNO: blue-circle, TANTI: blue-circle x3 }
      answer: TANTI
      hint: count
      wrongHints: { UNO: means-one }
      explanation: 'I BISCOTTI SONO QUATTRO: SONO TANTI.'
    - id: 108
      type: choice
      instruction: how-many
      picture: drum
      prompt: TAMBURO
      say: Tamburo.
      options: [UNO, TANTI]
      pictures: { UNO: blue-circle, TANTI: blue-circle x3 }
      answer: UNO
      hint: count
      wrongHints: { TANTI: means-many }
      explanation: IL TAMBURO È UNO SOLO.
    - id: 109
      type: choice
      instruction: tap-many
      prompt: CAROTA O CAROTE?
      options: [CAROTA, CAROTE]
      pictures: { CAROTA: carrot, CAROTE: carrot x3 }
      answer: CAROTE
      hint: count
      wrongHints: { CAROTA: means-many }
      explanation: CAROTE INDICA TANTE CAROTE. CAROTA NE INDICA UNA SOLA.
    - id: 110
      type: choice
      instruction: tap-many
      prompt: PULCINI O PULCINO?
      options: [PULCINI, PULCINO]
      pictures: { PULCINI: front-facing-baby-chick x3, PULCINO: front-facing-baby-chick }
      answer: PULCINI
      hint: count
      wrongHints: { PULCINO: means-many }
      explanation: PULCINI INDICA TANTI PULCINI. PULCINO NE INDICA UNO SOLO.
    - id: 111
      type: choice
      instruction: tap-one
      prompt: FRAGOLE O FRAGOLA?
      options: [FRAGOLE, FRAGOLA]
      pictures: { FRAGOLE: strawberry x3, FRAGOLA: strawberry }
      answer: FRAGOLA
      hint: count
      wrongHints: { FRAGOLE: means-one }
      explanation: FRAGOLA INDICA UNA FRAGOLA SOLA. LE FRAGOLE SONO TANTE.
    - id: 112
      type: choice
      instruction: tap-one
      prompt: REGALO O REGALI?
      options: [REGALO, REGALI]
      pictures: { REGALO: wrapped-gift, REGALI: wrapped-gift x3 }
      answer: REGALO
      hint: count
      wrongHints: { REGALI: means-one }
      explanation: REGALO INDICA UN REGALO SOLO. I REGALI SONO TANTI.
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      picture: cat x3
      prompt: UN GATTO, TANTI ___
      say: Un gatto, tanti ___.
      options: [GATTO, GATTI, GATTE]
      answer: GATTI
      hint: ending
      wrongHints: { GATTO: unchanged, GATTE: like-o }
      explanation: UN GATTO, TANTI GATTI. LA O DIVENTA I.
    - id: 202
      type: gapDrag
      instruction: gap-word
      picture: red-apple x4
      prompt: UNA MELA, TANTE ___
      say: Una mela, tante ___.
      options: [MELE, MELA, MELI]
      answer: MELE
      hint: ending
      wrongHints: { MELA: unchanged, MELI: like-a }
      explanation: UNA MELA, TANTE MELE. LA A DIVENTA E.
    - id: 203
      type: gapDrag
      instruction: gap-word
      picture: wolf x3
      prompt: UN LUPO, MOLTI ___
      say: Un lupo, molti ___.
      options: [LUPE, LUPO, LUPI]
      answer: LUPI
      hint: ending
      wrongHints: { LUPE: like-o, LUPO: unchanged }
      explanation: UN LUPO, MOLTI LUPI. LA O DIVENTA I.
    - id: 204
      type: gapDrag
      instruction: gap-word
      picture: house x5
      prompt: UNA CASA, MOLTE ___
      say: Una casa, molte ___.
      options: [CASI, CASE, CASA]
      answer: CASE
      hint: ending
      wrongHints: { CASI: like-a, CASA: unchanged }
      explanation: UNA CASA, MOLTE CASE. LA A DIVENTA E.
    - id: 205
      type: gapDrag
      instruction: gap-word
      picture: open-book x2
      prompt: UN LIBRO, DUE ___
      say: Un libro, due ___.
      options: [LIBRI, LIBRO]
      answer: LIBRI
      hint: ending
      wrongHints: { LIBRO: unchanged }
      explanation: UN LIBRO, DUE LIBRI. LA O DIVENTA I.
    - id: 206
      type: gapDrag
      instruction: gap-word
      picture: star x3
      prompt: UNA STELLA, TRE ___
      say: Una stella, tre ___.
      options: [STELLA, STELLE]
      answer: STELLE
      hint: ending
      wrongHints: { STELLA: unchanged }
      explanation: UNA STELLA, TRE STELLE. LA A DIVENTA E.
    - id: 207
      type: choice
      instruction: choose-word
      picture: horse x3
      prompt: UN CAVALLO, TANTI ___
      say: Un cavallo, tanti ___.
      options: [CAVALLE, CAVALLI, CAVALLO]
      answer: CAVALLI
      hint: ending
      wrongHints: { CAVALLE: like-o, CAVALLO: unchanged }
      explanation: CAVALLO FINISCE CON O. SE SONO TANTI, SI DICE CAVALLI.
    - id: 208
      type: choice
      instruction: choose-word
      picture: banana x4
      prompt: UNA BANANA, TANTE ___
      say: Una banana, tante ___.
      options: [BANANA, BANANI, BANANE]
      answer: BANANE
      hint: ending
      wrongHints: { BANANA: unchanged, BANANI: like-a }
      explanation: BANANA FINISCE CON A. SE SONO TANTE, SI DICE BANANE.
    - id: 209
      type: choice
      instruction: choose-word
      picture: boy x3
      prompt: UN BAMBINO, TANTI ___
      say: Un bambino, tanti ___.
      options: [BAMBINI, BAMBINE, BAMBINO]
      answer: BAMBINI
      hint: ending
      wrongHints: { BAMBINE: like-o, BAMBINO: unchanged }
      explanation: BAMBINO FINISCE CON O. SE SONO TANTI, SI DICE BAMBINI.
    - id: 210
      type: choice
      instruction: choose-word
      picture: door x3
      prompt: UNA PORTA, TANTE ___
      say: Una porta, tante ___.
      options: [PORTI, PORTE, PORTA]
      answer: PORTE
      hint: ending
      wrongHints: { PORTI: like-a, PORTA: unchanged }
      explanation: PORTA FINISCE CON A. SE SONO TANTE, SI DICE PORTE.
    - id: 211
      type: choice
      instruction: choose-word
      picture: bear x4
      prompt: UN ORSO, QUATTRO ___
      say: Un orso, quattro ___.
      options: [ORSO, ORSI]
      answer: ORSI
      hint: ending
      wrongHints: { ORSO: unchanged }
      explanation: ORSO FINISCE CON O. SE SONO QUATTRO, SI DICE ORSI.
    - id: 212
      type: choice
      instruction: choose-word
      picture: candy x5
      prompt: UNA CARAMELLA, CINQUE ___
      say: Una caramella, cinque ___.
      options: [CARAMELLE, CARAMELLA]
      answer: CARAMELLE
      hint: ending
      wrongHints: { CARAMELLA: unchanged }
      explanation: CARAMELLA FINISCE CON A. SE SONO CINQUE, SI DICE CARAMELLE.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: dog x3
      prompt: UN CANE, TRE ___
      say: Un cane, tre ___.
      options: [CANE, CANI]
      answer: CANI
      hint: ending
      wrongHints: { CANE: unchanged }
      explanation: UN CANE, TRE CANI. LA E DIVENTA I.
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: ship x2
      prompt: UNA NAVE, DUE ___
      say: Una nave, due ___.
      options: [NAVI, NAVE]
      answer: NAVI
      hint: ending
      wrongHints: { NAVE: unchanged }
      explanation: UNA NAVE, DUE NAVI. LA E DIVENTA I.
    - id: 303
      type: gapDrag
      instruction: gap-word
      picture: blossom x5
      prompt: UN FIORE, TANTI ___
      say: Un fiore, tanti ___.
      options: [FIORE, FIORI]
      answer: FIORI
      hint: ending
      wrongHints: { FIORE: unchanged }
      explanation: UN FIORE, TANTI FIORI. LA E DIVENTA I.
    - id: 304
      type: gapDrag
      instruction: gap-word
      picture: pear
      prompt: TANTE PERE, UNA ___
      say: Tante pere, una ___.
      options: [PERO, PERE, PERA]
      answer: PERA
      hint: ending
      wrongHints: { PERO: like-a, PERE: unchanged }
      explanation: TANTE PERE, UNA PERA. LA E DIVENTA A.
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: bed
      prompt: DUE LETTI, UN ___
      say: Due letti, un ___.
      options: [LETTO, LETTE, LETTI]
      answer: LETTO
      hint: ending
      wrongHints: { LETTE: like-o, LETTI: unchanged }
      explanation: DUE LETTI, UN LETTO. LA I DIVENTA O.
    - id: 306
      type: gapDrag
      instruction: gap-word
      picture: fish
      prompt: MOLTI PESCI, UN ___
      say: Molti pesci, un ___.
      options: [PESCI, PESCE]
      answer: PESCE
      hint: ending
      wrongHints: { PESCI: unchanged }
      explanation: MOLTI PESCI, UN PESCE. LA I DIVENTA E.
    - id: 307
      type: choice
      instruction: last-letter
      picture: honeybee x4
      prompt: UN'APE, TANTE AP___
      say: Un'ape, tante ___.
      options: [E, I, A]
      answer: I
      hint: ending
      wrongHints: { E: unchanged, A: like-e }
      explanation: UN'APE, TANTE API. LA E DIVENTA I.
    - id: 308
      type: choice
      instruction: last-letter
      picture: fox x3
      prompt: UNA VOLPE, TRE VOLP___
      say: Una volpe, tre ___.
      options: [A, E, I]
      answer: I
      hint: ending
      wrongHints: { A: like-e, E: unchanged }
      explanation: UNA VOLPE, TRE VOLPI. LA E DIVENTA I.
    - id: 309
      type: choice
      instruction: last-letter
      picture: lemon x4
      prompt: UN LIMONE, QUATTRO LIMON___
      say: Un limone, quattro ___.
      options: [I, O, E]
      answer: I
      hint: ending
      wrongHints: { O: like-e, E: unchanged }
      explanation: UN LIMONE, QUATTRO LIMONI. LA E DIVENTA I.
    - id: 310
      type: choice
      instruction: last-letter
      picture: lion
      prompt: TANTI LEONI, UN LEON___
      say: Tanti leoni, un ___.
      options: [O, E, I]
      answer: E
      hint: ending
      wrongHints: { O: like-e, I: unchanged }
      explanation: TANTI LEONI, UN LEONE. LA I DIVENTA E.
    - id: 311
      type: choice
      instruction: last-letter
      picture: butterfly
      prompt: TRE FARFALLE, UNA FARFALL___
      say: Tre farfalle, una ___.
      options: [E, O, A]
      answer: A
      hint: ending
      wrongHints: { E: unchanged, O: like-a }
      explanation: TRE FARFALLE, UNA FARFALLA. LA E DIVENTA A.
    - id: 312
      type: choice
      instruction: last-letter
      picture: deciduous-tree
      prompt: MOLTI ALBERI, UN ALBER___
      say: Molti alberi, un ___.
      options: [O, E, I]
      answer: O
      hint: ending
      wrongHints: { E: like-o, I: unchanged }
      explanation: MOLTI ALBERI, UN ALBERO. LA I DIVENTA O.
