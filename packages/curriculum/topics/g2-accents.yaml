title: L'accento
order: 9
picture: hot-beverage
rule: In alcune parole la voce batte più forte sull'ultima vocale. Su quella vocale si scrive l'accento. A volte l'accento cambia il significato della parola.
example: Città, caffè, lunedì. Il pero è un albero, «però» vuol dire «ma».
instructions:
  tap-accented: Tocca la parola con l'accento.
  tap-missing-accent: Tocca la parola a cui manca l'accento.
hints:
  look-for-mark: Guarda l'ultima vocale di ogni parola. L'accento è un piccolo segno lì sopra.
  no-mark: Sull'ultima vocale di questa parola non c'è l'accento.
  dot: Il puntino sulla I non è un accento. L'accento è un trattino inclinato.
  stress: Di' la parola lentamente. Se la voce batte alla fine, come in «Perù», va l'accento.
  stress-earlier: In questa parola la voce non batte sull'ultima vocale. Batte prima, come in «casa».
  stress-last: Ascolta la fine della parola. La voce batte lì, come in «Perù»?
  meaning: L'accento cambia il significato. Pensa a che cosa vuol dire ogni parola nella frase.
  other-word: Questa parola esiste, ma ha un altro significato. Guarda se ha l'accento.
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
      explanation: "«Caffè» ha l'accento sull'ultima vocale, la E."
    - id: 103
      type: choice
      instruction: tap-accented
      prompt: Leggi i giorni.
      options: [lunedì, domenica, sabato]
      answer: lunedì
      hint: look-for-mark
      wrongHints: { sabato: no-mark, domenica: no-mark }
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
      wrongHints: { panda: no-mark, mangia: no-mark }
      explanation: "«Bambù» ha l'accento sull'ultima vocale, la U."
    - id: 106
      type: choice
      instruction: tap-accented
      prompt: Ecco il pranzo.
      options: [riso, ragù, piselli]
      answer: ragù
      hint: look-for-mark
      wrongHints: { riso: no-mark, piselli: dot }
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
      explanation: "«Oblò» ha l'accento sull'ultima O. L'oblò è la finestra rotonda della nave."
    - id: 110
      type: choice
      instruction: tap-accented
      prompt: Leggi i nomi degli animali.
      options: [serpente, elefante, scimpanzé]
      answer: scimpanzé
      hint: look-for-mark
      wrongHints: { elefante: no-mark, serpente: no-mark }
      explanation: "«Scimpanzé» ha l'accento sull'ultima vocale, la E."
    - id: 111
      type: tapWord
      instruction: tap-accented
      prompt: Perché ridi tanto?
      options: [Perché, ridi, tanto]
      answer: Perché
      hint: look-for-mark
      wrongHints: { ridi: dot, tanto: no-mark }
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
      explanation: "«Felicità», «bontà» e «verità» hanno l'accento sulla A. «Allegria» non ce l'ha."
  2:
    - id: 201
      type: tapWord
      instruction: tap-missing-accent
      prompt: Martedi vado in piscina.
      say: Martedì vado in piscina.
      options: [Martedi, vado, in, piscina]
      answer: Martedi
      misspelt: [Martedi]
      hint: stress
      wrongHints: { vado: stress-earlier, piscina: stress-earlier }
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
      hint: stress
      wrongHints: { treno: stress-earlier, parte: stress-earlier }
      explanation: "Il treno non parte più. In «più» la voce batte sulla U: serve l'accento."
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
      explanation: "In «patata» la voce batte nel mezzo: l'accento non si scrive."
    - id: 205
      type: choice
      instruction: tap-missing-accent
      prompt: Ascolta le tre parole.
      say: 'Ascolta le tre parole: fetta, città, frutta.'
      options: [fetta, frutta, citta]
      answer: citta
      misspelt: [citta]
      hint: stress
      wrongHints: { fetta: stress-earlier, frutta: stress-earlier }
      explanation: In «città» la voce batte sull'ultima vocale e serve l'accento. In «frutta» batte prima.
    - id: 206
      type: tapWord
      instruction: tap-missing-accent
      prompt: Abbiamo gia finito tutto.
      say: Abbiamo già finito tutto.
      options: [Abbiamo, gia, finito, tutto]
      answer: gia
      misspelt: [gia]
      hint: stress
      wrongHints: { Abbiamo: stress-earlier, finito: stress-earlier, tutto: stress-earlier }
      explanation: "Abbiamo già finito tutto. In «già» la voce batte sulla A: serve l'accento."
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
      explanation: "In «venerdì» la voce batte sull'ultima vocale: serve l'accento."
    - id: 208
      type: tapWord
      instruction: tap-missing-accent
      prompt: Oggi arriva una bella novita.
      say: Oggi arriva una bella novità.
      options: [Oggi, arriva, una, bella, novita]
      answer: novita
      misspelt: [novita]
      hint: stress
      wrongHints: { Oggi: stress-earlier, arriva: stress-earlier, bella: stress-earlier }
      explanation: "In «novità» la voce batte sull'ultima vocale: serve l'accento."
    - id: 209
      type: choice
      instruction: tap-missing-accent
      prompt: Ascolta bene queste parole.
      say: 'Ascolta bene queste parole: barche, mucche, perché.'
      options: [perche, mucche, barche]
      answer: perche
      misspelt: [perche]
      hint: stress
      wrongHints: { barche: stress-earlier, mucche: stress-earlier }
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
      hint: stress
      wrongHints: { palloncino: stress-earlier, vola: stress-earlier }
      explanation: "In «lassù» la voce batte sull'ultima vocale: serve l'accento."
    - id: 212
      type: choice
      instruction: tap-missing-accent
      prompt: Leggi e ascolta le parole.
      say: 'Leggi e ascolta le parole: velocità, partita, salita.'
      options: [velocita, partita, salita]
      answer: velocita
      misspelt: [velocita]
      hint: stress
      wrongHints: { partita: stress-earlier, salita: stress-earlier }
      explanation: "In «velocità» la voce batte sull'ultima vocale: serve l'accento."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Piove, ___ esco lo stesso.
      options: [però, pero]
      answer: però
      hint: meaning
      wrongHints: { pero: other-word }
      explanation: "«Però» con l'accento vuol dire «ma». Il pero è un albero."
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: In bici metto il ___.
      options: [cascò, casco]
      answer: casco
      hint: meaning
      wrongHints: { cascò: other-word }
      explanation: Il casco protegge la testa e non ha l'accento. «Cascò» vuol dire «cadde».
    - id: 303
      type: choice
      instruction: choose-word
      prompt: Ti regalo ___ del mio panino.
      options: [metà, meta]
      answer: metà
      hint: meaning
      wrongHints: { meta: other-word }
      explanation: La metà è una di due parti uguali e ha l'accento. La meta è il punto di arrivo.
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Il ___ guida le navi.
      options: [faro, farò]
      answer: faro
      hint: meaning
      wrongHints: { farò: other-word }
      explanation: Il faro fa luce sul mare e non ha l'accento. «Farò» è un verbo.
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: teacup-without-handle
      prompt: Bevo una tazza di ___.
      say: Bevo una tazza di tè.
      options: [tè, te]
      answer: tè
      hint: meaning
      wrongHints: { te: other-word }
      explanation: Il tè che si beve ha l'accento. «Te» senza accento si usa in «gioco con te».
    - id: 306
      type: choice
      instruction: choose-word
      prompt: Sul ___ crescono le pere.
      options: [pero, però]
      answer: pero
      hint: meaning
      wrongHints: { però: other-word }
      explanation: Il pero è l'albero delle pere e non ha l'accento. «Però» vuol dire «ma».
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: Domani io ___ un disegno.
      options: [farò, faro]
      answer: farò
      hint: meaning
      wrongHints: { faro: other-word }
      explanation: "«Farò» è un verbo al futuro e ha l'accento. Il faro fa luce sul mare."
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: Luca ___ lava le mani.
      options: [sì, si]
      answer: si
      hint: meaning
      wrongHints: { sì: other-word }
      explanation: In «si lava» non c'è l'accento. «Sì» con l'accento è il contrario di «no».
    - id: 309
      type: choice
      instruction: choose-word
      prompt: La maestra mi ___ un foglio.
      options: [dà, da]
      answer: dà
      hint: meaning
      wrongHints: { da: other-word }
      explanation: "«Dà» con l'accento è il verbo dare. «Da» senza accento si usa in «vado da Leo»."
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: La nave entra nel ___.
      options: [portò, porto]
      answer: porto
      hint: meaning
      wrongHints: { portò: other-word }
      explanation: Il porto è il posto delle navi e non ha l'accento. «Portò» è un verbo.
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Vieni al parco? ___, arrivo!
      options: [Sì, Si]
      answer: Sì
      hint: meaning
      wrongHints: { Si: other-word }
      explanation: "«Sì» è il contrario di «no» e vuole l'accento."
    - id: 312
      type: gapDrag
      instruction: gap-words
      prompt: Metti ___ sedia ___ in fondo.
      options: [la, là]
      answer: [la, là]
      hint: meaning
      explanation: "«La» senza accento è l'articolo di «sedia». «Là» con l'accento dice dove."
