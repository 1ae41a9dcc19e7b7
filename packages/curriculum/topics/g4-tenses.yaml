title: I tempi del verbo
order: 5
picture: hourglass-done
rule: "L'indicativo ha quattro tempi semplici e quattro composti. Un tempo semplice ha una parola sola. Un tempo composto ne ha due: l'ausiliare «essere» o «avere» e il participio passato."
example: «Cantavo» è un tempo semplice. «Avevo cantato» è un tempo composto.
instructions:
  sort-verbs: Metti ogni verbo nel suo gruppo.
hints:
  count-words: Conta le parole del verbo. C'è «essere» o «avere» insieme a un participio?
  read-form: Conta le parole del verbo. Poi guarda la desinenza o il tempo dell'ausiliare.
  imperfect: L'imperfetto è un tempo semplice, come «amavo» e «temevo». Qui serve un altro tempo.
  remote: Il passato remoto è un tempo semplice, come «amai» e «amò». Qui serve un altro tempo.
  future: Il futuro semplice ha una parola sola, come «amerò». Qui serve un altro tempo.
  perfect: Il passato prossimo è come «ho amato». C'è l'ausiliare? Guarda in che tempo è.
  pluperfect: Il trapassato prossimo è come «avevo amato». C'è l'ausiliare? Guarda in che tempo è.
  future-perfect: Il futuro anteriore è come «avrò amato». C'è l'ausiliare? Guarda in che tempo è.
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-verbs
      prompt: Tempo semplice o composto?
      groups: [Semplice, Composto]
      options: [aveva dormito, dormiva, gioco, ho giocato]
      answer: [gioco, dormiva]
      hint: count-words
      explanation: '«Gioco» e «dormiva» hanno una parola sola. Gli altri hanno ausiliare e participio.'
    - id: 102
      type: choice
      instruction: choose-answer
      prompt: "Nina ha dipinto un arcobaleno.\nCom'è il tempo del verbo?"
      options: [Semplice, Composto]
      answer: Composto
      hint: count-words
      explanation: "«Ha dipinto» ha l'ausiliare «ha» e il participio «dipinto»: è un tempo composto."
    - id: 103
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è in un tempo composto?
      options: [tornerà, tornava, è tornato]
      answer: è tornato
      hint: count-words
      wrongHints: { tornava: imperfect, tornerà: future }
      explanation: "«È tornato» ha l'ausiliare «è» e il participio «tornato»: è un tempo composto."
    - id: 104
      type: sort
      instruction: sort-verbs
      prompt: Il tempo è semplice o composto?
      groups: [Semplice, Composto]
      options: [salteremo, hai letto, avrò finito, siamo partiti]
      answer: [salteremo]
      hint: count-words
      explanation: Solo «salteremo» ha una parola sola. Gli altri verbi hanno ausiliare e participio.
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: '«Nuotavamo» è un tempo semplice.'
      answer: Vero
      hint: count-words
      explanation: '«Nuotavamo» ha una parola sola, senza ausiliare: è un tempo semplice.'
    - id: 106
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è in un tempo semplice?
      options: [ho ascoltato, ascolteranno, avevi ascoltato]
      answer: ascolteranno
      hint: count-words
      wrongHints: { ho ascoltato: perfect, avevi ascoltato: pluperfect }
      explanation: '«Ascolteranno» ha una parola sola, senza ausiliare: è un tempo semplice.'
    - id: 107
      type: sort
      instruction: sort-sentences
      prompt: In ogni frase il tempo è semplice o composto?
      groups: [Semplice, Composto]
      options: [La neve cadeva., Il treno è arrivato., Il sole tramontò., Il gallo canta.]
      answer: [Il gallo canta., La neve cadeva., Il sole tramontò.]
      hint: count-words
      explanation: Solo «è arrivato» ha ausiliare e participio. Gli altri verbi hanno una parola sola.
    - id: 108
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un tempo composto?
      options: [Gli zii uscivano spesso., Gli zii sono usciti., Gli zii uscirono presto.]
      answer: Gli zii sono usciti.
      hint: count-words
      wrongHints: { Gli zii uscirono presto.: remote, Gli zii uscivano spesso.: imperfect }
      explanation: "«Sono usciti» ha l'ausiliare «sono» e il participio «usciti»: è un tempo composto."
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: '«Avevano costruito» è un tempo semplice.'
      answer: Falso
      hint: count-words
      explanation: '«Avevano costruito» ha due parole, ausiliare e participio: è un tempo composto.'
    - id: 110
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un tempo semplice?
      options: [Omar ha comprato il pane., Omar aveva cenato., Omar ha un aquilone.]
      answer: Omar ha un aquilone.
      hint: count-words
      wrongHints: { Omar ha comprato il pane.: perfect, Omar aveva cenato.: pluperfect }
      explanation: 'In «ha un aquilone» il verbo è solo «ha», senza participio: è un tempo semplice.'
    - id: 111
      type: sort
      instruction: sort-sentences
      prompt: Guarda il verbo. Il tempo è semplice o composto?
      groups: [Semplice, Composto]
      options: [Ho sete., Ho bevuto., Siamo entrati., Siamo in giardino.]
      answer: [Ho sete., Siamo in giardino.]
      hint: count-words
      explanation: '«Ho» e «siamo» da soli sono tempi semplici. Con un participio formano un tempo composto.'
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Dove ci sono un ausiliare e un participio?
      options: [avrà pulito, pulirà bene, puliva tutto]
      answer: avrà pulito
      hint: count-words
      wrongHints: { pulirà bene: future, puliva tutto: imperfect }
      explanation: '«Avrà pulito» ha ausiliare e participio. «Bene» e «tutto» non fanno parte del verbo.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "I bambini giocavano in cortile.\nChe tempo è «giocavano»?"
      options: [Imperfetto, Passato prossimo, Passato remoto, Futuro semplice]
      answer: Imperfetto
      hint: read-form
      wrongHints: { Passato remoto: remote, Futuro semplice: future, Passato prossimo: perfect }
      explanation: '«Giocavano» ha una parola sola e finisce in «-avano»: è un imperfetto.'
    - id: 202
      type: sort
      instruction: sort-verbs
      prompt: Imperfetto o passato remoto?
      groups: [Imperfetto, Passato remoto]
      options: [parlava, dormivo, parlò, dormii]
      answer: [parlava, dormivo]
      hint: read-form
      explanation: "«Parlava» e «dormivo» sono all'imperfetto. «Parlò» e «dormii» sono al passato remoto."
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: "Ho trovato una moneta.\nChe tempo è «ho trovato»?"
      options: [Passato remoto, Trapassato prossimo, Passato prossimo]
      answer: Passato prossimo
      hint: read-form
      wrongHints: { Trapassato prossimo: pluperfect, Passato remoto: remote }
      explanation: "«Ho trovato» ha l'ausiliare al presente: è un passato prossimo."
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: "Il re salutò la folla.\nChe tempo è «salutò»?"
      options: [Passato prossimo, Passato remoto, Imperfetto, Futuro semplice]
      answer: Passato remoto
      hint: read-form
      wrongHints: { Futuro semplice: future, Imperfetto: imperfect, Passato prossimo: perfect }
      explanation: '«Salutò» è un passato remoto. Il futuro semplice sarebbe «saluterà».'
    - id: 205
      type: sort
      instruction: sort-verbs
      prompt: Futuro semplice o futuro anteriore?
      groups: [Semplice, Anteriore]
      options: [avrai capito, sarò partito, partirò, avranno cenato]
      answer: [partirò]
      hint: read-form
      explanation: "«Partirò» ha una parola sola. Gli altri verbi hanno l'ausiliare al futuro e il participio."
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Che tempo è «aveva preparato»?
      options: [Futuro anteriore, Passato prossimo, Imperfetto, Trapassato prossimo]
      answer: Trapassato prossimo
      hint: read-form
      wrongHints: { Passato prossimo: perfect, Imperfetto: imperfect, Futuro anteriore: future-perfect }
      explanation: "«Aveva preparato» ha l'ausiliare all'imperfetto: è un trapassato prossimo."
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Pianteremo un melo.\nChe tempo è «pianteremo»?"
      options: [Passato remoto, Futuro semplice, Futuro anteriore]
      answer: Futuro semplice
      hint: read-form
      wrongHints: { Futuro anteriore: future-perfect, Passato remoto: remote }
      explanation: '«Pianteremo» ha una parola sola e dice che cosa accadrà: è un futuro semplice.'
    - id: 208
      type: sort
      instruction: sort-verbs
      prompt: Passato prossimo o trapassato prossimo?
      groups: [Passato, Trapassato]
      options: [sono caduti, ha riso, era salita, hai vinto]
      answer: [ha riso, sono caduti, hai vinto]
      hint: read-form
      explanation: Solo «era salita» ha l'ausiliare all'imperfetto. Negli altri verbi è al presente.
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Che tempo è «saranno arrivati»?
      options: [Futuro semplice, Trapassato prossimo, Futuro anteriore, Passato prossimo]
      answer: Futuro anteriore
      hint: read-form
      wrongHints: { Futuro semplice: future, Trapassato prossimo: pluperfect, Passato prossimo: perfect }
      explanation: "«Saranno arrivati» ha l'ausiliare al futuro e il participio: è un futuro anteriore."
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: "Le api volano sui fiori.\nChe tempo è «volano»?"
      options: [Passato remoto, Imperfetto, Presente]
      answer: Presente
      hint: read-form
      wrongHints: { Imperfetto: imperfect, Passato remoto: remote }
      explanation: '«Volano» dice che cosa fanno le api adesso: è un presente.'
    - id: 211
      type: sort
      instruction: sort-verbs
      prompt: Presente o imperfetto? Guarda bene la desinenza.
      groups: [Presente, Imperfetto]
      options: [lavava, scriveva, lava, scrive]
      answer: [lava, scrive]
      hint: read-form
      explanation: "«Lava» e «scrive» sono al presente. «Lavava» e «scriveva» sono all'imperfetto."
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Che tempo è «ebbe finito»?
      options: [Trapassato remoto, Passato remoto, Trapassato prossimo, Passato prossimo]
      answer: Trapassato remoto
      hint: read-form
      wrongHints: { Passato remoto: remote, Trapassato prossimo: pluperfect, Passato prossimo: perfect }
      explanation: "«Ebbe finito» ha l'ausiliare al passato remoto: è un trapassato remoto."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: "Imperfetto:\nNoi ___ a carte."
      options: [giocammo, giocavamo, giocheremo]
      answer: giocavamo
      hint: read-form
      wrongHints: { giocammo: remote, giocheremo: future }
      explanation: "«Giocavamo» è l'imperfetto di «giocare»: ha la desinenza «-avamo»."
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: "Trapassato prossimo:\nAda ___ chiuso la porta."
      options: [avrà, ha, aveva]
      answer: aveva
      hint: read-form
      wrongHints: { ha: perfect, avrà: future-perfect }
      explanation: "Il trapassato prossimo vuole l'ausiliare all'imperfetto: «aveva chiuso»."
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: Qual è il passato prossimo di «io cammino»?
      options: [io camminai, io camminavo, io ho camminato, io avevo camminato]
      answer: io ho camminato
      hint: read-form
      wrongHints: { io avevo camminato: pluperfect, io camminai: remote, io camminavo: imperfect }
      explanation: "Il passato prossimo vuole l'ausiliare al presente e il participio: «ho camminato»."
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nTu ___ una lettera."
      options: [riceverai, avrai ricevuto, ricevevi]
      answer: riceverai
      hint: read-form
      wrongHints: { ricevevi: imperfect, avrai ricevuto: future-perfect }
      explanation: '«Riceverai» è il futuro semplice di «ricevere»: ha una parola sola.'
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: "Passato remoto:\nLa nave ___ dal porto."
      options: [partirà, partiva, partì, è partita]
      answer: partì
      hint: read-form
      wrongHints: { partirà: future, partiva: imperfect, è partita: perfect }
      explanation: "«Partì» è il passato remoto di «partire»: una parola sola, con l'accento sulla I."
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: Qual è il futuro anteriore di «voi lavorate»?
      options: [voi avete lavorato, voi avevate lavorato, voi lavorerete, voi avrete lavorato]
      answer: voi avrete lavorato
      hint: read-form
      wrongHints: { voi lavorerete: future, voi avevate lavorato: pluperfect, voi avete lavorato: perfect }
      explanation: "Il futuro anteriore vuole l'ausiliare al futuro e il participio: «avrete lavorato»."
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: "Passato prossimo:\nLe rose ___ sbocciate."
      options: [saranno, sono, erano]
      answer: sono
      hint: read-form
      wrongHints: { erano: pluperfect, saranno: future-perfect }
      explanation: "Il passato prossimo vuole l'ausiliare al presente: «sono sbocciate»."
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro anteriore:\nAlle otto io ___ cenato."
      options: [avevo, avrò, ho]
      answer: avrò
      hint: read-form
      wrongHints: { avevo: pluperfect, ho: perfect }
      explanation: "Il futuro anteriore vuole l'ausiliare al futuro: «avrò cenato»."
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: Qual è il trapassato prossimo di «noi entriamo»?
      options: [noi siamo entrati, noi entravamo, noi saremo entrati, noi eravamo entrati]
      answer: noi eravamo entrati
      hint: read-form
      wrongHints: { noi siamo entrati: perfect, noi saremo entrati: future-perfect, noi entravamo: imperfect }
      explanation: "Il trapassato prossimo vuole l'ausiliare all'imperfetto: «eravamo entrati»."
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: "Trapassato remoto:\nAppena ___ parlato, uscì."
      options: [aveva, ha, ebbe]
      answer: ebbe
      hint: read-form
      wrongHints: { aveva: pluperfect, ha: perfect }
      explanation: "Il trapassato remoto vuole l'ausiliare al passato remoto: «ebbe parlato»."
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: Qual è il passato remoto di «loro cantano»?
      options: [loro cantarono, loro canteranno, loro hanno cantato, loro cantavano]
      answer: loro cantarono
      hint: read-form
      wrongHints: { loro canteranno: future, loro cantavano: imperfect, loro hanno cantato: perfect }
      explanation: '«Cantarono» è il passato remoto di «cantare»: ha la desinenza «-arono».'
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: "Imperfetto:\nIl vento ___ forte."
      options: [soffiò, soffiava, aveva soffiato]
      answer: soffiava
      hint: read-form
      wrongHints: { soffiò: remote, aveva soffiato: pluperfect }
      explanation: "«Soffiava» è l'imperfetto di «soffiare»: una parola sola, con la desinenza «-ava»."
