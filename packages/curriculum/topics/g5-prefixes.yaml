title: I prefissi
order: 9
picture: locomotive
restsOn: [g5-word-families, g4-synonyms]
rule: Il prefisso si mette davanti a una parola e ne cambia il significato. «Ri-» vuol dire di nuovo, «pre-» vuol dire prima. «S-», «dis-» e «in-» formano spesso il contrario.
instructions:
  choose-prefix: Tocca il prefisso della parola.
  tap-prefixed: Tocca la parola con il prefisso.
  gap-opposite: Forma il contrario con il prefisso giusto.
  choose-opposite-prefix: Tocca il prefisso che forma il contrario.
hints:
  remove-start: Togli il pezzo iniziale. Resta una parola intera, con un significato collegato?
  not-prefix: Le prime lettere sono un prefisso solo se resta una parola di significato collegato.
  meaning: Pensa a che cosa vuol dire ogni prefisso. Poi prova le parole nella frase.
  again: "«Ri-» vuol dire di nuovo: indica un'azione che si ripete."
  before: '«Pre-» vuol dire prima: indica qualcosa che avviene in anticipo.'
  opposite: 'Qui il prefisso «s-» forma il contrario della parola di base.'
  first-letter: 'Guarda la prima lettera della parola di base: il prefisso dipende da quella.'
  in-changes: Davanti ad alcune lettere la N di «in-» cambia. Come comincia la parola di base?
  same-prefix: 'Stacca il prefisso. Che cosa vuol dire in altre parole che conosci?'
  remove-both: Prova a togliere un pezzo, poi l'altro. Deve restare una parola collegata.
  remove-each: Togli l'inizio a ogni parola. Dove resta una parola di significato collegato?
  each-prefix: Stacca il prefisso da ogni parola. Che cosa vuol dire in altre parole che conosci?
  other-prefix: Per questo significato serve un altro prefisso. Guarda come comincia la parola.
  only-im: '«Im-» si usa solo davanti a M, P e B. Come comincia la parola di base?'
  only-il: '«Il-» si usa solo davanti a L. Come comincia la parola di base?'
  only-ir: '«Ir-» si usa solo davanti a R. Come comincia la parola di base?'
lessons:
  1:
    schema:
      - picture: puzzle-piece
        term: Prefisso
        test: Togli l'inizio. Resta una parola intera e collegata?
        example: <ri>lavare, <s>cucire, <dis>armare
      - picture: cross-mark
        term: Senza prefisso
        test: Togli l'inizio e non resta una parola collegata.
        example: <ri>ccio, <s>pada, <dis>tanza
    steps:
      - lapis: C'è un prefisso in «riprendere»? Provo a togliere l'inizio.
        show: <ri>prendere
        silent: yes
      - lapis: Resta «prendere», una parola intera.
        show: <prendere:verbo>
        silent: yes
      - lapis: 'Riprendere è prendere di nuovo. Sono collegate: «ri-» è un prefisso.'
        show: "<ri>prendere:\nprendere di nuovo"
        silent: yes
    practice:
      lapis: 'Ora prova tu. Se togli la S resta «coperto»: tocca «s-».'
      type: choice
      prompt: scoperto
      options: [sco-, s-]
      answer: s-
      explanation: 'Togli «s-» e resta «coperto»: «scoperto» è il suo contrario.'
  2:
    schema:
      - picture: repeat-button
        term: Ri-
        test: Puoi dire «di nuovo»?
        example: '<ri>scaldare: scaldare di nuovo'
      - picture: alarm-clock
        term: Pre-
        test: Puoi dire «prima»?
        example: '<pre>riscaldare: riscaldare prima'
      - picture: left-right-arrow
        term: S-, dis-
        test: Dice il contrario della parola di base?
        example: <s>gonfiare, <dis>ubbidire
        say: Esse, dis. Dice il contrario della parola di base? Sgonfiare, disubbidire.
    steps:
      - lapis: Parto da «gonfiare» e cambio il prefisso.
        show: <gonfiare:verbo>
        picture: balloon
        silent: yes
      - lapis: "Faccio uscire l'aria: è il contrario. Metto una S davanti."
        show: <s>gonfiare
        picture: balloon
      - lapis: Ora gonfio di nuovo. Metto «ri-» davanti.
        show: <ri>gonfiare
        picture: balloon
    practice:
      lapis: 'Ora prova tu. «Prima» si dice con «pre-»: tocca «predire».'
      type: choice
      prompt: Quale verbo vuol dire «dire prima»?
      look: [dire prima]
      options: [ridire, predire]
      answer: predire
      explanation: '«Pre-» vuol dire prima: predire è dire una cosa prima che accada.'
  3:
    schema:
      - picture: kiss-mark
        term: Im-
        test: La parola comincia con M, P o B? Le labbra si chiudono.
        example: <imp>reciso, <imm>ortale
      - picture: lemon
        term: Il-
        test: La parola comincia con L? La L raddoppia.
        example: <ill>egale
      - picture: frog
        term: Ir-
        test: La parola comincia con R? La R raddoppia.
        example: <irr>aggiungibile
      - picture: check-mark-button
        term: In-
        test: Con le altre lettere resta uguale.
        example: <in>capace, <in>adatto
    steps:
      - lapis: Cerco il contrario di «perfetto». Guardo la prima lettera.
        show: <p>erfetto
        silent: yes
      - lapis: È una P. Davanti a M, P e B, «in-» diventa «im-».
        show: "___<p>erfetto\nM, <P>, B: im-"
        silent: yes
      - lapis: 'Attacco il prefisso: «imperfetto» vuol dire non perfetto.'
        show: <im>perfetto
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Risolto» comincia con R: tocca «ir-».'
      type: choice
      prompt: Quale prefisso forma il contrario di «risolto»?
      look: [risolto]
      options: [in-, im-, il-, ir-]
      answer: ir-
      explanation: '«Risolto» comincia con R, quindi «in-» diventa «ir-»: irrisolto.'
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-prefix
      picture: building-construction
      prompt: ricostruire
      say: ricostruire
      options: [ri-, rico-]
      answer: ri-
      hint: remove-both
      wrongHints: { rico-: not-prefix }
      clue: «Struire» è un verbo? E «costruire»?
      explanation: 'Togli «ri-» e resta «costruire»: vuol dire costruire di nuovo.'
    - id: 102
      type: tapWord
      instruction: tap-prefixed
      picture: open-book
      prompt: Samir rilegge la sua poesia.
      say: Samir rilegge la sua poesia.
      options: [Samir, rilegge, la, sua, poesia]
      answer: rilegge
      hint: remove-each
      wrongHints: { Samir: not-prefix, sua: not-prefix, poesia: not-prefix }
      clue: Samir legge di nuovo. Quale parola lo dice?
      explanation: '«Rilegge» è «ri-» più «legge»: vuol dire che legge di nuovo.'
      signs: { rilegge: verbo }
    - id: 103
      type: choice
      instruction: choose-prefix
      prompt: disordine
      options: [di-, dis-]
      answer: dis-
      hint: remove-both
      wrongHints: { di-: not-prefix }
      clue: È il contrario di «ordine». Che cosa c'è davanti?
      explanation: 'Togli «dis-» e resta «ordine»: il disordine è il suo contrario.'
    - id: 104
      type: sort
      instruction: sort-words
      prompt: C'è il prefisso «ri-»?
      groups: [Con prefisso, Senza prefisso]
      options: [ricetta, rifare, riga, riaprire]
      answer: [rifare, riaprire]
      hint: remove-each
      wrongHints: { ricetta: not-prefix, riga: not-prefix }
      clue: '«Rifare» è fare di nuovo. Se togli «ri» da «riga», che cosa resta?'
      clueMarks: [<ri>fare, <ri>ga]
      explanation: 'Senza «ri-» restano «fare» e «aprire». Da «riga» e «ricetta» non resta una parola.'
    - id: 105
      type: choice
      instruction: choose-prefix
      prompt: scontento
      options: [s-, sco-]
      answer: s-
      hint: remove-both
      wrongHints: { sco-: not-prefix }
      clue: È il contrario di «contento». Che cosa c'è davanti?
      explanation: 'Togli «s-» e resta «contento»: «scontento» è il suo contrario.'
    - id: 106
      type: tapWord
      instruction: tap-prefixed
      picture: chair
      prompt: Questa sedia è molto scomoda.
      say: Questa sedia è molto scomoda.
      options: [Questa, sedia, è, molto, scomoda]
      answer: scomoda
      hint: remove-each
      wrongHints: { sedia: not-prefix, Questa: not-prefix, molto: not-prefix }
      clue: Togli la S da «sedia» e da «scomoda». Dove resta una parola?
      clueMarks: [<s>edia, <s>comoda]
      explanation: '«Scomoda» è «s-» più «comoda»: è il contrario di «comoda».'
      signs: { scomoda: aggettivo }
    - id: 107
      type: trueFalse
      instruction: true-false
      prompt: La parola «disco» ha il prefisso «dis-».
      look: [disco]
      answer: Falso
      hint: remove-start
      clue: Togli «dis» da «disco». Resta una parola?
      clueMarks: [<dis>co]
      explanation: 'Se togli «dis» da «disco» non resta una parola collegata: non è un prefisso.'
    - id: 108
      type: sort
      instruction: sort-words
      prompt: C'è il prefisso «s-»?
      groups: [Con prefisso, Senza prefisso]
      options: [sabbia, scuola, sfortuna, stella]
      answer: [sfortuna]
      hint: remove-each
      wrongHints: { sabbia: not-prefix, scuola: not-prefix, stella: not-prefix }
      clue: 'Togli la S: da «sfortuna» che cosa resta? E da «stella»?'
      clueMarks: [<s>fortuna, <s>tella]
      explanation: 'Solo «sfortuna» ha il prefisso: è il contrario di «fortuna».'
    - id: 109
      type: choice
      instruction: choose-word
      prompt: Quale parola ha il prefisso «dis-»?
      options: [dischetto, divano, disonesto]
      answer: disonesto
      hint: remove-each
      wrongHints: { dischetto: not-prefix, divano: not-prefix }
      clue: Togli le prime tre lettere. Dove resta una parola intera?
      clueMarks: [<dis>chetto, <div>ano, <dis>onesto]
      explanation: '«Disonesto» è «dis-» più «onesto»: è il contrario di «onesto».'
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: La parola «ricominciare» ha il prefisso «ri-».
      look: [ricominciare]
      answer: Vero
      hint: remove-start
      clue: 'Senza «ri» resta «cominciare». Il senso è collegato?'
      clueMarks: [<ri>cominciare]
      explanation: '«Ricominciare» è «ri-» più «cominciare»: vuol dire cominciare di nuovo.'
    - id: 111
      type: tapWord
      instruction: tap-prefixed
      picture: dog
      prompt: Il cane disubbidisce a Diego.
      say: Il cane disubbidisce a Diego.
      options: [Il, cane, disubbidisce, a, Diego]
      answer: disubbidisce
      hint: remove-each
      wrongHints: { Diego: not-prefix, cane: not-prefix }
      clue: Il cane non ubbidisce. Quale parola lo dice?
      clueMarks: [cane]
      explanation: '«Disubbidisce» è «dis-» più «ubbidisce»: è il contrario di «ubbidisce».'
      signs: { disubbidisce: verbo }
    - id: 112
      type: sort
      instruction: sort-words
      prompt: C'è un prefisso?
      groups: [Con prefisso, Senza prefisso]
      options: [disattento, riscrivere, ricco, sgonfiare]
      answer: [disattento, riscrivere, sgonfiare]
      hint: remove-each
      wrongHints: { ricco: not-prefix }
      clue: 'Togli «ri»: da «riscrivere» che cosa resta? E da «ricco»?'
      clueMarks: [<ri>scrivere, <ri>cco]
      explanation: Senza prefisso restano «gonfiare», «attento» e «scrivere». «Ricco» non ha prefisso.
  2:
    - id: 201
      type: choice
      instruction: choose-word
      prompt: Quale verbo vuol dire «vedere di nuovo»?
      look: [vedere di nuovo]
      options: [rivedere, prevedere]
      answer: rivedere
      hint: each-prefix
      wrongHints: { prevedere: before }
      clue: «Rileggere» è leggere di nuovo. E con «vedere»?
      clueMarks: [di nuovo]
      explanation: "«Ri-» vuol dire di nuovo: rivedere è vedere un'altra volta."
      signs: { rivedere: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Avvisare prima vuol dire ___.
      options: [riavvisare, preavvisare]
      answer: preavvisare
      hint: each-prefix
      wrongHints: { riavvisare: again }
      clue: «Prevedere» è vedere prima. E con «avvisare»?
      clueMarks: [prima]
      explanation: '«Pre-» vuol dire prima: preavvisare è avvisare in anticipo.'
      signs: { preavvisare: verbo }
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «fare»?
      look: [fare]
      options: [rifare, disfare]
      answer: disfare
      hint: each-prefix
      wrongHints: { rifare: again }
      clue: Il contrario di «armare» è «disarmare». E di «fare»?
      clueMarks: [contrario]
      explanation: '«Dis-» forma il contrario: chi disfa toglie quello che era stato fatto.'
      signs: { disfare: verbo }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: Che cosa vuol dire «precotto»?
      look: [precotto]
      options: [Cotto di nuovo, Cotto prima, Ancora da cuocere]
      answer: Cotto prima
      hint: same-prefix
      wrongHints: { Cotto di nuovo: other-prefix, Ancora da cuocere: other-prefix }
      clue: Un forno preriscaldato è già caldo. E un cibo precotto?
      clueMarks: [<pre>cotto]
      explanation: '«Pre-» vuol dire prima: un cibo precotto è stato cotto in anticipo.'
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: 'La pila è scarica: la devo ___.'
      options: [scaricare, ricaricare]
      answer: ricaricare
      hint: meaning
      wrongHints: { scaricare: opposite }
      clue: La pila va caricata di nuovo. Quale prefisso lo dice?
      clueMarks: [scarica]
      explanation: "«Ri-» vuol dire di nuovo: la pila va caricata un'altra volta."
      signs: { ricaricare: verbo }
    - id: 206
      type: choice
      instruction: choose-word
      prompt: Quale parola vuol dire «pagato prima»?
      look: [pagato prima]
      options: [prepagato, ripagato, strapagato]
      answer: prepagato
      hint: each-prefix
      wrongHints: { ripagato: again, strapagato: same-prefix }
      clue: «Precotto» è cotto prima. E con «pagato»?
      clueMarks: [prima]
      explanation: '«Pre-» vuol dire prima: un biglietto prepagato è pagato in anticipo.'
    - id: 207
      type: sort
      instruction: sort-words
      prompt: Che cosa indica il prefisso?
      groups: [Di nuovo, Il contrario]
      options: [ridipingere, slegare, riascoltare, disaccordo]
      answer: [ridipingere, riascoltare]
      hint: each-prefix
      clue: Slegare è legare di nuovo o il contrario? E riascoltare?
      clueMarks: [<s>legare, <ri>ascoltare]
      explanation: '«Ri-» vuol dire di nuovo. In «slegare» e «disaccordo», «s-» e «dis-» formano il contrario.'
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: 'Non lo vedo più: il sole è ___.'
      options: [scomparso, ricomparso]
      answer: scomparso
      hint: meaning
      wrongHints: { ricomparso: again }
      clue: Il sole è comparso di nuovo, o è il contrario?
      clueMarks: [Non lo vedo più]
      explanation: '«S-» forma il contrario: «scomparso» è il contrario di «comparso».'
      signs: { scomparso: verbo }
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Che cosa vuol dire «ricontare»?
      look: [ricontare]
      options: [Contare in anticipo, Smettere di contare, Contare di nuovo]
      answer: Contare di nuovo
      hint: same-prefix
      wrongHints: { Contare in anticipo: other-prefix, Smettere di contare: other-prefix }
      clue: «Rileggere» è leggere un'altra volta. E «ricontare»?
      clueMarks: [<ri>contare]
      explanation: "«Ri-» vuol dire di nuovo: ricontare è contare un'altra volta."
    - id: 210
      type: gapDrag
      instruction: gap-word
      prompt: 'Separo i pezzi: ___ la libreria.'
      options: [rimonto, smonto]
      answer: smonto
      hint: meaning
      wrongHints: { rimonto: again }
      clue: 'Separo i pezzi: monto di nuovo o faccio il contrario?'
      clueMarks: [Separo]
      explanation: '«S-» forma il contrario: smontare è separare i pezzi montati.'
      signs: { smonto: verbo }
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Prima o di nuovo?
      groups: [Prima, Di nuovo]
      options: [prelavaggio, riprovare, prevendita, preannunciare]
      answer: [prelavaggio, prevendita, preannunciare]
      hint: each-prefix
      clue: 'Quando si fa il prelavaggio? E chi riprova che cosa fa?'
      clueMarks: [<pre>lavaggio, <ri>provare]
      explanation: Riprovare è provare di nuovo. Nelle altre parole «pre-» vuol dire prima.
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «attivare»?
      look: [attivare]
      options: [riattivare, disattivare]
      answer: disattivare
      hint: each-prefix
      wrongHints: { riattivare: again }
      clue: 'Il contrario di «fare» è «disfare». E di «attivare»?'
      clueMarks: [<ri>attivare, <dis>attivare]
      explanation: '«Dis-» forma il contrario: disattivare vuol dire spegnere ciò che era attivo.'
      signs: { disattivare: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-opposite
      prompt: 'Non è possibile: è ___possibile.'
      say: Qual è il contrario di possibile?
      options: [in, im, il]
      answer: im
      hint: first-letter
      wrongHints: { in: in-changes, il: only-il }
      clue: Da «preciso» viene «impreciso». E da «possibile»?
      clueMarks: [<p>ossibile]
      explanation: '«Possibile» comincia con P, quindi «in-» diventa «im-»: impossibile.'
    - id: 302
      type: choice
      instruction: choose-opposite-prefix
      prompt: regolare
      options: [in-, im-, il-, ir-]
      answer: ir-
      hint: first-letter
      wrongHints: { in-: in-changes, im-: only-im, il-: only-il }
      clue: Da «reale» viene «irreale». E da «regolare»?
      clueMarks: [<r>egolare]
      explanation: '«Regolare» comincia con R, quindi «in-» diventa «ir-»: irregolare.'
    - id: 303
      type: gapDrag
      instruction: gap-opposite
      prompt: 'Non è leggibile: è ___leggibile.'
      say: Qual è il contrario di leggibile?
      options: [il, in, ir]
      answer: il
      hint: first-letter
      wrongHints: { in: in-changes, ir: only-ir }
      clue: Da «legale» viene «illegale». E da «leggibile»?
      clueMarks: [<l>eggibile]
      explanation: '«Leggibile» comincia con L, quindi «in-» diventa «il-»: illeggibile.'
    - id: 304
      type: choice
      instruction: choose-opposite-prefix
      prompt: visibile
      options: [in-, im-, il-, ir-]
      answer: in-
      hint: first-letter
      wrongHints: { im-: only-im, il-: only-il, ir-: only-ir }
      clue: Da «vincibile» viene «invincibile». E da «visibile»?
      clueMarks: [<v>isibile]
      explanation: '«Visibile» comincia con V, quindi «in-» resta uguale: invisibile.'
    - id: 305
      type: sort
      instruction: sort-words
      prompt: Quale prefisso forma il contrario?
      groups: [in-, im-]
      options: [mobile, utile, felice, paziente]
      answer: [utile, felice]
      hint: first-letter
      clue: 'Guarda la prima lettera: quali cominciano con M, P o B?'
      clueMarks: [<m>obile, <u>tile, <f>elice, <p>aziente]
      explanation: '«Felice» e «utile» vogliono «in-». «Paziente» e «mobile» vogliono «im-», per la P e la M.'
    - id: 306
      type: gapDrag
      instruction: gap-opposite
      prompt: Un frutto acerbo è ___maturo.
      say: Un frutto acerbo è ___. Qual è il contrario di maturo?
      options: [in, ir, im]
      answer: im
      hint: first-letter
      wrongHints: { in: in-changes, ir: only-ir }
      clue: Da «mortale» viene «immortale». E da «maturo»?
      clueMarks: [<m>aturo]
      explanation: '«Maturo» comincia con M, quindi «in-» diventa «im-»: immaturo.'
    - id: 307
      type: choice
      instruction: choose-opposite-prefix
      prompt: logico
      options: [in-, im-, il-, ir-]
      answer: il-
      hint: first-letter
      wrongHints: { in-: in-changes, im-: only-im, ir-: only-ir }
      clue: «Logico» comincia con L. Quale lettera raddoppia?
      clueMarks: [<l>ogico]
      explanation: '«Logico» comincia con L, quindi «in-» diventa «il-»: illogico.'
    - id: 308
      type: gapDrag
      instruction: gap-opposite
      prompt: 'Manca un pezzo: il gioco è ___completo.'
      say: 'Manca un pezzo: il gioco è ___. Qual è il contrario di completo?'
      options: [im, in, il]
      answer: in
      hint: first-letter
      wrongHints: { im: only-im, il: only-il }
      clue: Da «capace» viene «incapace». E da «completo»?
      clueMarks: [<c>ompleto]
      explanation: '«Completo» comincia con C, quindi «in-» resta uguale: incompleto.'
    - id: 309
      type: sort
      instruction: sort-words
      prompt: Con quale prefisso si forma il contrario?
      groups: [il-, ir-]
      options: [reale, limitato, ripetibile, responsabile]
      answer: [limitato]
      hint: first-letter
      clue: «Reale» comincia con R. E «limitato»?
      clueMarks: [<r>eale, <l>imitato]
      explanation: '«Limitato» comincia con L e vuole «il-». Le altre cominciano con R e vogliono «ir-».'
    - id: 310
      type: choice
      instruction: choose-opposite-prefix
      prompt: battibile
      options: [in-, im-, il-, ir-]
      answer: im-
      hint: first-letter
      wrongHints: { in-: in-changes, il-: only-il, ir-: only-ir }
      clue: Da «bevibile» viene «imbevibile». E da «battibile»?
      clueMarks: [<b>attibile]
      explanation: '«Battibile» comincia con B, quindi «in-» diventa «im-»: imbattibile.'
    - id: 311
      type: gapDrag
      instruction: gap-opposite
      prompt: Con la maschera sei ___riconoscibile.
      say: Con la maschera sei ___. Qual è il contrario di riconoscibile?
      options: [in, il, ir]
      answer: ir
      hint: first-letter
      wrongHints: { in: in-changes, il: only-il }
      clue: «Riconoscibile» comincia con R. Quale lettera raddoppia?
      clueMarks: [<r>iconoscibile]
      explanation: '«Riconoscibile» comincia con R, quindi «in-» diventa «ir-»: irriconoscibile.'
    - id: 312
      type: choice
      instruction: choose-opposite-prefix
      prompt: giusto
      options: [in-, im-, il-, ir-]
      answer: in-
      hint: first-letter
      wrongHints: { im-: only-im, il-: only-il, ir-: only-ir }
      clue: «Giusto» comincia con G. È tra M, P, B, L, R?
      clueMarks: [<g>iusto]
      explanation: '«Giusto» comincia con G, quindi «in-» resta uguale: ingiusto.'
