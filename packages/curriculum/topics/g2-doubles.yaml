title: Le doppie
order: 8
picture: cherries
rule: La doppia è fatta di due consonanti uguali, una accanto all'altra. Il suo suono è più lungo e più forte. Con la doppia una parola può cambiare significato.
example: Scavo con la pala. Gioco con la palla.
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
      explanation: 'In «pizza» ci sono due Z vicine: è una doppia.'
    - id: 103
      type: trueFalse
      instruction: true-false
      picture: star
      prompt: In «stella» c'è una doppia.
      say: In «stella» c'è una doppia.
      answer: Vero
      hint: look-for-pair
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
      explanation: 'In «cipolla» ci sono due L vicine: è una doppia.'
    - id: 107
      type: trueFalse
      instruction: true-false
      picture: banana
      prompt: In «banana» c'è una doppia.
      say: In «banana» c'è una doppia.
      answer: Falso
      hint: look-for-pair
      explanation: "In «banana» le due N sono lontane: non c'è una doppia."
    - id: 108
      type: tapWord
      instruction: tap-double
      prompt: La nonna guida piano.
      options: [La, nonna, guida, piano]
      answer: nonna
      hint: look-for-pair
      wrongHints: { guida: no-pair, piano: no-pair }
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
      explanation: '«Pioggia» ha due G e «nebbia» ha due B. «Vento» e «neve» non hanno doppie.'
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
      explanation: 'In «limone» il suono M è corto: si scrive con una sola M.'
    - id: 204
      type: syllable
      instruction: order-syllables
      picture: horse
      say: Cavallo.
      options: [val, ca, lo, va]
      answer: [ca, val, lo]
      hint: split-double
      wrongHints: { va: single-sound }
      explanation: '«Cavallo» ha due L: ca-val-lo.'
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
      explanation: 'In «matita» il suono T è corto: non serve la doppia.'
    - id: 207
      type: syllable
      instruction: order-syllables
      picture: glasses
      say: Occhiali.
      options: [li, oc, chia]
      answer: [oc, chia, li]
      hint: split-double
      explanation: '«Occhiali» ha due C: oc-chia-li.'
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
      explanation: 'In «nuvola» il suono L è corto: si scrive con una sola L.'
    - id: 210
      type: syllable
      instruction: order-syllables
      picture: hammer
      say: Martello.
      options: [tel, mar, lo, te]
      answer: [mar, tel, lo]
      hint: split-double
      wrongHints: { te: single-sound }
      explanation: '«Martello» ha due L: mar-tel-lo.'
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
      explanation: 'In «pannocchia» il suono N è lungo: si scrive con due N.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: old-man
      prompt: Mio ___ mi legge una fiaba.
      say: Mio ___ mi legge una fiaba.
      options: [nonno, nono]
      answer: nonno
      hint: meaning
      wrongHints: { nono: single-sound }
      explanation: Il nonno è una persona e si scrive con due N vicine. Il nono viene dopo l'ottavo.
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: dog
      prompt: Il ___ abbaia.
      say: Il ___ abbaia.
      options: [canne, cane]
      answer: cane
      hint: meaning
      wrongHints: { canne: double-sound }
      explanation: "«Cane», l'animale, ha una sola N. Le canne sono piante."
    - id: 303
      type: choice
      instruction: choose-word
      prompt: Di ___ brillano le stelle.
      options: [notte, note]
      answer: notte
      hint: meaning
      wrongHints: { note: single-sound }
      explanation: Le stelle brillano di notte, con due T. Le note sono quelle della musica.
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Bevo perché ho ___.
      options: [sette, sete]
      answer: sete
      hint: meaning
      wrongHints: { sette: double-sound }
      explanation: Chi ha sete beve, e «sete» ha una sola T. Sette è un numero.
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: strawberry
      prompt: La fragola matura è ___.
      say: La fragola matura è ___.
      options: [rossa, rosa]
      answer: rossa
      hint: meaning
      wrongHints: { rosa: single-sound }
      explanation: La fragola matura è rossa, con due S. Rosa è un altro colore.
    - id: 306
      type: choice
      instruction: choose-word
      prompt: Mi pettino i ___.
      options: [cappelli, capelli]
      answer: capelli
      hint: meaning
      wrongHints: { cappelli: double-sound }
      explanation: Pettino i capelli, con una sola P. I cappelli si mettono in testa.
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: 'Vado a letto: ho ___.'
      options: [sono, sonno]
      answer: sonno
      hint: meaning
      wrongHints: { sono: single-sound }
      explanation: Chi ha sonno dorme, e «sonno» ha due N. «Sono» è il verbo essere.
    - id: 308
      type: gapDrag
      instruction: gap-word
      picture: house
      prompt: Stasera resto a ___.
      say: Stasera resto a ___.
      options: [cassa, casa]
      answer: casa
      hint: meaning
      wrongHints: { cassa: double-sound }
      explanation: Resto a casa, con una sola S. Alla cassa si paga.
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Il castello ha due alte ___.
      options: [tori, torri]
      answer: torri
      hint: meaning
      wrongHints: { tori: single-sound }
      explanation: Il castello ha le torri, con due R. I tori sono animali.
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: Ceniamo alle otto di ___.
      options: [sera, serra]
      answer: sera
      hint: meaning
      wrongHints: { serra: double-sound }
      explanation: Ceniamo di sera, con una sola R. Nella serra crescono le piante.
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Il cavallo tira il ___.
      options: [caro, carro]
      answer: carro
      hint: meaning
      wrongHints: { caro: single-sound }
      explanation: Il carro ha le ruote e si scrive con due R. «Caro» si dice a un amico.
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Scavo una buca con la ___.
      options: [palla, pala]
      answer: pala
      hint: meaning
      wrongHints: { palla: double-sound }
      explanation: Scavo con la pala, che si scrive con una sola L. Con la palla si gioca.
