title: I pronomi relativi
order: 1
picture: link
rule: Il pronome relativo sostituisce un nome e unisce due frasi. Usa «che» da solo e «cui» dopo una preposizione. Se «che» non sostituisce un nome, come in «so che parti», è una congiunzione.
example: Ho un cane che abbaia. È il cane con cui gioco.
instructions:
  tap-replaced-noun: Tocca il nome sostituito da «che».
  join-with-relative: Tocca la frase che unisce bene le due.
  name-che: Che cos'è «che» in questa frase?
  sort-che: Metti ogni «che» nel suo gruppo.
hints:
  look-back: Trova «che». Il nome che sostituisce viene prima, di solito molto vicino.
  other-noun: Leggi «che» e le parole subito dopo. Di chi o di che cosa dicono qualcosa?
  no-repeat: 'Il pronome prende il posto del nome: quel nome non si ripete.'
  preposition: 'Guarda il nome da sostituire: con il suo verbo vuole «a», «di», «in», «con», «su»?'
  che-alone: Il pronome «che» si usa quando non serve una preposizione. Guarda se qui serve.
  cui-preposition: '«Cui» si usa quando il verbo vuole una preposizione, come «a» o «di». Qui la vuole?'
  try-quale: Se «che» può diventare «il quale», «la quale», «i quali» o «le quali», è un pronome.
  noun-or-verb: Il pronome «che» sostituisce un nome. La congiunzione completa verbi come «dire».
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Accarezzo il gatto che dorme sul divano.
      options: [Accarezzo, il, gatto, che, dorme, sul, divano]
      answer: gatto
      hint: look-back
      wrongHints: { divano: other-noun }
      explanation: 'Chi dorme sul divano? Il gatto: «che» sostituisce «gatto».'
    - id: 102
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Sara annaffia la pianta che cresce sul balcone.
      options: [Sara, annaffia, la, pianta, che, cresce, sul, balcone]
      answer: pianta
      hint: look-back
      wrongHints: { Sara: other-noun, balcone: other-noun }
      explanation: 'Sul balcone cresce la pianta: «che» sostituisce «pianta».'
    - id: 103
      type: choice
      instruction: tap-replaced-noun
      prompt: Leo guarda la nave che entra nel porto.
      options: [Leo, nave, porto]
      answer: nave
      hint: look-back
      wrongHints: { Leo: other-noun, porto: other-noun }
      explanation: 'È la nave a entrare nel porto: «che» sta al posto di «nave».'
    - id: 104
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Il treno che va a Napoli è in ritardo.
      options: [Il, treno, che, va, a, Napoli, è, in, ritardo]
      answer: treno
      hint: look-back
      wrongHints: { Napoli: other-noun, ritardo: other-noun }
      explanation: 'A Napoli va il treno: «che» sostituisce «treno».'
    - id: 105
      type: choice
      instruction: join-with-relative
      prompt: Ho una cugina. La cugina suona il violino.
      options: [Ho una cugina che la cugina suona il violino., Ho una cugina che suona il violino.]
      answer: Ho una cugina che suona il violino.
      hint: look-back
      wrongHints: { Ho una cugina che la cugina suona il violino.: no-repeat }
      explanation: '«Che» prende il posto di «la cugina», così il nome non si ripete.'
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: In «Omar saluta la vicina che esce», «che» sostituisce «vicina».
      answer: Vero
      hint: look-back
      explanation: 'Chi esce? La vicina: «che» sta al posto di «vicina».'
    - id: 107
      type: tapWord
      instruction: tap-replaced-noun
      prompt: La torta che prepara il nonno profuma di limone.
      options: [La, torta, che, prepara, il, nonno, profuma, di, limone]
      answer: torta
      hint: look-back
      wrongHints: { nonno: other-noun, limone: other-noun }
      explanation: 'Il nonno prepara la torta: «che» sostituisce «torta».'
    - id: 108
      type: choice
      instruction: tap-replaced-noun
      prompt: Le rondini che volano sul tetto cercano insetti.
      options: [rondini, tetto, insetti]
      answer: rondini
      hint: look-back
      wrongHints: { tetto: other-noun, insetti: other-noun }
      explanation: 'Sul tetto volano le rondini: «che» sta al posto di «rondini».'
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: In «Ada apre il pacco che è sul tavolo», «che» sostituisce «tavolo».
      answer: Falso
      hint: look-back
      explanation: "Sul tavolo c'è il pacco: «che» sostituisce «pacco»."
    - id: 110
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Mei raccoglie le foglie che cadono dagli alberi.
      options: [Mei, raccoglie, le, foglie, che, cadono, dagli, alberi]
      answer: foglie
      hint: look-back
      wrongHints: { Mei: other-noun, alberi: other-noun }
      explanation: 'Dagli alberi cadono le foglie: «che» sostituisce «foglie».'
    - id: 111
      type: choice
      instruction: join-with-relative
      prompt: Leggo un fumetto. Il fumetto fa ridere.
      options: [Leggo un fumetto che fa ridere., Leggo un fumetto che il fumetto fa ridere.]
      answer: Leggo un fumetto che fa ridere.
      hint: look-back
      wrongHints: { Leggo un fumetto che il fumetto fa ridere.: no-repeat }
      explanation: '«Che» sostituisce «il fumetto» e unisce le due frasi.'
    - id: 112
      type: tapWord
      instruction: tap-replaced-noun
      prompt: Nello zaino ho i pennarelli che uso a scuola.
      options: [Nello, zaino, ho, i, pennarelli, che, uso, a, scuola]
      answer: pennarelli
      hint: look-back
      wrongHints: { zaino: other-noun, scuola: other-noun }
      explanation: 'A scuola uso i pennarelli: «che» sostituisce «pennarelli».'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Ecco l'amica con ___ gioco a scacchi.
      options: [che, cui]
      answer: cui
      hint: preposition
      wrongHints: { che: che-alone }
      explanation: Gioco con l'amica. Dopo la preposizione «con» si usa «cui».
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Chiudi la finestra ___ sbatte.
      options: [che, cui]
      answer: che
      hint: preposition
      wrongHints: { cui: cui-preposition }
      explanation: 'La finestra sbatte: non serve una preposizione, quindi si usa «che».'
    - id: 203
      type: gapDrag
      instruction: gap-word
      prompt: Il paese in ___ vivo è sul mare.
      options: [cui, che]
      answer: cui
      hint: preposition
      wrongHints: { che: che-alone }
      explanation: Vivo nel paese. Dopo la preposizione «in» si usa «cui».
    - id: 204
      type: choice
      instruction: choose-sentence
      prompt: Quale frase usa bene il pronome relativo?
      options: [Questo è il film di che ti parlavo., Questo è il film di cui ti parlavo.]
      answer: Questo è il film di cui ti parlavo.
      hint: preposition
      wrongHints: { Questo è il film di che ti parlavo.: che-alone }
      explanation: Ti parlavo del film. Dopo la preposizione «di» si usa «cui».
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Le fragole ___ hai raccolto sono dolci.
      options: [cui, che]
      answer: che
      hint: preposition
      wrongHints: { cui: cui-preposition }
      explanation: 'Hai raccolto le fragole: non serve una preposizione, quindi si usa «che».'
    - id: 206
      type: gapDrag
      instruction: gap-word
      prompt: Il ramo su ___ canta il merlo è alto.
      options: [che, cui]
      answer: cui
      hint: preposition
      wrongHints: { che: che-alone }
      explanation: Il merlo canta sul ramo. Dopo la preposizione «su» si usa «cui».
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
      hint: preposition
      wrongHints:
        { Ho un amico a che scrivo spesso.: che-alone, Ho un amico a cui scrivo spesso all'amico.: no-repeat }
      explanation: '«A cui» prende il posto di «a questo amico».'
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Saluto l'autista ___ guida lo scuolabus.
      options: [che, a cui, di cui]
      answer: che
      hint: preposition
      wrongHints: { a cui: cui-preposition, di cui: cui-preposition }
      explanation: "L'autista guida lo scuolabus: non serve una preposizione, quindi si usa «che»."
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
      hint: preposition
      wrongHints:
        {
          Lavo le tazze cui sono sporche.: cui-preposition,
          Lavo le tazze che le tazze sono sporche.: no-repeat,
        }
      explanation: Davanti a «le tazze» non ci sono preposizioni, quindi si usa «che».
    - id: 210
      type: gapDrag
      instruction: gap-word
      prompt: Dov'è la scatola ___ tieni i bottoni?
      options: [che, in cui]
      answer: in cui
      hint: preposition
      wrongHints: { che: che-alone }
      explanation: 'Tieni i bottoni nella scatola: serve la preposizione, quindi si dice «in cui».'
    - id: 211
      type: choice
      instruction: join-with-relative
      prompt: Cerco le forbici. Con le forbici taglio la stoffa.
      options: [Cerco le forbici con che taglio la stoffa., Cerco le forbici con cui taglio la stoffa.]
      answer: Cerco le forbici con cui taglio la stoffa.
      hint: preposition
      wrongHints: { Cerco le forbici con che taglio la stoffa.: che-alone }
      explanation: '«Con cui» prende il posto di «con le forbici».'
    - id: 212
      type: gapDrag
      instruction: gap-word
      prompt: La canzone ___ cantiamo è allegra.
      options: [a cui, che]
      answer: che
      hint: preposition
      wrongHints: { a cui: cui-preposition }
      explanation: 'Cantiamo la canzone: non serve una preposizione, quindi si usa «che».'
  3:
    - id: 301
      type: choice
      instruction: name-che
      prompt: Il cane che abbaia è del vicino.
      options: [Pronome relativo, Congiunzione]
      answer: Pronome relativo
      hint: try-quale
      wrongHints: { Congiunzione: noun-or-verb }
      explanation: 'Puoi dire «il cane il quale abbaia»: «che» è un pronome relativo.'
    - id: 302
      type: choice
      instruction: name-che
      prompt: Penso che domani nevicherà.
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      hint: try-quale
      wrongHints: { Pronome relativo: noun-or-verb }
      explanation: '«Che» completa il verbo «penso» e non sostituisce un nome: è una congiunzione.'
    - id: 303
      type: sort
      instruction: sort-che
      prompt: Pronome o congiunzione?
      groups: [Pronome, Congiunzione]
      options: [Dice che è tardi, La mela che mangio, Il sole che scalda, So che sei qui]
      answer: [La mela che mangio, Il sole che scalda]
      hint: try-quale
      wrongHints:
        {
          Dice che è tardi: noun-or-verb,
          La mela che mangio: noun-or-verb,
          Il sole che scalda: noun-or-verb,
          So che sei qui: noun-or-verb,
        }
      explanation: '«Che» sostituisce «sole» e «mela». Dopo «so» e «dice» è una congiunzione.'
    - id: 304
      type: choice
      instruction: name-che
      prompt: Spero che la gita sia divertente.
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      hint: try-quale
      wrongHints: { Pronome relativo: noun-or-verb }
      explanation: '«Che» unisce «spero» al resto e non sostituisce un nome: è una congiunzione.'
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: In «Indosso la sciarpa che mi hai regalato», «che» è un pronome.
      answer: Vero
      hint: try-quale
      explanation: 'Mi hai regalato la sciarpa: «che» sostituisce «sciarpa», quindi è un pronome.'
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «che» è un pronome relativo?
      options:
        [Vedo che hai finito il disegno., Vedo il disegno che hai finito., Credo che il disegno sia finito.]
      answer: Vedo il disegno che hai finito.
      hint: try-quale
      wrongHints:
        { Vedo che hai finito il disegno.: noun-or-verb, Credo che il disegno sia finito.: noun-or-verb }
      explanation: In «il disegno che hai finito», «che» sostituisce «disegno».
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
      explanation: '«Che» sostituisce «ape». Dopo «credo», «vedo» e «spero» è una congiunzione.'
    - id: 308
      type: choice
      instruction: name-che
      prompt: Conosci i gemelli che abitano qui?
      options: [Pronome relativo, Congiunzione]
      answer: Pronome relativo
      hint: try-quale
      wrongHints: { Congiunzione: noun-or-verb }
      explanation: 'Puoi dire «i gemelli i quali abitano qui»: «che» è un pronome relativo.'
    - id: 309
      type: trueFalse
      instruction: true-false
      prompt: In «Nadia dice che ha sonno», «che» è un pronome.
      answer: Falso
      hint: try-quale
      explanation: '«Che» completa il verbo «dice» e non sostituisce un nome: è una congiunzione.'
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «che» è una congiunzione?
      options:
        [Sento che la pioggia è finita., Sento la pioggia che batte sui vetri., Guardo la pioggia che cade.]
      answer: Sento che la pioggia è finita.
      hint: try-quale
      wrongHints:
        { Sento la pioggia che batte sui vetri.: noun-or-verb, Guardo la pioggia che cade.: noun-or-verb }
      explanation: In «sento che», «che» completa il verbo. Nelle altre frasi sostituisce «pioggia».
    - id: 311
      type: sort
      instruction: sort-che
      prompt: Pronome o congiunzione?
      groups: [Pronome, Congiunzione]
      options: [Pensa che sia facile, La luce che brilla, Il libro che leggi, Le navi che partono]
      answer: [La luce che brilla, Il libro che leggi, Le navi che partono]
      hint: try-quale
      wrongHints:
        {
          Pensa che sia facile: noun-or-verb,
          La luce che brilla: noun-or-verb,
          Il libro che leggi: noun-or-verb,
          Le navi che partono: noun-or-verb,
        }
      explanation: '«Che» sostituisce «libro», «navi» e «luce». Dopo «pensa» è una congiunzione.'
    - id: 312
      type: choice
      instruction: name-che
      prompt: Prometto alla zia che tornerò presto.
      options: [Pronome relativo, Congiunzione]
      answer: Congiunzione
      hint: try-quale
      wrongHints: { Pronome relativo: noun-or-verb }
      explanation: 'Prometto che cosa? Che tornerò: «che» non sostituisce «zia», è una congiunzione.'
