title: L'accento
order: 9
picture: hot-beverage
restsOn: [g1-syllables, g1-vowels]
rule: Se una parola ha più sillabe e la voce batte sull'ultima vocale, lì va l'accento. Poche parole di una sillaba lo vogliono, come «già» e «più». A volte l'accento cambia il significato.
instructions:
  tap-accented: Tocca la parola con l'accento.
  tap-missing-accent: Tocca la parola a cui manca l'accento.
  gap-endings: Completa le due parole.
hints:
  look-for-mark: Guarda l'ultima vocale di ogni parola. L'accento è un piccolo segno lì sopra.
  no-mark: Sull'ultima vocale di questa parola non c'è l'accento.
  dot: Il puntino sulla I non è un accento. L'accento è un trattino inclinato.
  stress: Di' la parola lentamente. Se la voce batte alla fine, come in «Perù», va l'accento.
  stress-earlier: In questa parola la voce non batte sull'ultima vocale. Batte prima, come in «casa».
  stress-last: Ascolta la fine della parola. La voce batte lì, come in «Perù»?
  meaning: "Riempi uno spazio alla volta. Che cosa vuol dire la parola con l'accento? E senza?"
  copy-mark: Guarda l'ultima vocale della parola scritta. Cerca la sillaba proprio uguale.
  one-syllable: Alcune parole di una sillaba con due vocali vogliono l'accento, come «giù» e «ciò».
  short-word: 'Questa parolina si scrive sempre senza accento. Ascolta le altre parole.'
  stress-which: "Di' le parole di più sillabe. In quale la voce batte alla fine, come in «Perù»?"
  stress-both: "Di' le due parole da completare. Se la voce batte alla fine, va l'accento."
  try-each: "Prova ogni parola nella frase. Se ha l'accento, fai battere la voce alla fine."
  read-accented: "Con l'accento la voce batte sull'ultima vocale. Rileggi la frase così: ha senso?"
  read-plain: "In questa parola la voce batte all'inizio. Rileggi la frase così: ha senso?"
  drink: "Con l'accento è una bevanda. Senza accento indica una persona."
  reply: "Con l'accento è il contrario di «no». Nella frase vuol dire questo?"
  giving: "Con l'accento è il verbo dare. Guarda se la frase ha già un altro verbo."
  place: "Con l'accento indica un luogo. Senza accento è un articolo e sta prima di un nome."
lessons:
  1:
    schema:
      - picture: drum
        term: Con accento
        test: Sull'ultima vocale c'è un trattino inclinato?
        example: Per<ù>
      - picture: house
        term: Senza accento
        test: Sull'ultima vocale non c'è niente?
        example: cas<a>
      - picture: magnifying-glass-tilted-left
        term: Il puntino della I
        test: È un puntino rotondo? Non è un accento.
        example: lup<i>
    steps:
      - lapis: Cerco l'accento. Guardo l'ultima vocale di ogni parola.
        show: "dad<i>\ntut<ù>"
      - lapis: Sulla I di «dadi» c'è solo un puntino. Non è un accento.
        show: "dad<i>\ntutù"
        silent: yes
      - lapis: Sulla U di «tutù» c'è un trattino inclinato. Ecco l'accento!
        show: "dadi\ntut<ù>"
        aloud: Tutù.
    practice:
      lapis: "Ora tu. «Novità» ha un trattino sull'ultima A: toccala."
      type: tapWord
      prompt: Che bella novità!
      options: [Che, bella, novità]
      answer: novità
      explanation: «Novità» ha l'accento sull'ultima vocale, la A.
  2:
    schema:
      - picture: drum
        term: La voce batte alla fine
        test: Di' la parola. È più forte l'ultima vocale? Metti l'accento.
        example: Per<ù>, bont<à>
      - picture: house
        term: La voce batte prima
        test: È più forte un'altra vocale? Niente accento.
        example: c<a>sa, gel<a>to
      - picture: pinching-hand
        term: Una sola sillaba
        test: Due vocali e batte sull'ultima? Accento (non «qui», «qua»).
        example: gi<ù>, ci<ò>
        say: Una sola sillaba. Ha due vocali e la voce batte sull'ultima? Metti l'accento, come in giù e ciò. Qui e qua non lo vogliono.
    steps:
      - lapis: Ascolto due parole. In quale la voce batte alla fine?
        show: "tavol___\nfal___"
        aloud: Tavolo. Falò.
      - lapis: "In «tavolo» la voce batte all'inizio: niente accento."
        show: "t<a>volo\nfal___"
        aloud: Taaavolo.
      - lapis: "In «falò» la voce batte sull'ultima vocale: metto l'accento."
        show: "tavolo\nfal<ò>"
        aloud: Falò.
    practice:
      lapis: "Ora tu. In «papà» la voce batte alla fine: tocca la A con l'accento."
      type: gapDrag
      prompt: Gioco con il mio pap___.
      options: [a, à]
      answer: à
      explanation: "In «papà» la voce batte sull'ultima vocale: serve l'accento."
      silentOptions: yes
      say: Gioco con il mio papà.
  3:
    schema:
      - picture: drum
        term: Parole di più sillabe
        test: La voce batte alla fine della parola? Metti l'accento.
        example: Io c<a>nto. Il gallo cant<ò>.
      - picture: thumbs-up
        term: SÌ, LÀ
        test: «Sì» è il contrario di «no». «Là» dice dove.
        example: <Sì>, il gatto è <là>.
      - picture: teacup-without-handle
        term: DÀ, TÈ
        test: «Dà» è il verbo dare. Il «tè» si beve.
        example: Ada mi <dà> il <tè>.
      - picture: house
        term: SI, LA, DA, TE
        test: Il significato è un altro? Niente accento.
        example: <La> zia <si> ferma <da> <te>.
    steps:
      - lapis: «Suono» o «suonò»? L'accento cambia il significato.
        show: Sento un ___.
        picture: bell
      - lapis: Qui è una cosa che sento. La voce batte all'inizio.
        show: Sento un su<o>no.
        picture: bell
      - lapis: "Qui invece la voce batte alla fine della parola: metto l'accento."
        show: "Sento un suono.\nLa campana suon<ò>."
        picture: bell
        aloud: La campana suonò.
    practice:
      lapis: "Ora tu. Qui la parola dice dove: tocca «là» con l'accento."
      type: gapDrag
      prompt: Il mio zaino è ___.
      options: [la, là]
      answer: là
      explanation: «Là» dice dove è lo zaino e vuole l'accento.
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-accented
      picture: cityscape
      prompt: Ecco la città.
      say: Ecco la città.
      options: [Ecco, la, città]
      answer: città
      hint: look-for-mark
      wrongHints: { Ecco: no-mark }
      clue: In «ecco» la O finale non ha segni. E le altre parole?
      clueSay: Ec-co. Cit-tà. Quale ha un segno alla fine?
      clueMarks: ['ecc<o>', 'citt<à>', 'l<a>']
      explanation: "«Città» ha l'accento sull'ultima vocale, la A."
    - id: 102
      type: tapWord
      instruction: tap-accented
      picture: hot-beverage
      prompt: Nadia beve un caffè.
      say: Nadia beve un caffè.
      options: [Nadia, beve, un, caffè]
      answer: caffè
      hint: look-for-mark
      wrongHints: { Nadia: no-mark, beve: no-mark }
      clue: In «beve» la E finale non ha segni. E le altre parole?
      clueSay: Caf-fè. Be-ve. Quale ha un segno alla fine?
      clueMarks: ['caff<è>', 'bev<e>', 'Nadi<a>']
      explanation: "«Caffè» ha l'accento sull'ultima vocale, la E."
    - id: 103
      type: choice
      instruction: tap-accented
      prompt: Leggi i giorni.
      options: [lunedì, domenica, sabato]
      answer: lunedì
      hint: look-for-mark
      wrongHints: { sabato: no-mark, domenica: no-mark }
      clue: In «sabato» la O finale non ha segni. E le altre parole?
      clueSay: Sa-ba-to. Lu-ne-dì. Dove vedi un trattino in alto?
      clueMarks: ['sabat<o>', 'luned<ì>', 'domenic<a>']
      explanation: "«Lunedì» ha l'accento sull'ultima vocale, la I."
    - id: 104
      type: sort
      instruction: sort-words
      prompt: C'è l'accento?
      groups: [Con accento, Senza accento]
      options: [mamma, papà, nonno, bebè]
      answer: [papà, bebè]
      hint: look-for-mark
      wrongHints: { mamma: no-mark, nonno: no-mark }
      clue: In «mamma» la A finale non ha segni. E le altre parole?
      clueSay: Mam-ma. Pa-pà. Quale ha un segno alla fine?
      clueMarks: [mamm<a>, pap<à>]
      explanation: "«Papà» e «bebè» hanno l'accento. «Mamma» e «nonno» non ce l'hanno."
    - id: 105
      type: tapWord
      instruction: tap-accented
      picture: panda
      prompt: Il panda mangia il bambù.
      say: Il panda mangia il bambù.
      options: [Il, panda, mangia, il, bambù]
      answer: bambù
      hint: look-for-mark
      wrongHints: { panda: no-mark, mangia: no-mark, il: dot }
      clue: In «panda» la A finale non ha segni. E le altre parole?
      clueSay: Pan-da. Bam-bù. Quale ha un segno alla fine?
      clueMarks: ['pand<a>', 'bamb<ù>', 'mangi<a>']
      explanation: "«Bambù» ha l'accento sull'ultima vocale, la U."
    - id: 106
      type: choice
      instruction: tap-accented
      prompt: Ecco il pranzo.
      options: [riso, ragù, piselli]
      answer: ragù
      hint: look-for-mark
      wrongHints: { riso: no-mark, piselli: dot }
      clue: In «piselli» la I finale ha solo il puntino. E le altre parole?
      clueSay: Ra-gù. Pi-sel-li. Dove vedi un trattino in alto?
      clueMarks: ['rag<ù>', 'pisell<i>', 'ris<o>']
      explanation: "«Ragù» ha l'accento sull'ultima vocale, la U."
    - id: 107
      type: tapWord
      instruction: tap-accented
      picture: baby-chick x3
      prompt: I pulcini sono laggiù.
      say: I pulcini sono laggiù.
      options: [I, pulcini, sono, laggiù]
      answer: laggiù
      hint: look-for-mark
      wrongHints: { pulcini: dot, sono: no-mark }
      clue: In «pulcini» la I finale ha solo il puntino. E le altre parole?
      clueSay: Pul-ci-ni. Lag-giù. Dove vedi un trattino in alto?
      clueMarks: ['pulcin<i>', 'laggi<ù>', 'son<o>']
      explanation: "«Laggiù» ha l'accento sulla U. Sulle I ci sono solo i puntini."
    - id: 108
      type: sort
      instruction: sort-words
      prompt: C'è l'accento?
      groups: [Con accento, Senza accento]
      options: [oggi, giovedì, domani, ieri]
      answer: [giovedì]
      hint: look-for-mark
      wrongHints: { ieri: dot, oggi: dot, domani: dot }
      clue: In «domani» la I finale ha solo il puntino. E le altre parole?
      clueSay: Gio-ve-dì. Do-ma-ni. Dove vedi un trattino in alto?
      clueMarks: ['gioved<ì>', 'doman<i>', 'ogg<i>']
      explanation: "«Giovedì» ha l'accento. In «ieri», «oggi» e «domani» la I ha solo il puntino."
    - id: 109
      type: tapWord
      instruction: tap-accented
      picture: passenger-ship
      prompt: La nave ha un oblò.
      say: La nave ha un oblò.
      options: [La, nave, ha, un, oblò]
      answer: oblò
      hint: look-for-mark
      wrongHints: { nave: no-mark }
      clue: In «nave» la E finale non ha segni. E le altre parole?
      clueSay: Na-ve. O-blò. Quale ha un segno alla fine?
      clueMarks: ['nav<e>', 'obl<ò>', 'L<a>']
      explanation: "«Oblò» ha l'accento sull'ultima O. L'oblò è la finestra rotonda della nave."
    - id: 110
      type: choice
      instruction: tap-accented
      prompt: Leggi i nomi degli animali.
      options: [serpente, elefante, scimpanzé]
      answer: scimpanzé
      hint: look-for-mark
      wrongHints: { elefante: no-mark, serpente: no-mark }
      clue: In «serpente» la E finale non ha segni. E le altre parole?
      clueSay: Scim-pan-zé. Ser-pen-te. Quale ha un segno alla fine?
      clueMarks: ['scimpanz<é>', 'serpent<e>', 'elefant<e>']
      explanation: "«Scimpanzé» ha l'accento sull'ultima vocale, la E."
    - id: 111
      type: tapWord
      instruction: tap-accented
      prompt: Perché ridi tanto?
      options: [Perché, ridi, tanto]
      answer: Perché
      hint: look-for-mark
      wrongHints: { ridi: dot, tanto: no-mark }
      clue: In «ridi» la I finale ha solo il puntino. E le altre parole?
      clueSay: Per-ché. Ri-di. Dove vedi un trattino in alto?
      clueMarks: ['perch<é>', 'rid<i>', 'tant<o>']
      explanation: "«Perché» ha l'accento sull'ultima vocale, la E."
    - id: 112
      type: sort
      instruction: sort-words
      prompt: C'è l'accento?
      groups: [Con accento, Senza accento]
      options: [allegria, felicità, bontà, verità]
      answer: [felicità, bontà, verità]
      hint: look-for-mark
      wrongHints: { allegria: no-mark }
      clue: In «allegria» la A finale non ha segni. E le altre parole?
      clueSay: Al-le-gri-a. Bon-tà. Quale ha un segno alla fine?
      clueMarks: [allegri<a>, bont<à>]
      explanation: "«Felicità», «bontà» e «verità» hanno l'accento sulla A. «Allegria» non ce l'ha."
    - id: 113
      type: tapWord
      instruction: tap-accented
      picture: bird
      prompt: Il colibrì vola sui fiori.
      say: Il colibrì vola sui fiori.
      options: [Il, colibrì, vola, sui, fiori]
      answer: colibrì
      hint: look-for-mark
      wrongHints: { fiori: dot, vola: no-mark, sui: dot }
      clue: In «fiori» la I finale ha solo il puntino. E le altre parole?
      clueSay: Co-li-brì. Fio-ri. Dove vedi un trattino in alto?
      clueMarks: ['colibr<ì>', 'fior<i>', 'vol<a>']
      explanation: «Colibrì» ha l'accento sull'ultima vocale, la I.
    - id: 114
      type: tapWord
      instruction: tap-accented
      picture: potato
      prompt: Mangio il purè di patate.
      say: Mangio il purè di patate.
      options: [Mangio, il, purè, di, patate]
      answer: purè
      hint: look-for-mark
      wrongHints: { patate: no-mark, di: dot, il: dot }
      clue: In «patate» la E finale non ha segni. E le altre parole?
      clueSay: Pa-ta-te. Pu-rè. Quale ha un segno alla fine?
      clueMarks: ['patat<e>', 'pur<è>', 'Mangi<o>']
      explanation: «Purè» ha l'accento sull'ultima vocale, la E.
    - id: 115
      type: tapWord
      instruction: tap-accented
      picture: fire
      prompt: Accendiamo un falò sulla spiaggia.
      say: Accendiamo un falò sulla spiaggia.
      options: [Accendiamo, un, falò, sulla, spiaggia]
      answer: falò
      hint: look-for-mark
      wrongHints: { spiaggia: no-mark, sulla: no-mark }
      clue: In «sulla» la A finale non ha segni. E le altre parole?
      clueSay: Fa-lò. Sul-la. Quale ha un segno alla fine?
      clueMarks: ['fal<ò>', 'sull<a>', 'Accendiam<o>']
      explanation: «Falò» ha l'accento sull'ultima vocale, la O.
    - id: 116
      type: tapWord
      instruction: tap-accented
      picture: couch-and-lamp
      prompt: Il gatto dorme sul sofà.
      say: Il gatto dorme sul sofà.
      options: [Il, gatto, dorme, sul, sofà]
      answer: sofà
      hint: look-for-mark
      wrongHints: { gatto: no-mark, dorme: no-mark }
      clue: In «gatto» la O finale non ha segni. E le altre parole?
      clueSay: Gat-to. So-fà. Quale ha un segno alla fine?
      clueMarks: ['gatt<o>', 'sof<à>', 'dorm<e>']
      explanation: «Sofà» ha l'accento sull'ultima vocale, la A.
    - id: 117
      type: sort
      instruction: sort-words
      prompt: C'è l'accento?
      groups: [Con accento, Senza accento]
      options: [così, vasi, martedì, verdi]
      answer: [così, martedì]
      hint: look-for-mark
      wrongHints: { vasi: dot, verdi: dot }
      clue: In «vasi» la I finale ha solo il puntino. E le altre parole?
      clueSay: Va-si. Co-sì. Dove vedi un trattino in alto?
      clueMarks: [vas<i>, cos<ì>]
      explanation: «Così» e «martedì» hanno l'accento. In «vasi» e «verdi» la I ha solo il puntino.
    - id: 118
      type: sort
      instruction: sort-words
      prompt: C'è l'accento?
      groups: [Con accento, Senza accento]
      options: [comò, tavolo, letto, divano]
      answer: [comò]
      hint: look-for-mark
      wrongHints: { tavolo: no-mark, letto: no-mark, divano: no-mark }
      clue: In «tavolo» la O finale non ha segni. E le altre parole?
      clueSay: Co-mò. Ta-vo-lo. Quale ha un segno alla fine?
      clueMarks: ['com<ò>', 'tavol<o>', 'divan<o>']
      explanation: «Comò» ha l'accento sulla O. «Tavolo», «letto» e «divano» non ce l'hanno.
    - id: 119
      type: sort
      instruction: sort-words
      prompt: C'è l'accento?
      groups: [Con accento, Senza accento]
      options: [lassù, sopra, quaggiù, là]
      answer: [lassù, quaggiù, là]
      hint: look-for-mark
      wrongHints: { sopra: no-mark }
      clue: In «sopra» la A finale non ha segni. E le altre parole?
      clueSay: So-pra. Las-sù. Quale ha un segno alla fine?
      clueMarks: [sopr<a>, lass<ù>]
      explanation: «Lassù», «quaggiù» e «là» hanno l'accento. «Sopra» non ce l'ha.
    - id: 120
      type: choice
      instruction: tap-accented
      prompt: Ecco tre dolci.
      options: [torta, tiramisù, biscotti]
      answer: tiramisù
      hint: look-for-mark
      wrongHints: { torta: no-mark, biscotti: dot }
      clue: In «biscotti» la I finale ha solo il puntino. E le altre parole?
      clueSay: Bi-scot-ti. Ti-ra-mi-sù. Dove vedi un trattino in alto?
      clueMarks: ['biscott<i>', 'tiramis<ù>', 'tort<a>']
      explanation: «Tiramisù» ha l'accento sull'ultima vocale, la U.
    - id: 121
      type: choice
      instruction: tap-accented
      prompt: Leggi i nomi dei bambini.
      options: [Nicolò, Matteo, Giovanni]
      answer: Nicolò
      hint: look-for-mark
      wrongHints: { Matteo: no-mark, Giovanni: dot }
      clue: In «Matteo» la O finale non ha segni. E le altre parole?
      clueSay: Ni-co-lò. Mat-te-o. Quale ha un segno alla fine?
      clueMarks: ['Nicol<ò>', 'Matte<o>', 'Giovann<i>']
      explanation: «Nicolò» ha l'accento sull'ultima vocale, la O.
    - id: 122
      type: syllable
      instruction: order-syllables
      picture: calendar
      prompt: venerdì
      say: Venerdì.
      options: [ner, di, ve, dì]
      answer: [ve, ner, dì]
      silentOptions: yes
      hint: copy-mark
      clue: "Guarda l'ultima I: ha un puntino o un trattino?"
      clueSay: "Ve-ner-dì. Guarda l'ultima I: ha un puntino o un trattino?"
      clueMarks: [venerd<ì>]
      explanation: «Venerdì» ha l'accento sull'ultima vocale, la I.
    - id: 123
      type: syllable
      instruction: order-syllables
      prompt: libertà
      say: Libertà.
      options: [tà, li, ta, ber]
      answer: [li, ber, tà]
      silentOptions: yes
      hint: copy-mark
      clue: "Guarda l'ultima A: c'è un segno sopra?"
      clueSay: "Li-ber-tà. Guarda l'ultima A: c'è un segno sopra?"
      clueMarks: [libert<à>]
      explanation: «Libertà» ha l'accento sull'ultima vocale, la A.
    - id: 124
      type: syllable
      instruction: order-syllables
      picture: kangaroo
      prompt: canguro
      say: Canguro.
      options: [rò, gu, can, ro]
      answer: [can, gu, ro]
      silentOptions: yes
      hint: copy-mark
      clue: "Guarda l'ultima O: c'è un segno sopra?"
      clueSay: "Can-gu-ro. Guarda l'ultima O: c'è un segno sopra?"
      clueMarks: [cangur<o>]
      explanation: "In «canguro» l'ultima vocale non ha segni: non c'è l'accento."
  2:
    - id: 201
      type: tapWord
      instruction: tap-missing-accent
      prompt: Martedi vado in piscina.
      say: Martedì vado in piscina.
      options: [Martedi, vado, in, piscina]
      answer: Martedi
      misspelt: [Martedi]
      hint: stress-which
      wrongHints: { vado: stress-earlier, piscina: stress-earlier, in: short-word }
      clue: In «piscina» la voce batte in mezzo. E nelle altre?
      clueSay: 'Pisciiina: la voce batte in mezzo. E qui? Martedì. Vado.'
      clueMarks: [Martedi, vado]
      explanation: "In «martedì» la voce batte sull'ultima vocale: serve l'accento."
    - id: 202
      type: gapDrag
      instruction: gap-letter
      prompt: Dico sempre la verit___.
      say: Dico sempre la verità.
      options: [a, à]
      answer: à
      silentOptions: yes
      hint: stress
      wrongHints: { a: stress-last }
      clue: La voce batte come in «matita» o come in «papà»?
      clueSay: Ve-ri-tà. Verità. La voce batte come in matita o come in papà?
      clueMarks: [verit___]
      explanation: "In «verità» la voce batte sull'ultima vocale: serve l'accento."
    - id: 203
      type: tapWord
      instruction: tap-missing-accent
      picture: locomotive
      prompt: Il treno non parte piu.
      say: Il treno non parte più.
      options: [Il, treno, non, parte, piu]
      answer: piu
      misspelt: [piu]
      hint: one-syllable
      wrongHints: { treno: stress-earlier, parte: stress-earlier, Il: short-word, non: short-word }
      clue: In «treno» la voce batte all'inizio. E nelle altre?
      clueSay: "Treeeno: la voce batte all'inizio. E qui? Parte. Più."
      clueMarks: [parte, piu]
      explanation: "«Più» ha due vocali e la voce batte sull'ultima: serve l'accento."
    - id: 204
      type: gapDrag
      instruction: gap-letter
      picture: potato
      prompt: Sbuccio una patat___.
      say: Sbuccio una patata.
      options: [à, a]
      answer: a
      silentOptions: yes
      hint: stress
      wrongHints: { à: stress-earlier }
      clue: La voce batte come in «gelato» o come in «bontà»?
      clueSay: Pa-ta-ta. Patata. La voce batte come in gelato o come in bontà?
      clueMarks: [patat___]
      explanation: "In «patata» la voce batte nel mezzo: l'accento non si scrive."
    - id: 205
      type: choice
      instruction: tap-missing-accent
      prompt: Ascolta le tre parole.
      say: 'Ascolta le tre parole: fetta, città, frutta.'
      options: [fetta, frutta, citta]
      answer: citta
      misspelt: [citta]
      hint: stress-which
      wrongHints: { fetta: stress-earlier, frutta: stress-earlier }
      clue: In «fetta» la voce batte all'inizio. E nelle altre?
      clueSay: "Feeetta: la voce batte all'inizio. E qui? Frutta. Città."
      clueMarks: [frutta, citta]
      explanation: In «città» la voce batte sull'ultima vocale e serve l'accento. In «frutta» batte prima.
    - id: 206
      type: tapWord
      instruction: tap-missing-accent
      prompt: Abbiamo gia finito tutto.
      say: Abbiamo già finito tutto.
      options: [Abbiamo, gia, finito, tutto]
      answer: gia
      misspelt: [gia]
      hint: one-syllable
      wrongHints: { Abbiamo: stress-earlier, finito: stress-earlier, tutto: stress-earlier }
      clue: In «finito» la voce batte in mezzo. E nelle altre?
      clueSay: 'Finiiito: la voce batte in mezzo. E qui? Già. Tutto.'
      clueMarks: [gia, tutto]
      explanation: "«Già» ha due vocali e la voce batte sull'ultima: serve l'accento."
    - id: 207
      type: gapDrag
      instruction: gap-letter
      prompt: La festa è venerd___.
      say: La festa è venerdì.
      options: [i, ì]
      answer: ì
      silentOptions: yes
      hint: stress
      wrongHints: { i: stress-last }
      clue: La voce batte come in «verdi» o come in «così»?
      clueSay: Ve-ner-dì. Venerdì. La voce batte come in verdi o come in così?
      clueMarks: [venerd___]
      explanation: "In «venerdì» la voce batte sull'ultima vocale: serve l'accento."
    - id: 208
      type: tapWord
      instruction: tap-missing-accent
      prompt: Oggi arriva una bella novita.
      say: Oggi arriva una bella novità.
      options: [Oggi, arriva, una, bella, novita]
      answer: novita
      misspelt: [novita]
      hint: stress-which
      wrongHints: { Oggi: stress-earlier, arriva: stress-earlier, bella: stress-earlier, una: stress-earlier }
      clue: In «arriva» la voce batte in mezzo. E nelle altre?
      clueSay: 'Arriiiva: la voce batte in mezzo. E qui? Bella. Novità.'
      clueMarks: [bella, novita]
      explanation: "In «novità» la voce batte sull'ultima vocale: serve l'accento."
    - id: 209
      type: choice
      instruction: tap-missing-accent
      prompt: Ascolta bene queste parole.
      say: 'Ascolta bene queste parole: barche, mucche, perché.'
      options: [perche, mucche, barche]
      answer: perche
      misspelt: [perche]
      hint: stress-which
      wrongHints: { barche: stress-earlier, mucche: stress-earlier }
      clue: In «mucche» la voce batte all'inizio. E nelle altre?
      clueSay: "Muuucche: la voce batte all'inizio. E qui? Perché. Barche."
      clueMarks: [perche, barche]
      explanation: "In «perché» la voce batte sull'ultima vocale: serve l'accento."
    - id: 210
      type: gapDrag
      instruction: gap-letter
      prompt: Nello stagno nuota un pesc___.
      say: Nello stagno nuota un pesce.
      options: [è, e]
      answer: e
      silentOptions: yes
      hint: stress
      wrongHints: { è: stress-earlier }
      clue: La voce batte come in «pane» o come in «caffè»?
      clueSay: Pe-sce. Pesce. La voce batte come in pane o come in caffè?
      clueMarks: [pesc___]
      explanation: "In «pesce» la voce batte all'inizio: l'accento non si scrive."
    - id: 211
      type: tapWord
      instruction: tap-missing-accent
      picture: balloon
      prompt: Il palloncino vola lassu.
      say: Il palloncino vola lassù.
      options: [Il, palloncino, vola, lassu]
      answer: lassu
      misspelt: [lassu]
      hint: stress-which
      wrongHints: { palloncino: stress-earlier, vola: stress-earlier, Il: short-word }
      clue: In «vola» la voce batte all'inizio. E nelle altre?
      clueSay: "Vooola: la voce batte all'inizio. E qui? Palloncino. Lassù."
      clueMarks: [palloncino, lassu]
      explanation: "In «lassù» la voce batte sull'ultima vocale: serve l'accento."
    - id: 212
      type: choice
      instruction: tap-missing-accent
      prompt: Leggi e ascolta le parole.
      say: 'Leggi e ascolta le parole: velocità, partita, salita.'
      options: [velocita, partita, salita]
      answer: velocita
      misspelt: [velocita]
      hint: stress-which
      wrongHints: { partita: stress-earlier, salita: stress-earlier }
      clue: In «salita» la voce batte in mezzo. E nelle altre?
      clueSay: 'Saliiita: la voce batte in mezzo. E qui? Velocità. Partita.'
      clueMarks: [velocita, partita]
      explanation: "In «velocità» la voce batte sull'ultima vocale: serve l'accento."
    - id: 213
      type: gapDrag
      instruction: gap-endings
      prompt: Luned___ torno a scuol___.
      say: Lunedì torno a scuola.
      options: [a, ì, à, i]
      answer: [ì, a]
      silentOptions: yes
      hint: stress-both
      wrongHints: { à: stress-earlier, i: stress-last }
      clue: 'Le parole fanno rima con «così» e «aiuola». Dove batte la voce?'
      clueSay: 'Lunedì fa rima con così. Scuola fa rima con aiuola. Dove batte la voce?'
      clueMarks: [Luned___, scuol___]
      explanation: "In «lunedì» la voce batte alla fine: serve l'accento. In «scuola» batte prima."
    - id: 214
      type: gapDrag
      instruction: gap-endings
      prompt: La nonn___ beve il caff___.
      say: La nonna beve il caffè.
      options: [è, à, e, a]
      answer: [a, è]
      silentOptions: yes
      hint: stress-both
      wrongHints: { à: stress-earlier, e: stress-last }
      clue: 'Le parole fanno rima con «gonna» e «purè». Dove batte la voce?'
      clueSay: 'Nonna fa rima con gonna. Caffè fa rima con purè. Dove batte la voce?'
      clueMarks: [nonn___, caff___]
      explanation: "In «caffè» la voce batte alla fine: serve l'accento. In «nonna» batte prima."
    - id: 215
      type: gapDrag
      instruction: gap-endings
      prompt: Il pand___ cerca il bamb___.
      say: Il panda cerca il bambù.
      options: [u, a, ù, à]
      answer: [a, ù]
      silentOptions: yes
      hint: stress-both
      wrongHints: { u: stress-last, à: stress-earlier }
      clue: 'Le parole fanno rima con «banda» e «ragù». Dove batte la voce?'
      clueSay: 'Panda fa rima con banda. Bambù fa rima con ragù. Dove batte la voce?'
      clueMarks: [pand___, bamb___]
      explanation: "In «bambù» la voce batte alla fine: serve l'accento. In «panda» batte prima."
    - id: 216
      type: gapDrag
      instruction: gap-endings
      prompt: Gioved___ vado in citt___.
      say: Giovedì vado in città.
      options: [à, i, a, ì]
      answer: [ì, à]
      silentOptions: yes
      hint: stress-both
      wrongHints: { i: stress-last, a: stress-last }
      clue: 'Le parole fanno rima con «così» e «bontà». Dove batte la voce?'
      clueSay: 'Giovedì fa rima con così. Città fa rima con bontà. Dove batte la voce?'
      clueMarks: [Gioved___, citt___]
      explanation: 'In «giovedì» e in «città» la voce batte alla fine: servono due accenti.'
    - id: 217
      type: gapDrag
      instruction: gap-endings
      prompt: Il gatt___ beve il latt___.
      say: Il gatto beve il latte.
      options: [ò, e, o, è]
      answer: [o, e]
      silentOptions: yes
      hint: stress-both
      wrongHints: { ò: stress-earlier, è: stress-earlier }
      clue: 'Le parole fanno rima con «piatto» e «fatte». Dove batte la voce?'
      clueSay: 'Gatto fa rima con piatto. Latte fa rima con fatte. Dove batte la voce?'
      clueMarks: [gatt___, latt___]
      explanation: "In «gatto» e in «latte» la voce batte all'inizio: niente accento."
    - id: 218
      type: gapDrag
      instruction: gap-endings
      prompt: Il beb___ dorme nel lettin___.
      say: Il bebè dorme nel lettino.
      options: [o, e, ò, è]
      answer: [è, o]
      silentOptions: yes
      hint: stress-both
      wrongHints: { e: stress-last, ò: stress-earlier }
      clue: 'Le parole fanno rima con «caffè» e «cuscino». Dove batte la voce?'
      clueSay: 'Bebè fa rima con caffè. Lettino fa rima con cuscino. Dove batte la voce?'
      clueMarks: [beb___, lettin___]
      explanation: "In «bebè» la voce batte alla fine: serve l'accento. In «lettino» batte prima."
    - id: 219
      type: syllable
      instruction: order-syllables
      picture: grinning-face
      prompt: Salto per la ___!
      say: Salto per la felicità!
      options: [ci, ta, fe, tà, li]
      answer: [fe, li, ci, tà]
      silentOptions: yes
      hint: stress
      wrongHints: { ta: stress-last }
      clue: La voce batte come in «salita» o come in «metà»?
      clueSay: Fe-li-ci-tà. Felicità. La voce batte come in salita o come in metà?
      explanation: "In «felicità» la voce batte sull'ultima vocale: serve l'accento."
    - id: 220
      type: syllable
      instruction: order-syllables
      picture: pencil
      prompt: Tempero la ___.
      say: Tempero la matita.
      options: [tà, ti, ma, ta]
      answer: [ma, ti, ta]
      silentOptions: yes
      hint: stress
      wrongHints: { tà: stress-earlier }
      clue: La voce batte come in «partita» o come in «novità»?
      clueSay: Ma-ti-ta. Matita. La voce batte come in partita o come in novità?
      explanation: "In «matita» la voce batte prima della fine: l'accento non si scrive."
    - id: 221
      type: syllable
      instruction: order-syllables
      picture: monkey
      prompt: Lo ___ sale sul ramo.
      say: Lo scimpanzé sale sul ramo.
      options: [ze, pan, zé, scim]
      answer: [scim, pan, zé]
      silentOptions: yes
      hint: stress
      wrongHints: { ze: stress-last }
      clue: La voce batte come in «stanze» o come in «perché»?
      clueSay: Scim-pan-zé. Scimpanzé. La voce batte come in stanze o come in perché?
      explanation: "In «scimpanzé» la voce batte sull'ultima vocale: serve l'accento."
    - id: 222
      type: syllable
      instruction: order-syllables
      picture: lemon
      prompt: Sbuccio un ___.
      say: Sbuccio un limone.
      options: [nè, li, ne, mo]
      answer: [li, mo, ne]
      silentOptions: yes
      hint: stress
      wrongHints: { nè: stress-earlier }
      clue: La voce batte come in «sapone» o come in «purè»?
      clueSay: Li-mo-ne. Limone. La voce batte come in sapone o come in purè?
      explanation: "In «limone» la voce batte prima della fine: l'accento non si scrive."
    - id: 223
      type: tapWord
      instruction: tap-missing-accent
      prompt: Oggi Sara non puo uscire.
      say: Oggi Sara non può uscire.
      options: [Oggi, Sara, non, puo, uscire]
      answer: puo
      misspelt: [puo]
      hint: one-syllable
      wrongHints: { Oggi: stress-earlier, uscire: stress-earlier, non: short-word, Sara: stress-earlier }
      clue: In «uscire» la voce batte in mezzo. E nelle altre?
      clueSay: 'Usciiire: la voce batte in mezzo. E qui? Oggi. Può.'
      clueMarks: [Oggi, puo]
      explanation: "«Può» ha due vocali e la voce batte sull'ultima: serve l'accento."
    - id: 224
      type: tapWord
      instruction: tap-missing-accent
      prompt: Mercoledi andiamo al museo.
      say: Mercoledì andiamo al museo.
      options: [Mercoledi, andiamo, al, museo]
      answer: Mercoledi
      misspelt: [Mercoledi]
      hint: stress-which
      wrongHints: { andiamo: stress-earlier, museo: stress-earlier, al: short-word }
      clue: In «museo» la voce batte in mezzo. E nelle altre?
      clueSay: 'Museeeo: la voce batte in mezzo. E qui? Mercoledì. Andiamo.'
      clueMarks: [Mercoledi, andiamo]
      explanation: "In «mercoledì» la voce batte sull'ultima vocale: serve l'accento."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Piove, ___ esco lo stesso.
      options: [però, pero]
      answer: però
      hint: try-each
      wrongHints: { pero: read-plain }
      clue: Qui vuol dire «ma». Dove batte la voce?
      clueSay: "Qui vuol dire «ma». Di' tu la parola: dove batte la voce?"
      clueMarks: [Piove, lo stesso]
      explanation: "«Però» con l'accento vuol dire «ma». Il pero è un albero."
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: In bici metto il ___.
      options: [cascò, casco]
      answer: casco
      hint: try-each
      wrongHints: { cascò: read-accented }
      clue: Protegge la testa. Dove batte la voce?
      clueSay: "Protegge la testa. Di' tu la parola: dove batte la voce?"
      clueMarks: [In bici]
      explanation: Il casco protegge la testa e non ha l'accento. «Cascò» vuol dire «cadde».
    - id: 303
      type: choice
      instruction: choose-word
      prompt: Ti regalo ___ del mio panino.
      options: [metà, meta]
      answer: metà
      hint: try-each
      wrongHints: { meta: read-plain }
      clue: È una di due parti uguali. Dove batte la voce?
      clueSay: "È una di due parti uguali. Di' tu la parola: dove batte la voce?"
      clueMarks: [del mio panino]
      explanation: La metà è una di due parti uguali e ha l'accento. La meta è il punto di arrivo.
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Il ___ guida le navi.
      options: [faro, farò]
      answer: faro
      hint: try-each
      wrongHints: { farò: read-accented }
      clue: È una torre con la luce. Dove batte la voce?
      clueSay: "È una torre con la luce. Di' tu la parola: dove batte la voce?"
      clueMarks: [le navi]
      explanation: Il faro fa luce sul mare e non ha l'accento. «Farò» è un verbo.
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: teacup-without-handle
      prompt: Bevo una tazza di ___.
      say: Bevo una tazza di tè.
      options: [tè, te]
      answer: tè
      hint: drink
      clue: 'Sta in una tazza e si beve. Può essere una persona?'
      clueMarks: [Bevo, tazza]
      explanation: Il tè che si beve ha l'accento. «Te» senza accento si usa in «gioco con te».
    - id: 306
      type: choice
      instruction: choose-word
      prompt: Sul ___ crescono le pere.
      options: [pero, però]
      answer: pero
      hint: try-each
      wrongHints: { però: read-accented }
      clue: Qui è un albero. Dove batte la voce?
      clueSay: "Qui è un albero. Di' tu la parola: dove batte la voce?"
      clueMarks: [le pere]
      explanation: Il pero è l'albero delle pere e non ha l'accento. «Però» vuol dire «ma».
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: Domani io ___ un disegno.
      options: [farò, faro]
      answer: farò
      hint: try-each
      wrongHints: { faro: read-plain }
      clue: È un'azione di domani. Dove batte la voce?
      clueSay: "È un'azione di domani. Di' tu la parola: dove batte la voce?"
      clueMarks: [Domani io]
      explanation: "«Farò» è un verbo al futuro e ha l'accento. Il faro fa luce sul mare."
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: Luca ___ lava le mani.
      options: [sì, si]
      answer: si
      hint: reply
      clue: 'Luca è al lavandino. Sta rispondendo a una domanda?'
      clueMarks: [lava le mani]
      explanation: In «si lava» non c'è l'accento. «Sì» con l'accento è il contrario di «no».
    - id: 309
      type: choice
      instruction: choose-word
      prompt: La maestra mi ___ un foglio.
      options: [dà, da]
      answer: dà
      hint: giving
      clue: '«La maestra mi regala un foglio»: serve un verbo?'
      clueMarks: [La maestra, un foglio]
      explanation: "«Dà» con l'accento è il verbo dare. «Da» senza accento si usa in «vado da Leo»."
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: La nave entra nel ___.
      options: [portò, porto]
      answer: porto
      hint: try-each
      wrongHints: { portò: read-accented }
      clue: È il posto delle navi. Dove batte la voce?
      clueSay: "È il posto delle navi. Di' tu la parola: dove batte la voce?"
      clueMarks: [La nave]
      explanation: Il porto è il posto delle navi e non ha l'accento. «Portò» è un verbo.
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Vieni al parco? ___, arrivo!
      options: [Sì, Si]
      answer: Sì
      hint: reply
      clue: Prova «Certo, arrivo!». È una risposta alla domanda?
      clueMarks: [arrivo]
      explanation: "«Sì» è il contrario di «no» e vuole l'accento."
    - id: 312
      type: gapDrag
      instruction: gap-words
      prompt: Metti ___ sedia ___ in fondo.
      options: [la, là]
      answer: [la, là]
      hint: place
      clue: Prova «laggiù» nei due spazi. In quale ha senso?
      clueMarks: [sedia, in fondo]
      explanation: "«La» senza accento è l'articolo di «sedia». «Là» con l'accento dice dove."
    - id: 313
      type: gapDrag
      instruction: gap-words
      prompt: Ugo ___ versa il ___ caldo.
      options: [te, si, tè, sì]
      answer: [si, tè]
      hint: meaning
      wrongHints: { te: drink, sì: reply }
      clue: Ugo dice il contrario di «no»? E quello che versa è una bevanda?
      clueMarks: [versa, caldo]
      explanation: "Qui «si» non è il contrario di «no»: niente accento. Il tè che si beve ha l'accento."
    - id: 314
      type: gapDrag
      instruction: gap-words
      prompt: Esco ___ casa insieme a ___.
      options: [tè, da, te, dà]
      answer: [da, te]
      hint: meaning
      wrongHints: { tè: drink, dà: giving }
      clue: C'è il verbo dare? Esco con una persona o una bevanda?
      clueMarks: [Esco, insieme a]
      explanation: '«Da casa» dice da dove esco e «te» indica una persona. Non servono accenti.'
    - id: 315
      type: gapDrag
      instruction: gap-words
      prompt: Mio ___ mi ___ la mano.
      options: [da, papà, dà, papa]
      answer: [papà, dà]
      hint: meaning
      wrongHints: { da: giving, papa: read-plain }
      clue: 'La prima parola vuol dire «padre». Dopo «mi» serve il verbo dare?'
      clueMarks: [Mio, la mano]
      explanation: In «papà» la voce batte alla fine. «Dà» è il verbo dare e vuole l'accento.
    - id: 316
      type: gapDrag
      instruction: gap-words
      prompt: 'Guarda ___ in fondo: un ___!'
      options: [farò, là, faro, la]
      answer: [là, faro]
      hint: meaning
      wrongHints: { farò: read-accented, la: place }
      clue: 'Prova «guarda laggiù». Poi: dopo «un» va un nome o un verbo?'
      clueMarks: [in fondo, un]
      explanation: «Là» dice dove e ha l'accento. Il faro fa luce sul mare e non ce l'ha.
    - id: 317
      type: gapDrag
      instruction: gap-words
      prompt: Il ___ è bello, ___ stringe.
      options: [cascò, pero, casco, però]
      answer: [casco, però]
      hint: try-each
      wrongHints: { cascò: read-accented, pero: read-plain }
      clue: Dopo «il» va un nome o un verbo? Poi prova «ma stringe».
      clueMarks: [bello, stringe]
      explanation: Il casco protegge la testa e non ha l'accento. «Però» vuol dire «ma» e ce l'ha.
    - id: 318
      type: gapDrag
      instruction: gap-words
      prompt: 'Rispondo ___ e apro ___ porta.'
      options: [la, si, là, sì]
      answer: [sì, la]
      hint: meaning
      wrongHints: { si: reply, là: place }
      clue: In quale spazio va il contrario di «no»? In quale va un articolo?
      clueMarks: [Rispondo, porta]
      explanation: «Sì» è il contrario di «no» e ha l'accento. «La» è un articolo e non ce l'ha.
    - id: 319
      type: gapDrag
      instruction: gap-words
      prompt: Io ___ un regalo a ___.
      options: [tè, faro, te, farò]
      answer: [farò, te]
      hint: meaning
      wrongHints: { tè: drink, faro: read-plain }
      clue: 'Dopo «io» va un nome o un verbo? Poi: chi riceve il regalo?'
      clueMarks: [Io, a]
      explanation: "«Farò» è un verbo al futuro e ha l'accento. «Te» indica una persona e non ha l'accento."
    - id: 320
      type: syllable
      instruction: order-syllables
      picture: red-apple
      prompt: Taglio la mela a ___.
      say: Taglio la mela a metà.
      options: [ta, me, tà]
      answer: [me, tà]
      silentOptions: yes
      hint: stress
      wrongHints: { ta: stress-last }
      clue: Faccio due parti uguali. Dove batte la voce?
      clueSay: Faccio due parti uguali. Metà. Dove batte la voce?
      clueMarks: [Taglio]
      explanation: "In «metà» la voce batte alla fine: serve l'accento. La meta è il punto di arrivo."
    - id: 321
      type: syllable
      instruction: order-syllables
      picture: kangaroo
      prompt: Il canguro fa un ___.
      say: Il canguro fa un salto.
      options: [tò, sal, to]
      answer: [sal, to]
      silentOptions: yes
      hint: stress
      wrongHints: { tò: stress-earlier }
      clue: È un balzo. Dove batte la voce?
      clueSay: È un balzo. Salto. Dove batte la voce?
      clueMarks: [canguro]
      explanation: "In «salto» la voce batte all'inizio: niente accento. «Saltò» è un verbo al passato."
    - id: 322
      type: syllable
      instruction: order-syllables
      picture: wrapped-gift
      prompt: Apro il mio ___.
      say: Apro il mio regalo.
      options: [lo, re, lò, ga]
      answer: [re, ga, lo]
      silentOptions: yes
      hint: stress
      wrongHints: { lò: stress-earlier }
      clue: È un dono. Dove batte la voce?
      clueSay: È un dono. Regalo. Dove batte la voce?
      clueMarks: [Apro]
      explanation: 'In «regalo» la voce batte in mezzo: niente accento. «Regalò» è un verbo al passato.'
    - id: 323
      type: syllable
      instruction: order-syllables
      picture: locomotive
      prompt: Quel giorno il treno ___ tardi.
      say: Quel giorno il treno arrivò tardi.
      options: [vo, ri, vò, ar]
      answer: [ar, ri, vò]
      silentOptions: yes
      hint: stress
      wrongHints: { vo: stress-last }
      clue: È un'azione del passato. Dove batte la voce?
      clueSay: È un'azione del passato. Arrivò. Dove batte la voce?
      clueMarks: [Quel giorno]
      explanation: "In «arrivò» la voce batte alla fine: serve l'accento. «Arrivo» si dice con «io»."
    - id: 324
      type: syllable
      instruction: order-syllables
      picture: socks
      prompt: Le calze sono nel ___.
      say: Le calze sono nel comò.
      options: [mò, mo, co]
      answer: [co, mò]
      silentOptions: yes
      hint: stress
      wrongHints: { mo: stress-last }
      clue: È un mobile con i cassetti. Dove batte la voce?
      clueSay: È un mobile con i cassetti. Comò. Dove batte la voce?
      clueMarks: [calze]
      explanation: "In «comò» la voce batte alla fine: serve l'accento. Como è una città."
