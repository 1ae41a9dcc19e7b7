title: Il complemento oggetto
order: 13
picture: bullseye
rule: Il complemento oggetto dice chi o che cosa riceve l'azione. Per trovarlo, dopo il verbo chiedi «chi?» o «che cosa?». Si unisce al verbo senza preposizioni.
example: Ada beve il latte. Beve che cosa? Il latte.
instructions:
  tap-object: Tocca il complemento oggetto.
  tap-subject: Tocca il soggetto.
hints:
  ask: "Di' il soggetto e il verbo. Poi chiedi: «chi?» oppure «che cosa?»."
  subject: "Il soggetto fa l'azione. In questa frase, chi o che cosa la riceve?"
  object: "Il complemento oggetto riceve l'azione. In questa frase, chi o che cosa la fa?"
  predicate: "Il predicato dice qual è l'azione, non chi la fa o chi la riceve."
  roles: "Trova il verbo. Chi fa l'azione? C'è qualcuno o qualcosa che la riceve?"
  place: Qui si risponde a «dove?». Il complemento oggetto risponde a «chi?» o «che cosa?».
  time: Qui si risponde a «quando?». Il complemento oggetto risponde a «chi?» o «che cosa?».
  which-question: 'A quale domanda rispondono le parole: «chi?», «che cosa?», «dove?» o «quando?»'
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
      explanation: Luca sbuccia che cosa? «Una mela» è il complemento oggetto.
    - id: 102
      type: tapWord
      instruction: tap-object
      prompt: Il cane rosicchia un osso.
      options: [Il cane, rosicchia, un osso]
      answer: un osso
      hint: ask
      wrongHints: { Il cane: subject, rosicchia: predicate }
      explanation: Il cane rosicchia che cosa? «Un osso» è il complemento oggetto.
    - id: 103
      type: tapWord
      instruction: tap-object
      prompt: Amina abbraccia la nonna.
      options: [Amina, abbraccia, la nonna]
      answer: la nonna
      hint: ask
      wrongHints: { Amina: subject, abbraccia: predicate }
      explanation: Amina abbraccia chi? «La nonna» è il complemento oggetto.
    - id: 104
      type: tapWord
      instruction: tap-object
      prompt: Il papà stende i panni.
      options: [Il papà, stende, i panni]
      answer: i panni
      hint: ask
      wrongHints: { Il papà: subject, stende: predicate }
      explanation: Il papà stende che cosa? «I panni» è il complemento oggetto.
    - id: 105
      type: tapWord
      instruction: tap-object
      prompt: Le api producono il miele.
      options: [Le api, producono, il miele]
      answer: il miele
      hint: ask
      wrongHints: { Le api: subject, producono: predicate }
      explanation: Le api producono che cosa? «Il miele» è il complemento oggetto.
    - id: 106
      type: tapWord
      instruction: tap-object
      prompt: Noi aspettiamo Davide.
      options: [Noi, aspettiamo, Davide]
      answer: Davide
      hint: ask
      wrongHints: { Noi: subject, aspettiamo: predicate }
      explanation: Noi aspettiamo chi? «Davide» è il complemento oggetto.
    - id: 107
      type: tapWord
      instruction: tap-object
      prompt: Il vento muove le foglie.
      options: [Il vento, muove, le foglie]
      answer: le foglie
      hint: ask
      wrongHints: { Il vento: subject, muove: predicate }
      explanation: Il vento muove che cosa? «Le foglie» è il complemento oggetto.
    - id: 108
      type: tapWord
      instruction: tap-object
      prompt: La meccanica ripara la moto.
      options: [La meccanica, ripara, la moto]
      answer: la moto
      hint: ask
      wrongHints: { La meccanica: subject, ripara: predicate }
      explanation: La meccanica ripara che cosa? «La moto» è il complemento oggetto.
    - id: 109
      type: choice
      instruction: tap-object
      prompt: Mei suona il violino.
      options: [Mei, il violino, suona]
      answer: il violino
      hint: ask
      wrongHints: { Mei: subject, suona: predicate }
      explanation: Mei suona che cosa? «Il violino» è il complemento oggetto.
    - id: 110
      type: choice
      instruction: tap-object
      prompt: La gallina cova le uova.
      options: [le uova, cova, la gallina]
      answer: le uova
      hint: ask
      wrongHints: { la gallina: subject, cova: predicate }
      explanation: La gallina cova che cosa? «Le uova» è il complemento oggetto.
    - id: 111
      type: choice
      instruction: tap-object
      prompt: Il maestro chiama Irene.
      options: [Irene, chiama, il maestro]
      answer: Irene
      hint: ask
      wrongHints: { il maestro: subject, chiama: predicate }
      explanation: Il maestro chiama chi? «Irene» è il complemento oggetto.
    - id: 112
      type: choice
      instruction: tap-object
      prompt: I muratori costruiscono un muro.
      options: [costruiscono, un muro, i muratori]
      answer: un muro
      hint: ask
      wrongHints: { i muratori: subject, costruiscono: predicate }
      explanation: I muratori costruiscono che cosa? «Un muro» è il complemento oggetto.
  2:
    - id: 201
      type: trueFalse
      instruction: true-false
      prompt: Il gatto insegue il topo. «Il topo» è il complemento oggetto.
      answer: Vero
      hint: roles
      explanation: "Il gatto insegue chi? «Il topo» riceve l'azione: è il complemento oggetto."
    - id: 202
      type: trueFalse
      instruction: true-false
      prompt: La pioggia bagna il prato. «La pioggia» è il complemento oggetto.
      answer: Falso
      hint: roles
      explanation: "«La pioggia» fa l'azione: è il soggetto. Il complemento oggetto è «il prato»."
    - id: 203
      type: trueFalse
      instruction: true-false
      prompt: Omar aiuta Sara. «Sara» è il soggetto.
      answer: Falso
      hint: roles
      explanation: Il soggetto è «Omar», che aiuta. «Sara» è il complemento oggetto.
    - id: 204
      type: trueFalse
      instruction: true-false
      prompt: Il sole scioglie la neve. «Il sole» è il soggetto.
      answer: Vero
      hint: roles
      explanation: "«Il sole» fa l'azione di sciogliere: è il soggetto."
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: La zia pettina Nina. Che cos'è «Nina»?
      options: [soggetto, complemento oggetto, predicato]
      answer: complemento oggetto
      hint: roles
      wrongHints: { soggetto: subject, predicato: predicate }
      explanation: "La zia pettina chi? «Nina» riceve l'azione: è il complemento oggetto."
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Il trattore tira il carro. Che cos'è «il trattore»?
      options: [soggetto, predicato, complemento oggetto]
      answer: soggetto
      hint: roles
      wrongHints: { complemento oggetto: object, predicato: predicate }
      explanation: "«Il trattore» fa l'azione di tirare: è il soggetto."
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: Arriva il treno. Che cos'è «il treno»?
      options: [complemento oggetto, soggetto, predicato]
      answer: soggetto
      hint: roles
      wrongHints: { complemento oggetto: object, predicato: predicate }
      explanation: "«Il treno» fa l'azione di arrivare: è il soggetto, anche se sta dopo il verbo."
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Lavo i denti. Che cos'è «i denti»?
      options: [predicato, complemento oggetto, soggetto]
      answer: complemento oggetto
      hint: roles
      wrongHints: { soggetto: subject, predicato: predicate }
      explanation: Io lavo che cosa? «I denti» è il complemento oggetto.
    - id: 209
      type: tapWord
      instruction: tap-subject
      prompt: Le nuvole coprono la luna.
      options: [Le nuvole, coprono, la luna]
      answer: Le nuvole
      hint: roles
      wrongHints: { coprono: predicate, la luna: object }
      explanation: "Le nuvole fanno l'azione di coprire: «le nuvole» è il soggetto."
    - id: 210
      type: tapWord
      instruction: tap-subject
      prompt: Il veterinario visita i cuccioli.
      options: [Il veterinario, visita, i cuccioli]
      answer: Il veterinario
      hint: roles
      wrongHints: { visita: predicate, i cuccioli: object }
      explanation: "«Il veterinario» fa l'azione di visitare: è il soggetto."
    - id: 211
      type: tapWord
      instruction: tap-object
      prompt: I tifosi applaudono la campionessa.
      options: [I tifosi, applaudono, la campionessa]
      answer: la campionessa
      hint: roles
      wrongHints: { I tifosi: subject, applaudono: predicate }
      explanation: I tifosi applaudono chi? «La campionessa» è il complemento oggetto.
    - id: 212
      type: tapWord
      instruction: tap-object
      prompt: Un tuono ha svegliato i gemelli.
      options: [Un tuono, ha svegliato, i gemelli]
      answer: i gemelli
      hint: roles
      wrongHints: { Un tuono: subject, ha svegliato: predicate }
      explanation: Un tuono ha svegliato chi? «I gemelli» è il complemento oggetto.
  3:
    - id: 301
      type: tapWord
      instruction: tap-object
      prompt: Ogni sera Leo legge un fumetto.
      options: [Ogni sera, Leo, legge, un fumetto]
      answer: un fumetto
      hint: ask
      wrongHints: { Ogni sera: time, Leo: subject, legge: predicate }
      explanation: Leo legge che cosa? «Un fumetto» è il complemento oggetto; «ogni sera» dice quando.
    - id: 302
      type: tapWord
      instruction: tap-object
      prompt: Yara pianta in giardino un ciliegio.
      options: [Yara, pianta, in giardino, un ciliegio]
      answer: un ciliegio
      hint: ask
      wrongHints: { Yara: subject, pianta: predicate, in giardino: place }
      explanation: Yara pianta che cosa? «Un ciliegio» è il complemento oggetto; «in giardino» dice dove.
    - id: 303
      type: tapWord
      instruction: tap-object
      prompt: Lo scoiattolo nasconde le noci nel tronco.
      options: [Lo scoiattolo, nasconde, le noci, nel tronco]
      answer: le noci
      hint: ask
      wrongHints: { Lo scoiattolo: subject, nasconde: predicate, nel tronco: place }
      explanation: Nasconde che cosa? «Le noci» è il complemento oggetto; «nel tronco» dice dove.
    - id: 304
      type: tapWord
      instruction: tap-object
      prompt: La domenica il nonno prepara gli gnocchi.
      options: [La domenica, il nonno, prepara, gli gnocchi]
      answer: gli gnocchi
      hint: ask
      wrongHints: { La domenica: time, il nonno: subject, prepara: predicate }
      explanation: Prepara che cosa? «Gli gnocchi» è il complemento oggetto; «la domenica» dice quando.
    - id: 305
      type: tapWord
      instruction: tap-object
      prompt: Ieri Samir ha incontrato Anna al parco.
      options: [Ieri, Samir, ha incontrato, Anna, al parco]
      answer: Anna
      hint: ask
      wrongHints: { Ieri: time, Samir: subject, ha incontrato: predicate, al parco: place }
      explanation: Samir ha incontrato chi? «Anna» è il complemento oggetto.
    - id: 306
      type: trueFalse
      instruction: true-false
      prompt: Ivan corre in cortile. «In cortile» è il complemento oggetto.
      answer: Falso
      hint: which-question
      explanation: "«In cortile» dice dove corre Ivan. In questa frase non c'è un complemento oggetto."
    - id: 307
      type: trueFalse
      instruction: true-false
      prompt: Stasera guardo le stelle. «Le stelle» è il complemento oggetto.
      answer: Vero
      hint: which-question
      explanation: Guardo che cosa? «Le stelle» è il complemento oggetto.
    - id: 308
      type: trueFalse
      instruction: true-false
      prompt: Il gufo vola la notte. «La notte» è il complemento oggetto.
      answer: Falso
      hint: which-question
      explanation: "«La notte» dice quando vola il gufo. In questa frase non c'è un complemento oggetto."
    - id: 309
      type: trueFalse
      instruction: true-false
      prompt: Al mare cerco conchiglie. «Conchiglie» è il complemento oggetto.
      answer: Vero
      hint: which-question
      explanation: Cerco che cosa? «Conchiglie» è il complemento oggetto.
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un complemento oggetto?
      options: [Sofia mangia alle otto., Sofia mangia in mensa., Sofia mangia la pizza.]
      answer: Sofia mangia la pizza.
      hint: which-question
      wrongHints: { Sofia mangia in mensa.: place, Sofia mangia alle otto.: time }
      explanation: Sofia mangia che cosa? «La pizza» è il complemento oggetto.
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: Quale frase contiene un complemento oggetto?
      options: [Pietro studia le tabelline., Pietro studia in biblioteca., Pietro studia il pomeriggio.]
      answer: Pietro studia le tabelline.
      hint: which-question
      wrongHints: { Pietro studia in biblioteca.: place, Pietro studia il pomeriggio.: time }
      explanation: Studia che cosa? «Le tabelline» è il complemento oggetto; «il pomeriggio» dice quando.
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: Cerca la frase con un complemento oggetto.
      options: [Yuki disegna un drago., Yuki disegna ogni giorno., Yuki disegna sul foglio.]
      answer: Yuki disegna un drago.
      hint: which-question
      wrongHints: { Yuki disegna sul foglio.: place, Yuki disegna ogni giorno.: time }
      explanation: Yuki disegna che cosa? «Un drago» è il complemento oggetto.
