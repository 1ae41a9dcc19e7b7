title: L'alfabeto
order: 1
picture: input-latin-uppercase
rule: LE PAROLE SONO FATTE DI LETTERE. OGNI LETTERA HA UN NOME E UNA FORMA. L'ALFABETO METTE LE LETTERE IN ORDINE.
instructions:
  same-letter: Tocca la lettera uguale.
  sort-first: Dividi le parole guardando la prima lettera.
  tap-all-a: Tocca tutte le lettere «A».
  tap-all-o: Tocca tutte le lettere «O».
  tap-all-e: Tocca tutte le lettere «E».
  find-small: Tocca la stessa lettera, scritta in minuscolo.
  find-capital: Tocca la stessa lettera, scritta in maiuscolo.
  letter-after: Tocca la lettera che viene subito dopo.
  letter-before: Tocca la lettera che viene subito prima.
  gap-alphabet: Completa l'alfabeto con la lettera che manca.
hints:
  trace: Segui ogni lettera con un dito. Le lettere uguali hanno la stessa forma.
  lines: Guarda le linee dritte di ogni lettera. Quante sono? Dove vanno?
  curves: Guarda le curve di ogni lettera. Ci sono? Sono aperte o chiuse?
  same-name: 'Maiuscola e minuscola hanno lo stesso nome. Tocca le lettere e ascolta i nomi.'
  compare-names: Di' il nome delle due lettere. È lo stesso nome o sono due nomi diversi?
  look-alike: Alcune lettere si somigliano, ma hanno nomi diversi. Toccale e ascolta i nomi.
  recite: "Di' l'alfabeto e segui le lettere in fila con un dito. Quale dici sullo spazio?"
  too-early: Questa lettera viene troppo presto. Di' l'alfabeto e vai un po' più avanti.
  too-late: Questa lettera viene troppo tardi. Di' l'alfabeto e fermati un po' prima.
  count-curves: Conta le curve di ogni lettera. Le lettere uguali ne hanno lo stesso numero.
  count-lines: Conta tutte le linee di ogni lettera, anche quelle storte.
  first-letter: 'Guarda solo la prima lettera di ogni parola. Confrontala con le lettere dei gruppi.'
  trace-first: 'Segui con un dito la prima lettera della parola. Quale gruppo ha la lettera uguale?'
  scan-word: 'Guarda la lettera da cercare. Confrontala con tutte le lettere della parola.'
  recite-to-t: "Di' l'alfabeto lentamente, fino alla «T». Quale lettera hai detto subito prima?"
  recite-after: "Di' l'alfabeto fino alla lettera della domanda. Poi vai avanti di una lettera."
  recite-before: "Di' l'alfabeto fino alla lettera della domanda. Quale hai detto subito prima?"
lessons:
  1:
    schema:
      - picture: straight-ruler
        term: LINEE DRITTE
        test: CONTALE CON UN DITO. DOVE VANNO?
        example: <H> È UGUALE A <H>
        say: Linee dritte. Contale con un dito. Dove vanno? La acca ha tre linee dritte.
      - picture: crescent-moon
        term: CURVE
        test: SEGUILE CON UN DITO. SONO APERTE?
        example: <G> È UGUALE A <G>
        say: Curve. Seguile con un dito. Sono aperte? La G ha una curva aperta.
      - picture: zebra
        term: LA PRIMA LETTERA
        test: È DOVE COMINCIA LA PAROLA.
        example: <Z>EBRA
    steps:
      - lapis: QUESTA È LA H. HA DUE LINEE IN PIEDI E UN TRATTINO.
        show: <H>
        silent: yes
      - lapis: LA Z HA UNA LINEA STORTA. NON È UGUALE.
        show: "H\n<Z>"
        silent: yes
      - lapis: QUESTA HA DUE LINEE IN PIEDI E UN TRATTINO. È UGUALE!
        show: "<H>\n<H>"
        silent: yes
    practice:
      lapis: 'ORA TU. CERCA UNA CURVA APERTA UGUALE: TOCCA LA C.'
      type: choice
      picture: house
      prompt: C
      say: Ci, come casa.
      options: [L, C, T]
      answer: C
      explanation: QUESTA È LA C DI CASA. È UNA CURVA APERTA.
  2:
    schema:
      - picture: input-latin-uppercase
        term: MAIUSCOLA
        test: È LA LETTERA GRANDE.
        example: <A> a, <E> e, <G> g, <R> r
        say: "La maiuscola è la lettera grande. Accanto c'è la sua minuscola. Guarda le coppie: A, E, G, erre."
      - picture: input-latin-lowercase
        term: MINUSCOLA
        test: È PICCOLA, MA HA LO STESSO NOME.
        example: F <f>, T <t>, U <u>, V <v>
        say: 'La minuscola è piccola, ma ha lo stesso nome. Guarda le coppie: effe, ti, U, V.'
      - picture: rainbow
        term: GLI ARCHI
        test: 'CONTALI: UNO O DUE?'
        example: N <n>, M <m>
        say: Conta gli archi. La enne minuscola ha un arco. La emme ne ha due.
      - picture: magnifying-glass-tilted-left
        term: CERCHIO E LINEA
        test: LA LINEA SALE O SCENDE? DA CHE PARTE?
        example: B <b>, D <d>, P <p>
        say: Nella bi la linea sale prima del cerchio. Nella D sale dopo il cerchio. Nella pi la linea scende.
    steps:
      - lapis: QUESTA È LA L MAIUSCOLA. CERCO LA SUA MINUSCOLA.
        show: <L>
        picture: lion
        silent: yes
      - lapis: 'TOCCO QUESTA E ASCOLTO. HA UN ALTRO NOME: NON VA BENE.'
        show: L  <i>
        picture: lion
        aloud: La lettera I.
      - lapis: 'TOCCO QUESTA. HA LO STESSO NOME: È LA SUA MINUSCOLA!'
        show: <L>  <l>
        picture: lion
        aloud: Elle.
    practice:
      lapis: ORA TU. TOCCA LA MINUSCOLA CHE SI CHIAMA ZETA.
      type: choice
      picture: zebra
      prompt: Z
      say: Zeta maiuscola, come zebra.
      options: [s, z, c]
      answer: z
      explanation: ZEBRA COMINCIA CON Z. LA MINUSCOLA È «z».
  3:
    schema:
      - picture: keycap-1
        term: L'ALFABETO
        test: COMINCIA COSÌ.
        example: <A> B C D E F G H I
        say: "L'alfabeto comincia così: A, B, C, D, E, F, G, H, I."
      - picture: keycap-2
        term: POI CONTINUA
        test: DILLO PIANO, FINO ALLA FINE.
        example: L M N O P Q R S T U V <Z>
        say: 'Poi continua: L, M, N, O, P, Q, R, S, T, U, V, Z.'
      - picture: right-arrow
        term: DOPO
        test: VAI AVANTI DI UNA LETTERA.
        example: DOPO LA H C'È LA <I>.
      - picture: left-arrow
        term: PRIMA
        test: TORNA INDIETRO DI UNA LETTERA.
        example: PRIMA DELLA R C'È LA <Q>.
    steps:
      - lapis: QUI MANCA UNA LETTERA. QUALE VIENE DOPO LA G?
        show: F G ___ I
        aloud: Effe, G, ___, I.
      - lapis: DICO L'ALFABETO DALL'INIZIO E ARRIVO ALLA G.
        show: A B C D E F <G>
        aloud: A, B, C, D, E, F, G.
      - lapis: 'VADO AVANTI DI UNA LETTERA: È LA H!'
        show: F G <H> I
        aloud: Effe, G, acca, I.
    practice:
      lapis: ORA TU. DICO N, O, P, Q, R. METTI LA Q NELLO SPAZIO.
      type: gapDrag
      prompt: O P ___ R
      say: O, pi, ___, erre.
      options: [S, Q, M]
      answer: Q
      explanation: LA Q STA TRA LA P E LA R.
levels:
  1:
    - id: 101
      type: choice
      instruction: same-letter
      picture: honeybee
      prompt: A
      say: A, come ape.
      options: [A, O, V]
      answer: A
      hint: trace
      wrongHints: { O: curves, V: lines }
      clue: HA UNA PUNTA IN ALTO E UN TRATTINO. DOV'È?
      explanation: QUESTA È LA A DI APE. HA UNA PUNTA E UN TRATTINO.
    - id: 102
      type: choice
      instruction: same-letter
      picture: sun
      prompt: S
      say: Esse, come sole.
      options: [Z, S, T]
      answer: S
      hint: trace
      wrongHints: { Z: curves, T: lines }
      clue: È TUTTA CURVE, SENZA LINEE DRITTE. DOV'È?
      explanation: QUESTA È LA S DI SOLE. È TUTTA CURVE.
    - id: 103
      type: choice
      instruction: same-letter
      picture: elephant
      prompt: E
      say: E, come elefante.
      options: [F, L, E]
      answer: E
      hint: trace
      wrongHints: { F: lines, L: lines }
      clue: HA UNA LINEA IN PIEDI E TRE TRATTINI. DOV'È?
      explanation: QUESTA È LA E DI ELEFANTE. HA TRE TRATTINI.
    - id: 104
      type: choice
      instruction: same-letter
      picture: bear
      prompt: O
      say: O, come orso.
      options: [C, O, U]
      answer: O
      hint: trace
      wrongHints: { C: curves, U: curves }
      clue: 'IL DITO FA UN GIRO INTERO. SU QUALE LETTERA?'
      explanation: QUESTA È LA O DI ORSO. È UN CERCHIO CHIUSO.
    - id: 105
      type: choice
      instruction: same-letter
      picture: banana
      prompt: B
      say: Bi, come banana.
      options: [B, P, D]
      answer: B
      hint: trace
      wrongHints: { P: count-curves, D: count-curves }
      clue: 'CONTA LE CURVE. QUALE LETTERA NE HA DUE?'
      explanation: QUESTA È LA B DI BANANA. HA DUE CURVE.
    - id: 106
      type: choice
      instruction: same-letter
      picture: red-apple
      prompt: M
      say: Emme, come mela.
      options: [N, V, M]
      answer: M
      hint: trace
      wrongHints: { N: count-lines, V: lines }
      clue: HA DUE LINEE IN PIEDI E DUE STORTE. DOV'È?
      explanation: QUESTA È LA M DI MELA. HA QUATTRO LINEE.
    - id: 107
      type: sort
      instruction: sort-first
      prompt: L OPPURE T?
      say: Elle oppure ti?
      groups: [L, T]
      options: [LUNA, TOPO, LEONE, TORTA]
      pictures: { LUNA: crescent-moon, TOPO: mouse, LEONE: lion, TORTA: birthday-cake }
      answer: [LUNA, LEONE]
      hint: first-letter
      wrongHints: { LUNA: trace-first, TOPO: trace-first, LEONE: trace-first, TORTA: trace-first }
      clue: "DOV'È IL TRATTINO NELLA PRIMA LETTERA DI LUNA?"
      clueMarks: [<L>UNA, <T>OPO]
      explanation: 'LA L DI LUNA HA IL TRATTINO IN BASSO, LA T DI TOPO IN ALTO.'
    - id: 108
      type: sort
      instruction: sort-first
      prompt: P OPPURE R?
      say: Pi oppure erre?
      groups: [P, R]
      options: [RANA, PERA, PANE, PIZZA]
      pictures: { RANA: frog, PERA: pear, PANE: bread, PIZZA: pizza }
      answer: [PERA, PANE, PIZZA]
      hint: first-letter
      wrongHints: { RANA: trace-first, PERA: trace-first, PANE: trace-first, PIZZA: trace-first }
      clue: LA PRIMA LETTERA DI RANA HA UNA LINEA STORTA?
      clueMarks: [<R>ANA, <P>ERA]
      explanation: "LA R DI RANA HA UNA LINEA STORTA. LA P DI PERA NON CE L'HA."
    - id: 109
      type: sort
      instruction: sort-first
      prompt: U OPPURE V?
      say: La lettera U o la lettera V?
      groups: [U, V]
      options: [VOLPE, UNO, VULCANO, VIOLINO]
      pictures: { VOLPE: fox, UNO: keycap-1, VULCANO: volcano, VIOLINO: violin }
      answer: [UNO]
      hint: first-letter
      wrongHints: { VOLPE: trace-first, UNO: trace-first, VULCANO: trace-first, VIOLINO: trace-first }
      clue: 'LA PRIMA LETTERA DI VOLPE HA LA PUNTA IN BASSO?'
      clueMarks: [<V>OLPE, <U>NO]
      explanation: 'LA U DI UNO HA LA CURVA. LA V DI VOLPE HA LA PUNTA.'
    - id: 110
      type: tapWord
      instruction: tap-all-a
      picture: house
      prompt: CASA
      say: Casa.
      options: [C, A, S, A]
      answer: A
      hint: scan-word
      wrongHints: { C: curves, S: curves }
      clue: QUALI LETTERE DI «CASA» HANNO LA PUNTA IN ALTO?
      explanation: IN «CASA» CI SONO DUE A. OGNI A HA UNA PUNTA E UN TRATTINO.
    - id: 111
      type: tapWord
      instruction: tap-all-o
      picture: motorcycle
      prompt: MOTO
      say: Moto.
      options: [M, O, T, O]
      answer: O
      hint: scan-word
      wrongHints: { M: curves, T: curves }
      clue: QUALI LETTERE DI «MOTO» SEMBRANO UN CERCHIO?
      explanation: IN MOTO CI SONO DUE O. SONO DUE CERCHI.
    - id: 112
      type: tapWord
      instruction: tap-all-e
      picture: goal-net
      prompt: RETE
      say: Rete.
      options: [R, E, T, E]
      answer: E
      hint: scan-word
      wrongHints: { R: curves, T: lines }
      clue: QUALI LETTERE DI «RETE» HANNO TRE TRATTINI?
      explanation: IN «RETE» CI SONO DUE E. OGNI E HA TRE TRATTINI.
  2:
    - id: 201
      type: choice
      instruction: find-small
      picture: deciduous-tree
      prompt: A
      say: A maiuscola, come albero.
      options: [e, a, o]
      answer: a
      hint: same-name
      wrongHints: { e: look-alike, o: look-alike }
      clue: 'QUALE LETTERA FA IL PRIMO SUONO DI ALBERO?'
      clueSay: 'Aaalbero. Tocca le lettere e ascolta: quale fa il primo suono?'
      explanation: LA «a» MINUSCOLA SUONA COME LA A DI ALBERO.
    - id: 202
      type: choice
      instruction: find-small
      picture: helicopter
      prompt: E
      say: E maiuscola, come elicottero.
      options: [e, c, a]
      answer: e
      hint: same-name
      wrongHints: { c: look-alike, a: look-alike }
      clue: CERCA UNA CURVA CON UN TRATTINO IN MEZZO.
      explanation: LA «e» DI ELICOTTERO È UNA CURVA CON UN TRATTINO IN MEZZO.
    - id: 203
      type: choice
      instruction: find-small
      picture: ship
      prompt: N
      say: Enne maiuscola, come nave.
      options: [m, u, n]
      answer: n
      hint: same-name
      wrongHints: { m: look-alike, u: look-alike }
      clue: CERCA UN ARCO SOLO, APERTO IN BASSO.
      explanation: LA «n» DI NAVE HA UN ARCO SOLO, APERTO IN BASSO.
    - id: 204
      type: choice
      instruction: find-small
      picture: game-die
      prompt: D
      say: Di maiuscola, come dado.
      options: [b, d, p]
      answer: d
      hint: same-name
      wrongHints: { b: look-alike, p: look-alike }
      clue: PRIMA C'È IL CERCHIO, POI LA LINEA CHE SALE.
      explanation: LA «d» DI DADO HA PRIMA IL CERCHIO, POI LA LINEA CHE SALE.
    - id: 205
      type: choice
      instruction: find-capital
      picture: rose
      prompt: r
      say: Erre minuscola, come rosa.
      options: [R, T, P]
      answer: R
      hint: same-name
      wrongHints: { T: look-alike, P: look-alike }
      clue: LA MAIUSCOLA HA UNA CURVA E UNA LINEA STORTA.
      explanation: LA R DI ROSA, MAIUSCOLA, HA UNA CURVA E UNA LINEA STORTA.
    - id: 206
      type: choice
      instruction: find-capital
      picture: blossom
      prompt: f
      say: Effe minuscola, come fiore.
      options: [T, E, F]
      answer: F
      hint: same-name
      wrongHints: { T: look-alike, E: look-alike }
      clue: QUALE HA UNA LINEA IN PIEDI E DUE TRATTINI?
      explanation: LA F DI FIORE, MAIUSCOLA, HA DUE TRATTINI. LA E NE HA TRE.
    - id: 207
      type: trueFalse
      instruction: true-false
      prompt: '«T» E «t» SONO LA STESSA LETTERA.'
      say: Guarda le due lettere. La ti maiuscola e questa minuscola sono la stessa lettera.
      answer: Vero
      hint: compare-names
      clue: LA PICCOLA È QUELLA DI TOPO. E LA GRANDE?
      clueMarks: ['«<T>» E «<t>»']
      explanation: '«T» E «t» HANNO LO STESSO NOME: SONO LA T DI TOPO.'
    - id: 208
      type: trueFalse
      instruction: true-false
      prompt: '«M» E «n» SONO LA STESSA LETTERA.'
      say: Guarda le due lettere. La emme maiuscola e questa minuscola sono la stessa lettera.
      answer: Falso
      hint: compare-names
      clue: LA PICCOLA È QUELLA DI NASO. E LA GRANDE?
      clueMarks: ['«<M>» E «<n>»']
      explanation: 'SONO DUE LETTERE DIVERSE: LA M DI MELA E LA «n» DI NASO.'
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: '«G» E «g» SONO LA STESSA LETTERA.'
      say: Guarda le due lettere. La G maiuscola e questa minuscola sono la stessa lettera.
      answer: Vero
      hint: compare-names
      clue: LA PICCOLA È QUELLA DI GATTO. E LA GRANDE?
      clueMarks: ['«<G>» E «<g>»']
      explanation: '«G» E «g» HANNO LO STESSO NOME: SONO LA G DI GATTO.'
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: '«U» E «v» SONO LA STESSA LETTERA.'
      say: Guarda le due lettere. La u maiuscola e questa minuscola sono la stessa lettera.
      answer: Falso
      hint: compare-names
      clue: LA PICCOLA È QUELLA DI VELA. E LA GRANDE?
      clueMarks: ['«<U>» E «<v>»']
      explanation: 'SONO DUE LETTERE DIVERSE: LA U DI UVA E LA «v» DI VELA.'
    - id: 211
      type: choice
      instruction: find-small
      picture: whale
      prompt: B
      say: Bi maiuscola, come balena.
      options: [d, p, b]
      answer: b
      hint: same-name
      wrongHints: { d: look-alike, p: look-alike }
      clue: PRIMA C'È LA LINEA CHE SALE, POI IL CERCHIO.
      explanation: LA «b» DI BALENA HA PRIMA LA LINEA CHE SALE, POI IL CERCHIO.
    - id: 212
      type: choice
      instruction: find-capital
      picture: penguin
      prompt: p
      say: Pi minuscola, come pinguino.
      options: [B, P, Q]
      answer: P
      hint: same-name
      wrongHints: { B: look-alike, Q: look-alike }
      clue: 'CERCO UNA LINEA CON UNA CURVA SOLO IN ALTO.'
      explanation: LA P DI PINGUINO, MAIUSCOLA, HA UNA LINEA E UNA CURVA SOLA.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-alphabet
      prompt: A B ___
      say: A, bi, ___.
      options: [D, C, E]
      answer: C
      hint: recite
      wrongHints: { D: too-late, E: too-late }
      clue: 'COMINCIO IO: A, B… QUALE LETTERA VIENE DOPO?'
      clueMarks: [B]
      explanation: "L'ALFABETO COMINCIA COSÌ: A, B, C."
    - id: 302
      type: gapDrag
      instruction: gap-alphabet
      prompt: C D ___ F
      say: Ci, di, ___, effe.
      options: [E, B, G]
      answer: E
      hint: recite
      wrongHints: { B: too-early, G: too-late }
      clue: "PARTO DALL'INIZIO: A, B, C, D… E POI?"
      clueMarks: [D]
      explanation: 'DICO C, D, E, F: SUBITO DOPO LA D VIENE LA E.'
    - id: 303
      type: gapDrag
      instruction: gap-alphabet
      prompt: L M ___ O
      say: Elle, emme, ___, o.
      options: [P, H, N]
      answer: N
      hint: recite
      wrongHints: { P: too-late, H: too-early }
      clue: 'PARTO DA PRIMA: H, I, L, M… E POI?'
      clueMarks: [M]
      explanation: 'DICO L, M, N, O: SUBITO DOPO LA M VIENE LA N.'
    - id: 304
      type: gapDrag
      instruction: gap-alphabet
      prompt: E F ___ H
      say: E, effe, ___, acca.
      options: [C, G, L]
      answer: G
      hint: recite
      wrongHints: { C: too-early, L: too-late }
      clue: 'PARTO DA PRIMA: C, D, E, F… E POI?'
      clueMarks: [F]
      explanation: 'DICO E, F, G, H: SUBITO DOPO LA F VIENE LA G.'
    - id: 305
      type: gapDrag
      instruction: gap-alphabet
      prompt: P Q ___ S
      say: Pi, Q, ___, esse.
      options: [R, T, O]
      answer: R
      hint: recite
      wrongHints: { T: too-late, O: too-early }
      clue: 'PARTO DA PRIMA: N, O, P, Q… E POI?'
      clueMarks: [Q]
      explanation: 'DICO P, Q, R, S: SUBITO DOPO LA Q VIENE LA R.'
    - id: 306
      type: gapDrag
      instruction: gap-alphabet
      prompt: '___ T U V'
      say: '___, ti, u, V.'
      options: [R, Z, S]
      answer: S
      hint: recite-to-t
      wrongHints: { R: too-early, Z: too-late }
      clue: O, P, Q… CONTINUA E FERMATI PRIMA DELLA T.
      clueMarks: [T]
      explanation: 'DICO Q, R, S, T: SUBITO PRIMA DELLA T VIENE LA S.'
    - id: 307
      type: choice
      instruction: letter-after
      prompt: DOPO LA A?
      say: Quale lettera viene subito dopo la a?
      look: [A]
      options: [E, B, C]
      answer: B
      hint: recite-after
      wrongHints: { E: too-late, C: too-late }
      clue: LA A È LA PRIMA LETTERA. QUAL È LA SECONDA?
      explanation: 'DICO A, B, C: SUBITO DOPO LA A VIENE LA B.'
    - id: 308
      type: choice
      instruction: letter-after
      prompt: DOPO LA O?
      say: Quale lettera viene subito dopo la o?
      look: [O]
      options: [N, Q, P]
      answer: P
      hint: recite-after
      wrongHints: { N: too-early, Q: too-late }
      clue: 'PARTO DA PRIMA: L, M, N, O… E POI?'
      explanation: 'DICO M, N, O, P: SUBITO DOPO LA O VIENE LA P.'
    - id: 309
      type: choice
      instruction: letter-after
      prompt: DOPO LA T?
      say: Quale lettera viene subito dopo la ti?
      look: [T]
      options: [U, S, V]
      answer: U
      hint: recite-after
      wrongHints: { S: too-early, V: too-late }
      clue: 'PARTO DA PRIMA: Q, R, S, T… E POI?'
      explanation: 'DICO R, S, T, U: SUBITO DOPO LA T VIENE LA U.'
    - id: 310
      type: choice
      instruction: letter-before
      prompt: PRIMA DELLA E?
      say: Quale lettera viene subito prima della e?
      look: [E]
      options: [F, D, B]
      answer: D
      hint: recite-before
      wrongHints: { F: too-late, B: too-early }
      clue: A, B… CONTINUA E FERMATI PRIMA DELLA E.
      explanation: 'A, B, C, D, E: SUBITO PRIMA DELLA E VIENE LA D.'
    - id: 311
      type: choice
      instruction: letter-before
      prompt: PRIMA DELLA N?
      say: Quale lettera viene subito prima della enne?
      look: [N]
      options: [O, L, M]
      answer: M
      hint: recite-before
      wrongHints: { O: too-late, L: too-early }
      clue: G, H, I… CONTINUA E FERMATI PRIMA DELLA N.
      explanation: 'DICO I, L, M, N: SUBITO PRIMA DELLA N VIENE LA M.'
    - id: 312
      type: choice
      instruction: letter-before
      prompt: PRIMA DELLA G?
      say: Quale lettera viene subito prima della G?
      look: [G]
      options: [F, H, D]
      answer: F
      hint: recite-before
      wrongHints: { H: too-late, D: too-early }
      clue: B, C, D… CONTINUA E FERMATI PRIMA DELLA G.
      explanation: 'DICO D, E, F, G: SUBITO PRIMA DELLA G VIENE LA F.'
