title: Le congiunzioni
order: 3
picture: link
rule: Le congiunzioni uniscono parole o frasi. «E» aggiunge, «o» fa scegliere, «ma» indica un contrasto. «Perché» dice la causa, «quindi» la conseguenza, «se» una condizione.
example: Piove, ma esco perché ho l'ombrello.
instructions:
  tap-conjunction: Tocca la congiunzione.
  gap-contrast: Metti la congiunzione che indica un contrasto.
  gap-choice: Metti la congiunzione che indica una scelta.
  gap-cause: Metti la congiunzione che indica la causa.
  gap-result: Metti la congiunzione che indica la conseguenza.
  gap-condition: Metti la congiunzione che pone una condizione.
hints:
  find-link: Cerca due parole o due frasi unite. Quale parola le tiene insieme?
  two-parts: Leggi le due parti, una alla volta. Che legame c'è tra la prima e la seconda?
  adds: «E» aggiunge una cosa a un'altra, e valgono tutte e due. Qui il legame è diverso.
  chooses: «O» e «oppure» fanno scegliere una cosa sola tra due. Qui il legame è diverso.
  contrasts: «Ma» mette due idee in contrasto. Qui il legame è diverso.
  cause: Dopo «perché» viene la causa, cioè il motivo di un fatto. Qui il legame è diverso.
  result: Dopo «quindi» viene la conseguenza di un fatto. Qui il legame è diverso.
  condition: Dopo «se» viene una condizione, che può avverarsi o no. Qui il legame è diverso.
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-conjunction
      prompt: A merenda mangio pane e marmellata.
      options: [A, merenda, mangio, pane, e, marmellata]
      answer: e
      hint: find-link
      explanation: '«E» unisce le parole «pane» e «marmellata»: è una congiunzione.'
    - id: 102
      type: tapWord
      instruction: tap-conjunction
      prompt: Preferisci il mare o la montagna?
      options: [Preferisci, il, mare, o, la, montagna]
      answer: o
      hint: find-link
      explanation: '«O» unisce «il mare» e «la montagna» e fa scegliere: è una congiunzione.'
    - id: 103
      type: trueFalse
      instruction: true-false
      prompt: "Il sole splende, ma fa freddo.\n«Ma» è una congiunzione."
      answer: Vero
      hint: find-link
      explanation: '«Ma» unisce le frasi «il sole splende» e «fa freddo»: è una congiunzione.'
    - id: 104
      type: tapWord
      instruction: tap-conjunction
      prompt: La mia stanza è piccola ma luminosa.
      options: [La, mia, stanza, è, piccola, ma, luminosa]
      answer: ma
      hint: find-link
      explanation: '«Ma» unisce gli aggettivi «piccola» e «luminosa»: è una congiunzione.'
    - id: 105
      type: tapWord
      instruction: tap-conjunction
      prompt: Yuki lava i piatti e Marco li asciuga.
      options: [Yuki, lava, i, piatti, e, Marco, li, asciuga]
      answer: e
      hint: find-link
      explanation: '«E» unisce due frasi, quella di Yuki e quella di Marco: è una congiunzione.'
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: "La zuppa è calda e saporita.\nQui «è» con l'accento è una congiunzione."
      answer: Falso
      hint: find-link
      explanation: "«È» con l'accento è il verbo essere. La congiunzione è la «e» tra «calda» e «saporita»."
    - id: 107
      type: tapWord
      instruction: tap-conjunction
      prompt: Andiamo al parco a piedi o in bici?
      options: [Andiamo, al, parco, a, piedi, o, in, bici]
      answer: o
      hint: find-link
      explanation: '«O» unisce «a piedi» e «in bici» e fa scegliere: è una congiunzione.'
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: "Vuoi una pera o una banana?\n«O» è una congiunzione."
      answer: Vero
      hint: find-link
      explanation: '«O» unisce «una pera» e «una banana» e fa scegliere: è una congiunzione.'
    - id: 109
      type: tapWord
      instruction: tap-conjunction
      prompt: Cerco le chiavi, ma trovo solo un bottone.
      options: [Cerco, le, chiavi, ma, trovo, solo, un, bottone]
      answer: ma
      hint: find-link
      explanation: '«Ma» unisce due frasi in contrasto, «cerco» e «trovo solo un bottone».'
    - id: 110
      type: tapWord
      instruction: tap-conjunction
      prompt: Nello stagno nuotano rane e girini.
      options: [Nello, stagno, nuotano, rane, e, girini]
      answer: e
      hint: find-link
      explanation: '«E» unisce i nomi «rane» e «girini»: è una congiunzione.'
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: "Ho un criceto e due pesci.\n«Un» è una congiunzione."
      answer: Falso
      hint: find-link
      explanation: '«Un» è un articolo. La congiunzione è «e», che unisce «un criceto» e «due pesci».'
    - id: 112
      type: tapWord
      instruction: tap-conjunction
      prompt: Puoi colorare con i pastelli o con le tempere.
      options: [Puoi, colorare, con, i, pastelli, o, con, le, tempere]
      answer: o
      hint: find-link
      explanation: '«O» fa scegliere tra i pastelli e le tempere: è una congiunzione.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-choice
      prompt: Il numero sette è pari ___ dispari?
      options: [e, ma, o]
      answer: o
      hint: two-parts
      wrongHints: { e: adds, ma: contrasts }
      explanation: Un numero non può essere pari e dispari insieme. «O» fa scegliere.
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Sara ___ Karim sono cugini.
      options: [ma, e, o]
      answer: e
      hint: two-parts
      wrongHints: { o: chooses, ma: contrasts }
      explanation: '«E» mette insieme Sara e Karim: tutti e due sono cugini.'
    - id: 203
      type: gapDrag
      instruction: gap-contrast
      prompt: Ho bussato, ___ nessuno ha aperto.
      options: [ma, o]
      answer: ma
      hint: two-parts
      wrongHints: { o: chooses }
      explanation: Chi bussa aspetta che qualcuno apra. «Ma» dice che succede il contrario.
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: "Lo zaino è vecchio ma robusto.\nChe cosa indica «ma»?"
      options: [Un'aggiunta, Una scelta, Un contrasto]
      answer: Un contrasto
      hint: two-parts
      wrongHints: { Una scelta: chooses, Un'aggiunta: adds }
      explanation: '«Ma» mette in contrasto un difetto, «vecchio», e un pregio, «robusto».'
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Il gatto dorme tra il divano ___ il muro.
      options: [ma, e, o]
      answer: e
      hint: two-parts
      wrongHints: { o: chooses, ma: contrasts }
      explanation: 'Il gatto sta in mezzo a due cose. «E» le unisce: il divano e il muro.'
    - id: 206
      type: gapDrag
      instruction: gap-choice
      prompt: La luce è accesa ___ spenta?
      options: [oppure, ma, e]
      answer: oppure
      hint: two-parts
      wrongHints: { ma: contrasts, e: adds }
      explanation: La luce non può essere accesa e spenta insieme. «Oppure» fa scegliere, come «o».
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Vieni oggi oppure domani?\nChe cosa indica «oppure»?"
      options: [Una scelta, Un contrasto, Un'aggiunta]
      answer: Una scelta
      hint: two-parts
      wrongHints: { Un contrasto: contrasts, Un'aggiunta: adds }
      explanation: '«Oppure» fa scegliere un giorno solo tra oggi e domani.'
    - id: 208
      type: gapDrag
      instruction: gap-contrast
      prompt: La balena non è un pesce, ___ un mammifero.
      options: [oppure, ma]
      answer: ma
      hint: two-parts
      wrongHints: { oppure: chooses }
      explanation: '«Ma» mette in contrasto quello che la balena non è e quello che è.'
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Non ho né fame ___ sete.
      options: [oppure, né, ma]
      answer: né
      hint: two-parts
      wrongHints: { ma: contrasts, oppure: chooses }
      explanation: '«Né» si ripete e nega tutte e due le cose: né fame né sete.'
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: "Compro il latte e le uova.\nChe cosa indica «e»?"
      options: [Un contrasto, Una scelta, Un'aggiunta]
      answer: Un'aggiunta
      hint: two-parts
      wrongHints: { Un contrasto: contrasts, Una scelta: chooses }
      explanation: '«E» aggiunge le uova al latte: compro tutte e due le cose.'
    - id: 211
      type: gapDrag
      instruction: gap-contrast
      prompt: Vorrei giocare, ___ devo studiare.
      options: [oppure, però]
      answer: però
      hint: two-parts
      wrongHints: { oppure: chooses }
      explanation: '«Però» mette in contrasto quello che vorrei e quello che devo fare, come «ma».'
    - id: 212
      type: gapDrag
      instruction: gap-choice
      prompt: 'Scegli un gusto solo: fragola ___ limone.'
      options: [o, ma, e]
      answer: o
      hint: two-parts
      wrongHints: { e: adds, ma: contrasts }
      explanation: Il gusto è uno solo. «O» fa scegliere tra fragola e limone.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-cause
      prompt: Leo ha festeggiato ___ ha vinto la gara.
      options: [quindi, perché]
      answer: perché
      hint: two-parts
      wrongHints: { quindi: result }
      explanation: 'Leo ha festeggiato per un motivo: ha vinto la gara. «Perché» introduce la causa.'
    - id: 302
      type: gapDrag
      instruction: gap-result
      prompt: La bici era rotta, ___ ho preso il tram.
      options: [quindi, se, perché]
      answer: quindi
      hint: two-parts
      wrongHints: { perché: cause, se: condition }
      explanation: Prendere il tram è la conseguenza della bici rotta. «Quindi» la introduce.
    - id: 303
      type: gapDrag
      instruction: gap-condition
      prompt: '___ domani nevica, faremo un pupazzo.'
      options: [Se, Quindi, Oppure]
      answer: Se
      hint: two-parts
      wrongHints: { Quindi: result }
      explanation: 'Il pupazzo si farà a una condizione: deve nevicare. «Se» introduce la condizione.'
    - id: 304
      type: tapWord
      instruction: tap-conjunction
      prompt: Il bebè dorme, quindi parliamo a bassa voce.
      options: [Il, bebè, dorme, quindi, parliamo, a, bassa, voce]
      answer: quindi
      hint: find-link
      explanation: '«Quindi» unisce il fatto, «il bebè dorme», alla sua conseguenza.'
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: "Bevo perché ho sete.\nChe cosa introduce «perché»?"
      options: [Una causa, Una condizione, Una conseguenza]
      answer: Una causa
      hint: two-parts
      wrongHints: { Una conseguenza: result, Una condizione: condition }
      explanation: La sete è il motivo per cui bevo. «Perché» introduce la causa.
    - id: 306
      type: gapDrag
      instruction: gap-result
      prompt: Pioveva, ___ abbiamo aperto gli ombrelli.
      options: [quindi, perché, se]
      answer: quindi
      hint: two-parts
      wrongHints: { perché: cause, se: condition }
      explanation: Aprire gli ombrelli è la conseguenza della pioggia. «Quindi» la introduce.
    - id: 307
      type: tapWord
      instruction: tap-conjunction
      prompt: Le piante crescono bene se ricevono luce.
      options: [Le, piante, crescono, bene, se, ricevono, luce]
      answer: se
      hint: find-link
      explanation: '«Se» unisce le due frasi e introduce la condizione: ricevere luce.'
    - id: 308
      type: gapDrag
      instruction: gap-cause
      prompt: Ho acceso la lampada ___ era buio.
      options: [oppure, perché, quindi]
      answer: perché
      hint: two-parts
      wrongHints: { quindi: result }
      explanation: Il buio è il motivo per cui ho acceso la lampada. «Perché» introduce la causa.
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: "Se mi aiuti, finisco prima.\nChe cosa introduce «se»?"
      options: [Un contrasto, Una condizione, Una conseguenza]
      answer: Una condizione
      hint: two-parts
      wrongHints: { Un contrasto: contrasts, Una conseguenza: result }
      explanation: Finisco prima solo con il tuo aiuto. «Se» introduce la condizione.
    - id: 310
      type: gapDrag
      instruction: gap-condition
      prompt: Si passa solo ___ il semaforo è verde.
      options: [quindi, se, ma]
      answer: se
      hint: two-parts
      wrongHints: { quindi: result, ma: contrasts }
      explanation: "Per passare c'è una condizione: il semaforo verde. «Se» la introduce."
    - id: 311
      type: tapWord
      instruction: tap-conjunction
      prompt: Ines corre perché il treno parte tra poco.
      options: [Ines, corre, perché, il, treno, parte, tra, poco]
      answer: perché
      hint: find-link
      explanation: '«Perché» unisce le due frasi e introduce il motivo per cui Ines corre.'
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: "È tardi, perciò vado a letto.\nChe cosa introduce «perciò»?"
      options: [Una condizione, Una causa, Una conseguenza]
      answer: Una conseguenza
      hint: two-parts
      wrongHints: { Una causa: cause, Una condizione: condition }
      explanation: Andare a letto è la conseguenza dell'ora tarda. «Perciò» funziona come «quindi».
