title: Le coniugazioni
order: 5
picture: gear
rule: L'infinito è la forma base del verbo. Finisce in «-are» nella prima coniugazione, in «-ere» nella seconda, in «-ire» nella terza. Il verbo ha tre persone singolari e tre plurali.
example: 'Cantare, leggere, dormire. Io canto: prima persona singolare.'
instructions:
  gap-infinitive: Metti l'infinito giusto nello spazio.
hints:
  ending: Guarda le ultime tre lettere del verbo all'infinito.
  first: I verbi in «-are» sono della prima coniugazione. Controlla come finisce l'infinito.
  second: I verbi in «-ere» sono della seconda coniugazione. Controlla come finisce l'infinito.
  third: I verbi in «-ire» sono della terza coniugazione. Controlla come finisce l'infinito.
  infinitive: "Trova l'infinito: è la forma che prende il verbo dopo «posso»."
  other-verb: Questo è l'infinito di un altro verbo. Pensa all'azione della frase.
  pronoun: Metti un pronome davanti al verbo. Indica una persona sola o più persone?
  person: 'Prima persona: «io», «noi». Seconda: «tu», «voi». Terza: «lui», «lei», «loro».'
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Prima o seconda coniugazione?
      groups: [Prima, Seconda]
      options: [saltare, ridere, lavare, correre]
      answer: [saltare, lavare]
      hint: ending
      explanation: Saltare e lavare sono della prima. Correre e ridere sono della seconda.
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Seconda o terza coniugazione?
      groups: [Seconda, Terza]
      options: [sentire, scrivere, aprire, partire]
      answer: [scrivere]
      hint: ending
      explanation: Scrivere è della seconda. Partire, aprire e sentire sono della terza.
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Prima o terza coniugazione?
      groups: [Prima, Terza]
      options: [volare, nuotare, pulire, parlare]
      answer: [nuotare, parlare, volare]
      hint: ending
      explanation: Nuotare, parlare e volare sono della prima. Pulire è della terza.
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Seconda o terza coniugazione?
      groups: [Seconda, Terza]
      options: [finire, cadere, vedere, salire]
      answer: [vedere, cadere]
      hint: ending
      explanation: Vedere e cadere sono della seconda. Finire e salire sono della terza.
    - id: 105
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «giocare»?
      options: [terza, seconda, prima]
      answer: prima
      hint: ending
      wrongHints: { seconda: second, terza: third }
      explanation: '«Giocare» finisce in «-are»: è della prima coniugazione.'
    - id: 106
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «mettere»?
      options: [seconda, prima, terza]
      answer: seconda
      hint: ending
      wrongHints: { prima: first, terza: third }
      explanation: '«Mettere» finisce in «-ere»: è della seconda coniugazione.'
    - id: 107
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «capire»?
      options: [seconda, terza, prima]
      answer: terza
      hint: ending
      wrongHints: { prima: first, seconda: second }
      explanation: '«Capire» finisce in «-ire»: è della terza coniugazione.'
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: Di quale coniugazione è «dipingere»?
      options: [prima, seconda, terza]
      answer: seconda
      hint: ending
      wrongHints: { prima: first, terza: third }
      explanation: '«Dipingere» finisce in «-ere»: è della seconda coniugazione.'
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della prima coniugazione?
      options: [ballare, uscire, scendere]
      answer: ballare
      hint: ending
      wrongHints: { scendere: second, uscire: third }
      explanation: '«Ballare» finisce in «-are»: è della prima coniugazione.'
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della seconda coniugazione?
      options: [offrire, prendere, portare]
      answer: prendere
      hint: ending
      wrongHints: { portare: first, offrire: third }
      explanation: '«Prendere» finisce in «-ere»: è della seconda coniugazione.'
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della terza coniugazione?
      options: [cucinare, cuocere, cucire]
      answer: cucire
      hint: ending
      wrongHints: { cucinare: first, cuocere: second }
      explanation: '«Cucire» finisce in «-ire»: è della terza coniugazione.'
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Quale verbo è della coniugazione di «mangiare»?
      options: [coprire, chiudere, tirare]
      answer: tirare
      hint: ending
      wrongHints: { chiudere: second, coprire: third }
      explanation: '«Mangiare» e «tirare» finiscono in «-are»: sono della prima coniugazione.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-infinitive
      prompt: Il falco «vola». È il verbo ___.
      options: [volare, voltare, volere]
      answer: volare
      hint: infinitive
      wrongHints: { volere: other-verb, voltare: other-verb }
      explanation: '«Vola» viene da «volare», della prima coniugazione.'
    - id: 202
      type: gapDrag
      instruction: gap-infinitive
      prompt: Ada «sale» le scale. È il verbo ___.
      options: [salire, saltare, salare]
      answer: salire
      hint: infinitive
      wrongHints: { salare: other-verb, saltare: other-verb }
      explanation: '«Sale» viene da «salire», della terza coniugazione.'
    - id: 203
      type: gapDrag
      instruction: gap-infinitive
      prompt: Ugo «vende» la frutta. È il verbo ___.
      options: [venire, vendere, vedere]
      answer: vendere
      hint: infinitive
      wrongHints: { vedere: other-verb, venire: other-verb }
      explanation: '«Vende» viene da «vendere», della seconda coniugazione.'
    - id: 204
      type: gapDrag
      instruction: gap-infinitive
      prompt: Il treno «parte». È il verbo ___.
      options: [parlare, partire, portare]
      answer: partire
      hint: infinitive
      wrongHints: { parlare: other-verb, portare: other-verb }
      explanation: '«Parte» viene da «partire», della terza coniugazione.'
    - id: 205
      type: choice
      instruction: choose-answer
      prompt: Il gatto «dorme». Di quale coniugazione è il verbo?
      options: [prima, terza, seconda]
      answer: terza
      hint: infinitive
      wrongHints: { seconda: second, prima: first }
      explanation: '«Dorme» viene da «dormire»: è della terza coniugazione.'
    - id: 206
      type: choice
      instruction: choose-answer
      prompt: Noi «leggiamo». Di quale coniugazione è il verbo?
      options: [prima, seconda, terza]
      answer: seconda
      hint: infinitive
      wrongHints: { prima: first, terza: third }
      explanation: '«Leggiamo» viene da «leggere»: è della seconda coniugazione.'
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: Tu «ascolti». Di quale coniugazione è il verbo?
      options: [terza, seconda, prima]
      answer: prima
      hint: infinitive
      wrongHints: { terza: third, seconda: second }
      explanation: '«Ascolti» viene da «ascoltare»: è della prima coniugazione.'
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Mei «apre» la porta. Di quale coniugazione è il verbo?
      options: [seconda, prima, terza]
      answer: terza
      hint: infinitive
      wrongHints: { seconda: second, prima: first }
      explanation: '«Apre» viene da «aprire»: è della terza coniugazione.'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Loro «ridono». Di quale coniugazione è il verbo?
      options: [terza, prima, seconda]
      answer: seconda
      hint: infinitive
      wrongHints: { terza: third, prima: first }
      explanation: '«Ridono» viene da «ridere»: è della seconda coniugazione.'
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: Prima o seconda coniugazione?
      groups: [Prima, Seconda]
      options: [io scrivo, io lavo, tu canti, tu corri]
      answer: [io lavo, tu canti]
      hint: infinitive
      explanation: Lavare e cantare sono della prima. Scrivere e correre sono della seconda.
    - id: 211
      type: sort
      instruction: sort-cards
      prompt: Seconda o terza coniugazione?
      groups: [Seconda, Terza]
      options: [lei cade, lei chiude, lui prende, lui sente]
      answer: [lei chiude, lui prende, lei cade]
      hint: infinitive
      explanation: Chiudere, prendere e cadere sono della seconda. Sentire è della terza.
    - id: 212
      type: sort
      instruction: sort-cards
      prompt: Prima o terza coniugazione?
      groups: [Prima, Terza]
      options: [io finisco, noi puliamo, noi nuotiamo, tu offri]
      answer: [noi nuotiamo]
      hint: infinitive
      explanation: Nuotare è della prima. Pulire, finire e offrire sono della terza.
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: '«Giochiamo a palla». Di quale persona è il verbo?'
      options: [prima plurale, terza plurale, seconda plurale, prima singolare]
      answer: prima plurale
      hint: pronoun
      wrongHints: { seconda plurale: person, terza plurale: person }
      explanation: 'Noi giochiamo: è la prima persona plurale.'
    - id: 302
      type: choice
      instruction: choose-answer
      prompt: '«Scrivete la data». Di quale persona è il verbo?'
      options: [prima plurale, seconda singolare, seconda plurale, terza plurale]
      answer: seconda plurale
      hint: pronoun
      wrongHints: { prima plurale: person, terza plurale: person }
      explanation: 'Voi scrivete: è la seconda persona plurale.'
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: '«Il cane abbaia». Di quale persona è il verbo?'
      options: [terza singolare, seconda singolare, prima singolare, terza plurale]
      answer: terza singolare
      hint: pronoun
      wrongHints: { prima singolare: person, seconda singolare: person }
      explanation: 'Lui, il cane, abbaia: è la terza persona singolare.'
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: '«Bevo il latte». Di quale persona è il verbo?'
      options: [prima singolare, terza singolare, seconda singolare, prima plurale]
      answer: prima singolare
      hint: pronoun
      wrongHints: { seconda singolare: person, terza singolare: person }
      explanation: 'Io bevo: è la prima persona singolare.'
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: '«Le foglie cadono». Di quale persona è il verbo?'
      options: [prima plurale, seconda plurale, terza singolare, terza plurale]
      answer: terza plurale
      hint: pronoun
      wrongHints: { prima plurale: person, seconda plurale: person }
      explanation: 'Loro, le foglie, cadono: è la terza persona plurale.'
    - id: 306
      type: choice
      instruction: choose-answer
      prompt: Qual è la seconda persona singolare di «dormire»?
      options: [dormite, dorme, dormi, dormo]
      answer: dormi
      hint: pronoun
      wrongHints: { dormo: person, dorme: person }
      explanation: 'Tu dormi: è la seconda persona singolare.'
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Qual è la terza persona plurale di «cantare»?
      options: [cantiamo, canta, cantate, cantano]
      answer: cantano
      hint: pronoun
      wrongHints: { cantate: person, cantiamo: person }
      explanation: 'Loro cantano: è la terza persona plurale.'
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima persona plurale di «correre»?
      options: [corriamo, corrono, corro, correte]
      answer: corriamo
      hint: pronoun
      wrongHints: { correte: person, corrono: person }
      explanation: 'Noi corriamo: è la prima persona plurale.'
    - id: 309
      type: sort
      instruction: sort-words
      prompt: Il verbo è singolare o plurale?
      groups: [Singolare, Plurale]
      options: [saltiamo, partono, leggo, ride]
      answer: [leggo, ride]
      hint: pronoun
      explanation: Io leggo e lui ride sono singolari. Noi saltiamo e loro partono sono plurali.
    - id: 310
      type: sort
      instruction: sort-words
      prompt: Il verbo è singolare o plurale?
      groups: [Singolare, Plurale]
      options: [vediamo, nuotano, scrivi, aprite]
      answer: [scrivi]
      hint: pronoun
      explanation: Tu scrivi è singolare. Voi aprite, loro nuotano e noi vediamo sono plurali.
    - id: 311
      type: sort
      instruction: sort-words
      prompt: Prima o terza persona?
      groups: [Prima persona, Terza persona]
      options: [usciamo, chiude, ballano, mangio]
      answer: [mangio, usciamo]
      hint: person
      explanation: 'Io mangio e noi usciamo: prima persona. Lei chiude e loro ballano: terza.'
    - id: 312
      type: sort
      instruction: sort-words
      prompt: Prima o seconda persona?
      groups: [Prima persona, Seconda persona]
      options: [prendo, puliamo, lavate, ascolto]
      answer: [ascolto, puliamo, prendo]
      hint: person
      explanation: 'Io ascolto, noi puliamo e io prendo: prima persona. Voi lavate: seconda.'
