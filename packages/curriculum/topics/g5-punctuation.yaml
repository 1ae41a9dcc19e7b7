title: La punteggiatura nella frase
order: 7
picture: fountain-pen
restsOn: [g2-punctuation, g3-direct-speech]
rule: La virgola separa le parole di un elenco, ma non divide il verbo dal soggetto o dall'oggetto. I due punti annunciano qualcosa. Il punto e virgola separa due frasi complete e vicine.
instructions:
  tap-extra: Tocca il pezzo con la virgola da togliere.
  gap-marks: Metti i segni giusti negli spazi.
hints:
  sides: Guarda che cosa c'è prima e dopo ogni virgola. Sono pezzi che devono stare uniti?
  subject: Tra il soggetto e il suo verbo non si mette la virgola.
  object: Tra il verbo e il suo complemento oggetto non si mette la virgola.
  list: 'Questa virgola separa due parole di un elenco: può restare.'
  before: Leggi fino allo spazio. La frase è completa o resta in sospeso? Che cosa viene dopo?
  unfinished: Una parte che comincia con «se», «quando» o «mentre» non può stare da sola.
  announce: Guarda se la prima parte annuncia un elenco, una spiegazione o le parole di qualcuno.
  capital: Dopo un punto serve la maiuscola. Guarda come comincia la parola dopo.
  question: Il punto interrogativo va solo alla fine di una domanda. Qui è così?
  speech: 'Trova le parole dette: che cosa le annuncia? Dove cominciano e dove finiscono?'
  semicolon: 'Il punto e virgola va tra due frasi che possono stare da sole. Qui è così?'
  first-mark: 'Leggi ogni frase e fermati al primo segno. Tutte e due le parti hanno senso?'
  no-comma: Questo pezzo non ha la virgola. Guarda i pezzi che finiscono con una virgola.
  two-parts: Le due parti possono stare da sole? Guarda se dopo lo spazio c'è la maiuscola.
  each-gap: 'Fermati a ogni spazio: la frase resta in sospeso, annuncia qualcosa o è finita?'
  gap-calls: 'Fermati a ogni spazio: lì si annuncia qualcosa, si chiama qualcuno o si domanda?'
  gap-lists: 'Guarda ogni spazio: lì si annuncia qualcosa o si separano le parole di un elenco?'
  after-colon: Guarda subito dopo i due punti. Le parole dette cominciano proprio lì?
  gap-asks: 'Fermati a ogni spazio: lì si annuncia qualcosa o finisce una domanda?'
  gap-name: 'Fermati a ogni spazio: lì si annuncia qualcosa o si chiama qualcuno?'
  gap-waits: 'Fermati a ogni spazio: lì la frase resta in sospeso o finisce una domanda?'
lessons:
  1:
    schema:
      - picture: check-mark-button
        term: 'virgola: sì'
        test: Separa le parole di un elenco?
        example: Ho <penne, matite> e gomme.
      - sign: soggetto
        term: 'soggetto e verbo: uniti'
        test: Chi fa l'azione? Tra lui e il verbo niente virgola.
        example: '<Mio zio:soggetto> <cucina:predicato>.'
      - sign: complemento
        term: 'verbo e oggetto: uniti'
        test: Che cosa? Tra il verbo e la risposta niente virgola.
        example: Mio zio <cucina:predicato> <il riso:complemento>.
      - sign: articolo
        term: 'articolo e nome: uniti'
        test: Tra l'articolo e il suo nome niente virgola.
        example: '<il:articolo> <riso:nome>'
    steps:
      - lapis: Qui ci sono due virgole. La prima divide il soggetto dal verbo.
        show: '<La capra,> mangia

          erba, foglie e fieno.'
        picture: goat
        silent: yes
      - lapis: 'Soggetto e verbo devono stare uniti: la tolgo.'
        show: '<La capra:soggetto> <mangia:predicato>

          erba, foglie e fieno.'
        picture: goat
        silent: yes
      - lapis: 'La seconda separa due parole di un elenco: può restare.'
        show: 'La capra mangia

          <erba, foglie> e fieno.'
        picture: goat
    practice:
      lapis: "Ora prova tu. Tra il verbo e l'oggetto la virgola non va: tocca «disegna»."
      type: tapWord
      prompt: Eva disegna, case, alberi e fiori.
      options: [Eva, 'disegna,', 'case,', alberi, e fiori.]
      answer: disegna,
      explanation: 'Disegna che cosa? Case, alberi e fiori: tra verbo e oggetto non va la virgola.'
  2:
    schema:
      - picture: hourglass-not-done
        term: virgola
        test: La parte con «se», «quando», «mentre» resta in sospeso?
        example: '<Se nevica,> resto a casa.'
      - picture: megaphone
        term: due punti
        test: La prima parte annuncia un elenco o una spiegazione?
        example: 'Vedo <due frutti>: pere e mele.'
      - picture: balance-scale
        term: punto e virgola
        test: Due frasi complete, e la seconda ha la minuscola?
        example: Io <leggo; tu> scrivi.
    steps:
      - lapis: «Quando ho fame» resta in sospeso. Alla sua fine metto la virgola.
        show: "<Quando ho fame,>\nfaccio merenda."
      - lapis: «Due cose» annuncia un elenco. Metto i due punti.
        show: "Mangio <due cose>:\npane e miele."
      - lapis: Queste sono due frasi complete e vicine. Metto il punto e virgola.
        show: 'Io mangio il <pane;>

          tu bevi il latte.'
    practice:
      lapis: 'Ora prova tu. «Due colori» annuncia quali sono: metti i due punti.'
      type: gapDrag
      prompt: Uso due colori___ il rosso e il blu.
      options: [';', '?', ':']
      answer: ':'
      explanation: '«Due colori» annuncia quali sono: servono i due punti.'
  3:
    schema:
      - picture: megaphone
        term: due punti
        test: Vanno dopo il verbo che annuncia le parole dette.
        example: 'Eva <dice>: «Ho sonno».'
      - picture: speech-balloon
        term: virgolette
        test: Dentro stanno solo le parole dette, con i loro segni.
        example: 'Eva dice: <«Se corro, sudo»>.'
      - picture: red-question-mark
        term: punto interrogativo
        test: Le parole dette sono una domanda? Va alla loro fine.
        example: 'Eva chiede: «<Chi viene?>»'
      - picture: waving-hand
        term: virgola per chiamare
        test: Qualcuno viene chiamato? Dopo il nome va la virgola.
        example: «<Ugo,> aspettami».
    steps:
      - lapis: '«Chiede» annuncia le parole di Eva: metto due punti e virgolette.'
        show: "Eva <chiede>:\n«Ugo che ore sono»"
        picture: speech-balloon
        silent: yes
      - lapis: Eva chiama Ugo. Dopo il suo nome metto la virgola.
        show: "Eva chiede:\n«<Ugo,> che ore sono»"
        picture: speech-balloon
        silent: yes
      - lapis: Le sue parole sono una domanda. Le chiudo con il punto interrogativo.
        show: "Eva chiede:\n«Ugo, che ore <sono?>»"
        picture: speech-balloon
    practice:
      lapis: Ora prova tu. Dopo «dice» metti i due punti, dopo «Eva» la virgola.
      type: gapDrag
      prompt: Il papà dice___ «Eva___ apri la porta».
      options: ['?', ',', ':']
      answer: [':', ',']
      explanation: 'Dopo «dice» vanno i due punti. «Eva» è chi viene chiamata: la stacca la virgola.'
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-extra
      prompt: Ada, Leo e Mei, giocano a carte.
      options: ['Ada,', Leo, 'e Mei,', giocano, a carte.]
      answer: e Mei,
      hint: sides
      wrongHints: { 'Ada,': list, Leo: no-comma, giocano: no-comma, a carte.: no-comma }
      clue: Chi gioca? Tutti e tre. Che cosa li divide dal verbo?
      explanation: '«Ada, Leo e Mei» è il soggetto: resta unito a «giocano», senza virgola.'
    - id: 102
      type: tapWord
      instruction: tap-extra
      picture: cook
      prompt: Il cuoco taglia, carote, patate e cipolle.
      say: Il cuoco taglia, carote, patate e cipolle.
      options: [Il cuoco, 'taglia,', 'carote,', patate, e cipolle.]
      answer: taglia,
      hint: sides
      wrongHints: { 'carote,': list, Il cuoco: no-comma, patate: no-comma, e cipolle.: no-comma }
      clue: Dove comincia l'elenco? Che cosa c'è subito prima?
      explanation: 'Taglia che cosa? Carote, patate e cipolle: tra verbo e oggetto non va la virgola.'
    - id: 103
      type: tapWord
      instruction: tap-extra
      picture: rose
      prompt: La mia vicina, coltiva rose, viole e gigli.
      say: La mia vicina, coltiva rose, viole e gigli.
      options: ['La mia vicina,', coltiva, 'rose,', viole, e gigli.]
      answer: La mia vicina,
      hint: sides
      wrongHints: { 'rose,': list, coltiva: no-comma, viole: no-comma, e gigli.: no-comma }
      clue: Leggo di fila «la mia vicina coltiva». Serve una pausa?
      explanation: '«La mia vicina» è il soggetto: resta unito a «coltiva», senza virgola.'
    - id: 104
      type: tapWord
      instruction: tap-extra
      prompt: Omar ha comprato, pane, latte e uova.
      options: [Omar, 'ha comprato,', 'pane,', latte, e uova.]
      answer: ha comprato,
      hint: sides
      wrongHints: { 'pane,': list, Omar: no-comma, latte: no-comma, e uova.: no-comma }
      clue: Leggo di fila «ha comprato pane». Serve una pausa?
      explanation: 'Ha comprato che cosa? Pane, latte e uova: tra verbo e oggetto non va la virgola.'
    - id: 105
      type: tapWord
      instruction: tap-extra
      prompt: Cani, gatti e conigli, hanno il pelo.
      options: ['Cani,', gatti, 'e conigli,', hanno, il pelo.]
      answer: e conigli,
      hint: sides
      wrongHints: { 'Cani,': list, gatti: no-comma, hanno: no-comma, il pelo.: no-comma }
      clue: Il verbo è «hanno». È unito a tutto il suo soggetto?
      explanation: '«Cani, gatti e conigli» è il soggetto: resta unito a «hanno», senza virgola.'
    - id: 106
      type: tapWord
      instruction: tap-extra
      picture: dolphin
      prompt: Il delfino, nuota, salta e gioca.
      say: Il delfino, nuota, salta e gioca.
      options: ['Il delfino,', 'nuota,', salta, e gioca.]
      answer: Il delfino,
      hint: sides
      wrongHints: { 'nuota,': list, salta: no-comma, e gioca.: no-comma }
      clue: Leggo di fila «il delfino nuota». Serve una pausa?
      explanation: '«Il delfino» è il soggetto: resta unito a «nuota». La virgola tra le azioni va bene.'
    - id: 107
      type: tapWord
      instruction: tap-extra
      prompt: Nello zaino metto libri, penne e una, gomma.
      options: [Nello zaino, metto, 'libri,', penne, 'e una,', gomma.]
      answer: e una,
      hint: sides
      wrongHints:
        { 'libri,': list, Nello zaino: no-comma, metto: no-comma, penne: no-comma, gomma.: no-comma }
      clue: Leggo «una», pausa, «gomma». Si possono separare?
      explanation: L'articolo «una» resta unito al nome «gomma», senza virgola.
    - id: 108
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha le virgole a posto?
      options:
        [
          'Lia, suona arpa flauto e violino.',
          'Lia suona, arpa flauto e violino.',
          'Lia suona arpa, flauto e violino.',
        ]
      answer: Lia suona arpa, flauto e violino.
      hint: sides
      wrongHints:
        { 'Lia, suona arpa flauto e violino.': subject, 'Lia suona, arpa flauto e violino.': object }
      clue: Leggo di fila «Lia suona arpa». Dove serve una pausa?
      clueMarks: [suona]
      explanation: La virgola separa «arpa» e «flauto», nell'elenco. Soggetto e verbo restano uniti.
    - id: 109
      type: choice
      instruction: choose-sentence
      picture: honeybee
      prompt: Quale frase ha le virgole a posto?
      say: Quale frase ha le virgole a posto?
      options:
        [
          'Le api visitano, rose, gigli e viole.',
          'Le api, visitano rose, gigli e viole.',
          'Le api visitano rose, gigli e viole.',
        ]
      answer: Le api visitano rose, gigli e viole.
      hint: sides
      wrongHints:
        { 'Le api, visitano rose, gigli e viole.': subject, 'Le api visitano, rose, gigli e viole.': object }
      clue: 'Guarda «visitano»: ha una virgola prima o dopo?'
      clueMarks: [visitano]
      explanation: «Visitano» resta unito al soggetto e all'oggetto. La virgola sta solo nell'elenco.
    - id: 110
      type: choice
      instruction: choose-sentence
      prompt: Quale frase è scritta bene?
      options:
        [
          Il treno per Roma porta molti turisti.,
          'Il treno per Roma, porta molti turisti.',
          'Il treno per Roma porta, molti turisti.',
        ]
      answer: Il treno per Roma porta molti turisti.
      hint: sides
      wrongHints:
        {
          'Il treno per Roma, porta molti turisti.': subject,
          'Il treno per Roma porta, molti turisti.': object,
        }
      clue: Il verbo è «porta». Puoi staccarlo dal soggetto o dall'oggetto?
      clueMarks: [porta]
      explanation: Anche se è lungo, il soggetto «il treno per Roma» resta unito al verbo.
    - id: 111
      type: sort
      instruction: sort-sentences
      prompt: La virgola può restare o è da togliere?
      groups: [Può restare, Da togliere]
      options: ['Il gatto, dorme.', 'Io bevo, il latte.', 'Ho pere, mele e uva.', 'Vedo Ugo, Ada e Lia.']
      answer: ['Vedo Ugo, Ada e Lia.', 'Ho pere, mele e uva.']
      hint: sides
      clue: '«Io bevo, il latte»: che cosa divide la virgola?'
      clueMarks: [bevo]
      explanation: "Negli elenchi la virgola resta. Non deve separare il verbo dal soggetto o dall'oggetto."
    - id: 112
      type: sort
      instruction: sort-sentences
      prompt: La virgola può restare o è da togliere?
      groups: [Può restare, Da togliere]
      options: ['È alto, forte e agile.', 'Corro, salto e rido.', 'Apro la, finestra.', 'La neve, cade.']
      answer: ['Corro, salto e rido.', 'È alto, forte e agile.']
      hint: sides
      clue: '«La neve, cade»: che cosa divide la virgola?'
      clueMarks: [La neve]
      explanation: Negli elenchi la virgola resta. Non divide «la neve» da «cade», né «la» da «finestra».
  2:
    - id: 201
      type: gapDrag
      instruction: gap-mark
      picture: umbrella
      prompt: Quando piove___ prendo l'ombrello.
      say: Quando piove___ prendo l'ombrello.
      options: [';', ',', '.']
      answer: ','
      hint: before
      wrongHints: { ';': unfinished, '.': unfinished }
      clue: «Quando piove» può stare da sola, o aspetta il resto?
      clueMarks: ['<Quando piove>___']
      explanation: '«Quando piove» resta in sospeso: una virgola la separa dal resto della frase.'
    - id: 202
      type: gapDrag
      instruction: gap-mark
      prompt: Se hai sete___ bevi un bicchiere d'acqua.
      options: [';', ',', ':']
      answer: ','
      hint: before
      wrongHints: { ':': unfinished, ';': unfinished }
      clue: Dico «se hai sete» e mi fermo. Ho finito la frase?
      clueMarks: ['<Se hai sete>___']
      explanation: '«Se hai sete» resta in sospeso: dopo basta la pausa breve della virgola.'
    - id: 203
      type: gapDrag
      instruction: gap-mark
      picture: cat
      prompt: Mentre Ada legge___ il gatto dorme.
      say: Mentre Ada legge___ il gatto dorme.
      options: [';', ',', '.']
      answer: ','
      hint: before
      wrongHints: { ';': unfinished, '.': unfinished }
      clue: Dico «mentre Ada legge» e mi fermo. Aspetti altro?
      clueMarks: ['<Mentre Ada legge>___']
      explanation: '«Mentre Ada legge» non sta da sola: una virgola la separa dal resto.'
    - id: 204
      type: gapDrag
      instruction: gap-mark
      prompt: Ho tre animali___ un cane, un gatto e un pesce.
      options: [';', '?', ':']
      answer: ':'
      hint: announce
      wrongHints: { ;: semicolon, '?': question }
      clue: «Ho tre animali». Quello che segue dice quali?
      clueMarks: ['<tre animali>___']
      explanation: '«Ho tre animali» annuncia un elenco: servono i due punti.'
    - id: 205
      type: gapDrag
      instruction: gap-mark
      picture: airplane
      prompt: Ho un solo sogno___ volare.
      say: Ho un solo sogno___ volare.
      options: ['?', ':', ';']
      answer: ':'
      hint: announce
      wrongHints: { ;: semicolon, '?': question }
      clue: «Volare» è una frase nuova, o spiega qual è il sogno?
      clueMarks: ['<un solo sogno>___']
      explanation: '«Volare» spiega qual è il sogno: lo annunciano i due punti.'
    - id: 206
      type: gapDrag
      instruction: gap-mark
      prompt: Mi servono due cose___ la colla e le forbici.
      options: ['?', ';', ':']
      answer: ':'
      hint: announce
      wrongHints: { ;: semicolon, '?': question }
      clue: Dopo «due cose» comincia un'altra frase o un elenco?
      clueMarks: ['<due cose>___']
      explanation: '«Due cose» annuncia quali sono: servono i due punti.'
    - id: 207
      type: gapDrag
      instruction: gap-mark
      prompt: Di giorno fa caldo___ di notte, invece, si gela.
      options: [';', '?', '.']
      answer: ';'
      hint: two-parts
      wrongHints: { '.': capital, '?': question }
      clue: Sono due frasi complete. La seconda ha la maiuscola?
      clueMarks: [di notte]
      explanation: 'Le due frasi sono complete e «di notte» ha la minuscola: serve il punto e virgola.'
    - id: 208
      type: gapDrag
      instruction: gap-mark
      prompt: Io porto pane, olio e sale___ tu porti la frutta.
      options: ['?', ';', '.']
      answer: ';'
      hint: two-parts
      wrongHints: { '.': capital, '?': question }
      clue: "«Io porto», «tu porti»: due frasi. C'è la maiuscola?"
      clueMarks: [Io porto, tu porti]
      explanation: 'Le due frasi sono complete e «tu» ha la minuscola: serve il punto e virgola.'
    - id: 209
      type: gapDrag
      instruction: gap-marks
      prompt: Se esci___ compra due cose___ pane e latte.
      options: [';', ',', ':']
      answer: [',', ':']
      hint: each-gap
      wrongHints: { ';': semicolon }
      clue: «Se esci» aspetta il resto. E «due cose» che cosa annuncia?
      clueMarks: ['<Se esci>___', '<due cose>___']
      explanation: "«Se esci» resta in sospeso: virgola. «Due cose» annuncia l'elenco: due punti."
    - id: 210
      type: choice
      instruction: choose-sentence
      picture: alarm-clock
      prompt: Dove va la virgola?
      say: Dove va la virgola?
      options:
        [
          'Quando suona la sveglia, Leo si alza.',
          'Quando suona la sveglia Leo, si alza.',
          'Quando suona, la sveglia Leo si alza.',
        ]
      answer: Quando suona la sveglia, Leo si alza.
      hint: sides
      wrongHints: { 'Quando suona la sveglia Leo, si alza.': subject }
      clue: Dove finisce la parte che comincia con «quando»?
      clueMarks: [Quando]
      explanation: 'La parte in sospeso è «quando suona la sveglia»: la virgola va alla sua fine.'
    - id: 211
      type: choice
      instruction: choose-sentence
      prompt: In quale frase la virgola è al suo posto?
      options:
        [
          'Se il cane abbaia il gatto, scappa.',
          'Se il cane, abbaia il gatto scappa.',
          'Se il cane abbaia, il gatto scappa.',
        ]
      answer: Se il cane abbaia, il gatto scappa.
      hint: sides
      wrongHints:
        { 'Se il cane, abbaia il gatto scappa.': subject, 'Se il cane abbaia il gatto, scappa.': subject }
      clue: Che cosa fa il cane? Lì finisce la parte con «se».
      clueMarks: [Se]
      explanation: 'La parte in sospeso è «se il cane abbaia»: la virgola va alla sua fine.'
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Dove va il punto e virgola?
      options:
        [
          'Alcuni; leggono altri, invece, disegnano.',
          'Alcuni leggono; altri, invece, disegnano.',
          'Alcuni leggono altri; invece, disegnano.',
        ]
      answer: Alcuni leggono; altri, invece, disegnano.
      hint: first-mark
      clue: Ci sono due frasi complete. Dove finisce la prima?
      clueMarks: [leggono, disegnano]
      explanation: '«Alcuni leggono» è una frase completa: il punto e virgola la separa dalla seconda.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-marks
      prompt: Leo chiede___ «Dove vai___»
      options: [':', ',', '?', ';']
      answer: [':', '?']
      hint: gap-asks
      wrongHints: { ;: semicolon }
      clue: «Chiede» annuncia le parole. Sono una domanda?
      clueMarks: ['<chiede>___', Dove]
      explanation: Dopo «chiede» vanno i due punti. «Dove vai?» è una domanda.
    - id: 302
      type: gapDrag
      instruction: gap-marks
      prompt: Quando entra___ Ada dice___ «Buongiorno».
      options: [';', ',', ':']
      answer: [',', ':']
      hint: each-gap
      wrongHints: { ';': semicolon }
      clue: «Quando entra» aspetta il resto. E dopo «dice» che cosa viene?
      clueMarks: ['<Quando entra>___', '<dice>___']
      explanation: '«Quando entra» resta in sospeso: virgola. «Dice» annuncia le parole: due punti.'
    - id: 303
      type: gapDrag
      instruction: gap-marks
      prompt: La zia dice___ «Omar___ vieni a tavola».
      options: [':', ',', ';']
      answer: [':', ',']
      hint: gap-name
      wrongHints: { ';': semicolon }
      clue: La zia parla e chiama Omar. Dov'è la pausa breve?
      clueMarks: ['<dice>___', '<Omar>___']
      explanation: 'Dopo «dice» vanno i due punti. «Omar» è chi viene chiamato: lo stacca la virgola.'
    - id: 304
      type: gapDrag
      instruction: gap-marks
      prompt: Mei dice___ «Voglio pane___ burro e miele».
      options: [':', '?', ',']
      answer: [':', ',']
      hint: gap-lists
      wrongHints: { '?': question }
      clue: Dove cominciano le parole di Mei? Dov'è l'elenco?
      clueMarks: ['<dice>___', '<pane>___']
      explanation: I due punti annunciano le parole di Mei. La virgola separa «pane» e «burro».
    - id: 305
      type: gapDrag
      instruction: gap-marks
      prompt: 'Ivan chiede: «Se piove___ dove giochiamo___»'
      options: [',', ';', '?']
      answer: [',', '?']
      hint: gap-waits
      wrongHints: { ';': semicolon }
      clue: «Se piove» aspetta il resto. Poi Ivan che cosa vuole sapere?
      clueMarks: ['<Se piove>___', dove]
      explanation: '«Se piove» resta in sospeso: virgola. «Dove giochiamo?» è la domanda di Ivan.'
    - id: 306
      type: gapDrag
      instruction: gap-marks
      picture: door
      prompt: 'Ugo chiede: «Nonna___ chi è___»'
      say: 'Ugo chiede: «Nonna___ chi è___»'
      options: ['?', ':', ',']
      answer: [',', '?']
      hint: gap-calls
      clue: Ugo chiama la nonna. Poi che cosa le dice?
      clueMarks: ['<Nonna>___', chi]
      explanation: 'Ugo chiama la nonna: dopo «Nonna» va la virgola. «Chi è?» è una domanda.'
    - id: 307
      type: gapDrag
      instruction: gap-marks
      prompt: 'Sara dice: «Ho tre gatti___ Neve___ Pepe e Blu».'
      options: ['?', ':', ',']
      answer: [':', ',']
      hint: gap-lists
      wrongHints: { '?': question }
      clue: Che cosa annuncia i nomi? Che cosa li separa?
      clueMarks: ['<tre gatti>___', '<Neve>___']
      explanation: "«Tre gatti» annuncia l'elenco: due punti. La virgola separa «Neve» e «Pepe»."
    - id: 308
      type: gapDrag
      instruction: gap-marks
      picture: handshake
      prompt: Lia dice___ «Se vuoi___ ti aiuto».
      say: Lia dice___ «Se vuoi___ ti aiuto».
      options: [',', ':', ';']
      answer: [':', ',']
      hint: each-gap
      wrongHints: { ';': semicolon }
      clue: 'Che cosa annuncia «dice»? E «se vuoi» può stare da sola?'
      clueMarks: ['<dice>___', '<Se vuoi>___']
      explanation: 'Dopo «dice» vanno i due punti. «Se vuoi» resta in sospeso: virgola.'
    - id: 309
      type: choice
      instruction: choose-sentence
      picture: spaghetti
      prompt: Quale frase ha tutti i segni a posto?
      say: Quale frase ha tutti i segni a posto?
      options:
        [
          'Il nonno, dice: «Il pranzo è pronto».',
          'Il nonno dice: «Il pranzo è pronto».',
          'Il nonno dice: «Il pranzo, è pronto».',
        ]
      answer: 'Il nonno dice: «Il pranzo è pronto».'
      hint: sides
      wrongHints:
        { 'Il nonno, dice: «Il pranzo è pronto».': subject, 'Il nonno dice: «Il pranzo, è pronto».': subject }
      clue: Ci sono due soggetti. Sono uniti ai loro verbi?
      clueMarks: [Il nonno, Il pranzo]
      explanation: '«Il nonno» resta unito a «dice», «il pranzo» a «è pronto»: nessuna virgola.'
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha la punteggiatura giusta?
      options:
        ['Nina chiede: «Papà, dove sei?»', 'Nina chiede? «Papà, dove sei».', 'Nina: chiede «Papà, dove sei?»']
      answer: 'Nina chiede: «Papà, dove sei?»'
      hint: speech
      wrongHints:
        { 'Nina chiede? «Papà, dove sei».': question, 'Nina: chiede «Papà, dove sei?»': after-colon }
      clue: La domanda è di Nina. Quale parola la annuncia?
      clueMarks: [chiede]
      explanation: I due punti vanno dopo «chiede». Il punto interrogativo chiude la domanda di Nina.
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: In quale frase i segni sono al posto giusto?
      options:
        [
          'Appena arriva, Amir dice: «Ho fame».',
          'Appena arriva Amir, dice «Ho: fame».',
          'Appena arriva, «Amir dice: Ho fame».',
        ]
      answer: 'Appena arriva, Amir dice: «Ho fame».'
      hint: speech
      wrongHints: { 'Appena arriva Amir, dice «Ho: fame».': after-colon }
      clue: 'Quali sono le parole esatte che dice Amir?'
      clueMarks: [dice]
      explanation: 'Amir dice solo «Ho fame»: quelle parole stanno tra virgolette, dopo i due punti.'
    - id: 312
      type: choice
      instruction: choose-sentence
      picture: duck
      prompt: Quale frase è scritta con i segni giusti?
      say: Quale frase è scritta con i segni giusti?
      options:
        [
          'Yara, dice «Vedo oche: anatre e cigni».',
          'Yara dice: «Vedo oche, anatre e cigni».',
          'Yara dice: «Vedo, oche anatre e cigni».',
        ]
      answer: 'Yara dice: «Vedo oche, anatre e cigni».'
      hint: sides
      wrongHints:
        {
          'Yara dice: «Vedo, oche anatre e cigni».': object,
          'Yara, dice «Vedo oche: anatre e cigni».': subject,
        }
      clue: 'Quali animali vede Yara? Che segno separa le parole di un elenco?'
      clueMarks: [Vedo]
      explanation: I due punti vanno dopo «dice». La virgola separa «oche» e «anatre», nell'elenco.
