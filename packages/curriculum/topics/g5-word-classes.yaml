title: Le parti del discorso
order: 12
picture: card-index-dividers
restsOn: [g4-adverbs, g4-adjectives-pronouns]
rule: 'Nome, articolo, aggettivo, pronome e verbo sono variabili: cambiano forma. Avverbio, preposizione, congiunzione ed esclamazione sono invariabili. La frase ti dice che lavoro fa una parola.'
instructions:
  tap-invariable: Tocca la parola invariabile.
  tap-variable: Tocca la parola variabile.
  tap-abstract: Tocca il nome astratto.
  tap-concrete: Tocca il nome concreto.
hints:
  change: 'Prova a cambiare ogni parola: da uno a tanti, o da maschile a femminile. Ci riesci?'
  changes: 'Questa parola può cambiare forma: prova a metterla al plurale o al singolare.'
  stays: 'Questa parola resta sempre uguale: non ha né il plurale né il femminile.'
  senses: 'Guarda un nome alla volta: indica qualcuno o qualcosa che puoi toccare, oppure no?'
  body: Questo nome indica qualcuno o qualcosa che puoi toccare.
  idea: "Questo nome indica un sentimento, una qualità o un'idea: non ha un corpo."
  noun: 'Cerca prima i nomi: davanti puoi mettere un articolo.'
  time: Prova a mettere la frase al passato. Questa parola cambia?
  leans: 'Guarda a chi si appoggia la parola: accompagna un nome o un verbo?'
  example: Pensa a una parola di ogni tipo. Quella parola può cambiare forma?
  article: "Guarda che cosa viene prima di questa parola: c'è un articolo che la accompagna?"
  how: 'Un avverbio accompagna il verbo. In quale frase la parola dice «in che modo»?'
  not-noun: Questa parola è un verbo. Tu cerchi un nome.
  prepositions: "Ripeti le preposizioni: di, a, da, in, con, su, per, tra, fra. C'è questa parola?"
  plural-sentence: Metti al plurale tutta la frase. Quale parola resta uguale?
  find-abstract: Cerca prima i nomi. Quale di questi indica qualcosa che non ha un corpo?
  is-adjective: "Questa parola dice com'è qualcuno: è un aggettivo. Tu cerchi un nome."
  both-numbers: Prova la frase al singolare e al plurale. Un aggettivo cambia, un avverbio no.
  thing-or-quality: Qui la parola indica una cosa, oppure dice com'è una cosa?
  with-or-instead: L'articolo accompagna un nome. Il pronome sta al posto di un nome.
  each-past: Metti ogni frase al passato. La parola tra virgolette cambia solo se è un verbo.
lessons:
  1:
    schema:
      - picture: counterclockwise-arrows-button
        term: variabile
        test: Cambia forma? Nome, articolo, aggettivo, pronome, verbo.
        example: '<il topo salta>, <i topi saltano>'
      - picture: locked
        term: invariabile
        test: Non cambia mai? Avverbio, preposizione, congiunzione.
        example: '<qui:avverbio>, <di:preposizione>, <o:congiunzione>'
      - picture: red-exclamation-mark
        term: esclamazione
        test: È un grido o un saluto? Anche lei è invariabile.
        example: '<oh>, <ciao>'
    steps:
      - lapis: Quali parole possono cambiare? Provo a passare da uno a tanti.
        show: Il topo salta qui.
        picture: mouse
      - lapis: 'Articolo, nome e verbo sono cambiati: sono variabili.'
        show: '<I topi saltano> qui.'
        picture: mouse x3
      - lapis: '«Qui» è rimasta uguale, e non cambia mai: è invariabile.'
        show: I topi saltano <qui:avverbio>.
        picture: mouse x3
        silent: yes
    practice:
      lapis: Ora prova tu. «Nave» e «alto» vanno al plurale, «oggi» e «di» no.
      type: sort
      prompt: Variabile o invariabile?
      groups: [Variabile, Invariabile]
      options: [oggi, nave, di, alto]
      answer: [nave, alto]
      explanation: Nave diventa navi, alto diventa alti. «Oggi» e «di» non cambiano mai.
  2:
    schema:
      - picture: raised-hand
        term: nome concreto
        test: È una persona, un animale o una cosa che puoi toccare?
        example: la <nonna:nome>, il <sasso:nome>
      - picture: thought-balloon
        term: nome astratto
        test: È un sentimento, una qualità o un'idea? Non ha un corpo.
        example: l'<affetto:nome>, la <noia:nome>
    steps:
      - lapis: 'Qui ci sono due nomi: «nonna» e «affetto».'
        show: 'La <nonna:nome> mi abbraccia

          con <affetto:nome>.'
      - lapis: 'La nonna ha un corpo, posso toccarla: è un nome concreto.'
        show: la <nonna:nome>
        picture: old-woman
        silent: yes
      - lapis: "L'affetto lo provo dentro, ma non posso toccarlo: è un nome astratto."
        show: l'<affetto:nome>
        picture: thought-balloon
        silent: yes
    practice:
      lapis: Ora prova tu. Sasso e mela si toccano, noia e rabbia no.
      type: sort
      prompt: Concreto o astratto?
      groups: [Concreto, Astratto]
      options: [rabbia, sasso, noia, mela]
      answer: [sasso, mela]
      explanation: Sasso e mela si toccano. Noia e rabbia sono sentimenti.
  3:
    schema:
      - sign: nome
        term: nome
        test: Indica una cosa e ha, o può avere, un articolo davanti?
        example: Faccio un <ballo:nome>.
      - sign: verbo
        term: verbo
        test: Puoi metterlo al passato?
        example: Io <ballo:verbo>. Io <ballavo:verbo>.
      - sign: aggettivo
        term: aggettivo o avverbio
        test: 'Con un nome, e cambia: aggettivo. Con un verbo: avverbio.'
        example: Un paese <lontano:aggettivo>. Vanno <lontano:avverbio>.
      - sign: pronome
        term: articolo o pronome
        test: 'Prima di un nome: articolo. Al posto di un nome: pronome.'
        example: '<Le:articolo> pere? <Le:pronome> mangio.'
    steps:
      - lapis: Che cos'è «ballo»? Dipende dalla frase. Provo a metterlo al passato.
        show: "Io <ballo>.\nIl <ballo> è lento."
        picture: woman-dancing
      - lapis: '«Io ballavo» funziona: nella prima frase è un verbo.'
        show: 'Io <ballavo:verbo>.

          Il ballo è lento.'
        picture: woman-dancing
        silent: yes
      - lapis: "Nella seconda non funziona, e davanti c'è «il»: qui è un nome."
        show: 'Io <ballo:verbo>.

          <Il:articolo> <ballo:nome> è lento.'
        picture: woman-dancing
        silent: yes
    practice:
      lapis: "Ora prova tu. Davanti a «canto» c'è l'articolo «il»: tocca «nome»."
      type: choice
      prompt: Sento il canto del merlo. Che cos'è «canto»?
      look: [canto]
      options: [verbo, nome, aggettivo]
      answer: nome
      explanation: "Qui «canto» ha l'articolo «il» e non cambia tempo: è un nome."
      signs: { canto: nome }
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: La parola è variabile o invariabile?
      groups: [Variabile, Invariabile]
      options: [con, sempre, sedia, rosso]
      answer: [sedia, rosso]
      hint: change
      clue: Una sedia, due sedie. Puoi farlo con «sempre»?
      clueMarks: [sedia, sempre]
      explanation: Sedia diventa sedie, rosso diventa rossi. «Sempre» e «con» non cambiano mai.
    - id: 102
      type: sort
      instruction: sort-words
      prompt: La parola è variabile o invariabile?
      groups: [Variabile, Invariabile]
      options: [il, ma, ieri, corre]
      answer: [corre, il]
      hint: change
      clue: Lui corre, loro corrono. E «ieri» ha un plurale?
      clueMarks: [corre, ieri]
      explanation: Corre diventa corrono, «il» diventa «i». «Ma» e «ieri» non cambiano mai.
    - id: 103
      type: sort
      instruction: sort-words
      prompt: La parola è variabile o invariabile?
      groups: [Variabile, Invariabile]
      options: [mio, dolcemente, per, quindi]
      answer: [mio]
      hint: change
      clue: Il mio libro, i miei libri. Le altre cambiano così?
      clueMarks: [mio]
      explanation: «Mio» diventa mia, miei, mie. «Per», «quindi» e «dolcemente» restano uguali.
    - id: 104
      type: sort
      instruction: sort-words
      prompt: La parola è variabile o invariabile?
      groups: [Variabile, Invariabile]
      options: [dormo, ahi, questo, matita]
      answer: [questo, matita, dormo]
      hint: change
      clue: Io dormo, noi dormiamo. Anche «ahi» può cambiare?
      clueMarks: [dormo, ahi]
      explanation: Puoi dire «questi», «matite», «dormiamo». L'esclamazione «ahi» resta sempre uguale.
    - id: 105
      type: sort
      instruction: sort-words
      prompt: Queste parti del discorso sono variabili o invariabili?
      groups: [Variabili, Invariabili]
      options: [i nomi, i verbi, gli avverbi, le congiunzioni]
      answer: [i nomi, i verbi]
      hint: example
      clue: 'Pensa a un esempio: «gatto», «salta», «qui», «e».'
      explanation: Un nome e un verbo cambiano forma. Un avverbio e una congiunzione restano uguali.
    - id: 106
      type: tapWord
      instruction: tap-invariable
      picture: dog
      prompt: Il cane abbaia spesso.
      say: Il cane abbaia spesso.
      options: [Il, cane, abbaia, spesso]
      answer: spesso
      hint: plural-sentence
      wrongHints: { Il: changes, cane: changes, abbaia: changes }
      clue: 'Comincio con «i cani». Continua: che cosa resta uguale?'
      explanation: "I cani abbaiano spesso: solo l'avverbio «spesso» resta uguale."
      signs: { spesso: avverbio }
    - id: 107
      type: tapWord
      instruction: tap-invariable
      picture: cat
      prompt: La gatta dorme con il gattino.
      say: La gatta dorme con il gattino.
      options: [La, gatta, dorme, con, il, gattino]
      answer: con
      hint: change
      wrongHints: { La: changes, gatta: changes, dorme: changes, il: changes, gattino: changes }
      clue: Tante gatte e tanti gattini. Che cosa resta uguale?
      explanation: 'Le gatte dormono con i gattini: solo la preposizione «con» resta uguale.'
      signs: { con: preposizione }
    - id: 108
      type: tapWord
      instruction: tap-invariable
      picture: baby-chick
      prompt: Il pulcino mangia e beve.
      say: Il pulcino mangia e beve.
      options: [Il, pulcino, mangia, e, beve]
      answer: e
      hint: change
      wrongHints: { Il: changes, pulcino: changes, mangia: changes, beve: changes }
      clue: Comincio con «i pulcini». Che cosa resta uguale?
      explanation: 'I pulcini mangiano e bevono: solo la congiunzione «e» resta uguale.'
      signs: { e: congiunzione }
    - id: 109
      type: tapWord
      instruction: tap-invariable
      prompt: Domani arriva la nuova maestra.
      options: [Domani, arriva, la, nuova, maestra]
      answer: Domani
      hint: change
      wrongHints: { arriva: changes, la: changes, nuova: changes, maestra: changes }
      clue: Se le maestre sono due, quale parola resta uguale?
      explanation: "Domani arrivano le nuove maestre: solo l'avverbio «domani» resta uguale."
      signs: { Domani: avverbio }
    - id: 110
      type: choice
      instruction: tap-variable
      prompt: Quale parola può cambiare forma?
      options: [oppure, felice, mai]
      answer: felice
      hint: change
      wrongHints: { mai: stays, oppure: stays }
      clue: Prova ogni parola con «un bambino» e «due bambini».
      explanation: «Felice» diventa «felici». «Mai» e «oppure» non cambiano.
      signs: { felice: aggettivo }
    - id: 111
      type: choice
      instruction: tap-variable
      prompt: Quale parola può andare al plurale?
      options: [quello, qui, tra]
      answer: quello
      hint: change
      wrongHints: { tra: stays, qui: stays }
      clue: Indico un oggetto, poi tanti. Quale parola cambia?
      explanation: «Quello» diventa «quelli». «Tra» e «qui» non cambiano.
    - id: 112
      type: choice
      instruction: tap-invariable
      prompt: Quale parola resta sempre uguale?
      options: [lento, lentamente, rallenta]
      answer: lentamente
      hint: change
      wrongHints: { lento: changes, rallenta: changes }
      clue: «Lento» diventa «lenti». Prova con le altre due.
      clueMarks: [lento]
      explanation: L'avverbio «lentamente» non cambia. L'aggettivo «lento» e il verbo «rallenta» sì.
      signs: { lentamente: avverbio }
  2:
    - id: 201
      type: sort
      instruction: sort-words
      prompt: Il nome è concreto o astratto?
      groups: [Concreto, Astratto]
      options: [cane, tavolo, coraggio, gioia]
      answer: [tavolo, cane]
      hint: senses
      clue: Puoi toccare un tavolo. Puoi toccare il coraggio?
      clueMarks: [tavolo, coraggio]
      explanation: Tavolo e cane si toccano. La gioia è un sentimento, il coraggio è una qualità.
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Il nome è concreto o astratto?
      groups: [Concreto, Astratto]
      options: [bambino, amico, amicizia, infanzia]
      answer: [amico, bambino]
      hint: senses
      clue: Puoi dare la mano a un amico. E all'amicizia?
      clueMarks: [amico, amicizia]
      explanation: Amico e bambino sono persone. Amicizia e infanzia non hanno un corpo.
    - id: 203
      type: sort
      instruction: sort-words
      prompt: Il nome è concreto o astratto?
      groups: [Concreto, Astratto]
      options: [cuscino, acqua, sabbia, pazienza]
      answer: [sabbia, acqua, cuscino]
      hint: senses
      clue: Puoi toccare l'acqua? E la pazienza?
      clueMarks:
        - acqua
        - pazienza
      explanation: Sabbia, acqua e cuscino si toccano. La pazienza è una qualità.
    - id: 204
      type: sort
      instruction: sort-words
      prompt: Il nome è concreto o astratto?
      groups: [Concreto, Astratto]
      options: [pizza, libertà, bellezza, tristezza]
      answer: [pizza]
      hint: senses
      clue: 'Puoi tenere in mano una pizza? E la bellezza?'
      explanation: La pizza si tocca. Bellezza, tristezza e libertà sono qualità, sentimenti e idee.
    - id: 205
      type: sort
      instruction: sort-words
      prompt: Il nome è concreto o astratto?
      groups: [Concreto, Astratto]
      options: [giustizia, giudice, poeta, fantasia]
      answer: [giudice, poeta]
      hint: senses
      clue: Il giudice è una persona. La giustizia ha un corpo?
      clueMarks: [giudice, giustizia]
      explanation: Giudice e poeta sono persone. Giustizia e fantasia non si possono toccare.
    - id: 206
      type: tapWord
      instruction: tap-abstract
      picture: cat
      prompt: Il gatto guarda il pesce con curiosità.
      say: Il gatto guarda il pesce con curiosità.
      options: [Il, gatto, guarda, il, pesce, con, curiosità]
      answer: curiosità
      hint: find-abstract
      wrongHints: { gatto: body, guarda: not-noun, pesce: body, Il: noun, il: noun, con: noun }
      clue: Il gatto si può toccare. Prova con gli altri due nomi.
      explanation: 'Gatto e pesce si toccano. La «curiosità» è la voglia di sapere: non ha un corpo.'
      signs: { curiosità: nome }
    - id: 207
      type: tapWord
      instruction: tap-abstract
      prompt: La paura passa quando accendo la lampada.
      options: [La, paura, passa, quando, accendo, la, lampada]
      answer: paura
      hint: find-abstract
      wrongHints: { passa: not-noun, accendo: not-noun, lampada: body, La: noun, quando: noun, la: noun }
      clue: Due parole hanno «la» davanti. Quale non puoi toccare?
      explanation: 'La lampada si tocca. La «paura» è un sentimento: è un nome astratto.'
      signs: { paura: nome }
    - id: 208
      type: tapWord
      instruction: tap-abstract
      prompt: Il maestro premia la gentilezza di Omar.
      options: [Il, maestro, premia, la, gentilezza, di, Omar]
      answer: gentilezza
      hint: find-abstract
      wrongHints: { maestro: body, premia: not-noun, Omar: body, Il: noun, la: noun, di: noun }
      clue: Il maestro e Omar sono persone. C'è un altro nome?
      clueMarks: [maestro, Omar]
      explanation: Il maestro e Omar sono persone. La «gentilezza» è una qualità.
      signs: { gentilezza: nome }
    - id: 209
      type: tapWord
      instruction: tap-concrete
      prompt: Con calma e attenzione infilo una perlina.
      options: [Con, calma, e, attenzione, infilo, una, perlina]
      answer: perlina
      hint: senses
      wrongHints: { calma: idea, attenzione: idea, infilo: not-noun, Con: noun, e: noun, una: noun }
      clue: La calma non si tiene in mano. Prova con gli altri nomi.
      explanation: La «perlina» si tiene in mano. Calma e attenzione non hanno un corpo.
      signs: { perlina: nome }
    - id: 210
      type: tapWord
      instruction: tap-concrete
      prompt: Il cucciolo regala allegria e felicità.
      options: [Il, cucciolo, regala, allegria, e, felicità]
      answer: cucciolo
      hint: senses
      wrongHints: { regala: not-noun, allegria: idea, felicità: idea, Il: noun, e: noun }
      clue: L'allegria non si accarezza. Prova con gli altri nomi.
      explanation: Il «cucciolo» si può accarezzare. Allegria e felicità sono sentimenti.
      signs: { cucciolo: nome }
    - id: 211
      type: choice
      instruction: tap-abstract
      prompt: Quale parola è un nome astratto?
      options: [biscotto, sincero, sincerità]
      answer: sincerità
      hint: find-abstract
      wrongHints: { biscotto: body, sincero: is-adjective }
      clue: Un biscotto si tocca. Quale altra parola è un nome?
      explanation: «Sincerità» è il nome di una qualità. «Biscotto» è concreto, «sincero» è un aggettivo.
      signs: { sincerità: nome }
    - id: 212
      type: choice
      instruction: tap-abstract
      prompt: Quale parola è un nome astratto?
      options: [stanza, sperare, speranza]
      answer: speranza
      hint: find-abstract
      wrongHints: { stanza: body, sperare: not-noun }
      clue: 'La stanza, la speranza: quale non puoi vedere né toccare?'
      explanation: «Speranza» è il nome di un sentimento. «Stanza» è concreto, «sperare» è un verbo.
      signs: { speranza: nome }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      picture: soccer-ball
      prompt: Io gioco a palla. Che cos'è «gioco»?
      say: Io gioco a palla. Che cos'è «gioco»?
      look: [gioco]
      options: [verbo, nome, aggettivo]
      answer: verbo
      hint: time
      wrongHints: { nome: article }
      clue: 'Provo al passato: «io giocavo a palla». Funziona?'
      clueMarks: [Io]
      explanation: "Qui «gioco» è l'azione e diventa «giocavo»: è un verbo."
      signs: { gioco: verbo }
    - id: 302
      type: choice
      instruction: choose-answer
      picture: sleeping-face
      prompt: Ho fatto un bel sogno. Che cos'è «sogno»?
      say: Ho fatto un bel sogno. Che cos'è «sogno»?
      look: [sogno]
      options: [aggettivo, nome, verbo]
      answer: nome
      hint: article
      wrongHints: { aggettivo: thing-or-quality }
      clue: «Un bel sognavo» si può dire? Che cosa c'è davanti?
      clueMarks: [un bel]
      explanation: "Qui «sogno» ha l'articolo «un» e non cambia tempo: è un nome."
      signs: { sogno: nome }
    - id: 303
      type: choice
      instruction: choose-answer
      picture: motorcycle x2
      prompt: Le moto vanno forte. Che cos'è «forte»?
      say: Le moto vanno forte. Che cos'è «forte»?
      look: [forte]
      options: [avverbio, nome, aggettivo]
      answer: avverbio
      hint: both-numbers
      wrongHints: { aggettivo: leans, nome: article }
      clue: La moto va forte, le moto vanno forte. «Forte» è cambiato?
      clueMarks: [vanno]
      explanation: 'Qui «forte» dice come vanno e non cambia al plurale: è un avverbio.'
      signs: { forte: avverbio }
    - id: 304
      type: choice
      instruction: choose-answer
      picture: wind-face
      prompt: Soffia un vento forte. Che cos'è «forte»?
      say: Soffia un vento forte. Che cos'è «forte»?
      look: [forte]
      options: [avverbio, aggettivo, nome]
      answer: aggettivo
      hint: both-numbers
      wrongHints: { avverbio: leans, nome: thing-or-quality }
      clue: Un vento forte, tanti venti forti. «Forte» è cambiato?
      clueMarks: [vento]
      explanation: "Qui «forte» dice com'è il vento e cambia con lui: è un aggettivo."
      signs: { forte: aggettivo }
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: Vedo Ada e la saluto. Che cos'è «la»?
      look: [la]
      options: [preposizione, pronome, articolo]
      answer: pronome
      hint: with-or-instead
      wrongHints: { articolo: leans, preposizione: prepositions }
      clue: Saluto chi? Ada. Allora «la» accompagna un nome o lo sostituisce?
      clueMarks: [Ada, saluto]
      explanation: 'Qui «la» sta al posto di Ada, davanti a un verbo: è un pronome.'
      signs: { la: pronome }
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: Il nonno taglia il dolce. Che cos'è «dolce»?
      look: [dolce]
      options: [aggettivo, nome, avverbio]
      answer: nome
      hint: article
      wrongHints: { aggettivo: thing-or-quality }
      clue: Ha «il» davanti. Dice com'è qualcosa, o è una cosa?
      clueMarks: [<il> dolce]
      explanation: "Qui «dolce» ha l'articolo e indica una cosa da mangiare: è un nome."
      signs: { dolce: nome }
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Gli amici arrivano presto. Che cos'è «Gli»?
      look: [Gli]
      options: [articolo, preposizione, pronome]
      answer: articolo
      hint: with-or-instead
      wrongHints: { pronome: leans, preposizione: prepositions }
      clue: Subito dopo c'è «amici». È un nome o un verbo?
      clueMarks: [amici]
      explanation: 'Qui «gli» accompagna il nome «amici»: è un articolo.'
      signs: { Gli: articolo }
    - id: 308
      type: sort
      instruction: sort-sentences
      prompt: «Porta» è un nome o un verbo?
      groups: [Nome, Verbo]
      options: [La porta cigola., Leo porta il pane., 'Chi porta la palla?', Chiudi la porta.]
      answer: [Chiudi la porta., La porta cigola.]
      hint: each-past
      clue: In quali frasi puoi dire «portava»?
      clueMarks: [porta]
      explanation: «La porta» è una cosa, con l'articolo. Nelle altre frasi puoi dire «portava».
    - id: 309
      type: sort
      instruction: sort-sentences
      prompt: «Lo» è un articolo o un pronome?
      groups: [Articolo, Pronome]
      options: [Prendo lo zaino., Lo vedo bene., Io lo prendo., Lo zio ride.]
      answer: [Prendo lo zaino., Lo zio ride.]
      hint: leans
      clue: "Guarda dopo «lo»: c'è un nome o un verbo?"
      clueMarks: [zaino, vedo]
      explanation: Davanti a «zaino» e «zio» è un articolo. Davanti a un verbo sta al posto di un nome.
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: «Molto» è un aggettivo o un avverbio?
      groups: [Aggettivo, Avverbio]
      options: [Ho molto tempo., Bevo molto latte., Leo ride molto., Ada studia molto.]
      answer: [Ho molto tempo., Bevo molto latte.]
      hint: leans
      clue: 'Dico «bevo molta acqua». Posso dire anche «Ada studia molta»?'
      clueMarks: [latte, studia]
      explanation: 'Con i nomi «tempo» e «latte» è un aggettivo. Con i verbi «studia» e «ride» è un avverbio.'
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «sveglia» è un verbo?
      look: [sveglia]
      options: [Il gallo sveglia tutti., La sveglia suona presto., La bimba è già sveglia.]
      answer: Il gallo sveglia tutti.
      hint: each-past
      wrongHints: { La sveglia suona presto.: time, La bimba è già sveglia.: time }
      clue: In quale frase puoi dire «svegliava»?
      clueMarks: [sveglia]
      explanation: 'Puoi dire «il gallo svegliava»: è un verbo. Nelle altre frasi è un nome o un aggettivo.'
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «piano» è un avverbio?
      look: [piano]
      options: [Ho un piano per domani., Le bambine parlano piano., Abito al terzo piano.]
      answer: Le bambine parlano piano.
      hint: how
      wrongHints: { Ho un piano per domani.: article }
      clue: «Un piano» ha l'articolo. Dove puoi dire «lentamente»?
      clueMarks: [piano]
      explanation: '«Piano» dice come parlano: è un avverbio. Nelle altre frasi è un nome.'
