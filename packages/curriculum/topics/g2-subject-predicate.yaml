title: Soggetto e predicato
order: 12
picture: puzzle-piece
restsOn: [g1-verbs, g1-nouns]
rule: "Il soggetto è chi fa l'azione: una persona, un animale o una cosa. Il predicato dice che cosa fa il soggetto. Il soggetto non è sempre all'inizio della frase."
instructions:
  tap-doer: Tocca chi fa l'azione.
  tap-subject: Tocca il soggetto.
  tap-predicate: Tocca il predicato.
hints:
  find-subject: "Trova l'azione. Poi chiediti: chi è che la fa?"
  find-predicate: "Il predicato è l'azione. Chiediti: che cosa fa il soggetto?"
  which-role: "Chiediti: questa parte dice chi fa l'azione, o dice l'azione?"
  is-action: "Questa parte dice l'azione: è il predicato. Chi è che fa l'azione?"
  is-doer: "Questa parte dice chi fa l'azione: è il soggetto. Che cosa fa?"
  where-when: Questa parte dice dove o quando succede l'azione.
  receives: Questa parte non fa l'azione e non è l'azione. Aggiunge un'informazione.
  not-first: L'ordine delle parole può cambiare. Trova l'azione e chiediti chi la fa.
  subject-test: "Il soggetto fa l'azione. Questa parola indica una persona, un animale o una cosa?"
  find-thing: Trova l'azione e cerca chi la fa. Può essere anche una cosa.
  each-card: "Guarda una carta alla volta: dice chi fa l'azione o dice l'azione?"
  from-where: Questa parte dice da dove viene qualcosa. Non fa l'azione.
  predicate-test: Il predicato dice un'azione. Queste parole dicono un'azione?
lessons:
  1:
    schema:
      - sign: predicato
        term: L'azione
        test: Che cosa succede? Trovala per prima.
        example: Il cane <abbaia:predicato>.
      - sign: soggetto
        term: Soggetto
        test: Chi fa l'azione? Una persona, un animale o una cosa.
        example: <Il cane:soggetto> abbaia.
    steps:
      - lapis: "Cerco chi fa l'azione. Prima trovo l'azione: «mangia»."
        show: La capra <mangia> l'erba.
        picture: goat
      - lapis: Chi mangia? L'erba? No, l'erba non mangia.
        show: La capra mangia <l'erba>.
        picture: herb
        silent: yes
      - lapis: È la capra che mangia. «La capra» è il soggetto!
        show: <La capra:soggetto> mangia l'erba.
        picture: goat
        silent: yes
    practice:
      lapis: Ora prova tu. Che cosa rotola? Tocca «La palla».
      type: tapWord
      picture: soccer-ball
      prompt: La palla rotola in strada.
      say: La palla rotola in strada.
      options: [La palla, rotola, in strada]
      answer: La palla
      explanation: 'È la palla che rotola: «la palla» è il soggetto.'
      signs: { La palla: soggetto }
  2:
    schema:
      - sign: soggetto
        term: Soggetto
        test: Chi fa l'azione?
        example: <Il cane:soggetto> rosicchia un osso.
      - sign: predicato
        term: Predicato
        test: Che cosa fa il soggetto? È il verbo.
        example: Il cane <rosicchia:predicato> un osso.
    steps:
      - lapis: 'Cerco il predicato. Di chi si parla? Di Leo: è il soggetto.'
        show: <Leo:soggetto> lancia la palla.
        picture: basketball
      - lapis: Che cosa fa Leo? «La palla» è una cosa, non un'azione.
        show: <Leo:soggetto> lancia <la palla>.
        picture: basketball
        silent: yes
      - lapis: 'Leo lancia! «Lancia» dice che cosa fa: è il predicato.'
        show: <Leo:soggetto> <lancia:predicato> la palla.
        picture: basketball
        silent: yes
    practice:
      lapis: Ora prova tu. Che cosa fa il gatto? Tocca «beve».
      type: tapWord
      picture: cat
      prompt: Ora il gatto beve.
      say: Ora il gatto beve.
      options: [Ora, il gatto, beve]
      answer: beve
      explanation: '«Beve» dice che cosa fa il gatto: è il predicato.'
      signs: { il gatto: soggetto, beve: predicato }
  3:
    schema:
      - sign: predicato
        term: Predicato
        test: Qual è l'azione? Può stare anche all'inizio.
        example: <Suona:predicato> la campana.
      - sign: soggetto
        term: Soggetto
        test: Chi fa l'azione? Può stare anche alla fine.
        example: Suona <la campana:soggetto>.
      - picture: round-pushpin
        term: Dove? Quando?
        test: Non è il soggetto, anche se sta all'inizio.
        example: <Stasera> canta Ada.
    steps:
      - lapis: "Il soggetto non è sempre all'inizio. Prima trovo l'azione: «salta»."
        show: Nel prato <salta:predicato> una rana.
        picture: frog
      - lapis: 'Chi salta? Il prato? No: «nel prato» dice solo dove.'
        show: <Nel prato> <salta:predicato> una rana.
        picture: frog
        silent: yes
      - lapis: È una rana che salta. Il soggetto è alla fine!
        show: Nel prato <salta:predicato> <una rana:soggetto>.
        picture: frog
        silent: yes
    practice:
      lapis: Ora prova tu, con il predicato. Che cosa fa l'aereo? Tocca «Passa».
      type: tapWord
      picture: airplane
      prompt: Passa un aereo.
      say: Passa un aereo.
      options: [Passa, un aereo]
      answer: Passa
      explanation: "«Passa» dice che cosa fa l'aereo: è il predicato."
      signs: { Passa: predicato, un aereo: soggetto }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-doer
      picture: rooster
      prompt: Il gallo canta.
      say: Il gallo canta.
      options: [Il gallo, canta]
      answer: Il gallo
      hint: find-subject
      wrongHints: { canta: is-action }
      clue: L'azione è «canta». Chi è che canta?
      clueMarks: [canta]
      explanation: Chi canta? Il gallo, che è il soggetto.
      signs: { Il gallo: soggetto, canta: predicato }
    - id: 102
      type: tapWord
      instruction: tap-doer
      picture: open-book
      prompt: Marta legge un libro.
      say: Marta legge un libro.
      options: [Marta, legge, un libro]
      answer: Marta
      hint: find-subject
      wrongHints: { legge: is-action, un libro: receives }
      clue: L'azione è «legge». Chi è che legge?
      clueMarks: [legge]
      explanation: 'È Marta che legge: «Marta» è il soggetto.'
      signs: { Marta: soggetto, legge: predicato }
    - id: 103
      type: choice
      instruction: tap-doer
      prompt: Il gatto segue il topo.
      options: [il gatto, il topo]
      pictures: { il gatto: cat, il topo: mouse }
      answer: il gatto
      hint: find-subject
      wrongHints: { il topo: receives }
      clue: Uno scappa e l'altro lo segue. Chi è che segue?
      clueMarks: [segue]
      explanation: 'È il gatto che segue il topo: «il gatto» è il soggetto.'
      signs: { Il gatto: soggetto, segue: predicato }
    - id: 104
      type: tapWord
      instruction: tap-doer
      picture: fish
      prompt: Il pesce nuota nel mare.
      say: Il pesce nuota nel mare.
      options: [Il pesce, nuota, nel mare]
      answer: Il pesce
      hint: find-subject
      wrongHints: { nuota: is-action, nel mare: where-when }
      clue: «Nel mare» dice dove. Chi è che nuota?
      clueMarks: [nuota]
      explanation: 'È il pesce che nuota: «il pesce» è il soggetto.'
      signs: { Il pesce: soggetto, nuota: predicato }
    - id: 105
      type: tapWord
      instruction: tap-doer
      picture: tractor
      prompt: La nonna guida il trattore.
      say: La nonna guida il trattore.
      options: [La nonna, guida, il trattore]
      answer: La nonna
      hint: find-subject
      wrongHints: { guida: is-action, il trattore: receives }
      clue: L'azione è «guida». Chi è che guida?
      clueMarks: [guida]
      explanation: 'È la nonna che guida: «la nonna» è il soggetto.'
      signs: { La nonna: soggetto, guida: predicato }
    - id: 106
      type: choice
      instruction: tap-doer
      prompt: Omar saluta la maestra.
      options: [la maestra, Omar]
      answer: Omar
      hint: find-subject
      wrongHints: { la maestra: receives }
      clue: L'azione è «saluta». Chi è che dice ciao?
      clueMarks: [saluta]
      explanation: 'È Omar che saluta: «Omar» è il soggetto.'
      signs: { Omar: soggetto, saluta: predicato }
    - id: 107
      type: tapWord
      instruction: tap-doer
      picture: telephone
      prompt: Il telefono squilla.
      say: Il telefono squilla.
      options: [Il telefono, squilla]
      answer: Il telefono
      hint: find-thing
      wrongHints: { squilla: is-action }
      clue: L'azione è «squilla». Che cosa squilla?
      clueMarks: [squilla]
      explanation: È il telefono che squilla. Anche una cosa può essere il soggetto.
      signs: { Il telefono: soggetto, squilla: predicato }
    - id: 108
      type: choice
      instruction: tap-doer
      picture: monkey
      prompt: La scimmia sbuccia una banana.
      say: La scimmia sbuccia una banana.
      options: [una banana, la scimmia, sbuccia]
      answer: la scimmia
      hint: find-subject
      wrongHints: { sbuccia: is-action, una banana: receives }
      clue: L'azione è «sbuccia». Chi è che toglie la buccia?
      clueMarks: [sbuccia]
      explanation: 'È la scimmia che sbuccia: «la scimmia» è il soggetto.'
      signs: { La scimmia: soggetto, sbuccia: predicato }
    - id: 109
      type: tapWord
      instruction: tap-doer
      prompt: I bambini giocano in cortile.
      options: [I bambini, giocano, in cortile]
      answer: I bambini
      hint: find-subject
      wrongHints: { giocano: is-action, in cortile: where-when }
      clue: «In cortile» dice dove. Chi sono quelli che giocano?
      clueMarks: [giocano]
      explanation: 'Sono i bambini che giocano: «i bambini» è il soggetto.'
      signs: { I bambini: soggetto, giocano: predicato }
    - id: 110
      type: tapWord
      instruction: tap-doer
      picture: t-shirt
      prompt: Papà stira una maglietta.
      say: Papà stira una maglietta.
      options: [Papà, stira, una maglietta]
      answer: Papà
      hint: find-subject
      wrongHints: { stira: is-action, una maglietta: receives }
      clue: L'azione è «stira». Chi è che stira?
      clueMarks: [stira]
      explanation: 'È papà che stira: «papà» è il soggetto.'
      signs: { Papà: soggetto, stira: predicato }
    - id: 111
      type: choice
      instruction: tap-doer
      prompt: La zia abbraccia Nina.
      options: [la zia, Nina, abbraccia]
      answer: la zia
      hint: find-subject
      wrongHints: { Nina: receives, abbraccia: is-action }
      clue: L'azione è «abbraccia». Chi è che dà l'abbraccio?
      clueMarks: [abbraccia]
      explanation: 'È la zia che abbraccia Nina: «la zia» è il soggetto.'
      signs: { La zia: soggetto, abbraccia: predicato }
    - id: 112
      type: tapWord
      instruction: tap-doer
      picture: honeybee x3
      prompt: Le api volano sul prato.
      say: Le api volano sul prato.
      options: [Le api, volano, sul prato]
      answer: Le api
      hint: find-subject
      wrongHints: { volano: is-action, sul prato: where-when }
      clue: «Sul prato» dice dove. Chi vola?
      clueMarks: [volano]
      explanation: 'Sono le api che volano: «le api» è il soggetto.'
      signs: { Le api: soggetto, volano: predicato }
  2:
    - id: 201
      type: tapWord
      instruction: tap-predicate
      picture: lion
      prompt: Stasera il leone ruggisce forte.
      say: Stasera il leone ruggisce forte.
      options: [Stasera, il leone, ruggisce, forte]
      answer: ruggisce
      hint: find-predicate
      wrongHints: { Stasera: where-when, il leone: is-doer, forte: receives }
      clue: Il soggetto è «il leone». Che cosa fa?
      clueMarks: [il leone]
      explanation: '«Ruggisce» dice che cosa fa il leone: è il predicato.'
      signs: { il leone: soggetto, ruggisce: predicato }
    - id: 202
      type: tapWord
      instruction: tap-predicate
      picture: violin
      prompt: Sofia suona il violino.
      say: Sofia suona il violino.
      options: [Sofia, suona, il violino]
      answer: suona
      hint: find-predicate
      wrongHints: { Sofia: is-doer, il violino: receives }
      clue: Il soggetto è «Sofia». Che cosa fa con il violino?
      clueMarks: [Sofia]
      explanation: '«Suona» dice che cosa fa Sofia: è il predicato.'
      signs: { Sofia: soggetto, suona: predicato }
    - id: 203
      type: choice
      instruction: tap-predicate
      picture: carrot x2
      prompt: Adesso Ugo taglia le carote.
      say: Adesso Ugo taglia le carote.
      options: [Ugo, adesso, le carote, taglia]
      answer: taglia
      hint: find-predicate
      wrongHints: { Ugo: is-doer, adesso: where-when, le carote: receives }
      clue: Il soggetto è «Ugo». Che cosa fa con le carote?
      clueMarks: [Ugo]
      explanation: '«Taglia» dice che cosa fa Ugo: è il predicato.'
      signs: { Ugo: soggetto, taglia: predicato }
    - id: 204
      type: tapWord
      instruction: tap-predicate
      picture: cloud-with-snow
      prompt: Oggi la neve cade sui tetti.
      say: Oggi la neve cade sui tetti.
      options: [Oggi, la neve, cade, sui tetti]
      answer: cade
      hint: find-predicate
      wrongHints: { Oggi: where-when, la neve: is-doer, sui tetti: where-when }
      clue: «Sui tetti» dice dove. Che cosa fa la neve?
      clueMarks: [la neve]
      explanation: '«Cade» dice che cosa fa la neve: è il predicato.'
      signs: { la neve: soggetto, cade: predicato }
    - id: 205
      type: sort
      instruction: sort-cards
      prompt: Soggetto o predicato?
      groups: [Soggetto, Predicato]
      options: [gracida, galoppa, la rana, il cavallo]
      answer: [il cavallo, la rana]
      hint: each-card
      clue: "«Il cavallo galoppa»: chi fa l'azione? Che cosa fa?"
      clueMarks: [il cavallo, galoppa]
      explanation: 'Il cavallo e la rana fanno le azioni: sono soggetti. I predicati dicono che cosa fanno.'
      signs: { il cavallo: soggetto, galoppa: predicato }
    - id: 206
      type: tapWord
      instruction: tap-predicate
      prompt: Oggi Karim dipinge.
      options: [Oggi, Karim, dipinge]
      answer: dipinge
      hint: find-predicate
      wrongHints: { Oggi: where-when, Karim: is-doer }
      clue: «Oggi» dice quando. Che cosa fa Karim?
      clueMarks: [Karim]
      explanation: '«Dipinge» dice che cosa fa Karim: è il predicato.'
      signs: { Karim: soggetto, dipinge: predicato }
    - id: 207
      type: choice
      instruction: tap-predicate
      picture: ewe x2
      prompt: Lassù le pecore brucano l'erba.
      say: Lassù le pecore brucano l'erba.
      options: [l'erba, brucano, lassù, le pecore]
      answer: brucano
      hint: find-predicate
      wrongHints: { le pecore: is-doer, l'erba: receives, lassù: where-when }
      clue: Il soggetto è «le pecore». Che cosa fanno con l'erba?
      clueMarks: [le pecore]
      explanation: '«Brucano» dice che cosa fanno le pecore: è il predicato.'
      signs: { le pecore: soggetto, brucano: predicato }
    - id: 208
      type: tapWord
      instruction: tap-predicate
      prompt: Dopo la corsa Teo riposa.
      options: [Dopo la corsa, Teo, riposa]
      answer: riposa
      hint: find-predicate
      wrongHints: { Dopo la corsa: where-when, Teo: is-doer }
      clue: «Dopo la corsa» dice quando. Che cosa fa Teo?
      clueMarks: [Teo]
      explanation: '«Riposa» dice che cosa fa Teo: è il predicato.'
      signs: { Teo: soggetto, riposa: predicato }
    - id: 209
      type: tapWord
      instruction: tap-predicate
      picture: star x3
      prompt: Di notte le stelle brillano.
      say: Di notte le stelle brillano.
      options: [Di notte, le stelle, brillano]
      answer: brillano
      hint: find-predicate
      wrongHints: { Di notte: where-when, le stelle: is-doer }
      clue: «Di notte» dice quando. Che cosa fanno le stelle?
      clueMarks: [le stelle]
      explanation: '«Brillano» dice che cosa fanno le stelle: è il predicato.'
      signs: { le stelle: soggetto, brillano: predicato }
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: Soggetto o predicato?
      groups: [Soggetto, Predicato]
      options: [ascolta, la maestra, sorride, scrive]
      answer: [la maestra]
      hint: each-card
      clue: "«La maestra scrive»: chi fa l'azione? Che cosa fa?"
      clueMarks: [la maestra, scrive]
      explanation: '«La maestra» è il soggetto. «Scrive», «ascolta» e «sorride» dicono che cosa fa.'
      signs: { la maestra: soggetto, scrive: predicato }
    - id: 211
      type: choice
      instruction: tap-predicate
      prompt: Durante il ballo Lia canta.
      options: [canta, Lia, durante il ballo]
      answer: canta
      hint: find-predicate
      wrongHints: { Lia: is-doer, durante il ballo: where-when }
      clue: «Durante il ballo» dice quando. Che cosa fa Lia?
      clueMarks: [Lia]
      explanation: '«Canta» dice che cosa fa Lia: è il predicato.'
      signs: { Lia: soggetto, canta: predicato }
    - id: 212
      type: tapWord
      instruction: tap-predicate
      prompt: Luca e Mei cenano fuori stasera.
      options: [Luca e Mei, cenano, fuori, stasera]
      answer: cenano
      hint: find-predicate
      wrongHints: { Luca e Mei: is-doer, fuori: where-when, stasera: where-when }
      clue: Il soggetto è «Luca e Mei». Che cosa fanno?
      clueMarks: [Luca e Mei]
      explanation: '«Cenano» dice che cosa fanno Luca e Mei: è il predicato.'
      signs: { Luca e Mei: soggetto, cenano: predicato }
  3:
    - id: 301
      type: tapWord
      instruction: tap-subject
      picture: lotus
      prompt: Nello stagno nuota un cigno.
      say: Nello stagno nuota un cigno.
      options: [Nello stagno, nuota, un cigno]
      answer: un cigno
      hint: find-subject
      wrongHints: { Nello stagno: not-first, nuota: is-action }
      clue: «Nello stagno» dice dove. Chi è che nuota?
      clueMarks: [nuota]
      explanation: 'È un cigno che nuota: il soggetto qui è alla fine.'
      signs: { un cigno: soggetto, nuota: predicato }
    - id: 302
      type: tapWord
      instruction: tap-predicate
      picture: locomotive
      prompt: Arriva il treno.
      say: Arriva il treno.
      options: [Arriva, il treno]
      answer: Arriva
      hint: find-predicate
      wrongHints: { il treno: is-doer }
      clue: Si parla del treno. Che cosa fa il treno?
      clueMarks: [il treno]
      explanation: "«Arriva» dice che cosa fa il treno: il predicato qui è all'inizio."
      signs: { il treno: soggetto, Arriva: predicato }
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: "Tramonta il sole.

        Che cos'è «il sole»?"
      look: [«<il sole>»]
      options: [soggetto, predicato]
      answer: soggetto
      hint: which-role
      wrongHints: { predicato: predicate-test }
      clue: 'Giro la frase: «Il sole tramonta». Chi è che tramonta?'
      clueMarks: [Tramonta]
      explanation: 'È il sole che tramonta: «il sole» è il soggetto.'
      signs: { il sole: soggetto, Tramonta: predicato }
    - id: 304
      type: tapWord
      instruction: tap-subject
      prompt: Ogni mattina il fornaio impasta.
      options: [Ogni mattina, il fornaio, impasta]
      answer: il fornaio
      hint: find-subject
      wrongHints: { Ogni mattina: not-first, impasta: is-action }
      clue: «Ogni mattina» dice quando. Chi è che impasta?
      clueMarks: [impasta]
      explanation: È il fornaio che impasta. «Ogni mattina» dice solo quando.
      signs: { il fornaio: soggetto, impasta: predicato }
    - id: 305
      type: tapWord
      instruction: tap-predicate
      picture: owl
      prompt: Sul ramo dorme un gufo.
      say: Sul ramo dorme un gufo.
      options: [Sul ramo, dorme, un gufo]
      answer: dorme
      hint: find-predicate
      wrongHints: { Sul ramo: where-when, un gufo: is-doer }
      clue: «Sul ramo» dice dove. Che cosa fa il gufo?
      clueMarks: [un gufo]
      explanation: '«Dorme» dice che cosa fa il gufo: è il predicato.'
      signs: { un gufo: soggetto, dorme: predicato }
    - id: 306
      type: choice
      instruction: tap-subject
      prompt: Dal camino esce il fumo.
      options: [esce, il fumo, dal camino]
      answer: il fumo
      hint: find-thing
      wrongHints: { dal camino: from-where, esce: is-action }
      clue: «Dal camino» dice da dove. Che cosa esce?
      clueMarks: [esce]
      explanation: 'È il fumo che esce: «il fumo» è il soggetto, anche se è alla fine.'
      signs: { il fumo: soggetto, esce: predicato }
    - id: 307
      type: tapWord
      instruction: tap-subject
      prompt: Domani partono gli zii.
      options: [Domani, partono, gli zii]
      answer: gli zii
      hint: find-subject
      wrongHints: { Domani: not-first, partono: is-action }
      clue: «Domani» dice quando. Chi parte?
      clueMarks: [partono]
      explanation: 'Sono gli zii che partono: «gli zii» è il soggetto.'
      signs: { gli zii: soggetto, partono: predicato }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "Soffia il vento.\nChe cos'è «soffia»?"
      look: [«<soffia>»]
      options: [soggetto, predicato]
      answer: predicato
      hint: which-role
      wrongHints: { soggetto: subject-test }
      clue: 'Giro la frase: «Il vento soffia». Che fa il vento?'
      clueMarks: [il vento]
      explanation: "«Soffia» dice che cosa fa il vento: è il predicato, anche se è all'inizio."
      signs: { il vento: soggetto, Soffia: predicato }
    - id: 309
      type: tapWord
      instruction: tap-predicate
      picture: rose x3
      prompt: Oggi in giardino sbocciano le rose.
      say: Oggi in giardino sbocciano le rose.
      options: [Oggi, in giardino, sbocciano, le rose]
      answer: sbocciano
      hint: find-predicate
      wrongHints: { Oggi: where-when, in giardino: where-when, le rose: is-doer }
      clue: «In giardino» dice dove. Che cosa fanno le rose?
      clueMarks: [le rose]
      explanation: '«Sbocciano» dice che cosa fanno le rose: è il predicato.'
      signs: { le rose: soggetto, sbocciano: predicato }
    - id: 310
      type: tapWord
      instruction: tap-subject
      prompt: Dopo cena Elena lava i piatti.
      options: [Dopo cena, Elena, lava, i piatti]
      answer: Elena
      hint: find-subject
      wrongHints: { Dopo cena: not-first, lava: is-action, i piatti: receives }
      clue: «Dopo cena» dice quando. Chi è che lava?
      clueMarks: [lava]
      explanation: 'È Elena che lava i piatti: «Elena» è il soggetto.'
      signs: { Elena: soggetto, lava: predicato }
    - id: 311
      type: choice
      instruction: tap-predicate
      picture: wolf x2
      prompt: Adesso nel bosco corrono due lupi.
      say: Adesso nel bosco corrono due lupi.
      options: [nel bosco, corrono, adesso, due lupi]
      answer: corrono
      hint: find-predicate
      wrongHints: { nel bosco: where-when, adesso: where-when, due lupi: is-doer }
      clue: «Nel bosco» dice dove. Che cosa fanno i lupi?
      clueMarks: [due lupi]
      explanation: '«Corrono» dice che cosa fanno i due lupi: è il predicato.'
      signs: { due lupi: soggetto, corrono: predicato }
    - id: 312
      type: tapWord
      instruction: tap-subject
      picture: deciduous-tree
      prompt: Dall'albero cade una mela.
      say: Dall'albero cade una mela.
      options: [Dall'albero, cade, una mela]
      answer: una mela
      hint: find-thing
      wrongHints: { Dall'albero: from-where, cade: is-action }
      clue: «Dall'albero» dice da dove. Che cosa cade?
      clueMarks: [cade]
      explanation: 'È una mela che cade: «una mela» è il soggetto.'
      signs: { una mela: soggetto, cade: predicato }
