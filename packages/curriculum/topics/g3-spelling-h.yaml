title: L'uso dell'H
order: 10
picture: pencil
rule: "Ho, hai, ha, hanno vogliono l'H: sono il verbo avere. Significano possedere, sentire o aver fatto. O, ai, a, anno senza H non sono verbi."
example: Ada ha fame e va a casa.
hints:
  try-past: Prova a dire «avevo», «avevi», «aveva» o «avevano». Se funziona, è il verbo avere.
  verb: "Con l'H è il verbo avere: possedere, sentire o aver fatto. È così in questa frase?"
  or: Senza H, questa parola significa «oppure». Nella frase c'è una scelta?
  preposition: 'Senza H è una preposizione: spesso dice dove, verso chi o per fare che cosa.'
  year: 'Senza H, questa parola è un nome: indica dodici mesi. La frase parla di questo?'
  swap: Metti ogni risposta al posto della parola tra virgolette. Il senso resta uguale?
  next-verb: Dopo il verbo avere c'è un'azione già fatta. Dopo la preposizione c'è l'infinito.
  look-for-h: Guarda se la parola tra virgolette ha l'H. Solo con l'H è il verbo avere.
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      prompt: Amir ___ un aquilone.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: preposition }
      explanation: Amir ha un aquilone, cioè lo possiede. «Ha» è il verbo avere e vuole l'H.
    - id: 102
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ molta sete.
      options: [ho, o]
      answer: ho
      hint: try-past
      wrongHints: { o: or }
      explanation: Ho sete, cioè sento sete. «Ho» è il verbo avere e vuole l'H.
    - id: 103
      type: gapDrag
      instruction: gap-word
      prompt: Vuoi la pera ___ la banana?
      options: [o, ho]
      answer: o
      hint: try-past
      wrongHints: { ho: verb }
      explanation: La pera oppure la banana. «O» indica una scelta e non vuole l'H.
    - id: 104
      type: gapDrag
      instruction: gap-word
      prompt: Domani andiamo ___ teatro.
      options: [ha, a]
      answer: a
      hint: try-past
      wrongHints: { ha: verb }
      explanation: "«A teatro» dice dove andiamo. «A» è una preposizione e non vuole l'H."
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Il cucciolo ___ sonno.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: preposition }
      explanation: Il cucciolo ha sonno, cioè sente sonno. «Ha» è il verbo avere e vuole l'H.
    - id: 106
      type: gapDrag
      instruction: gap-word
      prompt: Nello zaino io ___ due quaderni.
      options: [o, ho]
      answer: ho
      hint: try-past
      wrongHints: { o: or }
      explanation: Io ho due quaderni, cioè li possiedo. «Ho» è il verbo avere e vuole l'H.
    - id: 107
      type: gapDrag
      instruction: gap-word
      prompt: Regalo un disegno ___ Giulia.
      options: [ha, a]
      answer: a
      hint: try-past
      wrongHints: { ha: verb }
      explanation: "«A Giulia» dice a chi lo regalo. «A» è una preposizione e non vuole l'H."
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Giochiamo dentro ___ fuori?
      options: [o, ho]
      answer: o
      hint: try-past
      wrongHints: { ho: verb }
      explanation: Dentro oppure fuori. «O» indica una scelta e non vuole l'H.
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Elisa «ha» una bici. Che cosa significa «ha»?
      options: [possiede, va verso]
      answer: possiede
      hint: swap
      wrongHints: { va verso: look-for-h }
      explanation: Elisa possiede una bici. «Ha» con l'H è il verbo avere.
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Latte «o» succo? Che cosa significa «o»?
      options: [possiedo, oppure]
      answer: oppure
      hint: swap
      wrongHints: { possiedo: look-for-h }
      explanation: Latte oppure succo. «O» senza H indica una scelta.
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Stasera «ho» freddo. Che cosa significa «ho»?
      options: [oppure, sento]
      answer: sento
      hint: swap
      wrongHints: { oppure: look-for-h }
      explanation: Stasera sento freddo. «Ho» con l'H è il verbo avere.
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Torno «a» casa. Che cos'è «a»?
      options: [una preposizione, il verbo avere]
      answer: una preposizione
      hint: try-past
      wrongHints: { il verbo avere: look-for-h }
      explanation: '«A casa» dice dove torno. «A» senza H è una preposizione.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ una gomma da prestarmi?
      options: [ai, hai]
      answer: hai
      hint: try-past
      wrongHints: { ai: preposition }
      explanation: Tu hai una gomma, cioè la possiedi. «Hai» è il verbo avere e vuole l'H.
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Porto il cane ___ giardini.
      options: [ai, hai]
      answer: ai
      hint: try-past
      wrongHints: { hai: verb }
      explanation: '«Ai giardini» dice dove porto il cane. «Ai» è una preposizione, senza H.'
    - id: 203
      type: gapDrag
      instruction: gap-word
      prompt: Le zebre ___ le strisce.
      options: [anno, hanno]
      answer: hanno
      hint: try-past
      wrongHints: { anno: year }
      explanation: Le zebre hanno le strisce. «Hanno» è il verbo avere e vuole l'H.
    - id: 204
      type: gapDrag
      instruction: gap-word
      prompt: Mio fratello compie un ___.
      options: [anno, hanno]
      answer: anno
      hint: try-past
      wrongHints: { hanno: verb }
      explanation: Un anno è fatto di dodici mesi. «Anno» è un nome e non vuole l'H.
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Se ___ sete, ecco la borraccia.
      options: [ai, hai]
      answer: hai
      hint: try-past
      wrongHints: { ai: preposition }
      explanation: Hai sete, cioè senti sete. «Hai» è il verbo avere e vuole l'H.
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Scrivo una cartolina ___ nonni.
      options: [hai, ai]
      answer: ai
      hint: try-past
      wrongHints: { hai: verb }
      explanation: '«Ai nonni» dice a chi scrivo. «Ai» è una preposizione, senza H.'
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: I pulcini ___ fame.
      options: [anno, hanno]
      answer: hanno
      hint: try-past
      wrongHints: { anno: year }
      explanation: I pulcini hanno fame, cioè sentono fame. «Hanno» è il verbo avere.
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Ogni ___ andiamo in gita.
      options: [anno, hanno]
      answer: anno
      hint: try-past
      wrongHints: { hanno: verb }
      explanation: Ogni anno vuol dire ogni dodici mesi. «Anno» è un nome, senza H.
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Gli zii «hanno» un orto. Che cosa significa «hanno»?
      options: [possiedono, dodici mesi]
      answer: possiedono
      hint: swap
      wrongHints: { dodici mesi: look-for-h }
      explanation: Gli zii possiedono un orto. «Hanno» con l'H è il verbo avere.
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: Tu «hai» caldo. Che cosa significa «hai»?
      options: [verso i, senti]
      answer: senti
      hint: swap
      wrongHints: { verso i: look-for-h }
      explanation: Tu senti caldo. «Hai» con l'H è il verbo avere.
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: Do l'acqua «ai» fiori. Che cos'è «ai»?
      options: [una preposizione, il verbo avere]
      answer: una preposizione
      hint: try-past
      wrongHints: { il verbo avere: look-for-h }
      explanation: "«Ai fiori» dice a che cosa do l'acqua. «Ai» senza H è una preposizione."
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Comincia un «anno» nuovo. Che cos'è «anno»?
      options: [un verbo, un nome]
      answer: un nome
      hint: try-past
      wrongHints: { un verbo: look-for-h }
      explanation: '«Anno» senza H è un nome: indica dodici mesi.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Luca ___ giocato in cortile.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: next-verb }
      explanation: "«Ha giocato» è un'azione già fatta: «ha» è il verbo avere e vuole l'H."
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: Fatima va ___ nuotare.
      options: [a, ha]
      answer: a
      hint: try-past
      wrongHints: { ha: next-verb }
      explanation: '«Nuotare» è un infinito: prima va la preposizione «a», senza H.'
    - id: 303
      type: gapDrag
      instruction: gap-word
      prompt: Ieri io ___ letto una storia.
      options: [ho, o]
      answer: ho
      hint: try-past
      wrongHints: { o: or }
      explanation: "«Ho letto» è un'azione già fatta: «ho» è il verbo avere e vuole l'H."
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Preferisci correre ___ saltare?
      options: [o, ho]
      answer: o
      hint: try-past
      wrongHints: { ho: verb }
      explanation: Correre oppure saltare. «O» indica una scelta e non vuole l'H.
    - id: 305
      type: gapDrag
      instruction: gap-words
      prompt: Mei ___ imparato ___ sciare.
      options: [a, ha]
      answer: [ha, a]
      hint: next-verb
      explanation: "«Ha imparato» è un'azione già fatta: vuole l'H. «A sciare» ha l'infinito: niente H."
    - id: 306
      type: gapDrag
      instruction: gap-words
      prompt: Tu ___ telefonato ___ cugini?
      options: [hai, ai]
      answer: [hai, ai]
      hint: try-past
      explanation: "«Hai telefonato» è un'azione già fatta: vuole l'H. «Ai cugini» dice a chi."
    - id: 307
      type: gapDrag
      instruction: gap-words
      prompt: Un ___ fa gli zii ___ traslocato.
      options: [hanno, anno]
      answer: [anno, hanno]
      hint: try-past
      explanation: "«Un anno» sono dodici mesi. «Hanno traslocato» è un'azione già fatta: vuole l'H."
    - id: 308
      type: gapDrag
      instruction: gap-words
      prompt: Leo va ___ dormire perché ___ sonno.
      options: [a, ha]
      answer: [a, ha]
      hint: try-past
      explanation: "«A dormire» ha l'infinito: niente H. «Ha sonno» è il verbo avere."
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Come continua «La nonna ha…»?
      options: [cucinare, cucinato]
      answer: cucinato
      hint: next-verb
      explanation: "«Ha» con l'H va con un'azione già fatta: la nonna ha cucinato."
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Come continua «Omar corre a…»?
      options: [giocare, giocato]
      answer: giocare
      hint: next-verb
      wrongHints: { giocato: preposition }
      explanation: "«A» senza H va con l'infinito: Omar corre a giocare."
    - id: 311
      type: choice
      instruction: choose-word
      prompt: Come continua «I bambini hanno…»?
      options: [dormire, dormito]
      answer: dormito
      hint: next-verb
      explanation: "«Hanno» con l'H va con un'azione già fatta: i bambini hanno dormito."
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Come continua «Il telefono comincia a…»?
      options: [suonare, suonato]
      answer: suonare
      hint: next-verb
      explanation: "«A» senza H va con l'infinito: il telefono comincia a suonare."
