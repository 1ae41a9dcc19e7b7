title: I nomi alterati
order: 8
picture: nesting-dolls
restsOn: [g1-nouns, g2-adjectives]
rule: Un nome alterato cambia finale e dice com'è qualcosa. Può essere diminutivo (piccolo), accrescitivo (grande), vezzeggiativo (grazioso) o dispregiativo (brutto). I falsi alterati lo sembrano soltanto.
hints:
  ending: "Guarda come finisce il nome: la parte finale dice com'è la cosa."
  small: '«-ino» e «-ina» formano il diminutivo: indicano qualcosa di piccolo.'
  big: "«-one» e «-ona» formano l'accrescitivo: indicano qualcosa di grande."
  fond: '«-uccio» e «-uccia» formano il vezzeggiativo: indicano qualcosa di caro e grazioso.'
  bad: '«-accio» e «-accia» formano il dispregiativo: indicano qualcosa di brutto.'
  same-thing: Togli la parte finale e cerca il nome di base. Si parla ancora della stessa cosa?
  false-altered: Questo nome sembra alterato, ma ha un significato tutto suo.
  true-altered: 'Questo nome è davvero alterato: indica la stessa cosa del nome di base.'
  each-ending: "Guarda come finisce ogni nome: la parte finale dice com'è la cosa."
  two-gifts: 'Pensa a «regalino» e «regalone». Quale finale vuol dire piccolo? Quale grande?'
  find-true: 'Togli a ogni nome la parte finale. Se si parla ancora della stessa cosa, è alterato.'
  find-false: 'Togli a ogni nome la parte finale. Se non è più la stessa cosa, è un falso alterato.'
lessons:
  1:
    schema:
      - picture: mouse
        term: piccolo
        test: Al nome si aggiunge «-ino» oppure «-ina».
        example: 'Una piccola scarpa: una scarp<ina>.'
      - picture: elephant
        term: grande
        test: Al nome si aggiunge «-one» oppure «-ona».
        example: 'Un grande ragazzo: un ragazz<one>.'
    steps:
      - lapis: Cambio la fine di questo nome, e cambia la sua grandezza.
        show: regal<o>
        picture: wrapped-gift
      - lapis: 'Metto «-ino»: ora il regalo è piccolo.'
        show: "regal<ino>\nun regalo <piccolo>"
        picture: wrapped-gift
        aloud: Regalino.
      - lapis: 'Metto «-one»: ora il regalo è grande.'
        show: "regal<one>\nun regalo <grande>"
        picture: wrapped-gift
        aloud: Regalone.
    practice:
      lapis: 'Ora prova tu. «-ina» vuol dire piccola: tocca «tortina».'
      type: choice
      prompt: Come si chiama una piccola torta?
      options: [tortona, tortina]
      answer: tortina
      explanation: 'Una tortina è una piccola torta: «-ina» vuol dire piccola.'
      signs: { tortina: nome }
      picture: shortcake
      say: Come si chiama una piccola torta?
  2:
    schema:
      - picture: mouse
        term: diminutivo
        test: Finisce in «-ino», «-ina»? Vuol dire piccolo.
        example: un quadern<ino>
      - picture: elephant
        term: accrescitivo
        test: Finisce in «-one», «-ona»? Vuol dire grande.
        example: un quadern<one>
      - picture: smiling-face-with-hearts
        term: vezzeggiativo
        test: Finisce in «-uccio», «-uccia»? Vuol dire caro, grazioso.
        example: un quadern<uccio>
      - picture: thumbs-down
        term: dispregiativo
        test: Finisce in «-accio», «-accia»? Vuol dire brutto.
        example: un quadern<accio>
    steps:
      - lapis: 'Questo nome è alterato: ha una fine nuova. Che tipo è?'
        show: <scarpaccia>
        picture: hiking-boot
      - lapis: Trovo il nome di base, «scarpa». La fine nuova è «-accia».
        show: "scarpa\nscarp<accia>"
        picture: hiking-boot
        silent: yes
      - lapis: «-accia» vuol dire brutta. Allora è un dispregiativo.
        show: 'scarp<accia>

          una <brutta> scarpa

          dispregiativo'
        picture: hiking-boot
        silent: yes
    practice:
      lapis: 'Ora prova tu. «-uccia» vuol dire cara e graziosa: tocca «vezzeggiativo».'
      type: choice
      prompt: Che tipo di alterato è «manuccia»?
      options: [accrescitivo, vezzeggiativo, dispregiativo]
      answer: vezzeggiativo
      explanation: 'Una manuccia è una mano graziosa: è un vezzeggiativo.'
      signs: { manuccia: nome }
      look: [manuccia]
  3:
    schema:
      - picture: check-mark-button
        term: nome alterato
        test: È la stessa cosa, ma piccola, grande, graziosa o brutta?
        example: Un <lettino> è un piccolo letto.
      - picture: cross-mark
        term: falso alterato
        test: È tutta un'altra cosa? Sembra alterato, ma non lo è.
        example: Un <melone> non è una grande mela.
    steps:
      - lapis: «Melone» finisce in «-one». Sembra una grande mela.
        show: mel<one>
        silent: yes
      - lapis: Tolgo «-one» e trovo «mela». Un melone è una grande mela?
        show: <mela>
        picture: red-apple
        silent: yes
      - lapis: No, è un altro frutto! Allora «melone» è un falso alterato.
        show: "<melone>\nfalso alterato"
        picture: melon
        silent: yes
    practice:
      lapis: 'Ora prova tu. Un cavallino è davvero un piccolo cavallo: tocca «Vero».'
      type: trueFalse
      prompt: «Cavallino» è un nome alterato.
      answer: Vero
      explanation: 'Un cavallino è un piccolo cavallo: è un nome alterato.'
      signs: { Cavallino: nome }
      picture: horse
      say: «Cavallino» è un nome alterato.
      look: [Cavallino]
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [topino, lettino, librone, gattone]
      answer: [topino, lettino]
      hint: two-gifts
      clue: 'A «topo» aggiungo «-ino»: il topo diventa piccolo o grande?'
      clueMarks: [top<ino>]
      explanation: 'In «topino» e «lettino», «-ino» vuol dire piccolo. Negli altri «-one» vuol dire grande.'
      signs: { topino: nome, librone: nome }
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [scatolone, cucchiaione, manina, pentolone]
      answer: [manina]
      hint: two-gifts
      clue: 'A «pentola» aggiungo «-one»: diventa piccola o grande?'
      clueMarks: [pentol<one>]
      explanation: 'In «manina», «-ina» vuol dire piccola. Negli altri nomi «-one» vuol dire grande.'
      signs: { manina: nome, pentolone: nome }
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [trenino, uccellino, stellina, barcone]
      answer: [stellina, trenino, uccellino]
      hint: two-gifts
      clue: 'A «treno» aggiungo «-ino»: il treno diventa piccolo o grande?'
      clueMarks: [tren<ino>]
      explanation: 'In «barcone», «-one» vuol dire grande. Negli altri «-ino» e «-ina» vogliono dire piccolo.'
      signs: { trenino: nome, barcone: nome }
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [sassolino, forchettone, tazzina, nuvolone]
      answer: [tazzina, sassolino]
      hint: two-gifts
      clue: 'A «nuvola» aggiungo «-one»: la nuvola diventa piccola o grande?'
      clueMarks: [nuvol<one>]
      explanation: 'Tazzina e sassolino indicano cose piccole. Negli altri nomi «-one» vuol dire grande.'
      signs: { tazzina: nome, nuvolone: nome }
    - id: 105
      type: choice
      instruction: choose-word
      picture: cat
      prompt: Come si chiama un piccolo gatto?
      say: Come si chiama un piccolo gatto?
      options: [gattino, gattone]
      answer: gattino
      hint: two-gifts
      wrongHints: { gattone: big }
      clue: Un piccolo topo è un topino. E un piccolo gatto?
      clueMarks: [piccolo]
      explanation: 'Un gattino è un piccolo gatto: «-ino» vuol dire piccolo.'
      signs: { gattino: nome }
    - id: 106
      type: choice
      instruction: choose-word
      picture: dog
      prompt: Come si chiama un grande cane?
      say: Come si chiama un grande cane?
      options: [cagnone, cagnolino]
      answer: cagnone
      hint: two-gifts
      wrongHints: { cagnolino: small }
      clue: Un grande libro è un librone. E un grande cane?
      clueMarks: [grande]
      explanation: 'Un cagnone è un grande cane: «-one» vuol dire grande.'
      signs: { cagnone: nome }
    - id: 107
      type: choice
      instruction: choose-word
      picture: butterfly
      prompt: Come si chiama una piccola farfalla?
      say: Come si chiama una piccola farfalla?
      options: [farfallina, farfallona]
      answer: farfallina
      hint: two-gifts
      wrongHints: { farfallona: big }
      clue: Una piccola mano è una manina. E una piccola farfalla?
      clueMarks: [piccola]
      explanation: 'Una farfallina è una piccola farfalla: «-ina» vuol dire piccola.'
      signs: { farfallina: nome }
    - id: 108
      type: choice
      instruction: choose-word
      picture: raised-hand
      prompt: Come si chiama una grande mano?
      say: Come si chiama una grande mano?
      options: [manina, manona]
      answer: manona
      hint: two-gifts
      wrongHints: { manina: small }
      clue: 'Una grande pancia è una panciona. E una grande mano?'
      clueMarks: [grande]
      explanation: 'Una manona è una grande mano: «-ona» vuol dire grande.'
      signs: { manona: nome }
    - id: 109
      type: gapDrag
      instruction: gap-word
      prompt: Un tavolino è un tavolo ___.
      options: [grande, piccolo]
      answer: piccolo
      hint: ending
      wrongHints: { grande: big }
      clue: «Tavolino» finisce come «topino». Com'è un topino?
      clueMarks: [tavol<ino>]
      explanation: '«Tavolino» finisce in «-ino»: è un tavolo piccolo.'
      signs: { tavolino: nome }
    - id: 110
      type: gapDrag
      instruction: gap-word
      prompt: Una casona è una casa ___.
      options: [piccola, grande]
      answer: grande
      hint: ending
      wrongHints: { piccola: small }
      clue: "«Casona» finisce come «manona». Com'è una manona?"
      clueMarks: [cas<ona>]
      explanation: '«Casona» finisce in «-ona»: è una casa grande.'
      signs: { casona: nome }
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: Un paesone è un paese ___.
      options: [piccolo, grande]
      answer: grande
      hint: ending
      wrongHints: { piccolo: small }
      clue: «Paesone» finisce come «librone». Com'è un librone?
      clueMarks: [paes<one>]
      explanation: '«Paesone» finisce in «-one»: è un paese grande.'
      signs: { paesone: nome }
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: Una finestrina è una finestra ___.
      options: [grande, piccola]
      answer: piccola
      hint: ending
      wrongHints: { grande: big }
      clue: «Finestrina» finisce come «manina». Com'è una manina?
      clueMarks: [finestr<ina>]
      explanation: '«Finestrina» finisce in «-ina»: è una finestra piccola.'
      signs: { finestrina: nome }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «tempaccio»?
      look: [tempaccio]
      options: [vezzeggiativo, diminutivo, accrescitivo, dispregiativo]
      answer: dispregiativo
      hint: ending
      wrongHints: { vezzeggiativo: fond, accrescitivo: big, diminutivo: small }
      clue: Qui «-accio» dice che il tempo è brutto. Che tipo di alterato è?
      clueMarks: [temp<accio>]
      explanation: 'Un tempaccio è un brutto tempo: è un dispregiativo.'
      signs: { tempaccio: nome }
    - id: 202
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «gattone»?
      look: [gattone]
      options: [accrescitivo, diminutivo, dispregiativo]
      answer: accrescitivo
      hint: ending
      wrongHints: { diminutivo: small, dispregiativo: bad }
      clue: Qui «-one» dice che il gatto è grande. Che tipo di alterato è?
      clueMarks: [gatt<one>]
      explanation: 'Un gattone è un grande gatto: è un accrescitivo.'
      signs: { gattone: nome }
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «tesoruccio»?
      look: [tesoruccio]
      options: [dispregiativo, accrescitivo, vezzeggiativo]
      answer: vezzeggiativo
      hint: ending
      wrongHints: { dispregiativo: bad, accrescitivo: big }
      clue: Con «-uccio» dico «tesoro» con affetto. Che tipo di alterato è?
      clueMarks: [tesor<uccio>]
      explanation: '«Tesoruccio» si dice con affetto: è un vezzeggiativo.'
      signs: { tesoruccio: nome }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «paesino»?
      look: [paesino]
      options: [dispregiativo, diminutivo, accrescitivo]
      answer: diminutivo
      hint: ending
      wrongHints: { accrescitivo: big, dispregiativo: bad }
      clue: Qui «-ino» dice che il paese è piccolo. Che tipo di alterato è?
      clueMarks: [paes<ino>]
      explanation: 'Un paesino è un piccolo paese: è un diminutivo.'
      signs: { paesino: nome }
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: Qual è il dispregiativo di «stanza»?
      look: [stanza]
      options: [stanzina, stanzone, stanzaccia]
      answer: stanzaccia
      hint: each-ending
      wrongHints: { stanzina: small, stanzone: big }
      clue: Una brutta casa è una casaccia. E una brutta stanza?
      clueMarks: [stanz<ina>, stanz<one>, stanz<accia>]
      explanation: 'Una stanzaccia è una brutta stanza: «-accia» forma il dispregiativo.'
      signs: { stanzaccia: nome }
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Qual è il vezzeggiativo di «cavallo»?
      look: [cavallo]
      options: [cavalluccio, cavallone, cavallaccio]
      answer: cavalluccio
      hint: each-ending
      wrongHints: { cavallaccio: bad, cavallone: big }
      clue: Un letto grazioso è un lettuccio. E un cavallo grazioso?
      clueMarks: [cavall<uccio>, cavall<one>, cavall<accio>]
      explanation: 'Un cavalluccio è un cavallo grazioso: «-uccio» forma il vezzeggiativo.'
      signs: { cavalluccio: nome }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: Qual è l'accrescitivo di «cappello»?
      look: [cappello]
      options: [cappellone, cappellaccio, cappellino]
      answer: cappellone
      hint: each-ending
      wrongHints: { cappellino: small, cappellaccio: bad }
      clue: Un grande libro è un librone. E un grande cappello?
      clueMarks: [cappell<one>, cappell<accio>, cappell<ino>]
      explanation: "Un cappellone è un grande cappello: «-one» forma l'accrescitivo."
      signs: { cappellone: nome }
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Qual è il diminutivo di «voce»?
      look: [voce]
      options: [vocina, vocione, vociaccia]
      answer: vocina
      hint: each-ending
      wrongHints: { vociaccia: bad, vocione: big }
      clue: Una piccola mano è una manina. E una piccola voce?
      clueMarks: [voc<ina>, voci<one>, voci<accia>]
      explanation: 'Una vocina è una piccola voce: «-ina» forma il diminutivo.'
      signs: { vocina: nome }
    - id: 209
      type: sort
      instruction: sort-words
      prompt: Vezzeggiativo o dispregiativo?
      groups: [Vezzeggiativi, Dispregiativi]
      options: [lettuccio, giornataccia, libraccio, boccuccia]
      answer: [lettuccio, boccuccia]
      hint: each-ending
      clue: Un lettuccio è un letto grazioso. E un libraccio com'è?
      clueMarks: [lett<uccio>, libr<accio>]
      explanation: 'Lettuccio ha «-uccio»: è un vezzeggiativo, come boccuccia. Gli altri indicano cose brutte.'
      signs: { lettuccio: nome, libraccio: nome }
    - id: 210
      type: sort
      instruction: sort-words
      prompt: Diminutivo o dispregiativo?
      groups: [Diminutivi, Dispregiativi]
      options: [erbaccia, fiorellino, cartaccia, lavoraccio]
      answer: [fiorellino]
      hint: each-ending
      clue: Un fiorellino è un piccolo fiore. E un'erbaccia?
      clueMarks: [fiorell<ino>, erb<accia>]
      explanation: 'Fiorellino ha «-ino»: è un diminutivo. I nomi in «-accio» e «-accia» sono dispregiativi.'
      signs: { fiorellino: nome, erbaccia: nome }
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Accrescitivo o vezzeggiativo?
      groups: [Accrescitivi, Vezzeggiativi]
      options: [giaccone, borsone, casuccia, palazzone]
      answer: [borsone, giaccone, palazzone]
      hint: each-ending
      clue: Un borsone è una grande borsa. E una casuccia?
      clueMarks: [bors<one>, cas<uccia>]
      explanation: 'Casuccia ha «-uccia»: è un vezzeggiativo. Gli altri hanno «-one»: sono accrescitivi.'
      signs: { borsone: nome, casuccia: nome }
    - id: 212
      type: sort
      instruction: sort-words
      prompt: Accrescitivo o dispregiativo?
      groups: [Accrescitivi, Dispregiativi]
      options: [postaccio, finestrone, stradone, figuraccia]
      answer: [stradone, finestrone]
      hint: each-ending
      clue: Un postaccio è un brutto posto. E uno stradone?
      clueMarks: [post<accio>, strad<one>]
      explanation: 'Stradone e finestrone hanno «-one»: sono accrescitivi. Gli altri indicano cose brutte.'
      signs: { postaccio: nome, stradone: nome }
  3:
    - id: 301
      type: trueFalse
      instruction: true-false
      picture: turkey
      prompt: '«Tacchino» è un nome alterato.'
      say: '«Tacchino» è un nome alterato.'
      look: [Tacchino]
      answer: Falso
      hint: same-thing
      clue: 'Tolgo «-ino»: un tacchino è un piccolo tacco?'
      clueMarks: [Tacch<ino>]
      explanation: Il tacchino è un animale, non un piccolo tacco. È un falso alterato.
      signs: { Tacchino: nome }
    - id: 302
      type: trueFalse
      instruction: true-false
      picture: pig
      prompt: '«Maialino» è un nome alterato.'
      say: '«Maialino» è un nome alterato.'
      look: [Maialino]
      answer: Vero
      hint: same-thing
      clue: 'Tolgo «-ino»: un maialino è un piccolo maiale?'
      clueMarks: [Maial<ino>]
      explanation: 'Un maialino è un piccolo maiale: è un nome alterato.'
      signs: { Maialino: nome }
    - id: 303
      type: trueFalse
      instruction: true-false
      picture: brick
      prompt: '«Mattone» è un nome alterato.'
      say: '«Mattone» è un nome alterato.'
      look: [Mattone]
      answer: Falso
      hint: same-thing
      clue: Un librone è un grande libro. E un mattone?
      clueMarks: [Matt<one>]
      explanation: 'In «mattone», «-one» non vuol dire grande: fa parte del nome. È un falso alterato.'
      signs: { Mattone: nome }
    - id: 304
      type: trueFalse
      instruction: true-false
      prompt: '«Tavolone» è un nome alterato.'
      look: [Tavolone]
      answer: Vero
      hint: same-thing
      clue: 'Tolgo «-one»: un tavolone è un grande tavolo?'
      clueMarks: [Tavol<one>]
      explanation: 'Un tavolone è un grande tavolo: è un nome alterato.'
      signs: { Tavolone: nome }
    - id: 305
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [mulino, burrone, cucchiaino, gattone]
      answer: [cucchiaino, gattone]
      hint: find-true
      clue: 'Il mulino macina il grano: è un piccolo mulo?'
      clueMarks: [mul<ino>]
      explanation: Il mulino non è un piccolo mulo e il burrone non è un grande burro.
      signs: { cucchiaino: nome, gattone: nome }
    - id: 306
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [pesciolino, pulcino, limone, lampone]
      answer: [pesciolino]
      hint: find-true
      clue: 'Il limone è un frutto: è una grande lima?'
      clueMarks: [lim<one>]
      explanation: 'Un pesciolino è un piccolo pesce. Invece un limone non è una grande lima.'
      signs: { pesciolino: nome }
    - id: 307
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [nuvolone, focaccia, sorellina, parolaccia]
      answer: [parolaccia, nuvolone, sorellina]
      hint: find-true
      clue: 'La focaccia si mangia: è una brutta foca?'
      clueMarks: [foc<accia>]
      explanation: La focaccia non è una brutta foca. Gli altri nomi vengono da parola, nuvola e sorella.
      signs: { parolaccia: nome, nuvolone: nome, sorellina: nome }
    - id: 308
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [faccione, postino, torrone, dentino]
      answer: [dentino, faccione]
      hint: find-true
      clue: 'Il postino porta le lettere: è un piccolo posto?'
      clueMarks: [post<ino>]
      explanation: Il postino non è un piccolo posto e il torrone non è una grande torre.
      signs: { dentino: nome, faccione: nome }
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Quale nome è un falso alterato?
      options: [librone, scatolone, bottone]
      answer: bottone
      hint: find-false
      wrongHints: { librone: true-altered, scatolone: true-altered }
      clue: Un librone è un grande libro. Prova con gli altri due.
      clueMarks: [libr<one>]
      explanation: 'Il bottone non è una grande botte: è un falso alterato.'
      signs: { bottone: nome }
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Quale nome sembra alterato, ma non lo è?
      options: [uccellino, delfino, topino]
      answer: delfino
      hint: find-false
      wrongHints: { topino: true-altered, uccellino: true-altered }
      clue: Un topino è un piccolo topo. Prova con gli altri due.
      clueMarks: [top<ino>]
      explanation: Un topino è un piccolo topo. In «delfino», invece, «-ino» non vuol dire piccolo.
      signs: { delfino: nome }
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Quale nome è un vero diminutivo?
      options: [trenino, mattino, rubino]
      answer: trenino
      hint: find-true
      wrongHints: { rubino: false-altered, mattino: false-altered }
      clue: In «rubino», «-ino» non vuol dire piccolo. E negli altri due?
      clueMarks: [rub<ino>]
      explanation: Un trenino è un piccolo treno. Rubino e mattino sono falsi alterati.
      signs: { trenino: nome }
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale nome è un vero accrescitivo?
      options: [pentolone, montone, aquilone]
      answer: pentolone
      hint: find-true
      wrongHints: { montone: false-altered, aquilone: false-altered }
      clue: "L'aquilone vola con un filo: è una grande aquila?"
      clueMarks: [aquil<one>]
      explanation: Un pentolone è una grande pentola. Montone e aquilone sono falsi alterati.
      signs: { pentolone: nome }
