title: I verbi irregolari
order: 7
picture: kangaroo
restsOn: [g3-conjugation, g4-tenses]
rule: I verbi irregolari non seguono sempre il modello della loro coniugazione. In alcune forme cambiano la radice o la desinenza. Si imparano usandoli spesso.
instructions:
  build-participle: Forma il participio passato con le sillabe.
hints:
  subject: Ripeti il verbo con «io», «tu», «lei», «noi», «voi», «loro». Guarda come cambia.
  other-subject: Questa forma va con un altro soggetto. Controlla la persona e il numero.
  other-verb: Questo è un altro verbo, che gli somiglia soltanto. Controlla il significato.
  participle: 'Qui serve un participio. Leggi la frase con ogni forma: quale si può dire?'
  stands-alone: Questa forma si usa da sola. Cerca quella che va dopo «avere» o «essere».
  not-regular: Questo verbo è irregolare. Non basta aggiungere la desinenza, cambia anche la radice.
  which-tense: Il futuro dice che cosa accadrà. Il passato remoto dice un fatto finito da tempo.
  other-tense: Questa forma è di un altro tempo. Rileggi quale tempo devi cercare.
  same-meaning: Pensa a che cosa succede nella frase. Quale infinito dice la stessa cosa?
  whole-verb: 'Completa la frase a voce. Poi dividi in sillabe il participio che hai detto.'
  find-infinitive: Ripeti la frase con «devo» e un infinito. Quale infinito parla della stessa cosa?
  other-ending: Non tutti i participi finiscono in «-to». Pensa a come cambia «prendere».
  find-subject: 'Trova il soggetto della frase. Poi prova ogni forma con quel soggetto.'
  after-io: 'Prova ogni forma dopo «io». Poi controlla che venga proprio da «potere».'
  after-ho: 'Prova ogni forma dopo «ho». Poi controlla che venga proprio da quel verbo.'
  irregular-participle: 'Serve un participio. Questo è irregolare: non finisce in «-ito» né in «-uto».'
  each-verb: "Di' ogni verbo al passato, con «ho» davanti. Quale diventa «scelto»?"
  future-subject: 'Prova ogni forma con «domani». Poi controlla che vada bene con il soggetto.'
  future-verb: 'Prova ogni forma con «domani». Poi controlla che il verbo sia lo stesso.'
  future-root: 'Prova ogni forma con «domani». Ricorda: al futuro questo verbo cambia la radice.'
  past-subject: 'Il fatto è successo una volta, tanto tempo fa. Controlla anche il soggetto.'
  past-root: "Trova l'infinito di «sanno». Al passato remoto la sua radice cambia."
lessons:
  1:
    schema:
      - picture: shuffle-tracks-button
        term: Verbo irregolare
        test: La radice, cioè l'inizio, cambia con la persona.
        example: 'andare: <vad>o; uscire: <esc>o; potere: <poss>o'
      - picture: bust-in-silhouette
        term: Io, tu, lui o lei
        test: Finisce in O con «io», in I con «tu», in A o E con «lei».
        example: 'tenere: io teng<o>; venire: tu vien<i>; volere: lei vuol<e>'
      - picture: busts-in-silhouette
        term: Noi, voi, loro
        test: 'Guarda la fine: «-iamo», «-te», «-no».'
        example: 'fare: noi facc<iamo>; dire: voi di<te>; bere: loro bevo<no>'
      - picture: magnifying-glass-tilted-left
        term: L'infinito
        test: 'Ripeti la frase con «devo»: trovi il nome del verbo.'
        example: <So:verbo> la strada. Devo <sapere:verbo> la strada.
    steps:
      - lapis: 'Il verbo è «rimanere». Guardo il soggetto: è «io».'
        show: <Io> ___ a casa.
        picture: house
      - lapis: 'Con «io» finisce in O. È irregolare: nella radice entra una G.'
        show: Io riman<go> a casa.
        picture: house
      - lapis: Con «tu» finisce in I, e la G non c'è più.
        show: <Tu> riman<i> a casa.
        picture: house
    practice:
      lapis: 'Ora prova tu. Con «loro» il verbo finisce in «-no»: scegli «rimangono».'
      type: gapDrag
      prompt: Loro ___ in classe.
      options: [rimane, rimangono, rimanete]
      answer: rimangono
      explanation: 'Con «loro» il verbo «rimanere» prende una G: «rimangono».'
      signs: { rimangono: verbo }
  2:
    schema:
      - picture: puzzle-piece
        term: Participio passato
        test: Sta bene dopo «ho» o «sono». Non è il verbo che usi da solo.
        example: Io chiudo. Io ho <chiuso:verbo>.
      - picture: keycap-1
        term: Irregolari in «-to»
        test: Spesso finiscono in «-tto», «-rto», «-sto», «-lto».
        example: 'friggere: fri<tto>; coprire: cope<rto>; togliere: to<lto>'
      - picture: keycap-2
        term: Irregolari in «-so»
        test: Spesso finiscono in «-so» o «-sso».
        example: 'spendere: spe<so>; promettere: prome<sso>'
      - picture: handshake
        term: Verbi che si somigliano
        test: Spesso cambiano allo stesso modo.
        example: 'correggere: corr<etto>; proteggere: prot<etto>'
    steps:
      - lapis: Dopo «ho» serve il participio. Il verbo è «coprire».
        show: <Ho> ___ la pentola.
        picture: pot-of-food
      - lapis: 'Non fa come «dormito»: è irregolare e diventa «coperto».'
        show: "Ho <coperto:verbo>\nla pentola."
        picture: pot-of-food
      - lapis: «Scoprire» somiglia a «coprire» e cambia allo stesso modo.
        show: 'coprire: cop<erto>

          scoprire: scop<erto>'
    practice:
      lapis: 'Ora prova tu. «Offrire» fa come «coprire»: scegli «offerto».'
      type: gapDrag
      prompt: Lia ha ___ un gelato.
      options: [offre, offerto, offrì]
      answer: offerto
      explanation: Dopo «ha» serve il participio. Quello di «offrire» è «offerto».
      signs: { ha offerto: verbo }
  3:
    schema:
      - picture: rocket
        term: Futuro più corto
        test: Togli una vocale a dovere, andare, potere e vedere.
        example: 'dovere: io <dovrò:verbo>, lui <dovrà:verbo>, noi <dovremo:verbo>'
      - picture: rocket
        term: Futuro con due R
        test: Usa due R con volere, venire, tenere, rimanere e bere.
        example: io vo<rr>ò, ve<rr>ò, te<rr>ò, rima<rr>ò, be<rr>ò
      - picture: castle
        term: Passato remoto
        test: Fatto finito da tempo. La radice cambia, spesso con doppie.
        example: 'fare: <fec>e; dire: <diss>e; sapere: <sepp>e; volere: <voll>e'
      - picture: busts-in-silhouette
        term: Le persone del passato remoto
        test: Con «io» finisce in I, con «lui» in E, con «loro» in «-ero».
        example: 'venire: io venn<i>, lui venn<e>, loro venn<ero>'
    steps:
      - lapis: Cerco il passato remoto di «scrivere». Il soggetto è «il re».
        show: 'Passato remoto:

          <Il re> ___ una lettera.'
      - lapis: 'La radice cambia: al posto della V ci sono due S.'
        show: "io scri<v>o\nio scri<ss>i"
      - lapis: Il re è «lui», quindi il verbo finisce in E.
        show: 'Passato remoto:

          Il re <scrisse:verbo> una lettera.'
        aloud: Il re scrisse una lettera.
    practice:
      lapis: 'Ora prova tu. Al futuro «dovere» perde una vocale: scegli «dovrò».'
      type: gapDrag
      prompt: "Futuro semplice:\nIo ___ partire."
      options: [dovevo, dovrò, dovrà]
      answer: dovrò
      explanation: 'Al futuro «dovere» perde una vocale: «io dovrò».'
      signs: { dovrò: verbo }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      picture: school
      prompt: Io ___ a scuola a piedi.
      say: Io ___ a scuola a piedi.
      options: [va, vado, vanno]
      answer: vado
      hint: find-subject
      wrongHints: { va: other-subject, vanno: other-subject }
      clue: «Tu vai a scuola.» Ora dillo con «io».
      clueMarks: [Io]
      explanation: 'Con «io» il verbo «andare» cambia la radice: «io vado».'
      signs: { vado: verbo }
    - id: 102
      type: gapDrag
      instruction: gap-word
      prompt: Noi ___ un castello di sabbia.
      options: [fanno, fate, facciamo]
      answer: facciamo
      hint: find-subject
      wrongHints: { fate: other-subject, fanno: other-subject }
      clue: Dico «noi cantiamo». Quale finisce così?
      clueMarks: [Noi]
      explanation: 'Con «noi» il verbo finisce in «-iamo», e «fare» cambia la radice: «facciamo».'
      signs: { facciamo: verbo }
    - id: 103
      type: choice
      instruction: choose-word
      prompt: "Esco con l'ombrello.

        Qual è l'infinito di «esco»?"
      look: [esco]
      options: [usare, uscire, essere]
      answer: uscire
      hint: find-infinitive
      wrongHints: { essere: other-verb, usare: other-verb }
      clue: 'Esco, cioè vado fuori. «Io devo…»: come continui?'
      clueMarks: [esco]
      explanation: '«Esco» viene da «uscire». La radice cambia: io esco, noi usciamo.'
      signs: { esco: verbo, uscire: verbo }
    - id: 104
      type: gapDrag
      instruction: gap-word
      picture: party-popper
      prompt: Tu ___ alla mia festa?
      say: Tu ___ alla mia festa?
      options: [vieni, viene, vengo]
      answer: vieni
      hint: find-subject
      wrongHints: { viene: other-subject, vengo: other-subject }
      clue: Dico «tu canti», «tu dormi». Quale finisce così?
      clueMarks: [Tu]
      explanation: 'Con «tu» il verbo finisce in «-i», e «venire» cambia la radice: «tu vieni».'
      signs: { vieni: verbo }
    - id: 105
      type: gapDrag
      instruction: gap-word
      picture: horse
      prompt: I cavalli ___ al ruscello.
      say: I cavalli ___ al ruscello.
      options: [beve, bevono, bevete]
      answer: bevono
      hint: find-subject
      wrongHints: { beve: other-subject, bevete: other-subject }
      clue: I cavalli sono «loro», come in «loro dormono».
      clueMarks: [I cavalli]
      explanation: I cavalli sono «loro». Il verbo «bere» diventa «bevono».
      signs: { bevono: verbo }
    - id: 106
      type: choice
      instruction: choose-word
      prompt: "So la poesia a memoria.

        Qual è l'infinito di «so»?"
      look: [so]
      options: [salire, essere, sapere]
      answer: sapere
      hint: find-infinitive
      wrongHints: { essere: other-verb, salire: other-verb }
      clue: «So» è come «conosco». Quale infinito è come «conoscere»?
      clueMarks: [so]
      explanation: '«So» viene da «sapere». La radice cambia: io so, noi sappiamo.'
      signs: { so: verbo, sapere: verbo }
    - id: 107
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ sempre la verità.
      options: [dici, dite, dicono]
      answer: dite
      hint: find-subject
      wrongHints: { dicono: other-subject, dici: other-subject }
      clue: Dico «voi cantate», «voi dormite». Quale finisce così?
      clueMarks: [Voi]
      explanation: 'Con «voi» il verbo finisce in «-te», come «dormite»: «voi dite».'
      signs: { dite: verbo }
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Zoe ___ un panino con il formaggio.
      options: [vuole, vuoi, voglio]
      answer: vuole
      hint: find-subject
      wrongHints: { vuoi: other-subject, voglio: other-subject }
      clue: 'Zoe è «lei». Dico «lei dorme»: quale verbo finisce così?'
      clueMarks: [Zoe]
      explanation: Zoe è «lei». Il verbo «volere» diventa «vuole».
      signs: { vuole: verbo }
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Qual è il soggetto di «salgono»?
      look: [salgono]
      options: [io, noi, loro]
      answer: loro
      hint: subject
      wrongHints: { io: other-subject, noi: other-subject }
      clue: «Salgono» finisce come «dormono». Quale pronome metti davanti?
      clueMarks: [salg<ono>]
      explanation: «Salgono» finisce in «-ono», come «loro dormono». Con «io» si dice «salgo».
      signs: { salgono: verbo }
    - id: 110
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ la porta aperta per te.
      options: [tengo, tieni, tiene]
      answer: tengo
      hint: find-subject
      wrongHints: { tiene: other-subject, tieni: other-subject }
      clue: Dico «io rimango». Quale finisce allo stesso modo?
      clueMarks: [Io]
      explanation: 'Con «io» il verbo «tenere» prende una G: «io tengo».'
      signs: { tengo: verbo }
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Qual è il presente di «potere» con «io»?
      look: [potere, io]
      options: [porto, posso, può]
      answer: posso
      hint: after-io
      wrongHints: { porto: other-verb, può: other-subject }
      clue: «Tu puoi entrare.» Ora dillo con «io».
      clueMarks: [potere]
      explanation: 'Con «io» il verbo «potere» cambia la radice: «io posso».'
      signs: { posso: verbo }
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: I nonni ___ il mangime alle galline.
      options: [danno, date, diamo]
      answer: danno
      hint: find-subject
      wrongHints: { date: other-subject, diamo: other-subject }
      clue: I nonni sono «loro», come in «loro stanno».
      clueMarks: [I nonni]
      explanation: I nonni sono «loro». Il verbo «dare» diventa «danno», con due N.
      signs: { danno: verbo }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      picture: window
      prompt: Chi ha ___ la finestra?
      say: Chi ha ___ la finestra?
      options: [aprito, aperto, apre]
      answer: aperto
      misspelt: [aprito]
      hint: irregular-participle
      wrongHints: { aprito: not-regular, apre: stands-alone }
      clue: Da «coprire» viene «coperto». E da «aprire»?
      clueMarks: [ha]
      explanation: 'Dopo «ha» serve il participio. «Aprire» cambia come «coprire»: coperto, aperto.'
      signs: { ha aperto: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-word
      picture: volcano
      prompt: Ho ___ un libro sui vulcani.
      say: Ho ___ un libro sui vulcani.
      options: [leggo, lessi, letto]
      answer: letto
      hint: participle
      wrongHints: { leggo: stands-alone, lessi: stands-alone }
      clue: Da «correggere» viene «corretto». E da «leggere»?
      clueMarks: [Ho]
      explanation: Dopo «ho» serve il participio. Quello di «leggere» è «letto».
      signs: { Ho letto: verbo }
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Qual è il participio passato di «mettere»?
      look: [mettere]
      options: [mosso, messo, mise]
      answer: messo
      hint: after-ho
      wrongHints: { mise: stands-alone, mosso: other-verb }
      clue: 'Oggi metto il cappello. Anche ieri lo avevo…'
      clueMarks: [mettere]
      explanation: '«Mettere» cambia come «promettere»: ho promesso, ho messo.'
      signs: { messo: verbo }
    - id: 204
      type: syllable
      instruction: build-participle
      prompt: 'Dal verbo «rispondere»: io ho…'
      look: [rispondere]
      options: [spo, si, ri, sto]
      answer: [ri, spo, sto]
      hint: whole-verb
      wrongHints: { si: stands-alone }
      clue: Da «nascondere» viene «nascosto». E da «rispondere»?
      clueMarks: [rispondere]
      explanation: '«Rispondere» cambia come «nascondere»: ho nascosto, ho risposto.'
    - id: 205
      type: gapDrag
      instruction: gap-word
      picture: soccer-ball
      prompt: Il pallone ha ___ un vaso.
      say: Il pallone ha ___ un vaso.
      options: [ruppe, romputo, rotto]
      answer: rotto
      misspelt: [romputo]
      hint: irregular-participle
      wrongHints: { romputo: not-regular, ruppe: stands-alone }
      clue: "Se rompo un vaso, poi com'è? È un vaso…"
      clueMarks: [ha]
      explanation: 'Dopo «ha» serve il participio. «Rompere» è irregolare e cambia la radice: «rotto».'
      signs: { ha rotto: verbo }
    - id: 206
      type: choice
      instruction: choose-word
      prompt: Qual è il participio passato di «cuocere»?
      look: [cuocere]
      options: [cucito, cosse, cotto, cuoceva]
      answer: cotto
      hint: after-ho
      wrongHints: { cucito: other-verb, cosse: stands-alone, cuoceva: stands-alone }
      clue: 'Il riso è crudo. Lo faccio cuocere: ora è…'
      clueMarks: [cuocere]
      explanation: '«Cuocere» è irregolare: dopo «ho» diventa «cotto», come in «ho cotto la pasta».'
      signs: { cotto: verbo }
    - id: 207
      type: gapDrag
      instruction: gap-word
      prompt: Karim ha ___ una cartolina.
      options: [scritto, scrive, scrisse]
      answer: scritto
      hint: participle
      wrongHints: { scrisse: stands-alone, scrive: stands-alone }
      clue: 'Da «friggere» viene «fritto». E da «scrivere»?'
      clueMarks: [ha]
      explanation: Dopo «ha» serve il participio. Quello di «scrivere» è «scritto».
      signs: { ha scritto: verbo }
    - id: 208
      type: syllable
      instruction: build-participle
      prompt: 'Dal verbo «accendere»: tu hai…'
      look: [accendere]
      options: [ce, so, ac, to]
      answer: [ac, ce, so]
      hint: whole-verb
      wrongHints: { to: other-ending }
      clue: Da «spendere» viene «speso». E da «accendere»?
      clueMarks: [accendere]
      explanation: '«Accendere» cambia come «spendere»: hai speso, hai acceso.'
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: Abbiamo ___ il treno delle nove.
      options: [prese, prenduto, preso]
      answer: preso
      misspelt: [prenduto]
      hint: irregular-participle
      wrongHints: { prenduto: not-regular, prese: stands-alone }
      clue: Da «spendere» viene «speso». E da «prendere»?
      clueMarks: [Abbiamo]
      explanation: 'Dopo «abbiamo» serve il participio. «Prendere» cambia come «spendere»: speso, preso.'
      signs: { Abbiamo preso: verbo }
    - id: 210
      type: choice
      instruction: choose-word
      prompt: '«Scelto» è il participio di quale verbo?'
      look: [Scelto]
      options: [sciogliere, scegliere, scendere]
      answer: scegliere
      hint: each-verb
      wrongHints: { scendere: other-verb, sciogliere: other-verb }
      clue: Da «tolto» torno a «togliere». Fai lo stesso con «scelto».
      clueMarks: [sce<lto>]
      explanation: '«Scelto» viene da «scegliere». Da «scendere» viene «sceso», da «sciogliere» «sciolto».'
      signs: { Scelto: verbo, scegliere: verbo }
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Il puledro è ___ stanotte.
      options: [nato, nasce, nacque]
      answer: nato
      hint: participle
      wrongHints: { nasce: stands-alone, nacque: stands-alone }
      clue: Cerca la forma che finisce come «è arrivato».
      clueMarks: [è]
      explanation: Dopo «è» serve il participio. Quello di «nascere» è «nato».
      signs: { è nato: verbo }
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Qual è il participio passato di «chiedere»?
      look: [chiedere]
      options: [chiuso, chiese, chiesto]
      answer: chiesto
      hint: after-ho
      wrongHints: { chiuso: other-verb, chiese: stands-alone }
      clue: 'Da «rispondere» viene «risposto». E da «chiedere»?'
      clueMarks: [chiedere]
      explanation: Dopo «ho», «chiedere» diventa «chiesto». «Chiuso» invece viene da «chiudere».
      signs: { chiesto: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nIo ___ in montagna."
      options: [andrà, andai, andrò]
      answer: andrò
      hint: future-subject
      wrongHints: { andai: other-tense, andrà: other-subject }
      clue: Con «dovere» dico «io dovrò». E con «andare»?
      clueMarks: [Io]
      explanation: 'Al futuro «andare» perde una vocale: «io andrò».'
      signs: { andrò: verbo }
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: 'Passato remoto:

        Il mago ___ un inchino.'
      options: [feci, faceva, fece, farà]
      answer: fece
      hint: past-subject
      wrongHints: { farà: other-tense, feci: other-subject, faceva: other-tense }
      clue: "Il mago è «lui». Dico «lui scrisse»: guarda l'ultima lettera."
      clueMarks: [Il mago]
      explanation: 'Al passato remoto «fare» cambia la radice: «il mago fece».'
      signs: { fece: verbo }
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: Qual è il futuro semplice di «io vengo»?
      look: [io vengo]
      options: [io verrò, io venderò, io vedrò, io venni]
      answer: io verrò
      hint: future-verb
      wrongHints: { io vedrò: other-verb, io venni: other-tense, io venderò: other-verb }
      clue: Da «tenere» viene «io terrò». E da «venire»?
      clueMarks: [io vengo]
      explanation: 'Al futuro «venire» cambia la radice e ha due R: «io verrò».'
      signs: { verrò: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: 'Passato remoto:

        La fata ___ una parola.'
      options: [dissi, disse, dirà, diceva]
      answer: disse
      hint: past-subject
      wrongHints: { dissi: other-subject, dirà: other-tense, diceva: other-tense }
      clue: Con «scrivere» dico «lei scrisse». E con «dire»?
      clueMarks: [La fata]
      explanation: 'Al passato remoto «dire» cambia come «scrivere»: lei scrisse, lei disse.'
      signs: { disse: verbo }
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nNoi ___ le stelle."
      options: [vedrete, vedemmo, vedremo]
      answer: vedremo
      hint: future-subject
      wrongHints: { vedemmo: other-tense, vedrete: other-subject }
      clue: Con «dovere» dico «noi dovremo». E con «vedere»?
      clueMarks: [Noi]
      explanation: 'Al futuro «vedere» perde una vocale: «noi vedremo».'
      signs: { vedremo: verbo }
    - id: 306
      type: choice
      instruction: choose-word
      prompt: 'Il re volle un castello.

        Da che verbo viene «volle»?'
      look: [volle]
      options: [volere, voltare, volare]
      answer: volere
      hint: same-meaning
      wrongHints: { volare: other-verb, voltare: other-verb }
      clue: 'Il re desiderò un castello. Quale verbo è come «desiderare»?'
      clueMarks: [un castello]
      explanation: '«Volle» è il passato remoto di «volere». Quello di «volare» è «volò».'
      signs: { volle: verbo, volere: verbo }
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: 'Futuro semplice:

        Tu ___ a cena da noi.'
      options: [rimarrai, rimanerai, rimanesti]
      answer: rimarrai
      misspelt: [rimanerai]
      hint: future-root
      wrongHints: { rimanerai: not-regular, rimanesti: other-tense }
      clue: Con «tenere» dico «tu terrai». E con «rimanere»?
      clueMarks: [Tu]
      explanation: 'Al futuro «rimanere» cambia la radice e ha due R: «tu rimarrai».'
      signs: { rimarrai: verbo }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Qual è il passato remoto di «loro sanno»?
      look: [loro sanno]
      options: [loro sapranno, loro salirono, loro sapevano, loro seppero]
      answer: loro seppero
      hint: past-root
      wrongHints: { loro sapranno: other-tense, loro sapevano: other-tense, loro salirono: other-verb }
      clue: Il verbo è «sapere». Quale finisce come «loro ebbero»?
      clueMarks: [loro sanno]
      explanation: 'Al passato remoto «sapere» cambia la radice: «loro seppero».'
      signs: { seppero: verbo }
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: 'Passato remoto:

        Una pigna ___ dal ramo.'
      options: [cade, cadde, caddero, cadrà]
      answer: cadde
      hint: past-subject
      wrongHints: { cadrà: other-tense, cade: other-tense, caddero: other-subject }
      clue: Con «venire» dico «lei venne». E con «cadere»?
      clueMarks: [Una pigna]
      explanation: 'Al passato remoto «cadere» raddoppia la D: «una pigna cadde».'
      signs: { cadde: verbo }
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: Qual è il futuro semplice di «voi potete»?
      look: [voi potete]
      options: [voi potrete, voi porterete, voi potevate, voi poteste]
      answer: voi potrete
      hint: future-verb
      wrongHints: { voi porterete: other-verb, voi poteste: other-tense, voi potevate: other-tense }
      clue: Con «dovere» dico «voi dovrete». E con «potere»?
      clueMarks: [voi potete]
      explanation: 'Al futuro «potere» perde una vocale: «voi potrete».'
      signs: { potrete: verbo }
    - id: 311
      type: sort
      instruction: sort-words
      prompt: Futuro semplice o passato remoto?
      groups: [Futuro, Passato remoto]
      options: [berrà, bevve, terrà, tenne]
      answer: [berrà, terrà]
      hint: which-tense
      clue: '«Berrà» e «bevve»: quale sta bene con «domani»?'
      clueMarks: [berrà, bevve]
      explanation: '«Berrà» e «terrà» sono futuri di «bere» e «tenere». «Bevve» e «tenne» sono passati remoti.'
      signs: { berrà: verbo, bevve: verbo }
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: 'Passato remoto:

        Gli ospiti ___ a piedi.'
      options: [venne, verranno, vennero]
      answer: vennero
      hint: past-subject
      wrongHints: { verranno: other-tense, venne: other-subject }
      clue: Gli ospiti sono «loro», come in «loro scrissero».
      clueMarks: [Gli ospiti]
      explanation: 'Gli ospiti sono «loro»: al passato remoto «vennero». «Venne» va con «lui» o «lei».'
      signs: { vennero: verbo }
