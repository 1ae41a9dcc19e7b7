title: Le coniugazioni
order: 5
picture: gear
restsOn: [g3-pronouns, g1-verbs]
rule: L'infinito è la forma base del verbo. Finisce in «-are» nella prima coniugazione, in «-ere» nella seconda, in «-ire» nella terza. Il verbo ha tre persone singolari e tre plurali.
instructions:
  gap-infinitive: Metti l'infinito giusto nello spazio.
hints:
  ending: Guarda le ultime tre lettere del verbo all'infinito.
  first: I verbi in «-are» sono della prima coniugazione. Controlla come finisce l'infinito.
  second: I verbi in «-ere» sono della seconda coniugazione. Controlla come finisce l'infinito.
  third: I verbi in «-ire» sono della terza coniugazione. Controlla come finisce l'infinito.
  infinitive: "Di' il verbo dopo «posso»: trovi l'infinito. Poi guarda le sue ultime tre lettere."
  other-verb: Questo è l'infinito di un altro verbo. Pensa all'azione della frase.
  pronoun: Metti un pronome davanti al verbo. Indica una persona sola o più persone?
  person: 'Prima persona: «io», «noi». Seconda: «tu», «voi». Terza: «lui», «lei», «loro».'
  replace-noun: 'Metti un pronome al posto del soggetto. Che persona è? È singolare o plurale?'
  same-action: "Ripeti la frase con «può» prima del verbo. L'azione deve restare la stessa."
  person-number: 'Metti un pronome davanti al verbo. Che persona è? È singolare o plurale?'
  try-forms: 'Trova il pronome di questa persona. Poi provalo davanti a ogni forma del verbo.'
  each-person: 'Metti un pronome davanti a ogni verbo. Di quale persona è quel pronome?'
  subject-number: 'Guarda il soggetto: è singolare o plurale? Il verbo si accorda con il soggetto.'
lessons:
  1:
    schema:
      - picture: keycap-1
        term: prima coniugazione
        test: L'infinito, la forma base del verbo, finisce in «-are»?
        example: pens<are>
      - picture: keycap-2
        term: seconda coniugazione
        test: L'infinito finisce in «-ere»?
        example: cred<ere>
      - picture: keycap-3
        term: terza coniugazione
        test: L'infinito finisce in «-ire»?
        example: dorm<ire>
    steps:
      - lapis: I verbi stanno in tre gruppi, le coniugazioni. Dove sta questo?
        show: <leggere:verbo>
        picture: open-book
      - lapis: 'Guardo solo le ultime tre lettere: «-ere».'
        show: legg<ere>
        picture: open-book
        silent: yes
      - lapis: '«-are» è la prima, «-ere» la seconda: «leggere» è della seconda!'
        show: '1. -are

          <2. -ere>: legg<ere>

          3. -ire'
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Dormire» finisce in «-ire»: tocca «terza».'
      type: choice
      prompt: Di quale coniugazione è «dormire»?
      options: [prima, seconda, terza]
      answer: terza
      explanation: '«Dormire» finisce in «-ire»: è della terza coniugazione.'
      signs: { dormire: verbo }
      look: [dormire]
  2:
    schema:
      - sign: verbo
        term: infinito
        test: "Di' il verbo dopo «posso» o «può»: ecco l'infinito."
        example: Lui gioca. Lui può <giocare:verbo>.
      - picture: keycap-1
        term: prima coniugazione
        test: L'infinito finisce in «-are»? Con «voi» dici «-ate».
        example: 'Voi pens<ate>: pens<are>.'
      - picture: keycap-2
        term: seconda coniugazione
        test: L'infinito finisce in «-ere»? Con «voi» dici «-ete».
        example: 'Voi cred<ete>: cred<ere>.'
      - picture: keycap-3
        term: terza coniugazione
        test: L'infinito finisce in «-ire»? Con «voi» dici «-ite».
        example: 'Voi cap<ite>: cap<ire>.'
    steps:
      - lapis: Da «cuce» non vedo la coniugazione. Mi serve l'infinito.
        show: Il sarto <cuce:verbo>.
        picture: sewing-needle
      - lapis: Metto «può» davanti al verbo. Ecco l'infinito!
        show: Il sarto può <cucire:verbo>.
        picture: sewing-needle
      - lapis: 'Ora guardo la fine: «-ire». È della terza coniugazione.'
        show: "cuc<ire>\nterza coniugazione"
        picture: sewing-needle
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Tu puoi mettere» finisce in «-ere»: tocca «seconda».'
      type: choice
      prompt: Tu «metti» i guanti. Di quale coniugazione è il verbo?
      options: [prima, seconda, terza]
      answer: seconda
      explanation: '«Metti» viene da «mettere»: è della seconda coniugazione.'
      signs: { metti: verbo }
      look: [metti]
  3:
    schema:
      - picture: keycap-1
        term: prima persona
        test: Va con «io»? È singolare. Va con «noi»? È plurale.
        example: <Io> parl<o>. <Noi> parl<iamo>.
      - picture: keycap-2
        term: seconda persona
        test: Va con «tu»? È singolare. Va con «voi»? È plurale.
        example: <Tu> parl<i>. <Voi> parl<ate>.
      - picture: keycap-3
        term: terza persona
        test: Va con «lui», «lei»? È singolare. Con «loro»? È plurale.
        example: <Lei> parl<a>. <Loro> parl<ano>.
    steps:
      - lapis: Cerco la persona di questo verbo.
        show: <Lavorate:verbo> bene.
      - lapis: 'Metto davanti un pronome. Il verbo finisce in «-te»: va con «voi».'
        show: <Voi:pronome> lavora<te> bene.
      - lapis: '«Tu» e «voi» sono la seconda persona. «Voi» sono tanti: è plurale.'
        show: '<Voi:pronome> <lavorate:verbo> bene.

          seconda persona plurale'
        aloud: Seconda persona plurale.
    practice:
      lapis: 'Ora prova tu. Puoi dire «io disegno»: tocca «prima singolare».'
      type: choice
      prompt: «Disegno un fiore». Di quale persona è il verbo?
      options: [prima plurale, prima singolare, terza singolare]
      answer: prima singolare
      explanation: 'Io disegno: è la prima persona singolare.'
      signs: { Disegno: verbo }
      look: [Disegno]
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Prima o seconda coniugazione?
      groups: [Prima, Seconda]
      options: [saltare, ridere, lavare, correre]
      answer: [saltare, lavare]
      hint: ending
      clue: «Saltare» finisce in «-are». Quale altro finisce così?
      clueMarks: [salt<are>, rid<ere>]
      explanation: 'Saltare e lavare sono della prima perché finiscono in «-are». Gli altri sono in «-ere».'
      signs: { saltare: verbo, ridere: verbo }
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Seconda o terza coniugazione?
      groups: [Seconda, Terza]
      options: [sentire, scrivere, aprire, partire]
      answer: [scrivere]
      hint: ending
      clue: «Sentire» finisce in «-ire». E «scrivere»?
      clueMarks: [sent<ire>, scriv<ere>]
      explanation: 'Scrivere finisce in «-ere»: è della seconda coniugazione. Gli altri finiscono in «-ire».'
      signs: { sentire: verbo, scrivere: verbo }
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Prima o terza coniugazione?
      groups: [Prima, Terza]
      options: [volare, nuotare, pulire, parlare]
      answer: [nuotare, parlare, volare]
      hint: ending
      clue: «Volare» finisce in «-are». E «pulire»?
      clueMarks: [vol<are>, pul<ire>]
      explanation: 'Pulire finisce in «-ire»: è della terza coniugazione. Gli altri finiscono in «-are».'
      signs: { volare: verbo, pulire: verbo }
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Seconda o terza coniugazione?
      groups: [Seconda, Terza]
      options: [finire, cadere, vedere, salire]
      answer: [vedere, cadere]
      hint: ending
      clue: «Finire» termina in «-ire». Quale altro termina così?
      clueMarks: [fin<ire>, cad<ere>]
      explanation: 'Vedere e cadere sono della seconda perché finiscono in «-ere». Gli altri sono in «-ire».'
      signs: { finire: verbo, cadere: verbo }
    - id: 105
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «giocare»?
      look: [giocare]
      options: [terza, seconda, prima]
      answer: prima
      hint: ending
      wrongHints: { seconda: second, terza: third }
      clue: L'ordine è «-are», «-ere», «-ire». In quale posto va «giocare»?
      clueMarks: [gioc<are>]
      explanation: '«Giocare» finisce in «-are»: è della prima coniugazione.'
      signs: { giocare: verbo }
    - id: 106
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «mettere»?
      look: [mettere]
      options: [seconda, prima, terza]
      answer: seconda
      hint: ending
      wrongHints: { prima: first, terza: third }
      clue: L'ordine è «-are», «-ere», «-ire». In quale posto va «mettere»?
      clueMarks: [mett<ere>]
      explanation: '«Mettere» finisce in «-ere»: è della seconda coniugazione.'
      signs: { mettere: verbo }
    - id: 107
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «capire»?
      look: [capire]
      options: [seconda, terza, prima]
      answer: terza
      hint: ending
      wrongHints: { prima: first, seconda: second }
      clue: L'ordine è «-are», «-ere», «-ire». In quale posto va «capire»?
      clueMarks: [cap<ire>]
      explanation: '«Capire» finisce in «-ire»: è della terza coniugazione.'
      signs: { capire: verbo }
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «dipingere»?
      look: [dipingere]
      options: [prima, seconda, terza]
      answer: seconda
      hint: ending
      wrongHints: { prima: first, terza: third }
      clue: L'ordine è «-are», «-ere», «-ire». In quale posto va «dipingere»?
      clueMarks: [diping<ere>]
      explanation: '«Dipingere» finisce in «-ere»: è della seconda coniugazione.'
      signs: { dipingere: verbo }
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della prima coniugazione?
      options: [ballare, uscire, scendere]
      answer: ballare
      hint: ending
      wrongHints: { scendere: second, uscire: third }
      clue: «Uscire» finisce in «-ire». Io cerco «-are».
      clueMarks: [usc<ire>]
      explanation: '«Ballare» finisce in «-are»: è della prima coniugazione.'
      signs: { ballare: verbo }
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della seconda coniugazione?
      options: [offrire, prendere, portare]
      answer: prendere
      hint: ending
      wrongHints: { portare: first, offrire: third }
      clue: «Portare» finisce in «-are». Io cerco «-ere».
      clueMarks: [port<are>]
      explanation: '«Prendere» finisce in «-ere»: è della seconda coniugazione.'
      signs: { prendere: verbo }
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della terza coniugazione?
      options: [cucinare, cuocere, cucire]
      answer: cucire
      hint: ending
      wrongHints: { cucinare: first, cuocere: second }
      clue: «Cuocere» finisce in «-ere». Io cerco «-ire».
      clueMarks: [cuoc<ere>]
      explanation: '«Cucire» finisce in «-ire»: è della terza coniugazione.'
      signs: { cucire: verbo }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: 'Quale verbo è della stessa coniugazione di «mangiare»?'
      look: [mangiare]
      options: [coprire, chiudere, tirare]
      answer: tirare
      hint: ending
      wrongHints: { chiudere: second, coprire: third }
      clue: «Mangiare» finisce in «-are». Quale finisce così?
      clueMarks: [mangi<are>]
      explanation: '«Mangiare» e «tirare» finiscono in «-are»: sono della prima coniugazione.'
      signs: { mangiare: verbo, tirare: verbo }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-infinitive
      prompt: Mei «tiene» il filo. È il verbo ___.
      look: [tiene]
      options: [tenere, tenuto, tendere]
      answer: tenere
      hint: same-action
      wrongHints: { tendere: other-verb }
      clue: Mei tiene, voi tenete. Che cosa può fare Mei?
      clueMarks: [tiene]
      explanation: Mei tiene, Mei può tenere il filo. Dopo «può» trovi l'infinito.
      signs: { tiene: verbo, tenere: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-infinitive
      prompt: Ada «sale» le scale. È il verbo ___.
      look: [sale]
      options: [salire, salito, salare]
      answer: salire
      hint: same-action
      wrongHints: { salare: other-verb }
      clue: Ada sale, voi salite. Che cosa può fare Ada?
      clueMarks: [sale, le scale]
      explanation: Ada sale, Ada può salire le scale. Dopo «può» trovi l'infinito.
      signs: { sale: verbo, salire: verbo }
    - id: 203
      type: gapDrag
      instruction: gap-infinitive
      prompt: Oggi «viene» Ugo. È il verbo ___.
      look: [viene]
      options: [veniva, vendere, venire]
      answer: venire
      hint: same-action
      wrongHints: { vendere: other-verb }
      clue: Ugo viene, voi venite. Che cosa può fare Ugo?
      clueMarks: [viene]
      explanation: Ugo viene, Ugo può venire. Dopo «può» trovi l'infinito.
      signs: { viene: verbo, venire: verbo }
    - id: 204
      type: gapDrag
      instruction: gap-infinitive
      prompt: Lia «esce» con noi. È il verbo ___.
      look: [esce]
      options: [essere, uscire, usciva]
      answer: uscire
      hint: same-action
      wrongHints: { essere: other-verb }
      clue: Lia esce, voi uscite. Che cosa può fare Lia?
      clueMarks: [esce]
      explanation: Lia esce, Lia può uscire. Dopo «può» trovi l'infinito.
      signs: { esce: verbo, uscire: verbo }
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: Il gatto «dorme». Di quale coniugazione è il verbo?
      look: [dorme]
      options: [prima, terza, seconda]
      answer: terza
      hint: infinitive
      wrongHints: { seconda: second, prima: first }
      clue: «Il gatto può dormire». Come finisce «dormire»?
      clueMarks: [dorme]
      explanation: '«Dorme» viene da «dormire», che finisce in «-ire»: terza coniugazione.'
      signs: { dorme: verbo }
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Noi «leggiamo». Di quale coniugazione è il verbo?
      look: [leggiamo]
      options: [prima, seconda, terza]
      answer: seconda
      hint: infinitive
      wrongHints: { prima: first, terza: third }
      clue: «Noi possiamo leggere». Come finisce «leggere»?
      clueMarks: [leggiamo]
      explanation: '«Leggiamo» viene da «leggere», che finisce in «-ere»: seconda coniugazione.'
      signs: { leggiamo: verbo }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: Tu «ascolti». Di quale coniugazione è il verbo?
      look: [ascolti]
      options: [terza, seconda, prima]
      answer: prima
      hint: infinitive
      wrongHints: { terza: third, seconda: second }
      clue: «Tu puoi ascoltare». Come finisce «ascoltare»?
      clueMarks: [ascolti]
      explanation: '«Ascolti» viene da «ascoltare», che finisce in «-are»: prima coniugazione.'
      signs: { ascolti: verbo }
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Mei «apre» la porta. Di quale coniugazione è il verbo?
      look: [apre]
      options: [seconda, prima, terza]
      answer: terza
      hint: infinitive
      wrongHints: { seconda: second, prima: first }
      clue: «Mei può aprire la porta». Come finisce «aprire»?
      clueMarks: [apre]
      explanation: '«Apre» viene da «aprire», che finisce in «-ire»: terza coniugazione.'
      signs: { apre: verbo }
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Loro «ridono». Di quale coniugazione è il verbo?
      look: [ridono]
      options: [terza, prima, seconda]
      answer: seconda
      hint: infinitive
      wrongHints: { terza: third, prima: first }
      clue: «Loro possono ridere». Come finisce «ridere»?
      clueMarks: [ridono]
      explanation: '«Ridono» viene da «ridere», che finisce in «-ere»: seconda coniugazione.'
      signs: { ridono: verbo }
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: Prima o seconda coniugazione?
      groups: [Prima, Seconda]
      options: [io scrivo, io lavo, tu canti, tu corri]
      answer: [io lavo, tu canti]
      hint: infinitive
      clue: '«Posso scrivere», «posso lavare»: come finiscono?'
      clueMarks: [scrivo, lavo]
      explanation: 'Lavare e cantare sono della prima perché finiscono in «-are». Gli altri sono in «-ere».'
      signs: { scrivo: verbo, lavo: verbo }
    - id: 211
      type: sort
      instruction: sort-cards
      prompt: Seconda o terza coniugazione?
      groups: [Seconda, Terza]
      options: [lei cade, lei chiude, lui prende, lui sente]
      answer: [lei chiude, lui prende, lei cade]
      hint: infinitive
      clue: '«Lei può cadere», «lui può sentire»: come finiscono?'
      clueMarks: [cade, sente]
      explanation: 'Sentire finisce in «-ire»: è della terza. Cadere, chiudere e prendere finiscono in «-ere».'
      signs: { cade: verbo, sente: verbo }
    - id: 212
      type: sort
      instruction: sort-cards
      prompt: Prima o terza coniugazione?
      groups: [Prima, Terza]
      options: [io finisco, noi puliamo, noi nuotiamo, tu offri]
      answer: [noi nuotiamo]
      hint: infinitive
      clue: '«Possiamo pulire», «possiamo nuotare»: guarda la fine.'
      clueMarks: [puliamo, nuotiamo]
      explanation: 'Nuotare è della prima perché finisce in «-are». Pulire, finire e offrire sono in «-ire».'
      signs: { puliamo: verbo, nuotiamo: verbo }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      picture: soccer-ball
      prompt: '«Giochiamo a palla». Di quale persona è il verbo?'
      say: «Giochiamo a palla». Di quale persona è il verbo?
      look: [Giochiamo]
      options: [prima plurale, terza plurale, seconda plurale, prima singolare]
      answer: prima plurale
      hint: person-number
      wrongHints: { prima singolare: pronoun, seconda plurale: person, terza plurale: person }
      clue: Posso dire «noi giochiamo». Che persona è «noi»?
      clueMarks: [Gioch<iamo>]
      explanation: 'Noi giochiamo: è la prima persona plurale.'
      signs: { Giochiamo: verbo }
    - id: 302
      type: choice
      instruction: choose-answer
      prompt: '«Scrivete la data». Di quale persona è il verbo?'
      look: [Scrivete]
      options: [prima plurale, seconda singolare, seconda plurale, terza plurale]
      answer: seconda plurale
      hint: person-number
      wrongHints: { seconda singolare: pronoun, prima plurale: person, terza plurale: person }
      clue: Posso dire «voi scrivete». Che persona è «voi»?
      clueMarks: [Scriv<ete>]
      explanation: 'Voi scrivete: è la seconda persona plurale.'
      signs: { Scrivete: verbo }
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: '«Il cane abbaia». Di quale persona è il verbo?'
      look: [abbaia]
      options: [terza singolare, seconda singolare, prima singolare, terza plurale]
      answer: terza singolare
      hint: replace-noun
      wrongHints: { prima singolare: person, seconda singolare: person, terza plurale: subject-number }
      clue: 'Il cane è uno: «lui abbaia». Che persona è «lui»?'
      clueMarks: [Il cane]
      explanation: 'Al posto di «il cane» posso dire «lui»: «abbaia» è alla terza persona singolare.'
      signs: { abbaia: verbo }
    - id: 304
      type: choice
      instruction: choose-answer
      picture: glass-of-milk
      prompt: '«Bevo il latte». Di quale persona è il verbo?'
      say: «Bevo il latte». Di quale persona è il verbo?
      look: [Bevo]
      options: [prima singolare, terza singolare, seconda singolare, prima plurale]
      answer: prima singolare
      hint: person-number
      wrongHints: { prima plurale: pronoun, seconda singolare: person, terza singolare: person }
      clue: Posso dire «io bevo». Che persona è «io»?
      clueMarks: [Bev<o>]
      explanation: 'Io bevo: è la prima persona singolare.'
      signs: { Bevo: verbo }
    - id: 305
      type: choice
      instruction: choose-answer
      picture: fallen-leaf
      prompt: '«Le foglie cadono». Di quale persona è il verbo?'
      say: «Le foglie cadono». Di quale persona è il verbo?
      look: [cadono]
      options: [prima plurale, seconda plurale, terza singolare, terza plurale]
      answer: terza plurale
      hint: replace-noun
      wrongHints: { prima plurale: person, seconda plurale: person, terza singolare: subject-number }
      clue: 'Le foglie sono tante: «loro cadono». Che persona è «loro»?'
      clueMarks: [Le foglie]
      explanation: 'Al posto di «le foglie» posso dire «loro»: «cadono» è alla terza persona plurale.'
      signs: { cadono: verbo }
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: Qual è la seconda persona singolare di «dormire»?
      look: [dormire]
      options: [dormite, dorme, dormi, dormo]
      answer: dormi
      hint: try-forms
      wrongHints: { dorme: person, dormo: person, dormite: pronoun }
      clue: La seconda persona singolare è «tu». Quale forma va con «tu»?
      clueMarks: [seconda persona singolare]
      explanation: 'La seconda persona singolare è «tu»: tu dormi.'
      signs: { dormi: verbo }
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Qual è la terza persona plurale di «cantare»?
      look: [cantare]
      options: [cantiamo, canta, cantate, cantano]
      answer: cantano
      hint: try-forms
      wrongHints: { cantiamo: person, cantate: person, canta: pronoun }
      clue: La terza persona plurale è «loro». Quale forma va con «loro»?
      clueMarks: [terza persona plurale]
      explanation: 'La terza persona plurale è «loro»: loro cantano.'
      signs: { cantano: verbo }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima persona plurale di «correre»?
      look: [correre]
      options: [corriamo, corrono, corro, correte]
      answer: corriamo
      hint: try-forms
      wrongHints: { corrono: person, correte: person, corro: pronoun }
      clue: La prima persona plurale è «noi». Quale forma va con «noi»?
      clueMarks: [prima persona plurale]
      explanation: 'La prima persona plurale è «noi»: noi corriamo.'
      signs: { corriamo: verbo }
    - id: 309
      type: sort
      instruction: sort-words
      prompt: Il verbo è singolare o plurale?
      groups: [Singolare, Plurale]
      options: [saltiamo, partono, leggo, ride]
      answer: [leggo, ride]
      hint: pronoun
      clue: '«Noi saltiamo», «io leggo»: una persona o tante?'
      clueMarks: [salt<iamo>, legg<o>]
      explanation: '«Io leggo» e «lui ride» sono al singolare. «Noi saltiamo» e «loro partono» al plurale.'
      signs: { saltiamo: verbo, leggo: verbo }
    - id: 310
      type: sort
      instruction: sort-words
      prompt: Il verbo è singolare o plurale?
      groups: [Singolare, Plurale]
      options: [vediamo, nuotano, scrivi, aprite]
      answer: [scrivi]
      hint: pronoun
      clue: '«Tu scrivi», «voi aprite»: una persona o tante?'
      clueMarks: [scriv<i>, apr<ite>]
      explanation: '«Tu scrivi» è al singolare. «Voi aprite», «loro nuotano» e «noi vediamo» sono al plurale.'
      signs: { scrivi: verbo, aprite: verbo }
    - id: 311
      type: sort
      instruction: sort-words
      prompt: Prima o terza persona?
      groups: [Prima persona, Terza persona]
      options: [usciamo, chiude, ballano, mangio]
      answer: [mangio, usciamo]
      hint: each-person
      clue: '«Noi usciamo», «loro ballano»: che persone sono?'
      clueMarks: [usc<iamo>, ball<ano>]
      explanation: '«Io mangio» e «noi usciamo» sono alla prima persona, «chiude» e «ballano» alla terza.'
      signs: { usciamo: verbo, ballano: verbo }
    - id: 312
      type: sort
      instruction: sort-words
      prompt: Prima o seconda persona?
      groups: [Prima persona, Seconda persona]
      options: [prendo, puliamo, lavate, ascolto]
      answer: [ascolto, puliamo, prendo]
      hint: each-person
      clue: '«Io prendo», «voi lavate»: che persone sono?'
      clueMarks: [prend<o>, lav<ate>]
      explanation: '«Voi lavate» è alla seconda persona. Gli altri vanno con «io» o «noi»: sono alla prima.'
      signs: { prendo: verbo, lavate: verbo }
