title: Gli articoli
order: 3
picture: backpack
restsOn: [g1-articles, g2-gender]
rule: L'articolo va prima del nome. Il, lo, la, l', i, gli, le sono determinativi, mentre un, uno, una, un' sono indeterminativi. Per scegliere, guarda anche come comincia il nome.
instructions:
  gap-article: Metti l'articolo giusto nello spazio.
  gap-definite: Metti l'articolo determinativo nello spazio.
  gap-indefinite: Metti l'articolo indeterminativo nello spazio.
hints:
  look-at-noun: 'Guarda il nome: come comincia? È maschile o femminile? È uno o sono tanti?'
  special-start: "Guarda l'inizio del nome: con Z, GN o S più consonante l'articolo maschile cambia."
  plain-start: '«Lo» e «uno» vanno davanti a Z, GN o S più consonante. Come comincia il nome?'
  vowel-start: L'articolo dipende dall'inizio del nome. È una vocale o una consonante?
  number: "Articolo e nome vanno d'accordo. Guarda il nome: è uno o sono tanti?"
  gender: "Articolo e nome vanno d'accordo. Guarda il nome: è maschile o femminile?"
  which-kind: Il determinativo indica una cosa precisa. L'indeterminativo ne indica una qualsiasi.
  other-kind: "Guarda come comincia l'articolo: solo gli indeterminativi cominciano con U."
  gli-start: '«Gli» va davanti a vocale, Z, GN o S più consonante. Come comincia questo nome?'
  find-special: 'Cerca un nome maschile che comincia con Z, GN o S più consonante.'
  find-for-gli: 'Cerca un nome maschile che comincia con vocale, Z, GN o S più consonante.'
  find-vowel: 'Cerca un nome singolare che comincia con una vocale.'
  plural-ending: 'Questo nome finisce con I: è plurale. Tu cerca un nome singolare.'
  find-plain: 'Cerca un nome maschile. Scarta quelli che cominciano con Z, GN o S più consonante.'
  find-feminine: 'Guarda come finisce ogni nome. Cerca quello femminile che indica una cosa sola.'
  gender-first: 'Il nome è maschile o femminile? Se è maschile, guarda anche come comincia.'
  definite-start: "Scarta l'articolo che comincia con U. Poi guarda come comincia il nome."
  indefinite-start: "L'articolo indeterminativo comincia con U. Guarda anche l'inizio del nome."
  indefinite-gender: "L'articolo indeterminativo comincia con U. Il nome è maschile o femminile?"
  definite-number: "Scarta l'articolo che comincia con U. Poi guarda il nome: è uno o sono tanti?"
  first-letters: Guarda come comincia il nome. Poi prova a dirlo con ogni articolo.
lessons:
  1:
    schema:
      - picture: womans-boot
        term: «Lo»
        test: Uno solo, maschile. Comincia con Z, GN o S più consonante?
        example: <lo:articolo> <z>io, <lo:articolo> <gn>occo, <lo:articolo> <st>ivale
      - picture: desert-island
        term: «L'»
        test: Uno solo, cioè singolare. Comincia con una vocale?
        example: <l':articolo><a>nello, <l':articolo><i>sola
      - picture: ring x3
        term: «Gli», per tanti, cioè plurale
        test: Maschile, e comincia con vocale, Z, GN o S più consonante?
        example: <gli:articolo> <a>nelli, <gli:articolo> <st>ivali
      - picture: rock
        term: «Il», «i»
        test: Maschile. Comincia in un altro modo?
        example: <il:articolo> <sa>sso, <i:articolo> <sa>ssi
    steps:
      - lapis: «Squalo» è uno solo ed è maschile. Guardo come comincia.
        show: ___ <squalo:nome>
        picture: shark
        silent: yes
      - lapis: Comincia con S, e subito dopo c'è un'altra consonante. Qui «il» non va.
        show: ___ <sq>ualo
        picture: shark
        silent: yes
      - lapis: Con S più consonante metto «lo». Se sono tanti, metto «gli».
        show: '<lo:articolo> <sq>ualo

          <gli:articolo> <sq>uali'
        picture: shark
    practice:
      lapis: "Ora prova tu. «Aereo» comincia con una vocale: metti «L'»."
      type: gapDrag
      picture: airplane
      prompt: ___ aereo parte.
      say: ___ aereo parte.
      options: [Il, L']
      answer: L'
      silentOptions: yes
      explanation: "«Aereo» comincia con una vocale: si dice «l'aereo»."
      signs: { aereo: nome }
  2:
    schema:
      - picture: red-apple
        term: «Una»
        test: È femminile e comincia con una consonante?
        example: <una:articolo> mel<a>, <una:articolo> scop<a>
      - picture: shark
        term: «Uno»
        test: È maschile e comincia con Z, GN o S più consonante?
        example: <uno:articolo> <z>aino, <uno:articolo> <sq>ualo
      - picture: bear
        term: «Un»
        test: È maschile, con un altro inizio? Anche una vocale.
        example: <un:articolo> <ga>tto, <un:articolo> <o>rso
    steps:
      - lapis: 'Prima domanda: maschile o femminile? «Specchio» è maschile: «una» non va.'
        show: ___ specchi<o>
        picture: mirror
        silent: yes
      - lapis: "Seconda domanda: come comincia? Con S più un'altra consonante."
        show: ___ <sp>ecchio
        picture: mirror
        silent: yes
      - lapis: 'Maschile, con S più consonante: metto «uno».'
        show: <uno:articolo> <sp>ecchio
        picture: mirror
    practice:
      lapis: 'Ora prova tu. «Serpente» è maschile e dopo la S ha una vocale: metti «un».'
      type: gapDrag
      picture: snake
      prompt: Ecco ___ serpente.
      say: Ecco ___ serpente.
      options: [uno, un, una]
      answer: un
      explanation: "In «serpente» dopo la S c'è una vocale: si dice «un serpente»."
      signs: { un: articolo, serpente: nome }
  3:
    schema:
      - picture: round-pushpin
        term: Determinativo
        test: "Una cosa precisa: il, lo, la, l', i, gli, le."
        example: Dammi <il:articolo> dado rosso.
      - picture: game-die x3
        term: Indeterminativo
        test: 'Una cosa qualsiasi: un, uno, una. Comincia con U.'
        example: Dammi <un:articolo> dado.
      - picture: magnifying-glass-tilted-left
        term: Poi guarda il nome
        test: Come comincia? È maschile o femminile? Uno o tanti?
        example: <lo> <z>aino, <uno> <z>aino, <l'><o>rso, <un> <o>rso
    steps:
      - lapis: 'Mi va bene una mela qualsiasi. Dico «una»: è indeterminativo.'
        show: Dammi <una:articolo> mela.
        picture: red-apple x3
      - lapis: 'Ora voglio proprio quella verde. Dico «la»: è determinativo.'
        show: Dammi <la:articolo> mela verde.
        picture: green-apple
      - lapis: "Per riconoscerli guardo l'inizio: gli indeterminativi cominciano con U."
        show: "<u>n, <u>no, <u>na

          il, lo, la, l', i, gli, le"
    practice:
      lapis: "Ora prova tu. Serve l'indeterminativo, per un biscotto qualsiasi: metti «un»."
      type: gapDrag
      picture: cookie x3
      prompt: Scegli ___ biscotto.
      say: Scegli ___ biscotto.
      options: [il, un, uno]
      answer: un
      explanation: '«Un» è indeterminativo: «un biscotto» è un biscotto qualsiasi.'
      signs: { un: articolo, biscotto: nome }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-article
      picture: backpack
      prompt: '___ zaino è pieno.'
      say: '___ zaino è pieno.'
      options: [Lo, Il]
      answer: Lo
      hint: first-letters
      wrongHints: { Il: special-start }
      clue: «Zaino» comincia con Z, come «zio». Che articolo ha?
      clueMarks: [<z>aino]
      explanation: '«Zaino» è maschile e comincia con Z: si dice «lo zaino».'
      signs: { Lo: articolo, zaino: nome }
    - id: 102
      type: gapDrag
      instruction: gap-article
      picture: deciduous-tree
      prompt: '___ albero è alto.'
      say: '___ albero è alto.'
      options: [L', Il]
      answer: L'
      silentOptions: yes
      hint: first-letters
      wrongHints: { Il: vowel-start }
      clue: '«Albero» comincia come «asino». Che articolo vuole?'
      clueMarks: [<a>lbero]
      explanation: "«Albero» comincia con una vocale: si dice «l'albero»."
      signs: { L': articolo, albero: nome }
    - id: 103
      type: gapDrag
      instruction: gap-article
      picture: bear x2
      prompt: '___ orsi dormono.'
      say: '___ orsi dormono.'
      options: [I, Gli]
      answer: Gli
      hint: first-letters
      wrongHints: { I: vowel-start }
      clue: '«Orsi» è plurale e comincia con una vocale.'
      clueMarks: [<o>rsi]
      explanation: '«Orsi» è maschile plurale e comincia con una vocale: si dice «gli orsi».'
      signs: { Gli: articolo, orsi: nome }
    - id: 104
      type: gapDrag
      instruction: gap-article
      picture: chipmunk
      prompt: '___ scoiattolo salta.'
      say: '___ scoiattolo salta.'
      options: [Lo, Gli, Il]
      answer: Lo
      hint: look-at-noun
      wrongHints: { Il: special-start, Gli: number }
      clue: È uno solo. In «scoiattolo», dopo la S c'è una consonante?
      clueMarks: [<sc>oiattolo]
      explanation: '«Scoiattolo» comincia con S più consonante: si dice «lo scoiattolo».'
      signs: { Lo: articolo, scoiattolo: nome }
    - id: 105
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «lo»?
      look: [lo]
      options: [specchio, sedia, tavolo]
      answer: specchio
      hint: find-special
      wrongHints: { tavolo: plain-start, sedia: gender }
      clue: «Sedia» è femminile. Dove vedi S più consonante?
      clueMarks: [<sp>ecchio, <se>dia, <ta>volo]
      explanation: '«Specchio» è maschile e comincia con S più consonante: si dice «lo specchio».'
      signs: { lo: articolo, specchio: nome }
    - id: 106
      type: gapDrag
      instruction: gap-article
      picture: honeybee
      prompt: '___ ape vola sul fiore.'
      say: '___ ape vola sul fiore.'
      options: [Le, L', Il]
      answer: L'
      silentOptions: yes
      hint: look-at-noun
      wrongHints: { Le: number, Il: vowel-start }
      clue: È una sola, e «ape» comincia con una vocale.
      clueMarks: [<a>pe]
      explanation: "«Ape» è singolare e comincia con una vocale: si dice «l'ape»."
      signs: { L': articolo, ape: nome }
    - id: 107
      type: gapDrag
      instruction: gap-article
      picture: spaghetti
      prompt: Mangio ___ spaghetti.
      say: Mangio ___ spaghetti.
      options: [i, lo, gli]
      answer: gli
      hint: look-at-noun
      wrongHints: { i: special-start, lo: number }
      clue: "«Spaghetti» è plurale, e dopo la S c'è la P."
      clueMarks: [<sp>aghetti]
      explanation: '«Spaghetti» è plurale e comincia con S più consonante: si dice «gli spaghetti».'
      signs: { gli: articolo, spaghetti: nome }
    - id: 108
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «gli»?
      look: [gli]
      options: [zebre, elefanti, cavalli]
      pictures: { elefanti: elephant x2, cavalli: horse x2, zebre: zebra x2 }
      answer: elefanti
      hint: find-for-gli
      wrongHints: { cavalli: gli-start, zebre: gender }
      clue: «Zebre» è femminile. Quale nome comincia con una vocale?
      clueMarks: [<z>ebre, <e>lefanti, <c>avalli]
      explanation: '«Elefanti» è maschile plurale e comincia con una vocale: si dice «gli elefanti».'
      signs: { gli: articolo, elefanti: nome }
    - id: 109
      type: gapDrag
      instruction: gap-article
      picture: sun
      prompt: '___ sole scalda il prato.'
      say: '___ sole scalda il prato.'
      options: [Lo, Il]
      answer: Il
      hint: first-letters
      wrongHints: { Lo: plain-start }
      clue: «Sole» comincia con S e una vocale, come «sale».
      clueMarks: [<so>le]
      explanation: "In «sole» dopo la S c'è una vocale: si dice «il sole»."
      signs: { Il: articolo, sole: nome }
    - id: 110
      type: gapDrag
      instruction: gap-article
      prompt: '___ gnomo vive nel bosco.'
      options: [Lo, Il, Gli]
      answer: Lo
      hint: look-at-noun
      wrongHints: { Il: special-start, Gli: number }
      clue: '«Gnomo» è uno solo e comincia come «gnocco». Che articolo vuole?'
      clueMarks: [<gn>omo, vive]
      explanation: '«Gnomo» è uno solo e comincia con GN: si dice «lo gnomo».'
      signs: { Lo: articolo, gnomo: nome }
    - id: 111
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «l'»?
      look: [l']
      options: [orologio, telefono, occhiali]
      pictures: { orologio: watch, telefono: telephone, occhiali: glasses }
      answer: orologio
      hint: find-vowel
      wrongHints: { telefono: vowel-start, occhiali: plural-ending }
      clue: «Occhiali» è plurale. Degli altri, quale inizia per vocale?
      clueMarks: [<o>rologio, <t>elefono, <o>cchiali]
      explanation: "«Orologio» è singolare e comincia con una vocale: si dice «l'orologio»."
      signs: { l': articolo, orologio: nome }
    - id: 112
      type: gapDrag
      instruction: gap-article
      picture: umbrella
      prompt: Apro ___ ombrello.
      say: Apro ___ ombrello.
      options: [il, gli, l']
      answer: l'
      silentOptions: yes
      hint: look-at-noun
      wrongHints: { il: vowel-start, gli: number }
      clue: È uno solo, e «ombrello» comincia con una vocale.
      clueMarks: [<o>mbrello]
      explanation: "«Ombrello» è uno solo e comincia con una vocale: si dice «l'ombrello»."
      signs: { l': articolo, ombrello: nome }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-article
      picture: rabbit
      prompt: Vedo ___ coniglio.
      say: Vedo ___ coniglio.
      options: [uno, un, una]
      answer: un
      hint: gender-first
      wrongHints: { uno: plain-start, una: gender }
      clue: «Coniglio» è maschile e comincia con C, come «cane».
      clueMarks: [<c>oniglio]
      explanation: '«Coniglio» è maschile e non comincia con Z, GN o S più consonante: si dice «un coniglio».'
      signs: { un: articolo, coniglio: nome }
    - id: 202
      type: gapDrag
      instruction: gap-article
      picture: banana
      prompt: Sbuccio ___ banana.
      say: Sbuccio ___ banana.
      options: [un, uno, una]
      answer: una
      hint: gender-first
      wrongHints: { un: gender, uno: gender }
      clue: Dico «la banana», come «la mela». È maschile o femminile?
      clueMarks: [banan<a>]
      explanation: '«Banana» è femminile: si dice «una banana».'
      signs: { una: articolo, banana: nome }
    - id: 203
      type: gapDrag
      instruction: gap-article
      picture: playground-slide
      prompt: Al parco c'è ___ scivolo.
      say: Al parco c'è ___ scivolo.
      options: [uno, un, una]
      answer: uno
      hint: gender-first
      wrongHints: { un: special-start, una: gender }
      clue: «Scivolo» è maschile. Dopo la S c'è una consonante?
      clueMarks: [<sc>ivolo]
      explanation: '«Scivolo» è maschile e comincia con S più consonante: si dice «uno scivolo».'
      signs: { uno: articolo, scivolo: nome }
    - id: 204
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «uno»?
      look: [uno]
      options: [sandalo, scarpa, stivale]
      pictures: { stivale: womans-boot, sandalo: womans-sandal, scarpa: running-shoe }
      answer: stivale
      hint: find-special
      wrongHints: { sandalo: plain-start, scarpa: gender }
      clue: «Scarpa» è femminile. Negli altri, che cosa c'è dopo la S?
      clueMarks: [<sa>ndalo, <sc>arpa, <st>ivale]
      explanation: '«Stivale» è maschile e comincia con S più consonante: si dice «uno stivale».'
      signs: { uno: articolo, stivale: nome }
    - id: 205
      type: gapDrag
      instruction: gap-article
      picture: airplane
      prompt: Passa ___ aereo.
      say: Passa ___ aereo.
      options: [una, un, uno]
      answer: un
      hint: gender-first
      wrongHints: { uno: plain-start, una: gender }
      clue: «Aereo» è maschile e comincia con A, come «albero».
      clueMarks: [<a>ereo]
      explanation: '«Aereo» è maschile e comincia con una vocale: si dice «un aereo».'
      signs: { un: articolo, aereo: nome }
    - id: 206
      type: gapDrag
      instruction: gap-article
      picture: zebra
      prompt: Nina disegna ___ zebra.
      say: Nina disegna ___ zebra.
      options: [una, un, uno]
      answer: una
      hint: gender-first
      wrongHints: { uno: gender, un: gender }
      clue: Dico «la zebra», come «la zia». È maschile o femminile?
      clueMarks: [zebr<a>]
      explanation: '«Zebra» comincia con Z, ma è femminile: si dice «una zebra».'
      signs: { una: articolo, zebra: nome }
    - id: 207
      type: gapDrag
      instruction: gap-article
      picture: toothbrush
      prompt: Mi serve ___ spazzolino.
      say: Mi serve ___ spazzolino.
      options: [una, un, uno]
      answer: uno
      hint: gender-first
      wrongHints: { un: special-start, una: gender }
      clue: «Spazzolino» è maschile. Dopo la S c'è una consonante?
      clueMarks: [<sp>azzolino]
      explanation: '«Spazzolino» è maschile e comincia con S più consonante: si dice «uno spazzolino».'
      signs: { uno: articolo, spazzolino: nome }
    - id: 208
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «un»?
      look: [un]
      options: [biscotto, spiedino, caramella]
      answer: biscotto
      hint: find-plain
      wrongHints: { spiedino: special-start, caramella: gender }
      clue: Si dice «uno spiedino». Prova «un» con gli altri due.
      clueMarks: [<b>iscotto, <sp>iedino, caramell<a>]
      explanation: '«Biscotto» è maschile e non comincia con Z, GN o S più consonante: si dice «un biscotto».'
      signs: { un: articolo, biscotto: nome }
    - id: 209
      type: gapDrag
      instruction: gap-article
      prompt: Ho ___ zio molto simpatico.
      options: [una, uno, un]
      answer: uno
      hint: gender-first
      wrongHints: { un: special-start, una: gender }
      clue: «Zio» è maschile e comincia con Z, come «zaino».
      clueMarks: [<z>io]
      explanation: '«Zio» è maschile e comincia con Z: si dice «uno zio».'
      signs: { uno: articolo, zio: nome }
    - id: 210
      type: gapDrag
      instruction: gap-article
      picture: star
      prompt: In cielo brilla ___ stella.
      say: In cielo brilla ___ stella.
      options: [uno, una, un]
      answer: una
      hint: gender-first
      wrongHints: { uno: gender, un: gender }
      clue: Dico «la stella», come «la scala». È maschile o femminile?
      clueMarks: [stell<a>]
      explanation: '«Stella» comincia con S più consonante, ma è femminile: si dice «una stella».'
      signs: { una: articolo, stella: nome }
    - id: 211
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «una»?
      look: [una]
      options: [fragola, ciliegie, limone]
      pictures: { fragola: strawberry, limone: lemon, ciliegie: cherries }
      answer: fragola
      hint: find-feminine
      wrongHints: { limone: gender, ciliegie: number }
      clue: «Ciliegie» è plurale. Quale nome è femminile singolare?
      clueMarks: [fragol<a>, ciliegi<e>, limon<e>]
      explanation: '«Fragola» è femminile e singolare: si dice «una fragola».'
      signs: { una: articolo, fragola: nome }
    - id: 212
      type: gapDrag
      instruction: gap-article
      picture: rock
      prompt: Omar raccoglie ___ sasso.
      say: Omar raccoglie ___ sasso.
      options: [una, uno, un]
      answer: un
      hint: gender-first
      wrongHints: { uno: plain-start, una: gender }
      clue: «Sasso» è maschile e ha una vocale dopo la S, come «sacco».
      clueMarks: [<sa>sso]
      explanation: '«Sasso» è maschile e dopo la S ha una vocale: si dice «un sasso».'
      signs: { un: articolo, sasso: nome }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-definite
      picture: window
      prompt: Chiudi ___ finestra.
      say: Chiudi ___ finestra.
      options: [una, le, la]
      answer: la
      hint: definite-number
      wrongHints: { una: other-kind, le: number }
      clue: Se sono tante dico «le finestre». E se è solo quella?
      clueMarks: [finestr<a>]
      explanation: '«La» è determinativo: «la finestra» è una finestra precisa.'
      signs: { la: articolo, finestra: nome }
    - id: 302
      type: gapDrag
      instruction: gap-indefinite
      picture: soft-ice-cream
      prompt: Vorrei ___ gelato.
      say: Vorrei ___ gelato.
      options: [uno, un, il]
      answer: un
      hint: indefinite-start
      wrongHints: { il: other-kind, uno: plain-start }
      clue: '«Gelato» comincia come «gatto». Quale indeterminativo vuole?'
      clueMarks: [<g>elato]
      explanation: '«Un» è indeterminativo: «un gelato» è un gelato qualsiasi.'
      signs: { un: articolo, gelato: nome }
    - id: 303
      type: sort
      instruction: sort-cards
      prompt: Che tipo di articolo c'è?
      groups: [Determinativo, Indeterminativo]
      options: [la casa, il cane, una rosa, un libro]
      answer: [il cane, la casa]
      hint: which-kind
      wrongHints: { il cane: other-kind, la casa: other-kind, un libro: other-kind, una rosa: other-kind }
      clue: «Un libro» è un libro qualsiasi. E «il cane»?
      clueMarks: [<un> libro, <il> cane]
      explanation: «Il» e «la» indicano una cosa precisa. «Un» e «una» indicano una cosa qualsiasi.
      signs: { il: articolo, un: articolo }
    - id: 304
      type: gapDrag
      instruction: gap-definite
      prompt: Passami ___ zucchero.
      options: [uno, lo, il]
      answer: lo
      hint: definite-start
      wrongHints: { uno: other-kind, il: special-start }
      clue: Voglio proprio quello. «Zucchero» comincia come «zaino».
      clueMarks: [<z>ucchero]
      explanation: '«Lo» è determinativo e va davanti alla Z: lo zucchero.'
      signs: { lo: articolo, zucchero: nome }
    - id: 305
      type: gapDrag
      instruction: gap-indefinite
      picture: pencil
      prompt: Prendi ___ matita.
      say: Prendi ___ matita.
      options: [una, la, un]
      answer: una
      hint: indefinite-gender
      wrongHints: { la: other-kind, un: gender }
      clue: 'Va bene qualsiasi matita. «Matita» è maschile o femminile?'
      clueMarks: [matit<a>]
      explanation: '«Una» è indeterminativo: «una matita» è una matita qualsiasi.'
      signs: { una: articolo, matita: nome }
    - id: 306
      type: gapDrag
      instruction: gap-definite
      picture: soccer-ball
      prompt: Luca lancia ___ pallone.
      say: Luca lancia ___ pallone.
      options: [il, un, lo]
      answer: il
      hint: definite-start
      wrongHints: { un: other-kind, lo: plain-start }
      clue: Luca lancia proprio quello. «Pallone» comincia come «pane».
      clueMarks: [<p>allone]
      explanation: '«Il» è determinativo: «il pallone» è un pallone preciso.'
      signs: { il: articolo, pallone: nome }
    - id: 307
      type: sort
      instruction: sort-cards
      prompt: Che tipo di articolo c'è?
      groups: [Determinativo, Indeterminativo]
      options: [lo stagno, le foglie, gli amici, uno gnomo]
      answer: [gli amici, lo stagno, le foglie]
      hint: which-kind
      wrongHints:
        { gli amici: other-kind, lo stagno: other-kind, le foglie: other-kind, uno gnomo: other-kind }
      clue: «Lo stagno» è uno stagno preciso. E «uno gnomo»?
      clueMarks: [<lo> stagno, <uno> gnomo]
      explanation: «Gli», «lo» e «le» indicano cose precise. «Uno gnomo» è uno gnomo qualsiasi.
      signs: { lo: articolo, uno: articolo }
    - id: 308
      type: gapDrag
      instruction: gap-indefinite
      prompt: Cerco ___ straccio.
      options: [un, uno, lo]
      answer: uno
      hint: indefinite-start
      wrongHints: { lo: other-kind, un: special-start }
      clue: Va bene qualsiasi straccio. Che cosa c'è dopo la S?
      clueMarks: [<st>raccio]
      explanation: '«Uno» è indeterminativo e va davanti a S più consonante: uno straccio.'
      signs: { uno: articolo, straccio: nome }
    - id: 309
      type: gapDrag
      instruction: gap-definite
      picture: bird
      prompt: Ascolto ___ uccellino.
      say: Ascolto ___ uccellino.
      options: [il, l', un]
      answer: l'
      silentOptions: yes
      hint: definite-start
      wrongHints: { un: other-kind, il: vowel-start }
      clue: Ascolto proprio quello. «Uccellino» comincia come «uovo».
      clueMarks: [<u>ccellino]
      explanation: "«Uccellino» comincia con una vocale: con il determinativo si dice «l'uccellino»."
      signs: { l': articolo, uccellino: nome }
    - id: 310
      type: gapDrag
      instruction: gap-indefinite
      picture: kite
      prompt: Mei costruisce ___ aquilone.
      say: Mei costruisce ___ aquilone.
      options: [l', un, uno]
      answer: un
      silentOptions: yes
      hint: indefinite-start
      wrongHints: { l': other-kind, uno: plain-start }
      clue: 'Va bene qualsiasi aquilone. «Aquilone» comincia come «albero».'
      clueMarks: [<a>quilone]
      explanation: '«Un» è indeterminativo e va con i maschili che cominciano con vocale: un aquilone.'
      signs: { un: articolo, aquilone: nome }
    - id: 311
      type: sort
      instruction: sort-cards
      prompt: Che tipo di articolo c'è?
      groups: [Determinativo, Indeterminativo]
      options: [un orto, l'isola, uno scoglio, una barca]
      answer: [l'isola]
      hint: which-kind
      wrongHints: { l'isola: other-kind, un orto: other-kind, una barca: other-kind, uno scoglio: other-kind }
      clue: «Una barca» è una barca qualsiasi. E «l'isola»?
      clueMarks: [<una> barca, <l'>isola]
      explanation: «L'isola» è un'isola precisa. «Un», «una» e «uno» indicano una cosa qualsiasi.
      signs: { l': articolo, una: articolo }
    - id: 312
      type: gapDrag
      instruction: gap-definite
      picture: glasses
      prompt: La nonna cerca ___ occhiali.
      say: La nonna cerca ___ occhiali.
      options: [gli, un, i]
      answer: gli
      hint: definite-start
      wrongHints: { un: other-kind, i: vowel-start }
      clue: «Occhiali» è plurale e inizia per vocale, come «anelli».
      clueMarks: [<o>cchiali]
      explanation: '«Gli» è determinativo e va con i maschili plurali che cominciano con vocale: gli occhiali.'
      signs: { gli: articolo, occhiali: nome }
