title: Discorso diretto e indiretto
order: 5
picture: speech-balloon
rule: Il discorso diretto riporta le parole esatte, tra virgolette. Il discorso indiretto le racconta con «che», «di» o «se». Cambia la persona del verbo e, dopo «disse», anche il tempo.
example: 'Ada disse: «Ho fame». Ada disse che aveva fame.'
instructions:
  name-speech: Il discorso è diretto o indiretto?
  complete-indirect: Completa lo stesso discorso in forma indiretta.
  choose-indirect: Tocca lo stesso discorso in forma indiretta.
  choose-direct: Tocca lo stesso discorso in forma diretta.
hints:
  exact-words: Guarda se ci sono le parole esatte di chi parla, oppure se qualcuno le racconta.
  quotes: Il discorso diretto ha le virgolette. Quello indiretto usa «che», «di» o «se».
  who-is-it: Chiediti chi parla e di chi parla. Il significato deve restare lo stesso.
  person: Nel discorso indiretto «io», «tu» e «noi» diventano spesso «lui», «lei» e «loro».
  number: Si parla di una persona sola o di più persone? Controlla singolare e plurale.
  shift-back: Con un verbo come «disse» si racconta al passato. Controlla il tempo e la persona.
  same-moment: 'Dopo «disse», il presente diventa imperfetto: «canto» diventa «cantava».'
  before-or-after: Un fatto già successo vuole «aveva» o «era». Uno futuro vuole «avrebbe» o «sarebbe».
levels:
  1:
    - id: 101
      type: choice
      instruction: name-speech
      prompt: 'Il nonno dice: «La cena è pronta».'
      options: [Diretto, Indiretto]
      answer: Diretto
      hint: exact-words
      wrongHints: { Indiretto: quotes }
      explanation: 'Le parole esatte del nonno sono tra virgolette: è un discorso diretto.'
    - id: 102
      type: choice
      instruction: name-speech
      prompt: La maestra dice che domani andremo al museo.
      options: [Diretto, Indiretto]
      answer: Indiretto
      hint: exact-words
      wrongHints: { Diretto: quotes }
      explanation: 'Le parole della maestra sono raccontate con «che»: è un discorso indiretto.'
    - id: 103
      type: sort
      instruction: sort-sentences
      prompt: Discorso diretto o indiretto?
      groups: [Diretto, Indiretto]
      options: ['Eva grida: «Arrivo!»', Mia chiede se piove, Ugo dice che parte, 'Leo dice: «Ho sete»']
      answer: ['Eva grida: «Arrivo!»', 'Leo dice: «Ho sete»']
      hint: exact-words
      wrongHints:
        {
          'Eva grida: «Arrivo!»': quotes,
          Mia chiede se piove: quotes,
          Ugo dice che parte: quotes,
          'Leo dice: «Ho sete»': quotes,
        }
      explanation: Di Leo ed Eva leggi le parole esatte. Quelle di Ugo e Mia sono raccontate.
    - id: 104
      type: choice
      instruction: name-speech
      prompt: '«Dove sono i miei occhiali?» chiede la zia.'
      options: [Diretto, Indiretto]
      answer: Diretto
      hint: exact-words
      wrongHints: { Indiretto: quotes }
      explanation: 'La domanda della zia è tra virgolette, con le sue parole: è un discorso diretto.'
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: "Karim chiede se può uscire.\nQuesto discorso è indiretto."
      answer: Vero
      hint: exact-words
      explanation: 'La domanda di Karim è raccontata con «se»: è un discorso indiretto.'
    - id: 106
      type: sort
      instruction: sort-sentences
      prompt: Discorso diretto o indiretto?
      groups: [Diretto, Indiretto]
      options: ['«Entra» dice Ali', Ada dice di sedersi, Lia chiede se vieni, Teo dice che nevica]
      answer: ['«Entra» dice Ali']
      hint: exact-words
      wrongHints:
        {
          '«Entra» dice Ali': quotes,
          Ada dice di sedersi: quotes,
          Lia chiede se vieni: quotes,
          Teo dice che nevica: quotes,
        }
      explanation: Solo le parole di Ali sono tra virgolette. Le altre sono raccontate.
    - id: 107
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il discorso diretto?
      options: [Sofia risponde che ha capito., 'Sofia risponde: «Ho capito».']
      answer: 'Sofia risponde: «Ho capito».'
      hint: exact-words
      wrongHints: { Sofia risponde che ha capito.: quotes }
      explanation: '«Ho capito» sono le parole esatte di Sofia, tra virgolette.'
    - id: 108
      type: choice
      instruction: name-speech
      prompt: L'allenatrice ci dice di fare un giro del campo.
      options: [Diretto, Indiretto]
      answer: Indiretto
      hint: exact-words
      wrongHints: { Diretto: quotes }
      explanation: "L'ordine dell'allenatrice è raccontato con «di»: è un discorso indiretto."
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: "Il vigile spiega che la via è chiusa.\nQuesto discorso è diretto."
      answer: Falso
      hint: exact-words
      explanation: 'Le parole del vigile sono raccontate con «che»: è un discorso indiretto.'
    - id: 110
      type: sort
      instruction: sort-sentences
      prompt: Discorso diretto o indiretto?
      groups: [Diretto, Indiretto]
      options: ['Ada urla: «Evviva!»', 'Ivo chiede: «Chi è?»', '«Grazie» dice Mei', Omar dice di tacere]
      answer: ['Ada urla: «Evviva!»', 'Ivo chiede: «Chi è?»', '«Grazie» dice Mei']
      hint: exact-words
      wrongHints:
        {
          'Ada urla: «Evviva!»': quotes,
          'Ivo chiede: «Chi è?»': quotes,
          '«Grazie» dice Mei': quotes,
          Omar dice di tacere: quotes,
        }
      explanation: Le parole di Omar sono raccontate con «di». Le altre sono tra virgolette.
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha il discorso indiretto?
      options:
        [Il papà chiede se ho freddo., 'Il papà chiede: «Hai freddo?»', '«Hai freddo?» chiede il papà.']
      answer: Il papà chiede se ho freddo.
      hint: exact-words
      wrongHints: { 'Il papà chiede: «Hai freddo?»': quotes, '«Hai freddo?» chiede il papà.': quotes }
      explanation: Con «se ho freddo» la domanda del papà è raccontata, senza virgolette.
    - id: 112
      type: choice
      instruction: name-speech
      prompt: 'Nadia sussurra: «Credo che il gatto dorma».'
      options: [Diretto, Indiretto]
      answer: Diretto
      hint: exact-words
      wrongHints: { Indiretto: quotes }
      explanation: "Le parole di Nadia sono tra virgolette: è un discorso diretto, anche se c'è «che»."
  2:
    - id: 201
      type: gapDrag
      instruction: complete-indirect
      prompt: "Ada dice: «Ho sonno».\nAda dice che ___ sonno."
      options: [ho, ha, hanno]
      answer: ha
      hint: who-is-it
      wrongHints: { ho: person, hanno: number }
      explanation: 'È Ada ad avere sonno: «io ho» diventa «lei ha».'
    - id: 202
      type: choice
      instruction: choose-indirect
      prompt: 'Luca dice: «Vado in palestra».'
      options:
        [Luca dice che vado in palestra., Luca dice che va in palestra., Luca dice che vanno in palestra.]
      answer: Luca dice che va in palestra.
      hint: who-is-it
      wrongHints: { Luca dice che vado in palestra.: person, Luca dice che vanno in palestra.: number }
      explanation: 'In palestra ci va Luca: «io vado» diventa «lui va».'
    - id: 203
      type: gapDrag
      instruction: complete-indirect
      prompt: "Mei dice: «Sono a casa».\nMei dice che ___ a casa."
      options: [è, sei, siamo]
      answer: è
      hint: who-is-it
      wrongHints: { sei: person, siamo: number }
      explanation: 'Mei parla di sé: «io sono» diventa «lei è».'
    - id: 204
      type: choice
      instruction: choose-indirect
      prompt: 'I gemelli dicono: «Abbiamo fame».'
      options:
        [I gemelli dicono che abbiamo fame., I gemelli dicono che ha fame., I gemelli dicono che hanno fame.]
      answer: I gemelli dicono che hanno fame.
      hint: who-is-it
      wrongHints: { I gemelli dicono che abbiamo fame.: person, I gemelli dicono che ha fame.: number }
      explanation: 'Ad avere fame sono i gemelli: «noi abbiamo» diventa «loro hanno».'
    - id: 205
      type: choice
      instruction: choose-indirect
      prompt: 'Sara dice: «Cerco il mio zaino».'
      options:
        [
          Sara dice che cerca il suo zaino.,
          Sara dice che cerca il mio zaino.,
          Sara dice che cerco il suo zaino.,
        ]
      answer: Sara dice che cerca il suo zaino.
      hint: person
      wrongHints:
        { Sara dice che cerca il mio zaino.: who-is-it, Sara dice che cerco il suo zaino.: who-is-it }
      explanation: 'Lo zaino è di Sara: «cerco» diventa «cerca» e «mio» diventa «suo».'
    - id: 206
      type: gapDrag
      instruction: complete-indirect
      prompt: "Omar dice: «Esco».\nOmar dice che ___."
      options: [esco, escono, esce]
      answer: esce
      hint: who-is-it
      wrongHints: { esco: person, escono: number }
      explanation: 'È Omar che esce: «io esco» diventa «lui esce».'
    - id: 207
      type: choice
      instruction: choose-direct
      prompt: Elena, parlando di sé, dice che suona la chitarra.
      options:
        [
          'Elena dice: «Tu suoni la chitarra».',
          'Elena dice: «Io suono la chitarra».',
          'Elena dice: «Noi suoniamo la chitarra».',
        ]
      answer: 'Elena dice: «Io suono la chitarra».'
      hint: person
      wrongHints:
        {
          'Elena dice: «Tu suoni la chitarra».': who-is-it,
          'Elena dice: «Noi suoniamo la chitarra».': number,
        }
      explanation: 'Elena parla di sé: con le sue parole, «suona» diventa «io suono».'
    - id: 208
      type: gapDrag
      instruction: complete-indirect
      prompt: "Le zie dicono: «Partiamo».\nDicono che ___."
      options: [partono, partite, parte]
      answer: partono
      hint: who-is-it
      wrongHints: { partite: person, parte: number }
      explanation: 'A partire sono le zie: «noi partiamo» diventa «loro partono».'
    - id: 209
      type: choice
      instruction: choose-indirect
      prompt: 'Il nonno chiede a Pia: «Vuoi una pera?»'
      options:
        [
          Il nonno chiede a Pia se vuoi una pera.,
          Il nonno chiede a Pia se vuole una pera.,
          Il nonno chiede a Pia se vogliono una pera.,
        ]
      answer: Il nonno chiede a Pia se vuole una pera.
      hint: who-is-it
      wrongHints:
        {
          Il nonno chiede a Pia se vuoi una pera.: person,
          Il nonno chiede a Pia se vogliono una pera.: number,
        }
      explanation: 'La domanda è per Pia: «tu vuoi» diventa «lei vuole».'
    - id: 210
      type: gapDrag
      instruction: complete-indirect
      prompt: "Ivo dice: «Mi alzo».\nIvo dice che ___."
      options: [mi alzo, si alza, si alzano]
      answer: si alza
      hint: who-is-it
      wrongHints: { mi alzo: person, si alzano: number }
      explanation: 'Ivo parla di sé: «mi alzo» diventa «si alza».'
    - id: 211
      type: choice
      instruction: choose-indirect
      prompt: 'Le atlete dicono: «Tocca a noi».'
      options:
        [
          Le atlete dicono che tocca a loro.,
          Le atlete dicono che tocca a voi.,
          Le atlete dicono che tocca a lei.,
        ]
      answer: Le atlete dicono che tocca a loro.
      hint: who-is-it
      wrongHints: { Le atlete dicono che tocca a voi.: person, Le atlete dicono che tocca a lei.: number }
      explanation: 'È il turno delle atlete: «a noi» diventa «a loro».'
    - id: 212
      type: choice
      instruction: choose-indirect
      prompt: 'Amir dice: «Mio fratello mi aiuta».'
      options:
        [
          Amir dice che mio fratello lo aiuta.,
          Amir dice che suo fratello li aiuta.,
          Amir dice che suo fratello lo aiuta.,
        ]
      answer: Amir dice che suo fratello lo aiuta.
      hint: person
      wrongHints:
        { Amir dice che mio fratello lo aiuta.: who-is-it, Amir dice che suo fratello li aiuta.: number }
      explanation: 'Amir parla di sé: «mio» diventa «suo» e «mi» diventa «lo».'
  3:
    - id: 301
      type: gapDrag
      instruction: complete-indirect
      prompt: "Leo disse: «Ho sete».\nDisse che ___ sete."
      options: [aveva, avevo, avrà]
      answer: aveva
      hint: shift-back
      wrongHints: { avevo: person, avrà: same-moment }
      explanation: Dopo «disse», il presente «ho» diventa l'imperfetto «aveva».
    - id: 302
      type: choice
      instruction: choose-indirect
      prompt: 'Quella sera Anna disse: «Sono stanca».'
      options:
        [
          Quella sera Anna disse che è stanca.,
          Quella sera Anna disse che era stanca.,
          Quella sera Anna disse che ero stanca.,
        ]
      answer: Quella sera Anna disse che era stanca.
      hint: shift-back
      wrongHints:
        { Quella sera Anna disse che è stanca.: same-moment, Quella sera Anna disse che ero stanca.: person }
      explanation: "Anna era stanca quella sera: il presente «sono» diventa l'imperfetto «era»."
    - id: 303
      type: gapDrag
      instruction: complete-indirect
      prompt: "Ugo disse: «Non posso».\nDisse che non ___."
      options: [potevo, potrà, poteva]
      answer: poteva
      hint: shift-back
      wrongHints: { potevo: person, potrà: same-moment }
      explanation: Dopo «disse», il presente «posso» diventa l'imperfetto «poteva».
    - id: 304
      type: choice
      instruction: choose-indirect
      prompt: 'Marta disse: «Ho perso le chiavi».'
      options:
        [
          Marta disse che aveva perso le chiavi.,
          Marta disse che avrebbe perso le chiavi.,
          Marta disse che avevo perso le chiavi.,
        ]
      answer: Marta disse che aveva perso le chiavi.
      hint: shift-back
      wrongHints:
        {
          Marta disse che avrebbe perso le chiavi.: before-or-after,
          Marta disse che avevo perso le chiavi.: person,
        }
      explanation: 'Marta le aveva perse prima di parlare: «ho perso» diventa «aveva perso».'
    - id: 305
      type: choice
      instruction: choose-indirect
      prompt: "I marinai dissero: «Vediamo un'isola»."
      options:
        [
          I marinai dissero che vedranno un'isola.,
          I marinai dissero che vedeva un'isola.,
          I marinai dissero che vedevano un'isola.,
        ]
      answer: I marinai dissero che vedevano un'isola.
      hint: shift-back
      wrongHints:
        {
          I marinai dissero che vedranno un'isola.: same-moment,
          I marinai dissero che vedeva un'isola.: number,
        }
      explanation: Dopo «dissero», il presente «vediamo» diventa l'imperfetto «vedevano».
    - id: 306
      type: gapDrag
      instruction: complete-indirect
      prompt: "Lia disse: «Ho vinto».\nDisse che ___ vinto."
      options: [avrebbe, aveva, avevo]
      answer: aveva
      hint: shift-back
      wrongHints: { avrebbe: before-or-after, avevo: person }
      explanation: 'Lia aveva vinto prima di parlare: «ho vinto» diventa «aveva vinto».'
    - id: 307
      type: choice
      instruction: choose-indirect
      prompt: 'Il re promise: «Tornerò presto».'
      options:
        [
          Il re promise che era tornato presto.,
          Il re promise che sarebbe tornato presto.,
          Il re promise che sarei tornato presto.,
        ]
      answer: Il re promise che sarebbe tornato presto.
      hint: shift-back
      wrongHints:
        {
          Il re promise che era tornato presto.: before-or-after,
          Il re promise che sarei tornato presto.: person,
        }
      explanation: 'Il ritorno viene dopo la promessa: «tornerò» diventa «sarebbe tornato».'
    - id: 308
      type: choice
      instruction: choose-indirect
      prompt: 'La fata chiese al bambino: «Hai paura?»'
      options:
        [
          La fata chiese al bambino se aveva paura.,
          La fata chiese al bambino se avevi paura.,
          La fata chiese al bambino se avrà paura.,
        ]
      answer: La fata chiese al bambino se aveva paura.
      hint: shift-back
      wrongHints:
        {
          La fata chiese al bambino se avevi paura.: person,
          La fata chiese al bambino se avrà paura.: same-moment,
        }
      explanation: Dopo «chiese», il presente «hai» diventa l'imperfetto «aveva».
    - id: 309
      type: gapDrag
      instruction: complete-indirect
      prompt: "Eva disse: «So nuotare».\nDisse che ___ nuotare."
      options: [saprà, sapeva, sapevo]
      answer: sapeva
      hint: shift-back
      wrongHints: { saprà: same-moment, sapevo: person }
      explanation: Dopo «disse», il presente «so» diventa l'imperfetto «sapeva».
    - id: 310
      type: choice
      instruction: choose-indirect
      prompt: 'Nina rispose: «Porterò io la torta».'
      options:
        [
          Nina rispose che aveva portato lei la torta.,
          Nina rispose che avrei portato io la torta.,
          Nina rispose che avrebbe portato lei la torta.,
        ]
      answer: Nina rispose che avrebbe portato lei la torta.
      hint: shift-back
      wrongHints:
        {
          Nina rispose che aveva portato lei la torta.: before-or-after,
          Nina rispose che avrei portato io la torta.: person,
        }
      explanation: 'Nina parlava del futuro: «porterò» diventa «avrebbe portato».'
    - id: 311
      type: choice
      instruction: choose-direct
      prompt: Il pescatore raccontò che aveva visto un delfino.
      options:
        [
          'Il pescatore raccontò: «Ho visto un delfino».',
          'Il pescatore raccontò: «Vedrò un delfino».',
          'Il pescatore raccontò: «Vedo un delfino».',
        ]
      answer: 'Il pescatore raccontò: «Ho visto un delfino».'
      hint: shift-back
      wrongHints:
        {
          'Il pescatore raccontò: «Vedrò un delfino».': before-or-after,
          'Il pescatore raccontò: «Vedo un delfino».': same-moment,
        }
      explanation: 'Il fatto era già successo: «aveva visto» corrisponde a «ho visto».'
    - id: 312
      type: choice
      instruction: choose-indirect
      prompt: 'Le amiche dissero: «Siamo arrivate».'
      options:
        [
          Le amiche dissero che sarebbero arrivate.,
          Le amiche dissero che erano arrivate.,
          Le amiche dissero che era arrivata.,
        ]
      answer: Le amiche dissero che erano arrivate.
      hint: shift-back
      wrongHints:
        {
          Le amiche dissero che sarebbero arrivate.: before-or-after,
          Le amiche dissero che era arrivata.: number,
        }
      explanation: "L'arrivo viene prima delle parole: «siamo arrivate» diventa «erano arrivate»."
