title: I nomi collettivi
order: 7
picture: ewe
rule: Il nome collettivo indica un gruppo di persone, animali o cose. Anche al singolare indica tanti elementi. Se è singolare, vuole il verbo al singolare.
example: Tante pecore formano un gregge. Il gregge bruca.
instructions:
  tap-collective: Tocca il nome collettivo.
  gap-verb: Metti il verbo giusto nello spazio.
hints:
  members: 'Pensa a ogni gruppo: è fatto di persone, di animali, di piante o di cose?'
  animals: Hai scelto un gruppo di animali. È proprio il gruppo che cerchi?
  people: Hai scelto un gruppo di persone. È proprio il gruppo che cerchi?
  things: Hai scelto un gruppo di piante o di cose. È proprio il gruppo che cerchi?
  group-test: 'Un nome collettivo indica tanti elementi anche quando è al singolare.'
  plural: 'Questo nome è solo un plurale: al singolare indica un elemento, non un gruppo.'
  single: Questo nome indica un solo elemento. Cerca il nome di un gruppo.
  verb: "Il verbo segue il nome: nome singolare, verbo singolare. Guarda l'articolo."
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-word
      picture: ewe x3
      prompt: Come si chiama un gruppo di pecore?
      say: Come si chiama un gruppo di pecore?
      options: [flotta, gregge, coro]
      answer: gregge
      hint: members
      wrongHints: { flotta: things, coro: people }
      explanation: Un gruppo di pecore è un gregge.
    - id: 102
      type: choice
      instruction: choose-word
      picture: honeybee x4
      prompt: Come si chiama un gruppo di api?
      say: Come si chiama un gruppo di api?
      options: [sciame, mazzo, folla]
      answer: sciame
      hint: members
      wrongHints: { folla: people, mazzo: things }
      explanation: Un gruppo di api è uno sciame.
    - id: 103
      type: choice
      instruction: choose-word
      picture: ship x3
      prompt: Come si chiama un gruppo di navi?
      say: Come si chiama un gruppo di navi?
      options: [folla, flotta, mandria]
      answer: flotta
      hint: members
      wrongHints: { folla: people, mandria: animals }
      explanation: Un gruppo di navi è una flotta.
    - id: 104
      type: choice
      instruction: choose-word
      picture: wolf x3
      prompt: Come si chiama un gruppo di lupi?
      say: Come si chiama un gruppo di lupi?
      options: [bosco, branco, coro]
      answer: branco
      hint: members
      wrongHints: { coro: people, bosco: things }
      explanation: Un gruppo di lupi è un branco.
    - id: 105
      type: choice
      instruction: choose-word
      picture: cow x3
      prompt: Come si chiama un gruppo di mucche?
      say: Come si chiama un gruppo di mucche?
      options: [pineta, mandria, orchestra]
      answer: mandria
      hint: members
      wrongHints: { pineta: things, orchestra: people }
      explanation: Un gruppo di mucche è una mandria.
    - id: 106
      type: choice
      instruction: choose-word
      prompt: Come si chiama un gruppo di musicisti?
      options: [mandria, orchestra, pineta]
      answer: orchestra
      hint: members
      wrongHints: { mandria: animals, pineta: things }
      explanation: Un gruppo di musicisti che suonano insieme è un'orchestra.
    - id: 107
      type: choice
      instruction: choose-word
      picture: desert-island x3
      prompt: Come si chiama un gruppo di isole?
      say: Come si chiama un gruppo di isole?
      options: [gregge, equipaggio, arcipelago]
      answer: arcipelago
      hint: members
      wrongHints: { equipaggio: people, gregge: animals }
      explanation: Un gruppo di isole vicine è un arcipelago.
    - id: 108
      type: choice
      instruction: choose-word
      prompt: Come si chiama un gruppo di uccelli in volo?
      options: [stormo, squadra, frutteto]
      answer: stormo
      hint: members
      wrongHints: { squadra: people, frutteto: things }
      explanation: Un gruppo di uccelli in volo è uno stormo.
    - id: 109
      type: gapDrag
      instruction: gap-word
      prompt: Tanti fiori legati formano un ___.
      options: [branco, mazzo, coro]
      answer: mazzo
      hint: members
      wrongHints: { branco: animals, coro: people }
      explanation: Tanti fiori legati insieme formano un mazzo.
    - id: 110
      type: gapDrag
      instruction: gap-word
      picture: evergreen-tree x3
      prompt: Tanti pini formano una ___.
      say: Tanti pini formano una ___.
      options: [folla, mandria, pineta]
      answer: pineta
      hint: members
      wrongHints: { mandria: animals, folla: people }
      explanation: Un insieme di pini è una pineta.
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: Undici calciatrici formano una ___.
      options: [mandria, flotta, squadra]
      answer: squadra
      hint: members
      wrongHints: { mandria: animals, flotta: things }
      explanation: Le calciatrici che giocano insieme formano una squadra.
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: Tanti cantanti insieme formano un ___.
      options: [gregge, vigneto, coro]
      answer: coro
      hint: members
      wrongHints: { gregge: animals, vigneto: things }
      explanation: Un gruppo di persone che cantano insieme è un coro.
  2:
    - id: 201
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [api, pecore, gregge, sciame]
      answer: [gregge, sciame]
      hint: group-test
      explanation: Gregge e sciame sono collettivi. Pecore e api sono i plurali di pecora e ape.
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [barche, flotta, navi, marinai]
      answer: [flotta]
      hint: group-test
      explanation: Flotta è un nome collettivo. Navi, barche e marinai sono nomi plurali.
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [coro, persone, squadra, folla]
      answer: [folla, squadra, coro]
      hint: group-test
      explanation: Folla, squadra e coro sono collettivi. Persone è il plurale di persona.
    - id: 204
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [pini, stormo, pineta, rondini]
      answer: [stormo, pineta]
      hint: group-test
      explanation: Stormo e pineta sono collettivi. Rondini e pini sono nomi plurali.
    - id: 205
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tanti animali, ma è singolare?
      options: [vitello, mandria, mucche]
      answer: mandria
      hint: group-test
      wrongHints: { mucche: plural, vitello: single }
      explanation: '«Mandria» è singolare, ma indica tante mucche: è un nome collettivo.'
    - id: 206
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tante persone, ma è singolare?
      options: [maestra, scolari, scolaresca]
      answer: scolaresca
      hint: group-test
      wrongHints: { scolari: plural, maestra: single }
      explanation: '«Scolaresca» è singolare, ma indica tanti scolari: è un nome collettivo.'
    - id: 207
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tante stelle, ma è singolare?
      options: [cometa, costellazione, stelle]
      answer: costellazione
      hint: group-test
      wrongHints: { stelle: plural, cometa: single }
      explanation: '«Costellazione» è singolare, ma indica tante stelle: è un nome collettivo.'
    - id: 208
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tante foglie, ma è singolare?
      options: [fogliame, fogliolina, foglie]
      answer: fogliame
      hint: group-test
      wrongHints: { foglie: plural, fogliolina: single }
      explanation: '«Fogliame» è singolare, ma indica tante foglie: è un nome collettivo.'
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: '«Branco» è un nome collettivo.'
      answer: Vero
      hint: group-test
      explanation: '«Branco» è singolare, ma indica tanti animali insieme.'
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: '«Lupi» è un nome collettivo.'
      answer: Falso
      hint: group-test
      explanation: '«Lupi» è il plurale di «lupo». Un lupo è un animale solo.'
    - id: 211
      type: trueFalse
      instruction: true-false
      prompt: '«Frutteto» è un nome collettivo.'
      answer: Vero
      hint: group-test
      explanation: '«Frutteto» è singolare, ma indica tanti alberi da frutto.'
    - id: 212
      type: trueFalse
      instruction: true-false
      prompt: '«Musicisti» è un nome collettivo.'
      answer: Falso
      hint: group-test
      explanation: '«Musicisti» è il plurale di «musicista». Il nome collettivo è «orchestra».'
  3:
    - id: 301
      type: tapWord
      instruction: tap-collective
      prompt: Il cane guida il gregge.
      options: [Il, cane, guida, il, gregge]
      answer: gregge
      hint: group-test
      wrongHints: { cane: single }
      explanation: '«Gregge» indica un gruppo di pecore: è un nome collettivo.'
    - id: 302
      type: tapWord
      instruction: tap-collective
      prompt: Uno stormo vola sopra i tetti.
      options: [Uno, stormo, vola, sopra, i, tetti]
      answer: stormo
      hint: group-test
      wrongHints: { tetti: plural }
      explanation: '«Stormo» indica un gruppo di uccelli. «Tetti» è solo un plurale.'
    - id: 303
      type: tapWord
      instruction: tap-collective
      prompt: Il pubblico applaude gli attori.
      options: [Il, pubblico, applaude, gli, attori]
      answer: pubblico
      hint: group-test
      wrongHints: { attori: plural }
      explanation: '«Pubblico» indica tutti gli spettatori insieme. «Attori» è solo un plurale.'
    - id: 304
      type: tapWord
      instruction: tap-collective
      prompt: La capitana chiama il suo equipaggio.
      options: [La, capitana, chiama, il, suo, equipaggio]
      answer: equipaggio
      hint: group-test
      wrongHints: { capitana: single }
      explanation: '«Equipaggio» indica tutte le persone che lavorano su una nave.'
    - id: 305
      type: tapWord
      instruction: tap-collective
      prompt: I bambini raccolgono pigne nella pineta.
      options: [I, bambini, raccolgono, pigne, nella, pineta]
      answer: pineta
      hint: group-test
      wrongHints: { bambini: plural, pigne: plural }
      explanation: '«Pineta» indica tanti pini. «Bambini» e «pigne» sono solo plurali.'
    - id: 306
      type: tapWord
      instruction: tap-collective
      prompt: La nostra squadra ha le maglie verdi.
      options: [La, nostra, squadra, ha, le, maglie, verdi]
      answer: squadra
      hint: group-test
      wrongHints: { maglie: plural }
      explanation: '«Squadra» indica un gruppo di giocatori. «Maglie» è solo un plurale.'
    - id: 307
      type: tapWord
      instruction: tap-collective
      prompt: Uno sciame ronza tra i fiori.
      options: [Uno, sciame, ronza, tra, i, fiori]
      answer: sciame
      hint: group-test
      wrongHints: { fiori: plural }
      explanation: '«Sciame» indica un gruppo di insetti. «Fiori» è solo un plurale.'
    - id: 308
      type: gapDrag
      instruction: gap-verb
      prompt: La mandria ___ al fiume.
      options: [bevono, beve]
      answer: beve
      hint: verb
      explanation: La mandria beve. «Mandria» è singolare e vuole il verbo al singolare.
    - id: 309
      type: gapDrag
      instruction: gap-verb
      prompt: L'orchestra ___ in piazza.
      options: [suonano, suona]
      answer: suona
      hint: verb
      explanation: L'orchestra suona. «Orchestra» è singolare e vuole il verbo al singolare.
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un nome collettivo?
      options: [Le navi partono., Il marinaio parte., La flotta parte.]
      answer: La flotta parte.
      hint: group-test
      wrongHints: { Le navi partono.: plural, Il marinaio parte.: single }
      explanation: '«Flotta» indica un gruppo di navi: è un nome collettivo.'
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: Quale frase contiene un nome collettivo?
      options: [La zia canta., Gli amici cantano., Il coro canta.]
      answer: Il coro canta.
      hint: group-test
      wrongHints: { Gli amici cantano.: plural, La zia canta.: single }
      explanation: '«Coro» indica un gruppo di cantanti: è un nome collettivo.'
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: Cerca la frase con un nome collettivo.
      options: [Il branco corre., Il cervo corre., I cavalli corrono.]
      answer: Il branco corre.
      hint: group-test
      wrongHints: { I cavalli corrono.: plural, Il cervo corre.: single }
      explanation: '«Branco» indica un gruppo di animali: è un nome collettivo.'
