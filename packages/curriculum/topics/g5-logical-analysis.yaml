title: L'analisi logica
order: 10
picture: puzzle-piece
rule: L'analisi logica dice che compito ha ogni parte della frase. Trova prima il predicato, verbale o nominale. Poi cerca il soggetto, anche sottinteso, e i complementi.
example: In «Ada legge un libro», «un libro» è il complemento oggetto.
instructions:
  tap-the-subject: Tocca il soggetto.
  choose-implied-subject: Tocca il soggetto sottinteso.
  name-predicate: Il predicato è verbale o nominale?
  name-role: Che cos'è la parte tra virgolette?
  tap-the-object: Tocca il complemento oggetto.
  tap-the-recipient: Tocca il complemento di termine.
  tap-the-means: Tocca il complemento di mezzo.
hints:
  verb-first: Trova il verbo. Il soggetto si accorda con il verbo, anche quando non è scritto.
  verb-person: Prova «io», «tu», «lui», «noi», «voi», «loro» davanti al verbo. Quale si accorda?
  subject-or-object: Il soggetto si accorda con il verbo. L'oggetto riceve l'azione, senza preposizione.
  predicate-says: Il predicato dice che cosa fa o dove sta il soggetto? Oppure com'è o che cos'è?
  essere-test: "Nominale: «essere» più un aggettivo o un nome. Verbale: un'azione oppure «trovarsi»."
  ask-question: 'A quale domanda risponde: chi, a chi, di chi, con che cosa, dove, quando, perché?'
  where-when-why: Il luogo dice dove. Il tempo dice quando. La causa dice per quale motivo.
  which-link: 'Termine: a chi? Specificazione: di chi? Compagnia: con chi? Mezzo: con che cosa?'
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-the-subject
      prompt: Il postino suona il campanello.
      options: [Il postino, suona, il campanello]
      answer: Il postino
      hint: verb-first
      wrongHints: { il campanello: subject-or-object }
      explanation: Chi suona? «Il postino» è il soggetto.
    - id: 102
      type: choice
      instruction: choose-implied-subject
      prompt: Andiamo al parco in bicicletta.
      options: [Noi, Voi, Loro]
      answer: Noi
      hint: verb-first
      wrongHints: { Voi: verb-person, Loro: verb-person }
      explanation: 'Si dice «noi andiamo»: il soggetto sottinteso è «noi».'
    - id: 103
      type: tapWord
      instruction: tap-the-subject
      prompt: Nel cielo volano gli aquiloni.
      options: [Nel cielo, volano, gli aquiloni]
      answer: gli aquiloni
      hint: verb-first
      wrongHints: { Nel cielo: verb-person }
      explanation: Che cosa vola? «Gli aquiloni» è il soggetto, anche se viene dopo il verbo.
    - id: 104
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto è scritto o sottinteso?
      groups: [Scritto, Sottinteso]
      options: [Leggo un fumetto, Il sole splende, Sbucciamo le pere, Arriva il treno]
      answer: [Il sole splende, Arriva il treno]
      hint: verb-first
      wrongHints: { Leggo un fumetto: subject-or-object, Sbucciamo le pere: subject-or-object }
      explanation: '«Il sole» e «il treno» sono scritti. Nelle altre frasi sono sottintesi «io» e «noi».'
    - id: 105
      type: choice
      instruction: choose-implied-subject
      prompt: Hai chiuso il cancello?
      options: [Io, Tu, Lui]
      answer: Tu
      hint: verb-first
      wrongHints: { Io: verb-person, Lui: verb-person }
      explanation: 'Si dice «tu hai chiuso»: il soggetto sottinteso è «tu».'
    - id: 106
      type: choice
      instruction: tap-the-subject
      prompt: Ogni mattina preparo la colazione.
      options: [La colazione, Ogni mattina, 'Io, sottinteso']
      answer: Io, sottinteso
      hint: verb-first
      wrongHints: { La colazione: subject-or-object, Ogni mattina: verb-person }
      explanation: Chi prepara? Il verbo «preparo» mostra che il soggetto sottinteso è «io».
    - id: 107
      type: tapWord
      instruction: tap-the-subject
      prompt: Dopo cena i gemelli lavano la pentola.
      options: [Dopo cena, i gemelli, lavano, la pentola]
      answer: i gemelli
      hint: verb-first
      wrongHints: { la pentola: subject-or-object }
      explanation: Chi lava? «I gemelli» è il soggetto e si accorda con «lavano».
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: In «Cantano una canzone» il soggetto è sottinteso.
      answer: Vero
      hint: verb-first
      explanation: '«Cantano» è plurale: il soggetto sottinteso è «loro».'
    - id: 109
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto è espresso o sottinteso?
      groups: [Espresso, Sottinteso]
      options: [Cerchi la sciarpa, Aprono la finestra, Squilla il telefono, Bevo il latte]
      answer: [Squilla il telefono]
      hint: verb-first
      wrongHints:
        {
          Cerchi la sciarpa: subject-or-object,
          Aprono la finestra: subject-or-object,
          Bevo il latte: subject-or-object,
        }
      explanation: '«Il telefono» è espresso. Nelle altre frasi sono sottintesi «tu», «loro» e «io».'
    - id: 110
      type: choice
      instruction: choose-implied-subject
      prompt: Avete dimenticato le borracce.
      options: [Noi, Loro, Voi]
      answer: Voi
      hint: verb-first
      wrongHints: { Noi: verb-person, Loro: verb-person }
      explanation: 'Si dice «voi avete dimenticato»: il soggetto sottinteso è «voi».'
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: In «È arrivata la primavera» il soggetto è sottinteso.
      answer: Falso
      hint: verb-first
      explanation: 'Il soggetto è scritto dopo il verbo: è «la primavera».'
    - id: 112
      type: tapWord
      instruction: tap-the-subject
      prompt: Il pane è sfornato dalle fornaie.
      options: [Il pane, è sfornato, dalle fornaie]
      answer: Il pane
      hint: verb-first
      wrongHints: { dalle fornaie: verb-person }
      explanation: "«Il pane» si accorda con «è sfornato»: è il soggetto, anche se subisce l'azione."
  2:
    - id: 201
      type: choice
      instruction: name-predicate
      prompt: Il mare è calmo.
      options: [Verbale, Nominale]
      answer: Nominale
      hint: predicate-says
      wrongHints: { Verbale: essere-test }
      explanation: "«È calmo» dice com'è il mare: è un predicato nominale."
    - id: 202
      type: choice
      instruction: name-predicate
      prompt: Le rane saltano nello stagno.
      options: [Verbale, Nominale]
      answer: Verbale
      hint: predicate-says
      wrongHints: { Nominale: essere-test }
      explanation: '«Saltano» dice che cosa fanno le rane: è un predicato verbale.'
    - id: 203
      type: sort
      instruction: sort-sentences
      prompt: Predicato verbale o nominale?
      groups: [Verbale, Nominale]
      options: [Mei disegna, Leo è un pilota, Il gallo canta, La zuppa è calda]
      answer: [Mei disegna, Il gallo canta]
      hint: predicate-says
      wrongHints: { Leo è un pilota: essere-test, La zuppa è calda: essere-test }
      explanation: '«Canta» e «disegna» sono verbali. «È calda» ed «è un pilota» sono nominali.'
    - id: 204
      type: choice
      instruction: name-predicate
      prompt: La balena è un mammifero.
      options: [Verbale, Nominale]
      answer: Nominale
      hint: predicate-says
      wrongHints: { Verbale: essere-test }
      explanation: "«È un mammifero» dice che cos'è la balena: è un predicato nominale."
    - id: 205
      type: choice
      instruction: name-predicate
      prompt: Il gatto è in cucina.
      options: [Verbale, Nominale]
      answer: Verbale
      hint: predicate-says
      wrongHints: { Nominale: essere-test }
      explanation: 'Qui «è» vuol dire «si trova»: è un predicato verbale.'
    - id: 206
      type: trueFalse
      instruction: true-false
      prompt: In «Le ciliegie erano mature» il predicato è nominale.
      answer: Vero
      hint: predicate-says
      explanation: "«Erano mature» dice com'erano le ciliegie: è un predicato nominale."
    - id: 207
      type: sort
      instruction: sort-sentences
      prompt: "Com'è il predicato: verbale o nominale?"
      groups: [Verbale, Nominale]
      options: [Roma è una città, I cani sono fedeli, Omar è partito, Il cielo è azzurro]
      answer: [Omar è partito]
      hint: predicate-says
      wrongHints:
        {
          Roma è una città: essere-test,
          I cani sono fedeli: essere-test,
          Omar è partito: essere-test,
          Il cielo è azzurro: essere-test,
        }
      explanation: "«È partito» è il verbo «partire». Le altre frasi dicono com'è o che cos'è il soggetto."
    - id: 208
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il predicato nominale?
      options: [Irene è a scuola., Irene è contenta., Irene è tornata.]
      answer: Irene è contenta.
      hint: predicate-says
      wrongHints: { Irene è a scuola.: essere-test, Irene è tornata.: essere-test }
      explanation: "«È contenta» dice com'è Irene: «essere» più un aggettivo è un predicato nominale."
    - id: 209
      type: choice
      instruction: name-predicate
      prompt: Gli ospiti sono arrivati presto.
      options: [Verbale, Nominale]
      answer: Verbale
      hint: predicate-says
      wrongHints: { Nominale: essere-test }
      explanation: "«Sono» è l'ausiliare di «arrivare»: «sono arrivati» è un predicato verbale."
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: In «Le matite sono nell'astuccio» il predicato è nominale.
      answer: Falso
      hint: predicate-says
      explanation: 'Qui «sono» vuol dire «si trovano»: è un predicato verbale.'
    - id: 211
      type: sort
      instruction: sort-sentences
      prompt: Che predicato ha ogni frase?
      groups: [Verbale, Nominale]
      options: [Il vaso è caduto, Ali ha un criceto, Il vaso è fragile, Ada è in giardino]
      answer: [Il vaso è caduto, Ali ha un criceto, Ada è in giardino]
      hint: predicate-says
      wrongHints:
        { Il vaso è caduto: essere-test, Il vaso è fragile: essere-test, Ada è in giardino: essere-test }
      explanation: "Solo «è fragile» dice com'è il soggetto: è nominale. Gli altri sono verbali."
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il predicato verbale?
      options: [La palla è sul tetto., La palla è leggera., La palla è un regalo.]
      answer: La palla è sul tetto.
      hint: predicate-says
      wrongHints: { La palla è leggera.: essere-test, La palla è un regalo.: essere-test }
      explanation: 'In «è sul tetto», «è» vuol dire «si trova»: è un predicato verbale.'
  3:
    - id: 301
      type: choice
      instruction: name-role
      prompt: Nina regala un disegno «al nonno».
      options: [Complemento di termine, Complemento oggetto, Complemento di luogo]
      answer: Complemento di termine
      hint: ask-question
      wrongHints: { Complemento oggetto: subject-or-object, Complemento di luogo: where-when-why }
      explanation: Regala a chi? «Al nonno» è il complemento di termine.
    - id: 302
      type: tapWord
      instruction: tap-the-object
      prompt: In cortile i bambini lanciano la palla.
      options: [In cortile, i bambini, lanciano, la palla]
      answer: la palla
      hint: subject-or-object
      wrongHints: { In cortile: where-when-why, i bambini: verb-first }
      explanation: Lanciano che cosa? «La palla» è il complemento oggetto.
    - id: 303
      type: choice
      instruction: name-role
      prompt: La bicicletta «di Samir» ha un cestino.
      options: [Complemento di termine, Complemento di specificazione, Complemento oggetto]
      answer: Complemento di specificazione
      hint: ask-question
      wrongHints: { Complemento di termine: which-link, Complemento oggetto: subject-or-object }
      explanation: La bicicletta di chi? «Di Samir» è il complemento di specificazione.
    - id: 304
      type: sort
      instruction: sort-cards
      prompt: Complemento di luogo o di tempo?
      groups: [Luogo, Tempo]
      options: [in autunno, in palestra, a mezzogiorno, sul balcone]
      answer: [in palestra, sul balcone]
      hint: ask-question
      wrongHints:
        {
          in autunno: where-when-why,
          in palestra: where-when-why,
          a mezzogiorno: where-when-why,
          sul balcone: where-when-why,
        }
      explanation: '«In palestra» e «sul balcone» dicono dove. «In autunno» e «a mezzogiorno» dicono quando.'
    - id: 305
      type: choice
      instruction: name-role
      prompt: Il cucciolo trema «per il freddo».
      options: [Complemento di tempo, Complemento di mezzo, Complemento di causa]
      answer: Complemento di causa
      hint: ask-question
      wrongHints: { Complemento di tempo: where-when-why, Complemento di mezzo: which-link }
      explanation: Trema per quale motivo? «Per il freddo» è il complemento di causa.
    - id: 306
      type: tapWord
      instruction: tap-the-means
      prompt: Con le forbici taglio la carta in cucina.
      options: [Con le forbici, taglio, la carta, in cucina]
      answer: Con le forbici
      hint: ask-question
      wrongHints: { la carta: subject-or-object, in cucina: where-when-why }
      explanation: 'Le forbici sono lo strumento: «con le forbici» è il complemento di mezzo.'
    - id: 307
      type: choice
      instruction: name-role
      prompt: Dal bosco escono «due cervi».
      options: [Complemento oggetto, Soggetto, Complemento di luogo]
      answer: Soggetto
      hint: ask-question
      wrongHints: { Complemento oggetto: subject-or-object, Complemento di luogo: where-when-why }
      explanation: 'Chi esce? «Due cervi» si accorda con «escono»: è il soggetto.'
    - id: 308
      type: sort
      instruction: sort-sentences
      prompt: Complemento di compagnia o di mezzo?
      groups: [Compagnia, Mezzo]
      options: [Viaggio con il treno, Pago con le monete, Scrivo con la penna, Gioco con Elia]
      answer: [Gioco con Elia]
      hint: which-link
      explanation: Elia è una persona che fa compagnia. Treno, penna e monete sono mezzi.
    - id: 309
      type: choice
      instruction: name-role
      prompt: '«Alle otto» comincia la lezione.'
      options: [Complemento di tempo, Complemento di termine, Soggetto]
      answer: Complemento di tempo
      hint: ask-question
      wrongHints: { Complemento di termine: which-link, Soggetto: subject-or-object }
      explanation: Comincia quando? «Alle otto» è il complemento di tempo.
    - id: 310
      type: tapWord
      instruction: tap-the-recipient
      prompt: A scuola Luca presta la gomma a Mei.
      options: [A scuola, Luca, presta, la gomma, a Mei]
      answer: a Mei
      hint: ask-question
      wrongHints: { A scuola: where-when-why, Luca: subject-or-object, la gomma: subject-or-object }
      explanation: Presta a chi? «A Mei» è il complemento di termine.
    - id: 311
      type: choice
      instruction: name-role
      prompt: Domenica pranziamo «dai nonni».
      options: [Complemento di termine, Complemento di luogo, Complemento di causa]
      answer: Complemento di luogo
      hint: ask-question
      wrongHints: { Complemento di termine: which-link, Complemento di causa: where-when-why }
      explanation: 'Pranziamo dove? «Dai nonni» vuol dire a casa loro: è un complemento di luogo.'
    - id: 312
      type: choice
      instruction: name-role
      prompt: Ogni sera ascolto «una fiaba».
      options: [Soggetto, Complemento di tempo, Complemento oggetto]
      answer: Complemento oggetto
      hint: subject-or-object
      wrongHints: { Soggetto: verb-first, Complemento di tempo: where-when-why }
      explanation: Ascolto che cosa? «Una fiaba» è l'oggetto, e il soggetto sottinteso è «io».
