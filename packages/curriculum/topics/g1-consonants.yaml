title: Le consonanti
order: 3
picture: mouth
rule: LE LETTERE COME M, P, S E T SONO CONSONANTI. QUANDO LE DICI, LABBRA, DENTI O LINGUA FRENANO L'ARIA.
example: IN MELA LE CONSONANTI SONO M E L.
instructions:
  tap-consonant: Tocca la consonante.
  tap-consonants: Tocca tutte le consonanti.
  first-letter: Tocca la lettera con cui comincia la parola.
  gap-consonant: Metti la consonante giusta nello spazio.
hints:
  five-vowels: Di' le cinque vocali contando sulle dita. Le altre lettere sono consonanti.
  vowel-test: Una vocale si può cantare con la bocca aperta. Prova con ogni lettera.
  consonant-test: Nelle consonanti labbra, denti o lingua frenano l'aria. Prova con ogni lettera.
  first-sound: Comincia a dire la parola e fermati subito. Quale suono hai fatto?
  later-sound: Questo suono è nella parola, ma non all'inizio. Ascolta solo il primo suono.
  feel-mouth: Di' la parola lentamente. Senti come si muovono labbra e lingua all'inizio.
  voiced: Con «B», «D» e «V» la gola vibra. Tocca la gola e di' il primo suono della parola.
  voiceless: Con «P», «T» e «F» la gola non vibra. Tocca la gola e di' il primo suono.
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-letters
      prompt: VOCALI O CONSONANTI?
      say: Nel primo gruppo vanno le vocali. Nel secondo gruppo vanno le consonanti.
      groups: [VOCALI, CONSONANTI]
      options: [A, M, O, T]
      answer: [A, O]
      hint: five-vowels
      wrongHints: { A: vowel-test, M: consonant-test, O: vowel-test, T: consonant-test }
      explanation: A, O SONO VOCALI. M, T SONO CONSONANTI.
    - id: 102
      type: sort
      instruction: sort-letters
      prompt: VOCALI O CONSONANTI?
      say: Nel primo gruppo vanno le vocali. Nel secondo gruppo vanno le consonanti.
      groups: [VOCALI, CONSONANTI]
      options: [S, E, P, L]
      answer: [E]
      hint: five-vowels
      wrongHints: { S: consonant-test, E: vowel-test, P: consonant-test, L: consonant-test }
      explanation: LA E È UNA VOCALE. S, P, L SONO CONSONANTI.
    - id: 103
      type: sort
      instruction: sort-letters
      prompt: VOCALI O CONSONANTI?
      say: Nel primo gruppo vanno le vocali. Nel secondo gruppo vanno le consonanti.
      groups: [VOCALI, CONSONANTI]
      options: [U, I, R, A]
      answer: [U, I, A]
      hint: five-vowels
      wrongHints: { U: vowel-test, I: vowel-test, R: consonant-test, A: vowel-test }
      explanation: U, I, A SONO VOCALI. LA R È UNA CONSONANTE.
    - id: 104
      type: sort
      instruction: sort-letters
      prompt: VOCALI O CONSONANTI?
      say: Nel primo gruppo vanno le vocali. Nel secondo gruppo vanno le consonanti.
      groups: [VOCALI, CONSONANTI]
      options: [F, U, B, E]
      answer: [U, E]
      hint: five-vowels
      wrongHints: { F: consonant-test, U: vowel-test, B: consonant-test, E: vowel-test }
      explanation: U, E SONO VOCALI. F, B SONO CONSONANTI.
    - id: 105
      type: tapWord
      instruction: tap-consonant
      picture: honeybee
      prompt: APE
      say: Ape.
      options: [A, P, E]
      answer: P
      hint: five-vowels
      wrongHints: { A: vowel-test, E: vowel-test }
      explanation: IN APE LA CONSONANTE È LA P. LE ALTRE SONO VOCALI.
    - id: 106
      type: tapWord
      instruction: tap-consonant
      picture: grapes
      prompt: UVA
      say: Uva.
      options: [U, V, A]
      answer: V
      hint: five-vowels
      wrongHints: { U: vowel-test, A: vowel-test }
      explanation: IN UVA LA CONSONANTE È LA V. LE ALTRE SONO VOCALI.
    - id: 107
      type: tapWord
      instruction: tap-consonant
      picture: keycap-2
      prompt: DUE
      say: Due.
      options: [D, U, E]
      answer: D
      hint: five-vowels
      wrongHints: { U: vowel-test, E: vowel-test }
      explanation: IN DUE LA CONSONANTE È LA D. LE ALTRE SONO VOCALI.
    - id: 108
      type: tapWord
      instruction: tap-consonants
      picture: keycap-3
      prompt: TRE
      say: Tre.
      options: [T, R, E]
      answer: [T, R]
      hint: five-vowels
      wrongHints: { E: vowel-test }
      explanation: 'IN TRE CI SONO DUE CONSONANTI: LA T E LA R.'
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: N È UNA CONSONANTE.
      say: La enne è una consonante.
      answer: Vero
      hint: five-vowels
      explanation: 'LA N È UNA CONSONANTE: PER DIRLA USI LA LINGUA.'
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: O È UNA CONSONANTE.
      say: La o è una consonante.
      answer: Falso
      hint: five-vowels
      explanation: LA O NON È UNA CONSONANTE. È UNA VOCALE, COME LA A.
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: A È UNA VOCALE.
      say: La a è una vocale.
      answer: Vero
      hint: five-vowels
      explanation: 'LA A È UNA VOCALE: LA CANTI CON LA BOCCA APERTA.'
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: Z È UNA VOCALE.
      say: La zeta è una vocale.
      answer: Falso
      hint: five-vowels
      explanation: LA Z NON È UNA VOCALE. È UNA CONSONANTE, COME LA S.
  2:
    - id: 201
      type: choice
      instruction: first-letter
      picture: red-apple
      prompt: '___ELA'
      say: Mela.
      options: [M, N, L]
      answer: M
      hint: first-sound
      wrongHints: { N: feel-mouth, L: later-sound }
      explanation: MELA COMINCIA CON M.
    - id: 202
      type: choice
      instruction: first-letter
      picture: sun
      prompt: '___OLE'
      say: Sole.
      options: [L, S, F]
      answer: S
      hint: first-sound
      wrongHints: { L: later-sound, F: feel-mouth }
      explanation: SOLE COMINCIA CON S.
    - id: 203
      type: choice
      instruction: first-letter
      picture: crescent-moon
      prompt: '___UNA'
      say: Luna.
      options: [R, N, L]
      answer: L
      hint: first-sound
      wrongHints: { R: feel-mouth, N: later-sound }
      explanation: LUNA COMINCIA CON L.
    - id: 204
      type: choice
      instruction: first-letter
      picture: frog
      prompt: '___ANA'
      say: Rana.
      options: [L, R, N]
      answer: R
      hint: first-sound
      wrongHints: { L: feel-mouth, N: later-sound }
      explanation: RANA COMINCIA CON R.
    - id: 205
      type: choice
      instruction: first-letter
      picture: nose
      prompt: '___ASO'
      say: Naso.
      options: [N, M, S]
      answer: N
      hint: first-sound
      wrongHints: { M: feel-mouth, S: later-sound }
      explanation: NASO COMINCIA CON N.
    - id: 206
      type: choice
      instruction: first-letter
      picture: mouse
      prompt: '___OPO'
      say: Topo.
      options: [P, M, T]
      answer: T
      hint: first-sound
      wrongHints: { P: later-sound, M: feel-mouth }
      explanation: TOPO COMINCIA CON T.
    - id: 207
      type: choice
      instruction: first-letter
      picture: zebra
      prompt: '___EBRA'
      say: Zebra.
      options: [B, Z, R]
      answer: Z
      hint: first-sound
      wrongHints: { B: later-sound, R: later-sound }
      explanation: ZEBRA COMINCIA CON Z.
    - id: 208
      type: gapDrag
      instruction: gap-consonant
      picture: pencil
      prompt: '___ATITA'
      say: Matita.
      options: [N, T, M]
      answer: M
      hint: first-sound
      wrongHints: { N: feel-mouth, T: later-sound }
      explanation: IL PRIMO SUONO DI MATITA È M.
    - id: 209
      type: gapDrag
      instruction: gap-consonant
      picture: lemon
      prompt: '___IMONE'
      say: Limone.
      options: [L, M, R]
      answer: L
      hint: first-sound
      wrongHints: { M: later-sound, R: feel-mouth }
      explanation: IL PRIMO SUONO DI LIMONE È L.
    - id: 210
      type: gapDrag
      instruction: gap-consonant
      picture: snake
      prompt: '___ERPENTE'
      say: Serpente.
      options: [F, S, P]
      answer: S
      hint: first-sound
      wrongHints: { F: feel-mouth, P: later-sound }
      explanation: IL PRIMO SUONO DI SERPENTE È S.
    - id: 211
      type: gapDrag
      instruction: gap-consonant
      picture: cloud
      prompt: '___UVOLA'
      say: Nuvola.
      options: [V, M, N]
      answer: N
      hint: first-sound
      wrongHints: { V: later-sound, M: feel-mouth }
      explanation: IL PRIMO SUONO DI NUVOLA È N.
    - id: 212
      type: gapDrag
      instruction: gap-consonant
      picture: wrapped-gift
      prompt: '___EGALO'
      say: Regalo.
      options: [R, L, V]
      answer: R
      hint: first-sound
      wrongHints: { L: later-sound, V: feel-mouth }
      explanation: IL PRIMO SUONO DI REGALO È R.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-consonant
      picture: soccer-ball
      prompt: '___ALLA'
      say: Palla.
      options: [P, B]
      answer: P
      hint: first-sound
      wrongHints: { B: voiced }
      explanation: PALLA COMINCIA CON P. CON LA P LA GOLA NON VIBRA.
    - id: 302
      type: gapDrag
      instruction: gap-consonant
      picture: sailboat
      prompt: '___ARCA'
      say: Barca.
      options: [P, B]
      answer: B
      hint: first-sound
      wrongHints: { P: voiceless }
      explanation: BARCA COMINCIA CON B. CON LA B LA GOLA VIBRA.
    - id: 303
      type: gapDrag
      instruction: gap-consonant
      picture: birthday-cake
      prompt: '___ORTA'
      say: Torta.
      options: [D, T]
      answer: T
      hint: first-sound
      wrongHints: { D: voiced }
      explanation: TORTA COMINCIA CON T. CON LA T LA GOLA NON VIBRA.
    - id: 304
      type: gapDrag
      instruction: gap-consonant
      picture: tooth
      prompt: '___ENTE'
      say: Dente.
      options: [D, T]
      answer: D
      hint: first-sound
      wrongHints: { T: voiceless }
      explanation: DENTE COMINCIA CON D. CON LA D LA GOLA VIBRA.
    - id: 305
      type: gapDrag
      instruction: gap-consonant
      picture: seal
      prompt: '___OCA'
      say: Foca.
      options: [V, F]
      answer: F
      hint: first-sound
      wrongHints: { V: voiced }
      explanation: FOCA COMINCIA CON F. CON LA F LA GOLA NON VIBRA.
    - id: 306
      type: gapDrag
      instruction: gap-consonant
      picture: fox
      prompt: '___OLPE'
      say: Volpe.
      options: [V, F]
      answer: V
      hint: first-sound
      wrongHints: { F: voiceless }
      explanation: VOLPE COMINCIA CON V. CON LA V LA GOLA VIBRA.
    - id: 307
      type: choice
      instruction: first-letter
      picture: ewe
      prompt: '___ECORA'
      say: Pecora.
      options: [B, P, T]
      answer: P
      hint: first-sound
      wrongHints: { B: voiced, T: feel-mouth }
      explanation: PECORA COMINCIA CON P, COME PANE.
    - id: 308
      type: choice
      instruction: first-letter
      picture: cookie
      prompt: '___ISCOTTO'
      say: Biscotto.
      options: [B, P, D]
      answer: B
      hint: first-sound
      wrongHints: { P: voiceless, D: feel-mouth }
      explanation: BISCOTTO COMINCIA CON B, COME BANANA.
    - id: 309
      type: choice
      instruction: first-letter
      picture: tiger
      prompt: '___IGRE'
      say: Tigre.
      options: [D, P, T]
      answer: T
      hint: first-sound
      wrongHints: { D: voiced, P: feel-mouth }
      explanation: TIGRE COMINCIA CON T, COME TOPO.
    - id: 310
      type: choice
      instruction: first-letter
      picture: dolphin
      prompt: '___ELFINO'
      say: Delfino.
      options: [T, D, B]
      answer: D
      hint: first-sound
      wrongHints: { T: voiceless, B: feel-mouth }
      explanation: DELFINO COMINCIA CON D, COME DADO.
    - id: 311
      type: choice
      instruction: first-letter
      picture: mushroom
      prompt: '___UNGO'
      say: Fungo.
      options: [F, V, S]
      answer: F
      hint: first-sound
      wrongHints: { V: voiced, S: feel-mouth }
      explanation: FUNGO COMINCIA CON F, COME FATA.
    - id: 312
      type: choice
      instruction: first-letter
      picture: volcano
      prompt: '___ULCANO'
      say: Vulcano.
      options: [F, B, V]
      answer: V
      hint: first-sound
      wrongHints: { F: voiceless, B: feel-mouth }
      explanation: VULCANO COMINCIA CON V, COME VELA.
