title: I nomi alterati
order: 8
picture: nesting-dolls
rule: Un nome alterato cambia finale e dice com'è qualcosa. Può essere diminutivo (piccolo), accrescitivo (grande), vezzeggiativo (grazioso) o dispregiativo (brutto). I falsi alterati lo sembrano soltanto.
example: 'Casa: casina, casona, casuccia, casaccia.'
hints:
  ending: "Guarda come finisce il nome: la parte finale dice com'è la cosa."
  small: '«-ino» e «-ina» formano il diminutivo: indicano qualcosa di piccolo.'
  big: "«-one» e «-ona» formano l'accrescitivo: indicano qualcosa di grande."
  fond: '«-uccio» e «-uccia» formano il vezzeggiativo: indicano qualcosa di caro e grazioso.'
  bad: '«-accio» e «-accia» formano il dispregiativo: indicano qualcosa di brutto.'
  same-thing: Togli la parte finale e cerca il nome di base. Si parla ancora della stessa cosa?
  false-altered: Questo nome sembra alterato, ma ha un significato tutto suo.
  true-altered: 'Questo nome è davvero alterato: indica la stessa cosa del nome di base.'
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [topino, lettino, librone, gattone]
      answer: [topino, lettino]
      hint: ending
      explanation: Un topino e un lettino sono piccoli. Un librone e un gattone sono grandi.
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [scatolone, cucchiaione, manina, pentolone]
      answer: [manina]
      hint: ending
      explanation: Una manina è piccola. Scatolone, cucchiaione e pentolone indicano cose grandi.
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [trenino, uccellino, stellina, barcone]
      answer: [stellina, trenino, uccellino]
      hint: ending
      explanation: Stellina, trenino e uccellino sono piccoli. Un barcone è una grande barca.
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Piccolo o grande?
      groups: [Piccolo, Grande]
      options: [sassolino, forchettone, tazzina, nuvolone]
      answer: [tazzina, sassolino]
      hint: ending
      explanation: Una tazzina e un sassolino sono piccoli. Un forchettone e un nuvolone sono grandi.
    - id: 105
      type: choice
      instruction: choose-word
      picture: cat
      prompt: Come si chiama un piccolo gatto?
      say: Come si chiama un piccolo gatto?
      options: [gattino, gattone]
      answer: gattino
      hint: ending
      wrongHints: { gattone: big }
      explanation: 'Un gattino è un piccolo gatto: «-ino» vuol dire piccolo.'
    - id: 106
      type: choice
      instruction: choose-word
      picture: dog
      prompt: Come si chiama un grande cane?
      say: Come si chiama un grande cane?
      options: [cagnone, cagnolino]
      answer: cagnone
      hint: ending
      wrongHints: { cagnolino: small }
      explanation: 'Un cagnone è un grande cane: «-one» vuol dire grande.'
    - id: 107
      type: choice
      instruction: choose-word
      picture: butterfly
      prompt: Come si chiama una piccola farfalla?
      say: Come si chiama una piccola farfalla?
      options: [farfallina, farfallona]
      answer: farfallina
      hint: ending
      wrongHints: { farfallona: big }
      explanation: 'Una farfallina è una piccola farfalla: «-ina» vuol dire piccola.'
    - id: 108
      type: choice
      instruction: choose-word
      picture: raised-hand
      prompt: Come si chiama una grande mano?
      say: Come si chiama una grande mano?
      options: [manina, manona]
      answer: manona
      hint: ending
      wrongHints: { manina: small }
      explanation: 'Una manona è una grande mano: «-ona» vuol dire grande.'
    - id: 109
      type: gapDrag
      instruction: gap-word
      prompt: Un tavolino è un tavolo ___.
      options: [grande, piccolo]
      answer: piccolo
      hint: ending
      wrongHints: { grande: big }
      explanation: '«Tavolino» finisce in «-ino»: è un tavolo piccolo.'
    - id: 110
      type: gapDrag
      instruction: gap-word
      prompt: Una casona è una casa ___.
      options: [piccola, grande]
      answer: grande
      hint: ending
      wrongHints: { piccola: small }
      explanation: '«Casona» finisce in «-ona»: è una casa grande.'
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: Un paesone è un paese ___.
      options: [piccolo, grande]
      answer: grande
      hint: ending
      wrongHints: { piccolo: small }
      explanation: '«Paesone» finisce in «-one»: è un paese grande.'
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: Una finestrina è una finestra ___.
      options: [grande, piccola]
      answer: piccola
      hint: ending
      wrongHints: { grande: big }
      explanation: '«Finestrina» finisce in «-ina»: è una finestra piccola.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «tempaccio»?
      options: [vezzeggiativo, diminutivo, accrescitivo, dispregiativo]
      answer: dispregiativo
      hint: ending
      wrongHints: { vezzeggiativo: fond, accrescitivo: big, diminutivo: small }
      explanation: 'Un tempaccio è un brutto tempo: è un dispregiativo.'
    - id: 202
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «gattone»?
      options: [accrescitivo, diminutivo, dispregiativo]
      answer: accrescitivo
      hint: ending
      wrongHints: { diminutivo: small, dispregiativo: bad }
      explanation: 'Un gattone è un grande gatto: è un accrescitivo.'
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «tesoruccio»?
      options: [dispregiativo, accrescitivo, vezzeggiativo]
      answer: vezzeggiativo
      hint: ending
      wrongHints: { dispregiativo: bad, accrescitivo: big }
      explanation: '«Tesoruccio» si dice con affetto: è un vezzeggiativo.'
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: Che tipo di alterato è «paesino»?
      options: [dispregiativo, diminutivo, accrescitivo]
      answer: diminutivo
      hint: ending
      wrongHints: { accrescitivo: big, dispregiativo: bad }
      explanation: 'Un paesino è un piccolo paese: è un diminutivo.'
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: Qual è il dispregiativo di «stanza»?
      options: [stanzina, stanzone, stanzaccia]
      answer: stanzaccia
      hint: ending
      wrongHints: { stanzina: small, stanzone: big }
      explanation: 'Una stanzaccia è una brutta stanza: «-accia» forma il dispregiativo.'
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Qual è il vezzeggiativo di «cavallo»?
      options: [cavalluccio, cavallone, cavallaccio]
      answer: cavalluccio
      hint: ending
      wrongHints: { cavallaccio: bad, cavallone: big }
      explanation: 'Un cavalluccio è un cavallo grazioso: «-uccio» forma il vezzeggiativo.'
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: Qual è l'accrescitivo di «cappello»?
      options: [cappellone, cappellaccio, cappellino]
      answer: cappellone
      hint: ending
      wrongHints: { cappellino: small, cappellaccio: bad }
      explanation: "Un cappellone è un grande cappello: «-one» forma l'accrescitivo."
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Qual è il diminutivo di «voce»?
      options: [vocina, vocione, vociaccia]
      answer: vocina
      hint: ending
      wrongHints: { vociaccia: bad, vocione: big }
      explanation: 'Una vocina è una piccola voce: «-ina» forma il diminutivo.'
    - id: 209
      type: sort
      instruction: sort-words
      prompt: Vezzeggiativo o dispregiativo?
      groups: [Vezzeggiativi, Dispregiativi]
      options: [lettuccio, giornataccia, libraccio, boccuccia]
      answer: [lettuccio, boccuccia]
      hint: ending
      explanation: Lettuccio e boccuccia sono vezzeggiativi. Giornataccia e libraccio, dispregiativi.
    - id: 210
      type: sort
      instruction: sort-words
      prompt: Diminutivo o dispregiativo?
      groups: [Diminutivi, Dispregiativi]
      options: [erbaccia, fiorellino, cartaccia, lavoraccio]
      answer: [fiorellino]
      hint: ending
      explanation: Fiorellino è un diminutivo. Cartaccia, erbaccia e lavoraccio sono dispregiativi.
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Accrescitivo o vezzeggiativo?
      groups: [Accrescitivi, Vezzeggiativi]
      options: [giaccone, borsone, casuccia, palazzone]
      answer: [borsone, giaccone, palazzone]
      hint: ending
      explanation: Borsone, giaccone e palazzone sono accrescitivi. Casuccia è un vezzeggiativo.
    - id: 212
      type: sort
      instruction: sort-words
      prompt: Accrescitivo o dispregiativo?
      groups: [Accrescitivi, Dispregiativi]
      options: [postaccio, finestrone, stradone, figuraccia]
      answer: [stradone, finestrone]
      hint: ending
      explanation: Stradone e finestrone sono accrescitivi. Figuraccia e postaccio, dispregiativi.
  3:
    - id: 301
      type: trueFalse
      instruction: true-false
      picture: turkey
      prompt: '«Tacchino» è un nome alterato.'
      say: '«Tacchino» è un nome alterato.'
      answer: Falso
      hint: same-thing
      explanation: Il tacchino è un animale, non un piccolo tacco. È un falso alterato.
    - id: 302
      type: trueFalse
      instruction: true-false
      picture: pig
      prompt: '«Maialino» è un nome alterato.'
      say: '«Maialino» è un nome alterato.'
      answer: Vero
      hint: same-thing
      explanation: 'Un maialino è un piccolo maiale: è un nome alterato.'
    - id: 303
      type: trueFalse
      instruction: true-false
      picture: brick
      prompt: '«Mattone» è un nome alterato.'
      say: '«Mattone» è un nome alterato.'
      answer: Falso
      hint: same-thing
      explanation: Il mattone serve per costruire i muri. Finisce in «-one», ma è un falso alterato.
    - id: 304
      type: trueFalse
      instruction: true-false
      prompt: '«Tavolone» è un nome alterato.'
      answer: Vero
      hint: same-thing
      explanation: 'Un tavolone è un grande tavolo: è un nome alterato.'
    - id: 305
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [mulino, burrone, cucchiaino, gattone]
      answer: [cucchiaino, gattone]
      hint: same-thing
      explanation: Il mulino non è un piccolo mulo e il burrone non è un grande burro.
    - id: 306
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [pesciolino, pulcino, limone, lampone]
      answer: [pesciolino]
      hint: same-thing
      explanation: 'Solo il pesciolino è un alterato: è un piccolo pesce. Gli altri sono falsi alterati.'
    - id: 307
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [nuvolone, focaccia, sorellina, parolaccia]
      answer: [parolaccia, nuvolone, sorellina]
      hint: same-thing
      explanation: La focaccia non è una brutta foca. Gli altri nomi vengono da parola, nuvola e sorella.
    - id: 308
      type: sort
      instruction: sort-words
      prompt: Alterato vero o falso alterato?
      groups: [Alterati, Falsi alterati]
      options: [faccione, postino, torrone, dentino]
      answer: [dentino, faccione]
      hint: same-thing
      explanation: Il postino non è un piccolo posto e il torrone non è una grande torre.
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Quale nome è un falso alterato?
      options: [librone, scatolone, bottone]
      answer: bottone
      hint: same-thing
      wrongHints: { librone: true-altered, scatolone: true-altered }
      explanation: 'Il bottone non è una grande botte: è un falso alterato.'
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Quale nome sembra alterato, ma non lo è?
      options: [uccellino, delfino, topino]
      answer: delfino
      hint: same-thing
      wrongHints: { topino: true-altered, uccellino: true-altered }
      explanation: '«Delfino» è il nome di un animale. Topino e uccellino vengono da topo e uccello.'
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Quale nome è un vero diminutivo?
      options: [trenino, mattino, rubino]
      answer: trenino
      hint: same-thing
      wrongHints: { rubino: false-altered, mattino: false-altered }
      explanation: Un trenino è un piccolo treno. Rubino e mattino sono falsi alterati.
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Quale nome è un vero accrescitivo?
      options: [pentolone, montone, aquilone]
      answer: pentolone
      hint: same-thing
      wrongHints: { montone: false-altered, aquilone: false-altered }
      explanation: Un pentolone è una grande pentola. Montone e aquilone sono falsi alterati.
