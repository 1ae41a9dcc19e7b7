title: I suffissi
order: 10
picture: railway-car
restsOn: [g5-word-families, g3-altered]
rule: Il suffisso si aggiunge dopo la radice e forma una parola nuova. Può indicare un mestiere o un luogo. Può anche trasformare un aggettivo in un nome, o un nome in un aggettivo.
instructions:
  gap-suffix: Metti il suffisso giusto nello spazio.
  choose-suffix: Tocca il suffisso della parola.
  tap-job: Tocca il mestiere formato con un suffisso.
hints:
  find-base: Trova la radice della parola di base. Il suffisso è il pezzo che viene dopo.
  root-whole: "Togli l'ultima vocale alla parola di base: resta la radice. Che cosa viene dopo?"
  person-or-place: 'Chiediti che cosa indica ogni parola: una persona che lavora, una cosa o un luogo?'
  person: '«-aio», «-ista» e «-iere» indicano spesso la persona che fa un mestiere.'
  place: '«-eria» indica spesso un luogo, come un negozio o un laboratorio.'
  which-class: 'Prova ogni risposta nella frase. Il suffisso ti dice che tipo di parola è.'
  not-person: 'Questa parola non indica una persona. Pensa a come finiscono i nomi dei mestieri.'
  each-suffix: 'Guarda ogni suffisso e pensa a parole che finiscono così. Che tipo di parole sono?'
  names-or-describes: "Prova ogni parola: è il nome di qualcosa, oppure dice com'è qualcosa?"
  job-ending: Serve il nome di un mestiere. Pensa a come finiscono i nomi di altri mestieri.
  find-job: Cerca una parola che indica una persona e nasce da un'altra parola della frase.
  not-job: Con questo suffisso qui non nasce il nome di un mestiere. Prova con un altro.
  who-or-where: Qui serve una persona o un luogo? Pensa a parole che finiscono come le risposte.
  same-suffix: 'Pensa ad altre parole con lo stesso suffisso: indicano persone o luoghi?'
  is-verb: "Con questo suffisso la parola è un verbo: dice un'azione."
  is-adverb: 'Con questo suffisso la parola è un avverbio: dice in che modo si fa qualcosa.'
  is-noun: "Con questo suffisso la parola è un nome: puoi metterci davanti l'articolo."
  is-adjective: "Con questo suffisso la parola è un aggettivo: dice com'è qualcosa."
lessons:
  1:
    schema:
      - picture: puzzle-piece
        term: Suffisso
        test: Viene dopo la radice, cioè la base senza l'ultima vocale.
        example: <giornal>e, giornal<aio>
        say: Suffisso. Viene dopo la radice, cioè la base senza l'ultima vocale. Giornale, giornalaio.
      - picture: convenience-store
        term: -aio
        test: Spesso dice chi fa o vende una cosa.
        example: pasta, past<aio>
      - picture: guitar
        term: -ista
        test: Spesso dice chi usa una cosa o se ne occupa.
        example: flauto, flaut<ista>
    steps:
      - lapis: Come si chiama chi suona il flauto? Parto dalla parola di base.
        show: flaut<o>
        picture: flute
      - lapis: "Tolgo l'ultima vocale: resta la radice."
        show: <flaut>o
        picture: flute
        silent: yes
      - lapis: Dopo la radice attacco il suffisso «-ista». Ecco il mestiere!
        show: flaut<ista>
        picture: flute
    practice:
      lapis: 'Ora prova tu. «Pastaio» nasce da «pasta»: tocca il pezzo nuovo, «-aio».'
      type: choice
      prompt: pastaio
      options: [-taio, -aio]
      answer: -aio
      explanation: «Pastaio» nasce da «pasta» con il suffisso «-aio».
  2:
    schema:
      - picture: construction-worker
        term: 'Mestiere: -iere, -aio'
        test: È una persona? Puoi dire «lui lavora»?
        example: il carrozz<iere>, il macell<aio>
      - picture: convenience-store
        term: 'Luogo: -eria'
        test: È un posto? Puoi dire «entro in»?
        example: la carrozz<eria>, la macell<eria>
    steps:
      - lapis: Due parole hanno la stessa radice, ma il suffisso è diverso.
        show: "carrozz<iere>\ncarrozz<eria>"
        picture: automobile
      - lapis: "Chi ripara l'auto è una persona: il suffisso è «-iere»."
        show: "Il carrozz<iere>\nripara l'auto."
        picture: automobile
      - lapis: 'Il posto in cui entro è un luogo: il suffisso è «-eria».'
        show: "Entro in\ncarrozz<eria>."
        picture: automobile
    practice:
      lapis: 'Ora prova tu. Qui serve un luogo: scegli «biglietteria».'
      type: gapDrag
      prompt: Faccio la fila in ___.
      options: [bigliettaio, biglietteria]
      answer: biglietteria
      explanation: La biglietteria è il luogo, con «-eria». Il bigliettaio è chi ci lavora.
      signs: { biglietteria: nome }
  3:
    schema:
      - sign: nome
        term: 'Nome: -ezza, -ità, -zione'
        test: Puoi metterci davanti «la»?
        example: la trist<ezza>, la nov<ità>, la crea<zione>
      - sign: aggettivo
        term: 'Aggettivo: -oso, -ale, -bile'
        test: Dice com'è qualcuno o qualcosa?
        example: fam<oso>, natur<ale>, leggi<bile>
      - sign: verbo
        term: 'Verbo: -are, -ire'
        test: Puoi metterci davanti «devo»?
        example: devo color<are>, devo chiar<ire>
      - sign: avverbio
        term: 'Avverbio: -mente'
        test: Dice in che modo fai una cosa?
        example: parlo triste<mente>
    steps:
      - lapis: "«Leggero» dice com'è una cosa: è un aggettivo. Cambio il suffisso."
        show: un velo <leggero:aggettivo>
        picture: feather
      - lapis: 'Con «-ezza» posso metterci davanti «la»: è diventato un nome.'
        show: la <leggerezza:nome>
        picture: feather
      - lapis: 'Con «-mente» dice in che modo: è diventato un avverbio.'
        show: soffio <leggermente:avverbio>
        picture: feather
    practice:
      lapis: 'Ora prova tu. Puoi dire «la tristezza»: tocca «tristezza».'
      type: choice
      prompt: Quale nome nasce dall'aggettivo «triste»?
      look: [triste]
      options: [tristemente, tristezza, rattristare]
      answer: tristezza
      explanation: L'aggettivo «triste» con «-ezza» diventa il nome «tristezza».
      signs: { tristezza: nome }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-suffix
      picture: bread
      prompt: fornaio
      say: fornaio
      options: ['-aio', '-naio', '-io']
      answer: '-aio'
      hint: find-base
      wrongHints: { '-naio': root-whole, '-io': root-whole }
      clue: La base è «forno», senza la O. Che cosa viene dopo?
      clueMarks: [<forn>aio]
      explanation: '«Fornaio» nasce da «forno» con il suffisso «-aio».'
    - id: 102
      type: gapDrag
      instruction: gap-suffix
      picture: tooth
      prompt: Il dent___ mi controlla i denti.
      say: Il ___ mi controlla i denti.
      options: [ino, ista, one]
      answer: ista
      hint: job-ending
      wrongHints: { ino: not-job, one: not-job }
      clue: Chi suona il flauto è flautista. E chi cura i denti?
      clueMarks: [denti]
      explanation: '«Dente» con il suffisso «-ista» forma «dentista», chi cura i denti.'
      signs: { dentista: nome }
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Quale suffisso ha ogni mestiere?
      groups: ['-aio', '-ista']
      options: [farmacista, pianista, libraio, gelataio]
      answer: [libraio, gelataio]
      hint: find-base
      clue: Copri la radice di «libraio» e di «pianista». Che cosa resta?
      clueMarks: [<libr>aio, <pian>ista]
      explanation: «Gelataio» è «gelato» più «-aio». «Pianista» è «piano» più «-ista».
    - id: 104
      type: tapWord
      instruction: tap-job
      picture: newspaper
      prompt: La giornalista scrive per un giornale.
      say: La giornalista scrive per un giornale.
      options: [La, giornalista, scrive, per, un, giornale]
      answer: giornalista
      hint: find-job
      wrongHints:
        { giornale: not-person, La: not-person, scrive: not-person, per: not-person, un: not-person }
      clue: Chi scrive? Cerca la persona, non la cosa.
      clueMarks: [scrive]
      explanation: '«Giornalista» nasce da «giornale» con il suffisso «-ista».'
      signs: { giornalista: nome }
    - id: 105
      type: choice
      instruction: choose-suffix
      picture: guitar
      prompt: chitarrista
      say: chitarrista
      options: ['-sta', '-ista', '-rista']
      answer: '-ista'
      hint: find-base
      wrongHints: { '-sta': root-whole, '-rista': root-whole }
      clue: La base è «chitarra», senza la A. Che cosa viene dopo?
      clueMarks: [<chitarr>ista]
      explanation: '«Chitarrista» nasce da «chitarra» con il suffisso «-ista».'
    - id: 106
      type: gapDrag
      instruction: gap-word
      picture: tulip
      prompt: Il ___ vende rose e tulipani.
      say: Il ___ vende rose e tulipani.
      options: [fioraio, fiorellino, fiorito]
      answer: fioraio
      hint: job-ending
      wrongHints: { fiorellino: not-person, fiorito: not-person }
      clue: Chi vende la pasta è il pastaio. E chi vende i fiori?
      clueMarks: [vende]
      explanation: '«Fiore» con il suffisso «-aio» forma «fioraio», chi vende i fiori.'
      signs: { fioraio: nome }
    - id: 107
      type: choice
      instruction: choose-word
      prompt: Chi guida il camion per mestiere?
      options: [camioncino, camionista]
      answer: camionista
      hint: job-ending
      wrongHints: { camioncino: not-person }
      clue: 'Chi guida il taxi è tassista. E chi guida il camion?'
      clueMarks: [Chi]
      explanation: '«Camion» con il suffisso «-ista» forma «camionista».'
      signs: { camionista: nome }
    - id: 108
      type: tapWord
      instruction: tap-job
      prompt: Il benzinaio mette la benzina nel serbatoio.
      options: [Il, benzinaio, mette, la, benzina, nel, serbatoio]
      answer: benzinaio
      hint: find-job
      wrongHints:
        {
          benzina: not-person,
          serbatoio: not-person,
          Il: not-person,
          mette: not-person,
          la: not-person,
          nel: not-person,
        }
      clue: Chi fa il pieno? Cerca la persona, non le cose.
      clueMarks: [mette]
      explanation: '«Benzinaio» nasce da «benzina» con il suffisso «-aio».'
      signs: { benzinaio: nome }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: '«Violinista» nasce da «violino» con il suffisso «-ista».'
      look: [Violinista, violino]
      answer: Vero
      hint: find-base
      clue: In «violinista» copri la radice. Che cosa resta?
      clueMarks: [<Violin>ista]
      explanation: "Chi suona il violino è violinista: dopo la radice c'è «-ista»."
      signs: { Violinista: nome }
    - id: 110
      type: gapDrag
      instruction: gap-word
      prompt: 'Mia zia lavora al bar: fa la ___.'
      options: [barretta, barista]
      answer: barista
      hint: job-ending
      wrongHints: { barretta: not-person }
      clue: Chi guida l'auto fa l'autista. E chi lavora al bar?
      clueMarks: [lavora]
      explanation: '«Bar» con il suffisso «-ista» forma «barista», chi lavora al bar.'
      signs: { barista: nome }
    - id: 111
      type: sort
      instruction: sort-words
      prompt: Qual è il suffisso?
      groups: ['-aio', '-ista']
      options: [tassista, autista, orologiaio, elettricista]
      answer: [orologiaio]
      hint: find-base
      clue: Copri la radice di «autista» e di «orologiaio». Che cosa resta?
      clueMarks: [<aut>ista, <orologi>aio]
      explanation: «Orologiaio» è «orologio» più «-aio». Le altre tre parole finiscono in «-ista».
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: '«Lattaio» nasce da «latte» con il suffisso «-ista».'
      look: [Lattaio, latte]
      answer: Falso
      hint: find-base
      clue: In «lattaio» copri la radice. Che cosa resta?
      clueMarks: [<Latt>aio]
      explanation: "Chi vende il latte è il lattaio: dopo la radice c'è «-aio»."
      signs: { Lattaio: nome }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-suffix
      picture: pizza
      prompt: Mangiamo la pizza in pizz___.
      say: Mangiamo la pizza in ___.
      options: [eria, aiolo]
      answer: eria
      hint: who-or-where
      clue: Il gelato si mangia in gelateria. E la pizza?
      clueMarks: [in]
      explanation: 'La pizzeria è il luogo dove si mangia la pizza: il suffisso è «-eria».'
      signs: { pizzeria: nome }
    - id: 202
      type: gapDrag
      instruction: gap-suffix
      prompt: Il giardin___ pota la siepe.
      say: Il ___ pota la siepe.
      options: [eria, iere, etto]
      answer: iere
      hint: who-or-where
      wrongHints: { eria: place, etto: not-job }
      clue: Chi sta alla cassa è il cassiere. E chi cura il giardino?
      clueMarks: [pota]
      explanation: 'Il giardiniere è la persona che cura il giardino: il suffisso è «-iere».'
      signs: { giardiniere: nome }
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Mestiere o luogo?
      groups: [Mestiere, Luogo]
      options: [fonderia, doganiere, carpentiere, merceria]
      answer: [doganiere, carpentiere]
      hint: same-suffix
      clue: '«Fonderia» finisce come «gelateria». E «doganiere»?'
      clueMarks: [fond<eria>, dogan<iere>]
      explanation: '«Doganiere» e «carpentiere», con «-iere», sono mestieri. Con «-eria» si indicano luoghi.'
    - id: 204
      type: choice
      instruction: choose-word
      prompt: Chi prepara le torte per mestiere?
      options: [pasticceria, pasticciere]
      answer: pasticciere
      hint: who-or-where
      wrongHints: { pasticceria: place }
      clue: Quale finisce come «giardiniere», che è un mestiere?
      clueMarks: [Chi]
      explanation: Il pasticciere è la persona, con «-iere». La pasticceria è il suo negozio.
      signs: { pasticciere: nome }
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Compro i quaderni in ___.
      options: [cartolaio, cartoleria]
      answer: cartoleria
      hint: who-or-where
      wrongHints: { cartolaio: person }
      clue: I libri si comprano in libreria. E i quaderni?
      clueMarks: [in]
      explanation: La cartoleria è il negozio, con «-eria». Il cartolaio è chi ci lavora.
      signs: { cartoleria: nome }
    - id: 206
      type: gapDrag
      instruction: gap-suffix
      prompt: Chi vende i salumi è il salum___.
      say: Chi vende i salumi è il ___.
      options: [iere, eria, etto]
      answer: iere
      hint: who-or-where
      wrongHints: { eria: place, etto: not-job }
      clue: Chi vende i gioielli è il gioielliere. E chi vende i salumi?
      clueMarks: [Chi]
      explanation: 'Il salumiere è la persona che vende i salumi: il suffisso è «-iere».'
      signs: { salumiere: nome }
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: L'___ mi misura la febbre.
      say: '___ mi misura la febbre.'
      options: [infermiere, infermeria]
      answer: infermiere
      hint: who-or-where
      wrongHints: { infermeria: place }
      clue: 'Quale finisce come «cameriere», che è un mestiere?'
      clueMarks: [misura]
      explanation: L'infermiere è la persona, con «-iere». L'infermeria è la stanza dove lavora.
      signs: { infermiere: nome }
    - id: 208
      type: choice
      instruction: choose-word
      picture: ring
      prompt: In quale luogo si vendono i gioielli?
      say: In quale luogo si vendono i gioielli?
      options: [gioielliere, gioielleria]
      answer: gioielleria
      hint: who-or-where
      wrongHints: { gioielliere: person }
      clue: Quale finisce come «gelateria», che è un negozio?
      clueMarks: [luogo]
      explanation: La gioielleria è il negozio, con «-eria». Il gioielliere è chi ci lavora.
      signs: { gioielleria: nome }
    - id: 209
      type: trueFalse
      instruction: true-false
      prompt: La parola «falegnameria» indica un luogo.
      look: [falegnameria]
      answer: Vero
      hint: same-suffix
      clue: '«Entro in falegnameria»: si può dire?'
      clueMarks: [falegnam<eria>]
      explanation: 'La falegnameria è il laboratorio del falegname: ha il suffisso «-eria».'
      signs: { falegnameria: nome }
    - id: 210
      type: gapDrag
      instruction: gap-suffix
      prompt: Il panett___ impasta il pane.
      say: Il ___ impasta il pane.
      options: [eria, one, iere]
      answer: iere
      hint: who-or-where
      wrongHints: { eria: place, one: not-job }
      clue: Chi taglia la barba è il barbiere. E chi fa il pane?
      clueMarks: [impasta]
      explanation: 'Il panettiere è la persona che fa il pane: il suffisso è «-iere».'
      signs: { panettiere: nome }
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Chi lavora o dove si lavora?
      groups: [Chi lavora, Dove si lavora]
      options: [stalliere, gondoliere, mobiliere, selleria]
      answer: [stalliere, gondoliere, mobiliere]
      hint: same-suffix
      clue: '«Stalliere» finisce come «cameriere». E «selleria»?'
      clueMarks: [stall<iere>, sell<eria>]
      explanation: Le tre parole in «-iere» indicano persone. La selleria, con «-eria», è un luogo.
    - id: 212
      type: trueFalse
      instruction: true-false
      prompt: La parola «segheria» indica una persona.
      look:
        - segheria
      answer: Falso
      hint: same-suffix
      clue: «Segheria» finisce come «barbiere» o come «gelateria»?
      clueMarks:
        - segh<eria>
      explanation: 'La segheria è il luogo dove si sega il legno: ha il suffisso «-eria».'
      signs:
        segheria: nome
    - id: 213
      type: gapDrag
      instruction: gap-words
      prompt: Il ___ lavora in ___.
      options: [gelateria, gelataio, gelatiera]
      answer: [gelataio, gelateria]
      hint: person-or-place
      clue: Il libraio lavora in libreria. E chi fa i gelati?
      clueMarks: [Il, in]
      explanation: Il gelataio, con «-aio», è la persona. La gelateria, con «-eria», è il luogo.
      signs: { gelataio: nome, gelateria: nome }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Ammiro la ___ del tramonto.
      options: [bellezza, bellamente, abbellire]
      answer: bellezza
      hint: which-class
      wrongHints: { bellamente: is-adverb, abbellire: is-verb }
      clue: "Davanti c'è «la»: che tipo di parola serve?"
      clueMarks: [la]
      explanation: L'aggettivo «bello» con «-ezza» diventa il nome «bellezza».
      signs: { bellezza: nome }
    - id: 302
      type: choice
      instruction: choose-word
      prompt: Quale aggettivo nasce dal nome «pericolo»?
      look: [pericolo]
      options: [pericolosità, pericoloso, pericolosamente]
      answer: pericoloso
      hint: each-suffix
      wrongHints: { pericolosità: is-noun, pericolosamente: is-adverb }
      clue: "«Un gioco è…»: quale parola dice com'è?"
      clueMarks: [aggettivo]
      explanation: Il nome «pericolo» con «-oso» diventa l'aggettivo «pericoloso».
      signs: { pericoloso: aggettivo }
    - id: 303
      type: sort
      instruction: sort-words
      prompt: Il suffisso forma un nome o un aggettivo?
      groups: [Nome, Aggettivo]
      options: [nuvoloso, dolcezza, lavabile, felicità]
      answer: [dolcezza, felicità]
      hint: names-or-describes
      clue: Puoi dire «la dolcezza»? E «nuvoloso» dice com'è?
      clueMarks: [dolc<ezza>, nuvol<oso>]
      explanation: "«La dolcezza» e «la felicità» sono nomi. Le altre dicono com'è qualcosa: sono aggettivi."
      signs: { dolcezza: nome, felicità: nome, nuvoloso: aggettivo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      picture: snail
      prompt: La lumaca avanza molto ___.
      say: La lumaca avanza molto ___.
      options: [lentezza, lentamente]
      answer: lentamente
      hint: which-class
      wrongHints: { lentezza: is-noun }
      clue: Una lepre corre velocemente. E la lumaca?
      clueMarks: [avanza]
      explanation: L'aggettivo «lento» con «-mente» diventa l'avverbio «lentamente».
      signs: { lentamente: avverbio }
    - id: 305
      type: choice
      instruction: choose-word
      prompt: Quale nome nasce dall'aggettivo «veloce»?
      look: [veloce]
      options: [velocemente, velocizzare, velocità]
      answer: velocità
      hint: each-suffix
      wrongHints: { velocemente: is-adverb, velocizzare: is-verb }
      clue: Davanti a quale parola puoi mettere «la»?
      clueMarks: [nome]
      explanation: L'aggettivo «veloce» con «-ità» diventa il nome «velocità».
      signs: { velocità: nome }
    - id: 306
      type: gapDrag
      instruction: gap-suffix
      prompt: Il flauto è uno strumento music___.
      say: Il flauto è uno strumento ___.
      options: [ale, are, alità]
      answer: ale
      hint: which-class
      wrongHints: { are: is-verb, alità: is-noun }
      clue: Che tipo di strumento è? Serve una parola come «naturale».
      clueMarks: [strumento]
      explanation: Il nome «musica» con «-ale» diventa l'aggettivo «musicale».
      signs: { musicale: aggettivo }
    - id: 307
      type: sort
      instruction: sort-words
      prompt: La parola nuova è un nome o un aggettivo?
      groups: [Nome, Aggettivo]
      options: [invernale, invenzione, mangiabile, rumoroso]
      answer: [invenzione]
      hint: names-or-describes
      clue: «Un'invenzione» è una cosa? E «rumoroso» dice com'è?
      clueMarks: [inven<zione>, rumor<oso>]
      explanation: "«Invenzione» indica una cosa: è un nome. Le altre dicono com'è qualcosa: sono aggettivi."
      signs: { invenzione: nome, rumoroso: aggettivo }
    - id: 308
      type: choice
      instruction: choose-word
      prompt: Quale verbo nasce dal nome «fiore»?
      look: [fiore]
      options: [fioraio, fiorire, floreale]
      answer: fiorire
      hint: each-suffix
      wrongHints: { fioraio: is-noun, floreale: is-adjective }
      clue: '«La rosa deve…»: quale parola sta bene dopo?'
      clueMarks: [verbo]
      explanation: Il nome «fiore» con «-ire» diventa il verbo «fiorire».
      signs: { fiorire: verbo }
    - id: 309
      type: gapDrag
      instruction: gap-suffix
      prompt: Ti ringrazio per la tua gentil___.
      say: Sei gentile. Ti ringrazio per la tua ___.
      options: [mente, ezza]
      answer: ezza
      hint: which-class
      wrongHints: { mente: is-adverb }
      clue: 'Dopo «la tua» serve un nome o un avverbio?'
      clueMarks: [la tua]
      explanation: L'aggettivo «gentile» con «-ezza» diventa il nome «gentilezza».
      signs: { gentilezza: nome }
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Quale nome nasce dal verbo «riparare»?
      look: [riparare]
      options: [riparazione, riparabile]
      answer: riparazione
      hint: names-or-describes
      wrongHints: { riparabile: is-adjective }
      clue: Un nome può avere «la» davanti. Prova con tutte e due.
      clueMarks: [nome]
      explanation: Il verbo «riparare» con «-zione» diventa il nome «riparazione».
      signs: { riparazione: nome }
    - id: 311
      type: gapDrag
      instruction: gap-word
      prompt: Ada è stata molto ___.
      options: [coraggiosa, coraggiosamente, incoraggiare]
      answer: coraggiosa
      hint: which-class
      wrongHints: { coraggiosamente: is-adverb, incoraggiare: is-verb }
      clue: Com'è stata Ada? Serve una parola che la descrive.
      clueMarks: [Ada]
      explanation: 'Il nome «coraggio» con «-oso» diventa un aggettivo: Ada è coraggiosa.'
      signs: { coraggiosa: aggettivo }
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale avverbio nasce dall'aggettivo «dolce»?
      look: [dolce]
      options: [dolcezza, dolcemente, addolcire]
      answer: dolcemente
      hint: each-suffix
      wrongHints: { dolcezza: is-noun, addolcire: is-verb }
      clue: '«Parlo…»: quale parola dice in che modo?'
      clueMarks: [avverbio]
      explanation: L'aggettivo «dolce» con «-mente» diventa l'avverbio «dolcemente».
      signs: { dolcemente: avverbio }
