title: I modi del verbo
order: 6
picture: magic-wand
rule: L'indicativo dice un fatto certo, il congiuntivo un dubbio o una speranza. Il condizionale dice che cosa accadrebbe a una condizione. L'imperativo dà un ordine.
example: In «se fossi un pesce, nuoterei» ci sono congiuntivo e condizionale.
instructions:
  sort-verbs: Metti ogni verbo nel suo gruppo.
hints:
  real-or-not: Guarda la desinenza. Il fatto è certo, oppure accadrebbe solo a una condizione?
  purpose: 'Chiediti che cosa esprime il verbo: certezza, speranza, possibilità o un ordine?'
  indicative: L'indicativo dice un fatto certo, come «amo» o «amerò». Qui serve un altro modo.
  conditional: Il condizionale dice che cosa accadrebbe, come «amerei». Qui serve un altro modo.
  subjunctive: Il congiuntivo dice dubbi, speranze o condizioni con «se». È così per questo verbo?
  imperative: L'imperativo dà un ordine o un consiglio a chi ascolta. Qui serve un altro modo.
  two-parts: Dividi la frase in due. Quale parte dice la condizione? Quale dice la conseguenza?
  person: Il modo va bene, ma il verbo va con un altro soggetto. Guarda chi fa l'azione.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: "Berrei volentieri un succo.\nChe modo è «berrei»?"
      options: [Condizionale, Indicativo]
      answer: Condizionale
      hint: real-or-not
      wrongHints: { Indicativo: indicative }
      explanation: '«Berrei» dice che cosa farei se potessi: è un condizionale.'
    - id: 102
      type: sort
      instruction: sort-verbs
      prompt: Indicativo o condizionale?
      groups: [Indicativo, Condizionale]
      options: [tu dormiresti, io gioco, tu dormi, io giocherei]
      answer: [io gioco, tu dormi]
      hint: real-or-not
      explanation: '«Gioco» e «dormi» dicono fatti certi. «Giocherei» e «dormiresti» fatti possibili.'
    - id: 103
      type: choice
      instruction: choose-answer
      prompt: "Il postino suona alla porta.\nChe modo è «suona»?"
      options: [Indicativo, Condizionale]
      answer: Indicativo
      hint: real-or-not
      wrongHints: { Condizionale: conditional }
      explanation: '«Suona» dice un fatto certo, che accade davvero: è un indicativo.'
    - id: 104
      type: gapDrag
      instruction: gap-word
      prompt: "Condizionale:\nIo ___ un cucciolo."
      options: [volevo, voglio, vorrei]
      answer: vorrei
      hint: real-or-not
      wrongHints: { voglio: indicative, volevo: indicative }
      explanation: '«Vorrei» finisce in «-rei» ed esprime un desiderio: è un condizionale.'
    - id: 105
      type: choice
      instruction: choose-answer
      prompt: "Mi presteresti la gomma?\nChe modo è «presteresti»?"
      options: [Indicativo, Condizionale]
      answer: Condizionale
      hint: real-or-not
      wrongHints: { Indicativo: indicative }
      explanation: '«Presteresti» finisce in «-resti» e chiede con gentilezza: è un condizionale.'
    - id: 106
      type: sort
      instruction: sort-verbs
      prompt: Il modo è indicativo o condizionale?
      groups: [Indicativo, Condizionale]
      options: [lei partirà, voi ridereste, lei partirebbe, loro uscirebbero]
      answer: [lei partirà]
      hint: real-or-not
      explanation: 'Solo «partirà» dice un fatto certo: è un indicativo futuro. Gli altri sono condizionali.'
    - id: 107
      type: gapDrag
      instruction: gap-word
      prompt: "Indicativo:\nElia ___ il violino."
      options: [studierebbe, studia]
      answer: studia
      hint: real-or-not
      wrongHints: { studierebbe: conditional }
      explanation: '«Studia» dice un fatto certo: è un indicativo.'
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: "Ieri pioveva a Torino.\nChe modo è «pioveva»?"
      options: [Condizionale, Indicativo]
      answer: Indicativo
      hint: real-or-not
      wrongHints: { Condizionale: conditional }
      explanation: '«Pioveva» dice un fatto accaduto davvero: è un indicativo imperfetto.'
    - id: 109
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un condizionale?
      options: [Lia nuoterebbe per ore., Lia nuoterà in piscina., Lia nuotava ogni sabato.]
      answer: Lia nuoterebbe per ore.
      hint: real-or-not
      wrongHints: { Lia nuoterà in piscina.: indicative, Lia nuotava ogni sabato.: indicative }
      explanation: '«Nuoterebbe» dice che cosa farebbe Lia se potesse: è un condizionale.'
    - id: 110
      type: sort
      instruction: sort-sentences
      prompt: In che modo è il verbo di ogni frase?
      groups: [Indicativo, Condizionale]
      options: [Domani uscirò., Ho letto un libro., Mangerei una pizza., Il cane abbaia.]
      answer: [Il cane abbaia., Ho letto un libro., Domani uscirò.]
      hint: real-or-not
      explanation: Solo «mangerei» esprime un desiderio. Gli altri verbi dicono fatti certi.
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: "Condizionale:\nNoi ___ ancora un po'."
      options: [restavamo, resteremo, resteremmo]
      answer: resteremmo
      hint: real-or-not
      wrongHints: { resteremo: indicative, restavamo: indicative }
      explanation: '«Resteremmo», con due M, è un condizionale. «Resteremo» è un indicativo futuro.'
    - id: 112
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un indicativo?
      options: [I nonni partirebbero subito., I nonni arriveranno in treno., I nonni verrebbero volentieri.]
      answer: I nonni arriveranno in treno.
      hint: real-or-not
      wrongHints: { I nonni verrebbero volentieri.: conditional, I nonni partirebbero subito.: conditional }
      explanation: '«Arriveranno» dice un fatto certo del futuro: è un indicativo.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "Spero che Ada venga.\nChe modo è «venga»?"
      options: [Congiuntivo, Indicativo, Imperativo, Condizionale]
      answer: Congiuntivo
      hint: purpose
      wrongHints: { Indicativo: indicative, Condizionale: conditional, Imperativo: imperative }
      explanation: '«Venga» viene dopo «spero che» ed esprime una speranza: è un congiuntivo.'
    - id: 202
      type: sort
      instruction: sort-sentences
      prompt: Congiuntivo o imperativo? Guarda il verbo tra virgolette.
      groups: [Congiuntivo, Imperativo]
      options: ['Ugo, «ascolta»!', Spero che «vinca»., Temo che «piova»., 'Eva, «guarda» qui!']
      answer: [Temo che «piova»., Spero che «vinca».]
      hint: purpose
      explanation: '«Piova» e «vinca» esprimono un timore e una speranza. «Ascolta» e «guarda» sono ordini.'
    - id: 203
      type: choice
      instruction: choose-answer
      prompt: "Samir, lava la mela!\nChe modo è «lava»?"
      options: [Indicativo, Imperativo, Condizionale, Congiuntivo]
      answer: Imperativo
      hint: purpose
      wrongHints: { Congiuntivo: subjunctive, Indicativo: indicative, Condizionale: conditional }
      explanation: '«Lava» dà un ordine a Samir: è un imperativo.'
    - id: 204
      type: gapDrag
      instruction: gap-word
      prompt: "Congiuntivo:\nPenso che Leo ___ a casa."
      options: [sii, sia, sarebbe]
      answer: sia
      hint: purpose
      wrongHints: { sarebbe: conditional, sii: imperative }
      explanation: '«Sia» viene dopo «penso che» ed esprime un dubbio: è un congiuntivo.'
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: "So che il negozio chiude presto.\nChe modo è «chiude»?"
      options: [Congiuntivo, Imperativo, Indicativo, Condizionale]
      answer: Indicativo
      hint: purpose
      wrongHints: { Congiuntivo: subjunctive, Condizionale: conditional, Imperativo: imperative }
      explanation: '«Chiude» dice un fatto certo, che io so: è un indicativo, anche se viene dopo «che».'
    - id: 206
      type: sort
      instruction: sort-verbs
      prompt: Congiuntivo o condizionale?
      groups: [Congiuntivo, Condizionale]
      options: [che loro leggano, se tu cantassi, che io dorma, io dormirei]
      answer: [che io dorma, se tu cantassi, che loro leggano]
      hint: purpose
      explanation: '«Dorma», «cantassi» e «leggano» sono congiuntivi. Solo «dormirei» è un condizionale.'
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: "Imperativo:\nMarta, ___ pazienza!"
      options: [hai, avresti, abbi]
      answer: abbi
      hint: purpose
      wrongHints: { hai: indicative, avresti: conditional }
      explanation: "«Abbi» dà un consiglio a Marta: è l'imperativo di «avere»."
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: "Con una scala salirei lassù.\nChe modo è «salirei»?"
      options: [Indicativo, Imperativo, Congiuntivo, Condizionale]
      answer: Condizionale
      hint: purpose
      wrongHints: { Congiuntivo: subjunctive, Indicativo: indicative, Imperativo: imperative }
      explanation: '«Salirei» dice che cosa farei a una condizione, avere una scala: è un condizionale.'
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Voglio che tu ___ la verità.
      options: [diresti, dica, dirai]
      answer: dica
      hint: purpose
      wrongHints: { diresti: conditional, dirai: indicative }
      explanation: 'Dopo «voglio che» serve il congiuntivo: «che tu dica».'
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: "Magari nevicasse!\nChe modo è «nevicasse»?"
      options: [Condizionale, Indicativo, Imperativo, Congiuntivo]
      answer: Congiuntivo
      hint: purpose
      wrongHints: { Indicativo: indicative, Condizionale: conditional, Imperativo: imperative }
      explanation: '«Nevicasse» viene dopo «magari» ed esprime una speranza: è un congiuntivo.'
    - id: 211
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è all'imperativo o all'indicativo?
      groups: [Imperativo, Indicativo]
      options: [Sii prudente!, Il bus parte ora., Noi andremo al mare., Tu sei prudente.]
      answer: [Sii prudente!]
      hint: purpose
      explanation: Solo «sii» dà un consiglio a chi ascolta. «Sei», «parte» e «andremo» dicono fatti certi.
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un imperativo?
      options: [Nora porterà fuori il cane., 'Nora, porta fuori il cane!', Nora porterebbe fuori il cane.]
      answer: Nora, porta fuori il cane!
      hint: purpose
      wrongHints: { Nora porterà fuori il cane.: indicative, Nora porterebbe fuori il cane.: conditional }
      explanation: '«Porta» dà un ordine a Nora: è un imperativo.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Se io ___ un cane, lo chiamerei Pepe.
      options: [avesse, avessi, avrei]
      answer: avessi
      hint: two-parts
      wrongHints: { avrei: conditional, avesse: person }
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se io avessi».'
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: Se fosse estate, noi ___ al mare.
      options: [andremmo, andassimo, andreste]
      answer: andremmo
      hint: two-parts
      wrongHints: { andassimo: subjunctive, andreste: person }
      explanation: '«Se fosse estate» è la condizione. La conseguenza vuole il condizionale «andremmo».'
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: "Se potessi, ti aiuterei.\nChe modo è «potessi»?"
      options: [Condizionale, Indicativo, Congiuntivo]
      answer: Congiuntivo
      hint: two-parts
      wrongHints: { Condizionale: conditional, Indicativo: indicative }
      explanation: '«Potessi» viene dopo «se» e dice la condizione: è un congiuntivo.'
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Se tu ___ qui, giocheremmo insieme.
      options: [fossi, fosse, saresti]
      answer: fossi
      hint: two-parts
      wrongHints: { saresti: conditional, fosse: person }
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se tu fossi».'
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: Se avesse tempo, Ivo ___ di più.
      options: [leggesse, leggerebbe, leggerei]
      answer: leggerebbe
      hint: two-parts
      wrongHints: { leggesse: subjunctive, leggerei: person }
      explanation: '«Se avesse tempo» è la condizione. La conseguenza vuole il condizionale «leggerebbe».'
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: "Come continua la frase?\nSe trovassi un tesoro…"
      options: [lo divisi con te., lo dividessi con te., lo dividerei con te.]
      answer: lo dividerei con te.
      hint: two-parts
      wrongHints: { lo dividessi con te.: subjunctive, lo divisi con te.: indicative }
      explanation: '«Se trovassi» è la condizione. La conseguenza vuole il condizionale «dividerei».'
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: Usciremmo, se ___ di piovere.
      options: [smetterebbe, smettesse]
      answer: smettesse
      hint: two-parts
      wrongHints: { smetterebbe: conditional }
      explanation: 'Anche in fondo alla frase, la condizione con «se» vuole il congiuntivo: «smettesse».'
    - id: 308
      type: gapDrag
      instruction: gap-words
      prompt: Se io ___ le ali, ___ lontano.
      options: [avessi, volassi, volerei, avrei]
      answer: [avessi, volerei]
      hint: two-parts
      explanation: La condizione vuole il congiuntivo «avessi». La conseguenza il condizionale «volerei».
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: "Se ci fosse vento, l'aquilone salirebbe.\nChe modo è «salirebbe»?"
      options: [Congiuntivo, Condizionale, Indicativo]
      answer: Condizionale
      hint: two-parts
      wrongHints: { Congiuntivo: subjunctive, Indicativo: indicative }
      explanation: '«Salirebbe» dice che cosa accadrebbe con il vento: è un condizionale.'
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: Se i gatti ___, che cosa direbbero?
      options: [parlasse, parlerebbero, parlassero]
      answer: parlassero
      hint: two-parts
      wrongHints: { parlerebbero: conditional, parlasse: person }
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se i gatti parlassero».'
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: "Come continua la frase?\nVerrei a piedi, se tu…"
      options: [abitassi vicino., abitasse vicino., abiteresti vicino.]
      answer: abitassi vicino.
      hint: two-parts
      wrongHints: { abiteresti vicino.: conditional, abitasse vicino.: person }
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se tu abitassi».'
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Voi che cosa ___, se foste invisibili?
      options: [fareste, facciate, farebbero]
      answer: fareste
      hint: two-parts
      wrongHints: { facciate: subjunctive, farebbero: person }
      explanation: '«Se foste invisibili» è la condizione. La conseguenza vuole il condizionale «fareste».'
