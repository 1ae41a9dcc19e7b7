title: I pronomi personali
order: 1
picture: people-hugging
rule: Il pronome sta al posto di un nome. Io, tu, lui, lei, noi, voi, loro dicono chi fa l'azione. Anche lo, la, li, le possono sostituire un nome.
example: Ada e Leo cantano. Loro cantano.
instructions:
  gap-pronoun: Metti il pronome giusto nello spazio.
  replace-noun: Metti il pronome che sostituisce il nome.
  choose-pronoun: Tocca il pronome giusto.
hints:
  verb-ending: "Guarda come finisce il verbo: ti dice chi fa l'azione."
  singular: 'Hai scelto una forma singolare. Controlla: si parla di uno o di tanti?'
  plural: 'Hai scelto una forma plurale. Controlla: si parla di uno o di tanti?'
  person: 'Controlla la persona: è chi parla, chi ascolta o qualcun altro?'
  gender: Il pronome e il nome sono tutti e due maschili o tutti e due femminili.
  group: Guarda chi c'è nel gruppo. C'è chi parla? C'è chi ascolta?
  replace: Trova il nome da sostituire. È singolare o plurale? È maschile o femminile?
  look-back: 'Guarda il pronome: è singolare o plurale? È maschile o femminile?'
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ cantiamo una canzone.'
      options: [Noi, Io, Voi]
      answer: Noi
      hint: verb-ending
      wrongHints: { Voi: person, Io: singular }
      explanation: Noi cantiamo. Il verbo «cantiamo» va con «noi».
    - id: 102
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ bevo una spremuta.'
      options: [Noi, Tu, Io]
      answer: Io
      hint: verb-ending
      wrongHints: { Tu: person, Noi: plural }
      explanation: Io bevo. Il verbo «bevo» va con «io».
    - id: 103
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ correte in cortile.'
      options: [Tu, Voi, Loro]
      answer: Voi
      hint: verb-ending
      wrongHints: { Loro: person, Tu: singular }
      explanation: Voi correte. Il verbo «correte» va con «voi».
    - id: 104
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ dormono in tenda.'
      options: [Loro, Noi, Lui]
      answer: Loro
      hint: verb-ending
      wrongHints: { Lui: singular, Noi: person }
      explanation: Loro dormono. Il verbo «dormono» va con «loro».
    - id: 105
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ scrivi con la matita.'
      options: [Voi, Tu, Io]
      answer: Tu
      hint: verb-ending
      wrongHints: { Io: person, Voi: plural }
      explanation: Tu scrivi. Il verbo «scrivi» va con «tu».
    - id: 106
      type: gapDrag
      instruction: gap-pronoun
      prompt: '___ legge un fumetto.'
      options: [Lei, Io, Loro]
      answer: Lei
      hint: verb-ending
      wrongHints: { Io: person, Loro: plural }
      explanation: Lei legge. Il verbo «legge» va con «lei».
    - id: 107
      type: gapDrag
      instruction: gap-pronoun
      prompt: Domani ___ andiamo al mare.
      options: [loro, noi, io]
      answer: noi
      hint: verb-ending
      wrongHints: { loro: person, io: singular }
      explanation: Noi andiamo. Il verbo «andiamo» va con «noi».
    - id: 108
      type: gapDrag
      instruction: gap-pronoun
      prompt: Ogni mattina ___ apre il negozio.
      options: [loro, lui, tu]
      answer: lui
      hint: verb-ending
      wrongHints: { tu: person, loro: plural }
      explanation: Lui apre. Il verbo «apre» va con «lui».
    - id: 109
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «saltate»?
      options: [voi, noi, tu]
      answer: voi
      hint: verb-ending
      wrongHints: { noi: person, tu: singular }
      explanation: Si dice «voi saltate». «Voi» indica le persone a cui parli.
    - id: 110
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «ridono»?
      options: [voi, loro, lei]
      answer: loro
      hint: verb-ending
      wrongHints: { voi: person, lei: singular }
      explanation: Si dice «loro ridono». «Loro» indica le persone di cui parli.
    - id: 111
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «ho fame»?
      options: [lui, noi, io]
      answer: io
      hint: verb-ending
      wrongHints: { lui: person, noi: plural }
      explanation: Si dice «io ho fame». «Io» indica chi parla.
    - id: 112
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome va con «sei in casa»?
      options: [voi, io, tu]
      answer: tu
      hint: verb-ending
      wrongHints: { io: person, voi: plural }
      explanation: Si dice «tu sei in casa». «Tu» indica la persona a cui parli.
  2:
    - id: 201
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «Nina e Omar»?
      options: [noi, loro, lui]
      answer: loro
      hint: group
      wrongHints: { noi: person, lui: singular }
      explanation: 'Nina e Omar sono due persone di cui parli: il pronome è «loro».'
    - id: 202
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «io e Sara»?
      options: [loro, voi, lei, noi]
      answer: noi
      hint: group
      wrongHints: { voi: person, loro: person, lei: singular }
      explanation: "In «io e Sara» c'è anche chi parla: il pronome è «noi»."
    - id: 203
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «tu e Marco»?
      options: [noi, lui, loro, voi]
      answer: voi
      hint: group
      wrongHints: { noi: person, loro: person, lui: singular }
      explanation: "In «tu e Marco» c'è chi ascolta, con un altro: il pronome è «voi»."
    - id: 204
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «tu e io»?
      options: [voi, loro, noi]
      answer: noi
      hint: group
      wrongHints: { voi: person, loro: person }
      explanation: "In «tu e io» c'è anche chi parla: il pronome è «noi»."
    - id: 205
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «tu e i tuoi amici»?
      options: [tu, loro, voi]
      answer: voi
      hint: group
      wrongHints: { loro: person, tu: singular }
      explanation: "In «tu e i tuoi amici» c'è chi ascolta, con altri: il pronome è «voi»."
    - id: 206
      type: choice
      instruction: choose-pronoun
      prompt: Quale pronome sostituisce «i miei cugini»?
      options: [loro, noi, io]
      answer: loro
      hint: group
      wrongHints: { noi: person, io: singular }
      explanation: 'I miei cugini sono persone di cui parlo: il pronome è «loro».'
    - id: 207
      type: gapDrag
      instruction: replace-noun
      prompt: "La zia guida.\n___ guida."
      options: [Lei, Lui, Loro]
      answer: Lei
      hint: replace
      wrongHints: { Lui: gender, Loro: plural }
      explanation: '«La zia» è femminile singolare: al suo posto va «lei».'
    - id: 208
      type: gapDrag
      instruction: replace-noun
      prompt: "Il nonno cucina.\n___ cucina."
      options: [Lei, Io, Lui]
      answer: Lui
      hint: replace
      wrongHints: { Lei: gender, Io: person }
      explanation: '«Il nonno» è maschile singolare: al suo posto va «lui».'
    - id: 209
      type: gapDrag
      instruction: replace-noun
      prompt: "Le gemelle nuotano.\n___ nuotano."
      options: [Loro, Lei, Voi]
      answer: Loro
      hint: replace
      wrongHints: { Lei: singular, Voi: person }
      explanation: '«Le gemelle» è plurale: al suo posto va «loro».'
    - id: 210
      type: gapDrag
      instruction: replace-noun
      prompt: "Mio fratello ride.\n___ ride."
      options: [Io, Lei, Lui]
      answer: Lui
      hint: replace
      wrongHints: { Io: person, Lei: gender }
      explanation: '«Mio fratello» è maschile singolare: al suo posto va «lui».'
    - id: 211
      type: gapDrag
      instruction: replace-noun
      prompt: "Tua sorella dipinge.\n___ dipinge."
      options: [Lei, Lui, Tu]
      answer: Lei
      hint: replace
      wrongHints: { Tu: person, Lui: gender }
      explanation: '«Tua sorella» è femminile singolare: al suo posto va «lei».'
    - id: 212
      type: gapDrag
      instruction: replace-noun
      prompt: "I pompieri arrivano.\n___ arrivano."
      options: [Loro, Lui, Noi]
      answer: Loro
      hint: replace
      wrongHints: { Lui: singular, Noi: person }
      explanation: '«I pompieri» è plurale: al suo posto va «loro».'
  3:
    - id: 301
      type: gapDrag
      instruction: replace-noun
      prompt: Sbuccio la mela e ___ mangio.
      options: [lo, le, la]
      answer: la
      hint: replace
      wrongHints: { lo: gender, le: plural }
      explanation: '«La mangio» vuol dire «mangio la mela». «Mela» è femminile singolare.'
    - id: 302
      type: gapDrag
      instruction: replace-noun
      prompt: Apro il libro e ___ leggo.
      options: [lo, li, la]
      answer: lo
      hint: replace
      wrongHints: { la: gender, li: plural }
      explanation: '«Lo leggo» vuol dire «leggo il libro». «Libro» è maschile singolare.'
    - id: 303
      type: gapDrag
      instruction: replace-noun
      prompt: Leo lava i piatti e ___ asciuga.
      options: [le, lo, li]
      answer: li
      hint: replace
      wrongHints: { le: gender, lo: singular }
      explanation: '«Li asciuga» vuol dire «asciuga i piatti». «Piatti» è maschile plurale.'
    - id: 304
      type: gapDrag
      instruction: replace-noun
      prompt: Cerco le chiavi e ___ trovo subito.
      options: [la, li, le]
      answer: le
      hint: replace
      wrongHints: { li: gender, la: singular }
      explanation: '«Le trovo» vuol dire «trovo le chiavi». «Chiavi» è femminile plurale.'
    - id: 305
      type: gapDrag
      instruction: replace-noun
      prompt: 'Ecco il pane: ___ taglio io.'
      options: [lo, li, la]
      answer: lo
      hint: replace
      wrongHints: { la: gender, li: plural }
      explanation: '«Lo taglio» vuol dire «taglio il pane». «Pane» è maschile singolare.'
    - id: 306
      type: gapDrag
      instruction: replace-noun
      prompt: Arrivano gli zii e Mei ___ abbraccia.
      options: [li, lo, le]
      answer: li
      hint: replace
      wrongHints: { le: gender, lo: singular }
      explanation: '«Li abbraccia» vuol dire «abbraccia gli zii». «Zii» è maschile plurale.'
    - id: 307
      type: gapDrag
      instruction: replace-noun
      prompt: Che bella canzone! ___ cantiamo insieme?
      options: [Le, La, Lo]
      answer: La
      hint: replace
      wrongHints: { Lo: gender, Le: plural }
      explanation: '«La» sta al posto di «canzone», che è femminile singolare.'
    - id: 308
      type: gapDrag
      instruction: replace-noun
      prompt: Tolgo le scarpe e ___ pulisco.
      options: [le, lo, la, li]
      answer: le
      hint: replace
      wrongHints: { li: gender, la: singular, lo: singular }
      explanation: '«Le pulisco» vuol dire «pulisco le scarpe». «Scarpe» è femminile plurale.'
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: Omar «li» colora. Che cosa colora Omar?
      options: [il disegno, le stelle, i disegni]
      answer: i disegni
      hint: look-back
      wrongHints: { il disegno: singular, le stelle: gender }
      explanation: '«Li» è maschile plurale, come «i disegni».'
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: Giulia «la» chiude. Che cosa chiude Giulia?
      options: [la finestra, il cassetto, le scatole]
      answer: la finestra
      hint: look-back
      wrongHints: { il cassetto: gender, le scatole: plural }
      explanation: '«La» è femminile singolare, come «la finestra».'
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: Il papà «le» osserva. Che cosa osserva?
      options: [la luna, gli aerei, le nuvole]
      answer: le nuvole
      hint: look-back
      wrongHints: { gli aerei: gender, la luna: singular }
      explanation: '«Le» è femminile plurale, come «le nuvole».'
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: Il cane «lo» rincorre. Che cosa rincorre?
      options: [la palla, il pallone, i piccioni]
      answer: il pallone
      hint: look-back
      wrongHints: { la palla: gender, i piccioni: plural }
      explanation: '«Lo» è maschile singolare, come «il pallone».'
