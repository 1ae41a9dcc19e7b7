title: Uno e tanti
order: 6
picture: cherries
restsOn: [g1-nouns, g1-vowels]
rule: UN NOME PUÒ INDICARE UNO O TANTI. QUANDO SONO TANTI, DI SOLITO CAMBIA L'ULTIMA LETTERA.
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
  like-o: Questo nome cambia come «un dado» e «tanti dadi». Ascolta l'ultima lettera.
  like-a: Questo nome cambia come «una rana» e «tante rane». Ascolta l'ultima lettera.
  like-e: Questo nome cambia come «un dente» e «tanti denti». Ascolta l'ultima lettera.
  count-each: "Guarda un nome alla volta e conta le sue figure. Ce n'è una sola o più di una?"
  o-or-a: 'Ascolta come finisce il nome. Se sono tanti, la «O» diventa «I» e la «A» diventa «E».'
  which-model: 'Il nome finisce come «dado», come «rana» o come «dente»? Cambia allo stesso modo.'
  just-one: "Ora la figura è una sola. Di' il suo nome e ascolta l'ultima lettera."
lessons:
  1:
    schema:
      - picture: blue-circle
        term: UNO
        test: CONTI SOLO FINO A UNO.
        example: UN FUNG<O>
      - picture: blue-circle x3
        term: TANTI
        test: DOPO UNO, PUOI CONTARE ANCORA.
        example: TRE FUNGH<I>
    steps:
      - lapis: 'CONTO CON UN DITO: UNO. NON CE NE SONO ALTRI.'
        show: <UN> GELATO
        picture: soft-ice-cream
      - lapis: 'ORA CONTO: UNO, DUE, TRE. PIÙ DI UNO: SONO TANTI!'
        show: <TANTI> GELATI
        picture: soft-ice-cream x3
      - lapis: 'ASCOLTA: QUANDO SONO TANTI, CAMBIA LA FINE DEL NOME.'
        show: "GELAT<O>\nGELAT<I>"
        picture: soft-ice-cream x3
    practice:
      lapis: 'ORA TU. CONTO LE MATITE: UNA, DUE, TRE. TOCCA «TANTI».'
      type: choice
      picture: pencil x3
      prompt: MATITE
      say: Matite.
      options: [UNO, TANTI]
      pictures: { UNO: blue-circle, TANTI: blue-circle x3 }
      answer: TANTI
      explanation: 'LE MATITE SONO TRE: SONO TANTE.'
  2:
    schema:
      - picture: game-die x3
        term: FINISCE CON O?
        test: PER TANTI, LA O DIVENTA I.
        example: UN DAD<O>, TANTI DAD<I>
      - picture: frog x3
        term: FINISCE CON A?
        test: PER TANTE, LA A DIVENTA E.
        example: UNA RAN<A>, TANTE RAN<E>
    steps:
      - lapis: "QUI C'È UN TOPO. ASCOLTO LA FINE: È LA O."
        show: UN TOP<O>
        picture: mouse
        aloud: Topooo.
      - lapis: ORA SONO TANTI. TOLGO LA O.
        show: TANTI TOP<___>
        picture: mouse x3
        silent: yes
      - lapis: AL POSTO DELLA O METTO LA I.
        show: TANTI TOP<I>
        picture: mouse x3
        aloud: Un topo, tanti topi.
    practice:
      lapis: 'ORA TU. IN ROSA LA A DIVENTA E: METTI «ROSE».'
      type: gapDrag
      picture: rose x3
      prompt: UNA ROSA, TRE ___
      say: Una rosa, tre ___.
      options: [ROSA, ROSE]
      answer: ROSE
      explanation: UNA ROSA, TRE ROSE. LA A DIVENTA E.
      signs: { ROSE: nome }
  3:
    schema:
      - picture: tooth x3
        term: UNO FINISCE CON E?
        test: PER TANTI, LA E DIVENTA I.
        example: UN DENT<E>, TANTI DENT<I>
      - picture: frog
        term: DA TANTE A UNA
        test: LA E TORNA A ESSERE UNA A.
        example: TANTE RAN<E>, UNA RAN<A>
      - picture: game-die
        term: DA TANTI A UNO
        test: SPESSO LA I TORNA A ESSERE UNA O.
        example: TANTI DAD<I>, UN DAD<O>
      - picture: peacock
        term: DA TANTI A UNO
        test: FINISCE COME PAVONI? SPESSO TORNA LA E.
        example: DUE PAV<ONI>, UN PAV<ONE>
    steps:
      - lapis: 'CHIAVE FINISCE CON E, MA È UNA SOLA: LO DICE «UNA».'
        show: <UNA> CHIAV<E>
        picture: key
      - lapis: 'ORA SONO TRE. LA FINE DEVE CAMBIARE: LA E DIVENTA I.'
        show: TRE CHIAV<I>
        picture: key x3
      - lapis: 'NE RESTA UNA. TORNO INDIETRO: RIMETTO LA E.'
        show: UNA CHIAV<E>
        picture: key
    practice:
      lapis: 'ORA TU. DA TANTE A UNA, LA E DIVENTA A: METTI «TORTA».'
      type: gapDrag
      picture: birthday-cake
      prompt: DUE TORTE, UNA ___
      say: Due torte, una ___.
      options: [TORTE, TORTA]
      answer: TORTA
      explanation: DUE TORTE, UNA TORTA. LA E DIVENTA A.
      signs: { TORTA: nome }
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
      hint: count-each
      wrongHints: { GATTO: means-many, MELE: means-one, LUNA: means-many, TOPI: means-one }
      clue: CONTO UN GATTO SOLO. E LE MELE, QUANTE SONO?
      clueMarks: [GATTO, MELE]
      explanation: CONTO UN GATTO E UNA LUNA. TRE MELE E TRE TOPI SONO TANTI.
      signs: { GATTO: nome, MELE: nome }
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
      hint: count-each
      wrongHints: { PERE: means-one, LIBRO: means-many, DADI: means-one, ROSE: means-one }
      clue: CONTO UN LIBRO SOLO. E LE PERE, QUANTE SONO?
      clueMarks: [PERE, LIBRO]
      explanation: CONTO UN LIBRO SOLO. PERE, DADI E ROSE SONO PIÙ DI UNO.
      signs: { LIBRO: nome, PERE: nome }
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
      hint: count-each
      wrongHints: { CASA: means-many, TRENO: means-many, STELLE: means-one, RANA: means-many }
      clue: CONTO UNA CASA SOLA. E LE STELLE, QUANTE SONO?
      clueMarks: [CASA, STELLE]
      explanation: CONTO UNA CASA, UN TRENO, UNA RANA. LE STELLE SONO TANTE.
      signs: { CASA: nome, STELLE: nome }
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
      hint: count-each
      wrongHints: { GUFI: means-one, GUFO: means-many, TORTA: means-many, TORTE: means-one }
      clue: 'GUFO, GUFI: DOVE NE VEDI TRE?'
      clueMarks: [GUF<O>, GUF<I>]
      explanation: 'UN GUFO, TANTI GUFI. UNA TORTA, TANTE TORTE: CAMBIA LA FINE.'
      signs: { GUFO: nome, GUFI: nome }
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
      clue: CONTO UN PALLONCINO. CE NE SONO ALTRI?
      clueMarks: [PALLONCIN<I>]
      explanation: 'I PALLONCINI SONO CINQUE: SONO TANTI.'
      signs: { PALLONCINI: nome }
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
      clue: CONTO UN OMBRELLO. CE NE SONO ALTRI?
      clueMarks: [OMBRELL<O>]
      explanation: "CONTI SOLO FINO A UNO: L'OMBRELLO È UNO SOLO."
      signs: { OMBRELLO: nome }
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
      clue: CONTO UN BISCOTTO. CE NE SONO ALTRI?
      clueMarks: [BISCOTT<I>]
      explanation: 'I BISCOTTI SONO QUATTRO: SONO TANTI.'
      signs: { BISCOTTI: nome }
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
      clue: 'TOCCO IL TAMBURO. CE NE SONO ALTRI?'
      clueMarks: [TAMBUR<O>]
      explanation: 'CONTI SOLO FINO A UNO: IL TAMBURO È UNO SOLO.'
      signs: { TAMBURO: nome }
    - id: 109
      type: choice
      instruction: tap-many
      prompt: CAROTA O CAROTE?
      options: [CAROTA, CAROTE]
      pictures: { CAROTA: carrot, CAROTE: carrot x3 }
      answer: CAROTE
      hint: count-each
      wrongHints: { CAROTA: means-many }
      clue: 'CAROTA, CAROTE: DOVE NE VEDI TRE?'
      clueMarks: [CAROT<A>, CAROT<E>]
      explanation: 'SE SONO TANTE, SI DICE CAROTE, CON LA E ALLA FINE.'
      signs: { CAROTE: nome }
    - id: 110
      type: choice
      instruction: tap-many
      prompt: PULCINI O PULCINO?
      options: [PULCINI, PULCINO]
      pictures: { PULCINI: front-facing-baby-chick x3, PULCINO: front-facing-baby-chick }
      answer: PULCINI
      hint: count-each
      wrongHints: { PULCINO: means-many }
      clue: 'UN PULCINO È DA SOLO. DOVE SONO IN GRUPPO?'
      clueMarks: [PULCIN<O>, PULCIN<I>]
      explanation: 'SE SONO TANTI, SI DICE PULCINI, CON LA I ALLA FINE.'
      signs: { PULCINI: nome }
    - id: 111
      type: choice
      instruction: tap-one
      prompt: FRAGOLE O FRAGOLA?
      options: [FRAGOLE, FRAGOLA]
      pictures: { FRAGOLE: strawberry x3, FRAGOLA: strawberry }
      answer: FRAGOLA
      hint: count-each
      wrongHints: { FRAGOLE: means-one }
      clue: "CONTO LE FRAGOLE. DOVE CE N'È UNA SOLA?"
      clueMarks: [FRAGOL<A>, FRAGOL<E>]
      explanation: 'SE È UNA SOLA, SI DICE FRAGOLA, CON LA A ALLA FINE.'
      signs: { FRAGOLA: nome }
    - id: 112
      type: choice
      instruction: tap-one
      prompt: REGALO O REGALI?
      options: [REGALO, REGALI]
      pictures: { REGALO: wrapped-gift, REGALI: wrapped-gift x3 }
      answer: REGALO
      hint: count-each
      wrongHints: { REGALI: means-one }
      clue: "CONTO I REGALI. DOVE CE N'È UNO SOLO?"
      clueMarks: [REGAL<O>, REGAL<I>]
      explanation: 'SE È UNO SOLO, SI DICE REGALO, CON LA O ALLA FINE.'
      signs: { REGALO: nome }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      picture: cat x3
      prompt: UN GATTO, TANTI ___
      say: Un gatto, tanti ___.
      options: [GATTO, GATTI, GATTE]
      answer: GATTI
      hint: o-or-a
      wrongHints: { GATTO: unchanged, GATTE: like-o }
      clue: UN DADO, TANTI DADI. UN GATTO, TANTI…?
      clueMarks: [UN GATT<O>]
      explanation: UN GATTO, TANTI GATTI. LA O DIVENTA I.
      signs: { GATTI: nome }
    - id: 202
      type: gapDrag
      instruction: gap-word
      picture: red-apple x4
      prompt: UNA MELA, TANTE ___
      say: Una mela, tante ___.
      options: [MELE, MELA, MELI]
      answer: MELE
      hint: o-or-a
      wrongHints: { MELA: unchanged, MELI: like-a }
      clue: UNA RANA, TANTE RANE. UNA MELA, TANTE…?
      clueMarks: [UNA MEL<A>]
      explanation: UNA MELA, TANTE MELE. LA A DIVENTA E.
      signs: { MELE: nome }
    - id: 203
      type: gapDrag
      instruction: gap-word
      picture: wolf x3
      prompt: UN LUPO, MOLTI ___
      say: Un lupo, molti ___.
      options: [LUPE, LUPO, LUPI]
      answer: LUPI
      hint: o-or-a
      wrongHints: { LUPE: like-o, LUPO: unchanged }
      clue: UN DADO, MOLTI DADI. UN LUPO, MOLTI…?
      clueMarks: [UN LUP<O>]
      explanation: UN LUPO, MOLTI LUPI. LA O DIVENTA I.
      signs: { LUPI: nome }
    - id: 204
      type: gapDrag
      instruction: gap-word
      picture: house x5
      prompt: UNA CASA, MOLTE ___
      say: Una casa, molte ___.
      options: [CASI, CASE, CASA]
      answer: CASE
      hint: o-or-a
      wrongHints: { CASI: like-a, CASA: unchanged }
      clue: UNA RANA, MOLTE RANE. UNA CASA, MOLTE…?
      clueMarks: [UNA CAS<A>]
      explanation: UNA CASA, MOLTE CASE. LA A DIVENTA E.
      signs: { CASE: nome }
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
      clue: UN DADO, DUE DADI. UN LIBRO, DUE…?
      clueMarks: [UN LIBR<O>]
      explanation: UN LIBRO, DUE LIBRI. LA O DIVENTA I.
      signs: { LIBRI: nome }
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
      clue: UNA RANA, TRE RANE. UNA STELLA, TRE…?
      clueMarks: [UNA STELL<A>]
      explanation: UNA STELLA, TRE STELLE. LA A DIVENTA E.
      signs: { STELLE: nome }
    - id: 207
      type: choice
      instruction: choose-word
      picture: horse x3
      prompt: UN CAVALLO, TANTI ___
      say: Un cavallo, tanti ___.
      options: [CAVALLE, CAVALLI, CAVALLO]
      answer: CAVALLI
      hint: o-or-a
      wrongHints: { CAVALLE: like-o, CAVALLO: unchanged }
      clue: UN DADO, TANTI DADI. UN CAVALLO, TANTI…?
      clueMarks: [UN CAVALL<O>]
      explanation: CAVALLO FINISCE CON O. SE SONO TANTI, SI DICE CAVALLI.
      signs: { CAVALLI: nome }
    - id: 208
      type: choice
      instruction: choose-word
      picture: banana x4
      prompt: UNA BANANA, TANTE ___
      say: Una banana, tante ___.
      options: [BANANA, BANANI, BANANE]
      answer: BANANE
      hint: o-or-a
      wrongHints: { BANANA: unchanged, BANANI: like-a }
      clue: UNA RANA, TANTE RANE. UNA BANANA, TANTE…?
      clueMarks: [UNA BANAN<A>]
      explanation: BANANA FINISCE CON A. SE SONO TANTE, SI DICE BANANE.
      signs: { BANANE: nome }
    - id: 209
      type: choice
      instruction: choose-word
      picture: boy x3
      prompt: UN BAMBINO, TANTI ___
      say: Un bambino, tanti ___.
      options: [BAMBINI, BAMBINE, BAMBINO]
      answer: BAMBINI
      hint: o-or-a
      wrongHints: { BAMBINE: like-o, BAMBINO: unchanged }
      clue: UN DADO, TANTI DADI. UN BAMBINO, TANTI…?
      clueMarks: [UN BAMBIN<O>]
      explanation: BAMBINO FINISCE CON O. SE SONO TANTI, SI DICE BAMBINI.
      signs: { BAMBINI: nome }
    - id: 210
      type: choice
      instruction: choose-word
      picture: door x3
      prompt: UNA PORTA, TANTE ___
      say: Una porta, tante ___.
      options: [PORTI, PORTE, PORTA]
      answer: PORTE
      hint: o-or-a
      wrongHints: { PORTI: like-a, PORTA: unchanged }
      clue: UNA RANA, TANTE RANE. UNA PORTA, TANTE…?
      clueMarks: [UNA PORT<A>]
      explanation: PORTA FINISCE CON A. SE SONO TANTE, SI DICE PORTE.
      signs: { PORTE: nome }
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
      clue: UN DADO, QUATTRO DADI. UN ORSO, QUATTRO…?
      clueMarks: [UN ORS<O>]
      explanation: ORSO FINISCE CON O. SE SONO QUATTRO, SI DICE ORSI.
      signs: { ORSI: nome }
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
      clue: 'UNA RANA, CINQUE RANE. E CON «CARAMELLA»?'
      clueMarks: [UNA CARAMELL<A>]
      explanation: CARAMELLA FINISCE CON A. SE SONO CINQUE, SI DICE CARAMELLE.
      signs: { CARAMELLE: nome }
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
      clue: UN DENTE, TRE DENTI. UN CANE, TRE…?
      clueMarks: [UN CAN<E>]
      explanation: UN CANE, TRE CANI. LA E DIVENTA I.
      signs: { CANI: nome }
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: ship x2
      prompt: UNA NAVE, DUE ___
      say: Una nave, due ___.
      options: [NAVI, NAVE]
      answer: NAVI
      hint: like-e
      wrongHints: { NAVE: unchanged }
      clue: UNA CHIAVE, DUE CHIAVI. UNA NAVE, DUE…?
      clueMarks: [UNA NAV<E>]
      explanation: UNA NAVE, DUE NAVI. LA E DIVENTA I.
      signs: { NAVI: nome }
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
      clue: UN DENTE, TANTI DENTI. UN FIORE, TANTI…?
      clueMarks: [UN FIOR<E>]
      explanation: UN FIORE, TANTI FIORI. LA E DIVENTA I.
      signs: { FIORI: nome }
    - id: 304
      type: gapDrag
      instruction: gap-word
      picture: pear
      prompt: TANTE PERE, UNA ___
      say: Tante pere, una ___.
      options: [PERO, PERE, PERA]
      answer: PERA
      hint: just-one
      wrongHints: { PERO: like-a, PERE: unchanged }
      clue: TANTE RANE, UNA RANA. TANTE PERE, UNA…?
      clueMarks: [TANTE PER<E>, UNA]
      explanation: TANTE PERE, UNA PERA. LA E DIVENTA A.
      signs: { PERA: nome }
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: bed
      prompt: DUE LETTI, UN ___
      say: Due letti, un ___.
      options: [LETTO, LETTE, LETTI]
      answer: LETTO
      hint: just-one
      wrongHints: { LETTE: like-o, LETTI: unchanged }
      clue: DUE DADI, UN DADO. DUE LETTI, UN…?
      clueMarks: [DUE LETT<I>, UN]
      explanation: DUE LETTI, UN LETTO. LA I DIVENTA O.
      signs: { LETTO: nome }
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
      clue: MOLTI DENTI, UN DENTE. MOLTI PESCI, UN…?
      clueMarks: [MOLTI PESC<I>, UN]
      explanation: MOLTI PESCI, UN PESCE. LA I DIVENTA E.
      signs: { PESCE: nome }
    - id: 307
      type: choice
      instruction: last-letter
      picture: honeybee x4
      prompt: UN'APE, TANTE AP___
      say: Un'ape, tante ___.
      options: [E, I, A]
      answer: I
      hint: which-model
      wrongHints: { E: unchanged, A: like-e }
      clue: UNA CHIAVE, TANTE CHIAVI. UN'APE, TANTE…?
      clueMarks: [UN'AP<E>]
      explanation: UN'APE, TANTE API. LA E DIVENTA I.
      signs: { API: nome }
    - id: 308
      type: choice
      instruction: last-letter
      picture: fox x3
      prompt: UNA VOLPE, TRE VOLP___
      say: Una volpe, tre ___.
      options: [A, E, I]
      answer: I
      hint: which-model
      wrongHints: { A: like-e, E: unchanged }
      clue: UNA CHIAVE, TRE CHIAVI. UNA VOLPE, TRE…?
      clueMarks: [UNA VOLP<E>]
      explanation: UNA VOLPE, TRE VOLPI. LA E DIVENTA I.
      signs: { VOLPI: nome }
    - id: 309
      type: choice
      instruction: last-letter
      picture: lemon x4
      prompt: UN LIMONE, QUATTRO LIMON___
      say: Un limone, quattro ___.
      options: [I, O, E]
      answer: I
      hint: which-model
      wrongHints: { O: like-e, E: unchanged }
      clue: UN DENTE, QUATTRO DENTI. UN LIMONE, QUATTRO…?
      clueMarks: [UN LIMON<E>]
      explanation: UN LIMONE, QUATTRO LIMONI. LA E DIVENTA I.
      signs: { LIMONI: nome }
    - id: 310
      type: choice
      instruction: last-letter
      picture: lion
      prompt: TANTI LEONI, UN LEON___
      say: Tanti leoni, un ___.
      options: [O, E, I]
      answer: E
      hint: just-one
      wrongHints: { O: like-e, I: unchanged }
      clue: TANTI DENTI, UN DENTE. TANTI LEONI, UN…?
      clueMarks: [TANTI LEON<I>, UN]
      explanation: TANTI LEONI, UN LEONE. LA I DIVENTA E.
      signs: { LEONE: nome }
    - id: 311
      type: choice
      instruction: last-letter
      picture: butterfly
      prompt: TRE FARFALLE, UNA FARFALL___
      say: Tre farfalle, una ___.
      options: [E, O, A]
      answer: A
      hint: just-one
      wrongHints: { E: unchanged, O: like-a }
      clue: TRE RANE, UNA RANA. TRE FARFALLE, UNA…?
      clueMarks: [TRE FARFALL<E>, UNA]
      explanation: TRE FARFALLE, UNA FARFALLA. LA E DIVENTA A.
      signs: { FARFALLA: nome }
    - id: 312
      type: choice
      instruction: last-letter
      picture: deciduous-tree
      prompt: MOLTI ALBERI, UN ALBER___
      say: Molti alberi, un ___.
      options: [O, E, I]
      answer: O
      hint: just-one
      wrongHints: { E: like-o, I: unchanged }
      clue: MOLTI DADI, UN DADO. MOLTI ALBERI, UN…?
      clueMarks: [MOLTI ALBER<I>, UN]
      explanation: MOLTI ALBERI, UN ALBERO. LA I DIVENTA O.
      signs: { ALBERO: nome }
