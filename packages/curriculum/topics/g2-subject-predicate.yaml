title: Soggetto e predicato
order: 12
picture: puzzle-piece
rule: "Il soggetto è chi fa l'azione: una persona, un animale o una cosa. Il predicato dice che cosa fa il soggetto. Il soggetto non è sempre all'inizio della frase."
example: Il cane abbaia. «Il cane» è il soggetto, «abbaia» è il predicato.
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
      explanation: Chi canta? Il gallo, che è il soggetto.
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
      explanation: 'È Marta che legge: «Marta» è il soggetto.'
    - id: 103
      type: choice
      instruction: tap-doer
      prompt: Il gatto segue il topo.
      options: [il gatto, il topo]
      pictures: { il gatto: cat, il topo: mouse }
      answer: il gatto
      hint: find-subject
      wrongHints: { il topo: receives }
      explanation: 'È il gatto che segue il topo: «il gatto» è il soggetto.'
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
      explanation: 'È il pesce che nuota: «il pesce» è il soggetto.'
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
      explanation: 'È la nonna che guida: «la nonna» è il soggetto.'
    - id: 106
      type: choice
      instruction: tap-doer
      prompt: Omar saluta la maestra.
      options: [la maestra, Omar]
      answer: Omar
      hint: find-subject
      wrongHints: { la maestra: receives }
      explanation: 'È Omar che saluta: «Omar» è il soggetto.'
    - id: 107
      type: tapWord
      instruction: tap-doer
      picture: telephone
      prompt: Il telefono squilla.
      say: Il telefono squilla.
      options: [Il telefono, squilla]
      answer: Il telefono
      hint: find-subject
      wrongHints: { squilla: is-action }
      explanation: È il telefono che squilla. Anche una cosa può essere il soggetto.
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
      explanation: 'È la scimmia che sbuccia: «la scimmia» è il soggetto.'
    - id: 109
      type: tapWord
      instruction: tap-doer
      prompt: I bambini giocano in cortile.
      options: [I bambini, giocano, in cortile]
      answer: I bambini
      hint: find-subject
      wrongHints: { giocano: is-action, in cortile: where-when }
      explanation: 'Sono i bambini che giocano: «i bambini» è il soggetto.'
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
      explanation: 'È papà che stira: «papà» è il soggetto.'
    - id: 111
      type: choice
      instruction: tap-doer
      prompt: La zia abbraccia Nina.
      options: [la zia, Nina, abbraccia]
      answer: la zia
      hint: find-subject
      wrongHints: { Nina: receives, abbraccia: is-action }
      explanation: 'È la zia che abbraccia Nina: «la zia» è il soggetto.'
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
      explanation: 'Sono le api che volano: «le api» è il soggetto.'
  2:
    - id: 201
      type: tapWord
      instruction: tap-predicate
      picture: lion
      prompt: Il leone ruggisce.
      say: Il leone ruggisce.
      options: [Il leone, ruggisce]
      answer: ruggisce
      hint: find-predicate
      wrongHints: { Il leone: is-doer }
      explanation: '«Ruggisce» dice che cosa fa il leone: è il predicato.'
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
      explanation: '«Suona» dice che cosa fa Sofia: è il predicato.'
    - id: 203
      type: choice
      instruction: tap-predicate
      picture: carrot x2
      prompt: Il cuoco taglia le carote.
      say: Il cuoco taglia le carote.
      options: [il cuoco, le carote, taglia]
      answer: taglia
      hint: find-predicate
      wrongHints: { il cuoco: is-doer, le carote: receives }
      explanation: '«Taglia» dice che cosa fa il cuoco: è il predicato.'
    - id: 204
      type: tapWord
      instruction: tap-predicate
      picture: cloud-with-snow
      prompt: La neve cade sui tetti.
      say: La neve cade sui tetti.
      options: [La neve, cade, sui tetti]
      answer: cade
      hint: find-predicate
      wrongHints: { La neve: is-doer, sui tetti: where-when }
      explanation: '«Cade» dice che cosa fa la neve: è il predicato.'
    - id: 205
      type: sort
      instruction: sort-cards
      prompt: Soggetto o predicato?
      groups: [Soggetto, Predicato]
      options: [gracida, galoppa, la rana, il cavallo]
      answer: [il cavallo, la rana]
      hint: which-role
      explanation: '«Il cavallo» e «la rana» fanno le azioni. «Galoppa» e «gracida» sono predicati.'
    - id: 206
      type: tapWord
      instruction: tap-predicate
      prompt: Oggi Karim dipinge.
      options: [Oggi, Karim, dipinge]
      answer: dipinge
      hint: find-predicate
      wrongHints: { Oggi: where-when, Karim: is-doer }
      explanation: '«Dipinge» dice che cosa fa Karim: è il predicato.'
    - id: 207
      type: choice
      instruction: tap-predicate
      picture: ewe x2
      prompt: Le pecore brucano l'erba.
      say: Le pecore brucano l'erba.
      options: [l'erba, brucano, le pecore]
      answer: brucano
      hint: find-predicate
      wrongHints: { le pecore: is-doer, l'erba: receives }
      explanation: '«Brucano» dice che cosa fanno le pecore: è il predicato.'
    - id: 208
      type: tapWord
      instruction: tap-predicate
      picture: spider
      prompt: Il ragno tesse la tela.
      say: Il ragno tesse la tela.
      options: [Il ragno, tesse, la tela]
      answer: tesse
      hint: find-predicate
      wrongHints: { Il ragno: is-doer, la tela: receives }
      explanation: '«Tesse» dice che cosa fa il ragno: è il predicato.'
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
      explanation: '«Brillano» dice che cosa fanno le stelle: è il predicato.'
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: Soggetto o predicato?
      groups: [Soggetto, Predicato]
      options: [ascolta, la maestra, sorride, scrive]
      answer: [la maestra]
      hint: which-role
      explanation: '«La maestra» è il soggetto. «Scrive», «ascolta» e «sorride» dicono che cosa fa.'
    - id: 211
      type: choice
      instruction: tap-predicate
      picture: bicycle
      prompt: La mamma ripara la bicicletta.
      say: La mamma ripara la bicicletta.
      options: [la bicicletta, ripara, la mamma]
      answer: ripara
      hint: find-predicate
      wrongHints: { la mamma: is-doer, la bicicletta: receives }
      explanation: '«Ripara» dice che cosa fa la mamma: è il predicato.'
    - id: 212
      type: tapWord
      instruction: tap-predicate
      prompt: Luca e Mei costruiscono una torre.
      options: [Luca e Mei, costruiscono, una torre]
      answer: costruiscono
      hint: find-predicate
      wrongHints: { Luca e Mei: is-doer, una torre: receives }
      explanation: '«Costruiscono» dice che cosa fanno Luca e Mei: è il predicato.'
  3:
    - id: 301
      type: tapWord
      instruction: tap-subject
      picture: swan
      prompt: Nello stagno nuota un cigno.
      say: Nello stagno nuota un cigno.
      options: [Nello stagno, nuota, un cigno]
      answer: un cigno
      hint: find-subject
      wrongHints: { Nello stagno: not-first, nuota: is-action }
      explanation: 'È un cigno che nuota: il soggetto qui è alla fine.'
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
      explanation: "«Arriva» dice che cosa fa il treno: il predicato qui è all'inizio."
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: "Tramonta il sole.\nChe cos'è «il sole»?"
      options: [soggetto, predicato]
      answer: soggetto
      hint: which-role
      wrongHints: { predicato: not-first }
      explanation: 'È il sole che tramonta: «il sole» è il soggetto.'
    - id: 304
      type: tapWord
      instruction: tap-subject
      prompt: Ogni mattina il fornaio impasta.
      options: [Ogni mattina, il fornaio, impasta]
      answer: il fornaio
      hint: find-subject
      wrongHints: { Ogni mattina: not-first, impasta: is-action }
      explanation: È il fornaio che impasta. «Ogni mattina» dice solo quando.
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
      explanation: '«Dorme» dice che cosa fa il gufo: è il predicato.'
    - id: 306
      type: choice
      instruction: tap-subject
      prompt: Dal camino esce il fumo.
      options: [esce, il fumo, dal camino]
      answer: il fumo
      hint: find-subject
      wrongHints: { dal camino: not-first, esce: is-action }
      explanation: 'È il fumo che esce: «il fumo» è il soggetto, anche se è alla fine.'
    - id: 307
      type: tapWord
      instruction: tap-subject
      prompt: Domani partono gli zii.
      options: [Domani, partono, gli zii]
      answer: gli zii
      hint: find-subject
      wrongHints: { Domani: not-first, partono: is-action }
      explanation: 'Sono gli zii che partono: «gli zii» è il soggetto.'
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "Soffia il vento.\nChe cos'è «soffia»?"
      options: [soggetto, predicato]
      answer: predicato
      hint: which-role
      wrongHints: { soggetto: not-first }
      explanation: "«Soffia» dice che cosa fa il vento: è il predicato, anche se è all'inizio."
    - id: 309
      type: tapWord
      instruction: tap-predicate
      picture: rose x3
      prompt: In giardino sbocciano le rose.
      say: In giardino sbocciano le rose.
      options: [In giardino, sbocciano, le rose]
      answer: sbocciano
      hint: find-predicate
      wrongHints: { In giardino: where-when, le rose: is-doer }
      explanation: '«Sbocciano» dice che cosa fanno le rose: è il predicato.'
    - id: 310
      type: tapWord
      instruction: tap-subject
      prompt: Dopo cena Elena lava i piatti.
      options: [Dopo cena, Elena, lava, i piatti]
      answer: Elena
      hint: find-subject
      wrongHints: { Dopo cena: not-first, lava: is-action, i piatti: receives }
      explanation: 'È Elena che lava i piatti: «Elena» è il soggetto.'
    - id: 311
      type: choice
      instruction: tap-predicate
      picture: wolf x2
      prompt: Nel bosco corrono due lupi.
      say: Nel bosco corrono due lupi.
      options: [nel bosco, corrono, due lupi]
      answer: corrono
      hint: find-predicate
      wrongHints: { nel bosco: where-when, due lupi: is-doer }
      explanation: '«Corrono» dice che cosa fanno i due lupi: è il predicato.'
    - id: 312
      type: tapWord
      instruction: tap-subject
      picture: red-apple
      prompt: Dall'albero cade una mela.
      say: Dall'albero cade una mela.
      options: [Dall'albero, cade, una mela]
      answer: una mela
      hint: find-subject
      wrongHints: { Dall'albero: not-first, cade: is-action }
      explanation: 'È una mela che cade: «una mela» è il soggetto.'
