title: I modi del verbo
order: 6
picture: magic-wand
restsOn: [g4-tenses, g3-indicative]
rule: L'indicativo dice un fatto certo, il congiuntivo un dubbio o una speranza. Il condizionale dice che cosa accadrebbe a una condizione. L'imperativo dà un ordine.
instructions:
  sort-verbs: Metti ogni verbo nel suo gruppo.
hints:
  real-or-not: Guarda la desinenza. Il fatto è certo, oppure accadrebbe solo a una condizione?
  purpose: Il verbo esprime un fatto certo, una speranza, un ordine o quello che accadrebbe?
  indicative: L'indicativo dice un fatto certo, come «amo» o «amerò». Qui serve un altro modo.
  conditional: Il condizionale dice che cosa accadrebbe, come «amerei». Qui serve un altro modo.
  subjunctive: Il congiuntivo dice dubbi, speranze o condizioni con «se». È così per questo verbo?
  imperative: L'imperativo dà un ordine o un consiglio a chi ascolta. Qui serve un altro modo.
  person: Il modo va bene, ma il verbo va con un altro soggetto. Guarda chi fa l'azione.
  ending: Guarda come finisce ogni verbo. Ripensa alle desinenze del condizionale.
  consequence: Il congiuntivo sta nella parte con «se». L'altra parte dice che cosa accadrebbe.
  each-verb: Leggi un verbo alla volta. Dice un fatto certo o dice che cosa accadrebbe?
  order-or-not: Leggi una frase alla volta. Dà un ordine o un consiglio a chi ascolta?
  try-bisogna: Metti «bisogna» al posto del primo verbo. Poi prova ogni risposta nello spazio.
  try-advice: Prova ogni verbo nella frase. Con quale dai un consiglio a chi ascolta?
  mood-and-person: Qui «se» vuole il congiuntivo, l'altra parte il condizionale. Qual è il soggetto?
  missing-part: La condizione vuole il congiuntivo, la conseguenza il condizionale. Quale manca qui?
  quoted-ending: Guarda come finisce il verbo tra virgolette. Quale modo ha questa desinenza?
lessons:
  1:
    schema:
      - picture: check-mark-button
        term: Indicativo
        test: 'Dice un fatto: succede, è successo o succederà.'
        example: Io <canto:verbo>, <cantavo:verbo>, <canterò:verbo>.
      - picture: thought-balloon
        term: Condizionale
        test: Dice che cosa accadrebbe. Puoi aggiungere «se potessi»?
        example: Io <canterei:verbo>, se potessi.
      - picture: magnifying-glass-tilted-left
        term: La fine del condizionale
        test: Guarda come finisce. Con «noi» ha due M.
        example: fa<rei>, fa<resti>, fa<rebbe>, fa<remmo>, fa<reste>, fa<rebbero>
    steps:
      - lapis: '«Volo» dice un fatto che succede davvero: è un indicativo.'
        show: Io <volo:verbo> in aereo.
        picture: airplane
      - lapis: 'Cambio la fine: «volerei». Ora non sto volando, lo immagino.'
        show: "Io vole<rei>\nsulla Luna."
        picture: crescent-moon
      - lapis: 'Posso aggiungere «se potessi»: è un condizionale.'
        show: 'Io <volerei:verbo>

          sulla Luna,

          <se potessi>.'
        picture: crescent-moon
    practice:
      lapis: 'Ora prova tu. Ugo balla davvero, è un fatto: tocca «Indicativo».'
      type: choice
      prompt: "Ugo balla.\nChe modo è «balla»?"
      look: [balla]
      options: [Indicativo, Condizionale]
      answer: Indicativo
      explanation: '«Balla» dice un fatto che succede davvero: è un indicativo.'
      signs: { balla: verbo }
  2:
    schema:
      - picture: check-mark-button
        term: Indicativo
        test: Dice un fatto certo, anche dopo «so che».
        example: So che Lia <scrive:verbo>.
      - picture: crossed-fingers
        term: Congiuntivo
        test: 'Dubbio o desiderio: spero che, penso che, magari, se.'
        example: Spero che Lia <scriva:verbo>. Magari <scrivesse:verbo>!
      - picture: thought-balloon
        term: Condizionale
        test: Dice che cosa accadrebbe a una condizione.
        example: Con una penna, Lia <scriverebbe:verbo>.
      - picture: megaphone
        term: Imperativo
        test: Dà un ordine o un consiglio a chi ascolta.
        example: Lia, <scrivi:verbo>! <Sii:verbo> gentile! <Abbi:verbo> cura di te!
    steps:
      - lapis: '«So che» annuncia un fatto certo: «torna» è un indicativo.'
        show: <So che> Ivo <torna:verbo>.
      - lapis: Cambio con «spero che». Ora non è certo, e cambia anche il verbo.
        show: <Spero che> Ivo torn<i>.
      - lapis: '«Torni» dice una speranza: è un congiuntivo.'
        show: 'Spero che Ivo <torni:verbo>.

          Modo congiuntivo'
        silent: yes
    practice:
      lapis: 'Ora prova tu. Qui do un ordine a Ivo: tocca «Imperativo».'
      type: choice
      prompt: "Ivo, vieni qui!\nChe modo è «vieni»?"
      look: [vieni]
      options: [Congiuntivo, Imperativo, Indicativo]
      answer: Imperativo
      explanation: '«Vieni» dà un ordine a Ivo: è un imperativo.'
      signs: { vieni: verbo }
  3:
    schema:
      - picture: key
        term: 'Condizione: congiuntivo'
        test: Se la condizione è immaginata, dopo «se» va il congiuntivo.
        example: Se io <cantassi:verbo>, se lui <cantasse:verbo>, se loro <cantassero:verbo>
      - picture: thought-balloon
        term: 'Conseguenza: condizionale'
        test: "È l'altra parte: dice che cosa accadrebbe."
        example: Se piovesse, io <resterei:verbo>, noi <resteremmo:verbo>.
      - picture: busts-in-silhouette
        term: La persona
        test: 'Guarda il soggetto: il verbo si accorda con lui.'
        example: Se <tu> cantassi, <Lia> ballerebbe, <voi> ridereste.
    steps:
      - lapis: Divido la frase in due. La parte con «se» è la condizione.
        show: "<Se io> ___ fame,\n___ una pera."
        picture: pear
        silent: yes
      - lapis: 'La condizione vuole il congiuntivo: «avessi».'
        show: 'Se io <avessi:verbo> fame,

          ___ una pera.'
        picture: pear
        silent: yes
      - lapis: "L'altra parte è la conseguenza e vuole il condizionale: «mangerei»."
        show: 'Se io <avessi:verbo> fame,

          <mangerei:verbo> una pera.'
        picture: pear
    practice:
      lapis: 'Ora prova tu. Dopo «se» serve il congiuntivo: scegli «nevicasse».'
      type: gapDrag
      prompt: Se ___, farei un pupazzo.
      options: [nevicherebbe, nevicasse]
      answer: nevicasse
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «nevicasse».'
      signs: { nevicasse: verbo, farei: verbo }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: 'Berrei volentieri un succo.

        Che modo è «berrei»?'
      look: [berrei]
      options: [Condizionale, Indicativo]
      answer: Condizionale
      hint: real-or-not
      wrongHints: { Indicativo: indicative }
      clue: '«Berrei un succo, se potessi»: si può dire?'
      clueMarks: [ber<rei>]
      explanation: '«Berrei» dice che cosa farei se potessi: è un condizionale.'
      signs: { berrei: verbo }
    - id: 102
      type: sort
      instruction: sort-verbs
      prompt: Indicativo o condizionale?
      groups: [Indicativo, Condizionale]
      options: [tu dormiresti, io gioco, tu dormi, io giocherei]
      answer: [io gioco, tu dormi]
      hint: real-or-not
      clue: '«Gioco» e «giocherei»: quale succede davvero?'
      clueMarks: [gioco, giocherei]
      explanation: «Gioco» e «dormi» dicono fatti. «Giocherei» e «dormiresti» dicono che cosa accadrebbe.
      signs: { giocherei: verbo, dormiresti: verbo }
    - id: 103
      type: choice
      instruction: choose-answer
      picture: bell
      prompt: 'Il postino suona alla porta.

        Che modo è «suona»?'
      say: Il postino suona alla porta. Che modo è «suona»?
      look: [suona]
      options: [Indicativo, Condizionale]
      answer: Indicativo
      hint: real-or-not
      wrongHints: { Condizionale: conditional }
      clue: Il postino suona davvero o lo immagino soltanto?
      clueMarks: [suona]
      explanation: '«Suona» dice un fatto certo, che accade davvero: è un indicativo.'
      signs: { suona: verbo }
    - id: 104
      type: gapDrag
      instruction: gap-word
      picture: dog-face
      prompt: "Condizionale:\nIo ___ un cucciolo."
      say: 'Condizionale: Io ___ un cucciolo.'
      options: [volevo, voglio, vorrei]
      answer: vorrei
      hint: each-verb
      wrongHints: { voglio: indicative, volevo: indicative }
      clue: Con «cantare» dico «io canterei». E con «volere»?
      clueMarks: [Io]
      explanation: '«Vorrei» finisce in «-rei» ed esprime un desiderio: è un condizionale.'
      signs: { vorrei: verbo }
    - id: 105
      type: choice
      instruction: choose-answer
      prompt: 'Mi presteresti la gomma?

        Che modo è «presteresti»?'
      look: [presteresti]
      options: [Indicativo, Condizionale]
      answer: Condizionale
      hint: real-or-not
      wrongHints: { Indicativo: indicative }
      clue: '«Mi presteresti la gomma, se potessi»: si può dire?'
      clueMarks: [preste<resti>]
      explanation: '«Presteresti» finisce in «-resti» e chiede con gentilezza: è un condizionale.'
      signs: { presteresti: verbo }
    - id: 106
      type: sort
      instruction: sort-verbs
      prompt: Il modo è indicativo o condizionale?
      groups: [Indicativo, Condizionale]
      options: [lei partirà, voi ridereste, lei partirebbe, loro uscirebbero]
      answer: [lei partirà]
      hint: real-or-not
      clue: '«Partirà» e «partirebbe»: quale succederà di sicuro?'
      clueMarks: [partirà, partirebbe]
      explanation: 'Solo «partirà» dice un fatto certo: è un indicativo futuro. Gli altri sono condizionali.'
      signs: { partirà: verbo, partirebbe: verbo }
    - id: 107
      type: gapDrag
      instruction: gap-word
      prompt: "Indicativo:\nElia ___ il violino."
      options: [studierebbe, studia]
      answer: studia
      hint: each-verb
      wrongHints: { studierebbe: conditional }
      clue: Elia lo fa davvero. Quale verbo dice un fatto?
      clueMarks: [Elia]
      explanation: '«Studia» dice un fatto certo: è un indicativo.'
      signs: { studia: verbo }
    - id: 108
      type: choice
      instruction: choose-answer
      picture: cloud-with-rain
      prompt: 'Ieri pioveva a Torino.

        Che modo è «pioveva»?'
      say: Ieri pioveva a Torino. Che modo è «pioveva»?
      look: [pioveva]
      options: [Condizionale, Indicativo]
      answer: Indicativo
      hint: real-or-not
      wrongHints: { Condizionale: conditional }
      clue: A Torino la pioggia c'è stata davvero o la immagino?
      clueMarks: [pioveva]
      explanation: '«Pioveva» dice un fatto accaduto davvero: è un indicativo imperfetto.'
      signs: { pioveva: verbo }
    - id: 109
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un condizionale?
      options: [Lia nuoterebbe per ore., Lia nuoterà in piscina., Lia nuotava ogni sabato.]
      answer: Lia nuoterebbe per ore.
      hint: each-verb
      wrongHints: { Lia nuoterà in piscina.: indicative, Lia nuotava ogni sabato.: indicative }
      clue: Dopo quale frase puoi aggiungere «se potesse»?
      clueMarks: [nuoterebbe, nuoterà, nuotava]
      explanation: '«Nuoterebbe» dice che cosa farebbe Lia se potesse: è un condizionale.'
      signs: { nuoterebbe: verbo }
    - id: 110
      type: sort
      instruction: sort-sentences
      prompt: In che modo è il verbo di ogni frase?
      groups: [Indicativo, Condizionale]
      options: [Domani uscirò., Ho letto un libro., Mangerei una pizza., Il cane abbaia.]
      answer: [Il cane abbaia., Ho letto un libro., Domani uscirò.]
      hint: real-or-not
      clue: 'Il cane abbaia davvero? E io mangio davvero la pizza?'
      clueMarks: [abbaia, Mangerei]
      explanation: 'Solo «mangerei» finisce in «-rei»: è un condizionale. Gli altri verbi dicono fatti certi.'
      signs: { Mangerei: verbo }
    - id: 111
      type: gapDrag
      instruction: gap-word
      prompt: "Condizionale:\nNoi ___ ancora un po'."
      options: [restavamo, resteremo, resteremmo]
      answer: resteremmo
      hint: each-verb
      wrongHints: { resteremo: indicative, restavamo: indicative }
      clue: Con «fare» dico «noi faremmo». Conta le M.
      clueMarks: [Noi]
      explanation: '«Resteremmo», con due M, è un condizionale. «Resteremo» è un indicativo futuro.'
      signs: { resteremmo: verbo }
    - id: 112
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un indicativo?
      options: [I nonni partirebbero subito., I nonni arriveranno in treno., I nonni verrebbero volentieri.]
      answer: I nonni arriveranno in treno.
      hint: each-verb
      wrongHints: { I nonni verrebbero volentieri.: conditional, I nonni partirebbero subito.: conditional }
      clue: In quale frase i nonni lo faranno di sicuro?
      clueMarks: [partirebbero, arriveranno, verrebbero]
      explanation: '«Arriveranno» dice un fatto certo del futuro: è un indicativo.'
      signs: { arriveranno: verbo }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: 'Spero che Ada venga.

        Che modo è «venga»?'
      look: [venga]
      options: [Congiuntivo, Indicativo, Imperativo, Condizionale]
      answer: Congiuntivo
      hint: purpose
      wrongHints: { Indicativo: indicative, Condizionale: conditional, Imperativo: imperative }
      clue: 'Dico «spero che»: è certo o lo desidero?'
      clueMarks: [Spero che]
      explanation: '«Venga» viene dopo «spero che» ed esprime una speranza: è un congiuntivo.'
      signs: { venga: verbo }
    - id: 202
      type: sort
      instruction: sort-sentences
      prompt: Congiuntivo o imperativo? Guarda il verbo tra virgolette.
      groups: [Congiuntivo, Imperativo]
      options: ['Ugo, «ascolta»!', Spero che «vinca»., Magari «piovesse»!, 'Eva, «guarda» qui.']
      answer: [Magari «piovesse»!, Spero che «vinca».]
      hint: order-or-not
      clue: A Ugo dico che cosa deve fare. E con «spero che vinca»?
      clueMarks: [ascolta, vinca]
      explanation: «Piovesse» e «vinca» esprimono una speranza. «Ascolta» e «guarda» sono ordini.
      signs: { vinca: verbo, ascolta: verbo }
    - id: 203
      type: choice
      instruction: choose-answer
      picture: red-apple
      prompt: 'Samir, lava la mela!

        Che modo è «lava»?'
      say: Samir, lava la mela! Che modo è «lava»?
      look: [lava]
      options: [Indicativo, Imperativo, Condizionale, Congiuntivo]
      answer: Imperativo
      hint: purpose
      wrongHints: { Congiuntivo: subjunctive, Indicativo: indicative, Condizionale: conditional }
      clue: Racconto che cosa fa Samir o gli dico di farlo?
      clueMarks: [Samir]
      explanation: '«Lava» dà un ordine a Samir: è un imperativo.'
      signs: { lava: verbo }
    - id: 204
      type: gapDrag
      instruction: gap-word
      prompt: 'Congiuntivo:

        Penso che Leo ___ a casa.'
      options: [sii, sia, sarebbe]
      answer: sia
      hint: try-bisogna
      wrongHints: { sarebbe: conditional, sii: imperative }
      clue: È come «penso che Leo abbia sonno», ma con «essere».
      clueMarks: [Penso che]
      explanation: '«Sia» viene dopo «penso che» ed esprime un dubbio: è un congiuntivo.'
      signs: { sia: verbo }
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: 'So che il negozio chiude presto.

        Che modo è «chiude»?'
      look: [chiude]
      options: [Congiuntivo, Imperativo, Indicativo, Condizionale]
      answer: Indicativo
      hint: purpose
      wrongHints: { Congiuntivo: subjunctive, Condizionale: conditional, Imperativo: imperative }
      clue: 'Dico «so che»: è certo o ho un dubbio?'
      clueMarks: [So che]
      explanation: '«Chiude» dice un fatto certo, che io so: è un indicativo, anche se viene dopo «che».'
      signs: { chiude: verbo }
    - id: 206
      type: sort
      instruction: sort-verbs
      prompt: Congiuntivo o condizionale?
      groups: [Congiuntivo, Condizionale]
      options: [loro leggano, tu cantassi, io dorma, io dormirei]
      answer: [io dorma, tu cantassi, loro leggano]
      hint: ending
      clue: '«Dorma» e «dormirei»: quale finisce come «farei»?'
      clueMarks: [dorma, dormirei]
      explanation: '«Dormirei» finisce in «-rei»: è un condizionale. Gli altri vanno dopo «che» o «se».'
      signs: { dorma: verbo, dormirei: verbo }
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: "Imperativo:\nMarta, ___ pazienza!"
      options: [hai, avresti, abbi]
      answer: abbi
      hint: try-advice
      wrongHints: { hai: indicative, avresti: conditional }
      clue: È come «Marta, sii paziente!», ma con «avere».
      clueMarks: [Marta]
      explanation: "«Abbi» dà un consiglio a Marta: è l'imperativo di «avere»."
      signs: { abbi: verbo }
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: 'Con una scala salirei lassù.

        Che modo è «salirei»?'
      look: [salirei]
      options: [Indicativo, Imperativo, Congiuntivo, Condizionale]
      answer: Condizionale
      hint: purpose
      wrongHints: { Congiuntivo: subjunctive, Indicativo: indicative, Imperativo: imperative }
      clue: '«Salirei, se potessi»: si può dire? Guarda come finisce.'
      clueMarks: [sali<rei>]
      explanation: '«Salirei» dice che cosa farei a una condizione, avere una scala: è un condizionale.'
      signs: { salirei: verbo }
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Voglio che tu ___ la verità.
      options: [diresti, dica, dirai]
      answer: dica
      hint: try-bisogna
      wrongHints: { diresti: conditional, dirai: indicative }
      clue: È come «voglio che tu scriva», ma con «dire».
      clueMarks: [Voglio che]
      explanation: 'Dopo «voglio che» serve il congiuntivo: «che tu dica».'
      signs: { dica: verbo }
    - id: 210
      type: choice
      instruction: choose-answer
      picture: snowflake
      prompt: 'Magari nevicasse!

        Che modo è «nevicasse»?'
      say: Magari nevicasse! Che modo è «nevicasse»?
      look: [nevicasse]
      options: [Condizionale, Indicativo, Imperativo, Congiuntivo]
      answer: Congiuntivo
      hint: purpose
      wrongHints: { Indicativo: indicative, Condizionale: conditional, Imperativo: imperative }
      clue: 'Dico «magari»: nevica davvero o lo spero?'
      clueMarks: [Magari]
      explanation: '«Nevicasse» viene dopo «magari» ed esprime una speranza: è un congiuntivo.'
      signs: { nevicasse: verbo }
    - id: 211
      type: sort
      instruction: sort-sentences
      prompt: Il verbo è all'imperativo o all'indicativo?
      groups: [Imperativo, Indicativo]
      options: [Sii prudente!, Il bus parte ora!, Noi andremo al mare!, Tu sei prudente.]
      answer: [Sii prudente!]
      hint: order-or-not
      clue: «Tu sei prudente» dice come sei. E «Sii prudente»?
      clueMarks: [Sii, sei]
      explanation: Solo «sii» dà un consiglio a chi ascolta. «Sei», «parte» e «andremo» dicono fatti certi.
      signs: { Sii: verbo }
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un imperativo?
      options: ['Nora, hai proprio un bel cane!', 'Nora, porta fuori il cane!', 'Nora, vorrei tanto un cane!']
      answer: Nora, porta fuori il cane!
      hint: order-or-not
      wrongHints: { 'Nora, hai proprio un bel cane!': indicative, 'Nora, vorrei tanto un cane!': conditional }
      clue: Con «hai» racconto un fatto. Con quale verbo dico che cosa fare?
      clueMarks: [hai, porta, vorrei]
      explanation: '«Porta» dà un ordine a Nora: è un imperativo.'
      signs: { porta: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Se io ___ un cane, lo chiamerei Pepe.
      options: [avesse, avessi, avrei]
      answer: avessi
      hint: mood-and-person
      wrongHints: { avrei: conditional, avesse: person }
      clue: È come «se io cantassi», ma con «avere».
      clueMarks: [Se io]
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se io avessi».'
      signs: { avessi: verbo, chiamerei: verbo }
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: Se fosse estate, noi ___ al mare.
      options: [andremmo, andassimo, andreste]
      answer: andremmo
      hint: mood-and-person
      wrongHints: { andassimo: consequence, andreste: person }
      clue: Se fosse estate, noi nuoteremmo. E con «andare»?
      clueMarks: [Se fosse estate, noi]
      explanation: '«Se fosse estate» è la condizione. La conseguenza vuole il condizionale «andremmo».'
      signs: { fosse: verbo, andremmo: verbo }
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: 'Se potessi, ti aiuterei.

        Che modo è «potessi»?'
      look: [potessi]
      options: [Condizionale, Indicativo, Congiuntivo]
      answer: Congiuntivo
      hint: quoted-ending
      wrongHints: { Condizionale: conditional, Indicativo: indicative }
      clue: «Potessi» finisce come «amerei», «amavo» o «amassi»?
      clueMarks: [pot<essi>]
      explanation: '«Potessi» viene dopo «se» e dice la condizione: è un congiuntivo.'
      signs: { potessi: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Se tu ___ qui, giocheremmo insieme.
      options: [fossi, fosse, saresti]
      answer: fossi
      hint: mood-and-person
      wrongHints: { saresti: conditional, fosse: person }
      clue: È come «se tu cantassi», ma con «essere».
      clueMarks: [Se tu]
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se tu fossi».'
      signs: { fossi: verbo, giocheremmo: verbo }
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: Se avesse tempo, Ivo ___ di più.
      options: [leggesse, leggerebbe, leggerei]
      answer: leggerebbe
      hint: mood-and-person
      wrongHints: { leggesse: consequence, leggerei: person }
      clue: Se avesse tempo, Ivo scriverebbe. E con «leggere»?
      clueMarks: [Se avesse tempo, Ivo]
      explanation: '«Se avesse tempo» è la condizione. La conseguenza vuole il condizionale «leggerebbe».'
      signs: { avesse: verbo, leggerebbe: verbo }
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: 'Come continua la frase?

        Se trovassi un tesoro…'
      options: [lo divisi con te., lo dividessi con te., lo dividerei con te.]
      answer: lo dividerei con te.
      hint: missing-part
      wrongHints: { lo dividessi con te.: consequence, lo divisi con te.: indicative }
      clue: La condizione c'è già. Con il tesoro che cosa farei?
      clueMarks: [Se trovassi]
      explanation: '«Se trovassi» è la condizione. La conseguenza vuole il condizionale «dividerei».'
      signs: { trovassi: verbo, dividerei: verbo }
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: Usciremmo, se ___ di piovere.
      options: [smetterebbe, smettesse]
      answer: smettesse
      hint: missing-part
      wrongHints: { smetterebbe: conditional }
      clue: «Usciremmo, se tornasse il sole». E con «smettere»?
      clueMarks: [se]
      explanation: 'Anche in fondo alla frase, la condizione con «se» vuole il congiuntivo: «smettesse».'
      signs: { Usciremmo: verbo, smettesse: verbo }
    - id: 308
      type: gapDrag
      instruction: gap-words
      prompt: Se io ___ le ali, ___ lontano.
      options: [avessi, volassi, volerei, avrei]
      answer: [avessi, volerei]
      hint: consequence
      clue: 'La condizione è avere le ali. Con le ali, che cosa farei?'
      clueMarks: [Se io, lontano]
      explanation: La condizione vuole il congiuntivo «avessi», la conseguenza il condizionale «volerei».
      signs: { avessi: verbo, volerei: verbo }
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: "Se ci fosse vento, l'aquilone salirebbe.

        Che modo è «salirebbe»?"
      look: [salirebbe]
      options: [Congiuntivo, Condizionale, Indicativo]
      answer: Condizionale
      hint: quoted-ending
      wrongHints: { Congiuntivo: consequence, Indicativo: indicative }
      clue: «Salirebbe» finisce come «amasse», «amerebbe» o «amava»?
      clueMarks: [sali<rebbe>]
      explanation: '«Salirebbe» dice che cosa accadrebbe con il vento: è un condizionale.'
      signs: { salirebbe: verbo }
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: Se i gatti ___, che cosa direbbero?
      options: [parlasse, parlerebbero, parlassero]
      answer: parlassero
      hint: mood-and-person
      wrongHints: { parlerebbero: conditional, parlasse: person }
      clue: È come «se loro cantassero», ma con «parlare».
      clueMarks: [Se i gatti]
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se i gatti parlassero».'
      signs: { parlassero: verbo, direbbero: verbo }
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: 'Come continua la frase?

        Verrei a piedi, se tu…'
      options: [abitassi vicino., abitasse vicino., abiteresti vicino.]
      answer: abitassi vicino.
      hint: mood-and-person
      wrongHints: { abiteresti vicino.: conditional, abitasse vicino.: person }
      clue: È come «se tu ballassi», ma con «abitare».
      clueMarks: [se tu]
      explanation: 'Dopo «se» la condizione vuole il congiuntivo: «se tu abitassi».'
      signs: { Verrei: verbo, abitassi: verbo }
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Voi che cosa ___, se foste invisibili?
      options: [fareste, facciate, farebbero]
      answer: fareste
      hint: mood-and-person
      wrongHints: { facciate: consequence, farebbero: person }
      clue: «Voi che cosa direste?» Ora prova con «fare».
      clueMarks: [Voi, se foste]
      explanation: '«Se foste invisibili» è la condizione. La conseguenza vuole il condizionale «fareste».'
      signs: { fareste: verbo, foste: verbo }
