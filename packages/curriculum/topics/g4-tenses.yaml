title: I tempi del verbo
order: 5
picture: hourglass-done
restsOn: [g3-indicative, g2-avere]
rule: "Un tempo semplice ha una parola sola: presente, imperfetto, passato remoto, futuro semplice. Un tempo composto ne ha due: l'ausiliare «essere» o «avere» e il participio passato."
instructions:
  sort-verbs: Metti ogni verbo nel suo gruppo.
hints:
  count-words: Conta le parole del verbo. C'è «essere» o «avere» insieme a un participio?
  imperfect: L'imperfetto è un tempo semplice, come «amavo» e «temevo». Qui serve un altro tempo.
  remote: Il passato remoto è un tempo semplice, come «amai» e «amò». Qui serve un altro tempo.
  future: Il futuro semplice ha una parola sola, come «amerò». Qui serve un altro tempo.
  perfect: Il passato prossimo è come «ho amato». Qui l'ausiliare è in un altro tempo.
  pluperfect: Il trapassato prossimo è come «avevo amato». Qui l'ausiliare è in un altro tempo.
  future-perfect: Il futuro anteriore è come «avrò amato». Qui l'ausiliare è in un altro tempo.
  split-verb: Hai scelto due parole, ma solo una è un verbo. Cerca una forma come «ho amato».
  auxiliary: Ogni tempo composto vuole l'ausiliare in un tempo diverso. Quale serve qui?
  is-compound: 'Qui ci sono ausiliare e participio: il tempo è composto. Tu cerchi un tempo semplice.'
  future-person: Al futuro si dice «io amerò», ma «lui amerà». Guarda chi fa l'azione.
  made-perfect: L'ausiliare al presente forma il passato prossimo. Qui serve un altro tempo.
  made-pluperfect: L'ausiliare all'imperfetto forma il trapassato prossimo. Qui serve un altro tempo.
  made-future-perfect: L'ausiliare al futuro forma il futuro anteriore. Qui serve un altro tempo.
  same-ending: Guarda come finisce il verbo. In quale tempo «amare» finisce allo stesso modo?
  letter-v: 'Guarda le desinenze. Uno dei due tempi si riconosce dalla V: ricordi quale?'
  now-or-then: Prova il verbo con «adesso» e con «tanto tempo fa». Quale va bene?
  read-auxiliary: Trova l'ausiliare e guarda in che tempo è. Quale tempo composto forma?
  known-verb: Coniuga un verbo facile nel tempo richiesto. Quale risposta gli somiglia?
  like-imperfect: L'imperfetto è come «amavo» e «temeva». Qui serve un altro tempo.
  like-remote: Il passato remoto è come «amò» e «amammo». Qui serve un altro tempo.
  like-future: Il futuro è come «amerà» e «ameremo». Qui serve un altro tempo.
  no-auxiliary: Hai scelto un tempo composto, che vuole l'ausiliare. Qui c'è un ausiliare?
  same-person: Coniuga «amare» con «lui». In quale tempo finisce come il verbo della frase?
lessons:
  1:
    schema:
      - picture: keycap-1
        term: Tempo semplice
        test: Il verbo è una parola sola.
        example: Lia <suona:verbo>. Lia <ha:verbo> un flauto.
      - picture: keycap-2
        term: Tempo composto
        test: 'Il verbo ha due parole: ausiliare e participio.'
        example: Lia <ha suonato:verbo>.
      - picture: handshake
        term: Ausiliare
        test: È «essere» o «avere» che aiuta un altro verbo.
        example: <ho> lavato, <era> salito
      - picture: puzzle-piece
        term: Participio
        test: Segue l'ausiliare. Spesso finisce in «-ato», «-uto», «-ito».
        example: ho lav<ato>, ho cred<uto>
    steps:
      - lapis: Conto le parole del verbo. La prima è «ha».
        show: "Ugo <ha> lavato\nla mela."
        picture: red-apple
      - lapis: 'Anche «lavato» è verbo: è il participio di «lavare».'
        show: "Ugo <ha> <lavato>\nla mela."
        picture: red-apple
        silent: yes
      - lapis: 'Ausiliare e participio fanno due parole: il tempo è composto.'
        show: 'Ugo <ha lavato:verbo>

          la mela.

          Tempo composto'
        picture: red-apple
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Mela» non è un verbo, resta solo «ha»: tocca «Semplice».'
      type: choice
      prompt: "Ugo ha una mela.

        Com'è il tempo del verbo?"
      options: [Semplice, Composto]
      answer: Semplice
      explanation: 'Qui «ha» è da solo, senza participio: è un tempo semplice.'
      signs: { ha: verbo }
  2:
    schema:
      - picture: alarm-clock
        term: Presente, passato prossimo
        test: 'Adesso: presente. Ausiliare al presente: passato prossimo.'
        example: <amo:verbo>; <ho> amato, <sono> andato
      - picture: hourglass-not-done
        term: Imperfetto, trapassato prossimo
        test: "Come «amavo». Ausiliare all'imperfetto: trapassato prossimo."
        example: am<avo>; <avevo> amato, <ero> andato
      - picture: castle
        term: Passato e trapassato remoto
        test: 'Come «amai». Ausiliare al passato remoto: trapassato remoto.'
        example: am<ai>, am<ò>; <ebbi> amato, <fui> andato
      - picture: rocket
        term: Futuro semplice e anteriore
        test: 'Come «amerò». Ausiliare al futuro: futuro anteriore.'
        example: ame<rò>; <avrò> amato, <sarò> andato
    steps:
      - lapis: Che tempo è? Ha due parole, quindi guardo solo l'ausiliare.
        show: <avevo> saltato
      - lapis: «Avevo», da solo, è un imperfetto.
        show: "<avevo>\nimperfetto"
        silent: yes
      - lapis: "Ausiliare all'imperfetto più participio: è un trapassato prossimo."
        show: '<avevo saltato:verbo>

          trapassato prossimo'
        silent: yes
    practice:
      lapis: "Ora prova tu. L'ausiliare «avrò» è al futuro: tocca «Futuro anteriore»."
      type: choice
      prompt: Che tempo è «avrò saltato»?
      look: [avrò saltato]
      options: [Passato prossimo, Futuro anteriore, Futuro semplice]
      answer: Futuro anteriore
      explanation: "«Avrò saltato» ha l'ausiliare al futuro: è un futuro anteriore."
      signs: { avrò saltato: verbo }
  3:
    schema:
      - picture: keycap-1
        term: Tempi semplici
        test: 'Una parola: imperfetto, passato remoto, futuro semplice.'
        example: dorm<iva>; dorm<ì>, dorm<irono>; dorm<irà>
      - picture: alarm-clock
        term: Passato prossimo
        test: Metti l'ausiliare al presente, poi il participio.
        example: <ha> dormito, <siamo> usciti
      - picture: hourglass-not-done
        term: Trapassato prossimo e remoto
        test: "Prossimo: ausiliare all'imperfetto. Remoto: passato remoto."
        example: <aveva> dormito, <era> uscito; <ebbe> dormito
      - picture: rocket
        term: Futuro anteriore
        test: Metti l'ausiliare al futuro, poi il participio.
        example: <avrà> dormito, <saremo> usciti
    steps:
      - lapis: Devo formare il futuro anteriore. Il participio c'è, manca l'ausiliare.
        show: 'Al futuro anteriore:

          Tu ___ <dormito>.'
      - lapis: "Questo tempo vuole l'ausiliare al futuro: «hai» diventa «avrai»."
        show: "tu hai\ntu <avrai>"
        silent: yes
      - lapis: Lo metto davanti al participio. Ecco il futuro anteriore!
        show: 'Al futuro anteriore:

          Tu <avrai dormito:verbo>.'
        aloud: Tu avrai dormito.
    practice:
      lapis: "Ora prova tu. Qui serve l'ausiliare all'imperfetto: scegli «avevi»."
      type: gapDrag
      prompt: 'Al trapassato prossimo:

        Tu ___ dormito.'
      options: [hai, avevi, avrai]
      answer: avevi
      explanation: "Il trapassato prossimo vuole l'ausiliare all'imperfetto: «avevi dormito»."
      signs: { avevi dormito: verbo }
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
      clue: In «aveva dormito» l'ausiliare è «aveva». In «dormiva» ce n'è uno?
      clueMarks: [dormiva, aveva dormito]
      explanation: «Gioco» e «dormiva» sono fatti di una parola sola. Gli altri hanno ausiliare e participio.
      signs: { aveva dormito: verbo, ho giocato: verbo }
    - id: 102
      type: choice
      instruction: choose-answer
      prompt: "Nina ha dipinto un arcobaleno.

        Com'è il tempo del verbo?"
      options: [Semplice, Composto]
      answer: Composto
      hint: count-words
      clue: 'Dopo «ha» viene «dipinto»: è anche questo un verbo?'
      clueMarks: [ha, dipinto]
      explanation: "«Ha dipinto» ha l'ausiliare «ha» e il participio «dipinto»: è un tempo composto."
      signs: { ha dipinto: verbo }
    - id: 103
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è in un tempo composto?
      options: [tornerà, tornava, è tornato]
      answer: è tornato
      hint: count-words
      wrongHints: { tornava: imperfect, tornerà: future }
      clue: Sono tutte forme di «tornare». Quale ha due parole?
      explanation: "«È tornato» ha l'ausiliare «è» e il participio «tornato»: è un tempo composto."
      signs: { è tornato: verbo }
    - id: 104
      type: sort
      instruction: sort-verbs
      prompt: Il tempo è semplice o composto?
      groups: [Semplice, Composto]
      options: [salteremo, hai letto, avrò finito, siamo partiti]
      answer: [salteremo]
      hint: count-words
      clue: In «hai letto», «hai» aiuta un altro verbo. E nelle altre carte?
      clueMarks: [hai, salteremo]
      explanation: «Salteremo» è una parola sola. Gli altri verbi hanno ausiliare e participio.
      signs: { salteremo: verbo }
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: '«Nuotavamo» è un tempo semplice.'
      look: [Nuotavamo]
      answer: Vero
      hint: count-words
      clue: «Nuotavamo» è fatto come «canto» o come «ho cantato»?
      clueMarks: [Nuotavamo]
      explanation: '«Nuotavamo» è una parola sola, senza ausiliare: è un tempo semplice.'
      signs: { Nuotavamo: verbo }
    - id: 106
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è in un tempo semplice?
      options: [ho ascoltato, ascolteranno, avevi ascoltato]
      answer: ascolteranno
      hint: count-words
      wrongHints: { ho ascoltato: is-compound, avevi ascoltato: is-compound }
      clue: «Ho» e «avevi» sono ausiliari. Quale verbo non ha l'ausiliare?
      clueMarks: [ho, avevi]
      explanation: '«Ascolteranno» è una parola sola, senza ausiliare: è un tempo semplice.'
      signs: { ascolteranno: verbo }
    - id: 107
      type: sort
      instruction: sort-sentences
      prompt: In ogni frase il tempo è semplice o composto?
      groups: [Semplice, Composto]
      options: [La neve cadeva., Il treno è arrivato., Il sole tramontò., Il gallo canta.]
      answer: [Il gallo canta., La neve cadeva., Il sole tramontò.]
      hint: count-words
      clue: In «è arrivato», «è» aiuta un altro verbo. E nelle altre frasi?
      clueMarks: [cadeva, è arrivato]
      explanation: «È arrivato» ha ausiliare e participio. Nelle altre frasi il verbo è una parola sola.
      signs: { è arrivato: verbo }
    - id: 108
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un tempo composto?
      options: [Gli zii uscivano spesso., Gli zii sono usciti., Gli zii uscirono presto.]
      answer: Gli zii sono usciti.
      hint: count-words
      wrongHints: { Gli zii uscirono presto.: remote, Gli zii uscivano spesso.: imperfect }
      clue: Togli «spesso» e «presto». Dove il verbo ha due parole?
      clueMarks: [spesso, presto]
      explanation: "«Sono usciti» ha l'ausiliare «sono» e il participio «usciti»: è un tempo composto."
      signs: { sono usciti: verbo }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: '«Avevano costruito» è un tempo semplice.'
      look: [Avevano costruito]
      answer: Falso
      hint: count-words
      clue: È fatto come «cantavano» o come «avevano cantato»?
      clueMarks: [Avevano, costruito]
      explanation: '«Avevano costruito» ha due parole, ausiliare e participio: è un tempo composto.'
      signs: { Avevano costruito: verbo }
    - id: 110
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un tempo semplice?
      options: [Omar ha comprato il pane., Omar aveva cenato., Omar ha un aquilone.]
      answer: Omar ha un aquilone.
      hint: count-words
      wrongHints: { Omar ha comprato il pane.: is-compound, Omar aveva cenato.: is-compound }
      clue: 'Comprato, cenato, aquilone: quale non è un verbo?'
      clueMarks: [comprato, cenato, aquilone]
      explanation: 'In «ha un aquilone» il verbo è solo «ha», senza participio: è un tempo semplice.'
      signs: { <ha> un aquilone: verbo }
    - id: 111
      type: sort
      instruction: sort-sentences
      prompt: Guarda il verbo. Il tempo è semplice o composto?
      groups: [Semplice, Composto]
      options: [Ho sete., Ho bevuto., Siamo entrati., Siamo in giardino.]
      answer: [Ho sete., Siamo in giardino.]
      hint: count-words
      clue: 'Dopo «ho»: «sete» è un participio? E «bevuto»?'
      clueMarks: [sete, bevuto]
      explanation: '«Ho» e «siamo» da soli sono tempi semplici. Con un participio formano un tempo composto.'
      signs: { Ho bevuto: verbo, Siamo entrati: verbo }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Dove ci sono un ausiliare e un participio?
      options: [avrà pulito, pulirà bene, puliva tutto]
      answer: avrà pulito
      hint: count-words
      wrongHints: { pulirà bene: split-verb, puliva tutto: split-verb }
      clue: 'Avrà, pulirà, puliva: quale viene da «essere» o da «avere»?'
      clueMarks: [avrà, pulirà, puliva]
      explanation: '«Avrà pulito» ha ausiliare e participio. «Bene» e «tutto» non fanno parte del verbo.'
      signs: { avrà pulito: verbo }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: 'I bambini giocavano in cortile.

        Che tempo è «giocavano»?'
      look: [giocavano]
      options: [Imperfetto, Passato prossimo, Passato remoto, Futuro semplice]
      answer: Imperfetto
      hint: same-ending
      wrongHints:
        { Passato remoto: like-remote, Futuro semplice: like-future, Passato prossimo: no-auxiliary }
      clue: «Giocavano» è come «amavano», «amarono» o «ameranno»?
      clueMarks: [gioc<avano>]
      explanation: '«Giocavano» è una parola sola e finisce in «-avano»: è un imperfetto.'
      signs: { giocavano: verbo }
    - id: 202
      type: sort
      instruction: sort-verbs
      prompt: Imperfetto o passato remoto?
      groups: [Imperfetto, Passato remoto]
      options: [parlava, dormivo, parlò, dormii]
      answer: [parlava, dormivo]
      hint: letter-v
      clue: «Parlava» è come «amava» o come «amò»? E «parlò»?
      clueMarks: [parl<ava>, parl<ò>]
      explanation: «Parlava» e «dormivo» hanno la V dell'imperfetto. «Parlò» e «dormii» sono passati remoti.
      signs: { parlava: verbo, parlò: verbo }
    - id: 203
      type: choice
      instruction: choose-answer
      picture: coin
      prompt: 'Ho trovato una moneta.

        Che tempo è «ho trovato»?'
      say: Ho trovato una moneta. Che tempo è «ho trovato»?
      look: [ho trovato]
      options: [Passato remoto, Trapassato prossimo, Passato prossimo]
      answer: Passato prossimo
      hint: read-auxiliary
      wrongHints: { Trapassato prossimo: pluperfect, Passato remoto: remote }
      clue: «Ho» è al presente. Con un participio, che tempo forma?
      clueMarks: [ho]
      explanation: "«Ho trovato» ha l'ausiliare al presente: è un passato prossimo."
      signs: { ho trovato: verbo }
    - id: 204
      type: choice
      instruction: choose-answer
      picture: crown
      prompt: 'Il re salutò la folla.

        Che tempo è «salutò»?'
      say: Il re salutò la folla. Che tempo è «salutò»?
      look: [salutò]
      options: [Passato prossimo, Passato remoto, Imperfetto, Futuro semplice]
      answer: Passato remoto
      hint: same-person
      wrongHints:
        { Futuro semplice: future-person, Imperfetto: like-imperfect, Passato prossimo: no-auxiliary }
      clue: «Salutò» è come «amò», «amava» o «amerà»?
      clueMarks: [salut<ò>]
      explanation: '«Salutò» è una parola sola e finisce come «amò»: è un passato remoto.'
      signs: { salutò: verbo }
    - id: 205
      type: sort
      instruction: sort-verbs
      prompt: Futuro semplice o futuro anteriore?
      groups: [Semplice, Anteriore]
      options: [avrai capito, sarò partito, partirò, avranno cenato]
      answer: [partirò]
      hint: count-words
      clue: "«Partirò» e «sarò partito»: quale ha l'ausiliare?"
      clueMarks: [partirò, sarò partito]
      explanation: «Partirò» è una parola sola. Gli altri verbi hanno l'ausiliare al futuro e il participio.
      signs: { partirò: verbo, sarò partito: verbo }
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Che tempo è «aveva preparato»?
      look: [aveva preparato]
      options: [Futuro anteriore, Passato prossimo, Imperfetto, Trapassato prossimo]
      answer: Trapassato prossimo
      hint: read-auxiliary
      wrongHints: { Passato prossimo: perfect, Imperfetto: imperfect, Futuro anteriore: future-perfect }
      clue: «Aveva» è all'imperfetto. Con un participio, che tempo forma?
      clueMarks: [aveva]
      explanation: "«Aveva preparato» ha l'ausiliare all'imperfetto: è un trapassato prossimo."
      signs: { aveva preparato: verbo }
    - id: 207
      type: choice
      instruction: choose-answer
      picture: deciduous-tree
      prompt: 'Pianteremo un melo.

        Che tempo è «pianteremo»?'
      say: Pianteremo un melo. Che tempo è «pianteremo»?
      look: [pianteremo]
      options: [Passato remoto, Futuro semplice, Futuro anteriore]
      answer: Futuro semplice
      hint: same-ending
      wrongHints: { Futuro anteriore: no-auxiliary, Passato remoto: like-remote }
      clue: Non c'è l'ausiliare. Il melo è già stato piantato o non ancora?
      clueMarks: [piante<remo>]
      explanation: '«Pianteremo» è una parola sola e dice che cosa accadrà: è un futuro semplice.'
      signs: { pianteremo: verbo }
    - id: 208
      type: sort
      instruction: sort-verbs
      prompt: Passato prossimo o trapassato prossimo?
      groups: [Passato, Trapassato]
      options: [sono caduti, ha riso, era salita, hai vinto]
      answer: [ha riso, sono caduti, hai vinto]
      hint: read-auxiliary
      clue: «Ha» è al presente, «era» all'imperfetto. Che tempi formano?
      clueMarks: [ha, era]
      explanation: Solo «era salita» ha l'ausiliare all'imperfetto. Negli altri verbi è al presente.
      signs: { era salita: verbo, ha riso: verbo }
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Che tempo è «saranno arrivati»?
      look: [saranno arrivati]
      options: [Futuro semplice, Trapassato prossimo, Futuro anteriore, Passato prossimo]
      answer: Futuro anteriore
      hint: read-auxiliary
      wrongHints: { Futuro semplice: future, Trapassato prossimo: pluperfect, Passato prossimo: perfect }
      clue: «Saranno» è al futuro. Con un participio, che tempo forma?
      clueMarks: [saranno]
      explanation: "«Saranno arrivati» ha l'ausiliare al futuro e il participio: è un futuro anteriore."
      signs: { saranno arrivati: verbo }
    - id: 210
      type: choice
      instruction: choose-answer
      picture: honeybee
      prompt: 'Le api volano sui fiori.

        Che tempo è «volano»?'
      say: Le api volano sui fiori. Che tempo è «volano»?
      look: [volano]
      options: [Passato remoto, Imperfetto, Presente]
      answer: Presente
      hint: now-or-then
      wrongHints: { Imperfetto: like-imperfect, Passato remoto: like-remote }
      clue: '«In questo momento le api volano»: si può dire?'
      clueMarks: [vol<ano>]
      explanation: '«Volano» dice che cosa fanno le api adesso: è un presente.'
      signs: { volano: verbo }
    - id: 211
      type: sort
      instruction: sort-verbs
      prompt: Presente o imperfetto? Guarda bene la desinenza.
      groups: [Presente, Imperfetto]
      options: [lavava, scriveva, lava, scrive]
      answer: [lava, scrive]
      hint: now-or-then
      clue: «Lava» è come «canta» o come «cantava»? E «lavava»?
      clueMarks: [lava, lavava]
      explanation: "«Lava» e «scrive» vanno con «adesso». L'imperfetto aggiunge «-va»: «lavava», «scriveva»."
      signs: { lavava: verbo, scriveva: verbo }
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Che tempo è «ebbe finito»?
      look: [ebbe finito]
      options: [Trapassato remoto, Passato remoto, Trapassato prossimo, Passato prossimo]
      answer: Trapassato remoto
      hint: read-auxiliary
      wrongHints: { Passato remoto: remote, Trapassato prossimo: pluperfect, Passato prossimo: perfect }
      clue: «Ebbe» è al passato remoto. Con un participio, che tempo forma?
      clueMarks: [ebbe]
      explanation: "«Ebbe finito» ha l'ausiliare al passato remoto: è un trapassato remoto."
      signs: { ebbe finito: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: "Imperfetto:\nNoi ___ a carte."
      options: [giocammo, giocavamo, giocheremo]
      answer: giocavamo
      hint: known-verb
      wrongHints: { giocammo: like-remote, giocheremo: like-future }
      clue: Con «amare» dico «noi amavamo». E con «giocare»?
      clueMarks: [Noi]
      explanation: "«Giocavamo» è l'imperfetto di «giocare»: ha la desinenza «-avamo»."
      signs: { giocavamo: verbo }
    - id: 302
      type: gapDrag
      instruction: gap-word
      prompt: 'Trapassato prossimo:

        Ada ___ chiuso la porta.'
      options: [avrà, ha, aveva]
      answer: aveva
      hint: auxiliary
      wrongHints: { ha: made-perfect, avrà: made-future-perfect }
      clue: Con «noi» dico «avevamo chiuso». E con «Ada»?
      clueMarks: [chiuso]
      explanation: "Il trapassato prossimo vuole l'ausiliare all'imperfetto: «aveva chiuso»."
      signs: { aveva chiuso: verbo }
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: Qual è il passato prossimo di «io cammino»?
      look: [io cammino]
      options: [io camminai, io camminavo, io ho camminato, io avevo camminato]
      answer: io ho camminato
      hint: auxiliary
      wrongHints: { io avevo camminato: made-pluperfect, io camminai: remote, io camminavo: imperfect }
      clue: Con «noi» dico «abbiamo camminato». E con «io»?
      clueMarks: [passato prossimo]
      explanation: "Il passato prossimo vuole l'ausiliare al presente e il participio: «ho camminato»."
      signs: { ho camminato: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: "Futuro semplice:\nTu ___ una lettera."
      options: [riceverai, avrai ricevuto, ricevevi]
      answer: riceverai
      hint: known-verb
      wrongHints: { ricevevi: like-imperfect, avrai ricevuto: made-future-perfect }
      clue: Con «temere» dico «tu temerai». E con «ricevere»?
      clueMarks: [Tu]
      explanation: '«Riceverai» è una parola sola e dice che cosa accadrà: è un futuro semplice.'
      signs: { riceverai: verbo }
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: 'Passato remoto:

        La nave ___ dal porto.'
      options: [partirà, partiva, partì, è partita]
      answer: partì
      hint: known-verb
      wrongHints: { partirà: like-future, partiva: like-imperfect, è partita: made-perfect }
      clue: Con «dormire» dico «lei dormì». E con «partire»?
      clueMarks: [La nave]
      explanation: "«Partì» è il passato remoto di «partire»: una parola sola, con l'accento sulla I."
      signs: { partì: verbo }
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: Qual è il futuro anteriore di «voi lavorate»?
      look: [voi lavorate]
      options: [voi avete lavorato, voi avevate lavorato, voi lavorerete, voi avrete lavorato]
      answer: voi avrete lavorato
      hint: auxiliary
      wrongHints:
        { voi lavorerete: future, voi avevate lavorato: made-pluperfect, voi avete lavorato: made-perfect }
      clue: Con «io» dico «avrò lavorato». E con «voi»?
      clueMarks: [futuro anteriore]
      explanation: "Il futuro anteriore vuole l'ausiliare al futuro e il participio: «avrete lavorato»."
      signs: { avrete lavorato: verbo }
    - id: 307
      type: gapDrag
      instruction: gap-word
      prompt: 'Passato prossimo:

        Le rose ___ sbocciate.'
      options: [saranno, sono, erano]
      answer: sono
      hint: auxiliary
      wrongHints: { erano: made-pluperfect, saranno: made-future-perfect }
      clue: Di una rosa dico «è sbocciata». E se le rose sono tante?
      clueMarks: [sbocciate]
      explanation: "Il passato prossimo vuole l'ausiliare al presente: «sono sbocciate»."
      signs: { sono sbocciate: verbo }
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: 'Futuro anteriore:

        Alle otto io ___ cenato.'
      options: [avevo, avrò, ho]
      answer: avrò
      hint: auxiliary
      wrongHints: { avevo: made-pluperfect, ho: made-perfect }
      clue: Con «noi» dico «avremo cenato». E con «io»?
      clueMarks: [cenato]
      explanation: "Il futuro anteriore vuole l'ausiliare al futuro: «avrò cenato»."
      signs: { avrò cenato: verbo }
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: Qual è il trapassato prossimo di «noi entriamo»?
      look: [noi entriamo]
      options: [noi siamo entrati, noi entravamo, noi saremo entrati, noi eravamo entrati]
      answer: noi eravamo entrati
      hint: auxiliary
      wrongHints:
        { noi siamo entrati: made-perfect, noi saremo entrati: made-future-perfect, noi entravamo: imperfect }
      clue: Con «io» dico «ero entrato». E con «noi»?
      clueMarks: [trapassato prossimo]
      explanation: "Il trapassato prossimo vuole l'ausiliare all'imperfetto: «eravamo entrati»."
      signs: { eravamo entrati: verbo }
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: 'Trapassato remoto:

        Appena ___ parlato, uscì.'
      options: [aveva, ha, ebbe]
      answer: ebbe
      hint: auxiliary
      wrongHints: { aveva: made-pluperfect, ha: made-perfect }
      clue: Con «io» dico «ebbi parlato». E con «lui»?
      clueMarks: [parlato]
      explanation: "Il trapassato remoto vuole l'ausiliare al passato remoto: «ebbe parlato»."
      signs: { ebbe parlato: verbo }
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: Qual è il passato remoto di «loro cantano»?
      look: [loro cantano]
      options: [loro cantarono, loro canteranno, loro hanno cantato, loro cantavano]
      answer: loro cantarono
      hint: known-verb
      wrongHints:
        { loro canteranno: like-future, loro cantavano: like-imperfect, loro hanno cantato: made-perfect }
      clue: Con «amare» dico «loro amarono». E con «cantare»?
      clueMarks: [passato remoto]
      explanation: '«Cantarono» è il passato remoto di «cantare»: ha la desinenza «-arono».'
      signs: { cantarono: verbo }
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: "Imperfetto:\nIl vento ___ forte."
      options: [soffiò, soffiava, aveva soffiato]
      answer: soffiava
      hint: known-verb
      wrongHints: { soffiò: like-remote, aveva soffiato: made-pluperfect }
      clue: Con «amare» dico «lui amava». E con «soffiare»?
      clueMarks: [Il vento]
      explanation: "«Soffiava» è l'imperfetto di «soffiare»: una parola sola, con la desinenza «-ava»."
      signs: { soffiava: verbo }
