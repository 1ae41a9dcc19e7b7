title: Gli articoli
order: 3
picture: backpack
rule: L'articolo va prima del nome. Il, lo, la, l', i, gli, le sono determinativi, mentre un, uno, una sono indeterminativi. Davanti a Z, GN o S più consonante il maschile vuole «lo», «gli», «uno».
example: Lo zaino, l'albero, gli gnomi, un gatto, uno scivolo, una mela.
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
      hint: look-at-noun
      wrongHints: { Il: special-start }
      explanation: '«Zaino» è maschile e comincia con Z: si dice «lo zaino».'
    - id: 102
      type: gapDrag
      instruction: gap-article
      picture: deciduous-tree
      prompt: '___ albero è alto.'
      say: '___ albero è alto.'
      options: [L', Il]
      answer: L'
      silentOptions: yes
      hint: look-at-noun
      wrongHints: { Il: vowel-start }
      explanation: "«Albero» comincia con una vocale: si dice «l'albero»."
    - id: 103
      type: gapDrag
      instruction: gap-article
      picture: bear x2
      prompt: '___ orsi dormono.'
      say: '___ orsi dormono.'
      options: [I, Gli]
      answer: Gli
      hint: look-at-noun
      wrongHints: { I: vowel-start }
      explanation: '«Orsi» è maschile plurale e comincia con una vocale: si dice «gli orsi».'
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
      explanation: '«Scoiattolo» comincia con S più consonante: si dice «lo scoiattolo».'
    - id: 105
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «lo»?
      options: [specchio, sedia, tavolo]
      answer: specchio
      hint: look-at-noun
      wrongHints: { tavolo: plain-start, sedia: gender }
      explanation: '«Specchio» è maschile e comincia con S più consonante: si dice «lo specchio».'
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
      explanation: "«Ape» è singolare e comincia con una vocale: si dice «l'ape»."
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
      explanation: '«Spaghetti» è plurale e comincia con S più consonante: si dice «gli spaghetti».'
    - id: 108
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «gli»?
      options: [zebre, elefanti, cavalli]
      pictures: { elefanti: elephant x2, cavalli: horse x2, zebre: zebra x2 }
      answer: elefanti
      hint: look-at-noun
      wrongHints: { cavalli: vowel-start, zebre: gender }
      explanation: '«Elefanti» è maschile plurale e comincia con una vocale: si dice «gli elefanti».'
    - id: 109
      type: gapDrag
      instruction: gap-article
      picture: sun
      prompt: '___ sole scalda il prato.'
      say: '___ sole scalda il prato.'
      options: [Lo, Il]
      answer: Il
      hint: look-at-noun
      wrongHints: { Lo: plain-start }
      explanation: "In «sole» dopo la S c'è una vocale: si dice «il sole»."
    - id: 110
      type: gapDrag
      instruction: gap-article
      prompt: '___ gnomo vive nel bosco.'
      options: [Lo, Il, Gli]
      answer: Lo
      hint: look-at-noun
      wrongHints: { Il: special-start, Gli: number }
      explanation: '«Gnomo» è uno solo e comincia con GN: si dice «lo gnomo».'
    - id: 111
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «l'»?
      options: [orologio, telefono, occhiali]
      pictures: { orologio: watch, telefono: telephone, occhiali: glasses }
      answer: orologio
      hint: look-at-noun
      wrongHints: { telefono: vowel-start, occhiali: number }
      explanation: "«Orologio» è singolare e comincia con una vocale: si dice «l'orologio»."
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
      explanation: "«Ombrello» è uno solo e comincia con una vocale: si dice «l'ombrello»."
  2:
    - id: 201
      type: gapDrag
      instruction: gap-article
      picture: rabbit
      prompt: Vedo ___ coniglio.
      say: Vedo ___ coniglio.
      options: [uno, un, una]
      answer: un
      hint: look-at-noun
      wrongHints: { uno: plain-start, una: gender }
      explanation: '«Coniglio» è maschile e comincia con C: si dice «un coniglio».'
    - id: 202
      type: gapDrag
      instruction: gap-article
      picture: banana
      prompt: Sbuccio ___ banana.
      say: Sbuccio ___ banana.
      options: [un, uno, una]
      answer: una
      hint: look-at-noun
      wrongHints: { un: gender, uno: gender }
      explanation: '«Banana» è femminile: si dice «una banana».'
    - id: 203
      type: gapDrag
      instruction: gap-article
      picture: playground-slide
      prompt: Al parco c'è ___ scivolo.
      say: Al parco c'è ___ scivolo.
      options: [uno, un, una]
      answer: uno
      hint: look-at-noun
      wrongHints: { un: special-start, una: gender }
      explanation: '«Scivolo» è maschile e comincia con S più consonante: si dice «uno scivolo».'
    - id: 204
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «uno»?
      options: [sandalo, scarpa, stivale]
      pictures: { stivale: womans-boot, sandalo: womans-sandal, scarpa: running-shoe }
      answer: stivale
      hint: look-at-noun
      wrongHints: { sandalo: plain-start, scarpa: gender }
      explanation: '«Stivale» è maschile e comincia con S più consonante: si dice «uno stivale».'
    - id: 205
      type: gapDrag
      instruction: gap-article
      picture: airplane
      prompt: Passa ___ aereo.
      say: Passa ___ aereo.
      options: [una, un, uno]
      answer: un
      hint: look-at-noun
      wrongHints: { uno: plain-start, una: gender }
      explanation: '«Aereo» è maschile e comincia con una vocale: si dice «un aereo».'
    - id: 206
      type: gapDrag
      instruction: gap-article
      picture: zebra
      prompt: Nina disegna ___ zebra.
      say: Nina disegna ___ zebra.
      options: [una, un, uno]
      answer: una
      hint: look-at-noun
      wrongHints: { uno: gender, un: gender }
      explanation: '«Zebra» comincia con Z, ma è femminile: si dice «una zebra».'
    - id: 207
      type: gapDrag
      instruction: gap-article
      picture: toothbrush
      prompt: Mi serve ___ spazzolino.
      say: Mi serve ___ spazzolino.
      options: [una, un, uno]
      answer: uno
      hint: look-at-noun
      wrongHints: { un: special-start, una: gender }
      explanation: '«Spazzolino» è maschile e comincia con S più consonante: si dice «uno spazzolino».'
    - id: 208
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «un»?
      options: [biscotto, spiedino, caramella]
      answer: biscotto
      hint: look-at-noun
      wrongHints: { spiedino: special-start, caramella: gender }
      explanation: '«Biscotto» è maschile e comincia con B: si dice «un biscotto».'
    - id: 209
      type: gapDrag
      instruction: gap-article
      prompt: Ho ___ zio molto simpatico.
      options: [una, uno, un]
      answer: uno
      hint: look-at-noun
      wrongHints: { un: special-start, una: gender }
      explanation: '«Zio» è maschile e comincia con Z: si dice «uno zio».'
    - id: 210
      type: gapDrag
      instruction: gap-article
      picture: star
      prompt: In cielo brilla ___ stella.
      say: In cielo brilla ___ stella.
      options: [uno, una, un]
      answer: una
      hint: look-at-noun
      wrongHints: { uno: gender, un: gender }
      explanation: '«Stella» comincia con S più consonante, ma è femminile: si dice «una stella».'
    - id: 211
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «una»?
      options: [fragola, ciliegie, limone]
      pictures: { fragola: strawberry, limone: lemon, ciliegie: cherries }
      answer: fragola
      hint: look-at-noun
      wrongHints: { limone: gender, ciliegie: number }
      explanation: '«Fragola» è femminile e singolare: si dice «una fragola».'
    - id: 212
      type: gapDrag
      instruction: gap-article
      picture: rock
      prompt: Omar raccoglie ___ sasso.
      say: Omar raccoglie ___ sasso.
      options: [una, uno, un]
      answer: un
      hint: look-at-noun
      wrongHints: { uno: plain-start, una: gender }
      explanation: "In «sasso» dopo la S c'è una vocale: si dice «un sasso»."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-definite
      picture: window
      prompt: Chiudi ___ finestra.
      say: Chiudi ___ finestra.
      options: [una, le, la]
      answer: la
      hint: which-kind
      wrongHints: { una: other-kind, le: number }
      explanation: '«La» è determinativo: «la finestra» è una finestra precisa.'
    - id: 302
      type: gapDrag
      instruction: gap-indefinite
      picture: soft-ice-cream
      prompt: Vorrei ___ gelato.
      say: Vorrei ___ gelato.
      options: [uno, un, il]
      answer: un
      hint: which-kind
      wrongHints: { il: other-kind, uno: plain-start }
      explanation: '«Un» è indeterminativo: «un gelato» è un gelato qualsiasi.'
    - id: 303
      type: sort
      instruction: sort-cards
      prompt: Che tipo di articolo c'è?
      groups: [Determinativo, Indeterminativo]
      options: [la casa, il cane, una rosa, un libro]
      answer: [il cane, la casa]
      hint: which-kind
      wrongHints: { il cane: other-kind, la casa: other-kind, un libro: other-kind, una rosa: other-kind }
      explanation: "«Il cane» e «la casa» hanno il determinativo. «Un libro» e «una rosa», l'indeterminativo."
    - id: 304
      type: gapDrag
      instruction: gap-definite
      prompt: Passami ___ zucchero.
      options: [uno, lo, il]
      answer: lo
      hint: which-kind
      wrongHints: { uno: other-kind, il: special-start }
      explanation: '«Lo» è determinativo e va davanti alla Z: lo zucchero.'
    - id: 305
      type: gapDrag
      instruction: gap-indefinite
      picture: pencil
      prompt: Prendi ___ matita.
      say: Prendi ___ matita.
      options: [una, la, un]
      answer: una
      hint: which-kind
      wrongHints: { la: other-kind, un: gender }
      explanation: '«Una» è indeterminativo: «una matita» è una matita qualsiasi.'
    - id: 306
      type: gapDrag
      instruction: gap-definite
      picture: soccer-ball
      prompt: Luca lancia ___ pallone.
      say: Luca lancia ___ pallone.
      options: [il, un, lo]
      answer: il
      hint: which-kind
      wrongHints: { un: other-kind, lo: plain-start }
      explanation: '«Il» è determinativo: «il pallone» è un pallone preciso.'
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
      explanation: "«Gli», «lo» e «le» sono determinativi. In «uno gnomo» l'articolo è indeterminativo."
    - id: 308
      type: gapDrag
      instruction: gap-indefinite
      prompt: Cerco ___ straccio.
      options: [un, uno, lo]
      answer: uno
      hint: which-kind
      wrongHints: { lo: other-kind, un: special-start }
      explanation: '«Uno» è indeterminativo e va davanti a S più consonante: uno straccio.'
    - id: 309
      type: gapDrag
      instruction: gap-definite
      picture: bird
      prompt: Ascolto ___ uccellino.
      say: Ascolto ___ uccellino.
      options: [il, l', un]
      answer: l'
      silentOptions: yes
      hint: which-kind
      wrongHints: { un: other-kind, il: vowel-start }
      explanation: "«Uccellino» comincia con una vocale: con il determinativo si dice «l'uccellino»."
    - id: 310
      type: gapDrag
      instruction: gap-indefinite
      picture: kite
      prompt: Mei costruisce ___ aquilone.
      say: Mei costruisce ___ aquilone.
      options: [l', un, uno]
      answer: un
      silentOptions: yes
      hint: which-kind
      wrongHints: { l': other-kind, uno: plain-start }
      explanation: '«Un» è indeterminativo e va con i maschili che cominciano con vocale: un aquilone.'
    - id: 311
      type: sort
      instruction: sort-cards
      prompt: Che tipo di articolo c'è?
      groups: [Determinativo, Indeterminativo]
      options: [un orto, l'isola, uno scoglio, una barca]
      answer: [l'isola]
      hint: which-kind
      wrongHints: { l'isola: other-kind, un orto: other-kind, una barca: other-kind, uno scoglio: other-kind }
      explanation: In «l'isola» l'articolo è determinativo. «Un», «una» e «uno» sono indeterminativi.
    - id: 312
      type: gapDrag
      instruction: gap-definite
      picture: glasses
      prompt: La nonna cerca ___ occhiali.
      say: La nonna cerca ___ occhiali.
      options: [gli, un, i]
      answer: gli
      hint: which-kind
      wrongHints: { un: other-kind, i: vowel-start }
      explanation: '«Gli» è determinativo e va con i maschili plurali che cominciano con vocale: gli occhiali.'
