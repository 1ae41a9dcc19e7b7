title: Le consonanti
order: 3
picture: mouth
restsOn: [g1-vowels, g1-alphabet]
rule: LE LETTERE COME M, P, S E T SONO CONSONANTI. QUANDO LE DICI, LABBRA, DENTI O LINGUA FRENANO L'ARIA.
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
  voiced: Con «B», «D» e «V» la gola vibra. Toccala e di' solo il primo suono, senza vocale.
  voiceless: Con «P», «T» e «F» la gola non vibra. Tocca la gola e di' il primo suono.
  throat: "Metti una mano sulla gola. Di' solo il primo suono, senza vocale: la gola vibra?"
  mouth-and-throat: "Di' solo il primo suono, senza vocale. Come si muove la bocca? La gola vibra?"
lessons:
  1:
    schema:
      - picture: face-with-open-mouth
        term: VOCALI
        test: SONO CINQUE. LE CANTI A BOCCA APERTA.
        example: <A>, <E>, <I>, <O>, <U>
      - picture: mouth
        term: CONSONANTI
        test: LABBRA, DENTI O LINGUA FRENANO L'ARIA.
        example: <L>U<N>A
        say: Le altre lettere sono consonanti. Labbra, denti o lingua frenano l'aria. In luna sono la elle e la enne.
    steps:
      - lapis: VOCALE O CONSONANTE? PROVO A CANTARE OGNI LETTERA.
        show: IL
        aloud: La I e la elle.
      - lapis: 'LA I ESCE LIBERA DALLA BOCCA: È UNA VOCALE.'
        show: <I>L
        picture: face-with-open-mouth
        aloud: Iii.
      - lapis: "CON LA L, LA LINGUA FRENA L'ARIA: È UNA CONSONANTE."
        show: I<L>
        picture: tongue
        aloud: Illl.
    practice:
      lapis: ORA TU. I, O VANNO CON LE VOCALI. C, G CON LE CONSONANTI.
      type: sort
      prompt: VOCALI O CONSONANTI?
      say: Nel primo gruppo vanno le vocali. Nel secondo gruppo vanno le consonanti.
      groups: [VOCALI, CONSONANTI]
      options: [I, C, O, G]
      answer: [I, O]
      explanation: 'I, O SI CANTANO: SONO VOCALI. C, G SONO CONSONANTI.'
  2:
    schema:
      - picture: raised-hand
        term: M, N
        test: 'M: LABBRA CHIUSE. N: LABBRA APERTE.'
        example: <M>ANO, <N>AVE
        say: 'Emme, con le labbra chiuse: mmmano. Enne, con le labbra aperte: nnnave.'
      - picture: wolf
        term: L, R
        test: 'L: LINGUA FERMA. R: LINGUA CHE TREMA.'
        example: <L>UPO, <R>OSA
        say: 'Elle, con la lingua ferma: lllupo. Erre, con la lingua che trema: rrrosa.'
      - picture: chair
        term: S
        test: L'ARIA SOFFIA TRA I DENTI.
        example: <S>EDIA
        say: "Esse. L'aria soffia tra i denti: sssedia."
      - picture: tent
        term: T, Z
        test: 'T: UN COLPO DI LINGUA. Z: UN RONZIO.'
        example: <T>ENDA, <Z>ANZARA
        say: 'Ti, con un colpo di lingua: ten-da. Zeta, con un ronzio: zan-za-ra.'
    steps:
      - lapis: MANCA LA PRIMA LETTERA. ALLUNGO IL PRIMO SUONO.
        show: ___OTO
        picture: motorcycle
        aloud: Mmmoto.
      - lapis: ALL'INIZIO LE MIE LABBRA SONO CHIUSE. È IL SUONO DELLA M.
        show: <M>
        picture: mouth
        silent: yes
      - lapis: METTO LA M ALL'INIZIO E DICO TUTTA LA PAROLA.
        show: <M>OTO
        picture: motorcycle
        aloud: Moto.
    practice:
      lapis: 'ORA TU. SALE COMINCIA CON UN SOFFIO: TOCCA LA S.'
      type: choice
      picture: salt
      prompt: ___ALE
      say: Sale.
      options: [L, S, M]
      answer: S
      explanation: IL PRIMO SUONO DI SALE È S.
  3:
    schema:
      - picture: bread
        term: P, B
        test: LABBRA CHIUSE. CON LA B LA GOLA VIBRA.
        example: <P>ANE, <B>ANANA
      - picture: mouse
        term: T, D
        test: USI LA LINGUA. CON LA D LA GOLA VIBRA.
        example: <T>OPO, <D>ADO
      - picture: woman-fairy
        term: F, V
        test: UN SOFFIO. CON LA V LA GOLA VIBRA.
        example: <F>ATA, <V>ELA
    steps:
      - lapis: F OPPURE V? METTO UNA MANO SULLA GOLA. FALLO ANCHE TU.
        show: ___ENTO
        picture: wind-face
        aloud: Vento.
      - lapis: ALLUNGO IL PRIMO SUONO. SENTO LA GOLA CHE VIBRA.
        show: <___>ENTO
        picture: raised-hand
        aloud: Vvvento.
      - lapis: CON LA F NON VIBRA. ALLORA È LA V!
        show: <V>ENTO
        picture: wind-face
        aloud: Vento.
    practice:
      lapis: "ORA TU. ALL'INIZIO DI FIORE LA GOLA NON VIBRA: METTI LA F."
      type: gapDrag
      picture: blossom
      prompt: ___IORE
      say: Fiore.
      options: [V, F]
      answer: F
      explanation: FIORE COMINCIA CON F. CON LA F LA GOLA NON VIBRA.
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
      clue: 'DICO LA M: LE LABBRA SI CHIUDONO. E CON LA A?'
      clueSay: 'Mmm: le labbra si chiudono. Aaa: qui le labbra si chiudono?'
      clueMarks: [M, A]
      explanation: "A, O SONO VOCALI. M, T SONO CONSONANTI: FRENANO L'ARIA."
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
      clue: CON LA S I DENTI FRENANO L'ARIA. E CON LA E?
      clueSay: "Sss: i denti frenano l'aria. Eee: qui l'aria è frenata?"
      clueMarks: [S, E]
      explanation: "LA E È UNA VOCALE. S, P, L SONO CONSONANTI: FRENANO L'ARIA."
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
      clue: CON LA R LA LINGUA TREMA. E CON LA U?
      clueSay: "Rrr: la lingua trema. Uuu: qui l'aria è frenata?"
      clueMarks: [R, U]
      explanation: "U, I, A SONO VOCALI. LA R È UNA CONSONANTE: FRENA L'ARIA."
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
      clue: CON LA F I DENTI FRENANO L'ARIA. E CON LA U?
      clueSay: "Fff: i denti frenano l'aria. Uuu: qui l'aria è frenata?"
      clueMarks: [F, U]
      explanation: "U, E SONO VOCALI. F, B SONO CONSONANTI: FRENANO L'ARIA."
    - id: 105
      type: tapWord
      instruction: tap-consonant
      picture: honeybee
      prompt: APE
      say: Ape.
      options: [A, P, E]
      answer: P
      hint: five-vowels
      wrongHints: { A: consonant-test, E: consonant-test }
      clue: IN QUALE SUONO DI «APE» SI CHIUDONO LE LABBRA?
      clueSay: A-pe. In quale suono si chiudono le labbra?
      explanation: 'PER DIRE LA P DI APE CHIUDI LE LABBRA: È UNA CONSONANTE.'
    - id: 106
      type: tapWord
      instruction: tap-consonant
      picture: grapes
      prompt: UVA
      say: Uva.
      options: [U, V, A]
      answer: V
      hint: five-vowels
      wrongHints: { U: consonant-test, A: consonant-test }
      clue: IN QUALE SUONO DI «UVA» I DENTI FRENANO L'ARIA?
      clueSay: Uvvva. In quale suono i denti frenano l'aria?
      explanation: "LA V DI UVA È UNA CONSONANTE: I DENTI FRENANO L'ARIA."
    - id: 107
      type: tapWord
      instruction: tap-consonant
      picture: keycap-2
      prompt: DUE
      say: Due.
      options: [D, U, E]
      answer: D
      hint: five-vowels
      wrongHints: { U: consonant-test, E: consonant-test }
      clue: 'DICO «DUE». DOVE LA LINGUA TOCCA I DENTI?'
      clueSay: Duuue. La lingua tocca i denti all'inizio o alla fine?
      explanation: "LA D DI «DUE» È UNA CONSONANTE: LA LINGUA FRENA L'ARIA."
    - id: 108
      type: tapWord
      instruction: tap-consonants
      picture: keycap-3
      prompt: TRE
      say: Tre.
      options: [T, R, E]
      answer: [T, R]
      hint: five-vowels
      wrongHints: { E: consonant-test }
      clue: IN QUALI SUONI DI «TRE» LA LINGUA FRENA L'ARIA?
      clueSay: Trrre. In quali suoni la lingua frena l'aria?
      explanation: "LA T E LA R DI «TRE» FRENANO L'ARIA: SONO CONSONANTI."
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: 'LA N È UNA CONSONANTE.'
      say: La enne è una consonante.
      look: [N]
      answer: Vero
      hint: five-vowels
      clue: "DICO LA N: LA LINGUA SALE. FRENA L'ARIA?"
      clueSay: Nnn. La lingua sale dietro i denti. Frena l'aria?
      explanation: "LA N È UNA CONSONANTE: LA LINGUA FRENA L'ARIA."
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: 'LA O È UNA CONSONANTE.'
      say: La o è una consonante.
      look: [O]
      answer: Falso
      hint: five-vowels
      clue: CANTO LA O. QUALCOSA FRENA L'ARIA?
      clueSay: Ooo. La bocca resta aperta. Qualcosa frena l'aria?
      explanation: "LA O NON FRENA L'ARIA: È UNA VOCALE, NON UNA CONSONANTE."
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: 'LA A È UNA VOCALE.'
      say: La a è una vocale.
      look: [A]
      answer: Vero
      hint: five-vowels
      clue: PROVO LA A. LA BOCCA RESTA APERTA?
      clueSay: Aaa. Prova anche tu. La bocca resta aperta?
      explanation: 'LA A È UNA VOCALE: LA CANTI CON LA BOCCA APERTA.'
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: 'LA Z È UNA VOCALE.'
      say: La zeta è una vocale.
      look: [Z]
      answer: Falso
      hint: five-vowels
      clue: DICO LA Z. I DENTI FRENANO L'ARIA?
      clueSay: Zan-za-ra. All'inizio i denti frenano l'aria?
      explanation: "LA Z FRENA L'ARIA: È UNA CONSONANTE, NON UNA VOCALE."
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
      clue: '___ELA: LE LABBRA SONO CHIUSE O APERTE?'
      clueSay: Mmmela. Me-la. All'inizio le labbra sono chiuse o aperte?
      explanation: 'MELA COMINCIA CON M: LE LABBRA SONO CHIUSE.'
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
      clue: '___OLE: COMINCIA COME FATA O COME SEDIA?'
      clueSay: Sssole. So-le. Comincia come fata o come sedia?
      explanation: "SOLE COMINCIA CON S: L'ARIA SOFFIA TRA I DENTI."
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
      clue: '___UNA: COMINCIA COME LUPO O COME ROSA?'
      clueSay: Llluna. Lu-na. Comincia come lupo o come rosa?
      explanation: 'LUNA COMINCIA CON L, COME LUPO: LA LINGUA SALE.'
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
      clue: '___ANA: LA LINGUA STA FERMA O TREMA?'
      clueSay: Rrrana. Ra-na. All'inizio la lingua sta ferma o trema?
      explanation: 'RANA COMINCIA CON R: LA LINGUA TREMA.'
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
      clue: '___ASO: COMINCIA COME MANO, NAVE O SEDIA?'
      clueSay: 'Nnnaso. Na-so. Comincia come mano, nave o sedia?'
      explanation: 'NASO COMINCIA CON N: LA LINGUA SALE E LE LABBRA SONO APERTE.'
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
      clue: '___OPO: COMINCIA COME TENDA O COME PANE?'
      clueSay: To-po. Comincia come tenda o come pane?
      explanation: 'TOPO COMINCIA CON T: LA LINGUA DÀ UN COLPO SUI DENTI.'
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
      clue: '___EBRA: COMINCIA COME ZAINO O COME ROSA?'
      clueSay: Ze-bra. Comincia come zaino o come rosa?
      explanation: 'ZEBRA COMINCIA CON Z: È LO STESSO SUONO DI ZAINO.'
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
      clue: '___ATITA: COMINCIA COME MANO O COME NAVE?'
      clueSay: Mmmatita. Ma-ti-ta. Comincia come mano o come nave?
      explanation: 'MATITA COMINCIA CON M, COME MANO: LE LABBRA SONO CHIUSE.'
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
      clue: '___IMONE: COMINCIA COME MANO, LUPO O ROSA?'
      clueSay: 'Lllimone. Li-mo-ne. Comincia come mano, lupo o rosa?'
      explanation: 'LIMONE COMINCIA CON L: LA LINGUA SALE E STA FERMA.'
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
      clue: '___ERPENTE: COMINCIA COME FATA O COME SEDIA?'
      clueSay: Ssserpente. Ser-pen-te. Comincia come fata o come sedia?
      explanation: "SERPENTE COMINCIA CON S: L'ARIA SOFFIA TRA I DENTI."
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
      clue: '___UVOLA: COMINCIA COME MANO O COME NAVE?'
      clueSay: Nnnuvola. Nu-vo-la. Comincia come mano o come nave?
      explanation: 'NUVOLA COMINCIA CON N, COME NAVE: LE LABBRA SONO APERTE.'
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
      clue: '___EGALO: COMINCIA COME LUPO O COME ROSA?'
      clueSay: Rrregalo. Re-ga-lo. Comincia come lupo o come rosa?
      explanation: 'REGALO COMINCIA CON R, COME ROSA: LA LINGUA TREMA.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-consonant
      picture: soccer-ball
      prompt: '___ALLA'
      say: Palla.
      options: [P, B]
      answer: P
      hint: throat
      wrongHints: { B: voiced }
      clue: '___ALLA: COMINCIA COME PANE O COME BANANA?'
      clueSay: Pal-la. Comincia come pane o come banana?
      explanation: PALLA COMINCIA CON P. CON LA P LA GOLA NON VIBRA.
    - id: 302
      type: gapDrag
      instruction: gap-consonant
      picture: sailboat
      prompt: '___ARCA'
      say: Barca.
      options: [P, B]
      answer: B
      hint: throat
      wrongHints: { P: voiceless }
      clue: '___ARCA: COMINCIA COME PANE O COME BANANA?'
      clueSay: Bar-ca. Comincia come pane o come banana?
      explanation: BARCA COMINCIA CON B. CON LA B LA GOLA VIBRA.
    - id: 303
      type: gapDrag
      instruction: gap-consonant
      picture: birthday-cake
      prompt: '___ORTA'
      say: Torta.
      options: [D, T]
      answer: T
      hint: throat
      wrongHints: { D: voiced }
      clue: '___ORTA: COMINCIA COME TOPO O COME DADO?'
      clueSay: Tor-ta. Comincia come topo o come dado?
      explanation: TORTA COMINCIA CON T. CON LA T LA GOLA NON VIBRA.
    - id: 304
      type: gapDrag
      instruction: gap-consonant
      picture: tooth
      prompt: '___ENTE'
      say: Dente.
      options: [D, T]
      answer: D
      hint: throat
      wrongHints: { T: voiceless }
      clue: '___ENTE: COMINCIA COME TOPO O COME DADO?'
      clueSay: Den-te. Comincia come topo o come dado?
      explanation: DENTE COMINCIA CON D. CON LA D LA GOLA VIBRA.
    - id: 305
      type: gapDrag
      instruction: gap-consonant
      picture: seal
      prompt: '___OCA'
      say: Foca.
      options: [V, F]
      answer: F
      hint: throat
      wrongHints: { V: voiced }
      clue: "___OCA: ALL'INIZIO LA GOLA VIBRA?"
      clueSay: "Fffoca. Fo-ca. Dillo con la mano sulla gola: all'inizio vibra?"
      explanation: FOCA COMINCIA CON F. CON LA F LA GOLA NON VIBRA.
    - id: 306
      type: gapDrag
      instruction: gap-consonant
      picture: fox
      prompt: '___OLPE'
      say: Volpe.
      options: [V, F]
      answer: V
      hint: throat
      wrongHints: { F: voiceless }
      clue: "___OLPE: ALL'INIZIO LA GOLA VIBRA?"
      clueSay: "Vvvolpe. Vol-pe. Dillo con la mano sulla gola: all'inizio vibra?"
      explanation: VOLPE COMINCIA CON V. CON LA V LA GOLA VIBRA.
    - id: 307
      type: choice
      instruction: first-letter
      picture: ewe
      prompt: '___ECORA'
      say: Pecora.
      options: [B, P, T]
      answer: P
      hint: mouth-and-throat
      wrongHints: { B: voiced, T: feel-mouth }
      clue: '___ECORA: COMINCIA COME PANE O COME BANANA?'
      clueSay: Pe-co-ra. Comincia come pane o come banana?
      explanation: 'PECORA COMINCIA CON P: CHIUDO LE LABBRA E LA GOLA NON VIBRA.'
    - id: 308
      type: choice
      instruction: first-letter
      picture: cookie
      prompt: '___ISCOTTO'
      say: Biscotto.
      options: [B, P, D]
      answer: B
      hint: mouth-and-throat
      wrongHints: { P: voiceless, D: feel-mouth }
      clue: '___ISCOTTO: CHIUDO LE LABBRA. LA GOLA VIBRA?'
      clueSay: Bi-scot-to. All'inizio le labbra si chiudono. La gola vibra?
      explanation: 'BISCOTTO COMINCIA CON B: CHIUDO LE LABBRA E LA GOLA VIBRA.'
    - id: 309
      type: choice
      instruction: first-letter
      picture: tiger
      prompt: '___IGRE'
      say: Tigre.
      options: [D, P, T]
      answer: T
      hint: mouth-and-throat
      wrongHints: { D: voiced, P: feel-mouth }
      clue: '___IGRE: COMINCIA COME TOPO O COME DADO?'
      clueSay: Ti-gre. Comincia come topo o come dado?
      explanation: 'TIGRE COMINCIA CON T: USO LA LINGUA E LA GOLA NON VIBRA.'
    - id: 310
      type: choice
      instruction: first-letter
      picture: dolphin
      prompt: '___ELFINO'
      say: Delfino.
      options: [T, D, B]
      answer: D
      hint: mouth-and-throat
      wrongHints: { T: voiceless, B: feel-mouth }
      clue: '___ELFINO: USO LA LINGUA. LA GOLA VIBRA?'
      clueSay: Del-fi-no. All'inizio la lingua tocca i denti. La gola vibra?
      explanation: 'DELFINO COMINCIA CON D: USO LA LINGUA E LA GOLA VIBRA.'
    - id: 311
      type: choice
      instruction: first-letter
      picture: mushroom
      prompt: '___UNGO'
      say: Fungo.
      options: [F, V, S]
      answer: F
      hint: mouth-and-throat
      wrongHints: { V: voiced, S: feel-mouth }
      clue: '___UNGO: COMINCIA COME FATA O COME VELA?'
      clueSay: Fffungo. Fun-go. Comincia come fata o come vela?
      explanation: 'FUNGO COMINCIA CON F: SENTO UN SOFFIO E LA GOLA NON VIBRA.'
    - id: 312
      type: choice
      instruction: first-letter
      picture: volcano
      prompt: '___ULCANO'
      say: Vulcano.
      options: [F, B, V]
      answer: V
      hint: mouth-and-throat
      wrongHints: { F: voiceless, B: feel-mouth }
      clue: '___ULCANO: COMINCIA COME FATA O COME VELA?'
      clueSay: Vvvulcano. Vul-ca-no. Comincia come fata o come vela?
      explanation: 'VULCANO COMINCIA CON V: SENTO UN SOFFIO E LA GOLA VIBRA.'
    - id: 313
      type: gapDrag
      instruction: gap-consonant
      picture: index-pointing-up
      prompt: ___ITO
      say: Dito.
      options: [T, D, B, P]
      answer: D
      hint: mouth-and-throat
      wrongHints: { T: voiceless, B: feel-mouth, P: feel-mouth }
      clue: '___ITO: COMINCIA COME TOPO O COME DADO?'
      clueSay: Di-to. Comincia come topo o come dado?
      explanation: 'DITO COMINCIA CON D: USO LA LINGUA E LA GOLA VIBRA.'
    - id: 314
      type: gapDrag
      instruction: gap-consonant
      picture: pizza
      prompt: ___IZZA
      say: Pizza.
      options: [B, T, P, D]
      answer: P
      hint: mouth-and-throat
      wrongHints: { B: voiced, T: feel-mouth, D: feel-mouth }
      clue: '___IZZA: COMINCIA COME PANE O COME BANANA?'
      clueSay: Piz-za. Comincia come pane o come banana?
      explanation: 'PIZZA COMINCIA CON P: CHIUDO LE LABBRA E LA GOLA NON VIBRA.'
    - id: 315
      type: gapDrag
      instruction: gap-consonant
      picture: violin
      prompt: ___IOLINO
      say: Violino.
      options: [F, B, V, D]
      answer: V
      hint: mouth-and-throat
      wrongHints: { F: voiceless, B: feel-mouth, D: feel-mouth }
      clue: '___IOLINO: SENTO UN SOFFIO. LA GOLA VIBRA?'
      clueSay: Vvviolino. Vio-li-no. All'inizio c'è un soffio. La gola vibra?
      explanation: 'VIOLINO COMINCIA CON V: SENTO UN SOFFIO E LA GOLA VIBRA.'
