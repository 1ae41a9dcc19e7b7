title: I modi indefiniti
order: 3
picture: infinity
rule: "I modi indefiniti non dicono chi fa l'azione. Sono tre: infinito, participio e gerundio. Ognuno ha due tempi, il presente e il passato."
example: Cantare, cantato, cantando. Avere cantato, avendo cantato.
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
  participle: Il participio passato finisce spesso in «-ato», «-uto», «-ito» e può seguire «ho».
  verb-before: "«Avere» va con il participio, «stare» con il gerundio, «dovere» con l'infinito."
  has-person: Questo verbo ha una persona, come «io» o «noi». I modi indefiniti no.
  count-words: Conta le parole del verbo per il tempo. Guarda come finisce la prima per il modo.
  one-or-two: Infinito e gerundio hanno una parola al presente e due parole al passato.
  auxiliary: "Guarda l'ausiliare: «avere» ed «essere» sono infiniti, «avendo» ed «essendo» gerundi."
levels:
  1:
    - id: 101
      type: choice
      instruction: name-mood
      prompt: Voglio «nuotare» fino alla boa.
      options: [Infinito, Gerundio]
      answer: Infinito
      hint: ending
      wrongHints: { Gerundio: gerund }
      explanation: '«Nuotare» finisce in «-are»: è un infinito.'
    - id: 102
      type: choice
      instruction: name-mood
      prompt: Luca torna a casa «fischiettando».
      options: [Infinito, Gerundio]
      answer: Gerundio
      hint: ending
      wrongHints: { Infinito: infinitive }
      explanation: '«Fischiettando» finisce in «-ando»: è un gerundio.'
    - id: 103
      type: sort
      instruction: sort-verbs
      prompt: Infinito o gerundio?
      groups: [Infinito, Gerundio]
      options: [saltare, parlando, dormire, ridendo]
      answer: [saltare, dormire]
      hint: ending
      wrongHints: { saltare: infinitive, parlando: gerund, dormire: infinitive, ridendo: gerund }
      explanation: '«Saltare» e «dormire» sono infiniti. «Ridendo» e «parlando» sono gerundi.'
    - id: 104
      type: tapWord
      instruction: tap-infinitive
      prompt: Andiamo in biblioteca a leggere.
      options: [Andiamo, in, biblioteca, a, leggere]
      answer: leggere
      hint: infinitive
      wrongHints: { Andiamo: has-person }
      explanation: "«Leggere» finisce in «-ere» e non dice chi fa l'azione: è un infinito."
    - id: 105
      type: tapWord
      instruction: tap-gerund
      prompt: Amina cucina ascoltando la radio.
      options: [Amina, cucina, ascoltando, la, radio]
      answer: ascoltando
      hint: gerund
      wrongHints: { cucina: has-person }
      explanation: '«Ascoltando» finisce in «-ando»: è il gerundio di «ascoltare».'
    - id: 106
      type: sort
      instruction: sort-verbs
      prompt: Infinito o gerundio?
      groups: [Infinito, Gerundio]
      options: [scrivere, correndo, giocando, aprendo]
      answer: [scrivere]
      hint: ending
      wrongHints: { scrivere: infinitive, correndo: gerund, giocando: gerund, aprendo: gerund }
      explanation: '«Scrivere» è un infinito. «Aprendo», «giocando» e «correndo» sono gerundi.'
    - id: 107
      type: choice
      instruction: choose-word
      prompt: Qual è il gerundio di «partire»?
      options: [partendo, partiamo, partivano]
      answer: partendo
      hint: gerund
      wrongHints: { partiamo: has-person, partivano: has-person }
      explanation: '«Partendo» finisce in «-endo»: è il gerundio di «partire».'
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: "«Costruire» è un verbo all'infinito."
      answer: Vero
      hint: ending
      explanation: '«Costruire» finisce in «-ire»: è un infinito.'
    - id: 109
      type: tapWord
      instruction: tap-gerund
      prompt: Scendendo le scale, saluto la portinaia.
      options: [Scendendo, le, scale, saluto, la, portinaia]
      answer: Scendendo
      hint: gerund
      wrongHints: { saluto: has-person }
      explanation: '«Scendendo» finisce in «-endo»: è il gerundio di «scendere».'
    - id: 110
      type: sort
      instruction: sort-verbs
      prompt: Infinito o gerundio?
      groups: [Infinito, Gerundio]
      options: [volare, vendendo, capire, prendere]
      answer: [volare, capire, prendere]
      hint: ending
      wrongHints: { volare: infinitive, vendendo: gerund, capire: infinitive, prendere: infinitive }
      explanation: '«Volare», «prendere» e «capire» sono infiniti. «Vendendo» è un gerundio.'
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: "«Disegnando» è un verbo all'infinito."
      answer: Falso
      hint: ending
      explanation: "«Disegnando» finisce in «-ando»: è un gerundio. L'infinito è «disegnare»."
    - id: 112
      type: choice
      instruction: choose-word
      prompt: Qual è l'infinito di «pulendo»?
      options: [pulisco, pulire, pulivo]
      answer: pulire
      hint: infinitive
      wrongHints: { pulisco: has-person, pulivo: has-person }
      explanation: "«Pulire» finisce in «-ire»: è l'infinito del gerundio «pulendo»."
  2:
    - id: 201
      type: choice
      instruction: name-mood
      prompt: '«Finito» il compito, Elia esce in cortile.'
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      hint: ending
      wrongHints: { Infinito: infinitive, Gerundio: gerund }
      explanation: '«Finito» termina in «-ito»: è il participio passato di «finire».'
    - id: 202
      type: tapWord
      instruction: tap-participle
      prompt: Abbiamo piantato un melo in giardino.
      options: [Abbiamo, piantato, un, melo, in, giardino]
      answer: piantato
      hint: participle
      wrongHints: { Abbiamo: has-person }
      explanation: '«Piantato» finisce in «-ato» e segue «abbiamo»: è un participio passato.'
    - id: 203
      type: choice
      instruction: name-mood
      prompt: '«Mescolando» il giallo e il blu ottieni il verde.'
      options: [Infinito, Participio, Gerundio]
      answer: Gerundio
      hint: ending
      wrongHints: { Infinito: infinitive, Participio: participle }
      explanation: '«Mescolando» finisce in «-ando»: è il gerundio di «mescolare».'
    - id: 204
      type: choice
      instruction: name-mood
      prompt: Prima di «uscire», prendi l'ombrello.
      options: [Infinito, Participio, Gerundio]
      answer: Infinito
      hint: ending
      wrongHints: { Participio: participle, Gerundio: gerund }
      explanation: '«Uscire» finisce in «-ire»: è un infinito.'
    - id: 205
      type: tapWord
      instruction: tap-participle
      prompt: Tornando a casa, ho ricevuto un messaggio.
      options: [Tornando, a, casa, ho, ricevuto, un, messaggio]
      answer: ricevuto
      hint: participle
      wrongHints: { Tornando: gerund, ho: has-person }
      explanation: '«Ricevuto» è il participio passato di «ricevere». «Tornando» è un gerundio.'
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Ieri Yara ha ___ una lettera.
      options: [spedire, spedito, spedendo]
      answer: spedito
      hint: participle
      wrongHints: { spedire: infinitive, spedendo: gerund }
      explanation: "Dopo l'ausiliare «ha» serve il participio passato: «ha spedito»."
    - id: 207
      type: choice
      instruction: name-mood
      prompt: '«Arrivati» in cima, guardiamo il panorama.'
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      hint: ending
      wrongHints: { Infinito: infinitive, Gerundio: gerund }
      explanation: '«Arrivati» è il participio passato di «arrivare», al plurale.'
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Il gatto sta ___ sul cuscino.
      options: [dormire, dormito, dormendo]
      answer: dormendo
      hint: verb-before
      wrongHints: { dormire: infinitive, dormito: participle }
      explanation: Con «sta», il gerundio «dormendo» indica un'azione in corso.
    - id: 209
      type: tapWord
      instruction: tap-participle
      prompt: Per arrivare presto siamo usciti correndo.
      options: [Per, arrivare, presto, siamo, usciti, correndo]
      answer: usciti
      hint: participle
      wrongHints: { arrivare: infinitive, siamo: has-person, correndo: gerund }
      explanation: '«Usciti» è un participio. «Arrivare» è un infinito e «correndo» è un gerundio.'
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un participio?
      options: [Pietro ama dipingere i sassi., Pietro ha colorato i sassi., Pietro canta lavando i sassi.]
      answer: Pietro ha colorato i sassi.
      hint: participle
      wrongHints: { Pietro ama dipingere i sassi.: infinitive, Pietro canta lavando i sassi.: gerund }
      explanation: '«Colorato» finisce in «-ato» e segue «ha»: è un participio passato.'
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Domani devo ___ il libro.
      options: [restituire, restituito, restituendo]
      answer: restituire
      hint: verb-before
      wrongHints: { restituito: participle, restituendo: gerund }
      explanation: "Dopo «devo» serve l'infinito: «devo restituire»."
    - id: 212
      type: choice
      instruction: name-mood
      prompt: '«Letta» la ricetta, il papà pesa la farina.'
      options: [Infinito, Participio, Gerundio]
      answer: Participio
      hint: ending
      wrongHints: { Infinito: infinitive, Gerundio: gerund }
      explanation: '«Letta» è il participio passato di «leggere», come in «ho letto».'
  3:
    - id: 301
      type: sort
      instruction: sort-verbs
      prompt: Presente o passato?
      groups: [Presente, Passato]
      options: [avendo bevuto, bevendo, avere mangiato, mangiare]
      answer: [bevendo, mangiare]
      hint: count-words
      wrongHints:
        { avendo bevuto: one-or-two, bevendo: one-or-two, avere mangiato: one-or-two, mangiare: one-or-two }
      explanation: "«Mangiare» e «bevendo» sono al presente. Con l'ausiliare sono al passato."
    - id: 302
      type: choice
      instruction: name-mood-and-tense
      prompt: avendo studiato
      options: [Gerundio presente, Gerundio passato, Infinito passato]
      answer: Gerundio passato
      hint: count-words
      wrongHints: { Gerundio presente: one-or-two, Infinito passato: auxiliary }
      explanation: '«Avendo» più il participio «studiato» forma il gerundio passato.'
    - id: 303
      type: choice
      instruction: name-mood-and-tense
      prompt: essere partito
      options: [Infinito presente, Gerundio passato, Infinito passato]
      answer: Infinito passato
      hint: count-words
      wrongHints: { Infinito presente: one-or-two, Gerundio passato: auxiliary }
      explanation: "«Essere» più il participio «partito» forma l'infinito passato."
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: Qual è il gerundio passato di «tornare»?
      options: [tornando, essendo tornato, essere tornato]
      answer: essendo tornato
      hint: count-words
      wrongHints: { tornando: one-or-two, essere tornato: auxiliary }
      explanation: 'Il gerundio passato è «essendo tornato»: ausiliare al gerundio più participio.'
    - id: 305
      type: sort
      instruction: sort-verbs
      prompt: Presente o passato?
      groups: [Presente, Passato]
      options: [salendo, avendo capito, essere entrato, avere riso]
      answer: [salendo]
      hint: count-words
      wrongHints:
        { salendo: one-or-two, avendo capito: one-or-two, essere entrato: one-or-two, avere riso: one-or-two }
      explanation: '«Salendo» è al presente. Le forme con «essere», «avendo» e «avere» sono al passato.'
    - id: 306
      type: choice
      instruction: name-mood-and-tense
      prompt: camminando
      options: [Gerundio presente, Gerundio passato, Infinito presente]
      answer: Gerundio presente
      hint: count-words
      wrongHints: { Gerundio passato: one-or-two, Infinito presente: infinitive }
      explanation: '«Camminando» è una parola sola e finisce in «-ando»: è un gerundio presente.'
    - id: 307
      type: trueFalse
      instruction: true-false
      prompt: In «Dopo avere cenato, leggo» c'è un infinito passato.
      answer: Vero
      hint: count-words
      explanation: '«Avere cenato» è un infinito passato: «avere» più il participio «cenato».'
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Qual è l'infinito passato di «sentire»?
      options: [avere sentito, avendo sentito, sentendo]
      answer: avere sentito
      hint: count-words
      wrongHints: { avendo sentito: auxiliary, sentendo: gerund }
      explanation: "L'infinito passato è «avere sentito»: ausiliare all'infinito più participio."
    - id: 309
      type: sort
      instruction: sort-verbs
      prompt: Presente o passato?
      groups: [Presente, Passato]
      options: [chiudere, essendo uscito, scoprire, sognando]
      answer: [chiudere, scoprire, sognando]
      hint: count-words
      wrongHints:
        { chiudere: one-or-two, essendo uscito: one-or-two, scoprire: one-or-two, sognando: one-or-two }
      explanation: "Solo «essendo uscito» ha l'ausiliare: è al passato. Gli altri sono al presente."
    - id: 310
      type: trueFalse
      instruction: true-false
      prompt: In «Avendo perso l'autobus, vado a piedi» c'è un gerundio presente.
      answer: Falso
      hint: count-words
      explanation: "«Avendo perso» ha l'ausiliare e il participio: è un gerundio passato."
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
      hint: count-words
      wrongHints:
        { Spero di trovare presto le chiavi.: one-or-two, 'Avendo trovato le chiavi, entro.': auxiliary }
      explanation: '«Avere trovato» è un infinito passato: «avere» più il participio «trovato».'
    - id: 312
      type: choice
      instruction: name-mood-and-tense
      prompt: rispondere
      options: [Infinito passato, Infinito presente, Gerundio presente]
      answer: Infinito presente
      hint: count-words
      wrongHints: { Infinito passato: one-or-two, Gerundio presente: gerund }
      explanation: '«Rispondere» è una parola sola e finisce in «-ere»: è un infinito presente.'
