title: Maschile e femminile
order: 2
picture: crown
restsOn: [g1-articles, g1-nouns]
rule: I nomi sono maschili o femminili. Di solito i maschili finiscono con O e i femminili con A. Se il nome finisce con E, guarda l'articolo.
instructions:
  tap-masculine: Tocca il nome maschile.
  tap-feminine: Tocca il nome femminile.
hints:
  ending: Guarda l'ultima lettera. È come in «gatto» o come in «gatta»?
  masculine-ending: Di solito i nomi maschili finiscono con O. Controlla l'ultima lettera.
  feminine-ending: Di solito i nomi femminili finiscono con A. Controlla l'ultima lettera.
  article: Guarda l'articolo. È come in «il gatto» o come in «la gatta»?
  masculine-article: I nomi maschili vanno con «il», «lo», «un», «uno». Controlla l'articolo.
  feminine-article: I nomi femminili vanno con «la» e «una». Controlla l'articolo.
  pair: Pensa a «lui» e a «lei». A volte cambia la fine del nome, a volte tutto il nome.
  try-article: Prova a dire «il» e poi «la» davanti a ogni nome. Quale articolo va bene?
  other-meaning: Questo nome parla di qualcun altro. Cerca quello che forma la coppia.
  many: 'Questo nome indica più di uno. Tu cerca la coppia: un solo lui e una sola lei.'
  each-ending: "Guarda l'ultima lettera di ogni nome. «Gatto» è maschile, «gatta» è femminile."
  each-article: 'Prova ogni articolo davanti a «gatta». Se va bene è femminile, se no è maschile.'
  article-un: "Guarda l'articolo. È come in «un gatto» o come in «una gatta»?"
  article-first: "L'articolo dice se è un lui o una lei. Prova a dirlo davanti a ogni nome."
lessons:
  1:
    schema:
      - picture: game-die
        term: Maschile
        test: Finisce con O? Di solito è maschile.
        example: il gatt<o>, il dad<o>
      - picture: red-apple
        term: Femminile
        test: Finisce con A? Di solito è femminile.
        example: la gatt<a>, la mel<a>
    steps:
      - lapis: Anche i nomi delle cose sono maschili o femminili. Provo con questo.
        show: cappello
        picture: top-hat
      - lapis: "Guardo l'ultima lettera: è una O, come in «gatto»."
        show: "cappell<o>\ngatt<o>"
        picture: top-hat
        silent: yes
      - lapis: Si dice «il gatto» e «il cappello». È un nome maschile!
        show: "<il:articolo> cappell<o>\nmaschile"
        picture: top-hat
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Scopa» finisce con A: tocca «femminile».'
      type: choice
      picture: broom
      prompt: «Scopa» è maschile o femminile?
      say: «Scopa» è maschile o femminile?
      look: [Scopa]
      options: [maschile, femminile]
      answer: femminile
      explanation: '«Scopa» finisce con A ed è femminile: la scopa.'
      signs: { Scopa: nome }
  2:
    schema:
      - picture: magnifying-glass-tilted-left
        term: Finisce con E?
        test: "La fine non basta: guarda l'articolo davanti."
        example: <il> mar<e>, <la> nub<e>
      - picture: dog
        term: Maschile
        test: Davanti c'è «il», «lo», «un» o «uno»?
        example: <il:articolo> cane, <un:articolo> limone
      - picture: railway-car
        term: Femminile
        test: Davanti c'è «la» o «una»?
        example: <la:articolo> stazione, <una:articolo> canzone
    steps:
      - lapis: Questo nome finisce con E. La E non mi dice se è maschile o femminile.
        show: la canzon<e>
        picture: musical-notes
      - lapis: "Allora guardo l'articolo: è «la», come in «la gatta»."
        show: '<la:articolo> canzone

          <la:articolo> gatta'
        picture: musical-notes
        silent: yes
      - lapis: «La» va con i nomi femminili. «Canzone» è femminile!
        show: '<la:articolo> <canzone:nome>

          femminile'
        picture: musical-notes
        silent: yes
    practice:
      lapis: "Ora prova tu. Davanti a «pallone» c'è «il»: tocca «maschile»."
      type: choice
      picture: soccer-ball
      prompt: 'Il pallone rotola.

        Che nome è «pallone»?'
      say: Il pallone rotola. Che nome è «pallone»?
      options: [maschile, femminile]
      answer: maschile
      explanation: "Si dice «il pallone»: l'articolo «il» indica che è maschile."
      signs: { Il: articolo, pallone: nome }
  3:
    schema:
      - picture: open-book
        term: Da «-tore» a «-trice»
        test: Lui è maschile, lei è femminile. Spesso cambia la fine.
        example: il let<tore>, la let<trice>
      - picture: elephant
        term: Femminile in «-essa»
        test: Alcuni nomi, per lei, si allungano.
        example: l'elefante, l'elefant<essa>
      - picture: castle
        term: Femminile in «-ina»
        test: Pochi nomi, per lei, finiscono con «-ina».
        example: l'eroe, l'ero<ina>
      - picture: busts-in-silhouette
        term: Un nome diverso
        test: Cambia tutto il nome, come in «padre» e «madre».
        example: uomo e <donna>, fratello e <sorella>, marito e <moglie>
    steps:
      - lapis: 'Lui dirige la scuola: è il direttore. E se è una lei?'
        show: 'Lui è il <direttore:nome>.

          Lei è la ___.'
        picture: man-office-worker
        silent: yes
      - lapis: Il nome finisce con «-tore». Tengo l'inizio e cambio solo la fine.
        show: il diret<tore>
        picture: man-office-worker
        silent: yes
      - lapis: 'Metto «-trice». Stesso lavoro, nome femminile: la direttrice!'
        show: "il diret<tore>\nla diret<trice>"
        picture: woman-office-worker
    practice:
      lapis: 'Ora prova tu. Qui cambia tutto il nome: lui è il papà, lei è la mamma. Toccala.'
      type: choice
      prompt: Qual è il femminile di «papà»?
      look: [papà]
      options: [zia, mamma, cugina]
      answer: mamma
      explanation: 'Il femminile di «papà» è «mamma»: cambia tutto il nome.'
      signs: { papà: nome, mamma: nome }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      picture: crescent-moon
      prompt: '«Luna» è maschile o femminile?'
      say: '«Luna» è maschile o femminile?'
      look: [Luna]
      options: [maschile, femminile]
      answer: femminile
      hint: ending
      wrongHints: { maschile: masculine-ending }
      clue: '«Luna» finisce con A. Davanti metti «il» o «la»?'
      clueMarks: [Lun<a>]
      explanation: '«Luna» finisce con A ed è femminile: la luna.'
      signs: { Luna: nome }
    - id: 102
      type: choice
      instruction: choose-answer
      picture: locomotive
      prompt: '«Treno» è maschile o femminile?'
      say: '«Treno» è maschile o femminile?'
      look: [Treno]
      options: [maschile, femminile]
      answer: maschile
      hint: ending
      wrongHints: { femminile: feminine-ending }
      clue: '«Treno» finisce con O. Davanti metti «il» o «la»?'
      clueMarks: [Tren<o>]
      explanation: '«Treno» finisce con O ed è maschile: il treno.'
      signs: { Treno: nome }
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [fungo, pera, gelato, torta]
      pictures: { fungo: mushroom, gelato: soft-ice-cream, pera: pear, torta: birthday-cake }
      answer: [fungo, gelato]
      hint: each-ending
      wrongHints:
        { fungo: masculine-ending, gelato: masculine-ending, pera: feminine-ending, torta: feminine-ending }
      clue: «Fungo» finisce con O, come «gatto». E «pera»?
      clueMarks: [fung<o>, per<a>]
      explanation: 'Fungo e gelato finiscono con O: maschili. Pera e torta finiscono con A: femminili.'
      signs: { fungo: nome, pera: nome }
    - id: 104
      type: choice
      instruction: tap-feminine
      prompt: Ecco tre oggetti.
      options: [matita, libro, quaderno]
      pictures: { matita: pencil, libro: closed-book, quaderno: notebook }
      answer: matita
      hint: each-ending
      wrongHints: { libro: masculine-ending, quaderno: masculine-ending }
      clue: «Libro» finisce con O. Quale finisce come «gatta»?
      clueMarks: [matit<a>, libr<o>, quadern<o>]
      explanation: '«Matita» finisce con A ed è femminile: la matita.'
      signs: { matita: nome }
    - id: 105
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [rana, lumaca, topo, giraffa]
      pictures: { topo: mouse, rana: frog, giraffa: giraffe, lumaca: snail }
      answer: [topo]
      hint: each-ending
      wrongHints:
        { topo: masculine-ending, rana: feminine-ending, giraffa: feminine-ending, lumaca: feminine-ending }
      clue: «Rana» finisce con A, come «gatta». E «topo»?
      clueMarks: [ran<a>, top<o>]
      explanation: 'Topo finisce con O: maschile. Rana, giraffa e lumaca finiscono con A: femminili.'
      signs: { rana: nome, topo: nome }
    - id: 106
      type: choice
      instruction: tap-masculine
      prompt: Ecco tre verdure.
      options: [carota, pomodoro, cipolla]
      pictures: { pomodoro: tomato, carota: carrot, cipolla: onion }
      answer: pomodoro
      hint: each-ending
      wrongHints: { carota: feminine-ending, cipolla: feminine-ending }
      clue: «Carota» finisce con A. Quale finisce come «gatto»?
      clueMarks: [carot<a>, pomodor<o>, cipoll<a>]
      explanation: '«Pomodoro» finisce con O ed è maschile: il pomodoro.'
      signs: { pomodoro: nome }
    - id: 107
      type: trueFalse
      instruction: true-false
      picture: butterfly
      prompt: '«Farfalla» è un nome femminile.'
      say: '«Farfalla» è un nome femminile.'
      look: [Farfalla]
      answer: Vero
      hint: ending
      clue: Si dice «il farfalla» o «la farfalla»?
      clueMarks: [Farfall<a>]
      explanation: '«Farfalla» finisce con A ed è femminile: la farfalla.'
      signs: { Farfalla: nome }
    - id: 108
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [divano, letto, specchio, sedia]
      pictures: { letto: bed, specchio: mirror, divano: couch-and-lamp, sedia: chair }
      answer: [letto, specchio, divano]
      hint: each-ending
      wrongHints:
        {
          letto: masculine-ending,
          specchio: masculine-ending,
          divano: masculine-ending,
          sedia: feminine-ending,
        }
      clue: «Letto» finisce con O, come «gatto». E «sedia»?
      clueMarks: [lett<o>, sedi<a>]
      explanation: 'Letto, specchio e divano finiscono con O: maschili. Sedia finisce con A: femminile.'
      signs: { letto: nome, sedia: nome }
    - id: 109
      type: choice
      instruction: tap-feminine
      prompt: 'Fa freddo: vestiamoci!'
      options: [cappotto, sciarpa, guanto]
      answer: sciarpa
      hint: each-ending
      wrongHints: { cappotto: masculine-ending, guanto: masculine-ending }
      clue: «Guanto» finisce con O. Quale finisce come «gatta»?
      clueMarks: [cappott<o>, sciarp<a>, guant<o>]
      explanation: '«Sciarpa» finisce con A ed è femminile: la sciarpa.'
      signs: { sciarpa: nome }
    - id: 110
      type: trueFalse
      instruction: true-false
      picture: castle
      prompt: '«Castello» è un nome femminile.'
      say: '«Castello» è un nome femminile.'
      look: [Castello]
      answer: Falso
      hint: ending
      clue: Si dice «il castello» o «la castello»?
      clueMarks: [Castell<o>]
      explanation: '«Castello» finisce con O ed è maschile: il castello.'
      signs: { Castello: nome }
    - id: 111
      type: choice
      instruction: tap-masculine
      prompt: Facciamo un po' di musica.
      options: [tamburo, chitarra, tromba]
      pictures: { tamburo: drum, chitarra: guitar, tromba: trumpet }
      answer: tamburo
      hint: each-ending
      wrongHints: { chitarra: feminine-ending, tromba: feminine-ending }
      clue: «Tromba» finisce con A. Quale finisce come «gatto»?
      clueMarks: [tambur<o>, chitarr<a>, tromb<a>]
      explanation: '«Tamburo» finisce con O ed è maschile: il tamburo.'
      signs: { tamburo: nome }
    - id: 112
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [fuoco, razzo, stella, nuvola]
      pictures: { razzo: rocket, fuoco: fire, stella: star, nuvola: cloud }
      answer: [razzo, fuoco]
      hint: each-ending
      wrongHints:
        { razzo: masculine-ending, fuoco: masculine-ending, stella: feminine-ending, nuvola: feminine-ending }
      clue: «Stella» finisce con A, come «gatta». E «razzo»?
      clueMarks: [stell<a>, razz<o>]
      explanation: 'Razzo e fuoco finiscono con O: maschili. Stella e nuvola finiscono con A: femminili.'
      signs: { stella: nome, razzo: nome }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      picture: tulip
      prompt: 'Il fiore profuma.

        Che nome è «fiore»?'
      say: Il fiore profuma. Che nome è «fiore»?
      look: [«<fiore>»]
      options: [maschile, femminile]
      answer: maschile
      hint: article
      wrongHints: { femminile: feminine-article }
      clue: Dico «il fiore», come «il papà». Il papà è lui o lei?
      clueMarks: [Il]
      explanation: "Si dice «il fiore»: l'articolo «il» indica che è maschile."
      signs: { Il: articolo, fiore: nome }
    - id: 202
      type: choice
      instruction: choose-answer
      picture: passenger-ship
      prompt: "La nave parte.\nChe nome è «nave»?"
      say: La nave parte. Che nome è «nave»?
      look: [«<nave>»]
      options: [maschile, femminile]
      answer: femminile
      hint: article
      wrongHints: { maschile: masculine-article }
      clue: Dico «la nave», come «la nonna». La nonna è lui o lei?
      clueMarks: [La]
      explanation: "Si dice «la nave»: l'articolo «la» indica che è femminile."
      signs: { La: articolo, nave: nome }
    - id: 203
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [la carne, il latte, la noce, il pane]
      answer: [il pane, il latte]
      hint: each-article
      wrongHints:
        {
          il pane: masculine-article,
          il latte: masculine-article,
          la noce: feminine-article,
          la carne: feminine-article,
        }
      clue: «Il pane» ha «il», come «il gatto». E «la noce»?
      clueMarks: [<il> pane, <la> noce]
      explanation: 'Pane e latte hanno «il»: sono maschili. Noce e carne hanno «la»: sono femminili.'
      signs: { il: articolo, la: articolo }
    - id: 204
      type: choice
      instruction: tap-feminine
      prompt: Quanti animali!
      options: [il leone, la volpe, il serpente]
      pictures: { la volpe: fox, il leone: lion, il serpente: snake }
      answer: la volpe
      hint: each-article
      wrongHints: { il leone: masculine-article, il serpente: masculine-article }
      clue: Si dice «la gatta». Quale nome ha lo stesso articolo?
      clueMarks: [il, la]
      explanation: "«Volpe» ha l'articolo «la»: è un nome femminile."
      signs: { la: articolo, volpe: nome }
    - id: 205
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [la notte, il sole, la luce, la neve]
      answer: [il sole]
      hint: each-article
      wrongHints:
        {
          il sole: masculine-article,
          la neve: feminine-article,
          la notte: feminine-article,
          la luce: feminine-article,
        }
      clue: «La neve» ha «la», come «la gatta». E «il sole»?
      clueMarks: [<la> neve, <il> sole]
      explanation: 'Sole ha «il»: è maschile. Neve, notte e luce hanno «la»: sono femminili.'
      signs: { il: articolo, la: articolo }
    - id: 206
      type: choice
      instruction: tap-masculine
      prompt: Ecco tre cose di casa.
      options: [un bicchiere, una cornice, una chiave]
      answer: un bicchiere
      hint: each-article
      wrongHints: { una chiave: feminine-article, una cornice: feminine-article }
      clue: Si dice «un gatto». Quale nome ha lo stesso articolo?
      clueMarks: [un, una]
      explanation: "«Bicchiere» ha l'articolo «un»: è un nome maschile."
      signs: { un: articolo, bicchiere: nome }
    - id: 207
      type: trueFalse
      instruction: true-false
      picture: tiger
      prompt: 'La tigre corre.

        «Tigre» è un nome maschile.'
      say: La tigre corre. «Tigre» è un nome maschile.
      look: [«<Tigre>»]
      answer: Falso
      hint: article
      clue: Dico «la tigre», come «la zia». La zia è lui o lei?
      clueMarks: [La]
      explanation: "Si dice «la tigre»: l'articolo «la» indica che è femminile."
      signs: { La: articolo, tigre: nome }
    - id: 208
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [un fiume, un ponte, un monte, una torre]
      answer: [un ponte, un fiume, un monte]
      hint: each-article
      wrongHints:
        {
          un ponte: masculine-article,
          un fiume: masculine-article,
          un monte: masculine-article,
          una torre: feminine-article,
        }
      clue: «Un ponte» è come «un gatto». E «una torre»?
      clueMarks: [<un> ponte, <una> torre]
      explanation: 'Ponte, fiume e monte hanno «un»: sono maschili. Torre ha «una»: è femminile.'
      signs: { <un> ponte: articolo, una: articolo }
    - id: 209
      type: choice
      instruction: tap-feminine
      prompt: Ecco tre nomi.
      options: [il cortile, la classe, lo scaffale]
      answer: la classe
      hint: each-article
      wrongHints: { il cortile: masculine-article, lo scaffale: masculine-article }
      clue: «Il cortile» è come «il gatto». Quale nome è come «la gatta»?
      clueMarks: [il, la, lo]
      explanation: "«Classe» ha l'articolo «la»: è un nome femminile."
      signs: { la: articolo, classe: nome }
    - id: 210
      type: trueFalse
      instruction: true-false
      picture: fish
      prompt: 'Il pesce nuota.

        «Pesce» è un nome maschile.'
      say: Il pesce nuota. «Pesce» è un nome maschile.
      look: [«<Pesce>»]
      answer: Vero
      hint: article
      clue: Dico «il pesce», come «il papà». Il papà è lui o lei?
      clueMarks: [Il]
      explanation: "Si dice «il pesce»: l'articolo «il» indica che è maschile."
      signs: { Il: articolo, pesce: nome }
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: 'Arriva una cantante.

        Qui che nome è «cantante»?'
      look: [«<cantante>»]
      options: [femminile, maschile]
      answer: femminile
      hint: article-un
      wrongHints: { maschile: masculine-article }
      clue: 'Arriva «una» cantante: arriva un lui o una lei?'
      clueMarks: [una]
      explanation: "Qui c'è l'articolo «una»: «una cantante» è femminile."
      signs: { una: articolo, cantante: nome }
    - id: 212
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [il dente, la fronte, la voce, il piede]
      answer: [il dente, il piede]
      hint: each-article
      wrongHints:
        {
          il dente: masculine-article,
          il piede: masculine-article,
          la voce: feminine-article,
          la fronte: feminine-article,
        }
      clue: «Il dente» ha «il», come «il gatto». E «la voce»?
      clueMarks: [<il> dente, <la> voce]
      explanation: 'Dente e piede hanno «il»: sono maschili. Voce e fronte hanno «la»: sono femminili.'
      signs: { il: articolo, la: articolo }
  3:
    - id: 301
      type: choice
      instruction: choose-word
      prompt: Qual è il femminile di «re»?
      look: [re]
      options: [regina, principessa, fata]
      answer: regina
      hint: pair
      wrongHints: { principessa: other-meaning, fata: other-meaning }
      clue: L'eroe e l'eroina. Il re e la…?
      explanation: 'Lui è il re, lei è la regina: questo femminile finisce con «-ina».'
      signs: { re: nome, regina: nome }
    - id: 302
      type: choice
      instruction: choose-word
      prompt: Qual è il femminile di «attore»?
      look: [attore]
      options: [attrice, autrice, attori]
      answer: attrice
      hint: pair
      wrongHints: { autrice: other-meaning, attori: many }
      clue: '«Direttore» diventa «direttrice». E «attore»?'
      clueMarks: [at<tore>]
      explanation: "Lui è l'attore, lei è l'attrice: «-tore» diventa «-trice»."
      signs: { attore: nome, attrice: nome }
    - id: 303
      type: gapDrag
      instruction: gap-word
      prompt: La ___ dipinge un quadro.
      options: [pittore, pittrice]
      answer: pittrice
      hint: article-first
      wrongHints: { pittore: masculine-article }
      clue: "Davanti c'è «la»: chi dipinge è un lui o una lei?"
      clueMarks: [La]
      explanation: 'Dopo «la» serve il femminile: il pittore, la pittrice.'
      signs: { La: articolo, pittrice: nome }
    - id: 304
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [marito, padre, moglie, madre]
      answer: [padre, marito]
      hint: try-article
      clue: Del padre dici «lui» o «lei»? E della moglie?
      clueMarks: [padre, moglie]
      explanation: 'Per padre e marito dici «lui»: maschili. Per madre e moglie dici «lei»: femminili.'
      signs: { padre: nome, moglie: nome }
    - id: 305
      type: choice
      instruction: choose-word
      prompt: Qual è il maschile di «sorella»?
      look: [sorella]
      options: [fratello, cugino, sorelle]
      answer: fratello
      hint: pair
      wrongHints: { cugino: other-meaning, sorelle: many }
      clue: 'Lei è mia sorella. Lui ha gli stessi genitori: è mio…?'
      explanation: 'Lei è la sorella, lui è il fratello: in questa coppia cambia tutto il nome.'
      signs: { sorella: nome, fratello: nome }
    - id: 306
      type: gapDrag
      instruction: gap-word
      prompt: La ___ visita il neonato.
      options: [dottore, dottoressa]
      answer: dottoressa
      hint: article-first
      wrongHints: { dottore: masculine-article }
      clue: "Davanti c'è «la»: chi fa la visita è un lui o una lei?"
      clueMarks: [La]
      explanation: 'Dopo «la» serve il femminile: il dottore, la dottoressa.'
      signs: { La: articolo, dottoressa: nome }
    - id: 307
      type: choice
      instruction: choose-word
      picture: lion
      prompt: Qual è il femminile di «leone»?
      say: Qual è il femminile di «leone»?
      look: [leone]
      options: [tigre, leonessa, leoncino]
      answer: leonessa
      hint: pair
      wrongHints: { tigre: other-meaning, leoncino: masculine-ending }
      clue: '«Elefante» diventa «elefantessa». E «leone»?'
      clueMarks: [<leon>e]
      explanation: 'Lui è il leone, lei è la leonessa: il nome finisce con «-essa».'
      signs: { leone: nome, leonessa: nome }
    - id: 308
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [campionessa, principe, studentessa, scrittrice]
      answer: [principe]
      hint: try-article
      clue: '«Scrittrice» finisce come «lettrice»: è un lui o una lei?'
      clueMarks: [scrit<trice>, student<essa>]
      explanation: 'Il principe è un lui: maschile. Gli altri finiscono con «-essa» o «-trice»: femminili.'
      signs: { principe: nome, scrittrice: nome }
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: Il ___ si tuffa in piscina.
      options: [nuotatrice, nuotatore]
      answer: nuotatore
      hint: article-first
      wrongHints: { nuotatrice: feminine-article }
      clue: "Davanti c'è «il»: si tuffa un lui o una lei?"
      clueMarks: [Il]
      explanation: 'Dopo «il» serve il maschile: la nuotatrice, il nuotatore.'
      signs: { Il: articolo, nuotatore: nome }
    - id: 310
      type: choice
      instruction: choose-word
      picture: chicken
      prompt: Qual è il maschile di «gallina»?
      say: Qual è il maschile di «gallina»?
      look: [gallina]
      options: [galline, pulcino, gallo]
      answer: gallo
      hint: pair
      wrongHints: { galline: many, pulcino: other-meaning }
      clue: "Lei è la gallina. Lui canta all'alba: come si chiama?"
      clueMarks: [<gall>ina]
      explanation: 'Lei è la gallina, lui è il gallo: in questa coppia cambia solo la fine del nome.'
      signs: { gallina: nome, gallo: nome }
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Qual è il femminile di «uomo»?
      look: [uomo]
      options: [donna, bambina, uomini]
      answer: donna
      hint: pair
      wrongHints: { uomini: many, bambina: other-meaning }
      clue: Il bambino diventa un uomo. La bambina diventa una…?
      explanation: "Lui è l'uomo, lei è la donna: in questa coppia cambia tutto il nome."
      signs: { uomo: nome, donna: nome }
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Una ___ segna un gol.
      options: [calciatore, calciatrice]
      answer: calciatrice
      hint: article-first
      wrongHints: { calciatore: masculine-article }
      clue: "Davanti c'è «una»: chi fa gol è un lui o una lei?"
      clueMarks: [Una]
      explanation: 'Dopo «una» serve il femminile: un calciatore, una calciatrice.'
      signs: { Una: articolo, calciatrice: nome }
