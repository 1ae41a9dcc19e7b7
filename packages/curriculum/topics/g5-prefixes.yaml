title: I prefissi
order: 7
picture: locomotive
rule: Il prefisso si mette davanti a una parola e ne cambia il significato. «Ri-» vuol dire di nuovo, «pre-» vuol dire prima. «S-», «dis-» e «in-» formano spesso il contrario.
example: Rifare, prevedere, scucire, disordine, infelice.
instructions:
  choose-prefix: Tocca il prefisso della parola.
  tap-prefixed: Tocca la parola con il prefisso.
  gap-opposite: Forma il contrario con il prefisso giusto.
  choose-opposite-prefix: Tocca il prefisso che forma il contrario.
hints:
  remove-start: Togli il pezzo iniziale. Resta una parola intera, con un significato collegato?
  not-prefix: Le prime lettere sono un prefisso solo se resta una parola di significato collegato.
  meaning: 'Pensa al significato: di nuovo, prima oppure il contrario?'
  again: "«Ri-» vuol dire di nuovo: indica un'azione che si ripete."
  before: '«Pre-» vuol dire prima: indica qualcosa che avviene in anticipo.'
  opposite: '«Dis-» e «s-» formano il contrario della parola di base.'
  first-letter: 'Guarda la prima lettera della parola di base: il prefisso dipende da quella.'
  in-changes: '«In-» diventa «im-» davanti a M, P e B, «il-» davanti a L, «ir-» davanti a R.'
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-prefix
      prompt: ricostruire
      options: [ri-, rico-]
      answer: ri-
      hint: remove-start
      wrongHints: { rico-: not-prefix }
      explanation: 'Togli «ri-» e resta «costruire»: vuol dire costruire di nuovo.'
    - id: 102
      type: tapWord
      instruction: tap-prefixed
      prompt: Samir rilegge la sua poesia.
      options: [Samir, rilegge, la, sua, poesia]
      answer: rilegge
      hint: remove-start
      wrongHints: { Samir: not-prefix, sua: not-prefix }
      explanation: '«Rilegge» è «ri-» più «legge»: vuol dire che legge di nuovo.'
    - id: 103
      type: choice
      instruction: choose-prefix
      prompt: disordine
      options: [di-, dis-]
      answer: dis-
      hint: remove-start
      wrongHints: { di-: not-prefix }
      explanation: 'Togli «dis-» e resta «ordine»: il disordine è il suo contrario.'
    - id: 104
      type: sort
      instruction: sort-words
      prompt: C'è il prefisso «ri-»?
      groups: [Con prefisso, Senza prefisso]
      options: [riva, rifare, riso, riaprire]
      answer: [rifare, riaprire]
      hint: remove-start
      wrongHints: { riva: not-prefix, riso: not-prefix }
      explanation: '«Rifare» e «riaprire» nascono da «fare» e «aprire». «Riso» e «riva» non hanno prefisso.'
    - id: 105
      type: choice
      instruction: choose-prefix
      prompt: scontento
      options: [s-, sco-]
      answer: s-
      hint: remove-start
      wrongHints: { sco-: not-prefix }
      explanation: 'Togli «s-» e resta «contento»: «scontento» è il suo contrario.'
    - id: 106
      type: tapWord
      instruction: tap-prefixed
      prompt: Questa sedia è molto scomoda.
      options: [Questa, sedia, è, molto, scomoda]
      answer: scomoda
      hint: remove-start
      wrongHints: { sedia: not-prefix }
      explanation: '«Scomoda» è «s-» più «comoda»: è il contrario di «comoda».'
    - id: 107
      type: trueFalse
      instruction: true-false
      prompt: La parola «disco» ha il prefisso «dis-».
      answer: Falso
      hint: remove-start
      explanation: 'Se togli «dis» da «disco» non resta una parola collegata: non è un prefisso.'
    - id: 108
      type: sort
      instruction: sort-words
      prompt: C'è il prefisso «s-»?
      groups: [Con prefisso, Senza prefisso]
      options: [sabbia, scuola, sfortuna, stella]
      answer: [sfortuna]
      hint: remove-start
      wrongHints: { sabbia: not-prefix, scuola: not-prefix, stella: not-prefix }
      explanation: 'Solo «sfortuna» ha il prefisso: è il contrario di «fortuna».'
    - id: 109
      type: choice
      instruction: choose-word
      prompt: Quale parola ha il prefisso «dis-»?
      options: [dischetto, divano, disonesto]
      answer: disonesto
      hint: remove-start
      wrongHints: { dischetto: not-prefix, divano: not-prefix }
      explanation: '«Disonesto» è «dis-» più «onesto»: è il contrario di «onesto».'
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: La parola «ricominciare» ha il prefisso «ri-».
      answer: Vero
      hint: remove-start
      explanation: '«Ricominciare» è «ri-» più «cominciare»: vuol dire cominciare di nuovo.'
    - id: 111
      type: tapWord
      instruction: tap-prefixed
      prompt: Il cane disubbidisce a Diego.
      options: [Il, cane, disubbidisce, a, Diego]
      answer: disubbidisce
      hint: remove-start
      wrongHints: { Diego: not-prefix }
      explanation: '«Disubbidisce» è «dis-» più «ubbidisce»: è il contrario di «ubbidisce».'
    - id: 112
      type: sort
      instruction: sort-words
      prompt: C'è un prefisso?
      groups: [Con prefisso, Senza prefisso]
      options: [disattento, riscrivere, ricco, sgonfiare]
      answer: [disattento, riscrivere, sgonfiare]
      hint: remove-start
      wrongHints: { ricco: not-prefix }
      explanation: Senza prefisso restano «gonfiare», «attento» e «scrivere». «Ricco» non ha prefisso.
  2:
    - id: 201
      type: choice
      instruction: choose-word
      prompt: Quale verbo vuol dire «vedere di nuovo»?
      options: [rivedere, prevedere]
      answer: rivedere
      hint: meaning
      wrongHints: { prevedere: before }
      explanation: "«Ri-» vuol dire di nuovo: rivedere è vedere un'altra volta."
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Avvisare prima vuol dire ___.
      options: [riavvisare, preavvisare]
      answer: preavvisare
      hint: meaning
      wrongHints: { riavvisare: again }
      explanation: '«Pre-» vuol dire prima: preavvisare è avvisare in anticipo.'
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «fare»?
      options: [rifare, disfare]
      answer: disfare
      hint: meaning
      wrongHints: { rifare: again }
      explanation: '«Dis-» forma il contrario: chi disfa toglie quello che era stato fatto.'
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: Che cosa vuol dire «precotto»?
      options: [Cotto di nuovo, Cotto prima, Ancora da cuocere]
      answer: Cotto prima
      hint: meaning
      wrongHints: { Cotto di nuovo: again, Ancora da cuocere: opposite }
      explanation: '«Pre-» vuol dire prima: un cibo precotto è stato cotto in anticipo.'
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: 'La pila è scarica: la devo ___.'
      options: [scaricare, ricaricare]
      answer: ricaricare
      hint: meaning
      wrongHints: { scaricare: opposite }
      explanation: "«Ri-» vuol dire di nuovo: la pila va caricata un'altra volta."
    - id: 206
      type: choice
      instruction: choose-word
      prompt: Come si chiama il tempo che viene prima della storia?
      options: [preistoria, storiella, storico]
      answer: preistoria
      hint: meaning
      wrongHints: { storiella: remove-start, storico: remove-start }
      explanation: '«Pre-» vuol dire prima: la preistoria viene prima della storia.'
    - id: 207
      type: sort
      instruction: sort-words
      prompt: Che cosa indica il prefisso?
      groups: [Di nuovo, Il contrario]
      options: [ridipingere, slegare, riascoltare, disaccordo]
      answer: [ridipingere, riascoltare]
      hint: meaning
      wrongHints: { ridipingere: again, slegare: opposite, riascoltare: again, disaccordo: opposite }
      explanation: "«Ridipingere» e «riascoltare» ripetono un'azione. Le altre due parole sono contrari."
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: 'Non lo vedo più: il sole è ___.'
      options: [scomparso, ricomparso]
      answer: scomparso
      hint: meaning
      wrongHints: { ricomparso: again }
      explanation: '«S-» forma il contrario: «scomparso» è il contrario di «comparso».'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Che cosa vuol dire «ricontare»?
      options: [Contare in anticipo, Smettere di contare, Contare di nuovo]
      answer: Contare di nuovo
      hint: meaning
      wrongHints: { Contare in anticipo: before, Smettere di contare: opposite }
      explanation: "«Ri-» vuol dire di nuovo: chi riconta, conta un'altra volta."
    - id: 210
      type: gapDrag
      instruction: gap-word
      prompt: 'Separo i pezzi: ___ la libreria.'
      options: [rimonto, smonto]
      answer: smonto
      hint: meaning
      wrongHints: { rimonto: again }
      explanation: '«S-» forma il contrario: smontare è separare i pezzi montati.'
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Prima o di nuovo?
      groups: [Prima, Di nuovo]
      options: [prelavaggio, riprovare, prevendita, preannunciare]
      answer: [prelavaggio, prevendita, preannunciare]
      hint: meaning
      wrongHints: { prelavaggio: before, riprovare: again, prevendita: before, preannunciare: before }
      explanation: Riprovare è provare di nuovo. Nelle altre parole «pre-» vuol dire prima.
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Qual è il contrario di «attivare»?
      options: [riattivare, disattivare]
      answer: disattivare
      hint: meaning
      wrongHints: { riattivare: again }
      explanation: '«Dis-» forma il contrario: disattivare vuol dire spegnere ciò che era attivo.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-opposite
      prompt: 'Non è possibile: è ___possibile.'
      say: Qual è il contrario di possibile?
      options: [in, im, il]
      answer: im
      hint: first-letter
      wrongHints: { in: in-changes, il: in-changes }
      explanation: '«Possibile» comincia con P, quindi «in-» diventa «im-»: impossibile.'
    - id: 302
      type: choice
      instruction: choose-opposite-prefix
      prompt: regolare
      options: [in-, im-, il-, ir-]
      answer: ir-
      hint: first-letter
      wrongHints: { in-: in-changes, im-: in-changes, il-: in-changes }
      explanation: '«Regolare» comincia con R, quindi «in-» diventa «ir-»: irregolare.'
    - id: 303
      type: gapDrag
      instruction: gap-opposite
      prompt: 'Non è leggibile: è ___leggibile.'
      say: Qual è il contrario di leggibile?
      options: [il, in, ir]
      answer: il
      hint: first-letter
      wrongHints: { in: in-changes, ir: in-changes }
      explanation: '«Leggibile» comincia con L, quindi «in-» diventa «il-»: illeggibile.'
    - id: 304
      type: choice
      instruction: choose-opposite-prefix
      prompt: visibile
      options: [in-, im-, il-, ir-]
      answer: in-
      hint: first-letter
      wrongHints: { im-: in-changes, il-: in-changes, ir-: in-changes }
      explanation: '«Visibile» comincia con V, quindi «in-» resta uguale: invisibile.'
    - id: 305
      type: sort
      instruction: sort-words
      prompt: Quale prefisso forma il contrario?
      groups: [in-, im-]
      options: [mobile, utile, felice, paziente]
      answer: [utile, felice]
      hint: first-letter
      wrongHints: { mobile: in-changes, utile: in-changes, felice: in-changes, paziente: in-changes }
      explanation: '«Felice» e «utile» vogliono «in-». «Paziente» e «mobile» vogliono «im-», per la P e la M.'
    - id: 306
      type: gapDrag
      instruction: gap-opposite
      prompt: Un frutto acerbo è ___maturo.
      say: Un frutto acerbo è ___. Qual è il contrario di maturo?
      options: [in, ir, im]
      answer: im
      hint: first-letter
      wrongHints: { in: in-changes, ir: in-changes }
      explanation: '«Maturo» comincia con M, quindi «in-» diventa «im-»: immaturo.'
    - id: 307
      type: choice
      instruction: choose-opposite-prefix
      prompt: logico
      options: [in-, im-, il-, ir-]
      answer: il-
      hint: first-letter
      wrongHints: { in-: in-changes, im-: in-changes, ir-: in-changes }
      explanation: '«Logico» comincia con L, quindi «in-» diventa «il-»: illogico.'
    - id: 308
      type: gapDrag
      instruction: gap-opposite
      prompt: 'Manca un pezzo: il gioco è ___completo.'
      say: 'Manca un pezzo: il gioco è ___. Qual è il contrario di completo?'
      options: [im, in, il]
      answer: in
      hint: first-letter
      wrongHints: { im: in-changes, il: in-changes }
      explanation: '«Completo» comincia con C, quindi «in-» resta uguale: incompleto.'
    - id: 309
      type: sort
      instruction: sort-words
      prompt: Con quale prefisso si forma il contrario?
      groups: [il-, ir-]
      options: [reale, limitato, ripetibile, responsabile]
      answer: [limitato]
      hint: first-letter
      wrongHints:
        { reale: in-changes, limitato: in-changes, ripetibile: in-changes, responsabile: in-changes }
      explanation: '«Limitato» comincia con L e vuole «il-». Le altre parole hanno la R e vogliono «ir-».'
    - id: 310
      type: choice
      instruction: choose-opposite-prefix
      prompt: battibile
      options: [in-, im-, il-, ir-]
      answer: im-
      hint: first-letter
      wrongHints: { in-: in-changes, il-: in-changes, ir-: in-changes }
      explanation: '«Battibile» comincia con B, quindi «in-» diventa «im-»: imbattibile.'
    - id: 311
      type: gapDrag
      instruction: gap-opposite
      prompt: Con la maschera sei ___riconoscibile.
      say: Con la maschera sei ___. Qual è il contrario di riconoscibile?
      options: [in, il, ir]
      answer: ir
      hint: first-letter
      wrongHints: { in: in-changes, il: in-changes }
      explanation: '«Riconoscibile» comincia con R, quindi «in-» diventa «ir-»: irriconoscibile.'
    - id: 312
      type: choice
      instruction: choose-opposite-prefix
      prompt: giusto
      options: [in-, im-, il-, ir-]
      answer: in-
      hint: first-letter
      wrongHints: { im-: in-changes, il-: in-changes, ir-: in-changes }
      explanation: '«Giusto» comincia con G, quindi «in-» resta uguale: ingiusto.'
