title: I nomi collettivi
order: 7
picture: ewe
restsOn: [g1-plural, g1-nouns]
rule: Il nome collettivo indica un gruppo di persone, animali o cose. Anche al singolare indica tanti elementi. Se è singolare, vuole il verbo al singolare.
instructions:
  tap-collective: Tocca il nome collettivo.
  gap-verb: Metti il verbo giusto nello spazio.
hints:
  members: 'Pensa a ogni gruppo: è fatto di persone, di animali, di piante o di cose?'
  animals: Hai scelto un gruppo di animali. È proprio il gruppo che cerchi?
  people: Hai scelto un gruppo di persone. È proprio il gruppo che cerchi?
  things: Hai scelto un gruppo di piante o di cose. È proprio il gruppo che cerchi?
  group-test: "Di' ogni nome al singolare. Se indica tutto un gruppo, è un nome collettivo."
  plural: 'Questo nome è solo un plurale: al singolare indica un elemento, non un gruppo.'
  single: Questo nome indica un solo elemento. Cerca il nome di un gruppo.
  verb: "Guarda l'articolo: il nome è singolare o plurale? Il verbo si accorda con il nome."
  not-noun: 'In questa frase, la parola che hai toccato non è un nome. Cerca prima i nomi.'
  one-noun: "Di' il nome al singolare: indica un solo elemento o tutto un gruppo?"
  find-nouns: 'Cerca i nomi e ripetili al singolare. Quale indica tutto un gruppo?'
  count-groups: 'Conta i gruppi, non le persone: uno o tanti? Il verbo si accorda con il nome.'
  sentence-plural: 'In questa frase il nome è solo un plurale: al singolare non indica un gruppo.'
  sentence-single: 'In questa frase il nome indica un solo elemento. Cerca il nome di un gruppo.'
  made-of: 'Pensa a ogni gruppo: da chi o da che cosa è formato?'
lessons:
  1:
    schema:
      - sign: nome
        term: nome collettivo
        test: Una parola sola dà il nome a tutto un gruppo.
        example: 'Tanti alberi: un <bosco:nome>.'
      - picture: paw-prints
        term: gruppi di animali
        test: Branco, gregge, mandria, sciame, stormo.
        example: Uno <sciame:nome> di zanzare.
      - picture: busts-in-silhouette
        term: gruppi di persone
        test: Coro, equipaggio, folla, orchestra, squadra.
        example: Una <folla:nome> di turisti.
      - picture: package
        term: gruppi di cose o di piante
        test: Arcipelago, flotta, frutteto, mazzo, pineta, vigneto.
        example: Un <mazzo:nome> di chiavi.
    steps:
      - lapis: Cerco un nome solo per tutto questo gruppo.
        show: tanti <elefanti>
        picture: elephant x3
      - lapis: Gli elefanti sono animali. «Coro» è per le persone, «mazzo» per le cose.
        show: 'coro di persone

          mazzo di cose

          <branco> di animali'
        picture: elephant x3
        silent: yes
      - lapis: '«Branco» è per gli animali. È un nome collettivo: indica tutto il gruppo.'
        show: un <branco:nome> di elefanti
        picture: elephant x3
    practice:
      lapis: 'Ora prova tu. I marinai sono persone: tocca «equipaggio».'
      type: choice
      prompt: Come si chiama un gruppo di marinai?
      options: [stormo, equipaggio, vigneto]
      answer: equipaggio
      explanation: I marinai sono persone. Su una nave formano un equipaggio.
      signs: { equipaggio: nome }
  2:
    schema:
      - sign: nome
        term: nome collettivo
        test: È singolare, con «un» o «una» davanti, ma indica tanti?
        example: 'Un <bosco:nome>: tanti alberi.'
      - picture: deciduous-tree x3
        term: nome plurale
        test: Al singolare ne resta uno solo? Non è collettivo.
        example: 'Gli <alberi>: un albero.'
    steps:
      - lapis: «Alberi» e «bosco» indicano tante piante. Qual è il collettivo?
        show: "<alberi>\n<bosco>"
        picture: deciduous-tree x3
        silent: yes
      - lapis: 'Provo con «un». Un albero è uno solo: «alberi» è soltanto un plurale.'
        show: <un> albero
        picture: deciduous-tree
        silent: yes
      - lapis: 'Un bosco ha ancora tanti alberi: «bosco» è un nome collettivo.'
        show: un <bosco:nome>
        picture: deciduous-tree x3
        silent: yes
    practice:
      lapis: 'Ora prova tu. Un arcipelago è fatto di tante isole: tocca «arcipelago».'
      type: choice
      prompt: Quale nome indica tante isole, ma è singolare?
      options: [isole, arcipelago, isolotto]
      answer: arcipelago
      explanation: '«Arcipelago» è singolare, ma indica tante isole: è un nome collettivo.'
      signs: { arcipelago: nome }
  3:
    schema:
      - sign: nome
        term: nome collettivo
        test: 'Metti «un» o «una» davanti: sono ancora tanti?'
        example: La <folla:nome> aspetta i cantanti.
      - picture: busts-in-silhouette
        term: nome plurale
        test: Con «un» o «una» ne resta uno solo? Non è collettivo.
        example: 'I <cantanti>: un cantante.'
      - sign: verbo
        term: il verbo
        test: Il collettivo è singolare? Anche il verbo è singolare.
        example: La folla <aspetta:verbo>.
    steps:
      - lapis: In questa frase ci sono due nomi. Li provo uno alla volta.
        show: La <folla> guarda gli <atleti>.
      - lapis: Un atleta è una persona sola. Una folla è fatta di tante persone!
        show: "un atleta\nuna <folla:nome>"
        silent: yes
      - lapis: «Folla» è il collettivo. È singolare, perciò dico «guarda», non «guardano».
        show: La <folla:nome> <guarda:verbo> gli atleti.
    practice:
      lapis: 'Ora prova tu. Una scolaresca è fatta di tanti scolari: tocca «scolaresca».'
      type: tapWord
      prompt: La scolaresca visita i musei.
      options: [La, scolaresca, visita, i, musei]
      answer: scolaresca
      explanation: «Scolaresca» indica tanti scolari. «Musei» è solo un plurale.
      signs: { scolaresca: nome }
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
      clue: Le pecore sono animali. Il coro è fatto di persone.
      clueMarks: [pecore]
      explanation: 'Le pecore sono animali e formano un gregge. La flotta invece è fatta di navi.'
      signs: { gregge: nome }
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
      clue: Le api sono animali. Il mazzo è fatto di fiori.
      clueMarks: [api]
      explanation: 'Le api sono animali e formano uno sciame. Il mazzo è fatto di fiori, la folla di persone.'
      signs: { sciame: nome }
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
      clue: Le navi sono cose. La folla è fatta di persone.
      clueMarks: [navi]
      explanation: 'Le navi sono cose e formano una flotta. La folla invece è fatta di persone.'
      signs: { flotta: nome }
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
      clue: I lupi sono animali. Il bosco è fatto di alberi.
      clueMarks: [lupi]
      explanation: 'I lupi sono animali e formano un branco. Il bosco è fatto di alberi, il coro di cantanti.'
      signs: { branco: nome }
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
      clue: Le mucche sono animali. La pineta è fatta di pini.
      clueMarks: [mucche]
      explanation: Le mucche sono animali e formano una mandria. La pineta è fatta di pini.
      signs: { mandria: nome }
    - id: 106
      type: choice
      instruction: choose-word
      prompt: Come si chiama un gruppo di musicisti?
      options: [mandria, orchestra, pineta]
      answer: orchestra
      hint: members
      wrongHints: { mandria: animals, pineta: things }
      clue: I musicisti sono persone. La mandria è fatta di animali.
      clueMarks: [musicisti]
      explanation: I musicisti sono persone. Quando suonano insieme formano un'orchestra.
      signs: { orchestra: nome }
    - id: 107
      type: choice
      instruction: choose-word
      picture: desert-island x3
      prompt: Come si chiama un gruppo di isole?
      say: Come si chiama un gruppo di isole?
      options: [gregge, equipaggio, arcipelago]
      answer: arcipelago
      hint: made-of
      wrongHints: { equipaggio: people, gregge: animals }
      clue: Le isole sono luoghi. L'equipaggio è fatto di persone.
      clueMarks: [isole]
      explanation: "Tante isole vicine formano un arcipelago. L'equipaggio invece è fatto di persone."
      signs: { arcipelago: nome }
    - id: 108
      type: choice
      instruction: choose-word
      prompt: Come si chiama un gruppo di uccelli in volo?
      options: [stormo, squadra, frutteto]
      answer: stormo
      hint: members
      wrongHints: { squadra: people, frutteto: things }
      clue: Gli uccelli sono animali. La squadra è fatta di persone.
      clueMarks: [uccelli]
      explanation: Gli uccelli sono animali e in volo formano uno stormo. Il frutteto è fatto di alberi.
      signs: { stormo: nome }
    - id: 109
      type: gapDrag
      instruction: gap-word
      prompt: Tanti fiori legati formano un ___.
      options: [branco, mazzo, coro]
      answer: mazzo
      hint: members
      wrongHints: { branco: animals, coro: people }
      clue: I fiori sono piante. Il branco è fatto di animali.
      clueMarks: [fiori]
      explanation: 'Tanti fiori legati formano un mazzo. Il branco è fatto di animali, il coro di cantanti.'
      signs: { mazzo: nome }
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
      clue: I pini sono alberi. Quale nome somiglia a «pino»?
      clueMarks: [pini]
      explanation: '«Pineta» viene da «pino»: è un insieme di pini.'
      signs: { pineta: nome }
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: Undici calciatrici formano una ___.
      options: [mandria, flotta, squadra]
      answer: squadra
      hint: members
      wrongHints: { mandria: animals, flotta: things }
      clue: Le calciatrici sono persone. La flotta è fatta di navi.
      clueMarks: [calciatrici]
      explanation: Le calciatrici sono persone e formano una squadra. La flotta è fatta di navi.
      signs: { squadra: nome }
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: Tanti cantanti insieme formano un ___.
      options: [gregge, vigneto, coro]
      answer: coro
      hint: members
      wrongHints: { gregge: animals, vigneto: things }
      clue: I cantanti sono persone. Il vigneto è fatto di piante.
      clueMarks: [cantanti]
      explanation: 'I cantanti sono persone e formano un coro. Il gregge invece è fatto di pecore.'
      signs: { coro: nome }
  2:
    - id: 201
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [api, pecore, gregge, sciame]
      answer: [gregge, sciame]
      hint: group-test
      clue: "Un'ape, uno sciame: dove ci sono tanti insetti?"
      clueMarks: [api, sciame]
      explanation: '«Gregge» e «sciame» indicano tanti animali anche al singolare. «Ape» e «pecora» no.'
      signs: { gregge: nome, sciame: nome }
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [barche, flotta, navi, marinai]
      answer: [flotta]
      hint: group-test
      clue: 'Dico «una nave» e «una flotta»: quale delle due è un gruppo?'
      clueMarks: [navi, flotta]
      explanation: Una flotta è fatta di tante navi. «Navi», «barche» e «marinai» sono soltanto plurali.
      signs: { flotta: nome }
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [coro, persone, squadra, folla]
      answer: [folla, squadra, coro]
      hint: group-test
      clue: "Una persona, una folla: dove c'è tanta gente?"
      clueMarks: [persone, folla]
      explanation: Una folla, una squadra e un coro sono gruppi. «Persone» è solo il plurale di «persona».
      signs: { folla: nome, squadra: nome, coro: nome }
    - id: 204
      type: sort
      instruction: sort-words
      prompt: Nome collettivo o nome plurale?
      groups: [Collettivi, Plurali]
      options: [pini, stormo, pineta, rondini]
      answer: [stormo, pineta]
      hint: group-test
      clue: 'Un pino, una pineta: dove ci sono tanti alberi?'
      clueMarks: [pini, pineta]
      explanation: 'Uno stormo e una pineta sono gruppi. «Rondini» e «pini» sono soltanto plurali.'
      signs: { stormo: nome, pineta: nome }
    - id: 205
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tanti animali, ma è singolare?
      options: [vitello, mandria, mucche]
      answer: mandria
      hint: group-test
      wrongHints: { mucche: plural, vitello: single }
      clue: «Mucche» e «mandria» indicano tanti animali. Quale va con «una»?
      clueMarks: [tanti animali, singolare]
      explanation: '«Mandria» è singolare, ma indica tante mucche: è un nome collettivo.'
      signs: { mandria: nome }
    - id: 206
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tante persone, ma è singolare?
      options: [maestra, scolari, scolaresca]
      answer: scolaresca
      hint: group-test
      wrongHints: { scolari: plural, maestra: single }
      clue: «Scolari» e «scolaresca» indicano tanti alunni. Qual è singolare?
      clueMarks: [tante persone, singolare]
      explanation: '«Scolaresca» è singolare, ma indica tanti scolari: è un nome collettivo.'
      signs: { scolaresca: nome }
    - id: 207
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tante stelle, ma è singolare?
      options: [cometa, costellazione, stelle]
      answer: costellazione
      hint: group-test
      wrongHints: { stelle: plural, cometa: single }
      clue: 'Una cometa, una costellazione: quale delle due è un gruppo?'
      clueMarks: [tante stelle, singolare]
      explanation: '«Costellazione» è singolare, ma indica tante stelle: è un nome collettivo.'
      signs: { costellazione: nome }
    - id: 208
      type: choice
      instruction: tap-collective
      prompt: Quale nome indica tante foglie, ma è singolare?
      options: [fogliame, fogliolina, foglie]
      answer: fogliame
      hint: group-test
      wrongHints: { foglie: plural, fogliolina: single }
      clue: «Foglie» e «fogliame» indicano tante foglie. Quale va con «il»?
      clueMarks: [tante foglie, singolare]
      explanation: '«Fogliame» è singolare, ma indica tante foglie: è un nome collettivo.'
      signs: { fogliame: nome }
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: '«Branco» è un nome collettivo.'
      look: [Branco]
      answer: Vero
      hint: one-noun
      clue: 'Dico «un branco»: vedo un animale solo o tanti?'
      clueMarks: [Branco]
      explanation: '«Branco» è singolare, ma indica tanti animali insieme.'
      signs: { Branco: nome }
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: '«Lupi» è un nome collettivo.'
      look: [Lupi]
      answer: Falso
      hint: one-noun
      clue: 'Al singolare dico «un lupo»: ne vedo uno o tanti?'
      clueMarks: [Lupi]
      explanation: '«Lupi» è il plurale di «lupo». Un lupo è un animale solo.'
      signs: { Lupi: nome }
    - id: 211
      type: trueFalse
      instruction: true-false
      prompt: '«Frutteto» è un nome collettivo.'
      look: [Frutteto]
      answer: Vero
      hint: one-noun
      clue: 'Dico «un frutteto»: vedo un albero solo o tanti?'
      clueMarks: [Frutteto]
      explanation: '«Frutteto» è singolare, ma indica tanti alberi da frutto.'
      signs: { Frutteto: nome }
    - id: 212
      type: trueFalse
      instruction: true-false
      prompt: '«Musicisti» è un nome collettivo.'
      look: [Musicisti]
      answer: Falso
      hint: one-noun
      clue: 'Al singolare dico «un musicista»: è uno o sono tanti?'
      clueMarks: [Musicisti]
      explanation: '«Musicisti» è il plurale di «musicista». Il nome collettivo è «orchestra».'
      signs: { Musicisti: nome }
  3:
    - id: 301
      type: tapWord
      instruction: tap-collective
      picture: dog
      prompt: Il cane guida il gregge.
      say: Il cane guida il gregge.
      options: [Il, cane, guida, il, gregge]
      answer: gregge
      hint: find-nouns
      wrongHints: { cane: single, Il: not-noun, guida: not-noun, il: not-noun }
      clue: Un cane è un animale solo. E l'altro nome?
      clueMarks: [cane]
      explanation: '«Gregge» indica un gruppo di pecore: è un nome collettivo.'
      signs: { gregge: nome }
    - id: 302
      type: tapWord
      instruction: tap-collective
      prompt: Uno stormo vola sopra i tetti.
      options: [Uno, stormo, vola, sopra, i, tetti]
      answer: stormo
      hint: find-nouns
      wrongHints: { tetti: plural, Uno: not-noun, vola: not-noun, sopra: not-noun, i: not-noun }
      clue: 'Dico «uno stormo» e «un tetto»: quale dei due è un gruppo?'
      clueMarks: [stormo, tetti]
      explanation: '«Stormo» indica un gruppo di uccelli. «Tetti» è solo un plurale.'
      signs: { stormo: nome }
    - id: 303
      type: tapWord
      instruction: tap-collective
      prompt: Il pubblico applaude gli attori.
      options: [Il, pubblico, applaude, gli, attori]
      answer: pubblico
      hint: find-nouns
      wrongHints: { attori: plural, Il: not-noun, applaude: not-noun, gli: not-noun }
      clue: 'Dico «un pubblico» e «un attore»: quale dei due è un gruppo?'
      clueMarks: [pubblico, attori]
      explanation: '«Pubblico» indica tutti gli spettatori insieme. «Attori» è solo un plurale.'
      signs: { pubblico: nome }
    - id: 304
      type: tapWord
      instruction: tap-collective
      prompt: La capitana chiama il suo equipaggio.
      options: [La, capitana, chiama, il, suo, equipaggio]
      answer: equipaggio
      hint: find-nouns
      wrongHints: { capitana: single, La: not-noun, chiama: not-noun, il: not-noun, suo: not-noun }
      clue: La capitana è una persona sola. Quale nome indica tante persone?
      clueMarks: [capitana]
      explanation: '«Equipaggio» indica tutte le persone che lavorano su una nave.'
      signs: { equipaggio: nome }
    - id: 305
      type: tapWord
      instruction: tap-collective
      prompt: I bambini raccolgono pigne nella pineta.
      options: [I, bambini, raccolgono, pigne, nella, pineta]
      answer: pineta
      hint: find-nouns
      wrongHints: { bambini: plural, pigne: plural, I: not-noun, raccolgono: not-noun, nella: not-noun }
      clue: 'Un bambino, una pigna, una pineta: quale dei tre è un gruppo?'
      clueMarks: [bambini, pigne, pineta]
      explanation: '«Pineta» indica tanti pini. «Bambini» e «pigne» sono solo plurali.'
      signs: { pineta: nome }
    - id: 306
      type: tapWord
      instruction: tap-collective
      prompt: La nostra squadra ha le maglie verdi.
      options: [La, nostra, squadra, ha, le, maglie, verdi]
      answer: squadra
      hint: find-nouns
      wrongHints:
        { maglie: plural, La: not-noun, nostra: not-noun, ha: not-noun, le: not-noun, verdi: not-noun }
      clue: "Una maglia è un oggetto solo. E l'altro nome?"
      clueMarks: [maglie]
      explanation: '«Squadra» indica un gruppo di giocatori. «Maglie» è solo un plurale.'
      signs: { squadra: nome }
    - id: 307
      type: tapWord
      instruction: tap-collective
      prompt: Uno sciame ronza tra i fiori.
      options: [Uno, sciame, ronza, tra, i, fiori]
      answer: sciame
      hint: find-nouns
      wrongHints: { fiori: plural, Uno: not-noun, ronza: not-noun, tra: not-noun, i: not-noun }
      clue: 'Dico «uno sciame» e «un fiore»: quale dei due è un gruppo?'
      clueMarks: [sciame, fiori]
      explanation: '«Sciame» indica un gruppo di insetti. «Fiori» è solo un plurale.'
      signs: { sciame: nome }
    - id: 308
      type: gapDrag
      instruction: gap-verb
      prompt: La mandria ___ al fiume.
      options: [bevono, beve]
      answer: beve
      hint: verb
      clue: 'Dico «la mandria», con «la»: è singolare o plurale?'
      clueMarks: [La]
      explanation: La mandria beve. «Mandria» è singolare e vuole il verbo al singolare.
      signs: { mandria: nome, beve: verbo }
    - id: 309
      type: gapDrag
      instruction: gap-verb
      prompt: L'orchestra ___ in piazza.
      options: [suonano, suona]
      answer: suona
      hint: count-groups
      clue: "Posso dire «un'orchestra»: è singolare o plurale?"
      clueMarks: [L'orchestra]
      explanation: L'orchestra suona. «Orchestra» è singolare e vuole il verbo al singolare.
      signs: { orchestra: nome, suona: verbo }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è un nome collettivo?
      options: [Le navi partono., Il marinaio parte., La flotta parte.]
      answer: La flotta parte.
      hint: find-nouns
      wrongHints: { Le navi partono.: sentence-plural, Il marinaio parte.: sentence-single }
      clue: 'Una nave, un marinaio, una flotta: qual è un gruppo?'
      clueMarks: [navi, marinaio, flotta]
      explanation: '«Flotta» indica un gruppo di navi: è un nome collettivo.'
      signs: { flotta: nome }
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: Quale frase contiene un nome collettivo?
      options: [La zia canta., Gli amici cantano., Il coro canta.]
      answer: Il coro canta.
      hint: find-nouns
      wrongHints: { Gli amici cantano.: sentence-plural, La zia canta.: sentence-single }
      clue: 'Una zia, un amico, un coro: qual è un gruppo?'
      clueMarks: [zia, amici, coro]
      explanation: '«Coro» indica un gruppo di cantanti: è un nome collettivo.'
      signs: { coro: nome }
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: Cerca la frase con un nome collettivo.
      options: [Il branco corre., Il cervo corre., I cavalli corrono.]
      answer: Il branco corre.
      hint: find-nouns
      wrongHints: { I cavalli corrono.: sentence-plural, Il cervo corre.: sentence-single }
      clue: 'Un branco, un cervo, un cavallo: qual è un gruppo?'
      clueMarks: [branco, cervo, cavalli]
      explanation: '«Branco» indica un gruppo di animali: è un nome collettivo.'
      signs: { branco: nome }
