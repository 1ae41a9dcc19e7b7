title: I modi indefiniti
order: 3
picture: infinity
restsOn: [g4-moods, g4-tenses]
rule: "I modi indefiniti non dicono chi fa l'azione. Sono tre: infinito, participio e gerundio. Ognuno ha due tempi, il presente e il passato."
instructions:
  name-mood: Tocca il modo del verbo tra virgolette.
  name-mood-and-tense: Tocca il modo e il tempo del verbo.
  tap-infinitive: Tocca il verbo all'infinito.
  tap-gerund: Tocca il verbo al gerundio.
  tap-participle: Tocca il participio.
  sort-verbs: Metti ogni verbo nel suo gruppo.
hints:
  ending: 'Guarda le ultime lettere del verbo: sono diverse per ogni modo indefinito.'
  infinitive: L'infinito presente finisce in «-are», «-ere» o «-ire».
  gerund: Il gerundio presente finisce in «-ando» o «-endo».
  participle: 'Il participio passato può seguire «avere» o «essere»: «ho lavato», «sono caduti».'
  verb-before: "«Avere» va con il participio, «stare» con il gerundio, «dovere» con l'infinito."
  has-person: 'Questo verbo cambia con la persona: io, tu, lui o lei. I modi indefiniti no.'
  count-words: 'Per il tempo, conta le parole del verbo. Per il modo, guarda come finisce la prima.'
  one-or-two: 'Al presente, infinito e gerundio hanno una parola sola. Al passato ne hanno due.'
  auxiliary: "Guarda come finisce l'ausiliare: in «-ere» è un infinito, in «-endo» è un gerundio."
  no-person: Trova i due verbi, poi cambia chi fa l'azione. Quale verbo resta uguale?
  not-verb: 'Il participio è una forma del verbo. Questa parola non è un verbo.'
  try-after: "Prova ogni parola: l'infinito può stare dopo «devo», il gerundio dopo «sto»."
  end-in-o: "Cambia in O l'ultima lettera della parola. Poi provala dopo «devo», «ho» e «sto»."
  ending-then-auxiliary: 'Per il modo, guarda come finisce il verbo. Per il tempo, conta le parole.'
  before-comma: "Guarda il verbo prima della virgola. C'è un ausiliare? Se c'è, come finisce?"
  find-auxiliary: "Cerca le risposte con un ausiliare. Poi guarda come finisce l'ausiliare."
lessons:
  1:
    schema:
      - picture: open-book
        term: Infinito
        test: Finisce in «-are», «-ere» o «-ire». È il nome del verbo.
        example: cant<are>, cred<ere>, sent<ire>
      - picture: running-shoe
        term: Gerundio
        test: Finisce in «-ando» o «-endo». Puoi dire «sto» davanti?
        example: cant<ando>, cred<endo>, sent<endo>
    steps:
      - lapis: "«Ballo» dice chi fa l'azione: io. I modi indefiniti non lo dicono."
        show: <io> ball<o>
      - lapis: "Cambio la fine in «-are». Ora non so chi balla: è l'infinito."
        show: "ball<are>\nModo infinito"
        aloud: ballare
      - lapis: 'Cambio la fine in «-ando», come in «sto ballando»: è il gerundio.'
        show: "ball<ando>\nModo gerundio"
        aloud: ballando
    practice:
      lapis: 'Ora prova tu. «Cadendo» finisce in «-endo»: tocca «Gerundio».'
      type: choice
      prompt: Il vaso si rompe «cadendo».
      look: [cadendo]
      options: [Infinito, Gerundio]
      answer: Gerundio
      explanation: '«Cadendo» finisce in «-endo»: è un gerundio.'
      signs: { cadendo: verbo }
  2:
    schema:
      - picture: puzzle-piece
        term: Participio passato
        test: Va dopo «ho» o «sono». Spesso finisce in «-to» o «-so».
        example: ho lav<ato>, ho cred<uto>, ho chiu<so>
      - picture: shuffle-tracks-button
        term: Participio da solo
        test: Può stare senza ausiliare e finire in O, A, I, E.
        example: <Chiusa:verbo> la porta, esco. <Saliti:verbo> sul bus, partiamo.
      - picture: open-book
        term: Infinito
        test: Finisce in «-are», «-ere», «-ire». Va dopo «devo».
        example: devo lav<are>
      - picture: running-shoe
        term: Gerundio
        test: Finisce in «-ando» o «-endo». Va dopo «sto».
        example: sto lav<ando>
    steps:
      - lapis: Che modo è «lavata»? Non finisce in «-are» e nemmeno in «-ando».
        show: "<Lavata> la mela,\nla mangio."
        picture: red-apple
      - lapis: Provo a dirlo dopo «ho», con la O alla fine. Funziona!
        show: <Ho> lav<ato> la mela.
        picture: red-apple
      - lapis: Allora «lavata» è un participio passato.
        show: "<Lavata:verbo> la mela,\nla mangio."
        picture: red-apple
        silent: yes
    practice:
      lapis: 'Ora prova tu. Puoi dire «ho venduto»: tocca «Participio».'
      type: choice
      prompt: «Venduto» il pane, il fornaio chiude.
      look: [Venduto]
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      explanation: '«Venduto» finisce in «-uto» e può seguire «ho»: è un participio passato.'
      signs: { Venduto: verbo }
  3:
    schema:
      - picture: keycap-1
        term: Infinito e gerundio presente
        test: Il verbo è una parola sola.
        example: <lavare:verbo>, <lavando:verbo>
      - picture: open-book
        term: Infinito passato
        test: 'Due parole: «avere» o «essere», più il participio.'
        example: <avere> lavato, <essere> caduto
      - picture: running-shoe
        term: Gerundio passato
        test: 'Due parole: «avendo» o «essendo», più il participio.'
        example: <avendo> lavato, <essendo> caduto
    steps:
      - lapis: 'Per il tempo conto le parole. Sono due: è un passato.'
        show: <avendo> <cantato>
      - lapis: 'Per il modo guardo la prima parola. Finisce in «-endo»: gerundio.'
        show: av<endo> cantato
        silent: yes
      - lapis: 'Metto insieme modo e tempo: è un gerundio passato.'
        show: '<avendo cantato:verbo>

          È un gerundio passato.'
        silent: yes
    practice:
      lapis: 'Ora prova tu. Due parole, la prima in «-ere»: tocca «Infinito passato».'
      type: choice
      prompt: avere cantato
      options: [Infinito presente, Infinito passato, Gerundio passato]
      answer: Infinito passato
      explanation: «Avere» più il participio «cantato» forma l'infinito passato.
      signs: { avere cantato: verbo }
levels:
  1:
    - id: 101
      type: choice
      instruction: name-mood
      picture: person-swimming
      prompt: Voglio «nuotare» fino alla boa.
      say: Voglio «nuotare» fino alla boa.
      look: [nuotare]
      options: [Infinito, Gerundio]
      answer: Infinito
      hint: ending
      wrongHints: { Gerundio: gerund }
      clue: «Nuotare» finisce come «cantare» o come «cantando»?
      clueMarks: [nuot<are>]
      explanation: '«Nuotare» finisce in «-are»: è un infinito.'
      signs: { nuotare: verbo }
    - id: 102
      type: choice
      instruction: name-mood
      prompt: Luca torna a casa «fischiettando».
      look: [fischiettando]
      options: [Infinito, Gerundio]
      answer: Gerundio
      hint: ending
      wrongHints: { Infinito: infinitive }
      clue: «Fischiettando» finisce come «amare» o «amando»?
      clueMarks: [fischiett<ando>]
      explanation: '«Fischiettando» finisce in «-ando»: è un gerundio.'
      signs: { fischiettando: verbo }
    - id: 103
      type: sort
      instruction: sort-verbs
      prompt: Infinito o gerundio?
      groups: [Infinito, Gerundio]
      options: [saltare, parlando, dormire, ridendo]
      answer: [saltare, dormire]
      hint: ending
      wrongHints: { saltare: infinitive, parlando: gerund, dormire: infinitive, ridendo: gerund }
      clue: «Saltare» finisce come «cantare». E «ridendo»?
      clueMarks: [salt<are>, rid<endo>]
      explanation: '«Saltare» e «dormire» sono infiniti: finiscono in «-re». I gerundi finiscono in «-ndo».'
      signs: { saltare: verbo, ridendo: verbo }
    - id: 104
      type: tapWord
      instruction: tap-infinitive
      picture: books
      prompt: Andiamo in biblioteca a leggere.
      say: Andiamo in biblioteca a leggere.
      options: [Andiamo, in, biblioteca, a, leggere]
      answer: leggere
      hint: no-person
      wrongHints: { Andiamo: has-person }
      clue: Andiamo a fare una cosa. Quale parola va bene dopo «devo»?
      clueMarks: [Andiamo]
      explanation: "«Leggere» finisce in «-ere» e non dice chi fa l'azione: è un infinito."
      signs: { leggere: verbo }
    - id: 105
      type: tapWord
      instruction: tap-gerund
      picture: radio
      prompt: Amina cucina ascoltando la radio.
      say: Amina cucina ascoltando la radio.
      options: [Amina, cucina, ascoltando, la, radio]
      answer: ascoltando
      hint: no-person
      wrongHints: { cucina: has-person }
      clue: 'Si dice «Amina sta cucina» o «Amina sta ascoltando»?'
      clueMarks: [cucina, ascoltando]
      explanation: '«Ascoltando» finisce in «-ando»: è il gerundio di «ascoltare».'
      signs: { ascoltando: verbo }
    - id: 106
      type: sort
      instruction: sort-verbs
      prompt: Infinito o gerundio?
      groups: [Infinito, Gerundio]
      options: [scrivere, correndo, giocando, aprendo]
      answer: [scrivere]
      hint: ending
      wrongHints: { scrivere: infinitive, correndo: gerund, giocando: gerund, aprendo: gerund }
      clue: Puoi dire «sto correndo»? E «sto scrivere»?
      clueMarks: [corr<endo>, scriv<ere>]
      explanation: '«Scrivere» finisce in «-ere»: è un infinito. Gli altri finiscono in «-ndo»: sono gerundi.'
      signs: { scrivere: verbo, correndo: verbo }
    - id: 107
      type: choice
      instruction: choose-word
      prompt: Qual è il gerundio di «partire»?
      look: [partire]
      options: [partendo, partiamo, partivano]
      answer: partendo
      hint: try-after
      wrongHints: { partiamo: has-person, partivano: has-person }
      clue: Da «dormire» viene «dormendo». E da «partire»?
      clueMarks: [partire]
      explanation: '«Partendo» finisce in «-endo»: è il gerundio di «partire».'
      signs: { partendo: verbo }
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: "«Costruire» è un verbo all'infinito."
      look: [Costruire]
      answer: Vero
      hint: ending
      clue: «Costruire» finisce come «sentire» o come «sentendo»?
      clueMarks: [Costru<ire>]
      explanation: '«Costruire» finisce in «-ire»: è un infinito.'
      signs: { Costruire: verbo }
    - id: 109
      type: tapWord
      instruction: tap-gerund
      prompt: Scendendo le scale, saluto la portinaia.
      options: [Scendendo, le, scale, saluto, la, portinaia]
      answer: Scendendo
      hint: no-person
      wrongHints: { saluto: has-person }
      clue: 'Si dice «sto scendendo» o «sto saluto»?'
      clueMarks: [Scendendo, saluto]
      explanation: '«Scendendo» finisce in «-endo»: è il gerundio di «scendere».'
      signs: { Scendendo: verbo }
    - id: 110
      type: sort
      instruction: sort-verbs
      prompt: Infinito o gerundio?
      groups: [Infinito, Gerundio]
      options: [volare, vendendo, capire, prendere]
      answer: [volare, capire, prendere]
      hint: ending
      wrongHints: { volare: infinitive, vendendo: gerund, capire: infinitive, prendere: infinitive }
      clue: Puoi dire «devo volare»? E «devo vendendo»?
      clueMarks: [vol<are>, vend<endo>]
      explanation: '«Vendendo» finisce in «-endo»: è un gerundio. Gli altri finiscono in «-re»: sono infiniti.'
      signs: { volare: verbo, vendendo: verbo }
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: "«Disegnando» è un verbo all'infinito."
      look: [Disegnando]
      answer: Falso
      hint: ending
      clue: «Disegnando» finisce come «amare» o come «amando»?
      clueMarks: [Disegn<ando>]
      explanation: "«Disegnando» finisce in «-ando»: è un gerundio. L'infinito è «disegnare»."
      signs: { Disegnando: verbo }
    - id: 112
      type: choice
      instruction: choose-word
      prompt: Qual è l'infinito di «pulendo»?
      look: [pulendo]
      options: [pulisco, pulire, pulivo]
      answer: pulire
      hint: try-after
      wrongHints: { pulisco: has-person, pulivo: has-person }
      clue: «Sentendo» viene da «sentire». E «pulendo»?
      clueMarks: [pulendo]
      explanation: "«Pulire» finisce in «-ire»: è l'infinito del gerundio «pulendo»."
      signs: { pulire: verbo }
  2:
    - id: 201
      type: choice
      instruction: name-mood
      prompt: '«Finito» il compito, Elia esce in cortile.'
      look: [Finito]
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      hint: ending
      wrongHints: { Infinito: infinitive, Gerundio: gerund }
      clue: 'Ho finito, devo finito, sto finito: quale funziona?'
      clueMarks: [Fin<ito>]
      explanation: '«Finito» termina in «-ito»: è il participio passato di «finire».'
      signs: { Finito: verbo }
    - id: 202
      type: tapWord
      instruction: tap-participle
      picture: deciduous-tree
      prompt: Abbiamo piantato un melo in giardino.
      say: Abbiamo piantato un melo in giardino.
      options: [Abbiamo, piantato, un, melo, in, giardino]
      answer: piantato
      hint: participle
      wrongHints: { Abbiamo: has-person, un: not-verb, melo: not-verb, in: not-verb, giardino: not-verb }
      clue: «Abbiamo» è l'ausiliare. Quale parola lo completa?
      clueMarks: [Abbiamo]
      explanation: '«Piantato» finisce in «-ato» e segue «abbiamo»: è un participio passato.'
      signs: { piantato: verbo }
    - id: 203
      type: choice
      instruction: name-mood
      picture: artist-palette
      prompt: '«Mescolando» il giallo e il blu ottieni il verde.'
      say: «Mescolando» il giallo e il blu ottieni il verde.
      look: [Mescolando]
      options: [Infinito, Participio, Gerundio]
      answer: Gerundio
      hint: ending
      wrongHints: { Infinito: infinitive, Participio: participle }
      clue: «Mescolando» va dopo «ho», dopo «devo» o dopo «sto»?
      clueMarks: [Mescol<ando>]
      explanation: '«Mescolando» finisce in «-ando»: è il gerundio di «mescolare».'
      signs: { Mescolando: verbo }
    - id: 204
      type: choice
      instruction: name-mood
      picture: umbrella
      prompt: Prima di «uscire», prendi l'ombrello.
      say: Prima di «uscire», prendi l'ombrello.
      look: [uscire]
      options: [Infinito, Participio, Gerundio]
      answer: Infinito
      hint: ending
      wrongHints: { Participio: participle, Gerundio: gerund }
      clue: «Uscire» va dopo «sono», dopo «devo» o dopo «sto»?
      clueMarks: [usc<ire>]
      explanation: '«Uscire» finisce in «-ire»: è un infinito.'
      signs: { uscire: verbo }
    - id: 205
      type: tapWord
      instruction: tap-participle
      prompt: Tornando a casa, ho ricevuto un messaggio.
      options: [Tornando, a, casa, ho, ricevuto, un, messaggio]
      answer: ricevuto
      hint: participle
      wrongHints:
        { Tornando: gerund, ho: has-person, a: not-verb, casa: not-verb, un: not-verb, messaggio: not-verb }
      clue: «Ho» è l'ausiliare. Quale parola lo completa?
      clueMarks: [ho]
      explanation: '«Ricevuto» finisce in «-uto» e segue «ho»: è un participio. «Tornando» è un gerundio.'
      signs: { ricevuto: verbo }
    - id: 206
      type: gapDrag
      instruction: gap-word
      picture: envelope
      prompt: Ieri Yara ha ___ una lettera.
      say: Ieri Yara ha ___ una lettera.
      options: [spedire, spedito, spedendo]
      answer: spedito
      hint: verb-before
      clue: Dico «ha dormito». Quale finisce allo stesso modo?
      clueMarks: [ha]
      explanation: "Dopo l'ausiliare «ha» serve il participio passato: «ha spedito»."
      signs: { spedito: verbo }
    - id: 207
      type: choice
      instruction: name-mood
      prompt: '«Arrivati» in cima, guardiamo il panorama.'
      look: [Arrivati]
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      hint: ending
      wrongHints: { Infinito: infinitive, Gerundio: gerund }
      clue: «Arrivati» va dopo «siamo», «dobbiamo» o «stiamo»?
      clueMarks: [Arriv<ati>]
      explanation: 'Puoi dire «siamo arrivati»: è il participio passato di «arrivare», al plurale.'
      signs: { Arrivati: verbo }
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Il gatto sta ___ sul cuscino.
      options: [dormire, dormito, dormendo]
      answer: dormendo
      hint: verb-before
      clue: Dico «sta correndo». Quale finisce allo stesso modo?
      clueMarks: [sta]
      explanation: Con «sta», il gerundio «dormendo» indica un'azione in corso.
      signs: { dormendo: verbo }
    - id: 209
      type: tapWord
      instruction: tap-participle
      prompt: Per arrivare presto siamo usciti correndo.
      options: [Per, arrivare, presto, siamo, usciti, correndo]
      answer: usciti
      hint: participle
      wrongHints:
        { arrivare: infinitive, siamo: has-person, correndo: gerund, Per: not-verb, presto: not-verb }
      clue: «Siamo» è l'ausiliare. Quale parola lo completa?
      clueMarks: [siamo]
      explanation: "«Usciti» completa l'ausiliare «siamo»: è il participio passato di «uscire»."
      signs: { usciti: verbo }
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un participio?
      options: [Pietro ama dipingere i sassi., Pietro ha colorato i sassi., Pietro canta lavando i sassi.]
      answer: Pietro ha colorato i sassi.
      hint: participle
      wrongHints: { Pietro ama dipingere i sassi.: infinitive, Pietro canta lavando i sassi.: gerund }
      clue: 'Dipingere, colorato, lavando: quale va dopo «ho»?'
      clueMarks: [dipingere, colorato, lavando]
      explanation: '«Colorato» finisce in «-ato» e segue «ha»: è un participio passato.'
      signs: { colorato: verbo }
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Domani devo ___ il libro.
      options: [restituire, restituito, restituendo]
      answer: restituire
      hint: verb-before
      clue: Dico «devo partire». Quale finisce allo stesso modo?
      clueMarks: [devo]
      explanation: "Dopo «devo» serve l'infinito: «devo restituire»."
      signs: { restituire: verbo }
    - id: 212
      type: choice
      instruction: name-mood
      prompt: '«Letta» la ricetta, il papà pesa la farina.'
      look: [Letta]
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      hint: end-in-o
      wrongHints: { Infinito: infinitive, Gerundio: gerund }
      clue: 'Puoi dire «ho letto la ricetta». Quale modo va dopo «ho»?'
      clueMarks: [Letta]
      explanation: '«Letta» è il participio passato di «leggere», come in «ho letto».'
      signs: { Letta: verbo }
  3:
    - id: 301
      type: sort
      instruction: sort-verbs
      prompt: Presente o passato?
      groups: [Presente, Passato]
      options: [avendo bevuto, bevendo, avere mangiato, mangiare]
      answer: [bevendo, mangiare]
      hint: one-or-two
      clue: "«Bevendo» è una parola sola. «Avendo bevuto» ha l'ausiliare."
      clueMarks: [bevendo, avendo bevuto]
      explanation: "«Mangiare» e «bevendo» sono al presente. Con l'ausiliare sono al passato."
      signs: { bevendo: verbo, avendo bevuto: verbo }
    - id: 302
      type: choice
      instruction: name-mood-and-tense
      prompt: avendo studiato
      options: [Gerundio presente, Gerundio passato, Infinito passato]
      answer: Gerundio passato
      hint: count-words
      wrongHints: { Gerundio presente: one-or-two, Infinito passato: auxiliary }
      clue: «Avendo» finisce come «leggendo». È da solo?
      clueMarks: [av<endo>]
      explanation: '«Avendo» più il participio «studiato» forma il gerundio passato.'
      signs: { avendo studiato: verbo }
    - id: 303
      type: choice
      instruction: name-mood-and-tense
      prompt: essere partito
      options: [Infinito presente, Gerundio passato, Infinito passato]
      answer: Infinito passato
      hint: count-words
      wrongHints: { Infinito presente: one-or-two, Gerundio passato: auxiliary }
      clue: «Essere» finisce come «leggere». È da solo?
      clueMarks: [ess<ere>]
      explanation: "«Essere» più il participio «partito» forma l'infinito passato."
      signs: { essere partito: verbo }
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: Qual è il gerundio passato di «tornare»?
      look: [tornare]
      options: [tornando, essendo tornato, essere tornato]
      answer: essendo tornato
      hint: find-auxiliary
      wrongHints: { tornando: one-or-two, essere tornato: auxiliary }
      clue: Al passato servono due parole. Quale ausiliare è al gerundio?
      clueMarks: [gerundio passato]
      explanation: 'Il gerundio passato è «essendo tornato»: ausiliare al gerundio più participio.'
      signs: { essendo tornato: verbo }
    - id: 305
      type: sort
      instruction: sort-verbs
      prompt: Presente o passato?
      groups: [Presente, Passato]
      options: [salendo, avendo capito, essere entrato, avere riso]
      answer: [salendo]
      hint: one-or-two
      clue: "«Salendo» è una parola sola. «Avere riso» ha l'ausiliare."
      clueMarks: [salendo, avere riso]
      explanation: '«Salendo» è al presente. Le forme con «essere», «avendo» e «avere» sono al passato.'
      signs: { salendo: verbo, avere riso: verbo }
    - id: 306
      type: choice
      instruction: name-mood-and-tense
      prompt: camminando
      options: [Gerundio presente, Gerundio passato, Infinito presente]
      answer: Gerundio presente
      hint: ending-then-auxiliary
      wrongHints: { Gerundio passato: one-or-two, Infinito presente: infinitive }
      clue: Finisce come «cantando». Ha un ausiliare davanti?
      clueMarks: [cammin<ando>]
      explanation: '«Camminando» è una parola sola e finisce in «-ando»: è un gerundio presente.'
      signs: { camminando: verbo }
    - id: 307
      type: trueFalse
      instruction: true-false
      prompt: In «Dopo avere cenato, leggo» c'è un infinito passato.
      answer: Vero
      hint: before-comma
      clue: "«Avere» finisce in «-ere» e poi c'è un participio."
      clueMarks: [avere cenato]
      explanation: '«Avere cenato» è un infinito passato: «avere» più il participio «cenato».'
      signs: { avere cenato: verbo }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Qual è l'infinito passato di «sentire»?
      look: [sentire]
      options: [avere sentito, avendo sentito, sentendo]
      answer: avere sentito
      hint: find-auxiliary
      wrongHints: { avendo sentito: auxiliary, sentendo: gerund }
      clue: Al passato servono due parole. Quale ausiliare è all'infinito?
      clueMarks: [infinito passato]
      explanation: "L'infinito passato è «avere sentito»: ausiliare all'infinito più participio."
      signs: { avere sentito: verbo }
    - id: 309
      type: sort
      instruction: sort-verbs
      prompt: Presente o passato?
      groups: [Presente, Passato]
      options: [chiudere, essendo uscito, scoprire, sognando]
      answer: [chiudere, scoprire, sognando]
      hint: one-or-two
      clue: In «essendo uscito» c'è un ausiliare? E in «chiudere»?
      clueMarks: [chiudere, essendo uscito]
      explanation: "Solo «essendo uscito» ha l'ausiliare: è al passato. Gli altri sono al presente."
      signs: { chiudere: verbo, essendo uscito: verbo }
    - id: 310
      type: trueFalse
      instruction: true-false
      prompt: In «Avendo perso l'autobus, vado a piedi» c'è un gerundio presente.
      answer: Falso
      hint: before-comma
      clue: «Perdendo» è al presente. «Avendo perso» è uguale?
      clueMarks: [Avendo perso]
      explanation: "«Avendo perso» ha l'ausiliare e il participio: è un gerundio passato."
      signs: { Avendo perso: verbo }
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un infinito passato?
      options:
        [
          Spero di trovare presto le chiavi.,
          'Avendo trovato le chiavi, entro.',
          Credo di avere trovato le chiavi.,
        ]
      answer: Credo di avere trovato le chiavi.
      hint: find-auxiliary
      wrongHints:
        { Spero di trovare presto le chiavi.: one-or-two, 'Avendo trovato le chiavi, entro.': auxiliary }
      clue: Cerca una forma fatta come «avere mangiato».
      clueMarks: [trovare, Avendo trovato, avere trovato]
      explanation: '«Avere trovato» è un infinito passato: «avere» più il participio «trovato».'
      signs: { avere trovato: verbo }
    - id: 312
      type: choice
      instruction: name-mood-and-tense
      prompt: rispondere
      options: [Infinito passato, Infinito presente, Gerundio presente]
      answer: Infinito presente
      hint: ending-then-auxiliary
      wrongHints: { Infinito passato: one-or-two, Gerundio presente: gerund }
      clue: Finisce come «leggere». Ha un ausiliare davanti?
      clueMarks: [rispond<ere>]
      explanation: '«Rispondere» è una parola sola e finisce in «-ere»: è un infinito presente.'
      signs: { rispondere: verbo }
