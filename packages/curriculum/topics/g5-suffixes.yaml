title: I suffissi
order: 8
picture: railway-car
rule: Il suffisso si aggiunge dopo la radice e forma una parola nuova. Può indicare un mestiere o un luogo. Può anche trasformare un aggettivo in un nome, o un nome in un aggettivo.
example: Forno, fornaio. Pizza, pizzeria. Bello, bellezza.
instructions:
  gap-suffix: Metti il suffisso giusto nello spazio.
  choose-suffix: Tocca il suffisso della parola.
  tap-job: Tocca il mestiere formato con un suffisso.
hints:
  find-base: Trova la radice della parola di base. Il suffisso è il pezzo che viene dopo.
  root-whole: "Togli l'ultima vocale alla parola di base: resta la radice. Che cosa viene dopo?"
  person-or-place: 'Chiediti che cosa indica la parola: una persona che lavora, una cosa o un luogo?'
  person: '«-aio», «-ista» e «-iere» indicano spesso la persona che fa un mestiere.'
  place: '«-eria» indica spesso un luogo, come un negozio o un laboratorio.'
  which-class: 'Chiediti che parola serve: un nome, un aggettivo, un verbo o un avverbio?'
  noun-or-adjective: '«-ezza», «-ità» e «-zione» formano nomi. «-oso», «-ale» e «-bile» formano aggettivi.'
  verb-or-adverb: '«-are» e «-ire» formano verbi. «-mente» forma avverbi, che dicono in che modo.'
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-suffix
      prompt: fornaio
      options: ['-aio', '-naio', '-io']
      answer: '-aio'
      hint: find-base
      wrongHints: { '-naio': root-whole, '-io': root-whole }
      explanation: '«Fornaio» nasce da «forno» con il suffisso «-aio».'
    - id: 102
      type: gapDrag
      instruction: gap-suffix
      prompt: Il dent___ mi controlla i denti.
      say: Il ___ mi controlla i denti.
      options: [ino, ista, one]
      answer: ista
      hint: person-or-place
      wrongHints: { ino: person, one: person }
      explanation: '«Dente» con il suffisso «-ista» forma «dentista», chi cura i denti.'
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Quale suffisso ha ogni mestiere?
      groups: ['-aio', '-ista']
      options: [farmacista, pianista, libraio, gelataio]
      answer: [libraio, gelataio]
      hint: find-base
      explanation: '«Gelataio» e «libraio» hanno «-aio». «Pianista» e «farmacista» hanno «-ista».'
    - id: 104
      type: tapWord
      instruction: tap-job
      prompt: La giornalista scrive per un giornale.
      options: [La, giornalista, scrive, per, un, giornale]
      answer: giornalista
      hint: find-base
      wrongHints: { giornale: person }
      explanation: '«Giornalista» nasce da «giornale» con il suffisso «-ista».'
    - id: 105
      type: choice
      instruction: choose-suffix
      prompt: chitarrista
      options: ['-sta', '-ista', '-rista']
      answer: '-ista'
      hint: find-base
      wrongHints: { '-sta': root-whole, '-rista': root-whole }
      explanation: '«Chitarrista» nasce da «chitarra» con il suffisso «-ista».'
    - id: 106
      type: gapDrag
      instruction: gap-word
      prompt: Il ___ vende rose e tulipani.
      options: [fioraio, fiorellino, fiorito]
      answer: fioraio
      hint: person-or-place
      wrongHints: { fiorellino: person, fiorito: person }
      explanation: '«Fiore» con il suffisso «-aio» forma «fioraio», chi vende i fiori.'
    - id: 107
      type: choice
      instruction: choose-word
      prompt: Chi guida il camion per mestiere?
      options: [camioncino, camionista]
      answer: camionista
      hint: person-or-place
      wrongHints: { camioncino: person }
      explanation: '«Camion» con il suffisso «-ista» forma «camionista».'
    - id: 108
      type: tapWord
      instruction: tap-job
      prompt: Il benzinaio mette la benzina nel serbatoio.
      options: [Il, benzinaio, mette, la, benzina, nel, serbatoio]
      answer: benzinaio
      hint: find-base
      wrongHints: { benzina: person, serbatoio: person }
      explanation: '«Benzinaio» nasce da «benzina» con il suffisso «-aio».'
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: '«Violinista» nasce da «violino» con il suffisso «-ista».'
      answer: Vero
      hint: find-base
      explanation: "Chi suona il violino è violinista: dopo la radice c'è «-ista»."
    - id: 110
      type: gapDrag
      instruction: gap-word
      prompt: 'Mia zia lavora al bar: fa la ___.'
      options: [barretta, barista]
      answer: barista
      hint: person-or-place
      wrongHints: { barretta: person }
      explanation: '«Bar» con il suffisso «-ista» forma «barista», chi lavora al bar.'
    - id: 111
      type: sort
      instruction: sort-words
      prompt: Qual è il suffisso?
      groups: ['-aio', '-ista']
      options: [tassista, autista, orologiaio, elettricista]
      answer: [orologiaio]
      hint: find-base
      explanation: '«Orologiaio» ha «-aio». «Elettricista», «tassista» e «autista» hanno «-ista».'
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: '«Lattaio» nasce da «latte» con il suffisso «-ista».'
      answer: Falso
      hint: find-base
      explanation: "Chi vende il latte è il lattaio: dopo la radice c'è «-aio»."
  2:
    - id: 201
      type: gapDrag
      instruction: gap-suffix
      prompt: Mangiamo la pizza in pizz___.
      say: Mangiamo la pizza in ___.
      options: [eria, aiolo]
      answer: eria
      hint: person-or-place
      wrongHints: { aiolo: person }
      explanation: 'La pizzeria è il luogo dove si mangia la pizza: il suffisso è «-eria».'
    - id: 202
      type: gapDrag
      instruction: gap-suffix
      prompt: Il giardin___ pota la siepe.
      say: Il ___ pota la siepe.
      options: [eria, iere]
      answer: iere
      hint: person-or-place
      wrongHints: { eria: place }
      explanation: 'Il giardiniere è la persona che cura il giardino: il suffisso è «-iere».'
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Mestiere o luogo?
      groups: [Mestiere, Luogo]
      options: [libreria, barbiere, cameriere, gelateria]
      answer: [barbiere, cameriere]
      hint: person-or-place
      wrongHints: { libreria: place, barbiere: person, cameriere: person, gelateria: place }
      explanation: Barbiere e cameriere sono persone. Gelateria e libreria sono luoghi.
    - id: 204
      type: choice
      instruction: choose-word
      prompt: Chi prepara le torte per mestiere?
      options: [pasticceria, pasticciere]
      answer: pasticciere
      hint: person-or-place
      wrongHints: { pasticceria: place }
      explanation: Il pasticciere è la persona, con «-iere». La pasticceria è il suo negozio.
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Compro i quaderni in ___.
      options: [cartolaio, cartoleria]
      answer: cartoleria
      hint: person-or-place
      wrongHints: { cartolaio: person }
      explanation: La cartoleria è il negozio, con «-eria». Il cartolaio è chi ci lavora.
    - id: 206
      type: sort
      instruction: sort-words
      prompt: Persona o negozio?
      groups: [Persona, Negozio]
      options: [salumiere, profumeria, pescheria, latteria]
      answer: [salumiere]
      hint: person-or-place
      wrongHints: { salumiere: person, profumeria: place, pescheria: place, latteria: place }
      explanation: '«Salumiere» indica una persona. Le parole in «-eria» qui indicano negozi.'
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: L'___ mi misura la febbre.
      say: '___ mi misura la febbre.'
      options: [infermiere, infermeria]
      answer: infermiere
      hint: person-or-place
      wrongHints: { infermeria: place }
      explanation: L'infermiere è la persona, con «-iere». L'infermeria è la stanza dove lavora.
    - id: 208
      type: choice
      instruction: choose-word
      prompt: In quale luogo si vendono i gioielli?
      options: [gioielliere, gioielleria]
      answer: gioielleria
      hint: person-or-place
      wrongHints: { gioielliere: person }
      explanation: La gioielleria è il negozio, con «-eria». Il gioielliere è chi ci lavora.
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: La parola «falegnameria» indica un luogo.
      answer: Vero
      hint: person-or-place
      explanation: 'La falegnameria è il laboratorio del falegname: ha il suffisso «-eria».'
    - id: 210
      type: gapDrag
      instruction: gap-suffix
      prompt: Il panett___ impasta il pane.
      say: Il ___ impasta il pane.
      options: [eria, iere]
      answer: iere
      hint: person-or-place
      wrongHints: { eria: place }
      explanation: 'Il panettiere è la persona che fa il pane: il suffisso è «-iere».'
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Chi lavora o dove si lavora?
      groups: [Chi lavora, Dove si lavora]
      options: [portiere, cassiere, pompiere, segreteria]
      answer: [portiere, cassiere, pompiere]
      hint: person-or-place
      wrongHints: { portiere: person, cassiere: person, pompiere: person, segreteria: place }
      explanation: Cassiere, portiere e pompiere sono persone. La segreteria è un luogo.
    - id: 212
      type: trueFalse
      instruction: true-false
      prompt: La parola «magazziniere» indica un luogo.
      answer: Falso
      hint: person-or-place
      explanation: 'Il magazziniere è la persona che lavora in magazzino: ha il suffisso «-iere».'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Ammiro la ___ del tramonto.
      options: [bellezza, bellamente, abbellire]
      answer: bellezza
      hint: which-class
      wrongHints: { bellamente: verb-or-adverb, abbellire: verb-or-adverb }
      explanation: L'aggettivo «bello» con «-ezza» diventa il nome «bellezza».
    - id: 302
      type: choice
      instruction: choose-word
      prompt: Quale aggettivo nasce dal nome «pericolo»?
      options: [pericolosità, pericoloso, pericolosamente]
      answer: pericoloso
      hint: which-class
      wrongHints: { pericolosità: noun-or-adjective, pericolosamente: verb-or-adverb }
      explanation: Il nome «pericolo» con «-oso» diventa l'aggettivo «pericoloso».
    - id: 303
      type: sort
      instruction: sort-words
      prompt: Il suffisso forma un nome o un aggettivo?
      groups: [Nome, Aggettivo]
      options: [nuvoloso, dolcezza, lavabile, felicità]
      answer: [dolcezza, felicità]
      hint: which-class
      wrongHints:
        {
          nuvoloso: noun-or-adjective,
          dolcezza: noun-or-adjective,
          lavabile: noun-or-adjective,
          felicità: noun-or-adjective,
        }
      explanation: '«Dolcezza» e «felicità» sono nomi. «Nuvoloso» e «lavabile» sono aggettivi.'
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: La lumaca avanza molto ___.
      options: [lentezza, lentamente]
      answer: lentamente
      hint: which-class
      wrongHints: { lentezza: noun-or-adjective }
      explanation: L'aggettivo «lento» con «-mente» diventa l'avverbio «lentamente».
    - id: 305
      type: choice
      instruction: choose-word
      prompt: Quale nome nasce dall'aggettivo «veloce»?
      options: [velocemente, velocizzare, velocità]
      answer: velocità
      hint: which-class
      wrongHints: { velocemente: verb-or-adverb, velocizzare: verb-or-adverb }
      explanation: L'aggettivo «veloce» con «-ità» diventa il nome «velocità».
    - id: 306
      type: gapDrag
      instruction: gap-suffix
      prompt: Il flauto è uno strumento music___.
      say: Il flauto è uno strumento ___.
      options: [ale, are, alità]
      answer: ale
      hint: which-class
      wrongHints: { are: verb-or-adverb, alità: noun-or-adjective }
      explanation: Il nome «musica» con «-ale» diventa l'aggettivo «musicale».
    - id: 307
      type: sort
      instruction: sort-words
      prompt: La parola nuova è un nome o un aggettivo?
      groups: [Nome, Aggettivo]
      options: [invernale, invenzione, mangiabile, rumoroso]
      answer: [invenzione]
      hint: which-class
      wrongHints:
        {
          invernale: noun-or-adjective,
          invenzione: noun-or-adjective,
          mangiabile: noun-or-adjective,
          rumoroso: noun-or-adjective,
        }
      explanation: '«Invenzione» è un nome. «Invernale», «rumoroso» e «mangiabile» sono aggettivi.'
    - id: 308
      type: choice
      instruction: choose-word
      prompt: Quale verbo nasce dal nome «fiore»?
      options: [fioraio, fiorire, floreale]
      answer: fiorire
      hint: which-class
      wrongHints: { fioraio: person, floreale: noun-or-adjective }
      explanation: Il nome «fiore» con «-ire» diventa il verbo «fiorire».
    - id: 309
      type: gapDrag
      instruction: gap-suffix
      prompt: Ti ringrazio per la tua gentil___.
      say: Sei gentile. Ti ringrazio per la tua ___.
      options: [mente, ezza]
      answer: ezza
      hint: which-class
      wrongHints: { mente: verb-or-adverb }
      explanation: L'aggettivo «gentile» con «-ezza» diventa il nome «gentilezza».
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Quale nome nasce dal verbo «riparare»?
      options: [riparazione, riparabile]
      answer: riparazione
      hint: which-class
      wrongHints: { riparabile: noun-or-adjective }
      explanation: Il verbo «riparare» con «-zione» diventa il nome «riparazione».
    - id: 311
      type: gapDrag
      instruction: gap-word
      prompt: Ada è stata molto ___.
      options: [coraggiosa, coraggiosamente, incoraggiare]
      answer: coraggiosa
      hint: which-class
      wrongHints: { coraggiosamente: verb-or-adverb, incoraggiare: verb-or-adverb }
      explanation: 'Il nome «coraggio» con «-oso» diventa un aggettivo: Ada è coraggiosa.'
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale avverbio nasce dall'aggettivo «dolce»?
      options: [dolcezza, dolcemente, addolcire]
      answer: dolcemente
      hint: which-class
      wrongHints: { dolcezza: noun-or-adjective, addolcire: verb-or-adverb }
      explanation: L'aggettivo «dolce» con «-mente» diventa l'avverbio «dolcemente».
