title: Il complemento oggetto
order: 15
picture: bullseye
restsOn: [g2-subject-predicate, g3-prepositions]
rule: Il complemento oggetto dice chi o che cosa riceve l'azione. Prima trova il soggetto, che fa l'azione. Poi di' soggetto e verbo e chiedi «chi?» o «che cosa?», senza preposizioni.
instructions:
  tap-object: Tocca il complemento oggetto.
  tap-subject: Tocca il soggetto.
hints:
  ask: "Di' soggetto e verbo, poi chiedi «chi?» o «che cosa?». Quale altra parte risponde?"
  subject: "Il soggetto fa l'azione. In questa frase, chi o che cosa la riceve?"
  object: "Il complemento oggetto riceve l'azione. In questa frase, chi o che cosa la fa?"
  predicate: "Il predicato dice qual è l'azione, non chi la fa o chi la riceve."
  roles: "Trova il verbo. Il soggetto fa quell'azione, il complemento oggetto la riceve."
  place: Qui si risponde a «dove?». Il complemento oggetto risponde a «chi?» o «che cosa?».
  time: Qui si risponde a «quando?». Il complemento oggetto risponde a «chi?» o «che cosa?».
  which-question: 'Guarda dopo il verbo. Il complemento oggetto dice «che cosa», non «dove» o «quando».'
  doer: "Trova il verbo. Poi chiediti: chi o che cosa fa l'azione?"
  does-or-gets: "Rileggi la frase. La parte tra virgolette indica chi fa l'azione o chi la riceve?"
  says-when: "Questa parte dice quando succede l'azione. Tu cerca chi o che cosa la fa."
  says-where: "Questa parte dice dove succede l'azione. Tu cerca chi o che cosa la fa."
lessons:
  1:
    schema:
      - sign: soggetto
        term: soggetto
        test: Chi fa l'azione?
        example: <Eva:soggetto> lancia la palla.
      - sign: predicato
        term: predicato
        test: Che cosa fa?
        example: Eva <lancia:predicato> la palla.
      - sign: complemento
        term: complemento oggetto
        test: "Di' soggetto e verbo, poi chiedi: chi? Che cosa?"
        example: Eva lancia <la palla:complemento>.
    steps:
      - lapis: Prima cerco chi fa l'azione. Chi mangia? Il coniglio.
        show: '<Il coniglio:soggetto> <mangia:predicato>

          una carota.'
        picture: rabbit
        silent: yes
      - lapis: Ora dico soggetto e verbo, e faccio la domanda.
        show: '<Il coniglio:soggetto> <mangia:predicato>

          <che cosa?>'
        picture: rabbit
      - lapis: "Una carota! Riceve l'azione: è il complemento oggetto."
        show: '<Il coniglio:soggetto> <mangia:predicato>

          <una carota:complemento>.'
        picture: carrot
        silent: yes
    practice:
      lapis: Ora prova tu. Ugo saluta chi? Tocca «lo zio».
      type: tapWord
      prompt: Ugo saluta lo zio.
      options: [Ugo, saluta, lo zio]
      answer: lo zio
      explanation: Ugo saluta chi? «Lo zio» è il complemento oggetto.
      signs: { Ugo: soggetto, saluta: predicato, lo zio: complemento }
  2:
    schema:
      - sign: predicato
        term: predicato
        test: "Trovalo per primo: qual è l'azione?"
        example: Eva <chiude:predicato> la porta.
      - sign: soggetto
        term: soggetto
        test: Chi fa l'azione? Può stare anche dopo il verbo.
        example: Abbaia <il cane:soggetto>.
      - sign: complemento
        term: complemento oggetto
        test: Riceve l'azione. Chi la fa è un altro, anche «io» o «noi».
        example: Chiamo <il cane:complemento>.
    steps:
      - lapis: «Il cane» sta dopo il verbo. Ma chi abbaia? Lui! È il soggetto.
        show: <Abbaia:predicato> <il cane:soggetto>.
        picture: dog
      - lapis: 'Ora cambio il verbo. Chi chiama? Non il cane: chiamo io.'
        show: <Io:soggetto> <chiamo:predicato> il cane.
        picture: dog
      - lapis: "Io chiamo chi? Il cane. Ora riceve l'azione: è il complemento oggetto."
        show: <Io:soggetto> <chiamo:predicato> <il cane:complemento>.
        picture: dog
        silent: yes
    practice:
      lapis: "Ora prova tu. Chi canta? Il gallo fa l'azione: tocca «soggetto»."
      type: choice
      prompt: Canta il gallo. Che cos'è «il gallo»?
      options: [complemento oggetto, soggetto, predicato]
      answer: soggetto
      explanation: "«Il gallo» fa l'azione di cantare: è il soggetto, anche se sta dopo il verbo."
      signs: { il gallo: soggetto, Canta: predicato }
      look: [il gallo]
  3:
    schema:
      - sign: complemento
        term: complemento oggetto
        test: Dopo soggetto e verbo, risponde a «chi?» o «che cosa?».
        example: Eva beve <il tè:complemento>.
      - picture: round-pushpin
        term: dove?
        test: Dice un luogo? Non è il complemento oggetto.
        example: Eva beve <in cucina>.
      - picture: alarm-clock
        term: quando?
        test: Dice un tempo? Non è il complemento oggetto.
        example: Eva beve <la mattina>.
    steps:
      - lapis: 'Ugo lava quando? Il sabato. Dice un tempo: lo tolgo.'
        show: 'Ugo lava <il sabato>

          la bici in cortile.'
        picture: bicycle
        silent: yes
      - lapis: 'Ugo lava dove? In cortile. Dice un luogo: lo tolgo.'
        show: "Ugo lava\nla bici <in cortile>."
        picture: bicycle
        silent: yes
      - lapis: Ugo lava che cosa? La bici. Ecco il complemento oggetto!
        show: '<Ugo:soggetto> <lava:predicato>

          <la bici:complemento>.'
        picture: bicycle
        silent: yes
    practice:
      lapis: Ora prova tu. Lia compra che cosa? Tocca «il pane».
      type: tapWord
      prompt: Oggi Lia compra il pane al mercato.
      options: [Oggi, Lia, compra, il pane, al mercato]
      answer: il pane
      explanation: Lia compra che cosa? «Il pane» è il complemento oggetto.
      signs: { Lia: soggetto, compra: predicato, il pane: complemento }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-object
      prompt: Luca sbuccia una mela.
      options: [Luca, sbuccia, una mela]
      answer: una mela
      hint: ask
      wrongHints: { Luca: subject, sbuccia: predicate }
      clue: Chi sbuccia è Luca. Luca sbuccia che cosa?
      clueMarks: [Luca, sbuccia]
      explanation: Luca sbuccia che cosa? «Una mela» è il complemento oggetto.
      signs: { Luca: soggetto, sbuccia: predicato, una mela: complemento }
    - id: 102
      type: tapWord
      instruction: tap-object
      picture: dog
      prompt: Il cane rosicchia un osso.
      say: Il cane rosicchia un osso.
      options: [Il cane, rosicchia, un osso]
      answer: un osso
      hint: ask
      wrongHints: { Il cane: subject, rosicchia: predicate }
      clue: Chi rosicchia è il cane. Rosicchia che cosa?
      clueMarks: [Il cane, rosicchia]
      explanation: Il cane rosicchia che cosa? «Un osso» è il complemento oggetto.
      signs: { Il cane: soggetto, rosicchia: predicato, un osso: complemento }
    - id: 103
      type: tapWord
      instruction: tap-object
      picture: people-hugging
      prompt: Amina abbraccia la nonna.
      say: Amina abbraccia la nonna.
      options: [Amina, abbraccia, la nonna]
      answer: la nonna
      hint: ask
      wrongHints: { Amina: subject, abbraccia: predicate }
      clue: "L'azione la fa Amina. Chi riceve il suo abbraccio?"
      clueMarks: [Amina, abbraccia]
      explanation: Amina abbraccia chi? «La nonna» è il complemento oggetto.
      signs: { Amina: soggetto, abbraccia: predicato, la nonna: complemento }
    - id: 104
      type: tapWord
      instruction: tap-object
      prompt: Il papà stende i panni.
      options: [Il papà, stende, i panni]
      answer: i panni
      hint: ask
      wrongHints: { Il papà: subject, stende: predicate }
      clue: Chi stende è il papà. Il papà stende che cosa?
      clueMarks: [Il papà, stende]
      explanation: Il papà stende che cosa? «I panni» è il complemento oggetto.
      signs: { Il papà: soggetto, stende: predicato, i panni: complemento }
    - id: 105
      type: tapWord
      instruction: tap-object
      picture: honeybee x2
      prompt: Le api producono il miele.
      say: Le api producono il miele.
      options: [Le api, producono, il miele]
      answer: il miele
      hint: ask
      wrongHints: { Le api: subject, producono: predicate }
      clue: L'azione la fanno le api. Producono che cosa?
      clueMarks: [Le api, producono]
      explanation: Le api producono che cosa? «Il miele» è il complemento oggetto.
      signs: { Le api: soggetto, producono: predicato, il miele: complemento }
    - id: 106
      type: tapWord
      instruction: tap-object
      prompt: Noi aspettiamo Davide.
      options: [Noi, aspettiamo, Davide]
      answer: Davide
      hint: ask
      wrongHints: { Noi: subject, aspettiamo: predicate }
      clue: Ad aspettare siamo noi. Noi aspettiamo chi?
      clueMarks: [Noi, aspettiamo]
      explanation: Noi aspettiamo chi? «Davide» è il complemento oggetto.
      signs: { Noi: soggetto, aspettiamo: predicato, Davide: complemento }
    - id: 107
      type: tapWord
      instruction: tap-object
      picture: wind-face
      prompt: Il vento muove le foglie.
      say: Il vento muove le foglie.
      options: [Il vento, muove, le foglie]
      answer: le foglie
      hint: ask
      wrongHints: { Il vento: subject, muove: predicate }
      clue: L'azione la fa il vento. Il vento muove che cosa?
      clueMarks: [Il vento, muove]
      explanation: Il vento muove che cosa? «Le foglie» è il complemento oggetto.
      signs: { Il vento: soggetto, muove: predicato, le foglie: complemento }
    - id: 108
      type: tapWord
      instruction: tap-object
      picture: woman-mechanic
      prompt: La meccanica ripara la moto.
      say: La meccanica ripara la moto.
      options: [La meccanica, ripara, la moto]
      answer: la moto
      hint: ask
      wrongHints: { La meccanica: subject, ripara: predicate }
      clue: Chi ripara è la meccanica. Ripara che cosa?
      clueMarks: [La meccanica, ripara]
      explanation: La meccanica ripara che cosa? «La moto» è il complemento oggetto.
      signs: { La meccanica: soggetto, ripara: predicato, la moto: complemento }
    - id: 109
      type: choice
      instruction: tap-object
      prompt: Mei suona il violino.
      options: [Mei, il violino, suona]
      answer: il violino
      hint: ask
      wrongHints: { Mei: subject, suona: predicate }
      clue: Chi suona è Mei. Mei suona che cosa?
      clueMarks: [Mei, suona]
      explanation: Mei suona che cosa? «Il violino» è il complemento oggetto.
      signs: { Mei: soggetto, suona: predicato, il violino: complemento }
    - id: 110
      type: choice
      instruction: tap-object
      prompt: La gallina cova le uova.
      options: [le uova, cova, la gallina]
      answer: le uova
      hint: ask
      wrongHints: { la gallina: subject, cova: predicate }
      clue: Chi cova è la gallina. La gallina cova che cosa?
      clueMarks: [La gallina, cova]
      explanation: La gallina cova che cosa? «Le uova» è il complemento oggetto.
      signs: { La gallina: soggetto, cova: predicato, le uova: complemento }
    - id: 111
      type: choice
      instruction: tap-object
      prompt: Il maestro chiama Irene.
      options: [Irene, chiama, il maestro]
      answer: Irene
      hint: ask
      wrongHints: { il maestro: subject, chiama: predicate }
      clue: "L'azione la fa il maestro. Chi viene chiamato?"
      clueMarks: [Il maestro, chiama]
      explanation: Il maestro chiama chi? «Irene» è il complemento oggetto.
      signs: { Il maestro: soggetto, chiama: predicato, Irene: complemento }
    - id: 112
      type: choice
      instruction: tap-object
      prompt: I muratori costruiscono un muro.
      options: [costruiscono, un muro, i muratori]
      answer: un muro
      hint: ask
      wrongHints: { i muratori: subject, costruiscono: predicate }
      clue: L'azione la fanno i muratori. Costruiscono che cosa?
      clueMarks: [I muratori, costruiscono]
      explanation: I muratori costruiscono che cosa? «Un muro» è il complemento oggetto.
      signs: { I muratori: soggetto, costruiscono: predicato, un muro: complemento }
  2:
    - id: 201
      type: trueFalse
      instruction: true-false
      prompt: Il gatto insegue il topo. «Il topo» è il complemento oggetto.
      look: [Il topo]
      answer: Vero
      hint: roles
      clue: Il topo insegue, oppure viene inseguito?
      clueMarks: [insegue]
      explanation: "Il gatto insegue chi? «Il topo» riceve l'azione: è il complemento oggetto."
      signs: { Il gatto: soggetto, insegue: predicato, il topo: complemento }
    - id: 202
      type: trueFalse
      instruction: true-false
      prompt: Scende la pioggia. «La pioggia» è il complemento oggetto.
      look: [La pioggia]
      answer: Falso
      hint: roles
      clue: "Giro la frase: «La pioggia scende». Chi fa l'azione?"
      clueMarks: [Scende]
      explanation: "«La pioggia» fa l'azione di scendere: è il soggetto, anche se sta dopo il verbo."
      signs: { Scende: predicato, la pioggia: soggetto }
    - id: 203
      type: trueFalse
      instruction: true-false
      prompt: Omar aiuta Sara. «Sara» è il soggetto.
      look: [Sara]
      answer: Falso
      hint: roles
      clue: Sara dà l'aiuto, oppure lo riceve?
      clueMarks: [aiuta]
      explanation: Il soggetto è «Omar», che aiuta. «Sara» è il complemento oggetto.
      signs: { Omar: soggetto, aiuta: predicato, Sara: complemento }
    - id: 204
      type: trueFalse
      instruction: true-false
      prompt: Oggi splende il sole. «Il sole» è il soggetto.
      look: [Il sole]
      answer: Vero
      hint: roles
      clue: Il sole fa l'azione di splendere, oppure la riceve?
      clueMarks: [splende]
      explanation: "«Il sole» fa l'azione di splendere: è il soggetto, anche se sta dopo il verbo."
      signs: { splende: predicato, il sole: soggetto }
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: La zia pettina Nina. Che cos'è «Nina»?
      look: [Nina]
      options: [soggetto, complemento oggetto, predicato]
      answer: complemento oggetto
      hint: roles
      wrongHints: { soggetto: does-or-gets, predicato: predicate }
      clue: Il pettine lo usa la zia. Nina fa o riceve l'azione?
      clueMarks: [pettina]
      explanation: "La zia pettina chi? «Nina» riceve l'azione: è il complemento oggetto."
      signs: { La zia: soggetto, pettina: predicato, Nina: complemento }
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Il trattore tira il carro. Che cos'è «il trattore»?
      look: [il trattore]
      options: [soggetto, predicato, complemento oggetto]
      answer: soggetto
      hint: roles
      wrongHints: { complemento oggetto: does-or-gets, predicato: predicate }
      clue: Il trattore tira, oppure viene tirato?
      clueMarks: [tira]
      explanation: "«Il trattore» fa l'azione di tirare: è il soggetto."
      signs: { Il trattore: soggetto, tira: predicato, il carro: complemento }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: Arriva il treno. Che cos'è «il treno»?
      look: [il treno]
      options: [complemento oggetto, soggetto, predicato]
      answer: soggetto
      hint: roles
      wrongHints: { complemento oggetto: does-or-gets, predicato: predicate }
      clue: "Giro la frase: «Il treno arriva». Chi fa l'azione?"
      clueMarks: [Arriva]
      explanation: "«Il treno» fa l'azione di arrivare: è il soggetto, anche se sta dopo il verbo."
      signs: { Arriva: predicato, il treno: soggetto }
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Lavo i piatti. Che cos'è «i piatti»?
      look: [i piatti]
      options: [predicato, complemento oggetto, soggetto]
      answer: complemento oggetto
      hint: roles
      wrongHints: { soggetto: does-or-gets, predicato: predicate }
      clue: «Lavo» vuol dire «io lavo». I piatti fanno l'azione?
      clueMarks: [Lav<o>]
      explanation: Io lavo che cosa? «I piatti» è il complemento oggetto.
      signs: { Lavo: predicato, i piatti: complemento }
    - id: 209
      type: tapWord
      instruction: tap-subject
      prompt: Stasera le nuvole coprono la luna.
      options: [Stasera, le nuvole, coprono, la luna]
      answer: le nuvole
      hint: doer
      wrongHints: { coprono: predicate, la luna: object, Stasera: says-when }
      clue: Tra le nuvole e la luna, chi copre e chi viene coperto?
      clueMarks: [coprono]
      explanation: "Le nuvole fanno l'azione di coprire: «le nuvole» è il soggetto."
      signs: { le nuvole: soggetto, coprono: predicato, la luna: complemento }
    - id: 210
      type: tapWord
      instruction: tap-subject
      prompt: Nella stalla entra il veterinario.
      options: [Nella stalla, entra, il veterinario]
      answer: il veterinario
      hint: doer
      wrongHints: { entra: predicate, Nella stalla: says-where }
      clue: "L'azione è entrare e «nella stalla» dice dove. Chi entra?"
      clueMarks: [entra]
      explanation: "«Il veterinario» fa l'azione di entrare: è il soggetto, anche se sta dopo il verbo."
      signs: { entra: predicato, il veterinario: soggetto }
    - id: 211
      type: tapWord
      instruction: tap-object
      prompt: I tifosi applaudono la campionessa allo stadio.
      options: [I tifosi, applaudono, la campionessa, allo stadio]
      answer: la campionessa
      hint: ask
      wrongHints: { I tifosi: subject, applaudono: predicate, allo stadio: place }
      clue: L'azione la fanno i tifosi. Chi riceve gli applausi?
      clueMarks: [applaudono]
      explanation: I tifosi applaudono chi? «La campionessa» è il complemento oggetto.
      signs: { I tifosi: soggetto, applaudono: predicato, la campionessa: complemento }
    - id: 212
      type: tapWord
      instruction: tap-object
      prompt: Un tuono ha svegliato i gemelli stanotte.
      options: [Un tuono, ha svegliato, i gemelli, stanotte]
      answer: i gemelli
      hint: ask
      wrongHints: { Un tuono: subject, ha svegliato: predicate, stanotte: time }
      clue: L'azione è svegliare. Chi è stato svegliato?
      clueMarks: [ha svegliato]
      explanation: Un tuono ha svegliato chi? «I gemelli» è il complemento oggetto.
      signs: { Un tuono: soggetto, ha svegliato: predicato, i gemelli: complemento }
    - id: 213
      type: sort
      instruction: sort-sentences
      prompt: Tra virgolette c'è il soggetto o il complemento oggetto?
      groups: [Soggetto, Oggetto]
      options: [Cade «la neve»., Spalo «la neve»., Ride «la zia»., Saluto «la zia».]
      answer: [Cade «la neve»., Ride «la zia».]
      hint: roles
      clue: Chi cade? La neve. Chi spala? Io, non la neve.
      clueMarks: [Cade, Spalo]
      explanation: "La neve cade e la zia ride: sono soggetti. Nelle altre frasi l'azione la faccio io."
      signs: { Cade «<la neve>»: soggetto, Spalo «<la neve>»: complemento }
    - id: 214
      type: sort
      instruction: sort-sentences
      prompt: Le parole tra virgolette sono soggetto o complemento oggetto?
      groups: [Soggetto, Oggetto]
      options: [Cerchiamo «il gatto»., Dorme «il gatto»., Prendi «la nave»., Parte «la nave».]
      answer: [Dorme «il gatto»., Parte «la nave».]
      hint: roles
      clue: Chi dorme? Il gatto. Chi cerca? Noi, non il gatto.
      clueMarks: [Dorme, Cerchiamo]
      explanation: "Il gatto dorme e la nave parte: sono soggetti. Nelle altre frasi ricevono l'azione."
      signs: { Dorme «<il gatto>»: soggetto, Cerchiamo «<il gatto>»: complemento }
    - id: 215
      type: choice
      instruction: choose-answer
      picture: telephone
      prompt: Squilla il telefono. Che cos'è «il telefono»?
      say: Squilla il telefono. Che cos'è «il telefono»?
      look: [il telefono]
      options: [predicato, complemento oggetto, soggetto]
      answer: soggetto
      hint: roles
      wrongHints: { complemento oggetto: does-or-gets, predicato: predicate }
      clue: "Giro la frase: «Il telefono squilla». Chi fa l'azione?"
      clueMarks: [Squilla]
      explanation: "«Il telefono» fa l'azione di squillare: è il soggetto, anche se sta dopo il verbo."
      signs: { Squilla: predicato, il telefono: soggetto }
  3:
    - id: 301
      type: tapWord
      instruction: tap-object
      prompt: Ogni sera Leo legge un fumetto.
      options: [Ogni sera, Leo, legge, un fumetto]
      answer: un fumetto
      hint: ask
      wrongHints: { Ogni sera: time, Leo: subject, legge: predicate }
      clue: «Ogni sera» dice quando. Leo legge che cosa?
      clueMarks: [Leo, legge]
      explanation: Leo legge che cosa? «Un fumetto» è il complemento oggetto; «ogni sera» dice quando.
      signs: { Leo: soggetto, legge: predicato, un fumetto: complemento }
    - id: 302
      type: tapWord
      instruction: tap-object
      prompt: Yara pianta in giardino un ciliegio.
      options: [Yara, pianta, in giardino, un ciliegio]
      answer: un ciliegio
      hint: ask
      wrongHints: { Yara: subject, pianta: predicate, in giardino: place }
      clue: «In giardino» dice dove. Yara pianta che cosa?
      clueMarks: [Yara, pianta]
      explanation: Yara pianta che cosa? «Un ciliegio» è il complemento oggetto; «in giardino» dice dove.
      signs: { Yara: soggetto, pianta: predicato, un ciliegio: complemento }
    - id: 303
      type: tapWord
      instruction: tap-object
      picture: chipmunk
      prompt: Lo scoiattolo nasconde le noci nel tronco.
      say: Lo scoiattolo nasconde le noci nel tronco.
      options: [Lo scoiattolo, nasconde, le noci, nel tronco]
      answer: le noci
      hint: ask
      wrongHints: { Lo scoiattolo: subject, nasconde: predicate, nel tronco: place }
      clue: «Nel tronco» dice dove. Nasconde che cosa?
      clueMarks: [Lo scoiattolo, nasconde]
      explanation: Nasconde che cosa? «Le noci» è il complemento oggetto; «nel tronco» dice dove.
      signs: { Lo scoiattolo: soggetto, nasconde: predicato, le noci: complemento }
    - id: 304
      type: tapWord
      instruction: tap-object
      prompt: La domenica il nonno prepara gli gnocchi.
      options: [La domenica, il nonno, prepara, gli gnocchi]
      answer: gli gnocchi
      hint: ask
      wrongHints: { La domenica: time, il nonno: subject, prepara: predicate }
      clue: «La domenica» dice quando. Il nonno prepara che cosa?
      clueMarks: [il nonno, prepara]
      explanation: Prepara che cosa? «Gli gnocchi» è il complemento oggetto; «la domenica» dice quando.
      signs: { il nonno: soggetto, prepara: predicato, gli gnocchi: complemento }
    - id: 305
      type: tapWord
      instruction: tap-object
      prompt: Ieri Samir ha incontrato Anna al parco.
      options: [Ieri, Samir, ha incontrato, Anna, al parco]
      answer: Anna
      hint: ask
      wrongHints: { Ieri: time, Samir: subject, ha incontrato: predicate, al parco: place }
      clue: «Ieri» dice quando, «al parco» dice dove. Samir ha incontrato chi?
      clueMarks: [Samir, ha incontrato]
      explanation: Samir ha incontrato chi? «Anna» è il complemento oggetto.
      signs: { Samir: soggetto, ha incontrato: predicato, Anna: complemento }
    - id: 306
      type: trueFalse
      instruction: true-false
      prompt: Ivan corre in cortile. «In cortile» è il complemento oggetto.
      look: [In cortile]
      answer: Falso
      hint: which-question
      clue: «Corre veloce» dice come. E «corre in cortile»?
      clueMarks: [corre]
      explanation: "«In cortile» dice dove corre Ivan. In questa frase non c'è un complemento oggetto."
      signs: { Ivan: soggetto, corre: predicato }
    - id: 307
      type: trueFalse
      instruction: true-false
      prompt: Stasera guardo le stelle. «Le stelle» è il complemento oggetto.
      look: [Le stelle]
      answer: Vero
      hint: which-question
      clue: «Stasera» dice quando guardo. E «le stelle»?
      clueMarks: [guardo]
      explanation: Guardo che cosa? «Le stelle» è il complemento oggetto.
      signs: { guardo: predicato, le stelle: complemento }
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: Il gufo vola la notte. «La notte» è il complemento oggetto.
      look: [La notte]
      answer: Falso
      hint: which-question
      clue: «Vola nel bosco» dice dove. E «vola la notte»?
      clueMarks: [vola]
      explanation: "«La notte» dice quando vola il gufo. In questa frase non c'è un complemento oggetto."
      signs: { Il gufo: soggetto, vola: predicato }
    - id: 309
      type: trueFalse
      instruction: true-false
      prompt: Al mare cerco conchiglie. «Conchiglie» è il complemento oggetto.
      look: [Conchiglie]
      answer: Vero
      hint: which-question
      clue: «Al mare» dice dove cerco. E «conchiglie»?
      clueMarks: [cerco]
      explanation: Cerco che cosa? «Conchiglie» è il complemento oggetto.
      signs: { cerco: predicato, conchiglie: complemento }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un complemento oggetto?
      options: [Sofia mangia alle otto., Sofia mangia in mensa., Sofia mangia la pizza.]
      answer: Sofia mangia la pizza.
      hint: which-question
      wrongHints: { Sofia mangia in mensa.: place, Sofia mangia alle otto.: time }
      clue: «Alle otto» dice quando. Sofia mangia che cosa?
      clueMarks: [mangia]
      explanation: Sofia mangia che cosa? «La pizza» è il complemento oggetto.
      signs: { Sofia: soggetto, mangia: predicato, la pizza: complemento }
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: Quale frase contiene un complemento oggetto?
      options: [Pietro studia le tabelline., Pietro studia in biblioteca., Pietro studia il pomeriggio.]
      answer: Pietro studia le tabelline.
      hint: which-question
      wrongHints: { Pietro studia in biblioteca.: place, Pietro studia il pomeriggio.: time }
      clue: «Il pomeriggio» dice quando. Pietro studia che cosa?
      clueMarks: [studia]
      explanation: Studia che cosa? «Le tabelline» è il complemento oggetto; «il pomeriggio» dice quando.
      signs: { Pietro: soggetto, studia: predicato, le tabelline: complemento }
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: Cerca la frase con un complemento oggetto.
      options: [Yuki disegna un drago., Yuki disegna ogni giorno., Yuki disegna sul foglio.]
      answer: Yuki disegna un drago.
      hint: which-question
      wrongHints: { Yuki disegna sul foglio.: place, Yuki disegna ogni giorno.: time }
      clue: «Sul foglio» dice dove. Yuki disegna che cosa?
      clueMarks: [disegna]
      explanation: Yuki disegna che cosa? «Un drago» è il complemento oggetto.
      signs: { Yuki: soggetto, disegna: predicato, un drago: complemento }
