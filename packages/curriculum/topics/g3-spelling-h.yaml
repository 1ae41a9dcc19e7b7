title: L'uso dell'H
order: 12
picture: pencil
restsOn: [g2-avere, g3-prepositions]
rule: "Ho, hai, ha, hanno vogliono l'H: sono il verbo avere. Significano possedere, sentire o aver fatto. O, ai, a, anno senza H non sono verbi."
instructions:
  tap-avere: Tocca il verbo avere.
  build-word: Componi la parola che manca.
hints:
  try-past: "Nello spazio puoi dire «avevo», «avevi», «aveva» o «avevano»? Solo allora serve l'H."
  verb: "Con l'H è il verbo avere: possedere, sentire o aver fatto. È così in questa frase?"
  or: Senza H, questa parola significa «oppure». Nella frase c'è una scelta?
  preposition: 'Senza H è una preposizione: spesso dice dove, verso chi o per fare che cosa.'
  year: 'Senza H, questa parola è un nome: indica dodici mesi. La frase parla di questo?'
  swap: Metti ogni risposta al posto della parola tra virgolette. Il senso resta uguale?
  next-verb: "Guarda il verbo dopo lo spazio. Con un'azione già fatta serve l'H, con l'infinito no."
  look-for-h: Guarda se la parola tra virgolette ha l'H. Solo con l'H è il verbo avere.
  try-avevo: Al posto di «ho» prova a dire «avevo». La frase funziona?
  try-avevi: Al posto di «hai» prova a dire «avevi». La frase funziona?
  try-aveva: Al posto di «ha» prova a dire «aveva». La frase funziona?
  try-avevano: Al posto di «hanno» prova a dire «avevano». La frase funziona?
  person: Il verbo avere cambia con la persona. Guarda chi c'è prima di ogni spazio.
  each-gap: "In quali spazi puoi dire «avevo», «avevi», «aveva» o «avevano»? Solo lì serve l'H."
  three-tests: 'Prova «avevo», «aveva» e «oppure» in ogni spazio. Se non vanno, usa la preposizione.'
  noun-or-preposition: 'Prova «avevi» e «avevano». Dove non vanno bene, manca un nome o una preposizione?'
  noun-or-preposition-third: 'Prova «aveva» e «avevano». Dove non vanno bene, manca un nome o una preposizione?'
  try-quoted: 'Al posto della parola tra virgolette prova «avevi» o «aveva». La frase funziona?'
  which-word: 'Al posto di quale parola puoi dire «avevo», «avevi» oppure «aveva»?'
lessons:
  1:
    schema:
      - picture: handbag
        term: HO, HA
        test: 'Puoi dire «avevo», «aveva»? È avere: possedere o sentire.'
        example: Ada <ha:verbo> un libro.
      - picture: round-pushpin
        term: A
        test: Dice dove o a chi? È una preposizione, senza H.
        example: Ada va <a:preposizione> Milano.
      - picture: left-right-arrow
        term: O
        test: Puoi dire «oppure»? È una scelta, senza H.
        example: Mela <o> kiwi?
    steps:
      - lapis: "Qui manca una parola: «ha» con l'H, oppure «a» senza H?"
        show: Nina ___ un gatto.
        picture: cat
      - lapis: Provo a dire «aveva».
        show: Nina <aveva> un gatto.
        picture: cat
      - lapis: Funziona! Allora è il verbo avere e serve l'H.
        show: Nina <ha:verbo> un gatto.
        picture: cat
    practice:
      lapis: 'Ora tu. «Leo va aveva Napoli» non funziona: tocca «a», senza H.'
      type: gapDrag
      prompt: Leo va ___ Napoli.
      options: [ha, a]
      answer: a
      explanation: «A Napoli» dice dove va Leo. «A» è una preposizione e non vuole l'H.
      signs: { a: preposizione }
  2:
    schema:
      - picture: handbag
        term: HAI, HANNO
        test: Puoi dire «avevi» o «avevano»? È il verbo avere.
        example: Tu <hai:verbo> un libro. Loro <hanno:verbo> sete.
      - picture: round-pushpin
        term: AI
        test: Dice dove o a chi? È una preposizione, senza H.
        example: Leggo <ai:preposizione> compagni.
      - picture: calendar
        term: ANNO
        test: Vuol dire dodici mesi? È un nome, senza H.
        example: Il bebè ha un <anno:nome>.
    steps:
      - lapis: "Qui manca una parola: «hanno» con l'H, oppure «anno» senza H?"
        show: Gli orsi ___ sete.
        picture: bear x2
      - lapis: Qui non si parla di dodici mesi. Provo a dire «avevano».
        show: Gli orsi <avevano> sete.
        picture: bear x2
      - lapis: Funziona! Allora è il verbo avere e serve l'H.
        show: Gli orsi <hanno:verbo> sete.
        picture: bear x2
    practice:
      lapis: 'Ora tu. «Do i semi avevi passeri» non funziona: tocca «ai», senza H.'
      type: gapDrag
      prompt: Do i semi ___ passeri.
      options: [hai, ai]
      answer: ai
      explanation: «Ai passeri» dice a chi do i semi. «Ai» è una preposizione, senza H.
      signs: { ai: preposizione }
  3:
    schema:
      - picture: check-mark-button
        term: 'Con H: azione già fatta'
        test: Puoi dire «avevo», «avevi», «aveva» o «avevano»?
        example: Ada <ha ballato:verbo>.
      - picture: right-arrow
        term: "Senza H: A con l'infinito"
        test: Il verbo dopo finisce in -are, -ere o -ire?
        example: Ada va <a:preposizione> ball<are>.
        say: "Senza acca: a con l'infinito. Il verbo dopo finisce in are, ere o ire? Ada va a ballare."
      - picture: left-right-arrow
        term: 'Senza H: O, AI, ANNO'
        test: Vuol dire «oppure», «a chi» o «dodici mesi»?
        example: Ballare <o> disegnare?
    steps:
      - lapis: Due spazi. Guardo il verbo che viene dopo ogni spazio.
        show: 'Teo ___ <mangiato>

          e va ___ <studiare>.'
      - lapis: "«Aveva mangiato» funziona: è un'azione già fatta, serve l'H."
        show: 'Teo <ha mangiato:verbo>

          e va ___ studiare.'
        silent: yes
      - lapis: '«Aveva studiare» non funziona. «Studiare» è un infinito: niente H.'
        show: 'Teo ha mangiato

          e va <a:preposizione> studi<are>.'
    practice:
      lapis: 'Ora tu. «Disegnare» è un infinito: tocca «a», senza H.'
      type: gapDrag
      prompt: Rita impara ___ disegnare.
      options: [ha, a]
      answer: a
      explanation: '«Disegnare» è un infinito: prima va la preposizione «a», senza H.'
      signs: { a: preposizione }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      picture: kite
      prompt: Amir ___ un aquilone.
      say: Amir ___ un aquilone.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: preposition }
      clue: '«Amir aveva un aquilone»: si può dire?'
      clueMarks: [Amir, un aquilone]
      explanation: Amir ha un aquilone, cioè lo possiede. «Ha» è il verbo avere e vuole l'H.
      signs: { ha: verbo }
    - id: 102
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ molta sete.
      options: [ho, o]
      answer: ho
      hint: try-past
      wrongHints: { o: or }
      clue: '«Io avevo molta sete»: si può dire?'
      clueMarks: [Io, sete]
      explanation: Ho sete, cioè sento sete. «Ho» è il verbo avere e vuole l'H.
      signs: { ho: verbo }
    - id: 103
      type: gapDrag
      instruction: gap-word
      prompt: Vuoi la pera ___ la banana?
      options: [o, ho]
      answer: o
      hint: try-past
      wrongHints: { ho: verb }
      clue: '«La pera oppure la banana»: si può dire?'
      clueMarks: [la pera, la banana]
      explanation: La pera oppure la banana. «O» indica una scelta e non vuole l'H.
    - id: 104
      type: gapDrag
      instruction: gap-word
      prompt: Domani andiamo ___ teatro.
      options: [ha, a]
      answer: a
      hint: try-past
      wrongHints: { ha: verb }
      clue: '«Andiamo aveva teatro»: si può dire?'
      clueMarks: [andiamo, teatro]
      explanation: "«A teatro» dice dove andiamo. «A» è una preposizione e non vuole l'H."
      signs: { a: preposizione }
    - id: 105
      type: gapDrag
      instruction: gap-word
      picture: dog-face
      prompt: Il cucciolo ___ sonno.
      say: Il cucciolo ___ sonno.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: preposition }
      clue: '«Il cucciolo aveva sonno»: si può dire?'
      clueMarks: [Il cucciolo, sonno]
      explanation: Il cucciolo ha sonno, cioè sente sonno. «Ha» è il verbo avere e vuole l'H.
      signs: { ha: verbo }
    - id: 106
      type: gapDrag
      instruction: gap-word
      prompt: Nello zaino io ___ due quaderni.
      options: [o, ho]
      answer: ho
      hint: try-past
      wrongHints: { o: or }
      clue: '«Io avevo due quaderni»: si può dire?'
      clueMarks: [io, due quaderni]
      explanation: Io ho due quaderni, cioè li possiedo. «Ho» è il verbo avere e vuole l'H.
      signs: { ho: verbo }
    - id: 107
      type: gapDrag
      instruction: gap-word
      prompt: Regalo un disegno ___ Giulia.
      options: [ha, a]
      answer: a
      hint: try-past
      wrongHints: { ha: verb }
      clue: '«Regalo un disegno aveva Giulia»: si può dire?'
      clueMarks: [Regalo, Giulia]
      explanation: "«A Giulia» dice a chi lo regalo. «A» è una preposizione e non vuole l'H."
      signs: { a: preposizione }
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Giochiamo dentro ___ fuori?
      options: [o, ho]
      answer: o
      hint: try-past
      wrongHints: { ho: verb }
      clue: '«Dentro oppure fuori»: si può dire?'
      clueMarks: [dentro, fuori]
      explanation: Dentro oppure fuori. «O» indica una scelta e non vuole l'H.
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Elisa «ha» una bici. Che cosa significa «ha»?
      look: [ha]
      options: [possiede, va verso]
      answer: possiede
      hint: swap
      wrongHints: { va verso: look-for-h }
      clue: '«Elisa aveva una bici»: di chi è la bici?'
      clueMarks: [una bici]
      explanation: Elisa possiede una bici. «Ha» con l'H è il verbo avere.
      signs: { ha: verbo }
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Latte «o» succo? Che cosa significa «o»?
      look: [o]
      options: [possiedo, oppure]
      answer: oppure
      hint: swap
      wrongHints: { possiedo: look-for-h }
      clue: 'Latte, succo: ne scelgo uno o dico che sono miei?'
      clueMarks: [Latte, succo]
      explanation: Latte oppure succo. «O» senza H indica una scelta.
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Stasera «ho» freddo. Che cosa significa «ho»?
      look: [ho]
      options: [oppure, sento]
      answer: sento
      hint: swap
      wrongHints: { oppure: look-for-h }
      clue: '«Avevo freddo»: è una scelta o una sensazione?'
      clueMarks: [freddo]
      explanation: Stasera sento freddo. «Ho» con l'H è il verbo avere.
      signs: { ho: verbo }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Torno «a» casa. Che cos'è «a»?
      look: [a]
      options: [una preposizione, il verbo avere]
      answer: una preposizione
      hint: try-quoted
      wrongHints: { il verbo avere: look-for-h }
      clue: '«Torno aveva casa»: si può dire?'
      clueMarks: [Torno, casa]
      explanation: '«A casa» dice dove torno. «A» senza H è una preposizione.'
      signs: { a: preposizione }
    - id: 113
      type: gapDrag
      instruction: gap-words
      prompt: Sara ___ fame e torna ___ casa.
      options: [a, ha, o, ho]
      answer: [ha, a]
      hint: three-tests
      wrongHints: { o: or, ho: try-avevo }
      clue: '«Sara aveva fame», «torna aveva casa»: quale si può dire?'
      clueMarks: [fame, casa]
      explanation: "Si può dire «aveva fame»: «ha» vuole l'H. «A casa» dice dove: niente H."
      signs: { ha: verbo, a: preposizione }
    - id: 114
      type: gapDrag
      instruction: gap-words
      prompt: 'Io ___ sete: bevo acqua ___ latte?'
      options: [o, ha, ho, a]
      answer: [ho, o]
      hint: three-tests
      wrongHints: { a: preposition, ha: try-aveva }
      clue: '«Io avevo sete», «acqua avevo latte»: quale si può dire?'
      clueMarks: [Io, acqua]
      explanation: "Si può dire «avevo sete»: «ho» vuole l'H. «O» vuol dire «oppure»: niente H."
      signs: { ho: verbo }
    - id: 115
      type: gapDrag
      instruction: gap-words
      prompt: Telefono ___ Omar, che ___ la febbre.
      options: [ha, o, a, ho]
      answer: [a, ha]
      hint: three-tests
      wrongHints: { o: or, ho: try-avevo }
      clue: '«Telefono aveva Omar», «aveva la febbre»: quale si può dire?'
      clueMarks: [Telefono, la febbre]
      explanation: "«A Omar» dice a chi telefono. Si può dire «aveva la febbre»: «ha» vuole l'H."
      signs: { a: preposizione, ha: verbo }
    - id: 116
      type: gapDrag
      instruction: gap-words
      prompt: 'Resto ___ letto: io ___ la tosse.'
      options: [ho, a, ha, o]
      answer: [a, ho]
      hint: three-tests
      wrongHints: { o: or, ha: try-aveva }
      clue: '«Resto aveva letto», «io avevo la tosse»: quale si può dire?'
      clueMarks: [Resto, io]
      explanation: "«A letto» dice dove resto. Si può dire «avevo la tosse»: «ho» vuole l'H."
      signs: { a: preposizione, ho: verbo }
    - id: 117
      type: gapDrag
      instruction: gap-words
      prompt: Mei ___ due gatti ___ tre?
      options: [o, a, ho, ha]
      answer: [ha, o]
      hint: three-tests
      wrongHints: { a: preposition, ho: try-avevo }
      clue: Prova «Mei aveva due gatti». Poi prova «oppure tre».
      clueMarks: [Mei, tre]
      explanation: "Si può dire «Mei aveva due gatti»: «ha» vuole l'H. «O» vuol dire «oppure»."
      signs: { ha: verbo }
    - id: 118
      type: gapDrag
      instruction: gap-words
      prompt: Vai ___ scuola oggi ___ domani?
      options: [ha, ho, a, o]
      answer: [a, o]
      hint: three-tests
      wrongHints: { ha: verb, ho: verb, a: preposition }
      clue: Prova «vai aveva scuola». Poi prova «oggi oppure domani».
      clueMarks: [scuola, domani]
      explanation: '«A scuola» dice dove vai. «O» vuol dire «oppure»: non sono verbi, niente H.'
      signs: { a: preposizione }
    - id: 119
      type: gapDrag
      instruction: gap-words
      prompt: Io ___ un flauto, Ivan ___ un tamburo.
      options: [ha, o, a, ho]
      answer: [ho, ha]
      hint: three-tests
      wrongHints: { o: or, a: preposition, ho: person, ha: person }
      clue: '«Io avevo un flauto, Ivan aveva un tamburo»: si può dire?'
      clueMarks: [Io, Ivan]
      explanation: Si può dire «io avevo» e «Ivan aveva». «Ho» e «ha» sono il verbo avere, con l'H.
      signs: { ho: verbo, ha: verbo }
    - id: 120
      type: sort
      instruction: sort-cards
      prompt: Manca «ha» oppure «a»?
      groups: [Con H, Senza H]
      options: [Lia ___ paura., Vado ___ Roma., Corro ___ tavola., Ugo ___ un cane.]
      answer: [Lia ___ paura., Ugo ___ un cane.]
      hint: each-gap
      clue: '«Lia aveva paura», «vado aveva Roma»: quale si può dire?'
      clueMarks: [paura, Roma]
      explanation: Si può dire «aveva paura» e «aveva un cane». «A Roma» e «a tavola» dicono dove.
    - id: 121
      type: sort
      instruction: sort-cards
      prompt: Manca «ho» oppure «o»?
      groups: [Con H, Senza H]
      options: [Rosso ___ blu?, Io ___ caldo., Tè ___ latte?, Mare ___ monti?]
      answer: [Io ___ caldo.]
      hint: each-gap
      clue: '«Rosso avevo blu», «io avevo caldo»: quale si può dire?'
      clueMarks: [Rosso, caldo]
      explanation: "Si può dire «io avevo caldo»: serve l'H. Nelle altre carte si può dire «oppure»."
    - id: 122
      type: sort
      instruction: sort-cards
      prompt: Manca «ha» oppure «a»?
      groups: [Con H, Senza H]
      options: [Eva ___ fretta., Scrivo ___ Luca., Il re ___ un trono., Ali ___ otto anni.]
      answer: [Eva ___ fretta., Il re ___ un trono., Ali ___ otto anni.]
      hint: each-gap
      clue: '«Eva aveva fretta», «scrivo aveva Luca»: quale si può dire?'
      clueMarks: [fretta, Scrivo]
      explanation: "Con Eva, Ali e il re si può dire «aveva»: serve l'H. «A Luca» dice a chi scrivo."
    - id: 123
      type: tapWord
      instruction: tap-avere
      prompt: Paolo è a teatro e ha caldo.
      options: [Paolo, è, a, teatro, e, ha, caldo]
      answer: ha
      hint: which-word
      wrongHints: { a: preposition }
      clue: '«È aveva teatro», «Paolo aveva caldo»: quale si può dire?'
      clueMarks: [teatro, caldo]
      explanation: 'Si può dire «aveva caldo»: «ha» è il verbo avere. «A teatro» dice dove.'
      signs: { ha: verbo }
    - id: 124
      type: tapWord
      instruction: tap-avere
      prompt: In tasca ho due o tre biglie.
      options: [In, tasca, ho, due, o, tre, biglie]
      answer: ho
      hint: which-word
      clue: '«In tasca avevo», «due avevo tre»: quale si può dire?'
      clueMarks: [tasca, tre]
      explanation: 'Si può dire «avevo due biglie»: «ho» è il verbo avere. «O» vuol dire «oppure».'
      signs: { ho: verbo }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ una gomma da prestarmi?
      options: [ai, hai]
      answer: hai
      hint: try-past
      wrongHints: { ai: preposition }
      clue: '«Tu avevi una gomma»: si può dire?'
      clueMarks: [Tu, una gomma]
      explanation: Tu hai una gomma, cioè la possiedi. «Hai» è il verbo avere e vuole l'H.
      signs: { hai: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Porto il cane ___ giardini.
      options: [ai, hai]
      answer: ai
      hint: try-past
      wrongHints: { hai: verb }
      clue: '«Porto il cane avevi giardini»: si può dire?'
      clueMarks: [Porto, giardini]
      explanation: '«Ai giardini» dice dove porto il cane. «Ai» è una preposizione, senza H.'
      signs: { ai: preposizione }
    - id: 203
      type: gapDrag
      instruction: gap-word
      picture: zebra x2
      prompt: Le zebre ___ le strisce.
      say: Le zebre ___ le strisce.
      options: [anno, hanno]
      answer: hanno
      hint: try-past
      wrongHints: { anno: year }
      clue: '«Le zebre avevano le strisce»: si può dire?'
      clueMarks: [Le zebre, le strisce]
      explanation: Si può dire «le zebre avevano le strisce». «Hanno» è il verbo avere e vuole l'H.
      signs: { hanno: verbo }
    - id: 204
      type: gapDrag
      instruction: gap-word
      prompt: Mio fratello compie un ___.
      options: [anno, hanno]
      answer: anno
      hint: try-past
      wrongHints: { hanno: verb }
      clue: '«Mio fratello compie un avevano»: si può dire?'
      clueMarks: [compie, un]
      explanation: Un anno è fatto di dodici mesi. «Anno» è un nome e non vuole l'H.
      signs: { anno: nome }
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Se ___ sete, ecco la borraccia.
      options: [ai, hai]
      answer: hai
      hint: try-past
      wrongHints: { ai: preposition }
      clue: '«Tu avevi sete»: si può dire?'
      clueMarks: [sete]
      explanation: Hai sete, cioè senti sete. «Hai» è il verbo avere e vuole l'H.
      signs: { hai: verbo }
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Scrivo una cartolina ___ nonni.
      options: [hai, ai]
      answer: ai
      hint: try-past
      wrongHints: { hai: verb }
      clue: '«Scrivo una cartolina avevi nonni»: si può dire?'
      clueMarks: [Scrivo, nonni]
      explanation: '«Ai nonni» dice a chi scrivo. «Ai» è una preposizione, senza H.'
      signs: { ai: preposizione }
    - id: 207
      type: gapDrag
      instruction: gap-word
      picture: baby-chick x3
      prompt: I pulcini ___ fame.
      say: I pulcini ___ fame.
      options: [anno, hanno]
      answer: hanno
      hint: try-past
      wrongHints: { anno: year }
      clue: '«I pulcini avevano fame»: si può dire?'
      clueMarks: [I pulcini, fame]
      explanation: I pulcini hanno fame, cioè sentono fame. «Hanno» è il verbo avere.
      signs: { hanno: verbo }
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Ogni ___ andiamo in gita.
      options: [anno, hanno]
      answer: anno
      hint: try-past
      wrongHints: { hanno: verb }
      clue: '«Ogni dodici mesi andiamo in gita»: si può dire?'
      clueMarks: [Ogni]
      explanation: Ogni anno vuol dire ogni dodici mesi. «Anno» è un nome, senza H.
      signs: { anno: nome }
    - id: 209
      type: choice
      instruction: choose-word
      prompt: Gli zii ___ un orto.
      options: [hanno, anno]
      answer: hanno
      hint: try-past
      wrongHints: { anno: year }
      clue: '«Gli zii avevano un orto»: si può dire?'
      clueMarks: [un orto]
      explanation: Gli zii possiedono un orto. «Hanno» con l'H è il verbo avere.
      signs: { hanno: verbo }
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: Tu «hai» caldo. Che cos'è «hai»?
      look: [hai]
      options:
        - una preposizione
        - un verbo
      answer: un verbo
      hint: try-quoted
      wrongHints:
        una preposizione: look-for-h
      clue: '«Tu avevi caldo»: si può dire?'
      clueMarks: [caldo]
      explanation: "Si può dire «tu avevi caldo»: «hai» con l'H è il verbo avere."
      signs: { hai: verbo }
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: Do l'acqua «ai» fiori. Che cos'è «ai»?
      look: [ai]
      options: [una preposizione, il verbo avere]
      answer: una preposizione
      hint: try-quoted
      wrongHints: { il verbo avere: look-for-h }
      clue: "«Do l'acqua avevi fiori»: si può dire?"
      clueMarks: [Do, fiori]
      explanation: "«Ai fiori» dice a che cosa do l'acqua. «Ai» senza H è una preposizione."
      signs: { ai: preposizione }
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Comincia un ___ nuovo.
      options: [hanno, anno]
      answer: anno
      hint: try-past
      wrongHints: { hanno: verb }
      clue: '«Comincia un avevano nuovo»: si può dire?'
      clueMarks: [nuovo]
      explanation: '«Anno» senza H è un nome: indica dodici mesi.'
      signs: { anno: nome }
    - id: 213
      type: gapDrag
      instruction: gap-words
      prompt: I gemelli ___ quasi un ___.
      options: [anno, hai, hanno, ai]
      answer: [hanno, anno]
      hint: noun-or-preposition
      wrongHints: { ai: preposition, hai: try-avevi }
      clue: '«I gemelli avevano», «un avevano»: quale si può dire?'
      clueMarks: [I gemelli, un]
      explanation: "Si può dire «i gemelli avevano»: «hanno» vuole l'H. «Un anno» sono dodici mesi."
      signs: { hanno: verbo, anno: nome }
    - id: 214
      type: gapDrag
      instruction: gap-words
      prompt: Se tu ___ tempo, scrivi ___ cugini.
      options: [ai, hanno, hai, anno]
      answer: [hai, ai]
      hint: noun-or-preposition
      wrongHints: { anno: year, hanno: try-avevano }
      clue: '«Tu avevi tempo», «scrivi avevi cugini»: quale si può dire?'
      clueMarks: [tu, scrivi]
      explanation: "Si può dire «avevi tempo»: «hai» vuole l'H. «Ai cugini» dice a chi: niente H."
      signs: { hai: verbo, ai: preposizione }
    - id: 215
      type: gapDrag
      instruction: gap-words
      prompt: Do il fieno ___ cavalli che ___ fame.
      options: [hanno, ai, anno, hai]
      answer: [ai, hanno]
      hint: noun-or-preposition
      wrongHints: { anno: year, hai: try-avevi }
      clue: '«Il fieno avevi cavalli», «avevano fame»: quale si può dire?'
      clueMarks: [cavalli, fame]
      explanation: "«Ai cavalli» dice a chi do il fieno. Si può dire «avevano fame»: «hanno» vuole l'H."
      signs: { ai: preposizione, hanno: verbo }
    - id: 216
      type: gapDrag
      instruction: gap-words
      prompt: Tu ___ la bici da un ___.
      options: [anno, ai, hanno, hai]
      answer: [hai, anno]
      hint: noun-or-preposition
      wrongHints: { ai: preposition, hanno: try-avevano }
      clue: '«Tu avevi la bici», «da un avevano»: quale si può dire?'
      clueMarks: [Tu, da un]
      explanation: "Si può dire «avevi la bici»: «hai» vuole l'H. «Un anno» sono dodici mesi."
      signs: { hai: verbo, anno: nome }
    - id: 217
      type: gapDrag
      instruction: gap-words
      prompt: Ogni ___ regalo un libro ___ nonni.
      options: [hai, anno, ai, hanno]
      answer: [anno, ai]
      hint: noun-or-preposition
      wrongHints: { hai: verb, hanno: verb, ai: preposition }
      clue: '«Ogni dodici mesi»: si può dire? E a chi regalo il libro?'
      clueMarks: [Ogni, nonni]
      explanation: '«Ogni anno» vuol dire ogni dodici mesi. «Ai nonni» dice a chi: niente H.'
      signs: { anno: nome, ai: preposizione }
    - id: 218
      type: gapDrag
      instruction: gap-words
      prompt: Loro ___ caldo e tu ___ freddo.
      options: [ai, hanno, anno, hai]
      answer: [hanno, hai]
      hint: each-gap
      wrongHints: { ai: preposition, anno: year, hai: person, hanno: person }
      clue: '«Loro avevano caldo e tu avevi freddo»: si può dire?'
      clueMarks: [Loro, tu]
      explanation: Si può dire «avevano» e «avevi». «Hanno» e «hai» sono il verbo avere, con l'H.
      signs: { hanno: verbo, hai: verbo }
    - id: 219
      type: sort
      instruction: sort-cards
      prompt: Manca «hai» oppure «ai»?
      groups: [Con H, Senza H]
      options: [Tu ___ ragione., Parlo ___ vicini., So che ___ un gatto., Vado ___ laghi.]
      answer: [Tu ___ ragione., So che ___ un gatto.]
      hint: each-gap
      clue: '«Tu avevi ragione», «parlo avevi vicini»: quale si può dire?'
      clueMarks: [ragione, Parlo]
      explanation: Si può dire «avevi ragione» e «avevi un gatto». «Ai» dice a chi o dove.
    - id: 220
      type: sort
      instruction: sort-cards
      prompt: Manca «hanno» oppure «anno»?
      groups: [Con H, Senza H]
      options: [Buon ___!, Loro ___ sonno., È passato un ___., Il prossimo ___]
      answer: [Loro ___ sonno.]
      hint: each-gap
      clue: '«Buon avevano», «loro avevano sonno»: quale si può dire?'
      clueMarks: [Buon, sonno]
      explanation: "Si può dire «loro avevano sonno»: serve l'H. Nelle altre carte «anno» è un nome."
    - id: 221
      type: sort
      instruction: sort-cards
      prompt: Manca «hai» o «ai»?
      groups: [Con H, Senza H]
      options: [Quanti anni ___?, Tu ___ la tosse., Sorrido ___ bimbi., Che cosa ___ in mano?]
      answer: [Quanti anni ___?, Tu ___ la tosse., Che cosa ___ in mano?]
      hint: each-gap
      clue: '«Quanti anni avevi», «sorrido avevi bimbi»: quale si può dire?'
      clueMarks: [Quanti anni, Sorrido]
      explanation: "«Ai bimbi» dice a chi sorrido. Nelle altre carte si può dire «avevi»: serve l'H."
    - id: 222
      type: syllable
      instruction: build-word
      picture: giraffe x2
      prompt: Le giraffe ___ il collo lungo.
      say: Le giraffe hanno il collo lungo.
      options: [an, no, han]
      answer: [han, no]
      silentOptions: yes
      hint: try-past
      wrongHints: { an: year }
      clue: '«Le giraffe avevano il collo lungo»: si può dire?'
      clueMarks: [Le giraffe]
      explanation: "Si può dire «le giraffe avevano»: «hanno» è il verbo avere e vuole l'H."
      signs: { hanno: verbo }
    - id: 223
      type: syllable
      instruction: build-word
      picture: dog
      prompt: Il mio cane ha un ___.
      say: Il mio cane ha un anno.
      options: [an, no, han]
      answer: [an, no]
      silentOptions: yes
      hint: try-past
      clue: '«Il mio cane ha dodici mesi»: si può dire?'
      clueMarks: [un]
      explanation: 'Il cane ha un anno, cioè dodici mesi. «Anno» è un nome: niente H.'
      signs: { anno: nome }
    - id: 224
      type: tapWord
      instruction: tap-avere
      prompt: Ai piedi hai gli stivali.
      options: [Ai, piedi, hai, gli, stivali]
      answer: hai
      hint: which-word
      wrongHints: { Ai: preposition }
      clue: '«Ai piedi avevi gli stivali»: quale parola è cambiata?'
      clueMarks: [piedi, stivali]
      explanation: 'Si può dire «avevi gli stivali»: «hai» è il verbo avere. «Ai piedi» dice dove.'
      signs: { hai: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Luca ___ giocato in cortile.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: next-verb }
      clue: '«Luca aveva giocato in cortile»: si può dire?'
      clueMarks: [gioc<ato>]
      explanation: "«Ha giocato» è un'azione già fatta: «ha» è il verbo avere e vuole l'H."
      signs: { ha: verbo }
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: woman-swimming
      prompt: Fatima va ___ nuotare.
      say: Fatima va ___ nuotare.
      options: [a, ha]
      answer: a
      hint: try-past
      wrongHints: { ha: next-verb }
      clue: '«Fatima va aveva nuotare»: si può dire?'
      clueMarks: [nuot<are>]
      explanation: '«Nuotare» è un infinito: prima va la preposizione «a», senza H.'
      signs: { a: preposizione }
    - id: 303
      type: gapDrag
      instruction: gap-word
      prompt: Ieri io ___ letto una storia.
      options: [ho, o]
      answer: ho
      hint: try-past
      wrongHints: { o: or }
      clue: '«Io avevo letto una storia»: si può dire?'
      clueMarks: [io, letto]
      explanation: "«Ho letto» è un'azione già fatta: «ho» è il verbo avere e vuole l'H."
      signs: { ho: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Preferisci correre ___ saltare?
      options: [o, ho]
      answer: o
      hint: try-past
      wrongHints: { ho: verb }
      clue: '«Correre oppure saltare»: si può dire?'
      clueMarks: [correre, saltare]
      explanation: Correre oppure saltare. «O» indica una scelta e non vuole l'H.
    - id: 305
      type: gapDrag
      instruction: gap-words
      prompt: Mei ___ imparato ___ sciare.
      options: [a, ha]
      answer: [ha, a]
      hint: next-verb
      clue: '«Aveva imparato», «aveva sciare»: quale si può dire?'
      clueMarks: [impar<ato>, sci<are>]
      explanation: "«Ha imparato» è un'azione già fatta: vuole l'H. «Sciare» è un infinito: prima va «a»."
      signs: { ha: verbo, a: preposizione }
    - id: 306
      type: gapDrag
      instruction: gap-words
      prompt: Tu ___ telefonato ___ cugini?
      options: [hai, ai]
      answer: [hai, ai]
      hint: each-gap
      clue: '«Tu avevi telefonato avevi cugini»: quale «avevi» ha senso?'
      clueMarks: [telefon<ato>, cugini]
      explanation: "«Hai telefonato» è un'azione già fatta: vuole l'H. «Ai cugini» dice a chi."
      signs: { hai: verbo, ai: preposizione }
    - id: 307
      type: gapDrag
      instruction: gap-words
      prompt: Un ___ fa gli zii ___ traslocato.
      options: [hanno, anno]
      answer: [anno, hanno]
      hint: each-gap
      clue: '«Un avevano fa», «avevano traslocato»: quale si può dire?'
      clueMarks: [Un, trasloc<ato>]
      explanation: "«Un anno» sono dodici mesi. «Hanno traslocato» è un'azione già fatta: vuole l'H."
      signs: { anno: nome, hanno: verbo }
    - id: 308
      type: gapDrag
      instruction: gap-words
      prompt: Leo va ___ dormire perché ___ sonno.
      options: [a, ha]
      answer: [a, ha]
      hint: each-gap
      clue: '«Va aveva dormire», «aveva sonno»: quale si può dire?'
      clueMarks: [dorm<ire>, sonno]
      explanation: "«Dormire» è un infinito: prima va «a». Si può dire «aveva sonno»: «ha» vuole l'H."
      signs: { a: preposizione, ha: verbo }
    - id: 309
      type: choice
      instruction: choose-word
      prompt: La nonna ___ cucinato.
      options: [a, ha]
      answer: ha
      hint: try-past
      wrongHints: { a: next-verb }
      clue: '«La nonna aveva cucinato»: si può dire?'
      clueMarks: [cucin<ato>]
      explanation: "«Ha» con l'H va con un'azione già fatta: la nonna ha cucinato."
      signs: { ha: verbo }
    - id: 310
      type: choice
      instruction: choose-word
      prompt: Omar corre ___ giocare.
      options: [a, ha]
      answer: a
      hint: try-past
      wrongHints: { ha: next-verb }
      clue: '«Omar corre aveva giocare»: si può dire?'
      clueMarks: [gioc<are>]
      explanation: "«A» senza H va con l'infinito: Omar corre a giocare."
      signs: { a: preposizione }
    - id: 311
      type: choice
      instruction: choose-word
      prompt: I bambini ___ dormito.
      options: [anno, hanno]
      answer: hanno
      hint: try-past
      wrongHints: { anno: year }
      clue: '«I bambini avevano dormito»: si può dire?'
      clueMarks: [dorm<ito>]
      explanation: "«Hanno» con l'H va con un'azione già fatta: i bambini hanno dormito."
      signs: { hanno: verbo }
    - id: 312
      type: choice
      instruction: choose-word
      prompt: Il telefono comincia ___ suonare.
      options: [a, ha]
      answer: a
      hint: try-past
      wrongHints: { ha: next-verb }
      clue: '«Comincia aveva suonare»: si può dire?'
      clueMarks: [suon<are>]
      explanation: "«A» senza H va con l'infinito: il telefono comincia a suonare."
      signs: { a: preposizione }
    - id: 313
      type: gapDrag
      instruction: gap-words
      prompt: Nadia ___ iniziato ___ leggere.
      options: [a, ho, ha, o]
      answer: [ha, a]
      hint: three-tests
      wrongHints: { o: or, ho: try-avevo }
      clue: '«Aveva iniziato», «aveva leggere»: quale si può dire?'
      clueMarks: [inizi<ato>, legg<ere>]
      explanation: "«Ha iniziato» è un'azione già fatta: vuole l'H. «Leggere» è un infinito: prima va «a»."
      signs: { ha: verbo, a: preposizione }
    - id: 314
      type: gapDrag
      instruction: gap-words
      prompt: Io ___ provato ___ pattinare.
      options: [o, a, ho, ha]
      answer: [ho, a]
      hint: three-tests
      wrongHints: { o: or, ha: try-aveva }
      clue: '«Avevo provato», «aveva pattinare»: quale si può dire?'
      clueMarks: [prov<ato>, pattin<are>]
      explanation: "«Ho provato» è un'azione già fatta: vuole l'H. «Pattinare» è un infinito: prima va «a»."
      signs: { ho: verbo, a: preposizione }
    - id: 315
      type: gapDrag
      instruction: gap-words
      prompt: 'Vieni ___ vedere: Ugo ___ vinto!'
      options: [ha, o, a, ho]
      answer: [a, ha]
      hint: three-tests
      wrongHints: { o: or, ho: try-avevo }
      clue: '«Vieni aveva vedere», «Ugo aveva vinto»: quale si può dire?'
      clueMarks: [ved<ere>, vinto]
      explanation: "«Vedere» è un infinito: prima va «a». «Ha vinto» è un'azione già fatta: vuole l'H."
      signs: { a: preposizione, ha: verbo }
    - id: 316
      type: gapDrag
      instruction: gap-words
      prompt: Tu ___ dato il cibo ___ miei gatti?
      options: [ai, hanno, hai, anno]
      answer: [hai, ai]
      hint: noun-or-preposition
      wrongHints: { anno: year, hanno: try-avevano }
      clue: '«Tu avevi dato», «il cibo avevi miei gatti»: quale si può dire?'
      clueMarks: [dato, miei gatti]
      explanation: "«Hai dato» è un'azione già fatta: vuole l'H. «Ai miei gatti» dice a chi: niente H."
      signs: { hai: verbo, ai: preposizione }
    - id: 317
      type: gapDrag
      instruction: gap-words
      prompt: Gli zii ___ viaggiato per un ___.
      options: [anno, ha, hanno, a]
      answer: [hanno, anno]
      hint: noun-or-preposition-third
      wrongHints: { a: preposition, ha: try-aveva }
      clue: '«Avevano viaggiato», «per un avevano»: quale si può dire?'
      clueMarks: [viaggi<ato>, un]
      explanation: "«Hanno viaggiato» è un'azione già fatta: vuole l'H. «Un anno» sono dodici mesi."
      signs: { hanno: verbo, anno: nome }
    - id: 318
      type: gapDrag
      instruction: gap-words
      prompt: Io ___ perso due ___ tre figurine.
      options: [o, ha, ho, a]
      answer: [ho, o]
      hint: three-tests
      wrongHints: { a: preposition, ha: try-aveva }
      clue: '«Io avevo perso», «due avevo tre»: quale si può dire?'
      clueMarks: [perso, tre]
      explanation: "«Ho perso» è un'azione già fatta: vuole l'H. «Due o tre» vuol dire due oppure tre."
      signs: { ho: verbo }
    - id: 319
      type: sort
      instruction: sort-cards
      prompt: Manca «ha» oppure «a»?
      groups: [Con H, Senza H]
      options: [Lia ___ cantato., Vado ___ cantare., Esco ___ correre., Ugo ___ dormito.]
      answer: [Lia ___ cantato., Ugo ___ dormito.]
      hint: next-verb
      clue: '«Aveva cantato», «aveva cantare»: quale si può dire?'
      clueMarks: [cant<ato>, cant<are>]
      explanation: «Ha cantato» e «ha dormito» sono azioni già fatte. «Cantare» e «correre» sono infiniti.
    - id: 320
      type: sort
      instruction: sort-cards
      prompt: Manca «ha» oppure «a»?
      groups: [Con H, Senza H]
      options: [Inizia ___ piovere., Provo ___ saltare., Eva ___ saltato., Resto ___ guardare.]
      answer: [Eva ___ saltato.]
      hint: next-verb
      clue: '«Aveva saltare», «aveva saltato»: quale si può dire?'
      clueMarks: [salt<are>, salt<ato>]
      explanation: "«Ha saltato» è un'azione già fatta: vuole l'H. Le altre carte hanno l'infinito."
    - id: 321
      type: sort
      instruction: sort-cards
      prompt: Manca «ho» oppure «o»?
      groups: [Con H, Senza H]
      options: [Io ___ finito., Entri ___ esci?, Ieri ___ nuotato., Non ___ capito.]
      answer: [Io ___ finito., Ieri ___ nuotato., Non ___ capito.]
      hint: each-gap
      clue: '«Io avevo finito», «entri avevo esci»: quale si può dire?'
      clueMarks: [finito, Entri]
      explanation: «Ho finito», «ho nuotato» e «ho capito» sono azioni già fatte. «O» vuol dire «oppure».
    - id: 322
      type: syllable
      instruction: build-word
      picture: chicken x2
      prompt: Le galline ___ fatto le uova.
      say: Le galline hanno fatto le uova.
      options: [an, no, han]
      answer: [han, no]
      silentOptions: yes
      hint: try-past
      wrongHints: { an: year }
      clue: '«Le galline avevano fatto le uova»: si può dire?'
      clueMarks: [fatto]
      explanation: "«Hanno fatto» è un'azione già fatta: è il verbo avere e vuole l'H."
      signs: { hanno: verbo }
    - id: 323
      type: syllable
      instruction: build-word
      picture: violin
      prompt: Ho suonato il violino per un ___.
      say: Ho suonato il violino per un anno.
      options: [an, no, han]
      answer: [an, no]
      silentOptions: yes
      hint: try-past
      clue: '«Ho suonato per dodici mesi»: si può dire?'
      clueMarks: [per un]
      explanation: '«Per un anno» vuol dire per dodici mesi. «Anno» è un nome: niente H.'
      signs: { anno: nome }
    - id: 324
      type: gapDrag
      instruction: gap-words
      prompt: Papà ___ cucinato e io ___ apparecchiato.
      options: [o, ha, a, ho]
      answer: [ha, ho]
      hint: three-tests
      wrongHints: { o: or, a: preposition, ho: person, ha: person }
      clue: '«Papà aveva cucinato, io avevo apparecchiato»: si può dire?'
      clueMarks: [cucin<ato>, apparecchi<ato>]
      explanation: "«Ha cucinato» e «ho apparecchiato» sono azioni già fatte: vogliono l'H."
      signs: { ha: verbo, ho: verbo }
