title: I pronomi relativi
order: 1
picture: link
restsOn: [g3-pronouns, g4-conjunctions]
rule: 'Il pronome relativo sostituisce un nome e unisce due frasi. Usa «che» da solo e «cui» dopo una preposizione. In «so che parti», «che» completa il verbo: lì è una congiunzione.'
instructions:
  tap-replaced-noun: Tocca il nome sostituito da «che».
  join-with-relative: Tocca la frase che unisce bene le due.
  name-che: Che cos'è «che» in questa frase?
  sort-che: Metti ogni «che» nel suo gruppo.
hints:
  look-back: 'Trova «che» e torna indietro nella frase. Di quale nome prende il posto?'
  other-noun: 'Leggi «che» e le parole subito dopo. A quale nome si riferiscono?'
  no-repeat: 'Il pronome prende il posto del nome: quel nome non si ripete.'
  preposition: 'Fai una frase con il nome prima dello spazio e il verbo dopo. Serve una preposizione?'
  che-alone: Il pronome «che» si usa quando non serve una preposizione. Guarda se qui serve.
  cui-preposition: '«Cui» si usa quando il verbo vuole una preposizione, come «a» o «di». Qui la vuole?'
  try-quale: Se «che» può diventare «il quale», «la quale», «i quali» o «le quali», è un pronome.
  noun-or-verb: Il pronome «che» sostituisce un nome. La congiunzione completa verbi come «dire».
  each-gap: Guarda uno spazio alla volta. Subito prima c'è una preposizione?
  repeated-noun: 'Cerca il nome ripetuto nelle due frasi. Quando le unisci, quante volte serve?'
  which-preposition: 'Rifai la frase con il nome. Quale preposizione usi? La stessa va davanti a «cui».'
  extra-preposition: 'Guarda ogni spazio: serve una preposizione? Se serve, è già scritta nella frase?'
  before-gap: 'Guarda la parola prima dello spazio. Quale pronome si usa dopo una preposizione?'
  before-pronoun: 'Guarda la parola prima di «che» o «cui». Quale dei due si usa dopo una preposizione?'
  before-noun: "Il pronome sostituisce il nome ripetuto. Davanti a quel nome c'è una preposizione?"
  no-noun: 'La congiunzione non sostituisce un nome. Controlla il «che» di ogni frase.'
  whole-phrase: 'Fai una frase con «tieni i bottoni» e «scatola». Serve una preposizione?'
lessons:
  1:
    schema:
      - sign: pronome
        term: Pronome relativo
        test: «Che» unisce due frasi e prende il posto di un nome.
        example: Vedo un'ape <che:pronome> vola.
      - sign: nome
        term: Il nome sostituito
        test: 'Viene prima di «che». Mettilo al posto di «che»: funziona?'
        example: Vedo un'<ape:nome> che vola. L'<ape:nome> vola.
    steps:
      - lapis: In queste due frasi il nome «rana» si ripete.
        show: "Guardo una <rana>.\nLa <rana> salta."
        picture: frog
      - lapis: Tolgo il nome ripetuto. Al suo posto metto «che».
        show: "Guardo una rana\n<che:pronome> salta."
        picture: frog
      - lapis: 'Controllo: chi salta? La rana. «Che» sostituisce «rana».'
        show: 'Guardo una <rana:nome>

          <che:pronome> salta.'
        picture: frog
        silent: yes
    practice:
      lapis: Ora prova tu. Chi canta nel pollaio? Tocca «gallo».
      type: tapWord
      prompt: Lia sente il gallo che canta nel pollaio.
      options: [Lia, sente, il, gallo, che, canta, nel, pollaio]
      answer: gallo
      explanation: 'Nel pollaio canta il gallo: «che» sostituisce «gallo».'
      signs: { gallo: nome, che: pronome }
  2:
    schema:
      - sign: pronome
        term: Che
        test: Rifai la frase con il nome. Senza preposizione, usa «che».
        example: Leggo il libro. Ecco il libro <che:pronome> leggo.
      - sign: preposizione
        term: Cui
        test: Serve a, di, da, in, con, su, per? Dopo metti «cui».
        example: Parlo <di:preposizione> Ugo. Ecco Ugo, <di:preposizione> <cui:pronome> parlo.
    steps:
      - lapis: Che cosa manca? Rifaccio la seconda parte con il nome «letto».
        show: "Ecco il <letto>\n___ dormo."
        picture: bed
      - lapis: Dormo in un letto. Serve la preposizione «in».
        show: Dormo <in:preposizione> un letto.
        picture: bed
        silent: yes
      - lapis: Tengo la preposizione. Dopo una preposizione metto «cui».
        show: 'Ecco il letto

          <in:preposizione> <cui:pronome> dormo.'
        picture: bed
    practice:
      lapis: 'Ora prova tu. «Mangio la pera» non ha preposizioni: scegli «che».'
      type: gapDrag
      prompt: Ecco la pera ___ mangio.
      options: [in cui, che]
      answer: che
      explanation: 'Mangio la pera: non serve una preposizione, quindi si usa «che».'
      signs: { pera: nome, che: pronome }
  3:
    schema:
      - sign: pronome
        term: Pronome relativo
        test: Puoi dire «il quale», «la quale», «i quali», «le quali»?
        example: 'Ecco la zia <che:pronome> arriva: la zia <la quale> arriva.'
      - sign: congiunzione
        term: Congiunzione
        test: '«Il quale» non funziona. Completa un verbo: so che cosa?'
        example: So <che:congiunzione> la zia arriva.
    steps:
      - lapis: Che cos'è questo «che»? Provo a cambiarlo.
        show: "Vedo un bruco\n<che> striscia."
        picture: bug
      - lapis: 'Metto «il quale». Funziona: sta al posto di «bruco».'
        show: "Vedo un bruco\n<il quale> striscia."
        picture: bug
      - lapis: Allora «che» è un pronome relativo.
        show: 'Vedo un <bruco:nome>

          <che:pronome> striscia.'
        picture: bug
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Credo il quale piova» non funziona: tocca «Congiunzione».'
      type: choice
      prompt: Credo che piova.
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      explanation: '«Che» completa il verbo «credo» e non sostituisce un nome: è una congiunzione.'
      signs: { che: congiunzione }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Accarezzo il gatto che dorme sul divano.
      look: [che]
      options: [Accarezzo, il, gatto, che, dorme, sul, divano]
      answer: gatto
      hint: look-back
      wrongHints: { divano: other-noun }
      clue: Leggi «che dorme». Chi è che dorme?
      clueMarks: [che dorme]
      explanation: 'Chi dorme sul divano? Il gatto: «che» sostituisce «gatto».'
      signs: { gatto: nome, che: pronome }
    - id: 102
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Sara annaffia la pianta che cresce sul balcone.
      look: [che]
      options: [Sara, annaffia, la, pianta, che, cresce, sul, balcone]
      answer: pianta
      hint: look-back
      wrongHints: { Sara: other-noun, balcone: other-noun }
      clue: Leggi «che cresce». Che cosa cresce?
      clueMarks: [che cresce]
      explanation: 'Sul balcone cresce la pianta: «che» sostituisce «pianta».'
      signs: { pianta: nome, che: pronome }
    - id: 103
      type: choice
      instruction: tap-replaced-noun
      prompt: Leo guarda la nave che entra nel porto.
      look: [che]
      options: [Leo, nave, porto]
      answer: nave
      hint: look-back
      wrongHints: { Leo: other-noun, porto: other-noun }
      clue: 'Chi entra nel porto: Leo o la nave?'
      clueMarks: [che entra]
      explanation: 'È la nave a entrare nel porto: «che» sta al posto di «nave».'
      signs: { nave: nome, che: pronome }
    - id: 104
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Il treno che va a Napoli è in ritardo.
      look: [che]
      options: [Il, treno, che, va, a, Napoli, è, in, ritardo]
      answer: treno
      hint: look-back
      wrongHints: { Napoli: other-noun, ritardo: other-noun }
      clue: Leggi «che va». Che cosa va a Napoli?
      clueMarks: [che va]
      explanation: 'A Napoli va il treno: «che» sostituisce «treno».'
      signs: { treno: nome, che: pronome }
    - id: 105
      type: choice
      instruction: join-with-relative
      prompt: Ho una cugina. La cugina suona il violino.
      options: [Ho una cugina che la cugina suona il violino., Ho una cugina che suona il violino.]
      answer: Ho una cugina che suona il violino.
      hint: repeated-noun
      wrongHints: { Ho una cugina che la cugina suona il violino.: no-repeat }
      clue: «Che» vuol già dire «la cugina». Serve ripeterlo?
      clueMarks: [La cugina suona]
      explanation: '«Che» prende il posto di «la cugina», così il nome non si ripete.'
      signs: { che: pronome }
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: In «Omar saluta la vicina che esce», «che» sostituisce «vicina».
      look: [che]
      answer: Vero
      hint: look-back
      clue: 'Chi è che esce: Omar o la vicina?'
      clueMarks: [che esce]
      explanation: 'Chi esce? La vicina: «che» sta al posto di «vicina».'
      signs: { vicina: nome, che: pronome }
    - id: 107
      type: tapWord
      instruction: tap-replaced-noun
      prompt: La torta che prepara il nonno profuma di limone.
      look: [che]
      options: [La, torta, che, prepara, il, nonno, profuma, di, limone]
      answer: torta
      hint: look-back
      clue: Leggi «che prepara il nonno». Che cosa prepara?
      clueMarks: [che prepara]
      explanation: 'Il nonno prepara la torta: «che» sostituisce «torta».'
      signs: { torta: nome, che: pronome }
    - id: 108
      type: choice
      instruction: tap-replaced-noun
      prompt: Le rondini che volano sul tetto cercano insetti.
      look: [che]
      options: [rondini, tetto, insetti]
      answer: rondini
      hint: look-back
      wrongHints: { tetto: other-noun, insetti: other-noun }
      clue: Leggi «che volano». Chi vola sul tetto?
      clueMarks: [che volano]
      explanation: 'Sul tetto volano le rondini: «che» sta al posto di «rondini».'
      signs: { rondini: nome, che: pronome }
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: In «Ada apre il pacco che è sul tavolo», «che» sostituisce «tavolo».
      look: [che]
      answer: Falso
      hint: look-back
      clue: Leggi «che è sul tavolo». Di che cosa si parla?
      clueMarks: [che è sul tavolo]
      explanation: "Sul tavolo c'è il pacco: «che» sostituisce «pacco»."
      signs: { pacco: nome, che: pronome }
    - id: 110
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Mei raccoglie le foglie che cadono dagli alberi.
      look: [che]
      options: [Mei, raccoglie, le, foglie, che, cadono, dagli, alberi]
      answer: foglie
      hint: look-back
      wrongHints: { Mei: other-noun, alberi: other-noun }
      clue: Leggi «che cadono». Che cosa cade dagli alberi?
      clueMarks: [che cadono]
      explanation: 'Dagli alberi cadono le foglie: «che» sostituisce «foglie».'
      signs: { foglie: nome, che: pronome }
    - id: 111
      type: choice
      instruction: join-with-relative
      prompt: Leggo un fumetto. Il fumetto fa ridere.
      options: [Leggo un fumetto che fa ridere., Leggo un fumetto che il fumetto fa ridere.]
      answer: Leggo un fumetto che fa ridere.
      hint: repeated-noun
      wrongHints: { Leggo un fumetto che il fumetto fa ridere.: no-repeat }
      clue: «Che» vuol già dire «il fumetto». Va ripetuto?
      clueMarks: [Il fumetto fa ridere]
      explanation: '«Che» sostituisce «il fumetto» e unisce le due frasi.'
      signs: { che: pronome }
    - id: 112
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Nello zaino ho i pennarelli che uso a scuola.
      look: [che]
      options: [Nello, zaino, ho, i, pennarelli, che, uso, a, scuola]
      answer: pennarelli
      hint: look-back
      wrongHints: { zaino: other-noun, scuola: other-noun }
      clue: Leggi «che uso». Che cosa uso a scuola?
      clueMarks: [che uso]
      explanation: 'A scuola uso i pennarelli: «che» sostituisce «pennarelli».'
      signs: { pennarelli: nome, che: pronome }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      picture: chess-pawn
      prompt: Ecco l'amica con ___ gioco a scacchi.
      say: Ecco l'amica con ___ gioco a scacchi.
      options: [che, cui]
      answer: cui
      hint: before-gap
      wrongHints: { che: che-alone }
      clue: «Gioco con l'amica». Che parola è «con»?
      clueMarks: [con]
      explanation: Gioco con l'amica. Dopo la preposizione «con» si usa «cui».
      signs: { con: preposizione, cui: pronome }
    - id: 202
      type: gapDrag
      instruction: gap-word
      picture: window
      prompt: Chiudi la finestra ___ sbatte.
      say: Chiudi la finestra ___ sbatte.
      options: [che, cui]
      answer: che
      hint: preposition
      wrongHints: { cui: cui-preposition }
      clue: «La finestra sbatte». Ho aggiunto «a», «di» o «con»?
      clueMarks: [finestra, sbatte]
      explanation: 'La finestra sbatte: non serve una preposizione, quindi si usa «che».'
      signs: { finestra: nome, che: pronome }
    - id: 203
      type: gapDrag
      instruction: gap-word
      picture: houses
      prompt: Il paese in ___ vivo è sul mare.
      say: Il paese in ___ vivo è sul mare.
      options: [cui, che]
      answer: cui
      hint: before-gap
      wrongHints: { che: che-alone }
      clue: «Vivo in un paese». Che parola è «in»?
      clueMarks: [in]
      explanation: Vivo nel paese. Dopo la preposizione «in» si usa «cui».
      signs: { in: preposizione, cui: pronome }
    - id: 204
      type: choice
      instruction: choose-sentence
      prompt: Quale frase usa bene il pronome relativo?
      options: [Questo è il film di che ti parlavo., Questo è il film di cui ti parlavo.]
      answer: Questo è il film di cui ti parlavo.
      hint: before-pronoun
      wrongHints: { Questo è il film di che ti parlavo.: che-alone }
      clue: «Ti parlavo di un film». Che cosa va dopo «di»?
      clueMarks: [di]
      explanation: Ti parlavo del film. Dopo la preposizione «di» si usa «cui».
      signs: { di: preposizione, cui: pronome }
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Le fragole ___ hai raccolto sono dolci.
      options: [cui, che]
      answer: che
      hint: preposition
      wrongHints: { cui: cui-preposition }
      clue: "«Hai raccolto le fragole»: c'è una preposizione?"
      clueMarks: [fragole, hai raccolto]
      explanation: 'Hai raccolto le fragole: non serve una preposizione, quindi si usa «che».'
      signs: { fragole: nome, che: pronome }
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Il ramo su ___ canta il merlo è alto.
      options: [che, cui]
      answer: cui
      hint: before-gap
      wrongHints: { che: che-alone }
      clue: «Canta su un ramo». Che parola è «su»?
      clueMarks: [su]
      explanation: Il merlo canta sul ramo. Dopo la preposizione «su» si usa «cui».
      signs: { su: preposizione, cui: pronome }
    - id: 207
      type: choice
      instruction: join-with-relative
      prompt: Ho un amico. Scrivo spesso a questo amico.
      options:
        [
          Ho un amico a cui scrivo spesso.,
          Ho un amico a che scrivo spesso.,
          Ho un amico a cui scrivo spesso all'amico.,
        ]
      answer: Ho un amico a cui scrivo spesso.
      hint: before-noun
      wrongHints:
        { Ho un amico a che scrivo spesso.: che-alone, Ho un amico a cui scrivo spesso all'amico.: no-repeat }
      clue: "«Scrivo all'amico»: dopo «a», quale pronome sostituisce «amico»?"
      clueMarks: [a questo amico]
      explanation: Scrivo all'amico. Dopo la preposizione «a» si usa «cui», e il nome non si ripete.
      signs: { cui: pronome }
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Saluto l'autista ___ guida lo scuolabus.
      options: [che, a cui, di cui]
      answer: che
      hint: preposition
      wrongHints: { a cui: cui-preposition, di cui: cui-preposition }
      clue: "«L'autista guida lo scuolabus»: c'è una preposizione?"
      clueMarks: [autista, guida]
      explanation: "L'autista guida lo scuolabus: non serve una preposizione, quindi si usa «che»."
      signs: { autista: nome, che: pronome }
    - id: 209
      type: choice
      instruction: join-with-relative
      prompt: Lavo le tazze. Le tazze sono sporche.
      options:
        [
          Lavo le tazze cui sono sporche.,
          Lavo le tazze che sono sporche.,
          Lavo le tazze che le tazze sono sporche.,
        ]
      answer: Lavo le tazze che sono sporche.
      hint: before-noun
      wrongHints:
        {
          Lavo le tazze cui sono sporche.: cui-preposition,
          Lavo le tazze che le tazze sono sporche.: no-repeat,
        }
      clue: "«Le tazze sono sporche»: c'è una preposizione?"
      clueMarks: [Le tazze sono sporche]
      explanation: 'Davanti a «le tazze» non ci sono preposizioni: si usa «che», e il nome non si ripete.'
      signs: { che: pronome }
    - id: 210
      type: gapDrag
      instruction: gap-word
      prompt: Dov'è la scatola ___ tieni i bottoni?
      options: [che, in cui]
      answer: in cui
      hint: whole-phrase
      wrongHints: { che: che-alone }
      clue: "«Tieni i bottoni nella scatola»: c'è una preposizione?"
      clueMarks: [scatola, tieni]
      explanation: 'Tieni i bottoni nella scatola: serve la preposizione, quindi si dice «in cui».'
      signs: { in: preposizione, cui: pronome }
    - id: 211
      type: choice
      instruction: join-with-relative
      prompt: Cerco le forbici. Con le forbici taglio la stoffa.
      options: [Cerco le forbici con che taglio la stoffa., Cerco le forbici con cui taglio la stoffa.]
      answer: Cerco le forbici con cui taglio la stoffa.
      hint: before-pronoun
      wrongHints: { Cerco le forbici con che taglio la stoffa.: che-alone }
      clue: Devi sostituire «con le forbici». Che cos'è «con»?
      clueMarks: [Con le forbici]
      explanation: Taglio con le forbici. Dopo la preposizione «con» si usa «cui».
      signs: { con: preposizione, cui: pronome }
    - id: 212
      type: gapDrag
      instruction: gap-word
      picture: musical-notes
      prompt: La canzone ___ cantiamo è allegra.
      say: La canzone ___ cantiamo è allegra.
      options: [a cui, che]
      answer: che
      hint: preposition
      wrongHints: { a cui: cui-preposition }
      clue: "«Cantiamo la canzone»: c'è una preposizione?"
      clueMarks: [canzone, cantiamo]
      explanation: 'Cantiamo la canzone: non serve una preposizione, quindi si usa «che».'
      signs: { canzone: nome, che: pronome }
    - id: 213
      type: gapDrag
      instruction: gap-word
      picture: cityscape
      prompt: La città ___ vengo è lontana.
      say: La città ___ vengo è lontana.
      options: [che, cui, da cui]
      answer: da cui
      hint: preposition
      wrongHints: { che: che-alone, cui: which-preposition }
      clue: 'Unisci «vengo» e «una città lontana». Che cosa metti in mezzo?'
      clueMarks: [città, vengo]
      explanation: 'Vengo da una città: serve la preposizione «da», quindi si dice «da cui».'
      signs: { da: preposizione, cui: pronome }
    - id: 214
      type: gapDrag
      instruction: gap-words
      prompt: Il cane ___ dorme è quello con ___ gioco.
      options: [cui, che, a cui]
      answer: [che, cui]
      hint: each-gap
      wrongHints: { a cui: extra-preposition }
      clue: "«Il cane dorme» e «gioco con il cane»: dov'è la preposizione?"
      clueMarks: [dorme, con]
      explanation: 'Il cane dorme: basta «che». Gioco con il cane: dopo «con» si usa «cui».'
      signs: { che: pronome, con: preposizione, cui: pronome }
    - id: 215
      type: gapDrag
      instruction: gap-word
      picture: chair
      prompt: La sedia ___ siedo è comoda.
      say: La sedia ___ siedo è comoda.
      options: [che, su cui, di cui, cui]
      answer: su cui
      hint: preposition
      wrongHints: { che: che-alone, di cui: which-preposition, cui: which-preposition }
      clue: Unisci «siedo» e «una sedia». Quale preposizione usi?
      clueMarks: [sedia, siedo]
      explanation: 'Siedo su una sedia: serve la preposizione «su», quindi si dice «su cui».'
      signs: { su: preposizione, cui: pronome }
    - id: 216
      type: gapDrag
      instruction: gap-words
      prompt: Il lago in ___ nuoto è quello ___ brilla.
      options: [che, di cui, cui]
      answer: [cui, che]
      hint: each-gap
      wrongHints: { di cui: extra-preposition }
      clue: "«Nuoto in un lago» e «il lago brilla»: dov'è la preposizione?"
      clueMarks: [in, brilla]
      explanation: 'Nuoto in un lago: dopo «in» si usa «cui». Il lago brilla: basta «che».'
      signs: { in: preposizione, cui: pronome, che: pronome }
    - id: 217
      type: gapDrag
      instruction: gap-word
      prompt: Ecco la colla ___ ho bisogno.
      options: [che, di cui, su cui, cui]
      answer: di cui
      hint: preposition
      wrongHints: { che: che-alone, su cui: which-preposition, cui: which-preposition }
      clue: Unisci «ho bisogno» e «colla». Quale preposizione usi?
      clueMarks: [colla, ho bisogno]
      explanation: 'Ho bisogno della colla: serve la preposizione «di», quindi si dice «di cui».'
      signs: { di: preposizione, cui: pronome }
    - id: 218
      type: gapDrag
      instruction: gap-words
      prompt: Ho una zia ___ vive qui e una a ___ scrivo.
      options: [cui, di cui, che]
      answer: [che, cui]
      hint: each-gap
      wrongHints: { di cui: extra-preposition }
      clue: "«Scrivo a una zia» e «la zia vive qui»: dov'è la preposizione?"
      clueMarks: [a, vive]
      explanation: 'La zia vive qui: basta «che». Scrivo alla zia: dopo «a» si usa «cui».'
      signs: { cui: pronome, che: pronome }
  3:
    - id: 301
      type: choice
      instruction: name-che
      picture: dog
      prompt: Il cane che abbaia è del vicino.
      say: Il cane che abbaia è del vicino.
      look: [che]
      options: [Pronome relativo, Congiunzione]
      answer: Pronome relativo
      hint: try-quale
      wrongHints: { Congiunzione: noun-or-verb }
      clue: 'Chi abbaia? «Che» sta al posto di quel nome?'
      clueMarks: [cane]
      explanation: 'Chi abbaia? Il cane: «che» sostituisce «cane», quindi è un pronome relativo.'
      signs: { cane: nome, che: pronome }
    - id: 302
      type: choice
      instruction: name-che
      prompt: Penso che domani nevicherà.
      look: [che]
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      hint: try-quale
      wrongHints: { Pronome relativo: noun-or-verb }
      clue: '«Penso il quale domani nevicherà»: si può dire?'
      clueMarks: [Penso]
      explanation: '«Che» completa il verbo «penso» e non sostituisce un nome: è una congiunzione.'
      signs: { Penso: verbo, che: congiunzione }
    - id: 303
      type: sort
      instruction: sort-che
      prompt: Pronome o congiunzione?
      groups: [Pronome, Congiunzione]
      options: [Dice che è tardi, La mela che mangio, Il sole che scalda, So che sei qui]
      answer: [La mela che mangio, Il sole che scalda]
      hint: no-noun
      wrongHints:
        {
          Dice che è tardi: noun-or-verb,
          La mela che mangio: noun-or-verb,
          Il sole che scalda: noun-or-verb,
          So che sei qui: noun-or-verb,
        }
      clue: 'In «il sole che scalda», «che» sostituisce un nome? E in «so che»?'
      clueMarks: [sole, So]
      explanation: '«Che» sostituisce «sole» e «mela». Dopo «so» e «dice» è una congiunzione.'
      signs: { sole <che>: pronome, So <che>: congiunzione }
    - id: 304
      type: choice
      instruction: name-che
      prompt: Spero che la gita sia divertente.
      look: [che]
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      hint: try-quale
      wrongHints: { Pronome relativo: noun-or-verb }
      clue: Prima di «che» c'è «spero». È un nome da sostituire?
      clueMarks: [Spero]
      explanation: '«Che» unisce «spero» al resto e non sostituisce un nome: è una congiunzione.'
      signs: { Spero: verbo, che: congiunzione }
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: In «Indosso la sciarpa che mi hai regalato», «che» è un pronome.
      look: [che]
      answer: Vero
      hint: noun-or-verb
      clue: 'Che cosa mi hai regalato? «Che» sostituisce quel nome?'
      clueMarks: [sciarpa]
      explanation: 'Mi hai regalato la sciarpa: «che» sostituisce «sciarpa», quindi è un pronome.'
      signs: { sciarpa: nome, che: pronome }
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «che» è un pronome relativo?
      look: [che]
      options:
        [Vedo che hai finito il disegno., Vedo il disegno che hai finito., Credo che il disegno sia finito.]
      answer: Vedo il disegno che hai finito.
      hint: noun-or-verb
      clue: In quale frase «che» sta al posto di «disegno»?
      clueMarks: [che]
      explanation: In «il disegno che hai finito», «che» sostituisce «disegno».
      signs: { disegno <che>: pronome }
    - id: 307
      type: sort
      instruction: sort-che
      prompt: Pronome o congiunzione?
      groups: [Pronome, Congiunzione]
      options: [Spero che torni, Credo che dorma, L'ape che ronza, Vedo che ridi]
      answer: [L'ape che ronza]
      hint: try-quale
      wrongHints:
        {
          Spero che torni: noun-or-verb,
          Credo che dorma: noun-or-verb,
          L'ape che ronza: noun-or-verb,
          Vedo che ridi: noun-or-verb,
        }
      clue: "In «l'ape che ronza», «che» sostituisce un nome? E in «vedo che»?"
      clueMarks: [ape, Vedo]
      explanation: '«Che» sostituisce «ape». Dopo «credo», «vedo» e «spero» è una congiunzione.'
      signs: { ape <che>: pronome, Vedo <che>: congiunzione }
    - id: 308
      type: choice
      instruction: name-che
      prompt: Conosci i gemelli che abitano qui?
      look: [che]
      options: [Pronome relativo, Congiunzione]
      answer: Pronome relativo
      hint: try-quale
      wrongHints: { Congiunzione: noun-or-verb }
      clue: 'Chi abita qui? «Che» sta al posto di quel nome?'
      clueMarks: [gemelli]
      explanation: 'I gemelli abitano qui: «che» sostituisce «gemelli», quindi è un pronome relativo.'
      signs: { gemelli: nome, che: pronome }
    - id: 309
      type: trueFalse
      instruction: true-false
      prompt: In «Nadia dice che ha sonno», «che» è un pronome.
      look: [che]
      answer: Falso
      hint: try-quale
      clue: '«Nadia dice la quale ha sonno»: si può dire?'
      clueMarks: [dice]
      explanation: '«Che» completa il verbo «dice» e non sostituisce un nome: è una congiunzione.'
      signs: { dice: verbo, che: congiunzione }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «che» è una congiunzione?
      look: [che]
      options:
        [Sento che la pioggia è finita., Sento la pioggia che batte sui vetri., Guardo la pioggia che cade.]
      answer: Sento che la pioggia è finita.
      hint: no-noun
      wrongHints:
        { Sento la pioggia che batte sui vetri.: noun-or-verb, Guardo la pioggia che cade.: noun-or-verb }
      clue: 'In «la pioggia che cade», «che» sta per un nome. E nelle altre?'
      clueMarks: [che]
      explanation: In «sento che», «che» completa il verbo. Nelle altre frasi sostituisce «pioggia».
      signs: { Sento <che>: congiunzione, pioggia <che>: pronome }
    - id: 311
      type: sort
      instruction: sort-che
      prompt: Pronome o congiunzione?
      groups: [Pronome, Congiunzione]
      options: [Pensa che sia facile, La luce che brilla, Il libro che leggi, Le navi che partono]
      answer: [La luce che brilla, Il libro che leggi, Le navi che partono]
      hint: no-noun
      wrongHints:
        {
          Pensa che sia facile: noun-or-verb,
          La luce che brilla: noun-or-verb,
          Il libro che leggi: noun-or-verb,
          Le navi che partono: noun-or-verb,
        }
      clue: 'In «la luce che brilla», «che» sta per un nome? E in «pensa che»?'
      clueMarks: [luce, Pensa]
      explanation: '«Che» sostituisce «libro», «navi» e «luce». Dopo «pensa» è una congiunzione.'
      signs: { luce <che>: pronome, Pensa <che>: congiunzione }
    - id: 312
      type: choice
      instruction: name-che
      prompt: Prometto alla zia che tornerò presto.
      look: [che]
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      hint: try-quale
      clue: '«Alla zia la quale tornerò»: si può dire?'
      clueMarks: [Prometto, tornerò]
      explanation: 'Prometto che cosa? Che tornerò: «che» non sostituisce «zia», è una congiunzione.'
      signs: { Prometto: verbo, <che> tornerò: congiunzione }
