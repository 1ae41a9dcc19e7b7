title: L'analisi logica
order: 15
picture: puzzle-piece
restsOn: [g4-indirect-objects, g2-subject-predicate]
rule: L'analisi logica dice che compito ha ogni parte della frase. Trova prima il predicato, verbale o nominale. Poi cerca il soggetto, anche sottinteso, e i complementi.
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
  verb-person: 'Prova un pronome alla volta davanti al verbo. Quale si accorda?'
  subject-or-object: Il soggetto si accorda con il verbo. L'oggetto riceve l'azione, senza preposizione.
  predicate-says: Il predicato dice che cosa fa o dove sta il soggetto? Oppure com'è o che cos'è?
  essere-test: È nominale se «essere» dice com'è o che cos'è il soggetto. Altrimenti è verbale.
  ask-question: 'Ogni complemento ha la sua domanda. A quale risponde la parte tra virgolette?'
  agrees: Cambia il verbo da singolare a plurale, o il contrario. Quale parte deve cambiare?
  with-whom: 'Per ogni frase, scegli la domanda adatta: con chi, oppure con che cosa?'
  is-predicate: 'Questo è il verbo, cioè il predicato. Cerca tra le altre parti della frase.'
  before-or-after: 'Il soggetto può stare prima o dopo il verbo. Qui un nome si accorda con il verbo?'
  who-acts: "Trova il verbo. Poi chiediti: chi fa l'azione?"
  find-object: Trova il verbo e chi fa l'azione. Poi cerca chi o che cosa la subisce.
  find-means: Il complemento di mezzo dice quale strumento si usa per fare l'azione.
  find-recipient: Trova il verbo. Quale parte risponde alla domanda «a chi»?
  place-or-time: 'Leggi una carta alla volta: dice dove oppure quando?'
  is-subject: "Questa parte dice chi fa l'azione: è il soggetto."
  is-object: "Questa parte dice che cosa subisce l'azione: è il complemento oggetto."
  is-place: 'Questa parte dice dove: è un complemento di luogo.'
  is-time: 'Questa parte dice quando: è un complemento di tempo.'
  place-test: Il complemento di luogo dice dove. La parte tra virgolette indica un posto?
  time-test: Il complemento di tempo dice quando. La parte tra virgolette indica un momento?
  recipient-test: Il complemento di termine dice «a chi». La parte tra virgolette lo dice?
  object-test: Il complemento oggetto non ha la preposizione. Come comincia la parte tra virgolette?
  cause-test: 'Il complemento di causa dice perché. La parte tra virgolette indica un motivo?'
lessons:
  1:
    schema:
      - sign: predicato
        term: Predicato
        test: 'È il verbo: cercalo per primo.'
        example: La zia <dipinge:predicato>.
      - sign: soggetto
        term: Soggetto espresso
        test: È scritto, prima o dopo il verbo. Cambia insieme al verbo.
        example: Passa <la nave:soggetto>. Passano <le navi:soggetto>.
      - picture: ghost
        term: Soggetto sottinteso
        test: Non è scritto. Prova io, tu, lui, lei, noi, voi, loro.
        example: Apro la busta. <Io:soggetto> apro la busta.
    steps:
      - lapis: 'Cerco il soggetto. Prima trovo il verbo: «lavate».'
        show: <Lavate:predicato> la tazza.
      - lapis: La tazza lavate? No, non si accorda. Provo con «voi».
        show: <Voi> <lavate:predicato> la tazza.
      - lapis: 'Funziona! «Voi» non era scritto: è il soggetto sottinteso.'
        show: '<Lavate:predicato> la tazza.

          Sottinteso: <voi:soggetto>'
        silent: yes
    practice:
      lapis: 'Ora prova tu. Chi è che canta? Qui è scritto: tocca «un merlo».'
      type: tapWord
      prompt: Sul ramo canta un merlo.
      options: [Sul ramo, canta, un merlo]
      answer: un merlo
      explanation: 'Canta un merlo, cantano due merli: il soggetto cambia insieme al verbo.'
      signs: { canta: predicato, un merlo: soggetto }
  2:
    schema:
      - picture: running-shoe
        term: Predicato verbale
        test: Dice che cosa fa o che cosa ha il soggetto.
        example: Nina <corre:predicato>. Nina <è uscita:predicato>.
      - picture: round-pushpin
        term: Verbale anche con «essere»
        test: Puoi dire «si trova» al posto di «è»?
        example: Nina <è:predicato> in piscina.
      - picture: label
        term: Predicato nominale
        test: "«Essere» con un aggettivo o un nome: com'è? che cos'è?"
        example: Nina <è allegra:predicato>. Nina <è una bambina:predicato>.
    steps:
      - lapis: Qui c'è «è». Provo a dire «si trova».
        show: La torta <è> dolce.
        picture: birthday-cake
      - lapis: "La torta si trova dolce? No! «Dolce» non è un posto: dice com'è."
        show: "La torta è <dolce>.\nCom'è? Dolce."
        picture: birthday-cake
        silent: yes
      - lapis: «È» e l'aggettivo «dolce» formano insieme un predicato nominale.
        show: 'La torta <è dolce:predicato>.

          Predicato nominale'
        picture: birthday-cake
        silent: yes
    practice:
      lapis: 'Ora prova tu. «La torta si trova nel forno» funziona: tocca «Verbale».'
      type: choice
      prompt: La torta è nel forno.
      options: [Verbale, Nominale]
      answer: Verbale
      explanation: 'Qui «è» vuol dire «si trova»: è un predicato verbale.'
      signs: { <è> nel forno: predicato }
  3:
    schema:
      - sign: complemento
        term: Complemento oggetto
        test: 'Trova verbo e soggetto. Poi chiedi: chi? che cosa?'
        example: <Ugo:soggetto> <apre:predicato> <il pacco:complemento>.
      - picture: wrapped-gift
        term: Termine e specificazione
        test: A chi? È termine. Di chi? È specificazione.
        example: Do <a Lia:complemento> il cappello <di Ugo:complemento>.
      - picture: compass
        term: Luogo, tempo e causa
        test: Dove? È luogo. Quando? È tempo. Perché? È causa.
        example: <Di sera:complemento>, <a letto:complemento>, sbadiglio <per il sonno:complemento>.
      - picture: handshake
        term: Compagnia e mezzo
        test: Con chi? È compagnia. Con che cosa? È mezzo.
        example: Parto <con Lia:complemento>. Dipingo <con il pennello:complemento>.
    steps:
      - lapis: 'Prima trovo il predicato: «scrive». Chi scrive? Il soggetto, Eva.'
        show: '<Eva:soggetto> <scrive:predicato>

          una lettera alla zia.'
      - lapis: 'Eva scrive che cosa? Una lettera: è il complemento oggetto.'
        show: '<Eva:soggetto> <scrive:predicato>

          <una lettera:complemento> alla zia.'
        silent: yes
      - lapis: 'Scrive a chi? Alla zia: è il complemento di termine.'
        show: '<Eva:soggetto> <scrive:predicato>

          <una lettera:complemento> <alla zia:complemento>.'
        silent: yes
    practice:
      lapis: Ora prova tu. Scrive con che cosa? Tocca «Complemento di mezzo».
      type: choice
      prompt: Eva scrive «con il gesso».
      look: [con il gesso]
      options: [Complemento di compagnia, Complemento di mezzo]
      answer: Complemento di mezzo
      explanation: 'Il gesso è lo strumento che Eva usa: è un complemento di mezzo.'
      signs: { con il gesso: complemento }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-the-subject
      picture: bell
      prompt: Il postino suona il campanello.
      say: Il postino suona il campanello.
      options: [Il postino, suona, il campanello]
      answer: Il postino
      hint: who-acts
      wrongHints: { il campanello: is-object, suona: is-predicate }
      clue: Il verbo è «suona». Chi è che suona il campanello?
      clueMarks: [suona]
      explanation: Chi suona? «Il postino» è il soggetto e si accorda con «suona».
      signs: { Il postino: soggetto, suona: predicato }
    - id: 102
      type: choice
      instruction: choose-implied-subject
      picture: bicycle
      prompt: Andiamo al parco in bicicletta.
      say: Andiamo al parco in bicicletta.
      options: [Noi, Voi, Loro]
      answer: Noi
      hint: verb-first
      wrongHints: { Voi: verb-person, Loro: verb-person }
      clue: 'Noi andiamo, voi andiamo, loro andiamo: quale va bene?'
      clueMarks: [Andiamo]
      explanation: '«Andiamo» è alla prima persona plurale: il soggetto sottinteso è «noi».'
      signs: { Andiamo: predicato }
    - id: 103
      type: tapWord
      instruction: tap-the-subject
      prompt: Nel cielo volano gli aquiloni.
      options: [Nel cielo, volano, gli aquiloni]
      answer: gli aquiloni
      hint: agrees
      wrongHints: { Nel cielo: is-place, volano: is-predicate }
      clue: «Volano» è plurale. Che cosa sta volando?
      clueMarks: [volano]
      explanation: Che cosa vola? «Gli aquiloni» è il soggetto, anche se viene dopo il verbo.
      signs: { volano: predicato, gli aquiloni: soggetto }
    - id: 104
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto è scritto o sottinteso?
      groups: [Scritto, Sottinteso]
      options: [Leggo un fumetto, Il sole splende, Sbucciamo le pere, Arriva il treno]
      answer: [Il sole splende, Arriva il treno]
      hint: before-or-after
      wrongHints: { Leggo un fumetto: subject-or-object, Sbucciamo le pere: subject-or-object }
      clue: Chi legge il fumetto? Che cosa splende? È scritto?
      clueMarks: [Leggo, splende]
      explanation: '«Il sole» e «il treno» sono scritti. Nelle altre frasi sono sottintesi «io» e «noi».'
      signs: { Il sole: soggetto, il treno: soggetto }
    - id: 105
      type: choice
      instruction: choose-implied-subject
      prompt: Hai chiuso il cancello?
      options: [Io, Tu, Lui]
      answer: Tu
      hint: verb-first
      wrongHints: { Io: verb-person, Lui: verb-person }
      clue: 'Io hai, tu hai, lui hai: quale va bene?'
      clueMarks: [Hai chiuso]
      explanation: '«Hai chiuso» è alla seconda persona singolare: il soggetto sottinteso è «tu».'
      signs: { Hai chiuso: predicato }
    - id: 106
      type: choice
      instruction: tap-the-subject
      picture: pancakes
      prompt: Ogni mattina preparo la colazione.
      say: Ogni mattina preparo la colazione.
      options: [La colazione, Ogni mattina, 'Io, sottinteso']
      answer: Io, sottinteso
      hint: who-acts
      wrongHints: { La colazione: subject-or-object, Ogni mattina: is-time }
      clue: È la colazione che prepara? Chi dice «preparo»?
      clueMarks: [preparo]
      explanation: Chi prepara? Il verbo «preparo» mostra che il soggetto sottinteso è «io».
      signs: { preparo: predicato }
    - id: 107
      type: tapWord
      instruction: tap-the-subject
      prompt: Dopo cena i gemelli lavano la pentola.
      options: [Dopo cena, i gemelli, lavano, la pentola]
      answer: i gemelli
      hint: who-acts
      wrongHints: { la pentola: subject-or-object, lavano: is-predicate, Dopo cena: agrees }
      clue: «Lavano» è plurale. Chi sta lavando?
      clueMarks: [lavano]
      explanation: Chi lava? «I gemelli» è il soggetto e si accorda con «lavano».
      signs: { i gemelli: soggetto, lavano: predicato }
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: In «Cantano una canzone» il soggetto è sottinteso.
      answer: Vero
      hint: before-or-after
      clue: È la canzone che canta? C'è scritto chi canta?
      clueMarks: [Cantano]
      explanation: 'Non è scritto chi canta. Si dice «loro cantano»: il soggetto sottinteso è «loro».'
      signs: { Cantano: predicato }
    - id: 109
      type: sort
      instruction: sort-sentences
      prompt: Il soggetto è espresso o sottinteso?
      groups: [Espresso, Sottinteso]
      options: [Cerchi la sciarpa, Aprono la finestra, Squilla il telefono, Bevo il latte]
      answer: [Squilla il telefono]
      hint: before-or-after
      wrongHints:
        {
          Cerchi la sciarpa: subject-or-object,
          Aprono la finestra: subject-or-object,
          Bevo il latte: subject-or-object,
        }
      clue: Chi beve il latte? Che cosa squilla? È scritto?
      clueMarks: [Bevo, Squilla]
      explanation: '«Il telefono» è espresso. Nelle altre frasi sono sottintesi «tu», «loro» e «io».'
      signs: { il telefono: soggetto }
    - id: 110
      type: choice
      instruction: choose-implied-subject
      prompt: Avete dimenticato le borracce.
      options: [Noi, Loro, Voi]
      answer: Voi
      hint: verb-first
      wrongHints: { Noi: verb-person, Loro: verb-person }
      clue: 'Noi avete, loro avete, voi avete: quale va bene?'
      clueMarks: [Avete]
      explanation: '«Avete dimenticato» è alla seconda persona plurale: il soggetto sottinteso è «voi».'
      signs: { Avete dimenticato: predicato }
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: In «È arrivata la primavera» il soggetto è sottinteso.
      answer: Falso
      hint: before-or-after
      clue: Che cosa è arrivato? È scritto nella frase?
      clueMarks: [È arrivata]
      explanation: 'Il soggetto è scritto dopo il verbo: è «la primavera».'
      signs: { È arrivata: predicato, la primavera: soggetto }
    - id: 112
      type: tapWord
      instruction: tap-the-subject
      prompt: Il pane è sfornato dalle fornaie.
      options: [Il pane, è sfornato, dalle fornaie]
      answer: Il pane
      hint: agrees
      wrongHints: { è sfornato: is-predicate }
      clue: Se dico «sono sfornati», quale parte deve cambiare?
      clueMarks: [è sfornato]
      explanation: "«Il pane» si accorda con «è sfornato»: è il soggetto, anche se subisce l'azione."
      signs: { Il pane: soggetto, è sfornato: predicato }
  2:
    - id: 201
      type: choice
      instruction: name-predicate
      picture: water-wave
      prompt: Il mare è calmo.
      say: Il mare è calmo.
      options: [Verbale, Nominale]
      answer: Nominale
      hint: essere-test
      wrongHints: { Verbale: predicate-says }
      clue: «Calmo» dice dove si trova il mare o com'è?
      clueMarks: [calmo]
      explanation: "«È calmo» dice com'è il mare: è un predicato nominale."
      signs: { Il mare: soggetto, è calmo: predicato }
    - id: 202
      type: choice
      instruction: name-predicate
      picture: frog
      prompt: Le rane saltano nello stagno.
      say: Le rane saltano nello stagno.
      options: [Verbale, Nominale]
      answer: Verbale
      hint: essere-test
      wrongHints: { Nominale: predicate-says }
      clue: «Saltano» dice che cosa fanno le rane o come sono?
      clueMarks: [saltano]
      explanation: '«Saltano» dice che cosa fanno le rane: è un predicato verbale.'
      signs: { Le rane: soggetto, saltano: predicato }
    - id: 203
      type: sort
      instruction: sort-sentences
      prompt: Predicato verbale o nominale?
      groups: [Verbale, Nominale]
      options: [Mei disegna, Leo è un pilota, Il gallo canta, La zuppa è calda]
      answer: [Mei disegna, Il gallo canta]
      hint: essere-test
      wrongHints:
        {
          Leo è un pilota: predicate-says,
          La zuppa è calda: predicate-says,
          Mei disegna: predicate-says,
          Il gallo canta: predicate-says,
        }
      clue: «Disegna» è un'azione? E «è calda»?
      clueMarks: [disegna, è calda]
      explanation: «Canta» e «disegna» sono azioni. «È calda» dice com'è, «è un pilota» dice chi è.
      signs: { disegna: predicato, canta: predicato, è calda: predicato, è un pilota: predicato }
    - id: 204
      type: choice
      instruction: name-predicate
      picture: whale
      prompt: La balena è un mammifero.
      say: La balena è un mammifero.
      options: [Verbale, Nominale]
      answer: Nominale
      hint: essere-test
      wrongHints: { Verbale: predicate-says }
      clue: «Un mammifero» dice dov'è la balena o che cos'è?
      clueMarks: [un mammifero]
      explanation: "«È un mammifero» dice che cos'è la balena: è un predicato nominale."
      signs: { La balena: soggetto, è un mammifero: predicato }
    - id: 205
      type: choice
      instruction: name-predicate
      picture: cat
      prompt: Il gatto è in cucina.
      say: Il gatto è in cucina.
      options: [Verbale, Nominale]
      answer: Verbale
      hint: essere-test
      wrongHints: { Nominale: predicate-says }
      clue: '«Il gatto si trova in cucina»: si può dire?'
      clueMarks: [è, in cucina]
      explanation: 'Qui «è» vuol dire «si trova»: è un predicato verbale.'
      signs: { Il gatto: soggetto, <è> in cucina: predicato }
    - id: 206
      type: trueFalse
      instruction: true-false
      prompt: In «Le ciliegie erano mature» il predicato è nominale.
      answer: Vero
      hint: essere-test
      clue: «Mature» dice dove erano le ciliegie o com'erano?
      clueMarks: [mature]
      explanation: "«Erano mature» dice com'erano le ciliegie: è un predicato nominale."
      signs: { erano mature: predicato }
    - id: 207
      type: sort
      instruction: sort-sentences
      prompt: "Com'è il predicato: verbale o nominale?"
      groups: [Verbale, Nominale]
      options: [Roma è una città, I cani sono fedeli, Omar è partito, Il cielo è azzurro]
      answer: [Omar è partito]
      hint: essere-test
      wrongHints:
        {
          Roma è una città: predicate-says,
          I cani sono fedeli: predicate-says,
          Omar è partito: predicate-says,
          Il cielo è azzurro: predicate-says,
        }
      clue: "«È partito» e «è azzurro»: quale dei due è un'azione?"
      clueMarks: [è partito, è azzurro]
      explanation: "«È partito» è il verbo «partire». Le altre frasi dicono com'è o che cos'è il soggetto."
      signs: { è partito: predicato, è azzurro: predicato }
    - id: 208
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il predicato nominale?
      options: [Irene è a scuola., Irene è contenta., Irene è tornata.]
      answer: Irene è contenta.
      hint: essere-test
      wrongHints: { Irene è a scuola.: predicate-says, Irene è tornata.: predicate-says }
      clue: "A scuola, contenta, tornata: quale dice com'è Irene?"
      clueMarks: [a scuola, contenta, tornata]
      explanation: "«È contenta» dice com'è Irene: «essere» più un aggettivo è un predicato nominale."
      signs: { è contenta: predicato }
    - id: 209
      type: choice
      instruction: name-predicate
      prompt: Gli ospiti sono arrivati presto.
      options: [Verbale, Nominale]
      answer: Verbale
      hint: essere-test
      wrongHints: { Nominale: predicate-says }
      clue: "Al presente: «Gli ospiti arrivano». È un'azione?"
      clueMarks: [sono arrivati]
      explanation: "«Sono» è l'ausiliare di «arrivare»: «sono arrivati» è un predicato verbale."
      signs: { Gli ospiti: soggetto, sono arrivati: predicato }
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: In «Le matite sono nell'astuccio» il predicato è nominale.
      answer: Falso
      hint: essere-test
      clue: "«Le matite si trovano nell'astuccio»: si può dire?"
      clueMarks: [sono]
      explanation: 'Qui «sono» vuol dire «si trovano»: è un predicato verbale.'
      signs: { sono: predicato }
    - id: 211
      type: sort
      instruction: sort-sentences
      prompt: Che predicato ha ogni frase?
      groups: [Verbale, Nominale]
      options: [Il vaso è caduto, Ali ha un criceto, Il vaso è fragile, Ada è in giardino]
      answer: [Il vaso è caduto, Ali ha un criceto, Ada è in giardino]
      hint: essere-test
      wrongHints:
        {
          Il vaso è caduto: predicate-says,
          Il vaso è fragile: predicate-says,
          Ada è in giardino: predicate-says,
        }
      clue: "«È caduto» e «è fragile»: quale dice com'è il vaso?"
      clueMarks: [è caduto, è fragile]
      explanation: "Solo «è fragile» dice com'è il soggetto: è nominale. Gli altri sono verbali."
      signs: { è fragile: predicato, è caduto: predicato }
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il predicato verbale?
      options: [La palla è sul tetto., La palla è leggera., La palla è un regalo.]
      answer: La palla è sul tetto.
      hint: essere-test
      wrongHints: { La palla è leggera.: predicate-says, La palla è un regalo.: predicate-says }
      clue: In quale frase puoi dire «si trova» al posto di «è»?
      clueMarks: [sul tetto, leggera, un regalo]
      explanation: 'In «è sul tetto», «è» vuol dire «si trova»: è un predicato verbale.'
      signs: { <è> sul tetto: predicato }
  3:
    - id: 301
      type: choice
      instruction: name-role
      picture: wrapped-gift
      prompt: Nina regala un disegno «al nonno».
      say: Nina regala un disegno «al nonno».
      look: [al nonno]
      options: [Complemento di termine, Complemento oggetto, Complemento di luogo]
      answer: Complemento di termine
      hint: ask-question
      wrongHints: { Complemento oggetto: object-test, Complemento di luogo: place-test }
      clue: «Al nonno» dice che cosa regala Nina, a chi lo regala o dove?
      clueMarks: [regala]
      explanation: Regala a chi? «Al nonno» è il complemento di termine.
      signs: { al nonno: complemento }
    - id: 302
      type: tapWord
      instruction: tap-the-object
      prompt: Ada porta al parco il cane ogni sera.
      options:
        - Ada
        - porta
        - al parco
        - il cane
        - ogni sera
      answer: il cane
      hint: find-object
      wrongHints: { porta: is-predicate, al parco: is-place, ogni sera: is-time, Ada: is-subject }
      clue: Il soggetto è «Ada». Porta chi, o che cosa?
      clueMarks:
        - Ada
        - porta
      explanation: "Porta chi? «Il cane» riceve l'azione, senza preposizione: è il complemento oggetto."
      signs:
        Ada: soggetto
        porta: predicato
        il cane: complemento
    - id: 303
      type: choice
      instruction: name-role
      prompt: La bicicletta «di Samir» ha un cestino.
      look: [di Samir]
      options: [Complemento di termine, Complemento di specificazione, Complemento oggetto]
      answer: Complemento di specificazione
      hint: ask-question
      wrongHints: { Complemento di termine: recipient-test, Complemento oggetto: object-test }
      clue: «Di Samir» dice a chi do la bicicletta oppure di chi è?
      clueMarks: [La bicicletta]
      explanation: La bicicletta di chi? «Di Samir» è il complemento di specificazione.
      signs: { di Samir: complemento }
    - id: 304
      type: sort
      instruction: sort-cards
      prompt: Complemento di luogo o di tempo?
      groups: [Luogo, Tempo]
      options: [in autunno, in palestra, a mezzogiorno, sul balcone]
      answer: [in palestra, sul balcone]
      hint: place-or-time
      clue: La palestra è un posto o un momento? E l'autunno?
      clueMarks: [palestra, autunno]
      explanation: '«In palestra» e «sul balcone» dicono dove. «In autunno» e «a mezzogiorno» dicono quando.'
      signs:
        {
          in palestra: complemento,
          sul balcone: complemento,
          in autunno: complemento,
          a mezzogiorno: complemento,
        }
    - id: 305
      type: choice
      instruction: name-role
      prompt: Il cucciolo trema «per il freddo».
      look: [per il freddo]
      options: [Complemento di tempo, Complemento di mezzo, Complemento di causa]
      answer: Complemento di causa
      hint: ask-question
      wrongHints: { Complemento di tempo: time-test, Complemento di mezzo: find-means }
      clue: «Per il freddo» dice quando trema, con che cosa o perché?
      clueMarks: [trema]
      explanation: Trema per quale motivo? «Per il freddo» è il complemento di causa.
      signs: { per il freddo: complemento }
    - id: 306
      type: tapWord
      instruction: tap-the-means
      prompt: Con le forbici taglio la carta in cucina.
      options: [Con le forbici, taglio, la carta, in cucina]
      answer: Con le forbici
      hint: find-means
      wrongHints: { la carta: is-object, in cucina: is-place, taglio: is-predicate }
      clue: Devo tagliare la carta. Che cosa mi serve per farlo?
      clueMarks: [taglio]
      explanation: 'Le forbici sono lo strumento: «con le forbici» è il complemento di mezzo.'
      signs: { taglio: predicato, Con le forbici: complemento }
    - id: 307
      type: choice
      instruction: name-role
      prompt: Dal bosco escono «due cervi».
      look: [due cervi]
      options: [Complemento oggetto, Soggetto, Complemento di luogo]
      answer: Soggetto
      hint: subject-or-object
      wrongHints: { Complemento oggetto: agrees, Complemento di luogo: place-test }
      clue: 'Con un cervo solo dico «esce». Quale parte si accorda col verbo?'
      clueMarks: [escono]
      explanation: 'Chi esce? «Due cervi» si accorda con «escono»: è il soggetto.'
      signs: { escono: predicato, due cervi: soggetto }
    - id: 308
      type: sort
      instruction: sort-sentences
      prompt: Complemento di compagnia o di mezzo?
      groups: [Compagnia, Mezzo]
      options: [Viaggio con il treno, Pago con le monete, Scrivo con la penna, Gioco con Elia]
      answer: [Gioco con Elia]
      hint: with-whom
      clue: Elia è una persona o uno strumento? E la penna?
      clueMarks: [Elia, penna]
      explanation: Elia è una persona che fa compagnia. Treno, penna e monete sono mezzi.
      signs: { con Elia: complemento, con la penna: complemento }
    - id: 309
      type: choice
      instruction: name-role
      prompt: '«Alle otto» comincia la lezione.'
      look: [Alle otto]
      options: [Complemento di tempo, Complemento di termine, Soggetto]
      answer: Complemento di tempo
      hint: ask-question
      wrongHints: { Complemento di termine: recipient-test, Soggetto: agrees }
      clue: Che cosa comincia? La lezione. E «alle otto» che cosa dice?
      clueMarks:
        - comincia
        - la lezione
      explanation: Comincia quando? «Alle otto» è il complemento di tempo.
      signs: { Alle otto: complemento, comincia: predicato, la lezione: soggetto }
    - id: 310
      type: tapWord
      instruction: tap-the-recipient
      prompt: A scuola Luca presta la gomma a Mei.
      options: [A scuola, Luca, presta, la gomma, a Mei]
      answer: a Mei
      hint: find-recipient
      wrongHints: { A scuola: is-place, Luca: is-subject, la gomma: is-object, presta: is-predicate }
      clue: Luca presta la gomma. Chi la riceve?
      clueMarks: [presta]
      explanation: Presta a chi? «A Mei» è il complemento di termine.
      signs: { Luca: soggetto, presta: predicato, a Mei: complemento }
    - id: 311
      type: choice
      instruction: name-role
      prompt: Domenica pranziamo «dai nonni».
      look: [dai nonni]
      options: [Complemento di termine, Complemento di luogo, Complemento di causa]
      answer: Complemento di luogo
      hint: ask-question
      wrongHints: { Complemento di termine: recipient-test, Complemento di causa: cause-test }
      clue: 'Pranziamo a casa dei nonni: a quale domanda risponde?'
      clueMarks: [pranziamo]
      explanation: 'Pranziamo dove? «Dai nonni» vuol dire a casa loro: è un complemento di luogo.'
      signs: { dai nonni: complemento }
    - id: 312
      type: choice
      instruction: name-role
      prompt: Ogni sera ascolto «una fiaba».
      look: [una fiaba]
      options: [Soggetto, Complemento di tempo, Complemento oggetto]
      answer: Complemento oggetto
      hint: subject-or-object
      wrongHints: { Soggetto: verb-first, Complemento di tempo: time-test }
      clue: Chi ascolta sono io. La fiaba fa l'azione o la riceve?
      clueMarks: [ascolto]
      explanation: Ascolto che cosa? «Una fiaba» è l'oggetto, e il soggetto sottinteso è «io».
      signs: { ascolto: predicato, una fiaba: complemento }
