title: Le doppie
order: 8
picture: cherries
restsOn: [g1-syllables, g1-consonants]
rule: La doppia è fatta di due consonanti uguali, una accanto all'altra. Il suo suono è più lungo e più forte. Con la doppia una parola può cambiare significato.
instructions:
  tap-double: Tocca la parola con la doppia.
  gap-single-double: 'Completa la parola: una lettera o due?'
hints:
  look-for-pair: Guarda le lettere una alla volta. Cerca due consonanti uguali e vicine.
  no-pair: In questa parola non ci sono due consonanti uguali una accanto all'altra.
  apart: Qui ci sono consonanti uguali, ma sono lontane. Nella doppia stanno vicine.
  say-slowly: Di' la parola lentamente. Il suono nello spazio è corto o lungo?
  single-sound: Una consonante sola ha un suono corto, come la N di «luna». Qui è corto?
  double-sound: La doppia ha un suono lungo, come le due N di «panna». Qui è lungo?
  split-double: 'Batti le mani a ogni sillaba. La doppia si divide: una lettera prima, una dopo.'
  meaning: La doppia cambia il significato. Leggi la frase con una parola, poi con l'altra.
  by-syllables: "Di' la parola a sillabe. La stessa consonante prima e dopo la pausa è una doppia."
  two-sounds: "Di' la parola lentamente. Il suono nel primo spazio è corto o lungo? E nel secondo?"
  check-single: 'Ripeti la parola. Dove hai messo una lettera sola, il suono è davvero corto?'
  check-double: 'Ripeti la parola. Dove hai messo la doppia, il suono è davvero lungo?'
  syllable-end: "Di' la parola a sillabe. Come finisce ognuna: con una vocale o con una consonante?"
  other-word: "Hai scelto una parola con un altro significato. Di' a sillabe quella che serve."
  each-gap: 'La doppia cambia il significato. Prova le parole nel primo spazio, poi nel secondo.'
lessons:
  1:
    schema:
      - picture: cherries
        term: Con doppia
        test: Due consonanti uguali si toccano?
        example: te<tt>o
      - picture: red-apple
        term: Senza doppia
        test: Le consonanti sono diverse, oppure lontane?
        example: <t>u<t>a
      - picture: clapping-hands
        term: Nelle sillabe
        test: 'La doppia si divide: una lettera prima, una dopo.'
        example: te<t>-<t>o
    steps:
      - lapis: 'Cerco la doppia: due consonanti uguali che si toccano.'
        show: "dado\ntazza"
      - lapis: In «dado» le due D sono lontane. Non è una doppia.
        show: "<d>a<d>o\ntazza"
        silent: yes
      - lapis: In «tazza» le due Z si toccano. Ecco la doppia!
        show: "dado\nta<zz>a"
        aloud: Taz-za.
    practice:
      lapis: 'Ora tu. In «mamma» due M si toccano: tocca «mamma».'
      type: tapWord
      prompt: La mamma ride.
      options: [La, mamma, ride]
      answer: mamma
      explanation: 'In «mamma» ci sono due M vicine: è una doppia.'
  2:
    schema:
      - picture: rabbit
        term: Suono corto
        test: La voce passa subito? Scrivi una lettera.
        example: lu<n>a
      - picture: snail
        term: Suono lungo
        test: La voce resta sul suono? Scrivi due lettere.
        example: pa<nn>a
      - picture: clapping-hands
        term: Batti le sillabe
        test: Senti il suono prima e dopo la pausa? È doppio.
        example: lu-<n>a, pa<n>-<n>a
    steps:
      - lapis: Una L o due? Ascolto la parola.
        show: ste___a
        picture: star
        aloud: Stella.
      - lapis: La dico a sillabe. Sento la L prima e dopo la pausa.
        show: ste<l>-<l>a
        picture: star
        aloud: Stel-la.
      - lapis: 'Il suono è lungo: scrivo due L.'
        show: ste<ll>a
        picture: star
    practice:
      lapis: 'Ora tu. In «rana» il suono N è corto: tocca la N da sola.'
      type: gapDrag
      prompt: ra___a
      options: [nn, n]
      answer: n
      explanation: 'In «rana» il suono N è corto: si scrive con una sola N.'
      silentOptions: yes
      picture: frog
      say: Rana.
  3:
    schema:
      - picture: thinking-face
        term: Il significato
        test: Di che cosa parla la frase? Di' la parola a sillabe.
        example: Lego un <fiocco>.
      - picture: rabbit
        term: Suono corto
        test: La voce passa subito? Scegli la parola senza doppia.
        example: Sento l'e<c>o.
      - picture: snail
        term: Suono lungo
        test: La voce resta sul suono? Scegli la parola con la doppia.
        example: E<cc>o il treno!
    steps:
      - lapis: «Papa» o «pappa»? La doppia cambia il significato.
        show: Il bebè mangia la ___.
        picture: baby
      - lapis: Penso al cibo del bebè e lo dico a sillabe.
        show: "Il bebè mangia la\npa<p>-<p>a."
        picture: baby
        aloud: Pap-pa.
      - lapis: 'Sento la P prima e dopo la pausa: serve la doppia.'
        show: "Il bebè mangia la\npa<pp>a."
        picture: baby
        aloud: Il bebè mangia la pappa.
    practice:
      lapis: 'Ora tu. Serve per volare e ha il suono corto: tocca «ala».'
      type: gapDrag
      prompt: Il gufo apre la sua ___.
      options: [alla, ala]
      answer: ala
      explanation: "L'ala serve per volare. Il suono è corto: ha una sola L."
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [gatto, topo, rana, mucca]
      pictures: { gatto: cat, mucca: cow, topo: mouse, rana: frog }
      answer: [gatto, mucca]
      hint: look-for-pair
      wrongHints: { topo: no-pair, rana: no-pair }
      clue: In «topo» le consonanti sono diverse. E nelle altre parole?
      clueSay: Gat-to. To-po. Dove si toccano due lettere uguali?
      clueMarks: [gatto, topo]
      explanation: '«Gatto» ha due T e «mucca» ha due C. «Topo» e «rana» non hanno doppie.'
    - id: 102
      type: choice
      instruction: tap-double
      prompt: Siamo a tavola.
      options: [pizza, pane, mela]
      pictures: { pizza: pizza, pane: bread, mela: red-apple }
      answer: pizza
      hint: look-for-pair
      wrongHints: { pane: no-pair, mela: no-pair }
      clue: In «pane» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Pa-ne. Piz-za. Dove si toccano due lettere uguali?
      clueMarks: [pane, pizza]
      explanation: 'In «pizza» ci sono due Z vicine: è una doppia.'
    - id: 103
      type: trueFalse
      instruction: true-false
      picture: star
      prompt: In «stella» c'è una doppia.
      say: In «stella» c'è una doppia.
      look: [stella]
      answer: Vero
      hint: look-for-pair
      clue: In «stella» guarda le lettere dopo la E. Sono uguali?
      clueSay: Stel-la. Guarda le lettere dopo la E. Sono uguali?
      clueMarks: [ste<ll>a]
      explanation: 'In «stella» ci sono due L vicine: è una doppia.'
    - id: 104
      type: tapWord
      instruction: tap-double
      picture: rooster
      prompt: Il gallo canta.
      say: Il gallo canta.
      options: [Il, gallo, canta]
      answer: gallo
      hint: look-for-pair
      wrongHints: { canta: no-pair }
      clue: In «canta» le consonanti sono diverse. E nelle altre parole?
      clueSay: Gal-lo. Can-ta. Dove si toccano due lettere uguali?
      clueMarks: [gallo, canta]
      explanation: 'In «gallo» ci sono due L vicine: è una doppia.'
    - id: 105
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [porta, chiave, letto, sedia]
      pictures: { letto: bed, sedia: chair, porta: door, chiave: key }
      answer: [letto]
      hint: look-for-pair
      wrongHints: { sedia: no-pair, porta: no-pair, chiave: no-pair }
      clue: In «porta» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Por-ta. Let-to. Dove si toccano due lettere uguali?
      clueMarks: [porta, letto]
      explanation: '«Letto» ha due T vicine. «Sedia», «porta» e «chiave» non hanno doppie.'
    - id: 106
      type: choice
      instruction: tap-double
      prompt: Andiamo al mercato.
      options: [carota, cipolla, patata]
      pictures: { cipolla: onion, patata: potato, carota: carrot }
      answer: cipolla
      hint: look-for-pair
      wrongHints: { patata: apart, carota: no-pair }
      clue: In «patata» le due T sono lontane. E nelle altre parole?
      clueSay: Pa-ta-ta. Ci-pol-la. Dove si toccano due lettere uguali?
      clueMarks: [patata, cipolla]
      explanation: 'In «cipolla» ci sono due L vicine: è una doppia.'
    - id: 107
      type: trueFalse
      instruction: true-false
      picture: banana
      prompt: In «banana» c'è una doppia.
      say: In «banana» c'è una doppia.
      look: [banana]
      answer: Falso
      hint: look-for-pair
      clue: In «banana» ci sono due N. Si toccano?
      clueSay: Ba-na-na. Ci sono due N. Si toccano?
      clueMarks: [ba<n>a<n>a]
      explanation: "In «banana» le due N sono lontane: non c'è una doppia."
    - id: 108
      type: tapWord
      instruction: tap-double
      prompt: La nonna guida piano.
      options: [La, nonna, guida, piano]
      answer: nonna
      hint: look-for-pair
      wrongHints: { guida: no-pair, piano: no-pair }
      clue: In «piano» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Non-na. Pia-no. Dove si toccano due lettere uguali?
      clueMarks: [nonna, piano]
      explanation: 'In «nonna» ci sono due N vicine: è una doppia.'
    - id: 109
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [occhio, fiocco, luna, razzo]
      pictures: { razzo: rocket, occhio: eye, fiocco: ribbon, luna: crescent-moon }
      answer: [razzo, occhio, fiocco]
      hint: look-for-pair
      wrongHints: { luna: no-pair }
      clue: In «luna» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Lu-na. Raz-zo. Dove si toccano due lettere uguali?
      clueMarks: [luna, razzo]
      explanation: '«Razzo» ha due Z, «occhio» e «fiocco» hanno due C. «Luna» non ha doppie.'
    - id: 110
      type: choice
      instruction: tap-double
      prompt: Quanti animali!
      options: [giraffa, tartaruga, leone]
      pictures: { giraffa: giraffe, tartaruga: turtle, leone: lion }
      answer: giraffa
      hint: look-for-pair
      wrongHints: { tartaruga: apart, leone: no-pair }
      clue: «Tartaruga» ha due T lontane. Ora guarda «giraffa» e «leone».
      clueSay: 'Tar-ta-ru-ga ha due T lontane. Ora guarda: gi-raf-fa, le-o-ne.'
      clueMarks: [giraffa, leone]
      explanation: 'In «giraffa» ci sono due F vicine: è una doppia.'
    - id: 111
      type: tapWord
      instruction: tap-double
      picture: bone
      prompt: Il cane trova un osso.
      say: Il cane trova un osso.
      options: [Il, cane, trova, un, osso]
      answer: osso
      hint: look-for-pair
      wrongHints: { cane: no-pair, trova: no-pair }
      clue: In «cane» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Ca-ne. Os-so. Dove si toccano due lettere uguali?
      clueMarks: [cane, osso]
      explanation: 'In «osso» ci sono due S vicine: è una doppia.'
    - id: 112
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [neve, nebbia, vento, pioggia]
      answer: [pioggia, nebbia]
      hint: look-for-pair
      wrongHints: { vento: no-pair, neve: no-pair }
      clue: In «neve» le consonanti sono diverse. E nelle altre parole?
      clueSay: Ne-ve. Neb-bia. Dove si toccano due lettere uguali?
      clueMarks: [neve, nebbia]
      explanation: '«Pioggia» ha due G e «nebbia» ha due B. «Vento» e «neve» non hanno doppie.'
    - id: 113
      type: tapWord
      instruction: tap-double
      picture: zebra
      prompt: La zebra mangia una foglia secca.
      say: La zebra mangia una foglia secca.
      options: [La, zebra, mangia, una, foglia, secca]
      answer: secca
      hint: look-for-pair
      wrongHints: { foglia: no-pair, zebra: no-pair }
      clue: In «foglia» le consonanti sono diverse. E nelle altre parole?
      clueSay: Fo-glia. Sec-ca. Dove si toccano due lettere uguali?
      clueMarks: [foglia, secca]
      explanation: 'In «secca» ci sono due C vicine: è una doppia.'
    - id: 114
      type: tapWord
      instruction: tap-double
      picture: snowman
      prompt: Il pupazzo ha una carota.
      say: Il pupazzo ha una carota.
      options: [Il, pupazzo, ha, una, carota]
      answer: pupazzo
      hint: look-for-pair
      wrongHints: { carota: no-pair }
      clue: In «carota» le consonanti sono diverse. E nelle altre parole?
      clueSay: Pu-paz-zo. Ca-ro-ta. Dove si toccano due lettere uguali?
      clueMarks: [pupazzo, carota]
      explanation: 'In «pupazzo» ci sono due Z vicine: è una doppia.'
    - id: 115
      type: tapWord
      instruction: tap-double
      picture: chicken
      prompt: La gallina cova le uova.
      say: La gallina cova le uova.
      options: [La, gallina, cova, le, uova]
      answer: gallina
      hint: look-for-pair
      wrongHints: { cova: no-pair, uova: no-pair }
      clue: In «cova» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Gal-li-na. Co-va. Dove si toccano due lettere uguali?
      clueMarks: [gallina, cova]
      explanation: 'In «gallina» ci sono due L vicine: è una doppia.'
    - id: 116
      type: tapWord
      instruction: tap-double
      picture: trumpet
      prompt: Tito suona la tromba gialla.
      say: Tito suona la tromba gialla.
      options: [Tito, suona, la, tromba, gialla]
      answer: gialla
      hint: look-for-pair
      wrongHints: { Tito: apart, tromba: no-pair }
      clue: In «Tito» le due T sono lontane. E nelle altre parole?
      clueSay: Ti-to. Gial-la. Dove si toccano due lettere uguali?
      clueMarks: [Tito, gialla]
      explanation: 'In «gialla» ci sono due L vicine: è una doppia.'
    - id: 117
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [torta, burro, latte, pepe]
      answer: [burro, latte]
      hint: look-for-pair
      wrongHints: { torta: apart, pepe: apart }
      clue: In «torta» le due T sono lontane. E in «latte»?
      clueSay: Tor-ta. Lat-te. Dove si toccano due lettere uguali?
      clueMarks: [torta, latte]
      explanation: «Burro» ha due R vicine, «latte» due T. In «torta» e «pepe» non ci sono doppie.
    - id: 118
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [riccio, lupo, delfino, pecora]
      pictures: { riccio: hedgehog, lupo: wolf, delfino: dolphin, pecora: ewe }
      answer: [riccio]
      hint: look-for-pair
      wrongHints: { lupo: no-pair, delfino: no-pair, pecora: no-pair }
      clue: In «delfino» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Ric-cio. Del-fi-no. Dove si toccano due lettere uguali?
      clueMarks: [riccio, delfino]
      explanation: «Riccio» ha due C vicine. «Lupo», «delfino» e «pecora» non hanno doppie.
    - id: 119
      type: sort
      instruction: sort-words
      prompt: C'è la doppia?
      groups: [Con doppia, Senza doppia]
      options: [gonna, sciarpa, anello, giacca]
      answer: [gonna, anello, giacca]
      hint: look-for-pair
      wrongHints: { sciarpa: no-pair }
      clue: In «sciarpa» le consonanti sono diverse. E nelle altre parole?
      clueSay: Sciar-pa. Gon-na. Dove si toccano due lettere uguali?
      clueMarks: [sciarpa, gonna]
      explanation: «Gonna» ha due N, «anello» due L, «giacca» due C. «Sciarpa» non ha doppie.
    - id: 120
      type: choice
      instruction: tap-double
      prompt: È ora di fare merenda.
      options: [pesca, cocco, ananas]
      pictures: { pesca: peach, cocco: coconut, ananas: pineapple }
      answer: cocco
      hint: look-for-pair
      wrongHints: { pesca: no-pair, ananas: apart }
      clue: In «ananas» le due N sono lontane. E nelle altre parole?
      clueSay: A-na-nas. Coc-co. Dove si toccano due lettere uguali?
      clueMarks: [ananas, cocco]
      explanation: 'In «cocco» ci sono due C vicine: è una doppia.'
    - id: 121
      type: choice
      instruction: tap-double
      prompt: Siamo pronti a partire.
      options: [treno, nave, trattore]
      pictures: { treno: locomotive, nave: ship, trattore: tractor }
      answer: trattore
      hint: look-for-pair
      wrongHints: { treno: no-pair, nave: no-pair }
      clue: In «treno» non ci sono lettere uguali. E nelle altre parole?
      clueSay: Tre-no. Trat-to-re. Dove si toccano due lettere uguali?
      clueMarks: [treno, trattore]
      explanation: 'In «trattore» ci sono due T vicine: è una doppia.'
    - id: 122
      type: syllable
      instruction: order-syllables
      picture: bird
      prompt: uccello
      say: Uccello.
      options: [lo, uc, cel]
      answer: [uc, cel, lo]
      hint: split-double
      clue: Una sillaba finisce con C. Quale comincia con l'altra C?
      clueSay: Uc-cel-lo. Una sillaba finisce con C. Quale comincia con l'altra C?
      explanation: '«Uccello» ha due C e due L: uc-cel-lo.'
    - id: 123
      type: syllable
      instruction: order-syllables
      picture: fork-and-knife
      prompt: forchetta
      say: Forchetta.
      options: [ta, for, chet]
      answer: [for, chet, ta]
      hint: split-double
      clue: Una sillaba finisce con T. Quale comincia con l'altra T?
      clueSay: For-chet-ta. Una sillaba finisce con T. Quale comincia con l'altra T?
      explanation: '«Forchetta» ha due T vicine: for-chet-ta.'
    - id: 124
      type: syllable
      instruction: order-syllables
      picture: umbrella
      prompt: ombrello
      say: Ombrello.
      options: [brel, lo, om]
      answer: [om, brel, lo]
      hint: split-double
      clue: Una sillaba finisce con L. Quale comincia con l'altra L?
      clueSay: Om-brel-lo. Una sillaba finisce con L. Quale comincia con l'altra L?
      explanation: '«Ombrello» ha due L vicine: om-brel-lo.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-single-double
      picture: cookie
      prompt: bisco___o
      say: Biscotto.
      options: [t, tt]
      answer: tt
      silentOptions: yes
      hint: say-slowly
      wrongHints: { t: single-sound }
      clue: La T suona come in «dito» o come in «tetto»?
      clueSay: Bi-scot-to. Suona come dito o come tetto?
      clueMarks: [bisco___o]
      explanation: 'In «biscotto» il suono T è lungo: si scrive con due T.'
    - id: 202
      type: gapDrag
      instruction: gap-single-double
      picture: butterfly
      prompt: farfa___a
      say: Farfalla.
      options: [ll, l]
      answer: ll
      silentOptions: yes
      hint: say-slowly
      wrongHints: { l: single-sound }
      clue: La L suona come in «ala» o come in «palla»?
      clueSay: Far-fal-la. Suona come ala o come palla?
      clueMarks: [farfa___a]
      explanation: 'In «farfalla» il suono L è lungo: si scrive con due L.'
    - id: 203
      type: gapDrag
      instruction: gap-single-double
      picture: lemon
      prompt: li___one
      say: Limone.
      options: [mm, m]
      answer: m
      silentOptions: yes
      hint: say-slowly
      wrongHints: { mm: double-sound }
      clue: La M suona come in «ramo» o come in «mamma»?
      clueSay: Li-mo-ne. Suona come ramo o come mamma?
      clueMarks: [li___one]
      explanation: 'In «limone» il suono M è corto: si scrive con una sola M.'
    - id: 204
      type: syllable
      instruction: order-syllables
      picture: horse
      say: Cavallo.
      options: [val, ca, lo, va]
      answer: [ca, val, lo]
      hint: by-syllables
      wrongHints: { va: syllable-end }
      clue: La L suona come in «palo» o come in «gallo»?
      clueSay: Ca-val-lo. Suona come palo o come gallo?
      explanation: 'In «cavallo» il suono L è lungo: ca-val-lo.'
    - id: 205
      type: gapDrag
      instruction: gap-single-double
      picture: guitar
      prompt: chita___a
      say: Chitarra.
      options: [r, rr]
      answer: rr
      silentOptions: yes
      hint: say-slowly
      wrongHints: { r: single-sound }
      clue: La R suona come in «pera» o come in «terra»?
      clueSay: Chi-tar-ra. Suona come pera o come terra?
      clueMarks: [chita___a]
      explanation: 'In «chitarra» il suono R è lungo: si scrive con due R.'
    - id: 206
      type: gapDrag
      instruction: gap-single-double
      picture: pencil
      prompt: ma___ita
      say: Matita.
      options: [t, tt]
      answer: t
      silentOptions: yes
      hint: say-slowly
      wrongHints: { tt: double-sound }
      clue: La T suona come in «rete» o come in «latte»?
      clueSay: Ma-ti-ta. Suona come rete o come latte?
      clueMarks: [ma___ita]
      explanation: 'In «matita» il suono T è corto: non serve la doppia.'
    - id: 207
      type: syllable
      instruction: order-syllables
      picture: glasses
      say: Occhiali.
      options: [li, o, oc, chia]
      answer: [oc, chia, li]
      hint: by-syllables
      wrongHints: { o: syllable-end }
      clue: La C suona come in «oche» o come in «mucche»?
      clueSay: Oc-chia-li. Suona come oche o come mucche?
      explanation: 'In «occhiali» il suono C è lungo: oc-chia-li.'
    - id: 208
      type: gapDrag
      instruction: gap-single-double
      picture: monkey
      prompt: sci___ia
      say: Scimmia.
      options: [mm, m]
      answer: mm
      silentOptions: yes
      hint: say-slowly
      wrongHints: { m: single-sound }
      clue: La M suona come in «lima» o come in «gomma»?
      clueSay: Scim-mia. Suona come lima o come gomma?
      clueMarks: [sci___ia]
      explanation: 'In «scimmia» il suono M è lungo: si scrive con due M.'
    - id: 209
      type: gapDrag
      instruction: gap-single-double
      picture: cloud
      prompt: nuvo___a
      say: Nuvola.
      options: [l, ll]
      answer: l
      silentOptions: yes
      hint: say-slowly
      wrongHints: { ll: double-sound }
      clue: La L suona come in «vela» o come in «stella»?
      clueSay: Nu-vo-la. Suona come vela o come stella?
      clueMarks: [nuvo___a]
      explanation: 'In «nuvola» il suono L è corto: si scrive con una sola L.'
    - id: 210
      type: syllable
      instruction: order-syllables
      picture: hammer
      say: Martello.
      options: [tel, mar, lo, te]
      answer: [mar, tel, lo]
      hint: by-syllables
      wrongHints: { te: syllable-end }
      clue: La L suona come in «velo» o come in «bello»?
      clueSay: Mar-tel-lo. Suona come velo o come bello?
      explanation: 'In «martello» il suono L è lungo: mar-tel-lo.'
    - id: 211
      type: gapDrag
      instruction: gap-single-double
      picture: honeybee
      prompt: a___e
      say: Ape.
      options: [pp, p]
      answer: p
      silentOptions: yes
      hint: say-slowly
      wrongHints: { pp: double-sound }
      clue: 'La P suona come in «lupo» o come in «tappo»?'
      clueSay: A-pe. Suona come lupo o come tappo?
      clueMarks: [a___e]
      explanation: 'In «ape» il suono P è corto: si scrive con una sola P.'
    - id: 212
      type: gapDrag
      instruction: gap-single-double
      picture: ear-of-corn
      prompt: pa___occhia
      say: Pannocchia.
      options: [nn, n]
      answer: nn
      silentOptions: yes
      hint: say-slowly
      wrongHints: { n: single-sound }
      clue: La N suona come in «lana» o come in «panna»?
      clueSay: Pan-noc-chia. Suona come lana o come panna?
      clueMarks: [pa___occhia]
      explanation: 'In «pannocchia» il suono N è lungo: si scrive con due N.'
    - id: 213
      type: gapDrag
      instruction: gap-single-double
      picture: camel
      prompt: ca___e___o
      say: Cammello.
      options: [m, ll, mm, l]
      answer: [mm, ll]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { m: check-single, l: check-single }
      clue: La M suona come in «ramo» o come in «gomma»? Poi ascolta la L.
      clueSay: Cam-mel-lo. Cammello. Ogni suono che manca è corto o lungo?
      clueMarks: [ca___e___o]
      explanation: 'In «cammello» i suoni M e L sono lunghi: cam-mel-lo.'
    - id: 214
      type: gapDrag
      instruction: gap-single-double
      picture: chicken
      prompt: ga___i___a
      say: Gallina.
      options: [n, l, nn, ll]
      answer: [ll, n]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { l: check-single, nn: check-double }
      clue: La L suona come in «ala» o come in «palla»? Poi ascolta la N.
      clueSay: Gal-li-na. Gallina. Ogni suono che manca è corto o lungo?
      clueMarks: [ga___i___a]
      explanation: 'In «gallina» il suono L è lungo e il suono N è corto: gal-li-na.'
    - id: 215
      type: gapDrag
      instruction: gap-single-double
      picture: carrot
      prompt: ca___o___a
      say: Carota.
      options: [rr, t, r, tt]
      answer: [r, t]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { rr: check-double, tt: check-double }
      clue: La R suona come in «pera» o come in «terra»? Poi ascolta la T.
      clueSay: Ca-ro-ta. Carota. Ogni suono che manca è corto o lungo?
      clueMarks: [ca___o___a]
      explanation: 'In «carota» i suoni R e T sono corti: ca-ro-ta.'
    - id: 216
      type: gapDrag
      instruction: gap-single-double
      picture: giraffe
      prompt: gi___a___a
      say: Giraffa.
      options: [f, rr, ff, r]
      answer: [r, ff]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { f: check-single, rr: check-double }
      clue: La R suona come in «mare» o come in «torre»? Poi ascolta la F.
      clueSay: Gi-raf-fa. Giraffa. Ogni suono che manca è corto o lungo?
      clueMarks: [gi___a___a]
      explanation: 'In «giraffa» il suono R è corto e il suono F è lungo: gi-raf-fa.'
    - id: 217
      type: gapDrag
      instruction: gap-single-double
      picture: cooking
      prompt: pa___e___a
      say: Padella.
      options: [l, dd, ll, d]
      answer: [d, ll]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { l: check-single, dd: check-double }
      clue: La D suona come in «nido» o come in «freddo»? Poi ascolta la L.
      clueSay: Pa-del-la. Padella. Ogni suono che manca è corto o lungo?
      clueMarks: [pa___e___a]
      explanation: 'In «padella» il suono D è corto e il suono L è lungo: pa-del-la.'
    - id: 218
      type: gapDrag
      instruction: gap-single-double
      picture: onion
      prompt: ci___o___a
      say: Cipolla.
      options: [pp, l, p, ll]
      answer: [p, ll]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { pp: check-double, l: check-single }
      clue: La P suona come in «lupo» o come in «tappo»? Poi ascolta la L.
      clueSay: Ci-pol-la. Cipolla. Ogni suono che manca è corto o lungo?
      clueMarks: [ci___o___a]
      explanation: 'In «cipolla» il suono P è corto e il suono L è lungo: ci-pol-la.'
    - id: 219
      type: gapDrag
      instruction: gap-single-double
      picture: shopping-cart
      prompt: ca___e___o
      say: Carrello.
      options: [ll, r, l, rr]
      answer: [rr, ll]
      silentOptions: yes
      hint: two-sounds
      wrongHints: { r: check-single, l: check-single }
      clue: La R suona come in «faro» o come in «burro»? Poi ascolta la L.
      clueSay: Car-rel-lo. Carrello. Ogni suono che manca è corto o lungo?
      clueMarks: [ca___e___o]
      explanation: 'In «carrello» i suoni R e L sono lunghi: car-rel-lo.'
    - id: 220
      type: syllable
      instruction: order-syllables
      picture: paintbrush
      say: Pennello.
      options: [nel, pe, lo, pen]
      answer: [pen, nel, lo]
      hint: by-syllables
      wrongHints: { pe: syllable-end }
      clue: La N suona come in «pena» o come in «penna»?
      clueSay: Pen-nel-lo. Suona come pena o come penna?
      explanation: 'In «pennello» i suoni N e L sono lunghi: pen-nel-lo.'
    - id: 221
      type: syllable
      instruction: order-syllables
      picture: whale
      say: Balena.
      options: [bal, na, ba, le]
      answer: [ba, le, na]
      hint: by-syllables
      wrongHints: { bal: syllable-end }
      clue: La L suona come in «sale» o come in «valle»?
      clueSay: Ba-le-na. Suona come sale o come valle?
      explanation: 'In «balena» il suono L è corto: ba-le-na.'
    - id: 222
      type: syllable
      instruction: order-syllables
      picture: badger
      say: Tasso.
      options: [so, ta, tas]
      answer: [tas, so]
      hint: by-syllables
      wrongHints: { ta: syllable-end }
      clue: La S suona come in «naso» o come in «sasso»?
      clueSay: Tas-so. Suona come naso o come sasso?
      explanation: 'In «tasso» il suono S è lungo: tas-so.'
    - id: 223
      type: syllable
      instruction: order-syllables
      picture: snail
      say: Lumaca.
      options: [ma, lum, ca, lu]
      answer: [lu, ma, ca]
      hint: by-syllables
      wrongHints: { lum: syllable-end }
      clue: La M suona come in «fumo» o come in «fiamma»?
      clueSay: Lu-ma-ca. Suona come fumo o come fiamma?
      explanation: 'In «lumaca» il suono M è corto: lu-ma-ca.'
    - id: 224
      type: syllable
      instruction: order-syllables
      picture: badminton
      say: Racchetta.
      options: [ta, che, rac, chet]
      answer: [rac, chet, ta]
      hint: by-syllables
      wrongHints: { che: syllable-end }
      clue: La T suona come in «seta» o come in «fetta»?
      clueSay: Rac-chet-ta. Suona come seta o come fetta?
      explanation: 'In «racchetta» i suoni C e T sono lunghi: rac-chet-ta.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: old-man
      prompt: Mio ___ mi legge una fiaba.
      say: Mio nonno mi legge una fiaba.
      options: [nonno, nono]
      answer: nonno
      silentOptions: yes
      hint: meaning
      wrongHints: { nono: other-word }
      clue: È il papà di papà. In mezzo la N è corta o lunga?
      clueSay: "È il papà di papà. Di' tu la parola: in mezzo la N è corta o lunga?"
      clueMarks: [legge una fiaba]
      explanation: Il nonno è una persona e si scrive con due N vicine. Il nono viene dopo l'ottavo.
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: dog
      prompt: Il ___ abbaia.
      say: Il cane abbaia.
      options: [canne, cane]
      answer: cane
      silentOptions: yes
      hint: meaning
      wrongHints: { canne: other-word }
      clue: È un animale. La N è corta o lunga?
      clueSay: "È un animale. Di' tu la parola: la N è corta o lunga?"
      clueMarks: [abbaia]
      explanation: "«Cane», l'animale, ha una sola N. Le canne sono piante."
    - id: 303
      type: choice
      instruction: choose-word
      prompt: Di ___ brillano le stelle.
      options: [notte, note]
      answer: notte
      hint: meaning
      wrongHints: { note: other-word }
      clue: 'È il contrario di «giorno». La T è corta o lunga?'
      clueSay: "È il contrario di «giorno». Di' tu la parola: la T è corta o lunga?"
      clueMarks: [le stelle]
      explanation: Le stelle brillano di notte, con due T. Le note sono quelle della musica.
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Bevo perché ho ___.
      options: [sette, sete]
      answer: sete
      hint: meaning
      wrongHints: { sette: other-word }
      clue: È la voglia di bere. La T è corta o lunga?
      clueSay: "È la voglia di bere. Di' tu la parola: la T è corta o lunga?"
      clueMarks: [Bevo]
      explanation: Chi ha sete beve, e «sete» ha una sola T. Sette è un numero.
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: strawberry
      prompt: La fragola matura è ___.
      say: La fragola matura è rossa.
      options: [rossa, rosa]
      answer: rossa
      silentOptions: yes
      hint: meaning
      wrongHints: { rosa: other-word }
      clue: È il colore del pomodoro. Senti una S o due?
      clueSay: "È il colore del pomodoro. Di' tu la parola: senti una S o due?"
      clueMarks: [matura]
      explanation: La fragola matura è rossa, con due S. Rosa è un altro colore.
    - id: 306
      type: choice
      instruction: choose-word
      prompt: Mi pettino i ___.
      options: [cappelli, capelli]
      answer: capelli
      hint: meaning
      wrongHints: { cappelli: other-word }
      clue: Crescono sulla testa. La P è corta o lunga?
      clueSay: "Crescono sulla testa. Di' tu la parola: la P è corta o lunga?"
      clueMarks: [pettino]
      explanation: Pettino i capelli, con una sola P. I cappelli si mettono in testa.
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: 'Vado a letto: ho ___.'
      options: [sono, sonno]
      answer: sonno
      hint: meaning
      wrongHints: { sono: other-word }
      clue: È la voglia di dormire. La N è corta o lunga?
      clueSay: "È la voglia di dormire. Di' tu la parola: la N è corta o lunga?"
      clueMarks: [a letto]
      explanation: Chi ha sonno dorme, e «sonno» ha due N. «Sono» è il verbo essere.
    - id: 308
      type: gapDrag
      instruction: gap-word
      picture: house
      prompt: Stasera resto a ___.
      say: Stasera resto a casa.
      options: [cassa, casa]
      answer: casa
      silentOptions: yes
      hint: meaning
      wrongHints: { cassa: other-word }
      clue: È dove abito. La S è corta o lunga?
      clueSay: "È dove abito. Di' tu la parola: la S è corta o lunga?"
      clueMarks: [resto]
      explanation: Resto a casa, con una sola S. Alla cassa si paga.
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Il castello ha due alte ___.
      options: [tori, torri]
      answer: torri
      hint: meaning
      wrongHints: { tori: other-word }
      clue: Sono fatte di pietra. La R è corta o lunga?
      clueSay: "Sono fatte di pietra. Di' tu la parola: la R è corta o lunga?"
      clueMarks: [castello]
      explanation: Il castello ha le torri, con due R. I tori sono animali.
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: Ceniamo alle otto di ___.
      options: [sera, serra]
      answer: sera
      hint: meaning
      wrongHints: { serra: other-word }
      clue: È la fine del giorno. La R è corta o lunga?
      clueSay: "È la fine del giorno. Di' tu la parola: la R è corta o lunga?"
      clueMarks: [Ceniamo]
      explanation: Ceniamo di sera, con una sola R. Nella serra crescono le piante.
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Il cavallo tira il ___.
      options: [caro, carro]
      answer: carro
      hint: meaning
      wrongHints: { caro: other-word }
      clue: Ha le ruote. La R è corta o lunga?
      clueSay: "Ha le ruote. Di' tu la parola: la R è corta o lunga?"
      clueMarks: [tira]
      explanation: Il carro ha le ruote e si scrive con due R. «Caro» si dice a un amico.
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Scavo una buca con la ___.
      options: [palla, pala]
      answer: pala
      hint: meaning
      wrongHints: { palla: other-word }
      clue: 'È un attrezzo con il manico. La L è corta o lunga?'
      clueSay: "È un attrezzo con il manico. Di' tu la parola: la L è corta o lunga?"
      clueMarks: [Scavo]
      explanation: Scavo con la pala, che si scrive con una sola L. Con la palla si gioca.
    - id: 313
      type: gapDrag
      instruction: gap-words
      prompt: Il ___ rincorre la ___.
      options: [palla, canne, pala, cane]
      answer: [cane, palla]
      hint: each-gap
      wrongHints: { canne: other-word, pala: other-word }
      clue: Un animale insegue un giocattolo. La N è corta o lunga? E la L?
      clueMarks: [rincorre]
      explanation: '«Cane» ha il suono corto: una N. «Palla» ha il suono lungo: due L.'
    - id: 314
      type: gapDrag
      instruction: gap-words
      prompt: Di ___ ho tanto ___.
      options: [sono, notte, sonno, note]
      answer: [notte, sonno]
      hint: each-gap
      wrongHints: { sono: other-word, note: other-word }
      clue: La prima parola è il contrario di «giorno». La T è corta o lunga?
      clueMarks: [ho tanto]
      explanation: '«Notte» e «sonno» hanno il suono lungo: due T e due N.'
    - id: 315
      type: gapDrag
      instruction: gap-words
      prompt: Scrivo le ___ con la ___.
      options: [penna, notte, pena, note]
      answer: [note, penna]
      hint: each-gap
      wrongHints: { notte: other-word, pena: other-word }
      clue: Scrivo musica. La T suona come in «dito» o come in «tetto»?
      clueMarks: [Scrivo]
      explanation: 'In «note» il suono T è corto: una sola T. In «penna» il suono N è lungo: due N.'
    - id: 316
      type: gapDrag
      instruction: gap-words
      prompt: Io ___ fino a ___.
      options: [cassa, cammino, casa, camino]
      answer: [cammino, casa]
      hint: each-gap
      wrongHints: { cassa: other-word, camino: other-word }
      clue: Vado a piedi. La M suona come in «ramo» o come in «gomma»?
      clueMarks: [fino a]
      explanation: '«Cammino» ha il suono lungo: due M. «Casa» ha il suono corto: una S.'
    - id: 317
      type: gapDrag
      instruction: gap-words
      prompt: La mia ___ è ___ sporca.
      options: [tutta, tuta]
      answer: [tuta, tutta]
      hint: each-gap
      clue: 'La indosso in palestra. La T in mezzo è corta o lunga?'
      clueMarks: [La mia]
      explanation: 'In mezzo a «tuta» il suono T è corto. In «tutta» è lungo: serve la doppia.'
    - id: 318
      type: gapDrag
      instruction: gap-words
      prompt: Ho ___ anni e ___ felice.
      options: [sete, sono, sette, sonno]
      answer: [sette, sono]
      hint: each-gap
      wrongHints: { sete: other-word, sonno: other-word }
      clue: Quanti anni ho? La T suona come in «rete» o come in «latte»?
      clueMarks: [anni, felice]
      explanation: «Sette» è un numero e ha due T. «Sono» è il verbo essere e ha una N.
    - id: 319
      type: gapDrag
      instruction: gap-words
      prompt: Indosso il ___ e la ___.
      options: [tutta, cappello, tuta, capello]
      answer: [cappello, tuta]
      hint: each-gap
      wrongHints: { tutta: other-word, capello: other-word }
      clue: Che cosa va in testa? La P suona come in «lupo» o come in «tappo»?
      clueMarks: [Indosso]
      explanation: '«Cappello» ha il suono P lungo: due P. «Tuta» ha il suono corto.'
    - id: 320
      type: syllable
      instruction: order-syllables
      picture: t-shirt
      prompt: Stendo i ___ al sole.
      say: Stendo i panni al sole.
      options: [ni, pa, pan]
      answer: [pan, ni]
      hint: by-syllables
      wrongHints: { pa: syllable-end }
      clue: Sono i vestiti lavati. La N è corta o lunga?
      clueSay: Sono i vestiti lavati. Pan-ni. Il suono è corto o lungo?
      clueMarks: [Stendo]
      explanation: Stendo i panni, con due N. I pani si mangiano.
    - id: 321
      type: syllable
      instruction: order-syllables
      picture: chicken
      prompt: Il ___ becca il grano.
      say: Il pollo becca il grano.
      options: [po, lo, pol]
      answer: [pol, lo]
      hint: by-syllables
      wrongHints: { po: syllable-end }
      clue: Ha le piume. La L è corta o lunga?
      clueSay: Ha le piume. Pol-lo. Il suono è corto o lungo?
      clueMarks: [becca]
      explanation: Il pollo ha le piume e si scrive con due L. Al polo ci sono i ghiacci.
    - id: 322
      type: syllable
      instruction: order-syllables
      picture: fire
      prompt: Il ___ scalda la stanza.
      say: Il camino scalda la stanza.
      options: [mi, cam, no, ca]
      answer: [ca, mi, no]
      hint: by-syllables
      wrongHints: { cam: syllable-end }
      clue: Dentro brucia la legna. La M è corta o lunga?
      clueSay: Dentro brucia la legna. Ca-mi-no. Il suono è corto o lungo?
      clueMarks: [scalda]
      explanation: 'Il camino scalda, e «camino» ha una sola M. «Cammino» vuol dire che vado a piedi.'
    - id: 323
      type: syllable
      instruction: order-syllables
      picture: motorcycle
      prompt: La zia guida la ___.
      say: La zia guida la moto.
      options: [mot, to, mo]
      answer: [mo, to]
      hint: by-syllables
      wrongHints: { mot: syllable-end }
      clue: Ha due ruote e un motore. La T è corta o lunga?
      clueSay: Ha due ruote e un motore. Mo-to. Il suono è corto o lungo?
      clueMarks: [guida]
      explanation: 'In «moto» il suono T è corto: si scrive con una sola T.'
    - id: 324
      type: syllable
      instruction: order-syllables
      picture: shopping-cart
      prompt: Pago la spesa alla ___.
      say: Pago la spesa alla cassa.
      options: [sa, cas, ca]
      answer: [cas, sa]
      hint: by-syllables
      wrongHints: { ca: syllable-end }
      clue: Lì si danno i soldi. La S è corta o lunga?
      clueSay: Lì si danno i soldi. Cas-sa. Il suono è corto o lungo?
      clueMarks: [Pago]
      explanation: Pago alla cassa, con due S. La casa è dove abito.
