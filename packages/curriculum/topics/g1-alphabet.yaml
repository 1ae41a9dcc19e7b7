title: L'alfabeto
order: 1
picture: input-latin-uppercase
rule: LE PAROLE SONO FATTE DI LETTERE. OGNI LETTERA HA UN NOME E UNA FORMA. L'ALFABETO METTE LE LETTERE IN ORDINE.
example: A COME APE, B COME BANANA, C COME CASA.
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
  same-name: Maiuscola e minuscola hanno lo stesso nome. Di' il nome di ogni lettera.
  look-alike: Alcune lettere si somigliano, ma hanno nomi diversi. Toccale e ascolta i nomi.
  recite: Di' l'alfabeto lentamente, dall'inizio. Fermati alle lettere che vedi.
  too-early: Questa lettera viene troppo presto. Di' l'alfabeto e vai un po' più avanti.
  too-late: Questa lettera viene troppo tardi. Di' l'alfabeto e fermati un po' prima.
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
      explanation: QUESTA È LA A DI APE.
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
      wrongHints: { P: curves, D: curves }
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
      wrongHints: { N: lines, V: lines }
      explanation: QUESTA È LA M DI MELA. HA DUE PUNTE IN ALTO.
    - id: 107
      type: sort
      instruction: sort-first
      prompt: L O T?
      say: Elle o ti?
      groups: [L, T]
      options: [LUNA, TOPO, LEONE, TORTA]
      pictures: { LUNA: crescent-moon, TOPO: mouse, LEONE: lion, TORTA: birthday-cake }
      answer: [LUNA, LEONE]
      hint: trace
      wrongHints: { LUNA: lines, TOPO: lines, LEONE: lines, TORTA: lines }
      explanation: LUNA E LEONE COMINCIANO CON L. TOPO E TORTA CON T.
    - id: 108
      type: sort
      instruction: sort-first
      prompt: P O R?
      say: Pi o erre?
      groups: [P, R]
      options: [RANA, PERA, PANE, PIZZA]
      pictures: { RANA: frog, PERA: pear, PANE: bread, PIZZA: pizza }
      answer: [PERA, PANE, PIZZA]
      hint: trace
      wrongHints: { RANA: lines, PERA: lines, PANE: lines, PIZZA: lines }
      explanation: PERA, PANE E PIZZA COMINCIANO CON P. RANA COMINCIA CON R.
    - id: 109
      type: sort
      instruction: sort-first
      prompt: U O V?
      say: La lettera U o la lettera V?
      groups: [U, V]
      options: [VOLPE, UNO, VULCANO, VIOLINO]
      pictures: { VOLPE: fox, UNO: keycap-1, VULCANO: volcano, VIOLINO: violin }
      answer: [UNO]
      hint: trace
      wrongHints: { VOLPE: curves, UNO: curves, VULCANO: curves, VIOLINO: curves }
      explanation: UNO COMINCIA CON U. VOLPE, VULCANO E VIOLINO CON V.
    - id: 110
      type: tapWord
      instruction: tap-all-a
      picture: house
      prompt: CASA
      say: Casa.
      options: [C, A, S, A]
      answer: A
      hint: trace
      wrongHints: { C: curves, S: curves }
      explanation: NELLA PAROLA CASA LA LETTERA A COMPARE DUE VOLTE.
    - id: 111
      type: tapWord
      instruction: tap-all-o
      picture: motorcycle
      prompt: MOTO
      say: Moto.
      options: [M, O, T, O]
      answer: O
      hint: trace
      wrongHints: { M: curves, T: curves }
      explanation: IN MOTO CI SONO DUE O. SONO DUE CERCHI.
    - id: 112
      type: tapWord
      instruction: tap-all-e
      picture: goal-net
      prompt: RETE
      say: Rete.
      options: [R, E, T, E]
      answer: E
      hint: trace
      wrongHints: { R: curves, T: lines }
      explanation: IN RETE CI SONO DUE E. HANNO LA STESSA FORMA.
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
      explanation: ALBERO COMINCIA CON A. LA MINUSCOLA È «a».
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
      explanation: ELICOTTERO COMINCIA CON E. LA MINUSCOLA È «e».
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
      explanation: NAVE COMINCIA CON N. LA MINUSCOLA È «n».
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
      explanation: DADO COMINCIA CON D. LA MINUSCOLA È «d».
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
      explanation: ROSA COMINCIA CON «r». LA MAIUSCOLA È R.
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
      explanation: FIORE COMINCIA CON «f». LA MAIUSCOLA È F.
    - id: 207
      type: trueFalse
      instruction: true-false
      prompt: 'STESSA LETTERA: «T», «t».'
      say: Guarda le due lettere. La ti maiuscola e questa minuscola sono la stessa lettera.
      answer: Vero
      hint: same-name
      explanation: '«T» E «t» SONO LA STESSA LETTERA: LA T DI TOPO.'
    - id: 208
      type: trueFalse
      instruction: true-false
      prompt: 'STESSA LETTERA: «M», «n».'
      say: Guarda le due lettere. La emme maiuscola e questa minuscola sono la stessa lettera.
      answer: Falso
      hint: same-name
      explanation: 'SONO DUE LETTERE DIVERSE: LA M DI MELA E LA «n» DI NASO.'
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: 'STESSA LETTERA: «G», «g».'
      say: Guarda le due lettere. La G maiuscola e questa minuscola sono la stessa lettera.
      answer: Vero
      hint: same-name
      explanation: '«G» E «g» SONO LA STESSA LETTERA: LA G DI GATTO.'
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: 'STESSA LETTERA: «U», «v».'
      say: Guarda le due lettere. La u maiuscola e questa minuscola sono la stessa lettera.
      answer: Falso
      hint: same-name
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
      explanation: BALENA COMINCIA CON B. LA MINUSCOLA È «b».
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
      explanation: PINGUINO COMINCIA CON «p». LA MAIUSCOLA È P.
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
      explanation: LA E STA TRA LA D E LA F.
    - id: 303
      type: gapDrag
      instruction: gap-alphabet
      prompt: L M ___ O
      say: Elle, emme, ___, o.
      options: [P, H, N]
      answer: N
      hint: recite
      wrongHints: { P: too-late, H: too-early }
      explanation: LA N STA TRA LA M E LA O.
    - id: 304
      type: gapDrag
      instruction: gap-alphabet
      prompt: E F ___ H
      say: E, effe, ___, acca.
      options: [C, G, L]
      answer: G
      hint: recite
      wrongHints: { C: too-early, L: too-late }
      explanation: "L'ORDINE È QUESTO: E, F, G, H."
    - id: 305
      type: gapDrag
      instruction: gap-alphabet
      prompt: P Q ___ S
      say: Pi, Q, ___, esse.
      options: [R, T, O]
      answer: R
      hint: recite
      wrongHints: { T: too-late, O: too-early }
      explanation: LA R VIENE DOPO LA Q E PRIMA DELLA S.
    - id: 306
      type: gapDrag
      instruction: gap-alphabet
      prompt: '___ T U V'
      say: '___, ti, u, V.'
      options: [R, Z, S]
      answer: S
      hint: recite
      wrongHints: { R: too-early, Z: too-late }
      explanation: "L'ORDINE È QUESTO: S, T, U, V."
    - id: 307
      type: choice
      instruction: letter-after
      prompt: DOPO LA A?
      say: Quale lettera viene subito dopo la a?
      options: [E, B, C]
      answer: B
      hint: recite
      wrongHints: { E: too-late, C: too-late }
      explanation: SUBITO DOPO LA A VIENE LA B.
    - id: 308
      type: choice
      instruction: letter-after
      prompt: DOPO LA O?
      say: Quale lettera viene subito dopo la o?
      options: [N, Q, P]
      answer: P
      hint: recite
      wrongHints: { N: too-early, Q: too-late }
      explanation: SUBITO DOPO LA O VIENE LA P.
    - id: 309
      type: choice
      instruction: letter-after
      prompt: DOPO LA T?
      say: Quale lettera viene subito dopo la ti?
      options: [U, S, V]
      answer: U
      hint: recite
      wrongHints: { S: too-early, V: too-late }
      explanation: SUBITO DOPO LA T VIENE LA U.
    - id: 310
      type: choice
      instruction: letter-before
      prompt: PRIMA DELLA E?
      say: Quale lettera viene subito prima della e?
      options: [F, D, B]
      answer: D
      hint: recite
      wrongHints: { F: too-late, B: too-early }
      explanation: SUBITO PRIMA DELLA E VIENE LA D.
    - id: 311
      type: choice
      instruction: letter-before
      prompt: PRIMA DELLA N?
      say: Quale lettera viene subito prima della enne?
      options: [O, L, M]
      answer: M
      hint: recite
      wrongHints: { O: too-late, L: too-early }
      explanation: SUBITO PRIMA DELLA N VIENE LA M.
    - id: 312
      type: choice
      instruction: letter-before
      prompt: PRIMA DELLA G?
      say: Quale lettera viene subito prima della G?
      options: [F, H, D]
      answer: F
      hint: recite
      wrongHints: { H: too-late, D: too-early }
      explanation: SUBITO PRIMA DELLA G VIENE LA F.
