title: I verbi irregolari
order: 7
picture: kangaroo
rule: I verbi irregolari non seguono sempre il modello della loro coniugazione. In alcune forme cambiano la radice o la desinenza. Si imparano usandoli spesso.
example: 'Stare: io sto, loro stanno, tu starai, lei stette.'
instructions:
  build-participle: Forma il participio passato con le sillabe.
hints:
  subject: Ripeti il verbo con «io», «tu», «lei», «noi», «voi», «loro». Guarda come cambia.
  other-subject: Questa forma va con un altro soggetto. Controlla la persona e il numero.
  other-verb: Questo è un altro verbo, che gli somiglia soltanto. Controlla il significato.
  participle: Il participio va dopo «ho» o «sono». Spesso finisce in «-to» o in «-so».
  stands-alone: Questa forma si usa da sola. Cerca quella che va dopo «avere» o «essere».
  not-regular: Questo verbo è irregolare. Non basta aggiungere la desinenza, cambia anche la radice.
  which-tense: Il futuro dice che cosa accadrà. Il passato remoto dice un fatto finito da tempo.
  other-tense: Questa forma è di un altro tempo. Rileggi quale tempo devi cercare.
  same-meaning: Pensa a che cosa succede nella frase. Quale infinito dice la stessa cosa?
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ a scuola a piedi.
      options: [va, vado, vanno]
      answer: vado
      hint: subject
      wrongHints: { va: other-subject, vanno: other-subject }
      explanation: 'Con «io» il verbo «andare» cambia la radice: «io vado».'
    - id: 102
      type: gapDrag
      instruction: gap-word
      prompt: Noi ___ un castello di sabbia.
      options: [fanno, fate, facciamo]
      answer: facciamo
      hint: subject
      wrongHints: { fate: other-subject, fanno: other-subject }
      explanation: Con «noi» il verbo «fare» diventa «facciamo».
    - id: 103
      type: choice
      instruction: choose-word
      prompt: "Esco con l'ombrello.\nQual è l'infinito di «esco»?"
      options: [usare, uscire, essere]
      answer: uscire
      hint: subject
      wrongHints: { essere: other-verb, usare: other-verb }
      explanation: '«Esco» viene da «uscire». La radice cambia: io esco, noi usciamo.'
    - id: 104
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ alla mia festa?
      options: [vieni, viene, vengo]
      answer: vieni
      hint: subject
      wrongHints: { viene: other-subject, vengo: other-subject }
      explanation: Con «tu» il verbo «venire» diventa «vieni».
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: I cavalli ___ al ruscello.
      options: [beve, bevono, bevete]
      answer: bevono
      hint: subject
      wrongHints: { beve: other-subject, bevete: other-subject }
      explanation: I cavalli sono «loro». Il verbo «bere» diventa «bevono».
    - id: 106
      type: choice
      instruction: choose-word
      prompt: "So la poesia a memoria.\nQual è l'infinito di «so»?"
      options: [salire, essere, sapere]
      answer: sapere
      hint: subject
      wrongHints: { essere: other-verb, salire: other-verb }
      explanation: '«So» viene da «sapere». La radice cambia: io so, noi sappiamo.'
    - id: 107
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ sempre la verità.
      options: [dici, dite, dicono]
      answer: dite
      hint: subject
      wrongHints: { dicono: other-subject, dici: other-subject }
      explanation: Con «voi» il verbo «dire» diventa «dite».
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Zoe ___ un panino con il formaggio.
      options: [vuole, vuoi, voglio]
      answer: vuole
      hint: subject
      wrongHints: { vuoi: other-subject, voglio: other-subject }
      explanation: Zoe è «lei». Il verbo «volere» diventa «vuole».
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Qual è il soggetto di «salgono»?
      options: [io, noi, loro]
      answer: loro
      hint: subject
      wrongHints: { io: other-subject, noi: other-subject }
      explanation: Si dice «loro salgono». Con «io» e «loro» il verbo «salire» prende una G.
    - id: 110
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ la porta aperta per te.
      options: [tengo, tieni, tiene]
      answer: tengo
      hint: subject
      wrongHints: { tiene: other-subject, tieni: other-subject }
      explanation: 'Con «io» il verbo «tenere» prende una G: «io tengo».'
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Qual è il presente di «potere» con «io»?
      options: [porto, posso, può]
      answer: posso
      hint: subject
      wrongHints: { porto: other-verb, può: other-subject }
      explanation: 'Con «io» il verbo «potere» cambia la radice: «io posso».'
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: I nonni ___ il mangime alle galline.
      options: [danno, date, diamo]
      answer: danno
      hint: subject
      wrongHints: { date: other-subject, diamo: other-subject }
      explanation: I nonni sono «loro». Il verbo «dare» diventa «danno», con due N.
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Chi ha ___ la finestra?
      options: [aprito, aperto, apre]
      answer: aperto
      misspelt: [aprito]
      hint: participle
      wrongHints: { aprito: not-regular, apre: stands-alone }
      explanation: 'Il participio passato di «aprire» è irregolare: «aperto».'
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Ho ___ un libro sui vulcani.
      options: [leggo, lessi, letto]
      answer: letto
      hint: participle
      wrongHints: { leggo: stands-alone, lessi: stands-alone }
      explanation: Dopo «ho» serve il participio. Quello di «leggere» è «letto».
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Qual è il participio passato di «mettere»?
      options: [mosso, messo, mise]
      answer: messo
      hint: participle
      wrongHints: { mise: stands-alone, mosso: other-verb }
      explanation: 'Il participio passato di «mettere» è «messo»: ho messo.'
    - id: 204
      type: syllable
      instruction: build-participle
      prompt: 'Dal verbo «rispondere»: io ho…'
      options: [spo, ri, sto]
      answer: [ri, spo, sto]
      hint: participle
      explanation: 'Il participio passato di «rispondere» è «risposto»: io ho risposto.'
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Il pallone ha ___ un vaso.
      options: [ruppe, romputo, rotto]
      answer: rotto
      misspelt: [romputo]
      hint: participle
      wrongHints: { romputo: not-regular, ruppe: stands-alone }
      explanation: 'Il participio passato di «rompere» è irregolare: «rotto».'
    - id: 206
      type: choice
      instruction: choose-word
      prompt: Qual è il participio passato di «cuocere»?
      options: [cuoce, corso, cotto, colto]
      answer: cotto
      hint: participle
      wrongHints: { colto: other-verb, cuoce: stands-alone, corso: other-verb }
      explanation: 'Il participio passato di «cuocere» è «cotto»: ho cotto la pasta.'
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: Karim ha ___ una cartolina.
      options: [scritto, scrive, scrisse]
      answer: scritto
      hint: participle
      wrongHints: { scrisse: stands-alone, scrive: stands-alone }
      explanation: Dopo «ha» serve il participio. Quello di «scrivere» è «scritto».
    - id: 208
      type: syllable
      instruction: build-participle
      prompt: 'Dal verbo «accendere»: tu hai…'
      options: [ce, ac, so]
      answer: [ac, ce, so]
      hint: participle
      explanation: 'Il participio passato di «accendere» è «acceso»: tu hai acceso.'
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Abbiamo ___ il treno delle nove.
      options: [prese, prenduto, preso]
      answer: preso
      misspelt: [prenduto]
      hint: participle
      wrongHints: { prenduto: not-regular, prese: stands-alone }
      explanation: 'Il participio passato di «prendere» è irregolare: «preso».'
    - id: 210
      type: choice
      instruction: choose-word
      prompt: '«Scelto» è il participio di quale verbo?'
      options: [sciogliere, scegliere, scendere]
      answer: scegliere
      hint: participle
      wrongHints: { scendere: other-verb, sciogliere: other-verb }
      explanation: '«Scelto» viene da «scegliere». Da «scendere» viene «sceso», da «sciogliere» «sciolto».'
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Il puledro è ___ stanotte.
      options: [nato, nasce, nacque]
      answer: nato
      hint: participle
      wrongHints: { nasce: stands-alone, nacque: stands-alone }
      explanation: Dopo «è» serve il participio. Quello di «nascere» è «nato».
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Qual è il participio passato di «chiedere»?
      options: [chiuso, chiese, chiesto]
      answer: chiesto
      hint: participle
      wrongHints: { chiuso: other-verb, chiese: stands-alone }
      explanation: Il participio passato di «chiedere» è «chiesto». «Chiuso» viene da «chiudere».
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nIo ___ in montagna."
      options: [andrà, andai, andrò]
      answer: andrò
      hint: which-tense
      wrongHints: { andai: other-tense, andrà: other-subject }
      explanation: 'Al futuro «andare» perde una vocale: «io andrò».'
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: "Passato remoto:\nIl mago ___ un inchino."
      options: [feci, faceva, fece, farà]
      answer: fece
      hint: which-tense
      wrongHints: { farà: other-tense, feci: other-subject, faceva: other-tense }
      explanation: 'Al passato remoto «fare» cambia la radice: «il mago fece».'
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: Qual è il futuro semplice di «io vengo»?
      options: [io verrò, io venderò, io vedrò, io venni]
      answer: io verrò
      hint: which-tense
      wrongHints: { io vedrò: other-verb, io venni: other-tense, io venderò: other-verb }
      explanation: 'Al futuro «venire» cambia la radice e ha due R: «io verrò».'
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: "Passato remoto:\nLa fata ___ una parola."
      options: [dissi, disse, dirà, diceva]
      answer: disse
      hint: which-tense
      wrongHints: { dissi: other-subject, dirà: other-tense, diceva: other-tense }
      explanation: 'Al passato remoto «dire» diventa «disse»: la fata disse.'
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nNoi ___ le stelle."
      options: [vedrete, vedemmo, vedremo]
      answer: vedremo
      hint: which-tense
      wrongHints: { vedemmo: other-tense, vedrete: other-subject }
      explanation: 'Al futuro «vedere» perde una vocale: «noi vedremo».'
    - id: 306
      type: choice
      instruction: choose-word
      prompt: "Il re volle un castello.\nDa che verbo viene «volle»?"
      options: [volere, voltare, volare]
      answer: volere
      hint: same-meaning
      wrongHints: { volare: other-verb, voltare: other-verb }
      explanation: '«Volle» è il passato remoto di «volere». Quello di «volare» è «volò».'
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nTu ___ a cena da noi."
      options: [rimarrai, rimanerai, rimanesti]
      answer: rimarrai
      misspelt: [rimanerai]
      hint: which-tense
      wrongHints: { rimanerai: not-regular, rimanesti: other-tense }
      explanation: 'Al futuro «rimanere» cambia la radice e ha due R: «tu rimarrai».'
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Qual è il passato remoto di «loro sanno»?
      options: [loro sapranno, loro salirono, loro sapevano, loro seppero]
      answer: loro seppero
      hint: which-tense
      wrongHints: { loro sapranno: other-tense, loro sapevano: other-tense, loro salirono: other-verb }
      explanation: 'Al passato remoto «sapere» cambia la radice: «loro seppero».'
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: "Passato remoto:\nUna pigna ___ dal ramo."
      options: [cade, cadde, caddero, cadrà]
      answer: cadde
      hint: which-tense
      wrongHints: { cadrà: other-tense, cade: other-tense, caddero: other-subject }
      explanation: 'Al passato remoto «cadere» raddoppia la D: «una pigna cadde».'
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: Qual è il futuro semplice di «voi potete»?
      options: [voi potrete, voi porterete, voi potevate, voi poteste]
      answer: voi potrete
      hint: which-tense
      wrongHints: { voi porterete: other-verb, voi poteste: other-tense, voi potevate: other-tense }
      explanation: 'Al futuro «potere» perde una vocale: «voi potrete».'
    - id: 311
      type: sort
      instruction: sort-words
      prompt: Futuro semplice o passato remoto?
      groups: [Futuro, Passato remoto]
      options: [berrà, bevve, terrà, tenne]
      answer: [berrà, terrà]
      hint: which-tense
      explanation: '«Berrà» e «terrà» sono futuri di «bere» e «tenere». «Bevve» e «tenne» sono passati remoti.'
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: "Passato remoto:\nGli ospiti ___ a piedi."
      options: [venne, verranno, vennero]
      answer: vennero
      hint: which-tense
      wrongHints: { verranno: other-tense, venne: other-subject }
      explanation: 'Al passato remoto «venire» raddoppia la N: «gli ospiti vennero».'
