title: Maschile e femminile
order: 2
picture: crown
rule: I nomi sono maschili o femminili. Di solito i maschili finiscono con O e i femminili con A. Se il nome finisce con E, guarda l'articolo.
example: 'Maschili: il gatto, il fiore. Femminili: la gatta, la nave.'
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
  other-meaning: Questo nome parla di qualcun altro. Cerca quello che forma la coppia.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      picture: crescent-moon
      prompt: '«Luna» è maschile o femminile?'
      say: '«Luna» è maschile o femminile?'
      options: [maschile, femminile]
      answer: femminile
      hint: ending
      wrongHints: { maschile: masculine-ending }
      explanation: '«Luna» finisce con A ed è femminile: la luna.'
    - id: 102
      type: choice
      instruction: choose-answer
      picture: locomotive
      prompt: '«Treno» è maschile o femminile?'
      say: '«Treno» è maschile o femminile?'
      options: [maschile, femminile]
      answer: maschile
      hint: ending
      wrongHints: { femminile: feminine-ending }
      explanation: '«Treno» finisce con O ed è maschile: il treno.'
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [fungo, pera, gelato, torta]
      pictures: { fungo: mushroom, gelato: soft-ice-cream, pera: pear, torta: birthday-cake }
      answer: [fungo, gelato]
      hint: ending
      wrongHints:
        { fungo: masculine-ending, gelato: masculine-ending, pera: feminine-ending, torta: feminine-ending }
      explanation: Il fungo e il gelato sono maschili. La pera e la torta sono femminili.
    - id: 104
      type: choice
      instruction: tap-feminine
      prompt: Ecco tre oggetti.
      options: [matita, libro, quaderno]
      pictures: { matita: pencil, libro: closed-book, quaderno: notebook }
      answer: matita
      hint: ending
      wrongHints: { libro: masculine-ending, quaderno: masculine-ending }
      explanation: '«Matita» finisce con A ed è femminile: la matita.'
    - id: 105
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [rana, lumaca, topo, giraffa]
      pictures: { topo: mouse, rana: frog, giraffa: giraffe, lumaca: snail }
      answer: [topo]
      hint: ending
      wrongHints:
        { topo: masculine-ending, rana: feminine-ending, giraffa: feminine-ending, lumaca: feminine-ending }
      explanation: Il topo è maschile. La rana, la giraffa e la lumaca sono femminili.
    - id: 106
      type: choice
      instruction: tap-masculine
      prompt: Ecco tre verdure.
      options: [carota, pomodoro, cipolla]
      pictures: { pomodoro: tomato, carota: carrot, cipolla: onion }
      answer: pomodoro
      hint: ending
      wrongHints: { carota: feminine-ending, cipolla: feminine-ending }
      explanation: '«Pomodoro» finisce con O ed è maschile: il pomodoro.'
    - id: 107
      type: trueFalse
      instruction: true-false
      picture: butterfly
      prompt: '«Farfalla» è un nome femminile.'
      say: '«Farfalla» è un nome femminile.'
      answer: Vero
      hint: ending
      explanation: '«Farfalla» finisce con A ed è femminile: la farfalla.'
    - id: 108
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [divano, letto, specchio, sedia]
      pictures: { letto: bed, specchio: mirror, divano: couch-and-lamp, sedia: chair }
      answer: [letto, specchio, divano]
      hint: ending
      wrongHints:
        {
          letto: masculine-ending,
          specchio: masculine-ending,
          divano: masculine-ending,
          sedia: feminine-ending,
        }
      explanation: Il letto, lo specchio e il divano sono maschili. La sedia è femminile.
    - id: 109
      type: choice
      instruction: tap-feminine
      prompt: 'Fa freddo: vestiamoci!'
      options: [cappotto, sciarpa, guanto]
      answer: sciarpa
      hint: ending
      wrongHints: { cappotto: masculine-ending, guanto: masculine-ending }
      explanation: '«Sciarpa» finisce con A ed è femminile: la sciarpa.'
    - id: 110
      type: trueFalse
      instruction: true-false
      picture: castle
      prompt: '«Castello» è un nome femminile.'
      say: '«Castello» è un nome femminile.'
      answer: Falso
      hint: ending
      explanation: '«Castello» finisce con O ed è maschile: il castello.'
    - id: 111
      type: choice
      instruction: tap-masculine
      prompt: Facciamo un po' di musica.
      options: [tamburo, chitarra, tromba]
      pictures: { tamburo: drum, chitarra: guitar, tromba: trumpet }
      answer: tamburo
      hint: ending
      wrongHints: { chitarra: feminine-ending, tromba: feminine-ending }
      explanation: '«Tamburo» finisce con O ed è maschile: il tamburo.'
    - id: 112
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [fuoco, razzo, stella, nuvola]
      pictures: { razzo: rocket, fuoco: fire, stella: star, nuvola: cloud }
      answer: [razzo, fuoco]
      hint: ending
      wrongHints:
        { razzo: masculine-ending, fuoco: masculine-ending, stella: feminine-ending, nuvola: feminine-ending }
      explanation: Il razzo e il fuoco sono maschili. La stella e la nuvola sono femminili.
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      picture: tulip
      prompt: "Il fiore profuma.\nChe nome è «fiore»?"
      say: Il fiore profuma. Che nome è «fiore»?
      options: [maschile, femminile]
      answer: maschile
      hint: article
      wrongHints: { femminile: feminine-article }
      explanation: "Si dice «il fiore»: l'articolo «il» indica che è maschile."
    - id: 202
      type: choice
      instruction: choose-answer
      picture: passenger-ship
      prompt: "La nave parte.\nChe nome è «nave»?"
      say: La nave parte. Che nome è «nave»?
      options: [maschile, femminile]
      answer: femminile
      hint: article
      wrongHints: { maschile: masculine-article }
      explanation: "Si dice «la nave»: l'articolo «la» indica che è femminile."
    - id: 203
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [la carne, il latte, la noce, il pane]
      answer: [il pane, il latte]
      hint: article
      wrongHints:
        {
          il pane: masculine-article,
          il latte: masculine-article,
          la noce: feminine-article,
          la carne: feminine-article,
        }
      explanation: 'Pane e latte hanno «il»: sono maschili. Noce e carne hanno «la»: sono femminili.'
    - id: 204
      type: choice
      instruction: tap-feminine
      prompt: Quanti animali!
      options: [il leone, la volpe, il serpente]
      pictures: { la volpe: fox, il leone: lion, il serpente: snake }
      answer: la volpe
      hint: article
      wrongHints: { il leone: masculine-article, il serpente: masculine-article }
      explanation: "«Volpe» ha l'articolo «la»: è un nome femminile."
    - id: 205
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [la notte, il sole, la luce, la neve]
      answer: [il sole]
      hint: article
      wrongHints:
        {
          il sole: masculine-article,
          la neve: feminine-article,
          la notte: feminine-article,
          la luce: feminine-article,
        }
      explanation: 'Sole ha «il»: è maschile. Neve, notte e luce hanno «la»: sono femminili.'
    - id: 206
      type: choice
      instruction: tap-masculine
      prompt: Ecco tre cose di casa.
      options: [un bicchiere, una cornice, una chiave]
      answer: un bicchiere
      hint: article
      wrongHints: { una chiave: feminine-article, una cornice: feminine-article }
      explanation: "«Bicchiere» ha l'articolo «un»: è un nome maschile."
    - id: 207
      type: trueFalse
      instruction: true-false
      picture: tiger
      prompt: "La tigre corre.\n«Tigre» è un nome maschile."
      say: La tigre corre. «Tigre» è un nome maschile.
      answer: Falso
      hint: article
      explanation: "Si dice «la tigre»: l'articolo «la» indica che è femminile."
    - id: 208
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [un fiume, un ponte, un monte, una torre]
      answer: [un ponte, un fiume, un monte]
      hint: article
      wrongHints:
        {
          un ponte: masculine-article,
          un fiume: masculine-article,
          un monte: masculine-article,
          una torre: feminine-article,
        }
      explanation: 'Ponte, fiume e monte hanno «un»: sono maschili. Torre ha «una»: è femminile.'
    - id: 209
      type: choice
      instruction: tap-feminine
      prompt: Ecco tre nomi.
      options: [il cortile, la classe, lo scaffale]
      answer: la classe
      hint: article
      wrongHints: { il cortile: masculine-article, lo scaffale: masculine-article }
      explanation: "«Classe» ha l'articolo «la»: è un nome femminile."
    - id: 210
      type: trueFalse
      instruction: true-false
      picture: fish
      prompt: "Il pesce nuota.\n«Pesce» è un nome maschile."
      say: Il pesce nuota. «Pesce» è un nome maschile.
      answer: Vero
      hint: article
      explanation: "Si dice «il pesce»: l'articolo «il» indica che è maschile."
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: "Arriva una cantante.\nQui che nome è «cantante»?"
      options: [femminile, maschile]
      answer: femminile
      hint: article
      wrongHints: { maschile: masculine-article }
      explanation: "Qui c'è l'articolo «una»: «una cantante» è femminile."
    - id: 212
      type: sort
      instruction: sort-cards
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [il dente, la fronte, la voce, il piede]
      answer: [il dente, il piede]
      hint: article
      wrongHints:
        {
          il dente: masculine-article,
          il piede: masculine-article,
          la voce: feminine-article,
          la fronte: feminine-article,
        }
      explanation: 'Dente e piede hanno «il»: sono maschili. Voce e fronte hanno «la»: sono femminili.'
  3:
    - id: 301
      type: choice
      instruction: choose-word
      prompt: Qual è il femminile di «re»?
      options: [regina, principessa, fata]
      answer: regina
      hint: pair
      wrongHints: { principessa: other-meaning, fata: other-meaning }
      explanation: 'Il femminile di «re» è «regina»: il re e la regina.'
    - id: 302
      type: choice
      instruction: choose-word
      prompt: Qual è il femminile di «attore»?
      options: [attrice, autrice, ballerina]
      answer: attrice
      hint: pair
      wrongHints: { autrice: other-meaning, ballerina: other-meaning }
      explanation: '«Attore» cambia la fine e diventa «attrice».'
    - id: 303
      type: gapDrag
      instruction: gap-word
      prompt: La ___ dipinge un quadro.
      options: [pittore, pittrice]
      answer: pittrice
      hint: article
      wrongHints: { pittore: masculine-article }
      explanation: 'Dopo «la» serve il femminile: il pittore, la pittrice.'
    - id: 304
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [marito, padre, moglie, madre]
      answer: [padre, marito]
      hint: pair
      explanation: Il padre e il marito sono maschili. La madre e la moglie sono femminili.
    - id: 305
      type: choice
      instruction: choose-word
      prompt: Qual è il maschile di «sorella»?
      options: [fratello, cugino, figlio]
      answer: fratello
      hint: pair
      wrongHints: { cugino: other-meaning, figlio: other-meaning }
      explanation: 'Il maschile di «sorella» è «fratello»: cambia tutto il nome.'
    - id: 306
      type: gapDrag
      instruction: gap-word
      prompt: La ___ visita il neonato.
      options: [dottore, dottoressa]
      answer: dottoressa
      hint: article
      wrongHints: { dottore: masculine-article }
      explanation: 'Dopo «la» serve il femminile: il dottore, la dottoressa.'
    - id: 307
      type: choice
      instruction: choose-word
      picture: lion
      prompt: Qual è il femminile di «leone»?
      say: Qual è il femminile di «leone»?
      options: [tigre, leonessa, pantera]
      answer: leonessa
      hint: pair
      wrongHints: { tigre: other-meaning, pantera: other-meaning }
      explanation: '«Leone» cambia la fine e diventa «leonessa».'
    - id: 308
      type: sort
      instruction: sort-words
      prompt: Maschile o femminile?
      groups: [Maschile, Femminile]
      options: [campionessa, principe, studentessa, scrittrice]
      answer: [principe]
      hint: pair
      explanation: Il principe è maschile. La scrittrice, la studentessa e la campionessa sono femminili.
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: Il ___ si tuffa in piscina.
      options: [nuotatrice, nuotatore]
      answer: nuotatore
      hint: article
      wrongHints: { nuotatrice: feminine-article }
      explanation: 'Dopo «il» serve il maschile: la nuotatrice, il nuotatore.'
    - id: 310
      type: choice
      instruction: choose-word
      picture: chicken
      prompt: Qual è il maschile di «gallina»?
      say: Qual è il maschile di «gallina»?
      options: [tacchino, pulcino, gallo]
      answer: gallo
      hint: pair
      wrongHints: { pulcino: other-meaning, tacchino: other-meaning }
      explanation: 'Il maschile di «gallina» è «gallo»: la gallina e il gallo.'
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Qual è il femminile di «uomo»?
      options: [donna, bambina, nonna]
      answer: donna
      hint: pair
      wrongHints: { nonna: other-meaning, bambina: other-meaning }
      explanation: 'Il femminile di «uomo» è «donna»: cambia tutto il nome.'
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Una ___ segna un gol.
      options: [calciatore, calciatrice]
      answer: calciatrice
      hint: article
      wrongHints: { calciatore: masculine-article }
      explanation: 'Dopo «una» serve il femminile: un calciatore, una calciatrice.'
